package track

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSplitsEndWithTheRemainder(t *testing.T) {
	splits := startTrack().runNorth(300, 12).runNorth(240, 15).runNorth(60, 18).analyze().Splits(1000)

	require.Len(t, splits, 3)
	for index, expected := range []Split{{DistanceM: 1000, DurationSec: 300}, {DistanceM: 1000, DurationSec: 240}, {DistanceM: 300, DurationSec: 60}} {
		assert.InDelta(t, expected.DistanceM, splits[index].DistanceM, roundingM)
		assert.InDelta(t, expected.DurationSec, splits[index].DurationSec, 0.5)
	}
}

func TestTrackOfWholeKilometersHasNoRemainder(t *testing.T) {
	splits := startTrack().runNorth(600, 12).analyze().Splits(1000)

	require.Len(t, splits, 2)
	assert.InDelta(t, 1000, splits[1].DistanceM, 0)
}

func TestSplitDurationLeavesOutPauses(t *testing.T) {
	splits := startTrack().runNorth(150, 12).standStill(200).runNorth(150, 12).analyze(Interval{150_000, 350_000}).Splits(1000)

	require.Len(t, splits, 1)
	assert.InDelta(t, 300, splits[0].DurationSec, 0.5)
	assert.InDelta(t, 500_000, splits[0].Interval.EndOffsetMs, 500)
}

func TestBestEffortFindsTheFastestPart(t *testing.T) {
	durationSec, isFound := startTrack().runNorth(100, 9).runNorth(200, 18).runNorth(400, 9).analyze().FindBestEffort(1000)

	require.True(t, isFound)
	assert.InDelta(t, 200, durationSec, 1)
}

func TestBestEffortCoversATrackOfExactlyThatDistance(t *testing.T) {
	durationSec, isFound := startTrack().runNorth(1500, 12).analyze().FindBestEffort(5000)

	require.True(t, isFound)
	assert.InDelta(t, 1500, durationSec, 0.5)
}

func TestShorterTrackHasNoBestEffort(t *testing.T) {
	_, isFound := startTrack().runNorth(299, 12).analyze().FindBestEffort(1000)

	assert.False(t, isFound)
}
