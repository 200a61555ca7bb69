package planner

import (
	"math"
	"slices"
	"time"
)

const (
	weeksPerMonth         = 4
	recoveryWeekIndex     = 3
	defaultLongRunPercent = 40
	// longRunPercentPerRun is how much each run beyond three lowers the long run's share.
	longRunPercentPerRun = 4
	// Before a race, the long run gains longRunRampPercent of the required run a
	// week, up to peakLongRunPercent of it.
	longRunRampPercent = 3
	peakLongRunPercent = 108

	recoveryRunWeight = 16
	easyRunWeight     = 20
	qualityRunWeight  = 23
)

var weekPercents = [weeksPerMonth]int{100, 105, peakWeekPercent, 85}

// weekMinutes has a week's run durations by weekday index.
type weekMinutes [daysPerWeek]int

func (w weekMinutes) sum() int {
	total := 0
	for _, minutes := range w {
		total += minutes
	}
	return total
}

// calculateWeekTargetMin returns the volume of a plan week before reductions.
// It rounds the running total, so that four weeks add up to four times the volume.
func (g *generator) calculateWeekTargetMin(weekIndex int) int {
	weeklyRunMin := float64(g.weeklyRunSec) / secPerMin
	if g.hasEqualWeeks(g.weeklyRunSec) {
		runMin := weeklyRunMin / minRunCount
		return minRunCount * (roundToInt(runMin*float64(weekIndex+1)) - roundToInt(runMin*float64(weekIndex)))
	}
	if weekIndex >= weeksPerMonth {
		return roundToInt(weeklyRunMin)
	}
	precedingPercent := 0
	for _, percent := range weekPercents[:weekIndex] {
		precedingPercent += percent
	}
	endPercent := precedingPercent + weekPercents[weekIndex]
	return roundToInt(weeklyRunMin*float64(endPercent)/100) - roundToInt(weeklyRunMin*float64(precedingPercent)/100)
}

// calculateLongRunPercent returns the long run's share of the week that
// contains date. It falls as runs are added, and rises towards the run that the
// race requires in the last weeks before the taper.
func (g *generator) calculateLongRunPercent(date time.Time) float64 {
	percent := float64(defaultLongRunPercent - longRunPercentPerRun*(g.layout.runs.countDays()-minRunCount))
	weeksToTaper := g.countWeeksToTaper(date)
	switch {
	case g.input.isRaceImminent:
		weeksToTaper = 0
	case !g.isRaceScheduled || g.RaceDate.Before(date) || weeksToTaper < 0:
		return percent
	}
	rampMin := float64(g.calculateRequiredLongRunMin()*(peakLongRunPercent-longRunRampPercent*weeksToTaper)) / 100
	rampPercent := 100 * rampMin * secPerMin / float64(g.weeklyRunSec)
	return min(max(percent, rampPercent), float64(g.longRunPercent))
}

// sizeWeek divides totalMin among the layout's runs, none longer than the
// week's cap. The result is short of totalMin if the caps leave no room.
func (g *generator) sizeWeek(totalMin int, planned planWeek, hasLongRun bool) weekMinutes {
	capMin := planned.capMin
	weights := g.weighRuns(totalMin)
	longIndex := g.LongRunWeekday - 1
	if !hasLongRun || g.layout.long == 0 || totalMin < minRunCount*minRunMin {
		return distributeMinutes(totalMin, weights, min(capMin, maxOrdinaryRunMin))
	}

	weights[longIndex] = 0
	ordinaryFloorMin := distributeMinutes(0, weights, minRunMin).sum()
	longMin := max(minRunMin, min(planned.calculateLongRunMin(totalMin), capMin, totalMin-ordinaryFloorMin))
	week := distributeMinutes(totalMin-longMin, weights, min(longMin, maxOrdinaryRunMin))
	// What the other runs cannot hold goes to the long run, up to its largest share.
	week[longIndex] = max(longMin, min(totalMin-week.sum(), capMin, applyPercent(totalMin, g.longRunPercent)))
	return week
}

// sizeRun returns one day's run under its load, or 0 if a reduced week drops it.
func (g *generator) sizeRun(load dayLoad, week planWeek, weekdayIndex int) int {
	if !load.isReduced {
		return week.minutes[weekdayIndex]
	}
	// Dropping one run must not make another the week's longest.
	return min(g.sizeWeek(load.weekMin, week, load.allowsLongRun)[weekdayIndex], slices.Max(week.minutes[:]))
}

// sumWeekMin returns a plan week's volume after the reductions of its days.
func (g *generator) sumWeekMin(week planWeek) int {
	totalMin := 0
	for dayIndex := range daysPerWeek {
		date := addDays(week.startDate, dayIndex)
		if weekdayIndex := getWeekdayIndex(date); g.layout.runs.contains(weekdayIndex) {
			totalMin += g.sizeRun(g.calculateLoad(date, week), week, weekdayIndex)
		}
	}
	return totalMin
}

// weighRuns returns each run's relative duration. It drops the least important
// runs while totalMin cannot give each the minimum duration.
func (g *generator) weighRuns(totalMin int) [daysPerWeek]int {
	var weights [daysPerWeek]int
	var runIndexes []int
	for index := range weights {
		switch {
		case !g.layout.runs.contains(index):
			continue
		case g.layout.long == 0:
			weights[index] = easyRunWeight
		case g.layout.getHardDays().contains(index):
			weights[index] = qualityRunWeight
		case g.layout.getRecoveryDays().contains(index):
			weights[index] = recoveryRunWeight
		default:
			weights[index] = easyRunWeight
		}
		runIndexes = append(runIndexes, index)
	}

	slices.SortStableFunc(runIndexes, func(a, b int) int { return weights[b] - weights[a] })
	runCount := min(len(runIndexes), max(1, roundToInt(float64(totalMin)/minRunMin)))
	for _, index := range runIndexes[runCount:] {
		weights[index] = 0
	}
	return weights
}

// distributeMinutes gives each weighted day the minimum run, then each further
// minute to the day that is furthest below its share and below capMin.
func distributeMinutes(totalMin int, weights [daysPerWeek]int, capMin int) weekMinutes {
	var week weekMinutes
	for index, weight := range weights {
		if weight > 0 {
			week[index] = minRunMin
		}
	}
	for range totalMin - week.sum() {
		lowestIndex, lowestShare := 0, math.Inf(1)
		for index, minutes := range week {
			if share := float64(minutes) / float64(weights[index]); minutes > 0 && minutes < capMin && share < lowestShare {
				lowestIndex, lowestShare = index, share
			}
		}
		if math.IsInf(lowestShare, 1) {
			break
		}
		week[lowestIndex]++
	}
	return week
}
