package scenario

import (
	"math"
	"time"
)

const (
	speedMetersPerSecond = 12 / 3.6
	metersPerDegree      = 111_195
	noiseM               = 2
)

// Run is one lap of a circle at 12 km/h, with a fix a second and a little GPS noise.
type Run struct {
	// Latitude and Longitude are the start, which is the circle's southernmost point.
	Latitude  float64
	Longitude float64
	Duration  time.Duration
}

// BuildFixes returns the run as the contract's Fixes.
func (r Run) BuildFixes() map[string]any {
	var offsets, latitudes, longitudes, accuracies []any
	durationSec := int(r.Duration.Seconds())
	radiusM := speedMetersPerSecond * float64(durationSec) / (2 * math.Pi)
	for second := range durationSec + 1 {
		angle := 2 * math.Pi * float64(second) / float64(durationSec)
		northM := radiusM*(1-math.Cos(angle)) + noiseM*math.Sin(float64(second)/7)
		eastM := radiusM*math.Sin(angle) + noiseM*math.Sin(float64(second)/11)
		offsets = append(offsets, second*1000)
		latitudes = append(latitudes, roundCoordinate(r.Latitude+northM/metersPerDegree))
		longitudes = append(longitudes, roundCoordinate(r.Longitude+eastM/metersPerDegree/math.Cos(r.Latitude*math.Pi/180)))
		accuracies = append(accuracies, 4+float64(second%30)/10)
	}
	return map[string]any{"offsetMs": offsets, "latitude": latitudes, "longitude": longitudes, "accuracyM": accuracies}
}

// BuildUploadValues returns the values with which uploadWorkout stores the run as a free run.
func (r Run) BuildUploadValues() Values {
	return Values{
		"fixes": r.BuildFixes(), "elapsedMs": r.Duration.Milliseconds(),
		"sessionId": nil, "pauses": nil, "blocks": nil, "sets": nil, "health": nil,
	}
}

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*1e6) / 1e6
}
