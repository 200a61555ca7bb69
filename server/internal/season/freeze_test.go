package season_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func (f fixture) freezeSeasonsAt(now time.Time) {
	f.t.Helper()
	f.Clock.Set(now)
	require.NoError(f.t, f.Season.FreezeEndedSeasons(f.t.Context()))
}

func listSeasonBadgeRanks(runner *apitest.Runner) []int {
	var ranks []int
	for _, item := range apitest.Decode[generated.BadgeList](runner.Get("/badges")).Items {
		if item.Badge.Category == generated.BadgeCategorySeason && item.Badge.Award != nil {
			ranks = append(ranks, *item.Badge.Award.Rank)
		}
	}
	return ranks
}

func TestSeasonFreezesAtMidnightInItsRegion(t *testing.T) {
	tests := map[string]struct {
		regionID string
		endsAt   time.Time
	}{
		"Europe/Berlin":    {"de-berlin", time.Date(2027, time.January, 31, 23, 0, 0, 0, time.UTC)},
		"America/New_York": {"us-new-york", time.Date(2027, time.February, 1, 5, 0, 0, 0, time.UTC)},
	}
	for timeZone, test := range tests {
		t.Run(timeZone, func(t *testing.T) {
			f := newFixture(t)
			runner := f.createScorer("Ana", 10, accounttest.WithRegion(test.regionID, timeZone))

			f.freezeSeasonsAt(test.endsAt.Add(-time.Second))
			assert.Empty(t, listSeasonBadgeRanks(runner))
			assert.Equal(t, 1, getRanking(runner, "").Season.DaysLeft)

			f.freezeSeasonsAt(test.endsAt)
			assert.Equal(t, []int{1}, listSeasonBadgeRanks(runner))
			assert.Equal(t, "2027-02", getRanking(runner, "").Season.Month)
		})
	}
}

func TestTieForTenthRankGivesTheBadgeToTheEarlierScore(t *testing.T) {
	f := newFixture(t)
	tenth := f.createScorers(10)[9]
	f.Clock.Advance(time.Hour)
	eleventh := f.createScorer("Later", 10)

	f.freezeSeasonsAt(lisbonJanuaryEnd)

	assert.Equal(t, []int{10}, listSeasonBadgeRanks(tenth))
	assert.Empty(t, listSeasonBadgeRanks(eleventh))
	assert.Equal(t, new(11), listPastSeasons(eleventh)[0].Rank)
}

func TestZeroPointsEarnNoBadge(t *testing.T) {
	f := newFixture(t)
	f.createScorer("Ana", 10)
	runner := f.createScorer("Rui", 0)

	f.freezeSeasonsAt(lisbonJanuaryEnd)

	assert.Empty(t, listSeasonBadgeRanks(runner))
}

func TestSecondJobRunAwardsAndAlertsNothing(t *testing.T) {
	f := newFixture(t)
	runner := f.createScorer("Ana", 10)
	f.Clock.Set(lisbonJanuaryEnd)

	f.RunJobs()
	f.RunJobs()

	user, err := account.FindUser(f.DB, runner.ID)
	require.NoError(t, err)
	assert.Equal(t, 250, user.XP)
	var alertKinds []string
	require.NoError(t, f.DB.Raw("SELECT kind FROM alerts WHERE user_id = ?", runner.ID).Scan(&alertKinds).Error)
	assert.Equal(t, []string{"seasonResult"}, alertKinds)
}

func TestJobCatchesUpOnSeveralMonths(t *testing.T) {
	f := newFixture(t)
	runner := f.createScorer("Ana", 10)
	f.Clock.Set(lisbonJanuaryEnd)
	f.addPoints(runner, 10, f.Clock.Now())

	f.freezeSeasonsAt(lisbonJanuaryEnd.AddDate(0, 2, 0))

	assert.Equal(t, []int{1, 1}, listSeasonBadgeRanks(runner))
}

func TestLateUploadChangesNoRanking(t *testing.T) {
	f := newFixture(t)
	f.createScorer("Ana", 20)
	rui := f.createScorer("Rui", 10)
	f.freezeSeasonsAt(lisbonJanuaryEnd.Add(time.Hour))

	isCounted := f.addPoints(rui, 500, lisbonJanuaryEnd.Add(-time.Hour))

	assert.False(t, isCounted)
	january := getRanking(rui, "month=2027-01")
	assert.Equal(t, []string{"1 Ana 20", "2 Rui 10"}, formatEntries(january))
	assert.Empty(t, getRanking(rui, "").Items)
}

func TestLateUploadCannotWinAnEmptySeason(t *testing.T) {
	f := newFixture(t)
	runner := f.CreateRunner()
	f.Clock.Set(lisbonJanuaryEnd)

	f.addPoints(runner, 10, lisbonJanuaryEnd.Add(-time.Hour))
	f.RunJobs()

	assert.Empty(t, listSeasonBadgeRanks(runner))
}

func TestFrozenSeasonRefusesAnInstanceWhoseClockIsBehind(t *testing.T) {
	f := newFixture(t)
	runner := f.createScorer("Ana", 10)
	f.freezeSeasonsAt(lisbonJanuaryEnd)

	f.Clock.Set(lisbonJanuaryEnd.Add(-time.Second))

	assert.False(t, f.addPoints(runner, 10, f.Clock.Now()))
}

func TestFrozenRanksOutlastAnAccountDeletion(t *testing.T) {
	f := newFixture(t)
	runners := f.createScorers(2)
	f.freezeSeasonsAt(lisbonJanuaryEnd)

	require.NoError(t, f.DB.Delete(&runners[0].User).Error)

	january := getRanking(runners[1], "month=2027-01")
	assert.Equal(t, []string{"2 Rank2 10"}, formatEntries(january))
	assert.Equal(t, new(2), january.Standing.Rank)
}

func withMoveFromLisbonToNewYork(user *account.User) {
	user.RegionID, user.PreviousRegionID, user.RegionEffectiveAt = "us-new-york", new("pt-lisboa"), &lisbonJanuaryEnd
}

func TestRegionChangeAppliesFromTheNextSeason(t *testing.T) {
	f := newFixture(t)
	mover := f.createScorer("Mover", 10, withMoveFromLisbonToNewYork)
	assert.Equal(t, "Lisboa", getRanking(mover, "").Season.RegionName)

	f.Clock.Set(lisbonJanuaryEnd.AddDate(0, 0, 10))

	assert.Equal(t, "New York", getRanking(mover, "").Season.RegionName)
}

func TestMoveWestNeverEntersASecondSeasonOfOneMonth(t *testing.T) {
	f := newFixture(t)
	mover := f.createScorer("Mover", 10, withMoveFromLisbonToNewYork)
	f.Clock.Set(lisbonJanuaryEnd.Add(time.Hour))

	f.addPoints(mover, 30, f.Clock.Now())

	ranking := getRanking(mover, "")
	assert.Equal(t, "2027-02", ranking.Season.Month)
	assert.Equal(t, 30, ranking.Standing.Points)
}

func TestSecondMoveBetweenTwoMonthEndsKeepsThePointsOfTheMonth(t *testing.T) {
	f := newFixture(t)
	mover := f.createScorer("Mover", 10, withMoveFromLisbonToNewYork)
	f.Clock.Set(lisbonJanuaryEnd.Add(time.Hour))
	f.addPoints(mover, 30, f.Clock.Now())

	mover.Put("/me", map[string]string{"regionId": "de-berlin"}).RequireStatus(http.StatusOK)
	var err error
	mover.User, err = account.FindUser(f.DB, mover.ID)
	require.NoError(t, err)
	f.addPoints(mover, 5, f.Clock.Now())
	f.Clock.Advance(10 * 24 * time.Hour)
	f.addPoints(mover, 7, f.Clock.Now())

	ranking := getRanking(mover, "")
	assert.Equal(t, "New York", ranking.Season.RegionName)
	assert.Equal(t, 42, ranking.Standing.Points)
}
