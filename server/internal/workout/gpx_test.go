package workout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/tkrajina/gpxgo/gpx"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// exportSegments reads the export with a parser that shares no code with the encoder.
func exportSegments(t *testing.T, server *apitest.Server, run generated.WorkoutUpload) []gpx.GPXTrackSegment {
	t.Helper()
	runner := server.CreateRunner()
	response := runner.Get("/workouts/" + runner.UploadWorkout(run).ID.String() + "/gpx").RequireStatus(http.StatusOK)
	document, err := gpx.ParseBytes(response.Body)
	require.NoError(t, err)
	require.Equal(t, "1.1", document.Version)
	return document.Tracks[0].Segments
}

func TestGPXHoldsEveryFixWithItsTime(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 3))
	startedAt := run.EndedAt.Add(-time.Duration(run.ElapsedMs) * time.Millisecond)

	points := exportSegments(t, server, run)[0].Points

	require.Len(t, points, len(run.Fixes.OffsetMs))
	for index, point := range points {
		require.InDelta(t, run.Fixes.Latitude[index], point.Latitude, 1e-9)
		require.InDelta(t, run.Fixes.Longitude[index], point.Longitude, 1e-9)
		require.Equal(t, startedAt.Add(time.Duration(index)*time.Second), point.Timestamp)
	}
}

func TestGPXStartsASegmentAfterAPause(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(twoKilometers)
	run.Pauses = &[]generated.WorkoutPause{{StartOffsetMs: 100_000, EndOffsetMs: 400_000}}

	segments := exportSegments(t, server, run)

	require.Len(t, segments, 2)
	require.Len(t, segments[0].Points, 101)
	require.Len(t, segments[1].Points, 201)
}

func TestGPXOmitsAFixWithoutAPosition(t *testing.T) {
	server := apitest.NewServer(t)
	run := server.BuildStraightRun(twoKilometers)
	run.Fixes.Latitude[5], run.Fixes.Longitude[5] = 0, 0

	require.Len(t, exportSegments(t, server, run)[0].Points, 600)
}

func TestGPXIsRefusedForATreadmillRun(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	workout := runner.UploadWorkout(server.BuildReportedRun(generated.WorkoutSourceTreadmill, 5000, time.Hour))

	runner.Get("/workouts/"+workout.ID.String()+"/gpx").RequireError(http.StatusConflict, "workout_has_no_route")
}
