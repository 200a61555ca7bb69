package training_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func (r trainee) getSeasonOverview() generated.SeasonOverview {
	return apitest.Decode[generated.SeasonOverview](r.Get("/season-overview"))
}

func TestSeasonOmitsTheRunThatTodaysTestReplaced(t *testing.T) {
	runner := newTrainee(t)
	runner.setDate("2027-01-05")
	runner.saveTest(1200)

	expectedSec := 0
	for _, session := range runner.listSessions("2027-01-04", "2027-01-10") {
		expectedSec += session.RunSec
	}
	assert.Equal(t, expectedSec, runner.getSeasonOverview().Weeks[0].RunSec)
}

func TestFreeMonthCountsAsRacePreparationAfterSubscribing(t *testing.T) {
	runner := newTestedTrainee(t, withRace("5k", 1600, "2027-03-14"))
	for _, date := range []string{"2027-01-05", "2027-01-17", "2027-01-31"} {
		runner.performSessionOn(date)
	}
	runner.setDate("2027-02-05")
	runner.getHome()

	runner.subscribe()

	assert.False(t, runner.getSeasonOverview().Assessment.IsDateTooNear)
}

func TestPausedWeekIsNotShownAsAReturnWeek(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-01-11")
	runner.pausePlan(jsonBody{"reason": "illness"})
	runner.setDate("2027-01-20")
	runner.resumePlan()

	weeks := runner.getSeasonOverview().Weeks

	assert.NotEqual(t, generated.TrainingPhaseReturn, weeks[1].Phase)
	assert.Equal(t, generated.TrainingPhaseReturn, weeks[2].Phase)
}
