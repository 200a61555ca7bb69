package account

import (
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/mail"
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
	outbox  *mail.Outbox
	config  Config

	dummyPasswordHash string
	// photoSemaphore bounds memory: decoding the largest photo takes several hundred megabytes.
	photoSemaphore  *semaphore.Weighted
	exportSemaphore *semaphore.Weighted
}

// NewService returns a service without hooks.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, outbox *mail.Outbox, config Config) (*Service, error) {
	service := &Service{
		db:              db,
		clock:           clock,
		limiter:         limiter,
		outbox:          outbox,
		config:          config,
		photoSemaphore:  semaphore.NewWeighted(1),
		exportSemaphore: semaphore.NewWeighted(maxConcurrentExports),
	}
	var err error
	service.dummyPasswordHash, err = service.hashPassword("password", rand.Text())
	return service, err
}
