package social_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// createAudience returns one viewer for each relationship to author, keyed by its name.
func (f fixture) createAudience(author *apitest.Runner) map[string]*apitest.Runner {
	viewers := map[string]*apitest.Runner{
		"owner":          author,
		"friend":         f.createFriend(author),
		"minor friend":   f.createFriend(author, accounttest.WithAge(15)),
		"stranger":       f.CreateRunner(),
		"minor stranger": f.CreateRunner(accounttest.WithAge(15)),
		"requester":      f.CreateRunner(),
		"blocked":        f.createFriend(author),
		"blocker":        f.createFriend(author),
	}
	addFriend(viewers["requester"], author)
	blockRunner(author, viewers["blocked"])
	blockRunner(viewers["blocker"], author)
	return viewers
}

func (f fixture) makeMinor(runner *apitest.Runner) {
	require.NoError(f.t, f.DB.Model(&runner.User).Update("birth_date", f.Clock.Now().AddDate(-16, 0, 0)).Error)
}

var (
	ownerOnly      = []string{"owner"}
	ownerAndFriend = []string{"owner", "friend", "minor friend"}
	allButBlocked  = []string{"owner", "friend", "minor friend", "stranger", "minor stranger", "requester"}
)

func TestPostReachesOnlyItsAudienceOnEveryRoute(t *testing.T) {
	tests := []struct {
		isAuthorMinor bool
		visibility    generated.PostVisibility
		audience      []string
	}{
		{false, generated.PostVisibilityPrivate, ownerOnly},
		{false, generated.PostVisibilityFriends, ownerAndFriend},
		{false, generated.PostVisibilityPublic, allButBlocked},
		{true, generated.PostVisibilityPrivate, ownerOnly},
		{true, generated.PostVisibilityFriends, ownerAndFriend},
		{true, generated.PostVisibilityPublic, ownerAndFriend},
	}
	for _, test := range tests {
		t.Run(fmt.Sprintf("%s post, minor author %t", test.visibility, test.isAuthorMinor), func(t *testing.T) {
			f := newFixture(t)
			author := f.CreateRunner()
			post := f.createPost(author, test.visibility, "post text")
			createComment(author, post, "comment text")
			if test.isAuthorMinor {
				f.makeMinor(author)
			}

			for name, viewer := range f.createAudience(author) {
				isVisible := slices.Contains(test.audience, name)
				isInFeed := isVisible && slices.Contains(ownerAndFriend, name)
				receivesText := func(path, text string) bool { return strings.Contains(string(viewer.Get(path).Body), text) }
				workoutID := post.Workout.ID.String()

				assert.Equal(t, isInFeed, receivesText("/feed", "post text"), "%s reads the feed", name)
				assert.Equal(t, isVisible, receivesText(getPostPath(post), "post text"), "%s reads the post", name)
				assert.Equal(t, isVisible, receivesText("/runners/"+author.ID.String()+"/posts", "post text"), "%s reads the profile", name)
				assert.Equal(t, isVisible, receivesText(getPostPath(post)+"/comments", "comment text"), "%s reads comments", name)
				assert.Equal(t, name == "owner", receivesText("/post-drafts/workout/"+workoutID, "post text"), "%s reads the draft", name)
				assert.Equal(t, isVisible, viewer.Put(getPostPath(post)+"/like", nil).Status == http.StatusNoContent, "%s likes", name)
				assert.Equal(t, isVisible, sendComment(viewer, post, "reply").Status == http.StatusOK, "%s comments", name)
			}
		})
	}
}

func TestProfileShowsDetailsToFriendsAndNothingToBlockedUsers(t *testing.T) {
	for _, ageYears := range []int{16, 30} {
		t.Run(fmt.Sprintf("aged %d", ageYears), func(t *testing.T) {
			f := newFixture(t)
			runner := f.CreateRunner(accounttest.WithAge(ageYears))

			for name, viewer := range f.createAudience(runner) {
				response := viewer.Get("/runners/" + runner.ID.String())
				if !slices.Contains(allButBlocked, name) {
					assert.Equal(t, http.StatusNotFound, response.Status, name)
					continue
				}
				profile := apitest.Decode[generated.RunnerProfile](response)
				assert.Equal(t, slices.Contains(ownerAndFriend, name), profile.Totals != nil, name)
				assert.Equal(t, slices.Contains(ownerAndFriend, name), profile.RegionName != nil, name)
			}
		})
	}
}

func TestMinorCannotPostPublicly(t *testing.T) {
	f := newFixture(t)
	minor := f.CreateRunner(accounttest.WithAge(17))
	workoutID := f.createWorkout(minor)

	draft := apitest.Decode[generated.PostDraft](minor.Get("/post-drafts/workout/" + workoutID.String()))

	assert.NotContains(t, draft.AllowedVisibilities, generated.PostVisibilityPublic)
	minor.Put("/posts", newPostInput(workoutID, generated.PostVisibilityPublic, "")).RequireFieldError("visibility", "adults_only")
}

func TestMinorsCommentIsSignedOnlyForFriends(t *testing.T) {
	f := newFixture(t)
	author, minor := f.CreateRunner(), f.CreateRunner(accounttest.WithAge(15))
	post := f.createPost(author, generated.PostVisibilityPublic, "")

	createComment(minor, post, "Nice")

	assert.Nil(t, listComments(author, post)[0].Author)
	assert.Equal(t, minor.ID, listComments(f.createFriend(minor), post)[0].Author.ID)
}
