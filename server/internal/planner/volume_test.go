package planner_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/planner"
)

func TestFirstVolume(t *testing.T) {
	for name, example := range map[string]struct{ weeklyMin, longestMin, expectedMin int }{
		"is the reported volume":              {150, 60, 150},
		"is 90 below 60 reported minutes":     {45, 30, 90},
		"is 90 for run-walk":                  {150, 10, 90},
		"is at most three longest runs":       {150, 35, 105},
		"uses the run count that it leads to": {200, 40, 120},
		"leaves room below the ceiling":       {400, 120, 245},
	} {
		t.Run(name, func(t *testing.T) {
			runner := newFitnessRunner()
			runner.TrainingWeekdays = []int{2, 4, 5, 7}
			runner.ReportedWeeklyRunSec, runner.ReportedLongestRunSec = example.weeklyMin*minute, example.longestMin*minute

			assert.Equal(t, example.expectedMin, planner.CalculateFirstVolume(runner)/minute)
		})
	}
}

func TestNextVolume(t *testing.T) {
	for name, example := range map[string]struct {
		volumeMin    int
		rate         float64
		expectedSec  int
		expectedCode planner.ReasonCode
	}{
		"falls at 49 %":                     {120, 0.49, 108 * minute, planner.ReasonVolumeLowered},
		"holds at 50 %":                     {120, 0.5, 120 * minute, planner.ReasonVolumeHeld},
		"holds at 74 %":                     {120, 0.74, 120 * minute, planner.ReasonVolumeHeld},
		"rises at 75 %":                     {120, 0.75, 132 * minute, planner.ReasonVolumeRaised},
		"stops at the floor":                {62, 0, 60 * minute, planner.ReasonVolumeAtFloor},
		"stops at what three days can hold": {240, 1, 3 * 90 * minute * 10 / 11, planner.ReasonVolumeAtCeiling},
	} {
		t.Run(name, func(t *testing.T) {
			input := newInput(newFitnessRunner())
			input.WeeklyRunSec = example.volumeMin * minute

			change := planner.CalculateNextVolume(input, example.rate)

			assert.Equal(t, example.expectedSec, change.WeeklyRunSec)
			assert.Contains(t, listReasonCodes(change.Reasons), example.expectedCode)
		})
	}
}

func TestVolumeDoesNotRiseAfterAMonthThatEndsInAReturnWeek(t *testing.T) {
	input := newInput(newFitnessRunner())
	input.Pauses = []planner.Pause{{StartDate: getDate(20), EndDate: getDate(27)}}

	assert.Equal(t, 120*minute, planner.CalculateNextVolume(input, 1).WeeklyRunSec)
}

func TestCompletionLeavesOutPausedDaysAndOptionalSessions(t *testing.T) {
	input := newInput(newFitnessRunner())
	input.Pauses = []planner.Pause{{StartDate: getDate(20)}}
	input.History = []planner.Record{
		{Date: getDate(-1), Status: planner.StatusDone},
		{Date: getDate(1), Status: planner.StatusDone},
		{Date: getDate(2), Status: planner.StatusSkipped, IsOptional: true},
		{Date: getDate(3), Status: planner.StatusSkipped},
		{Date: getDate(22), Status: planner.StatusSkipped},
	}

	assert.Equal(t, planner.Completion{DoneCount: 1, PlannedCount: 2, Rate: 0.5}, planner.CalculateCompletion(input))
}

func TestSessionIsDoneFromSeventyPercent(t *testing.T) {
	assert.False(t, planner.IsSessionDone(1000, 699))
	assert.True(t, planner.IsSessionDone(1000, 700))
}

func TestAgeCapsTheDistance(t *testing.T) {
	for ageYears, expected := range map[int]planner.Distance{14: "5k", 16: "10k", 17: "21k", 18: "42k"} {
		runner := newRacer(planner.Distance42K, time.Time{})
		runner.AgeYears = ageYears

		assert.Equal(t, expected, runner.ResolveDistance())
	}
}

func TestWeightLossWordingNeedsAnAdultWhoIsNotUnderweight(t *testing.T) {
	minor, underweight := newFitnessRunner(), newFitnessRunner()
	minor.AgeYears, underweight.WeightKg = 17, 55

	assert.True(t, newFitnessRunner().AllowsWeightLossWording())
	assert.False(t, minor.AllowsWeightLossWording())
	assert.False(t, underweight.AllowsWeightLossWording())
}
