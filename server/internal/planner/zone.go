package planner

import "math"

const (
	// MinMasKmh is the lowest valid test result.
	MinMasKmh = 6
	// MaxMasKmh is the highest valid test result.
	MaxMasKmh = 25
	// RetestIntervalDays is the time from a test to the prompt for the next.
	RetestIntervalDays = 28

	// minPacedRunMasKmh is the MAS below which the easy zone is a walking speed.
	minPacedRunMasKmh = 10

	easyMinPctMas = 60
	easyMidPctMas = 65
	easyMaxPctMas = 70

	walkSpeedKmh = 5.5
	jogSpeedKmh  = 7
)

// PaceRange is a target pace. The bounds are equal for a single percentage.
type PaceRange struct {
	SlowSecPerKm float64
	FastSecPerKm float64
}

// Zone is a training zone at a runner's MAS.
type Zone struct {
	Effort    Effort
	MinPctMas int
	MaxPctMas int
	Paces     PaceRange
	// MinHr and MaxHr are 0 where heart rate is no guide.
	MinHr int
	MaxHr int
}

var zoneRules = []struct {
	effort                       Effort
	minPctMas, maxPctMas         int
	minPctReserve, maxPctReserve int
}{
	{EffortEasy, easyMinPctMas, easyMaxPctMas, 60, 72},
	{EffortTempo, 80, 85, 78, 85},
	{EffortThreshold, 90, 90, 85, 91},
	{EffortIntervals, 100, 110, 91, 100},
}

// CalculateMas returns the mean speed of a timed test in km/h, to 0.01.
func CalculateMas(distanceM float64, durationSec int) float64 {
	return math.Round(distanceM*360/float64(durationSec)) / 100
}

// CalculateVo2max returns the estimated VO₂max in ml/kg/min.
func CalculateVo2max(masKmh float64) float64 {
	return math.Round(masKmh*3500) / 1000
}

// CalculateZones returns the four zones, or none for an untested runner. Heart
// rates need a resting heart rate and no beta blockers.
func CalculateZones(runner Runner) []Zone {
	if runner.MasKmh == 0 {
		return nil
	}
	reserveHr := roundToInt(208-0.7*float64(runner.AgeYears)) - runner.RestingHr
	hasHeartRates := runner.RestingHr > 0 && !runner.TakesBetaBlockers

	zones := make([]Zone, len(zoneRules))
	for index, rule := range zoneRules {
		zones[index] = Zone{
			Effort:    rule.effort,
			MinPctMas: rule.minPctMas,
			MaxPctMas: rule.maxPctMas,
			Paces:     calculatePaces(runner.MasKmh, rule.minPctMas, rule.maxPctMas),
		}
		if hasHeartRates {
			zones[index].MinHr = runner.RestingHr + applyPercent(reserveHr, rule.minPctReserve)
			zones[index].MaxHr = runner.RestingHr + applyPercent(reserveHr, rule.maxPctReserve)
		}
	}
	return zones
}

// CalculateBlockPaces returns a block's target pace, or false if it goes by feel.
func CalculateBlockPaces(block Block, masKmh float64) (PaceRange, bool) {
	if block.Effort == EffortRace {
		meanSecPerKm := float64(block.DurationSec) * 1000 / block.DistanceM
		return PaceRange{SlowSecPerKm: meanSecPerKm * (1 + racePaceSpread), FastSecPerKm: meanSecPerKm * (1 - racePaceSpread)}, true
	}
	if block.IntensityPctMas == 0 || masKmh == 0 {
		return PaceRange{}, false
	}
	return calculatePaces(masKmh, block.MinPctMas, block.MaxPctMas), true
}

// EstimateDistanceM returns the distance that the run blocks cover.
func EstimateDistanceM(blocks []Block, masKmh float64) int {
	distanceM := 0.0
	for _, block := range blocks {
		if block.Kind == KindRun {
			distanceM += estimateSpeedKmh(block, masKmh) * 1000 * float64(block.DurationSec) / secPerHour
		}
	}
	return roundToInt(distanceM)
}

func estimateSpeedKmh(block Block, masKmh float64) float64 {
	switch {
	case block.DistanceM > 0:
		return block.DistanceM / 1000 * secPerHour / float64(block.DurationSec)
	case block.IntensityPctMas > 0 && masKmh > 0:
		return masKmh * float64(block.IntensityPctMas) / 100
	case block.Effort == EffortWalk:
		return walkSpeedKmh
	case block.Effort == EffortEasy:
		return jogSpeedKmh
	default:
		return masKmh
	}
}

func calculatePaces(masKmh float64, minPctMas, maxPctMas int) PaceRange {
	return PaceRange{
		SlowSecPerKm: secPerHour * 100 / (masKmh * float64(minPctMas)),
		FastSecPerKm: secPerHour * 100 / (masKmh * float64(maxPctMas)),
	}
}
