package training

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/database"
	"stridehold/server/internal/planner"
)

// PlanStatus is the position of a month in the user's sequence of months.
type PlanStatus string

// The statuses. A month is completed while it has ended and has no successor.
const (
	PlanActive     PlanStatus = "active"
	PlanCompleted  PlanStatus = "completed"
	PlanSuperseded PlanStatus = "superseded"
)

// Plan is one month of training.
type Plan struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Goal       planner.Goal
	Level      int
	MonthIndex int
	// AnchorDate is the date that anniversaries count from.
	AnchorDate    time.Time
	StartDate     time.Time
	EndDate       time.Time
	GeneratedOn   time.Time
	BasedOnTestID *uuid.UUID
	Status        PlanStatus
	WeeklyRunSec  int
	Reasons       []planner.Reason `gorm:"serializer:json"`
	// Outcome is nil until the month ends.
	Outcome      *Outcome `gorm:"serializer:json"`
	IsReviewSeen bool
}

// Outcome is the result of a month that has ended.
type Outcome struct {
	DoneCount        int              `json:"doneCount"`
	PlannedCount     int              `json:"plannedCount"`
	NextWeeklyRunSec int              `json:"nextWeeklyRunSec"`
	Reasons          []planner.Reason `json:"reasons"`
}

// GetCompletionPercent rounds down, so that 74.6 % is not shown as the 75 % threshold. It is 0 for
// a month without sessions.
func (o Outcome) GetCompletionPercent() int {
	return o.DoneCount * 100 / max(o.PlannedCount, 1)
}

// PlanView is a month with its sessions and its neighbors.
type PlanView struct {
	Plan
	SessionCounts
	Today          time.Time
	PreviousPlanID *uuid.UUID
	NextPlanID     *uuid.UUID
	Sessions       []SessionView
}

// GetCurrentPlan returns the user's latest month.
func (s *Service) GetCurrentPlan(ctx context.Context, userID uuid.UUID) (PlanView, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return PlanView{}, err
	}
	if current.plan == nil {
		return PlanView{}, errPlanNotFound
	}
	return current.loadPlanView(*current.plan)
}

// GetPlan returns one of the user's months.
func (s *Service) GetPlan(ctx context.Context, userID, planID uuid.UUID) (PlanView, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return PlanView{}, err
	}
	plan, err := database.TakeRow[Plan](current.queryOwnRows().Where("id = ?", planID), "plan")
	if err != nil {
		return PlanView{}, err
	}
	return current.loadPlanView(plan)
}

// StartWalkingPlan starts month 1 for a user who has neither a test nor a plan.
func (s *Service) StartWalkingPlan(ctx context.Context, userID uuid.UUID) (PlanView, error) {
	current, err := s.updateState(ctx, userID, func(current *state) error {
		if current.plan != nil {
			return nil
		}
		return current.startFirstMonth()
	})
	if err != nil {
		return PlanView{}, err
	}
	return current.loadPlanView(*current.plan)
}

// RepeatFirstMonth starts month 1 again for a user whose next month is locked.
func (s *Service) RepeatFirstMonth(ctx context.Context, userID uuid.UUID) (PlanView, error) {
	current, err := s.updateState(ctx, userID, func(current *state) error {
		if current.plan == nil {
			return errPlanNotFound
		}
		if !current.isLocked() {
			return nil
		}
		current.plan.IsReviewSeen = true
		return current.startFirstMonth()
	})
	if err != nil {
		return PlanView{}, err
	}
	return current.loadPlanView(*current.plan)
}

func (s *state) loadPlanView(plan Plan) (PlanView, error) {
	sessions, err := s.loadSessions(plan.StartDate, plan.EndDate)
	if err != nil {
		return PlanView{}, err
	}
	var neighbors struct{ PreviousID, NextID *uuid.UUID }
	err = s.db.Raw(`
		SELECT (SELECT id FROM plans WHERE user_id = $1 AND start_date < $2 ORDER BY start_date DESC LIMIT 1) AS previous_id,
		       (SELECT id FROM plans WHERE user_id = $1 AND start_date > $2 ORDER BY start_date LIMIT 1) AS next_id`,
		s.user.ID, plan.StartDate).Scan(&neighbors).Error
	if err != nil {
		return PlanView{}, fmt.Errorf("find neighboring plans: %w", err)
	}
	return PlanView{
		Plan:           plan,
		SessionCounts:  countSessions(sessions),
		Today:          s.today,
		PreviousPlanID: neighbors.PreviousID,
		NextPlanID:     neighbors.NextID,
		Sessions:       s.buildSessionViews(sessions),
	}, nil
}
