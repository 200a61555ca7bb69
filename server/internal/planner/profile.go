package planner

import (
	"math"
	"time"
)

const (
	minWeeklyRunMin   = 60
	entryWeeklyRunMin = 90
	// minVariedWeeklyRunMin is the volume from which weeks vary and hold a long run.
	minVariedWeeklyRunMin = 120
	peakWeekPercent       = 110

	minRunCount = 3
	maxRunCount = 6
	minRunMin   = 20
	// maxOrdinaryRunMin caps every run except the long run.
	maxOrdinaryRunMin = 90
)

// volumeRule is a goal's limits.
type volumeRule struct {
	ceilingMin     int
	longRunPercent int // 0 for plans without a long run.
	longestRunMin  int
}

var (
	foundationVolumeRule = volumeRule{ceilingMin: 180, longestRunMin: 60}
	fitnessVolumeRule    = volumeRule{ceilingMin: 270, longRunPercent: 40, longestRunMin: 90}
	raceVolumeRules      = map[Distance]volumeRule{
		Distance5K:  {ceilingMin: 360, longRunPercent: 40, longestRunMin: 90},
		Distance10K: {ceilingMin: 420, longRunPercent: 40, longestRunMin: 105},
		Distance21K: {ceilingMin: 480, longRunPercent: 45, longestRunMin: 135},
		Distance42K: {ceilingMin: 540, longRunPercent: 50, longestRunMin: 180},
	}
)

// profile is a runner with the caps of screening, age and experience applied.
type profile struct {
	Runner
	volumeRule
	goal      Goal
	distance  Distance
	masKmh    float64
	isRunWalk bool
}

// newProfile resolves the runner for a month that starts on startDate.
func newProfile(runner Runner, history []Record, startDate time.Time) profile {
	p := profile{
		Runner:   runner,
		goal:     runner.ResolveGoal(),
		distance: runner.ResolveDistance(),
		masKmh:   runner.resolveMasKmh(),
	}
	p.isRunWalk = !runner.CanTakeTest() || (p.isBeginner() && !hasFinishedRunWalk(history, startDate))

	switch {
	case p.isFoundation():
		p.volumeRule = foundationVolumeRule
	case p.goal == GoalFitness:
		p.volumeRule = fitnessVolumeRule
	default:
		p.volumeRule = raceVolumeRules[p.distance]
	}
	switch {
	case p.AgeYears <= 14:
		p.longestRunMin = min(p.longestRunMin, 60)
	case p.AgeYears < adultAgeYears:
		p.longestRunMin = min(p.longestRunMin, 90)
	case p.AgeYears >= seniorAgeYears:
		p.ceilingMin = min(p.ceilingMin, 330)
	}
	return p
}

func (p profile) isBeginner() bool {
	return p.masKmh == 0 || (p.ReportedLongestRunSec < minRunMin*secPerMin && p.masKmh < 12)
}

func (p profile) isFoundation() bool {
	return p.isRunWalk || p.goal == GoalHealth
}

func (p profile) hasEqualWeeks(weeklyRunSec int) bool {
	return p.isFoundation() || weeklyRunSec < minVariedWeeklyRunMin*secPerMin
}

// calculateCeilingSec returns the highest weekly volume for this runner.
func (p profile) calculateCeilingSec() int {
	ceilingMin := float64(p.ceilingMin)
	if p.masKmh > 0 {
		ceilingMin = min(ceilingMin, 30*p.masKmh)
	}
	if !p.isFoundation() {
		ceilingMin = min(ceilingMin, p.calculateCapacityMin(len(p.TrainingWeekdays)))
	}
	return int(math.Floor(ceilingMin * secPerMin))
}

// calculateCapacityMin returns the highest volume whose peak week fits runCount runs.
func (p profile) calculateCapacityMin(runCount int) float64 {
	ordinaryMin := float64((runCount - 1) * min(p.longestRunMin, maxOrdinaryRunMin))
	weekMin := min(ordinaryMin+float64(p.longestRunMin), ordinaryMin*100/float64(100-p.longRunPercent))
	return weekMin * 100 / peakWeekPercent
}

func (p profile) clampVolume(weeklyRunSec int) int {
	return max(minWeeklyRunMin*secPerMin, min(weeklyRunSec, p.calculateCeilingSec()))
}

// countRuns returns the runs a week. It adds a chosen day where the caps on a
// single run could not hold the volume otherwise.
func (p profile) countRuns(weeklyRunSec int) int {
	if p.hasEqualWeeks(weeklyRunSec) {
		return minRunCount
	}
	weeklyRunMin := float64(weeklyRunSec) / secPerMin
	runCount := minRunCount
	for _, thresholdMin := range []float64{180, 300, 450} {
		if weeklyRunMin >= thresholdMin {
			runCount++
		}
	}
	for runCount < maxRunCount && p.calculateCapacityMin(runCount) < weeklyRunMin {
		runCount++
	}
	return min(runCount, len(p.TrainingWeekdays))
}

// countQualitySessions returns the most quality sessions a week.
func (p profile) countQualitySessions(weeklyRunSec int) int {
	if p.isFoundation() || p.masKmh < minPacedRunMasKmh || weeklyRunSec < entryWeeklyRunMin*secPerMin {
		return 0
	}
	isRobust := p.AgeYears >= adultAgeYears && p.AgeYears < seniorAgeYears && p.calculateBMI() < obeseBMI
	if p.goal == GoalPerformance && isRobust && p.masKmh >= 12 && weeklyRunSec >= 240*secPerMin {
		return 2
	}
	return 1
}

// calculateRequiredLongRunMin returns the long run that must precede the race.
func (p profile) calculateRequiredLongRunMin() int {
	rule := raceRules[p.distance]
	if rule.requiredLongRunM == 0 {
		return rule.requiredLongRunMin
	}
	speedKmh := max(p.masKmh*easyMidPctMas/100, jogSpeedKmh)
	requiredMin := int(math.Ceil(rule.requiredLongRunM / 1000 / speedKmh * 60))
	return min(requiredMin, raceVolumeRules[p.distance].longestRunMin, max(p.longestRunMin, maxOrdinaryRunMin))
}
