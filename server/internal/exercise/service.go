// Package exercise serves the catalogue of strength and mobility exercises.
package exercise

import (
	"gorm.io/gorm"

	"stridehold/server/internal/clock"
)

// Service implements the exercise operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
