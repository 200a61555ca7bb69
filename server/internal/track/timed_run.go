package track

const (
	goodAccuracyM   = 20
	minGoodFixRatio = 0.8
	maxFixGapMs     = 5000

	// Fixes are not aligned with the start and the deadline, so each end of a
	// timed run is extended by up to maxExtrapolationMs at the adjacent speed.
	maxExtrapolationMs    = 2000
	extrapolationWindowMs = 5000
)

// TimedRun is the measurement of a fitness test.
type TimedRun struct {
	// DistanceM is interpolated at exactly the deadline.
	DistanceM float64
	// GoodFixRatio is the share of fixes accurate to 20 m. Each second of a gap
	// above 5 s counts as one bad fix.
	GoodFixRatio float64
	// HasGoodSignal is true if GoodFixRatio is at least 80 %.
	HasGoodSignal bool
	// ExceedsSpeedLimit is the result of Track.ExceedsSpeedLimit.
	ExceedsSpeedLimit bool
}

// MeasureTimedRun measures the first durationMs of fixes, which must have
// passed Validate.
func MeasureTimedRun(fixes Fixes, durationMs int) TimedRun {
	track := Analyze(fixes, nil)
	ratio := getGoodFixRatio(fixes, durationMs)
	return TimedRun{
		DistanceM:         track.DistanceAt(durationMs) + track.extrapolateEnds(durationMs),
		GoodFixRatio:      ratio,
		HasGoodSignal:     ratio >= minGoodFixRatio,
		ExceedsSpeedLimit: track.ExceedsSpeedLimit(),
	}
}

// extrapolateEnds returns the meters covered before the first fix and between
// the last fix and durationMs.
func (t *Track) extrapolateEnds(durationMs int) float64 {
	if len(t.marks) == 0 {
		return 0
	}
	firstMs, lastMs := t.marks[0].offsetMs, t.marks[len(t.marks)-1].offsetMs
	leadMs := min(firstMs, maxExtrapolationMs)
	tailMs := min(max(durationMs-lastMs, 0), maxExtrapolationMs)
	firstWindowM := t.DistanceDuring(Interval{firstMs, firstMs + extrapolationWindowMs})
	lastWindowM := t.DistanceDuring(Interval{lastMs - extrapolationWindowMs, lastMs})
	return (firstWindowM*float64(leadMs) + lastWindowM*float64(tailMs)) / extrapolationWindowMs
}

func getGoodFixRatio(fixes Fixes, durationMs int) float64 {
	goodCount, badCount, previousOffsetMs := 0, 0, 0
	countGap := func(offsetMs int) {
		if gapMs := offsetMs - previousOffsetMs; gapMs > maxFixGapMs {
			badCount += gapMs / 1000
		}
		previousOffsetMs = offsetMs
	}
	for index, offsetMs := range fixes.OffsetMs {
		if offsetMs < previousOffsetMs || offsetMs > durationMs {
			continue
		}
		countGap(offsetMs)
		if fixes.isAccurate(index, goodAccuracyM) {
			goodCount++
		} else {
			badCount++
		}
	}
	countGap(durationMs)
	return float64(goodCount) / float64(max(goodCount+badCount, 1))
}
