package track

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"
)

// The example of Google's polyline documentation.
const examplePolyline = "_p~iF~ps|U_ulLnnqC_mqNvxq`@"

var exampleRoute = Route{{38.5, -120.2}, {40.7, -120.95}, {43.252, -126.453}}

func TestRouteEncodesAsAPolyline(t *testing.T) {
	assert.Equal(t, examplePolyline, exampleRoute.Encode())
}

func TestDecodeRouteReadsAPolyline(t *testing.T) {
	route, err := DecodeRoute(examplePolyline)

	require.NoError(t, err)
	require.Len(t, route, 3)
	assert.InDelta(t, 0, GetDistanceM(exampleRoute[2], route[2]), 0.01)
}

func TestRouteSpansTheWholeTrack(t *testing.T) {
	route := startTrack().runNorth(301, 12).analyze().Route()

	assert.Equal(t, testOrigin, route[0])
	assert.InDelta(t, 1003.3, GetDistanceM(testOrigin, route[len(route)-1]), roundingM)
}

func TestTrimEndsCutsBothEnds(t *testing.T) {
	trimmed, _ := startTrack().runNorth(600, 12).analyze().Route().TrimEnds(300, nil)

	assert.InDelta(t, 300, GetDistanceM(testOrigin, trimmed[0]), roundingM)
	assert.InDelta(t, 1700, GetDistanceM(testOrigin, trimmed[len(trimmed)-1]), roundingM)
}

func TestTrimEndsHidesTheCellsOfBothEnds(t *testing.T) {
	getCellAt := func(northM float64) h3.Cell {
		return getCell(t, Coordinate{testOrigin.Latitude + northM/metersPerDegree, testOrigin.Longitude})
	}
	cells := []h3.Cell{getCellAt(0), getCellAt(299), getCellAt(1000), getCellAt(1701), getCellAt(2000)}

	_, visibleCells := startTrack().runNorth(600, 12).analyze().Route().TrimEnds(300, cells)

	assert.Equal(t, []h3.Cell{getCellAt(1000)}, visibleCells)
}

func TestTrimEndsLeavesNothingOfAShortRoute(t *testing.T) {
	track := startTrack().runNorth(150, 12).analyze()

	trimmed, visibleCells := track.Route().TrimEnds(300, track.CapturedCells())

	assert.Empty(t, trimmed)
	assert.Empty(t, visibleCells)
}
