package training_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

type jsonBody = map[string]any

// trainee is a signed-in runner with the actions that these tests share. By default she trains on
// Tuesday, Thursday and Sunday, and the clock starts on Monday 4 January 2027.
type trainee struct {
	*apitest.Runner
	server *apitest.Server
	t      testing.TB
}

func newTrainee(t testing.TB, options ...accounttest.Option) trainee {
	server := apitest.NewServer(t)
	return trainee{Runner: server.CreateRunner(options...), server: server, t: t}
}

// newTestedTrainee returns a trainee who has just saved a MAS of 12 km/h.
func newTestedTrainee(t testing.TB, options ...accounttest.Option) trainee {
	runner := newTrainee(t, options...)
	runner.saveTest(1200)
	return runner
}

func withGoal(goal account.Goal) accounttest.Option {
	return func(user *account.User) { user.Goal = goal }
}

func withRace(distance string, targetTimeSec int, raceDate string) accounttest.Option {
	return func(user *account.User) {
		user.Goal, user.TargetDistance = account.GoalPerformance, distance
		user.TargetTimeSec, user.RaceDate = &targetTimeSec, new(parseDate(raceDate))
	}
}

func withHeartCondition(user *account.User) {
	user.Anamnesis.Answers.HasHeartCondition = true
}

func parseDate(text string) time.Time {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		panic(err)
	}
	return date
}

// setDate moves the clock to noon UTC on date.
func (r trainee) setDate(date string) {
	r.server.Clock.Set(parseDate(date).Add(12 * time.Hour))
}

// buildTestUpload returns a test that has just ended, run due north at an even speed.
func (r trainee) buildTestUpload(testType generated.TestType, distanceM float64) generated.TestUpload {
	durationSec := map[generated.TestType]int{"5min": 300, "6min": 360}[testType]
	run := r.server.BuildStraightRun(apitest.Leg{DurationSec: durationSec, SpeedKmh: distanceM / float64(durationSec) * 3.6})
	return generated.TestUpload{Type: testType, EndedAt: run.EndedAt, SentAt: run.SentAt, Fixes: *run.Fixes}
}

func (r trainee) sendTest(upload generated.TestUpload) *apitest.Response {
	return r.Put("/tests/"+uuid.NewString(), upload)
}

func (r trainee) uploadTest(sixMinuteDistanceM float64) generated.FitnessTest {
	return apitest.Decode[generated.FitnessTest](r.sendTest(r.buildTestUpload("6min", sixMinuteDistanceM)))
}

func (r trainee) requestSave(test generated.FitnessTest, body jsonBody) *apitest.Response {
	return r.Post("/tests/"+test.ID.String()+"/save", body)
}

func (r trainee) saveTest(sixMinuteDistanceM float64) generated.FitnessTest {
	return apitest.Decode[generated.FitnessTest](r.requestSave(r.uploadTest(sixMinuteDistanceM), jsonBody{}))
}

func (r trainee) getEligibility() generated.TestEligibility {
	return apitest.Decode[generated.TestEligibility](r.Get("/tests/eligibility"))
}

func (r trainee) getHome() generated.Home {
	return apitest.Decode[generated.Home](r.Get("/home"))
}

func (r trainee) getPlan() generated.Plan {
	return apitest.Decode[generated.Plan](r.Get("/plans/current"))
}

func (r trainee) listPromptKinds() []string {
	kinds := []string{}
	for _, prompt := range r.getHome().Prompts {
		kinds = append(kinds, string(prompt.Kind))
	}
	return kinds
}

// getSessionOn returns the detail of the required session on date.
func (r trainee) getSessionOn(date string) generated.Session {
	r.t.Helper()
	sessions := r.listSessions(date, date)
	require.Len(r.t, sessions, 1, "required sessions on %s", date)
	return apitest.Decode[generated.Session](r.Get(getSessionPath(sessions[0])))
}

// listSessions returns the current month's required sessions from firstDate to lastDate.
func (r trainee) listSessions(firstDate, lastDate string) []generated.Session {
	return slices.DeleteFunc(r.getPlan().Sessions, func(session generated.Session) bool {
		date := session.ScheduledDate.String()
		return session.IsOptional || date < firstDate || date > lastDate
	})
}

func (r trainee) moveSession(session generated.Session, date string) generated.MoveResult {
	return apitest.Decode[generated.MoveResult](r.Post(getSessionPath(session)+"/move", jsonBody{"date": date}))
}

// uploadWorkout uploads a treadmill run at 9 km/h that has just ended, with any further fields,
// and returns its path. The clock then moves on, so that the next workout does not overlap.
func (r trainee) uploadWorkout(fields jsonBody, durationSec int) string {
	r.t.Helper()
	now := r.server.Clock.Now()
	body := jsonBody{"source": "treadmill", "endedAt": now, "sentAt": now, "elapsedMs": durationSec * 1000, "distanceM": durationSec * 5 / 2}
	maps.Copy(body, fields)
	path := "/workouts/" + uuid.NewString()
	r.Put(path, body).RequireStatus(http.StatusOK)
	r.server.Clock.Advance(2 * time.Hour)
	return path
}

// performSessionOn moves the clock to date, runs that day's session in full and returns the workout's path.
func (r trainee) performSessionOn(date string) string {
	r.t.Helper()
	r.setDate(date)
	session := r.getSessionOn(date)
	return r.uploadWorkout(jsonBody{"sessionId": session.ID}, session.RunSec)
}

func (r trainee) saveFeedback(workoutPath string, feedback jsonBody) {
	r.Put(workoutPath+"/feedback", feedback).RequireStatus(http.StatusOK)
}

func (r trainee) pausePlan(body jsonBody) {
	r.Post("/pauses", body).RequireStatus(http.StatusOK)
}

func (r trainee) resumePlan() {
	r.Post("/pauses/current/end", jsonBody{}).RequireStatus(http.StatusNoContent)
}

func (r trainee) saveCheckIn(body jsonBody) generated.CheckInResultAdvice {
	return apitest.Decode[generated.CheckInResult](r.Post("/check-ins", body)).Advice
}

func (r trainee) subscribe() {
	require.NoError(r.t, r.server.DB.Exec("UPDATE users SET premium = 'lifetime' WHERE id = ?", r.ID).Error)
}

func getSessionPath(session generated.Session) string {
	return "/sessions/" + session.ID.String()
}

func listReasonCodes(reasons []generated.PlanReason) []string {
	var codes []string
	for _, reason := range reasons {
		codes = append(codes, reason.Code)
	}
	return codes
}

func listTypes(sessions []generated.Session) []string {
	var types []string
	for _, session := range sessions {
		types = append(types, string(session.Type))
	}
	return types
}

func listStrengthExercises(blocks []generated.SessionBlock) []generated.PrescribedExercise {
	var exercises []generated.PrescribedExercise
	for _, block := range blocks {
		if block.Kind == generated.SessionBlockKindStrength {
			exercises = append(exercises, *block.Exercises...)
		}
	}
	return exercises
}

// findEasyPace returns the pace of the session's first easy block.
func findEasyPace(t testing.TB, session generated.Session) generated.PaceRange {
	t.Helper()
	index := slices.IndexFunc(session.Blocks, func(block generated.SessionBlock) bool {
		return block.Pace != nil && *block.Effort == generated.BlockEffortEasy
	})
	require.GreaterOrEqual(t, index, 0, "index of an easy block with a pace")
	return *session.Blocks[index].Pace
}

func listStrengthIDs(blocks []generated.SessionBlock) []string {
	var ids []string
	for _, exercise := range listStrengthExercises(blocks) {
		ids = append(ids, exercise.ExerciseID)
	}
	return ids
}
