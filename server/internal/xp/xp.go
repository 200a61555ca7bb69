// Package xp keeps the ledger of experience points and each user's total.
package xp

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Source is the kind of achievement that earned XP.
type Source string

// The sources of XP.
const (
	SourceDistance Source = "distance"
	SourceSession  Source = "session"
	SourceLesson   Source = "lesson"
)

// Entry is one row of the ledger. SourceID identifies the workout, session or lesson.
type Entry struct {
	UserID    uuid.UUID
	Source    Source
	SourceID  string
	Amount    int
	AwardedAt time.Time
}

// Award records entry and adds it to users.xp, once for each user, source and source id. It
// returns the amount added, which is 0 for a repeat.
func Award(tx *gorm.DB, entry Entry) (int, error) {
	if entry.Amount <= 0 {
		return 0, nil
	}
	result := tx.Exec(`
		WITH award AS (
			INSERT INTO xp_awards (user_id, source, source_id, amount, awarded_at)
			VALUES (?, ?, ?, ?, ?)
			ON CONFLICT DO NOTHING
			RETURNING user_id, amount
		)
		UPDATE users SET xp = xp + award.amount FROM award WHERE users.id = award.user_id`,
		entry.UserID, entry.Source, entry.SourceID, entry.Amount, entry.AwardedAt)
	if result.Error != nil || result.RowsAffected == 0 {
		return 0, result.Error
	}
	return entry.Amount, nil
}
