package territory

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
)

// Summary describes all the cells of one user.
type Summary struct {
	CellCount   int
	AtRiskCount int
	AreaKm2     float64
	// Center is the most recently active cell, or else the latest loss. It is nil without either.
	Center     *h3.LatLng
	ExpiryDays []ExpiryDay
	Losses     []Loss
}

// ExpiryDay groups the cells that have the same Expiry.
type ExpiryDay struct {
	Expiry
	FirstExpiresAt time.Time
	Cells          []h3.Cell
}

// Loss is a cell that a user recently owned and has not regained.
type Loss struct {
	H3Index h3.Cell
	// Cause is "faded" or "invaded".
	Cause  string
	LostAt time.Time
	Date   time.Time `gorm:"-"`
}

// GetSummary returns userID's totals, cells by expiry day and recent losses.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID) (Summary, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	user, err := account.FindUser(db, userID)
	if err != nil {
		return Summary{}, err
	}
	cells, err := listOwnCells(db, userID, getExpiryCutoff(now), now)
	if err != nil {
		return Summary{}, err
	}
	summary := Summary{CellCount: len(cells), ExpiryDays: groupByExpiry(cells, user, now)}
	if summary.Losses, err = listRecentLosses(db, user, now); err != nil {
		return Summary{}, err
	}

	for _, cell := range cells {
		areaKm2, err := h3.CellAreaKm2(cell.H3Index)
		if err != nil {
			return Summary{}, err
		}
		summary.AreaKm2 += areaKm2
		if cell.isAtRisk(now) {
			summary.AtRiskCount++
		}
	}

	var centerCell h3.Cell
	switch {
	case len(cells) > 0:
		centerCell = cells[len(cells)-1].H3Index
	case len(summary.Losses) > 0:
		centerCell = summary.Losses[0].H3Index
	default:
		return summary, nil
	}
	center, err := centerCell.LatLng()
	summary.Center = &center
	return summary, err
}

// listOwnCells returns the cells last active in (activeAfter, activeUntil], earliest first.
func listOwnCells(db *gorm.DB, userID uuid.UUID, activeAfter, activeUntil time.Time) ([]ownedCell, error) {
	var cells []ownedCell
	err := db.Raw(`
		SELECT h3_index, last_active_at FROM cells
		WHERE owner_id = $1 AND last_active_at > $2 AND last_active_at <= $3
		ORDER BY last_active_at, h3_index`,
		userID, activeAfter, activeUntil).Scan(&cells).Error
	if err != nil {
		return nil, fmt.Errorf("list own cells: %w", err)
	}
	return cells, nil
}

// groupByExpiry expects cells in order of expiry.
func groupByExpiry(cells []ownedCell, user account.User, now time.Time) []ExpiryDay {
	var days []ExpiryDay
	for _, cell := range cells {
		expiry := getExpiry(cell, user, now)
		if len(days) == 0 || days[len(days)-1].Expiry != expiry {
			days = append(days, ExpiryDay{Expiry: expiry, FirstExpiresAt: cell.expiresAt()})
		}
		lastDay := &days[len(days)-1]
		lastDay.Cells = append(lastDay.Cells, cell.H3Index)
	}
	return days
}

// listRecentLosses returns each lost cell once, newest first. It includes expired cells that the
// decay job has not yet recorded.
func listRecentLosses(db *gorm.DB, user account.User, now time.Time) ([]Loss, error) {
	var losses []Loss
	err := db.Raw(`
		WITH losses AS (
			SELECT h3_index, 'invaded' AS cause, invaded_at AS lost_at FROM invasions WHERE previous_owner_id = $1
			UNION ALL
			SELECT h3_index, 'faded', faded_at FROM faded_cells WHERE user_id = $1
			UNION ALL
			SELECT h3_index, 'faded', last_active_at + $4 FROM cells WHERE owner_id = $1 AND last_active_at <= $3
		), latest_losses AS (
			SELECT DISTINCT ON (h3_index) * FROM losses WHERE lost_at > $2 ORDER BY h3_index, lost_at DESC
		)
		SELECT * FROM latest_losses
		WHERE h3_index NOT IN (SELECT h3_index FROM cells WHERE owner_id = $1 AND last_active_at > $3)
		ORDER BY lost_at DESC, h3_index`,
		user.ID, now.Add(-recentLossPeriod), getExpiryCutoff(now), Lifetime).Scan(&losses).Error
	if err != nil {
		return nil, fmt.Errorf("list recent losses: %w", err)
	}
	for position, loss := range losses {
		losses[position].Date = user.ToLocalDate(loss.LostAt)
	}
	return losses, nil
}
