package workout

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/database"
)

type sortKey struct {
	StartedAt time.Time
	ID        uuid.UUID
}

// Get returns one of userID's workouts.
func (s *Service) Get(ctx context.Context, userID, workoutID uuid.UUID) (Workout, error) {
	return findWorkout(s.db.WithContext(ctx), userID, workoutID)
}

// List returns one page of userID's workouts, newest first, without their cells and breakdown.
func (s *Service) List(ctx context.Context, userID uuid.UUID, request database.PageRequest) (database.Page[Workout], error) {
	after, err := database.DecodeCursor[sortKey](request)
	if err != nil {
		return database.Page[Workout]{}, err
	}
	query := s.db.WithContext(ctx).Omit("breakdown", "cells", "shared_cells", "shared_route").Where("user_id = ?", userID)
	if after != nil {
		query = query.Where("(started_at, id) < (?, ?)", after.StartedAt, after.ID)
	}
	var workouts []Workout
	if err := query.Order("started_at DESC, id DESC").Limit(request.Limit + 1).Find(&workouts).Error; err != nil {
		return database.Page[Workout]{}, fmt.Errorf("list workouts: %w", err)
	}
	return database.NewPage(workouts, request, func(workout Workout) sortKey { return sortKey{workout.StartedAt, workout.ID} })
}

func findWorkout(tx *gorm.DB, userID, workoutID uuid.UUID) (Workout, error) {
	return database.TakeRow[Workout](tx.Where("id = ? AND user_id = ?", workoutID, userID), "workout")
}
