package workout_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/track"
)

// twoKilometers is 2,000 m at 5:00 per km.
var twoKilometers = apitest.Leg{DurationSec: 600, SpeedKmh: 12}

func listWorkouts(runner *apitest.Runner) []generated.WorkoutOverview {
	return apitest.Decode[generated.WorkoutPage](runner.Get("/workouts")).Items
}

// sumWorkoutXP returns the ledger's total without the XP of badges.
func sumWorkoutXP(t *testing.T, server *apitest.Server) int {
	t.Helper()
	var total int
	err := server.DB.Raw("SELECT coalesce(sum(amount), 0) FROM xp_awards WHERE source IN ('distance', 'session')").Scan(&total).Error
	require.NoError(t, err)
	return total
}

func TestUploadMeasuresTheRun(t *testing.T) {
	server := apitest.NewServer(t)

	workout := server.CreateRunner().UploadWorkout(server.BuildStraightRun(twoKilometers))

	require.Equal(t, "freeRun", workout.Type)
	require.Equal(t, 2000, workout.DistanceM)
	require.Equal(t, 600, workout.DurationSec)
	require.InDelta(t, 300, *workout.PaceSecPerKm, 0.1)
	require.Equal(t, 20, workout.XpEarned)
	require.Equal(t, apitest.StartTime.Add(-10*time.Minute), workout.StartedAt)
}

func TestRepeatedUploadsGiveOneWorkoutAndEqualResponses(t *testing.T) {
	server := apitest.NewServer(t)
	runner, workoutID := server.CreateRunner(), uuid.New()
	run := server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 5))

	var first, second *apitest.Response
	var group sync.WaitGroup
	group.Go(func() { first = runner.PutWorkout(workoutID, run) })
	group.Go(func() { second = runner.PutWorkout(workoutID, run) })
	group.Wait()
	server.Clock.Advance(time.Hour)
	later := runner.PutWorkout(workoutID, run)

	require.JSONEq(t, string(first.Body), string(second.Body))
	require.JSONEq(t, string(first.Body), string(later.Body))
	require.Len(t, listWorkouts(runner), 1)
	var points int
	require.NoError(t, server.DB.Raw("SELECT points FROM ranking_entries").Scan(&points).Error)
	require.Equal(t, 50, points)
}

func TestAnotherUsersWorkoutIDIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(twoKilometers)
	workout := server.CreateRunner().UploadWorkout(run)

	server.CreateRunner().PutWorkout(workout.ID, run).RequireError(http.StatusConflict, "workout_id_in_use")
}

func TestUploadNeedsOnboarding(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner(accounttest.WithoutOnboarding())

	runner.PutWorkout(uuid.New(), server.BuildStraightRun(twoKilometers)).RequireError(http.StatusForbidden, "onboarding_required")
}

func TestPhoneClockOffsetIsCorrected(t *testing.T) {
	for name, scenario := range map[string]struct{ offset, age, expectedAge time.Duration }{
		"phone an hour ahead":      {offset: time.Hour, age: 10 * time.Minute, expectedAge: 10 * time.Minute},
		"phone a day behind":       {offset: -24 * time.Hour, age: 10 * time.Minute, expectedAge: 10 * time.Minute},
		"offset of 2 minutes":      {offset: -2 * time.Minute, age: 10 * time.Minute, expectedAge: 12 * time.Minute},
		"end slightly in future":   {offset: time.Minute},
		"end after the phone time": {offset: time.Hour, age: -time.Hour},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			run := server.BuildStraightRun(twoKilometers)
			run.SentAt = apitest.StartTime.Add(scenario.offset)
			run.EndedAt = run.SentAt.Add(-scenario.age)

			workout := server.CreateRunner().UploadWorkout(run)

			require.Equal(t, apitest.StartTime.Add(-scenario.expectedAge), workout.EndedAt)
		})
	}
}

func TestWorkoutBelongsToTheLocalDateAndSeasonOfTheUser(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner(accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	server.Clock.Set(time.Date(2027, time.January, 31, 23, 40, 0, 0, time.UTC))

	workout := runner.UploadWorkout(server.BuildStraightRun(twoKilometers))

	require.Equal(t, "2027-02-01", workout.LocalDate.String())
	var month string
	require.NoError(t, server.DB.Raw("SELECT month FROM ranking_entries").Scan(&month).Error)
	require.Equal(t, "2027-02", month)
}

func TestTwoMinutesAtFortyKmhAreKeptAsInvalidAndEarnNothing(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	workout := runner.UploadWorkout(server.BuildStraightRun(twoKilometers, apitest.Leg{DurationSec: 120, SpeedKmh: 40}))

	require.Equal(t, generated.WorkoutStatusInvalid, workout.Status)
	require.Equal(t, generated.WorkoutInvalidReasonTooFast, *workout.InvalidReason)
	require.Empty(t, workout.Cells)
	require.Zero(t, sumWorkoutXP(t, server))
	require.Len(t, listWorkouts(runner), 1)
}

func TestDriveThatStopsEveryMinuteIsInvalid(t *testing.T) {
	server := apitest.NewServer(t)
	drive, stop := apitest.Leg{DurationSec: 45, SpeedKmh: 70}, apitest.Leg{DurationSec: 15}

	workout := server.CreateRunner().UploadWorkout(server.BuildStraightRun(drive, stop, drive, stop, drive, stop, drive))

	require.Equal(t, generated.WorkoutStatusInvalid, workout.Status)
}

func TestTreadmillRunEarnsXPAndCapturesNothing(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildReportedRun(generated.WorkoutSourceTreadmill, 5050, 30*time.Minute)
	run.Fixes = server.BuildStraightRun(twoKilometers).Fixes

	workout := server.CreateRunner().UploadWorkout(run)

	require.Equal(t, 5050, workout.DistanceM)
	require.Equal(t, 50, workout.XpEarned)
	require.Empty(t, workout.Cells)
	require.Nil(t, workout.Route)
}

func TestTypedDistanceAboveTheSpeedLimitIsInvalid(t *testing.T) {
	server := apitest.NewServer(t)

	workout := server.CreateRunner().UploadWorkout(server.BuildReportedRun(generated.WorkoutSourceTreadmill, 50_000, 30*time.Minute))

	require.Equal(t, generated.WorkoutStatusInvalid, workout.Status)
}

func TestGPSWorkoutWithoutFixesKeepsItsDuration(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(twoKilometers)
	run.Fixes = nil

	workout := server.CreateRunner().UploadWorkout(run)

	require.Equal(t, 600, workout.DurationSec)
	require.Nil(t, workout.PaceSecPerKm)
}

func TestSharedRouteOmitsTheUsersLengthAtBothEnds(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateRunner().UploadWorkout(server.BuildStraightRun(twoKilometers))

	var row struct {
		SharedRoute string
		RouteTrimM  float64
	}
	require.NoError(t, server.DB.Raw("SELECT shared_route, route_trim_m FROM workouts JOIN users ON users.id = user_id").Scan(&row).Error)
	route, err := track.DecodeRoute(row.SharedRoute)

	require.NoError(t, err)
	require.InDelta(t, 300, row.RouteTrimM, 100)
	require.InDelta(t, row.RouteTrimM, track.GetDistanceM(apitest.Lisbon, route[0]), 2)
	require.InDelta(t, 2000-row.RouteTrimM, track.GetDistanceM(apitest.Lisbon, route[len(route)-1]), 2)
}

func TestUploadNamesTheRejectedField(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	type upload = generated.WorkoutUpload

	for _, scenario := range []struct {
		field, expectedReason string
		change                func(*upload)
	}{
		{"source", "invalid", func(run *upload) { run.Source = "bicycle" }},
		{"endedAt", "required", func(run *upload) { run.EndedAt = time.Time{} }},
		{"endedAt", "too_small", func(run *upload) { run.EndedAt = time.Unix(0, 0) }},
		{"elapsedMs", "too_large", func(run *upload) { run.ElapsedMs = 86_400_001 }},
		{"distanceM", "required", func(run *upload) { run.Source = generated.WorkoutSourceTreadmill }},
		{"fixes", "invalid", func(run *upload) { run.Fixes.Latitude = run.Fixes.Latitude[1:] }},
		{"fixes.latitude", "invalid", func(run *upload) { run.Fixes.Latitude[3] = 200 }},
		{"pauses", "invalid", func(run *upload) { run.Pauses = &[]generated.WorkoutPause{{StartOffsetMs: 9, EndOffsetMs: 1}} }},
		{"blocks.0.kind", "invalid", func(run *upload) { run.Blocks = &[]generated.PerformedBlock{{Kind: "swim"}} }},
		{"blocks", "too_many", func(run *upload) { run.Blocks = new(make([]generated.PerformedBlock, 301)) }},
		{"sets.0.reps", "too_small", func(run *upload) { run.Sets = &[]generated.PerformedSet{{ExerciseID: "squat", Reps: new(-1)}} }},
		{"health.heartRate", "invalid", func(run *upload) {
			run.Health = &generated.WorkoutHealth{HeartRate: &generated.HeartRateSeries{Bpm: []int{150}}}
		}},
	} {
		run := server.BuildStraightRun(twoKilometers)
		scenario.change(&run)
		runner.PutWorkout(uuid.New(), run).RequireFieldError(scenario.field, scenario.expectedReason)
	}
	require.Empty(t, listWorkouts(runner))
}
