package planner

const (
	mobilitySec      = 30
	minMobilityCount = 4
	maxMobilityCount = 5
)

// newMobilityDose gives a stretch 30 s a side, and a dynamic exercise 30 s in all.
func newMobilityDose(exercise Exercise) Dose {
	dose := Dose{ExerciseID: exercise.ID, Sets: 1, HoldSec: mobilitySec, IsPerSide: exercise.IsPerSide}
	if exercise.Pattern == PatternDynamic {
		dose.HoldSec /= countSides(exercise.IsPerSide)
	}
	return dose
}

// buildMobility takes count safe exercises in catalogue order. Each rotation
// starts one exercise later, so that a week covers them all.
func (s exerciseSelector) buildMobility(pattern Pattern, role Role, rotation, count int) (Block, bool) {
	exercises := s.safeChains[pattern]
	block := Block{Kind: KindMobility, Role: role}
	for index, exercise := range exercises {
		if (index+rotation)%len(exercises) < count {
			dose := newMobilityDose(exercise)
			block.Exercises = append(block.Exercises, dose)
			block.DurationSec += dose.HoldSec * countSides(dose.IsPerSide)
		}
	}
	return block, len(block.Exercises) > 0
}

func (s exerciseSelector) buildDynamicMobility(rotation, count int) (Block, bool) {
	return s.buildMobility(PatternDynamic, RoleWarmUp, rotation, count)
}

// addMobility puts dynamic mobility before blocks and static stretches after them.
func (s exerciseSelector) addMobility(blocks []Block, rotation int, isHard bool) []Block {
	count := minMobilityCount
	if isHard {
		count = maxMobilityCount
	}
	result := make([]Block, 0, len(blocks)+2)
	if dynamic, ok := s.buildDynamicMobility(rotation, count); ok {
		result = append(result, dynamic)
	}
	result = append(result, blocks...)
	if static, ok := s.buildMobility(PatternStatic, RoleCoolDown, rotation, count); ok {
		result = append(result, static)
	}
	return result
}

// buildMobilityRoutine returns every safe dynamic exercise, then every safe stretch.
func (s exerciseSelector) buildMobilityRoutine() []Block {
	var blocks []Block
	if dynamic, ok := s.buildDynamicMobility(0, len(s.exercises)); ok {
		blocks = append(blocks, dynamic)
	}
	if static, ok := s.buildMobility(PatternStatic, RoleMain, 0, len(s.exercises)); ok {
		blocks = append(blocks, static)
	}
	return blocks
}
