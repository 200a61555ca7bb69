package planner

type raceRule struct {
	distanceM float64
	// taperPercents are the weekly volumes before the race, in percent of the
	// peak week. The last one is the week that ends on race day.
	taperPercents []int
	peakWeeks     int
	buildWeeks    int

	minPreparationWeeks int
	// A long run of requiredLongRunM, or else of requiredLongRunMin, precedes the race.
	requiredLongRunM   float64
	requiredLongRunMin int
}

var raceRules = map[Distance]raceRule{
	Distance5K: {
		distanceM: 5000, taperPercents: []int{55}, peakWeeks: 3, buildWeeks: 5,
		minPreparationWeeks: 8, requiredLongRunMin: 30,
	},
	Distance10K: {
		distanceM: 10000, taperPercents: []int{55}, peakWeeks: 3, buildWeeks: 5,
		minPreparationWeeks: 8, requiredLongRunM: 8000,
	},
	Distance21K: {
		distanceM: 21097.5, taperPercents: []int{75, 50}, peakWeeks: 3, buildWeeks: 6,
		minPreparationWeeks: 12, requiredLongRunM: 16000,
	},
	Distance42K: {
		distanceM: 42195, taperPercents: []int{75, 60, 40}, peakWeeks: 4, buildWeeks: 7,
		minPreparationWeeks: 16, requiredLongRunM: 26000,
	},
}

type raceRecovery struct {
	restDays int
	// percents are the weekly volumes after the race, in percent of the plan's.
	percents []int
}

// selectRaceRecovery goes by the time spent racing, because the runner may
// already have chosen another distance.
func selectRaceRecovery(raceRunSec int) raceRecovery {
	switch {
	case raceRunSec < 45*secPerMin:
		return raceRecovery{restDays: 1, percents: []int{75}}
	case raceRunSec < 85*secPerMin:
		return raceRecovery{restDays: 2, percents: []int{70}}
	case raceRunSec < 165*secPerMin:
		return raceRecovery{restDays: 2, percents: []int{50, 75}}
	default:
		return raceRecovery{restDays: 4, percents: []int{30, 50, 75}}
	}
}
