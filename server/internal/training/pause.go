package training

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/database"
	"stridehold/server/internal/planner"
)

const maxPauseDays = 90

// PauseReason is why a plan is paused.
type PauseReason string

// PauseSymptoms follows reported chest pain or fainting. Only a doctor's clearance ends it.
const PauseSymptoms PauseReason = "symptoms"

var errClearanceRequired = apierror.Forbidden("medical_clearance_required", "a pause for symptoms ends only with hasSeenDoctor")

// Pause is a break from the plan. Both dates are paused days; EndDate is nil while it is open.
type Pause struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	StartDate time.Time `gorm:"primaryKey"`
	EndDate   *time.Time
	Reason    PauseReason
}

// TableName implements GORM's Tabler.
func (Pause) TableName() string { return "plan_pauses" }

// overlaps reports whether a day from firstDate to lastDate is paused.
func (p Pause) overlaps(firstDate, lastDate time.Time) bool {
	return !p.StartDate.After(lastDate) && (p.EndDate == nil || !p.EndDate.Before(firstDate))
}

// HasSymptomsPause reports whether userID has reported warning symptoms and has not been cleared since.
func HasSymptomsPause(tx *gorm.DB, userID uuid.UUID) (bool, error) {
	pause, err := database.FindRow[Pause](tx.Where("user_id = ? AND reason = ? AND end_date IS NULL", userID, PauseSymptoms))
	return pause != nil, err
}

// PausePlan pauses the plan from today until endDate, or until ResumePlan when endDate is nil.
func (s *Service) PausePlan(ctx context.Context, userID uuid.UUID, reason PauseReason, endDate *time.Time) (Pause, error) {
	current, err := s.updateState(ctx, userID, func(current *state) error {
		switch {
		case current.plan == nil:
			return errPlanNotFound
		case current.hasSymptomsPause():
			return errClearanceRequired
		case endDate != nil && (endDate.Before(current.today) || clock.CountDays(current.today, *endDate) > maxPauseDays):
			return apierror.InvalidField("endDate", "out_of_range")
		}
		return current.startPause(reason, endDate)
	})
	if err != nil {
		return Pause{}, err
	}
	return *current.getCurrentPause(), nil
}

// ResumePlan ends the current pause, if any, and schedules the return from today.
func (s *Service) ResumePlan(ctx context.Context, userID uuid.UUID, hasSeenDoctor bool) error {
	_, err := s.updateState(ctx, userID, func(current *state) error {
		if current.hasSymptomsPause() && !hasSeenDoctor {
			return errClearanceRequired
		}
		return current.endPause()
	})
	return err
}

// startPause extends a pause that is current or ended yesterday, so that the return follows the
// length of the whole break.
func (s *state) startPause(reason PauseReason, endDate *time.Time) error {
	pause := s.getLatestPause()
	if pause == nil || (pause.EndDate != nil && pause.EndDate.Before(addDays(s.today, -1))) {
		s.pauses = append(s.pauses, Pause{UserID: s.user.ID, StartDate: s.today})
		pause = s.getLatestPause()
	}
	pause.Reason, pause.EndDate = reason, endDate
	if err := upsertRows(s.db, []Pause{*pause}); err != nil {
		return fmt.Errorf("save pause: %w", err)
	}
	return s.adaptSchedule()
}

func (s *state) endPause() error {
	pause := s.getCurrentPause()
	if pause == nil {
		return nil
	}
	var err error
	if pause.StartDate.Before(s.today) {
		pause.EndDate = new(addDays(s.today, -1))
		err = s.db.Save(pause).Error
	} else {
		err = s.db.Delete(pause).Error
		s.pauses = s.pauses[:len(s.pauses)-1]
	}
	if err != nil {
		return fmt.Errorf("end pause: %w", err)
	}
	return s.adaptSchedule()
}

func (s *state) getLatestPause() *Pause {
	if len(s.pauses) == 0 {
		return nil
	}
	return &s.pauses[len(s.pauses)-1]
}

// getCurrentPause returns the pause that has not ended, or nil.
func (s *state) getCurrentPause() *Pause {
	pause := s.getLatestPause()
	if pause == nil || (pause.EndDate != nil && pause.EndDate.Before(s.today)) {
		return nil
	}
	return pause
}

func (s *state) hasSymptomsPause() bool {
	pause := s.getCurrentPause()
	return pause != nil && pause.Reason == PauseSymptoms
}

func (s *state) convertPauses() []planner.Pause {
	pauses := make([]planner.Pause, len(s.pauses))
	for index, pause := range s.pauses {
		pauses[index].StartDate = pause.StartDate
		if pause.EndDate != nil {
			pauses[index].EndDate = *pause.EndDate
		}
	}
	return pauses
}
