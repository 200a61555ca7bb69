package social

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
)

// Block is an entry of the viewer's block list.
type Block struct {
	ID        uuid.UUID
	CreatedAt time.Time
	// Runner is zero for a user who was blocked anonymously.
	Runner relationship.Runner `gorm:"embedded;embeddedPrefix:runner_"`
}

// BlockUser hides the viewer and userID from each other and ends their friendship.
func (s *Service) BlockUser(ctx context.Context, viewerID, userID uuid.UUID) error {
	viewer := s.newViewer(viewerID)
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := findUser(tx, viewer, userID); err != nil {
			return err
		}
		return createBlock(tx, viewer, userID, false)
	})
}

// BlockCommenter blocks the author of a comment, who stays anonymous if they were.
func (s *Service) BlockCommenter(ctx context.Context, viewerID, commentID uuid.UUID) error {
	viewer := s.newViewer(viewerID)
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		comment, err := findComment(tx, viewer, commentID)
		if err != nil {
			return err
		}
		return createBlock(tx, viewer, comment.CounterpartID, comment.GetSocialIdentity() == nil)
	})
}

func createBlock(tx *gorm.DB, viewer viewer, blockedID uuid.UUID, isAnonymous bool) error {
	if blockedID == viewer.id {
		return apierror.InvalidField("userId", "self")
	}
	if err := lockUserPair(tx, viewer.id, blockedID); err != nil {
		return err
	}
	if err := deleteFriendship(tx, viewer.id, blockedID); err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO blocks (user_id, blocked_id, is_anonymous, created_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT DO NOTHING`, viewer.id, blockedID, isAnonymous, viewer.now).Error
}

// Unblock removes one of the viewer's blocks, if it exists. It restores no friendship.
func (s *Service) Unblock(ctx context.Context, viewerID, blockID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM blocks WHERE id = $1 AND user_id = $2", blockID, viewerID).Error
}

// ListBlocks returns the viewer's blocks, newest first.
func (s *Service) ListBlocks(ctx context.Context, viewerID uuid.UUID, page database.PageRequest) (database.Page[Block], error) {
	cursor, err := decodeCursor(page, firstPageCursor)
	if err != nil {
		return database.Page[Block]{}, err
	}
	var blocks []Block
	err = s.db.WithContext(ctx).Raw(`
		SELECT blocks.id, blocks.created_at, users.id AS runner_id, users.display_name AS runner_display_name
		FROM blocks LEFT JOIN users ON users.id = blocks.blocked_id AND NOT blocks.is_anonymous
		WHERE blocks.user_id = $1 AND (blocks.created_at, blocks.id) < ($2, $3)
		ORDER BY blocks.created_at DESC, blocks.id DESC LIMIT $4`,
		viewerID, cursor.CreatedAt, cursor.ID, page.Limit+1).Scan(&blocks).Error
	if err != nil {
		return database.Page[Block]{}, err
	}
	return database.NewPage(blocks, page, func(block Block) timeCursor {
		return timeCursor{CreatedAt: block.CreatedAt, ID: block.ID}
	})
}
