package training

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/exercise"
	"stridehold/server/internal/planner"
)

type chainPosition struct {
	UserID          uuid.UUID       `gorm:"primaryKey"`
	Pattern         planner.Pattern `gorm:"primaryKey"`
	Step            int
	TopSessionCount int
}

type exerciseResult struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	ExerciseID string    `gorm:"primaryKey"`
	SetAmounts []int     `gorm:"serializer:json"`
}

// resultsByExercise has the set amounts of the latest result of each exercise id.
type resultsByExercise map[string][]int

// Prescription is a dose beside what the runner last did of that exercise.
type Prescription struct {
	planner.Dose
	LastSetAmounts []int
}

// RoutineView is a workout outside the plan.
type RoutineView struct {
	planner.Routine
	Timeline []BlockView
}

// strengthInput is what the choice of exercises depends on.
type strengthInput struct {
	runner    planner.Runner
	exercises []planner.Exercise
	progress  planner.ChainProgress
	painAreas []planner.Area
}

// ListRoutines returns the routines for the user's level, injuries and recent pain.
func (s *Service) ListRoutines(ctx context.Context, userID uuid.UUID) ([]RoutineView, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return nil, err
	}
	input, err := current.loadStrengthInput()
	if err != nil {
		return nil, err
	}
	lastResults, err := current.loadLastResults()
	if err != nil {
		return nil, err
	}
	var views []RoutineView
	for _, routine := range planner.BuildRoutines(input.runner, input.exercises, input.progress, input.painAreas) {
		views = append(views, RoutineView{Routine: routine, Timeline: current.buildTimeline(routine.Blocks, 0, lastResults)})
	}
	return views, nil
}

// ListAlternatives returns the exercises that can replace one without loading an injured or painful area.
func (s *Service) ListAlternatives(ctx context.Context, userID uuid.UUID, exerciseID string) ([]Prescription, error) {
	current, err := s.readState(ctx, userID)
	if err != nil {
		return nil, err
	}
	input, err := current.loadStrengthInput()
	if err != nil {
		return nil, err
	}
	if !containsExercise(input.exercises, exerciseID) {
		return nil, apierror.NotFound("exercise")
	}
	input.runner.InjuryAreas = append(input.runner.InjuryAreas, input.painAreas...)
	lastResults, err := current.loadLastResults()
	return buildPrescriptions(planner.ListAlternatives(input.runner, input.exercises, exerciseID), lastResults), err
}

func (s *state) loadStrengthInput() (strengthInput, error) {
	history, err := s.loadPerformedHistory()
	if err != nil {
		return strengthInput{}, err
	}
	input := strengthInput{runner: s.buildRunner(), painAreas: planner.ListPainAreas(history, addDays(s.today, 1))}
	if input.exercises, err = exercise.LoadPlannerCatalogue(s.db); err != nil {
		return strengthInput{}, err
	}
	input.progress, err = s.loadChainProgress()
	return input, err
}

// recordStrengthResults stores results and reports whether a chain has advanced.
func (s *state) recordStrengthResults(results []planner.ExerciseResult) (bool, error) {
	if len(results) == 0 {
		return false, nil
	}
	input, err := s.loadStrengthInput()
	if err != nil {
		return false, err
	}
	if err := s.saveLastResults(results, input.exercises); err != nil {
		return false, err
	}

	progress := planner.RecordStrengthResults(input.runner, input.exercises, input.progress, results, len(input.painAreas) > 0)
	hasAdvanced := false
	var positions []chainPosition
	for pattern, position := range progress {
		previous, isKnown := input.progress[pattern]
		hasAdvanced = hasAdvanced || (isKnown && position.Step != previous.Step)
		positions = append(positions, chainPosition{s.user.ID, pattern, position.Step, position.TopSessionCount})
	}
	return hasAdvanced, upsertRows(s.db, positions)
}

func (s *state) saveLastResults(results []planner.ExerciseResult, catalogue []planner.Exercise) error {
	rowsByID := map[string]exerciseResult{}
	for _, result := range results {
		if len(result.SetAmounts) > 0 && containsExercise(catalogue, result.ExerciseID) {
			rowsByID[result.ExerciseID] = exerciseResult{s.user.ID, result.ExerciseID, result.SetAmounts}
		}
	}
	return upsertRows(s.db, slices.Collect(maps.Values(rowsByID)))
}

func (s *state) loadChainProgress() (planner.ChainProgress, error) {
	var positions []chainPosition
	if err := s.queryOwnRows().Find(&positions).Error; err != nil {
		return nil, fmt.Errorf("load chain positions: %w", err)
	}
	progress := planner.ChainProgress{}
	for _, position := range positions {
		progress[position.Pattern] = planner.ChainPosition{Step: position.Step, TopSessionCount: position.TopSessionCount}
	}
	return progress, nil
}

func (s *state) loadLastResults() (resultsByExercise, error) {
	var rows []exerciseResult
	if err := s.queryOwnRows().Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load exercise results: %w", err)
	}
	results := resultsByExercise{}
	for _, row := range rows {
		results[row.ExerciseID] = row.SetAmounts
	}
	return results, nil
}

func buildPrescriptions(doses []planner.Dose, lastResults resultsByExercise) []Prescription {
	prescriptions := make([]Prescription, len(doses))
	for index, dose := range doses {
		prescriptions[index] = Prescription{Dose: dose, LastSetAmounts: lastResults[dose.ExerciseID]}
	}
	return prescriptions
}

func containsExercise(catalogue []planner.Exercise, id string) bool {
	return slices.ContainsFunc(catalogue, func(entry planner.Exercise) bool { return entry.ID == id })
}
