package workout

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/track"
)

const (
	microdegreesPerDegree = 1e6
	decimetersPerMeter    = 10
	maxStoredAccuracyM    = 100_000
)

// storedTrack is a row of workout_tracks.
type storedTrack struct {
	OffsetMs              []int `json:"offset_ms"`
	LatitudeMicrodegrees  []int `json:"latitude_microdegrees"`
	LongitudeMicrodegrees []int `json:"longitude_microdegrees"`
	PauseStartOffsetMs    []int `json:"pause_start_offset_ms"`
	PauseEndOffsetMs      []int `json:"pause_end_offset_ms"`
}

// saveTrack keeps the raw fixes and pauses, from which everything else can be computed again.
func saveTrack(tx *gorm.DB, userID uuid.UUID, upload Upload) error {
	fixes := upload.Fixes
	if upload.Source != SourceGPS || len(fixes.OffsetMs) == 0 {
		return nil
	}
	return tx.Exec(`
		INSERT INTO workout_tracks (workout_id, user_id, offset_ms, latitude_microdegrees, longitude_microdegrees,
			accuracy_dm, pause_start_offset_ms, pause_end_offset_ms)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		upload.ID, userID, fixes.OffsetMs,
		toIntegers(fixes.Latitude, toMicrodegrees),
		toIntegers(fixes.Longitude, toMicrodegrees),
		toIntegers(fixes.AccuracyM, toDecimeters),
		toIntegers(upload.Pauses, func(pause track.Interval) int { return pause.StartOffsetMs }),
		toIntegers(upload.Pauses, func(pause track.Interval) int { return pause.EndOffsetMs })).Error
}

// findTrack returns an empty track for a workout without fixes.
func findTrack(db *gorm.DB, workoutID uuid.UUID) (storedTrack, error) {
	rowJSON := "{}"
	err := db.Raw("SELECT to_json(workout_tracks) FROM workout_tracks WHERE workout_id = ?", workoutID).Scan(&rowJSON).Error
	if err != nil {
		return storedTrack{}, fmt.Errorf("find track: %w", err)
	}
	var stored storedTrack
	err = json.Unmarshal([]byte(rowJSON), &stored)
	return stored, err
}

func toIntegers[Item any](items []Item, convert func(Item) int) []int {
	integers := make([]int, len(items))
	for index, item := range items {
		integers[index] = convert(item)
	}
	return integers
}

func toMicrodegrees(degrees float64) int {
	return roundToInt(degrees * microdegreesPerDegree)
}

// toDecimeters keeps a negative accuracy, which means that the fix has no position, negative.
func toDecimeters(accuracyM float64) int {
	return roundToInt(min(max(accuracyM, -1), maxStoredAccuracyM) * decimetersPerMeter)
}
