package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/application"
	"stridehold/server/internal/territory"
	"stridehold/server/internal/track"
	"stridehold/server/internal/workout"
)

const (
	maxInvasionDistanceM = 1500
	invasionSpeedKmh     = 10
	// invasionWaitSec at the start earns the first cell even if the route only touches it.
	invasionWaitSec = 36
	// rivalRestPeriod keeps two invasions by one rival from overlapping, which would merge them.
	rivalRestPeriod = 15 * time.Minute
)

// Invade makes a demo rival run along part of the route that last earned one of victimID's cells,
// and returns the rival's workout. It creates the rival if the database has no demo data.
func Invade(ctx context.Context, app *application.Application, victimID uuid.UUID) (workout.Workout, error) {
	db, now := app.DB.WithContext(ctx), app.Clock.Now()
	route, err := findInvasionRoute(db, victimID, now)
	if err != nil {
		return workout.Workout{}, err
	}
	rivalID, err := findRestedRival(db, victimID, now)
	if err != nil {
		return workout.Workout{}, err
	}

	var lengthM float64
	for index := 1; index < len(route); index++ {
		lengthM += track.GetDistanceM(route[index-1], route[index])
	}
	performed := newRecording(route)
	performed.advance(invasionWaitSec, 0)
	performed.advance(int(min(lengthM, maxInvasionDistanceM)/invasionSpeedKmh*3.6), invasionSpeedKmh)
	return app.Workout.Upload(ctx, rivalID, performed.toUpload(now))
}

// findInvasionRoute returns the victim's route from where it first enters a cell that it still holds.
func findInvasionRoute(db *gorm.DB, victimID uuid.UUID, now time.Time) (track.Route, error) {
	var latest struct {
		Route string
		Cells []int64 `gorm:"serializer:json"`
	}
	err := db.Raw(`
		SELECT route, json_agg(h3_index) AS cells
		FROM cells JOIN workouts ON workouts.id = cells.last_workout_id
		WHERE owner_id = ? AND last_active_at > ?
		GROUP BY workouts.id ORDER BY ended_at DESC LIMIT 1`,
		victimID, now.Add(-territory.Lifetime)).Scan(&latest).Error
	if err != nil {
		return nil, fmt.Errorf("find the victim's route: %w", err)
	}
	route, err := track.DecodeRoute(latest.Route)
	if err != nil {
		return nil, err
	}
	start := slices.IndexFunc(route, func(position track.Coordinate) bool {
		cell, err := h3.NewLatLng(position.Latitude, position.Longitude).Cell(track.CellResolution)
		return err == nil && slices.Contains(latest.Cells, int64(cell))
	})
	if start < 0 || start == len(route)-1 {
		return nil, apierror.Conflict("no_cells_to_invade", "the runner owns no cell; finish a run first")
	}
	return route[start:], nil
}

// findRestedRival prefers the rival login, and skips the victim and the other test logins.
func findRestedRival(db *gorm.DB, victimID uuid.UUID, now time.Time) (uuid.UUID, error) {
	rivalLogin := profiles[slices.IndexFunc(profiles, func(candidate profile) bool { return candidate.email == RivalEmail })]
	for _, candidate := range slices.Concat([]profile{rivalLogin}, profiles) {
		if candidate.hasScenario() {
			continue
		}
		var rival account.User
		if err := db.Limit(1).Find(&rival, "email = ?", candidate.email).Error; err != nil {
			return uuid.Nil, err
		}
		if rival.ID == uuid.Nil {
			created, err := accounttest.CreateUser(db, now, candidate.toOption(now))
			return created.ID, err
		}
		var recentCount int64
		err := db.Table("workouts").Where("user_id = ? AND ended_at > ?", rival.ID, now.Add(-rivalRestPeriod)).Count(&recentCount).Error
		if err != nil || (recentCount == 0 && rival.ID != victimID) {
			return rival.ID, err
		}
	}
	return uuid.Nil, apierror.Conflict("no_rested_rival", "every demo rival has just run; advance the clock by 15 minutes")
}
