package database

import (
	"errors"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

func hasSQLState(err error, states ...string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && slices.Contains(states, postgresError.Code)
}

// IsUniqueViolation reports whether err is a duplicate key.
func IsUniqueViolation(err error) bool {
	return hasSQLState(err, "23505")
}

// IsInvalidText reports whether PostgreSQL refused a NUL character or invalid UTF-8.
func IsInvalidText(err error) bool {
	return hasSQLState(err, "22021", "22P05")
}

// IsMissingDatabase reports whether a connection named a database that does not exist.
func IsMissingDatabase(err error) bool {
	return hasSQLState(err, "3D000")
}

// IsTransient reports whether a retry may succeed: PostgreSQL was unreachable, shutting down or out
// of connections, or it broke a deadlock.
func IsTransient(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isConnectError || hasSQLState(err, "57P01", "57P02", "57P03", "53300", "40P01")
}
