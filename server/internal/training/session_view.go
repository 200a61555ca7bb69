package training

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/lesson"
	"stridehold/server/internal/planner"
)

// SessionView is a session with the targets that derive from its MAS. Only GetSession fills
// WorkoutID, Lesson, RaceSplits and the last results of the exercises.
type SessionView struct {
	Session
	IsMissed   bool
	IsEditable bool
	Timeline   []BlockView
	WorkoutID  *uuid.UUID
	Lesson     *LessonLink
	RaceSplits []planner.Split
}

// BlockView is a block with its targets.
type BlockView struct {
	planner.Block
	// Paces is nil for a block that goes by feel.
	Paces *planner.PaceRange
	// MinHr and MaxHr are 0 without heart-rate guidance.
	MinHr, MaxHr  int
	Prescriptions []Prescription
}

// LessonLink is the lesson of a session.
type LessonLink struct {
	lesson.Link
	IsDone bool
}

// GetSession returns one of the user's sessions in full.
func (s *Service) GetSession(ctx context.Context, userID, sessionID uuid.UUID) (SessionView, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return SessionView{}, err
	}
	return current.loadSessionDetail(sessionID)
}

func (s *state) loadSession(sessionID uuid.UUID) (Session, error) {
	session, err := FindSession(s.db, s.user.ID, sessionID)
	if err != nil {
		return Session{}, err
	}
	if session == nil {
		return Session{}, apierror.NotFound("session")
	}
	return *session, nil
}

func (s *state) loadSessionDetail(sessionID uuid.UUID) (SessionView, error) {
	session, err := s.loadSession(sessionID)
	if err != nil {
		return SessionView{}, err
	}
	lastResults, err := s.loadLastResults()
	if err != nil {
		return SessionView{}, err
	}
	view := s.buildSessionView(session, lastResults)
	if view.Lesson, err = s.findLessonLink(session.LessonTopic); err != nil {
		return SessionView{}, err
	}
	if session.Status == planner.StatusDone {
		workout, err := database.FindRow[workoutRow](s.queryOwnRows().Table("workouts").Select("id").
			Where("session_id = ? AND is_session_completed", sessionID))
		if err != nil {
			return SessionView{}, fmt.Errorf("find the session's workout: %w", err)
		}
		if workout != nil {
			view.WorkoutID = &workout.ID
		}
	}
	if session.Type == planner.TypeRace {
		view.RaceSplits = s.calculateRaceSplits(session)
	}
	return view, nil
}

func (s *state) findLessonLink(topic planner.LessonTopic) (*LessonLink, error) {
	linksByTopic, err := lesson.LoadLinksByTopic(s.db)
	link, hasLesson := linksByTopic[string(topic)]
	if err != nil || !hasLesson {
		return nil, err
	}
	var completionCount int64
	err = s.queryOwnRows().Table("lesson_completions").Where("lesson_id = ?", link.ID).Count(&completionCount).Error
	return &LessonLink{Link: link, IsDone: completionCount > 0}, err
}

// calculateRaceSplits paces the race for the predicted time, never for the target time.
func (s *state) calculateRaceSplits(session Session) []planner.Split {
	distance := s.buildRunner().ResolveDistance()
	if session.MasKmh == 0 {
		return nil
	}
	spacing := planner.KilometerSpacing
	if s.user.Units == "imperial" {
		spacing = planner.MileSpacing
	}
	for _, prediction := range planner.PredictRaces(session.MasKmh, s.plan.WeeklyRunSec) {
		if prediction.Distance == distance {
			return planner.CalculateRaceSplits(distance, prediction.TimeSec, spacing)
		}
	}
	return nil
}

func (s *state) buildSessionViews(sessions []Session) []SessionView {
	views := make([]SessionView, len(sessions))
	for index, session := range sessions {
		views[index] = s.buildSessionView(session, nil)
	}
	return views
}

func (s *state) buildSessionView(session Session, lastResults resultsByExercise) SessionView {
	return SessionView{
		Session:    session,
		IsMissed:   session.Status == planner.StatusPlanned && session.ScheduledDate.Before(s.today),
		IsEditable: s.isEditable(session),
		Timeline:   s.buildTimeline(session.Blocks, session.MasKmh, lastResults),
	}
}

func (s *state) buildTimeline(blocks []planner.Block, masKmh float64, lastResults resultsByExercise) []BlockView {
	zones := s.calculateZones(masKmh)
	timeline := make([]BlockView, len(blocks))
	for index, block := range blocks {
		view := BlockView{Block: block, Prescriptions: buildPrescriptions(block.Exercises, lastResults)}
		if paces, hasPaces := planner.CalculateBlockPaces(block, masKmh); hasPaces {
			view.Paces = &paces
		}
		for _, zone := range zones {
			if zone.Effort == block.Effort {
				view.MinHr, view.MaxHr = zone.MinHr, zone.MaxHr
			}
		}
		timeline[index] = view
	}
	return timeline
}

// calculateZones returns the user's zones at masKmh, or none for a masKmh of 0.
func (s *state) calculateZones(masKmh float64) []planner.Zone {
	if masKmh == 0 {
		return nil
	}
	runner := s.buildRunner()
	runner.MasKmh = masKmh
	return planner.CalculateZones(runner)
}
