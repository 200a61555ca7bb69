package training_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/account/accounttest"
)

func TestRetestPromptWaitsForTheEndOfAReturnWeek(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-01-30")
	runner.pausePlan(jsonBody{"reason": "illness"})
	runner.setDate("2027-02-08")
	runner.resumePlan()
	assert.NotContains(t, runner.listPromptKinds(), "retest")

	runner.setDate("2027-02-15")
	assert.Contains(t, runner.listPromptKinds(), "retest")
}

func TestRaceWeekHasNoRetestPrompt(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium(), withRace("10k", 3300, "2027-02-28"))

	runner.setDate("2027-02-24")

	assert.NotContains(t, runner.listPromptKinds(), "retest")
}

func TestDayOfTheTestSessionHasNoRetestPrompt(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())

	runner.advanceToTestSession()

	assert.NotContains(t, runner.listPromptKinds(), "retest")
}

func TestRestOfTheTestSessionIsOfferedUntilTheNextWorkout(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.advanceToTestSession()
	runner.saveTest(1250)
	assert.Contains(t, runner.listPromptKinds(), "afterTest")

	runner.server.Clock.Advance(time.Hour)
	runner.uploadWorkout(jsonBody{}, 900)
	assert.NotContains(t, runner.listPromptKinds(), "afterTest")
}

func TestNextGoalPromptLastsTwoWeeksFromTheDayAfterTheRace(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium(), withRace("10k", 3300, "2027-02-28"))
	var datesWithPrompt []string

	for _, date := range []string{"2027-02-28", "2027-03-01", "2027-03-14", "2027-03-15"} {
		runner.setDate(date)
		if slices.Contains(runner.listPromptKinds(), "nextGoal") {
			datesWithPrompt = append(datesWithPrompt, date)
		}
	}

	assert.Equal(t, []string{"2027-03-01", "2027-03-14"}, datesWithPrompt)
}

func TestWalkerIsNotPromptedToTestInTheFirstTwoWeeks(t *testing.T) {
	runner := newTrainee(t)
	runner.Post("/plans/walking", nil)

	runner.setDate("2027-01-17")

	assert.NotContains(t, runner.listPromptKinds(), "firstTest")
}
