package training_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func TestFirstSavedTestStartsMonthOne(t *testing.T) {
	runner := newTrainee(t)

	test := runner.saveTest(1200)

	plan := runner.getPlan()
	assert.Equal(t, 1, plan.MonthIndex)
	assert.Equal(t, "2027-01-04", plan.StartDate.String())
	assert.Equal(t, "2027-02-03", plan.EndDate.String())
	assert.Equal(t, 120*60, plan.WeeklyRunSec)
	assert.Equal(t, &test.ID, plan.BasedOnTestID)
}

func TestDayOfTheTestGetsNoSession(t *testing.T) {
	runner := newTrainee(t)
	runner.setDate("2027-01-05")

	runner.saveTest(1200)

	assert.Equal(t, "2027-01-07", runner.getHome().NextSession.ScheduledDate.String())
}

func TestSavingTwiceKeepsThePlan(t *testing.T) {
	runner := newTrainee(t)
	test := runner.saveTest(1200)
	expected := runner.getPlan()

	runner.requestSave(test, jsonBody{}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, runner.getPlan())
}

func TestDiscardedTestCannotBeSaved(t *testing.T) {
	runner := newTrainee(t)
	test := runner.uploadTest(1200)

	runner.Post("/tests/"+test.ID.String()+"/discard", nil).RequireStatus(http.StatusOK)

	runner.requestSave(test, jsonBody{}).RequireError(http.StatusConflict, "test_discarded")
}

func TestSavedTestCannotBeDiscarded(t *testing.T) {
	runner := newTrainee(t)

	runner.Post("/tests/"+runner.saveTest(1200).ID.String()+"/discard", nil).RequireError(http.StatusConflict, "test_saved")
}

func TestEarlierTestCannotReplaceALaterOne(t *testing.T) {
	runner := newTrainee(t, accounttest.WithPremium())
	earlier := runner.uploadTest(1200)
	runner.server.Clock.Advance(time.Hour)
	runner.saveTest(1250)

	runner.requestSave(earlier, jsonBody{}).RequireError(http.StatusConflict, "test_outdated")
}

func TestUnsavedTestStaysOpenAndUsesNoQuota(t *testing.T) {
	runner := newTrainee(t)

	test := runner.uploadTest(1200)

	eligibility := runner.getEligibility()
	assert.True(t, eligibility.IsEligible)
	assert.Equal(t, &test.ID, eligibility.OpenTestID)
}

func TestFreeRunnerCannotSaveASecondTestOnDay29(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-02-02")

	runner.requestSave(runner.uploadTest(1250), jsonBody{}).RequireError(http.StatusForbidden, "test_quota_used")

	eligibility := runner.getEligibility()
	assert.Equal(t, generated.TestEligibilityReasonQuotaUsed, *eligibility.Reason)
	assert.Equal(t, "2027-02-03", eligibility.AvailableOn.String())
}

func TestFreeRunnerSavesASecondTestOnDay30(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-02-03")

	assert.Equal(t, generated.FitnessTestStatusCompleted, runner.saveTest(1250).Status)
}

func TestGainOfExactly15PercentNeedsNoConfirmation(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())

	assert.False(t, runner.uploadTest(1380).RequiresConfirmation)
}

func TestGainAbove15PercentIsSavedOnlyWhenConfirmed(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	test := runner.uploadTest(1381)
	require.True(t, test.RequiresConfirmation)

	runner.requestSave(test, jsonBody{}).RequireError(http.StatusConflict, "test_confirmation_required")
	runner.requestSave(test, jsonBody{"isConfirmed": true}).RequireStatus(http.StatusOK)
}

func TestRetestShowsOldPacesBesideNewOnes(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-01-13")

	test := runner.uploadTest(1250)

	assert.InDelta(t, 12, test.PreviousTest.MasKmh, 1e-9)
	assert.InDelta(t, 500, test.Zones[0].PreviousPace.SlowSecPerKm, 0.5)
	assert.InDelta(t, 480, test.Zones[0].Pace.SlowSecPerKm, 0.5)
}

func TestRetestChangesOnlyTheFuturePaces(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-01-13")

	runner.saveTest(1250)

	assert.InDelta(t, 500, findEasyPace(t, runner.getSessionOn("2027-01-10")).SlowSecPerKm, 0.5)
	assert.InDelta(t, 480, findEasyPace(t, runner.getSessionOn("2027-01-17")).SlowSecPerKm, 0.5)
	assert.Equal(t, 120*60, runner.getPlan().WeeklyRunSec)
}

// advanceToTestSession moves the clock to the day of month 2's test session, and returns that date.
func (r trainee) advanceToTestSession() string {
	r.setDate("2027-02-04")
	sessions := r.listSessions("2027-02-04", "2027-03-03")
	require.Contains(r.t, listTypes(sessions), "test")
	testDate := sessions[slices.Index(listTypes(sessions), "test")].ScheduledDate.String()
	r.setDate(testDate)
	return testDate
}

func TestMissedRetestDoesNotReplaceTheNextQualitySession(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.advanceToTestSession()

	runner.server.Clock.Advance(24 * time.Hour)

	assert.NotContains(t, listTypes(runner.listSessions(runner.getHome().Today.String(), "2027-03-03")), "test")
	assert.Contains(t, runner.listPromptKinds(), "retest")
}

func TestRetestCompletesThePlansTestSession(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	testDate := runner.advanceToTestSession()
	previousXP := runner.getHome().Xp

	runner.saveTest(1250)

	assert.Equal(t, generated.SessionStatusDone, runner.getSessionOn(testDate).Status)
	assert.Equal(t, previousXP+50, runner.getHome().Xp)
}

func TestCompletedTestSessionCountsTowardsSessionBadges(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.advanceToTestSession()

	runner.saveTest(1250)

	assert.Equal(t, 1, runner.FindBadge("on-plan").Value)
}

func TestEligibilityFollowsTheScreening(t *testing.T) {
	server := apitest.NewServer(t)
	withPregnancy := func(user *account.User) { user.Anamnesis.IsPregnant = true }
	withApproval := func(user *account.User) { user.Anamnesis.HasMedicalApproval = true }
	for name, testCase := range map[string]struct {
		options  []accounttest.Option
		expected *generated.TestEligibilityReason
	}{
		"cleared":         {nil, nil},
		"heart condition": {[]accounttest.Option{withHeartCondition}, new(generated.TestEligibilityReasonNotCleared)},
		"pregnant":        {[]accounttest.Option{withPregnancy}, new(generated.TestEligibilityReasonPregnant)},
		"approved":        {[]accounttest.Option{withHeartCondition, withApproval}, nil},
	} {
		response := server.CreateRunner(testCase.options...).Get("/tests/eligibility")
		assert.Equal(t, testCase.expected, apitest.Decode[generated.TestEligibility](response).Reason, name)
	}
}

func TestWalkingPlanNeedsNoTest(t *testing.T) {
	runner := newTrainee(t, withHeartCondition)

	plan := apitest.Decode[generated.Plan](runner.Post("/plans/walking", nil))

	assert.Nil(t, plan.BasedOnTestID)
	assert.Equal(t, generated.GoalTypeHealth, plan.Goal)
	assert.Equal(t, []string{"walk", "walk", "walk"}, listTypes(runner.listSessions("2027-01-04", "2027-01-10")))
}

func TestFirstTestRaisesAWalkingPlanToTheRunnersVolume(t *testing.T) {
	runner := newTrainee(t)
	walkingPlan := apitest.Decode[generated.Plan](runner.Post("/plans/walking", nil))
	require.Equal(t, 90*60, walkingPlan.WeeklyRunSec)

	runner.saveTest(1200)

	plan := runner.getPlan()
	assert.Equal(t, walkingPlan.ID, plan.ID)
	assert.Equal(t, 120*60, plan.WeeklyRunSec)
}

func TestFirstTestKeepsTheVolumeThatABeginnerHasReached(t *testing.T) {
	runner := newTrainee(t, accounttest.WithPremium(), func(user *account.User) {
		user.TrainingPreferences.WeeklyRunMinutes, user.TrainingPreferences.LongestRunMinutes = 0, 0
	})
	runner.Post("/plans/walking", nil).RequireStatus(http.StatusOK)
	for _, session := range runner.listSessions("2027-01-04", "2027-02-03") {
		runner.performSessionOn(session.ScheduledDate.String())
	}
	runner.setDate("2027-02-04")

	runner.saveTest(900)

	assert.Equal(t, 99*60, runner.getPlan().WeeklyRunSec)
}

func TestTrainingNeedsAFinishedOnboarding(t *testing.T) {
	newTrainee(t, accounttest.WithoutOnboarding()).Get("/home").RequireError(http.StatusForbidden, "onboarding_required")
}
