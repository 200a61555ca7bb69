package training

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/planner"
)

// calendar applies moves to the sessions of the active month and the week before it, in memory.
type calendar struct {
	sessions []Session
	// firstDate and lastDate bound the destinations of a move.
	firstDate, lastDate time.Time
	pauses              []planner.Pause
	test                *FitnessTest
}

func (s *state) newCalendar(sessions []Session) *calendar {
	return &calendar{
		sessions:  slices.Clone(sessions),
		firstDate: getLaterDate(s.today, s.plan.StartDate),
		lastDate:  s.plan.EndDate,
		pauses:    s.convertPauses(),
		test:      s.test,
	}
}

// findSwapIndex returns the index of the session that a move to date swaps with, or -1. Only two
// required sessions that are still to come can swap.
func (c *calendar) findSwapIndex(index int, date time.Time) int {
	canSwap := func(session Session) bool { return session.isUpcoming(c.firstDate) }
	if !canSwap(c.sessions[index]) {
		return -1
	}
	return slices.IndexFunc(c.sessions, func(other Session) bool {
		return canSwap(other) && other.ScheduledDate.Equal(date) && other.ID != c.sessions[index].ID
	})
}

// checkMove checks a move of the session at index, which is a swap when date holds a session.
func (c *calendar) checkMove(index int, date time.Time) planner.MoveCheck {
	records := make([]planner.Record, len(c.sessions))
	for position, session := range c.sessions {
		records[position] = session.toRecord(c.firstDate)
	}
	if c.test != nil {
		records = appendTestRecord(records, *c.test)
	}
	rules := planner.Calendar{Records: records, FirstDate: c.firstDate, LastDate: c.lastDate, Pauses: c.pauses}
	if swapIndex := c.findSwapIndex(index, date); swapIndex >= 0 {
		return rules.CheckSwap(index, swapIndex)
	}
	return rules.CheckMove(index, date)
}

// moveSession moves or swaps a session if the planner allows it. An optional session on date is removed.
func (c *calendar) moveSession(id uuid.UUID, date time.Time) planner.MoveCheck {
	index := findSessionIndex(c.sessions, id)
	check := c.checkMove(index, date)
	if !check.IsAllowed {
		return check
	}
	if swapIndex := c.findSwapIndex(index, date); swapIndex >= 0 {
		c.sessions[swapIndex].ScheduledDate = c.sessions[index].ScheduledDate
	}
	c.sessions[index].ScheduledDate, c.sessions[index].Status = date, planner.StatusPlanned
	c.removeOptionalSessions(date, id)
	return check
}

func (c *calendar) removeOptionalSessions(date time.Time, exceptID uuid.UUID) {
	c.sessions = slices.DeleteFunc(c.sessions, func(session Session) bool {
		return session.IsOptional && session.Status != planner.StatusDone && session.ScheduledDate.Equal(date) && session.ID != exceptID
	})
}

// restoreEdits repeats the skips and moves of edited on the sessions that have replaced them. Moves
// depend on each other, so they are repeated only if all of them are still allowed.
func (c *calendar) restoreEdits(edited []Session) {
	for _, session := range edited {
		if index := findSessionIndex(c.sessions, session.ID); index >= 0 {
			c.sessions[index].Status = session.Status
		}
	}
	moves := slices.DeleteFunc(slices.Clone(edited), func(session Session) bool {
		return !session.IsMoved() || session.Status != planner.StatusPlanned
	})
	unmoved := slices.Clone(c.sessions)
	for _, move := range moves {
		if index := findSessionIndex(c.sessions, move.ID); index >= 0 {
			c.sessions[index].ScheduledDate = move.ScheduledDate
		}
	}
	for _, move := range moves {
		c.removeOptionalSessions(move.ScheduledDate, move.ID)
		if index := findSessionIndex(c.sessions, move.ID); index >= 0 && !c.checkMove(index, move.ScheduledDate).IsAllowed {
			c.sessions = unmoved
			return
		}
	}
}

// canRestore reports whether a skipped session still fits on its date. A past date and a race,
// which cannot move, need no check.
func (c *calendar) canRestore(session Session) bool {
	if session.ScheduledDate.Before(c.firstDate) || session.Type == planner.TypeRace {
		return true
	}
	return c.checkMove(findSessionIndex(c.sessions, session.ID), session.ScheduledDate).IsAllowed
}
