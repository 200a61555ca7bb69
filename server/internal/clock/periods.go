package clock

import "time"

// Periods are consecutive calendar periods as parallel arrays, ready for unnest. Passing them to
// PostgreSQL keeps queries independent of the time zone names that the database knows.
type Periods struct {
	StartDates []time.Time
	StartTimes []time.Time
	// EndTimes are exclusive.
	EndTimes []time.Time
}

// ListPeriods returns periodCount periods of dayCount local days each, starting on firstDate.
func ListPeriods(firstDate time.Time, dayCount, periodCount int, location *time.Location) Periods {
	var periods Periods
	for index := range periodCount {
		startDate := firstDate.AddDate(0, 0, index*dayCount)
		year, month, day := startDate.Date()
		periods.StartDates = append(periods.StartDates, startDate)
		periods.StartTimes = append(periods.StartTimes, time.Date(year, month, day, 0, 0, 0, 0, location))
		periods.EndTimes = append(periods.EndTimes, time.Date(year, month, day+dayCount, 0, 0, 0, 0, location))
	}
	return periods
}
