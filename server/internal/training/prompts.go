package training

import (
	"fmt"
	"time"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
)

const (
	idleDays                = 7
	checkInIntervalDays     = 7
	weighInIntervalDays     = 7
	screeningIntervalMonths = 3
)

// PromptKind is what a prompt asks the runner to do.
type PromptKind string

// The kinds, most important first.
const (
	PromptMonthReview PromptKind = "monthReview"
	PromptScreening   PromptKind = "screening"
	PromptIdle        PromptKind = "idle"
	PromptCheckIn     PromptKind = "checkIn"
	PromptFirstTest   PromptKind = "firstTest"
	PromptRetest      PromptKind = "retest"
	PromptWeighIn     PromptKind = "weighIn"
)

// Prompt is something that is due. Prompts are derived on read and never stored.
type Prompt struct {
	Kind PromptKind
	// DayCount is the days without training (PromptIdle) or since the last test (PromptRetest).
	DayCount int
}

// activityDates has the latest date of each activity, or the start of the first plan if that is later.
type activityDates struct {
	WorkoutDate time.Time
	CheckInDate time.Time
	WeightDate  time.Time
}

func (s *state) loadPrompts() ([]Prompt, error) {
	var prompts []Prompt
	if ended := s.getEndedPlan(); ended != nil && !ended.IsReviewSeen {
		prompts = append(prompts, Prompt{Kind: PromptMonthReview})
	}
	if s.plan == nil || s.getCurrentPause() != nil {
		return prompts, nil
	}

	var dates activityDates
	err := s.db.Raw(`
		SELECT greatest(min(start_date), (SELECT max(local_date) FROM workouts WHERE user_id = $1 AND status = 'finished')) AS workout_date,
		       greatest(min(start_date), (SELECT max(local_date) FROM check_ins WHERE user_id = $1)) AS check_in_date,
		       greatest(min(start_date), (SELECT max(local_date) FROM weight_entries WHERE user_id = $1)) AS weight_date
		FROM plans WHERE user_id = $1`, s.user.ID).Scan(&dates).Error
	if err != nil {
		return nil, fmt.Errorf("load activity dates: %w", err)
	}

	runner := s.buildRunner()
	screeningDate := s.user.ToLocalDate(s.user.Anamnesis.UpdatedAt).AddDate(0, screeningIntervalMonths, 0)
	if runner.ResolveGoal() == planner.GoalHealth && !s.today.Before(screeningDate) {
		prompts = append(prompts, Prompt{Kind: PromptScreening})
	}
	prompts = append(prompts, s.listCheckInPrompts(runner, dates)...)
	prompts = append(prompts, s.listTestPrompts()...)
	asksForWeight := runner.ResolveGoal() == planner.GoalFitness && runner.AllowsWeightLossWording()
	if asksForWeight && clock.CountDays(dates.WeightDate, s.today) >= weighInIntervalDays {
		prompts = append(prompts, Prompt{Kind: PromptWeighIn})
	}
	return prompts, nil
}

// listCheckInPrompts returns at most one prompt, because a check-in answers both kinds.
func (s *state) listCheckInPrompts(runner planner.Runner, dates activityDates) []Prompt {
	if !s.hasActivePlan() || clock.CountDays(dates.CheckInDate, s.today) < checkInIntervalDays {
		return nil
	}
	lastActiveDate := dates.WorkoutDate
	if s.test != nil {
		lastActiveDate = getLaterDate(lastActiveDate, s.test.LocalDate)
	}
	if pause := s.getLatestPause(); pause != nil {
		lastActiveDate = getLaterDate(lastActiveDate, *pause.EndDate)
	}
	if dayCount := clock.CountDays(lastActiveDate, s.today); dayCount >= idleDays {
		return []Prompt{{Kind: PromptIdle, DayCount: dayCount}}
	}
	if runner.ResolveGoal() == planner.GoalHealth {
		return []Prompt{{Kind: PromptCheckIn}}
	}
	return nil
}

func (s *state) listTestPrompts() []Prompt {
	switch {
	case s.findIneligibility() != "":
		return nil
	case s.test == nil:
		return []Prompt{{Kind: PromptFirstTest}}
	case s.today.Before(s.getRetestDueDate()):
		return nil
	}
	return []Prompt{{Kind: PromptRetest, DayCount: clock.CountDays(s.test.LocalDate, s.today)}}
}
