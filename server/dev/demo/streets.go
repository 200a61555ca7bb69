package demo

import (
	"math"
	"math/rand/v2"

	"stridehold/server/internal/track"
)

// The invented street plan, which must equal the one in the app's dev/standIns/streetGrid.js.
const (
	originLatitude  = 38.7369
	originLongitude = -9.1427
	rotationRadians = 17 * math.Pi / 180
	blockSizeM      = 150
	metersPerDegree = 111_320
)

const (
	minHalfPerimeter = 6
	maxHalfPerimeter = 22
	fixIntervalSec   = 3
	fixAccuracyM     = 6
)

// corner is a street intersection, or an offset between two, in blocks.
type corner struct{ column, row int }

func (c corner) toCoordinate() track.Coordinate {
	sine, cosine := math.Sincos(rotationRadians)
	eastM := blockSizeM * (float64(c.column)*cosine - float64(c.row)*sine)
	northM := blockSizeM * (float64(c.column)*sine + float64(c.row)*cosine)
	return track.Coordinate{
		Latitude:  originLatitude + northM/metersPerDegree,
		Longitude: originLongitude + eastM/(metersPerDegree*math.Cos(originLatitude*math.Pi/180)),
	}
}

// buildLoop returns a loop from home into the quadrant direction: a rectangle with its far corner
// cut in. distanceM is about a whole number of its laps.
func buildLoop(home, direction corner, distanceM float64, random *rand.Rand) track.Route {
	halfPerimeters := distanceM / blockSizeM / 2
	lapCount := max(math.Ceil(halfPerimeters/maxHalfPerimeter), 1)
	halfPerimeter := max(int(halfPerimeters/lapCount), minHalfPerimeter)
	width := halfPerimeter/3 + random.IntN(halfPerimeter/3+1)
	height := halfPerimeter - width
	cutColumn, cutRow := width-1-random.IntN(width/2), height-1-random.IntN(height/2)

	var loop track.Route
	for _, offset := range []corner{{0, 0}, {width, 0}, {width, cutRow}, {cutColumn, cutRow}, {cutColumn, height}, {0, height}, {0, 0}} {
		loop = append(loop, corner{home.column + offset.column*direction.column, home.row + offset.row*direction.row}.toCoordinate())
	}
	return loop
}

// recording follows a route and records fixes. At the route's end it starts again from the first
// vertex, so only a loop may be followed beyond its length.
type recording struct {
	route      track.Route
	fixes      track.Fixes
	elapsedSec int
	distanceM  float64
}

func newRecording(route track.Route) *recording {
	started := &recording{route: route}
	started.addFix()
	return started
}

// advance moves on at speedKmh, which may be 0.
func (r *recording) advance(durationSec int, speedKmh float64) {
	for remainingSec := durationSec; remainingSec > 0; remainingSec -= fixIntervalSec {
		stepSec := min(remainingSec, fixIntervalSec)
		r.elapsedSec += stepSec
		r.distanceM += speedKmh / 3.6 * float64(stepSec)
		r.addFix()
	}
}

func (r *recording) addFix() {
	position := r.getPosition()
	r.fixes.OffsetMs = append(r.fixes.OffsetMs, r.elapsedSec*1000)
	r.fixes.Latitude = append(r.fixes.Latitude, position.Latitude)
	r.fixes.Longitude = append(r.fixes.Longitude, position.Longitude)
	r.fixes.AccuracyM = append(r.fixes.AccuracyM, fixAccuracyM)
}

func (r *recording) getPosition() track.Coordinate {
	remainingM := r.distanceM
	for index := 0; ; index = (index + 1) % (len(r.route) - 1) {
		from, to := r.route[index], r.route[index+1]
		lengthM := track.GetDistanceM(from, to)
		if remainingM < lengthM {
			fraction := remainingM / lengthM
			return track.Coordinate{
				Latitude:  from.Latitude + fraction*(to.Latitude-from.Latitude),
				Longitude: from.Longitude + fraction*(to.Longitude-from.Longitude),
			}
		}
		remainingM -= lengthM
	}
}
