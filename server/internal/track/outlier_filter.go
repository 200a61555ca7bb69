package track

const (
	minFixIntervalMs = 500

	// A fix is accepted within gateRadiusM + gateGrowthMps × elapsed seconds +
	// gateNoiseFactor × noise of its predicted position.
	gateRadiusM     = 15
	gateGrowthMps   = 3
	gateNoiseFactor = 2

	// Velocity predicts no further than maxPredictionSec. Without a prediction,
	// any movement up to maxSprintSpeedMps is accepted.
	maxPredictionSec  = 10
	maxSprintSpeedMps = 12

	// Rejected fixes that persist this long are real movement, not outliers.
	confirmationSec      = 5
	confirmationFixCount = 3

	initialNoiseM    = 2
	noiseSampleCount = 20
)

// point is a fix that passed the outlier filter.
type point struct {
	fix
	// isConnected is false after a pause or a jump: the runner did not cover
	// the segment from the previous point.
	isConnected bool
	// noiseM is the moving average of the prediction error.
	noiseM float64
}

// outlierFilter drops fixes far from the position that the last velocity
// predicts. It buffers them first, so that sustained fast movement and a
// permanent jump of the position pass after confirmationSec.
type outlierFilter struct {
	points      []point
	rejected    []fix
	velocity    vector
	hasVelocity bool
	noiseM      float64
}

func newOutlierFilter(capacity int) *outlierFilter {
	return &outlierFilter{points: make([]point, 0, capacity), noiseM: initialNoiseM}
}

func (f *outlierFilter) addFix(next fix) {
	if len(f.points) == 0 {
		f.points = append(f.points, point{next, false, f.noiseM})
		return
	}
	last := f.points[len(f.points)-1].fix
	successor, latest := next, last
	if len(f.rejected) > 0 {
		successor, latest = f.rejected[0], f.rejected[len(f.rejected)-1]
	}
	if next.offsetMs-latest.offsetMs < minFixIntervalMs {
		return
	}

	elapsedSec := getElapsedSec(last, next)
	displacement := getDisplacement(last.Coordinate, next.Coordinate)
	if f.hasVelocity && elapsedSec <= maxPredictionSec {
		errorM := displacement.subtract(f.velocity.scale(elapsedSec)).length()
		if errorM > gateRadiusM+gateGrowthMps*elapsedSec+gateNoiseFactor*f.noiseM {
			f.rejectFix(next)
			return
		}
		f.noiseM += (errorM/max(elapsedSec, 1) - f.noiseM) / noiseSampleCount
	} else if displacement.length() > gateRadiusM+maxSprintSpeedMps*getElapsedSec(last, successor) {
		// The limit does not grow while fixes are rejected, or it would soon
		// connect the track to an outlier that was accepted as its first point.
		f.rejectFix(next)
		return
	}

	f.rejected = nil
	f.velocity, f.hasVelocity = displacement.scale(1/elapsedSec), true
	f.points = append(f.points, point{next, true, f.noiseM})
}

func (f *outlierFilter) rejectFix(next fix) {
	f.rejected = append(f.rejected, next)
	first := f.rejected[0]
	spanSec := getElapsedSec(first, next)
	if len(f.rejected) < confirmationFixCount || spanSec < confirmationSec {
		return
	}

	last := f.points[len(f.points)-1].fix
	f.velocity, f.hasVelocity = getDisplacement(first.Coordinate, next.Coordinate).scale(1/spanSec), true
	reachM := gateRadiusM + max(maxSprintSpeedMps, f.velocity.length())*getElapsedSec(last, first)
	f.points = append(f.points, point{first, GetDistanceM(last.Coordinate, first.Coordinate) <= reachM, f.noiseM})

	remaining := f.rejected[1:]
	f.rejected = nil
	for _, buffered := range remaining {
		f.addFix(buffered)
	}
}
