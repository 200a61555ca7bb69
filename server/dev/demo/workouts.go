package demo

import (
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/planner"
	"stridehold/server/internal/track"
	"stridehold/server/internal/training"
	"stridehold/server/internal/workout"
)

const (
	walkSpeedKmh     = 5.6
	jogSpeedKmh      = 7.6
	paceSegmentSec   = 120
	paceVariation    = 0.035
	stepsPerMeter    = 0.95
	restingEffortBpm = 95
	// bpmRange is the rise in heart rate from restingEffortBpm to running at MAS.
	bpmRange = 84
)

// toUpload describes the recording as a GPS workout that ends at endedAt and is sent at once.
func (r *recording) toUpload(endedAt time.Time) workout.Upload {
	return workout.Upload{
		ID:        uuid.New(),
		Source:    workout.SourceGPS,
		EndedAt:   endedAt,
		SentAt:    endedAt,
		ElapsedMs: r.elapsedSec * 1000,
		Fixes:     r.fixes,
	}
}

// performSession returns session as the runner performs it along route, ending now.
func (s *simulation) performSession(performer *runner, session training.SessionView, route track.Route) workout.Upload {
	performed := newRecording(route)
	var health workout.Health
	var blocks []workout.PerformedBlock
	var sets []workout.Set
	for _, block := range session.Timeline {
		startMs := performed.elapsedSec * 1000
		for remainingSec := block.DurationSec; remainingSec > 0; remainingSec -= paceSegmentSec {
			speedKmh := getTargetSpeedKmh(block) * (1 + paceVariation*(2*s.random.Float64()-1))
			health.HeartRateOffsetMs = append(health.HeartRateOffsetMs, performed.elapsedSec*1000)
			health.HeartRateBpm = append(health.HeartRateBpm, restingEffortBpm+int(bpmRange*speedKmh/performer.masKmh)+s.random.IntN(5))
			performed.advance(min(remainingSec, paceSegmentSec), speedKmh)
		}
		blocks = append(blocks, workout.PerformedBlock{
			BlockPlan: toBlockPlan(block),
			Interval:  track.Interval{StartOffsetMs: startMs, EndOffsetMs: performed.elapsedSec * 1000},
		})
		if block.Kind == planner.KindStrength {
			sets = append(sets, s.performSets(block.Exercises)...)
		}
	}

	upload := performed.toUpload(s.clock.Now())
	upload.SessionID, upload.Blocks, upload.Sets = &session.ID, blocks, sets
	if session.GetRunSec() == 0 {
		upload.Source = workout.SourceNone
	}
	if performer.hasWatch() {
		health.Steps = int(performed.distanceM * stepsPerMeter)
		upload.Health = health
	}
	return upload
}

func (s *simulation) performSets(doses []planner.Dose) []workout.Set {
	var sets []workout.Set
	for _, dose := range doses {
		for range dose.Sets {
			reps := max(dose.MaxReps-s.random.IntN(3)/2, dose.MinReps)
			sets = append(sets, workout.Set{ExerciseID: dose.ExerciseID, Reps: reps, HoldSec: dose.HoldSec, IsDone: true})
		}
	}
	return sets
}

func getTargetSpeedKmh(block training.BlockView) float64 {
	switch {
	case block.Kind != planner.KindRun:
		return 0
	case block.Paces != nil:
		return 3600 / ((block.Paces.FastSecPerKm + block.Paces.SlowSecPerKm) / 2)
	case block.Effort == planner.EffortWalk:
		return walkSpeedKmh
	default:
		return jogSpeedKmh
	}
}

func toBlockPlan(block training.BlockView) workout.BlockPlan {
	plan := workout.BlockPlan{
		Kind:               block.Kind,
		Role:               string(block.Role),
		Zone:               string(block.Effort),
		PlannedDurationSec: block.DurationSec,
	}
	if block.Paces != nil {
		plan.FastestPaceSecPerKm, plan.SlowestPaceSecPerKm = block.Paces.FastSecPerKm, block.Paces.SlowSecPerKm
	}
	return plan
}
