package training

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/account"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
)

// RollOverDuePlans ends every month whose last day has passed in its user's time zone. A user whose
// rollover fails does not hold up the others.
func (s *Service) RollOverDuePlans(ctx context.Context) error {
	now := s.clock.Now()
	var candidates []struct {
		UserID   uuid.UUID
		TimeZone string
		EndDate  time.Time
	}
	// No time zone is a day or more ahead of UTC. The exact comparison is in Go, because one zone
	// that PostgreSQL does not know would fail the query for every user.
	err := s.db.WithContext(ctx).Raw(`
		SELECT user_id, time_zone, end_date FROM plans JOIN users ON users.id = plans.user_id
		WHERE status = 'active' AND end_date <= ?`, clock.ToLocalDate(now, time.UTC)).Scan(&candidates).Error
	if err != nil {
		return fmt.Errorf("list due plans: %w", err)
	}
	var failures []error
	for _, candidate := range candidates {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		if today := (account.User{TimeZone: candidate.TimeZone}).ToLocalDate(now); !today.After(candidate.EndDate) {
			continue
		}
		if _, err := s.readState(ctx, candidate.UserID); err != nil {
			failures = append(failures, fmt.Errorf("roll over the plan of user %s: %w", candidate.UserID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *state) isOutOfDate() bool {
	return s.isMonthOver() || s.canUnlockMonth() || s.hasStaleSessions()
}

func (s *state) isMonthOver() bool {
	return s.hasActivePlan() && s.today.After(s.plan.EndDate)
}

func (s *state) canUnlockMonth() bool {
	return s.isLocked() && s.user.IsPremium(s.now)
}

// hasStaleSessions reports whether the sessions predate today, and so ignore what the runner has
// done or missed since.
func (s *state) hasStaleSessions() bool {
	return s.hasActivePlan() && s.plan.GeneratedOn.Before(s.today)
}

// applyDueChanges applies everything that has become due, however long ago.
func (s *state) applyDueChanges() error {
	for s.isOutOfDate() {
		var err error
		switch {
		case s.isMonthOver():
			err = s.endMonth()
		case s.canUnlockMonth():
			err = s.startMonth(s.buildUnlockedMonth())
		default:
			err = s.refreshSchedule()
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// endMonth stores the outcome and, for a premium user, starts the next month on the anniversary.
func (s *state) endMonth() error {
	ended := s.plan
	var err error
	if ended.Outcome, err = s.calculateOutcome(*ended); err != nil {
		return err
	}
	ended.Status = PlanCompleted
	if !s.user.IsPremium(s.now) {
		return s.db.Save(ended).Error
	}
	return s.startMonth(Plan{
		MonthIndex:   ended.MonthIndex + 1,
		AnchorDate:   ended.AnchorDate,
		StartDate:    addDays(ended.EndDate, 1),
		WeeklyRunSec: ended.Outcome.NextWeeklyRunSec,
	})
}

func (s *state) calculateOutcome(ended Plan) (*Outcome, error) {
	input, err := s.loadMonthInput(ended, addDays(ended.EndDate, 1))
	if err != nil {
		return nil, err
	}
	completion := planner.CalculateCompletion(input)
	change := planner.CalculateNextVolume(input, completion.Rate)
	return &Outcome{
		DoneCount:        completion.DoneCount,
		PlannedCount:     completion.PlannedCount,
		NextWeeklyRunSec: change.WeeklyRunSec,
		Reasons:          change.Reasons,
	}, nil
}

// recalculateOutcome updates the outcome of ended, and the volume of the active month unless a
// pause, a test or a profile change has set it since. The caller rebuilds the sessions.
func (s *state) recalculateOutcome(ended *Plan) error {
	outcome, err := s.calculateOutcome(*ended)
	if err != nil {
		return err
	}
	if s.plan.MonthIndex == ended.MonthIndex+1 && s.plan.WeeklyRunSec == ended.Outcome.NextWeeklyRunSec {
		s.plan.WeeklyRunSec = outcome.NextWeeklyRunSec
	}
	ended.Outcome = outcome
	return s.db.Save(ended).Error
}

// buildUnlockedMonth returns the month that a subscription would start today. A long wait at the
// premium gate counts as a break, so the volume does not exceed that of a first month.
func (s *state) buildUnlockedMonth() Plan {
	next := s.buildMonthFromToday(s.plan.MonthIndex+1, s.plan.Outcome.NextWeeklyRunSec)
	wait := planner.Pause{StartDate: addDays(s.plan.EndDate, 1), EndDate: addDays(s.today, -1)}
	if planner.RequiresRestart(wait) {
		next.WeeklyRunSec = min(next.WeeklyRunSec, planner.CalculateFirstVolume(s.buildRunner()))
	}
	return next
}

func (s *state) startFirstMonth() error {
	return s.startMonth(s.buildMonthFromToday(1, planner.CalculateFirstVolume(s.buildRunner())))
}

func (s *state) buildMonthFromToday(monthIndex, weeklyRunSec int) Plan {
	startDate := s.today
	if s.plan != nil {
		// Travel to an earlier time zone can put today back inside the month that has ended.
		startDate = getLaterDate(startDate, addDays(s.plan.EndDate, 1))
	}
	return Plan{MonthIndex: monthIndex, AnchorDate: startDate, StartDate: startDate, WeeklyRunSec: weeklyRunSec}
}

// startMonth supersedes the latest month with next, which needs its index, dates and volume.
func (s *state) startMonth(next Plan) error {
	if s.plan != nil {
		s.plan.Status = PlanSuperseded
		if err := s.db.Save(s.plan).Error; err != nil {
			return fmt.Errorf("supersede plan: %w", err)
		}
	}
	next.ID, next.UserID, next.Status = uuid.New(), s.user.ID, PlanActive
	for monthCount := 1; !next.EndDate.After(next.StartDate); monthCount++ {
		next.EndDate = addDays(planner.CalculateAnniversary(next.AnchorDate, monthCount), -1)
	}
	s.previousPlan, s.plan = s.plan, &next
	return s.refreshSchedule()
}

// getEndedPlan returns the latest month that has ended, or nil.
func (s *state) getEndedPlan() *Plan {
	if s.isLocked() {
		return s.plan
	}
	return s.previousPlan
}
