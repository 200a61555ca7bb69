package main

import (
	"time"

	"stridehold/server/internal/planner"
)

type report struct {
	Plans []reportPlan `json:"plans"`
}

type reportPlan struct {
	MonthIndex   int             `json:"monthIndex"`
	StartDate    string          `json:"startDate"`
	WeeklyRunSec int             `json:"weeklyRunSec"`
	Sessions     []reportSession `json:"sessions"`
}

type reportSession struct {
	ScheduledDate string              `json:"scheduledDate"`
	Type          planner.SessionType `json:"type"`
	Blocks        []reportBlock       `json:"blocks"`
}

type reportBlock struct {
	Kind            planner.BlockKind `json:"kind"`
	DurationSec     int               `json:"durationSec"`
	IntensityPctMas int               `json:"intensityPctMas,omitempty"`
}

// newReport omits optional sessions, so that a plan's run blocks add up to its volume.
func newReport(months []planner.Month) report {
	var result report
	for _, month := range months {
		plan := reportPlan{
			MonthIndex:   month.MonthIndex,
			StartDate:    month.StartDate.Format(time.DateOnly),
			WeeklyRunSec: month.WeeklyRunSec,
		}
		for _, session := range month.Sessions {
			if !session.IsOptional {
				plan.Sessions = append(plan.Sessions, newReportSession(session))
			}
		}
		result.Plans = append(result.Plans, plan)
	}
	return result
}

func newReportSession(session planner.Session) reportSession {
	result := reportSession{ScheduledDate: session.Date.Format(time.DateOnly), Type: session.Type}
	for _, block := range session.Blocks {
		result.Blocks = append(result.Blocks, reportBlock{block.Kind, block.DurationSec, block.IntensityPctMas})
	}
	return result
}
