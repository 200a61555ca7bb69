package planner

import "slices"

const (
	// maxHardPercent is the share of a week that all quality work together may take.
	maxHardPercent = 20
	// formatRepeatDays covers every day of the previous plan week and this one.
	formatRepeatDays = 16
	// minDosePercent is how much of its work limit a format should reach to be preferred.
	minDosePercent = 70
)

// weekDosePercents is the share of the work limit used in each plan week.
var weekDosePercents = [weeksPerMonth]int{85, 92, 100, 75}

var (
	generalMix = []SessionType{TypeTempo, TypeIntervals, TypeThreshold}
	// raceMixes lists the weekly rotation of the build and peak phases. The
	// first type is the distance's key session.
	raceMixes = map[Distance][]SessionType{
		Distance5K:  {TypeIntervals, TypeThreshold, TypeIntervals},
		Distance10K: {TypeThreshold, TypeIntervals, TypeThreshold},
		Distance21K: {TypeThreshold, TypeTempo, TypeThreshold},
		Distance42K: {TypeTempo, TypeThreshold},
	}
)

func (g *generator) listWeekQuality(d day) []Record {
	return slices.DeleteFunc(slices.Clone(selectRecords(g.records, d.week.startDate, d.date)), func(record Record) bool {
		return !record.isQuality() && record.Type != TypeTest
	})
}

// countAllowedQuality returns the quality sessions allowed in the day's week.
func (g *generator) countAllowedQuality(d day) int {
	count := g.countQualitySessions(g.weeklyRunSec)
	switch {
	case !d.allowsQuality:
		return 0
	case d.week.isRecovery || (d.phase != PhaseBuild && d.phase != PhasePeak):
		return min(count, 1)
	default:
		return count
	}
}

// isQualityDay reports whether the day's run is one of the week's quality sessions.
func (g *generator) isQualityDay(d day) bool {
	count, weekQuality := g.countAllowedQuality(d), g.listWeekQuality(d)
	if d.isRaceWeek {
		// The last session takes the first run day that follows three days without one.
		isRested := !slices.ContainsFunc(selectPrecedingRecords(g.records, d.date, 3), func(record Record) bool {
			return record.isQuality() || (countDays(record.Date, d.date) == 1 && (record.HasStrength || record.Type.IsHard()))
		})
		return isRested && len(weekQuality) < count
	}
	if len(weekQuality) >= count || !g.layout.quality.contains(d.weekdayIndex) {
		return false
	}
	if g.isLongTempoWeek(d) {
		count--
	}
	return g.layout.quality.countDaysBefore(d.weekdayIndex) < count
}

// isLongTempoWeek reports whether the long run carries a quality session: for a
// marathon in the two weeks before the month's longest run, and every other week when no
// other day can hold one.
func (g *generator) isLongTempoWeek(d day) bool {
	switch {
	case g.layout.long == 0 || d.isReduced:
		return false
	case g.layout.quality == 0:
		return d.week.index%2 == 0
	default:
		return g.distance == Distance42K && (d.phase == PhaseBuild || d.phase == PhasePeak) && d.week.index < 2
	}
}

func (g *generator) buildLongTempoRun(d day, runMin int) (Session, bool) {
	if !g.isLongTempoWeek(d) || len(g.listWeekQuality(d)) >= g.countAllowedQuality(d) {
		return Session{}, false
	}
	return g.buildWorkout(d, TypeLong, runMin)
}

// buildQualityRun returns false if no format fits runMin.
func (g *generator) buildQualityRun(d day, runMin int) (Session, bool) {
	weekQuality := g.listWeekQuality(d)
	for _, sessionType := range g.rankQualityTypes(d) {
		if slices.ContainsFunc(weekQuality, func(record Record) bool { return record.Type == sessionType }) {
			continue
		}
		if session, ok := g.buildWorkout(d, sessionType, runMin); ok {
			return session, true
		}
	}
	return Session{}, false
}

// rankQualityTypes returns this week's type of the rotation, then the fallbacks.
func (g *generator) rankQualityTypes(d day) []SessionType {
	mix := generalMix
	if g.distance != "" && d.phase != PhaseBase {
		mix = raceMixes[g.distance]
	}
	weekNumber := countDays(g.input.AnchorDate, d.week.startDate) / daysPerWeek
	if d.isRaceWeek {
		weekNumber = 0
	}
	return slices.Concat(mix[weekNumber%len(mix):], mix, generalMix)
}

func (g *generator) buildWorkout(d day, sessionType SessionType, runMin int) (Session, bool) {
	zone, purpose := qualityZones[sessionType], qualityZones[sessionType].purpose
	switch {
	case sessionType == TypeLong:
		zone, purpose = qualityZones[TypeTempo], ReasonLongTempo
	case d.phase == PhaseTaper:
		purpose = ReasonSharpener
	}
	session := Session{Type: sessionType, Reasons: []Reason{{Code: purpose}}}

	dosePercent := weekDosePercents[d.week.index]
	switch {
	case isProgressionHeld(g.records, d.date):
		dosePercent = slices.Min(weekDosePercents[:])
	case d.phase == PhaseTaper:
		dosePercent = 100
	case dosePercent < 100 && !d.week.isRecovery && hasRepeatedRating(g.records, RatingTooEasy, d.date):
		dosePercent = 100
		session.Reasons = append(session.Reasons, Reason{Code: ReasonFullDose})
	}
	masTier := findMasTier(g.masKmh)
	limit := zone.limits[masTier]
	weekPercent := min(zone.weekPercent, maxHardPercent/g.countQualitySessions(g.weeklyRunSec))
	limit.workSec = min(limit.workSec, min(d.weekMin, g.sumWeekMin(d.week))*secPerMin*weekPercent/100) * dosePercent / 100

	format, bouts := g.selectFormat(d, sessionType, limit, runMin*secPerMin-minWarmUpSec-minCoolDownSec)
	if bouts == nil {
		return Session{}, false
	}
	session.Format = format

	easySec := runMin*secPerMin - sumBoutsSec(bouts)
	warmUpSec := max(minWarmUpSec, easySec*6/10/secPerMin*secPerMin)
	if sessionType == TypeLong {
		warmUpSec = max(warmUpSec, (easySec-2*minCoolDownSec)/secPerMin*secPerMin)
	}
	session.Blocks = []Block{g.newEasyBlock(RoleWarmUp, warmUpSec)}
	for index, b := range bouts {
		minPctMas, maxPctMas := selectIntensity(sessionType, masTier, b.workSec)
		work := newPacedBlock(RoleWork, zone.effort, b.workSec, minPctMas, maxPctMas)
		session.Blocks = append(session.Blocks, numberBlock(work, index, len(bouts)))
		if b.recoverySec > 0 {
			recovery := newPacedBlock(RoleRecovery, EffortEasy, b.recoverySec, easyMinPctMas, easyMinPctMas)
			session.Blocks = append(session.Blocks, numberBlock(recovery, index, len(bouts)))
		}
	}
	session.Blocks = append(session.Blocks, g.newEasyBlock(RoleCoolDown, easySec-warmUpSec))
	return session, true
}

// selectFormat returns the least recently used format that fits, preferring
// those that reach most of the work limit. It never repeats last week's.
func (g *generator) selectFormat(d day, sessionType SessionType, limit qualityLimit, availableSec int) (Format, []bout) {
	var bestFormat Format
	var bestBouts []bout
	bestScore := -1
	for _, candidate := range workoutFormats[sessionType] {
		idleDays := HistoryDays
		for _, record := range selectPrecedingRecords(g.records, d.date, HistoryDays) {
			if record.Format == candidate.format {
				idleDays = countDays(record.Date, d.date)
			}
		}
		bouts := candidate.fitBouts(limit, availableSec)
		if bouts == nil || idleDays <= formatRepeatDays {
			continue
		}
		score, workSec := idleDays, 0
		for _, b := range bouts {
			workSec += b.workSec
		}
		if workSec*100 >= limit.workSec*minDosePercent {
			score += HistoryDays
		}
		if score > bestScore {
			bestFormat, bestBouts, bestScore = candidate.format, bouts, score
		}
	}
	return bestFormat, bestBouts
}
