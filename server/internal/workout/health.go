package workout

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/track"
)

const (
	minPlausibleBpm = 25
	maxPlausibleBpm = 250
	// maxSampleWeightMs keeps one sample before a long gap from dominating the mean.
	maxSampleWeightMs = 60_000
	minSampleWeightMs = 1000
	maxSteps          = 500_000
	maxCalories       = 50_000

	estimatedKcalPerKgPerKm = 1
)

// Health is what the health store knows about a workout. Zero values mean "unknown".
type Health struct {
	HeartRateOffsetMs []int
	HeartRateBpm      []int
	Steps             int
	Calories          int
}

func (h Health) validate(fields apierror.FieldReasons, fieldPrefix string) {
	fields.Require(len(h.HeartRateBpm) <= track.MaxFixCount, fieldPrefix+"heartRate", "too_many")
	fields.Require(len(h.HeartRateOffsetMs) == len(h.HeartRateBpm), fieldPrefix+"heartRate", "invalid")
	requireRange(fields, fieldPrefix+"steps", h.Steps, 0, maxSteps)
	requireRange(fields, fieldPrefix+"calories", h.Calories, 0, maxCalories)
}

// measureHeartRate returns the time-weighted mean and the maximum of the plausible samples within
// elapsedMs. Both are nil without such a sample.
func (h Health) measureHeartRate(elapsedMs int) (meanBpm, maxBpm *int) {
	var weightedBpmSum, weightSum, highestBpm int
	for index, offsetMs := range h.HeartRateOffsetMs {
		bpm := h.HeartRateBpm[index]
		if offsetMs < 0 || offsetMs > elapsedMs || bpm < minPlausibleBpm || bpm > maxPlausibleBpm {
			continue
		}
		nextOffsetMs := elapsedMs
		if index+1 < len(h.HeartRateOffsetMs) {
			nextOffsetMs = h.HeartRateOffsetMs[index+1]
		}
		weight := min(max(nextOffsetMs-offsetMs, minSampleWeightMs), maxSampleWeightMs)
		weightedBpmSum += bpm * weight
		weightSum += weight
		highestBpm = max(highestBpm, bpm)
	}
	if weightSum == 0 {
		return nil, nil
	}
	return new(roundToInt(float64(weightedBpmSum) / float64(weightSum))), &highestBpm
}

// applyHealth replaces each value that health knows.
func (w *Workout) applyHealth(health Health) {
	if meanBpm, maxBpm := health.measureHeartRate(int(w.EndedAt.Sub(w.StartedAt).Milliseconds())); meanBpm != nil {
		w.AvgHr, w.MaxHr = meanBpm, maxBpm
	}
	if health.Steps > 0 {
		w.Steps = &health.Steps
	}
	if health.Calories > 0 {
		w.Calories, w.IsCaloriesEstimated = &health.Calories, false
	}
}

func (w *Workout) estimateMissingCalories(weightKg float64) {
	if w.Calories == nil && w.DistanceM > 0 && w.Status == StatusFinished {
		w.Calories = new(roundToInt(estimatedKcalPerKgPerKm * weightKg * float64(w.DistanceM) / 1000))
		w.IsCaloriesEstimated = true
	}
}

// AttachHealth applies values that the health store delivered after the upload.
func (s *Service) AttachHealth(ctx context.Context, userID, workoutID uuid.UUID, health Health) (Workout, error) {
	fields := apierror.FieldReasons{}
	health.validate(fields, "")
	if err := fields.ToError(); err != nil {
		return Workout{}, err
	}
	var workout Workout
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if workout, err = findWorkout(account.ForUpdate(tx), userID, workoutID); err != nil {
			return err
		}
		workout.applyHealth(health)
		return saveHealth(tx, workout)
	})
	return workout, err
}

func saveHealth(tx *gorm.DB, workout Workout) error {
	return tx.Select("avg_hr", "max_hr", "steps", "calories", "is_calories_estimated").Updates(&workout).Error
}
