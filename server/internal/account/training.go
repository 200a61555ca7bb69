package account

import "time"

// Goal selects the kind of plan.
type Goal string

// The goals, in order of level.
const (
	GoalHealth      Goal = "health"
	GoalFitness     Goal = "fitness"
	GoalPerformance Goal = "performance"
)

// Level returns 1 for Health, 2 for Fitness and 3 for Performance.
func (g Goal) Level() int {
	switch g {
	case GoalPerformance:
		return 3
	case GoalFitness:
		return 2
	default:
		return 1
	}
}

// TrainingPreferences describe current running and availability. Weekdays are ISO: 1 is Monday.
type TrainingPreferences struct {
	WeeklyRunMinutes  int      `json:"weeklyRunMinutes"`
	LongestRunMinutes int      `json:"longestRunMinutes"`
	TrainingWeekdays  []int    `json:"trainingWeekdays"`
	LongRunWeekday    int      `json:"longRunWeekday"`
	Equipment         []string `json:"equipment"`
}

// ScreeningAnswers are the answers to the seven PAR-Q topics. The first five are cardiac.
type ScreeningAnswers struct {
	HasHeartCondition      bool `json:"hasHeartCondition"`
	HasChestPainOnExertion bool `json:"hasChestPainOnExertion"`
	HasChestPainAtRest     bool `json:"hasChestPainAtRest"`
	HasDizziness           bool `json:"hasDizziness"`
	TakesHeartMedication   bool `json:"takesHeartMedication"`
	HasJointProblem        bool `json:"hasJointProblem"`
	HasOtherReason         bool `json:"hasOtherReason"`
}

// Anamnesis is the user's health history.
type Anamnesis struct {
	Answers            ScreeningAnswers `json:"answers"`
	Medications        string           `json:"medications"`
	Injuries           string           `json:"injuries"`
	InjuryAreas        []string         `json:"injuryAreas"`
	RestingHr          *int             `json:"restingHr,omitempty"`
	IsPregnant         bool             `json:"isPregnant"`
	TakesBetaBlockers  bool             `json:"takesBetaBlockers"`
	HasMedicalApproval bool             `json:"hasMedicalApproval"`
	UpdatedAt          time.Time        `json:"updatedAt"`
}

// IsClearedToExercise reports whether every cardiac answer is "no". Medical approval does not
// change it.
func (a Anamnesis) IsClearedToExercise() bool {
	answers := a.Answers
	hasCardiacRisk := answers.HasHeartCondition || answers.HasChestPainOnExertion || answers.HasChestPainAtRest ||
		answers.HasDizziness || answers.TakesHeartMedication
	return !hasCardiacRisk
}
