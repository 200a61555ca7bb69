// Package application wires the features into one server. Entry points and tests differ only in
// the Options that they pass.
package application

import (
	"context"
	"log/slog"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/billing"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/httpapi"
	"stridehold/server/internal/jobs"
	"stridehold/server/internal/mail"
	"stridehold/server/internal/ratelimit"
)

// Options are the parts that differ between production, development and tests.
type Options struct {
	DB *gorm.DB
	// DatabaseURL opens the connections that LISTEN holds outside the pool.
	DatabaseURL string
	Clock       clock.Clock
	Log         *slog.Logger

	MailSender      mail.Sender
	ReceiptVerifier billing.ReceiptVerifier

	AccountConfig account.Config
	// SupportEmail is the contact address on the privacy, terms and deletion pages.
	SupportEmail string
	// RateLimitMultiplier scales every rate limit; production uses 1.
	RateLimitMultiplier int
	TrustedProxies      []string
	// AllowedOrigins lists the browser origins that may open the WebSocket.
	AllowedOrigins []string
}

// Application is a wired server that has not started listening.
type Application struct {
	Options
	httpapi.Handlers

	Router  *gin.Engine
	Jobs    *jobs.Scheduler
	Metrics *prometheus.Registry
	Outbox  *mail.Outbox

	limiter *ratelimit.Limiter
	workers []func(ctx context.Context)
}

// New wires every feature.
func New(options Options) (*Application, error) {
	a := &Application{
		Options: options,
		Jobs:    jobs.NewScheduler(options.DB, options.Log),
		Metrics: prometheus.NewRegistry(),
		limiter: ratelimit.NewLimiter(options.DB, options.Clock, options.RateLimitMultiplier),
	}
	a.Jobs.Register(jobs.Job{Name: "delete_expired_rate_limits", Schedule: "*/10 * * * *", Run: a.limiter.DeleteExpired})
	if err := a.wireAccount(); err != nil {
		return nil, err
	}

	var err error
	a.Router, err = httpapi.NewRouter(&a.Handlers, httpapi.RouterOptions{
		DB:             a.DB,
		SupportEmail:   a.SupportEmail,
		Log:            a.Log,
		Metrics:        a.Metrics,
		Limiter:        a.limiter,
		TrustedProxies: a.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}

	a.wireFeatures()
	a.wirePush()
	return a, nil
}

// addWorker registers a function that runs on every instance and returns when ctx ends.
func (a *Application) addWorker(run func(ctx context.Context)) {
	a.workers = append(a.workers, run)
}

// RunWorkers runs the background workers and returns once ctx has ended and all have stopped.
func (a *Application) RunWorkers(ctx context.Context) {
	var group sync.WaitGroup
	for _, run := range a.workers {
		group.Go(func() { run(ctx) })
	}
	group.Wait()
}
