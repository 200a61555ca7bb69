package track

import "sort"

// Track is a filtered recording.
type Track struct {
	// sections holds the points between excluded intervals.
	sections [][]point
	marks    []mark
	excluded []Interval
	// excludedTotalMs[i] is the total duration of excluded[:i].
	excludedTotalMs []int
}

// Analyze filters fixes, which must have passed Validate. Movement and time
// inside the excluded intervals (pauses, and blocks other than runs) count for
// nothing; the intervals may overlap and come in any order.
func Analyze(fixes Fixes, excluded []Interval) *Track {
	track := &Track{excluded: mergeIntervals(excluded), excludedTotalMs: []int{0}}
	for index, interval := range track.excluded {
		track.excludedTotalMs = append(track.excludedTotalMs, track.excludedTotalMs[index]+interval.EndOffsetMs-interval.StartOffsetMs)
	}

	var meter odometer
	for _, sectionFixes := range splitIntoSections(fixes, track.excluded) {
		filter := newOutlierFilter(len(sectionFixes))
		for _, next := range sectionFixes {
			filter.addFix(next)
		}
		for _, next := range filter.points {
			meter.addPoint(next)
		}
		track.sections = append(track.sections, filter.points)
	}
	meter.completeStep()
	track.marks = meter.marks
	return track
}

// splitIntoSections drops unusable fixes and groups the others by the
// excluded intervals between them. A fix on an interval's bound is kept.
func splitIntoSections(fixes Fixes, excluded []Interval) [][]fix {
	var sections [][]fix
	usable := make([]fix, 0, len(fixes.OffsetMs))
	sectionStart, previousOffsetMs := 0, -1
	closeSection := func() {
		if len(usable) > sectionStart {
			sections = append(sections, usable[sectionStart:])
			sectionStart = len(usable)
		}
	}

	for index, offsetMs := range fixes.OffsetMs {
		if offsetMs <= previousOffsetMs || !fixes.isAccurate(index, maxAccuracyM) {
			continue
		}
		previousOffsetMs = offsetMs
		for len(excluded) > 0 && offsetMs > excluded[0].StartOffsetMs && offsetMs >= excluded[0].EndOffsetMs {
			closeSection()
			excluded = excluded[1:]
		}
		if len(excluded) == 0 || offsetMs <= excluded[0].StartOffsetMs {
			usable = append(usable, fixes.getFix(index))
		}
	}
	closeSection()
	return sections
}

// DistanceM returns the total distance.
func (t *Track) DistanceM() float64 {
	if len(t.marks) == 0 {
		return 0
	}
	return t.marks[len(t.marks)-1].distanceM
}

// DistanceAt returns the distance in meters covered by offsetMs, interpolated
// between fixes.
func (t *Track) DistanceAt(offsetMs int) float64 {
	index := sort.Search(len(t.marks), func(i int) bool { return t.marks[i].offsetMs > offsetMs })
	switch index {
	case 0:
		return 0
	case len(t.marks):
		return t.DistanceM()
	}
	before, after := t.marks[index-1], t.marks[index]
	fraction := float64(offsetMs-before.offsetMs) / float64(after.offsetMs-before.offsetMs)
	return before.distanceM + (after.distanceM-before.distanceM)*fraction
}

// DistanceDuring returns the distance in meters covered within interval.
func (t *Track) DistanceDuring(interval Interval) float64 {
	return t.DistanceAt(interval.EndOffsetMs) - t.DistanceAt(interval.StartOffsetMs)
}

// getActiveSec converts an offset outside the excluded intervals to the time
// since the start without those intervals.
func (t *Track) getActiveSec(offsetMs int) float64 {
	count := sort.Search(len(t.excluded), func(i int) bool { return t.excluded[i].EndOffsetMs > offsetMs })
	return float64(offsetMs-t.excludedTotalMs[count]) / 1000
}
