// Package devdb creates and opens the databases of the development tools.
package devdb

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"stridehold/server/internal/database"
)

// DefaultURL is the database that DATABASE_URL overrides.
const DefaultURL = "postgres://localhost:5432/stridehold_dev"

// markerComment on the users table tells a development database from one with real users.
const markerComment = "development database"

// Open connects to the database at url, creating it if it is missing, and migrates it. It refuses
// a database with users unless a development tool first opened it while it had none.
func Open(ctx context.Context, url string, maxConnections int, log *slog.Logger) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a PostgreSQL URL; it looks like " + DefaultURL)
	}
	db, err := database.Open(ctx, url, maxConnections, log)
	if database.IsMissingDatabase(err) {
		if err := RunAdminStatement(ctx, url, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize()); err != nil {
			return nil, fmt.Errorf("cannot create database %s; run `createdb %[1]s` or set DATABASE_URL: %w", config.Database, err)
		}
		db, err = database.Open(ctx, url, maxConnections, log)
	}
	if err != nil {
		return nil, describeConnectionError(config, err)
	}

	if err := migrateDevelopmentDatabase(ctx, db); err != nil {
		return nil, errors.Join(fmt.Errorf("database %s: %w", config.Database, err), database.Close(db))
	}
	return db, nil
}

// RunAdminStatement runs statement in the postgres database of the server that url names.
func RunAdminStatement(ctx context.Context, url, statement string) error {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return err
	}
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return describeConnectionError(config, err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

// HasUsers reports whether the database has a users table with a row in it.
func HasUsers(db *gorm.DB) (bool, error) {
	var hasUsers bool
	if !db.Migrator().HasTable("users") {
		return false, nil
	}
	err := db.Raw("SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers).Error
	return hasUsers, err
}

func migrateDevelopmentDatabase(ctx context.Context, db *gorm.DB) error {
	hasUsers, err := HasUsers(db)
	if err != nil {
		return err
	}
	var comment string
	if err := db.Raw("SELECT coalesce(obj_description(to_regclass('users'), 'pg_class'), '')").Scan(&comment).Error; err != nil {
		return err
	}
	if hasUsers && comment != markerComment {
		return errors.New("it holds users that no development server created; set DATABASE_URL to another database")
	}
	pool, err := db.DB()
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	return db.Exec("COMMENT ON TABLE users IS '" + markerComment + "'").Error
}

// describeConnectionError replaces pgx's report, which has a line for each address that it tried.
func describeConnectionError(config *pgx.ConnConfig, err error) error {
	if refusal, isRefusal := errors.AsType[*pgconn.PgError](err); isRefusal {
		return fmt.Errorf("PostgreSQL refused the connection (%s); set DATABASE_URL to postgres://USER:PASSWORD@%s:%d/%s",
			refusal.Message, config.Host, config.Port, config.Database)
	}
	return fmt.Errorf("cannot reach PostgreSQL at %s:%d; start it or set DATABASE_URL", config.Host, config.Port)
}
