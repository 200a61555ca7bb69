package planner

// Reason explains a decision. The app turns Code and Params into a sentence.
type Reason struct {
	Code ReasonCode `json:"code"`
	// Params values are integers or strings.
	Params map[string]any `json:"params,omitempty"`
}

// ReasonCode identifies a sentence. Comments name its parameters.
type ReasonCode string

// The purpose of a session.
const (
	ReasonEasyRun      ReasonCode = "easyRun"
	ReasonRecoveryRun  ReasonCode = "recoveryRun"
	ReasonStrides      ReasonCode = "strides"
	ReasonLongRun      ReasonCode = "longRun"
	ReasonLongTempo    ReasonCode = "longTempo"
	ReasonTempo        ReasonCode = "tempo"
	ReasonThreshold    ReasonCode = "threshold"
	ReasonIntervals    ReasonCode = "intervals"
	ReasonSharpener    ReasonCode = "sharpener"
	ReasonRunWalk      ReasonCode = "runWalk" // stage, stageCount
	ReasonWalk         ReasonCode = "walk"
	ReasonOptionalWalk ReasonCode = "optionalWalk"
	ReasonStrength     ReasonCode = "strength"
	ReasonMobility     ReasonCode = "mobility"
	ReasonRetest       ReasonCode = "retest"
	ReasonRace         ReasonCode = "race"
)

// What changed a session.
const (
	ReasonStrengthAfterRun  ReasonCode = "strengthAfterRun"
	ReasonTalkTest          ReasonCode = "talkTest"
	ReasonRecoveryWeek      ReasonCode = "recoveryWeek"
	ReasonMonthEnd          ReasonCode = "monthEnd"
	ReasonTaper             ReasonCode = "taper"             // percent
	ReasonRaceRecovery      ReasonCode = "raceRecovery"      // percent
	ReasonReturnWeek        ReasonCode = "returnWeek"        // percent
	ReasonEasedWeek         ReasonCode = "easedWeek"         // percent
	ReasonFullDose          ReasonCode = "fullDose"          // After two "too easy" ratings.
	ReasonStageRepeated     ReasonCode = "stageRepeated"     // After "too hard" or pain.
	ReasonPainAdjusted      ReasonCode = "painAdjusted"      // area
	ReasonLongRunLimited    ReasonCode = "longRunLimited"    // minutes
	ReasonHardDaysSpaced    ReasonCode = "hardDaysSpaced"    // A hard session became easy.
	ReasonRaceUnderprepared ReasonCode = "raceUnderprepared" // The required long run is missing.
)

// What shaped a month.
const (
	ReasonWalkingUntilApproval ReasonCode = "walkingUntilApproval"
	ReasonWalkingUntested      ReasonCode = "walkingUntested"
	ReasonGoalCapped           ReasonCode = "goalCapped"
	ReasonDistanceCapped       ReasonCode = "distanceCapped" // distance
	ReasonVolumeLimited        ReasonCode = "volumeLimited"  // The longest-run limit lowered a week.
	ReasonNoQualityDay         ReasonCode = "noQualityDay"   // No chosen day is 2 days from the long run.
	ReasonRaceNotScheduled     ReasonCode = "raceNotScheduled"
)

// Why the monthly volume changed.
const (
	ReasonVolumeRaised      ReasonCode = "volumeRaised"    // completionPercent
	ReasonVolumeHeld        ReasonCode = "volumeHeld"      // completionPercent
	ReasonVolumeLowered     ReasonCode = "volumeLowered"   // completionPercent
	ReasonVolumeAtCeiling   ReasonCode = "volumeAtCeiling" // minutes
	ReasonVolumeAtFloor     ReasonCode = "volumeAtFloor"   // minutes
	ReasonVolumeHeldByPause ReasonCode = "volumeHeldByPause"
	ReasonVolumeRestarted   ReasonCode = "volumeRestarted"
)

// Why a move or swap is refused.
const (
	ReasonMoveOutOfRange     ReasonCode = "moveOutOfRange"
	ReasonMoveRaceFixed      ReasonCode = "moveRaceFixed"
	ReasonMoveDayTaken       ReasonCode = "moveDayTaken"
	ReasonMoveHardDays       ReasonCode = "moveHardDays"
	ReasonMoveStrengthTiming ReasonCode = "moveStrengthTiming"
	ReasonMoveNoRestDay      ReasonCode = "moveNoRestDay"
)

func newReason(code ReasonCode, name string, value any) Reason {
	return Reason{Code: code, Params: map[string]any{name: value}}
}
