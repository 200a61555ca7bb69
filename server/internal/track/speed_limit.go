package track

const (
	speedLimitMps      = 30 / 3.6
	speedWindowMs      = 10_000
	maxOverLimitTimeMs = 60_000
)

// ExceedsSpeedLimit reports whether the speed over a 10 s displacement stays
// above 30 km/h for more than 60 s. A pause does not restart the 60 s.
func (t *Track) ExceedsSpeedLimit() bool {
	overLimitTimeMs := 0
	for _, points := range t.sections {
		windowStart := 0
		for index := 1; index < len(points); index++ {
			current := points[index]
			for current.offsetMs-points[windowStart+1].offsetMs >= speedWindowMs {
				windowStart++
			}
			origin := points[windowStart]
			if GetDistanceM(origin.Coordinate, current.Coordinate) <= speedLimitMps*getElapsedSec(origin.fix, current.fix) {
				overLimitTimeMs = 0
				continue
			}
			overLimitTimeMs += current.offsetMs - points[index-1].offsetMs
			if overLimitTimeMs > maxOverLimitTimeMs {
				return true
			}
		}
	}
	return false
}
