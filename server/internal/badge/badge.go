// Package badge counts what each user has done and awards the badges whose criteria, stored in the
// badges table, those counters meet.
package badge

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Badge is a permanent badge, or one month's edition of a monthly or season badge.
type Badge struct {
	Code string
	// Month is YYYY-MM, or empty for a permanent badge.
	Month    string `gorm:"column:badge_month"`
	Title    string
	Category string
	Metric   string
	Target   int
	XP       int `gorm:"column:badge_xp"`
	Emblem   string
	Hue      int
	// AwardID is nil while the badge is locked.
	AwardID *uuid.UUID
	Rank    *int
}

const definitionColumns = `
	badges.code, badges.title, badges.category, badges.xp AS badge_xp, badges.emblem, badges.hue,
	badges.criteria ->> 'metric' AS metric, (badges.criteria ->> 'target')::integer AS target`

// AwardColumns is the select list that fills a Badge from badge_awards joined with badges.
const AwardColumns = definitionColumns + `,
	badge_awards.month AS badge_month, badge_awards.id AS award_id, badge_awards.rank`

// ListEarned returns the badges of userID, newest first.
func ListEarned(tx *gorm.DB, userID uuid.UUID) ([]Badge, error) {
	var badges []Badge
	err := tx.Raw(`
		SELECT `+AwardColumns+`
		FROM badge_awards JOIN badges ON badges.code = badge_awards.badge_code
		WHERE badge_awards.user_id = $1
		ORDER BY badge_awards.earned_at DESC, badges.sort_order DESC`, userID).Scan(&badges).Error
	return badges, err
}

// Totals are a user's lifetime counters.
type Totals struct {
	DistanceM         int
	WorkoutCount      int
	CapturedCellCount int
}

// FindTotals returns the totals of userID in constant time, whatever their history.
func FindTotals(tx *gorm.DB, userID uuid.UUID) (Totals, error) {
	var totals Totals
	err := tx.Raw(`
		SELECT
			max(value) FILTER (WHERE metric = $2) AS distance_m,
			max(value) FILTER (WHERE metric = $3) AS workout_count,
			max(value) FILTER (WHERE metric = $4) AS captured_cell_count
		FROM badge_counters WHERE user_id = $1 AND month = ''`,
		userID, metricDistanceM, metricWorkouts, metricCapturedCells).Scan(&totals).Error
	return totals, err
}

// AwardSeasonBadges gives each season badge to the runners of the frozen season seasonID whose rank
// is within its target.
func AwardSeasonBadges(tx *gorm.DB, seasonID uuid.UUID, awardedAt time.Time) error {
	var awards []newAward
	err := tx.Raw(`
		WITH award AS (
			INSERT INTO badge_awards (user_id, badge_code, month, rank, earned_at)
			SELECT entry.user_id, badges.code, entry.month, entry.rank, $2
			FROM ranking_entries AS entry
			JOIN badges ON badges.category = 'season' AND entry.rank <= (badges.criteria ->> 'target')::integer
			WHERE entry.season_id = $1
			ON CONFLICT DO NOTHING
			RETURNING id, user_id, badge_code
		)
		SELECT award.id, award.user_id, badges.xp FROM award JOIN badges ON badges.code = award.badge_code`,
		seasonID, awardedAt).Scan(&awards).Error
	if err != nil {
		return err
	}
	return awardXP(tx, awards, awardedAt)
}
