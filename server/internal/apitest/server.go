// Package apitest runs the whole server for one test: real HTTP, a database of its own, a clock
// that the test moves, and every response validated against the contract.
package apitest

import (
	"context"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/application"
	"stridehold/server/internal/billing"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/clock/clocktest"
	"stridehold/server/internal/database/databasetest"
)

// StartTime is the initial time of every test's clock: Monday 4 January 2027, 09:00 UTC.
var StartTime = time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)

// Option changes the application's options before it is wired.
type Option func(*application.Options)

// Server is one running instance. Jobs and workers run only when the test asks.
type Server struct {
	*application.Application
	Clock *clocktest.Clock
	URL   string

	t testing.TB
}

// NewServer starts a server on a new database. Both are removed when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	testDatabase := databasetest.New(t)
	testClock := clocktest.New(StartTime)
	applicationOptions := application.Options{
		DB:              testDatabase.DB,
		DatabaseURL:     testDatabase.URL,
		Clock:           testClock,
		Log:             databasetest.NewLogger(t),
		MailSender:      &Inbox{},
		ReceiptVerifier: billing.UnavailableVerifier{},
		SupportEmail:    "support@example.com",
		AccountConfig: account.Config{
			TokenSecret: []byte("token secret of the test server"),
			TokenClock:  clock.System{},
			BcryptCost:  bcrypt.MinCost,
		},
		RateLimitMultiplier: 1000,
	}
	for _, applyOption := range options {
		applyOption(&applicationOptions)
	}
	return startServer(t, applicationOptions, testClock)
}

// WithProductionRateLimits applies the rate limits at their real values.
func WithProductionRateLimits() Option {
	return func(options *application.Options) { options.RateLimitMultiplier = 1 }
}

// NewInstance starts another server on the same database and clock.
func (s *Server) NewInstance() *Server {
	s.t.Helper()
	return startServer(s.t, s.Options, s.Clock)
}

func startServer(t testing.TB, options application.Options, testClock *clocktest.Clock) *Server {
	t.Helper()
	app, err := application.New(options)
	require.NoError(t, err)
	httpServer := httptest.NewServer(app.Router)
	t.Cleanup(httpServer.Close)
	return &Server{Application: app, Clock: testClock, URL: httpServer.URL, t: t}
}

// StartWorkers runs the background workers until the test ends.
func (s *Server) StartWorkers() {
	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		s.RunWorkers(ctx)
	}()
	s.t.Cleanup(func() {
		cancel()
		<-stopped
	})
}

// RunJobs runs every scheduled job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunAll(s.t.Context()))
}

// Runner is a signed-in user. User is the row as it was created.
type Runner struct {
	*Client
	account.User
}

// CreateRunner saves the user that accounttest.CreateUser describes and signs them in.
func (s *Server) CreateRunner(options ...accounttest.Option) *Runner {
	s.t.Helper()
	user, err := accounttest.CreateUser(s.DB, s.Clock.Now(), options...)
	require.NoError(s.t, err)
	tokens, err := s.Account.OpenSession(s.DB, user.ID)
	require.NoError(s.t, err)
	return &Runner{Client: s.NewClient(tokens.AccessToken), User: user}
}

// NewClient returns a client that sends accessToken, or no token when it is empty.
func (s *Server) NewClient(accessToken string) *Client {
	return &Client{AccessToken: accessToken, baseURL: s.URL, t: s.t}
}
