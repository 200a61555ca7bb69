package social

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/badge"
	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
)

// SharedWorkout is the part of a workout that others may see. ID is nil in a post about a badge.
type SharedWorkout struct {
	ID                *uuid.UUID `gorm:"column:workout_id"`
	Type              string
	DistanceM         int
	DurationSec       int
	RunDurationSec    int
	CapturedCellCount int
	StrengthSetCount  int
	SharedRoute       string
	SharedCells       []string `gorm:"serializer:json"`
}

const sharedWorkoutColumns = `
	workouts.id AS workout_id, workouts.type, workouts.distance_m, workouts.duration_sec, workouts.run_duration_sec,
	workouts.captured_count + workouts.retaken_count AS captured_cell_count,
	workouts.strength_set_count, workouts.shared_route, workouts.shared_cells`

// Post is a shared workout or badge as one viewer sees it.
type Post struct {
	ID           uuid.UUID
	Author       relationship.Runner `gorm:"embedded;embeddedPrefix:author_"`
	IsOwn        bool
	Text         string
	Visibility   Visibility
	CreatedAt    time.Time
	LikeCount    int
	IsLiked      bool
	CommentCount int
	Workout      SharedWorkout `gorm:"embedded"`
	Badge        badge.Badge   `gorm:"embedded"`
}

// selectPosts returns the query for the visible posts among the ids that candidateQuery selects,
// newest first. The array forces primary key lookups; for a join the planner may scan every post.
func selectPosts(candidateQuery string) string {
	return `
		SELECT posts.id, posts.text, posts.visibility, posts.created_at, posts.user_id = $1 AS is_own,
			author.id AS author_id, author.display_name AS author_display_name, author.photo_id AS author_photo_id,
			(SELECT count(*) FROM likes
				WHERE post_id = posts.id AND NOT ` + relationship.IsBlockedSQL("$1", "likes.user_id") + `) AS like_count,
			(SELECT true FROM likes WHERE post_id = posts.id AND likes.user_id = $1) AS is_liked,
			(SELECT count(*) FROM comments WHERE post_id = posts.id AND ` + isCommentVisible + `) AS comment_count,
			` + sharedWorkoutColumns + `, ` + badge.AwardColumns + `
		FROM posts
		JOIN users AS author ON author.id = posts.user_id
		LEFT JOIN workouts ON workouts.id = posts.workout_id
		LEFT JOIN badge_awards ON badge_awards.id = posts.badge_award_id
		LEFT JOIN badges ON badges.code = badge_awards.badge_code
		WHERE posts.id = ANY (ARRAY(` + candidateQuery + `)) AND ` + isPostVisible + `
		ORDER BY posts.created_at DESC, posts.id DESC`
}

// In the two list queries, $3 and $4 are the cursor and $5 is the row count.
var (
	// Taking the newest posts of each friend first keeps the cost independent of their history.
	selectFeedPosts = selectPosts(`
		SELECT newest.id
		FROM (SELECT $1::uuid AS id UNION ALL ` + relationship.SelectFriendIDs("$1") + `) AS followed
		CROSS JOIN LATERAL (
			SELECT posts.id, posts.created_at FROM posts
			WHERE posts.user_id = followed.id AND (posts.created_at, posts.id) < ($3, $4)
				AND (posts.user_id = $1 OR posts.visibility <> 'private')
				AND NOT ` + isReportedSQL(SubjectPost, "posts.id") + `
			ORDER BY posts.created_at DESC, posts.id DESC LIMIT $5
		) AS newest
		ORDER BY newest.created_at DESC, newest.id DESC LIMIT $5`)

	selectRunnerPosts = selectPosts(`
		SELECT posts.id FROM posts JOIN users AS author ON author.id = posts.user_id
		WHERE posts.user_id = $6 AND (posts.created_at, posts.id) < ($3, $4) AND ` + isPostVisible + `
		ORDER BY posts.created_at DESC, posts.id DESC LIMIT $5`)

	selectPostByID = selectPosts("SELECT $3::uuid AS id")
)

// timeCursor is the sort key of lists that run from the newest row to the oldest.
type timeCursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

var firstPageCursor = timeCursor{CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// decodeCursor returns the page's cursor, or firstPage when it has none.
func decodeCursor[Key any](page database.PageRequest, firstPage Key) (Key, error) {
	cursor, err := database.DecodeCursor[Key](page)
	if err != nil || cursor == nil {
		return firstPage, err
	}
	return *cursor, nil
}

// ListFeedPosts returns the posts of the viewer and their friends.
func (s *Service) ListFeedPosts(ctx context.Context, viewerID uuid.UUID, page database.PageRequest) (database.Page[Post], error) {
	return listPosts(s.db.WithContext(ctx), s.newViewer(viewerID), page, selectFeedPosts)
}

// ListRunnerPosts returns the posts of authorID that the viewer may see.
func (s *Service) ListRunnerPosts(
	ctx context.Context, viewerID, authorID uuid.UUID, page database.PageRequest,
) (database.Page[Post], error) {
	db, viewer := s.db.WithContext(ctx), s.newViewer(viewerID)
	if _, err := findUnblockedUser(db, viewer, authorID); err != nil {
		return database.Page[Post]{}, err
	}
	return listPosts(db, viewer, page, selectRunnerPosts, authorID)
}

// GetPost returns a post that the viewer may see.
func (s *Service) GetPost(ctx context.Context, viewerID, postID uuid.UUID) (Post, error) {
	return findPost(s.db.WithContext(ctx), s.newViewer(viewerID), postID)
}

func findPost(tx *gorm.DB, viewer viewer, postID uuid.UUID) (Post, error) {
	return database.TakeRow[Post](viewer.query(tx, selectPostByID, postID), "post")
}

func listPosts(
	tx *gorm.DB, viewer viewer, page database.PageRequest, sql string, extraArguments ...any,
) (database.Page[Post], error) {
	cursor, err := decodeCursor(page, firstPageCursor)
	if err != nil {
		return database.Page[Post]{}, err
	}
	var posts []Post
	arguments := append([]any{cursor.CreatedAt, cursor.ID, page.Limit + 1}, extraArguments...)
	if err := viewer.query(tx, sql, arguments...).Scan(&posts).Error; err != nil {
		return database.Page[Post]{}, err
	}
	return database.NewPage(posts, page, func(post Post) timeCursor {
		return timeCursor{CreatedAt: post.CreatedAt, ID: post.ID}
	})
}
