package planner

import (
	"slices"
	"time"
)

const optionalWalkMin = 30

// day is the context in which one session is built.
type day struct {
	dayLoad
	date         time.Time
	weekdayIndex int
	week         planWeek
}

// scheduleDay returns the session of date, or false for a rest day.
func (g *generator) scheduleDay(date time.Time, week planWeek) (Session, bool) {
	d := day{date: date, weekdayIndex: getWeekdayIndex(date), week: week}
	isRaceDay := g.isRaceScheduled && date.Equal(g.RaceDate)
	if activeDays := g.layout.runs | g.layout.strength | g.optionalDays; !isRaceDay && !activeDays.contains(d.weekdayIndex) {
		return Session{}, false
	}
	d.dayLoad = g.calculateLoad(date, week)
	if !isRaceDay && (d.isRest || countConsecutiveDays(g.records, date, -1) >= daysPerWeek-1) {
		return Session{}, false
	}

	painAreas := ListPainAreas(g.records, date)
	selector := g.selector
	if len(painAreas) > 0 {
		selector = newExerciseSelector(g.Runner, g.input.Exercises, g.input.ChainProgress, painAreas)
	}
	var session Session
	switch {
	case isRaceDay:
		session = g.buildRace()
	case g.layout.runs.contains(d.weekdayIndex):
		session = g.buildRun(d)
	case g.isOptionalDay(d):
		session = g.buildOptionalSession(selector)
	}
	if g.isStrengthDay(d) {
		session = g.addStrength(session, d, selector)
	}
	if len(session.Blocks) == 0 {
		return Session{}, false
	}

	if session.Type != TypeMobility {
		session.Blocks = selector.addMobility(session.Blocks, countDays(g.input.AnchorDate, date), session.Type.IsHard())
	}
	if !isRaceDay && !session.IsOptional {
		session.Reasons = append(session.Reasons, d.reasons...)
	}
	for _, area := range painAreas {
		session.Reasons = append(session.Reasons, newReason(ReasonPainAdjusted, "area", string(area)))
	}
	session.Date, session.Phase, session.IsRecoveryWeek = date, d.phase, d.isRecoveryWeek
	session.LessonTopic = selectLessonTopic(session.Type, g.records)
	return session, true
}

// buildRun returns the day's run, which has no blocks if a reduced week drops it.
func (g *generator) buildRun(d day) Session {
	runMin := g.sizeRun(d.dayLoad, d.week, d.weekdayIndex)
	switch {
	case runMin == 0:
		return Session{}
	case g.isRunWalk:
		return g.buildRunWalk(d, runMin)
	}

	isLongRun := d.allowsLongRun && g.layout.long.contains(d.weekdayIndex)
	isQuality := g.isQualityDay(d)
	if !isLongRun && !isQuality {
		return g.buildEasyRun(d, runMin)
	}

	// The layout spaces hard days, but an earlier layout or a move may not fit it.
	followsHardDay := slices.ContainsFunc(selectPrecedingRecords(g.records, d.date, 1), func(record Record) bool {
		return record.Type.IsHard() || record.HasStrength
	})
	if followsHardDay || d.week.index >= weeksPerMonth {
		evenMin := g.sizeWeek(d.weekMin, d.week, false)[d.weekdayIndex]
		session := g.buildEasyRun(d, min(runMin, max(evenMin, minRunMin)))
		code := ReasonHardDaysSpaced
		if d.week.index >= weeksPerMonth {
			code = ReasonMonthEnd
		}
		session.Reasons = append(session.Reasons, Reason{Code: code})
		return session
	}

	if isLongRun {
		return g.buildLongRun(d, runMin)
	}
	if g.isRetestDue(d) {
		return g.buildTest(runMin)
	}
	if session, ok := g.buildQualityRun(d, runMin); ok {
		return session
	}
	return g.buildEasyRun(d, runMin)
}

func (g *generator) isRetestDue(d day) bool {
	dueDate := g.input.RetestDueDate
	if dueDate.IsZero() || d.date.Before(dueDate) || d.isReduced {
		return false
	}
	return !slices.ContainsFunc(selectRecords(g.records, dueDate, d.date), func(record Record) bool {
		return record.Type == TypeTest && countDays(record.Date, d.date) < RetestIntervalDays
	})
}

func (g *generator) isStrengthDay(d day) bool {
	followsStrength := slices.ContainsFunc(selectPrecedingRecords(g.records, d.date, 1), func(record Record) bool {
		return record.HasStrength
	})
	return d.allowsStrength && g.layout.strength.contains(d.weekdayIndex) && !followsStrength
}

// addStrength appends a strength block to session, which is empty on a day without a run.
func (g *generator) addStrength(session Session, d day, selector exerciseSelector) Session {
	// The variants alternate within the week, or by week if only one session trains the legs.
	legDays := g.layout.strength &^ g.layout.long
	variantIndex := legDays.countDaysBefore(d.weekdayIndex)
	if legDays.countDays() <= 1 {
		variantIndex = d.week.index % len(strengthVariants)
	}
	patterns := strengthVariants[variantIndex]
	allowsJumps := variantIndex == 0 && (d.phase == PhaseBuild || d.phase == PhasePeak) && !d.isReduced && !d.isRecoveryWeek
	if session.Type == TypeLong && legDays != 0 {
		patterns, allowsJumps = longRunPatterns, false
	}
	block, ok := selector.buildStrength(selector.prioritizePatterns(patterns, allowsJumps), g.countStrengthSets(d, selector.rule))
	switch {
	case !ok:
		return session
	case len(session.Blocks) == 0:
		session = Session{Type: TypeStrength, Format: FormatStrength, Reasons: []Reason{{Code: ReasonStrength}}}
	default:
		session.Reasons = append(session.Reasons, Reason{Code: ReasonStrengthAfterRun})
	}
	session.Blocks = append(session.Blocks, block)
	return session
}

// countStrengthSets takes a set off in a return week, even at a level whose sets have no range.
func (g *generator) countStrengthSets(d day, rule strengthRule) int {
	isIntroduction := countDays(g.input.AnchorDate, d.date) < 2*daysPerWeek
	switch {
	case d.phase == PhaseReturn:
		return rule.maxSets - 1
	case isIntroduction || d.isReduced || d.isRecoveryWeek:
		return rule.minSets
	default:
		return rule.maxSets
	}
}

// isOptionalDay refuses an optional session that would take the rest day of the
// required ones after it, which can happen when the layout has just changed.
func (g *generator) isOptionalDay(d day) bool {
	if d.isReduced || !g.optionalDays.contains(d.weekdayIndex) {
		return false
	}
	followingCount := 0
	for (g.layout.runs | g.layout.strength).contains((d.weekdayIndex + followingCount + 1) % daysPerWeek) {
		followingCount++
	}
	return countConsecutiveDays(g.records, d.date, -1)+followingCount < daysPerWeek-1
}

// buildOptionalSession returns a brisk walk for Fitness, and otherwise mobility.
func (g *generator) buildOptionalSession(selector exerciseSelector) Session {
	if g.goal == GoalFitness {
		return Session{
			Type: TypeWalk, Format: FormatBriskWalk, IsOptional: true,
			Blocks:  []Block{g.newWalkBlock(RoleMain, optionalWalkMin*secPerMin)},
			Reasons: []Reason{{Code: ReasonOptionalWalk}},
		}
	}
	return Session{
		Type: TypeMobility, Format: FormatMobility, IsOptional: true,
		Blocks:  selector.buildMobilityRoutine(),
		Reasons: []Reason{{Code: ReasonMobility}},
	}
}
