package territory

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/relationship"
	"stridehold/server/internal/track"
)

// Ownership is a cell's state relative to a viewer.
type Ownership string

// The states of a cell.
const (
	OwnershipMine    Ownership = "mine"
	OwnershipRival   Ownership = "rival"
	OwnershipNeutral Ownership = "neutral"
)

// CellDetail is what a viewer may know about one cell. It has dates and no times, which would
// reveal when the owner runs.
type CellDetail struct {
	H3Index   h3.Cell
	Ownership Ownership
	// Owner is nil for a neutral cell and for an anonymous rival.
	Owner *relationship.Runner
	// CapturedOn and Expiry are zero for a neutral cell.
	CapturedOn time.Time
	Expiry     Expiry
	WasMine    bool
}

// GetCell returns the cell with the hexadecimal index h3Index, as userID may see it.
func (s *Service) GetCell(ctx context.Context, userID uuid.UUID, h3Index string) (CellDetail, error) {
	index := h3.CellFromString(h3Index)
	if !index.IsValid() || index.Resolution() != track.CellResolution {
		return CellDetail{}, apierror.InvalidField("h3Index", "invalid")
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	viewer, err := account.FindUser(db, userID)
	if err != nil {
		return CellDetail{}, err
	}
	losses, err := listRecentLosses(db, viewer, now)
	if err != nil {
		return CellDetail{}, err
	}
	var row struct {
		Cell  ownedCell                `gorm:"embedded"`
		Owner relationship.Counterpart `gorm:"embedded"`
	}
	result := db.Raw(`
		SELECT captured_at, last_active_at, `+relationship.SelectCounterpart("users", "$2", "$3")+`
		FROM cells JOIN users ON users.id = cells.owner_id
		WHERE h3_index = $1 AND last_active_at > $4`,
		int64(index), userID, now, getExpiryCutoff(now)).Scan(&row)
	if result.Error != nil {
		return CellDetail{}, fmt.Errorf("find cell: %w", result.Error)
	}

	detail := CellDetail{
		H3Index:   index,
		Ownership: OwnershipNeutral,
		WasMine:   slices.ContainsFunc(losses, func(loss Loss) bool { return loss.H3Index == index }),
	}
	if result.RowsAffected == 0 {
		return detail, nil
	}
	detail.Ownership = OwnershipMine
	detail.Owner = row.Owner.GetTerritoryIdentity()
	detail.CapturedOn = viewer.ToLocalDate(row.Cell.CapturedAt)
	detail.Expiry = getExpiry(row.Cell, viewer, now)
	if !row.Owner.IsViewer {
		detail.Ownership = OwnershipRival
		// The moment at which this flag changes would give away the time of the rival's run.
		detail.Expiry.IsAtRisk = false
	}
	return detail, nil
}
