package planner_test

import (
	"math/rand/v2"
	"slices"
	"time"

	"stridehold/server/internal/planner"
)

const simulatedMonthCount = 24

var (
	allAreas     = []planner.Area{"knee", "calf", "foot", "hip", "back", "shin", "shoulder"}
	allDistances = []planner.Distance{planner.Distance5K, planner.Distance10K, planner.Distance21K, planner.Distance42K}
)

// generation is one call of GenerateMonth in a simulated history.
type generation struct {
	input planner.MonthInput
	month planner.Month
	// previous is the month whose end set this one's volume, at completionRate.
	previous       *planner.MonthInput
	completionRate float64
}

// simulator plays a random runner through retests, races, pauses, feedback and
// profile changes, as the training service would.
type simulator struct {
	random    *rand.Rand
	input     planner.MonthInput
	adherence float64
}

func newSimulator(seed uint64) *simulator {
	s := &simulator{random: rand.New(rand.NewPCG(seed, 0))} //nolint:gosec // Reproducible test data.
	s.adherence = []float64{1, 1, 0.9, 0.7, 0.4}[s.random.IntN(5)]
	startDate := getDate(s.random.IntN(730))
	runner := s.drawRunner(startDate)
	s.input = newInput(runner)
	s.input.AnchorDate, s.input.StartDate = startDate, startDate
	s.input.RetestDueDate = startDate.AddDate(0, 0, planner.RetestIntervalDays)
	return s
}

func (s *simulator) drawChance(probability float64) bool { return s.random.Float64() < probability }

func (s *simulator) drawRunner(startDate time.Time) planner.Runner {
	runner := planner.Runner{
		MasKmh:                6 + 19*s.random.Float64(),
		AgeYears:              13 + s.random.IntN(68),
		HeightCm:              170,
		WeightKg:              48 + 60*s.random.Float64(),
		ReportedWeeklyRunSec:  s.random.IntN(600) * minute,
		ReportedLongestRunSec: s.random.IntN(160) * minute,
		IsCleared:             s.drawChance(0.93),
		IsPregnant:            s.drawChance(0.03),
		HasMedicalApproval:    s.drawChance(0.3),
	}
	if s.drawChance(0.15) {
		runner.MasKmh = 6 + 6*s.random.Float64()
		runner.ReportedWeeklyRunSec, runner.ReportedLongestRunSec = 0, 0
	}
	if s.drawChance(0.05) {
		runner.MasKmh = 0
	}
	for _, area := range allAreas {
		if s.drawChance(0.12) {
			runner.InjuryAreas = append(runner.InjuryAreas, area)
		}
	}
	runner.Equipment = []string{"band", "weight"}[:s.random.IntN(3)]
	s.drawGoal(&runner, startDate)
	s.drawWeekdays(&runner)
	return runner
}

func (s *simulator) drawGoal(runner *planner.Runner, date time.Time) {
	runner.Goal = []planner.Goal{planner.GoalHealth, planner.GoalFitness, planner.GoalPerformance, planner.GoalPerformance}[s.random.IntN(4)]
	runner.TargetDistance, runner.RaceDate = allDistances[s.random.IntN(4)], time.Time{}
	if s.drawChance(0.7) {
		runner.RaceDate = date.AddDate(0, 0, 25+s.random.IntN(200))
	}
}

func (s *simulator) drawWeekdays(runner *planner.Runner) {
	runner.TrainingWeekdays = nil
	for _, index := range s.random.Perm(7)[:3+s.random.IntN(4)] {
		runner.TrainingWeekdays = append(runner.TrainingWeekdays, index+1)
	}
	runner.LongRunWeekday = runner.TrainingWeekdays[0]
}

// simulateHistory passes every generated or rebuilt month to visit.
func (s *simulator) simulateHistory(visit func(generation)) error {
	var previous *planner.MonthInput
	completionRate := 0.0
	for range simulatedMonthCount {
		month, err := planner.GenerateMonth(s.input)
		if err != nil {
			return err
		}
		visit(generation{s.input, month, previous, completionRate})
		s.input.WeeklyRunSec = month.WeeklyRunSec

		if s.drawChance(0.4) {
			eventDate := month.StartDate.AddDate(0, 0, 1+s.random.IntN(27))
			s.completeSessions(month.Sessions, eventDate)
			s.applyEvent(eventDate)
			s.input.FirstDate = eventDate
			if month, err = planner.GenerateMonth(s.input); err != nil {
				return err
			}
			visit(generation{input: s.input, month: month})
			s.input.WeeklyRunSec = month.WeeklyRunSec
		}

		nextStartDate := month.EndDate.AddDate(0, 0, 1)
		s.completeSessions(month.Sessions, nextStartDate)
		endedInput := s.input
		previous, completionRate = &endedInput, planner.CalculateCompletion(endedInput).Rate
		s.input.WeeklyRunSec = planner.CalculateNextVolume(endedInput, completionRate).WeeklyRunSec
		s.input.StartDate, s.input.FirstDate = nextStartDate, time.Time{}
		s.input.MonthIndex++
		s.input.History = slices.DeleteFunc(slices.Clone(s.input.History), func(record planner.Record) bool {
			return countDays(record.Date, nextStartDate) > planner.HistoryDays
		})
	}
	return nil
}

func (s *simulator) completeSessions(sessions []planner.Session, endDate time.Time) {
	for _, session := range sessions {
		if !session.Date.Before(endDate) {
			break
		}
		record := planner.NewRecord(session, planner.StatusSkipped)
		if s.drawChance(s.adherence) {
			record.Status, record.Rating = planner.StatusDone, planner.RatingAboutRight
			if s.drawChance(0.2) {
				record.Rating = []planner.Rating{planner.RatingTooHard, planner.RatingTooEasy}[s.random.IntN(2)]
			}
			if s.drawChance(0.02) {
				record.PainAreas = []planner.Area{allAreas[s.random.IntN(len(allAreas))]}
			}
			if session.Type == planner.TypeTest {
				s.input.RetestDueDate = session.Date.AddDate(0, 0, planner.RetestIntervalDays)
			}
		}
		s.input.History = append(s.input.History, record)
	}
}

func (s *simulator) applyEvent(date time.Time) {
	runner := &s.input.Runner
	switch s.random.IntN(5) {
	case 0:
		s.drawWeekdays(runner)
	case 1:
		s.drawGoal(runner, date)
	case 2:
		pause := planner.Pause{StartDate: date, EndDate: date.AddDate(0, 0, s.random.IntN(35))}
		s.input.Pauses = append(slices.Clone(s.input.Pauses), pause)
	default:
		runner.MasKmh = min(max(runner.MasKmh+2*s.random.Float64()-0.7, planner.MinMasKmh), planner.MaxMasKmh)
	}
}

// listWeeks returns the required sessions of the month's four plan weeks.
func (g generation) listWeeks() [][]planner.Session {
	weeks := make([][]planner.Session, 4)
	for index := range weeks {
		weeks[index] = selectSessions(g.month.Sessions, g.getWeekStart(index), 7)
	}
	return weeks
}

func (g generation) getWeekStart(weekIndex int) time.Time {
	return g.month.StartDate.AddDate(0, 0, 7*weekIndex)
}

// listRecords returns what happened before the generation, then what it planned.
func (g generation) listRecords() []planner.Record {
	records := slices.DeleteFunc(slices.Clone(g.input.History), func(record planner.Record) bool {
		return record.Status == planner.StatusSkipped
	})
	for _, session := range g.month.Sessions {
		records = append(records, planner.NewRecord(session, planner.StatusPlanned))
	}
	return records
}

// isInterrupted reports whether a rebuild, pause or race touches dayCount days from firstDate.
func (g generation) isInterrupted(firstDate time.Time, dayCount int) bool {
	endDate := firstDate.AddDate(0, 0, dayCount)
	overlaps := func(start, end time.Time) bool { return start.Before(endDate) && !end.Before(firstDate) }
	return firstDate.Before(g.input.FirstDate) ||
		slices.ContainsFunc(g.input.Pauses, func(pause planner.Pause) bool { return overlaps(pause.StartDate, pause.EndDate) }) ||
		overlaps(g.input.Runner.RaceDate.AddDate(0, 0, -5), g.input.Runner.RaceDate.AddDate(0, 0, 5)) ||
		slices.ContainsFunc(g.input.History, func(record planner.Record) bool {
			return record.Type == planner.TypeRace && overlaps(record.Date, record.Date.AddDate(0, 0, 5))
		})
}

// isOrdinary reports whether dayCount days from firstDate have no interruption and no reduction.
func (g generation) isOrdinary(firstDate time.Time, dayCount int) bool {
	// A reduced week may have dropped a run, so its neighbours tell.
	nearby := selectSessions(g.month.Sessions, firstDate.AddDate(0, 0, -6), dayCount+12)
	// A rest day after a change of training days also removes a run.
	followsOtherDays := slices.ContainsFunc(g.input.History, func(record planner.Record) bool {
		return countDays(record.Date, firstDate) < 7 && !record.IsOptional && !slices.Contains(g.input.Runner.TrainingWeekdays, getISOWeekday(record.Date))
	})
	// The month may start on the last day of a return or of the recovery from a race.
	followsBreak := slices.ContainsFunc(g.input.Pauses, func(pause planner.Pause) bool {
		return !pause.EndDate.After(firstDate) && countDays(pause.EndDate, firstDate) <= 14
	}) || slices.ContainsFunc(g.input.History, func(record planner.Record) bool {
		return record.Type == planner.TypeRace && countDays(record.Date, firstDate) <= 21
	})
	daysToRace := countDays(firstDate, g.input.Runner.RaceDate)
	endsInRaceWeek := daysToRace >= 0 && daysToRace < dayCount+6
	return !g.isInterrupted(firstDate, dayCount) && !followsOtherDays && !followsBreak && !endsInRaceWeek && !slices.ContainsFunc(nearby, func(session planner.Session) bool {
		return hasReason(session.Reasons, planner.ReasonTaper, planner.ReasonReturnWeek, planner.ReasonEasedWeek,
			planner.ReasonRaceRecovery, planner.ReasonHardDaysSpaced)
	})
}

func getISOWeekday(date time.Time) int {
	return (int(date.Weekday())+6)%7 + 1
}
