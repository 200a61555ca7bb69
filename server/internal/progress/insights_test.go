package progress_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

const insightsPath = "/progress/insights?weekCount=4"

func TestFreeRunnerIsRefusedInsights(t *testing.T) {
	history := newHistory(t)

	assert.False(t, history.getProgress(4).HasInsights)
	history.Get(insightsPath).RequireError(http.StatusForbidden, "premium_required")
}

func TestInsightsEndWithTheSubscription(t *testing.T) {
	history := newHistory(t, func(user *account.User) {
		user.Premium, user.PremiumExpiresAt = account.PremiumMonthly, new(apitest.StartTime.Add(time.Hour))
	})
	history.Get(insightsPath).RequireStatus(http.StatusOK)

	history.server.Clock.Advance(time.Hour)

	history.Get(insightsPath).RequireError(http.StatusForbidden, "premium_required")
}

func TestZoneDurationsCoverOnlyTheRange(t *testing.T) {
	history := newHistory(t, accounttest.WithPremium())
	history.addWorkout("2026-12-27", columns{"easy_zone_sec": 9999})
	history.addWorkout("2026-12-29", columns{"recovery_zone_sec": 60, "easy_zone_sec": 1200, "tempo_zone_sec": 300})
	history.addWorkout("2027-01-04", columns{"easy_zone_sec": 900, "threshold_zone_sec": 240, "intervals_zone_sec": 480})

	assert.Equal(t,
		generated.ZoneDurations{RecoverySec: 60, EasySec: 2100, TempoSec: 300, ThresholdSec: 240, IntervalsSec: 480},
		history.getInsights(2).ZoneDurations)
}

func TestPlannedTimeCountsTheRunBlocksOfRequiredSessions(t *testing.T) {
	history := newHistory(t, accounttest.WithPremium())
	planID := history.addPlan(7200)
	history.addSession(planID, "2026-12-29", columns{"status": "done"})
	history.addSession(planID, "2026-12-31", columns{"status": "skipped"})
	history.addSession(planID, "2027-01-02", columns{"is_optional": true})
	history.addWorkout("2026-12-29", columns{"run_duration_sec": 1700, "training_load": 57})

	week := history.getInsights(2).Weeks[0]

	assert.Equal(t,
		generated.InsightWeek{StartDate: week.StartDate, PlannedRunSec: 3600, RunSec: 1700, TrainingLoad: 57}, week)
}

func TestHeldCellsFollowCapturesInvasionsAndDecay(t *testing.T) {
	history := newHistory(t, accounttest.WithPremium())
	history.addWorkout("2026-12-15", columns{"captured_count": 3})
	history.insertRow("invasions", columns{"h3_index": 1, "previous_owner_id": history.ID, "invaded_at": "2026-12-22T08:00:00Z"}, nil)
	history.insertRow("faded_cells", columns{"h3_index": 2, "user_id": history.ID, "faded_at": "2026-12-29T07:30:00Z"}, nil)
	history.addWorkout("2026-12-30", columns{"captured_count": 1, "retaken_count": 1, "refreshed_count": 1})
	for _, h3Index := range []int{3, 4, 5} {
		history.addCell(h3Index, "2026-12-30T07:30:00Z")
	}

	counts := pluck(history.getInsights(5).Weeks, func(week generated.InsightWeek) int { return week.HeldCellCount })

	assert.Equal(t, []int{0, 3, 2, 3, 3}, counts)
}

func TestExpiredCellIsLostBeforeTheDecayJobRuns(t *testing.T) {
	history := newHistory(t, accounttest.WithPremium())
	history.addCell(1, "2026-12-21T09:00:00Z")

	weeks := history.getInsights(2).Weeks

	assert.Equal(t, 1, weeks[0].HeldCellCount)
	assert.Equal(t, generated.InsightWeek{StartDate: weeks[1].StartDate, LostCellCount: 1}, weeks[1])
}

func TestPredictionsUseTheLatestSavedTest(t *testing.T) {
	history := newHistory(t, accounttest.WithPremium())
	history.addPlan(300 * 60)
	history.addTest("2026-11-01", 11, "completed")
	history.addTest("2026-12-01", 13.79, "completed")
	history.addTest("2026-12-20", 20, "discarded")

	predictions := history.getInsights(1).Predictions

	// Daniels' 5 km equivalent of this MAS is 24:08.
	require.Len(t, predictions, 4)
	assert.InEpsilon(t, 24*60+8, predictions[0].TimeSec, 0.025)
}

func TestUntestedRunnerHasNoPredictions(t *testing.T) {
	assert.Empty(t, newHistory(t, accounttest.WithPremium()).getInsights(1).Predictions)
}
