package planner

import (
	"math"
	"time"
)

const (
	secPerMin   = 60
	secPerHour  = 3600
	daysPerWeek = 7
)

// CalculateAnniversary returns the date monthCount months after anchor, clamped
// to the end of a shorter month.
func CalculateAnniversary(anchor time.Time, monthCount int) time.Time {
	firstDay := time.Date(anchor.Year(), anchor.Month()+time.Month(monthCount), 1, 0, 0, 0, 0, time.UTC)
	dayCount := firstDay.AddDate(0, 1, -1).Day()
	return addDays(firstDay, min(anchor.Day(), dayCount)-1)
}

// findNextAnniversary returns the first anniversary of anchor after date.
func findNextAnniversary(anchor, date time.Time) time.Time {
	monthCount := 12*(date.Year()-anchor.Year()) + int(date.Month()-anchor.Month())
	if anniversary := CalculateAnniversary(anchor, monthCount); anniversary.After(date) {
		return anniversary
	}
	return CalculateAnniversary(anchor, monthCount+1)
}

func addDays(date time.Time, dayCount int) time.Time {
	return date.Add(time.Duration(dayCount) * 24 * time.Hour)
}

// countDays is negative if to precedes from.
func countDays(from, to time.Time) int {
	return int((to.Unix() - from.Unix()) / (24 * secPerHour))
}

// getWeekdayIndex returns 0 for Monday to 6 for Sunday.
func getWeekdayIndex(date time.Time) int {
	return (int(date.Weekday()) + daysPerWeek - 1) % daysPerWeek
}

func roundToInt(value float64) int {
	return int(math.Round(value))
}

func applyPercent(value, percent int) int {
	return roundToInt(float64(value*percent) / 100)
}
