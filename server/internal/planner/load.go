package planner

import "time"

// raceStrengthGapDays is the distance to a race within which there is no strength work.
const raceStrengthGapDays = 5

// dayLoad is what the season, pauses and feedback allow on one day. Tapers and
// returns do not start with a plan week, so each day has its own weekly volume.
type dayLoad struct {
	phase          Phase
	weekMin        int
	isRest         bool
	isRecoveryWeek bool
	isRaceWeek     bool
	isReduced      bool
	allowsLongRun  bool
	allowsQuality  bool
	allowsStrength bool
	reasons        []Reason
}

func (l *dayLoad) reduce(baseMin, percent int, code ReasonCode) {
	l.weekMin = min(l.weekMin, applyPercent(baseMin, percent))
	l.isReduced = true
	l.reasons = append(l.reasons, newReason(code, "percent", percent))
}

func (l *dayLoad) restrictToEasy(phase Phase) {
	l.phase, l.allowsLongRun, l.allowsQuality = phase, false, false
}

func (g *generator) calculateLoad(date time.Time, week planWeek) dayLoad {
	load := dayLoad{
		phase:          g.findPhase(date),
		weekMin:        week.targetMin,
		isRest:         isPaused(g.input.Pauses, date),
		allowsLongRun:  true,
		allowsQuality:  true,
		allowsStrength: true,
	}
	g.applyRace(&load, date, week)
	if percent, ok := findReturnPercent(g.input.Pauses, date); ok {
		load.restrictToEasy(PhaseReturn)
		load.reduce(g.weeklyRunSec/secPerMin, percent, ReasonReturnWeek)
	}
	if week.isRecovery && !load.isReduced {
		load.isRecoveryWeek = true
		load.reasons = append(load.reasons, Reason{Code: ReasonRecoveryWeek})
	}
	if hasRepeatedRating(g.records, RatingTooHard, date) {
		load.allowsQuality = false
		load.reduce(load.weekMin, easedWeekPercent, ReasonEasedWeek)
	}
	return load
}

// applyRace tapers the days before the race and eases those after the last one.
func (g *generator) applyRace(load *dayLoad, date time.Time, week planWeek) {
	if daysToRace := countDays(date, g.RaceDate); g.isRaceScheduled && daysToRace >= 0 {
		percents := raceRules[g.distance].taperPercents
		if weeksToRace := daysToRace / daysPerWeek; weeksToRace < len(percents) {
			// The taper replaces the week's own multiplier, but never exceeds a normal week.
			load.weekMin = max(week.targetMin, g.weeklyRunSec/secPerMin)
			load.reduce(g.findPeakWeekMin(), percents[len(percents)-1-weeksToRace], ReasonTaper)
			load.isRaceWeek, load.allowsLongRun = weeksToRace == 0, weeksToRace > 0
		}
		load.isRest = load.isRest || daysToRace == 1
		load.allowsQuality = load.allowsQuality && daysToRace > 2
		load.allowsStrength = !load.isRaceWeek
	}

	for _, race := range selectPrecedingRecords(g.records, date, longestRunWindowDays) {
		if race.Type != TypeRace {
			continue
		}
		recovery := selectRaceRecovery(race.RunSec)
		if percent, ok := findWeekPercent(recovery.percents, race.Date, date); ok {
			load.restrictToEasy(PhaseRecovery)
			load.reduce(g.weeklyRunSec/secPerMin, percent, ReasonRaceRecovery)
		}
		daysAfterRace := countDays(race.Date, date)
		load.isRest = load.isRest || daysAfterRace <= recovery.restDays
		load.allowsStrength = load.allowsStrength && daysAfterRace > raceStrengthGapDays
	}
}

// findPeakWeekMin returns the highest weekly volume in the four weeks before
// the taper, or the plan's volume if the runner has no such history.
func (g *generator) findPeakWeekMin() int {
	endDate := addDays(g.RaceDate, 1-daysPerWeek*len(raceRules[g.distance].taperPercents))
	peakSec := 0
	for range weeksPerMonth {
		weekSec := 0
		for _, record := range selectPrecedingRecords(g.records, endDate, daysPerWeek) {
			if !record.IsOptional {
				weekSec += record.RunSec
			}
		}
		peakSec = max(peakSec, weekSec)
		endDate = addDays(endDate, -daysPerWeek)
	}
	if peakSec == 0 {
		peakSec = g.weeklyRunSec
	}
	return max(minWeeklyRunMin, min(peakSec, applyPercent(g.weeklyRunSec, peakWeekPercent))/secPerMin)
}

// countWeeksToTaper returns 0 in the last week before the taper, and less within it.
func (g *generator) countWeeksToTaper(date time.Time) int {
	return countDays(date, g.RaceDate)/daysPerWeek - len(raceRules[g.distance].taperPercents)
}

// findPhase counts the phases back from the race. Without one, base and build
// alternate by month.
func (g *generator) findPhase(date time.Time) Phase {
	rule := raceRules[g.distance]
	hasRaceAhead := g.isRaceScheduled && !g.RaceDate.Before(date)
	weeksToTaper := g.countWeeksToTaper(date)
	switch {
	case hasRaceAhead && weeksToTaper < 0:
		return PhaseTaper
	case g.isFoundation():
		return PhaseFoundation
	case hasRaceAhead && weeksToTaper < rule.peakWeeks:
		return PhasePeak
	case hasRaceAhead && weeksToTaper < rule.peakWeeks+rule.buildWeeks:
		return PhaseBuild
	case !hasRaceAhead && g.input.MonthIndex%2 == 0:
		return PhaseBuild
	default:
		return PhaseBase
	}
}
