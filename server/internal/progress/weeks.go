package progress

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
)

// Week holds the totals of one local week. Invalid workouts count for nothing.
type Week struct {
	StartDate    time.Time
	DistanceM    int
	DurationSec  int
	WorkoutCount int
	Calories     int
	EasyRunHr    *int
	WeightKg     *float64
	XPEarned     int `gorm:"column:xp_earned"`
	TotalXP      int `gorm:"-"`
}

// A free run is easy when at most a fifth of it is faster than the easy zone.
const weeksQuery = `
	SELECT start_date, totals.*,
		(SELECT weight_kg FROM weight_entries
			WHERE user_id = $1 AND local_date >= start_date AND local_date < start_date + 7
			ORDER BY local_date DESC LIMIT 1) AS weight_kg,
		(SELECT coalesce(sum(amount), 0) FROM xp_awards
			WHERE user_id = $1 AND awarded_at >= starts_at AND awarded_at < ends_at) AS xp_earned
	FROM unnest($2::date[], $3::timestamptz[], $4::timestamptz[]) AS week (start_date, starts_at, ends_at)
	CROSS JOIN LATERAL (
		SELECT count(*) AS workout_count,
			coalesce(sum(distance_m), 0) AS distance_m,
			coalesce(sum(duration_sec), 0) AS duration_sec,
			coalesce(sum(calories), 0) AS calories,
			round(sum(avg_hr * easy_sec) / nullif(sum(easy_sec), 0)::numeric)::integer AS easy_run_hr
		FROM workouts
		CROSS JOIN LATERAL (
			SELECT CASE WHEN avg_hr IS NOT NULL AND (
				type IN ('easy', 'long', 'runWalk', 'walk') OR type = 'freeRun'
					AND 5 * (tempo_zone_sec + threshold_zone_sec + intervals_zone_sec) <= run_duration_sec
			) THEN run_duration_sec END AS easy_sec
		) easy_run
		WHERE user_id = $1 AND status = 'finished'
			AND local_date >= start_date AND local_date < start_date + 7
	) totals
	ORDER BY start_date`

func listWeeks(db *gorm.DB, user account.User, periods clock.Periods) ([]Week, error) {
	var weeks []Week
	err := db.Raw(weeksQuery, user.ID, periods.StartDates, periods.StartTimes, periods.EndTimes).Scan(&weeks).Error
	if err != nil {
		return nil, fmt.Errorf("list progress weeks: %w", err)
	}
	// Counting back from the current total avoids summing the ledger before the range.
	totalXP := user.XP
	for index, week := range slices.Backward(weeks) {
		weeks[index].TotalXP = totalXP
		totalXP -= week.XPEarned
	}
	return weeks, nil
}

func estimatePlannedDistanceM(db *gorm.DB, userID uuid.UUID, weekStart time.Time) (int, error) {
	var sessions []struct {
		Blocks []planner.Block `gorm:"serializer:json"`
		MasKmh float64
	}
	err := db.Table("sessions").Select("blocks, mas_kmh").
		Where("user_id = ? AND NOT is_optional", userID).
		Where("scheduled_date >= ? AND scheduled_date < ?", weekStart, weekStart.AddDate(0, 0, daysPerWeek)).
		Find(&sessions).Error
	if err != nil {
		return 0, fmt.Errorf("list sessions of the current week: %w", err)
	}
	distanceM := 0
	for _, session := range sessions {
		distanceM += planner.EstimateDistanceM(session.Blocks, session.MasKmh)
	}
	return distanceM, nil
}
