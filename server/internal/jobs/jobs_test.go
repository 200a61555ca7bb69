package jobs_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stridehold/server/internal/database/databasetest"
	"stridehold/server/internal/jobs"
)

func newScheduler(t *testing.T, db *gorm.DB, functions ...func()) *jobs.Scheduler {
	scheduler := jobs.NewScheduler(db, databasetest.NewLogger(t))
	for _, function := range functions {
		scheduler.Register(jobs.Job{Name: "example", Schedule: "0 0 29 2 *", Run: func(context.Context) error {
			function()
			return nil
		}})
	}
	return scheduler
}

func TestJobIsSkippedWhileAnotherInstanceRunsIt(t *testing.T) {
	db := databasetest.New(t).DB
	secondRunCount := 0
	second := newScheduler(t, db, func() { secondRunCount++ })
	first := newScheduler(t, db, func() { require.NoError(t, second.RunAll(t.Context())) })

	require.NoError(t, first.RunAll(t.Context()))
	assert.Equal(t, 0, secondRunCount)

	require.NoError(t, second.RunAll(t.Context()))
	assert.Equal(t, 1, secondRunCount, "the lock is released after the run")
}

func TestJobsCatchUpAtStart(t *testing.T) {
	ctx, stop := context.WithCancel(t.Context())
	runCount := 0
	scheduler := newScheduler(t, databasetest.New(t).DB, func() {
		runCount++
		stop()
	})

	require.NoError(t, scheduler.Run(ctx))

	assert.Equal(t, 1, runCount)
}

func TestPanicDoesNotStopLaterJobs(t *testing.T) {
	hasLaterJobRun := false
	scheduler := newScheduler(t, databasetest.New(t).DB, func() { panic("broken job") }, func() { hasLaterJobRun = true })

	assert.ErrorContains(t, scheduler.RunAll(t.Context()), "broken job")
	assert.True(t, hasLaterJobRun)
}

func TestInvalidScheduleStopsTheStart(t *testing.T) {
	scheduler := jobs.NewScheduler(nil, nil)
	scheduler.Register(jobs.Job{Name: "example", Schedule: "hourly"})

	assert.ErrorContains(t, scheduler.Run(t.Context()), "schedule job example")
}
