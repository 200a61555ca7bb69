package planner

type raceRule struct {
	distanceM float64
	// taperPercents are the weekly volumes before the race, in percent of the
	// peak week. The last one is the week that ends on race day.
	taperPercents []int
	peakWeeks     int
	buildWeeks    int
	// recoveryPercents are the weekly volumes after the race.
	recoveryPercents []int
	restDaysAfter    int

	minPreparationWeeks int
	// A long run of requiredLongRunM, or else of requiredLongRunMin, precedes the race.
	requiredLongRunM   float64
	requiredLongRunMin int
}

var raceRules = map[Distance]raceRule{
	Distance5K: {
		distanceM: 5000, taperPercents: []int{55}, peakWeeks: 3, buildWeeks: 5,
		recoveryPercents: []int{75}, restDaysAfter: 1,
		minPreparationWeeks: 8, requiredLongRunMin: 30,
	},
	Distance10K: {
		distanceM: 10000, taperPercents: []int{55}, peakWeeks: 3, buildWeeks: 5,
		recoveryPercents: []int{70}, restDaysAfter: 2,
		minPreparationWeeks: 8, requiredLongRunM: 8000,
	},
	Distance21K: {
		distanceM: 21097.5, taperPercents: []int{75, 50}, peakWeeks: 3, buildWeeks: 6,
		recoveryPercents: []int{50, 75}, restDaysAfter: 2,
		minPreparationWeeks: 12, requiredLongRunM: 16000,
	},
	Distance42K: {
		distanceM: 42195, taperPercents: []int{75, 60, 40}, peakWeeks: 4, buildWeeks: 7,
		recoveryPercents: []int{30, 50, 75}, restDaysAfter: 4,
		minPreparationWeeks: 16, requiredLongRunM: 26000,
	},
}
