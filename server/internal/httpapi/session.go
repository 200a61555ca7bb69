package httpapi

import (
	"context"

	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/training"
)

// GetSession implements GET /sessions/{sessionId}.
func (h *Handlers) GetSession(ctx context.Context, request generated.GetSessionRequestObject) (generated.GetSessionResponseObject, error) {
	session, err := h.Training.GetSession(ctx, getUserID(ctx), request.SessionID)
	if err != nil {
		return nil, err
	}
	return generated.GetSession200JSONResponse(toSession(session)), nil
}

// ListMoveOptions implements GET /sessions/{sessionId}/move-options.
func (h *Handlers) ListMoveOptions(ctx context.Context, request generated.ListMoveOptionsRequestObject) (generated.ListMoveOptionsResponseObject, error) {
	options, err := h.Training.ListMoveOptions(ctx, getUserID(ctx), request.SessionID)
	if err != nil {
		return nil, err
	}
	return generated.ListMoveOptions200JSONResponse{Items: mapSlice(options, toMoveOption)}, nil
}

// MoveSession implements POST /sessions/{sessionId}/move.
func (h *Handlers) MoveSession(ctx context.Context, request generated.MoveSessionRequestObject) (generated.MoveSessionResponseObject, error) {
	check, err := h.Training.MoveSession(ctx, getUserID(ctx), request.SessionID, fromDate(request.Body.Date))
	if err != nil {
		return nil, err
	}
	return generated.MoveSession200JSONResponse{
		IsMoved:    check.IsAllowed,
		Reason:     toRefusalReason(check),
		BetterDate: omitZero(toDate(check.BetterDate)),
	}, nil
}

// SkipSession implements PUT /sessions/{sessionId}/skip.
func (h *Handlers) SkipSession(ctx context.Context, request generated.SkipSessionRequestObject) (generated.SkipSessionResponseObject, error) {
	session, err := h.Training.SkipSession(ctx, getUserID(ctx), request.SessionID)
	if err != nil {
		return nil, err
	}
	return generated.SkipSession200JSONResponse(toSession(session)), nil
}

// RestoreSession implements DELETE /sessions/{sessionId}/skip.
func (h *Handlers) RestoreSession(ctx context.Context, request generated.RestoreSessionRequestObject) (generated.RestoreSessionResponseObject, error) {
	session, err := h.Training.RestoreSession(ctx, getUserID(ctx), request.SessionID)
	if err != nil {
		return nil, err
	}
	return generated.RestoreSession200JSONResponse(toSession(session)), nil
}

// ListRoutines implements GET /routines.
func (h *Handlers) ListRoutines(ctx context.Context, _ generated.ListRoutinesRequestObject) (generated.ListRoutinesResponseObject, error) {
	routines, err := h.Training.ListRoutines(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.ListRoutines200JSONResponse{Items: mapSlice(routines, toRoutine)}, nil
}

// ListExerciseAlternatives implements GET /exercises/{exerciseId}/alternatives.
func (h *Handlers) ListExerciseAlternatives(ctx context.Context, request generated.ListExerciseAlternativesRequestObject) (generated.ListExerciseAlternativesResponseObject, error) {
	alternatives, err := h.Training.ListAlternatives(ctx, getUserID(ctx), request.ExerciseID)
	if err != nil {
		return nil, err
	}
	return generated.ListExerciseAlternatives200JSONResponse{Items: mapSlice(alternatives, toPrescribedExercise)}, nil
}

func toSession(session training.SessionView) generated.Session {
	body := generated.Session{
		ID:             session.ID,
		PlanID:         session.PlanID,
		ScheduledDate:  toDate(session.ScheduledDate),
		Type:           generated.SessionType(session.Type),
		Format:         string(session.Format),
		Phase:          generated.TrainingPhase(session.Phase),
		Status:         generated.SessionStatus(session.Status),
		IsRecoveryWeek: session.IsRecoveryWeek,
		IsOptional:     session.IsOptional,
		IsEditable:     session.IsEditable,
		RunWalkStage:   omitZero(session.RunWalkStage),
		DurationSec:    session.GetDurationSec(),
		RunSec:         session.GetRunSec(),
		DistanceM:      session.EstimateDistanceM(),
		Blocks:         mapSlice(session.Timeline, toSessionBlock),
		Reasons:        mapSlice(session.Reasons, toPlanReason),
		WorkoutID:      session.WorkoutID,
		Lesson:         mapOptional(session.Lesson, toSessionLesson),
		RaceSplits:     omitEmpty(mapSlice(session.RaceSplits, toRaceSplit)),
	}
	if session.IsMissed {
		body.Status = generated.SessionStatusMissed
	}
	if session.IsMoved() {
		body.MovedFromDate = new(toDate(session.OriginalDate))
	}
	return body
}

func toSessionBlock(block training.BlockView) generated.SessionBlock {
	return generated.SessionBlock{
		Kind:            generated.SessionBlockKind(block.Kind),
		Role:            generated.SessionBlockRole(block.Role),
		DurationSec:     block.DurationSec,
		DistanceM:       omitZero(block.DistanceM),
		Effort:          omitZero(generated.BlockEffort(block.Effort)),
		IntensityPctMas: omitZero(block.IntensityPctMas),
		MinPctMas:       omitZero(block.MinPctMas),
		MaxPctMas:       omitZero(block.MaxPctMas),
		Pace:            mapOptional(block.Paces, toPaceRange),
		HeartRate:       omitZero(generated.HeartRateRange{MinBpm: block.MinHr, MaxBpm: block.MaxHr}),
		RepeatNumber:    omitZero(block.RepeatNumber),
		RepeatCount:     omitZero(block.RepeatCount),
		Exercises:       omitEmpty(mapSlice(block.Prescriptions, toPrescribedExercise)),
	}
}

func toPaceRange(paces planner.PaceRange) generated.PaceRange {
	return generated.PaceRange{SlowSecPerKm: paces.SlowSecPerKm, FastSecPerKm: paces.FastSecPerKm}
}

func toPrescribedExercise(prescription training.Prescription) generated.PrescribedExercise {
	return generated.PrescribedExercise{
		ExerciseID:     prescription.ExerciseID,
		Sets:           prescription.Sets,
		MinReps:        omitZero(prescription.MinReps),
		MaxReps:        omitZero(prescription.MaxReps),
		HoldSec:        omitZero(prescription.HoldSec),
		RestSec:        prescription.RestSec,
		IsPerSide:      prescription.IsPerSide,
		LastSetAmounts: omitEmpty(prescription.LastSetAmounts),
	}
}

func toPlanReason(reason planner.Reason) generated.PlanReason {
	body := generated.PlanReason{Code: string(reason.Code)}
	if len(reason.Params) > 0 {
		body.Params = &reason.Params
	}
	return body
}

func toRefusalReason(check planner.MoveCheck) *generated.PlanReason {
	if check.IsAllowed {
		return nil
	}
	return new(toPlanReason(check.Reason))
}

func toSessionLesson(link training.LessonLink) generated.SessionLesson {
	return generated.SessionLesson{ID: link.ID, Title: link.Title, ReadingMinutes: link.ReadingMinutes, Xp: link.XP, IsDone: link.IsDone}
}

func toRaceSplit(split planner.Split) generated.RaceSplit {
	return generated.RaceSplit{DistanceM: split.DistanceM, ElapsedSec: split.ElapsedSec, PaceSecPerKm: split.PaceSecPerKm}
}

func toMoveOption(option training.MoveOption) generated.MoveOption {
	return generated.MoveOption{
		Date:        toDate(option.Date),
		IsAllowed:   option.IsAllowed,
		Reason:      toRefusalReason(option.MoveCheck),
		SwapSession: mapOptional(option.SwapSession, toSession),
	}
}

func toRoutine(routine training.RoutineView) generated.Routine {
	return generated.Routine{
		ID:          generated.RoutineID(routine.ID),
		Type:        generated.SessionType(routine.Type),
		DurationSec: planner.SumDurationSec(routine.Blocks),
		Blocks:      mapSlice(routine.Timeline, toSessionBlock),
	}
}

// omitEmpty makes an empty list absent from the response.
func omitEmpty[Item any](items []Item) *[]Item {
	if len(items) == 0 {
		return nil
	}
	return &items
}
