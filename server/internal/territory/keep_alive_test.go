package territory_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/training"
)

func getKeepAlive(runner *apitest.Runner, query string) generated.KeepAlive {
	return apitest.Decode[generated.KeepAlive](runner.Get("/territory/keep-alive" + query))
}

// runCellsAndLetThemAge runs cellCount cells on Monday 4 January, and starts a plan on Saturday 16
// January. The cells fade on Monday 18 January, a day after the plan's Sunday run.
func runCellsAndLetThemAge(server *apitest.Server, cellCount int) (*apitest.Runner, generated.Workout, generated.Plan) {
	runner := server.CreateRunner()
	workout := runner.UploadWorkout(server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, cellCount)))
	server.Clock.Advance(12 * day)
	return runner, workout, server.StartPlan(runner)
}

func TestKeepAliveIsEmptyWhileNoCellIsAtRisk(t *testing.T) {
	runner, _ := captureTwoCells(apitest.NewServer(t))

	require.Equal(t, generated.KeepAlive{Kind: "none", Targets: []generated.KeepAliveTarget{}}, getKeepAlive(runner, ""))
}

func TestKeepAliveOffersMyRouteForTheNextSession(t *testing.T) {
	runner, workout, _ := runCellsAndLetThemAge(apitest.NewServer(t), 5)

	keepAlive := getKeepAlive(runner, "")

	require.Equal(t, generated.KeepAliveKindRun, keepAlive.Kind)
	require.Equal(t, generated.KeepAliveRoute{WorkoutID: workout.ID, Date: workout.LocalDate, DistanceM: workout.DistanceM, Route: *workout.Route}, *keepAlive.Route)
	require.Equal(t, "2027-01-17", keepAlive.Session.ScheduledDate.String())
	require.Equal(t, "2027-01-18", keepAlive.LastExpiresOn.String())
	require.Len(t, keepAlive.Targets, 5)
}

func TestKeepAliveOffersAWalkWhenTheChosenSessionComesTooLate(t *testing.T) {
	runner, _, plan := runCellsAndLetThemAge(apitest.NewServer(t), 5)
	index := slices.IndexFunc(plan.Sessions, func(session generated.Session) bool { return session.ScheduledDate.String() == "2027-01-19" })

	require.Equal(t, generated.KeepAliveKindWalk, getKeepAlive(runner, "?sessionId="+plan.Sessions[index].ID.String()).Kind)
}

func TestKeepAliveUrgesNoRunWhileThePlanIsPaused(t *testing.T) {
	server := apitest.NewServer(t)
	runner, _, _ := runCellsAndLetThemAge(server, 5)

	_, err := server.Training.PausePlan(t.Context(), runner.ID, training.PauseReason("travel"), nil)

	require.NoError(t, err)
	require.Equal(t, generated.KeepAliveKindWalk, getKeepAlive(runner, "").Kind)
}

func TestKeepAliveOffersTheCellsThemselvesWhenEveryRouteIsTooLong(t *testing.T) {
	runner, _, _ := runCellsAndLetThemAge(apitest.NewServer(t), 40)

	keepAlive := getKeepAlive(runner, "")

	require.Equal(t, generated.KeepAliveKindNearestCells, keepAlive.Kind)
	require.Nil(t, keepAlive.Route)
	require.Len(t, keepAlive.Targets, 40)
}

func TestKeepAliveOffersMyRouteAsAFreeRunWithoutAPlan(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	workout := runner.UploadWorkout(server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 40)))
	server.Clock.Advance(12 * day)

	keepAlive := getKeepAlive(runner, "")

	require.Equal(t, generated.KeepAliveKindFreeRun, keepAlive.Kind)
	require.Equal(t, workout.ID, keepAlive.Route.WorkoutID)
}

func TestKeepAliveOffersNoFreeRunToAnUnclearedRunner(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner(func(user *account.User) { user.Anamnesis.Answers.HasHeartCondition = true })
	runner.UploadWorkout(server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 5)))
	server.Clock.Advance(12 * day)

	require.Equal(t, generated.KeepAliveKindWalk, getKeepAlive(runner, "").Kind)
}

func TestKeepAliveTargetsCellsThatARivalTook(t *testing.T) {
	server := apitest.NewServer(t)
	runner, cells := captureTwoCells(server)
	server.Clock.Advance(time.Hour)
	server.CreateRunner().UploadWorkout(server.BuildRunThrough(cells))

	keepAlive := getKeepAlive(runner, "")

	require.Equal(t, 2, keepAlive.LostCount)
	require.Equal(t, generated.KeepAliveTarget{H3Index: cells[0].String(), Reason: "lost"}, keepAlive.Targets[0])
}

func TestKeepAliveRefusesAnUnknownSession(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	runner.Get("/territory/keep-alive?sessionId="+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")
}

func TestKeepAliveSuggestsNothingAfterWarningSymptoms(t *testing.T) {
	runner, _, _ := runCellsAndLetThemAge(apitest.NewServer(t), 5)

	runner.Post("/check-ins", map[string]any{"hasWarningSymptoms": true}).RequireStatus(http.StatusOK)

	require.Equal(t, generated.KeepAliveKindNone, getKeepAlive(runner, "").Kind)
}

func TestKeepAliveOffersNoRunForASkippedSession(t *testing.T) {
	runner, _, _ := runCellsAndLetThemAge(apitest.NewServer(t), 5)
	sessionID := getKeepAlive(runner, "").Session.ID.String()

	runner.Put("/sessions/"+sessionID+"/skip", nil).RequireStatus(http.StatusOK)

	require.Equal(t, generated.KeepAliveKindWalk, getKeepAlive(runner, "?sessionId="+sessionID).Kind)
}
