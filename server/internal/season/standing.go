package season

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/relationship"
)

// badgeRankCount is the target of the season badge.
const badgeRankCount = 10

// Standing is the viewer's own row of a ranking.
type Standing struct {
	relationship.Runner
	// Rank is nil until the viewer has scored.
	Rank      *int
	Points    int
	CellCount int
	// PointsToNextRank and PointsToBadge are nil when there is nothing left to reach.
	PointsToNextRank *int
	PointsToBadge    *int
}

// findStanding counts the entries above the viewer, which is far cheaper than ranking all of them.
func findStanding(tx *gorm.DB, viewerID uuid.UUID, scope rankingScope, isSeasonOpen bool) (Standing, error) {
	var row struct {
		Standing
		NextRankPoints      *int
		LastBadgeRankPoints *int
	}
	err := tx.Raw(`
		SELECT users.id, users.display_name, users.photo_id, own.points, own.cell_count,
			above.min_points AS next_rank_points,
			CASE WHEN own.points > 0 THEN coalesce(`+scope.finalRank+`, above.entry_count + 1) END AS rank,
			(
				SELECT entry.points FROM ranking_entries AS entry WHERE `+scope.condition+`
				ORDER BY `+entryOrder+` OFFSET $3 LIMIT 1
			) AS last_badge_rank_points
		FROM users
		LEFT JOIN (SELECT * FROM ranking_entries AS entry WHERE entry.user_id = $1 AND `+scope.condition+`) AS own ON true
		CROSS JOIN LATERAL (
			SELECT count(*) AS entry_count, min(entry.points) AS min_points
			FROM ranking_entries AS entry
			WHERE `+scope.condition+` AND entry.points >= own.points AND (
				entry.points > own.points OR (entry.reached_at, entry.sequence_number) < (own.reached_at, own.sequence_number))
		) AS above
		WHERE users.id = $1`, viewerID, scope.key, badgeRankCount-1).Take(&row).Error
	if err != nil || !isSeasonOpen || row.Rank == nil {
		return row.Standing, err
	}

	// A tie goes to the runner who reached the score first, so passing takes one point more.
	standing := row.Standing
	if row.NextRankPoints != nil {
		standing.PointsToNextRank = new(*row.NextRankPoints - standing.Points + 1)
	}
	if scope.hasBadgeRanks && *standing.Rank > badgeRankCount {
		standing.PointsToBadge = new(*row.LastBadgeRankPoints - standing.Points + 1)
	}
	return standing, nil
}
