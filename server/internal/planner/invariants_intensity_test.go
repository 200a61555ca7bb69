package planner_test

import (
	"fmt"
	"slices"

	"stridehold/server/internal/planner"
)

func checkIntensities(g generation) error {
	isInZone := func(pct int) bool {
		return (pct >= 60 && pct <= 70) || (pct >= 80 && pct <= 85) || pct == 90 || (pct >= 100 && pct <= 110)
	}
	for _, session := range g.month.Sessions {
		for _, block := range session.Blocks {
			isSlowJog := g.input.Runner.MasKmh < 10 && block.Effort != planner.EffortWalk
			isValid := isInZone(block.IntensityPctMas) && isInZone(block.MinPctMas) && isInZone(block.MaxPctMas) && !isSlowJog
			if block.DurationSec <= 0 || (block.IntensityPctMas != 0 && !isValid) {
				return newViolation(session, "has a block of %d s at %d %%", block.DurationSec, block.IntensityPctMas)
			}
		}
	}
	return nil
}

func checkEasyShare(g generation) error {
	for index, week := range g.listWeeks() {
		hardSec := 0
		for _, session := range week {
			hardSec += sumHardSec(session)
		}
		if hardSec > sumRunSec(week)/5+minute && !g.isInterrupted(g.getWeekStart(index), 7) {
			return fmt.Errorf("week %d has %d s of hard running in %d s", index+1, hardSec, sumRunSec(week))
		}
	}
	return nil
}

// findQualityLimit restates the table of docs/training.md: the longest bout,
// recovery and total work in seconds, and the share of the week.
func findQualityLimit(masKmh float64, pctMas int) (boutSec, recoverySec, workSec, weekPercent int) {
	table := [][][3]int{
		{{600, 120, 1200}, {180, 60, 720}, {30, 30, 480}},
		{{900, 180, 1800}, {300, 90, 1200}, {180, 120, 900}},
		{{1200, 180, 2400}, {480, 120, 1800}, {180, 120, 1080}},
	}
	row, _ := slices.BinarySearch([]int{11, 14}, int(masKmh))
	column, _ := slices.BinarySearch([]int{85, 90}, pctMas)
	cell := table[row][column]
	return cell[0], cell[1], cell[2], []int{15, 10, 8}[column]
}

func checkQualityLimits(g generation) error {
	runner := g.input.Runner
	allowedCount := 0
	if runner.ResolveGoal() != planner.GoalHealth && runner.MasKmh >= 10 && g.month.WeeklyRunSec >= 90*minute {
		allowedCount = 1
	}
	isRobust := runner.AgeYears >= 18 && runner.AgeYears <= 64 && runner.WeightKg/(1.7*1.7) < 30
	if runner.ResolveGoal() == planner.GoalPerformance && isRobust && runner.MasKmh >= 12 && g.month.WeeklyRunSec >= 240*minute {
		allowedCount = 2
	}

	var previous []planner.Session
	for index, week := range g.listWeeks() {
		sessions := filterSessions(week, isQuality)
		if len(sessions) > allowedCount {
			return fmt.Errorf("week %d has %d quality sessions", index+1, len(sessions))
		}
		weekSec := sumRunSec(week)
		if !g.isOrdinary(g.getWeekStart(index), 7) {
			weekSec = g.month.WeeklyRunSec * 111 / 100
		}
		for _, session := range filterSessions(sessions, func(session planner.Session) bool { return session.Type != planner.TypeTest }) {
			if slices.ContainsFunc(previous, func(other planner.Session) bool { return other.Format == session.Format }) {
				return newViolation(session, "repeats the week before")
			}
			if err := checkWorkout(session, runner.MasKmh, weekSec); err != nil {
				return err
			}
		}
		previous = sessions
	}
	return nil
}

func checkWorkout(session planner.Session, masKmh float64, weekSec int) error {
	blocks := slices.DeleteFunc(slices.Clone(session.Blocks), func(block planner.Block) bool { return block.Kind != planner.KindRun })
	warmUp, coolDown := blocks[0], blocks[len(blocks)-1]
	if warmUp.DurationSec < 10*minute || coolDown.DurationSec < 5*minute || max(warmUp.IntensityPctMas, coolDown.IntensityPctMas) > 70 {
		return newViolation(session, "lacks its warm-up or cool-down")
	}
	boutSec, recoverySec, workSec, weekPercent := findQualityLimit(masKmh, blocks[1].IntensityPctMas)
	if hardSec := sumHardSec(session); hardSec > workSec || hardSec > weekSec*weekPercent/100+minute {
		return newViolation(session, "has %d s of work in a week of %d s", hardSec, weekSec)
	}
	for _, block := range blocks[1 : len(blocks)-1] {
		pct := block.MaxPctMas
		isTooLong := block.DurationSec > boutSec || (pct <= 70 && block.DurationSec > recoverySec)
		isTooFast := (masKmh < 12 && (pct == 85 || pct > 100)) || (pct > 100 && block.DurationSec > 60) || (pct > 105 && block.DurationSec > 30)
		if isTooLong || isTooFast {
			return newViolation(session, "has a block of %d s at %d %%", block.DurationSec, pct)
		}
	}
	return nil
}

func checkScreening(g generation) error {
	runner := g.input.Runner
	if runner.IsCleared && !runner.IsPregnant {
		return nil
	}
	for _, session := range g.month.Sessions {
		hasJog := slices.ContainsFunc(session.Blocks, func(block planner.Block) bool {
			return block.Kind == planner.KindRun && block.Effort != planner.EffortWalk
		})
		if session.Type.IsHard() || hasJump(session) || (hasJog && !runner.HasMedicalApproval) {
			return newViolation(session, "exceeds the screening cap")
		}
	}
	return nil
}

func hasJump(session planner.Session) bool {
	return slices.ContainsFunc(listExercises(session.Blocks, planner.KindStrength), func(exercise planner.Exercise) bool {
		return exercise.Pattern == planner.PatternJump
	})
}
