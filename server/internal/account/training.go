package account

import (
	"slices"
	"time"
)

const minHealthyBMI = 18.5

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
func (u User) ListAllowedTargetDistances(now time.Time) []string {
	switch ageYears := u.AgeYears(now); {
	case ageYears < 15:
		return []string{"5k"}
	case ageYears < 17:
		return []string{"5k", "10k"}
	case ageYears < adultAgeYears:
		return []string{"5k", "10k", "21k"}
	default:
		return []string{"5k", "10k", "21k", "42k"}
	}
}

// AllowsWeightLossWording is false for a minor, in pregnancy and for an underweight user.
func (u User) AllowsWeightLossWording(now time.Time) bool {
	if u.IsMinor(now) || u.HeightCm == 0 || (u.Anamnesis != nil && u.Anamnesis.IsPregnant) {
		return false
	}
	heightM := float64(u.HeightCm) / 100
	return u.WeightKg/(heightM*heightM) >= minHealthyBMI
}
