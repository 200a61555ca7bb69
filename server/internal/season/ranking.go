package season

import (
	"context"
	"database/sql"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
)

// entryOrder sorts ranking_entries, called entry, from the first rank to the last.
const entryOrder = "entry.points DESC, entry.reached_at, entry.sequence_number"

// RankingRequest selects a page of a ranking.
type RankingRequest struct {
	// Month is YYYY-MM, or empty for the viewer's current season.
	Month string
	// IsFriendsOnly ranks the viewer and their friends, whatever their regions.
	IsFriendsOnly bool
	Page          database.PageRequest
}

// Entry is one row of a ranking.
type Entry struct {
	relationship.Counterpart
	Rank           int
	Points         int
	CellCount      int
	SequenceNumber int64
}

// Ranking is a page of entries with the viewer's own standing.
type Ranking struct {
	Season   Season
	DaysLeft int
	Standing Standing
	Entries  database.Page[Entry]
}

// entryCursor omits reached_at, which is the time at which another user finished a run.
type entryCursor struct {
	Points         int
	SequenceNumber int64
	Rank           int
}

// rankingScope holds the SQL in which the region and friends rankings differ. $1 is the viewer's id
// and $2 is key.
type rankingScope struct {
	condition string
	key       any
	// finalRank is the stored rank, which stays when a runner above deletes their account.
	finalRank     string
	hasBadgeRanks bool
}

func newRankingScope(season Season, isFriendsOnly bool) rankingScope {
	if isFriendsOnly {
		return rankingScope{
			condition: "entry.month = $2 AND entry.user_id = ANY ($1::uuid || ARRAY(" + relationship.SelectFriendIDs("$1") + "))",
			key:       season.Month,
			finalRank: "NULL::integer",
		}
	}
	return rankingScope{condition: "entry.season_id = $2", key: season.ID, finalRank: "rank", hasBadgeRanks: true}
}

// GetRanking reads the page and the standing from one snapshot, so that they agree.
func (s *Service) GetRanking(ctx context.Context, viewerID uuid.UUID, request RankingRequest) (Ranking, error) {
	now := s.clock.Now()
	var ranking Ranking
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		viewer, err := account.FindOnboardedUser(tx, viewerID)
		if err != nil {
			return err
		}
		if ranking.Season, err = findRequestedSeason(tx, viewer, request.Month, now); err != nil {
			return err
		}
		ranking.DaysLeft = ranking.Season.CountDaysLeft(now)
		scope := newRankingScope(ranking.Season, request.IsFriendsOnly)
		if ranking.Entries, err = listEntries(tx, viewerID, scope, request.Page, now); err != nil {
			return err
		}
		ranking.Standing, err = findStanding(tx, viewerID, scope, ranking.DaysLeft > 0)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return ranking, err
}

func findRequestedSeason(tx *gorm.DB, viewer account.User, month string, now time.Time) (Season, error) {
	current, err := findUserSeason(tx, viewer, now)
	if err != nil || month == "" || month == current.Month {
		return current, err
	}
	row, err := database.TakeRow[struct {
		RegionID string
		EndsAt   time.Time
	}](tx.Raw(`
		SELECT seasons.region_id, seasons.ends_at
		FROM ranking_entries AS entry JOIN seasons ON seasons.id = entry.season_id
		WHERE entry.user_id = $1 AND entry.month = $2`, viewer.ID, month), "season")
	if err != nil {
		return Season{}, err
	}
	return findRegionSeason(tx, row.RegionID, row.EndsAt.Add(-time.Second))
}

func listEntries(
	tx *gorm.DB, viewerID uuid.UUID, scope rankingScope, page database.PageRequest, now time.Time,
) (database.Page[Entry], error) {
	cursor, err := database.DecodeCursor[entryCursor](page)
	if err != nil {
		return database.Page[Entry]{}, err
	}
	if cursor == nil {
		cursor = &entryCursor{Points: math.MaxInt32}
	}

	var entries []Entry
	err = tx.Raw(`
		SELECT `+relationship.SelectCounterpart("users", "$1", "$3")+`,
			entry.points, entry.cell_count, entry.sequence_number,
			coalesce(`+scope.finalRank+`, $6::bigint + row_number() OVER (ORDER BY `+entryOrder+`)) AS rank
		FROM (
			SELECT * FROM ranking_entries AS entry
			WHERE `+scope.condition+` AND entry.points <= $4::bigint AND (
				entry.points < $4::bigint OR (entry.reached_at, entry.sequence_number) > (
					SELECT reached_at, sequence_number FROM ranking_entries WHERE sequence_number = $5))
			ORDER BY `+entryOrder+`
			LIMIT $7
		) AS entry
		JOIN users ON users.id = entry.user_id
		ORDER BY `+entryOrder,
		viewerID, scope.key, now, cursor.Points, cursor.SequenceNumber, cursor.Rank, page.Limit+1).Scan(&entries).Error
	if err != nil {
		return database.Page[Entry]{}, err
	}
	return database.NewPage(entries, page, func(entry Entry) entryCursor {
		return entryCursor{Points: entry.Points, SequenceNumber: entry.SequenceNumber, Rank: entry.Rank}
	})
}
