package migrations

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/pressly/goose/v3"

	"stridehold/server/migrations/seed"
)

func init() {
	goose.AddMigrationContext(seedContent, nil)
}

func seedContent(ctx context.Context, tx *sql.Tx) error {
	const exerciseColumns = `id, name, pattern, chain_step, excluded_areas, equipment, set_count,
		rep_count, duration_sec, is_per_side, purpose, cues, common_mistake, figure`
	const lessonColumns = `id, topic, position, title, summary, body, drill, diagram_svg,
		diagram_description, xp`

	if err := insertSeedRows(ctx, tx, "exercises", exerciseColumns); err != nil {
		return err
	}
	return insertSeedRows(ctx, tx, "lessons", lessonColumns)
}

func insertSeedRows(ctx context.Context, tx *sql.Tx, table, columns string) error {
	rows, err := seed.ReadRows(table)
	if err != nil {
		return err
	}
	const insertFormat = `INSERT INTO %[1]s (%[2]s)
		SELECT %[2]s FROM jsonb_populate_recordset(NULL::%[1]s, $1)`
	if _, err := tx.ExecContext(ctx, fmt.Sprintf(insertFormat, table, columns), string(rows)); err != nil {
		return fmt.Errorf("seed table %s: %w", table, err)
	}
	return nil
}
