package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock/clocktest"
	"stridehold/server/internal/database/databasetest"
	"stridehold/server/internal/ratelimit"
)

var twicePerMinute = ratelimit.Rule{Name: "example", Limit: 2, Window: time.Minute}

func newExhaustedLimiter(t *testing.T) (*ratelimit.Limiter, *clocktest.Clock) {
	clock := clocktest.New(time.Unix(0, 0))
	limiter := ratelimit.NewLimiter(databasetest.New(t).DB, clock, 1)
	for range twicePerMinute.Limit {
		require.NoError(t, limiter.Check(t.Context(), twicePerMinute, "ana"))
	}
	return limiter, clock
}

func TestRefusalSaysWhenTheWindowEnds(t *testing.T) {
	limiter, clock := newExhaustedLimiter(t)
	clock.Advance(45 * time.Second)

	var refusal *apierror.Error
	require.ErrorAs(t, limiter.Check(t.Context(), twicePerMinute, "ana"), &refusal)

	assert.Equal(t, 15*time.Second, refusal.RetryAfter)
}

func TestLimitResetsInTheNextWindow(t *testing.T) {
	limiter, clock := newExhaustedLimiter(t)

	clock.Advance(time.Minute)

	assert.NoError(t, limiter.Check(t.Context(), twicePerMinute, "ana"))
}

func TestSubjectsAreCountedSeparately(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	assert.NoError(t, limiter.Check(t.Context(), twicePerMinute, "rui"))
}
