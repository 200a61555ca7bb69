package season

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
)

// Score is what one workout adds to the ranking.
type Score struct {
	Points int
	// CellCount is the number of cells captured or retaken.
	CellCount int
	EndedAt   time.Time
}

// AddPoints adds score to the user's season that contains score.EndedAt. isCounted is false when
// that season has ended by now.
func AddPoints(tx *gorm.DB, user account.User, score Score, now time.Time) (isCounted bool, err error) {
	season, err := findUserSeason(tx, user, score.EndedAt)
	if err != nil || !now.Before(season.EndsAt) {
		return false, err
	}
	if score.Points <= 0 {
		return true, nil
	}

	isCounted, err = upsertEntry(tx, season, user.ID, score)
	if err != nil || isCounted {
		return isCounted, err
	}
	err = tx.Exec(`
		INSERT INTO seasons (id, region_id, month, starts_at, ends_at)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT DO NOTHING`,
		season.ID, season.Region.ID, season.Month, season.StartsAt, season.EndsAt).Error
	if err != nil {
		return false, err
	}
	return upsertEntry(tx, season, user.ID, score)
}

// upsertEntry reports false when the season has no row or is frozen. The share lock makes the
// freeze wait for uploads in progress.
func upsertEntry(tx *gorm.DB, season Season, userID uuid.UUID, score Score) (bool, error) {
	result := tx.Exec(`
		INSERT INTO ranking_entries AS entry (user_id, month, season_id, points, cell_count, reached_at)
		SELECT $2, month, id, $3, $4, $5 FROM seasons WHERE id = $1 AND frozen_at IS NULL FOR SHARE
		ON CONFLICT (user_id, month) DO UPDATE SET
			points = entry.points + excluded.points,
			cell_count = entry.cell_count + excluded.cell_count,
			reached_at = greatest(entry.reached_at, excluded.reached_at)
		WHERE entry.season_id = excluded.season_id`,
		season.ID, userID, score.Points, score.CellCount, score.EndedAt)
	return result.RowsAffected > 0, result.Error
}
