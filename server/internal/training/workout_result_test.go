package training_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/httpapi/generated"
)

func TestSessionIsDoneAt70PercentOfItsRun(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-10")
	session := runner.getSessionOn("2027-01-10")
	thresholdSec := session.RunSec * 7 / 10

	runner.uploadWorkout(jsonBody{"sessionId": session.ID}, thresholdSec-1)
	require.Equal(t, generated.SessionStatusPlanned, runner.getSessionOn("2027-01-10").Status)

	runner.uploadWorkout(jsonBody{"sessionId": session.ID}, thresholdSec)
	assert.Equal(t, generated.SessionStatusDone, runner.getSessionOn("2027-01-10").Status)
}

func TestDoneSessionLinksItsWorkout(t *testing.T) {
	runner := newTestedTrainee(t)

	workoutPath := runner.performSessionOn("2027-01-05")

	assert.Equal(t, workoutPath, "/workouts/"+runner.getSessionOn("2027-01-05").WorkoutID.String())
}

func TestSessionDoneEarlyMovesToThatDay(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-09")
	longRun := runner.getSessionOn("2027-01-10")

	runner.uploadWorkout(jsonBody{"sessionId": longRun.ID}, longRun.RunSec)

	assert.Equal(t, longRun.ID, runner.getSessionOn("2027-01-09").ID)
	assert.Empty(t, runner.listSessions("2027-01-10", "2027-01-10"))
}

func TestSessionDoneEarlySwapsWithThatDaysSession(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-05")
	first, second := runner.getSessionOn("2027-01-05"), runner.getSessionOn("2027-01-07")

	runner.uploadWorkout(jsonBody{"sessionId": second.ID}, second.RunSec)

	assert.Equal(t, first.ID, runner.getSessionOn("2027-01-07").ID)
}

func TestFollowingThePlanLeavesItUnchanged(t *testing.T) {
	runner := newTestedTrainee(t)
	planned := runner.listSessions("2027-01-04", "2027-02-03")

	for _, expected := range planned {
		date := expected.ScheduledDate.String()
		runner.performSessionOn(date)
		performed := runner.listSessions(date, date)[0]
		assert.Equal(t, expected.Blocks, performed.Blocks, date)
	}
}

func TestTwoTooHardRatingsEaseTheNextWeek(t *testing.T) {
	runner := newTestedTrainee(t)
	require.Equal(t, generated.SessionTypeIntervals, runner.getSessionOn("2027-01-14").Type)

	runner.saveFeedback(runner.performSessionOn("2027-01-07"), jsonBody{"effort": "tooHard"})
	runner.saveFeedback(runner.performSessionOn("2027-01-10"), jsonBody{"effort": "tooHard"})

	eased := runner.getSessionOn("2027-01-14")
	assert.Equal(t, generated.SessionTypeEasy, eased.Type)
	assert.Contains(t, listReasonCodes(eased.Reasons), "easedWeek")
}

func TestOneTooHardRatingChangesNothing(t *testing.T) {
	runner := newTestedTrainee(t)

	runner.saveFeedback(runner.performSessionOn("2027-01-10"), jsonBody{"effort": "tooHard"})

	assert.Equal(t, generated.SessionTypeIntervals, runner.getSessionOn("2027-01-14").Type)
}

func TestPainReplacesTheAffectedExercises(t *testing.T) {
	runner := newTestedTrainee(t)
	require.Contains(t, listStrengthIDs(runner.getSessionOn("2027-01-07").Blocks), "split-squat")

	runner.saveFeedback(runner.performSessionOn("2027-01-05"), jsonBody{"painArea": "knee"})

	assert.NotContains(t, listStrengthIDs(runner.getSessionOn("2027-01-07").Blocks), "split-squat")
}

func TestWarningSymptomsAfterAWorkoutPauseThePlan(t *testing.T) {
	runner := newTestedTrainee(t)

	runner.saveFeedback(runner.performSessionOn("2027-01-05"), jsonBody{"hasWarningSymptoms": true})

	assert.Equal(t, generated.PlanPauseReasonSymptoms, runner.getHome().Pause.Reason)
}
