package social

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
)

// Visibility is the audience of a post.
type Visibility string

// The audiences of a post.
const (
	VisibilityFriends Visibility = "friends"
	VisibilityPublic  Visibility = "public"
	VisibilityPrivate Visibility = "private"
)

// In every query of this package that uses the conditions below, $1 is the viewer's id and $2 is
// the current time.
var (
	// isPostVisible applies to posts joined with its author, called author. A public post by a minor
	// can exist after a correction of the birth date, and then reaches friends only.
	isPostVisible = `(posts.user_id = $1 OR (
		posts.visibility <> 'private'
		AND NOT ` + relationship.IsBlockedSQL("$1", "posts.user_id") + `
		AND NOT ` + isReportedSQL(SubjectPost, "posts.id") + `
		AND (` + relationship.IsFriendSQL("$1", "posts.user_id") + `
			OR (posts.visibility = 'public' AND NOT ` + relationship.IsMinorSQL("author", "$2") + `))))`

	// isCommentVisible applies to the comments of a visible post.
	isCommentVisible = `NOT ` + relationship.IsBlockedSQL("$1", "comments.user_id") + `
		AND NOT ` + isReportedSQL(SubjectComment, "comments.id")
)

func isReportedSQL(subject ReportSubject, subjectID string) string {
	return fmt.Sprintf("(%s IN (SELECT subject_id FROM reports WHERE reports.user_id = $1 AND subject = '%s'))", subjectID, subject)
}

// viewer is the user for whom a query decides what is visible.
type viewer struct {
	id  uuid.UUID
	now time.Time
}

func (s *Service) newViewer(id uuid.UUID) viewer {
	return viewer{id: id, now: s.clock.Now()}
}

// query prepares sql with the viewer as $1 and $2, and arguments from $3.
func (v viewer) query(tx *gorm.DB, sql string, arguments ...any) *gorm.DB {
	return tx.Raw(sql, append([]any{v.id, v.now}, arguments...)...)
}

// content is the author and text of a post or comment, or a user and their name.
type content struct {
	relationship.Counterpart
	Text string
}

// lockVisiblePost keeps the post from being deleted until tx ends. It locks the author before the
// post, as an account deletion does, because the opposite order can deadlock with one.
func lockVisiblePost(tx *gorm.DB, viewer viewer, postID uuid.UUID) (content, error) {
	return database.TakeRow[content](viewer.query(tx, selectVisiblePost+" FOR KEY SHARE OF author, posts", postID), "post")
}

func findVisiblePost(tx *gorm.DB, viewer viewer, postID uuid.UUID) (content, error) {
	return database.TakeRow[content](viewer.query(tx, selectVisiblePost, postID), "post")
}

var selectVisiblePost = `
	SELECT ` + relationship.SelectCounterpart("author", "$1", "$2") + `, posts.text
	FROM posts JOIN users AS author ON author.id = posts.user_id
	WHERE posts.id = $3 AND ` + isPostVisible

// findComment returns a comment on a visible post, even if the viewer has blocked or reported it.
func findComment(tx *gorm.DB, viewer viewer, commentID uuid.UUID) (content, error) {
	return database.TakeRow[content](viewer.query(tx, `
		SELECT `+relationship.SelectCounterpart("commenter", "$1", "$2")+`, comments.text
		FROM comments
		JOIN users AS commenter ON commenter.id = comments.user_id
		JOIN posts ON posts.id = comments.post_id
		JOIN users AS author ON author.id = posts.user_id
		WHERE comments.id = $3 AND `+isPostVisible, commentID), "comment")
}

// findUser returns an onboarded user, even a blocked one.
func findUser(tx *gorm.DB, viewer viewer, userID uuid.UUID) (content, error) {
	return database.TakeRow[content](viewer.query(tx, `
		SELECT `+relationship.SelectCounterpart("users", "$1", "$2")+`, users.display_name AS text
		FROM users WHERE users.id = $3 AND users.onboarded_at IS NOT NULL`, userID), "runner")
}

func findUnblockedUser(tx *gorm.DB, viewer viewer, userID uuid.UUID) (content, error) {
	user, err := findUser(tx, viewer, userID)
	if err == nil && user.IsBlocked {
		return content{}, apierror.NotFound("runner")
	}
	return user, err
}
