package training

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/track"
)

const (
	minHeartRateBpm = 30
	maxHeartRateBpm = 250
	maxTestAge      = 365 * 24 * time.Hour
)

// TestUpload is a recorded test as the phone sends it.
type TestUpload struct {
	ID   uuid.UUID
	Type TestType
	// EndedAt and SentAt are readings of the phone's clock.
	EndedAt time.Time
	SentAt  time.Time
	Fixes   track.Fixes
	AvgHr   *int
}

// UploadTest measures and stores a test. A repeated upload returns the stored result.
func (s *Service) UploadTest(ctx context.Context, userID uuid.UUID, upload TestUpload) (TestView, error) {
	if err := upload.validate(); err != nil {
		return TestView{}, err
	}
	current, err := s.readState(ctx, userID)
	if err != nil {
		return TestView{}, err
	}
	if !current.buildRunner().CanTakeTest() {
		return TestView{}, errTestNotAllowed
	}
	test := upload.measureTest()
	test.UserID = userID
	test.TakenAt = clock.CorrectDeviceTime(upload.EndedAt, upload.SentAt, current.now)
	test.LocalDate = current.user.ToLocalDate(test.TakenAt)
	if err := current.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&test).Error; err != nil {
		return TestView{}, fmt.Errorf("save test: %w", err)
	}
	return current.loadTestView(upload.ID)
}

// AttachTestHeartRate replaces the average heart rate of one of the user's tests.
func (s *Service) AttachTestHeartRate(ctx context.Context, userID, testID uuid.UUID, avgHr int) (TestView, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return TestView{}, err
	}
	if err := current.queryOwnRows().Model(&FitnessTest{ID: testID}).Update("avg_hr", avgHr).Error; err != nil {
		return TestView{}, fmt.Errorf("attach heart rate: %w", err)
	}
	return current.loadTestView(testID)
}

// validate replaces the contract's validator, which is too slow for bodies of this size.
func (u TestUpload) validate() error {
	_, isKnownType := testDurationsSec[u.Type]
	switch {
	case !isKnownType:
		return apierror.InvalidField("type", "invalid")
	case u.EndedAt.IsZero():
		return apierror.InvalidField("endedAt", "required")
	case u.SentAt.IsZero():
		return apierror.InvalidField("sentAt", "required")
	case u.SentAt.Sub(u.EndedAt) > maxTestAge:
		return apierror.InvalidField("endedAt", "out_of_range")
	case u.AvgHr != nil && (*u.AvgHr < minHeartRateBpm || *u.AvgHr > maxHeartRateBpm):
		return apierror.InvalidField("avgHr", "out_of_range")
	}
	return u.Fixes.Validate()
}

// measureTest derives the MAS from the distance in whole meters, so that the figures which the
// runner sees agree with each other.
func (u TestUpload) measureTest() FitnessTest {
	durationSec := testDurationsSec[u.Type]
	run := track.MeasureTimedRun(u.Fixes, durationSec*1000)
	distanceM := math.Round(run.DistanceM)
	masKmh := planner.CalculateMas(distanceM, durationSec)
	test := FitnessTest{
		ID:                 u.ID,
		Type:               u.Type,
		Status:             TestDiscarded,
		DistanceM:          int(distanceM),
		MasKmh:             masKmh,
		Vo2max:             planner.CalculateVo2max(masKmh),
		AvgHr:              u.AvgHr,
		AccurateFixPercent: int(run.GoodFixRatio * 100),
	}
	switch {
	case !run.HasGoodSignal:
		test.InvalidReason = InvalidPoorGps
	case run.ExceedsSpeedLimit || masKmh > planner.MaxMasKmh:
		test.InvalidReason = InvalidTooFast
	case masKmh < planner.MinMasKmh:
		test.InvalidReason = InvalidTooSlow
	default:
		test.Status = TestRunning
	}
	return test
}
