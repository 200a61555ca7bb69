package planner

import (
	"iter"
	"math"
	"math/bits"
)

const strengthSessionsPerWeek = 2

// weekdaySet has bit 0 for Monday to bit 6 for Sunday.
type weekdaySet uint8

const allWeekdays weekdaySet = 1<<daysPerWeek - 1

func newWeekdaySet(isoWeekdays ...int) weekdaySet {
	var set weekdaySet
	for _, weekday := range isoWeekdays {
		set |= 1 << (weekday - 1)
	}
	return set
}

func (s weekdaySet) contains(weekdayIndex int) bool { return s&(1<<weekdayIndex) != 0 }
func (s weekdaySet) countDays() int                 { return bits.OnesCount8(uint8(s)) }

// countDaysBefore returns the number of members that precede weekdayIndex.
func (s weekdaySet) countDaysBefore(weekdayIndex int) int {
	return (s & (1<<weekdayIndex - 1)).countDays()
}

// shift moves every day later by dayCount, from Sunday on to Monday.
func (s weekdaySet) shift(dayCount int) weekdaySet {
	return (s<<dayCount | s>>(daysPerWeek-dayCount)) & allWeekdays
}

// countGaps returns how many days of other follow a day of s by exactly dayCount.
func (s weekdaySet) countGaps(dayCount int, other weekdaySet) int {
	return (s.shift(dayCount) & other).countDays()
}

// listSubsets yields the subsets of at most maxCount days.
func (s weekdaySet) listSubsets(maxCount int) iter.Seq[weekdaySet] {
	return func(yield func(weekdaySet) bool) {
		for subset := weekdaySet(0); ; subset = (subset - s) & s {
			if subset.countDays() <= maxCount && !yield(subset) || subset == s {
				return
			}
		}
	}
}

// layout assigns the sessions of a normal week to weekdays. It is cyclic, so
// its spacing also holds from one week to the next.
type layout struct {
	chosen   weekdaySet
	runs     weekdaySet
	long     weekdaySet // Empty in equal weeks.
	quality  weekdaySet
	strength weekdaySet
}

// chooseLayout returns the best-scoring layout in which hard days are apart and
// no strength session precedes one.
func chooseLayout(p profile, weeklyRunSec int) layout {
	candidate := layout{chosen: newWeekdaySet(p.TrainingWeekdays...)}
	longRunDay := newWeekdaySet(p.LongRunWeekday)
	if !p.hasEqualWeeks(weeklyRunSec) {
		candidate.long = longRunDay
	}
	runCount, qualityCount := p.countRuns(weeklyRunSec), p.countQualitySessions(weeklyRunSec)

	best, bestScore := candidate, math.MinInt
	for candidate.runs = range candidate.chosen.listSubsets(runCount) {
		if candidate.runs.countDays() < runCount || candidate.runs&longRunDay == 0 {
			continue
		}
		for candidate.quality = range (candidate.runs &^ candidate.long).listSubsets(qualityCount) {
			hard := candidate.getHardDays()
			if hard.countGaps(1, hard) > 0 {
				continue
			}
			for candidate.strength = range candidate.chosen.listSubsets(strengthSessionsPerWeek) {
				if candidate.strength.countGaps(1, hard|candidate.strength) > 0 {
					continue
				}
				if score := candidate.calculateScore(); score > bestScore {
					best, bestScore = candidate, score
				}
			}
		}
	}
	return best
}

func (l layout) getHardDays() weekdaySet { return l.long | l.quality }

// getRecoveryDays returns the runs that follow a hard day in weeks of four or more runs.
func (l layout) getRecoveryDays() weekdaySet {
	if l.runs.countDays() == minRunCount {
		return 0
	}
	return l.getHardDays().shift(1) & l.runs
}

// calculateScore ranks layouts by the sessions they hold, then by how evenly
// they spread the load.
func (l layout) calculateScore() int {
	hard := l.getHardDays()
	score := 1000*l.quality.countDays() + 300*l.strength.countDays()
	score -= 40 * (l.strength & l.long).countDays()
	score -= 20 * l.runs.countGaps(1, l.runs)
	score -= 10 * l.runs.countGaps(1, l.long)
	score -= 6 * hard.countGaps(2, hard)
	score -= 4 * (l.strength & l.quality).countDays()
	score -= 3 * l.long.countGaps(1, l.strength)
	score -= 2 * l.strength.countGaps(2, l.strength)
	// One strength session extends a run and the other uses a spare day, if there is one.
	if l.strength&l.runs != 0 {
		score += 8
	}
	if l.strength&^l.runs != 0 {
		score += 6
	}
	return score
}

// chooseOptionalDays returns up to maxCount days of candidates that have no
// session, chosen days first. Two rest days remain, or one if every extra day is a chosen day.
func (l layout) chooseOptionalDays(candidates weekdaySet, maxCount int) weekdaySet {
	busy := l.runs | l.strength
	var best weekdaySet
	bestScore := math.MinInt
	for days := range (candidates &^ busy).listSubsets(maxCount) {
		active := busy | days
		if days&^l.chosen != 0 && active.countDays() > daysPerWeek-2 {
			continue
		}
		score := 100*days.countDays() + 20*(days&l.chosen).countDays() - active.countGaps(2, active&active.shift(1)) - days.countGaps(1, l.long)
		if score > bestScore {
			best, bestScore = days, score
		}
	}
	return best
}
