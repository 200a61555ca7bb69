package workout

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/track"
)

const (
	maxWorkoutAge      = 5 * 365 * 24 * time.Hour
	maxDistanceM       = 500_000
	maxBlockCount      = 300
	maxSetCount        = 300
	maxReps            = 1000
	maxHoldSec         = 3600
	maxPaceSecPerKm    = 3600
	maxLabelBytes      = 40
	maxExerciseIDBytes = 80
)

// Upload is a finished workout as the phone sends it. Offsets count from the start and include pauses.
type Upload struct {
	ID        uuid.UUID
	Source    Source
	SessionID *uuid.UUID
	// EndedAt and SentAt are readings of the phone's clock.
	EndedAt   time.Time
	SentAt    time.Time
	ElapsedMs int
	// DistanceM applies to SourceTreadmill and SourceWatch.
	DistanceM      *int
	Fixes          track.Fixes
	HasMockedFixes bool
	Pauses         []track.Interval
	Blocks         []PerformedBlock
	Sets           []Set
	Health         Health
}

func requireRange[Number int | float64](fields apierror.FieldReasons, field string, value, minimum, maximum Number) {
	fields.Require(value >= minimum, field, "too_small")
	fields.Require(value <= maximum, field, "too_large")
}

// validate replaces the contract's validator, which is too slow for bodies of this size.
func (u Upload) validate() error {
	fields := apierror.FieldReasons{}
	fields.Require(slices.Contains([]Source{SourceGPS, SourceTreadmill, SourceWatch, SourceNone}, u.Source), "source", "invalid")
	fields.Require(!u.SentAt.IsZero(), "sentAt", "required")
	fields.Require(!u.EndedAt.IsZero(), "endedAt", "required")
	fields.Require(u.SentAt.Sub(u.EndedAt) <= maxWorkoutAge, "endedAt", "too_small")
	requireRange(fields, "elapsedMs", u.ElapsedMs, 1, track.MaxOffsetMs)
	if u.hasReportedDistance() {
		fields.Require(u.DistanceM != nil, "distanceM", "required")
	}
	if u.DistanceM != nil {
		requireRange(fields, "distanceM", *u.DistanceM, 0, maxDistanceM)
	}
	validateBlocks(fields, u.Blocks)
	validateSets(fields, u.Sets)
	u.Health.validate(fields, "health.")
	if err := fields.ToError(); err != nil {
		return err
	}
	return errors.Join(u.Fixes.Validate(), track.ValidatePauses(u.Pauses))
}

func validateBlocks(fields apierror.FieldReasons, blocks []PerformedBlock) {
	fields.Require(len(blocks) <= maxBlockCount, "blocks", "too_many")
	previousEndMs := 0
	for index, block := range blocks[:min(len(blocks), maxBlockCount)] {
		field := fmt.Sprintf("blocks.%d.", index)
		interval := block.Interval
		fields.Require(slices.Contains([]planner.BlockKind{planner.KindRun, planner.KindStrength, planner.KindMobility}, block.Kind), field+"kind", "invalid")
		fields.Require(len(block.Role) <= maxLabelBytes, field+"role", "too_long")
		fields.Require(len(block.Zone) <= maxLabelBytes, field+"zone", "too_long")
		requireRange(fields, field+"endOffsetMs", interval.EndOffsetMs, 0, track.MaxOffsetMs)
		requireRange(fields, field+"plannedDurationSec", block.PlannedDurationSec, 0, track.MaxOffsetMs/1000)
		requireRange(fields, field+"targetFastestPaceSecPerKm", block.FastestPaceSecPerKm, 0, maxPaceSecPerKm)
		requireRange(fields, field+"targetSlowestPaceSecPerKm", block.SlowestPaceSecPerKm, 0, maxPaceSecPerKm)
		if interval.StartOffsetMs != interval.EndOffsetMs {
			requireRange(fields, field+"startOffsetMs", interval.StartOffsetMs, previousEndMs, interval.EndOffsetMs)
			previousEndMs = interval.EndOffsetMs
		}
	}
}

func validateSets(fields apierror.FieldReasons, sets []Set) {
	fields.Require(len(sets) <= maxSetCount, "sets", "too_many")
	for index, set := range sets[:min(len(sets), maxSetCount)] {
		field := fmt.Sprintf("sets.%d.", index)
		fields.Require(set.ExerciseID != "", field+"exerciseId", "required")
		fields.Require(len(set.ExerciseID) <= maxExerciseIDBytes, field+"exerciseId", "too_long")
		requireRange(fields, field+"reps", set.Reps, 0, maxReps)
		requireRange(fields, field+"holdSec", set.HoldSec, 0, maxHoldSec)
		fields.Require(slices.Contains([]string{"", "left", "right"}, set.Side), field+"side", "invalid")
	}
}

func (u Upload) hasReportedDistance() bool {
	return u.Source == SourceTreadmill || u.Source == SourceWatch
}

// getActiveSec returns the part of interval that lies within the workout and outside its pauses.
func (u Upload) getActiveSec(interval track.Interval) float64 {
	startMs, endMs := min(interval.StartOffsetMs, u.ElapsedMs), min(interval.EndOffsetMs, u.ElapsedMs)
	activeMs := endMs - startMs
	for _, pause := range u.Pauses {
		activeMs -= max(min(pause.EndOffsetMs, endMs)-max(pause.StartOffsetMs, startMs), 0)
	}
	return float64(activeMs) / 1000
}
