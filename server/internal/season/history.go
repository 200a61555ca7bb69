package season

import (
	"context"

	"github.com/google/uuid"

	"stridehold/server/internal/database"
)

// PastSeason is a user's result in a season that has ended.
type PastSeason struct {
	RegionName string
	Month      string
	Points     int
	// Rank is nil until the season is frozen.
	Rank *int
}

// ListPastSeasons returns the ended seasons in which userID scored, newest first.
func (s *Service) ListPastSeasons(
	ctx context.Context, userID uuid.UUID, page database.PageRequest,
) (database.Page[PastSeason], error) {
	beforeMonth, err := database.DecodeCursor[string](page)
	if err != nil {
		return database.Page[PastSeason]{}, err
	}
	var seasons []PastSeason
	err = s.db.WithContext(ctx).Raw(`
		SELECT regions.name AS region_name, entry.month, entry.points, entry.rank
		FROM ranking_entries AS entry
		JOIN seasons ON seasons.id = entry.season_id
		JOIN regions ON regions.id = seasons.region_id
		WHERE entry.user_id = $1 AND seasons.ends_at <= $2 AND ($3::text IS NULL OR entry.month < $3)
		ORDER BY entry.month DESC
		LIMIT $4`, userID, s.clock.Now(), beforeMonth, page.Limit+1).Scan(&seasons).Error
	if err != nil {
		return database.Page[PastSeason]{}, err
	}
	return database.NewPage(seasons, page, func(season PastSeason) string { return season.Month })
}
