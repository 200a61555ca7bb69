package planner_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/planner"
)

// raceSunday ends week 20.
var raceSunday = getDate(139)

func TestPredictionsMatchTheDanielsEquivalents(t *testing.T) {
	for masKmh, times := range map[float64][]string{
		10.94: {"30m40s", "63m46s", "2h21m04s", "4h49m17s"},
		13.79: {"24m08s", "50m03s", "1h50m59s", "3h49m45s"},
		16.52: {"19m57s", "41m21s", "1h31m35s", "3h10m49s"},
		21.68: {"14m55s", "31m00s", "1h08m21s", "2h23m10s"},
	} {
		for index, prediction := range planner.PredictRaces(masKmh, 300*minute) {
			reference, err := time.ParseDuration(times[index])
			require.NoError(t, err)
			expectedRatio := 1.0
			if prediction.Distance == planner.Distance42K {
				expectedRatio = 1.025
			}

			assert.InDelta(t, expectedRatio, float64(prediction.TimeSec)/reference.Seconds(), 0.025, "%s at %g", prediction.Distance, masKmh)
		}
	}
}

func TestPredictionRangeSpansTheNeighbouringEnduranceIndexes(t *testing.T) {
	prediction := planner.PredictRaces(14, 200*minute)[1]

	assert.Equal(t, planner.PredictRaces(14, 300*minute)[1].TimeSec, prediction.FastSec)
	assert.Equal(t, planner.PredictRaces(14, 100*minute)[1].TimeSec, prediction.SlowSec)
}

func TestSplitsSpeedUpToTheFinishTime(t *testing.T) {
	splits := planner.CalculateRaceSplits(planner.Distance21K, 6000, planner.KilometerSpacing)

	require.Len(t, splits, 5)
	assert.Equal(t, 6000, splits[4].ElapsedSec)
	assert.InDelta(t, 21097.5, splits[4].DistanceM, 0)
	assert.Greater(t, splits[0].PaceSecPerKm, splits[4].PaceSecPerKm)
}

func TestVerdict(t *testing.T) {
	// Three months at 0.2 km/h each raise a MAS of 15 to 15.6.
	projectedSec := planner.PredictRaces(15.6, 300*minute)[1].TimeSec
	for expected, targetSec := range map[planner.Verdict]int{
		planner.VerdictRealistic:  projectedSec + 2,
		planner.VerdictAmbitious:  projectedSec * 98 / 100,
		planner.VerdictOutOfReach: projectedSec * 96 / 100,
		"":                        0,
	} {
		runner := newRacer(planner.Distance10K, getDate(91))
		runner.TargetTimeSec = targetSec

		assessment, ok := planner.AssessTarget(newInput(runner), monday)

		require.True(t, ok)
		assert.Equal(t, expected, assessment.Verdict)
	}
}

func TestRaceNeedsItsPreparationWeeks(t *testing.T) {
	assessment, _ := planner.AssessTarget(newInput(newRacer(planner.Distance10K, getDate(30))), monday)

	assert.True(t, assessment.IsDateTooNear)
	assert.Equal(t, getDate(56), assessment.EarliestRaceDate)
}

func TestEarliestMarathonDateLeavesTimeForTheLongRun(t *testing.T) {
	runner := newRacer(planner.Distance42K, raceSunday)
	runner.ReportedWeeklyRunSec, runner.ReportedLongestRunSec = 120*minute, 45*minute

	assessment, _ := planner.AssessTarget(newInput(runner), monday)
	runner.RaceDate = assessment.EarliestRaceDate

	assert.True(t, assessment.IsDateTooNear)
	race := filterByType(projectSessions(t, newInput(runner), 18), planner.TypeRace)[0]
	assert.NotContains(t, listReasonCodes(race.Reasons), planner.ReasonRaceUnderprepared)
}

func TestFitnessHasNoAssessment(t *testing.T) {
	_, ok := planner.AssessTarget(newInput(newFitnessRunner()), monday)

	assert.False(t, ok)
}

func TestSeasonMovesThroughFourPhasesToTheRace(t *testing.T) {
	weeks, err := planner.OutlineSeason(newInput(newRacer(planner.Distance42K, raceSunday)))
	require.NoError(t, err)

	var phases []planner.Phase
	for _, week := range weeks {
		phases = append(phases, week.Phase)
	}
	assert.Equal(t, []planner.Phase{"base", "build", "peak", "taper"}, slices.Compact(phases))
	require.Len(t, weeks, 20)
	assert.True(t, weeks[19].HasRace)
}

func TestSeasonMarksTheCalendarWeekWithMostOfTheRecovery(t *testing.T) {
	input := newInput(newRacer(planner.Distance42K, raceSunday))
	input.AnchorDate, input.StartDate = getDate(6), getDate(6)

	weeks, err := planner.OutlineSeason(input)

	require.NoError(t, err)
	assert.Equal(t, 4, slices.IndexFunc(weeks, func(week planner.SeasonWeek) bool { return week.IsRecoveryWeek }))
}

func TestSeasonShowsWhatWasRunInPastWeeks(t *testing.T) {
	input := newInput(newFitnessRunner())
	input.FirstDate = getDate(7)
	input.History = []planner.Record{
		{Date: getDate(1), Type: planner.TypeEasy, Status: planner.StatusDone, RunSec: 35 * minute},
		{Date: getDate(3), Type: planner.TypeEasy, Status: planner.StatusSkipped, RunSec: 35 * minute},
	}

	weeks, err := planner.OutlineSeason(input)

	require.NoError(t, err)
	assert.Equal(t, []int{35, 126}, []int{weeks[0].RunSec / minute, weeks[1].RunSec / minute})
}

func TestMarathonTaperIsRelativeToThePeakWeek(t *testing.T) {
	sessions := projectSessions(t, newInput(newRacer(planner.Distance42K, raceSunday)), 5)
	peakMin := 0
	for weekIndex := 13; weekIndex < 17; weekIndex++ {
		peakMin = max(peakMin, sumWeekRunMin(sessions, getDate(7*weekIndex)))
	}

	assert.InDelta(t, 0.75*float64(peakMin), sumWeekRunMin(sessions, getDate(7*17)), 12)
	assert.InDelta(t, 0.60*float64(peakMin), sumWeekRunMin(sessions, getDate(7*18)), 12)
}

func TestMarathonLongRunsIncludeTempo(t *testing.T) {
	sessions := projectSessions(t, newInput(newRacer(planner.Distance42K, raceSunday)), 5)

	assert.GreaterOrEqual(t, len(filterSessions(filterByType(sessions, planner.TypeLong), isQuality)), 3)
}

func TestRaceWeekHasOneShortQualitySession(t *testing.T) {
	sessions := projectSessions(t, newInput(newRacer(planner.Distance10K, raceSunday)), 5)

	assert.Len(t, filterSessions(selectSessions(sessions, getDate(133), 7), isQuality), 1)
}

func TestWeekAfterARaceIsEasy(t *testing.T) {
	sessions := projectSessions(t, newInput(newRacer(planner.Distance21K, raceSunday)), 5)

	week := selectSessions(sessions, getDate(140), 7)
	assert.Equal(t, week, filterByType(week, planner.TypeEasy))
	assert.Equal(t, getDate(143), week[0].Date)
}

func TestPerformanceUsesAtLeastTwelveWorkoutFormats(t *testing.T) {
	formats := map[planner.Format]bool{}
	for _, session := range projectSessions(t, newInput(newRacer(planner.Distance10K, time.Time{})), 6) {
		if isQuality(session) {
			formats[session.Format] = true
		}
	}

	assert.GreaterOrEqual(t, len(formats), 12)
}

func TestRunWalkPlanDoesNotScheduleAMarathon(t *testing.T) {
	runner := newBeginner(9)
	runner.Goal, runner.TargetDistance, runner.RaceDate = planner.GoalPerformance, planner.Distance42K, getDate(27)

	month := generateMonth(t, newInput(runner))

	assert.Empty(t, filterByType(month.Sessions, planner.TypeRace))
	assert.Contains(t, listReasonCodes(month.Reasons), planner.ReasonRaceNotScheduled)
}

func TestRaceBlockIsPacedAroundItsPredictedMean(t *testing.T) {
	block := planner.Block{Kind: planner.KindRun, Effort: planner.EffortRace, DurationSec: 3000, DistanceM: 10000}

	paces, hasPaces := planner.CalculateBlockPaces(block, 14)

	require.True(t, hasPaces)
	assert.InDelta(t, 304.5, paces.SlowSecPerKm, 0.01)
	assert.InDelta(t, 295.5, paces.FastSecPerKm, 0.01)
}

func TestRaceWeekHasNoStrength(t *testing.T) {
	runner := newRacer(planner.Distance10K, raceSunday)
	runner.TrainingWeekdays, runner.LongRunWeekday = []int{1, 3, 5, 6}, 6

	for _, session := range projectSessions(t, newInput(runner), 6) {
		if session.Phase == planner.PhaseTaper {
			assert.False(t, planner.NewRecord(session, planner.StatusPlanned).HasStrength, "strength on %s", session.Date)
		}
	}
}
