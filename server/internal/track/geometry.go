package track

import "math"

const (
	earthRadiusM     = 6_371_008.8
	radiansPerDegree = math.Pi / 180
	metersPerDegree  = earthRadiusM * radiansPerDegree
)

// Coordinate is a WGS 84 position in degrees.
type Coordinate struct {
	Latitude  float64
	Longitude float64
}

// vector is a displacement in meters, or a velocity in meters per second.
type vector struct {
	east  float64
	north float64
}

func (v vector) length() float64 {
	return math.Sqrt(v.east*v.east + v.north*v.north)
}

func (v vector) scale(factor float64) vector {
	return vector{v.east * factor, v.north * factor}
}

func (v vector) subtract(other vector) vector {
	return vector{v.east - other.east, v.north - other.north}
}

// getDisplacement uses the equirectangular projection, which differs from the
// great-circle distance by less than 0.01 % over 10 km outside polar regions.
func getDisplacement(from, to Coordinate) vector {
	meanLatitude := (from.Latitude + to.Latitude) / 2
	return vector{
		east:  wrapLongitude(to.Longitude-from.Longitude) * metersPerDegree * math.Cos(meanLatitude*radiansPerDegree),
		north: (to.Latitude - from.Latitude) * metersPerDegree,
	}
}

// GetDistanceM returns the distance between two nearby coordinates.
func GetDistanceM(from, to Coordinate) float64 {
	return getDisplacement(from, to).length()
}

func interpolateCoordinate(from, to Coordinate, fraction float64) Coordinate {
	return Coordinate{
		Latitude:  from.Latitude + (to.Latitude-from.Latitude)*fraction,
		Longitude: wrapLongitude(from.Longitude + wrapLongitude(to.Longitude-from.Longitude)*fraction),
	}
}

// wrapLongitude maps degrees in [-360, 360] to [-180, 180].
func wrapLongitude(degrees float64) float64 {
	switch {
	case degrees > 180:
		return degrees - 360
	case degrees < -180:
		return degrees + 360
	}
	return degrees
}
