package track

import (
	"fmt"
	"slices"

	"github.com/twpayne/go-polyline"
	"github.com/uber/h3-go/v4"
)

const minRouteSpacingM = 10

// Route is the line of a track, without times.
type Route []Coordinate

// Route returns the track's line, with vertices at least 10 m apart except
// for the last. It is empty if the track has no distance.
func (t *Track) Route() Route {
	if t.DistanceM() == 0 {
		return nil
	}
	route := Route{t.marks[0].Coordinate}
	for index, current := range t.marks {
		spacingM := GetDistanceM(route[len(route)-1], current.Coordinate)
		if spacingM >= minRouteSpacingM || (index == len(t.marks)-1 && spacingM > 0) {
			route = append(route, current.Coordinate)
		}
	}
	return route
}

// Encode returns the route as an encoded polyline with five decimals.
func (r Route) Encode() string {
	pairs := make([][]float64, len(r))
	for index, coordinate := range r {
		pairs[index] = []float64{coordinate.Latitude, coordinate.Longitude}
	}
	return string(polyline.EncodeCoords(pairs))
}

// DecodeRoute is the inverse of Route.Encode.
func DecodeRoute(encoded string) (Route, error) {
	pairs, _, err := polyline.DecodeCoords([]byte(encoded))
	if err != nil {
		return nil, fmt.Errorf("decode polyline: %w", err)
	}
	route := make(Route, len(pairs))
	for index, pair := range pairs {
		route[index] = Coordinate{pair[0], pair[1]}
	}
	return route, nil
}

// TrimEnds returns the route without its first and last trimM, and cells
// without those that the removed parts touch. Both results are empty if
// nothing of the route remains.
func (r Route) TrimEnds(trimM float64, cells []h3.Cell) (Route, []h3.Cell) {
	head, remainder := r.splitAt(trimM)
	slices.Reverse(remainder)
	tail, middle := remainder.splitAt(trimM)
	if len(middle) == 0 {
		return nil, nil
	}
	slices.Reverse(middle)

	isHidden := map[h3.Cell]bool{}
	head.markCells(isHidden)
	tail.markCells(isHidden)
	return middle, slices.DeleteFunc(slices.Clone(cells), func(cell h3.Cell) bool { return isHidden[cell] })
}

// splitAt returns copies of the parts before and after distanceM along the route.
func (r Route) splitAt(distanceM float64) (before, after Route) {
	for index := 1; index < len(r); index++ {
		segmentM := GetDistanceM(r[index-1], r[index])
		if segmentM > distanceM {
			cut := Route{interpolateCoordinate(r[index-1], r[index], distanceM/segmentM)}
			return slices.Concat(r[:index], cut), slices.Concat(cut, r[index:])
		}
		distanceM -= segmentM
	}
	return slices.Clone(r), nil
}

// markCells adds every cell that the route touches to cellSet.
func (r Route) markCells(cellSet map[h3.Cell]bool) {
	var locator cellLocator
	for index := 1; index < len(r); index++ {
		pieceCount := countPieces(GetDistanceM(r[index-1], r[index]))
		for piece := 0.0; piece <= pieceCount; piece++ {
			cellSet[locator.findCell(interpolateCoordinate(r[index-1], r[index], piece/pieceCount))] = true
		}
	}
}
