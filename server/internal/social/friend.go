package social

import (
	"bytes"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/alert"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
)

// RelatedRunner is a runner with the viewer's relationship to them: self, friend, requestSent,
// requestReceived or none.
type RelatedRunner struct {
	relationship.Runner
	Relationship string
}

// relatedRunnerColumns fills a RelatedRunner from users and joinFriendship.
const relatedRunnerColumns = `
	users.id, users.display_name, users.photo_id,
	CASE
		WHEN users.id = $1 THEN 'self'
		WHEN friendship.status = 'accepted' THEN 'friend'
		WHEN friendship.requester_id = $1 THEN 'requestSent'
		WHEN friendship.addressee_id = $1 THEN 'requestReceived'
		ELSE 'none'
	END AS relationship`

const joinFriendship = `
	LEFT JOIN friendships AS friendship
		ON least(friendship.requester_id, friendship.addressee_id) = least(users.id, $1)
		AND greatest(friendship.requester_id, friendship.addressee_id) = greatest(users.id, $1)`

// AddFriend sends a request to otherID, or accepts the one that otherID has sent.
func (s *Service) AddFriend(ctx context.Context, viewerID, otherID uuid.UUID) (RelatedRunner, error) {
	if otherID == viewerID {
		return RelatedRunner{}, apierror.InvalidField("userId", "self")
	}

	viewer := s.newViewer(viewerID)
	var other RelatedRunner
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockUserPair(tx, viewerID, otherID); err != nil {
			return err
		}
		if _, err := findUnblockedUser(tx, viewer, otherID); err != nil {
			return err
		}
		if err := upsertFriendship(tx, viewer, otherID); err != nil {
			return err
		}
		other, err = database.TakeRow[RelatedRunner](
			tx.Raw("SELECT "+relatedRunnerColumns+" FROM users "+joinFriendship+" WHERE users.id = $2", viewerID, otherID), "runner")
		return err
	})
	return other, err
}

// upsertFriendship alerts otherID of a change, at most once a day for each kind of change.
func upsertFriendship(tx *gorm.DB, viewer viewer, otherID uuid.UUID) error {
	var newStatus string
	err := viewer.query(tx, `
		INSERT INTO friendships AS stored (requester_id, created_at, addressee_id, status)
		VALUES ($1, $2, $3, 'pending')
		ON CONFLICT (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
			DO UPDATE SET status = 'accepted' WHERE stored.addressee_id = $1 AND stored.status = 'pending'
		RETURNING status`, otherID).Scan(&newStatus).Error
	if err != nil || newStatus == "" {
		return err
	}
	kind := alert.KindFriendRequest
	if newStatus == "accepted" {
		kind = alert.KindFriendAccepted
	}
	key := newDeduplicationKey(kind, viewer.id, viewer.now.Format(time.DateOnly))
	return alert.Create(tx, alert.Event{UserID: otherID, Kind: kind, ActorID: viewer.id, DeduplicationKey: key}, viewer.now)
}

// RemoveFriend deletes the request or friendship between the viewer and otherID, if there is one.
func (s *Service) RemoveFriend(ctx context.Context, viewerID, otherID uuid.UUID) error {
	return deleteFriendship(s.db.WithContext(ctx), viewerID, otherID)
}

func deleteFriendship(tx *gorm.DB, userID, otherID uuid.UUID) error {
	return tx.Exec("DELETE FROM friendships WHERE (requester_id, addressee_id) IN (($1, $2), ($2, $1))", userID, otherID).Error
}

// lockUserPair serializes requests and blocks between two users, so that a friendship never exists
// beside a block.
func lockUserPair(tx *gorm.DB, firstID, secondID uuid.UUID) error {
	if bytes.Compare(firstID[:], secondID[:]) > 0 {
		firstID, secondID = secondID, firstID
	}
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", "pair:"+firstID.String()+secondID.String()).Error
}

// Friend is a row of the friend list.
type Friend struct {
	RelatedRunner
	Cursor friendCursor `gorm:"embedded"`
}

type friendCursor struct {
	// SortGroup is 1 for received requests, 2 for sent requests and 3 for friends.
	SortGroup int
	SortName  string
}

// FriendList is a page of requests and friends, with the totals of the whole list.
type FriendList struct {
	FriendCount          int
	ReceivedRequestCount int
	Page                 database.Page[Friend] `gorm:"-"`
}

// ListFriends returns received requests, then sent requests, then friends, each by name.
func (s *Service) ListFriends(ctx context.Context, viewerID uuid.UUID, page database.PageRequest) (FriendList, error) {
	db := s.db.WithContext(ctx)
	cursor, err := decodeCursor(page, friendCursor{})
	if err != nil {
		return FriendList{}, err
	}
	var list FriendList
	err = db.Raw(`
		SELECT count(*) FILTER (WHERE status = 'accepted') AS friend_count,
			count(*) FILTER (WHERE status = 'pending' AND addressee_id = $1) AS received_request_count
		FROM friendships WHERE $1 IN (requester_id, addressee_id)`, viewerID).Scan(&list).Error
	if err != nil {
		return FriendList{}, err
	}

	var friends []Friend
	err = db.Raw(`
		SELECT * FROM (
			SELECT `+relatedRunnerColumns+`, users.display_name_key AS sort_name,
				CASE WHEN status = 'accepted' THEN 3 WHEN requester_id = $1 THEN 2 ELSE 1 END AS sort_group
			FROM friendships AS friendship
			JOIN users ON users.id = CASE WHEN requester_id = $1 THEN addressee_id ELSE requester_id END
			WHERE $1 IN (requester_id, addressee_id)
		) AS friend
		WHERE (sort_group, sort_name) > ($2::bigint, $3)
		ORDER BY sort_group, sort_name LIMIT $4`, viewerID, cursor.SortGroup, cursor.SortName, page.Limit+1).Scan(&friends).Error
	if err != nil {
		return FriendList{}, err
	}
	list.Page, err = database.NewPage(friends, page, func(friend Friend) friendCursor { return friend.Cursor })
	return list, err
}
