package planner

import (
	"fmt"
	"slices"
	"time"
)

const (
	// minBaselineRunMin is the longest recent run that is assumed for everyone.
	minBaselineRunMin = 30
	// maxRunGrowthPercent limits a run relative to the longest of the last 30 days.
	maxRunGrowthPercent = 110
)

// Month is a generated plan.
type Month struct {
	MonthIndex int
	StartDate  time.Time
	EndDate    time.Time // The last day, before the next anniversary.
	// WeeklyRunSec is the input's volume within the runner's current bounds.
	WeeklyRunSec int
	Sessions     []Session
	Reasons      []Reason
}

// generator schedules one month, day by day.
type generator struct {
	profile
	input           MonthInput
	weeklyRunSec    int
	layout          layout
	optionalDays    weekdaySet
	selector        exerciseSelector // For days without recent pain.
	isRaceScheduled bool
	// records has the history without skipped sessions, then each scheduled session.
	records []Record
}

// planWeek is seven days counted from the month's start. Index 4 is days 29 to 31.
type planWeek struct {
	index          int
	startDate      time.Time
	isRecovery     bool
	targetMin      int
	capMin         int // The longest run allowed.
	longRunPercent float64
	minutes        weekMinutes // Before reductions.
}

func (w planWeek) calculateLongRunMin(totalMin int) int {
	return roundToInt(float64(totalMin) * w.longRunPercent / 100)
}

// GenerateMonth schedules the sessions from input.FirstDate to the month's
// end. It fails only on invalid input.
func GenerateMonth(input MonthInput) (Month, error) {
	if err := input.validate(); err != nil {
		return Month{}, fmt.Errorf("generate month: %w", err)
	}
	g := newGenerator(input)
	nextStartDate := input.findNextStartDate()
	month := Month{
		MonthIndex:   input.MonthIndex,
		StartDate:    input.StartDate,
		EndDate:      addDays(nextStartDate, -1),
		WeeklyRunSec: g.weeklyRunSec,
	}

	var week planWeek
	isVolumeLimited := false
	for dayIndex := range countDays(input.StartDate, nextStartDate) {
		date := addDays(input.StartDate, dayIndex)
		if dayIndex%daysPerWeek == 0 {
			week = g.newPlanWeek(dayIndex/daysPerWeek, week.minutes)
			isVolumeLimited = isVolumeLimited || (week.index < weeksPerMonth && week.minutes.sum() < week.targetMin)
		}
		if date.Before(input.FirstDate) {
			continue
		}
		if session, ok := g.scheduleDay(date, week); ok {
			month.Sessions = append(month.Sessions, session)
			g.records = append(g.records, NewRecord(session, StatusPlanned))
		}
	}

	month.Reasons = g.listMonthReasons()
	if isVolumeLimited {
		month.Reasons = append(month.Reasons, Reason{Code: ReasonVolumeLimited})
	}
	return month, nil
}

func newGenerator(input MonthInput) *generator {
	if input.FirstDate.Before(input.StartDate) {
		input.FirstDate = input.StartDate
	}
	history := removeSkippedRecords(input.History)
	slices.SortStableFunc(history, func(a, b Record) int { return a.Date.Compare(b.Date) })
	history = selectRecords(history, time.Time{}, input.FirstDate)

	g := &generator{profile: newProfile(input.Runner, history, input.StartDate), input: input, records: history}
	g.weeklyRunSec = g.clampVolume(applyRestart(input))
	g.selector = newExerciseSelector(input.Runner, input.Exercises, input.ChainProgress, nil)
	g.layout = chooseLayout(g.profile, g.weeklyRunSec)
	if g.goal == GoalFitness {
		g.optionalDays = g.layout.chooseOptionalDays(allWeekdays, 2)
	} else {
		g.optionalDays = g.layout.chooseOptionalDays(g.layout.chosen, 1)
	}

	g.isRaceScheduled = g.allowsRace()
	return g
}

// allowsRace reports whether the plan can taper for the runner's race and include it.
func (g *generator) allowsRace() bool {
	if g.RaceDate.IsZero() || g.distance == "" || g.distance != g.TargetDistance || g.masKmh == 0 {
		return false
	}
	// A runner who leaves run-walk at an anniversary may already be within the taper.
	taperRecords := selectPrecedingRecords(g.records, g.RaceDate, daysPerWeek*len(raceRules[g.distance].taperPercents))
	hasRunWalk := g.isRunWalk || slices.ContainsFunc(taperRecords, func(record Record) bool { return record.Type == TypeRunWalk })
	_, isReturning := findReturnPercent(g.input.Pauses, g.RaceDate)
	return (!hasRunWalk || g.distance == Distance5K) && !isReturning && !isPaused(g.input.Pauses, g.RaceDate)
}

func (g *generator) newPlanWeek(index int, previous weekMinutes) planWeek {
	week := planWeek{
		index:      index,
		startDate:  addDays(g.input.StartDate, index*daysPerWeek),
		isRecovery: g.isRecoveryWeek(index),
		targetMin:  g.calculateWeekTargetMin(index),
	}
	longRunIndex := g.LongRunWeekday - 1
	daysToLongRun := (longRunIndex - getWeekdayIndex(week.startDate) + daysPerWeek) % daysPerWeek
	week.longRunPercent = g.calculateLongRunPercent(addDays(week.startDate, daysToLongRun))
	if week.isRecovery {
		// A recovery week is relative to what the caps left of the week before.
		if previous.sum() < g.calculateWeekTargetMin(index-1) {
			week.targetMin = roundToInt(float64(previous.sum()*weekPercents[index]) / peakWeekPercent)
		}
		week.longRunPercent = min(week.longRunPercent, 100*float64(previous[longRunIndex])/float64(previous.sum()))
	}

	// The window of the week's last day is inside the window of every other day.
	windowStartDate := addDays(week.startDate, daysPerWeek-1-longestRunWindowDays)
	longestSec := max(minBaselineRunMin*secPerMin, findLongestRunSec(selectRecords(g.records, windowStartDate, week.startDate)))
	// The reported run is out of date once the runner has run an earlier plan.
	if windowStartDate.Before(g.input.AnchorDate) && !hasFinishedRunWalk(g.records, g.input.AnchorDate) {
		longestSec = max(longestSec, g.ReportedLongestRunSec)
	}
	week.capMin = min(g.longestRunMin, roundToInt(float64(longestSec)*maxRunGrowthPercent/100/secPerMin))
	week.minutes = g.sizeWeek(week.targetMin, week, true)
	return week
}

func (g *generator) isRecoveryWeek(weekIndex int) bool {
	return weekIndex == recoveryWeekIndex && !g.hasEqualWeeks(g.weeklyRunSec)
}

func (g *generator) listMonthReasons() []Reason {
	var reasons []Reason
	add := func(applies bool, reason Reason) {
		if applies {
			reasons = append(reasons, reason)
		}
	}
	hasRaceAhead := g.Goal == GoalPerformance && !g.RaceDate.Before(g.input.FirstDate)
	isRaceDueSoon := hasRaceAhead && g.RaceDate.Before(g.input.findNextStartDate())

	add(!g.CanTakeTest(), Reason{Code: ReasonWalkingUntilApproval})
	add(g.CanTakeTest() && g.masKmh == 0, Reason{Code: ReasonWalkingUntested})
	add(g.goal != g.Goal, Reason{Code: ReasonGoalCapped})
	add(g.distance != "" && g.distance != g.TargetDistance, newReason(ReasonDistanceCapped, "distance", string(g.distance)))
	add(isRestartMonth(g.input), Reason{Code: ReasonVolumeRestarted})
	add(g.layout.quality == 0 && g.countQualitySessions(g.weeklyRunSec) > 0, Reason{Code: ReasonNoQualityDay})
	add(isRaceDueSoon && !g.isRaceScheduled, Reason{Code: ReasonRaceNotScheduled})
	return reasons
}
