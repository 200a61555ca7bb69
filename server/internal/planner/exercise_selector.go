package planner

import "slices"

// exerciseSelector chooses among the exercises that are safe for one runner.
type exerciseSelector struct {
	runner    Runner
	rule      strengthRule
	exercises []Exercise
	progress  ChainProgress
	areas     []Area
	// safeChains has each pattern's safe exercises, easiest first.
	safeChains map[Pattern][]Exercise
}

func newExerciseSelector(runner Runner, exercises []Exercise, progress ChainProgress, painAreas []Area) exerciseSelector {
	s := exerciseSelector{
		runner:     runner,
		rule:       strengthRules[runner.ResolveGoal()],
		exercises:  exercises,
		progress:   progress,
		areas:      slices.Concat(runner.InjuryAreas, painAreas),
		safeChains: map[Pattern][]Exercise{},
	}
	for _, exercise := range exercises {
		if s.isSafe(exercise) {
			s.safeChains[exercise.Pattern] = append(s.safeChains[exercise.Pattern], exercise)
		}
	}
	for _, chain := range s.safeChains {
		slices.SortStableFunc(chain, func(a, b Exercise) int { return a.ChainStep - b.ChainStep })
	}
	return s
}

func (s exerciseSelector) isSafe(exercise Exercise) bool {
	for _, area := range exercise.ExcludedAreas {
		if slices.Contains(s.areas, area) {
			return false
		}
	}
	for _, equipment := range exercise.Equipment {
		if !slices.Contains(s.runner.Equipment, equipment) {
			return false
		}
	}
	switch exercise.Pattern {
	case PatternDynamic, PatternStatic:
		return true
	case PatternJump:
		return s.runner.ResolveGoal() == GoalPerformance && s.runner.AgeYears < seniorAgeYears && s.runner.calculateBMI() < obeseBMI
	default:
		return exercise.ChainStep <= s.rule.maxStep
	}
}

// findStep returns the runner's step in a chain. Runners who already train
// skip the first step of the long chains, which is meant for rehabilitation.
func (s exerciseSelector) findStep(pattern Pattern) int {
	if position, ok := s.progress[pattern]; ok {
		return position.Step
	}
	isTrained := s.runner.ResolveGoal() != GoalHealth && s.runner.ReportedLongestRunSec >= minRunMin*secPerMin
	isLongChain := slices.ContainsFunc(s.exercises, func(exercise Exercise) bool {
		return exercise.Pattern == pattern && exercise.ChainStep > 2
	})
	if isTrained && isLongChain {
		return 2
	}
	return 1
}

// findCurrentExercise returns the runner's step, or the nearest easier safe one.
func (s exerciseSelector) findCurrentExercise(pattern Pattern) (Exercise, bool) {
	step := s.findStep(pattern)
	for _, exercise := range slices.Backward(s.safeChains[pattern]) {
		if exercise.ChainStep <= step {
			return exercise, true
		}
	}
	return Exercise{}, false
}

func findExercise(exercises []Exercise, exerciseID string) (Exercise, bool) {
	index := slices.IndexFunc(exercises, func(exercise Exercise) bool { return exercise.ID == exerciseID })
	if index < 0 {
		return Exercise{}, false
	}
	return exercises[index], true
}

func countSides(isPerSide bool) int {
	if isPerSide {
		return 2
	}
	return 1
}
