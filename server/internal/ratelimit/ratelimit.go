// Package ratelimit counts requests in fixed windows in PostgreSQL, so that limits hold across
// instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
)

// Rule allows Limit requests for each subject in each Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	// IsUnscaled exempts a rule that users see, such as a cooldown, from the limiter's multiplier.
	IsUnscaled bool
}

// Limiter enforces rules.
type Limiter struct {
	db         *gorm.DB
	clock      clock.Clock
	multiplier int
}

// NewLimiter returns a limiter that multiplies every rule's limit by multiplier.
func NewLimiter(db *gorm.DB, clock clock.Clock, multiplier int) *Limiter {
	return &Limiter{db: db, clock: clock, multiplier: multiplier}
}

// Check counts one request by subject (a user id, an e-mail address or a network address) and
// returns a 429 past the limit. It uses its own connection, so call it outside transactions.
func (l *Limiter) Check(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	keyHash := sha256.Sum256([]byte(rule.Name + ":" + subject))
	var requestCount int
	var expiresAt time.Time
	err := l.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limit_counters AS counter (key_hash, request_count, expires_at)
		VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
		RETURNING request_count, expires_at`,
		keyHash[:], now, now.Add(rule.Window)).Row().Scan(&requestCount, &expiresAt)
	if err != nil {
		return err
	}
	limit := rule.Limit
	if !rule.IsUnscaled {
		limit *= l.multiplier
	}
	if requestCount > limit {
		return &apierror.Error{
			Status:     http.StatusTooManyRequests,
			Code:       "rate_limited",
			Message:    fmt.Sprintf("rate limit %s allows %d requests in %s", rule.Name, limit, rule.Window),
			RetryAfter: expiresAt.Sub(now),
		}
	}
	return nil
}

// DeleteExpired removes the counters of past windows.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", l.clock.Now()).Error
}
