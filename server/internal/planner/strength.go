package planner

import (
	"maps"
	"slices"
)

const (
	secPerRep = 3
	// transitionSec is the time to set up the next exercise.
	transitionSec = 20
	// topSessionsPerStep is how many sessions at the top of the range advance a chain.
	topSessionsPerStep = 2
)

type strengthRule struct {
	exerciseCount    int
	minSets, maxSets int
	minReps, maxReps int
	holdSec, restSec int
	maxStep          int
}

var strengthRules = map[Goal]strengthRule{
	GoalHealth:      {exerciseCount: 5, minSets: 1, maxSets: 2, minReps: 8, maxReps: 12, holdSec: 20, restSec: 60, maxStep: 2},
	GoalFitness:     {exerciseCount: 6, minSets: 2, maxSets: 3, minReps: 10, maxReps: 15, holdSec: 30, restSec: 45, maxStep: 3},
	GoalPerformance: {exerciseCount: 6, minSets: 3, maxSets: 3, minReps: 6, maxReps: 12, holdSec: 40, restSec: 90, maxStep: 4},
}

// strengthVariants alternate within a week. Each lists every pattern by
// priority, so that a later one replaces a pattern without a safe exercise.
var strengthVariants = [][]Pattern{
	{PatternSquat, PatternHinge, PatternCalf, PatternPush, PatternTrunk, PatternHipAbduction, PatternBalance, PatternLunge, PatternHamstring, PatternPull},
	{PatternLunge, PatternHamstring, PatternPull, PatternHipAbduction, PatternTrunk, PatternCalf, PatternHinge, PatternSquat, PatternBalance, PatternPush},
}

// longRunPatterns spare legs that a long run has just tired.
var longRunPatterns = []Pattern{
	PatternTrunk, PatternPush, PatternPull, PatternHipAbduction, PatternHinge, PatternBalance, PatternCalf, PatternHamstring, PatternSquat, PatternLunge,
}

// prioritizePatterns puts balance first for seniors, and otherwise jumps if allowed.
func (s exerciseSelector) prioritizePatterns(patterns []Pattern, allowsJumps bool) []Pattern {
	switch {
	case s.runner.AgeYears >= seniorAgeYears:
		others := slices.DeleteFunc(slices.Clone(patterns), func(pattern Pattern) bool { return pattern == PatternBalance })
		return append([]Pattern{PatternBalance}, others...)
	case allowsJumps:
		return append([]Pattern{PatternJump}, patterns...)
	default:
		return patterns
	}
}

// buildStrength takes the level's number of exercises from the first patterns
// that have a safe one, with setCount sets each. It returns false if none has.
func (s exerciseSelector) buildStrength(patterns []Pattern, setCount int) (Block, bool) {
	block := Block{Kind: KindStrength, Role: RoleMain}
	for _, pattern := range patterns {
		exercise, ok := s.findCurrentExercise(pattern)
		if !ok {
			continue
		}
		dose := s.newStrengthDose(exercise)
		dose.Sets = setCount
		setSec := (dose.HoldSec + secPerRep*(dose.MinReps+dose.MaxReps)/2) * countSides(dose.IsPerSide)
		block.DurationSec += dose.Sets*setSec + (dose.Sets-1)*dose.RestSec + transitionSec
		if block.Exercises = append(block.Exercises, dose); len(block.Exercises) == s.rule.exerciseCount {
			break
		}
	}
	block.DurationSec = (block.DurationSec + secPerMin - 1) / secPerMin * secPerMin
	return block, len(block.Exercises) > 0
}

func (s exerciseSelector) newStrengthDose(exercise Exercise) Dose {
	dose := Dose{ExerciseID: exercise.ID, Sets: s.rule.maxSets, IsPerSide: exercise.IsPerSide, RestSec: s.rule.restSec}
	if exercise.IsTimed {
		dose.HoldSec = s.rule.holdSec
	} else {
		dose.MinReps, dose.MaxReps = s.rule.minReps, s.rule.maxReps
	}
	return dose
}

// ListAlternatives returns the safe replacements for an exercise: the rest of
// its chain up to the next step, easiest first, or the rest of its kind of mobility.
func ListAlternatives(runner Runner, exercises []Exercise, exerciseID string) []Dose {
	original, ok := findExercise(exercises, exerciseID)
	if !ok {
		return nil
	}
	selector := newExerciseSelector(runner, exercises, nil, nil)
	var doses []Dose
	for _, exercise := range selector.safeChains[original.Pattern] {
		switch {
		case exercise.ID == exerciseID:
		case exercise.Pattern == PatternDynamic || exercise.Pattern == PatternStatic:
			doses = append(doses, newMobilityDose(exercise))
		case exercise.ChainStep <= original.ChainStep+1:
			doses = append(doses, selector.newStrengthDose(exercise))
		}
	}
	return doses
}

// RecordStrengthResults returns the progress after one session. A chain
// advances to its next safe step after two sessions in a row with every set at
// the top of the range. Pain holds every chain.
func RecordStrengthResults(runner Runner, exercises []Exercise, progress ChainProgress, results []ExerciseResult, hasPain bool) ChainProgress {
	selector := newExerciseSelector(runner, exercises, progress, nil)
	next := ChainProgress{}
	maps.Copy(next, progress)
	for _, result := range results {
		exercise, ok := findExercise(exercises, result.ExerciseID)
		if !ok || exercise.Pattern == PatternDynamic || exercise.Pattern == PatternStatic {
			continue
		}
		if current, _ := selector.findCurrentExercise(exercise.Pattern); current.ID != exercise.ID {
			continue
		}

		position := ChainPosition{Step: selector.findStep(exercise.Pattern)}
		dose := selector.newStrengthDose(exercise)
		if !hasPain && len(result.SetAmounts) >= selector.rule.minSets && slices.Min(result.SetAmounts) >= max(dose.MaxReps, dose.HoldSec) {
			position.TopSessionCount = progress[exercise.Pattern].TopSessionCount + 1
		}
		chain := selector.safeChains[exercise.Pattern]
		nextIndex := slices.IndexFunc(chain, func(step Exercise) bool { return step.ChainStep > exercise.ChainStep })
		if position.TopSessionCount >= topSessionsPerStep && nextIndex >= 0 {
			position = ChainPosition{Step: chain[nextIndex].ChainStep}
		}
		next[exercise.Pattern] = position
	}
	return next
}
