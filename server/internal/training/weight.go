package training

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/database"
)

const (
	weightLogDays   = 365
	energyWeekCount = 8
)

// WeightEntry is the weight of one date.
type WeightEntry struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	LocalDate time.Time `gorm:"primaryKey"`
	WeightKg  float64
	TrendKg   float64 `gorm:"-"`
}

// EnergyWeek is the energy of one calendar week's workouts.
type EnergyWeek struct {
	StartDate time.Time
	Calories  int
}

// WeightLog is a year of weights beside the energy spent in training.
type WeightLog struct {
	Today time.Time
	// Entries and EnergyWeeks are oldest first.
	Entries     []WeightEntry
	EnergyWeeks []EnergyWeek
	// WeeklyChangeKg is nil until the recent entries span a week.
	WeeklyChangeKg          *float64
	AllowsWeightLossWording bool
}

// GetWeightLog returns the user's weight log.
func (s *Service) GetWeightLog(ctx context.Context, userID uuid.UUID) (WeightLog, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return WeightLog{}, err
	}
	return current.loadWeightLog()
}

// SaveWeight stores the weight of a date within the last year.
func (s *Service) SaveWeight(ctx context.Context, userID uuid.UUID, date time.Time, weightKg float64) (WeightLog, error) {
	return s.updateWeightLog(ctx, userID, func(current *state) error {
		if date.After(current.today) || clock.CountDays(date, current.today) > weightLogDays {
			return apierror.InvalidField("date", "out_of_range")
		}
		return upsertRows(current.db, []WeightEntry{{UserID: userID, LocalDate: date, WeightKg: weightKg}})
	})
}

// DeleteWeight deletes the weight of a date, if there is one.
func (s *Service) DeleteWeight(ctx context.Context, userID uuid.UUID, date time.Time) (WeightLog, error) {
	return s.updateWeightLog(ctx, userID, func(current *state) error {
		return current.queryOwnRows().Where("local_date = ?", date).Delete(&WeightEntry{}).Error
	})
}

// updateWeightLog runs update and copies the latest entry to the profile.
func (s *Service) updateWeightLog(ctx context.Context, userID uuid.UUID, update func(*state) error) (WeightLog, error) {
	current, err := s.updateState(ctx, userID, func(current *state) error {
		if err := update(current); err != nil {
			return err
		}
		latest, err := database.FindRow[WeightEntry](current.queryOwnRows().Order("local_date DESC"))
		if latest == nil {
			return err
		}
		current.user.WeightKg = latest.WeightKg
		return account.SetWeight(current.db, userID, latest.WeightKg)
	})
	if err != nil {
		return WeightLog{}, err
	}
	return current.loadWeightLog()
}

func (s *state) loadWeightLog() (WeightLog, error) {
	var entries []WeightEntry
	err := s.queryOwnRows().Where("local_date >= ?", addDays(s.today, -weightLogDays)).Order("local_date").Find(&entries).Error
	if err != nil {
		return WeightLog{}, fmt.Errorf("load weights: %w", err)
	}
	setTrend(entries)
	energyWeeks, err := s.loadEnergyWeeks()
	return WeightLog{
		Today:                   s.today,
		Entries:                 entries,
		EnergyWeeks:             energyWeeks,
		WeeklyChangeKg:          calculateWeeklyChangeKg(entries, s.today),
		AllowsWeightLossWording: s.buildRunner().AllowsWeightLossWording(),
	}, err
}

func (s *state) loadEnergyWeeks() ([]EnergyWeek, error) {
	firstDate := addDays(clock.GetWeekStart(s.today), -(energyWeekCount-1)*daysPerWeek)
	workouts, err := s.loadWorkouts(firstDate, s.today)
	if err != nil {
		return nil, err
	}
	weeks := make([]EnergyWeek, energyWeekCount)
	for index := range weeks {
		weeks[index].StartDate = addDays(firstDate, index*daysPerWeek)
	}
	for _, workout := range workouts {
		weeks[clock.CountDays(firstDate, workout.LocalDate)/daysPerWeek].Calories += workout.Calories
	}
	return weeks, nil
}
