// Package workout stores workouts and resolves what they earn.
package workout

import (
	"gorm.io/gorm"

	"stridehold/server/internal/clock"
)

// Service implements the workout operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
