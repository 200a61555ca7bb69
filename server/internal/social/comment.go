package social

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/alert"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
)

// Comment is a comment with its author as related to the viewer.
type Comment struct {
	relationship.Counterpart
	ID             uuid.UUID
	Text           string
	CreatedAt      time.Time
	SequenceNumber int64
}

var selectComments = `
	SELECT comments.id, comments.text, comments.created_at, comments.sequence_number,
		` + relationship.SelectCounterpart("users", "$1", "$2") + `
	FROM comments JOIN users ON users.id = comments.user_id
	WHERE comments.post_id = $3`

// ListComments returns the comments of a visible post, oldest first.
func (s *Service) ListComments(
	ctx context.Context, viewerID, postID uuid.UUID, page database.PageRequest,
) (database.Page[Comment], error) {
	db, viewer := s.db.WithContext(ctx), s.newViewer(viewerID)
	lastSequenceNumber, err := decodeCursor[int64](page, 0)
	if err != nil {
		return database.Page[Comment]{}, err
	}
	if _, err := findVisiblePost(db, viewer, postID); err != nil {
		return database.Page[Comment]{}, err
	}
	var comments []Comment
	err = viewer.query(db, selectComments+` AND comments.sequence_number > $4 AND `+isCommentVisible+`
		ORDER BY comments.sequence_number LIMIT $5`, postID, lastSequenceNumber, page.Limit+1).Scan(&comments).Error
	if err != nil {
		return database.Page[Comment]{}, err
	}
	return database.NewPage(comments, page, func(comment Comment) int64 { return comment.SequenceNumber })
}

// CommentInput is a new comment. The client chooses ID, which makes a retry safe.
type CommentInput struct {
	ID     uuid.UUID
	PostID uuid.UUID
	Text   string
}

// CreateComment adds a comment to a visible post and alerts the post's author.
func (s *Service) CreateComment(ctx context.Context, viewerID uuid.UUID, input CommentInput) (Comment, error) {
	text, err := normalizeText(input.Text, maxCommentLength)
	if err != nil {
		return Comment{}, err
	}
	if text == "" {
		return Comment{}, apierror.InvalidField("text", "required")
	}

	viewer := s.newViewer(viewerID)
	var comment Comment
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := lockVisiblePost(tx, viewer, input.PostID)
		if err != nil {
			return err
		}
		insert := tx.Exec(`
			INSERT INTO comments (id, post_id, user_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT DO NOTHING`, input.ID, input.PostID, viewerID, text, viewer.now)
		if insert.Error != nil {
			return insert.Error
		}
		ownComment := viewer.query(tx, selectComments+" AND comments.id = $4 AND comments.user_id = $1", input.PostID, input.ID)
		if comment, err = database.TakeRow[Comment](ownComment, "comment"); err != nil {
			return err
		}
		if insert.RowsAffected == 0 || post.IsViewer {
			return nil
		}
		event := alert.Event{UserID: post.CounterpartID, Kind: alert.KindComment, ActorID: viewerID, PostID: input.PostID}
		return alert.Create(tx, event, viewer.now)
	})
	return comment, err
}

// DeleteComment deletes a comment that the viewer wrote or that is on one of the viewer's posts.
func (s *Service) DeleteComment(ctx context.Context, viewerID, commentID uuid.UUID) error {
	return checkDeleted(s.db.WithContext(ctx).Exec(`
		DELETE FROM comments USING posts
		WHERE comments.id = $1 AND posts.id = comments.post_id AND $2 IN (comments.user_id, posts.user_id)`,
		commentID, viewerID), "comment")
}
