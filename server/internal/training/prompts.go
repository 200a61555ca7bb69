package training

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
)

const (
	idleDays                = 7
	checkInIntervalDays     = 7
	weighInIntervalDays     = 7
	screeningIntervalMonths = 3
	firstTestDelayDays      = 14
	nextGoalDays            = 14
)

// PromptKind is what a prompt asks the runner to do.
type PromptKind string

// The kinds, most important first.
const (
	PromptAfterTest   PromptKind = "afterTest"
	PromptMonthReview PromptKind = "monthReview"
	PromptScreening   PromptKind = "screening"
	PromptNextGoal    PromptKind = "nextGoal"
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
	// SessionID is the test session of PromptAfterTest.
	SessionID *uuid.UUID
}

// activityDates has the latest date of each activity, or the start of the first plan if that is later.
type activityDates struct {
	WorkoutDate time.Time
	CheckInDate time.Time
	WeightDate  time.Time
}

func (s *state) loadPrompts(nextSession *SessionView) ([]Prompt, error) {
	prompts, err := s.loadAfterTestPrompts()
	if err != nil {
		return nil, err
	}
	if ended := s.getEndedPlan(); ended != nil && !ended.IsReviewSeen {
		prompts = append(prompts, Prompt{Kind: PromptMonthReview})
	}
	if s.plan == nil || s.getCurrentPause() != nil {
		return prompts, nil
	}

	var dates activityDates
	err = s.db.Raw(`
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
	if runner.RaceDate.Before(s.today) && !runner.RaceDate.Before(addDays(s.today, -nextGoalDays)) {
		prompts = append(prompts, Prompt{Kind: PromptNextGoal})
	}
	prompts = append(prompts, s.listCheckInPrompts(runner, dates)...)
	prompts = append(prompts, s.listTestPrompts(nextSession)...)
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

// loadAfterTestPrompts offers the rest of today's test session, since the test records only its
// maximal block. The offer ends with the next workout.
func (s *state) loadAfterTestPrompts() ([]Prompt, error) {
	if s.test == nil || !s.test.LocalDate.Equal(s.today) || s.getCurrentPause() != nil {
		return nil, nil
	}
	var sessionIDs []uuid.UUID
	err := s.db.Raw(`
		SELECT id FROM sessions
		WHERE user_id = $1 AND scheduled_date = $2 AND type = 'test' AND status = 'done'
		  AND NOT EXISTS (SELECT FROM workouts WHERE user_id = $1 AND local_date = $2 AND started_at > $3)`,
		s.user.ID, s.today, s.test.TakenAt).Scan(&sessionIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find today's test session: %w", err)
	}
	if len(sessionIDs) == 0 {
		return nil, nil
	}
	return []Prompt{{Kind: PromptAfterTest, SessionID: &sessionIDs[0]}}, nil
}

// allowsTestPrompt reports false while the plan rules out a maximal effort, and on the day that
// already has the test as its session.
func (s *state) allowsTestPrompt(nextSession *SessionView) bool {
	if nextSession == nil {
		return true
	}
	isEased := slices.ContainsFunc(nextSession.Reasons, func(reason planner.Reason) bool { return reason.Code == planner.ReasonEasedWeek })
	isReducedPhase := slices.Contains([]planner.Phase{planner.PhaseReturn, planner.PhaseTaper, planner.PhaseRecovery}, nextSession.Phase)
	isTestDay := nextSession.Type == planner.TypeTest && nextSession.ScheduledDate.Equal(s.today)
	return !isEased && !isReducedPhase && !isTestDay
}

func (s *state) listTestPrompts(nextSession *SessionView) []Prompt {
	switch {
	case s.findIneligibility() != "" || !s.allowsTestPrompt(nextSession):
		return nil
	case s.test == nil && s.plan.MonthIndex == 1 && clock.CountDays(s.plan.StartDate, s.today) < firstTestDelayDays:
		return nil
	case s.test == nil:
		return []Prompt{{Kind: PromptFirstTest}}
	case s.today.Before(s.getRetestDueDate()):
		return nil
	}
	return []Prompt{{Kind: PromptRetest, DayCount: clock.CountDays(s.test.LocalDate, s.today)}}
}
