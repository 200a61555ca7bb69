package track

import (
	"fmt"

	"github.com/uber/h3-go/v4"
)

// CellResolution is the H3 resolution of territory cells.
const CellResolution = 9

const (
	// edgeMarginM exceeds the error of treating a cell as a planar polygon up
	// to maxPlanarLatitude.
	edgeMarginM       = 0.5
	maxPlanarLatitude = 80
)

// cellLocator finds the cells of consecutive coordinates. It calls H3, a cgo
// call, only when a coordinate is not clearly inside the previous cell.
type cellLocator struct {
	cell   h3.Cell
	origin Coordinate
	// vertices is the counterclockwise boundary of cell, relative to origin.
	vertices []vector
}

func (l *cellLocator) findCell(coordinate Coordinate) h3.Cell {
	if l.isInsideCell(coordinate) {
		return l.cell
	}
	cell, err := h3.LatLngToCell(h3.NewLatLng(coordinate.Latitude, coordinate.Longitude), CellResolution)
	if err != nil {
		panic(fmt.Errorf("find the cell of a validated coordinate: %w", err))
	}
	if cell != l.cell {
		l.loadBoundary(cell, coordinate)
	}
	return cell
}

func (l *cellLocator) loadBoundary(cell h3.Cell, origin Coordinate) {
	boundary, err := cell.Boundary()
	if err != nil {
		panic(fmt.Errorf("get the boundary of a cell that H3 returned: %w", err))
	}
	l.cell, l.origin, l.vertices = cell, origin, l.vertices[:0]
	for _, vertex := range boundary {
		l.vertices = append(l.vertices, getDisplacement(origin, Coordinate{vertex.Lat, vertex.Lng}))
	}
}

func (l *cellLocator) isInsideCell(coordinate Coordinate) bool {
	if len(l.vertices) == 0 || !isWithinMagnitude(coordinate.Latitude, maxPlanarLatitude) {
		return false
	}
	position := getDisplacement(l.origin, coordinate)
	previous := l.vertices[len(l.vertices)-1]
	for _, vertex := range l.vertices {
		edge, offset := vertex.subtract(previous), position.subtract(previous)
		if edge.east*offset.north-edge.north*offset.east < edgeMarginM*edge.length() {
			return false
		}
		previous = vertex
	}
	return true
}
