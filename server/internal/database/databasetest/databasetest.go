// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"log/slog"
	"math"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stridehold/server/internal/database"
	"stridehold/server/migrations"
	"stridehold/server/migrations/seed"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres"
	maxConnections   = 6
)

// Database is dropped when its test ends.
type Database struct {
	DB  *gorm.DB
	URL string
}

// New clones a migrated template on the PostgreSQL server that DATABASE_URL names. The database in
// that URL is left alone.
func New(t testing.TB) Database {
	t.Helper()
	return NewAtVersion(t, math.MaxInt64)
}

// NewAtVersion is New with only the migrations up to version applied.
func NewAtVersion(t testing.TB, version int64) Database {
	t.Helper()
	databaseURL := pgtestdb.Custom(cleanupAlways{t}, getServerConfig(t), migrator{version: version}).URL()
	db, err := database.Open(t.Context(), databaseURL, maxConnections, NewLogger(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return Database{DB: db, URL: databaseURL}
}

// NewLogger returns a logger that writes warnings and errors to the test's output.
func NewLogger(t testing.TB) *slog.Logger {
	return slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
}

func getServerConfig(t testing.TB) pgtestdb.Config {
	config, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      url.PathEscape(config.Host),
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      url.User(config.User).String(),
		Password:                  url.User(config.Password).String(),
		Database:                  "postgres",
		ForceTerminateConnections: true,
	}
}

// cleanupAlways makes pgtestdb drop the databases of failed tests, which it would otherwise keep.
type cleanupAlways struct{ testing.TB }

func (cleanupAlways) Failed() bool { return false }

type migrator struct{ version int64 }

func (m migrator) Hash() (string, error) {
	schemaHash, err := common.HashDirs(migrations.Files, "*.sql", ".")
	if err != nil {
		return "", err
	}
	seedHash, err := common.HashDirs(seed.Files, "*/*.yaml", ".")
	return schemaHash + seedHash + strconv.FormatInt(m.version, 10), err
}

func (m migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.MigrateTo(ctx, pool, m.version)
}
