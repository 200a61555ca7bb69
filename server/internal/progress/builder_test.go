package progress_test

import (
	"fmt"
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/xp"
)

// columns overrides the default values of an inserted row.
type columns = map[string]any

// history inserts one runner's rows. The clock stands on Monday 4 January 2027.
type history struct {
	*apitest.Runner
	server *apitest.Server
	t      testing.TB
}

func newHistory(t testing.TB, options ...accounttest.Option) history {
	server := apitest.NewServer(t)
	return history{Runner: server.CreateRunner(options...), server: server, t: t}
}

func (h history) getProgress(weekCount int) generated.Progress {
	return apitest.Decode[generated.Progress](h.Get(fmt.Sprintf("/progress?weekCount=%d", weekCount)))
}

func (h history) getInsights(weekCount int) generated.ProgressInsights {
	return apitest.Decode[generated.ProgressInsights](h.Get(fmt.Sprintf("/progress/insights?weekCount=%d", weekCount)))
}

func (h history) insertRow(table string, row, overrides columns) {
	h.t.Helper()
	maps.Copy(row, overrides)
	require.NoError(h.t, h.server.DB.Table(table).Create(row).Error)
}

func (h history) addWorkout(localDate string, overrides columns) uuid.UUID {
	id := uuid.New()
	h.insertRow("workouts", columns{
		"id": id, "user_id": h.ID, "type": "easy", "source": "gps", "status": "finished",
		"started_at": localDate + "T07:00:00Z", "ended_at": localDate + "T07:30:00Z", "local_date": localDate,
		"duration_sec": 1800, "run_duration_sec": 1800, "distance_m": 5000,
	}, overrides)
	return id
}

func (h history) addTest(localDate string, masKmh float64, status string) {
	h.insertRow("fitness_tests", columns{
		"id": uuid.New(), "user_id": h.ID, "type": "6min", "status": status, "distance_m": int(masKmh * 100),
		"mas_kmh": masKmh, "vo2max": 3.5 * masKmh, "taken_at": localDate + "T07:00:00Z", "local_date": localDate,
	}, nil)
}

func (h history) addPlan(weeklyRunSec int) uuid.UUID {
	id := uuid.New()
	h.insertRow("plans", columns{
		"id": id, "user_id": h.ID, "goal": "fitness", "level": 2, "month_index": 1, "status": "active",
		"anchor_date": "2026-12-21", "start_date": "2026-12-21", "end_date": "2027-01-20",
		"generated_on": "2027-01-04", "weekly_run_sec": weeklyRunSec, "reasons": "[]",
	}, nil)
	return id
}

// addSession plans 30 minutes at 65 % of a MAS of 12 km/h, which is 3,900 m, and 10 of strength.
func (h history) addSession(planID uuid.UUID, date string, overrides columns) {
	h.insertRow("sessions", columns{
		"id": uuid.New(), "plan_id": planID, "user_id": h.ID, "original_date": date, "scheduled_date": date,
		"type": "easy", "format": "steady", "phase": "base", "is_recovery_week": false, "is_optional": false,
		"run_walk_stage": 0, "lesson_topic": "posture", "reasons": "[]", "status": "planned", "mas_kmh": 12,
		"blocks": `[
			{"kind": "run", "role": "main", "durationSec": 1800, "effort": "easy",
				"intensityPctMas": 65, "minPctMas": 60, "maxPctMas": 70},
			{"kind": "strength", "role": "main", "durationSec": 600}]`,
	}, overrides)
}

func (h history) addCell(h3Index int, lastActiveAt string) {
	h.insertRow("cells", columns{
		"h3_index": h3Index, "owner_id": h.ID, "region_id": h.RegionID, "captured_at": lastActiveAt,
		"last_active_at": lastActiveAt, "last_workout_id": uuid.New(),
	}, nil)
}

func (h history) awardXP(awardedAt string, amount int) {
	h.t.Helper()
	instant, err := time.Parse(time.RFC3339, awardedAt)
	require.NoError(h.t, err)
	_, err = xp.Award(h.server.DB, xp.Entry{
		UserID: h.ID, Source: xp.SourceDistance, SourceID: awardedAt, Amount: amount, AwardedAt: instant,
	})
	require.NoError(h.t, err)
}

func pluck[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}
