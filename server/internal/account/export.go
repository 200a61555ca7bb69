package account

import (
	"bufio"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/ratelimit"
)

const (
	exportFormatVersion = 1
	exportTimeout       = 5 * time.Minute
	// maxConcurrentExports keeps slow downloads, which each hold a connection, from draining the pool.
	maxConcurrentExports = 2
)

var (
	exportsByUser  = ratelimit.Rule{Name: "exports_by_account", Limit: 5, Window: time.Hour}
	errExportsBusy = apierror.New(http.StatusServiceUnavailable, "unavailable", "too many exports are in progress")
)

// ownerColumns are the references to users that make a row that user's own. Any other reference,
// such as who took a cell, names a second person: it neither selects a row nor appears in one.
var ownerColumns = []string{
	"user_id", "owner_id", "previous_owner_id", "requester_id", "addressee_id",
}

var secretColumns = []string{"password_hash", "refresh_token_hash"}

type tableColumn struct {
	TableName      string
	Name           string
	Type           string
	ReferencesUser bool
}

// exportQuery selects the rows of one table that belong to the user $1.
type exportQuery struct {
	tableName   string
	expressions []string
	conditions  []string
}

// WriteExport streams all of the user's rows as one JSON document, from one snapshot. It finds the
// tables in the schema, so a table added later is exported without a change here.
func (s *Service) WriteExport(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	ctx, cancel := context.WithTimeout(ctx, exportTimeout)
	defer cancel()
	if !s.exportSemaphore.TryAcquire(1) {
		return errExportsBusy
	}
	defer s.exportSemaphore.Release(1)
	if err := s.limiter.Check(ctx, exportsByUser, userID.String()); err != nil {
		return err
	}

	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		queries, err := buildExportQueries(tx)
		if err != nil {
			return err
		}
		// A bufio.Writer keeps its first error and returns it from each later call, Flush included.
		writer := bufio.NewWriter(output)
		_, _ = fmt.Fprintf(writer, `{"formatVersion":%d,"exportedAt":%q,"tables":{`, exportFormatVersion, s.clock.Now().Format(time.RFC3339))
		separator := ""
		for _, query := range queries {
			_, _ = fmt.Fprintf(writer, "%s\n%q:[", separator, query.tableName)
			if err := writeRows(tx, query, userID, writer); err != nil {
				return fmt.Errorf("export table %s: %w", query.tableName, err)
			}
			_, _ = writer.WriteString("]")
			separator = ","
		}
		_, _ = writer.WriteString("}}\n")
		return writer.Flush()
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func writeRows(tx *gorm.DB, query exportQuery, userID uuid.UUID, writer io.Writer) (err error) {
	statement := fmt.Sprintf("SELECT row_to_json(exported)::text FROM (SELECT %s FROM %s WHERE %s) AS exported",
		strings.Join(query.expressions, ", "), quoteIdentifier(query.tableName), strings.Join(query.conditions, " OR "))
	rows, err := tx.Raw(statement, userID).Rows()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	for separator := ""; rows.Next(); separator = "," {
		var rowJSON string
		if err := rows.Scan(&rowJSON); err != nil {
			return err
		}
		if _, err := fmt.Fprintf(writer, "%s\n%s", separator, rowJSON); err != nil {
			return err
		}
	}
	return rows.Err()
}

func buildExportQueries(tx *gorm.DB) ([]exportQuery, error) {
	var columns []tableColumn
	err := tx.Raw(`
		SELECT relname AS table_name, attname AS name, atttypid::regtype::text AS type,
			EXISTS (
				SELECT FROM pg_constraint
				WHERE conrelid = attrelid AND conkey = ARRAY[attnum] AND confrelid = 'users'::regclass
			) AS references_user
		FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND attnum > 0 AND NOT attisdropped
		ORDER BY relname, attnum`).Scan(&columns).Error
	if err != nil {
		return nil, err
	}

	var queries []exportQuery
	for index, column := range columns {
		if index == 0 || column.TableName != columns[index-1].TableName {
			queries = append(queries, exportQuery{tableName: column.TableName})
		}
		queries[len(queries)-1].addColumn(column)
	}
	return slices.DeleteFunc(queries, func(query exportQuery) bool { return len(query.conditions) == 0 }), nil
}

func (q *exportQuery) addColumn(column tableColumn) {
	name := quoteIdentifier(column.Name)
	isOwner := column.ReferencesUser && slices.Contains(ownerColumns, column.Name)
	switch {
	case isOwner || (column.TableName == "users" && column.Name == "id"):
		q.conditions = append(q.conditions, name+" = $1")
		q.expressions = append(q.expressions, name)
	case column.ReferencesUser || slices.Contains(secretColumns, column.Name):
	case column.Type == "bytea":
		q.expressions = append(q.expressions, "translate(encode("+name+", 'base64'), chr(10), '') AS "+name)
	case column.Name == "h3_index":
		// As a JSON number, an index would exceed the 53 bits that most parsers keep.
		q.expressions = append(q.expressions, "to_hex("+name+") AS "+name)
	default:
		q.expressions = append(q.expressions, name)
	}
}

func quoteIdentifier(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
