package planner

import (
	"fmt"
	"iter"
	"slices"
	"time"
)

const (
	maxProjectedMonths = 24
	// openSeasonMonths is the length of the outline without a race.
	openSeasonMonths = 3
)

// SeasonWeek summarizes a week from Monday to Sunday.
type SeasonWeek struct {
	StartDate      time.Time
	Phase          Phase
	RunSec         int // Without the race and optional sessions.
	LongestRunSec  int
	IsRecoveryWeek bool
	HasRace        bool

	recoveryRunSec int
}

// ProjectMonths returns monthCount months from input's. completionRate sets
// each volume change; limits that depend on single sessions assume that they were run.
func ProjectMonths(input MonthInput, monthCount int, completionRate float64) ([]Month, error) {
	var months []Month
	for month, err := range iterateMonths(input, monthCount, completionRate) {
		if err != nil {
			return nil, err
		}
		months = append(months, month)
	}
	return months, nil
}

func iterateMonths(input MonthInput, monthCount int, completionRate float64) iter.Seq2[Month, error] {
	return func(yield func(Month, error) bool) {
		for range monthCount {
			month, err := GenerateMonth(input)
			if !yield(month, err) || err != nil {
				return
			}
			input = advanceMonth(input, month, completionRate)
		}
	}
}

// advanceMonth returns the input of the month after month, with its sessions done.
func advanceMonth(input MonthInput, month Month, completionRate float64) MonthInput {
	nextStartDate := addDays(month.EndDate, 1)
	firstDate := input.StartDate
	if input.FirstDate.After(firstDate) {
		firstDate = input.FirstDate
	}
	input.History = slices.Concat(
		selectRecords(input.History, addDays(nextStartDate, -HistoryDays), firstDate),
		listRecords(month.Sessions, StatusDone),
	)
	for _, session := range month.Sessions {
		if session.Type == TypeTest {
			input.RetestDueDate = addDays(session.Date, RetestIntervalDays)
		}
	}
	input.WeeklyRunSec = month.WeeklyRunSec
	input.WeeklyRunSec = CalculateNextVolume(input, completionRate).WeeklyRunSec
	input.StartDate = nextStartDate
	input.MonthIndex++
	return input
}

func listRecords(sessions []Session, status Status) []Record {
	records := make([]Record, len(sessions))
	for index, session := range sessions {
		records[index] = NewRecord(session, status)
	}
	return records
}

// OutlineSeason returns the weeks from the start of input's month to race day,
// or for three months without a race. Days before FirstDate show what was run,
// and later months assume full completion.
func OutlineSeason(input MonthInput) ([]SeasonWeek, error) {
	if err := input.validate(); err != nil {
		return nil, fmt.Errorf("outline season: %w", err)
	}
	// An open pause would leave every week empty.
	input.Pauses = slices.DeleteFunc(slices.Clone(input.Pauses), func(pause Pause) bool { return pause.EndDate.IsZero() })
	g := newGenerator(input)
	lastDate := g.RaceDate
	if g.distance == "" || lastDate.Before(g.input.FirstDate) {
		lastDate = CalculateAnniversary(input.StartDate, openSeasonMonths)
		lastDate = addDays(lastDate, -1-getWeekdayIndex(lastDate))
	}

	var weeks []SeasonWeek
	firstMonday := addDays(input.StartDate, -getWeekdayIndex(input.StartDate))
	add := func(record Record, phase Phase, isRecoveryWeek bool) {
		weekIndex := countDays(firstMonday, record.Date) / daysPerWeek
		// A paused week is not part of the return that follows it.
		for len(weeks) <= weekIndex {
			startDate := addDays(firstMonday, len(weeks)*daysPerWeek)
			week := SeasonWeek{StartDate: startDate, Phase: phase}
			if isPaused(input.Pauses, startDate) {
				week.Phase = g.findPhase(startDate)
			}
			weeks = append(weeks, week)
		}
		weeks[weekIndex].addRecord(record, phase, isRecoveryWeek)
	}
	for _, record := range selectRecords(g.records, firstMonday, g.input.FirstDate) {
		add(record, g.findPhase(record.Date), g.isRecoveryWeek(countDays(input.StartDate, record.Date)/daysPerWeek))
	}
	for month, err := range iterateMonths(input, maxProjectedMonths, 1) {
		if err != nil {
			return nil, err
		}
		for _, session := range month.Sessions {
			if !session.Date.After(lastDate) {
				add(NewRecord(session, StatusPlanned), session.Phase, session.IsRecoveryWeek)
			}
		}
		if !month.EndDate.Before(lastDate) {
			break
		}
	}

	// A month that starts at a weekend may have no run in its first calendar week.
	if len(weeks) > 1 && weeks[0].RunSec == 0 && !weeks[0].HasRace && weeks[0].StartDate.Before(input.StartDate) {
		weeks = weeks[1:]
	}
	return weeks, nil
}

// addRecord gives the week the phase of its race, or else of its longest run.
// It is a recovery week if most of its running belongs to one.
func (w *SeasonWeek) addRecord(record Record, phase Phase, isRecoveryWeek bool) {
	switch {
	case record.IsOptional:
	case record.Type == TypeRace:
		w.HasRace, w.Phase, w.IsRecoveryWeek = true, phase, false
	default:
		w.RunSec += record.RunSec
		if isRecoveryWeek {
			w.recoveryRunSec += record.RunSec
		}
		w.IsRecoveryWeek = 2*w.recoveryRunSec > w.RunSec
		if record.RunSec > w.LongestRunSec {
			w.LongestRunSec, w.Phase = record.RunSec, phase
		}
	}
}
