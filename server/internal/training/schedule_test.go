package training_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/httpapi/generated"
)

func (r trainee) updatePreferences(weeklyRunMinutes int, trainingWeekdays []int) {
	r.Put("/me", jsonBody{"trainingPreferences": jsonBody{
		"weeklyRunMinutes":  weeklyRunMinutes,
		"longestRunMinutes": 45,
		"trainingWeekdays":  trainingWeekdays,
		"longRunWeekday":    trainingWeekdays[len(trainingWeekdays)-1],
		"equipment":         []string{},
	}}).RequireStatus(http.StatusOK)
}

func listDates(sessions []generated.Session) []string {
	var dates []string
	for _, session := range sessions {
		dates = append(dates, session.ScheduledDate.String())
	}
	return dates
}

func TestNewTrainingDaysRebuildOnlyTheFuture(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.performSessionOn("2027-01-07")
	runner.setDate("2027-01-18")
	history := runner.listSessions("2027-01-04", "2027-01-17")

	runner.updatePreferences(120, []int{1, 3, 6})

	assert.Equal(t, history, runner.listSessions("2027-01-04", "2027-01-17"))
	assert.Equal(t, []string{"2027-01-25", "2027-01-27", "2027-01-30"}, listDates(runner.listSessions("2027-01-25", "2027-01-31")))
}

func TestCorrectedWeeklyRunningChangesTheFirstVolume(t *testing.T) {
	runner := newTestedTrainee(t)

	runner.updatePreferences(100, []int{2, 4, 7})

	assert.Equal(t, 100*60, runner.getPlan().WeeklyRunSec)
}

func TestLaterCardiacAnswerTurnsThePlanIntoWalks(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-14")

	runner.Put("/me/anamnesis", jsonBody{"answers": generated.ScreeningAnswers{HasDizziness: true}}).RequireStatus(http.StatusOK)

	plan := runner.getPlan()
	assert.Equal(t, 1, plan.Level)
	assert.Nil(t, plan.BasedOnTestID)
	assert.Equal(t, []string{"walk", "walk"}, listTypes(runner.listSessions("2027-01-14", "2027-01-17")))
}

func TestUnrelatedProfileChangeKeepsAPostponedSession(t *testing.T) {
	runner := newTestedTrainee(t)
	longRun := runner.getSessionOn("2027-01-10")
	runner.moveSession(longRun, "2027-01-11")
	runner.setDate("2027-01-11")

	runner.Put("/me", jsonBody{"displayName": "Marta"}).RequireStatus(http.StatusOK)

	assert.Equal(t, longRun.ID, runner.getSessionOn("2027-01-11").ID)
}

func TestRebuildKeepsTheSessionIDs(t *testing.T) {
	runner := newTestedTrainee(t)
	expectedID := runner.getSessionOn("2027-01-10").ID

	runner.updatePreferences(100, []int{2, 4, 7})

	assert.Equal(t, expectedID, runner.getSessionOn("2027-01-10").ID)
}
