package territory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/track"
)

func TestFiveNeutralCellsBecomeMineForFiftyPoints(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	cells := server.ListCellsInLine(apitest.Lisbon, 5)

	workout := runner.UploadWorkout(server.BuildRunThrough(cells))

	require.Equal(t, generated.WorkoutCellCounts{Captured: 5}, workout.CellCounts)
	require.Equal(t, 50, workout.PointsEarned)
	require.Equal(t, 50, getSeasonPoints(t, server, runner))
	require.ElementsMatch(t, formatCells(cells), getTerritory(runner).ExpiryDays[0].H3Indexes)
}

func TestEachCellHasItsOwnOutcomeInRouteOrder(t *testing.T) {
	server := apitest.NewServer(t)
	runner, rival := server.CreateRunner(), server.CreateRunner()
	cells := server.ListCellsInLine(apitest.Lisbon, 7)
	runner.UploadWorkout(server.BuildRunThrough(cells[0:2]))
	server.Clock.Advance(11 * day)
	runner.UploadWorkout(server.BuildRunThrough(cells[2:4]))
	rival.UploadWorkout(server.BuildRunThrough(cells[4:6]))
	server.Clock.Advance(day)

	workout := runner.UploadWorkout(server.BuildRunThrough(cells))

	var expected []generated.WorkoutCell
	for index, outcome := range []generated.WorkoutCellOutcome{"saved", "saved", "refreshed", "refreshed", "retaken", "retaken", "captured"} {
		expected = append(expected, generated.WorkoutCell{H3Index: cells[index].String(), Outcome: outcome})
	}
	require.Equal(t, expected, workout.Cells)
	require.Equal(t, 4*1+2*15+10, workout.PointsEarned)
}

func TestRefreshingExtendsTheExpiryAndKeepsTheCaptureDate(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	cells := server.ListCellsInLine(apitest.Lisbon, 2)
	runner.UploadWorkout(server.BuildRunThrough(cells))
	server.Clock.Advance(5 * day)

	runner.UploadWorkout(server.BuildRunThrough(cells))

	cell := getCell(runner, cells[0])
	require.Equal(t, "2027-01-04", cell.CapturedOn.String())
	require.Equal(t, "2027-01-23", cell.ExpiresOn.String())
}

func TestRetakingAlertsEachPreviousOwnerOnce(t *testing.T) {
	server := apitest.NewServer(t)
	first, second, invader := server.CreateRunner(), server.CreateRunner(), server.CreateRunner(accounttest.WithName("Inês"))
	cells := server.ListCellsInLine(apitest.Lisbon, 5)
	first.UploadWorkout(server.BuildRunThrough(cells[:3]))
	second.UploadWorkout(server.BuildRunThrough(cells[3:]))
	server.Clock.Advance(time.Hour)

	invader.UploadWorkout(server.BuildRunThrough(cells))

	for owner, expectedCells := range map[*apitest.Runner][]h3.Cell{first: cells[:3], second: cells[3:]} {
		alerts := listAlerts(owner)
		require.Len(t, alerts, 1)
		require.Equal(t, generated.AlertKindInvasion, alerts[0].Kind)
		require.Equal(t, "Inês", alerts[0].Actor.DisplayName)
		require.Equal(t, formatCells(expectedCells), alerts[0].H3Indexes)
	}
	require.Equal(t, 5, queryInteger(t, server, "SELECT count(*) FROM invasions WHERE new_owner_id = ?", invader.ID))
}

func TestLateUploadScoresOneForCellsThatALaterRunHolds(t *testing.T) {
	server := apitest.NewServer(t)
	runner, rival := server.CreateRunner(), server.CreateRunner()
	cells := server.ListCellsInLine(apitest.Lisbon, 3)
	offlineRun := server.BuildRunThrough(cells)
	server.Clock.Advance(time.Hour)
	rival.UploadWorkout(server.BuildRunThrough(cells))

	offlineRun.SentAt = server.Clock.Now()
	workout := runner.UploadWorkout(offlineRun)

	require.Equal(t, generated.WorkoutCellCounts{Superseded: 3}, workout.CellCounts)
	require.Equal(t, 3, workout.PointsEarned)
	require.Equal(t, 3, getTerritory(rival).CellCount)
	require.Empty(t, listAlerts(rival))
}

func TestEqualEndTimesGoToTheHigherWorkoutID(t *testing.T) {
	server := apitest.NewServer(t)
	higher, lower := server.CreateRunner(), server.CreateRunner()
	run := server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 2))

	higher.PutWorkout(uuid.MustParse("f0000000-0000-4000-8000-000000000000"), run).RequireStatus(http.StatusOK)
	lower.PutWorkout(uuid.MustParse("10000000-0000-4000-8000-000000000000"), run).RequireStatus(http.StatusOK)

	require.Equal(t, 2, getTerritory(higher).CellCount)
}

func TestUploadFourteenDaysLateEarnsXPButNoCells(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	run := server.BuildStraightRun(apitest.Leg{DurationSec: 315, SpeedKmh: 12})
	server.Clock.Advance(14 * day)

	run.SentAt = server.Clock.Now()
	workout := runner.UploadWorkout(run)

	require.Equal(t, generated.WorkoutNoCaptureReasonUploadedTooLate, *workout.NoCaptureReason)
	require.Empty(t, workout.Cells)
	require.Equal(t, 10, workout.XpEarned)
}

func TestUploadAfterItsSeasonEndedEarnsCellsButNoPoints(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	server.Clock.Set(time.Date(2027, time.January, 31, 20, 0, 0, 0, time.UTC))
	run := server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 3))
	server.Clock.Advance(day)

	run.SentAt = server.Clock.Now()
	workout := runner.UploadWorkout(run)

	require.Equal(t, 3, workout.CellCounts.Captured)
	require.Zero(t, workout.PointsEarned)
}

func TestMockedFixesCaptureNothing(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	run := server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 3))
	run.HasMockedFixes = new(true)

	workout := runner.UploadWorkout(run)

	require.Equal(t, generated.WorkoutNoCaptureReasonMockedLocation, *workout.NoCaptureReason)
	require.Zero(t, getTerritory(runner).CellCount)
}

func TestCellTakesTheRegionOfItsOwner(t *testing.T) {
	server := apitest.NewServer(t)
	visitor := server.CreateRunner(accounttest.WithRegion("de-berlin", "Europe/Berlin"))

	visitor.UploadWorkout(server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 2)))

	require.Equal(t, 2, queryInteger(t, server, "SELECT count(*) FROM cells WHERE region_id = 'de-berlin'"))
}

func TestRunAcrossTheAntimeridianShowsInAViewportThatCrossesIt(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	west, err := h3.LatLngToCell(h3.NewLatLng(-16.8, 179.992), track.CellResolution)
	require.NoError(t, err)
	east, err := h3.LatLngToCell(h3.NewLatLng(-16.8, -179.992), track.CellResolution)
	require.NoError(t, err)
	cells, err := h3.GridPath(west, east)
	require.NoError(t, err)

	runner.UploadWorkout(server.BuildRunThrough(cells))

	viewport := apitest.Decode[generated.ViewportCells](runner.Get("/cells?north=-16.79&south=-16.81&west=179.99&east=-179.99"))
	require.Len(t, viewport.Cells, len(cells))
}

func TestPentagonIsCapturedAndShown(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	pentagons, err := h3.Pentagons(track.CellResolution)
	require.NoError(t, err)
	neighbors, err := pentagons[0].GridRing(1)
	require.NoError(t, err)
	center, err := pentagons[0].LatLng()
	require.NoError(t, err)

	runner.UploadWorkout(server.BuildRunThrough([]h3.Cell{neighbors[0], pentagons[0], neighbors[2]}))

	require.Equal(t, generated.CellDetailOwnershipMine, getCell(runner, pentagons[0]).Ownership)
	require.Len(t, getViewport(runner, track.Coordinate{Latitude: center.Lat, Longitude: center.Lng}, 0.01).Cells, 3)
}
