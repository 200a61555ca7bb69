package planner_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/planner"
)

// newRatedInput rebuilds from the second Monday, with ratings on the first week's last sessions.
func newRatedInput(t *testing.T, runner planner.Runner, ratings ...planner.Rating) planner.MonthInput {
	input := completeUntil(t, newInput(runner), getDate(7))
	for index, rating := range ratings {
		input.History[len(input.History)-len(ratings)+index].Rating = rating
	}
	return input
}

func listWeeklyStages(sessions []planner.Session, firstWeekIndex, weekCount int) []int {
	var stages []int
	for index := range weekCount {
		stages = append(stages, selectSessions(sessions, getDate(7*(firstWeekIndex+index)), 7)[0].RunWalkStage)
	}
	return stages
}

func TestTwoTooHardRatingsEaseTheNextWeek(t *testing.T) {
	sessions := generateMonth(t, newRatedInput(t, newFitnessRunner(), planner.RatingTooHard, planner.RatingTooHard)).Sessions

	assert.Equal(t, 113, sumWeekRunMin(sessions, getDate(7)))
	assert.Empty(t, filterSessions(selectSessions(sessions, getDate(7), 7), isQuality))
}

func TestOneTooHardRatingKeepsTheVolume(t *testing.T) {
	sessions := generateMonth(t, newRatedInput(t, newFitnessRunner(), planner.RatingTooHard)).Sessions

	assert.Equal(t, 126, sumWeekRunMin(sessions, getDate(7)))
}

func TestTwoTooEasyRatingsGiveTheFullDose(t *testing.T) {
	sessions := generateMonth(t, newRatedInput(t, newFitnessRunner(), planner.RatingTooEasy, planner.RatingTooEasy)).Sessions

	assert.Contains(t, listReasonCodes(filterSessions(sessions, isQuality)[0].Reasons), planner.ReasonFullDose)
}

func TestRebuildIsRequired(t *testing.T) {
	tooHard := planner.Record{Date: monday, Type: planner.TypeEasy, Status: planner.StatusDone, Rating: planner.RatingTooHard}
	for name, example := range map[string]struct {
		history  []planner.Record
		expected bool
	}{
		"not without history":      {nil, false},
		"not after one too hard":   {[]planner.Record{tooHard}, false},
		"after two too hard":       {[]planner.Record{tooHard, tooHard}, true},
		"after pain":               {[]planner.Record{{Date: monday, PainAreas: []planner.Area{"knee"}}}, true},
		"after a skipped long run": {[]planner.Record{{Date: monday, Type: planner.TypeLong, Status: planner.StatusSkipped}}, true},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, example.expected, planner.RequiresRebuild(example.history)) })
	}
}

func TestReturnWeeksFollowThePauseLength(t *testing.T) {
	for name, example := range map[string]struct {
		pausedDays  int
		expectedMin []int
	}{
		"7 days":  {7, []int{90}},
		"14 days": {14, []int{60, 90}},
	} {
		t.Run(name, func(t *testing.T) {
			input := newInput(newFitnessRunner())
			input.Pauses = []planner.Pause{{StartDate: monday, EndDate: getDate(example.pausedDays - 1)}}

			sessions := generateMonth(t, input).Sessions

			for index, expectedMin := range example.expectedMin {
				assert.Equal(t, expectedMin, sumWeekRunMin(sessions, getDate(example.pausedDays+7*index)))
			}
		})
	}
}

func TestShortPauseNeedsNoReturnWeek(t *testing.T) {
	input := newInput(newFitnessRunner())
	input.Pauses = []planner.Pause{{StartDate: getDate(2), EndDate: getDate(6)}}

	assert.Equal(t, 126, sumWeekRunMin(generateMonth(t, input).Sessions, getDate(7)))
}

func TestFourWeekPauseRestartsTheVolume(t *testing.T) {
	input := newInput(newRacer(planner.Distance10K, getDate(200)))
	input.Pauses = []planner.Pause{{StartDate: getDate(-25), EndDate: getDate(2)}}

	month := generateMonth(t, input)

	assert.Equal(t, 90*minute, month.WeeklyRunSec)
	assert.Contains(t, listReasonCodes(month.Reasons), planner.ReasonVolumeRestarted)
}

func TestOpenPauseSchedulesNothing(t *testing.T) {
	input := newInput(newFitnessRunner())
	input.Pauses = []planner.Pause{{StartDate: monday}}

	assert.Empty(t, generateMonth(t, input).Sessions)
}

func TestRunWalkStartsByMasAndRisesWeekly(t *testing.T) {
	for masKmh, expected := range map[float64][]int{0: {0, 1, 2, 3}, 7.5: {0, 1, 2, 3}, 9: {2, 3, 4, 5}, 11: {4, 5, 6, 7}} {
		sessions := generateMonth(t, newInput(newBeginner(masKmh))).Sessions

		assert.Equal(t, expected, listWeeklyStages(sessions, 0, 4), "masKmh %g", masKmh)
	}
}

func TestRunWalkClosingWalkReplacesTheLastRecovery(t *testing.T) {
	var actualSec []int
	for _, block := range filterByType(generateMonth(t, newInput(newBeginner(11))).Sessions, planner.TypeRunWalk)[0].Blocks {
		if block.Kind == planner.KindRun {
			actualSec = append(actualSec, block.DurationSec)
		}
	}

	assert.Equal(t, []int{300, 120, 120, 120, 120, 120, 120, 120, 120, 120, 420}, actualSec)
}

func TestTooHardRepeatsTheRunWalkStage(t *testing.T) {
	sessions := generateMonth(t, newRatedInput(t, newBeginner(9), planner.RatingTooHard)).Sessions

	assert.Equal(t, []int{2, 3}, listWeeklyStages(sessions, 1, 2))
}

func TestRepeatedWalkingStageSaysWhy(t *testing.T) {
	sessions := generateMonth(t, newRatedInput(t, newBeginner(7), planner.RatingTooHard)).Sessions

	assert.Contains(t, listReasonCodes(filterByType(sessions, planner.TypeWalk)[0].Reasons), planner.ReasonStageRepeated)
}

func TestSkippedWeekRepeatsTheRunWalkStage(t *testing.T) {
	input := completeUntil(t, newInput(newBeginner(9)), getDate(14))
	for index := range input.History {
		if !input.History[index].Date.Before(getDate(7)) {
			input.History[index].Status = planner.StatusSkipped
		}
	}

	assert.Equal(t, []int{2}, listWeeklyStages(generateMonth(t, input).Sessions, 2, 1))
}

func TestRunWalkLeadsToContinuousRunning(t *testing.T) {
	sessions := projectSessions(t, newInput(newBeginner(9)), 4)

	easyRuns := filterByType(sessions, planner.TypeEasy)
	runWalks := filterByType(sessions, planner.TypeRunWalk)
	require.NotEmpty(t, easyRuns)
	assert.Equal(t, 10, runWalks[len(runWalks)-1].RunWalkStage)
	assert.True(t, easyRuns[0].Date.After(runWalks[len(runWalks)-1].Date))
}
