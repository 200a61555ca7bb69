package planner

import (
	"slices"
	"time"
)

const (
	minWarmUpSec   = 10 * secPerMin
	minCoolDownSec = 5 * secPerMin
	testSec        = 6 * secPerMin

	strideCount       = 4
	strideSec         = 20
	strideRecoverySec = 70
	minStridesRunMin  = 25
)

func newPacedBlock(role Role, effort Effort, durationSec, minPctMas, maxPctMas int) Block {
	return Block{
		Kind: KindRun, Role: role, Effort: effort, DurationSec: durationSec,
		IntensityPctMas: (minPctMas + maxPctMas) / 2, MinPctMas: minPctMas, MaxPctMas: maxPctMas,
	}
}

// newEasyBlock goes by the talk test where the easy zone is a walking speed.
func (p profile) newEasyBlock(role Role, durationSec int) Block {
	if p.masKmh < minPacedRunMasKmh {
		return Block{Kind: KindRun, Role: role, Effort: EffortEasy, DurationSec: durationSec}
	}
	return newPacedBlock(role, EffortEasy, durationSec, easyMinPctMas, easyMaxPctMas)
}

// newWalkBlock has a pace only where the easy zone is a walking speed.
func (p profile) newWalkBlock(role Role, durationSec int) Block {
	if p.masKmh > 0 && p.masKmh < minPacedRunMasKmh {
		return newPacedBlock(role, EffortWalk, durationSec, easyMinPctMas, easyMaxPctMas)
	}
	return Block{Kind: KindRun, Role: role, Effort: EffortWalk, DurationSec: durationSec}
}

func numberBlock(block Block, repeatIndex, repeatCount int) Block {
	block.RepeatNumber, block.RepeatCount = repeatIndex+1, repeatCount
	return block
}

func (g *generator) newEasySession(sessionType SessionType, format Format, purpose Reason, blocks ...Block) Session {
	session := Session{Type: sessionType, Format: format, Blocks: blocks, Reasons: []Reason{purpose}}
	if g.masKmh < minPacedRunMasKmh {
		session.Reasons = append(session.Reasons, Reason{Code: ReasonTalkTest})
	}
	return session
}

// buildContinuousBlocks keeps the opening and closing walks of run-walk for a
// month after it ends, and for good on a beginner's Health plan.
func (g *generator) buildContinuousBlocks(d day, runMin int) []Block {
	followsRunWalk := slices.ContainsFunc(selectPrecedingRecords(g.records, d.date, longestRunWindowDays), func(record Record) bool {
		return record.Type == TypeRunWalk
	})
	if !followsRunWalk && (g.goal != GoalHealth || !g.isBeginner()) {
		return []Block{g.newEasyBlock(RoleMain, runMin*secPerMin)}
	}
	return []Block{
		g.newWalkBlock(RoleWarmUp, openingWalkSec),
		g.newEasyBlock(RoleMain, runMin*secPerMin-2*openingWalkSec),
		g.newWalkBlock(RoleCoolDown, openingWalkSec),
	}
}

func (g *generator) buildEasyRun(d day, runMin int) Session {
	followsHardDay := slices.ContainsFunc(selectPrecedingRecords(g.records, d.date, 1), func(record Record) bool {
		return record.Type.IsHard()
	})
	blocks := g.buildContinuousBlocks(d, runMin)
	isPaced := len(blocks) == 1 && blocks[0].IntensityPctMas > 0
	switch {
	case isPaced && followsHardDay:
		block := newPacedBlock(RoleMain, EffortEasy, runMin*secPerMin, easyMinPctMas, easyMidPctMas)
		return g.newEasySession(TypeEasy, FormatRecoveryRun, Reason{Code: ReasonRecoveryRun}, block)
	case isPaced && runMin >= minStridesRunMin && g.allowsStrides(d):
		return g.newEasySession(TypeEasy, FormatEasyStrides, Reason{Code: ReasonStrides}, g.buildStridesBlocks(runMin)...)
	default:
		return g.newEasySession(TypeEasy, FormatEasyRun, Reason{Code: ReasonEasyRun}, blocks...)
	}
}

// allowsStrides permits one run with strides a week on a Performance plan.
func (g *generator) allowsStrides(d day) bool {
	hasRecentStrides := slices.ContainsFunc(selectPrecedingRecords(g.records, d.date, daysPerWeek-1), func(record Record) bool {
		return record.Format == FormatEasyStrides
	})
	return g.goal == GoalPerformance && d.allowsQuality && !g.layout.long.contains(d.weekdayIndex) &&
		!hasRecentStrides && !isProgressionHeld(g.records, d.date)
}

func (g *generator) buildStridesBlocks(runMin int) []Block {
	blocks := []Block{g.newEasyBlock(RoleMain, runMin*secPerMin-strideCount*(strideSec+strideRecoverySec))}
	for index := range strideCount {
		stride := Block{Kind: KindRun, Role: RoleWork, Effort: EffortStrides, DurationSec: strideSec}
		blocks = append(blocks,
			numberBlock(stride, index, strideCount),
			numberBlock(g.newEasyBlock(RoleRecovery, strideRecoverySec), index, strideCount),
		)
	}
	return blocks
}

func (g *generator) buildLongRun(d day, runMin int) Session {
	session, ok := g.buildLongTempoRun(d, runMin)
	if !ok {
		session = g.newEasySession(TypeLong, FormatLongRun, Reason{Code: ReasonLongRun}, g.buildContinuousBlocks(d, runMin)...)
	}
	if runMin < min(d.week.calculateLongRunMin(d.weekMin), g.longestRunMin) && runMin == d.week.capMin {
		session.Reasons = append(session.Reasons, newReason(ReasonLongRunLimited, "minutes", runMin))
	}
	return session
}

// buildTest keeps the duration of the quality session that it replaces.
func (g *generator) buildTest(runMin int) Session {
	easySec := runMin*secPerMin - testSec
	warmUpSec := min(15*secPerMin, easySec-minCoolDownSec)
	return Session{
		Type: TypeTest, Format: FormatTest, Reasons: []Reason{{Code: ReasonRetest}},
		Blocks: []Block{
			g.newEasyBlock(RoleWarmUp, warmUpSec),
			{Kind: KindRun, Role: RoleMain, Effort: EffortMaximal, DurationSec: testSec},
			g.newEasyBlock(RoleCoolDown, easySec-warmUpSec),
		},
	}
}

func (g *generator) buildRace() Session {
	prediction := predictRace(g.distance, g.masKmh, g.weeklyRunSec)
	session := Session{Type: TypeRace, Format: FormatRace, Reasons: []Reason{{Code: ReasonRace}}}
	switch {
	case g.isRunWalk || g.distance == Distance42K:
		session.Blocks = []Block{g.newWalkBlock(RoleWarmUp, openingWalkSec)}
	default:
		session.Blocks = []Block{g.newEasyBlock(RoleWarmUp, minWarmUpSec)}
	}
	session.Blocks = append(session.Blocks,
		Block{Kind: KindRun, Role: RoleMain, Effort: EffortRace, DurationSec: prediction.TimeSec, DistanceM: prediction.DistanceM},
		g.newWalkBlock(RoleCoolDown, minCoolDownSec),
	)
	if _, isPrepared := g.findRequiredLongRun(g.input, g.records); !isPrepared {
		session.Reasons = append(session.Reasons, Reason{Code: ReasonRaceUnderprepared})
	}
	return session
}

// BuildTestWarmUp returns the guided warm-up before a test.
func BuildTestWarmUp(runner Runner, exercises []Exercise) []Block {
	p := newProfile(runner, nil, time.Time{})
	var blocks []Block
	if mobility, ok := newExerciseSelector(runner, exercises, nil, nil).buildDynamicMobility(0, maxMobilityCount); ok {
		blocks = append(blocks, mobility)
	}
	if runner.ReportedLongestRunSec < minRunMin*secPerMin {
		return append(blocks, p.newWalkBlock(RoleWarmUp, openingWalkSec), p.newEasyBlock(RoleWarmUp, 2*secPerMin))
	}
	return append(blocks, p.newEasyBlock(RoleWarmUp, minWarmUpSec))
}
