package territory

import (
	"fmt"
	"math"

	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/track"
)

const (
	kmPerDegree = 111.32
	// cellAreaKm2 is the mean area of a cell. Each coarser resolution is 7 times larger.
	cellAreaKm2      = 0.1053
	childrenPerLevel = 7
	// maxAspectRatio keeps a thin viewport from selecting a fine resolution over a long distance.
	maxAspectRatio = 4
	maxMapLatitude = 85
	// rangeLevelCount is how many resolutions above the result the index ranges are taken.
	rangeLevelCount = 2

	bitsPerDigit = 3
)

// Bounds is a rectangle in degrees. West is greater than East across the antimeridian.
type Bounds struct {
	North, South, East, West float64
}

func (b Bounds) getKmPerLongitudeDegree() float64 {
	latitude := min(math.Abs(b.North+b.South)/2, maxMapLatitude)
	return kmPerDegree * math.Cos(latitude*math.Pi/180)
}

func (b Bounds) getAreaKm2() float64 {
	longitudeSpan := b.East - b.West
	if longitudeSpan < 0 {
		longitudeSpan += 360
	}
	widthKm := longitudeSpan * b.getKmPerLongitudeDegree()
	heightKm := (b.North - b.South) * kmPerDegree
	return max(widthKm, heightKm/maxAspectRatio) * max(heightKm, widthKm/maxAspectRatio)
}

func getHexagonAreaKm2(resolution int) float64 {
	return cellAreaKm2 * math.Pow(childrenPerLevel, float64(track.CellResolution-resolution))
}

// chooseResolution returns the finest resolution at which b spans at most maxCells hexagons.
func (b Bounds) chooseResolution(maxCells int) int {
	resolution := track.CellResolution
	for resolution > 0 && b.getAreaKm2() > float64(maxCells)*getHexagonAreaKm2(resolution) {
		resolution--
	}
	return resolution
}

// getIndexRanges returns inclusive ranges of cell indexes that cover every hexagon of the given
// resolution that touches b. The descendants of an H3 cell have contiguous indexes.
func (b Bounds) getIndexRanges(resolution int) (firstIndexes, lastIndexes []int64, err error) {
	// Descendants overhang their ancestor's outline, so the rectangle is padded by two hexagons.
	paddingKm := 2 * math.Sqrt(getHexagonAreaKm2(resolution))
	north := min(b.North+paddingKm/kmPerDegree, 90)
	south := max(b.South-paddingKm/kmPerDegree, -90)
	east := math.Remainder(b.East+paddingKm/b.getKmPerLongitudeDegree(), 360)
	west := math.Remainder(b.West-paddingKm/b.getKmPerLongitudeDegree(), 360)
	rectangle := h3.GeoPolygon{GeoLoop: h3.GeoLoop{
		{Lat: south, Lng: west}, {Lat: south, Lng: east}, {Lat: north, Lng: east}, {Lat: north, Lng: west},
	}}

	ancestorResolution := max(resolution-rangeLevelCount, 0)
	ancestors, err := h3.PolygonToCellsExperimental(rectangle, ancestorResolution, h3.ContainmentOverlappingBbox)
	if err != nil {
		return nil, nil, fmt.Errorf("cover viewport at resolution %d: %w", ancestorResolution, err)
	}
	for _, ancestor := range ancestors {
		firstCell, err := ancestor.CenterChild(track.CellResolution)
		if err != nil {
			return nil, nil, fmt.Errorf("get first descendant: %w", err)
		}
		firstIndexes = append(firstIndexes, int64(firstCell))
		lastIndexes = append(lastIndexes, int64(firstCell)|(1<<countDescendantBits(ancestorResolution)-1))
	}
	return firstIndexes, lastIndexes, nil
}

// countDescendantBits returns how many low bits of an index vary below an ancestor at resolution.
func countDescendantBits(resolution int) int {
	return bitsPerDigit * (h3.MaxResolution - resolution)
}
