package planner

import (
	"math"
	"slices"
	"time"
)

const (
	doneSessionPercent  = 70
	raiseCompletionRate = 0.75
	holdCompletionRate  = 0.5
)

// Completion is how much of a month was done.
type Completion struct {
	DoneCount    int
	PlannedCount int
	Rate         float64 // From 0 to 1; 1 for a month without sessions.
}

// VolumeChange is the next month's weekly volume. Reasons has the completion
// rule first, then the limit that overrode it, if any.
type VolumeChange struct {
	WeeklyRunSec int
	Reasons      []Reason
}

// IsSessionDone reports whether a workout was long enough to complete its session.
func IsSessionDone(plannedSec, recordedSec int) bool {
	return recordedSec*100 >= plannedSec*doneSessionPercent
}

// StartsWithRunWalk reports whether the runner's first month is a walking or run-walk plan.
func StartsWithRunWalk(runner Runner) bool {
	return newProfile(runner, nil, time.Time{}).isRunWalk
}

// CalculateFirstVolume returns the weekly volume of a runner's first month, in seconds.
func CalculateFirstVolume(runner Runner) int {
	p := newProfile(runner, nil, time.Time{})
	if p.isRunWalk || runner.ReportedWeeklyRunSec < minWeeklyRunMin*secPerMin {
		return entryWeeklyRunMin * secPerMin
	}
	weeklyRunSec := min(runner.ReportedWeeklyRunSec, p.calculateCeilingSec()*100/peakWeekPercent)
	// A lower volume can mean fewer runs, which lowers the limit again.
	for {
		limitSec := p.countRuns(weeklyRunSec) * runner.ReportedLongestRunSec
		if weeklyRunSec <= limitSec {
			return p.clampVolume(weeklyRunSec)
		}
		weeklyRunSec = limitSec
	}
}

// CalculateCompletion counts the month's records in input.History, without
// optional sessions and paused days.
func CalculateCompletion(input MonthInput) Completion {
	completion := Completion{Rate: 1}
	nextStartDate := input.findNextStartDate()
	for _, record := range input.History {
		isInMonth := !record.Date.Before(input.StartDate) && record.Date.Before(nextStartDate)
		if !isInMonth || record.IsOptional || isPaused(input.Pauses, record.Date) {
			continue
		}
		completion.PlannedCount++
		if record.Status == StatusDone {
			completion.DoneCount++
		}
	}
	if completion.PlannedCount > 0 {
		completion.Rate = float64(completion.DoneCount) / float64(completion.PlannedCount)
	}
	return completion
}

// CalculateNextVolume applies the monthly rule to the month of input, whose
// History reaches its last day.
func CalculateNextVolume(input MonthInput, completionRate float64) VolumeChange {
	nextStartDate := input.findNextStartDate()
	lastDate := addDays(nextStartDate, -1)
	_, isReturning := findReturnPercent(input.Pauses, lastDate)

	percent, code := 90, ReasonVolumeLowered
	switch {
	case completionRate >= raiseCompletionRate && (isReturning || isPaused(input.Pauses, lastDate)):
		percent, code = 100, ReasonVolumeHeldByPause
	case completionRate >= raiseCompletionRate:
		percent, code = 110, ReasonVolumeRaised
	case completionRate >= holdCompletionRate:
		percent, code = 100, ReasonVolumeHeld
	}
	// Rounding down keeps 74.6 % from being shown as the 75 % threshold.
	completionPercent := int(math.Floor(completionRate*100 + 1e-9))
	reasons := []Reason{newReason(code, "completionPercent", completionPercent)}

	ruleSec := applyPercent(applyRestart(input), percent)
	weeklyRunSec := newProfile(input.Runner, input.History, nextStartDate).clampVolume(ruleSec)
	minutes := roundToInt(float64(weeklyRunSec) / secPerMin)
	switch {
	case weeklyRunSec < ruleSec:
		reasons = append(reasons, newReason(ReasonVolumeAtCeiling, "minutes", minutes))
	case weeklyRunSec > ruleSec:
		reasons = append(reasons, newReason(ReasonVolumeAtFloor, "minutes", minutes))
	}
	return VolumeChange{WeeklyRunSec: weeklyRunSec, Reasons: reasons}
}

// applyRestart returns input's weekly volume, lowered to the entry volume in a restart month: with
// no run in the last four weeks, that is what a first volume would be.
func applyRestart(input MonthInput) int {
	if isRestartMonth(input) {
		return min(input.WeeklyRunSec, entryWeeklyRunMin*secPerMin)
	}
	return input.WeeklyRunSec
}

// isRestartMonth reports whether the runner returns from a long pause during the month.
func isRestartMonth(input MonthInput) bool {
	return slices.ContainsFunc(input.Pauses, func(pause Pause) bool {
		returnDate := addDays(pause.EndDate, 1)
		return RequiresRestart(pause) && !returnDate.Before(input.StartDate) && returnDate.Before(input.findNextStartDate())
	})
}
