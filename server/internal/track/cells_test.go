package track

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"
)

func getCell(t require.TestingT, coordinate Coordinate) h3.Cell {
	cell, err := h3.LatLngToCell(h3.NewLatLng(coordinate.Latitude, coordinate.Longitude), CellResolution)
	require.NoError(t, err)
	return cell
}

func getCenter(t require.TestingT, cell h3.Cell) Coordinate {
	center, err := cell.LatLng()
	require.NoError(t, err)
	return Coordinate{center.Lat, center.Lng}
}

func TestCaptureThreshold(t *testing.T) {
	cell := getCell(t, testOrigin)
	startAtCenter := func() *fixBuilder { return newFixBuilder(getCenter(t, cell)) }
	testCases := map[string]struct {
		track      *Track
		isCaptured bool
	}{
		"30 s":                   {startAtCenter().standStill(30).analyze(), true},
		"29 s":                   {startAtCenter().standStill(29).analyze(), false},
		"105 m in 21 s":          {startAtCenter().runNorth(21, 18).analyze(), true},
		"95 m in 19 s":           {startAtCenter().runNorth(19, 18).analyze(), false},
		"two visits of 15 s":     {startAtCenter().standStill(60).analyze(Interval{15_000, 45_000}), true},
		"a pause":                {startAtCenter().standStill(60).analyze(Interval{10_000, 50_000}), false},
		"a gap of 30 s":          {startAtCenter().appendFix(30_000, vector{}).analyze(), true},
		"a gap of more than 30s": {startAtCenter().appendFix(30_001, vector{}).analyze(), false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			var expected []h3.Cell
			if testCase.isCaptured {
				expected = []h3.Cell{cell}
			}
			assert.Equal(t, expected, testCase.track.CapturedCells())
		})
	}
}

func TestRunThroughCellCentersCapturesThemInOrder(t *testing.T) {
	pentagons, err := h3.Pentagons(CellResolution)
	require.NoError(t, err)
	testCases := map[string]h3.Cell{
		"a hexagon":        getCell(t, testOrigin),
		"a pentagon":       pentagons[3],
		"the antimeridian": getCell(t, Coordinate{-16.8, 180}),
	}
	for name, middle := range testCases {
		t.Run(name, func(t *testing.T) {
			ring, err := middle.GridRing(1)
			require.NoError(t, err)
			expected := []h3.Cell{ring[0], middle, ring[3]}
			builder := newFixBuilder(getCenter(t, ring[0]))
			for index := range 2 {
				builder.move(100, getDisplacement(getCenter(t, expected[index]), getCenter(t, expected[index+1])).scale(0.01))
			}

			assert.Equal(t, expected, builder.analyze().CapturedCells())
		})
	}
}
