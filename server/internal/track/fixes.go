// Package track turns raw GPS fixes into distance, splits, cells and a route.
//
// It has no database, clock or HTTP dependency. The outlier filter, the
// odometer and the cell dwell have twins in the app's src/recording;
// testdata/vectors.jsonl pins both implementations to the same results.
package track

import (
	"fmt"
	"math"
)

// Limits of one recording.
const (
	MaxFixCount   = 100_000
	MaxPauseCount = 10_000
	MaxOffsetMs   = 24 * 60 * 60 * 1000
)

const maxAccuracyM = 25

// Fixes holds a recording as parallel arrays. OffsetMs counts from the start
// of the recording and includes pauses.
type Fixes struct {
	OffsetMs  []int
	Latitude  []float64
	Longitude []float64
	AccuracyM []float64
}

// ValidationError names the request field that is invalid and the reason.
type ValidationError struct {
	Field  string
	Reason string
}

func (e *ValidationError) Error() string {
	return e.Field + " " + e.Reason
}

// Validate returns a *ValidationError if the arrays are malformed or exceed a
// limit. Fixes that a receiver can produce (inaccurate, out of order, dated
// before the start) are valid input: Analyze drops them.
func (f Fixes) Validate() error {
	count := len(f.OffsetMs)
	if count > MaxFixCount {
		return &ValidationError{"fixes", fmt.Sprintf("must hold at most %d fixes", MaxFixCount)}
	}
	if len(f.Latitude) != count || len(f.Longitude) != count || len(f.AccuracyM) != count {
		return &ValidationError{"fixes", "must hold offsetMs, latitude, longitude and accuracyM arrays of equal length"}
	}
	for index := range count {
		switch {
		case f.OffsetMs[index] < -MaxOffsetMs || f.OffsetMs[index] > MaxOffsetMs:
			return newElementError("offsetMs", index, "within 24 hours of the start")
		case !isWithinMagnitude(f.Latitude[index], 90):
			return newElementError("latitude", index, "between -90 and 90")
		case !isWithinMagnitude(f.Longitude[index], 180):
			return newElementError("longitude", index, "between -180 and 180")
		case !isWithinMagnitude(f.AccuracyM[index], math.MaxFloat64):
			return newElementError("accuracyM", index, "a finite number")
		}
	}
	return nil
}

func newElementError(arrayName string, index int, expectation string) error {
	return &ValidationError{"fixes." + arrayName, fmt.Sprintf("must be %s at index %d", expectation, index)}
}

// isWithinMagnitude is false for NaN.
func isWithinMagnitude(value, limit float64) bool {
	return math.Abs(value) <= limit
}

// fix is one timed position.
type fix struct {
	Coordinate
	offsetMs int
}

func (f Fixes) getFix(index int) fix {
	return fix{Coordinate{f.Latitude[index], f.Longitude[index]}, f.OffsetMs[index]}
}

// isAccurate reports whether the fix at index has a position within limitM.
// Receivers report (0, 0) or a negative accuracy when they have no position.
func (f Fixes) isAccurate(index int, limitM float64) bool {
	hasPosition := f.Latitude[index] != 0 || f.Longitude[index] != 0
	return hasPosition && f.AccuracyM[index] >= 0 && f.AccuracyM[index] <= limitM
}

func getElapsedSec(from, to fix) float64 {
	return float64(to.offsetMs-from.offsetMs) / 1000
}
