package training

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/database"
	"stridehold/server/internal/planner"
)

// Session is one day of a plan.
type Session struct {
	ID     uuid.UUID
	PlanID uuid.UUID
	UserID uuid.UUID
	// OriginalDate is the planner's date. ScheduledDate differs after a move.
	OriginalDate   time.Time
	ScheduledDate  time.Time
	Type           planner.SessionType
	Format         planner.Format
	Phase          planner.Phase
	IsRecoveryWeek bool
	IsOptional     bool
	RunWalkStage   int
	Blocks         []planner.Block `gorm:"serializer:json"`
	LessonTopic    planner.LessonTopic
	Reasons        []planner.Reason `gorm:"serializer:json"`
	Status         planner.Status
	// MasKmh sets the paces. It is 0 without a test.
	MasKmh float64
}

func newSessions(plan Plan, month planner.Month, masKmh float64) []Session {
	sessions := make([]Session, len(month.Sessions))
	for index, generated := range month.Sessions {
		sessions[index] = newSession(plan, generated, masKmh)
	}
	return sessions
}

// newSession derives the id from the plan and the date, so that a session keeps its id through a
// rebuild and a workout that was recorded offline still finds it.
func newSession(plan Plan, generated planner.Session, masKmh float64) Session {
	return Session{
		ID:             uuid.NewSHA1(plan.ID, []byte(generated.Date.Format(time.DateOnly))),
		PlanID:         plan.ID,
		UserID:         plan.UserID,
		OriginalDate:   generated.Date,
		ScheduledDate:  generated.Date,
		Type:           generated.Type,
		Format:         generated.Format,
		Phase:          generated.Phase,
		IsRecoveryWeek: generated.IsRecoveryWeek,
		IsOptional:     generated.IsOptional,
		RunWalkStage:   generated.RunWalkStage,
		Blocks:         generated.Blocks,
		LessonTopic:    generated.LessonTopic,
		Reasons:        generated.Reasons,
		Status:         planner.StatusPlanned,
		MasKmh:         masKmh,
	}
}

// GetDurationSec returns the planned duration of all blocks.
func (s Session) GetDurationSec() int {
	return planner.SumDurationSec(s.Blocks)
}

// GetRunSec returns the planned duration of the run blocks.
func (s Session) GetRunSec() int {
	return planner.SumRunSec(s.Blocks)
}

// EstimateDistanceM returns the distance that the session covers at its paces.
func (s Session) EstimateDistanceM() int {
	return planner.EstimateDistanceM(s.Blocks, s.MasKmh)
}

// IsMoved reports whether the session is on another day than the planner chose.
func (s Session) IsMoved() bool {
	return !s.ScheduledDate.Equal(s.OriginalDate)
}

// IsCompletedBy reports whether a workout of durationSec, runSec of it in run blocks, completes
// the session. The run alone counts too, because a watch records no strength or mobility blocks.
// Only a saved test completes a test session.
func (s Session) IsCompletedBy(durationSec, runSec int) bool {
	if s.Status == planner.StatusDone || s.Type == planner.TypeTest {
		return false
	}
	return planner.IsSessionDone(s.GetDurationSec(), durationSec) ||
		(s.GetRunSec() > 0 && planner.IsSessionDone(s.GetRunSec(), runSec))
}

// isUpcoming reports whether the session is required and planned for today or later.
func (s Session) isUpcoming(today time.Time) bool {
	return s.Status == planner.StatusPlanned && !s.IsOptional && !s.ScheduledDate.Before(today)
}

// toRecord returns the planner's view. A session that was planned before firstOpenDate is skipped.
func (s Session) toRecord(firstOpenDate time.Time) planner.Record {
	status := s.Status
	if status == planner.StatusPlanned && s.ScheduledDate.Before(firstOpenDate) {
		status = planner.StatusSkipped
	}
	return planner.NewRecord(planner.Session{
		Date:         s.ScheduledDate,
		Type:         s.Type,
		Format:       s.Format,
		IsOptional:   s.IsOptional,
		RunWalkStage: s.RunWalkStage,
		Blocks:       s.Blocks,
	}, status)
}

// FindSession returns one of the user's sessions, or nil.
func FindSession(tx *gorm.DB, userID, sessionID uuid.UUID) (*Session, error) {
	return database.FindRow[Session](tx.Where("id = ? AND user_id = ?", sessionID, userID))
}

// FindPlannedRun returns the run that is planned on date, or nil.
func FindPlannedRun(tx *gorm.DB, userID uuid.UUID, date time.Time) (*Session, error) {
	return database.FindRow[Session](queryPlannedRuns(tx, userID).Where("scheduled_date = ?", date))
}

// FindNextRun returns the first required run that is planned from today on, or nil.
func FindNextRun(tx *gorm.DB, userID uuid.UUID, today time.Time) (*Session, error) {
	return database.FindRow[Session](queryPlannedRuns(tx, userID).Where("scheduled_date >= ? AND NOT is_optional", today))
}

// queryPlannedRuns leaves out tests, which only a saved test completes.
func queryPlannedRuns(tx *gorm.DB, userID uuid.UUID) *gorm.DB {
	otherTypes := []planner.SessionType{planner.TypeStrength, planner.TypeMobility, planner.TypeTest}
	return tx.Where("user_id = ? AND status = ? AND type NOT IN ?", userID, planner.StatusPlanned, otherTypes).
		Order("scheduled_date")
}

// loadSessions returns the user's sessions from firstDate to lastDate, in date order.
func (s *state) loadSessions(firstDate, lastDate time.Time) ([]Session, error) {
	var sessions []Session
	err := s.queryOwnRows().Where("scheduled_date BETWEEN ? AND ?", firstDate, lastDate).
		Order("scheduled_date, original_date").Find(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("load sessions: %w", err)
	}
	return sessions, nil
}

// SessionCounts counts the required sessions of a period.
type SessionCounts struct {
	DoneCount    int
	PlannedCount int
}

func (c *SessionCounts) addSession(session Session) {
	if session.IsOptional {
		return
	}
	c.PlannedCount++
	if session.Status == planner.StatusDone {
		c.DoneCount++
	}
}

func countSessions(sessions []Session) SessionCounts {
	var counts SessionCounts
	for _, session := range sessions {
		counts.addSession(session)
	}
	return counts
}
