package database

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const reconnectDelay = time.Second

// Notify sends payload to the listeners of channel when tx commits.
func Notify(tx *gorm.DB, channel, payload string) error {
	return tx.Exec("SELECT pg_notify(?, ?)", channel, payload).Error
}

// Listen calls handle for each notification on channels until ctx ends, on a connection of its own
// that it reopens after a failure. Notifications sent while it is disconnected are lost, so
// callers also poll.
func Listen(ctx context.Context, url string, log *slog.Logger, handle func(channel, payload string), channels ...string) {
	for {
		err := receiveNotifications(ctx, url, handle, channels)
		if ctx.Err() != nil {
			return
		}
		log.Warn("database listener disconnected", "channels", channels, "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func receiveNotifications(ctx context.Context, url string, handle func(channel, payload string), channels []string) (err error) {
	connection, err := pgx.Connect(ctx, url)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(context.WithoutCancel(ctx))) }()

	for _, channel := range channels {
		if _, err := connection.Exec(ctx, "LISTEN "+pgx.Identifier{channel}.Sanitize()); err != nil {
			return err
		}
	}
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		handle(notification.Channel, notification.Payload)
	}
}

// Poll calls process at once, after each notification on channel and at least every interval, until
// ctx ends. Calls never overlap, and a failure is logged.
func Poll(ctx context.Context, url string, log *slog.Logger, channel string, interval time.Duration, process func(context.Context) error) {
	notified := make(chan struct{}, 1)
	signal := func(_, _ string) {
		select {
		case notified <- struct{}{}:
		default:
		}
	}
	var listener sync.WaitGroup
	defer listener.Wait()
	listener.Go(func() { Listen(ctx, url, log, signal, channel) })

	for {
		if err := process(ctx); err != nil && ctx.Err() == nil {
			log.Error("polling failed", "channel", channel, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-notified:
		case <-time.After(interval):
		}
	}
}
