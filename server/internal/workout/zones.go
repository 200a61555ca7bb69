package workout

// Lower bounds of the zones as shares of MAS, midway between the prescribed ranges.
const (
	minEasyShare      = 0.55
	minTempoShare     = 0.75
	minThresholdShare = 0.875
	minIntervalsShare = 0.95
)

// ZoneDurations is the time in each pace zone.
type ZoneDurations struct {
	RecoverySec  int `gorm:"column:recovery_zone_sec"`
	EasySec      int `gorm:"column:easy_zone_sec"`
	TempoSec     int `gorm:"column:tempo_zone_sec"`
	ThresholdSec int `gorm:"column:threshold_zone_sec"`
	IntervalsSec int `gorm:"column:intervals_zone_sec"`
}

// measureZones assigns each segment to a zone by its mean speed. All zones are 0 without a MAS.
func measureZones(segments []Split, masKmh float64) ZoneDurations {
	if masKmh == 0 {
		return ZoneDurations{}
	}
	var recoverySec, easySec, tempoSec, thresholdSec, intervalsSec float64
	for _, segment := range segments {
		switch share := segment.getSpeedKmh() / masKmh; {
		case share >= minIntervalsShare:
			intervalsSec += segment.DurationSec
		case share >= minThresholdShare:
			thresholdSec += segment.DurationSec
		case share >= minTempoShare:
			tempoSec += segment.DurationSec
		case share >= minEasyShare:
			easySec += segment.DurationSec
		default:
			recoverySec += segment.DurationSec
		}
	}
	return ZoneDurations{
		RecoverySec:  roundToInt(recoverySec),
		EasySec:      roundToInt(easySec),
		TempoSec:     roundToInt(tempoSec),
		ThresholdSec: roundToInt(thresholdSec),
		IntervalsSec: roundToInt(intervalsSec),
	}
}

// getTrainingLoad weights minutes from 1 (recovery) to 5 (intervals). Time outside the zones, such as
// strength work or a run before the first test, weighs as easy.
func getTrainingLoad(zones ZoneDurations, durationSec int) int {
	easySec := max(durationSec-zones.RecoverySec-zones.TempoSec-zones.ThresholdSec-zones.IntervalsSec, 0)
	weightedSec := zones.RecoverySec + 2*easySec + 3*zones.TempoSec + 4*zones.ThresholdSec + 5*zones.IntervalsSec
	return roundToInt(float64(weightedSec) / 60)
}

func (s Split) getSpeedKmh() float64 {
	return s.DistanceM / s.DurationSec * 3.6
}
