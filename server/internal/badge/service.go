package badge

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/clock"
)

// Service shows users their own badges.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Progress is a badge with how far its owner has come.
type Progress struct {
	Badge
	// Value is the badge's metric, capped at its target. An earned badge is at its target.
	Value    int
	EarnedAt *time.Time
	IsUnseen bool
}

// Collection is every badge that a user has earned or can earn in Month.
type Collection struct {
	Month string
	Items []Progress
}

// ListBadges returns the user's collection in catalogue order, newer editions first.
func (s *Service) ListBadges(ctx context.Context, userID uuid.UUID) (Collection, error) {
	db := s.db.WithContext(ctx)
	user, err := account.FindUser(db, userID)
	if err != nil {
		return Collection{}, err
	}
	localTime := s.clock.Now().In(user.Location())
	collection := Collection{Month: localTime.Format(monthLayout)}

	// least ignores a NULL, so an earned edition needs no counter of its past month.
	err = db.Raw(`
		WITH edition AS (
			SELECT code, CASE WHEN category IN ('monthly', 'season') THEN $2 ELSE '' END AS month
			FROM badges WHERE month_of_year IS NULL OR month_of_year = $3
			UNION
			SELECT badge_code, month FROM badge_awards WHERE user_id = $1
		)
		SELECT `+definitionColumns+`,
			edition.month AS badge_month, award.id AS award_id, award.rank, award.earned_at,
			NOT award.is_seen AS is_unseen,
			least(CASE WHEN award.id IS NULL THEN coalesce(counter.value, 0) END, (badges.criteria ->> 'target')::bigint) AS value
		FROM edition
		JOIN badges USING (code)
		LEFT JOIN badge_awards AS award
			ON (award.user_id, award.badge_code, award.month) = ($1, edition.code, edition.month)
		LEFT JOIN badge_counters AS counter
			ON (counter.user_id, counter.month, counter.metric) = ($1, edition.month, badges.criteria ->> 'metric')
			AND counter.month IN ('', $2)
		ORDER BY edition.month DESC, badges.sort_order`,
		userID, collection.Month, int(localTime.Month())).Scan(&collection.Items).Error
	return collection, err
}

// MarkSeen records that the user was shown the unlock of awardIDs. Other users' ids are ignored.
func (s *Service) MarkSeen(ctx context.Context, userID uuid.UUID, awardIDs []uuid.UUID) error {
	return s.db.WithContext(ctx).
		Exec("UPDATE badge_awards SET is_seen = true WHERE user_id = $1 AND id = ANY ($2)", userID, awardIDs).Error
}
