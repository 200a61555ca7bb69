package territory

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"
	"gorm.io/gorm"

	"stridehold/server/internal/alert"
)

// Run is a valid workout that ended less than Lifetime ago, with the distinct cells that it earned.
type Run struct {
	WorkoutID uuid.UUID
	UserID    uuid.UUID
	RegionID  string
	EndedAt   time.Time
	Cells     []h3.Cell
}

// CellResult is the outcome of a run in one cell.
type CellResult struct {
	H3Index h3.Cell `json:"h3Index"`
	Outcome Outcome `json:"outcome"`
}

// Capture applies run to its cells, records invasions and alerts each previous owner once. The
// results follow the order of run.Cells. It must be called once for each workout.
func Capture(tx *gorm.DB, run Run, now time.Time) ([]CellResult, error) {
	if len(run.Cells) == 0 {
		return []CellResult{}, nil
	}
	existingCells, err := lockCells(tx, run)
	if err != nil {
		return nil, fmt.Errorf("lock cells: %w", err)
	}

	results := make([]CellResult, len(run.Cells))
	var changedCells []h3.Cell
	invadedCellsByOwner := map[uuid.UUID][]h3.Cell{}
	for position, index := range run.Cells {
		results[position] = CellResult{H3Index: index, Outcome: OutcomeCaptured}
		cell, isExisting := existingCells[index]
		if !isExisting {
			continue
		}
		results[position].Outcome = resolveOutcome(cell, run, now)
		if cell.isOlderThan(run) {
			changedCells = append(changedCells, index)
		}
		if results[position].Outcome == OutcomeRetaken {
			invadedCellsByOwner[cell.OwnerID] = append(invadedCellsByOwner[cell.OwnerID], index)
		}
	}

	if err := transferCells(tx, run, changedCells, now); err != nil {
		return nil, fmt.Errorf("transfer cells: %w", err)
	}
	return results, createCellAlerts(tx, alert.Event{Kind: alert.KindInvasion, ActorID: run.UserID}, invadedCellsByOwner, now)
}

// lockCells inserts the absent cells for run's user, and locks and returns the others. Locks are
// taken in ascending order to prevent deadlocks; SELECT FOR UPDATE would miss absent rows.
func lockCells(tx *gorm.DB, run Run) (map[h3.Cell]ownedCell, error) {
	indexes := toInt64s(run.Cells)
	insertion := tx.Exec(`
		INSERT INTO cells (h3_index, owner_id, region_id, captured_at, last_active_at, last_workout_id)
		SELECT h3_index, $2, $3, $4, $4, $5 FROM unnest($1::bigint[]) AS h3_index ORDER BY h3_index
		ON CONFLICT (h3_index) DO UPDATE SET h3_index = excluded.h3_index WHERE false`,
		indexes, run.UserID, run.RegionID, run.EndedAt, run.WorkoutID)
	if insertion.Error != nil || insertion.RowsAffected == int64(len(indexes)) {
		return nil, insertion.Error
	}

	var rows []ownedCell
	err := tx.Raw(`
		SELECT h3_index, owner_id, last_active_at, last_workout_id FROM cells
		WHERE h3_index = ANY($1) AND last_workout_id <> $2`,
		indexes, run.WorkoutID).Scan(&rows).Error
	cells := make(map[h3.Cell]ownedCell, len(rows))
	for _, row := range rows {
		cells[row.H3Index] = row
	}
	return cells, err
}

// transferCells assigns locked cells to run, and records each loss of a previous owner.
func transferCells(tx *gorm.DB, run Run, cells []h3.Cell, now time.Time) error {
	if len(cells) == 0 {
		return nil
	}
	return tx.Exec(`
		WITH previous AS (
			SELECT h3_index, owner_id, last_active_at, last_active_at <= $6 AS is_expired
			FROM cells WHERE h3_index = ANY($1)
		), faded AS (
			INSERT INTO faded_cells (user_id, faded_at, h3_index)
			SELECT owner_id, last_active_at + $7, h3_index FROM previous WHERE is_expired
			ON CONFLICT DO NOTHING
		), invaded AS (
			INSERT INTO invasions (h3_index, previous_owner_id, new_owner_id, invaded_at)
			SELECT h3_index, owner_id, $2, $4 FROM previous WHERE NOT is_expired AND owner_id <> $2
		)
		UPDATE cells SET
			owner_id = $2,
			region_id = CASE WHEN owner_id = $2 AND last_active_at > $6 THEN region_id ELSE $3 END,
			captured_at = CASE WHEN owner_id = $2 AND last_active_at > $6 THEN captured_at ELSE $4 END,
			last_active_at = $4,
			last_workout_id = $5
		WHERE h3_index = ANY($1)`,
		toInt64s(cells), run.UserID, run.RegionID, run.EndedAt, run.WorkoutID, getExpiryCutoff(now), Lifetime).Error
}

// ReleaseCells makes all of userID's cells neutral before the account is deleted. The cascade would
// lock them in any order, and could deadlock with a rival's upload.
func ReleaseCells(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		DELETE FROM cells WHERE h3_index = ANY(ARRAY(
			SELECT h3_index FROM cells WHERE owner_id = $1 ORDER BY h3_index FOR UPDATE
		))`, userID).Error
}

// createCellAlerts sends each owner one copy of template, with the cells that they lost.
func createCellAlerts(tx *gorm.DB, template alert.Event, cellsByOwner map[uuid.UUID][]h3.Cell, now time.Time) error {
	events := make([]alert.Event, 0, len(cellsByOwner))
	for ownerID, cells := range cellsByOwner {
		event := template
		event.UserID, event.Cells = ownerID, cells
		events = append(events, event)
	}
	return alert.CreateAll(tx, events, now)
}
