package training

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/database"
	"stridehold/server/internal/planner"
)

// HomeState selects what the home screen offers.
type HomeState string

// The states.
const (
	HomeNoPlan HomeState = "noPlan"
	HomeActive HomeState = "active"
	HomePaused HomeState = "paused"
	HomeLocked HomeState = "locked"
)

// Home is the current week and everything that needs the runner's attention.
type Home struct {
	Today       time.Time
	State       HomeState
	XP          int
	StreakWeeks int
	MasKmh      float64
	Plan        *Plan
	Week        Week
	NextSession *SessionView
	Pause       *Pause
	LockedMonth *MonthOutline
	Prompts     []Prompt
}

// Week is a calendar week, which may span two months.
type Week struct {
	SessionCounts
	StartDate time.Time
	Sessions  []SessionView
}

// GetHome returns the home screen's data with a number of queries that does not grow with the history.
func (s *Service) GetHome(ctx context.Context, userID uuid.UUID) (Home, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return Home{}, err
	}
	home := Home{
		Today:  current.today,
		State:  current.getHomeState(),
		XP:     current.user.XP,
		MasKmh: current.getMasKmh(),
		Plan:   current.plan,
		Pause:  current.getCurrentPause(),
	}
	if home.Week, home.NextSession, err = current.loadWeek(); err != nil {
		return Home{}, err
	}
	if home.StreakWeeks, err = current.loadStreakWeeks(); err != nil {
		return Home{}, err
	}
	if home.Prompts, err = current.loadPrompts(home.NextSession); err != nil {
		return Home{}, err
	}
	if home.State == HomeLocked {
		outline, err := current.outlineNextMonth()
		if err != nil {
			return Home{}, err
		}
		home.LockedMonth = &outline
	}
	return home, nil
}

func (s *state) getHomeState() HomeState {
	switch {
	case s.getCurrentPause() != nil:
		return HomePaused
	case s.plan == nil:
		return HomeNoPlan
	case s.isLocked():
		return HomeLocked
	default:
		return HomeActive
	}
}

// loadWeek returns the current week and the next session, which may lie beyond it.
func (s *state) loadWeek() (Week, *SessionView, error) {
	startDate := clock.GetWeekStart(s.today)
	endDate := addDays(startDate, daysPerWeek-1)
	sessions, err := s.loadSessions(startDate, endDate)
	if err != nil {
		return Week{}, nil, err
	}
	week := Week{SessionCounts: countSessions(sessions), StartDate: startDate, Sessions: s.buildSessionViews(sessions)}
	if index := slices.IndexFunc(sessions, func(session Session) bool { return session.isUpcoming(s.today) }); index >= 0 {
		return week, &week.Sessions[index], nil
	}

	next, err := database.FindRow[Session](s.queryOwnRows().
		Where("scheduled_date > ? AND status = ? AND NOT is_optional", endDate, planner.StatusPlanned).Order("scheduled_date"))
	if next == nil {
		return week, nil, err
	}
	return week, new(s.buildSessionView(*next, nil)), nil
}
