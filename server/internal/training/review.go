package training

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
)

const outlineWeekCount = 4

var errReviewNotFound = apierror.New(http.StatusNotFound, "review_not_found", "no month has ended yet")

// MonthReview is what was done in a month that has ended, and what follows it.
type MonthReview struct {
	Plan Plan
	// RunSec, DistanceM and LongestRunSec include the runs outside the plan.
	RunSec        int
	DistanceM     int
	LongestRunSec int
	// StartMasKmh and EndMasKmh are 0 without a test.
	StartMasKmh float64
	EndMasKmh   float64
	// Weeks are periods of 7 days from the month's start.
	Weeks     []SessionCounts
	NextMonth MonthOutline
	IsLocked  bool
}

// MonthOutline shows the shape of a month without its sessions' contents.
type MonthOutline struct {
	MonthIndex   int
	WeeklyRunSec int
	Weeks        [outlineWeekCount]OutlineWeek
}

// OutlineWeek is a period of 7 days from the month's start.
type OutlineWeek struct {
	Phase          planner.Phase
	RunSec         int
	IsRecoveryWeek bool
	SessionTypes   []planner.SessionType
}

// GetMonthReview returns the review of the latest month that has ended.
func (s *Service) GetMonthReview(ctx context.Context, userID uuid.UUID) (MonthReview, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return MonthReview{}, err
	}
	ended := current.getEndedPlan()
	if ended == nil {
		return MonthReview{}, errReviewNotFound
	}

	review := MonthReview{Plan: *ended, IsLocked: current.isLocked()}
	sessions, err := current.loadSessions(ended.StartDate, ended.EndDate)
	if err != nil {
		return MonthReview{}, err
	}
	review.addSessions(sessions)
	workouts, err := current.loadWorkouts(ended.StartDate, ended.EndDate)
	if err != nil {
		return MonthReview{}, err
	}
	review.addWorkouts(workouts)
	if review.EndMasKmh, err = FindMasKmh(current.db.Where("local_date <= ?", ended.EndDate), userID); err != nil {
		return MonthReview{}, err
	}
	review.NextMonth, err = current.outlineNextMonth()
	return review, err
}

// MarkMonthReviewSeen removes the prompt for the review.
func (s *Service) MarkMonthReviewSeen(ctx context.Context, userID uuid.UUID) error {
	_, err := s.updateState(ctx, userID, func(current *state) error {
		ended := current.getEndedPlan()
		if ended == nil {
			return errReviewNotFound
		}
		return current.db.Model(ended).Update("is_review_seen", true).Error
	})
	return err
}

func (r *MonthReview) addSessions(sessions []Session) {
	r.Weeks = make([]SessionCounts, getWeekIndex(r.Plan, r.Plan.EndDate)+1)
	for _, session := range sessions {
		r.Weeks[getWeekIndex(r.Plan, session.ScheduledDate)].addSession(session)
	}
	if len(sessions) > 0 {
		r.StartMasKmh = sessions[0].MasKmh
	}
}

func (r *MonthReview) addWorkouts(workouts []workoutRow) {
	for _, workout := range workouts {
		r.RunSec += workout.RunDurationSec
		r.DistanceM += workout.DistanceM
		r.LongestRunSec = max(r.LongestRunSec, workout.RunDurationSec)
	}
}

// outlineNextMonth outlines the active month, or the one that a subscription would unlock.
func (s *state) outlineNextMonth() (MonthOutline, error) {
	if !s.isLocked() {
		sessions, err := s.loadSessions(s.plan.StartDate, s.plan.EndDate)
		return buildOutline(*s.plan, sessions), err
	}
	locked := s.buildUnlockedMonth()
	input, err := s.loadMonthInput(locked, locked.StartDate)
	if err != nil {
		return MonthOutline{}, err
	}
	month, err := planner.GenerateMonth(input)
	if err != nil {
		return MonthOutline{}, fmt.Errorf("outline month %d: %w", locked.MonthIndex, err)
	}
	locked.WeeklyRunSec = month.WeeklyRunSec
	return buildOutline(locked, newSessions(locked, month, 0)), nil
}

func buildOutline(plan Plan, sessions []Session) MonthOutline {
	outline := MonthOutline{MonthIndex: plan.MonthIndex, WeeklyRunSec: plan.WeeklyRunSec}
	for _, session := range sessions {
		weekIndex := getWeekIndex(plan, session.ScheduledDate)
		if session.IsOptional || weekIndex >= outlineWeekCount {
			continue
		}
		week := &outline.Weeks[weekIndex]
		week.Phase, week.IsRecoveryWeek = session.Phase, session.IsRecoveryWeek
		week.RunSec += session.GetRunSec()
		week.SessionTypes = append(week.SessionTypes, session.Type)
	}
	return outline
}

func getWeekIndex(plan Plan, date time.Time) int {
	return clock.CountDays(plan.StartDate, date) / daysPerWeek
}
