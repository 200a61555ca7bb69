// Package jobs runs scheduled work on one instance at a time.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

// Job is idempotent: each run processes everything that is due, however long ago it became due.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC, such as "*/5 * * * *".
	Schedule string
	Run      func(ctx context.Context) error
}

// Scheduler runs its jobs in registration order at start, and then on their schedules.
type Scheduler struct {
	db   *gorm.DB
	log  *slog.Logger
	jobs []Job
	// runMutex serializes runs, so that advisory locks hold at most one pooled connection.
	runMutex sync.Mutex
}

// NewScheduler returns a scheduler without jobs.
func NewScheduler(db *gorm.DB, log *slog.Logger) *Scheduler {
	return &Scheduler{db: db, log: log}
}

// Register adds a job. It must be called before Run.
func (s *Scheduler) Register(job Job) {
	s.jobs = append(s.jobs, job)
}

// Run catches up on work that became due during downtime, then follows the schedules until ctx
// ends.
func (s *Scheduler) Run(ctx context.Context) error {
	runner := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range s.jobs {
		if _, err := runner.AddFunc(job.Schedule, func() { s.logFailure(ctx, s.runExclusively(ctx, job)) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	s.logFailure(ctx, s.RunAll(ctx))
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}

// RunAll runs every job once, continuing past failures.
func (s *Scheduler) RunAll(ctx context.Context) error {
	var failures []error
	for _, job := range s.jobs {
		failures = append(failures, s.runExclusively(ctx, job))
	}
	return errors.Join(failures...)
}

// runExclusively skips job when another instance holds its advisory lock.
func (s *Scheduler) runExclusively(ctx context.Context, job Job) error {
	s.runMutex.Lock()
	defer s.runMutex.Unlock()

	err := s.db.WithContext(ctx).Transaction(func(lockTx *gorm.DB) (err error) {
		defer func() {
			if panicValue := recover(); panicValue != nil {
				err = fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack())
			}
		}()
		var isLocked bool
		err = lockTx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", "job:"+job.Name).Scan(&isLocked).Error
		if err != nil || !isLocked {
			return err
		}
		return job.Run(ctx)
	})
	if err != nil {
		return fmt.Errorf("job %s: %w", job.Name, err)
	}
	return nil
}

func (s *Scheduler) logFailure(ctx context.Context, err error) {
	if err != nil && ctx.Err() == nil {
		s.log.Error("job failed", "error", err)
	}
}
