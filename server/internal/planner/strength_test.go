package planner_test

import (
	"math/bits"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/planner"
)

func findExerciseID(pattern planner.Pattern, step int) string {
	index := slices.IndexFunc(loadCatalogue(), func(exercise planner.Exercise) bool {
		return exercise.Pattern == pattern && exercise.ChainStep == step
	})
	return loadCatalogue()[index].ID
}

// recordSquats returns the progress after sessionCount sessions of three sets at step 2.
func recordSquats(runner planner.Runner, sessionCount, repCount int, hasPain bool) planner.ChainProgress {
	results := []planner.ExerciseResult{{ExerciseID: findExerciseID(planner.PatternSquat, 2), SetAmounts: []int{15, 15, repCount}}}
	var progress planner.ChainProgress
	for range sessionCount {
		progress = planner.RecordStrengthResults(runner, loadCatalogue(), progress, results, hasPain)
	}
	return progress
}

func TestChainProgress(t *testing.T) {
	for name, example := range map[string]struct {
		sessionCount, repCount int
		hasPain                bool
		expectedStep           int
	}{
		"advances after two sessions at the top": {2, 15, false, 3},
		"holds after one":                        {1, 15, false, 2},
		"holds below the top":                    {2, 14, false, 2},
		"holds with pain":                        {2, 15, true, 2},
	} {
		t.Run(name, func(t *testing.T) {
			runner := newFitnessRunner()
			runner.Equipment = []string{"weight"}

			progress := recordSquats(runner, example.sessionCount, example.repCount, example.hasPain)

			assert.Equal(t, example.expectedStep, progress[planner.PatternSquat].Step)
		})
	}
}

func TestChainSkipsAStepThatNeedsMissingEquipment(t *testing.T) {
	progress := recordSquats(newRacer(planner.Distance5K, raceSunday), 2, 15, false)

	assert.Equal(t, 4, progress[planner.PatternSquat].Step)
}

func TestInjuryTakesTheNearestEasierStep(t *testing.T) {
	input := newInput(newRacer(planner.Distance5K, raceSunday))
	input.Runner.InjuryAreas = []planner.Area{"hip"}
	input.ChainProgress = planner.ChainProgress{planner.PatternHinge: {Step: 4}}

	session := filterSessions(generateMonth(t, input).Sessions, hasStrength)[0]

	exercises := listExercises(session.Blocks, planner.KindStrength)
	index := slices.IndexFunc(exercises, func(exercise planner.Exercise) bool { return exercise.Pattern == planner.PatternHinge })
	assert.Equal(t, 2, exercises[index].ChainStep)
}

func TestEverySeniorStrengthSessionStartsWithBalance(t *testing.T) {
	runner := newFitnessRunner()
	runner.AgeYears = 65

	sessions := filterSessions(generateMonth(t, newInput(runner)).Sessions, hasStrength)

	require.NotEmpty(t, sessions)
	for _, session := range sessions {
		assert.Equal(t, planner.PatternBalance, listExercises(session.Blocks, planner.KindStrength)[0].Pattern)
	}
}

func TestStrengthComesTwiceAWeekUnlessTheLongRunSplitsThreeDays(t *testing.T) {
	for weekdayBits := range uint(128) {
		var weekdays []int
		for weekday := 1; weekday <= 7; weekday++ {
			if weekdayBits&(1<<(weekday-1)) != 0 {
				weekdays = append(weekdays, weekday)
			}
		}
		if count := bits.OnesCount(weekdayBits); count < 3 || count > 6 {
			continue
		}
		for _, longRunWeekday := range weekdays {
			runner := newFitnessRunner()
			runner.TrainingWeekdays, runner.LongRunWeekday = weekdays, longRunWeekday
			isSplit := len(weekdays) == 3 && slices.Contains(weekdays, longRunWeekday%7+1) && slices.Contains(weekdays, (longRunWeekday+5)%7+1)

			week := selectSessions(generateMonth(t, newInput(runner)).Sessions, monday, 7)

			assert.Equal(t, !isSplit, len(filterSessions(week, hasStrength)) == 2, "weekdays %v, long run %d", weekdays, longRunWeekday)
		}
	}
}

func TestPerformanceStrengthHasTwoSetsInAReturnWeek(t *testing.T) {
	input := newInput(newRacer(planner.Distance10K, getDate(200)))
	input.Pauses = []planner.Pause{{StartDate: monday, EndDate: getDate(6)}}

	sessions := filterSessions(generateMonth(t, input).Sessions, hasStrength)

	assert.Equal(t, 2, countFirstExerciseSets(selectSessions(sessions, getDate(7), 7)[0]))
	assert.Equal(t, 3, countFirstExerciseSets(selectSessions(sessions, getDate(14), 7)[0]))
}

func countFirstExerciseSets(session planner.Session) int {
	index := slices.IndexFunc(session.Blocks, func(block planner.Block) bool { return block.Kind == planner.KindStrength })
	return session.Blocks[index].Exercises[0].Sets
}

func TestAlternativesLeaveOutInjuredAreas(t *testing.T) {
	runner := newFitnessRunner()
	runner.InjuryAreas = []planner.Area{"hip"}

	doses := planner.ListAlternatives(runner, loadCatalogue(), findExerciseID(planner.PatternHinge, 2))

	require.Len(t, doses, 1)
	assert.Equal(t, findExerciseID(planner.PatternHinge, 1), doses[0].ExerciseID)
}

func TestRoutinesLeaveOutPainfulAreas(t *testing.T) {
	routines := planner.BuildRoutines(newFitnessRunner(), loadCatalogue(), nil, []planner.Area{"knee"})

	require.Len(t, routines, 5)
	for _, routine := range routines {
		for _, exercise := range slices.Concat(listExercises(routine.Blocks, planner.KindStrength), listExercises(routine.Blocks, planner.KindMobility)) {
			assert.NotContains(t, exercise.ExcludedAreas, planner.Area("knee"))
		}
	}
}
