package planner

import (
	"slices"
	"time"
)

// Verdict rates a target time against the projected one.
type Verdict string

// The verdicts.
const (
	VerdictRealistic  Verdict = "realistic"
	VerdictAmbitious  Verdict = "ambitious"
	VerdictOutOfReach Verdict = "outOfReach"
)

const (
	ambitiousMargin = 0.03
	daysPerMonth    = 365.25 / 12
	fullGainMonths  = 3
)

// Assessment is the outlook for the runner's race.
type Assessment struct {
	Verdict    Verdict // Empty without a target time for Distance.
	Distance   Distance
	CurrentSec int
	// ProjectedSec is the prediction for race day or, without a date, for the
	// end of the distance's shortest preparation.
	ProjectedSec  int
	IsDateTooNear bool
	// EarliestRaceDate is zero if the required long run is more than two years away.
	EarliestRaceDate time.Time
}

// AssessTarget returns false for an untested runner or another goal than
// Performance. input is the current month, with its history up to today.
func AssessTarget(input MonthInput, today time.Time) (Assessment, bool) {
	p := newProfile(input.Runner, input.History, input.StartDate)
	if p.distance == "" || p.masKmh == 0 {
		return Assessment{}, false
	}
	hasRaceAhead := !p.RaceDate.Before(today)
	dayCount := raceRules[p.distance].minPreparationWeeks * daysPerWeek
	if hasRaceAhead {
		dayCount = countDays(today, p.RaceDate)
	}

	assessment := Assessment{
		Distance:         p.distance,
		CurrentSec:       predictRace(p.distance, p.masKmh, input.WeeklyRunSec).TimeSec,
		ProjectedSec:     predictRace(p.distance, projectMas(p.masKmh, float64(dayCount)/daysPerMonth), input.WeeklyRunSec).TimeSec,
		EarliestRaceDate: p.findEarliestRaceDate(input, today),
	}
	assessment.IsDateTooNear = hasRaceAhead && (assessment.EarliestRaceDate.IsZero() || p.RaceDate.Before(assessment.EarliestRaceDate))
	switch {
	case p.TargetTimeSec == 0 || p.distance != p.TargetDistance:
	case p.TargetTimeSec >= assessment.ProjectedSec:
		assessment.Verdict = VerdictRealistic
	case float64(p.TargetTimeSec) >= float64(assessment.ProjectedSec)*(1-ambitiousMargin):
		assessment.Verdict = VerdictAmbitious
	default:
		assessment.Verdict = VerdictOutOfReach
	}
	return assessment, true
}

func projectMas(masKmh, monthCount float64) float64 {
	for monthIndex := 0.0; monthIndex < min(monthCount, maxProjectedMonths); monthIndex++ {
		gainKmh := 0.1
		switch {
		case masKmh < 10:
			gainKmh = 0.4
		case masKmh < 13:
			gainKmh = 0.3
		case masKmh < 16:
			gainKmh = 0.2
		}
		if monthIndex >= fullGainMonths {
			gainKmh /= 2
		}
		masKmh += gainKmh * min(1, monthCount-monthIndex)
	}
	return masKmh
}

// findEarliestRaceDate projects the plan until it holds the required long run,
// then adds the taper. Training so far counts as preparation.
func (p profile) findEarliestRaceDate(input MonthInput, today time.Time) time.Time {
	rule := raceRules[p.distance]
	longRunDate, isReached := p.findRequiredLongRun(input, removeSkippedRecords(input.History))
	if !isReached {
		input.Runner.RaceDate, input.FirstDate, input.isRaceImminent = time.Time{}, today, true
		for month, err := range iterateMonths(input, maxProjectedMonths, 1) {
			if err != nil {
				return time.Time{}
			}
			if longRunDate, isReached = p.findRequiredLongRun(input, listRecords(month.Sessions, StatusPlanned)); isReached {
				break
			}
		}
	}
	if !isReached {
		return time.Time{}
	}
	earliestDate := addDays(findPreparationStartDate(input), rule.minPreparationWeeks*daysPerWeek)
	if taperedDate := addDays(longRunDate, len(rule.taperPercents)*daysPerWeek); taperedDate.After(earliestDate) {
		return taperedDate
	}
	return earliestDate
}

// findPreparationStartDate returns the anchor date, or the start of the planned
// running that led up to it: a subscription or a repeated month sets a new anchor.
func findPreparationStartDate(input MonthInput) time.Time {
	startDate := input.AnchorDate
	for _, record := range slices.Backward(input.History) {
		isPlannedRun := record.Status == StatusDone && record.RunSec > 0 && !record.IsOptional
		if isPlannedRun && record.Date.Before(startDate) && countDays(record.Date, startDate) <= restartPauseDays {
			startDate = record.Date
		}
	}
	return startDate
}

// findRequiredLongRun returns the date of the first run that is long enough
// for the race. The reported longest run counts while it is within the history.
func (p profile) findRequiredLongRun(input MonthInput, records []Record) (time.Time, bool) {
	// A minute allows for the rounding of durations.
	requiredSec := (p.calculateRequiredLongRunMin() - 1) * secPerMin
	if p.ReportedLongestRunSec >= requiredSec && countDays(input.AnchorDate, input.StartDate) < HistoryDays {
		return input.AnchorDate, true
	}
	for _, record := range records {
		isContinuous := record.Type != TypeWalk && (record.Type != TypeRunWalk || record.RunWalkStage == lastRunWalkStage)
		if isContinuous && record.RunSec >= requiredSec {
			return record.Date, true
		}
	}
	return time.Time{}, false
}
