package territory_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// captureTwoCells returns a runner whose cells were last active at the server's current time.
func captureTwoCells(server *apitest.Server) (*apitest.Runner, []h3.Cell) {
	runner, cells := server.CreateRunner(), server.ListCellsInLine(apitest.Lisbon, 2)
	runner.UploadWorkout(server.BuildRunThrough(cells))
	return runner, cells
}

func TestCellStateAtEachBoundary(t *testing.T) {
	server := apitest.NewServer(t)
	runner, cells := captureTwoCells(server)

	for _, expected := range []struct {
		age       time.Duration
		ownership generated.CellDetailOwnership
		isAtRisk  bool
	}{
		{11*day - time.Second, "mine", false},
		{11 * day, "mine", true},
		{11*day + time.Second, "mine", true},
		{14*day - time.Second, "mine", true},
		{14 * day, "neutral", false},
		{14*day + time.Second, "neutral", false},
	} {
		server.Clock.Set(apitest.StartTime.Add(expected.age))
		cell := getCell(runner, cells[0])
		require.Equal(t, expected.ownership, cell.Ownership, "age %s", expected.age)
		require.Equal(t, expected.isAtRisk, cell.IsAtRisk, "age %s", expected.age)
	}
}

func TestDecayJobRemovesCellsAtFourteenDaysAndNotBefore(t *testing.T) {
	server := apitest.NewServer(t)
	captureTwoCells(server)

	server.Clock.Advance(14*day - time.Second)
	server.RunJobs()
	require.Equal(t, 2, queryInteger(t, server, "SELECT count(*) FROM cells"))

	server.Clock.Advance(time.Second)
	server.RunJobs()
	require.Zero(t, queryInteger(t, server, "SELECT count(*) FROM cells"))
}

func TestDecayJobAlertsTheOwnerOnceWhenRunTwice(t *testing.T) {
	server := apitest.NewServer(t)
	runner, cells := captureTwoCells(server)
	server.Clock.Advance(14 * day)

	server.RunJobs()
	server.RunJobs()

	alerts := listAlerts(runner)
	require.Len(t, alerts, 1)
	require.Equal(t, generated.AlertKindCellsFaded, alerts[0].Kind)
	require.ElementsMatch(t, formatCells(cells), alerts[0].H3Indexes)
}

func TestDecayJobCatchesUpBeyondOneBatch(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	require.NoError(t, server.DB.Exec(`
		INSERT INTO cells SELECT h3_index, $1, '', $2, $2, gen_random_uuid() FROM generate_series(1, 4500) AS h3_index`,
		runner.ID, server.Clock.Now()).Error)
	server.Clock.Advance(60 * day)

	require.NoError(t, server.Territory.DecayCells(t.Context()))

	require.Equal(t, 4500, queryInteger(t, server, "SELECT count(*) FROM faded_cells"))
}

func TestFadedCellsAreListedAlikeBeforeAndAfterTheJob(t *testing.T) {
	server := apitest.NewServer(t)
	runner, _ := captureTwoCells(server)
	server.Clock.Advance(15 * day)

	beforeJob := getTerritory(runner)
	server.RunJobs()

	require.Len(t, beforeJob.LostCells, 2)
	require.Equal(t, generated.LostCellCauseFaded, beforeJob.LostCells[0].Cause)
	require.Equal(t, "2027-01-18", beforeJob.LostCells[0].Date.String())
	require.Equal(t, beforeJob, getTerritory(runner))
}

func TestTakingAnExpiredCellIsANewCaptureThatAlertsNoOne(t *testing.T) {
	server := apitest.NewServer(t)
	formerOwner, cells := captureTwoCells(server)
	server.Clock.Advance(14 * day)

	workout := server.CreateRunner().UploadWorkout(server.BuildRunThrough(cells))

	require.Equal(t, generated.WorkoutCellCounts{Captured: 2}, workout.CellCounts)
	require.Empty(t, listAlerts(formerOwner))
	require.Equal(t, generated.LostCellCauseFaded, getTerritory(formerOwner).LostCells[0].Cause)
}

func TestRegainedCellIsNoLongerLost(t *testing.T) {
	server := apitest.NewServer(t)
	runner, cells := captureTwoCells(server)
	server.Clock.Advance(15 * day)

	runner.UploadWorkout(server.BuildRunThrough(cells))

	require.Empty(t, getTerritory(runner).LostCells)
	require.Equal(t, "2027-01-19", getCell(runner, cells[0]).CapturedOn.String())
}

func TestLossIsForgottenAfterSevenDays(t *testing.T) {
	server := apitest.NewServer(t)
	runner, _ := captureTwoCells(server)

	server.Clock.Advance(21 * day)

	require.Empty(t, getTerritory(runner).LostCells)
}
