package alert_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/alert"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func createAlert(t *testing.T, server *apitest.Server, event alert.Event) {
	t.Helper()
	server.Clock.Advance(time.Minute)
	require.NoError(t, alert.Create(server.DB, event, server.Clock.Now()))
}

// createRankedAlerts gives a new runner three season results, with the ranks 1, 2 and 3 in order.
func createRankedAlerts(t *testing.T, server *apitest.Server) *apitest.Runner {
	t.Helper()
	runner := server.CreateRunner()
	for rank := 1; rank <= 3; rank++ {
		createAlert(t, server, alert.Event{UserID: runner.ID, Kind: alert.KindSeasonResult, SeasonMonth: "2026-12", Rank: rank})
	}
	return runner
}

func listAlerts(runner *apitest.Runner, query string) generated.AlertPage {
	return apitest.Decode[generated.AlertPage](runner.Get("/alerts" + query))
}

func countUnread(runner *apitest.Runner) int {
	return apitest.Decode[generated.UnreadAlertCount](runner.Get("/alerts/unread-count")).UnreadCount
}

func markRead(runner *apitest.Runner, alertIDs *[]uuid.UUID) int {
	return apitest.Decode[generated.UnreadAlertCount](runner.Post("/alerts/read", generated.AlertSelection{AlertIds: alertIDs})).UnreadCount
}

func TestAlertsPageNewestFirst(t *testing.T) {
	runner := createRankedAlerts(t, apitest.NewServer(t))

	firstPage := listAlerts(runner, "?limit=2")
	lastPage := listAlerts(runner, "?limit=2&cursor="+*firstPage.NextCursor)

	require.Equal(t, []int{3, 2, 1}, []int{*firstPage.Items[0].Rank, *firstPage.Items[1].Rank, *lastPage.Items[0].Rank})
	require.Nil(t, lastPage.NextCursor)
}

func TestCatchUpListsOnlyUnreadAlerts(t *testing.T) {
	runner := createRankedAlerts(t, apitest.NewServer(t))
	alerts := listAlerts(runner, "").Items

	require.Equal(t, 2, markRead(runner, &[]uuid.UUID{alerts[0].ID}))

	require.Equal(t, alerts[1:], listAlerts(runner, "?isUnreadOnly=true").Items)
}

func TestMarkReadWithoutIDsSelectsAll(t *testing.T) {
	runner := createRankedAlerts(t, apitest.NewServer(t))

	require.Zero(t, markRead(runner, nil))
}

func TestMarkReadWithAnEmptyListSelectsNone(t *testing.T) {
	runner := createRankedAlerts(t, apitest.NewServer(t))

	require.Equal(t, 3, markRead(runner, &[]uuid.UUID{}))
}

func TestAnotherUserCannotMarkMyAlertRead(t *testing.T) {
	server := apitest.NewServer(t)
	runner := createRankedAlerts(t, server)

	markRead(server.CreateRunner(), &[]uuid.UUID{listAlerts(runner, "").Items[0].ID})

	require.Equal(t, 3, countUnread(runner))
}

func TestEventsWithOneDeduplicationKeyGiveOneAlert(t *testing.T) {
	server := apitest.NewServer(t)
	runner, actor := server.CreateRunner(), server.CreateRunner()
	event := alert.Event{UserID: runner.ID, Kind: alert.KindFriendRequest, ActorID: actor.ID, DeduplicationKey: "request"}

	createAlert(t, server, event)
	createAlert(t, server, event)

	require.Equal(t, 1, countUnread(runner))
}

func TestBlockHidesSocialAlertsAndTheirCount(t *testing.T) {
	server := apitest.NewServer(t)
	runner, actor := server.CreateRunner(), server.CreateRunner()
	createAlert(t, server, alert.Event{UserID: runner.ID, Kind: alert.KindFriendAccepted, ActorID: actor.ID})

	require.NoError(t, server.Social.BlockUser(t.Context(), actor.ID, runner.ID))

	require.Empty(t, listAlerts(runner, "").Items)
	require.Zero(t, countUnread(runner))
}

func listStoredRanks(t *testing.T, server *apitest.Server) []int {
	t.Helper()
	var ranks []int
	require.NoError(t, server.DB.Table("alerts").Order("rank").Pluck("rank", &ranks).Error)
	return ranks
}

func TestReadAlertsAreDeletedAfter180Days(t *testing.T) {
	server := apitest.NewServer(t)
	markRead(createRankedAlerts(t, server), nil)
	server.Clock.Advance(180 * 24 * time.Hour)

	server.RunJobs()

	require.Equal(t, []int{3}, listStoredRanks(t, server))
}

func TestUnreadAlertsAreKept(t *testing.T) {
	server := apitest.NewServer(t)
	createRankedAlerts(t, server)
	server.Clock.Advance(365 * 24 * time.Hour)

	server.RunJobs()

	require.Equal(t, []int{1, 2, 3}, listStoredRanks(t, server))
}
