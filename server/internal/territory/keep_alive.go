package territory

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/training"
)

// maxCandidateWorkouts keeps the ranking's cost independent of the length of a user's history.
const maxCandidateWorkouts = 60

// KeepAlive answers which run or walk saves a user's cells.
type KeepAlive struct {
	Suggestion
	// AtRiskTargets holds every at-risk cell, earliest expiry first.
	AtRiskTargets []Target
	LostCount     int
}

// GetKeepAlive ranks userID's past routes for the session sessionID, or for the next planned run
// when sessionID is nil. After reported chest pain or fainting it suggests nothing, not even a walk.
func (s *Service) GetKeepAlive(ctx context.Context, userID uuid.UUID, sessionID *uuid.UUID) (KeepAlive, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	user, err := account.FindUser(db, userID)
	if err != nil {
		return KeepAlive{}, err
	}
	session, err := findPlannedRun(db, user, sessionID, now)
	if err != nil {
		return KeepAlive{}, err
	}
	targets, err := listTargets(db, user, now)
	if err != nil || len(targets) == 0 {
		return KeepAlive{Suggestion: Suggestion{Kind: SuggestionNone}}, err
	}
	if hasSymptoms, err := training.HasSymptomsPause(db, userID); err != nil || hasSymptoms {
		return KeepAlive{Suggestion: Suggestion{Kind: SuggestionNone}}, err
	}
	routes, err := listPastRoutes(db, userID)
	if err != nil {
		return KeepAlive{}, err
	}

	atRiskCount := countAtRisk(targets)
	keepAlive := KeepAlive{AtRiskTargets: targets[:atRiskCount], LostCount: len(targets) - atRiskCount}
	if session == nil {
		allowsRun, err := training.AllowsUnplannedRun(db, user, now)
		if err != nil {
			return KeepAlive{}, err
		}
		if allowsRun {
			keepAlive.Suggestion = suggestFreeRun(targets, routes)
		}
	}
	if keepAlive.Route == nil {
		if keepAlive.Suggestion, err = chooseSuggestion(targets, routes, session); err != nil || keepAlive.Route == nil {
			return keepAlive, err
		}
	}
	err = db.Raw("SELECT route FROM workouts WHERE id = ?", keepAlive.Route.ID).Scan(&keepAlive.Route.Route).Error
	return keepAlive, err
}

// findPlannedRun returns nil when there is no run to do, as during a pause of the plan.
func findPlannedRun(db *gorm.DB, user account.User, sessionID *uuid.UUID, now time.Time) (*PlannedRun, error) {
	var session *training.Session
	var err error
	if sessionID == nil {
		session, err = training.FindNextRun(db, user.ID, user.ToLocalDate(now))
	} else if session, err = training.FindSession(db, user.ID, *sessionID); err == nil && session == nil {
		err = apierror.NotFound("session")
	}
	if err != nil || session == nil || session.Status != planner.StatusPlanned {
		return nil, err
	}
	return &PlannedRun{ID: session.ID, ScheduledDate: session.ScheduledDate, DistanceM: session.EstimateDistanceM()}, nil
}

// listTargets returns the at-risk cells, earliest expiry first, and then the recent losses.
func listTargets(db *gorm.DB, user account.User, now time.Time) ([]Target, error) {
	atRiskCells, err := listOwnCells(db, user.ID, getExpiryCutoff(now), getAtRiskCutoff(now))
	if err != nil {
		return nil, err
	}
	losses, err := listRecentLosses(db, user, now)
	if err != nil {
		return nil, err
	}
	var targets []Target
	for _, cell := range atRiskCells {
		targets = append(targets, Target{H3Index: cell.H3Index, Expiry: new(getExpiry(cell, user, now))})
	}
	for _, loss := range losses {
		targets = append(targets, Target{H3Index: loss.H3Index})
	}
	return targets, nil
}

// listPastRoutes returns the recent workouts that earned cells, newest first.
func listPastRoutes(db *gorm.DB, userID uuid.UUID) ([]PastRoute, error) {
	var routes []PastRoute
	err := db.Raw(`
		SELECT id, local_date, distance_m, jsonb_path_query_array(cells, '$[*].h3Index') AS cells FROM (
			SELECT id, local_date, distance_m, cells, started_at FROM workouts WHERE user_id = $1 ORDER BY started_at DESC LIMIT $2
		) AS recent
		WHERE cells <> '[]' ORDER BY started_at DESC`,
		userID, maxCandidateWorkouts).Scan(&routes).Error
	if err != nil {
		return nil, fmt.Errorf("list past routes: %w", err)
	}
	return routes, nil
}
