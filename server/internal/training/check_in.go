package training

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/planner"
)

const lowEnergy = "low"

// Advice is the answer to a check-in.
type Advice string

// The advice, most urgent first.
const (
	AdviceEmergency    Advice = "emergency"
	AdviceRest         Advice = "rest"
	AdvicePainAdjusted Advice = "painAdjusted"
	AdviceEaseOff      Advice = "easeOff"
	AdviceKeepGoing    Advice = "keepGoing"
)

// CheckIn is how the runner reported feeling on one date.
type CheckIn struct {
	UserID             uuid.UUID `gorm:"primaryKey"`
	LocalDate          time.Time `gorm:"primaryKey"`
	Energy             string
	PainArea           planner.Area
	IsPainSharp        bool
	HasWarningSymptoms bool
}

// SaveCheckIn stores checkIn as today's and adapts the plan to it.
func (s *Service) SaveCheckIn(ctx context.Context, userID uuid.UUID, checkIn CheckIn) (Advice, error) {
	_, err := s.updateState(ctx, userID, func(current *state) error {
		checkIn.UserID, checkIn.LocalDate = userID, current.today
		if err := upsertRows(current.db, []CheckIn{checkIn}); err != nil {
			return fmt.Errorf("save check-in: %w", err)
		}
		if checkIn.HasWarningSymptoms {
			return current.startPause(PauseSymptoms, nil)
		}
		if checkIn.getAdvice() == AdviceKeepGoing {
			return nil
		}
		return current.adaptSchedule()
	})
	return checkIn.getAdvice(), err
}

func (c CheckIn) getAdvice() Advice {
	switch {
	case c.HasWarningSymptoms:
		return AdviceEmergency
	case c.IsPainSharp:
		return AdviceRest
	case c.PainArea != "":
		return AdvicePainAdjusted
	case c.Energy == lowEnergy:
		return AdviceEaseOff
	default:
		return AdviceKeepGoing
	}
}

// toRecord presents the check-in as feedback from the day before, so that it also affects the
// session of its own day. Low energy weighs like a session that was too hard.
func (c CheckIn) toRecord() planner.Record {
	record := newOptionalRecord(addDays(c.LocalDate, -1), planner.TypeMobility)
	record.PainAreas = listAreas(c.PainArea)
	if c.Energy == lowEnergy {
		record.Rating = planner.RatingTooHard
	}
	return record
}
