package workout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func TestHistoryPagesNewestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	var ids []uuid.UUID
	for range 3 {
		server.Clock.Advance(time.Hour)
		ids = append(ids, runner.UploadWorkout(server.BuildStraightRun(twoKilometers)).ID)
	}

	firstPage := apitest.Decode[generated.WorkoutPage](runner.Get("/workouts?limit=2"))
	lastPage := apitest.Decode[generated.WorkoutPage](runner.Get("/workouts?limit=2&cursor=" + *firstPage.NextCursor))

	require.Equal(t, []uuid.UUID{ids[2], ids[1], ids[0]}, []uuid.UUID{firstPage.Items[0].ID, firstPage.Items[1].ID, lastPage.Items[0].ID})
	require.Nil(t, lastPage.NextCursor)
	require.Equal(t, 2000, lastPage.Items[0].DistanceM)
}

func TestWorkoutIsPrivateToItsOwner(t *testing.T) {
	server := apitest.NewServer(t)
	path := "/workouts/" + server.CreateRunner().UploadWorkout(server.BuildStraightRun(twoKilometers)).ID.String()
	stranger := server.CreateRunner()

	stranger.Get(path).RequireError(http.StatusNotFound, "not_found")
	stranger.Get(path+"/gpx").RequireError(http.StatusNotFound, "not_found")
	stranger.Put(path+"/feedback", generated.WorkoutFeedback{}).RequireError(http.StatusNotFound, "not_found")
	stranger.Put(path+"/health", generated.WorkoutHealth{}).RequireError(http.StatusNotFound, "not_found")
	require.Empty(t, listWorkouts(stranger))
}
