package social_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

type fixture struct {
	*apitest.Server
	t testing.TB
}

func newFixture(t testing.TB) fixture {
	return fixture{Server: apitest.NewServer(t), t: t}
}

func (f fixture) createFriend(runner *apitest.Runner, options ...accounttest.Option) *apitest.Runner {
	f.t.Helper()
	friend := f.CreateRunner(options...)
	addFriend(friend, runner)
	addFriend(runner, friend)
	return friend
}

// createWorkout stores a 5 km run without a route.
func (f fixture) createWorkout(runner *apitest.Runner) uuid.UUID {
	f.t.Helper()
	id := uuid.New()
	require.NoError(f.t, f.DB.Exec(`
		INSERT INTO workouts (id, user_id, type, source, status, started_at, ended_at, local_date, duration_sec, distance_m)
		VALUES ($1, $2, 'easy', 'treadmill', 'finished', $3, $3, $3::timestamptz::date, 1800, 5000)`,
		id, runner.ID, f.Clock.Now()).Error)
	return id
}

// createPost posts a new workout, one minute after the previous post.
func (f fixture) createPost(author *apitest.Runner, visibility generated.PostVisibility, text string) generated.Post {
	f.t.Helper()
	f.Clock.Advance(time.Minute)
	return apitest.Decode[generated.Post](author.Put("/posts", newPostInput(f.createWorkout(author), visibility, text)))
}

func (f fixture) listAlertKinds(runner *apitest.Runner) []string {
	f.t.Helper()
	var kinds []string
	require.NoError(f.t, f.DB.Raw("SELECT kind FROM alerts WHERE user_id = ? ORDER BY queued_at", runner.ID).Scan(&kinds).Error)
	return kinds
}

func newPostInput(workoutID uuid.UUID, visibility generated.PostVisibility, text string) generated.PostInput {
	return generated.PostInput{Subject: generated.PostSubjectWorkout, SubjectID: workoutID, Text: text, Visibility: &visibility}
}

func addFriend(runner, other *apitest.Runner) generated.Relationship {
	return apitest.Decode[generated.RelatedRunner](runner.Put("/friends/"+other.ID.String(), nil)).Relationship
}

func blockRunner(runner, other *apitest.Runner) {
	runner.Post("/blocks", generated.UserBlockInput{UserID: &other.ID}).RequireStatus(http.StatusNoContent)
}

func getPostPath(post generated.Post) string {
	return "/posts/" + post.ID.String()
}

func getPost(viewer *apitest.Runner, post generated.Post) generated.Post {
	return apitest.Decode[generated.Post](viewer.Get(getPostPath(post)))
}

func likePost(runner *apitest.Runner, post generated.Post) {
	runner.Put(getPostPath(post)+"/like", nil).RequireStatus(http.StatusNoContent)
}

func sendComment(runner *apitest.Runner, post generated.Post, text string) *apitest.Response {
	return runner.Post(getPostPath(post)+"/comments", generated.CommentInput{ID: uuid.New(), Text: text})
}

func createComment(runner *apitest.Runner, post generated.Post, text string) generated.Comment {
	return apitest.Decode[generated.Comment](sendComment(runner, post, text))
}

func listComments(viewer *apitest.Runner, post generated.Post) []generated.Comment {
	return apitest.Decode[generated.CommentList](viewer.Get(getPostPath(post) + "/comments")).Items
}

func getFeed(viewer *apitest.Runner, query string) generated.PostList {
	return apitest.Decode[generated.PostList](viewer.Get("/feed?" + query))
}

func listTexts(posts generated.PostList) []string {
	var texts []string
	for _, post := range posts.Items {
		texts = append(texts, post.Text)
	}
	return texts
}
