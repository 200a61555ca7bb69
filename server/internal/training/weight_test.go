package training_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func (r trainee) saveWeight(date string, weightKg float64) generated.WeightLog {
	return apitest.Decode[generated.WeightLog](r.Put("/weights/"+date, jsonBody{"weightKg": weightKg}))
}

func (r trainee) getProfileWeightKg() float64 {
	return *apitest.Decode[generated.Me](r.Get("/me")).WeightKg
}

func TestSecondWeightOfADateReplacesTheFirst(t *testing.T) {
	runner := newTrainee(t)
	runner.saveWeight("2027-01-04", 72.5)

	entries := runner.saveWeight("2027-01-04", 71.5).Entries

	require.Len(t, entries, 1)
	assert.InDelta(t, 71.5, entries[0].WeightKg, 1e-9)
}

func TestProfileTakesTheLatestWeight(t *testing.T) {
	runner := newTrainee(t)

	runner.saveWeight("2027-01-04", 72.5)
	runner.saveWeight("2027-01-01", 74)

	assert.InDelta(t, 72.5, runner.getProfileWeightKg(), 1e-9)
}

func TestDeletingTheLatestWeightRestoresThePreviousOne(t *testing.T) {
	runner := newTrainee(t)
	runner.saveWeight("2027-01-01", 74)
	runner.saveWeight("2027-01-04", 47)

	runner.Delete("/weights/2027-01-04")

	assert.InDelta(t, 74, runner.getProfileWeightKg(), 1e-9)
}

func TestTrendMovesATenthOfTheWayEachDay(t *testing.T) {
	runner := newTrainee(t)
	runner.saveWeight("2027-01-03", 80)

	assert.InDelta(t, 80.2, runner.saveWeight("2027-01-04", 82).Entries[1].TrendKg, 1e-9)
}

func TestWeeklyChangeNeedsAWeekOfEntries(t *testing.T) {
	runner := newTrainee(t)
	runner.saveWeight("2027-01-04", 79)
	require.Nil(t, runner.saveWeight("2027-01-02", 79.2).WeeklyChangeKg)

	assert.InDelta(t, -0.7, *runner.saveWeight("2026-12-25", 80).WeeklyChangeKg, 1e-9)
}

func TestWeightOutsideItsLimitsIsRefused(t *testing.T) {
	runner := newTrainee(t)

	runner.Put("/weights/2027-01-05", jsonBody{"weightKg": 70}).RequireFieldError("date", "out_of_range")
	runner.Put("/weights/2027-01-04", jsonBody{"weightKg": 29.9}).RequireFieldError("weightKg", "too_small")
}

func TestWeeklyEnergySumsTheWorkouts(t *testing.T) {
	runner := newTrainee(t)
	runner.uploadWorkout(jsonBody{"distanceM": 5000}, 1800)
	runner.uploadWorkout(jsonBody{"distanceM": 3000}, 1200)

	weeks := apitest.Decode[generated.WeightLog](runner.Get("/weights")).EnergyWeeks

	require.Len(t, weeks, 8)
	assert.Equal(t, 70*8, weeks[7].Calories, "1 kcal for each kg and km")
}
