package workout_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// startSessionDay gives a runner a plan, and moves the clock to the evening of its first long run.
func startSessionDay(t *testing.T) (*apitest.Server, *apitest.Runner, generated.Session) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	sessions := server.StartPlan(runner).Sessions
	session := sessions[slices.IndexFunc(sessions, func(session generated.Session) bool { return session.Type == "long" })]
	server.Clock.Set(session.ScheduledDate.Add(18 * time.Hour))
	return server, runner, getSession(runner, session.ID)
}

func getSession(runner *apitest.Runner, sessionID uuid.UUID) generated.Session {
	return apitest.Decode[generated.Session](runner.Get("/sessions/" + sessionID.String()))
}

// buildSessionRun returns a treadmill run of 3 km that lasts percent of session's running time.
func buildSessionRun(server *apitest.Server, session generated.Session, percent int) generated.WorkoutUpload {
	run := server.BuildReportedRun(generated.WorkoutSourceTreadmill, 3000, time.Duration(session.RunSec*percent/100)*time.Second)
	run.SessionID = &session.ID
	return run
}

func saveFeedback(runner *apitest.Runner, workout generated.Workout, feedback generated.WorkoutFeedback) {
	apitest.Decode[generated.Workout](runner.Put("/workouts/"+workout.ID.String()+"/feedback", feedback))
}

func getPlanState(runner *apitest.Runner) string {
	return string(apitest.Decode[generated.Home](runner.Get("/home")).State)
}

func TestSeventyPercentCompletesTheSessionForFiftyXP(t *testing.T) {
	server, runner, session := startSessionDay(t)

	workout := runner.UploadWorkout(buildSessionRun(server, session, 70))

	require.True(t, workout.IsSessionCompleted)
	require.Equal(t, "long", workout.Type)
	require.Equal(t, 30+50, workout.XpEarned)
	require.Equal(t, generated.SessionStatusDone, getSession(runner, session.ID).Status)
}

func TestShorterWorkoutLeavesTheSessionOpen(t *testing.T) {
	server, runner, session := startSessionDay(t)

	workout := runner.UploadWorkout(buildSessionRun(server, session, 69))

	require.Equal(t, 30, workout.XpEarned)
	require.Equal(t, generated.SessionStatusPlanned, getSession(runner, session.ID).Status)
}

func TestRepeatingASessionEarnsItsXPOnce(t *testing.T) {
	server, runner, session := startSessionDay(t)
	runner.UploadWorkout(buildSessionRun(server, session, 100))
	server.Clock.Advance(3 * time.Hour)

	require.Equal(t, 30, runner.UploadWorkout(buildSessionRun(server, session, 100)).XpEarned)
}

func TestInvalidWorkoutCompletesNoSession(t *testing.T) {
	server, runner, session := startSessionDay(t)
	run := buildSessionRun(server, session, 100)
	run.DistanceM = new(100_000)

	runner.UploadWorkout(run)

	require.Equal(t, generated.SessionStatusPlanned, getSession(runner, session.ID).Status)
}

func TestAnotherUsersSessionIsIgnoredAndTheWorkoutKept(t *testing.T) {
	server, owner, session := startSessionDay(t)

	workout := server.CreateRunner().UploadWorkout(buildSessionRun(server, session, 100))

	require.Nil(t, workout.SessionID)
	require.Equal(t, generated.SessionStatusPlanned, getSession(owner, session.ID).Status)
}

func TestWatchRunCompletesTheRunOfItsDay(t *testing.T) {
	server, runner, session := startSessionDay(t)

	workout := runner.UploadWorkout(server.BuildReportedRun(generated.WorkoutSourceWatch, 7000, time.Hour))

	require.Equal(t, session.ID, *workout.SessionID)
	require.True(t, workout.IsSessionCompleted)
}

func TestRecordingKeepsTheSessionThatItsImportCompleted(t *testing.T) {
	server, runner, session := startSessionDay(t)
	runner.UploadWorkout(server.BuildReportedRun(generated.WorkoutSourceWatch, 3000, time.Hour))

	workout := runner.UploadWorkout(buildSessionRun(server, session, 100))

	require.True(t, workout.IsSessionCompleted)
	require.Equal(t, 30+50, sumWorkoutXP(t, server))
}

func TestTimeInZonesUsesTheSavedMAS(t *testing.T) {
	server, runner, _ := startSessionDay(t)

	runner.UploadWorkout(server.BuildStraightRun(apitest.Leg{DurationSec: 900, SpeedKmh: 8}, apitest.Leg{DurationSec: 300, SpeedKmh: 12}))

	var stored struct{ EasyZoneSec, IntervalsZoneSec, TrainingLoad int }
	require.NoError(t, server.DB.Table("workouts").Take(&stored).Error)
	require.InDelta(t, 900, stored.EasyZoneSec, 2)
	require.InDelta(t, 300, stored.IntervalsZoneSec, 2)
	require.Equal(t, 15*2+5*5, stored.TrainingLoad)
}

func TestFeedbackReplacesEarlierFeedback(t *testing.T) {
	server, runner, session := startSessionDay(t)
	workout := runner.UploadWorkout(buildSessionRun(server, session, 100))
	saveFeedback(runner, workout, generated.WorkoutFeedback{PainArea: new(generated.InjuryAreaKnee), IsPainSharp: new(true)})
	expected := generated.WorkoutFeedback{Effort: new(generated.WorkoutFeedbackEffortTooHard)}

	saveFeedback(runner, workout, expected)

	require.Equal(t, expected, apitest.Decode[generated.Workout](runner.Get("/workouts/"+workout.ID.String())).Feedback)
}

func TestWarningSymptomsPauseThePlan(t *testing.T) {
	server, runner, session := startSessionDay(t)
	workout := runner.UploadWorkout(buildSessionRun(server, session, 100))

	saveFeedback(runner, workout, generated.WorkoutFeedback{HasWarningSymptoms: new(true)})

	require.Equal(t, "paused", getPlanState(runner))
}

func TestEditingOtherFeedbackDoesNotPauseAResumedPlan(t *testing.T) {
	server, runner, session := startSessionDay(t)
	workout := runner.UploadWorkout(buildSessionRun(server, session, 100))
	feedback := generated.WorkoutFeedback{HasWarningSymptoms: new(true)}
	saveFeedback(runner, workout, feedback)
	server.Clock.Advance(48 * time.Hour)
	require.NoError(t, server.Training.ResumePlan(t.Context(), runner.ID, true))

	feedback.Effort = new(generated.WorkoutFeedbackEffortTooHard)
	saveFeedback(runner, workout, feedback)

	require.Equal(t, "active", getPlanState(runner))
}

func TestRecordingCompletesNoSecondSessionAfterItsImport(t *testing.T) {
	server, runner, _ := startSessionDay(t)
	runner.UploadWorkout(server.BuildReportedRun(generated.WorkoutSourceWatch, 3000, time.Hour))
	laterSession := apitest.Decode[generated.Home](runner.Get("/home")).NextSession

	runner.UploadWorkout(buildSessionRun(server, *laterSession, 100))

	require.Equal(t, 30+50, sumWorkoutXP(t, server))
	require.Equal(t, generated.SessionStatusPlanned, getSession(runner, laterSession.ID).Status)
}
