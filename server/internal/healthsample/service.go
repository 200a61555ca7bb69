// Package healthsample stores heart rate, steps and calories from the phone's health store.
package healthsample

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/clock"
)

const summaryDayCount = 7

// Service implements the health sample operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// Day summarizes one local date. A value without samples is nil.
type Day struct {
	Date     time.Time
	Steps    *int
	Calories *int
	MinHr    *int
	MaxHr    *int
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// ImportBatch stores batch. Each sample replaces the stored one of its type and time, so that
// importing a range again, or from a second phone, never adds to a total.
func (s *Service) ImportBatch(ctx context.Context, userID uuid.UUID, batch Batch) error {
	columns := batch.buildColumns()
	// ORDER BY keeps the last duplicate of the batch, and makes concurrent batches lock in one order.
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO health_samples AS stored (user_id, type, sampled_at, value, source)
		SELECT DISTINCT ON (type, sampled_at) $1::uuid, type, sampled_at, value, source
		FROM unnest($2::text[], $3::timestamptz[], $4::integer[], $5::text[])
			WITH ORDINALITY AS sample (type, sampled_at, value, source, position)
		ORDER BY type, sampled_at, position DESC
		ON CONFLICT (user_id, type, sampled_at) DO UPDATE
		SET value = excluded.value, source = excluded.source
		WHERE (stored.value, stored.source) <> (excluded.value, excluded.source)`,
		userID, columns.types, columns.times, columns.values, columns.sources).Error
	if err != nil {
		return fmt.Errorf("import health samples: %w", err)
	}
	return nil
}

// ListDays returns those of the user's last seven local dates that have samples, newest first.
func (s *Service) ListDays(ctx context.Context, userID uuid.UUID) ([]Day, error) {
	db := s.db.WithContext(ctx)
	user, err := account.FindUser(db, userID)
	if err != nil {
		return nil, err
	}
	firstDate := user.ToLocalDate(s.clock.Now()).AddDate(0, 0, 1-summaryDayCount)
	periods := clock.ListPeriods(firstDate, 1, summaryDayCount, user.Location())

	var days []Day
	err = db.Raw(`
		SELECT date, steps.value AS steps, calories.value AS calories, min_hr, max_hr
		FROM unnest($2::date[], $3::timestamptz[], $4::timestamptz[]) AS day (date, starts_at, ends_at)
		LEFT JOIN health_samples steps
			ON (steps.user_id, steps.type, steps.sampled_at) = ($1, 'steps', date::timestamptz)
		LEFT JOIN health_samples calories
			ON (calories.user_id, calories.type, calories.sampled_at) = ($1, 'calories', date::timestamptz)
		CROSS JOIN LATERAL (
			SELECT min(value) AS min_hr, max(value) AS max_hr FROM health_samples
			WHERE user_id = $1 AND type = 'hr' AND sampled_at >= starts_at AND sampled_at < ends_at
		) heart_rate
		WHERE num_nonnulls(steps.value, calories.value, min_hr) > 0
		ORDER BY date DESC`,
		userID, periods.StartDates, periods.StartTimes, periods.EndTimes).Scan(&days).Error
	if err != nil {
		return nil, fmt.Errorf("list health days: %w", err)
	}
	return days, nil
}

// DeleteSamples removes all of the user's samples.
func (s *Service) DeleteSamples(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM health_samples WHERE user_id = ?", userID).Error
}
