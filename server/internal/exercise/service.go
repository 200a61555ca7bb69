// Package exercise serves the catalogue of strength and mobility exercises.
package exercise

import (
	"context"
	"fmt"
	"log/slog"

	"gorm.io/gorm"
)

// Service implements the exercise operations.
type Service struct {
	db  *gorm.DB
	log *slog.Logger
}

// NewService returns a service on db that reports malformed rows to log.
func NewService(db *gorm.DB, log *slog.Logger) *Service {
	return &Service{db: db, log: log}
}

// ListExercises returns the catalogue, ordered by pattern and chain step. An exercise with a
// malformed figure is returned without it, because sessions may already refer to the exercise.
func (s *Service) ListExercises(ctx context.Context) ([]Exercise, error) {
	var exercises []Exercise
	if err := s.db.WithContext(ctx).Order("pattern, chain_step").Find(&exercises).Error; err != nil {
		return nil, fmt.Errorf("list exercises: %w", err)
	}
	for index, exercise := range exercises {
		if exercise.FigureJSON == nil {
			continue
		}
		figure, err := parseFigure(exercise.FigureJSON)
		if err != nil {
			s.log.WarnContext(ctx, "malformed exercise figure", "exercise_id", exercise.ID, "error", err)
		}
		exercises[index].Figure = figure
	}
	return exercises, nil
}
