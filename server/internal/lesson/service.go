// Package lesson serves technique lessons and records their completion.
package lesson

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/database"
	"stridehold/server/internal/xp"
)

// Service implements the lesson operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	log   *slog.Logger
}

// Completion is the outcome of marking a lesson done. XPEarned is 0 for a repeat.
type Completion struct {
	CompletedAt time.Time
	XPEarned    int
}

// NewService returns a service on db that reports malformed rows to log.
func NewService(db *gorm.DB, clock clock.Clock, log *slog.Logger) *Service {
	return &Service{db: db, clock: clock, log: log}
}

// ListLessons returns the published lessons in reading order.
func (s *Service) ListLessons(ctx context.Context, userID uuid.UUID) ([]Lesson, error) {
	var lessons []Lesson
	if err := selectPublished(s.db.WithContext(ctx), userID).Order("position, id").Find(&lessons).Error; err != nil {
		return nil, fmt.Errorf("list lessons: %w", err)
	}
	for index := range lessons {
		if err := lessons[index].removeMalformedMedia(); err != nil {
			s.log.WarnContext(ctx, "malformed lesson media", "lesson_id", lessons[index].ID, "error", err)
		}
	}
	return lessons, nil
}

// CompleteLesson marks a published lesson done and awards its XP, once for each user.
func (s *Service) CompleteLesson(ctx context.Context, userID uuid.UUID, lessonID string) (Completion, error) {
	now := s.clock.Now()
	var completion Completion
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.FindUser(account.ForUpdate(tx), userID)
		if err != nil {
			return err
		}
		lesson, err := findPublished(tx, userID, lessonID)
		if err != nil {
			return err
		}
		if lesson.CompletedAt != nil {
			completion.CompletedAt = *lesson.CompletedAt
			return nil
		}
		completion, err = recordCompletion(tx, user, lesson, now)
		return err
	})
	return completion, err
}

func selectPublished(tx *gorm.DB, userID uuid.UUID) *gorm.DB {
	return tx.Select("lessons.*, completed_at").
		Joins("LEFT JOIN lesson_completions ON lesson_id = lessons.id AND user_id = ?", userID).
		Where("is_published")
}

func findPublished(tx *gorm.DB, userID uuid.UUID, lessonID string) (Lesson, error) {
	return database.TakeRow[Lesson](selectPublished(tx, userID).Where("id = ?", lessonID), "lesson")
}

func recordCompletion(tx *gorm.DB, user account.User, lesson Lesson, now time.Time) (Completion, error) {
	err := tx.Exec("INSERT INTO lesson_completions (user_id, lesson_id, completed_at) VALUES (?, ?, ?)",
		user.ID, lesson.ID, now).Error
	if err != nil {
		return Completion{}, fmt.Errorf("record completion of lesson %s: %w", lesson.ID, err)
	}
	xpEarned, err := xp.Award(tx, xp.Entry{
		UserID:    user.ID,
		Source:    xp.SourceLesson,
		SourceID:  lesson.ID,
		Amount:    lesson.XP,
		AwardedAt: now,
	})
	if err != nil {
		return Completion{}, err
	}
	if err := badge.RecordActivity(tx, user, now, badge.Activity{LessonCount: 1}); err != nil {
		return Completion{}, err
	}
	return Completion{CompletedAt: now, XPEarned: xpEarned}, nil
}
