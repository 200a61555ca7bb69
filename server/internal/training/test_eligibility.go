package training

import (
	"context"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/database"
	"stridehold/server/internal/exercise"
	"stridehold/server/internal/planner"
)

// freeQuotaDays is the interval between the saved tests of a free user.
const freeQuotaDays = 30

// Ineligibility is why a user may not take a test now.
type Ineligibility string

// The reasons.
const (
	IneligibleNotCleared Ineligibility = "notCleared"
	IneligiblePregnant   Ineligibility = "pregnant"
	IneligibleSymptoms   Ineligibility = "symptoms"
	IneligibleQuotaUsed  Ineligibility = "quotaUsed"
)

// Eligibility is what the introduction to a test needs.
type Eligibility struct {
	// Reason is empty for an eligible user.
	Reason Ineligibility
	// AvailableOn is set with IneligibleQuotaUsed.
	AvailableOn *time.Time
	HasPlan     bool
	LastTest    *FitnessTest
	// OpenTestID is the latest test, if it is neither saved nor discarded.
	OpenTestID *uuid.UUID
	WarmUp     []BlockView
}

// GetTestEligibility returns whether the user may take a test now.
func (s *Service) GetTestEligibility(ctx context.Context, userID uuid.UUID) (Eligibility, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return Eligibility{}, err
	}
	exercises, err := exercise.LoadPlannerCatalogue(current.db)
	if err != nil {
		return Eligibility{}, err
	}
	latestTest, err := database.FindRow[FitnessTest](current.queryOwnRows().Order("taken_at DESC"))
	if err != nil {
		return Eligibility{}, err
	}

	eligibility := Eligibility{
		Reason:   current.findIneligibility(),
		HasPlan:  current.plan != nil,
		LastTest: current.test,
		WarmUp:   current.buildTimeline(planner.BuildTestWarmUp(current.buildRunner(), exercises), current.getMasKmh(), nil),
	}
	if eligibility.Reason == IneligibleQuotaUsed {
		eligibility.AvailableOn = new(current.getQuotaDate())
	}
	if latestTest != nil && latestTest.Status == TestRunning {
		eligibility.OpenTestID = &latestTest.ID
	}
	return eligibility, nil
}

func (s *state) findIneligibility() Ineligibility {
	runner := s.buildRunner()
	switch {
	case s.hasSymptomsPause():
		return IneligibleSymptoms
	case !runner.CanTakeTest() && !runner.IsCleared:
		return IneligibleNotCleared
	case !runner.CanTakeTest():
		return IneligiblePregnant
	case s.today.Before(s.getQuotaDate()):
		return IneligibleQuotaUsed
	}
	return ""
}

// getQuotaDate returns the first date on which the quota allows a test; zero if it does not apply.
func (s *state) getQuotaDate() time.Time {
	if s.test == nil || s.user.IsPremium(s.now) {
		return time.Time{}
	}
	return addDays(s.test.LocalDate, freeQuotaDays)
}

// getRetestDueDate returns the zero time for a runner who does not train by a test.
func (s *state) getRetestDueDate() time.Time {
	if s.getMasKmh() == 0 {
		return time.Time{}
	}
	return getLaterDate(addDays(s.test.LocalDate, planner.RetestIntervalDays), s.getQuotaDate())
}
