package planner

import (
	"errors"
	"fmt"
	"slices"
	"time"
)

// MonthInput is everything that a month depends on. To rebuild the future
// after a retest, feedback, a pause or a profile change, generate the same
// month again with FirstDate set.
type MonthInput struct {
	Runner        Runner
	Exercises     []Exercise
	ChainProgress ChainProgress

	// AnchorDate is the start of month 1; anniversaries count from it.
	AnchorDate   time.Time
	StartDate    time.Time
	MonthIndex   int // From 1.
	WeeklyRunSec int
	// FirstDate is the first day to schedule; zero means StartDate.
	FirstDate time.Time

	// History has the records before FirstDate, oldest first, for HistoryDays.
	History []Record
	Pauses  []Pause // Oldest first.
	// RetestDueDate makes the first quality session from that date a test.
	RetestDueDate time.Time

	// isRaceImminent lengthens the long run as fast as the rules allow.
	isRaceImminent bool
}

func (input MonthInput) findNextStartDate() time.Time {
	return findNextAnniversary(input.AnchorDate, input.StartDate)
}

func (input MonthInput) validate() error {
	runner := input.Runner
	weekdays := slices.Compact(slices.Sorted(slices.Values(runner.TrainingWeekdays)))
	_, isKnownDistance := raceRules[runner.TargetDistance]
	switch {
	case runner.Goal != GoalHealth && runner.Goal != GoalFitness && runner.Goal != GoalPerformance:
		return fmt.Errorf("goal %q is not health, fitness or performance", runner.Goal)
	case runner.Goal == GoalPerformance && !isKnownDistance:
		return fmt.Errorf("targetDistance %q is not 5k, 10k, 21k or 42k", runner.TargetDistance)
	case runner.MasKmh != 0 && (runner.MasKmh < MinMasKmh || runner.MasKmh > MaxMasKmh):
		return fmt.Errorf("masKmh is outside %d to %d", MinMasKmh, MaxMasKmh)
	case runner.HeightCm <= 0 || runner.WeightKg <= 0:
		return errors.New("heightCm and weightKg must be positive")
	case len(weekdays) != len(runner.TrainingWeekdays) || len(weekdays) < minRunCount || len(weekdays) > maxRunCount ||
		weekdays[0] < 1 || weekdays[len(weekdays)-1] > daysPerWeek:
		return fmt.Errorf("trainingWeekdays %v is not 3 to 6 distinct ISO weekdays", runner.TrainingWeekdays)
	case !slices.Contains(weekdays, runner.LongRunWeekday):
		return fmt.Errorf("longRunWeekday %d is not in trainingWeekdays %v", runner.LongRunWeekday, weekdays)
	case input.AnchorDate.IsZero() || input.StartDate.Before(input.AnchorDate):
		return errors.New("anchorDate must be set and not after startDate")
	}
	return nil
}
