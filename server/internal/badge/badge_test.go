package badge_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/httpapi/generated"
)

func recordActivity(t *testing.T, server *apitest.Server, runner *apitest.Runner, activity badge.Activity) {
	t.Helper()
	require.NoError(t, badge.RecordActivity(server.DB, runner.User, server.Clock.Now(), activity))
}

func listMonthlyEditions(runner *apitest.Runner) []string {
	var editions []string
	for _, item := range runner.ListBadges() {
		if item.Badge.Category == generated.BadgeCategoryMonthly {
			editions = append(editions, *item.Badge.Month+" "+item.Badge.Code)
		}
	}
	return editions
}

func TestCatalogueHasAtLeastTwentyPermanentBadgesInFourCategories(t *testing.T) {
	categories := map[generated.BadgeCategory]bool{}
	permanentCount := 0
	for _, item := range apitest.NewServer(t).CreateRunner().ListBadges() {
		if item.Badge.Month == nil {
			categories[item.Badge.Category] = true
			permanentCount++
		}
	}

	assert.GreaterOrEqual(t, permanentCount, 20)
	assert.Len(t, categories, 4)
}

func TestEveryLessonBadgeFitsThePublishedLessons(t *testing.T) {
	var unreachableCodes []string
	err := apitest.NewServer(t).DB.Raw(`
		SELECT code FROM badges
		WHERE criteria ->> 'metric' = 'lessons' AND (criteria ->> 'target')::integer > (SELECT count(*) FROM lessons)`).
		Scan(&unreachableCodes).Error

	require.NoError(t, err)
	assert.Empty(t, unreachableCodes)
}

func TestEveryBadgeHasItsOwnEmblem(t *testing.T) {
	var sharedEmblems []string
	err := apitest.NewServer(t).DB.Raw("SELECT emblem FROM badges GROUP BY emblem HAVING count(*) > 1").Scan(&sharedEmblems).Error

	require.NoError(t, err)
	assert.Empty(t, sharedEmblems)
}

func TestEveryMonthHasBadgesThatCanBeEarned(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	for month := time.January; month <= time.December; month++ {
		server.Clock.Set(time.Date(2027, month, 15, 12, 0, 0, 0, time.UTC))
		recordActivity(t, server, runner, badge.Activity{
			WorkoutCount: 20, DistanceM: 100_000, NewCellCount: 100, RetakenCellCount: 100, RefreshedCellCount: 100,
			StrengthSetCount: 100, MobilityWorkoutCount: 1, SessionCount: 20, TestCount: 1, LessonCount: 1,
		})
	}

	assert.Len(t, listMonthlyEditions(runner), 24)
	for _, item := range runner.ListBadges() {
		isEarnedByActivity := item.Badge.Category != generated.BadgeCategorySeason
		assert.Equal(t, isEarnedByActivity, item.Badge.Award != nil, item.Badge.Code)
	}
}

func TestLockedBadgeShowsTheSumOfActivities(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	recordActivity(t, server, runner, badge.Activity{NewCellCount: 7, RetakenCellCount: 2})
	recordActivity(t, server, runner, badge.Activity{NewCellCount: 40})

	progress := runner.FindBadge("neighbourhood")
	assert.Equal(t, 49, progress.Value)
	assert.Nil(t, progress.Badge.Award)
}

func TestSingleRunBadgeCountsTheLongestRun(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	recordActivity(t, server, runner, badge.Activity{DistanceM: 4000})
	recordActivity(t, server, runner, badge.Activity{DistanceM: 3000})

	assert.Equal(t, 4000, runner.FindBadge("high-five").Value)
}

func TestBadgeAwardsItsXPOnce(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	recordActivity(t, server, runner, badge.Activity{LessonCount: 1})
	recordActivity(t, server, runner, badge.Activity{LessonCount: 1})

	user, err := account.FindUser(server.DB, runner.ID)
	require.NoError(t, err)
	assert.Equal(t, 20, user.XP)
}

func TestBadgeInsertedByAnEditorIsAwarded(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	require.NoError(t, server.DB.Exec(`
		INSERT INTO badges (code, title, category, criteria, xp, emblem, hue)
		VALUES ('hat-trick', 'Hat Trick', 'training', '{"metric": "workouts", "target": 3}', 30, 'star', 90)`).Error)

	recordActivity(t, server, runner, badge.Activity{WorkoutCount: 3})

	assert.NotNil(t, runner.FindBadge("hat-trick").Badge.Award)
}

func TestOnlyEarnedMonthlyBadgesOutlastTheirMonth(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	recordActivity(t, server, runner, badge.Activity{WorkoutCount: 12})

	server.Clock.Set(time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC))

	expected := []string{"2027-02 steady-heart", "2027-02 night-watch", "2027-01 frost-runner"}
	assert.Equal(t, expected, listMonthlyEditions(runner))
}

func TestEarnedEditionOfAPastMonthStaysAtItsTarget(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	recordActivity(t, server, runner, badge.Activity{WorkoutCount: 15})

	server.Clock.Set(time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC))

	assert.Equal(t, 12, runner.FindBadge("frost-runner").Value)
}

func TestNextYearsEditionStartsFromZero(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	recordActivity(t, server, runner, badge.Activity{WorkoutCount: 12})

	server.Clock.Set(time.Date(2028, time.January, 10, 0, 0, 0, 0, time.UTC))
	recordActivity(t, server, runner, badge.Activity{WorkoutCount: 1})

	progress := runner.FindBadge("frost-runner")
	assert.Equal(t, 1, progress.Value)
	assert.Nil(t, progress.Badge.Award)
}

func TestActivityCountsInTheUsersLocalMonth(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner(accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	server.Clock.Set(time.Date(2027, time.January, 31, 23, 30, 0, 0, time.UTC))

	recordActivity(t, server, runner, badge.Activity{SessionCount: 1})

	assert.Equal(t, 1, runner.FindBadge("steady-heart").Value)
}

func TestUnlockIsUnseenUntilItsOwnerMarksIt(t *testing.T) {
	server := apitest.NewServer(t)
	runner, stranger := server.CreateRunner(), server.CreateRunner()
	recordActivity(t, server, runner, badge.Activity{WorkoutCount: 1})
	seen := generated.SeenBadges{AwardIds: []uuid.UUID{runner.FindBadge("first-stride").Badge.Award.ID}}

	stranger.Post("/badges/seen", seen).RequireStatus(http.StatusNoContent)
	assert.True(t, runner.FindBadge("first-stride").IsUnseen)

	runner.Post("/badges/seen", seen).RequireStatus(http.StatusNoContent)
	assert.False(t, runner.FindBadge("first-stride").IsUnseen)
}
