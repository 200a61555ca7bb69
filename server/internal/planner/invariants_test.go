package planner_test

import (
	"errors"
	"flag"
	"fmt"
	"reflect"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/planner"
)

var historyCount = flag.Uint64("histories", 60, "number of random 24-month histories to check")

// rareSeeds reach cases that a small sample misses: a layout change beside an
// optional walk, a taper or return that starts within a plan week, and a race
// just after run-walk.
var rareSeeds = []uint64{203, 1332, 2656, 2723, 3237, 4952, 6770}

// invariants return nil if a generation satisfies them.
var invariants = []struct {
	name  string
	check func(generation) error
}{
	{"1 equal inputs give equal plans", checkDeterminism},
	{"2 intensities are within the zones", checkIntensities},
	{"3 volume follows the monthly rule within its bounds", checkMonthlyVolume},
	{"4 four weeks total four times the volume", checkFourWeekTotal},
	{"5 a recovery week is lighter", checkRecoveryWeek},
	{"6 runs use chosen days and leave a rest day", checkTrainingDays},
	{"7 hard sessions are two days apart", checkHardSpacing},
	{"8 four fifths of a week are easy", checkEasyShare},
	{"9 quality sessions respect their limits", checkQualityLimits},
	{"10 runs respect their minimum, share and cap", checkRunDurations},
	{"11 no run exceeds the recent longest by a tenth", checkRunGrowth},
	{"12 uncleared runners stay on Health", checkScreening},
	{"13 strength is regular and spaced", checkStrengthTiming},
	{"14 exercises are safe and ordered", checkExercises},
	{"15 a race follows its taper", checkTaper},
	{"15 a return follows its table", checkReturn},
}

func TestInvariantsHoldOverRandomHistories(t *testing.T) {
	violations := make([]error, len(invariants))
	generationCount := 0
	seeds := slices.Clone(rareSeeds)
	for seed := range *historyCount {
		seeds = append(seeds, seed)
	}
	for _, seed := range seeds {
		err := newSimulator(seed).simulateHistory(func(g generation) {
			generationCount++
			for index, invariant := range invariants {
				if err := invariant.check(g); err != nil {
					violations[index] = errors.Join(violations[index], fmt.Errorf("seed %d, month %d: %w", seed, g.month.MonthIndex, err))
				}
			}
		})
		require.NoError(t, err, "seed %d", seed)
	}
	t.Logf("checked %d generated months", generationCount)

	for index, invariant := range invariants {
		t.Run(invariant.name, func(t *testing.T) { require.NoError(t, violations[index]) })
	}
}

func checkDeterminism(g generation) error {
	month, err := planner.GenerateMonth(g.input)
	if err == nil && !reflect.DeepEqual(month, g.month) {
		return fmt.Errorf("the month from %s differs", month.StartDate)
	}
	return err
}

func newViolation(session planner.Session, format string, arguments ...any) error {
	return fmt.Errorf("%s %s: %s", session.Date.Format("2006-01-02"), session.Format, fmt.Sprintf(format, arguments...))
}
