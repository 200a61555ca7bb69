package training_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// runTwiceOn uploads two free runs on each date.
func (r trainee) runTwiceOn(dates ...string) {
	for _, date := range dates {
		r.setDate(date)
		r.uploadWorkout(jsonBody{}, 1200)
		r.uploadWorkout(jsonBody{}, 1200)
	}
}

func TestHomeWithoutAPlanIsEmpty(t *testing.T) {
	home := newTrainee(t).getHome()

	assert.Equal(t, generated.HomeStateNoPlan, home.State)
	assert.Empty(t, home.Week.Sessions)
}

func TestHomeCountsTheWeekAndNamesTheNextSession(t *testing.T) {
	runner := newTestedTrainee(t)

	runner.performSessionOn("2027-01-05")

	home := runner.getHome()
	assert.Equal(t, 1, home.Week.DoneCount)
	assert.Equal(t, 3, home.Week.PlannedCount)
	assert.Equal(t, "2027-01-07", home.NextSession.ScheduledDate.String())
}

func TestNextSessionCanLieInTheNextWeek(t *testing.T) {
	runner := newTestedTrainee(t)

	runner.performSessionOn("2027-01-10")

	assert.Equal(t, "2027-01-12", runner.getHome().NextSession.ScheduledDate.String())
}

func TestWeekSpansTwoMonths(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())

	runner.setDate("2027-02-04")

	dates := listDates(runner.getHome().Week.Sessions)
	assert.Subset(t, dates, []string{"2027-02-02", "2027-02-04", "2027-02-07"})
}

func TestTodayIsInTheRunnersTimeZone(t *testing.T) {
	runner := newTrainee(t, accounttest.WithRegion("de-berlin", "Europe/Berlin"))

	runner.server.Clock.Set(time.Date(2027, time.January, 31, 23, 30, 0, 0, time.UTC))

	assert.Equal(t, "2027-02-01", runner.getHome().Week.StartDate.String())
}

func TestStreakSurvivesAnUnfinishedWeekAndDaylightSaving(t *testing.T) {
	runner := newTrainee(t, accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	runner.runTwiceOn("2027-03-21", "2027-03-28", "2027-03-29")

	runner.setDate("2027-04-07")

	assert.Equal(t, 3, runner.getHome().StreakWeeks)
}

func TestWeekWithOneWorkoutBreaksTheStreak(t *testing.T) {
	runner := newTrainee(t)
	runner.runTwiceOn("2027-01-05")
	runner.setDate("2027-01-12")
	runner.uploadWorkout(jsonBody{}, 1200)

	runner.runTwiceOn("2027-01-19")

	assert.Equal(t, 1, runner.getHome().StreakWeeks)
}

func TestPauseKeepsTheStreak(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.runTwiceOn("2027-01-05")
	runner.pausePlan(jsonBody{"reason": "travel", "endDate": "2027-01-20"})

	runner.runTwiceOn("2027-01-26")

	assert.Equal(t, 2, runner.getHome().StreakWeeks)
}

func TestRetestPromptStartsOnItsDueDate(t *testing.T) {
	for dueDate, options := range map[string][]accounttest.Option{
		"2027-02-01": {accounttest.WithPremium()},
		"2027-02-03": nil, // The free quota allows a test after 30 days.
	} {
		runner := newTestedTrainee(t, options...)
		runner.setDate(dueDate)
		runner.server.Clock.Advance(-24 * time.Hour)
		assert.NotContains(t, runner.listPromptKinds(), "retest")

		runner.setDate(dueDate)
		assert.Contains(t, runner.listPromptKinds(), "retest")
	}
}

func TestWalkerIsPromptedToTestOnlyWhenCleared(t *testing.T) {
	cleared, uncleared := newTrainee(t), newTrainee(t, withHeartCondition)

	cleared.Post("/plans/walking", nil)
	uncleared.Post("/plans/walking", nil)

	cleared.setDate("2027-01-18")
	uncleared.setDate("2027-01-18")

	assert.Contains(t, cleared.listPromptKinds(), "firstTest")
	assert.NotContains(t, uncleared.listPromptKinds(), "firstTest")
}

func TestHealthRunnerChecksInWeekly(t *testing.T) {
	runner := newTestedTrainee(t, withGoal(account.GoalHealth))
	runner.performSessionOn("2027-01-10")
	require.Empty(t, runner.listPromptKinds())

	runner.setDate("2027-01-11")
	require.Equal(t, []string{"checkIn"}, runner.listPromptKinds())

	runner.saveCheckIn(jsonBody{"energy": "good", "hasWarningSymptoms": false})
	assert.Empty(t, runner.listPromptKinds())
}

func TestSevenIdleDaysPromptAFollowUp(t *testing.T) {
	runner := newTestedTrainee(t, withGoal(account.GoalHealth))
	runner.performSessionOn("2027-01-05")

	runner.setDate("2027-01-12")

	assert.Equal(t, []generated.HomePrompt{{Kind: "idle", DayCount: new(7)}}, runner.getHome().Prompts)
}

func TestHealthRunnerIsScreenedAgainAfterThreeMonths(t *testing.T) {
	runner := newTestedTrainee(t, withGoal(account.GoalHealth))
	runner.setDate("2027-04-03")
	require.NotContains(t, runner.listPromptKinds(), "screening")

	runner.setDate("2027-04-04")

	assert.Contains(t, runner.listPromptKinds(), "screening")
}

func TestOnlyAdultFitnessRunnersArePromptedToWeighIn(t *testing.T) {
	adult, minor := newTestedTrainee(t), newTestedTrainee(t, accounttest.WithAge(16))

	adult.setDate("2027-01-11")
	minor.setDate("2027-01-11")

	assert.Contains(t, adult.listPromptKinds(), "weighIn")
	assert.NotContains(t, minor.listPromptKinds(), "weighIn")
}

func TestSeasonOverviewEndsInRaceWeek(t *testing.T) {
	runner := newTestedTrainee(t, withRace("10k", 55*60, "2027-04-25"))

	overview := apitest.Decode[generated.SeasonOverview](runner.Get("/season-overview"))

	raceWeek := overview.Weeks[len(overview.Weeks)-1]
	assert.Equal(t, "2027-04-19", raceWeek.StartDate.String())
	assert.True(t, raceWeek.HasRace)
	assert.Equal(t, new(55*60), overview.Assessment.TargetTimeSec)
}
