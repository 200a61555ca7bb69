package territory_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func TestNewRunnerHasAnEmptyTerritory(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	require.Equal(t, generated.Territory{ExpiryDays: []generated.CellExpiryDay{}, LostCells: []generated.LostCell{}}, getTerritory(runner))
}

func TestTerritoryGroupsCellsByLocalExpiryDay(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner(accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	cells := server.ListCellsInLine(apitest.Lisbon, 5)
	server.Clock.Set(time.Date(2027, time.January, 4, 23, 30, 0, 0, time.UTC))
	runner.UploadWorkout(server.BuildRunThrough(cells[:2]))
	server.Clock.Advance(12 * day)
	runner.UploadWorkout(server.BuildRunThrough(cells[2:]))

	territory := getTerritory(runner)

	require.Equal(t, 5, territory.CellCount)
	require.Equal(t, 2, territory.AtRiskCount)
	require.InDelta(t, 5*0.116, territory.AreaKm2, 0.005, "a cell in Lisbon has 0.116 square kilometers")
	require.Len(t, territory.ExpiryDays, 2)
	require.Equal(t, "2027-01-19", territory.ExpiryDays[0].Date.String())
	require.Equal(t, 2, territory.ExpiryDays[0].DaysLeft)
	require.Equal(t, 14, territory.ExpiryDays[1].DaysLeft)
}

func TestViewportGivesDaysLeftForOwnCellsOnly(t *testing.T) {
	server := apitest.NewServer(t)
	runner, rival := server.CreateRunner(), server.CreateRunner()
	cells := server.ListCellsInLine(apitest.Lisbon, 4)
	runner.UploadWorkout(server.BuildRunThrough(cells[:2]))
	rival.UploadWorkout(server.BuildRunThrough(cells[2:]))
	server.Clock.Advance(12 * day)

	viewport := getViewport(runner, apitest.Lisbon, 0.02)

	require.ElementsMatch(t, []generated.ViewportCell{
		{H3Index: cells[0].String(), Ownership: "mine", DaysLeft: new(2), IsAtRisk: new(true)},
		{H3Index: cells[1].String(), Ownership: "mine", DaysLeft: new(2), IsAtRisk: new(true)},
		{H3Index: cells[2].String(), Ownership: "rival"},
		{H3Index: cells[3].String(), Ownership: "rival"},
	}, viewport.Cells)
}

func TestViewportOmitsDistantAndExpiredCells(t *testing.T) {
	server := apitest.NewServer(t)
	runner, _ := captureTwoCells(server)
	server.Clock.Advance(14 * day)
	runner.UploadWorkout(server.BuildRunThrough(server.ListCellsInLine(porto, 2)))

	require.Empty(t, getViewport(runner, apitest.Lisbon, 0.02).Cells)
}

func TestWideViewportsGetAggregates(t *testing.T) {
	server := apitest.NewServer(t)
	runner, cells := captureTwoCells(server)
	server.CreateRunner().UploadWorkout(server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, len(cells)+3)[len(cells):]))
	server.Clock.Advance(12 * day)

	for name, expected := range map[string]struct {
		path       string
		resolution int
		rivalCount int
	}{
		"district":            {formatViewportPath(apitest.Lisbon, 0.3), 8, 3},
		"city with low limit": {formatViewportPath(apitest.Lisbon, 0.1) + "&maxCells=100", 7, 3},
		"world":               {"/cells?north=90&south=-90&east=180&west=-180", 1, 0},
	} {
		viewport := apitest.Decode[generated.ViewportCells](runner.Get(expected.path))

		var total generated.CellAggregate
		for _, aggregate := range viewport.Aggregates {
			total.MineCount += aggregate.MineCount
			total.AtRiskCount += aggregate.AtRiskCount
			total.RivalCount += aggregate.RivalCount
		}
		require.Equal(t, expected.resolution, viewport.Resolution, name)
		require.Equal(t, generated.CellAggregate{MineCount: 2, AtRiskCount: 2, RivalCount: expected.rivalCount}, total, name)
	}
}

func TestViewportRefusesInvertedLatitudes(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	runner.Get("/cells?north=1&south=2&east=1&west=0").RequireFieldError("south", "too_large")
}

func TestCellRefusesAnythingButAResolutionNineIndex(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	for _, index := range []string{"lisbon", "0", "8739336a1ffffff", "ffffffffffffffff"} {
		runner.Get("/cells/"+index).RequireFieldError("h3Index", "invalid")
	}
}

func TestInvadedCellShowsItsNewOwnerAndThatItWasMine(t *testing.T) {
	server := apitest.NewServer(t)
	runner, cells := captureTwoCells(server)
	server.Clock.Advance(day)
	rival := server.CreateRunner()
	rival.UploadWorkout(server.BuildRunThrough(cells))

	cell := getCell(runner, cells[0])

	require.Equal(t, &generated.Runner{ID: rival.ID, DisplayName: rival.DisplayName}, cell.Owner)
	require.Equal(t, "2027-01-05", cell.CapturedOn.String())
	require.Equal(t, 14, *cell.DaysLeft)
	require.True(t, cell.WasMine)
}

func TestRivalIdentityOnCellsAndInAlerts(t *testing.T) {
	type relate func(t *testing.T, server *apitest.Server, viewerID, rivalID uuid.UUID)
	befriend := func(t *testing.T, server *apitest.Server, viewerID, rivalID uuid.UUID) {
		const query = "INSERT INTO friendships (requester_id, addressee_id, status, created_at) VALUES (?, ?, 'accepted', now())"
		require.NoError(t, server.DB.Exec(query, viewerID, rivalID).Error)
	}
	blockRival := func(t *testing.T, server *apitest.Server, viewerID, rivalID uuid.UUID) {
		require.NoError(t, server.Social.BlockUser(t.Context(), viewerID, rivalID))
	}
	blockViewer := func(t *testing.T, server *apitest.Server, viewerID, rivalID uuid.UUID) {
		blockRival(t, server, rivalID, viewerID)
	}
	adult := accounttest.WithAge(30)
	for name, scenario := range map[string]struct {
		rival   accounttest.Option
		relate  relate
		isNamed bool
	}{
		"adult who shows the name": {rival: adult, isNamed: true},
		"adult who hides the name": {rival: func(user *account.User) { user.ShowName = new(false) }},
		"adult who has not chosen": {rival: func(user *account.User) { user.ShowName = nil }},
		"minor":                    {rival: accounttest.WithAge(16)},
		"minor who is a friend":    {rival: accounttest.WithAge(16), relate: befriend, isNamed: true},
		"blocked by the viewer":    {rival: adult, relate: blockRival},
		"blocking the viewer":      {rival: adult, relate: blockViewer},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			viewer, cells := captureTwoCells(server)
			rival := server.CreateRunner(scenario.rival)
			if scenario.relate != nil {
				scenario.relate(t, server, viewer.ID, rival.ID)
			}
			server.Clock.Advance(time.Hour)
			rival.UploadWorkout(server.BuildRunThrough(cells))

			require.Len(t, listAlerts(viewer), 1)
			for _, path := range []string{"/cells/" + cells[0].String(), "/alerts"} {
				body := string(viewer.Get(path).RequireStatus(http.StatusOK).Body)
				require.Equal(t, scenario.isNamed, strings.Contains(body, rival.ID.String()), path)
				require.Equal(t, scenario.isNamed, strings.Contains(body, rival.DisplayName), path)
			}
		})
	}
}
