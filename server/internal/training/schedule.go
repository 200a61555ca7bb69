package training

import (
	"fmt"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/planner"
)

// ApplyProfileChange rebuilds the future sessions when a change affects planning. It is account's
// AfterProfileChange hook.
func ApplyProfileChange(tx *gorm.DB, previous, changed account.User, now time.Time) error {
	if previous.OnboardedAt == nil {
		return nil
	}
	previousRunner, runner := convertUser(previous, now), convertUser(changed, now)
	if reflect.DeepEqual(previousRunner, runner) {
		return nil
	}
	current, err := loadCurrentState(tx, changed, now)
	if err != nil || !current.hasActivePlan() {
		return err
	}
	// Month 1 rests on the reported running alone; later months rest on what the runner did.
	hasNewBaseline := previousRunner.ReportedWeeklyRunSec != runner.ReportedWeeklyRunSec ||
		previousRunner.ReportedLongestRunSec != runner.ReportedLongestRunSec
	if hasNewBaseline && current.plan.MonthIndex == 1 {
		current.plan.WeeklyRunSec = planner.CalculateFirstVolume(current.buildRunner())
	}
	return current.adaptSchedule()
}

// refreshSchedule generates the rest of the month from the latest history. It keeps skips, valid
// moves, and the sessions that the runner postponed from past days.
func (s *state) refreshSchedule() error {
	return s.rebuildSchedule(func(session Session, firstDate time.Time) bool {
		return !session.OriginalDate.Before(firstDate)
	})
}

// adaptSchedule is refreshSchedule after a change in the runner's health, profile or paces. No
// session from today on survives it unchanged, so postponed sessions are dropped.
func (s *state) adaptSchedule() error {
	if !s.hasActivePlan() {
		return nil
	}
	return s.rebuildSchedule(func(Session, time.Time) bool { return true })
}

// rebuildSchedule replaces the open sessions for which isObsolete is true with the planner's
// sessions from firstDate on.
func (s *state) rebuildSchedule(isObsolete func(session Session, firstDate time.Time) bool) error {
	stored, err := s.loadSessions(addDays(s.plan.StartDate, -daysPerWeek), s.plan.EndDate)
	if err != nil {
		return err
	}
	firstDate, err := s.findFirstOpenDate(stored)
	if err != nil {
		return err
	}
	generated, err := s.generateMonth(firstDate)
	if err != nil {
		return err
	}

	var kept, open []Session
	for _, session := range stored {
		if session.Status == planner.StatusDone || session.ScheduledDate.Before(s.today) {
			kept = append(kept, session)
			continue
		}
		open = append(open, session)
		if !isObsolete(session, firstDate) {
			// restoreEdits postpones it again, if that is still allowed.
			session.ScheduledDate = session.OriginalDate
			kept = append(kept, session)
		}
	}
	// A session that was brought forward into the past is not scheduled a second time.
	generated = slices.DeleteFunc(generated, func(session Session) bool { return containsSession(kept, session.ID) })

	rebuilt := s.newCalendar(slices.Concat(kept, generated))
	rebuilt.restoreEdits(open)
	return s.saveSessions(stored, rebuilt.sessions)
}

// findFirstOpenDate returns the first day that can take a new session. A day on which the runner
// has run or taken a test gets no further session.
func (s *state) findFirstOpenDate(sessions []Session) (time.Time, error) {
	if s.today.Before(s.plan.StartDate) || s.today.After(s.plan.EndDate) {
		return s.plan.StartDate, nil
	}
	workouts, err := s.loadWorkouts(s.today, s.today)
	if err != nil {
		return time.Time{}, err
	}
	hasRun := slices.ContainsFunc(workouts, func(workout workoutRow) bool { return workout.RunDurationSec > 0 })
	hasDoneSession := slices.ContainsFunc(sessions, func(session Session) bool {
		return session.Status == planner.StatusDone && session.ScheduledDate.Equal(s.today)
	})
	if hasRun || hasDoneSession || (s.test != nil && s.test.LocalDate.Equal(s.today)) {
		return addDays(s.today, 1), nil
	}
	return s.today, nil
}

// generateMonth runs the planner from firstDate, saves the plan and returns its unsaved sessions.
func (s *state) generateMonth(firstDate time.Time) ([]Session, error) {
	input, err := s.loadMonthInput(*s.plan, firstDate)
	if err != nil {
		return nil, err
	}
	month, err := planner.GenerateMonth(input)
	if err != nil {
		return nil, fmt.Errorf("generate month %d: %w", s.plan.MonthIndex, err)
	}

	masKmh := s.getMasKmh()
	s.plan.Goal, s.plan.Level = input.Runner.ResolveGoal(), input.Runner.ResolveGoal().Level()
	s.plan.GeneratedOn = s.today
	// A current pause may end early, so the restart that its planned length implies is not stored.
	if s.getCurrentPause() == nil {
		s.plan.WeeklyRunSec = month.WeeklyRunSec
	}
	s.plan.Reasons = append([]planner.Reason{}, month.Reasons...)
	s.plan.BasedOnTestID = nil
	if masKmh > 0 {
		s.plan.BasedOnTestID = &s.test.ID
	}
	if err := s.db.Save(s.plan).Error; err != nil {
		return nil, fmt.Errorf("save plan: %w", err)
	}
	return newSessions(*s.plan, month, masKmh), nil
}

// saveSessions writes the difference between the stored sessions and the updated ones.
func (s *state) saveSessions(stored, updated []Session) error {
	var removedIDs []uuid.UUID
	for _, session := range stored {
		if !containsSession(updated, session.ID) {
			removedIDs = append(removedIDs, session.ID)
		}
	}
	if len(removedIDs) > 0 {
		if err := s.db.Delete(&Session{}, removedIDs).Error; err != nil {
			return fmt.Errorf("delete sessions: %w", err)
		}
	}
	changed := slices.DeleteFunc(slices.Clone(updated), func(session Session) bool {
		index := findSessionIndex(stored, session.ID)
		return index >= 0 && reflect.DeepEqual(stored[index], session)
	})
	return upsertRows(s.db, changed)
}

func findSessionIndex(sessions []Session, id uuid.UUID) int {
	return slices.IndexFunc(sessions, func(session Session) bool { return session.ID == id })
}

func containsSession(sessions []Session, id uuid.UUID) bool {
	return findSessionIndex(sessions, id) >= 0
}
