package planner

import "slices"

// qualityLimit is the longest bout, longest recovery and total work of a session.
type qualityLimit struct{ boutSec, recoverySec, workSec int }

// qualityZone has one limit for each MAS tier: below 12, below 15 and above.
type qualityZone struct {
	effort      Effort
	purpose     ReasonCode
	weekPercent int
	limits      [3]qualityLimit
}

var qualityZones = map[SessionType]qualityZone{
	TypeTempo:     {EffortTempo, ReasonTempo, 15, [3]qualityLimit{{600, 120, 1200}, {900, 180, 1800}, {1200, 180, 2400}}},
	TypeThreshold: {EffortThreshold, ReasonThreshold, 10, [3]qualityLimit{{180, 60, 720}, {300, 90, 1200}, {480, 120, 1800}}},
	TypeIntervals: {EffortIntervals, ReasonIntervals, 8, [3]qualityLimit{{30, 30, 480}, {180, 120, 900}, {180, 120, 1080}}},
}

func findMasTier(masKmh float64) int {
	switch {
	case masKmh < 12:
		return 0
	case masKmh < 15:
		return 1
	default:
		return 2
	}
}

// workoutFormat describes bouts as multiples of a unit, so that one format
// scales from a first month to a peak week.
type workoutFormat struct {
	format Format
	// shape is repeated from minSets to maxSets times.
	shape            []int
	minSets, maxSets int
	unitsSec         []int // Longest first.
	// recoveryPercent is the recovery relative to the bout, within the zone's limit.
	recoveryPercent int
}

var workoutFormats = map[SessionType][]workoutFormat{
	TypeTempo: {
		{FormatTempoRepeats, []int{1}, 2, 3, []int{1200, 900, 720, 600, 480, 420, 360, 300, 240}, 25},
		{FormatSteadyTempo, []int{1}, 1, 1, []int{1200, 1080, 900, 720, 600, 480}, 0},
		{FormatTempoLadder, []int{3, 2, 1}, 1, 1, []int{360, 300, 240, 180, 120}, 25},
		{FormatTempoWaves, []int{1}, 3, 8, []int{300, 240, 180}, 20},
	},
	TypeThreshold: {
		{FormatCruiseIntervals, []int{1}, 3, 6, []int{480, 420, 360, 300, 240, 180}, 30},
		{FormatThresholdLadder, []int{3, 2, 1}, 1, 2, []int{150, 120, 90, 60}, 40},
		{FormatShortCruise, []int{1}, 3, 12, []int{120, 90}, 35},
		{FormatThresholdPyramid, []int{1, 2, 3, 2, 1}, 1, 1, []int{150, 120, 90, 60}, 40},
	},
	TypeIntervals: {
		{FormatLongIntervals, []int{1}, 3, 6, []int{180, 150, 120}, 70},
		{FormatThirtyThirty, []int{1}, 6, 20, []int{30}, 100},
		{FormatIntervalPyramid, []int{1, 2, 3, 2, 1}, 1, 2, []int{60, 45, 30}, 100},
		{FormatMinuteRepeats, []int{1}, 5, 12, []int{60}, 100},
		{FormatFartlek, []int{2, 1}, 3, 8, []int{60, 45, 15}, 100},
		{FormatPickups, []int{1}, 6, 15, []int{20}, 150},
	},
	TypeLong: {
		{FormatLongTempo, []int{1}, 2, 3, []int{1200, 900, 720, 600, 480, 360, 300}, 30},
		{FormatLongFastFinish, []int{1}, 1, 1, []int{1200, 900, 720, 600, 480, 300}, 0},
	},
}

// bout is one effort and the recovery after it, which is 0 for the last.
type bout struct{ workSec, recoverySec int }

// fitBouts returns the version of the format with the most work within limit
// and availableSec, or nil if even the smallest is too much. It prefers longer
// bouts unless shorter ones add a tenth of work.
func (f workoutFormat) fitBouts(limit qualityLimit, availableSec int) []bout {
	shapeSum := 0
	for _, multiple := range f.shape {
		shapeSum += multiple
	}
	var best []bout
	bestWorkSec := 0
	for _, unitSec := range f.unitsSec {
		if unitSec*slices.Max(f.shape) > limit.boutSec {
			continue
		}
		for setCount := min(f.maxSets, limit.workSec/(unitSec*shapeSum)); setCount >= f.minSets; setCount-- {
			workSec := setCount * unitSec * shapeSum
			if workSec*10 <= bestWorkSec*11 {
				break
			}
			if bouts := f.expandBouts(unitSec, setCount, limit.recoverySec); sumBoutsSec(bouts) <= availableSec {
				best, bestWorkSec = bouts, workSec
			}
		}
	}
	return best
}

func (f workoutFormat) expandBouts(unitSec, setCount, maxRecoverySec int) []bout {
	const recoveryStepSec = 15
	bouts := make([]bout, 0, setCount*len(f.shape))
	for _, multiple := range slices.Repeat(f.shape, setCount) {
		workSec := multiple * unitSec
		stepCount := roundToInt(float64(applyPercent(workSec, f.recoveryPercent)) / recoveryStepSec)
		bouts = append(bouts, bout{workSec, min(max(stepCount, 2)*recoveryStepSec, maxRecoverySec)})
	}
	bouts[len(bouts)-1].recoverySec = 0
	return bouts
}

func sumBoutsSec(bouts []bout) int {
	totalSec := 0
	for _, b := range bouts {
		totalSec += b.workSec + b.recoverySec
	}
	return totalSec
}

// selectIntensity returns the range of % of MAS for one bout of a session type.
func selectIntensity(sessionType SessionType, masTier, workSec int) (minPctMas, maxPctMas int) {
	switch {
	case sessionType == TypeLong || (sessionType == TypeTempo && masTier == 0):
		return 80, 80
	case sessionType == TypeTempo:
		return 80, 85
	case sessionType == TypeThreshold:
		return 90, 90
	case masTier > 0 && workSec <= 30:
		return 110, 110
	case masTier > 0 && workSec <= 60:
		return 105, 105
	default:
		return 100, 100
	}
}
