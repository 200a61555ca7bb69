package training

import "time"

const daysPerWeek = 7

func addDays(date time.Time, dayCount int) time.Time {
	return date.AddDate(0, 0, dayCount)
}

// countDays returns the days from one date to another. Dates are midnight UTC, so daylight
// saving does not affect the result.
func countDays(from, to time.Time) int {
	return int(to.Sub(from).Hours() / 24)
}

func getLaterDate(first, second time.Time) time.Time {
	if first.After(second) {
		return first
	}
	return second
}
