package training

import "time"

const daysPerWeek = 7

func addDays(date time.Time, dayCount int) time.Time {
	return date.AddDate(0, 0, dayCount)
}

func getLaterDate(first, second time.Time) time.Time {
	if first.After(second) {
		return first
	}
	return second
}
