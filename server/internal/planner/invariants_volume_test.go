package planner_test

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"stridehold/server/internal/planner"
)

// goalLimit restates the table of docs/training.md, independently of the planner.
type goalLimit struct {
	ceilingMin, longRunPercent, longestRunMin int
	taperPercents                             []int
}

func findGoalLimit(runner planner.Runner) goalLimit {
	limit := goalLimit{ceilingMin: 180, longestRunMin: 60}
	if runner.ResolveGoal() == planner.GoalFitness {
		limit = goalLimit{270, 40, 90, nil}
	}
	if runner.ResolveGoal() == planner.GoalPerformance {
		limit = map[planner.Distance]goalLimit{
			planner.Distance5K:  {360, 40, 90, []int{55}},
			planner.Distance10K: {420, 40, 105, []int{55}},
			planner.Distance21K: {480, 45, 135, []int{75, 50}},
			planner.Distance42K: {540, 50, 180, []int{75, 60, 40}},
		}[runner.ResolveDistance()]
	}
	switch {
	case runner.AgeYears <= 14:
		limit.longestRunMin = 60
	case runner.AgeYears <= 17:
		limit.longestRunMin = min(limit.longestRunMin, 90)
	case runner.AgeYears >= 65:
		limit.ceilingMin = min(limit.ceilingMin, 330)
	}
	return limit
}

func checkMonthlyVolume(g generation) error {
	runner, actualSec := g.input.Runner, g.month.WeeklyRunSec
	if actualSec < 60*minute || actualSec > findGoalLimit(runner).ceilingMin*minute ||
		(runner.MasKmh > 0 && runner.CanTakeTest() && float64(actualSec) > 30*runner.MasKmh*minute) {
		return fmt.Errorf("weeklyRunSec %d is out of bounds", actualSec)
	}
	if g.previous == nil || hasReason(g.month.Reasons, planner.ReasonVolumeRestarted) {
		return nil
	}

	change := planner.CalculateNextVolume(*g.previous, g.completionRate)
	factor := 0.9
	switch {
	case g.completionRate >= 0.75 && !hasReason(change.Reasons, planner.ReasonVolumeHeldByPause):
		factor = 1.1
	case g.completionRate >= 0.5:
		factor = 1
	}
	differenceSec := float64(actualSec) - factor*float64(g.previous.WeeklyRunSec)
	if (differenceSec < -1 && !hasReason(change.Reasons, planner.ReasonVolumeAtCeiling)) || (differenceSec > 1 && actualSec != 60*minute) {
		return fmt.Errorf("weeklyRunSec went from %d to %d at rate %.2f", g.previous.WeeklyRunSec, actualSec, g.completionRate)
	}
	return nil
}

func checkFourWeekTotal(g generation) error {
	ratio := float64(sumRunSec(selectSessions(g.month.Sessions, g.month.StartDate, 28))) / float64(4*g.month.WeeklyRunSec)
	mayFallShort := !g.isOrdinary(g.month.StartDate, 28) || hasReason(g.month.Reasons, planner.ReasonVolumeLimited)
	if ratio > 1.01 || (ratio < 0.99 && !mayFallShort) {
		return fmt.Errorf("days 1 to 28 total %.3f of four times the volume", ratio)
	}
	for _, session := range selectSessions(g.month.Sessions, g.getWeekStart(4), 3) {
		if session.Type.IsHard() && session.Type != planner.TypeRace {
			return newViolation(session, "a hard session after day 28")
		}
	}
	return nil
}

func checkRecoveryWeek(g generation) error {
	weeks := g.listWeeks()
	if !slices.ContainsFunc(weeks[3], func(session planner.Session) bool { return session.IsRecoveryWeek }) {
		return nil
	}
	if len(filterSessions(weeks[3], isQuality)) > 1 {
		return errors.New("the recovery week has two quality sessions")
	}
	ratio := float64(sumRunSec(weeks[3])) / float64(sumRunSec(weeks[2]))
	if g.isOrdinary(g.getWeekStart(2), 14) && (ratio < 0.7 || ratio > 0.8) {
		return fmt.Errorf("the recovery week is %.3f of the week before", ratio)
	}
	return nil
}

func checkRunDurations(g generation) error {
	limit := findGoalLimit(g.input.Runner)
	for _, session := range g.month.Sessions {
		runSec := planner.SumRunSec(session.Blocks)
		if runSec > 0 && session.Type != planner.TypeRace && (runSec < 20*minute || runSec > limit.longestRunMin*minute) {
			return newViolation(session, "lasts %d s", runSec)
		}
	}
	for index, week := range g.listWeeks() {
		for _, session := range week {
			percent := float64(limit.longRunPercent)
			if limit.longRunPercent == 0 || g.month.WeeklyRunSec < 120*minute {
				percent = 100.0 / 3
			}
			runSec := planner.SumRunSec(session.Blocks)
			if float64(runSec) > float64(sumRunSec(week))*percent/100+minute && g.isOrdinary(g.getWeekStart(index), 7) {
				return newViolation(session, "takes %d s of %d s", runSec, sumRunSec(week))
			}
		}
	}
	return nil
}

func checkRunGrowth(g generation) error {
	records := g.listRecords()
	for _, session := range g.month.Sessions {
		longestSec := 30 * minute
		if countDays(g.input.AnchorDate, session.Date) < 30 {
			longestSec = max(longestSec, g.input.Runner.ReportedLongestRunSec)
		}
		for _, record := range records {
			if dayCount := countDays(record.Date, session.Date); dayCount >= 1 && dayCount <= 30 {
				longestSec = max(longestSec, record.RunSec)
			}
		}
		if runSec := planner.SumRunSec(session.Blocks); session.Type != planner.TypeRace && runSec > longestSec*11/10+minute {
			return newViolation(session, "lasts %d s after a longest run of %d s", runSec, longestSec)
		}
	}
	return nil
}

func checkTaper(g generation) error {
	runner := g.input.Runner
	if len(filterByType(g.month.Sessions, planner.TypeRace)) == 0 {
		return nil
	}
	percents := findGoalLimit(runner).taperPercents
	for index, percent := range percents {
		week := selectSessions(g.month.Sessions, runner.RaceDate.AddDate(0, 0, 1-7*(len(percents)-index)), 7)
		// The 20-minute minimum and rounding may add up to half a run.
		limitSec := g.month.WeeklyRunSec*110/100*percent/100 + 12*minute
		if sumRunSec(week) > limitSec {
			return fmt.Errorf("taper week %d has %d s, above %d s", index+1, sumRunSec(week), limitSec)
		}
		for _, session := range week {
			if session.Phase != planner.PhaseTaper && session.Phase != planner.PhaseReturn && session.Phase != planner.PhaseRecovery {
				return newViolation(session, "is in phase %s before the race", session.Phase)
			}
		}
	}
	return nil
}

func checkReturn(g generation) error {
	for _, pause := range g.input.Pauses {
		pausedDays := countDays(pause.StartDate, pause.EndDate) + 1
		if paused := selectSessions(g.month.Sessions, pause.StartDate, pausedDays); len(paused) > 0 {
			return newViolation(paused[0], "is on a paused day")
		}
		var percents []float64
		switch {
		case pausedDays >= 28:
			percents = []float64{100}
		case pausedDays >= 14:
			percents = []float64{50, 75}
		case pausedDays >= 6:
			percents = []float64{75}
		}
		for index, percent := range percents {
			week := selectSessions(g.month.Sessions, pause.EndDate.AddDate(0, 0, 1+7*index), 7)
			if hard := filterSessions(week, func(session planner.Session) bool { return session.Type.IsHard() }); len(hard) > 0 {
				return newViolation(hard[0], "is hard in a return week")
			}
			if limitSec := int(math.Ceil(float64(g.month.WeeklyRunSec)*percent/100)) + 12*minute; sumRunSec(week) > limitSec {
				return fmt.Errorf("return week %d has %d s, above %d s", index+1, sumRunSec(week), limitSec)
			}
		}
	}
	return nil
}
