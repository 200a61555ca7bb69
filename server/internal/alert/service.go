// Package alert stores invasions and social events for the Alerts list.
package alert

import (
	"gorm.io/gorm"

	"stridehold/server/internal/clock"
)

// Service implements the alert operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
