// Package progress summarizes a runner's history for charts.
package progress

import (
	"gorm.io/gorm"

	"stridehold/server/internal/clock"
)

// Service implements the progress operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
