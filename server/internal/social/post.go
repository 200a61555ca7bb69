package social

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/database"
	"stridehold/server/internal/relationship"
)

// PostSubject identifies what a post is about.
type PostSubject struct {
	// IsBadge tells whether ID is a badge award's or a workout's.
	IsBadge bool
	ID      uuid.UUID
}

// Draft is what a post about a subject shows, before or after it is posted.
type Draft struct {
	Workout SharedWorkout `gorm:"embedded"`
	Badge   badge.Badge   `gorm:"embedded"`
	IsMinor bool
	PostID  *uuid.UUID
}

// ListAllowedVisibilities returns the audiences that the draft's author may choose.
func (d Draft) ListAllowedVisibilities() []Visibility {
	if d.IsMinor {
		return []Visibility{VisibilityFriends, VisibilityPrivate}
	}
	return []Visibility{VisibilityFriends, VisibilityPublic, VisibilityPrivate}
}

// GetDraft returns the draft for one of the author's subjects, and its post if there is one.
func (s *Service) GetDraft(ctx context.Context, authorID uuid.UUID, subject PostSubject) (Draft, *Post, error) {
	db, author := s.db.WithContext(ctx), s.newViewer(authorID)
	draft, err := findDraft(db, author, subject)
	if err != nil || draft.PostID == nil {
		return draft, nil, err
	}
	post, err := findPost(db, author, *draft.PostID)
	return draft, &post, err
}

// findDraft treats an invalid workout as missing, since it cannot be posted.
func findDraft(tx *gorm.DB, author viewer, subject PostSubject) (Draft, error) {
	commonColumns := "posts.id AS post_id, " + relationship.IsMinorSQL("users", "$2") + " AS is_minor, "
	if subject.IsBadge {
		return database.TakeRow[Draft](author.query(tx, `
			SELECT `+commonColumns+badge.AwardColumns+`
			FROM badge_awards
			JOIN badges ON badges.code = badge_awards.badge_code
			JOIN users ON users.id = badge_awards.user_id
			LEFT JOIN posts ON posts.badge_award_id = badge_awards.id
			WHERE badge_awards.id = $3 AND users.id = $1`, subject.ID), "badge award")
	}
	return database.TakeRow[Draft](author.query(tx, `
		SELECT `+commonColumns+sharedWorkoutColumns+`
		FROM workouts
		JOIN users ON users.id = workouts.user_id
		LEFT JOIN posts ON posts.workout_id = workouts.id
		WHERE workouts.id = $3 AND users.id = $1 AND workouts.status = 'finished'`, subject.ID), "valid workout")
}

// PostInput is the author's part of a post.
type PostInput struct {
	Subject PostSubject
	Text    string
	// Visibility, when empty, is friends for a new post and unchanged for an existing one.
	Visibility Visibility
}

// SavePost creates the one post about input.Subject, or changes its text and visibility.
func (s *Service) SavePost(ctx context.Context, authorID uuid.UUID, input PostInput) (Post, error) {
	text, err := normalizeText(input.Text, maxPostLength)
	if err != nil {
		return Post{}, err
	}
	db, author := s.db.WithContext(ctx), s.newViewer(authorID)
	draft, err := findDraft(db, author, input.Subject)
	if err != nil {
		return Post{}, err
	}
	visibility := cmp.Or(input.Visibility, VisibilityFriends)
	if !slices.Contains(draft.ListAllowedVisibilities(), visibility) {
		return Post{}, apierror.InvalidField("visibility", "adults_only")
	}

	subjectColumn := "workout_id"
	if input.Subject.IsBadge {
		subjectColumn = "badge_award_id"
	}
	saved, err := database.TakeRow[struct{ ID uuid.UUID }](author.query(db, `
		INSERT INTO posts (user_id, created_at, `+subjectColumn+`, text, visibility)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (`+subjectColumn+`) DO UPDATE SET
			text = excluded.text,
			visibility = CASE WHEN $6 THEN posts.visibility ELSE excluded.visibility END
		RETURNING id`, input.Subject.ID, text, visibility, input.Visibility == ""), "post")
	if err != nil {
		return Post{}, err
	}
	return findPost(db, author, saved.ID)
}

// DeletePost deletes one of the author's posts. Its workout becomes private again.
func (s *Service) DeletePost(ctx context.Context, authorID, postID uuid.UUID) error {
	return checkDeleted(s.db.WithContext(ctx).Exec("DELETE FROM posts WHERE id = $1 AND user_id = $2", postID, authorID), "post")
}

func checkDeleted(result *gorm.DB, resource string) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return apierror.NotFound(resource)
	}
	return result.Error
}
