package social_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/track"
)

func (f fixture) postUploadedRun(author *apitest.Runner, upload generated.WorkoutUpload) generated.Post {
	return apitest.Decode[generated.Post](author.Put("/posts", newPostInput(author.UploadWorkout(upload).ID, everyone, "")))
}

func TestSharedRunOmitsBothEndsAndTheirCells(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	cells := f.ListCellsInLine(apitest.Lisbon, 9)
	upload := f.BuildRunThrough(cells)

	shared := getPost(f.CreateRunner(), f.postUploadedRun(author, upload)).Workout

	points, err := track.DecodeRoute(*shared.Route)
	require.NoError(t, err)
	for _, index := range []int{0, len(upload.Fixes.Latitude) - 1} {
		end := track.Coordinate{Latitude: upload.Fixes.Latitude[index], Longitude: upload.Fixes.Longitude[index]}
		for _, point := range points {
			// The polyline rounds each coordinate by up to a metre.
			assert.Greater(t, track.GetDistanceM(end, point), 198.0)
		}
	}
	assert.Contains(t, shared.Cells, cells[4].String())
	assert.NotContains(t, shared.Cells, cells[0].String())
	assert.NotContains(t, shared.Cells, cells[8].String())
}

func TestNoResponseToAFriendContainsPersonalData(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	friend := f.createFriend(author)
	upload := f.BuildRunThrough(f.ListCellsInLine(apitest.Lisbon, 9))
	upload.Health = &generated.WorkoutHealth{
		HeartRate: &generated.HeartRateSeries{OffsetMs: []int{1000}, Bpm: []int{150}},
		Steps:     new(2400),
	}
	post := f.postUploadedRun(author, upload)
	createComment(author, post, "Thanks")
	profilePath := "/runners/" + author.ID.String()

	for _, path := range []string{
		"/feed", getPostPath(post), getPostPath(post) + "/comments", profilePath, profilePath + "/posts",
		"/runners?query=Runner", "/friends", "/ranking", "/ranking?scope=friends", "/alerts",
	} {
		body := strings.ToLower(string(friend.Get(path).RequireStatus(http.StatusOK).Body))
		assert.Contains(t, body, author.ID.String(), path)
		for _, forbidden := range []string{
			author.Email, "1990-05-10", "birth", "ageyears", `hr"`, "heart", "bpm", "steps", "calories", "weight",
			"anamnesis", "startedat", "endedat", "earnedat",
		} {
			assert.NotContains(t, body, forbidden, path)
		}
	}
}

func TestPostedWorkoutsDetailsStayWithItsOwner(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	post := f.postUploadedRun(author, f.BuildRunThrough(f.ListCellsInLine(apitest.Lisbon, 5)))
	workoutID := post.Workout.ID.String()
	viewers := f.createAudience(author)

	for _, visibility := range []generated.PostVisibility{everyone, friendsOnly, generated.PostVisibilityPrivate} {
		author.Put("/posts", newPostInput(post.Workout.ID, visibility, "")).RequireStatus(http.StatusOK)
		for name, viewer := range viewers {
			isOwner, label := name == "owner", name+", "+string(visibility)
			assert.Equal(t, isOwner, viewer.Get("/workouts/"+workoutID).Status == http.StatusOK, label)
			assert.Equal(t, isOwner, viewer.Get("/workouts/"+workoutID+"/gpx").Status == http.StatusOK, label)
			assert.Equal(t, isOwner, strings.Contains(string(viewer.Get("/workouts").Body), workoutID), label)
		}
	}
}

func TestBlockHidesEarlierAlerts(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	friend := f.createFriend(author)
	likePost(friend, f.createPost(author, friendsOnly, ""))

	blockRunner(author, friend)

	assert.Empty(t, apitest.Decode[generated.AlertPage](author.Get("/alerts")).Items)
}
