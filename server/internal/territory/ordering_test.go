package territory_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"
	"pgregory.net/rapid"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/territory"
)

func TestOwnersAreTheSameForEveryUploadOrder(t *testing.T) {
	server := apitest.NewServer(t)
	userIDs := []uuid.UUID{server.CreateRunner().ID, server.CreateRunner().ID, server.CreateRunner().ID}
	cells := server.ListCellsInLine(apitest.Lisbon, 6)
	now := server.Clock.Now()

	rapid.Check(t, func(t *rapid.T) {
		// The runs are generated in order of (end time, id), with frequent equal end times.
		runs := make([]territory.Run, rapid.IntRange(2, 6).Draw(t, "runCount"))
		expectedOwners := map[h3.Cell]uuid.UUID{}
		endedAt := now.Add(-13 * day)
		for index := range runs {
			endedAt = endedAt.Add(time.Duration(rapid.IntRange(0, 2).Draw(t, "gapDays")) * day)
			runs[index] = territory.Run{
				WorkoutID: uuid.UUID{byte(index + 1)},
				UserID:    rapid.SampledFrom(userIDs).Draw(t, "userID"),
				EndedAt:   endedAt,
				Cells:     rapid.SliceOfNDistinct(rapid.SampledFrom(cells), 1, 4, rapid.ID).Draw(t, "cells"),
			}
			for _, cell := range runs[index].Cells {
				expectedOwners[cell] = runs[index].UserID
			}
		}

		tx := server.DB.Begin()
		defer tx.Rollback()
		for _, run := range rapid.Permutation(runs).Draw(t, "uploadOrder") {
			_, err := territory.Capture(tx, run, now)
			require.NoError(t, err)
		}

		var rows []struct {
			H3Index h3.Cell
			OwnerID uuid.UUID
		}
		require.NoError(t, tx.Raw("SELECT h3_index, owner_id FROM cells").Scan(&rows).Error)
		owners := map[h3.Cell]uuid.UUID{}
		for _, row := range rows {
			owners[row.H3Index] = row.OwnerID
		}
		require.Equal(t, expectedOwners, owners)
	})
}

func TestConcurrentUploadsDuringDecayLoseAndDoubleNothing(t *testing.T) {
	const runnerCount, runsPerRunner, cellCount = 4, 5, 12
	server := apitest.NewServer(t)
	cells := server.ListCellsInLine(apitest.Lisbon, cellCount)
	reversedCells := slices.Clone(cells)
	slices.Reverse(reversedCells)
	server.CreateRunner().UploadWorkout(server.BuildRunThrough(cells))
	server.Clock.Advance(15 * day)

	runners := make([]*apitest.Runner, runnerCount)
	responses := make([]*apitest.Response, runnerCount*runsPerRunner)
	decayErrors := make([]error, len(responses))
	var group sync.WaitGroup
	for index := range runners {
		runners[index] = server.CreateRunner()
	}
	for index := range responses {
		run := server.BuildRunThrough([][]h3.Cell{cells, reversedCells}[index%2])
		run.EndedAt = run.EndedAt.Add(-time.Duration(index) * time.Hour)
		group.Go(func() { responses[index] = runners[index%runnerCount].PutWorkout(uuid.New(), run) })
		group.Go(func() { decayErrors[index] = server.Territory.DecayCells(t.Context()) })
	}
	group.Wait()

	var capturedCount, retakenCount int
	expectedPoints := make([]int, runnerCount)
	for index, response := range responses {
		require.NoError(t, decayErrors[index])
		workout := apitest.Decode[generated.Workout](response.RequireStatus(http.StatusOK))
		capturedCount += workout.CellCounts.Captured
		retakenCount += workout.CellCounts.Retaken
		expectedPoints[index%runnerCount] += workout.PointsEarned
	}
	for index, runner := range runners {
		require.Equal(t, expectedPoints[index], getSeasonPoints(t, server, runner))
	}
	require.Equal(t, cellCount, capturedCount, "each cell is captured from neutral once")
	require.Equal(t, retakenCount, queryInteger(t, server, "SELECT count(*) FROM invasions"))
	require.Equal(t, cellCount, queryInteger(t, server, "SELECT count(*) FROM faded_cells"))
	require.Equal(t, cellCount, getTerritory(runners[0]).CellCount, "the latest run owns every cell")
}

func TestDeletingAnAccountDuringInvasionsFailsNeitherSide(t *testing.T) {
	const rivalCount = 3
	server := apitest.NewServer(t)
	cells := server.ListCellsInLine(apitest.Lisbon, 4*rivalCount)
	owner := server.CreateRunner()
	owner.UploadWorkout(server.BuildRunThrough(cells))
	server.Clock.Advance(time.Hour)

	var deletionError error
	responses := make([]*apitest.Response, rivalCount)
	var group sync.WaitGroup
	for index := range responses {
		rival, run := server.CreateRunner(), server.BuildRunThrough(cells[4*index:4*index+3])
		group.Go(func() { responses[index] = rival.PutWorkout(uuid.New(), run) })
	}
	group.Go(func() { deletionError = server.Account.DeleteAccount(t.Context(), owner.ID, accounttest.Password) })
	group.Wait()

	require.NoError(t, deletionError)
	for _, response := range responses {
		response.RequireStatus(http.StatusOK)
	}
	require.Equal(t, 3*rivalCount, queryInteger(t, server, "SELECT count(*) FROM cells"))
}
