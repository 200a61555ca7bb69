// Command server runs the API for development and end-to-end tests, on loopback only. It hands the
// application an adjustable clock, a fake store and a local inbox, and adds control routes.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"stridehold/server/dev/demo"
	"stridehold/server/dev/devapp"
	"stridehold/server/dev/devdb"
	"stridehold/server/internal/application"
	"stridehold/server/internal/database"
)

const maxConnections = 20

type settings struct {
	DatabaseURL    string     `env:"DATABASE_URL"`
	APIPort        int        `env:"API_PORT" envDefault:"8080"`
	SMTPPort       int        `env:"SMTP_PORT" envDefault:"1025"`
	PreviewOrigins []string   `env:"PREVIEW_ORIGIN" envDefault:"http://localhost:5173,http://127.0.0.1:5173"`
	SeedsDemo      bool       `env:"SEED_DEMO" envDefault:"true"`
	ClockStart     time.Time  `env:"CLOCK_START"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "API server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(devapp.LoopbackHost, strconv.Itoa(settings.APIPort)))
	if errors.Is(err, syscall.EADDRINUSE) {
		return fmt.Errorf("port %d is in use; stop the program that holds it or set API_PORT", settings.APIPort)
	}
	if err != nil {
		return err
	}

	log := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	databaseURL := cmp.Or(settings.DatabaseURL, devdb.DefaultURL)
	db, err := devdb.Open(ctx, databaseURL, maxConnections, log)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	adjustable := &adjustableClock{}
	if !settings.ClockStart.IsZero() {
		adjustable.advance(time.Until(settings.ClockStart))
	}
	options := devapp.BuildOptions(db, databaseURL, adjustable, log, settings.SMTPPort)
	options.AllowedOrigins = settings.PreviewOrigins
	app, err := application.New(options)
	if err != nil {
		return err
	}
	controls{app: app, clock: adjustable}.registerRoutes(app.Router.Group("/dev"))

	if settings.SeedsDemo {
		if err := seedEmptyDatabase(ctx, app); err != nil {
			return fmt.Errorf("seed demo data: %w", err)
		}
	}
	fmt.Printf("API server listening on http://%s\n", listener.Addr())
	return app.Serve(ctx, listener, allowOrigins(settings.PreviewOrigins, app.Router))
}

func seedEmptyDatabase(ctx context.Context, app *application.Application) error {
	hasUsers, err := devdb.HasUsers(app.DB)
	if err != nil || hasUsers {
		return err
	}
	return demo.Seed(ctx, app)
}
