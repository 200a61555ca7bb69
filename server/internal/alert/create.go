package alert

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"
	"gorm.io/gorm"
)

// NotifyChannel is the PostgreSQL channel that carries the recipient's id for each new alert.
const NotifyChannel = "alerts"

// Kind is what happened.
type Kind string

// The kinds of alert.
const (
	KindInvasion       Kind = "invasion"
	KindCellsFaded     Kind = "cellsFaded"
	KindFriendRequest  Kind = "friendRequest"
	KindFriendAccepted Kind = "friendAccepted"
	KindLike           Kind = "like"
	KindComment        Kind = "comment"
	KindSeasonResult   Kind = "seasonResult"
)

// Event describes an alert for the user UserID. Fields that do not apply to Kind stay zero.
type Event struct {
	UserID      uuid.UUID `json:"user_id"`
	Kind        Kind      `json:"kind"`
	ActorID     uuid.UUID `json:"actor_id,omitzero"`
	PostID      uuid.UUID `json:"post_id,omitzero"`
	Cells       []h3.Cell `json:"h3_indexes,omitempty"`
	SeasonMonth string    `json:"season_month"`
	Rank        int       `json:"rank"`
	// DeduplicationKey, when set, discards later events with the same key for the same user.
	DeduplicationKey string `json:"deduplication_key,omitempty"`
}

// Create stores an alert. Connected devices receive it when tx commits.
func Create(tx *gorm.DB, event Event, now time.Time) error {
	return CreateAll(tx, []Event{event}, now)
}

// CreateAll stores several alerts in one statement.
func CreateAll(tx *gorm.DB, events []Event, now time.Time) error {
	if len(events) == 0 {
		return nil
	}
	eventsJSON, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode alert events: %w", err)
	}
	return tx.Exec(`
		WITH created AS (
			INSERT INTO alerts (id, user_id, kind, actor_id, post_id, h3_indexes, season_month, rank,
				deduplication_key, created_at)
			SELECT gen_random_uuid(), user_id, kind, actor_id, post_id, coalesce(h3_indexes, '[]'), season_month, rank,
				deduplication_key, $2
			FROM jsonb_populate_recordset(NULL::alerts, $1)
			ON CONFLICT DO NOTHING
			RETURNING user_id
		)
		SELECT pg_notify($3, user_id::text) FROM created`,
		string(eventsJSON), now, NotifyChannel).Error
}
