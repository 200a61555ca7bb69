package planner

import (
	"slices"
	"time"
)

// SessionType classifies a session by its main stimulus.
type SessionType string

// The session types. A run with a strength block keeps the run's type.
const (
	TypeEasy      SessionType = "easy"
	TypeLong      SessionType = "long"
	TypeTempo     SessionType = "tempo"
	TypeThreshold SessionType = "threshold"
	TypeIntervals SessionType = "intervals"
	TypeRunWalk   SessionType = "runWalk"
	TypeWalk      SessionType = "walk"
	TypeStrength  SessionType = "strength"
	TypeMobility  SessionType = "mobility"
	TypeTest      SessionType = "test"
	TypeRace      SessionType = "race"
)

// IsQuality reports whether the type is tempo, threshold or intervals.
func (t SessionType) IsQuality() bool {
	return t == TypeTempo || t == TypeThreshold || t == TypeIntervals
}

// IsHard reports whether the type needs a day without a hard session on both sides.
func (t SessionType) IsHard() bool {
	return t.IsQuality() || t == TypeLong || t == TypeTest || t == TypeRace
}

// Phase is the period of the season that a session belongs to.
type Phase string

// The phases. Health and run-walk plans stay in PhaseFoundation.
const (
	PhaseFoundation Phase = "foundation"
	PhaseBase       Phase = "base"
	PhaseBuild      Phase = "build"
	PhasePeak       Phase = "peak"
	PhaseTaper      Phase = "taper"
	PhaseRecovery   Phase = "recovery" // After a race.
	PhaseReturn     Phase = "return"   // After a pause.
)

// BlockKind is the activity of a block. Walking is KindRun with EffortWalk.
type BlockKind string

// The block kinds.
const (
	KindRun      BlockKind = "run"
	KindStrength BlockKind = "strength"
	KindMobility BlockKind = "mobility"
)

// Role is a block's function within its session.
type Role string

// The roles. RoleWork and RoleRecovery alternate in repeated efforts.
const (
	RoleWarmUp   Role = "warmUp"
	RoleMain     Role = "main"
	RoleWork     Role = "work"
	RoleRecovery Role = "recovery"
	RoleCoolDown Role = "coolDown"
)

// Effort is how hard a run block is.
type Effort string

// The efforts. Easy, tempo, threshold and intervals are also the zones.
const (
	EffortWalk      Effort = "walk"
	EffortEasy      Effort = "easy"
	EffortTempo     Effort = "tempo"
	EffortThreshold Effort = "threshold"
	EffortIntervals Effort = "intervals"
	EffortStrides   Effort = "strides"
	EffortMaximal   Effort = "maximal"
	EffortRace      Effort = "race"
)

// Block is one step of a session. Repeats are expanded, so a session's blocks
// are its timeline. Blocks hold no pace: CalculateBlockPaces derives it from
// the current MAS. A run block without percentages goes by feel.
type Block struct {
	Kind        BlockKind `json:"kind"`
	Role        Role      `json:"role"`
	DurationSec int       `json:"durationSec"`

	Effort          Effort `json:"effort,omitempty"`
	IntensityPctMas int    `json:"intensityPctMas,omitempty"`
	MinPctMas       int    `json:"minPctMas,omitempty"`
	MaxPctMas       int    `json:"maxPctMas,omitempty"`
	// DistanceM is set on a race, whose DurationSec is a prediction.
	DistanceM float64 `json:"distanceM,omitempty"`
	// RepeatNumber counts from 1 to RepeatCount on work and recovery blocks.
	RepeatNumber int `json:"repeatNumber,omitempty"`
	RepeatCount  int `json:"repeatCount,omitempty"`

	Exercises []Dose `json:"exercises,omitempty"`
}

// Session is one day's training.
type Session struct {
	Date           time.Time
	Type           SessionType
	Format         Format
	Phase          Phase
	IsRecoveryWeek bool
	// IsOptional sessions count towards neither the volume nor the completion rate.
	IsOptional   bool
	RunWalkStage int // 1 to 10 for TypeRunWalk, otherwise 0.
	Blocks       []Block
	LessonTopic  LessonTopic
	// Reasons has the session's purpose first, then what changed it.
	Reasons []Reason
}

// SumDurationSec returns the duration of all blocks.
func SumDurationSec(blocks []Block) int {
	totalSec := 0
	for _, block := range blocks {
		totalSec += block.DurationSec
	}
	return totalSec
}

// SumRunSec returns the duration of the run blocks, walking included.
func SumRunSec(blocks []Block) int {
	totalSec := 0
	for _, block := range blocks {
		if block.Kind == KindRun {
			totalSec += block.DurationSec
		}
	}
	return totalSec
}

func containsStrength(blocks []Block) bool {
	return slices.ContainsFunc(blocks, func(block Block) bool { return block.Kind == KindStrength })
}
