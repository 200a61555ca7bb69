package training

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/database"
	"stridehold/server/internal/planner"
)

// maxUnconfirmedGainPercent is the largest rise in MAS that is saved without a confirmation.
const maxUnconfirmedGainPercent = 15

// TestType is the duration of a test.
type TestType string

var testDurationsSec = map[TestType]int{"5min": 300, "6min": 360}

// TestStatus is the runner's decision on a test.
type TestStatus string

// The statuses. A test is running until it is saved (completed) or discarded.
const (
	TestRunning   TestStatus = "running"
	TestCompleted TestStatus = "completed"
	TestDiscarded TestStatus = "discarded"
)

// InvalidReason is why a test was discarded on upload.
type InvalidReason string

// The reasons.
const (
	InvalidPoorGps InvalidReason = "poorGps"
	InvalidTooSlow InvalidReason = "tooSlow"
	InvalidTooFast InvalidReason = "tooFast"
)

var (
	errTestNotAllowed       = apierror.Forbidden("test_not_allowed", "the test is maximal and needs medical clearance")
	errTestQuotaUsed        = apierror.Forbidden("test_quota_used", "a free account saves one test in 30 days")
	errTestDiscarded        = apierror.Conflict("test_discarded", "the test is discarded")
	errTestSaved            = apierror.Conflict("test_saved", "a saved test cannot be discarded")
	errTestOutdated         = apierror.Conflict("test_outdated", "a later test is already saved")
	errConfirmationRequired = apierror.Conflict("test_confirmation_required", "a MAS gain above 15 % needs isConfirmed")
)

// FitnessTest is a measured timed run.
type FitnessTest struct {
	ID                 uuid.UUID
	UserID             uuid.UUID
	Type               TestType
	Status             TestStatus
	InvalidReason      InvalidReason
	DistanceM          int
	MasKmh             float64
	Vo2max             float64 `gorm:"column:vo2max"`
	AvgHr              *int
	AccurateFixPercent int
	TakenAt            time.Time
	LocalDate          time.Time
}

// TestView is a test with what follows from it. An invalid test has no Forecast values.
type TestView struct {
	FitnessTest
	Forecast
	RequiresConfirmation bool
	// Previous is the saved test before this one, or nil.
	Previous *FitnessTest
	// PreviousZones are those of Previous, in the order of Zones.
	PreviousZones []planner.Zone
}

// FindMasKmh returns the MAS of the user's latest saved test, or 0.
func FindMasKmh(tx *gorm.DB, userID uuid.UUID) (float64, error) {
	test, err := findSavedTest(tx.Where("user_id = ?", userID))
	if test == nil {
		return 0, err
	}
	return test.MasKmh, nil
}

func findSavedTest(query *gorm.DB) (*FitnessTest, error) {
	return database.FindRow[FitnessTest](query.Where("status = ?", TestCompleted).Order("taken_at DESC"))
}

// GetTest returns one of the user's tests.
func (s *Service) GetTest(ctx context.Context, userID, testID uuid.UUID) (TestView, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return TestView{}, err
	}
	return current.loadTestView(testID)
}

// SaveTest makes a test the source of the user's paces, and starts month 1 if there is no plan.
func (s *Service) SaveTest(ctx context.Context, userID, testID uuid.UUID, isConfirmed bool) (TestView, error) {
	current, err := s.updateState(ctx, userID, func(current *state) error {
		test, err := current.loadTest(testID)
		if err != nil || test.Status == TestCompleted {
			return err
		}
		if err := current.checkSave(test, isConfirmed); err != nil {
			return err
		}
		return current.saveTest(test)
	})
	if err != nil {
		return TestView{}, err
	}
	return current.loadTestView(testID)
}

// DiscardTest discards a test that is not saved. It does not use the free quota.
func (s *Service) DiscardTest(ctx context.Context, userID, testID uuid.UUID) (TestView, error) {
	current, err := s.updateState(ctx, userID, func(current *state) error {
		test, err := current.loadTest(testID)
		if err != nil {
			return err
		}
		if test.Status == TestCompleted {
			return errTestSaved
		}
		return current.db.Model(&test).Update("status", TestDiscarded).Error
	})
	if err != nil {
		return TestView{}, err
	}
	return current.loadTestView(testID)
}

func (s *state) checkSave(test FitnessTest, isConfirmed bool) error {
	switch {
	case test.Status == TestDiscarded:
		return errTestDiscarded
	case !s.buildRunner().CanTakeTest():
		return errTestNotAllowed
	case s.test != nil && test.TakenAt.Before(s.test.TakenAt):
		return errTestOutdated
	case test.LocalDate.Before(s.getQuotaDate()):
		return errTestQuotaUsed
	case test.requiresConfirmation(s.test) && !isConfirmed:
		return errConfirmationRequired
	}
	return nil
}

func (s *state) saveTest(test FitnessTest) error {
	isFirstTest := s.test == nil
	if err := s.db.Model(&test).Update("status", TestCompleted).Error; err != nil {
		return fmt.Errorf("save test: %w", err)
	}
	s.test = &test
	if err := badge.RecordActivity(s.db, s.user, test.TakenAt, badge.Activity{TestCount: 1}); err != nil {
		return err
	}
	if s.plan == nil {
		return s.startFirstMonth()
	}
	// A beginner continues the run-walk stages, and keeps the volume that they have reached.
	if isFirstTest && s.hasActivePlan() && !planner.StartsWithRunWalk(s.buildRunner()) {
		s.plan.WeeklyRunSec = planner.CalculateFirstVolume(s.buildRunner())
	}
	if err := s.completeTestSession(test); err != nil {
		return err
	}
	return s.adaptSchedule()
}

// completeTestSession completes the plan's test session, if it was due in the week up to test.
func (s *state) completeTestSession(test FitnessTest) error {
	session, err := database.FindRow[Session](s.queryOwnRows().
		Where("type = ? AND status <> ?", planner.TypeTest, planner.StatusDone).
		Where("scheduled_date BETWEEN ? AND ?", addDays(test.LocalDate, -daysPerWeek), test.LocalDate).
		Order("scheduled_date DESC"))
	if session == nil {
		return err
	}
	if err := s.completeSession(*session, test.LocalDate); err != nil {
		return err
	}
	_, err = RewardSession(s.db, s.user, session.ID, test.TakenAt)
	return err
}

func (t FitnessTest) requiresConfirmation(previous *FitnessTest) bool {
	if previous == nil || t.Status != TestRunning {
		return false
	}
	// Whole hundredths of km/h keep a gain of exactly 15 % from exceeding the limit by rounding.
	mas, previousMas := math.Round(t.MasKmh*100), math.Round(previous.MasKmh*100)
	return mas*100 > previousMas*(100+maxUnconfirmedGainPercent)
}

func (s *state) loadTest(testID uuid.UUID) (FitnessTest, error) {
	return database.TakeRow[FitnessTest](s.queryOwnRows().Where("id = ?", testID), "test")
}

func (s *state) loadTestView(testID uuid.UUID) (TestView, error) {
	test, err := s.loadTest(testID)
	if err != nil || test.InvalidReason != "" {
		return TestView{FitnessTest: test}, err
	}
	previous, err := findSavedTest(s.queryOwnRows().Where("id <> ? AND taken_at <= ?", test.ID, test.TakenAt))
	if err != nil {
		return TestView{}, err
	}
	view := TestView{FitnessTest: test, Previous: previous, RequiresConfirmation: test.requiresConfirmation(previous)}
	if previous != nil {
		view.PreviousZones = s.calculateZones(previous.MasKmh)
	}
	view.Forecast, err = s.loadForecastWith(test)
	return view, err
}
