package training_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/httpapi/generated"
)

// finishMonthOffline performs 9 of the first month's 13 sessions (69 %), lets the month roll over,
// and then uploads a tenth that was recorded on its last training day (76 %).
func (r trainee) finishMonthOffline() {
	sessions := r.listSessions("2027-01-04", "2027-02-03")
	require.Len(r.t, sessions, 13)
	for _, session := range sessions[:9] {
		r.performSessionOn(session.ScheduledDate.String())
	}
	r.setDate("2027-02-02")
	session, endedAt := r.getSessionOn("2027-02-02"), r.server.Clock.Now()

	r.setDate("2027-02-04")
	r.server.RunJobs()
	r.uploadWorkout(jsonBody{"sessionId": session.ID, "endedAt": endedAt}, session.RunSec)
}

func TestWorkoutUploadedAfterTheRolloverCountsForItsMonth(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())

	runner.finishMonthOffline()

	assert.Equal(t, 76, runner.getReview().CompletionPercent)
	assert.Equal(t, 132*60, runner.getPlan().WeeklyRunSec)
}

func TestWorkoutUploadedAfterTheRolloverRaisesTheLockedMonth(t *testing.T) {
	runner := newTestedTrainee(t)

	runner.finishMonthOffline()

	assert.Equal(t, 132*60, runner.getHome().LockedMonth.WeeklyRunSec)
}

func TestSessionPerformedAfterItsMonthLeavesTheOutcomeUnchanged(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	session := runner.getSessionOn("2027-02-02")
	runner.setDate("2027-02-04")
	runner.server.RunJobs()

	runner.uploadWorkout(jsonBody{"sessionId": session.ID}, session.RunSec)

	assert.Zero(t, runner.getReview().DoneCount)
}

func TestWorkoutDoesNotCompleteASessionThatBecameATest(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	session := runner.getSessionOn(runner.advanceToTestSession())

	runner.uploadWorkout(jsonBody{"sessionId": session.ID}, session.RunSec)

	assert.Equal(t, generated.SessionStatusPlanned, runner.getSessionOn(session.ScheduledDate.String()).Status)
}
