package social_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func listBlocks(runner *apitest.Runner) []generated.UserBlock {
	return apitest.Decode[generated.UserBlockList](runner.Get("/blocks")).Items
}

func sendReport(runner *apitest.Runner, subject generated.ReportSubject, subjectID uuid.UUID) *apitest.Response {
	return runner.Post("/reports", generated.ReportInput{Subject: subject, SubjectID: subjectID, Reason: generated.ReportReasonSpam})
}

func TestBlockPreventsSearchAndRequestsBothWays(t *testing.T) {
	f := newFixture(t)
	ana := f.CreateRunner()
	rui := f.createFriend(ana)

	blockRunner(ana, rui)

	for viewer, other := range map[*apitest.Runner]*apitest.Runner{ana: rui, rui: ana} {
		assert.Empty(t, getFriends(viewer, "").Items)
		assert.Empty(t, searchRunners(viewer, other.DisplayName))
		viewer.Put("/friends/"+other.ID.String(), nil).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestBlockHidesLikesAndCommentsOnAThirdRunnersPost(t *testing.T) {
	f := newFixture(t)
	ana, rui := f.CreateRunner(), f.CreateRunner()
	post := f.createPost(f.CreateRunner(), everyone, "")
	likePost(ana, post)
	createComment(ana, post, "Nice")

	blockRunner(ana, rui)

	assert.Empty(t, listComments(rui, post))
	assert.Zero(t, getPost(rui, post).LikeCount)
	assert.Zero(t, getPost(rui, post).CommentCount)
}

func TestUnblockRestoresTheProfileButNotTheFriendship(t *testing.T) {
	f := newFixture(t)
	ana := f.CreateRunner()
	rui := f.createFriend(ana, accounttest.WithName("Rui"))
	blockRunner(ana, rui)

	ana.Delete("/blocks/" + listBlocks(ana)[0].ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Rui none"}, searchRunners(ana, "Rui"))
}

func TestBlockedRunnerNeitherSeesNorRemovesTheBlock(t *testing.T) {
	f := newFixture(t)
	ana, rui := f.CreateRunner(), f.CreateRunner()
	blockRunner(ana, rui)

	rui.Delete("/blocks/" + listBlocks(ana)[0].ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listBlocks(rui))
	assert.Equal(t, rui.ID, listBlocks(ana)[0].Runner.ID)
}

func TestAnonymousCommenterIsBlockedWithoutBeingRevealed(t *testing.T) {
	f := newFixture(t)
	author, minor := f.CreateRunner(), f.CreateRunner(accounttest.WithAge(15))
	post := f.createPost(author, everyone, "")
	comment := createComment(minor, post, "Slow")

	author.Post("/blocks", generated.UserBlockInput{CommentID: &comment.ID}).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listComments(author, post))
	assert.Nil(t, listBlocks(author)[0].Runner)
}

func TestBlockNeedsAnotherUser(t *testing.T) {
	ana := newFixture(t).CreateRunner()

	ana.Post("/blocks", generated.UserBlockInput{}).RequireFieldError("userId", "required")
	ana.Post("/blocks", generated.UserBlockInput{UserID: &ana.ID}).RequireFieldError("userId", "self")
}

func TestReportedPostIsHiddenOnlyFromTheReporter(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	reporter, bystander := f.createFriend(author), f.createFriend(author)
	post := f.createPost(author, friendsOnly, "")

	sendReport(reporter, generated.ReportSubjectPost, post.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getFeed(reporter, "").Items)
	assert.Len(t, getFeed(bystander, "").Items, 1)
}

func TestReportedCommentIsHiddenFromTheReporter(t *testing.T) {
	f := newFixture(t)
	author := f.CreateRunner()
	post := f.createPost(author, everyone, "")

	sendReport(author, generated.ReportSubjectComment, createComment(f.CreateRunner(), post, "Spam").ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listComments(author, post))
}

func TestRetriedReportKeepsOneCopyOfTheDeletedText(t *testing.T) {
	f := newFixture(t)
	author, reporter := f.CreateRunner(), f.CreateRunner()
	post := f.createPost(author, everyone, "Buy my shoes")

	sendReport(reporter, generated.ReportSubjectPost, post.ID).RequireStatus(http.StatusNoContent)
	sendReport(reporter, generated.ReportSubjectPost, post.ID).RequireStatus(http.StatusNoContent)
	author.Delete(getPostPath(post)).RequireStatus(http.StatusNoContent)

	var reportedTexts []string
	require.NoError(t, f.DB.Raw("SELECT reported_text FROM reports").Scan(&reportedTexts).Error)
	assert.Equal(t, []string{"Buy my shoes"}, reportedTexts)
}

func TestBlockedUserCanStillBeReported(t *testing.T) {
	f := newFixture(t)
	ana, rui := f.CreateRunner(), f.CreateRunner()
	blockRunner(ana, rui)

	sendReport(ana, generated.ReportSubjectUser, rui.ID).RequireStatus(http.StatusNoContent)
}

func TestHiddenPostCannotBeReported(t *testing.T) {
	f := newFixture(t)
	post := f.createPost(f.CreateRunner(), friendsOnly, "")

	sendReport(f.CreateRunner(), generated.ReportSubjectPost, post.ID).RequireError(http.StatusNotFound, "not_found")
}
