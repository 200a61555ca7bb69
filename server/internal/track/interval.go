package track

import (
	"cmp"
	"fmt"
	"slices"
)

// Interval is a range of offsets from the start of a recording.
type Interval struct {
	StartOffsetMs int
	EndOffsetMs   int
}

// ValidatePauses returns a *ValidationError unless pauses are ascending,
// disjoint and within the limits of one recording.
func ValidatePauses(pauses []Interval) error {
	if len(pauses) > MaxPauseCount {
		return &ValidationError{"pauses", fmt.Sprintf("must hold at most %d pauses", MaxPauseCount)}
	}
	previousEndMs := 0
	for index, pause := range pauses {
		if pause.StartOffsetMs < previousEndMs || pause.EndOffsetMs < pause.StartOffsetMs || pause.EndOffsetMs > MaxOffsetMs {
			return &ValidationError{"pauses", fmt.Sprintf("must be ascending, disjoint and within 24 hours at index %d", index)}
		}
		previousEndMs = pause.EndOffsetMs
	}
	return nil
}

// mergeIntervals returns the union of intervals in ascending order.
func mergeIntervals(intervals []Interval) []Interval {
	sorted := slices.SortedFunc(slices.Values(intervals), func(a, b Interval) int {
		return cmp.Compare(a.StartOffsetMs, b.StartOffsetMs)
	})
	var merged []Interval
	for _, interval := range sorted {
		lastIndex := len(merged) - 1
		if lastIndex >= 0 && interval.StartOffsetMs <= merged[lastIndex].EndOffsetMs {
			merged[lastIndex].EndOffsetMs = max(merged[lastIndex].EndOffsetMs, interval.EndOffsetMs)
		} else {
			merged = append(merged, interval)
		}
	}
	return merged
}
