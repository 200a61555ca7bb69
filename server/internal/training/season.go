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
	todaySessions, err := current.loadSessions(current.today, current.today)
	if err != nil {
		return SeasonOverview{}, err
	}
	firstDate, err := current.findFirstOpenDate(todaySessions)
	if err != nil {
		return SeasonOverview{}, err
	}
	input, err := current.loadMonthInput(plan, getLaterDate(firstDate, plan.StartDate))
	if err != nil {
		return SeasonOverview{}, err
	}
	weeks, err := planner.OutlineSeason(input)
	if err != nil {
		return SeasonOverview{}, fmt.Errorf("outline season: %w", err)
	}
	forecast := current.buildForecast(plan)
	forecast.Assessment = assessTarget(input, current.today)
	return SeasonOverview{Forecast: forecast, Today: current.today, MasKmh: current.getMasKmh(), Weeks: weeks}, nil
}

// loadForecastWith returns the forecast as it would be with test saved.
func (s *state) loadForecastWith(test FitnessTest) (Forecast, error) {
	withTest := *s
	withTest.test = &test
	runner := withTest.buildRunner()
	plan := withTest.buildMonthFromToday(1, planner.CalculateFirstVolume(runner))
	if s.plan != nil && s.test != nil {
		plan = *s.plan
	}
	forecast := withTest.buildForecast(plan)
	if runner.ResolveDistance() == "" {
		return forecast, nil
	}
	input, err := withTest.loadMonthInput(plan, s.today)
	if err != nil {
		return Forecast{}, err
	}
	forecast.Assessment = assessTarget(input, s.today)
	return forecast, nil
}

// buildForecast leaves out the assessment, which needs the history.
func (s *state) buildForecast(plan Plan) Forecast {
	masKmh := s.getMasKmh()
	if masKmh == 0 {
		return Forecast{}
	}
	return Forecast{Zones: s.calculateZones(masKmh), Predictions: planner.PredictRaces(masKmh, plan.WeeklyRunSec)}
}

func assessTarget(input planner.MonthInput, today time.Time) *Assessment {
	assessment, hasTarget := planner.AssessTarget(input, today)
	if !hasTarget {
		return nil
	}
	return &Assessment{Assessment: assessment, TargetTimeSec: input.Runner.TargetTimeSec, RaceDate: input.Runner.RaceDate}
}
