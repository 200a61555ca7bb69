package planner

import "slices"

const (
	weeksPerMonth     = 4
	recoveryWeekIndex = 3
	// longRunPercentPerRun is how much each run beyond three lowers the long run's share.
	longRunPercentPerRun = 4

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

// calculateLongRunMin returns the long run of a week of totalMin before any
// cap. Its share falls as runs are added, unless the race needs it.
func (g *generator) calculateLongRunMin(totalMin int) int {
	percent := float64(g.longRunPercent - longRunPercentPerRun*(g.layout.runs.countDays()-minRunCount))
	if g.isRaceScheduled && g.RaceDate.After(g.input.StartDate) {
		// The second-highest week reaches the required run, so that the race follows at least two.
		weekMin := float64(g.weeklyRunSec) / secPerMin * float64(weekPercents[1]) / 100
		requiredPercent := 100 * float64(g.calculateRequiredLongRunMin()) / weekMin
		percent = min(max(percent, requiredPercent), float64(g.longRunPercent))
	}
	return roundToInt(float64(totalMin) * percent / 100)
}

// sizeWeek divides totalMin among the layout's runs, none longer than capMin.
// The result is short of totalMin if the caps leave no room.
func (g *generator) sizeWeek(totalMin, capMin int, hasLongRun bool) weekMinutes {
	weights := g.weighRuns(totalMin)
	longIndex := g.LongRunWeekday - 1
	if !hasLongRun || g.layout.long == 0 || totalMin < minRunCount*minRunMin {
		return distributeMinutes(totalMin, weights, min(capMin, maxOrdinaryRunMin))
	}

	weights[longIndex] = 0
	ordinaryFloorMin := distributeMinutes(0, weights, minRunMin).sum()
	longMin := max(minRunMin, min(g.calculateLongRunMin(totalMin), capMin, totalMin-ordinaryFloorMin))
	week := distributeMinutes(totalMin-longMin, weights, min(longMin, maxOrdinaryRunMin))
	// What the other runs cannot hold goes to the long run, up to its largest share.
	week[longIndex] = max(longMin, min(totalMin-week.sum(), capMin, applyPercent(totalMin, g.longRunPercent)))
	return week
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
		lowest := -1
		for index, weight := range weights {
			if weight > 0 && week[index] < capMin && (lowest < 0 || week[index]*weights[lowest] < week[lowest]*weight) {
				lowest = index
			}
		}
		if lowest < 0 {
			break
		}
		week[lowest]++
	}
	return week
}
