package territory

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/track"
)

const (
	// DefaultMaxCells is also the upper limit of GetViewport's maxCells.
	DefaultMaxCells = 5000
	// maxRivalAreaKm2 bounds the rows that one request scans. Wider viewports count own cells only.
	maxRivalAreaKm2 = 10_000
)

// ViewportCell is an owned cell. It says nothing about which rival owns it.
type ViewportCell struct {
	H3Index h3.Cell
	// OwnExpiry is nil for a rival's cell.
	OwnExpiry *Expiry
}

// Aggregate counts the owned cells under one coarser hexagon.
type Aggregate struct {
	H3Index     h3.Cell
	MineCount   int
	AtRiskCount int
	RivalCount  int
}

// Viewport holds Cells at the cell resolution, and Aggregates at any coarser one.
type Viewport struct {
	Resolution int
	Cells      []ViewportCell
	Aggregates []Aggregate
}

// GetViewport returns the owned cells in and around bounds, at the finest resolution at which
// bounds spans at most maxCells hexagons.
func (s *Service) GetViewport(ctx context.Context, userID uuid.UUID, bounds Bounds, maxCells int) (Viewport, error) {
	if bounds.South > bounds.North {
		return Viewport{}, apierror.InvalidField("south", "too_large")
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	viewport := Viewport{Resolution: bounds.chooseResolution(maxCells)}
	var err error
	if viewport.Resolution == track.CellResolution {
		viewport.Cells, err = listViewportCells(db, userID, bounds, now)
	} else {
		viewport.Aggregates, err = listAggregates(db, userID, bounds, viewport.Resolution, now)
	}
	return viewport, err
}

func listViewportCells(db *gorm.DB, userID uuid.UUID, bounds Bounds, now time.Time) (cells []ViewportCell, err error) {
	user, err := account.FindUser(db, userID)
	if err != nil {
		return nil, err
	}
	firstIndexes, lastIndexes, err := bounds.getIndexRanges(track.CellResolution)
	if err != nil {
		return nil, err
	}
	// Rows are scanned directly: GORM's reflection costs more than the query for thousands of cells.
	rows, err := db.Raw(`
		SELECT h3_index, CASE WHEN owner_id = $3 THEN last_active_at END
		FROM `+selectCellsInRanges("$1", "$2")+` WHERE last_active_at > $4`,
		firstIndexes, lastIndexes, userID, getExpiryCutoff(now)).Rows()
	if err != nil {
		return nil, fmt.Errorf("list viewport cells: %w", err)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	var index int64
	var ownActiveAt sql.NullTime
	for rows.Next() {
		if err := rows.Scan(&index, &ownActiveAt); err != nil {
			return nil, err
		}
		cell := ViewportCell{H3Index: h3.Cell(index)}
		if ownActiveAt.Valid {
			cell.OwnExpiry = new(getExpiry(ownedCell{LastActiveAt: ownActiveAt.Time}, user, now))
		}
		cells = append(cells, cell)
	}
	return cells, rows.Err()
}

func listAggregates(db *gorm.DB, userID uuid.UUID, bounds Bounds, resolution int, now time.Time) ([]Aggregate, error) {
	source := "(SELECT * FROM cells WHERE owner_id = $1) AS cells"
	arguments := []any{userID, getExpiryCutoff(now), getAtRiskCutoff(now), countDescendantBits(resolution)}
	if bounds.getAreaKm2() <= maxRivalAreaKm2 {
		firstIndexes, lastIndexes, err := bounds.getIndexRanges(resolution)
		if err != nil {
			return nil, err
		}
		source, arguments = selectCellsInRanges("$5", "$6"), append(arguments, firstIndexes, lastIndexes)
	}

	var aggregates []Aggregate
	err := db.Raw(`
		SELECT min(h3_index) AS h3_index,
			count(*) FILTER (WHERE owner_id = $1) AS mine_count,
			count(*) FILTER (WHERE owner_id = $1 AND last_active_at <= $3) AS at_risk_count,
			count(*) FILTER (WHERE owner_id <> $1) AS rival_count
		FROM `+source+` WHERE last_active_at > $2 GROUP BY h3_index >> $4`,
		arguments...).Scan(&aggregates).Error
	if err != nil {
		return nil, fmt.Errorf("aggregate viewport cells: %w", err)
	}
	for position, aggregate := range aggregates {
		if aggregates[position].H3Index, err = aggregate.H3Index.Parent(resolution); err != nil {
			return nil, err
		}
	}
	return aggregates, nil
}

// selectCellsInRanges returns a FROM clause for the cells within the index ranges of two array
// placeholders. OFFSET 0 keeps the planner to one index scan for each range.
func selectCellsInRanges(firstIndexes, lastIndexes string) string {
	return fmt.Sprintf(`
		unnest(%s::bigint[], %s::bigint[]) AS ranges (first_index, last_index),
		LATERAL (SELECT * FROM cells WHERE h3_index BETWEEN first_index AND last_index OFFSET 0) AS cells`,
		firstIndexes, lastIndexes)
}
