package account

import (
	"slices"
	"time"

	"stridehold/server/internal/planner"
)

// Goal selects the kind of plan.
type Goal = planner.Goal

// The goals, in order of level.
const (
	GoalHealth      = planner.GoalHealth
	GoalFitness     = planner.GoalFitness
	GoalPerformance = planner.GoalPerformance
)

// TrainingPreferences describe current running and availability. Weekdays are ISO: 1 is Monday.
type TrainingPreferences struct {
	WeeklyRunMinutes  int      `json:"weeklyRunMinutes"`
	LongestRunMinutes int      `json:"longestRunMinutes"`
	TrainingWeekdays  []int    `json:"trainingWeekdays"`
	LongRunWeekday    int      `json:"longRunWeekday"`
	Equipment         []string `json:"equipment"`
}

// ScreeningAnswers are the answers to the seven PAR-Q topics.
type ScreeningAnswers struct {
	HasChestPainAtRest     bool `json:"hasChestPainAtRest"`
	HasChestPainOnExertion bool `json:"hasChestPainOnExertion"`
	HasDizziness           bool `json:"hasDizziness"`
	HasHeartCondition      bool `json:"hasHeartCondition"`
	HasJointProblem        bool `json:"hasJointProblem"`
	HasOtherReason         bool `json:"hasOtherReason"`
	TakesHeartMedication   bool `json:"takesHeartMedication"`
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
	return !slices.Contains(a.Answers.listCardiacAnswers(), true)
}

func (a ScreeningAnswers) listCardiacAnswers() []bool {
	return []bool{a.HasHeartCondition, a.HasChestPainOnExertion, a.HasChestPainAtRest, a.HasDizziness, a.TakesHeartMedication}
}

// addsRiskTo reports a cardiac "yes" or a pregnancy that a doctor who approved previous did not know.
func (a Anamnesis) addsRiskTo(previous Anamnesis) bool {
	previousAnswers := previous.Answers.listCardiacAnswers()
	for index, isYes := range a.Answers.listCardiacAnswers() {
		if isYes && !previousAnswers[index] {
			return true
		}
	}
	return a.IsPregnant && !previous.IsPregnant
}

// ListAllowedGoals returns only Health while a cardiac answer is "yes".
func (u User) ListAllowedGoals() []Goal {
	if u.Anamnesis != nil && !u.Anamnesis.IsClearedToExercise() {
		return []Goal{GoalHealth}
	}
	return []Goal{GoalHealth, GoalFitness, GoalPerformance}
}

// ListAllowedTargetDistances returns the race distances that suit the user's age.
func (u User) ListAllowedTargetDistances(now time.Time) []planner.Distance {
	return planner.ListAllowedDistances(u.AgeYears(now))
}

// AllowsWeightLossWording applies the planner's rule, and is false while the height is unknown.
func (u User) AllowsWeightLossWording(now time.Time) bool {
	runner := planner.Runner{
		AgeYears:   u.AgeYears(now),
		HeightCm:   float64(u.HeightCm),
		WeightKg:   u.WeightKg,
		IsPregnant: u.Anamnesis != nil && u.Anamnesis.IsPregnant,
	}
	return u.HeightCm > 0 && runner.AllowsWeightLossWording()
}
