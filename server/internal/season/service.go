package season

import (
	"gorm.io/gorm"

	"stridehold/server/internal/clock"
)

// Service serves rankings and closes seasons.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
