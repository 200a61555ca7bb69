package season_test

import (
	"encoding/base64"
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

func TestSeasonWithoutPointsHasAnEmptyRanking(t *testing.T) {
	ranking := getRanking(newFixture(t).CreateRunner(), "")

	assert.Equal(t, "2027-01", ranking.Season.Month)
	assert.Equal(t, 28, ranking.Season.DaysLeft)
	assert.Empty(t, ranking.Items)
	assert.Nil(t, ranking.Standing.Rank)
}

func TestRankingSumsPointsWithinTheRegion(t *testing.T) {
	f := newFixture(t)
	ana := f.createScorer("Ana", 30)
	f.createScorer("Rui", 40)
	f.createScorer("Lena", 900, accounttest.WithRegion("de-berlin", "Europe/Berlin"))

	f.addPoints(ana, 20, f.Clock.Now())

	assert.Equal(t, []string{"1 Ana 50", "2 Rui 40"}, formatEntries(getRanking(ana, "")))
}

func TestConcurrentFirstScoresShareOneSeason(t *testing.T) {
	f := newFixture(t)
	runners := []*apitest.Runner{f.CreateRunner(), f.CreateRunner(), f.CreateRunner(), f.CreateRunner()}

	var group sync.WaitGroup
	for _, runner := range runners {
		group.Go(func() { assert.True(t, f.addPoints(runner, 10, f.Clock.Now())) })
	}
	group.Wait()

	assert.Len(t, getRanking(runners[0], "").Items, 4)
}

func TestTieGoesToTheEarlierWorkoutWhateverTheUploadOrder(t *testing.T) {
	f := newFixture(t)
	ana := f.createScorer("Ana", 50)

	f.addPoints(f.CreateRunner(accounttest.WithName("Rui")), 50, f.Clock.Now().Add(-time.Hour))

	ranking := getRanking(ana, "")
	assert.Equal(t, []string{"1 Rui 50", "2 Ana 50"}, formatEntries(ranking))
	assert.Equal(t, new(2), ranking.Standing.Rank)
}

func TestStandingBelowThePageGivesBothGaps(t *testing.T) {
	runners := newFixture(t).createScorers(12)

	standing := getRanking(runners[11], "limit=3").Standing

	assert.Equal(t, new(12), standing.Rank)
	assert.Equal(t, new(11), standing.PointsToNextRank)
	assert.Equal(t, new(21), standing.PointsToBadge)
}

func TestLeaderHasNoGap(t *testing.T) {
	standing := getRanking(newFixture(t).createScorers(2)[0], "").Standing

	assert.Nil(t, standing.PointsToNextRank)
	assert.Nil(t, standing.PointsToBadge)
}

func TestNextPageContinuesInsideATie(t *testing.T) {
	f := newFixture(t)
	ana := f.createScorer("Ana", 30)
	f.createScorer("Rui", 20)
	f.createScorer("Eva", 20)
	f.createScorer("Ivo", 10)

	secondPage := getRanking(ana, "limit=2&cursor="+*getRanking(ana, "limit=2").NextCursor)

	assert.Equal(t, []string{"3 Eva 20", "4 Ivo 10"}, formatEntries(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestFriendsRankingSpansRegions(t *testing.T) {
	f := newFixture(t)
	ana := f.createScorer("Ana", 30)
	lena := f.createScorer("Lena", 40, accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	f.createScorer("Stranger", 90)
	ana.Put("/friends/"+lena.ID.String(), nil).RequireStatus(http.StatusOK)
	lena.Put("/friends/"+ana.ID.String(), nil).RequireStatus(http.StatusOK)

	ranking := getRanking(ana, "scope=friends")

	assert.Equal(t, []string{"1 Lena 40", "2 Ana 30"}, formatEntries(ranking))
	assert.Equal(t, new(11), ranking.Standing.PointsToNextRank)
}

func TestMinorIsAnonymousToStrangers(t *testing.T) {
	f := newFixture(t)
	minor := f.createScorer("Teen", 40, accounttest.WithAge(16))
	ana := f.createScorer("Ana", 30)

	ranking := getRanking(ana, "limit=1")

	assert.Equal(t, []string{"1 anonymous 40"}, formatEntries(ranking))
	cursorJSON, err := base64.RawURLEncoding.DecodeString(*ranking.NextCursor)
	require.NoError(t, err)
	assert.NotContains(t, string(cursorJSON), minor.ID.String())
}

func TestBlockedRunnersAreAnonymousToEachOther(t *testing.T) {
	f := newFixture(t)
	rui, ana := f.createScorer("Rui", 40), f.createScorer("Ana", 30)

	ana.Post("/blocks", generated.UserBlockInput{UserID: &rui.ID}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"1 anonymous 40", "2 Ana 30"}, formatEntries(getRanking(ana, "")))
	assert.Equal(t, []string{"1 Rui 40", "2 anonymous 30"}, formatEntries(getRanking(rui, "")))
}

func TestPastMonthWithoutAnEntryIsNotFound(t *testing.T) {
	newFixture(t).CreateRunner().Get("/ranking?month=2026-12").RequireError(http.StatusNotFound, "not_found")
}
