package planner

// Format is the structure of a session within its type.
type Format string

// The formats.
const (
	FormatEasyRun        Format = "easyRun"
	FormatRecoveryRun    Format = "recoveryRun"
	FormatEasyStrides    Format = "easyStrides"
	FormatLongRun        Format = "longRun"
	FormatLongFastFinish Format = "longFastFinish"
	FormatLongTempo      Format = "longTempo"

	FormatSteadyTempo      Format = "steadyTempo"
	FormatTempoRepeats     Format = "tempoRepeats"
	FormatTempoLadder      Format = "tempoLadder"
	FormatTempoWaves       Format = "tempoWaves"
	FormatCruiseIntervals  Format = "cruiseIntervals"
	FormatShortCruise      Format = "shortCruise"
	FormatThresholdLadder  Format = "thresholdLadder"
	FormatThresholdPyramid Format = "thresholdPyramid"
	FormatPickups          Format = "pickups"
	FormatThirtyThirty     Format = "thirtyThirty"
	FormatMinuteRepeats    Format = "minuteRepeats"
	FormatLongIntervals    Format = "longIntervals"
	FormatIntervalPyramid  Format = "intervalPyramid"
	FormatFartlek          Format = "fartlek"

	FormatRunWalk   Format = "runWalk"
	FormatBriskWalk Format = "briskWalk"
	FormatStrength  Format = "strength"
	FormatMobility  Format = "mobility"
	FormatTest      Format = "test"
	FormatRace      Format = "race"
)
