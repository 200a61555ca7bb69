package planner

// Pattern is the movement that a chain of exercises trains.
type Pattern string

// The strength patterns, then the two kinds of mobility.
const (
	PatternSquat        Pattern = "squat"
	PatternLunge        Pattern = "lunge"
	PatternHinge        Pattern = "hinge"
	PatternHamstring    Pattern = "hamstring"
	PatternCalf         Pattern = "calf"
	PatternHipAbduction Pattern = "hipAbduction"
	PatternTrunk        Pattern = "trunk"
	PatternPush         Pattern = "push"
	PatternPull         Pattern = "pull"
	PatternBalance      Pattern = "balance"
	PatternJump         Pattern = "jump"
	PatternDynamic      Pattern = "dynamic"
	PatternStatic       Pattern = "static"
)

// Exercise is the part of a catalogue row that planning depends on.
type Exercise struct {
	ID      string
	Pattern Pattern
	// ChainStep is 1 for the easiest exercise of a pattern. For mobility it is
	// only the display order.
	ChainStep     int
	ExcludedAreas []Area
	Equipment     []string // The runner needs all of it.
	IsTimed       bool     // Dosed in seconds instead of repetitions.
	IsPerSide     bool
}

// Dose prescribes one exercise. It has either a repetition range or HoldSec.
type Dose struct {
	ExerciseID string `json:"exerciseId"`
	Sets       int    `json:"sets"`
	MinReps    int    `json:"minReps,omitempty"`
	MaxReps    int    `json:"maxReps,omitempty"`
	HoldSec    int    `json:"holdSec,omitempty"`
	IsPerSide  bool   `json:"isPerSide,omitempty"`
	RestSec    int    `json:"restSec,omitempty"`
}

// ChainProgress is a runner's position in each pattern's chain. A missing
// pattern is at the level's first step.
type ChainProgress map[Pattern]ChainPosition

// ChainPosition is the current step of one chain.
type ChainPosition struct {
	Step int `json:"step"`
	// TopSessionCount counts consecutive sessions at the top of the range.
	TopSessionCount int `json:"topSessionCount"`
}

// ExerciseResult is what the runner did of one exercise.
type ExerciseResult struct {
	ExerciseID string
	// SetAmounts has the repetitions, or the seconds, of each finished set.
	SetAmounts []int
}
