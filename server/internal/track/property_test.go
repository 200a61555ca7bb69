package track

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"
	"pgregory.net/rapid"
)

func drawCoordinate(t *rapid.T) Coordinate {
	return Coordinate{rapid.Float64Range(1, 84).Draw(t, "latitude"), rapid.Float64Range(-180, 180).Draw(t, "longitude")}
}

// drawRun returns a noisy run of up to eight legs in any direction.
func drawRun(t *rapid.T) *fixBuilder {
	builder := newFixBuilder(drawCoordinate(t))
	for range rapid.IntRange(1, 8).Draw(t, "legCount") {
		velocity := vector{rapid.Float64Range(-4, 4).Draw(t, "eastMps"), rapid.Float64Range(-4, 4).Draw(t, "northMps")}
		builder.move(rapid.IntRange(1, 200).Draw(t, "durationSec"), velocity)
	}
	return builder.addNoise(rapid.Uint64().Draw(t, "seed"))
}

func TestStraightRunMeasuresExactlyAtAnySpeedAndLocation(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		speedKmh, durationSec := rapid.Float64Range(3, 25).Draw(t, "speedKmh"), rapid.IntRange(30, 900).Draw(t, "durationSec")

		track := newFixBuilder(drawCoordinate(t)).runNorth(durationSec, speedKmh).analyze()

		assert.InDelta(t, speedKmh/3.6*float64(durationSec), track.DistanceM(), roundingM)
	})
}

func TestDistanceNeverDecreases(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		track := drawRun(t).analyze()
		offsetMs := rapid.IntRange(0, 1_600_000).Draw(t, "offsetMs")

		assert.LessOrEqual(t, track.DistanceAt(offsetMs), track.DistanceAt(offsetMs+700))
	})
}

func TestSplitsAddUpToTheDistance(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		track := drawRun(t).analyze()
		totalM := 0.0
		for _, split := range track.Splits(400) {
			totalM += split.DistanceM
		}

		assert.InDelta(t, track.DistanceM(), totalM, distanceToleranceM)
	})
}

func TestNoSplitIsFasterThanTheBestEffort(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		track := drawRun(t).analyze()
		bestSec, _ := track.FindBestEffort(400)
		for _, split := range track.Splits(400) {
			if split.DistanceM == 400 {
				assert.LessOrEqual(t, bestSec, split.DurationSec+0.01)
			}
		}
	})
}

func TestRunningNeverExceedsTheSpeedLimit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		assert.False(t, drawRun(t).analyze().ExceedsSpeedLimit())
	})
}

func TestCellLocatorAgreesWithH3(t *testing.T) {
	pentagons, err := h3.Pentagons(CellResolution)
	require.NoError(t, err)
	rapid.Check(t, func(t *rapid.T) {
		builder := drawRun(t)
		if rapid.Bool().Draw(t, "startsInPentagon") {
			builder.origin = getCenter(t, rapid.SampledFrom(pentagons).Draw(t, "pentagon"))
		}
		fixes := builder.build()

		var locator cellLocator
		for index := range fixes.OffsetMs {
			coordinate := fixes.getFix(index).Coordinate
			require.Equal(t, getCell(t, coordinate), locator.findCell(coordinate))
		}
	})
}

// FuzzAnalyze reads four signed bytes a fix: elapsed time, two displacements
// and accuracy.
func FuzzAnalyze(f *testing.F) {
	f.Add(38.7, -9.1, 2000, 3000, []byte{4, 9, 9, 5, 4, 9, 9, 5, 4, 120, 9, 5, 0, 0, 0, 5, 200, 9, 9, 30, 90, 60, 9, 5})
	f.Add(89.9999, 179.9999, 0, 0, []byte{4, 127, 127, 0, 40, 127, 127, 0, 40, 128, 128, 0, 40, 1, 1, 0})
	f.Fuzz(func(t *testing.T, latitude, longitude float64, pauseStartMs, pauseEndMs int, steps []byte) {
		var fixes Fixes
		toSigned := func(value byte) int { return (int(value)+128)%256 - 128 }
		for offsetMs := 0; len(steps) >= 4; steps = steps[4:] {
			offsetMs += toSigned(steps[0]) * 250
			latitude = min(latitude+float64(toSigned(steps[1]))*1e-5, 90)
			longitude = wrapLongitude(longitude + float64(toSigned(steps[2]))*1e-5)
			fixes = Fixes{append(fixes.OffsetMs, offsetMs), append(fixes.Latitude, latitude), append(fixes.Longitude, longitude), append(fixes.AccuracyM, float64(toSigned(steps[3])))}
		}
		pauses := []Interval{{pauseStartMs, pauseEndMs}}
		if fixes.Validate() != nil || ValidatePauses(pauses) != nil {
			return
		}

		track := Analyze(fixes, pauses)

		require.False(t, math.IsNaN(track.DistanceM()+MeasureTimedRun(fixes, sixMinutesMs).DistanceM))
		for _, split := range track.Splits(100) {
			require.GreaterOrEqual(t, split.DurationSec, 0.0)
		}
		route, _ := track.Route().TrimEnds(20, track.CapturedCells())
		_, err := DecodeRoute(route.Encode())
		require.NoError(t, err)
	})
}
