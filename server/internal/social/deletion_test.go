package social_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/social"
)

// runDuringDeletion starts request between the two steps of deleting userID, the lock on the users
// row and the cascade, and returns the error of request.
func (f fixture) runDuringDeletion(userID uuid.UUID, request func() error) error {
	f.t.Helper()
	requestErrors := make(chan error, 1)
	require.NoError(f.t, f.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(f.t, tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", userID).Error)
		go func() { requestErrors <- request() }()
		require.Eventually(f.t, f.isWaitingForLock, time.Minute, 5*time.Millisecond)
		return tx.Exec("DELETE FROM users WHERE id = ?", userID).Error
	}))
	return <-requestErrors
}

func (f fixture) isWaitingForLock() bool {
	var waitingCount int64
	err := f.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waitingCount).Error
	return err == nil && waitingCount > 0
}

func TestLikeDuringTheDeletionOfTheAuthorFindsNoPost(t *testing.T) {
	f := newFixture(t)
	author, viewer := f.CreateRunner(), f.CreateRunner()
	post := f.createPost(author, generated.PostVisibilityPublic, "Last run")

	err := f.runDuringDeletion(author.ID, func() error {
		return f.Social.LikePost(t.Context(), viewer.ID, post.ID)
	})

	assert.True(t, apierror.HasCode(err, "not_found"), "error: %v", err)
}

func TestCommentDuringTheDeletionOfTheAuthorFindsNoPost(t *testing.T) {
	f := newFixture(t)
	author, viewer := f.CreateRunner(), f.CreateRunner()
	post := f.createPost(author, generated.PostVisibilityPublic, "Last run")

	err := f.runDuringDeletion(author.ID, func() error {
		_, err := f.Social.CreateComment(t.Context(), viewer.ID, social.CommentInput{ID: uuid.New(), PostID: post.ID, Text: "Well done"})
		return err
	})

	assert.True(t, apierror.HasCode(err, "not_found"), "error: %v", err)
}
