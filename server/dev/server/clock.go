package main

import (
	"sync/atomic"
	"time"

	"stridehold/server/internal/clock"
)

// adjustableClock runs at the host's speed, an offset away from it.
type adjustableClock struct {
	offsetNanoseconds atomic.Int64
}

func (c *adjustableClock) Now() time.Time {
	return clock.System{}.Now().Add(c.getOffset())
}

func (c *adjustableClock) getOffset() time.Duration {
	return time.Duration(c.offsetNanoseconds.Load())
}

func (c *adjustableClock) advance(duration time.Duration) {
	c.offsetNanoseconds.Add(int64(duration))
}

func (c *adjustableClock) reset() {
	c.offsetNanoseconds.Store(0)
}
