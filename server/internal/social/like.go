package social

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/alert"
)

// LikePost adds the viewer's like. The author is alerted once, however often it is toggled.
func (s *Service) LikePost(ctx context.Context, viewerID, postID uuid.UUID) error {
	viewer := s.newViewer(viewerID)
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := lockVisiblePost(tx, viewer, postID)
		if err != nil {
			return err
		}
		err = tx.Exec("INSERT INTO likes (post_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
			postID, viewerID, viewer.now).Error
		if err != nil || post.IsViewer {
			return err
		}
		return alert.Create(tx, alert.Event{
			UserID:           post.CounterpartID,
			Kind:             alert.KindLike,
			ActorID:          viewerID,
			PostID:           postID,
			DeduplicationKey: newDeduplicationKey(alert.KindLike, viewerID, postID.String()),
		}, viewer.now)
	})
}

// UnlikePost removes the viewer's like, if there is one.
func (s *Service) UnlikePost(ctx context.Context, viewerID, postID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM likes WHERE post_id = $1 AND user_id = $2", postID, viewerID).Error
}

// newDeduplicationKey hashes actorID, because the recipient's data export includes the key and the
// actor may be anonymous.
func newDeduplicationKey(kind alert.Kind, actorID uuid.UUID, scope string) string {
	return uuid.NewSHA1(actorID, []byte(string(kind)+"/"+scope)).String()
}
