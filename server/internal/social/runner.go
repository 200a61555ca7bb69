package social

import (
	"context"

	"github.com/google/uuid"

	"stridehold/server/internal/badge"
	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
	"stridehold/server/internal/usertext"
)

const maxSearchResultCount = 20

// SearchRunners returns the runners whose name starts with query, ignoring case and diacritics. A
// minor who is not yet a friend matches only their exact name.
func (s *Service) SearchRunners(ctx context.Context, viewerID uuid.UUID, query string) ([]RelatedRunner, error) {
	if usertext.FoldDiacritics(query) == "" {
		return nil, nil
	}
	// A range instead of LIKE uses the index in a prepared statement too. U+10FFFF sorts last.
	var runners []RelatedRunner
	err := s.newViewer(viewerID).query(s.db.WithContext(ctx), `
		SELECT `+relatedRunnerColumns+`
		FROM users `+joinFriendship+`
		WHERE remove_diacritics(users.display_name_key) COLLATE "C"
				BETWEEN remove_diacritics($3) AND remove_diacritics($3) || U&'\+10FFFF'
			AND users.id <> $1 AND users.onboarded_at IS NOT NULL
			AND NOT `+relationship.IsBlockedSQL("$1", "users.id")+`
			AND (users.display_name_key = $3 OR friendship.status = 'accepted' OR NOT `+relationship.IsMinorSQL("users", "$2")+`)
		ORDER BY remove_diacritics(users.display_name_key) COLLATE "C"
		LIMIT $4`, usertext.FoldCase(query), maxSearchResultCount).Scan(&runners).Error
	return runners, err
}

// Profile is what a viewer may see of a runner.
type Profile struct {
	RelatedRunner
	// Details is nil unless the viewer is the runner or their friend.
	Details *ProfileDetails
}

// ProfileDetails is the part of a profile that only friends see.
type ProfileDetails struct {
	RegionName string
	XP         int
	Totals     badge.Totals
	Badges     []badge.Badge
}

// GetProfile returns the profile of userID, which does not exist for a blocked viewer.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (Profile, error) {
	db := s.db.WithContext(ctx)
	row, err := database.TakeRow[struct {
		RelatedRunner
		RegionName string
		XP         int
	}](db.Raw(`
		SELECT `+relatedRunnerColumns+`, regions.name AS region_name, users.xp
		FROM users `+joinFriendship+`
		LEFT JOIN regions ON regions.id = users.region_id
		WHERE users.id = $2 AND users.onboarded_at IS NOT NULL AND NOT `+relationship.IsBlockedSQL("$1", "users.id"),
		viewerID, userID), "runner")
	if err != nil {
		return Profile{}, err
	}
	if row.Relationship != "self" && row.Relationship != "friend" {
		return Profile{RelatedRunner: row.RelatedRunner}, nil
	}

	details := ProfileDetails{RegionName: row.RegionName, XP: row.XP}
	if details.Totals, err = badge.FindTotals(db, userID); err != nil {
		return Profile{}, err
	}
	details.Badges, err = badge.ListEarned(db, userID)
	return Profile{RelatedRunner: row.RelatedRunner, Details: &details}, err
}
