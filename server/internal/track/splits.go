package track

import (
	"math"
	"sort"
)

// distanceToleranceM absorbs the rounding of coordinates: a track that shows
// as 5,000 m has five full splits and a 5 km effort.
const distanceToleranceM = 0.5

// Split is one kilometer or mile of a track, or the remainder after the last.
type Split struct {
	DistanceM float64
	// DurationSec leaves out the excluded intervals.
	DurationSec float64
	// Interval locates the split in the recording, excluded time included.
	Interval Interval
}

// Splits divides the track into parts of lengthM, which must be positive. The
// last part may be shorter.
func (t *Track) Splits(lengthM float64) []Split {
	var splits []Split
	for startM := 0.0; startM < t.DistanceM()-distanceToleranceM; startM += lengthM {
		splitM := lengthM
		if remainingM := t.DistanceM() - startM; remainingM < lengthM-distanceToleranceM {
			splitM = remainingM
		}
		interval := Interval{t.findOffsetMs(startM), t.findOffsetMs(startM + splitM)}
		splits = append(splits, Split{splitM, t.getActiveSec(interval.EndOffsetMs) - t.getActiveSec(interval.StartOffsetMs), interval})
	}
	return splits
}

// FindBestEffort returns the shortest time in which the track covers
// distanceM. isFound is false if the track is shorter than distanceM.
func (t *Track) FindBestEffort(distanceM float64) (durationSec float64, isFound bool) {
	durationSec = math.Inf(1)
	// Distance is piecewise linear in time, so the best window starts or ends
	// on a mark.
	for _, current := range t.marks {
		activeSec := t.getActiveSec(current.offsetMs)
		if current.distanceM+distanceM <= t.DistanceM()+distanceToleranceM {
			durationSec = min(durationSec, t.getActiveSec(t.findOffsetMs(current.distanceM+distanceM))-activeSec)
		}
		if current.distanceM >= distanceM {
			durationSec = min(durationSec, activeSec-t.getActiveSec(t.findOffsetMs(current.distanceM-distanceM)))
		}
	}
	if math.IsInf(durationSec, 1) {
		return 0, false
	}
	return durationSec, true
}

// findOffsetMs returns the first offset at which the track reaches distanceM,
// or its total distance if that is less.
func (t *Track) findOffsetMs(distanceM float64) int {
	distanceM = min(distanceM, t.DistanceM())
	index := sort.Search(len(t.marks), func(i int) bool { return t.marks[i].distanceM >= distanceM })
	if index == 0 {
		return t.marks[0].offsetMs
	}
	before, after := t.marks[index-1], t.marks[index]
	fraction := (distanceM - before.distanceM) / (after.distanceM - before.distanceM)
	return before.offsetMs + int(math.Round(float64(after.offsetMs-before.offsetMs)*fraction))
}
