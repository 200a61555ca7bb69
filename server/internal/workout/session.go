package workout

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/training"
)

// Feedback is how a workout felt. Empty strings mean "not reported".
type Feedback struct {
	Effort      string
	PainArea    string
	IsPainSharp bool
	// HasWarningSymptoms reports chest pain or fainting.
	HasWarningSymptoms bool
}

// SaveFeedback replaces a workout's feedback and lets the plan adapt to it.
func (s *Service) SaveFeedback(ctx context.Context, userID, workoutID uuid.UUID, feedback Feedback) (Workout, error) {
	feedback.IsPainSharp = feedback.IsPainSharp && feedback.PainArea != ""
	var workout Workout
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.FindUser(account.ForUpdate(tx), userID)
		if err != nil {
			return err
		}
		if workout, err = findWorkout(tx, userID, workoutID); err != nil || workout.Feedback == feedback {
			return err
		}
		// Editing other answers must not pause a plan that the runner has resumed since.
		hasNewSymptoms := feedback.HasWarningSymptoms && !workout.Feedback.HasWarningSymptoms
		workout.Feedback = feedback
		if err := tx.Select("effort", "pain_area", "is_pain_sharp", "has_warning_symptoms").Updates(&workout).Error; err != nil {
			return err
		}
		return training.ApplyFeedback(tx, user, hasNewSymptoms, s.clock.Now())
	})
	return workout, err
}

// linkSession ties w to its session and returns that session if w completes it. A watch import
// takes the day's planned run. An unknown sessionID is no error: the plan may have been rebuilt
// while the phone was offline, and the workout must not be lost.
func (w *Workout) linkSession(tx *gorm.DB, sessionID *uuid.UUID) (completedSession *training.Session, err error) {
	// The import that w replaces has completed a session, and one workout completes only one.
	if w.IsSessionCompleted {
		return nil, nil
	}
	var session *training.Session
	if sessionID != nil {
		if session, err = training.FindSession(tx, w.UserID, *sessionID); err != nil {
			return nil, err
		}
	}
	isSessionExpected := sessionID != nil || w.Source == SourceWatch
	if session == nil && isSessionExpected && w.Source != SourceNone {
		if session, err = training.FindPlannedRun(tx, w.UserID, w.LocalDate); err != nil {
			return nil, err
		}
	}
	if session == nil {
		return nil, nil
	}

	w.IsSessionCompleted = session.IsCompletedBy(w.DurationSec, w.RunDurationSec)
	if w.IsSessionCompleted || sessionID != nil {
		w.SessionID, w.Type = &session.ID, string(session.Type)
	}
	if !w.IsSessionCompleted {
		return nil, nil
	}
	return session, nil
}

// toExerciseResults groups the finished sets by exercise.
func toExerciseResults(sets []Set) []planner.ExerciseResult {
	var results []planner.ExerciseResult
	for _, set := range listFinishedSets(sets) {
		index := slices.IndexFunc(results, func(result planner.ExerciseResult) bool { return result.ExerciseID == set.ExerciseID })
		if index < 0 {
			index, results = len(results), append(results, planner.ExerciseResult{ExerciseID: set.ExerciseID})
		}
		results[index].SetAmounts = append(results[index].SetAmounts, cmp.Or(set.Reps, set.HoldSec))
	}
	return results
}
