package main

import (
	"fmt"
	"time"

	"stridehold/server/internal/exercise"
	"stridehold/server/internal/planner"
)

const maxMonthCount = 120

// profile describes a medically cleared runner without equipment.
type profile struct {
	Goal              planner.Goal     `json:"goal"`
	TargetDistance    planner.Distance `json:"targetDistance"`
	RaceDate          string           `json:"raceDate"`
	MasKmh            float64          `json:"masKmh"`
	AgeYears          int              `json:"ageYears"`
	HeightCm          float64          `json:"heightCm"`
	WeightKg          float64          `json:"weightKg"`
	WeeklyRunMinutes  float64          `json:"weeklyRunMinutes"`
	LongestRunMinutes float64          `json:"longestRunMinutes"`
	TrainingWeekdays  []int            `json:"trainingWeekdays"`
	LongRunWeekday    int              `json:"longRunWeekday"`
	InjuryAreas       []planner.Area   `json:"injuryAreas"`
	StartDate         string           `json:"startDate"`
	MonthCount        int              `json:"monthCount"`
	CompletionRate    float64          `json:"completionRate"`
}

// buildInput returns the first month of a runner who tested on the start date.
func (p profile) buildInput() (planner.MonthInput, error) {
	if p.MonthCount < 1 || p.MonthCount > maxMonthCount {
		return planner.MonthInput{}, fmt.Errorf("monthCount %d is outside 1 to %d", p.MonthCount, maxMonthCount)
	}
	if p.CompletionRate < 0 || p.CompletionRate > 1 {
		return planner.MonthInput{}, fmt.Errorf("completionRate %g is outside 0 to 1", p.CompletionRate)
	}
	startDate, err := time.Parse(time.DateOnly, p.StartDate)
	if err != nil {
		return planner.MonthInput{}, fmt.Errorf("startDate: %w", err)
	}
	runner := planner.Runner{
		Goal:                  p.Goal,
		TargetDistance:        p.TargetDistance,
		MasKmh:                p.MasKmh,
		AgeYears:              p.AgeYears,
		HeightCm:              p.HeightCm,
		WeightKg:              p.WeightKg,
		ReportedWeeklyRunSec:  int(p.WeeklyRunMinutes * 60),
		ReportedLongestRunSec: int(p.LongestRunMinutes * 60),
		TrainingWeekdays:      p.TrainingWeekdays,
		LongRunWeekday:        p.LongRunWeekday,
		InjuryAreas:           p.InjuryAreas,
		IsCleared:             true,
	}
	if p.RaceDate != "" {
		if runner.RaceDate, err = time.Parse(time.DateOnly, p.RaceDate); err != nil {
			return planner.MonthInput{}, fmt.Errorf("raceDate: %w", err)
		}
	}
	exercises, err := exercise.LoadSeedCatalogue()
	if err != nil {
		return planner.MonthInput{}, err
	}
	return planner.MonthInput{
		Runner:        runner,
		Exercises:     exercises,
		AnchorDate:    startDate,
		StartDate:     startDate,
		MonthIndex:    1,
		WeeklyRunSec:  planner.CalculateFirstVolume(runner),
		RetestDueDate: startDate.AddDate(0, 0, planner.RetestIntervalDays),
	}, nil
}
