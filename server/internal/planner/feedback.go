package planner

import (
	"slices"
	"time"
)

const (
	easedWeekPercent = 90
	// painMemoryDays is how long a reported pain excludes exercises.
	painMemoryDays = 14
)

// RequiresRebuild reports whether the newest record of history changes the
// sessions that are already planned: through its feedback, or because later
// sessions build on one that was skipped.
func RequiresRebuild(history []Record) bool {
	if len(history) == 0 {
		return false
	}
	newest := history[len(history)-1]
	nextDate := addDays(newest.Date, 1)
	hasSkippedPrerequisite := slices.ContainsFunc(selectPrecedingRecords(history, nextDate, daysPerWeek), func(record Record) bool {
		return record.Status == StatusSkipped && (record.Type == TypeLong || record.Type == TypeRunWalk)
	})
	isRepeated := (newest.Rating == RatingTooHard || newest.Rating == RatingTooEasy) &&
		hasRepeatedRating(history, newest.Rating, nextDate)
	return hasSkippedPrerequisite || isRepeated || len(newest.PainAreas) > 0 ||
		(newest.Rating == RatingTooHard && newest.Type == TypeRunWalk)
}

// hasRepeatedRating reports whether, in the week before date, a session got
// rating for the second time in a row.
func hasRepeatedRating(records []Record, rating Rating, date time.Time) bool {
	var previous Rating
	for _, record := range selectPrecedingRecords(records, date, 3*daysPerWeek) {
		if record.Rating == "" {
			continue
		}
		if record.Rating == rating && previous == rating && countDays(record.Date, date) <= daysPerWeek {
			return true
		}
		previous = record.Rating
	}
	return false
}

// ListPainAreas returns the areas that hurt in the two weeks before date.
func ListPainAreas(records []Record, date time.Time) []Area {
	var areas []Area
	for _, record := range selectPrecedingRecords(records, date, painMemoryDays) {
		areas = append(areas, record.PainAreas...)
	}
	slices.Sort(areas)
	return slices.Compact(areas)
}

// isProgressionHeld reports whether the week before date had pain or a "too hard" rating.
func isProgressionHeld(records []Record, date time.Time) bool {
	return slices.ContainsFunc(selectPrecedingRecords(records, date, daysPerWeek), func(record Record) bool {
		return record.Rating == RatingTooHard || len(record.PainAreas) > 0
	})
}
