package planner_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/exercise"
	"stridehold/server/internal/planner"
)

const minute = 60

// monday is the start of every example plan.
var monday = newDate(2027, time.January, 11)

var loadCatalogue = sync.OnceValue(func() []planner.Exercise {
	exercises, err := exercise.LoadSeedCatalogue()
	if err != nil {
		panic(err)
	}
	return exercises
})

func newDate(year int, month time.Month, day int) time.Time {
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// getDate returns the date dayOffset days after monday.
func getDate(dayOffset int) time.Time {
	return monday.AddDate(0, 0, dayOffset)
}

func countDays(from, to time.Time) int {
	return int(to.Sub(from).Hours() / 24)
}

// newFitnessRunner runs 120 minutes a week on Tuesday, Thursday and Sunday.
func newFitnessRunner() planner.Runner {
	return planner.Runner{
		Goal: planner.GoalFitness, MasKmh: 11, AgeYears: 35, HeightCm: 175, WeightKg: 70,
		ReportedWeeklyRunSec: 120 * minute, ReportedLongestRunSec: 45 * minute,
		TrainingWeekdays: []int{2, 4, 7}, LongRunWeekday: 7, IsCleared: true,
	}
}

func newBeginner(masKmh float64) planner.Runner {
	runner := newFitnessRunner()
	runner.Goal, runner.MasKmh = planner.GoalHealth, masKmh
	runner.ReportedWeeklyRunSec, runner.ReportedLongestRunSec = 0, 0
	return runner
}

// newRacer runs 300 minutes a week on five days.
func newRacer(distance planner.Distance, raceDate time.Time) planner.Runner {
	runner := newFitnessRunner()
	runner.Goal, runner.TargetDistance, runner.RaceDate, runner.MasKmh = planner.GoalPerformance, distance, raceDate, 15
	runner.ReportedWeeklyRunSec, runner.ReportedLongestRunSec = 300*minute, 90*minute
	runner.TrainingWeekdays = []int{1, 2, 4, 5, 7}
	return runner
}

func newInput(runner planner.Runner) planner.MonthInput {
	return planner.MonthInput{
		Runner: runner, Exercises: loadCatalogue(), AnchorDate: monday, StartDate: monday,
		MonthIndex: 1, WeeklyRunSec: planner.CalculateFirstVolume(runner),
	}
}

func generateMonth(t *testing.T, input planner.MonthInput) planner.Month {
	t.Helper()
	month, err := planner.GenerateMonth(input)
	require.NoError(t, err)
	return month
}

func projectSessions(t *testing.T, input planner.MonthInput, monthCount int) []planner.Session {
	t.Helper()
	months, err := planner.ProjectMonths(input, monthCount, 1)
	require.NoError(t, err)
	var sessions []planner.Session
	for _, month := range months {
		sessions = append(sessions, month.Sessions...)
	}
	return sessions
}

// completeUntil returns input for a rebuild from firstDate, with every earlier session done.
func completeUntil(t *testing.T, input planner.MonthInput, firstDate time.Time) planner.MonthInput {
	t.Helper()
	for _, session := range selectSessions(generateMonth(t, input).Sessions, input.StartDate, countDays(input.StartDate, firstDate)) {
		input.History = append(input.History, planner.NewRecord(session, planner.StatusDone))
	}
	input.FirstDate = firstDate
	return input
}

// selectSessions returns the required sessions of dayCount days from firstDate.
func selectSessions(sessions []planner.Session, firstDate time.Time, dayCount int) []planner.Session {
	return filterSessions(sessions, func(session planner.Session) bool {
		dayOffset := countDays(firstDate, session.Date)
		return !session.IsOptional && dayOffset >= 0 && dayOffset < dayCount
	})
}

func filterSessions(sessions []planner.Session, isKept func(planner.Session) bool) []planner.Session {
	return slices.DeleteFunc(slices.Clone(sessions), func(session planner.Session) bool { return !isKept(session) })
}

func filterByType(sessions []planner.Session, sessionType planner.SessionType) []planner.Session {
	return filterSessions(sessions, func(session planner.Session) bool { return session.Type == sessionType })
}

// sumRunSec leaves out races.
func sumRunSec(sessions []planner.Session) int {
	totalSec := 0
	for _, session := range sessions {
		if session.Type != planner.TypeRace {
			totalSec += planner.SumRunSec(session.Blocks)
		}
	}
	return totalSec
}

func sumWeekRunMin(sessions []planner.Session, firstDate time.Time) int {
	return sumRunSec(selectSessions(sessions, firstDate, 7)) / minute
}

// sumHardSec returns the time above the easy zone.
func sumHardSec(session planner.Session) int {
	totalSec := 0
	for _, block := range session.Blocks {
		if block.IntensityPctMas > 70 {
			totalSec += block.DurationSec
		}
	}
	return totalSec
}

func isQuality(session planner.Session) bool {
	return sumHardSec(session) > 0 || session.Type == planner.TypeTest
}

func hasStrength(session planner.Session) bool {
	return planner.NewRecord(session, planner.StatusPlanned).HasStrength
}

func listReasonCodes(reasons []planner.Reason) []planner.ReasonCode {
	var codes []planner.ReasonCode
	for _, reason := range reasons {
		codes = append(codes, reason.Code)
	}
	return codes
}

func hasReason(reasons []planner.Reason, codes ...planner.ReasonCode) bool {
	return slices.ContainsFunc(reasons, func(reason planner.Reason) bool { return slices.Contains(codes, reason.Code) })
}

// listExercises returns the catalogue rows of the blocks of one kind.
func listExercises(blocks []planner.Block, kind planner.BlockKind) []planner.Exercise {
	var exercises []planner.Exercise
	for _, block := range blocks {
		for _, dose := range block.Exercises {
			if block.Kind == kind {
				index := slices.IndexFunc(loadCatalogue(), func(row planner.Exercise) bool { return row.ID == dose.ExerciseID })
				exercises = append(exercises, loadCatalogue()[index])
			}
		}
	}
	return exercises
}
