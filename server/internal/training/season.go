package training

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/planner"
)

// Forecast is what follows from a MAS. It is empty without one.
type Forecast struct {
	Zones       []planner.Zone
	Predictions []planner.Prediction
	// Assessment is nil unless the goal is Performance.
	Assessment *Assessment
}

// Assessment is the verdict on a target, beside that target.
type Assessment struct {
	planner.Assessment
	TargetTimeSec int
	RaceDate      time.Time
}

// SeasonOverview is the outline of the weeks up to race day, or of three months.
type SeasonOverview struct {
	Forecast
	Today  time.Time
	MasKmh float64
	Weeks  []planner.SeasonWeek
}

// GetSeasonOverview outlines the season from the user's latest month.
func (s *Service) GetSeasonOverview(ctx context.Context, userID uuid.UUID) (SeasonOverview, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return SeasonOverview{}, err
	}
	if current.plan == nil {
		return SeasonOverview{}, errPlanNotFound
	}
	plan := *current.plan
	if current.isLocked() {
		plan = current.buildUnlockedMonth()
	}
	input, err := current.loadMonthInput(plan, getLaterDate(current.today, plan.StartDate))
	if err != nil {
		return SeasonOverview{}, err
	}
	weeks, err := planner.OutlineSeason(input)
	if err != nil {
		return SeasonOverview{}, fmt.Errorf("outline season: %w", err)
	}
	return SeasonOverview{Forecast: current.buildForecast(input), Today: current.today, MasKmh: current.getMasKmh(), Weeks: weeks}, nil
}

func (s *state) buildForecast(input planner.MonthInput) Forecast {
	masKmh := s.getMasKmh()
	if masKmh == 0 {
		return Forecast{}
	}
	forecast := Forecast{Zones: s.calculateZones(masKmh), Predictions: planner.PredictRaces(masKmh, input.WeeklyRunSec)}
	if assessment, hasTarget := planner.AssessTarget(input, s.today); hasTarget {
		forecast.Assessment = &Assessment{assessment, input.Runner.TargetTimeSec, input.Runner.RaceDate}
	}
	return forecast
}
