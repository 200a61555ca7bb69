package workout

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"stridehold/server/internal/track"
)

const (
	maxElapsed = track.MaxOffsetMs * time.Millisecond
	// overlapTolerance equals the largest clock offset that an upload keeps uncorrected.
	overlapTolerance = 2 * time.Minute
)

// findConflicts returns the stored workout with upload's id, whoever owns it, and the valid
// workouts of the same user that record the same activity, oldest first.
func findConflicts(tx *gorm.DB, upload Workout) (duplicate *Workout, overlapping []Workout, err error) {
	var candidates []Workout
	err = tx.Raw(`
		SELECT * FROM workouts
		WHERE id = $1 OR (user_id = $2 AND started_at > $3 AND started_at < $5 AND ended_at > $4)
		ORDER BY started_at`,
		upload.ID, upload.UserID, upload.StartedAt.Add(-maxElapsed), upload.StartedAt, upload.EndedAt).Scan(&candidates).Error
	if err != nil {
		return nil, nil, fmt.Errorf("find conflicting workouts: %w", err)
	}
	for _, candidate := range candidates {
		if candidate.ID == upload.ID {
			return &candidate, nil, nil
		}
		if isSameActivity(candidate, upload) {
			overlapping = append(overlapping, candidate)
		}
	}
	return nil, overlapping, nil
}

// isSameActivity ignores an overlap that uncorrected clock offsets can cause between consecutive
// workouts. An invalid workout earns nothing, so it never displaces another.
func isSameActivity(first, second Workout) bool {
	if first.Status == StatusInvalid || second.Status == StatusInvalid {
		return false
	}
	shorter := min(first.EndedAt.Sub(first.StartedAt), second.EndedAt.Sub(second.StartedAt))
	overlap := min(shorter, first.EndedAt.Sub(second.StartedAt), second.EndedAt.Sub(first.StartedAt))
	return overlap > min(overlapTolerance, shorter/2)
}

// findPreferredWorkout returns the overlapping workout that takes precedence over upload: a phone's
// recording beats a watch import, and otherwise the stored one wins. It is nil when upload takes precedence.
func findPreferredWorkout(upload Workout, overlapping []Workout) *Workout {
	index := slices.IndexFunc(overlapping, func(stored Workout) bool {
		return stored.Source != SourceWatch || upload.Source == SourceWatch
	})
	if index < 0 {
		return nil
	}
	return &overlapping[index]
}

// copyMissingHeartRate copies other's heart rate unless w has its own, and reports whether it did.
func (w *Workout) copyMissingHeartRate(other Workout) bool {
	if w.AvgHr != nil || other.AvgHr == nil {
		return false
	}
	w.AvgHr, w.MaxHr = other.AvgHr, other.MaxHr
	return true
}

// mergeImports carries over what the replaced watch imports have already recorded.
func (w *Workout) mergeImports(imports []Workout) {
	for _, replaced := range imports {
		w.copyMissingHeartRate(replaced)
		w.Feedback = cmp.Or(w.Feedback, replaced.Feedback)
		w.XPEarned += replaced.XPEarned
		if replaced.IsSessionCompleted && !w.IsSessionCompleted {
			w.SessionID, w.Type, w.IsSessionCompleted = replaced.SessionID, replaced.Type, true
		}
	}
}

// replaceImports stores workout in the row of the first import, so that a post of it survives.
func replaceImports(tx *gorm.DB, workout Workout, imports []Workout) error {
	for _, other := range imports[1:] {
		if err := tx.Delete(&other).Error; err != nil {
			return err
		}
	}
	if err := tx.Exec("UPDATE workouts SET id = ? WHERE id = ?", workout.ID, imports[0].ID).Error; err != nil {
		return err
	}
	return tx.Save(&workout).Error
}
