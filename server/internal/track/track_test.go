package track

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

// roundingM is the error that six-decimal coordinates can cause.
const roundingM = 0.3

func TestCleanStraightTrackMeasuresExactly(t *testing.T) {
	testCases := map[string]struct {
		builder   *fixBuilder
		expectedM float64
	}{
		"steady run":              {startTrack().runNorth(360, 15), 1500},
		"slow walk":               {startTrack().runEast(600, 1.8), 300},
		"changing speed":          {startTrack().runNorth(60, 18).runNorth(90, 6).runNorth(60, 18), 750},
		"stops at both ends":      {startTrack().standStill(10).runNorth(300, 12).standStill(100), 1000},
		"signal gap":              {startTrack().runNorth(100, 18).appendFix(60_000, vector{north: 300}).runNorth(40, 18), 1000},
		"across the antimeridian": {newFixBuilder(Coordinate{-16.8, 179.995}).runEast(300, 12), 1000},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedM, testCase.builder.analyze().DistanceM(), roundingM)
		})
	}
}

func TestTrackWithoutFixesHasNoResults(t *testing.T) {
	track := Analyze(Fixes{}, []Interval{{0, 1000}})

	assert.Zero(t, track.DistanceM())
	assert.Zero(t, track.DistanceAt(1000))
	assert.Empty(t, track.Splits(1000))
	assert.Empty(t, track.CapturedCells())
	assert.Empty(t, track.Route())
	assert.False(t, track.ExceedsSpeedLimit())
}

func TestUnusableFixesAreDropped(t *testing.T) {
	// Each case also moves fix 100 by 11 m, which the outlier filter accepts.
	testCases := map[string]func(*Fixes){
		"accuracy above 25 m":   func(f *Fixes) { f.AccuracyM[100] = 25.1 },
		"negative accuracy":     func(f *Fixes) { f.AccuracyM[100] = -1 },
		"dated before start":    func(f *Fixes) { f.OffsetMs[100] = -1 },
		"out of order":          func(f *Fixes) { f.OffsetMs[100] = 50_000 },
		"latitude, longitude 0": func(f *Fixes) { f.Latitude[100], f.Longitude[100] = 0, 0 },
	}
	for name, mutate := range testCases {
		t.Run(name, func(t *testing.T) {
			fixes := startTrack().runNorth(300, 12).displaceEast(100, 100, 11).build()
			mutate(&fixes)

			assert.InDelta(t, 1000, Analyze(fixes, nil).DistanceM(), roundingM)
		})
	}
}

func TestOutliersAddNoDistance(t *testing.T) {
	testCases := map[string]struct {
		firstIndex, lastIndex int
		toleranceM            float64
	}{
		"one fix":          {100, 100, roundingM},
		"a burst of four":  {100, 103, roundingM},
		"the first fix":    {0, 0, 4},
		"the last fix":     {300, 300, 4},
		"a permanent jump": {100, 300, 4},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			track := startTrack().runNorth(300, 12).displaceEast(testCase.firstIndex, testCase.lastIndex, 80).analyze()

			assert.InDelta(t, 1000, track.DistanceM(), testCase.toleranceM)
		})
	}
}

func TestSustainedFastMovementIsKept(t *testing.T) {
	track := startTrack().runNorth(60, 12).runNorth(120, 108).runNorth(60, 12).analyze()

	assert.InDelta(t, 200+3600+200, track.DistanceM(), roundingM)
}

func TestStandingStillWithNoiseAddsNoDistanceAtTheMedian(t *testing.T) {
	var distancesM []float64
	for seed := range uint64(100) {
		distancesM = append(distancesM, startTrack().standStill(300).addNoise(seed).analyze().DistanceM())
	}

	assert.Zero(t, getMedian(distancesM))
}

func TestMovementWhileExcludedCountsForNothing(t *testing.T) {
	testCases := map[string][]Interval{
		"one interval":             {{60_000, 180_000}},
		"overlapping and unsorted": {{100_000, 180_000}, {60_000, 120_000}},
	}
	for name, excluded := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, 600, startTrack().runNorth(300, 12).analyze(excluded...).DistanceM(), roundingM)
		})
	}
}

func TestPauseWithoutFixesIsNotBridged(t *testing.T) {
	track := startTrack().runNorth(60, 12).appendFix(300_000, vector{north: 900}).runNorth(60, 12).analyze(Interval{60_000, 360_000})

	assert.InDelta(t, 400, track.DistanceM(), roundingM)
}

func TestDistanceAtInterpolatesBetweenFixes(t *testing.T) {
	assert.InDelta(t, 502.5, startTrack().runNorth(200, 18).analyze().DistanceAt(100_500), roundingM)
}

func TestDistanceDuringMeasuresOneBlock(t *testing.T) {
	track := startTrack().runNorth(120, 9).runNorth(60, 18).runNorth(120, 9).analyze()

	assert.InDelta(t, 300, track.DistanceDuring(Interval{120_000, 180_000}), 3)
}

func TestSpeedLimit(t *testing.T) {
	testCases := map[string]struct {
		track    *Track
		expected bool
	}{
		"2 min at 40 km/h":         {startTrack().runNorth(120, 12).runNorth(120, 40).runNorth(120, 12).analyze(), true},
		"61 s at 31 km/h":          {startTrack().runNorth(61, 31).analyze(), true},
		"60 s at 31 km/h":          {startTrack().runNorth(60, 31).analyze(), false},
		"10 min at 29 km/h":        {startTrack().runNorth(600, 29).analyze(), false},
		"a motorway":               {startTrack().runNorth(90, 130).analyze(), true},
		"two separate 50 s bursts": {startTrack().runNorth(50, 40).runNorth(30, 12).runNorth(50, 40).analyze(), false},
		"a permanent 2 km jump":    {startTrack().runNorth(300, 12).displaceEast(100, 300, 2000).analyze(), false},
		"a drive while paused":     {startTrack().runNorth(60, 12).runNorth(120, 40).runNorth(60, 12).analyze(Interval{60_000, 180_000}), false},
		"a drive split by a pause": {startTrack().runNorth(100, 40).analyze(Interval{50_000, 52_000}), true},
		"a drive without signal":   {startTrack().runNorth(60, 12).appendFix(120_000, vector{north: 1333}).runNorth(60, 12).analyze(), true},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.track.ExceedsSpeedLimit())
		})
	}
}

func getMedian(values []float64) float64 {
	return slices.Sorted(slices.Values(values))[len(values)/2]
}
