package track

const (
	// The step length is stepNoiseFactor × noise: long steps keep jitter out of
	// a noisy track, and short steps follow the corners of a clean one.
	stepNoiseFactor = 10
	minStepM        = 5
	maxStepM        = 40

	// A runner who completes no step in stationaryTimeoutSec is standing still.
	stationaryTimeoutSec = 30
)

// mark is the cumulative distance at a point.
type mark struct {
	fix
	distanceM float64
}

// odometer sums straight steps between points.
type odometer struct {
	marks    []mark
	latest   fix
	isMoving bool
}

func (o *odometer) addPoint(next point) {
	if !next.isConnected {
		o.completeStep()
		o.latest = next.fix
		o.addMark(0)
		return
	}

	o.latest = next.fix
	anchor := o.marks[len(o.marks)-1]
	stepM := GetDistanceM(anchor.Coordinate, next.Coordinate)
	switch {
	case stepM >= min(max(stepNoiseFactor*next.noiseM, minStepM), maxStepM):
		o.addMark(stepM)
		o.isMoving = true
	case getElapsedSec(anchor.fix, next.fix) >= stationaryTimeoutSec:
		o.completeStep()
	}
}

// completeStep ends the partial step. Its length counts only after movement,
// so a track measures to its last fix and drift at a standstill adds nothing.
func (o *odometer) completeStep() {
	if len(o.marks) == 0 {
		return
	}
	if anchor := o.marks[len(o.marks)-1]; anchor.offsetMs < o.latest.offsetMs {
		stepM := 0.0
		if o.isMoving {
			stepM = GetDistanceM(anchor.Coordinate, o.latest.Coordinate)
		}
		o.addMark(stepM)
	}
	o.isMoving = false
}

func (o *odometer) addMark(stepM float64) {
	distanceM := stepM
	if len(o.marks) > 0 {
		distanceM += o.marks[len(o.marks)-1].distanceM
	}
	o.marks = append(o.marks, mark{o.latest, distanceM})
}
