package training

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/xp"
)

const sessionXP = 50

// WorkoutResult is what a valid workout contributes to training.
type WorkoutResult struct {
	// CompletedSession is nil unless Session.IsCompletedBy accepted the workout.
	CompletedSession *Session
	LocalDate        time.Time
	Exercises        []planner.ExerciseResult
}

// RecordWorkout completes the session and advances the strength chains. A session that was performed
// within its month counts for it even after the rollover. The caller holds the user's lock and has
// written the workout's row.
func RecordWorkout(tx *gorm.DB, user account.User, result WorkoutResult, now time.Time) error {
	if result.CompletedSession == nil && len(result.Exercises) == 0 {
		return nil
	}
	current, err := loadState(tx, user, now)
	if err != nil {
		return err
	}
	hasNewHistory := false
	if session := result.CompletedSession; session != nil {
		if err := current.completeSession(*session, result.LocalDate); err != nil {
			return err
		}
		if ended := current.getEndedPlan(); ended != nil && ended.ID == session.PlanID && !result.LocalDate.After(ended.EndDate) {
			if err := current.recalculateOutcome(ended); err != nil {
				return err
			}
		}
		wasUploadedLate := current.hasActivePlan() && result.LocalDate.Before(current.plan.GeneratedOn)
		hasNewHistory = wasUploadedLate || !session.ScheduledDate.Equal(result.LocalDate)
	}
	hasAdvanced, err := current.recordStrengthResults(result.Exercises)
	if err != nil {
		return err
	}
	if err := current.applyDueChanges(); err != nil {
		return err
	}
	if current.hasActivePlan() && (hasNewHistory || hasAdvanced) {
		return current.refreshSchedule()
	}
	return nil
}

// RewardSession records the XP and the badge progress of a completed session, and returns the XP.
func RewardSession(tx *gorm.DB, user account.User, sessionID uuid.UUID, completedAt time.Time) (int, error) {
	entry := xp.Entry{UserID: user.ID, Source: xp.SourceSession, SourceID: sessionID.String(), Amount: sessionXP, AwardedAt: completedAt}
	amount, err := xp.Award(tx, entry)
	if err != nil {
		return 0, fmt.Errorf("award session XP: %w", err)
	}
	return amount, badge.RecordActivity(tx, user, completedAt, badge.Activity{SessionCount: 1})
}

// completeSession marks session as done on date. A session that it displaces from that date takes
// the day that became free; the next rebuild checks that move like any other.
func (s *state) completeSession(session Session, date time.Time) error {
	isInMonth := s.isEditable(session) && !date.Before(s.plan.StartDate) && !date.After(s.plan.EndDate)
	if isInMonth && date.Before(session.ScheduledDate) {
		err := s.queryOwnRows().Model(&Session{}).
			Where("scheduled_date = ? AND status = ? AND NOT is_optional", date, planner.StatusPlanned).
			Update("scheduled_date", session.ScheduledDate).Error
		if err != nil {
			return fmt.Errorf("postpone the displaced session: %w", err)
		}
	}
	if isInMonth {
		session.ScheduledDate = date
	}
	session.Status = planner.StatusDone
	return s.db.Select("scheduled_date", "status").Updates(&session).Error
}

// ApplyFeedback adapts the coming sessions to the effort and pain in the user's workout rows. The
// caller holds the user's lock. Warning symptoms pause the plan.
func ApplyFeedback(tx *gorm.DB, user account.User, hasWarningSymptoms bool, now time.Time) error {
	current, err := loadCurrentState(tx, user, now)
	if err != nil {
		return err
	}
	if hasWarningSymptoms {
		return current.startPause(PauseSymptoms, nil)
	}
	history, err := current.loadPerformedHistory()
	if err != nil || !planner.RequiresRebuild(history) {
		return err
	}
	return current.adaptSchedule()
}
