package planner

import (
	"slices"
	"time"
)

const (
	openingWalkSec = 5 * secPerMin
	// sessionsPerStage is how many sessions of a stage precede the next stage.
	sessionsPerStage = 2
)

type runWalkStage struct{ jogSec, walkSec, repeatCount int }

// runWalkStages is indexed by stage. Stage 0 is a walk.
var runWalkStages = []runWalkStage{
	{},
	{30, 90, 8}, {60, 90, 8}, {90, 120, 6}, {120, 120, 5}, {180, 120, 4},
	{300, 120, 3}, {480, 180, 2}, {600, 180, 2}, {1200, 0, 1}, {1500, 0, 1},
}

var lastRunWalkStage = len(runWalkStages) - 1

// calculateDurationSec includes both walks; the closing one replaces the last recovery.
func (s runWalkStage) calculateDurationSec() int {
	return 2*openingWalkSec + s.repeatCount*(s.jogSec+s.walkSec) - s.walkSec
}

// hasFinishedRunWalk reports whether, before date, the runner completed the
// last stage or already ran continuously in the plan.
func hasFinishedRunWalk(history []Record, date time.Time) bool {
	lastStageCount := 0
	for _, record := range history {
		if record.Status == StatusSkipped || record.IsOptional || !record.Date.Before(date) {
			continue
		}
		if record.Type == TypeEasy || record.Type == TypeLong {
			return true
		}
		if record.RunWalkStage == lastRunWalkStage {
			lastStageCount++
		}
	}
	return lastStageCount >= sessionsPerStage
}

func (p profile) selectFirstStage() int {
	switch {
	case p.masKmh < 8 || p.calculateBMI() >= 35:
		return 0
	case p.masKmh < minPacedRunMasKmh:
		return 2
	default:
		return 4
	}
}

// selectStage returns the day's stage, and whether feedback kept it from rising.
func (g *generator) selectStage(d day, runMin int) (stage int, isRepeated bool) {
	if !g.CanTakeTest() {
		return 0, false
	}
	firstStage := g.selectFirstStage()
	sessions := slices.DeleteFunc(slices.Clone(g.records), func(record Record) bool {
		return record.IsOptional || (record.Type != TypeRunWalk && record.Type != TypeWalk)
	})
	if len(sessions) == 0 {
		return firstStage, false
	}

	newest := sessions[len(sessions)-1]
	stage = newest.RunWalkStage
	switch idleDays := countDays(newest.Date, d.date); {
	case idleDays > restartPauseDays:
		return min(stage, firstStage), false
	case idleDays > 2*daysPerWeek:
		return max(stage-2, min(stage, firstStage)), false
	case idleDays > daysPerWeek:
		return stage, false
	case stage == 0 && firstStage > 0:
		return firstStage, false
	}

	firstIndex := len(sessions) - 1
	for firstIndex > 0 && sessions[firstIndex-1].RunWalkStage == stage {
		firstIndex--
	}
	isReady := len(sessions)-firstIndex >= sessionsPerStage && countDays(sessions[firstIndex].Date, d.date) >= daysPerWeek
	if !isReady || d.isReduced || stage == lastRunWalkStage || runWalkStages[stage+1].calculateDurationSec() > runMin*secPerMin {
		return stage, false
	}
	if isProgressionHeld(g.records, d.date) {
		return stage, true
	}
	return stage + 1, false
}

func (g *generator) buildRunWalk(d day, runMin int) Session {
	stageIndex, isRepeated := g.selectStage(d, runMin)
	session := g.buildStage(stageIndex, runMin*secPerMin)
	if isRepeated {
		session.Reasons = append(session.Reasons, Reason{Code: ReasonStageRepeated})
	}
	return session
}

func (g *generator) buildStage(stageIndex, runSec int) Session {
	if stageIndex == 0 {
		return g.newEasySession(TypeWalk, FormatBriskWalk, Reason{Code: ReasonWalk}, g.newWalkBlock(RoleMain, runSec))
	}

	// A shortened session keeps its stage, with fewer or shorter jogs.
	stage := runWalkStages[stageIndex]
	for stage.repeatCount > 1 && stage.calculateDurationSec() > runSec {
		stage.repeatCount--
	}
	stage.jogSec = min(stage.jogSec, runSec-2*openingWalkSec)

	blocks := []Block{g.newWalkBlock(RoleWarmUp, openingWalkSec)}
	for index := range stage.repeatCount {
		blocks = append(blocks, numberBlock(g.newEasyBlock(RoleWork, stage.jogSec), index, stage.repeatCount))
		if index < stage.repeatCount-1 {
			blocks = append(blocks, numberBlock(g.newWalkBlock(RoleRecovery, stage.walkSec), index, stage.repeatCount))
		}
	}
	blocks = append(blocks, g.newWalkBlock(RoleCoolDown, runSec-SumRunSec(blocks)))

	purpose := Reason{Code: ReasonRunWalk, Params: map[string]any{"stage": stageIndex, "stageCount": lastRunWalkStage}}
	session := g.newEasySession(TypeRunWalk, FormatRunWalk, purpose, blocks...)
	session.RunWalkStage = stageIndex
	return session
}
