package season

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/alert"
	"stridehold/server/internal/badge"
)

// FreezeEndedSeasons stores the final ranks of every season that has ended, awards its badges and
// tells its runners their rank. Each step happens once, however often it is called.
func (s *Service) FreezeEndedSeasons(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	now := s.clock.Now()
	var seasonIDs []uuid.UUID
	err := db.Raw("SELECT id FROM seasons WHERE awarded_at IS NULL AND ends_at <= $1 ORDER BY ends_at", now).
		Scan(&seasonIDs).Error
	if err != nil {
		return err
	}

	var failures []error
	for _, seasonID := range seasonIDs {
		// An upload locks its user and then the season, and an award locks the user. Doing both
		// steps in one transaction would take those locks in the opposite order.
		err := db.Transaction(func(tx *gorm.DB) error { return freezeRanks(tx, seasonID, now) })
		if err == nil {
			err = db.Transaction(func(tx *gorm.DB) error { return publishResults(tx, seasonID, now) })
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

func freezeRanks(tx *gorm.DB, seasonID uuid.UUID, now time.Time) error {
	claim := tx.Exec("UPDATE seasons SET frozen_at = $2 WHERE id = $1 AND frozen_at IS NULL", seasonID, now)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	return tx.Exec(`
		UPDATE ranking_entries AS stored SET rank = ranked.rank
		FROM (
			SELECT user_id, month, row_number() OVER (ORDER BY `+entryOrder+`) AS rank
			FROM ranking_entries AS entry WHERE season_id = $1
		) AS ranked
		WHERE (stored.user_id, stored.month) = (ranked.user_id, ranked.month)`, seasonID).Error
}

func publishResults(tx *gorm.DB, seasonID uuid.UUID, now time.Time) error {
	claim := tx.Exec("UPDATE seasons SET awarded_at = $2 WHERE id = $1 AND awarded_at IS NULL", seasonID, now)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	var results []struct {
		UserID uuid.UUID
		Month  string
		Rank   int
	}
	err := tx.Raw("SELECT user_id, month, rank FROM ranking_entries WHERE season_id = $1", seasonID).Scan(&results).Error
	if err != nil {
		return err
	}
	events := make([]alert.Event, len(results))
	for index, result := range results {
		events[index] = alert.Event{UserID: result.UserID, Kind: alert.KindSeasonResult, SeasonMonth: result.Month, Rank: result.Rank}
	}
	if err := alert.CreateAll(tx, events, now); err != nil {
		return err
	}
	return badge.AwardSeasonBadges(tx, seasonID, now)
}
