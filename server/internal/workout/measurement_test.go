package workout_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func buildBlock(kind generated.PerformedBlockKind, startSec, endSec int) generated.PerformedBlock {
	return generated.PerformedBlock{Kind: kind, StartOffsetMs: startSec * 1000, EndOffsetMs: endSec * 1000, PlannedDurationSec: endSec - startSec}
}

func TestPausedTimeAndMovementCountForNothing(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(twoKilometers)
	run.Pauses = &[]generated.WorkoutPause{{StartOffsetMs: 150_000, EndOffsetMs: 450_000}}

	workout := server.CreateRunner().UploadWorkout(run)

	require.Equal(t, 300, workout.DurationSec)
	require.Equal(t, 1000, workout.DistanceM)
}

func TestFixesAfterTheEndCountForNothing(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(twoKilometers)
	run.ElapsedMs = 300_000

	require.Equal(t, 1000, server.CreateRunner().UploadWorkout(run).DistanceM)
}

func TestSplitsFollowThePaceOfEachKilometerAndMile(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(apitest.Leg{DurationSec: 360, SpeedKmh: 10}, apitest.Leg{DurationSec: 360, SpeedKmh: 15})

	workout := server.CreateRunner().UploadWorkout(run)

	require.Len(t, workout.KmSplits, 3)
	for index, expectedPace := range []float64{360, 240, 240} {
		require.InDelta(t, expectedPace, workout.KmSplits[index].PaceSecPerKm, 1)
	}
	require.InDelta(t, 500, workout.KmSplits[2].DistanceM, 1)
	require.InDelta(t, 360+609.344*0.24, workout.MileSplits[0].DurationSec, 1)
}

func TestBestEffortIsTheFastestKilometerAnywhereInTheRun(t *testing.T) {
	server := apitest.NewServer(t)
	slowLeg := apitest.Leg{DurationSec: 180, SpeedKmh: 10}
	server.CreateRunner().UploadWorkout(server.BuildStraightRun(slowLeg, apitest.Leg{DurationSec: 250, SpeedKmh: 15}, slowLeg))

	var bestEfforts struct{ OneKm, FiveKm *int }
	require.NoError(t, server.DB.Raw("SELECT best_1k_sec AS one_km, best_5k_sec AS five_km FROM workouts").Scan(&bestEfforts).Error)

	require.Equal(t, 240, *bestEfforts.OneKm)
	require.Nil(t, bestEfforts.FiveKm)
}

func TestEachBlockIsJudgedAgainstItsTarget(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(
		apitest.Leg{DurationSec: 120, SpeedKmh: 12}, apitest.Leg{DurationSec: 120, SpeedKmh: 15}, apitest.Leg{DurationSec: 130, SpeedKmh: 10})
	blocks := []generated.PerformedBlock{buildBlock("run", 0, 120), buildBlock("run", 120, 240), buildBlock("run", 240, 360), buildBlock("run", 360, 370)}
	for index := range blocks {
		blocks[index].PlannedDurationSec = 120
		blocks[index].TargetFastestPaceSecPerKm, blocks[index].TargetSlowestPaceSecPerKm = new(290.0), new(310.0)
	}
	run.Blocks = &blocks

	workout := server.CreateRunner().UploadWorkout(run)

	for index, expected := range []generated.WorkoutBlockVerdict{"onTarget", "tooFast", "tooSlow", "skipped"} {
		require.Equal(t, expected, *workout.Blocks[index].Verdict)
	}
	require.InDelta(t, 400, *workout.Blocks[0].DistanceM, 1)
}

func TestWaitingAtTheStartLineDoesNotMarkTheWarmUpTooSlow(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(
		apitest.Leg{DurationSec: 120, SpeedKmh: 12}, apitest.Leg{DurationSec: 120}, apitest.Leg{DurationSec: 120, SpeedKmh: 15})
	warmUp, race := buildBlock("run", 0, 240), buildBlock("run", 240, 360)
	warmUp.TargetFastestPaceSecPerKm, warmUp.TargetSlowestPaceSecPerKm = new(290.0), new(310.0)
	race.Zone = new("race")
	run.Blocks = &[]generated.PerformedBlock{warmUp, race}

	workout := server.CreateRunner().UploadWorkout(run)

	require.Nil(t, workout.Blocks[0].Verdict)
}

func TestDistanceAndPaceOfAHybridWorkoutComeFromItsRunBlocks(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(twoKilometers, apitest.Leg{DurationSec: 300, SpeedKmh: 4})
	run.Blocks = &[]generated.PerformedBlock{buildBlock("run", 0, 600), buildBlock("strength", 600, 900)}

	workout := server.CreateRunner().UploadWorkout(run)

	require.Equal(t, 900, workout.DurationSec)
	require.Equal(t, 2000, workout.DistanceM)
	require.InDelta(t, 300, *workout.PaceSecPerKm, 0.1)
}

func TestStrengthRoutineKeepsItsSets(t *testing.T) {
	server := apitest.NewServer(t)
	sets := []generated.PerformedSet{
		{ExerciseID: "squat", Reps: new(12), IsDone: true},
		{ExerciseID: "side-plank", HoldSec: new(30), Side: new(generated.PerformedSetSideLeft)},
	}

	workout := server.CreateRunner().UploadWorkout(generated.WorkoutUpload{
		Source: generated.WorkoutSourceNone, ElapsedMs: 600_000, EndedAt: apitest.StartTime, SentAt: apitest.StartTime,
		Blocks: &[]generated.PerformedBlock{buildBlock("strength", 0, 600)}, Sets: &sets,
	})

	require.Equal(t, "strength", workout.Type)
	require.Equal(t, sets, workout.Sets)
	require.Zero(t, workout.RunDurationSec)
	require.Nil(t, workout.Calories)
}
