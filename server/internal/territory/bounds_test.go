package territory

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"
	"pgregory.net/rapid"

	"stridehold/server/internal/track"
)

func TestIndexRangesCoverEveryPointOfTheViewport(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		south, west := rapid.Float64Range(-84, 84).Draw(t, "south"), rapid.Float64Range(-180, 180).Draw(t, "west")
		height, width := rapid.Float64Range(0, 0.8).Draw(t, "height"), rapid.Float64Range(0, 0.8).Draw(t, "width")
		bounds := Bounds{South: south, West: west, North: south + height, East: math.Remainder(west+width, 360)}
		point := h3.NewLatLng(
			south+height*rapid.Float64Range(0, 1).Draw(t, "latitudeShare"),
			west+width*rapid.Float64Range(0, 1).Draw(t, "longitudeShare"))
		cell, err := point.Cell(track.CellResolution)
		require.NoError(t, err)

		firstIndexes, lastIndexes, err := bounds.getIndexRanges(bounds.chooseResolution(DefaultMaxCells))

		require.NoError(t, err)
		matchCount := 0
		for position := range firstIndexes {
			if int64(cell) >= firstIndexes[position] && int64(cell) <= lastIndexes[position] {
				matchCount++
			}
		}
		require.Equal(t, 1, matchCount)
	})
}

func TestThinViewportGetsACoarseResolution(t *testing.T) {
	bounds := Bounds{North: 0.0001, South: 0, West: -20, East: 20}

	require.Equal(t, 4, bounds.chooseResolution(DefaultMaxCells))
}
