package social_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/season"
)

func (f fixture) registerQueryCounter() *atomic.Int64 {
	var queryCount atomic.Int64
	increment := func(*gorm.DB) { queryCount.Add(1) }
	callbacks := f.DB.Callback()
	require.NoError(f.t, callbacks.Query().Register("count", increment))
	require.NoError(f.t, callbacks.Row().Register("count", increment))
	require.NoError(f.t, callbacks.Raw().Register("count", increment))
	return &queryCount
}

// addRowToEveryList adds a friend with a score, a post and a comment, a block, a badge post and a
// past season.
func (f fixture) addRowToEveryList(viewer *apitest.Runner, commentedPost generated.Post) {
	friend := f.createFriend(viewer)
	likePost(viewer, f.createPost(friend, friendsOnly, ""))
	createComment(friend, commentedPost, "Nice")
	blockRunner(viewer, f.CreateRunner())

	require.NoError(f.t, badge.RecordActivity(f.DB, viewer.User, f.Clock.Now(), badge.Activity{WorkoutCount: 14, SessionCount: 12}))
	newest := apitest.Decode[generated.RunnerProfile](viewer.Get("/runners/" + viewer.ID.String())).Badges[0]
	viewer.Put("/posts", generated.PostInput{Subject: generated.PostSubjectBadge, SubjectID: newest.Award.ID}).RequireStatus(http.StatusOK)

	f.Clock.Set(f.Clock.Now().AddDate(0, 1, 0))
	for _, scorer := range []*apitest.Runner{viewer, friend} {
		_, err := season.AddPoints(f.DB, scorer.User, season.Score{Points: 10, EndedAt: f.Clock.Now()}, f.Clock.Now())
		require.NoError(f.t, err)
	}
}

func TestListsUseAFixedNumberOfQueries(t *testing.T) {
	f := newFixture(t)
	queryCount := f.registerQueryCounter()
	viewer := f.CreateRunner()
	post := f.createPost(viewer, friendsOnly, "")
	profilePath := "/runners/" + viewer.ID.String()
	paths := []string{
		"/feed", getPostPath(post) + "/comments", profilePath, profilePath + "/posts", "/runners?query=Runner",
		"/friends", "/blocks", "/badges", "/ranking", "/ranking?scope=friends", "/seasons",
	}
	measureLists := func() (queryCounts map[string]int64, bodySizes map[string]int) {
		queryCounts, bodySizes = map[string]int64{}, map[string]int{}
		for _, path := range paths {
			queryCount.Store(0)
			bodySizes[path] = len(viewer.Get(path).RequireStatus(http.StatusOK).Body)
			queryCounts[path] = queryCount.Load()
		}
		return queryCounts, bodySizes
	}

	shortListCounts, shortBodySizes := measureLists()
	for range 5 {
		f.addRowToEveryList(viewer, post)
	}
	longListCounts, longBodySizes := measureLists()

	assert.Equal(t, shortListCounts, longListCounts)
	for _, path := range paths {
		assert.Positive(t, longListCounts[path], path)
		assert.Greater(t, longBodySizes[path], shortBodySizes[path], path)
	}
}
