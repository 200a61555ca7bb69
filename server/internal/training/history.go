package training

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/exercise"
	"stridehold/server/internal/planner"
)

// feedbackWindowDays covers the time for which the planner acts on a rating or on pain.
const feedbackWindowDays = 21

// workoutRow is the part of a workout that planning reads. Package workout writes the table.
type workoutRow struct {
	ID                 uuid.UUID
	SessionID          uuid.UUID
	IsSessionCompleted bool
	LocalDate          time.Time
	RunDurationSec     int
	DistanceM          int
	StrengthSetCount   int
	Calories           int
	Effort             planner.Rating
	PainArea           planner.Area
}

// loadWorkouts returns the user's valid workouts from firstDate to lastDate, oldest first.
func (s *state) loadWorkouts(firstDate, lastDate time.Time) ([]workoutRow, error) {
	var workouts []workoutRow
	err := s.queryOwnRows().Table("workouts").
		Select(`id, session_id, is_session_completed, local_date, run_duration_sec, distance_m,
			strength_set_count, calories, effort, pain_area`).
		Where("status = 'finished' AND local_date BETWEEN ? AND ?", firstDate, lastDate).
		Order("started_at").Scan(&workouts).Error
	if err != nil {
		return nil, fmt.Errorf("load workouts: %w", err)
	}
	return workouts, nil
}

// loadMonthInput returns the input that generates plan from firstDate on.
func (s *state) loadMonthInput(plan Plan, firstDate time.Time) (planner.MonthInput, error) {
	history, err := s.loadHistory(addDays(plan.StartDate, -planner.HistoryDays), firstDate)
	if err != nil {
		return planner.MonthInput{}, err
	}
	exercises, err := exercise.LoadPlannerCatalogue(s.db)
	if err != nil {
		return planner.MonthInput{}, err
	}
	progress, err := s.loadChainProgress()
	if err != nil {
		return planner.MonthInput{}, err
	}
	return planner.MonthInput{
		Runner:        s.buildRunner(),
		Exercises:     exercises,
		ChainProgress: progress,
		AnchorDate:    plan.AnchorDate,
		StartDate:     plan.StartDate,
		MonthIndex:    plan.MonthIndex,
		WeeklyRunSec:  plan.WeeklyRunSec,
		FirstDate:     firstDate,
		History:       history,
		Pauses:        s.convertPauses(),
		RetestDueDate: postponeDeclinedRetest(s.getRetestDueDate(), history),
	}, nil
}

// postponeDeclinedRetest waits a full interval after a test session that was missed or skipped.
// Otherwise every quality session of a runner who does not retest would become a test.
func postponeDeclinedRetest(dueDate time.Time, history []planner.Record) time.Time {
	for _, record := range history {
		if record.Type == planner.TypeTest && !dueDate.IsZero() && !record.Date.Before(dueDate) {
			dueDate = addDays(record.Date, planner.RetestIntervalDays)
		}
	}
	return dueDate
}

// loadHistory merges sessions, other workouts, tests and check-ins from startDate until the day
// before firstOpenDate, oldest first.
func (s *state) loadHistory(startDate, firstOpenDate time.Time) ([]planner.Record, error) {
	lastDate := addDays(firstOpenDate, -1)
	sessions, err := s.loadSessions(startDate, lastDate)
	if err != nil {
		return nil, err
	}
	workouts, err := s.loadWorkouts(startDate, lastDate)
	if err != nil {
		return nil, err
	}
	var checkIns []CheckIn
	if err := s.queryOwnRows().Where("local_date BETWEEN ? AND ?", startDate, firstOpenDate).Find(&checkIns).Error; err != nil {
		return nil, fmt.Errorf("load check-ins: %w", err)
	}

	records := mergeWorkouts(sessions, workouts, firstOpenDate)
	for _, checkIn := range checkIns {
		records = append(records, checkIn.toRecord())
	}
	if s.test != nil && !s.test.LocalDate.Before(startDate) && !s.test.LocalDate.After(lastDate) {
		records = appendTestRecord(records, *s.test)
	}
	slices.SortStableFunc(records, func(first, second planner.Record) int { return first.Date.Compare(second.Date) })
	return records, nil
}

// loadPerformedHistory returns what the runner has done in the last feedbackWindowDays, today included.
func (s *state) loadPerformedHistory() ([]planner.Record, error) {
	history, err := s.loadHistory(addDays(s.today, -feedbackWindowDays), addDays(s.today, 1))
	return slices.DeleteFunc(history, func(record planner.Record) bool { return record.Status != planner.StatusDone }), err
}

// mergeWorkouts returns a record for each session, with what was recorded and reported for it,
// and an optional record for each workout that completed no session.
func mergeWorkouts(sessions []Session, workouts []workoutRow, firstOpenDate time.Time) []planner.Record {
	records := make([]planner.Record, len(sessions), len(sessions)+len(workouts))
	indexesBySessionID := make(map[uuid.UUID]int, len(sessions))
	for index, session := range sessions {
		records[index] = session.toRecord(firstOpenDate)
		indexesBySessionID[session.ID] = index
	}
	for _, workout := range workouts {
		index, hasSession := indexesBySessionID[workout.SessionID]
		if !hasSession || !workout.IsSessionCompleted {
			index = len(records)
			records = append(records, workout.toRecord())
		}
		records[index].RunSec = workout.RunDurationSec
		records[index].Rating = workout.Effort
		records[index].PainAreas = listAreas(workout.PainArea)
	}
	return records
}

func (w workoutRow) toRecord() planner.Record {
	record := newOptionalRecord(w.LocalDate, planner.TypeMobility)
	record.HasStrength = w.StrengthSetCount > 0
	switch {
	case w.RunDurationSec > 0:
		record.Type = planner.TypeEasy
	case record.HasStrength:
		record.Type = planner.TypeStrength
	}
	return record
}

// appendTestRecord adds a test that was taken outside the plan.
func appendTestRecord(records []planner.Record, test FitnessTest) []planner.Record {
	isRecorded := slices.ContainsFunc(records, func(record planner.Record) bool {
		return record.Type == planner.TypeTest && record.Status == planner.StatusDone && record.Date.Equal(test.LocalDate)
	})
	if isRecorded {
		return records
	}
	record := newOptionalRecord(test.LocalDate, planner.TypeTest)
	record.RunSec = testDurationsSec[test.Type]
	return append(records, record)
}

func newOptionalRecord(date time.Time, sessionType planner.SessionType) planner.Record {
	return planner.Record{Date: date, Type: sessionType, Status: planner.StatusDone, IsOptional: true}
}

func listAreas(area planner.Area) []planner.Area {
	if area == "" {
		return nil
	}
	return []planner.Area{area}
}
