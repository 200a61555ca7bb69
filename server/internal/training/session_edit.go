package training

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/planner"
)

// moveRangeDays is how far on each side of a session ListMoveOptions looks.
const moveRangeDays = 6

var (
	errSessionNotEditable = apierror.Conflict("session_not_editable", "the session is done or its month has ended")
	errSessionConflict    = apierror.Conflict("session_conflict", "the session no longer fits on its date")
)

// MoveOption is the outcome that a move to Date would have.
type MoveOption struct {
	planner.MoveCheck
	Date time.Time
	// SwapSession is the session that would take the moved session's date, or nil.
	SwapSession *SessionView
}

// ListMoveOptions checks the open days around a session.
func (s *Service) ListMoveOptions(ctx context.Context, userID, sessionID uuid.UUID) ([]MoveOption, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return nil, err
	}
	session, month, err := current.loadEditableSession(sessionID)
	if err != nil {
		return nil, err
	}
	index := findSessionIndex(month.sessions, sessionID)
	firstDate := getLaterDate(month.firstDate, addDays(session.ScheduledDate, -moveRangeDays))
	lastDate := addDays(getLaterDate(month.firstDate, session.ScheduledDate), moveRangeDays)

	var options []MoveOption
	for date := firstDate; !date.After(lastDate) && !date.After(month.lastDate); date = addDays(date, 1) {
		if date.Equal(session.ScheduledDate) {
			continue
		}
		option := MoveOption{MoveCheck: month.checkMove(index, date), Date: date}
		if swapIndex := month.findSwapIndex(index, date); swapIndex >= 0 {
			option.SwapSession = new(current.buildSessionView(month.sessions[swapIndex], nil))
		}
		options = append(options, option)
	}
	return options, nil
}

// MoveSession moves a session to date, or swaps it with the session of that date. A refused move
// changes nothing, and its result has the reason.
func (s *Service) MoveSession(ctx context.Context, userID, sessionID uuid.UUID, date time.Time) (planner.MoveCheck, error) {
	check := planner.MoveCheck{IsAllowed: true}
	_, err := s.updateState(ctx, userID, func(current *state) error {
		session, month, err := current.loadEditableSession(sessionID)
		if err != nil || session.ScheduledDate.Equal(date) {
			return err
		}
		stored := slices.Clone(month.sessions)
		check = month.moveSession(sessionID, date)
		return current.saveSessions(stored, month.sessions)
	})
	return check, err
}

// SkipSession marks a session as skipped. Its work is not rescheduled.
func (s *Service) SkipSession(ctx context.Context, userID, sessionID uuid.UUID) (SessionView, error) {
	return s.setSessionStatus(ctx, userID, sessionID, planner.StatusSkipped)
}

// RestoreSession undoes a skip, unless a session that was moved since then rules it out.
func (s *Service) RestoreSession(ctx context.Context, userID, sessionID uuid.UUID) (SessionView, error) {
	return s.setSessionStatus(ctx, userID, sessionID, planner.StatusPlanned)
}

func (s *Service) setSessionStatus(ctx context.Context, userID, sessionID uuid.UUID, status planner.Status) (SessionView, error) {
	current, err := s.updateState(ctx, userID, func(current *state) error {
		session, month, err := current.loadEditableSession(sessionID)
		if err != nil || session.Status == status {
			return err
		}
		if status == planner.StatusPlanned && !month.canRestore(session) {
			return errSessionConflict
		}
		return current.db.Model(&session).Update("status", status).Error
	})
	if err != nil {
		return SessionView{}, err
	}
	return current.loadSessionDetail(sessionID)
}

func (s *state) loadEditableSession(sessionID uuid.UUID) (Session, *calendar, error) {
	session, err := s.loadSession(sessionID)
	if err != nil {
		return Session{}, nil, err
	}
	if !s.isEditable(session) {
		return Session{}, nil, errSessionNotEditable
	}
	sessions, err := s.loadSessions(addDays(s.plan.StartDate, -daysPerWeek), s.plan.EndDate)
	return session, s.newCalendar(sessions), err
}

func (s *state) isEditable(session Session) bool {
	return s.hasActivePlan() && session.PlanID == s.plan.ID && session.Status != planner.StatusDone
}
