package progress

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/territory"
)

// ZoneDurations is the time in each pace zone.
type ZoneDurations struct {
	RecoverySec  int
	EasySec      int
	TempoSec     int
	ThresholdSec int
	IntervalsSec int
}

// InsightWeek holds the premium totals of one local week.
type InsightWeek struct {
	ZoneDurations
	StartDate       time.Time
	PlannedRunSec   int
	RunSec          int
	TrainingLoad    int
	GainedCellCount int
	LostCellCount   int
	HeldCellCount   int `gorm:"-"`
}

const insightWeeksQuery = `
	SELECT start_date, totals.*,
		(SELECT coalesce(sum((block ->> 'durationSec')::integer), 0)
			FROM sessions, jsonb_array_elements(blocks) block
			WHERE user_id = $1 AND scheduled_date >= start_date AND scheduled_date < start_date + 7
				AND NOT is_optional AND block ->> 'kind' = 'run') AS planned_run_sec,
		(SELECT count(*) FROM invasions
			WHERE previous_owner_id = $1 AND invaded_at >= starts_at AND invaded_at < ends_at)
		+ (SELECT count(*) FROM faded_cells
			WHERE user_id = $1 AND faded_at >= starts_at AND faded_at < ends_at)
		-- Cells that have expired since the decay job last ran are not in faded_cells yet.
		+ (SELECT count(*) FROM cells
			WHERE owner_id = $1 AND last_active_at <= $5::timestamptz - $6::interval
				AND last_active_at >= starts_at - $6::interval AND last_active_at < ends_at - $6::interval
		) AS lost_cell_count
	FROM unnest($2::date[], $3::timestamptz[], $4::timestamptz[]) AS week (start_date, starts_at, ends_at)
	CROSS JOIN LATERAL (
		SELECT coalesce(sum(run_duration_sec), 0) AS run_sec,
			coalesce(sum(training_load), 0) AS training_load,
			coalesce(sum(captured_count + retaken_count), 0) AS gained_cell_count,
			coalesce(sum(recovery_zone_sec), 0) AS recovery_sec,
			coalesce(sum(easy_zone_sec), 0) AS easy_sec,
			coalesce(sum(tempo_zone_sec), 0) AS tempo_sec,
			coalesce(sum(threshold_zone_sec), 0) AS threshold_sec,
			coalesce(sum(intervals_zone_sec), 0) AS intervals_sec
		FROM workouts
		WHERE user_id = $1 AND status = 'finished'
			AND local_date >= start_date AND local_date < start_date + 7
	) totals
	ORDER BY start_date`

func listInsightWeeks(db *gorm.DB, userID uuid.UUID, periods clock.Periods, now time.Time) ([]InsightWeek, error) {
	var weeks []InsightWeek
	err := db.Raw(insightWeeksQuery,
		userID, periods.StartDates, periods.StartTimes, periods.EndTimes, now, territory.Lifetime).Scan(&weeks).Error
	if err != nil {
		return nil, fmt.Errorf("list insight weeks: %w", err)
	}

	var heldCount int
	err = db.Raw("SELECT count(*) FROM cells WHERE owner_id = ? AND last_active_at > ?",
		userID, now.Add(-territory.Lifetime)).Scan(&heldCount).Error
	if err != nil {
		return nil, fmt.Errorf("count held cells: %w", err)
	}
	// Ownership has no history, so earlier counts undo each week's gains and losses.
	for index, week := range slices.Backward(weeks) {
		weeks[index].HeldCellCount = max(heldCount, 0)
		heldCount += week.LostCellCount - week.GainedCellCount
	}
	return weeks, nil
}

func sumZoneDurations(weeks []InsightWeek) ZoneDurations {
	var total ZoneDurations
	for _, week := range weeks {
		total.RecoverySec += week.RecoverySec
		total.EasySec += week.EasySec
		total.TempoSec += week.TempoSec
		total.ThresholdSec += week.ThresholdSec
		total.IntervalsSec += week.IntervalsSec
	}
	return total
}
