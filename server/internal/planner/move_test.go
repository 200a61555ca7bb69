package planner_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/planner"
)

const (
	tempoIndex = iota
	hybridIndex
	longRunIndex
)

// newCalendar has tempo on Tuesday, a run with strength on Thursday and the long run on Sunday.
func newCalendar(extraRecords ...planner.Record) planner.Calendar {
	return planner.Calendar{
		Records: append([]planner.Record{
			{Date: getDate(1), Type: planner.TypeTempo, RunSec: 1800},
			{Date: getDate(3), Type: planner.TypeEasy, RunSec: 1800, HasStrength: true},
			{Date: getDate(6), Type: planner.TypeLong, RunSec: 3600},
		}, extraRecords...),
		FirstDate: monday,
		LastDate:  getDate(30),
	}
}

func TestMoveIsRefused(t *testing.T) {
	for expected, example := range map[planner.ReasonCode]struct{ index, dayOffset int }{
		planner.ReasonMoveOutOfRange:     {tempoIndex, -1},
		planner.ReasonMoveDayTaken:       {tempoIndex, 3},
		planner.ReasonMoveHardDays:       {tempoIndex, 5},
		planner.ReasonMoveStrengthTiming: {hybridIndex, 5},
	} {
		t.Run(string(expected), func(t *testing.T) {
			check := newCalendar().CheckMove(example.index, getDate(example.dayOffset))

			assert.False(t, check.IsAllowed)
			assert.Equal(t, expected, check.Reason.Code)
		})
	}
}

func TestMoveToAFreeDayIsAllowed(t *testing.T) {
	assert.True(t, newCalendar().CheckMove(tempoIndex, getDate(2)).IsAllowed)
}

func TestHybridSessionMayMoveNextToAnother(t *testing.T) {
	calendar := newCalendar(planner.Record{Date: getDate(10), Type: planner.TypeStrength, HasStrength: true})

	assert.True(t, calendar.CheckMove(hybridIndex, getDate(9)).IsAllowed)
}

func TestRefusedMoveOffersTheNearestAllowedDay(t *testing.T) {
	assert.Equal(t, getDate(8), newCalendar().CheckMove(tempoIndex, getDate(7)).BetterDate)
}

func TestSkippedSessionDoesNotBlockAMove(t *testing.T) {
	calendar := newCalendar()
	calendar.Records[longRunIndex].Status = planner.StatusSkipped

	assert.True(t, calendar.CheckMove(tempoIndex, getDate(5)).IsAllowed)
}

func TestMoveMustLeaveARestDay(t *testing.T) {
	var records []planner.Record
	for _, dayOffset := range []int{0, 2, 4, 10} {
		records = append(records, planner.Record{Date: getDate(dayOffset), Type: planner.TypeEasy, RunSec: 1800})
	}

	assert.Equal(t, planner.ReasonMoveNoRestDay, newCalendar(records...).CheckMove(6, getDate(5)).Reason.Code)
}

func TestSwapExchangesBothDates(t *testing.T) {
	assert.True(t, newCalendar().CheckSwap(tempoIndex, hybridIndex).IsAllowed)
}

func TestRaceCannotBeSwapped(t *testing.T) {
	calendar := newCalendar(planner.Record{Date: getDate(20), Type: planner.TypeRace})

	assert.Equal(t, planner.ReasonMoveRaceFixed, calendar.CheckSwap(longRunIndex, 3).Reason.Code)
}
