// Command server is the production API server. docs/deployment.md lists its configuration.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"stridehold/server/internal/account"
	"stridehold/server/internal/application"
	"stridehold/server/internal/billing"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/config"
	"stridehold/server/internal/database"
	"stridehold/server/internal/mail"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	settings, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	log := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))

	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, log)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, pool.Close()) }()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}

	app, err := application.New(application.Options{
		DB:          db,
		DatabaseURL: settings.DatabaseURL,
		Clock:       clock.System{},
		Log:         log,
		MailSender: mail.SMTPSender{
			Host:     settings.SMTPHost,
			Port:     settings.SMTPPort,
			Username: settings.SMTPUsername,
			Password: settings.SMTPPassword,
			From:     settings.MailFrom,
		},
		ReceiptVerifier: billing.UnavailableVerifier{},
		AccountConfig: account.Config{
			TokenSecret: []byte(settings.TokenSecret),
			TokenClock:  clock.System{},
			BcryptCost:  settings.BcryptCost,
		},
		SupportEmail:        settings.SupportEmail,
		RateLimitMultiplier: 1,
		TrustedProxies:      settings.TrustedProxies,
	})
	if err != nil {
		return err
	}
	app.Metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "stridehold"),
	)
	return serve(ctx, app, settings)
}

func serve(ctx context.Context, app *application.Application, settings config.Config) error {
	apiListener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("open METRICS_ADDRESS: %w", err)
	}
	app.Log.Info("listening", "address", apiListener.Addr().String(), "metrics_address", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, apiListener, app.Router) })
	group.Go(func() error {
		return application.ServeHTTP(ctx, metricsListener, promhttp.HandlerFor(app.Metrics, promhttp.HandlerOpts{}), app.Log)
	})
	return group.Wait()
}
