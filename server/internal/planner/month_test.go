package planner_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/planner"
)

func TestFitnessWeeksRiseThenRecover(t *testing.T) {
	sessions := generateMonth(t, newInput(newFitnessRunner())).Sessions

	for weekIndex, expectedMin := range []int{120, 126, 132, 102} {
		assert.Equal(t, expectedMin, sumWeekRunMin(sessions, getDate(7*weekIndex)))
	}
}

func TestFitnessLongRunsTakeTwoFifthsOfTheWeek(t *testing.T) {
	var actualMin []int
	for _, session := range filterByType(generateMonth(t, newInput(newFitnessRunner())).Sessions, planner.TypeLong) {
		actualMin = append(actualMin, planner.SumRunSec(session.Blocks)/minute)
	}

	assert.Equal(t, []int{48, 50, 53, 41}, actualMin)
}

func TestFitnessHasOneQualitySessionAWeek(t *testing.T) {
	sessions := generateMonth(t, newInput(newFitnessRunner())).Sessions

	for weekIndex := range 4 {
		assert.Len(t, filterSessions(selectSessions(sessions, getDate(7*weekIndex), 7), isQuality), 1)
	}
}

func TestFitnessWalksAreOptional(t *testing.T) {
	walks := filterByType(generateMonth(t, newInput(newFitnessRunner())).Sessions, planner.TypeWalk)

	require.NotEmpty(t, walks)
	for _, walk := range walks {
		assert.True(t, walk.IsOptional)
	}
}

func TestHealthHasThreeEqualRuns(t *testing.T) {
	runner := newFitnessRunner()
	runner.Goal = planner.GoalHealth

	runs := selectSessions(generateMonth(t, newInput(runner)).Sessions, monday, 28)

	require.Len(t, runs, 12)
	for _, run := range runs {
		assert.Equal(t, 40*minute, planner.SumRunSec(run.Blocks))
	}
}

func TestLongRunCarriesTheTempoWhenNoOtherDayCan(t *testing.T) {
	runner := newFitnessRunner()
	runner.TrainingWeekdays, runner.LongRunWeekday = []int{5, 6, 7}, 6

	month := generateMonth(t, newInput(runner))

	assert.Contains(t, listReasonCodes(month.Reasons), planner.ReasonNoQualityDay)
	assert.Len(t, filterSessions(filterByType(month.Sessions, planner.TypeLong), isQuality), 2)
}

func TestVolumeGivesWayToAShortLongestRun(t *testing.T) {
	input := newInput(newFitnessRunner())
	input.WeeklyRunSec = 200 * minute

	month := generateMonth(t, input)

	assert.Contains(t, listReasonCodes(month.Reasons), planner.ReasonVolumeLimited)
	assert.Equal(t, 3*50, sumWeekRunMin(month.Sessions, monday))
}

func TestRebuildKeepsTheRemainingSessionsWhenNothingChanged(t *testing.T) {
	input := newInput(newRacer(planner.Distance10K, getDate(90)))
	expected := filterSessions(generateMonth(t, input).Sessions, func(session planner.Session) bool {
		return !session.Date.Before(getDate(10))
	})

	assert.Equal(t, expected, generateMonth(t, completeUntil(t, input, getDate(10))).Sessions)
}

func TestRetestReplacesTheFirstQualitySessionAfterItsDueDate(t *testing.T) {
	input := newInput(newFitnessRunner())
	expected := filterSessions(generateMonth(t, input).Sessions, isQuality)[1]
	input.RetestDueDate = getDate(7)

	tests := filterByType(generateMonth(t, input).Sessions, planner.TypeTest)

	require.Len(t, tests, 1)
	assert.Equal(t, expected.Date, tests[0].Date)
	assert.Equal(t, planner.SumRunSec(expected.Blocks), planner.SumRunSec(tests[0].Blocks))
}

func TestUnplannedTestReplacesTheWeeksQualitySession(t *testing.T) {
	input := newInput(newFitnessRunner())
	input.History = []planner.Record{{Date: monday, Type: planner.TypeTest, Status: planner.StatusDone, IsOptional: true, RunSec: 6 * minute}}
	input.FirstDate = getDate(1)

	assert.Empty(t, filterSessions(selectSessions(generateMonth(t, input).Sessions, monday, 7), isQuality))
}

func TestCardiacAnswerCapsThePlanAtWalking(t *testing.T) {
	runner := newRacer(planner.Distance10K, getDate(20))
	runner.IsCleared = false

	month := generateMonth(t, newInput(runner))

	assert.Subset(t, listReasonCodes(month.Reasons), []planner.ReasonCode{planner.ReasonWalkingUntilApproval, planner.ReasonGoalCapped})
	assert.Len(t, filterByType(selectSessions(month.Sessions, monday, 28), planner.TypeWalk), 12)
}

func TestAnniversariesClampWithoutDrifting(t *testing.T) {
	anchor := newDate(2027, time.January, 31)

	assert.Equal(t, newDate(2027, time.February, 28), planner.CalculateAnniversary(anchor, 1))
	assert.Equal(t, newDate(2027, time.March, 31), planner.CalculateAnniversary(anchor, 2))
}

func TestMonthEndsBeforeTheAnchorsNextAnniversary(t *testing.T) {
	input := newInput(newFitnessRunner())
	input.AnchorDate, input.StartDate = newDate(2027, time.January, 31), newDate(2027, time.February, 28)

	assert.Equal(t, newDate(2027, time.March, 30), generateMonth(t, input).EndDate)
}

func TestInvalidInputNamesTheParameter(t *testing.T) {
	for parameter, change := range map[string]func(*planner.MonthInput){
		"goal":             func(input *planner.MonthInput) { input.Runner.Goal = "speed" },
		"targetDistance":   func(input *planner.MonthInput) { input.Runner.Goal = planner.GoalPerformance },
		"masKmh":           func(input *planner.MonthInput) { input.Runner.MasKmh = 40 },
		"heightCm":         func(input *planner.MonthInput) { input.Runner.HeightCm = 0 },
		"trainingWeekdays": func(input *planner.MonthInput) { input.Runner.TrainingWeekdays = []int{2, 7, 7} },
		"longRunWeekday":   func(input *planner.MonthInput) { input.Runner.LongRunWeekday = 1 },
		"anchorDate":       func(input *planner.MonthInput) { input.AnchorDate = time.Time{} },
	} {
		t.Run(parameter, func(t *testing.T) {
			input := newInput(newFitnessRunner())
			change(&input)

			_, err := planner.GenerateMonth(input)

			assert.ErrorContains(t, err, parameter)
		})
	}
}
