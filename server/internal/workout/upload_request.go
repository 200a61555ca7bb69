package workout

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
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

// fieldErrors collects a reason code for each rejected field.
type fieldErrors map[string]string

func (f fieldErrors) require(isValid bool, field, reason string) {
	if _, isRejected := f[field]; !isValid && !isRejected {
		f[field] = reason
	}
}

func (f fieldErrors) toError() error {
	if len(f) == 0 {
		return nil
	}
	return apierror.InvalidFields(f)
}

func requireRange[Number int | float64](fields fieldErrors, field string, value, minimum, maximum Number) {
	fields.require(value >= minimum, field, "too_small")
	fields.require(value <= maximum, field, "too_large")
}

// validate replaces the contract's validator, which is too slow for bodies of this size.
func (u Upload) validate() error {
	fields := fieldErrors{}
	fields.require(slices.Contains([]Source{SourceGPS, SourceTreadmill, SourceWatch, SourceNone}, u.Source), "source", "invalid")
	fields.require(!u.SentAt.IsZero(), "sentAt", "required")
	fields.require(!u.EndedAt.IsZero(), "endedAt", "required")
	fields.require(u.SentAt.Sub(u.EndedAt) <= maxWorkoutAge, "endedAt", "too_small")
	requireRange(fields, "elapsedMs", u.ElapsedMs, 1, track.MaxOffsetMs)
	if u.hasReportedDistance() {
		fields.require(u.DistanceM != nil, "distanceM", "required")
	}
	if u.DistanceM != nil {
		requireRange(fields, "distanceM", *u.DistanceM, 0, maxDistanceM)
	}
	validateBlocks(fields, u.Blocks)
	validateSets(fields, u.Sets)
	u.Health.validate(fields, "health.")
	if err := fields.toError(); err != nil {
		return err
	}
	return errors.Join(u.Fixes.Validate(), track.ValidatePauses(u.Pauses))
}

func validateBlocks(fields fieldErrors, blocks []PerformedBlock) {
	fields.require(len(blocks) <= maxBlockCount, "blocks", "too_many")
	previousEndMs := 0
	for index, block := range blocks[:min(len(blocks), maxBlockCount)] {
		field := fmt.Sprintf("blocks.%d.", index)
		interval := block.Interval
		fields.require(slices.Contains([]BlockKind{BlockRun, BlockStrength, BlockMobility}, block.Kind), field+"kind", "invalid")
		fields.require(len(block.Role) <= maxLabelBytes, field+"role", "too_long")
		fields.require(len(block.Zone) <= maxLabelBytes, field+"zone", "too_long")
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

func validateSets(fields fieldErrors, sets []Set) {
	fields.require(len(sets) <= maxSetCount, "sets", "too_many")
	for index, set := range sets[:min(len(sets), maxSetCount)] {
		field := fmt.Sprintf("sets.%d.", index)
		fields.require(set.ExerciseID != "", field+"exerciseId", "required")
		fields.require(len(set.ExerciseID) <= maxExerciseIDBytes, field+"exerciseId", "too_long")
		requireRange(fields, field+"reps", set.Reps, 0, maxReps)
		requireRange(fields, field+"holdSec", set.HoldSec, 0, maxHoldSec)
		fields.require(slices.Contains([]string{"", "left", "right"}, set.Side), field+"side", "invalid")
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
