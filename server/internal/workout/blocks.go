package workout

import (
	"math"

	"stridehold/server/internal/planner"
	"stridehold/server/internal/track"
)

const (
	// paceTolerance widens a target range by the typical error of GPS over one block.
	paceTolerance = 0.03
	// minPerformedShare of its planned duration keeps a block from counting as skipped.
	minPerformedShare = 0.5
)

// Verdict compares a block with its target.
type Verdict string

// The verdicts. A block that was performed without a target or a measured distance has none.
const (
	VerdictOnTarget Verdict = "onTarget"
	VerdictTooFast  Verdict = "tooFast"
	VerdictTooSlow  Verdict = "tooSlow"
	VerdictSkipped  Verdict = "skipped"
)

// BlockPlan is what the runner was asked to do in a block. The paces are 0 without a target.
type BlockPlan struct {
	Kind                planner.BlockKind `json:"kind"`
	Role                string            `json:"role,omitempty"`
	Zone                string            `json:"zone,omitempty"`
	PlannedDurationSec  int               `json:"plannedDurationSec"`
	FastestPaceSecPerKm float64           `json:"fastestPaceSecPerKm,omitempty"`
	SlowestPaceSecPerKm float64           `json:"slowestPaceSecPerKm,omitempty"`
}

// PerformedBlock locates a block in the recording.
type PerformedBlock struct {
	BlockPlan
	Interval track.Interval
}

// BlockResult is a block's plan with what was measured.
type BlockResult struct {
	BlockPlan
	DurationSec  int     `json:"durationSec"`
	DistanceM    int     `json:"distanceM,omitempty"`
	PaceSecPerKm float64 `json:"paceSecPerKm,omitempty"`
	Verdict      Verdict `json:"verdict,omitempty"`
}

func precedesRace(blocks []PerformedBlock, index int) bool {
	return index+1 < len(blocks) && blocks[index+1].Zone == string(planner.EffortRace)
}

func measureBlock(block PerformedBlock, durationSec, distanceM float64) BlockResult {
	result := BlockResult{
		BlockPlan:   block.BlockPlan,
		DurationSec: roundToInt(durationSec),
		DistanceM:   roundToInt(distanceM),
	}
	if result.DistanceM > 0 {
		result.PaceSecPerKm = getPaceSecPerKm(durationSec, distanceM)
	}
	result.Verdict = getVerdict(result)
	return result
}

func getVerdict(block BlockResult) Verdict {
	hasTarget := block.FastestPaceSecPerKm > 0 && block.SlowestPaceSecPerKm > 0
	switch {
	case float64(block.DurationSec) < minPerformedShare*float64(block.PlannedDurationSec):
		return VerdictSkipped
	case !hasTarget || block.DistanceM == 0:
		return ""
	case block.PaceSecPerKm < block.FastestPaceSecPerKm*(1-paceTolerance):
		return VerdictTooFast
	case block.PaceSecPerKm > block.SlowestPaceSecPerKm*(1+paceTolerance):
		return VerdictTooSlow
	default:
		return VerdictOnTarget
	}
}

func roundToInt(value float64) int {
	return int(math.Round(value))
}

func roundToTenth(value float64) float64 {
	return math.Round(value*10) / 10
}
