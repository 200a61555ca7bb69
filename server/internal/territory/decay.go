package territory

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"
	"gorm.io/gorm"

	"stridehold/server/internal/alert"
)

const decayBatchSize = 2000

// DecayCells removes every expired cell, records it and alerts its owner. Reads treat expired cells
// as neutral already, so a delayed run changes no ownership.
func (s *Service) DecayCells(ctx context.Context) error {
	now := s.clock.Now()
	for {
		var removedCount int
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			removedCount, err = decayBatch(tx, now)
			return err
		})
		if err != nil {
			return fmt.Errorf("decay cells: %w", err)
		}
		if removedCount < decayBatchSize {
			return nil
		}
	}
}

// decayBatch skips cells that an upload has locked, because waiting for them could deadlock.
func decayBatch(tx *gorm.DB, now time.Time) (int, error) {
	var removedCells []ownedCell
	err := tx.Raw(`
		WITH removed AS (
			DELETE FROM cells WHERE h3_index = ANY(ARRAY(
				SELECT h3_index FROM cells WHERE last_active_at <= $1
				ORDER BY last_active_at LIMIT $2 FOR UPDATE SKIP LOCKED
			))
			RETURNING h3_index, owner_id, last_active_at
		), recorded AS (
			INSERT INTO faded_cells (user_id, faded_at, h3_index)
			SELECT owner_id, last_active_at + $3, h3_index FROM removed
			ON CONFLICT DO NOTHING
		)
		SELECT h3_index, owner_id FROM removed ORDER BY h3_index`,
		getExpiryCutoff(now), decayBatchSize, Lifetime).Scan(&removedCells).Error
	if err != nil {
		return 0, err
	}

	cellsByOwner := map[uuid.UUID][]h3.Cell{}
	for _, cell := range removedCells {
		cellsByOwner[cell.OwnerID] = append(cellsByOwner[cell.OwnerID], cell.H3Index)
	}
	return len(removedCells), createCellAlerts(tx, alert.Event{Kind: alert.KindCellsFaded}, cellsByOwner, now)
}
