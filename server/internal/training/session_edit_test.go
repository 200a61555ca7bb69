package training_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func TestSessionMovesToAFreeDay(t *testing.T) {
	runner := newTestedTrainee(t)
	longRun := runner.getSessionOn("2027-01-10")

	require.True(t, runner.moveSession(longRun, "2027-01-09").IsMoved)

	moved := runner.getSessionOn("2027-01-09")
	assert.Equal(t, longRun.ID, moved.ID)
	assert.Equal(t, "2027-01-10", moved.MovedFromDate.String())
}

func TestMoveNextToAHardSessionIsRefusedWithABetterDay(t *testing.T) {
	runner := newTestedTrainee(t)
	quality := runner.getSessionOn("2027-01-14")

	result := runner.moveSession(quality, "2027-01-16")

	assert.False(t, result.IsMoved)
	assert.Equal(t, "moveHardDays", result.Reason.Code)
	assert.Equal(t, "2027-01-15", result.BetterDate.String())
	assert.Equal(t, quality.ID, runner.getSessionOn("2027-01-14").ID)
}

func TestMoveIntoThePastIsRefused(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-09")

	result := runner.moveSession(runner.getSessionOn("2027-01-10"), "2027-01-08")

	assert.Equal(t, "moveOutOfRange", result.Reason.Code)
}

func TestMoveToATakenDaySwapsTheSessions(t *testing.T) {
	runner := newTestedTrainee(t)
	easy, quality := runner.getSessionOn("2027-01-12"), runner.getSessionOn("2027-01-14")

	require.True(t, runner.moveSession(easy, "2027-01-14").IsMoved)

	assert.Equal(t, quality.ID, runner.getSessionOn("2027-01-12").ID)
	assert.Equal(t, easy.ID, runner.getSessionOn("2027-01-14").ID)
}

func TestMissedSessionIsNotStackedOnAnother(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-06")
	missed := runner.getSessionOn("2027-01-05")
	require.Equal(t, generated.SessionStatusMissed, missed.Status)

	assert.Equal(t, "moveDayTaken", runner.moveSession(missed, "2027-01-07").Reason.Code)
}

func TestMoveOptionsAgreeWithMoves(t *testing.T) {
	runner := newTestedTrainee(t)
	quality := runner.getSessionOn("2027-01-14")

	options := apitest.Decode[generated.MoveOptionList](runner.Get(getSessionPath(quality) + "/move-options")).Items

	require.Len(t, options, 12)
	for _, option := range options {
		assert.Equal(t, option.IsAllowed, runner.moveSession(quality, option.Date.String()).IsMoved, option.Date)
		require.True(t, runner.moveSession(quality, "2027-01-14").IsMoved)
	}
}

func TestSwapSurvivesTheDaysPassing(t *testing.T) {
	runner := newTestedTrainee(t)
	easy, quality := runner.getSessionOn("2027-01-12"), runner.getSessionOn("2027-01-14")
	runner.moveSession(easy, "2027-01-14")

	runner.performSessionOn("2027-01-12")
	runner.setDate("2027-01-14")

	assert.Equal(t, quality.ID, runner.getSessionOn("2027-01-12").ID)
	assert.Equal(t, easy.ID, runner.getSessionOn("2027-01-14").ID)
}

func TestSessionPostponedPastItsDayStays(t *testing.T) {
	runner := newTestedTrainee(t)
	longRun := runner.getSessionOn("2027-01-10")
	require.True(t, runner.moveSession(longRun, "2027-01-11").IsMoved)

	runner.setDate("2027-01-11")

	assert.Equal(t, longRun.ID, runner.getHome().NextSession.ID)
}

func TestSessionBroughtForwardIsNotScheduledAgain(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.moveSession(runner.getSessionOn("2027-01-10"), "2027-01-09")

	runner.performSessionOn("2027-01-09")
	runner.setDate("2027-01-10")

	assert.Empty(t, runner.listSessions("2027-01-10", "2027-01-10"))
}

func TestSkipSurvivesTheDaysPassing(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.Put(getSessionPath(runner.getSessionOn("2027-01-07"))+"/skip", nil).RequireStatus(http.StatusOK)

	runner.setDate("2027-01-06")

	assert.Equal(t, generated.SessionStatusSkipped, runner.getSessionOn("2027-01-07").Status)
	assert.Equal(t, "2027-01-10", runner.getHome().NextSession.ScheduledDate.String())
}

func TestSkipCanBeUndone(t *testing.T) {
	runner := newTestedTrainee(t)
	path := getSessionPath(runner.getSessionOn("2027-01-07")) + "/skip"
	runner.Put(path, nil)

	assert.Equal(t, generated.SessionStatusPlanned, apitest.Decode[generated.Session](runner.Delete(path)).Status)
}

func TestSkipCannotBeUndoneOnADayThatIsNowTaken(t *testing.T) {
	runner := newTestedTrainee(t)
	path := getSessionPath(runner.getSessionOn("2027-01-07")) + "/skip"
	runner.Put(path, nil)
	require.True(t, runner.moveSession(runner.getSessionOn("2027-01-05"), "2027-01-07").IsMoved)

	runner.Delete(path).RequireError(http.StatusConflict, "session_conflict")
}

func TestDoneSessionCannotBeSkipped(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.performSessionOn("2027-01-05")

	runner.Put(getSessionPath(runner.getSessionOn("2027-01-05"))+"/skip", nil).RequireError(http.StatusConflict, "session_not_editable")
}

func TestAnotherUsersSessionAndPlanAreNotFound(t *testing.T) {
	owner := newTestedTrainee(t)
	session := owner.getSessionOn("2027-01-07")
	other := owner.server.CreateRunner()

	other.Get(getSessionPath(session)).RequireError(http.StatusNotFound, "not_found")
	other.Put(getSessionPath(session)+"/skip", nil).RequireError(http.StatusNotFound, "not_found")
	other.Post(getSessionPath(session)+"/move", jsonBody{"date": "2027-01-08"}).RequireError(http.StatusNotFound, "not_found")
	other.Get("/plans/"+session.PlanID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestSessionLinksALesson(t *testing.T) {
	session := newTestedTrainee(t).getSessionOn("2027-01-10")

	require.NotNil(t, session.Lesson)
	assert.False(t, session.Lesson.IsDone)
}

func TestRaceDayHasSplitsToTheFinish(t *testing.T) {
	race := newTestedTrainee(t, withRace("5k", 28*60, "2027-01-31")).getSessionOn("2027-01-31")

	require.Equal(t, generated.SessionTypeRace, race.Type)
	splits := *race.RaceSplits
	assert.InDelta(t, 5000, splits[len(splits)-1].DistanceM, 1e-9)
}

func TestRaceSplitsFollowMileMarkersInImperialUnits(t *testing.T) {
	runner := newTestedTrainee(t, withRace("5k", 28*60, "2027-01-31"), func(user *account.User) { user.Units = "imperial" })

	var distancesM []float64
	for _, split := range *runner.getSessionOn("2027-01-31").RaceSplits {
		distancesM = append(distancesM, split.DistanceM)
	}

	assert.InDeltaSlice(t, []float64{1609.3, 3218.7, 4828, 5000}, distancesM, 0.1)
}

func TestBetaBlockersRemoveHeartRateTargets(t *testing.T) {
	runner := newTestedTrainee(t, func(user *account.User) { user.Anamnesis.TakesBetaBlockers = true })

	for _, block := range runner.getSessionOn("2027-01-10").Blocks {
		assert.Nil(t, block.HeartRate)
	}
}
