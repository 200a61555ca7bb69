package track

import (
	"math"

	"github.com/uber/h3-go/v4"
)

const (
	captureTimeMs    = 30_000
	captureDistanceM = 100

	// A segment adds no dwell across a gap or at a vehicle's speed.
	maxDwellGapMs    = 30_000
	maxDwellSpeedMps = 20

	// Segments are cut into pieces, each credited to the cell of its midpoint.
	maxPieceLengthM = 5
)

type dwell struct {
	timeMs     float64
	distanceM  float64
	isCaptured bool
}

// CapturedCells returns the cells in which the track spends at least 30 s or
// 100 m in total, in the order in which they reach that threshold. It does not
// apply the speed limit.
func (t *Track) CapturedCells() []h3.Cell {
	var captured []h3.Cell
	var locator cellLocator
	dwellByCell := map[h3.Cell]dwell{}

	for _, points := range t.sections {
		for index := 1; index < len(points); index++ {
			from, to := points[index-1], points[index]
			elapsedMs := to.offsetMs - from.offsetMs
			lengthM := GetDistanceM(from.Coordinate, to.Coordinate)
			if !to.isConnected || elapsedMs > maxDwellGapMs || lengthM > maxDwellSpeedMps*getElapsedSec(from.fix, to.fix) {
				continue
			}
			pieceCount := countPieces(lengthM)
			for piece := 0.5; piece < pieceCount; piece++ {
				cell := locator.findCell(interpolateCoordinate(from.Coordinate, to.Coordinate, piece/pieceCount))
				total := dwellByCell[cell]
				if total.isCaptured {
					continue
				}
				total.timeMs += float64(elapsedMs) / pieceCount
				total.distanceM += lengthM / pieceCount
				total.isCaptured = total.timeMs >= captureTimeMs || total.distanceM >= captureDistanceM
				dwellByCell[cell] = total
				if total.isCaptured {
					captured = append(captured, cell)
				}
			}
		}
	}
	return captured
}

func countPieces(lengthM float64) float64 {
	return max(math.Ceil(lengthM/maxPieceLengthM), 1)
}
