package social_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/httpapi/generated"
)

const (
	friendsOnly = generated.PostVisibilityFriends
	everyone    = generated.PostVisibilityPublic
)

func TestPostDefaultsToFriends(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()

	response := author.Put("/posts", generated.PostInput{Subject: generated.PostSubjectWorkout, SubjectID: f.createWorkout(author)})

	assert.Equal(t, friendsOnly, apitest.Decode[generated.Post](response).Visibility)
}

func TestSavingAgainChangesTheSamePost(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	post := f.createPost(author, friendsOnly, "first")

	author.Put("/posts", newPostInput(post.Workout.ID, everyone, "second")).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"second"}, listTexts(getFeed(author, "")))
	assert.Equal(t, everyone, getPost(author, post).Visibility)
}

func TestChangeWithoutVisibilityKeepsAPostPrivate(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	post := f.createPost(author, generated.PostVisibilityPrivate, "")

	response := author.Put("/posts", generated.PostInput{Subject: generated.PostSubjectWorkout, SubjectID: post.Workout.ID})

	assert.Equal(t, generated.PostVisibilityPrivate, apitest.Decode[generated.Post](response).Visibility)
}

func TestAnotherUsersWorkoutCannotBePosted(t *testing.T) {
	f := newFixture(t)
	workoutID := f.createWorkout(f.CreateRunner())

	f.CreateRunner().Put("/posts", newPostInput(workoutID, everyone, "")).RequireError(http.StatusNotFound, "not_found")
}

func TestInvalidWorkoutCannotBePosted(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	workoutID := f.createWorkout(author)
	require.NoError(t, f.DB.Exec("UPDATE workouts SET status = 'invalid'").Error)

	author.Put("/posts", newPostInput(workoutID, everyone, "")).RequireError(http.StatusNotFound, "not_found")
}

func TestEarnedBadgeCanBePosted(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	require.NoError(t, badge.RecordActivity(f.DB, author.User, f.Clock.Now(), badge.Activity{LessonCount: 1}))
	earned := apitest.Decode[generated.RunnerProfile](author.Get("/runners/" + author.ID.String())).Badges[0]

	author.Put("/posts", generated.PostInput{Subject: generated.PostSubjectBadge, SubjectID: earned.Award.ID}).RequireStatus(http.StatusOK)

	post := getFeed(f.createFriend(author), "").Items[0]
	assert.Equal(t, "Curious Mind", post.Badge.Title)
	assert.Nil(t, post.Workout)
}

func TestOnlyTheAuthorDeletesAPost(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	friend := f.createFriend(author)
	post := f.createPost(author, friendsOnly, "")
	createComment(friend, post, "Nice")

	friend.Delete(getPostPath(post)).RequireStatus(http.StatusNotFound)
	author.Delete(getPostPath(post)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getFeed(friend, "").Items)
	assert.NotContains(t, f.listAlertKinds(author), "comment")
}

func TestFeedPagesInterleaveAuthorsNewestFirst(t *testing.T) {
	f := newFixture(t)
	viewer := f.CreateRunner()
	ana, rui := f.createFriend(viewer), f.createFriend(viewer)
	f.createPost(ana, friendsOnly, "1")
	f.createPost(viewer, friendsOnly, "2")
	f.createPost(ana, generated.PostVisibilityPrivate, "hidden")
	f.createPost(rui, everyone, "3")
	f.createPost(ana, friendsOnly, "4")

	firstPage := getFeed(viewer, "limit=2")
	f.createPost(rui, friendsOnly, "5")
	secondPage := getFeed(viewer, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"4", "3"}, listTexts(firstPage))
	assert.Equal(t, []string{"2", "1"}, listTexts(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestTextLimitsCountCharacters(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	post := f.createPost(author, friendsOnly, "")
	characters := map[string]string{
		"letter":            "a",
		"decomposed letter": "e\u0302",
		"ideograph":         "走",
		"emoji":             "🏃",
		"flag":              "🇵🇹",
		"joined emoji":      "🏃🏽\u200d♀️",
	}
	for name, character := range characters {
		t.Log(name)
		author.Put("/posts", newPostInput(post.Workout.ID, friendsOnly, strings.Repeat(character, 280))).RequireStatus(http.StatusOK)
		author.Put("/posts", newPostInput(post.Workout.ID, friendsOnly, strings.Repeat(character, 281))).RequireFieldError("text", "too_long")
		sendComment(author, post, strings.Repeat(character, 500)).RequireStatus(http.StatusOK)
		sendComment(author, post, strings.Repeat(character, 501)).RequireFieldError("text", "too_long")
	}
}

func TestMarkupStaysText(t *testing.T) {
	const markup = `<b>fast</b> &amp; **easy** '; DROP TABLE posts; -- {{name}} $1 ? @pace`
	f := newFixture(t)
	author := f.CreateRunner()

	post := f.createPost(author, friendsOnly, markup)
	createComment(author, post, markup)

	assert.Equal(t, markup, getPost(author, post).Text)
	assert.Equal(t, markup, listComments(author, post)[0].Text)
}

func TestBlankCommentIsRefused(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()

	sendComment(author, f.createPost(author, friendsOnly, ""), " \n\x00").RequireFieldError("text", "required")
}

func TestRepeatedLikeCountsAndAlertsOnce(t *testing.T) {
	f := newFixture(t)
	author, fan := f.CreateRunner(), f.CreateRunner()
	post := f.createPost(author, everyone, "")

	likePost(fan, post)
	fan.Delete(getPostPath(post) + "/like").RequireStatus(http.StatusNoContent)
	assert.False(t, getPost(fan, post).IsLiked)
	likePost(fan, post)
	likePost(fan, post)

	assert.True(t, getPost(fan, post).IsLiked)
	assert.Equal(t, 1, getPost(author, post).LikeCount)
	assert.Equal(t, []string{"like"}, f.listAlertKinds(author))
}

func TestOwnLikeAndCommentAlertNoOne(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	post := f.createPost(author, everyone, "")

	likePost(author, post)
	createComment(author, post, "Thanks")

	assert.Empty(t, f.listAlertKinds(author))
}

func TestRetriedCommentIsStoredAndAlertedOnce(t *testing.T) {
	f := newFixture(t)
	author, fan := f.CreateRunner(), f.CreateRunner()
	post := f.createPost(author, everyone, "")
	input := generated.CommentInput{ID: uuid.New(), Text: "Nice"}

	fan.Post(getPostPath(post)+"/comments", input).RequireStatus(http.StatusOK)
	fan.Post(getPostPath(post)+"/comments", input).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, getPost(author, post).CommentCount)
	assert.Equal(t, []string{"comment"}, f.listAlertKinds(author))
}

func TestCommentPagesRunOldestFirst(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	post := f.createPost(author, everyone, "")
	createComment(author, post, "first")
	last := createComment(author, post, "second")

	firstPage := apitest.Decode[generated.CommentList](author.Get(getPostPath(post) + "/comments?limit=1"))
	secondPage := apitest.Decode[generated.CommentList](author.Get(getPostPath(post) + "/comments?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []generated.Comment{last}, secondPage.Items)
}

func TestCommentIsDeletedOnlyByItsAuthorOrThePostsAuthor(t *testing.T) {
	f := newFixture(t)
	author, fan := f.CreateRunner(), f.CreateRunner()
	post := f.createPost(author, everyone, "")

	for deleter, expectedStatus := range map[*apitest.Runner]int{
		fan:              http.StatusNoContent,
		author:           http.StatusNoContent,
		f.CreateRunner(): http.StatusNotFound,
	} {
		deleter.Delete("/comments/" + createComment(fan, post, "Nice").ID.String()).RequireStatus(expectedStatus)
	}

	assert.Len(t, listComments(author, post), 1)
}
