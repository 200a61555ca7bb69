package planner

// Routine is a strength or mobility session outside the plan.
type Routine struct {
	ID     string
	Type   SessionType
	Blocks []Block
}

// BuildRoutines returns the routines that have a safe exercise for the runner:
// runnerStrength, legs, core, warmUp and stretch.
func BuildRoutines(runner Runner, exercises []Exercise, progress ChainProgress, painAreas []Area) []Routine {
	selector := newExerciseSelector(runner, exercises, progress, painAreas)
	var routines []Routine
	addStrength := func(id string, patterns ...Pattern) {
		if block, ok := selector.buildStrength(patterns, selector.rule.maxSets); ok {
			routines = append(routines, Routine{ID: id, Type: TypeStrength, Blocks: selector.addMobility([]Block{block}, 0, false)})
		}
	}
	addMobility := func(id string, pattern Pattern) {
		if block, ok := selector.buildMobility(pattern, RoleMain, 0, len(exercises)); ok {
			routines = append(routines, Routine{ID: id, Type: TypeMobility, Blocks: []Block{block}})
		}
	}

	addStrength("runnerStrength", selector.prioritizePatterns(strengthVariants[0], false)...)
	addStrength("legs", PatternSquat, PatternLunge, PatternHamstring, PatternCalf)
	addStrength("core", PatternTrunk, PatternHinge, PatternHipAbduction, PatternBalance)
	addMobility("warmUp", PatternDynamic)
	addMobility("stretch", PatternStatic)
	return routines
}
