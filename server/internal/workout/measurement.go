package workout

import (
	"slices"
	"time"

	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/territory"
	"stridehold/server/internal/track"
)

const (
	zoneSegmentM      = 100
	maxMeanSpeedKmh   = 30
	speedAllowanceSec = 60
)

// The types of a workout without a session.
const (
	typeFreeRun  = "freeRun"
	typeStrength = "strength"
	typeMobility = "mobility"
)

// measurement is everything that follows from an upload alone, computed outside the transaction.
type measurement struct {
	workout Workout
	route   track.Route
	// earnedCells is empty unless the workout may capture.
	earnedCells []h3.Cell
	// paceSegments divides the run for the time in zones.
	paceSegments []Split
}

func measureUpload(upload Upload, now time.Time) measurement {
	excludedIntervals := slices.Clone(upload.Pauses)
	durationSec := upload.getActiveSec(track.Interval{EndOffsetMs: upload.ElapsedMs})
	runDurationSec := durationSec
	for _, block := range upload.Blocks {
		if block.Kind != planner.KindRun {
			excludedIntervals = append(excludedIntervals, block.Interval)
			runDurationSec -= upload.getActiveSec(block.Interval)
		}
	}
	if upload.Source == SourceNone {
		runDurationSec = 0
	}
	if upload.Source != SourceGPS {
		upload.Fixes = track.Fixes{}
	}
	afterEnd := track.Interval{StartOffsetMs: upload.ElapsedMs, EndOffsetMs: track.MaxOffsetMs + 1}
	recording := track.Analyze(upload.Fixes, append(excludedIntervals, afterEnd))

	endedAt := clock.CorrectDeviceTime(upload.EndedAt, upload.SentAt, now)
	result := measurement{workout: Workout{
		ID:               upload.ID,
		Type:             getUnplannedType(upload),
		Source:           upload.Source,
		Status:           StatusFinished,
		StartedAt:        endedAt.Add(-time.Duration(upload.ElapsedMs) * time.Millisecond),
		EndedAt:          endedAt,
		DurationSec:      roundToInt(durationSec),
		RunDurationSec:   roundToInt(runDurationSec),
		StrengthSetCount: len(listFinishedSets(upload.Sets)),
		Breakdown:        Breakdown{Version: breakdownVersion, Sets: upload.Sets},
		Cells:            []territory.CellResult{},
		SharedCells:      []h3.Cell{},
	}}
	for index, block := range upload.Blocks {
		if precedesRace(upload.Blocks, index) {
			// The block includes the wait at the start line, so its pace cannot be held to a target.
			block.FastestPaceSecPerKm, block.SlowestPaceSecPerKm = 0, 0
		}
		blockResult := measureBlock(block, upload.getActiveSec(block.Interval), recording.DistanceDuring(block.Interval))
		result.workout.Breakdown.Blocks = append(result.workout.Breakdown.Blocks, blockResult)
	}

	if upload.hasReportedDistance() {
		result.addReportedDistance(*upload.DistanceM)
	} else {
		result.addRecording(recording, upload.HasMockedFixes, now)
	}
	return result
}

func (m *measurement) addReportedDistance(distanceM int) {
	m.workout.DistanceM = distanceM
	if distanceM == 0 {
		return
	}
	wholeRun := Split{DistanceM: float64(distanceM), DurationSec: float64(m.workout.RunDurationSec)}
	m.paceSegments = []Split{wholeRun}
	if wholeRun.getSpeedKmh() > maxMeanSpeedKmh {
		m.workout.Status = StatusInvalid
	}
}

func (m *measurement) addRecording(recording *track.Track, hasMockedFixes bool, now time.Time) {
	workout := &m.workout
	m.route = recording.Route()
	workout.Route = m.route.Encode()
	workout.DistanceM = roundToInt(min(recording.DistanceM(), maxDistanceM))
	// The mean catches a series of fast stretches that each stay within the track's 60 s.
	maxPlausibleM := min(maxMeanSpeedKmh/3.6*float64(workout.RunDurationSec+speedAllowanceSec), maxDistanceM)
	if recording.ExceedsSpeedLimit() || recording.DistanceM() > maxPlausibleM {
		workout.Status = StatusInvalid
		return
	}

	m.paceSegments = getSplits(recording, zoneSegmentM)
	workout.Breakdown.KmSplits = getSplits(recording, 1000)
	workout.Breakdown.MileSplits = getSplits(recording, planner.MetersPerMile)
	if hasMockedFixes {
		workout.NoCaptureReason = ReasonMockedLocation
		return
	}

	workout.BestEfforts = BestEfforts{
		OneKmSec:        findBestEffortSec(recording, 1000),
		FiveKmSec:       findBestEffortSec(recording, 5000),
		TenKmSec:        findBestEffortSec(recording, 10_000),
		HalfMarathonSec: findBestEffortSec(recording, 21_097.5),
		MarathonSec:     findBestEffortSec(recording, 42_195),
	}
	if workout.DistanceM > 0 && now.Sub(workout.EndedAt) >= territory.Lifetime {
		workout.NoCaptureReason = ReasonUploadedTooLate
		return
	}
	m.earnedCells = recording.CapturedCells()
}

func getSplits(recording *track.Track, lengthM float64) []Split {
	var splits []Split
	for _, split := range recording.Splits(lengthM) {
		splits = append(splits, Split{DistanceM: roundToTenth(split.DistanceM), DurationSec: roundToTenth(split.DurationSec)})
	}
	return splits
}

func findBestEffortSec(recording *track.Track, distanceM float64) *int {
	durationSec, isFound := recording.FindBestEffort(distanceM)
	if !isFound {
		return nil
	}
	return new(roundToInt(durationSec))
}

func getUnplannedType(upload Upload) string {
	switch {
	case upload.Source != SourceNone:
		return typeFreeRun
	case slices.ContainsFunc(upload.Blocks, func(block PerformedBlock) bool { return block.Kind == planner.KindStrength }):
		return typeStrength
	default:
		return typeMobility
	}
}
