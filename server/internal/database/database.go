// Package database opens and migrates PostgreSQL, and holds the helpers that queries share.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"stridehold/server/migrations"
)

const (
	connectTimeout     = 5 * time.Second
	maxIdleTime        = time.Minute
	slowQueryThreshold = time.Second
)

func init() {
	// Raw(...).Scan logs through GORM's recorder, which ignores ParameterizedQueries.
	logger.RecorderParamsFilter = func(_ context.Context, query string, _ ...any) (string, []any) {
		return query, nil
	}
}

// Open connects to the database at url with a pool of at most maxConnections. Timestamps are read
// in UTC, and logs never contain bound values.
func Open(ctx context.Context, url string, maxConnections int, log *slog.Logger) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	return OpenConfig(ctx, config, maxConnections, log)
}

// OpenConfig is Open for a parsed URL.
func OpenConfig(ctx context.Context, config *pgx.ConnConfig, maxConnections int, log *slog.Logger) (*gorm.DB, error) {
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	config.RuntimeParams["timezone"] = "UTC"

	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimestampsInUTC))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		Logger: logger.NewSlogLogger(log, logger.Config{
			LogLevel:                  logger.Warn,
			SlowThreshold:             slowQueryThreshold,
			ParameterizedQueries:      true,
			IgnoreRecordNotFoundError: true,
		}),
	})
}

func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: codec})
	return nil
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies every pending migration.
func Migrate(ctx context.Context, pool *sql.DB) error {
	return MigrateTo(ctx, pool, math.MaxInt64)
}

// MigrateTo applies the pending migrations up to version. A session lock lets several instances
// start at once.
func MigrateTo(ctx context.Context, pool *sql.DB, version int64) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.UpTo(ctx, version); err != nil {
		return fmt.Errorf("migrate database: %w", err)
	}
	return nil
}
