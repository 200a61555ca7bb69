package training_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// setCompletionPercent replaces the month's sessions with 100 copies of its last long run, the
// first percent of them done. No real month has enough sessions to hit every threshold exactly.
func (r trainee) setCompletionPercent(percent int) {
	err := r.server.DB.Exec(`
		WITH removed AS (DELETE FROM sessions WHERE user_id = $1 RETURNING *),
		     template AS (SELECT * FROM removed WHERE type = 'long' ORDER BY scheduled_date DESC LIMIT 1)
		INSERT INTO sessions
		SELECT (jsonb_populate_record(NULL::sessions, to_jsonb(template) || jsonb_build_object(
			'id', gen_random_uuid(), 'status', CASE WHEN number <= $2 THEN 'done' ELSE 'planned' END))).*
		FROM template, generate_series(1, 100) AS number`, r.ID, percent).Error
	require.NoError(r.t, err)
}

// listStoredPlans reads the table directly, because any request would roll the plan over.
func (r trainee) listStoredPlans() []string {
	var plans []string
	err := r.server.DB.Raw(`
		SELECT concat_ws(' ', month_index, start_date, status) FROM plans WHERE user_id = ? ORDER BY start_date`,
		r.ID).Scan(&plans).Error
	require.NoError(r.t, err)
	return plans
}

func (r trainee) getReview() generated.MonthReview {
	return apitest.Decode[generated.MonthReview](r.Get("/month-review"))
}

func TestNextVolumeFollowsTheCompletionRate(t *testing.T) {
	for percent, expectedMinutes := range map[int]int{49: 108, 50: 120, 74: 120, 75: 132, 80: 132} {
		t.Run(fmt.Sprintf("%d percent", percent), func(t *testing.T) {
			runner := newTestedTrainee(t, accounttest.WithPremium())
			runner.setCompletionPercent(percent)

			runner.setDate("2027-02-04")

			assert.Equal(t, expectedMinutes*60, runner.getPlan().WeeklyRunSec)
			assert.Equal(t, percent, runner.getReview().CompletionPercent)
		})
	}
}

func TestMonthRollsOverAtLocalMidnight(t *testing.T) {
	for timeZone, midnight := range map[string]time.Time{
		"Pacific/Auckland":    time.Date(2027, time.February, 3, 11, 0, 0, 0, time.UTC),
		"America/Los_Angeles": time.Date(2027, time.February, 4, 8, 0, 0, 0, time.UTC),
	} {
		t.Run(timeZone, func(t *testing.T) {
			runner := newTestedTrainee(t, accounttest.WithPremium(), accounttest.WithRegion("pt-lisboa", timeZone))

			runner.server.Clock.Set(midnight.Add(-time.Second))
			runner.server.RunJobs()
			require.Equal(t, []string{"1 2027-01-04 active"}, runner.listStoredPlans())

			runner.server.Clock.Set(midnight)
			runner.server.RunJobs()
			assert.Equal(t, []string{"1 2027-01-04 superseded", "2 2027-02-04 active"}, runner.listStoredPlans())
		})
	}
}

func TestRolloverFollowsDaylightSaving(t *testing.T) {
	runner := newTrainee(t, accounttest.WithPremium(), accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	runner.setDate("2027-03-01")
	runner.saveTest(1200)

	runner.server.Clock.Set(time.Date(2027, time.March, 31, 22, 0, 0, 0, time.UTC))
	runner.server.RunJobs()

	assert.Equal(t, []string{"1 2027-03-01 superseded", "2 2027-04-01 active"}, runner.listStoredPlans())
}

func TestConcurrentInstancesRollOverOnce(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-02-04")

	var group sync.WaitGroup
	for _, instance := range []*apitest.Server{runner.server, runner.server.NewInstance()} {
		group.Go(func() { assert.NoError(t, instance.Training.RollOverDuePlans(t.Context())) })
		group.Go(func() {
			_, err := instance.Training.GetHome(t.Context(), runner.ID)
			assert.NoError(t, err)
		})
	}
	group.Wait()

	assert.Equal(t, []string{"1 2027-01-04 superseded", "2 2027-02-04 active"}, runner.listStoredPlans())
}

func TestDowntimeCatchesUpWithoutDriftingTheAnniversary(t *testing.T) {
	runner := newTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-01-31")
	runner.saveTest(1200)

	runner.setDate("2027-04-10")
	runner.server.RunJobs()

	expected := []string{"1 2027-01-31 superseded", "2 2027-02-28 superseded", "3 2027-03-31 active"}
	assert.Equal(t, expected, runner.listStoredPlans())
}

func TestLateRolloverSchedulesNothingInThePast(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())

	runner.setDate("2027-02-10")

	assert.Empty(t, runner.listSessions("2027-02-04", "2027-02-09"))
}

func TestMonthsLinkToTheirNeighbors(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-02-04")
	second := runner.getPlan()

	first := apitest.Decode[generated.Plan](runner.Get("/plans/" + second.PreviousPlanID.String()))

	assert.Equal(t, 1, first.MonthIndex)
	assert.Equal(t, &second.ID, first.NextPlanID)
}

func TestFreeRunnerSeesOnlyTheOutlineOfMonthTwo(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setCompletionPercent(80)

	runner.setDate("2027-02-04")

	home := runner.getHome()
	assert.Equal(t, generated.HomeStateLocked, home.State)
	assert.Nil(t, home.NextSession)
	assert.Equal(t, 2, home.LockedMonth.MonthIndex)
	assert.Equal(t, 132*60, home.LockedMonth.WeeklyRunSec)
	assert.Equal(t, []string{"1 2027-01-04 completed"}, runner.listStoredPlans())
}

func TestSubscribingStartsTheLockedMonthToday(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setCompletionPercent(80)
	runner.setDate("2027-02-10")
	runner.server.RunJobs()

	runner.subscribe()

	assert.Equal(t, 132*60, runner.getPlan().WeeklyRunSec)
	assert.Equal(t, []string{"1 2027-01-04 superseded", "2 2027-02-10 active"}, runner.listStoredPlans())
}

func TestSubscribingAfterALongWaitDoesNotRaiseTheVolume(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setCompletionPercent(80)
	runner.setDate("2027-04-10")
	runner.server.RunJobs()

	runner.subscribe()

	assert.Equal(t, 120*60, runner.getPlan().WeeklyRunSec)
}

func TestFreeRunnerRepeatsMonthOneAtTheCurrentPaces(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-02-08")
	runner.saveTest(1250)

	runner.Post("/plans/repeat", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"1 2027-01-04 superseded", "1 2027-02-08 active"}, runner.listStoredPlans())
	assert.InDelta(t, 480, findEasyPace(t, runner.getSessionOn("2027-02-14")).SlowSecPerKm, 0.5)
}

func TestRepeatLeavesAnActiveMonthAlone(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.setDate("2027-01-20")

	runner.Post("/plans/repeat", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"1 2027-01-04 active"}, runner.listStoredPlans())
}

func TestReviewIsMissingUntilAMonthEnds(t *testing.T) {
	newTestedTrainee(t).Get("/month-review").RequireError(http.StatusNotFound, "review_not_found")
}

func TestReviewSumsWhatWasRecorded(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-01-10")
	runner.uploadWorkout(jsonBody{"sessionId": runner.getSessionOn("2027-01-10").ID}, 50*60)
	runner.setDate("2027-01-13")
	runner.uploadWorkout(jsonBody{}, 20*60)

	runner.setDate("2027-02-04")

	review := runner.getReview()
	assert.Equal(t, 70*60, review.RunSec)
	assert.Equal(t, 50*60, review.LongestRunSec)
	assert.Equal(t, generated.ReviewWeek{DoneCount: 1, PlannedCount: 3}, review.Weeks[0])
	assert.Equal(t, []string{"volumeLowered"}, listReasonCodes(review.Reasons))
}

func TestReviewPromptEndsOnceSeen(t *testing.T) {
	runner := newTestedTrainee(t, accounttest.WithPremium())
	runner.setDate("2027-02-04")
	require.Contains(t, runner.listPromptKinds(), "monthReview")

	runner.Put("/month-review/seen", nil).RequireStatus(http.StatusNoContent)

	assert.NotContains(t, runner.listPromptKinds(), "monthReview")
}
