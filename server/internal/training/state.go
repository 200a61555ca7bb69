package training

import (
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/planner"
)

var errPlanNotFound = apierror.New(http.StatusNotFound, "plan_not_found", "the user has no plan")

// state is one user's training at one instant. Methods that write need the user's lock.
type state struct {
	db    *gorm.DB
	user  account.User
	now   time.Time
	today time.Time

	// plan is the latest month and previousPlan the one before it. Either may be nil.
	plan         *Plan
	previousPlan *Plan
	// test is the latest saved test, or nil.
	test *FitnessTest
	// pauses are in date order.
	pauses []Pause
}

func loadState(db *gorm.DB, user account.User, now time.Time) (*state, error) {
	current := &state{db: db, user: user, now: now, today: user.ToLocalDate(now)}

	var plans []Plan
	if err := current.queryOwnRows().Order("start_date DESC").Limit(2).Find(&plans).Error; err != nil {
		return nil, fmt.Errorf("load plans: %w", err)
	}
	if len(plans) > 0 {
		current.plan = &plans[0]
	}
	if len(plans) > 1 {
		current.previousPlan = &plans[1]
	}
	if err := current.queryOwnRows().Order("start_date").Find(&current.pauses).Error; err != nil {
		return nil, fmt.Errorf("load pauses: %w", err)
	}
	var err error
	if current.test, err = findSavedTest(current.queryOwnRows()); err != nil {
		return nil, fmt.Errorf("load latest test: %w", err)
	}
	return current, nil
}

// loadCurrentState is loadState followed by the rollovers that are due. tx holds the user's lock.
func loadCurrentState(tx *gorm.DB, user account.User, now time.Time) (*state, error) {
	current, err := loadState(tx, user, now)
	if err != nil {
		return nil, err
	}
	return current, current.applyDueChanges()
}

func (s *state) queryOwnRows() *gorm.DB {
	return s.db.Where("user_id = ?", s.user.ID)
}

func (s *state) hasActivePlan() bool {
	return s.plan != nil && s.plan.Status == PlanActive
}

// isLocked reports whether the month has ended and the next one waits for a subscription.
func (s *state) isLocked() bool {
	return s.plan != nil && s.plan.Status == PlanCompleted
}

// getMasKmh returns the MAS that sets the paces, or 0 for a runner who trains by the talk test.
func (s *state) getMasKmh() float64 {
	if runner := s.buildRunner(); runner.CanTakeTest() {
		return runner.MasKmh
	}
	return 0
}

func (s *state) buildRunner() planner.Runner {
	runner := convertUser(s.user, s.now)
	if s.test != nil {
		runner.MasKmh = s.test.MasKmh
	}
	return runner
}

// convertUser returns the planner's view of an onboarded user, without a MAS.
func convertUser(user account.User, now time.Time) planner.Runner {
	preferences, anamnesis := user.TrainingPreferences, user.Anamnesis
	runner := planner.Runner{
		Goal:                  user.Goal,
		TargetDistance:        planner.Distance(user.TargetDistance),
		AgeYears:              user.AgeYears(now),
		HeightCm:              float64(user.HeightCm),
		WeightKg:              user.WeightKg,
		ReportedWeeklyRunSec:  preferences.WeeklyRunMinutes * 60,
		ReportedLongestRunSec: preferences.LongestRunMinutes * 60,
		TrainingWeekdays:      preferences.TrainingWeekdays,
		LongRunWeekday:        preferences.LongRunWeekday,
		Equipment:             preferences.Equipment,
		IsCleared:             anamnesis.IsClearedToExercise(),
		HasMedicalApproval:    anamnesis.HasMedicalApproval,
		IsPregnant:            anamnesis.IsPregnant,
		TakesBetaBlockers:     anamnesis.TakesBetaBlockers,
	}
	if user.TargetTimeSec != nil {
		runner.TargetTimeSec = *user.TargetTimeSec
	}
	if user.RaceDate != nil {
		runner.RaceDate = *user.RaceDate
	}
	if anamnesis.RestingHr != nil {
		runner.RestingHr = *anamnesis.RestingHr
	}
	for _, area := range anamnesis.InjuryAreas {
		runner.InjuryAreas = append(runner.InjuryAreas, planner.Area(area))
	}
	return runner
}
