package planner

import (
	"slices"
	"time"
)

// Calendar is the context in which a runner moves sessions.
type Calendar struct {
	// Records has the month's sessions and those of the week on either side.
	Records []Record
	// A session may move to any unpaused day from FirstDate to LastDate.
	FirstDate time.Time
	LastDate  time.Time
	Pauses    []Pause
}

// MoveCheck is the answer to a move or swap.
type MoveCheck struct {
	IsAllowed bool
	Reason    Reason
	// BetterDate is the allowed day nearest to the refused one, if a week on
	// either side has one.
	BetterDate time.Time
}

// CheckMove checks moving Records[index] to date. An optional session on date
// does not block the move; the caller removes it.
func (c Calendar) CheckMove(index int, date time.Time) MoveCheck {
	return c.newMoveCheck(c.findViolation(map[int]time.Time{index: date}), index, date)
}

// CheckSwap checks exchanging the dates of two records.
func (c Calendar) CheckSwap(index, otherIndex int) MoveCheck {
	date := c.Records[otherIndex].Date
	return c.newMoveCheck(c.findViolation(map[int]time.Time{index: date, otherIndex: c.Records[index].Date}), index, date)
}

func (c Calendar) newMoveCheck(violation ReasonCode, index int, date time.Time) MoveCheck {
	if violation == "" {
		return MoveCheck{IsAllowed: true}
	}
	check := MoveCheck{Reason: Reason{Code: violation}}
	for distance := 1; distance <= daysPerWeek; distance++ {
		for _, candidate := range []time.Time{addDays(date, distance), addDays(date, -distance)} {
			if !candidate.Equal(c.Records[index].Date) && c.findViolation(map[int]time.Time{index: candidate}) == "" {
				check.BetterDate = candidate
				return check
			}
		}
	}
	return check
}

// findViolation returns the first rule that the new dates, keyed by record
// index, break, or "" if none.
func (c Calendar) findViolation(newDates map[int]time.Time) ReasonCode {
	var moved, fixed []Record
	for index, record := range c.Records {
		date, isMoved := newDates[index]
		switch {
		case isMoved && record.Type == TypeRace:
			return ReasonMoveRaceFixed
		case isMoved && (date.Before(c.FirstDate) || date.After(c.LastDate) || isPaused(c.Pauses, date)):
			return ReasonMoveOutOfRange
		case isMoved:
			record.Date = date
			moved = append(moved, record)
		case record.Status != StatusSkipped:
			fixed = append(fixed, record)
		}
	}

	for index, record := range moved {
		others := slices.Concat(fixed, moved[:index], moved[index+1:])
		slices.SortStableFunc(others, func(a, b Record) int { return a.Date.Compare(b.Date) })
		if violation := findPlacementViolation(record, others); violation != "" {
			return violation
		}
	}
	return ""
}

func findPlacementViolation(record Record, others []Record) ReasonCode {
	conflictsWith := func(isConflict func(other Record, dayOffset int) bool) bool {
		return slices.ContainsFunc(others, func(other Record) bool {
			return isConflict(other, countDays(record.Date, other.Date))
		})
	}
	switch {
	case conflictsWith(func(other Record, dayOffset int) bool {
		return dayOffset == 0 && (!other.IsOptional || record.IsOptional)
	}):
		return ReasonMoveDayTaken
	case conflictsWith(func(other Record, dayOffset int) bool {
		return record.Type.IsHard() && other.Type.IsHard() && dayOffset >= -1 && dayOffset <= 1
	}):
		return ReasonMoveHardDays
	case conflictsWith(func(other Record, dayOffset int) bool {
		return isStrengthTooNear(record, other, dayOffset) || isStrengthTooNear(other, record, -dayOffset)
	}):
		return ReasonMoveStrengthTiming
	case countConsecutiveDays(others, record.Date, -1)+countConsecutiveDays(others, record.Date, 1) >= daysPerWeek-1:
		return ReasonMoveNoRestDay
	default:
		return ""
	}
}

// isStrengthTooNear reports whether the strength work of record, if any, would
// tire the runner for other, which is dayOffset days later. Strength on two
// days in a row is never planned but is allowed, or few hybrid sessions could move.
func isStrengthTooNear(record, other Record, dayOffset int) bool {
	if other.Type == TypeRace {
		return record.HasStrength && dayOffset >= -raceStrengthGapDays && dayOffset <= raceStrengthGapDays
	}
	return record.HasStrength && dayOffset == 1 && other.Type.IsHard()
}
