package training

import (
	"math"
	"slices"
	"time"

	"stridehold/server/internal/clock"
)

const (
	// dailyTrendRetention is the share of the trend that one day carries over to the next.
	dailyTrendRetention = 0.9
	slopeWindowDays     = 28
)

// setTrend fills TrendKg with an exponential moving average that allows for uneven intervals.
func setTrend(entries []WeightEntry) {
	for index := range entries {
		entry := &entries[index]
		entry.TrendKg = entry.WeightKg
		if index > 0 {
			previous := entries[index-1]
			retention := math.Pow(dailyTrendRetention, float64(clock.CountDays(previous.LocalDate, entry.LocalDate)))
			entry.TrendKg = retention*previous.TrendKg + (1-retention)*entry.WeightKg
		}
	}
}

// calculateWeeklyChangeKg returns the least-squares slope of the last 4 weeks, or nil if their
// entries span less than a week.
func calculateWeeklyChangeKg(entries []WeightEntry, today time.Time) *float64 {
	recent := slices.DeleteFunc(slices.Clone(entries), func(entry WeightEntry) bool {
		return clock.CountDays(entry.LocalDate, today) > slopeWindowDays
	})
	if len(recent) == 0 || clock.CountDays(recent[0].LocalDate, recent[len(recent)-1].LocalDate) < daysPerWeek {
		return nil
	}
	var sumDays, sumKg, sumSquaredDays, sumProducts float64
	for _, entry := range recent {
		days := float64(clock.CountDays(today, entry.LocalDate))
		sumDays += days
		sumKg += entry.WeightKg
		sumSquaredDays += days * days
		sumProducts += days * entry.WeightKg
	}
	count := float64(len(recent))
	dailyChangeKg := (count*sumProducts - sumDays*sumKg) / (count*sumSquaredDays - sumDays*sumDays)
	return new(dailyChangeKg * daysPerWeek)
}
