package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/httpapi/generated"
)

func TestNewRunnerGetsEveryWeekOfTheRangeEmpty(t *testing.T) {
	progress := newHistory(t).getProgress(3)

	startDates := pluck(progress.Weeks, func(week generated.ProgressWeek) string { return week.StartDate.String() })
	assert.Equal(t, []string{"2026-12-21", "2026-12-28", "2027-01-04"}, startDates)
	assert.Equal(t, generated.ProgressWeek{StartDate: progress.Weeks[2].StartDate}, progress.Weeks[2])
	assert.Empty(t, progress.Tests)
	assert.Empty(t, progress.Records)
}

func TestWeekSumsItsWorkoutsFromMondayToSunday(t *testing.T) {
	history := newHistory(t)
	history.addWorkout("2026-12-27", nil)
	history.addWorkout("2026-12-28", columns{"distance_m": 4000, "calories": 280})
	history.addWorkout("2027-01-03", columns{"distance_m": 9500, "calories": 650})
	history.addWorkout("2027-01-04", nil)

	week := history.getProgress(2).Weeks[0]

	assert.Equal(t, generated.ProgressWeek{
		StartDate: week.StartDate, DistanceM: 13500, DurationSec: 3600, WorkoutCount: 2, Calories: 930,
	}, week)
}

func TestInvalidWorkoutsAndOtherRunnersCountForNothing(t *testing.T) {
	history := newHistory(t)
	history.addWorkout("2027-01-04", columns{"status": "invalid", "best_1k_sec": 90})
	history.addWorkout("2027-01-04", columns{"user_id": history.server.CreateRunner().ID, "best_1k_sec": 200})

	progress := history.getProgress(1)

	assert.Zero(t, progress.Weeks[0].DistanceM)
	assert.Empty(t, progress.Records)
}

func TestEasyRunHeartRateIsWeightedByDuration(t *testing.T) {
	history := newHistory(t)
	history.addWorkout("2027-01-04", columns{"avg_hr": 130, "run_duration_sec": 1200})
	history.addWorkout("2027-01-04", columns{"avg_hr": 150, "run_duration_sec": 3600, "type": "freeRun"})
	history.addWorkout("2027-01-04", nil)

	assert.Equal(t, new(145), history.getProgress(1).Weeks[0].EasyRunHr)
}

func TestEasyRunHeartRateLeavesOutHardRuns(t *testing.T) {
	history := newHistory(t)
	history.addWorkout("2027-01-04", columns{"avg_hr": 172, "type": "intervals"})
	history.addWorkout("2027-01-04", columns{"avg_hr": 165, "type": "freeRun", "tempo_zone_sec": 361})

	assert.Nil(t, history.getProgress(1).Weeks[0].EasyRunHr)
}

func TestTotalXPIncludesAwardsBeforeTheRange(t *testing.T) {
	history := newHistory(t)
	history.awardXP("2026-06-01T08:00:00Z", 1000)
	history.awardXP("2026-12-30T08:00:00Z", 70)
	history.awardXP("2027-01-04T08:00:00Z", 20)

	totals := pluck(history.getProgress(3).Weeks, func(week generated.ProgressWeek) int { return week.TotalXp })

	assert.Equal(t, []int{1000, 1070, 1090}, totals)
}

func TestXPBelongsToTheLocalWeek(t *testing.T) {
	history := newHistory(t, accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	history.awardXP("2027-01-03T22:59:00Z", 30)
	history.awardXP("2027-01-03T23:30:00Z", 50)

	earned := pluck(history.getProgress(2).Weeks, func(week generated.ProgressWeek) int { return week.XpEarned })

	assert.Equal(t, []int{30, 50}, earned)
}

func TestSavedTestsStartWithTheLastOneBeforeTheRange(t *testing.T) {
	history := newHistory(t)
	history.addTest("2026-09-01", 11, "completed")
	history.addTest("2026-11-20", 12, "completed")
	history.addTest("2026-12-20", 19, "discarded")
	history.addTest("2026-12-30", 12.5, "completed")

	speeds := pluck(history.getProgress(4).Tests, func(test generated.ProgressTest) float64 { return test.MasKmh })

	assert.Equal(t, []float64{12, 12.5}, speeds)
}

func TestRecordsAreTheBestEffortsOfAllTime(t *testing.T) {
	history := newHistory(t)
	oldID := history.addWorkout("2024-05-01", columns{"best_1k_sec": 270, "best_5k_sec": 1500})
	newID := history.addWorkout("2027-01-04", columns{"best_1k_sec": 255, "best_5k_sec": 1500})

	records := history.getProgress(1).Records

	require.Len(t, records, 2)
	assert.Equal(t, generated.PersonalRecord{
		Distance: "1k", DurationSec: 255, PaceSecPerKm: 255, WorkoutID: newID, AchievedOn: records[0].AchievedOn,
	}, records[0])
	assert.Equal(t, generated.PersonalRecord{
		Distance: "5k", DurationSec: 1500, PaceSecPerKm: 300, WorkoutID: oldID, AchievedOn: records[1].AchievedOn,
	}, records[1])
}

func TestWeekHasItsLastWeightEntry(t *testing.T) {
	history := newHistory(t)
	for date, weightKg := range map[string]float64{"2026-12-28": 81.2, "2027-01-02": 80.6} {
		history.insertRow("weight_entries", columns{"user_id": history.ID, "local_date": date, "weight_kg": weightKg}, nil)
	}

	weights := pluck(history.getProgress(2).Weeks, func(week generated.ProgressWeek) *float64 { return week.WeightKg })

	assert.Equal(t, []*float64{new(80.6), nil}, weights)
}

func TestOnlyAdultsWithTheFitnessGoalHaveAWeightGoal(t *testing.T) {
	history := newHistory(t)
	assert.True(t, history.getProgress(1).HasWeightGoal)

	history.Runner = history.server.CreateRunner(accounttest.WithAge(17))
	assert.False(t, history.getProgress(1).HasWeightGoal)

	history.Runner = history.server.CreateRunner(func(user *account.User) { user.Goal = account.GoalHealth })
	assert.False(t, history.getProgress(1).HasWeightGoal)
}

func TestPlannedDistanceCoversTheRequiredSessionsOfThisWeek(t *testing.T) {
	history := newHistory(t)
	planID := history.addPlan(7200)
	for _, date := range []string{"2027-01-03", "2027-01-05", "2027-01-10", "2027-01-11"} {
		history.addSession(planID, date, nil)
	}
	history.addSession(planID, "2027-01-07", columns{"is_optional": true})

	assert.Equal(t, 7800, history.getProgress(4).PlannedDistanceM)
}

func TestRangeAboveOneYearIsRefused(t *testing.T) {
	newHistory(t).Get("/progress?weekCount=54").RequireFieldError("weekCount", "too_large")
}
