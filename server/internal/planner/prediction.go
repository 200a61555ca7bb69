package planner

import "math"

// Prediction is a finishing time and its range.
type Prediction struct {
	Distance  Distance
	DistanceM float64
	TimeSec   int
	FastSec   int
	SlowSec   int
}

// Split is a checkpoint of a race.
type Split struct {
	DistanceM    float64
	ElapsedSec   int
	PaceSecPerKm float64 // Since the previous checkpoint.
}

// PredictRaces returns the four distances, shortest first.
func PredictRaces(masKmh float64, weeklyRunSec int) []Prediction {
	var predictions []Prediction
	for _, distance := range []Distance{Distance5K, Distance10K, Distance21K, Distance42K} {
		predictions = append(predictions, predictRace(distance, masKmh, weeklyRunSec))
	}
	return predictions
}

func predictRace(distance Distance, masKmh float64, weeklyRunSec int) Prediction {
	enduranceIndex := 6.0
	switch {
	case weeklyRunSec < 150*secPerMin:
		enduranceIndex = 8
	case weeklyRunSec < 300*secPerMin:
		enduranceIndex = 7
	}
	distanceM := raceRules[distance].distanceM
	return Prediction{
		Distance:  distance,
		DistanceM: distanceM,
		TimeSec:   solveRaceTimeSec(distanceM, masKmh, enduranceIndex),
		FastSec:   solveRaceTimeSec(distanceM, masKmh, enduranceIndex-1),
		SlowSec:   solveRaceTimeSec(distanceM, masKmh, enduranceIndex+1),
	}
}

// solveRaceTimeSec finds the time t at which the sustainable % of MAS,
// 100 − enduranceIndex × ln(t ÷ 6 min), covers distanceM. Each iteration cuts
// the error by a factor of 6 or more.
func solveRaceTimeSec(distanceM, masKmh, enduranceIndex float64) int {
	const iterationCount = 12
	timeAtMasSec := distanceM / 1000 / masKmh * secPerHour
	timeSec := timeAtMasSec
	for range iterationCount {
		timeSec = timeAtMasSec * 100 / (100 - enduranceIndex*math.Log(timeSec/testSec))
	}
	return roundToInt(timeSec)
}

// racePaceSpread is how far the first and last paces of a race lie from its mean pace.
const racePaceSpread = 0.015

// SplitSpacing is the distance between checkpoints, in races up to 10 km and in longer ones.
type SplitSpacing struct {
	shortRaceM, longRaceM float64
}

// The spacings that match a course's kilometre or mile markers.
var (
	KilometerSpacing = SplitSpacing{shortRaceM: 1000, longRaceM: 5000}
	MileSpacing      = SplitSpacing{shortRaceM: MetersPerMile, longRaceM: 3 * MetersPerMile}
)

// MetersPerMile is the length of the international mile.
const MetersPerMile = 1609.344

// CalculateRaceSplits returns the checkpoints of a race, the finish included.
// The pace goes from 1.5 % slower than the mean to 1.5 % faster.
func CalculateRaceSplits(distance Distance, finishSec int, spacing SplitSpacing) []Split {
	totalM := raceRules[distance].distanceM
	stepM := spacing.shortRaceM
	if totalM > 10000 {
		stepM = spacing.longRaceM
	}

	var splits []Split
	previousM, previousSec := 0.0, 0.0
	for previousM < totalM {
		distanceM := min(previousM+stepM, totalM)
		fraction := distanceM / totalM
		elapsedSec := float64(finishSec) * fraction * (1 + racePaceSpread*(1-fraction))
		splits = append(splits, Split{
			DistanceM:    distanceM,
			ElapsedSec:   roundToInt(elapsedSec),
			PaceSecPerKm: (elapsedSec - previousSec) * 1000 / (distanceM - previousM),
		})
		previousM, previousSec = distanceM, elapsedSec
	}
	return splits
}
