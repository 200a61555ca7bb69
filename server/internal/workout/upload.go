package workout

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/territory"
	"stridehold/server/internal/training"
)

var errIDInUse = apierror.Conflict("workout_id_in_use", "workoutId belongs to another user")

// uploader is a users row with the column that this package owns.
type uploader struct {
	User       account.User `gorm:"embedded"`
	RouteTrimM int
}

// Upload stores a finished workout with its cells, points, XP and session, all or nothing. It
// returns the stored workout unchanged for a repeated id, and the preferred workout for an
// activity that is stored already.
func (s *Service) Upload(ctx context.Context, userID uuid.UUID, upload Upload) (Workout, error) {
	if err := upload.validate(); err != nil {
		return Workout{}, err
	}
	now := s.clock.Now()
	measured := measureUpload(upload, now)
	measured.workout.UserID = userID

	var workout Workout
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		workout, err = storeUpload(tx, upload, measured, now)
		return err
	})
	if database.IsUniqueViolation(err) {
		return Workout{}, errIDInUse
	}
	return workout, err
}

func storeUpload(tx *gorm.DB, upload Upload, measured measurement, now time.Time) (Workout, error) {
	// The lock serializes one user's uploads, so the checks below cannot race.
	var owner uploader
	if err := account.ForUpdate(tx).Table("users").Take(&owner, "id = ?", measured.workout.UserID).Error; err != nil {
		return Workout{}, fmt.Errorf("lock uploader: %w", err)
	}
	if owner.User.OnboardedAt == nil {
		return Workout{}, account.ErrOnboardingRequired
	}
	measured.workout.LocalDate = owner.User.ToLocalDate(measured.workout.StartedAt)
	measured.workout.applyHealth(upload.Health)
	measured.workout.estimateMissingCalories(owner.User.WeightKg)

	duplicate, overlapping, err := findConflicts(tx, measured.workout)
	switch {
	case err != nil:
		return Workout{}, err
	case duplicate != nil && duplicate.UserID != owner.User.ID:
		return Workout{}, errIDInUse
	case duplicate != nil:
		return *duplicate, nil
	}
	if preferred := findPreferredWorkout(measured.workout, overlapping); preferred != nil {
		if preferred.copyMissingHeartRate(measured.workout) {
			err = saveHealth(tx, *preferred)
		}
		return *preferred, err
	}
	return storeNewWorkout(tx, owner, upload, measured, overlapping, now)
}

// storeNewWorkout stores a workout that replaces the given watch imports, if any.
func storeNewWorkout(tx *gorm.DB, owner uploader, upload Upload, measured measurement, imports []Workout, now time.Time) (Workout, error) {
	workout := measured.workout
	if workout.Status == StatusInvalid {
		return workout, saveWorkout(tx, workout, upload, nil)
	}

	workout.mergeImports(imports)
	completedSession, err := workout.linkSession(tx, upload.SessionID)
	if err != nil {
		return Workout{}, err
	}
	masKmh, err := training.FindMasKmh(tx, workout.UserID)
	if err != nil {
		return Workout{}, err
	}
	workout.Zones = measureZones(measured.paceSegments, masKmh)
	workout.TrainingLoad = getTrainingLoad(workout.Zones, workout.DurationSec)

	sharedRoute, sharedCells := measured.route.TrimEnds(float64(owner.RouteTrimM), measured.earnedCells)
	workout.SharedRoute, workout.SharedCells = sharedRoute.Encode(), append(workout.SharedCells, sharedCells...)
	workout.Cells, err = territory.Capture(tx, territory.Run{
		WorkoutID: workout.ID,
		UserID:    workout.UserID,
		RegionID:  owner.User.RegionID,
		EndedAt:   workout.EndedAt,
		Cells:     measured.earnedCells,
	}, now)
	if err != nil {
		return Workout{}, err
	}
	workout.CellCounts = countOutcomes(workout.Cells)

	if err := workout.grantRewards(tx, owner.User, completedSession, imports, now); err != nil {
		return Workout{}, err
	}
	if err := saveWorkout(tx, workout, upload, imports); err != nil {
		return Workout{}, err
	}
	return workout, training.RecordWorkout(tx, owner.User, training.WorkoutResult{
		CompletedSession: completedSession,
		LocalDate:        workout.LocalDate,
		Exercises:        toExerciseResults(upload.Sets),
	}, now)
}

func saveWorkout(tx *gorm.DB, workout Workout, upload Upload, imports []Workout) error {
	var err error
	if len(imports) > 0 {
		err = replaceImports(tx, workout, imports)
	} else {
		err = tx.Create(&workout).Error
	}
	if err != nil {
		return fmt.Errorf("save workout: %w", err)
	}
	return saveTrack(tx, workout.UserID, upload)
}
