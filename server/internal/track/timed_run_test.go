package track

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

const sixMinutesMs = 360_000

func TestTimedRunIsMeasuredAtTheDeadline(t *testing.T) {
	assert.InDelta(t, 1500, MeasureTimedRun(startTrack().runNorth(365, 15).build(), sixMinutesMs).DistanceM, roundingM)
}

func TestTimedRunIncludesBothEndsWhenFixesAreNotAligned(t *testing.T) {
	fixes := startTrack().runNorth(359, 15).build()
	for index := range fixes.OffsetMs {
		fixes.OffsetMs[index] += 400
	}

	assert.InDelta(t, 1500, MeasureTimedRun(fixes, sixMinutesMs).DistanceM, roundingM)
}

func TestTimedRunOnA400mTrackIsWithin1Percent(t *testing.T) {
	distanceM := MeasureTimedRun(startTrack().runLaps(360, 15).build(), sixMinutesMs).DistanceM

	assert.InEpsilon(t, 1500, distanceM, 0.01)
}

func TestNoisyTimedRunOnA400mTrackIsWithin2PercentAtTheMedian(t *testing.T) {
	var errorRatios []float64
	for seed := range uint64(100) {
		distanceM := MeasureTimedRun(startTrack().runLaps(360, 15).addNoise(seed).build(), sixMinutesMs).DistanceM
		errorRatios = append(errorRatios, math.Abs(distanceM/1500-1))
	}

	assert.Less(t, getMedian(errorRatios), 0.02)
}

func TestTimedRunNeeds80PercentOfFixesWithin20m(t *testing.T) {
	for badFixCount, expected := range map[int]bool{72: true, 73: false} {
		fixes := startTrack().runNorth(359, 15).build()
		copy(fixes.AccuracyM, slices.Repeat([]float64{20.1}, badFixCount))

		assert.Equal(t, expected, MeasureTimedRun(fixes, sixMinutesMs).HasGoodSignal, "badFixCount %d", badFixCount)
	}
}

func TestTimedRunCountsEachSecondOfAGapAsABadFix(t *testing.T) {
	testCases := map[string]struct {
		builder       *fixBuilder
		expectedRatio float64
	}{
		"60 s gap":     {startTrack().runNorth(100, 15).appendFix(60_000, vector{north: 250}).runNorth(200, 15), 302.0 / 362},
		"5 s gap":      {startTrack().runNorth(100, 15).appendFix(5000, vector{north: 21}).runNorth(255, 15), 1},
		"trailing gap": {startTrack().runNorth(180, 15), 181.0 / 361},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedRatio, MeasureTimedRun(testCase.builder.build(), sixMinutesMs).GoodFixRatio, 1e-9)
		})
	}
}

func TestTimedRunWithoutFixesHasNoSignal(t *testing.T) {
	assert.Equal(t, TimedRun{}, MeasureTimedRun(Fixes{}, sixMinutesMs))
}
