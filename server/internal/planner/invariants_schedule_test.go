package planner_test

import (
	"fmt"
	"slices"

	"stridehold/server/internal/planner"
)

func checkTrainingDays(g generation) error {
	records := slices.DeleteFunc(g.listRecords(), func(record planner.Record) bool { return record.RunSec == 0 && !record.HasStrength })
	for _, session := range g.month.Sessions {
		if session.Type == planner.TypeRace {
			continue
		}
		if !session.IsOptional && !slices.Contains(g.input.Runner.TrainingWeekdays, getISOWeekday(session.Date)) {
			return newViolation(session, "is not on a chosen day")
		}
		index := slices.IndexFunc(records, func(record planner.Record) bool { return record.Date.Equal(session.Date) })
		if index >= 6 && countDays(records[index-6].Date, session.Date) == 6 {
			return newViolation(session, "is the seventh day in a row")
		}
	}
	return nil
}

// checkConsecutiveDays checks each planned session against the record of the day before.
func checkConsecutiveDays(g generation, isConflict func(previous planner.Record, session planner.Session) bool) error {
	records := g.listRecords()
	for index, session := range g.month.Sessions {
		previousIndex := len(records) - len(g.month.Sessions) + index - 1
		if previousIndex < 0 {
			continue
		}
		if previous := records[previousIndex]; countDays(previous.Date, session.Date) == 1 && isConflict(previous, session) {
			return newViolation(session, "follows %s", previous.Format)
		}
	}
	return nil
}

func checkHardSpacing(g generation) error {
	return checkConsecutiveDays(g, func(previous planner.Record, session planner.Session) bool {
		return previous.Type.IsHard() && session.Type.IsHard()
	})
}

func checkStrengthTiming(g generation) error {
	for index, week := range g.listWeeks() {
		strengthCount := len(filterSessions(week, hasStrength))
		// Few days, or the session just before this generation, can leave room for only one.
		minCount := 2
		if len(g.input.Runner.TrainingWeekdays) <= 4 || index == 0 || g.getWeekStart(index).Equal(g.input.FirstDate) {
			minCount = 1
		}
		if strengthCount > 2 || (strengthCount < minCount && g.isOrdinary(g.getWeekStart(index), 7)) {
			return fmt.Errorf("week %d has %d strength sessions", index+1, strengthCount)
		}
	}
	for _, race := range filterByType(g.month.Sessions, planner.TypeRace) {
		if near := filterSessions(selectSessions(g.month.Sessions, race.Date.AddDate(0, 0, -5), 11), hasStrength); len(near) > 0 {
			return newViolation(near[0], "has strength near the race")
		}
	}
	return checkConsecutiveDays(g, func(previous planner.Record, session planner.Session) bool {
		return previous.HasStrength && (session.Type.IsHard() || hasStrength(session))
	})
}

func checkExercises(g generation) error {
	runner := g.input.Runner
	mayJump := runner.ResolveGoal() == planner.GoalPerformance && runner.AgeYears < 65 && runner.WeightKg/(1.7*1.7) < 30
	for _, session := range g.month.Sessions {
		areas := slices.Concat(runner.InjuryAreas, planner.ListPainAreas(g.input.History, session.Date))
		for _, exercise := range slices.Concat(listExercises(session.Blocks, planner.KindStrength), listExercises(session.Blocks, planner.KindMobility)) {
			isExcluded := slices.ContainsFunc(exercise.ExcludedAreas, func(area planner.Area) bool { return slices.Contains(areas, area) })
			lacksEquipment := slices.ContainsFunc(exercise.Equipment, func(item string) bool { return !slices.Contains(runner.Equipment, item) })
			if isExcluded || lacksEquipment || (exercise.Pattern == planner.PatternJump && !mayJump) {
				return newViolation(session, "has %s", exercise.ID)
			}
		}
		if err := checkBlockOrder(session); err != nil {
			return err
		}
	}
	return nil
}

// checkBlockOrder requires dynamic mobility, running, strength and stretches, in that order.
func checkBlockOrder(session planner.Session) error {
	var ranks []int
	for _, block := range session.Blocks {
		rank := map[planner.BlockKind]int{planner.KindRun: 1, planner.KindStrength: 2, planner.KindMobility: 3}[block.Kind]
		if mobility := listExercises([]planner.Block{block}, planner.KindMobility); len(mobility) > 0 && mobility[0].Pattern == planner.PatternDynamic {
			rank = 0
		}
		ranks = append(ranks, rank)
	}
	if ranks[0] != 0 || !slices.IsSorted(ranks) {
		return newViolation(session, "has its blocks in the order %v", ranks)
	}
	return nil
}
