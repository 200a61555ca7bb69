// Package training stores fitness tests, plans and their sessions, and keeps them current as the
// runner trains. The training rules themselves are in package planner.
package training

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/clock"
)

// Service implements the training operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// readState returns the user's state for reading. It takes the user's lock only when the plan is
// out of date, so that a response never depends on whether the rollover job has run.
func (s *Service) readState(ctx context.Context, userID uuid.UUID) (*state, error) {
	db := s.db.WithContext(ctx)
	user, err := account.FindOnboardedUser(db, userID)
	if err != nil {
		return nil, err
	}
	current, err := loadState(db, user, s.clock.Now())
	if err != nil || !current.isOutOfDate() {
		return current, err
	}
	return s.updateState(ctx, userID, func(*state) error { return nil })
}

// updateState runs update in a transaction that holds the user's lock, and returns the resulting
// state for reading.
func (s *Service) updateState(ctx context.Context, userID uuid.UUID, update func(*state) error) (*state, error) {
	db := s.db.WithContext(ctx)
	var current *state
	err := db.Transaction(func(tx *gorm.DB) error {
		user, err := account.FindOnboardedUser(account.ForUpdate(tx), userID)
		if err != nil {
			return err
		}
		if current, err = loadCurrentState(tx, user, s.clock.Now()); err != nil {
			return err
		}
		return update(current)
	})
	if err != nil {
		return nil, err
	}
	current.db = db
	return current, nil
}
