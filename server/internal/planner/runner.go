package planner

import "time"

// Goal selects the plan's level.
type Goal string

// The goals, in ascending level.
const (
	GoalHealth      Goal = "health"
	GoalFitness     Goal = "fitness"
	GoalPerformance Goal = "performance"
)

// Level returns 1 for Health, 2 for Fitness and 3 for Performance.
func (g Goal) Level() int {
	return map[Goal]int{GoalHealth: 1, GoalFitness: 2, GoalPerformance: 3}[g]
}

// Distance is a race distance.
type Distance string

// The race distances, shortest first.
const (
	Distance5K  Distance = "5k"
	Distance10K Distance = "10k"
	Distance21K Distance = "21k"
	Distance42K Distance = "42k"
)

// ListAllowedDistances returns the race distances that suit ageYears, shortest first.
func ListAllowedDistances(ageYears int) []Distance {
	switch {
	case ageYears <= 14:
		return []Distance{Distance5K}
	case ageYears <= 16:
		return []Distance{Distance5K, Distance10K}
	case ageYears < adultAgeYears:
		return []Distance{Distance5K, Distance10K, Distance21K}
	default:
		return []Distance{Distance5K, Distance10K, Distance21K, Distance42K}
	}
}

// Area is a body area that is injured or painful: knee, calf, foot, hip, back,
// shin or shoulder.
type Area string

// Runner is the profile, screening and current test that a plan is built from.
type Runner struct {
	Goal           Goal
	TargetDistance Distance // Performance only.
	TargetTimeSec  int      // 0 without a target time.
	RaceDate       time.Time

	MasKmh float64 // 0 without a saved test.

	AgeYears int
	HeightCm float64
	WeightKg float64

	ReportedWeeklyRunSec  int
	ReportedLongestRunSec int
	TrainingWeekdays      []int // 3 to 6 ISO weekdays; 1 is Monday.
	LongRunWeekday        int   // One of TrainingWeekdays.

	InjuryAreas []Area
	Equipment   []string

	IsCleared          bool // False after a "yes" to a cardiac question.
	HasMedicalApproval bool
	IsPregnant         bool
	TakesBetaBlockers  bool
	RestingHr          int // 0 if unknown.
}

const (
	adultAgeYears  = 18
	seniorAgeYears = 65
	obeseBMI       = 30
	underweightBMI = 18.5
)

// CanTakeTest reports whether the runner may take the maximal test and jog.
func (r Runner) CanTakeTest() bool {
	return (r.IsCleared && !r.IsPregnant) || r.HasMedicalApproval
}

// ResolveGoal returns the goal after the screening cap.
func (r Runner) ResolveGoal() Goal {
	if !r.IsCleared || r.IsPregnant {
		return GoalHealth
	}
	return r.Goal
}

// ResolveDistance returns the target distance after the age cap, or "" unless
// the resolved goal is Performance.
func (r Runner) ResolveDistance() Distance {
	if r.ResolveGoal() != GoalPerformance {
		return ""
	}
	allowed := ListAllowedDistances(r.AgeYears)
	longest := allowed[len(allowed)-1]
	if raceRules[r.TargetDistance].distanceM > raceRules[longest].distanceM {
		return longest
	}
	return r.TargetDistance
}

// AllowsWeightLossWording reports whether the app may speak of losing weight.
func (r Runner) AllowsWeightLossWording() bool {
	return r.AgeYears >= adultAgeYears && !r.IsPregnant && r.calculateBMI() >= underweightBMI
}

func (r Runner) calculateBMI() float64 {
	heightM := r.HeightCm / 100
	return r.WeightKg / (heightM * heightM)
}

// resolveMasKmh returns 0 for a runner who may not train by test results.
func (r Runner) resolveMasKmh() float64 {
	if !r.CanTakeTest() {
		return 0
	}
	return r.MasKmh
}
