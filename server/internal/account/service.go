package account

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/ratelimit"
)

// Config holds the settings of authentication.
type Config struct {
	TokenSecret []byte
	// TokenClock expires tokens. It is separate from the service's clock so that moving that one
	// in development and tests signs nobody out.
	TokenClock clock.Clock
	BcryptCost int
}

// Hooks let packages that depend on account take part in its transactions. Each may be nil.
type Hooks struct {
	// AfterProfileChange runs after an onboarded user's profile or anamnesis is saved, and when
	// onboarding completes (previous.OnboardedAt is then nil).
	AfterProfileChange func(tx *gorm.DB, previous, current User, now time.Time) error
	// BeforeDeletion runs in order before the user's row, and all that cascades from it, is deleted.
	BeforeDeletion []func(tx *gorm.DB, userID uuid.UUID) error
}

// Service implements the account operations.
type Service struct {
	Hooks Hooks

	db      *gorm.DB
	clock   clock.Clock
	limiter *ratelimit.Limiter
	config  Config
}

// NewService returns a service without hooks.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, config Config) *Service {
	return &Service{db: db, clock: clock, limiter: limiter, config: config}
}
