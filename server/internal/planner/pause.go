package planner

import (
	"slices"
	"time"
)

const restartPauseDays = 28

// Pause is a break from the plan. Both dates are paused days; EndDate is zero
// while the pause is open.
type Pause struct {
	StartDate time.Time
	EndDate   time.Time
}

// RequiresRestart reports whether a finished pause was long enough to need a
// new first volume and a retest.
func RequiresRestart(pause Pause) bool {
	return pause.countPausedDays() >= restartPauseDays
}

// countPausedDays returns 0 for an open pause.
func (p Pause) countPausedDays() int {
	if p.EndDate.IsZero() {
		return 0
	}
	return countDays(p.StartDate, p.EndDate) + 1
}

// listReturnPercents returns the volumes of the easy weeks after the pause.
func (p Pause) listReturnPercents() []int {
	switch dayCount := p.countPausedDays(); {
	case dayCount >= restartPauseDays:
		return []int{100}
	case dayCount >= 14:
		return []int{50, 75}
	case dayCount >= 6:
		return []int{75}
	default:
		return nil
	}
}

func isPaused(pauses []Pause, date time.Time) bool {
	return slices.ContainsFunc(pauses, func(pause Pause) bool {
		return !date.Before(pause.StartDate) && (pause.EndDate.IsZero() || !date.After(pause.EndDate))
	})
}

// findReturnPercent returns the lowest volume of the return weeks that contain date.
func findReturnPercent(pauses []Pause, date time.Time) (int, bool) {
	lowestPercent, isReturning := 100, false
	for _, pause := range pauses {
		if percent, ok := findWeekPercent(pause.listReturnPercents(), pause.EndDate, date); ok {
			lowestPercent, isReturning = min(lowestPercent, percent), true
		}
	}
	return lowestPercent, isReturning
}

// findWeekPercent returns the element of percents for the week that contains
// date, where the first week starts on the day after eventDate.
func findWeekPercent(percents []int, eventDate, date time.Time) (int, bool) {
	dayIndex := countDays(eventDate, date) - 1
	if dayIndex < 0 || dayIndex >= len(percents)*daysPerWeek {
		return 0, false
	}
	return percents[dayIndex/daysPerWeek], true
}
