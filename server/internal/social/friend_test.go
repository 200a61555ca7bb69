package social_test

import (
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/httpapi/generated"
)

func getFriends(runner *apitest.Runner, query string) generated.FriendList {
	return apitest.Decode[generated.FriendList](runner.Get("/friends?" + query))
}

// formatRunners returns "name relationship" for each runner.
func formatRunners(runners []generated.RelatedRunner) []string {
	var lines []string
	for _, item := range runners {
		lines = append(lines, item.Runner.DisplayName+" "+string(item.Relationship))
	}
	return lines
}

func searchRunners(viewer *apitest.Runner, query string) []string {
	return formatRunners(apitest.Decode[generated.RelatedRunnerList](viewer.Get("/runners?query=" + url.QueryEscape(query))).Items)
}

func TestAcceptedRequestAlertsBothRunners(t *testing.T) {
	f := newFixture(t)
	ana, rui := f.CreateRunner(), f.CreateRunner()

	assert.Equal(t, generated.RelationshipRequestSent, addFriend(ana, rui))
	assert.Equal(t, generated.RelationshipFriend, addFriend(rui, ana))

	assert.Equal(t, []string{"friendRequest"}, f.listAlertKinds(rui))
	assert.Equal(t, []string{"friendAccepted"}, f.listAlertKinds(ana))
}

func TestRequesterCannotAcceptTheirOwnRequest(t *testing.T) {
	f := newFixture(t)
	ana, rui := f.CreateRunner(), f.CreateRunner()
	addFriend(ana, rui)

	assert.Equal(t, generated.RelationshipRequestSent, addFriend(ana, rui))
}

func TestSimultaneousCrossedRequestsBecomeAFriendship(t *testing.T) {
	f := newFixture(t)
	ana, rui := f.CreateRunner(), f.CreateRunner()

	var group sync.WaitGroup
	group.Go(func() { addFriend(ana, rui) })
	group.Go(func() { addFriend(rui, ana) })
	group.Wait()

	assert.Equal(t, 1, getFriends(ana, "").FriendCount)
}

func TestEitherRunnerRemovesARequestOrFriendship(t *testing.T) {
	f := newFixture(t)
	ana := f.CreateRunner()
	requester, addressee, friend := f.CreateRunner(), f.CreateRunner(), f.createFriend(ana)
	addFriend(requester, ana)
	addFriend(ana, addressee)

	for _, other := range []*apitest.Runner{requester, addressee, friend} {
		ana.Delete("/friends/" + other.ID.String()).RequireStatus(http.StatusNoContent)
		assert.Empty(t, getFriends(other, "").Items)
	}
}

func TestResentRequestAlertsOnceADay(t *testing.T) {
	f := newFixture(t)
	ana, rui := f.CreateRunner(), f.CreateRunner()

	addFriend(ana, rui)
	rui.Delete("/friends/" + ana.ID.String()).RequireStatus(http.StatusNoContent)
	addFriend(ana, rui)

	assert.Len(t, f.listAlertKinds(rui), 1)
}

func TestRunnerCannotBefriendThemselves(t *testing.T) {
	ana := newFixture(t).CreateRunner()

	ana.Put("/friends/"+ana.ID.String(), nil).RequireFieldError("userId", "self")
}

func TestFriendListPagesRequestsBeforeFriends(t *testing.T) {
	f := newFixture(t)
	viewer := f.CreateRunner()
	f.createFriend(viewer, accounttest.WithName("Bea"))
	f.createFriend(viewer, accounttest.WithName("ana"))
	addFriend(viewer, f.CreateRunner(accounttest.WithName("Rui")))
	addFriend(f.CreateRunner(accounttest.WithName("Zoe")), viewer)

	firstPage := getFriends(viewer, "limit=3")
	secondPage := getFriends(viewer, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Zoe requestReceived", "Rui requestSent", "ana friend"}, formatRunners(firstPage.Items))
	assert.Equal(t, []string{"Bea friend"}, formatRunners(secondPage.Items))
	assert.Equal(t, 2, firstPage.FriendCount)
	assert.Equal(t, 1, firstPage.ReceivedRequestCount)
}

func TestFriendListCursorFitsItsLimitForTheLongestName(t *testing.T) {
	f := newFixture(t)
	viewer := f.CreateRunner()
	f.createFriend(viewer, accounttest.WithName("𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷一"))
	f.createFriend(viewer, accounttest.WithName("𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷𠮷二"))

	assert.Len(t, getFriends(viewer, "cursor="+*getFriends(viewer, "limit=1").NextCursor).Items, 1)
}

func TestSearchMatchesTheStartOfANameAsPeopleTypeIt(t *testing.T) {
	f := newFixture(t)
	viewer := f.CreateRunner(accounttest.WithName("Ines Viewer"))
	f.CreateRunner(accounttest.WithName("Inês Silva"))

	for _, query := range []string{"ines", " INÊS  s", "Ine\u0302s Silva"} {
		assert.Equal(t, []string{"Inês Silva none"}, searchRunners(viewer, query), query)
	}
	for _, query := range []string{"%", "_n", " ", "\u0302"} {
		assert.Empty(t, searchRunners(viewer, query), query)
	}
}

func TestMinorIsFoundOnlyByExactName(t *testing.T) {
	f := newFixture(t)
	viewer := f.CreateRunner()
	f.CreateRunner(accounttest.WithName("Tomas"), accounttest.WithAge(15))

	assert.Empty(t, searchRunners(viewer, "Toma"))
	assert.Equal(t, []string{"Tomas none"}, searchRunners(viewer, "tomas"))
}

func TestFriendsProfileShowsLifetimeTotals(t *testing.T) {
	f := newFixture(t)
	ana := f.CreateRunner()
	activity := badge.Activity{WorkoutCount: 1, DistanceM: 3000, NewCellCount: 4}
	require.NoError(t, badge.RecordActivity(f.DB, ana.User, f.Clock.Now(), activity))

	profile := apitest.Decode[generated.RunnerProfile](f.createFriend(ana).Get("/runners/" + ana.ID.String()))

	assert.Equal(t, &generated.RunnerTotals{DistanceM: 3000, WorkoutCount: 1, CapturedCellCount: 4, Xp: 40}, profile.Totals)
}
