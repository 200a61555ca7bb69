package training_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/httpapi/generated"
)

func TestOpenPauseClearsTheSessionsFromToday(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-07")

	runner.pausePlan(jsonBody{"reason": "illness"})

	assert.Equal(t, generated.HomeStatePaused, runner.getHome().State)
	assert.Equal(t, []string{"2027-01-05"}, listDates(runner.getPlan().Sessions))
}

func TestResumingOnTheSameDayRestoresThePlan(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-07")
	expected := runner.getPlan()
	runner.pausePlan(jsonBody{"reason": "illness"})

	runner.resumePlan()

	assert.Equal(t, expected, runner.getPlan())
}

func TestReturnAfterAWeekIsEasy(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-05")
	runner.pausePlan(jsonBody{"reason": "illness"})
	runner.setDate("2027-01-12")

	runner.resumePlan()

	session := runner.getSessionOn("2027-01-14")
	assert.Equal(t, generated.SessionTypeEasy, session.Type)
	assert.Equal(t, generated.TrainingPhaseReturn, session.Phase)
}

func TestPauseWithAnEndDateEndsByItself(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.pausePlan(jsonBody{"reason": "travel", "endDate": "2027-01-08"})

	runner.setDate("2027-01-09")

	home := runner.getHome()
	assert.Equal(t, generated.HomeStateActive, home.State)
	assert.Equal(t, "2027-01-10", home.NextSession.ScheduledDate.String())
}

func TestPausingAgainAtOnceExtendsThePause(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.pausePlan(jsonBody{"reason": "illness"})
	runner.setDate("2027-01-08")
	runner.resumePlan()

	runner.pausePlan(jsonBody{"reason": "illness"})

	assert.Equal(t, "2027-01-04", runner.getHome().Pause.StartDate.String())
}

func TestMonthThatEndsInAPauseHoldsTheVolume(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.performSessionOn("2027-01-05")
	runner.pausePlan(jsonBody{"reason": "injury"})

	runner.setDate("2027-02-04")

	assert.Equal(t, []string{"volumeHeldByPause"}, listReasonCodes(runner.getReview().Reasons))
	assert.Equal(t, 120*60, runner.getPlan().WeeklyRunSec)
}

func TestPauseEndMustBeWithin90Days(t *testing.T) {
	runner := newTestedTrainee(t)

	for _, endDate := range []string{"2027-01-03", "2027-04-05"} {
		runner.Post("/pauses", jsonBody{"reason": "travel", "endDate": endDate}).RequireFieldError("endDate", "out_of_range")
	}
}

func TestPauseNeedsAPlan(t *testing.T) {
	newTrainee(t).Post("/pauses", jsonBody{"reason": "travel"}).RequireError(http.StatusNotFound, "plan_not_found")
}

func TestSymptomsPauseEndsOnlyAfterADoctor(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.saveCheckIn(jsonBody{"hasWarningSymptoms": true})

	runner.Post("/pauses/current/end", jsonBody{}).RequireError(http.StatusForbidden, "medical_clearance_required")
	runner.Post("/pauses", jsonBody{"reason": "travel"}).RequireError(http.StatusForbidden, "medical_clearance_required")
	runner.Post("/pauses/current/end", jsonBody{"hasSeenDoctor": true}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, generated.HomeStateActive, runner.getHome().State)
}

func TestSymptomsPauseWithdrawsTheTest(t *testing.T) {
	runner := newTrainee(t)

	runner.saveCheckIn(jsonBody{"hasWarningSymptoms": true})

	assert.Equal(t, generated.TestEligibilityReasonSymptoms, *runner.getEligibility().Reason)
}

func TestCheckInAdviceFollowsTheMostUrgentAnswer(t *testing.T) {
	runner := newTestedTrainee(t)
	for expected, answers := range map[generated.CheckInResultAdvice]jsonBody{
		"keepGoing":    {"energy": "good", "hasWarningSymptoms": false},
		"easeOff":      {"energy": "low", "hasWarningSymptoms": false},
		"painAdjusted": {"energy": "low", "painArea": "knee", "hasWarningSymptoms": false},
		"rest":         {"painArea": "knee", "isPainSharp": true, "hasWarningSymptoms": false},
		"emergency":    {"painArea": "knee", "isPainSharp": true, "hasWarningSymptoms": true},
	} {
		assert.Equal(t, expected, runner.saveCheckIn(answers))
	}
}

func TestPainInACheckInChangesTodaysSession(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-07")
	require.Contains(t, listStrengthIDs(runner.getSessionOn("2027-01-07").Blocks), "split-squat")

	runner.saveCheckIn(jsonBody{"painArea": "knee", "hasWarningSymptoms": false})

	assert.NotContains(t, listStrengthIDs(runner.getSessionOn("2027-01-07").Blocks), "split-squat")
}

func TestLongPauseThatEndsEarlyKeepsTheVolume(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.pausePlan(jsonBody{"reason": "injury", "endDate": "2027-02-01"})
	runner.setDate("2027-01-08")

	runner.resumePlan()

	assert.Equal(t, 120*60, runner.getPlan().WeeklyRunSec)
}

func TestLongPauseRestartsTheVolumeWithoutARequestInItsMonth(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.pausePlan(jsonBody{"reason": "injury", "endDate": "2027-02-01"})

	runner.setDate("2027-02-04")

	assert.LessOrEqual(t, runner.getPlan().WeeklyRunSec, 90*60)
}
