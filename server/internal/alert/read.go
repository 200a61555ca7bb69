package alert

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
)

const (
	maxUnreadCount = 100
	// deliveryWindow is how long an unread alert is offered to sockets. Clients fetch older ones.
	deliveryWindow = 30 * time.Second
)

// Alert is a stored alert as its recipient may see it.
type Alert struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Kind      Kind
	CreatedAt time.Time
	IsRead    bool
	// Actor is nil when the alert has none or the actor is anonymous to the recipient.
	Actor       *relationship.Runner `gorm:"-"`
	Cells       []h3.Cell            `gorm:"column:h3_indexes;serializer:json"`
	PostID      *uuid.UUID
	SeasonMonth string
	Rank        int
}

type alertRow struct {
	Alert       Alert                    `gorm:"embedded"`
	Counterpart relationship.Counterpart `gorm:"embedded"`
}

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// A block hides social alerts. An invasion stays, without its actor, because the loss is real.
var isVisibleSQL = fmt.Sprintf("(alerts.kind = '%s' OR NOT %s)",
	KindInvasion, relationship.IsBlockedSQL("alerts.user_id", "alerts.actor_id"))

// selectAlertsSQL takes the current time as $1.
var selectAlertsSQL = `
	SELECT alerts.*, ` + relationship.SelectCounterpart("actors", "alerts.user_id", "$1") + `
	FROM alerts LEFT JOIN users AS actors ON actors.id = alerts.actor_id
	WHERE ` + isVisibleSQL

// List returns one page of userID's alerts, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, isUnreadOnly bool, request database.PageRequest) (database.Page[Alert], error) {
	after, err := database.DecodeCursor[sortKey](request)
	if err != nil {
		return database.Page[Alert]{}, err
	}
	condition, arguments := "alerts.user_id = $2", []any{userID, request.Limit + 1}
	if isUnreadOnly {
		condition += " AND NOT alerts.is_read"
	}
	if after != nil {
		condition += " AND (alerts.created_at, alerts.id) < ($4, $5)"
		arguments = append(arguments, after.CreatedAt, after.ID)
	}
	alerts, err := s.queryAlerts(ctx, condition+" ORDER BY alerts.created_at DESC, alerts.id DESC LIMIT $3", arguments...)
	if err != nil {
		return database.Page[Alert]{}, err
	}
	return database.NewPage(alerts, request, func(alert Alert) sortKey { return sortKey{alert.CreatedAt, alert.ID} })
}

// ListDeliverable returns the unread alerts of userIDs within deliveryWindow, oldest first.
func (s *Service) ListDeliverable(ctx context.Context, userIDs []uuid.UUID) ([]Alert, error) {
	return s.queryAlerts(ctx, `
		alerts.user_id = ANY($2) AND NOT alerts.is_read AND alerts.queued_at > now() - $3::interval
		ORDER BY alerts.queued_at`,
		userIDs, deliveryWindow)
}

// queryAlerts appends clauses, whose placeholders start at $2, to selectAlertsSQL.
func (s *Service) queryAlerts(ctx context.Context, clauses string, arguments ...any) ([]Alert, error) {
	var rows []alertRow
	arguments = slices.Concat([]any{s.clock.Now()}, arguments)
	if err := s.db.WithContext(ctx).Raw(selectAlertsSQL+" AND "+clauses, arguments...).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("query alerts: %w", err)
	}
	alerts := make([]Alert, len(rows))
	for index, row := range rows {
		alerts[index] = row.Alert
		alerts[index].Actor = row.getVisibleActor()
	}
	return alerts, nil
}

func (r alertRow) getVisibleActor() *relationship.Runner {
	counterpart := r.Counterpart
	switch {
	case counterpart.CounterpartID == uuid.Nil:
		return nil
	case r.Alert.Kind == KindInvasion:
		return counterpart.GetTerritoryIdentity()
	default:
		return counterpart.GetSocialIdentity()
	}
}

// CountUnread returns the number of userID's unread alerts, up to maxUnreadCount.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var count int
	err := s.db.WithContext(ctx).Raw(`
		SELECT count(*) FROM (
			SELECT FROM alerts WHERE user_id = $1 AND NOT is_read AND `+isVisibleSQL+` LIMIT $2
		) AS unread`,
		userID, maxUnreadCount).Scan(&count).Error
	return count, err
}

// MarkRead marks the given alerts of userID as read, or all of them when alertIDs is nil, and
// returns the remaining unread count.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, alertIDs []uuid.UUID) (int, error) {
	err := s.db.WithContext(ctx).Exec(
		"UPDATE alerts SET is_read = true WHERE user_id = $1 AND NOT is_read AND ($2 OR id = ANY($3))",
		userID, alertIDs == nil, alertIDs).Error
	if err != nil {
		return 0, fmt.Errorf("mark alerts read: %w", err)
	}
	return s.CountUnread(ctx, userID)
}
