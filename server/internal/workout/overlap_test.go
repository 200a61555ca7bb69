package workout_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// buildPhoneAndWatchRuns returns one activity twice: 6,050 m from 08:30 to 09:00 UTC on the phone,
// and 5,500 m from 09:32 to 10:00 at +01:00 with a heart rate on the watch.
func buildPhoneAndWatchRuns(server *apitest.Server) (phone, watch generated.WorkoutUpload) {
	watch = server.BuildReportedRun(generated.WorkoutSourceWatch, 5500, 28*time.Minute)
	watch.EndedAt = watch.EndedAt.In(time.FixedZone("", 3600))
	watch.Health = &generated.WorkoutHealth{HeartRate: &generated.HeartRateSeries{OffsetMs: []int{0}, Bpm: []int{151}}}
	return server.BuildStraightRun(apitest.Leg{DurationSec: 1800, SpeedKmh: 12.1}), watch
}

func TestImportAfterTheRecordingAddsOnlyHeartRate(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	phoneRun, watchRun := buildPhoneAndWatchRuns(server)
	expected := runner.UploadWorkout(phoneRun)
	expected.AvgHr, expected.MaxHr = new(151), new(151)

	require.Equal(t, expected, runner.UploadWorkout(watchRun))

	require.Len(t, listWorkouts(runner), 1)
	require.Equal(t, 151, *listWorkouts(runner)[0].AvgHr)
	require.Equal(t, 60, sumWorkoutXP(t, server))
}

func TestRecordingReplacesAnEarlierImportAndEarnsTheRemainingXP(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	phoneRun, watchRun := buildPhoneAndWatchRuns(server)
	runner.UploadWorkout(watchRun)

	recorded := runner.UploadWorkout(phoneRun)

	workouts := listWorkouts(runner)
	require.Len(t, workouts, 1)
	require.Equal(t, recorded.ID, workouts[0].ID)
	require.Equal(t, 6050, workouts[0].DistanceM)
	require.Equal(t, 151, *workouts[0].AvgHr)
	require.Equal(t, 60, sumWorkoutXP(t, server))
}

func TestReplacedImportStaysReplacedWhenSentAgain(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	phoneRun, watchRun := buildPhoneAndWatchRuns(server)
	imported := runner.UploadWorkout(watchRun)
	recorded := runner.UploadWorkout(phoneRun)

	require.Equal(t, recorded, apitest.Decode[generated.Workout](runner.PutWorkout(imported.ID, watchRun)))
}

func TestRecordingReplacesEveryImportThatItSpans(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	phoneRun, _ := buildPhoneAndWatchRuns(server)
	watchRun := server.BuildReportedRun(generated.WorkoutSourceWatch, 2000, 10*time.Minute)
	runner.UploadWorkout(watchRun)
	watchRun.EndedAt = watchRun.EndedAt.Add(-15 * time.Minute)
	runner.UploadWorkout(watchRun)

	runner.UploadWorkout(phoneRun)

	require.Len(t, listWorkouts(runner), 1)
	require.Equal(t, 60, sumWorkoutXP(t, server))
}

func TestPostOfAnImportSurvivesItsReplacement(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	phoneRun, watchRun := buildPhoneAndWatchRuns(server)
	imported := runner.UploadWorkout(watchRun)
	post := apitest.Decode[generated.Post](runner.Put("/posts", generated.PostInput{Subject: "workout", SubjectID: imported.ID}))

	recorded := runner.UploadWorkout(phoneRun)

	require.Equal(t, recorded.ID, apitest.Decode[generated.Post](runner.Get("/posts/"+post.ID.String())).Workout.ID)
}

func TestRunFiveMinutesLaterCountsSeparately(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	runner.UploadWorkout(server.BuildStraightRun(twoKilometers))
	server.Clock.Advance(15 * time.Minute)

	runner.UploadWorkout(server.BuildReportedRun(generated.WorkoutSourceWatch, 2000, 10*time.Minute))

	require.Len(t, listWorkouts(runner), 2)
}

func TestOverlapWithinTheClockToleranceCountsSeparately(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	runner.UploadWorkout(server.BuildStraightRun(twoKilometers))
	server.Clock.Advance(9 * time.Minute)

	runner.UploadWorkout(server.BuildStraightRun(twoKilometers))

	require.Len(t, listWorkouts(runner), 2)
}

func TestInvalidRecordingDoesNotDisplaceAnImport(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	_, watchRun := buildPhoneAndWatchRuns(server)
	runner.UploadWorkout(server.BuildStraightRun(apitest.Leg{DurationSec: 1800, SpeedKmh: 40}))

	require.Equal(t, 55, runner.UploadWorkout(watchRun).XpEarned)
}

func TestRecordingThatReplacesAnImportCountsWholeAsTheLongestRun(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	phoneRun, watchRun := buildPhoneAndWatchRuns(server)
	runner.UploadWorkout(watchRun)

	runner.UploadWorkout(phoneRun)

	require.Equal(t, 6050, runner.FindBadge("double-digits").Value)
}

func TestRecordingThatReplacesAnImportCountsAsAHybridWorkout(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	phoneRun, watchRun := buildPhoneAndWatchRuns(server)
	phoneRun.Sets = &[]generated.PerformedSet{{ExerciseID: "squat", Reps: new(10), IsDone: true}}
	runner.UploadWorkout(watchRun)

	runner.UploadWorkout(phoneRun)

	require.Equal(t, 1, runner.FindBadge("best-of-both").Value)
}

func TestReplacedImportAddsNothingToTheTotals(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	phoneRun, watchRun := buildPhoneAndWatchRuns(server)
	runner.UploadWorkout(watchRun)

	runner.UploadWorkout(phoneRun)

	totals := apitest.Decode[generated.RunnerProfile](runner.Get("/runners/" + runner.ID.String())).Totals
	require.Equal(t, 6050, totals.DistanceM)
	require.Equal(t, 1, totals.WorkoutCount)
}
