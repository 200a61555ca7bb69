package httpapi

import (
	"bytes"
	"context"

	"stridehold/server/internal/database"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/track"
	"stridehold/server/internal/workout"
)

func (h *Handlers) UploadWorkout(ctx context.Context, request generated.UploadWorkoutRequestObject) (generated.UploadWorkoutResponseObject, error) {
	body := request.Body
	stored, err := h.Workout.Upload(ctx, getUserID(ctx), workout.Upload{
		ID:             request.WorkoutID,
		Source:         workout.Source(body.Source),
		SessionID:      body.SessionID,
		EndedAt:        body.EndedAt,
		SentAt:         body.SentAt,
		ElapsedMs:      body.ElapsedMs,
		DistanceM:      body.DistanceM,
		Fixes:          fromFixes(valueOrZero(body.Fixes)),
		HasMockedFixes: valueOrZero(body.HasMockedFixes),
		Pauses:         mapSlice(valueOrZero(body.Pauses), fromWorkoutPause),
		Blocks:         mapSlice(valueOrZero(body.Blocks), fromPerformedBlock),
		Sets:           mapSlice(valueOrZero(body.Sets), fromPerformedSet),
		Health:         fromWorkoutHealth(valueOrZero(body.Health)),
	})
	if err != nil {
		return nil, toTrackAPIError(err)
	}
	return generated.UploadWorkout200JSONResponse(toWorkout(stored)), nil
}

func (h *Handlers) GetWorkout(ctx context.Context, request generated.GetWorkoutRequestObject) (generated.GetWorkoutResponseObject, error) {
	stored, err := h.Workout.Get(ctx, getUserID(ctx), request.WorkoutID)
	if err != nil {
		return nil, err
	}
	return generated.GetWorkout200JSONResponse(toWorkout(stored)), nil
}

func (h *Handlers) ListWorkouts(ctx context.Context, request generated.ListWorkoutsRequestObject) (generated.ListWorkoutsResponseObject, error) {
	page, err := h.Workout.List(ctx, getUserID(ctx), database.NewPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return generated.ListWorkouts200JSONResponse{Items: mapSlice(page.Items, toWorkoutOverview), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) SaveWorkoutFeedback(ctx context.Context, request generated.SaveWorkoutFeedbackRequestObject) (generated.SaveWorkoutFeedbackResponseObject, error) {
	stored, err := h.Workout.SaveFeedback(ctx, getUserID(ctx), request.WorkoutID, workout.Feedback{
		Effort:             string(valueOrZero(request.Body.Effort)),
		PainArea:           string(valueOrZero(request.Body.PainArea)),
		IsPainSharp:        valueOrZero(request.Body.IsPainSharp),
		HasWarningSymptoms: valueOrZero(request.Body.HasWarningSymptoms),
	})
	if err != nil {
		return nil, err
	}
	return generated.SaveWorkoutFeedback200JSONResponse(toWorkout(stored)), nil
}

func (h *Handlers) AttachWorkoutHealth(ctx context.Context, request generated.AttachWorkoutHealthRequestObject) (generated.AttachWorkoutHealthResponseObject, error) {
	stored, err := h.Workout.AttachHealth(ctx, getUserID(ctx), request.WorkoutID, fromWorkoutHealth(*request.Body))
	if err != nil {
		return nil, err
	}
	return generated.AttachWorkoutHealth200JSONResponse(toWorkout(stored)), nil
}

func (h *Handlers) ExportWorkoutGpx(ctx context.Context, request generated.ExportWorkoutGpxRequestObject) (generated.ExportWorkoutGpxResponseObject, error) {
	document, err := h.Workout.ExportGPX(ctx, getUserID(ctx), request.WorkoutID)
	if err != nil {
		return nil, err
	}
	return generated.ExportWorkoutGpx200ApplicationGpxXMLResponse{Body: bytes.NewReader(document)}, nil
}

func fromWorkoutPause(pause generated.WorkoutPause) track.Interval {
	return track.Interval{StartOffsetMs: pause.StartOffsetMs, EndOffsetMs: pause.EndOffsetMs}
}

func fromPerformedBlock(block generated.PerformedBlock) workout.PerformedBlock {
	return workout.PerformedBlock{
		BlockPlan: workout.BlockPlan{
			Kind:                planner.BlockKind(block.Kind),
			Role:                valueOrZero(block.Role),
			Zone:                valueOrZero(block.Zone),
			PlannedDurationSec:  block.PlannedDurationSec,
			FastestPaceSecPerKm: valueOrZero(block.TargetFastestPaceSecPerKm),
			SlowestPaceSecPerKm: valueOrZero(block.TargetSlowestPaceSecPerKm),
		},
		Interval: track.Interval{StartOffsetMs: block.StartOffsetMs, EndOffsetMs: block.EndOffsetMs},
	}
}

func fromPerformedSet(set generated.PerformedSet) workout.Set {
	return workout.Set{
		ExerciseID: set.ExerciseID,
		Reps:       valueOrZero(set.Reps),
		HoldSec:    valueOrZero(set.HoldSec),
		Side:       string(valueOrZero(set.Side)),
		IsDone:     set.IsDone,
	}
}

func fromWorkoutHealth(health generated.WorkoutHealth) workout.Health {
	heartRate := valueOrZero(health.HeartRate)
	return workout.Health{
		HeartRateOffsetMs: heartRate.OffsetMs,
		HeartRateBpm:      heartRate.Bpm,
		Steps:             valueOrZero(health.Steps),
		Calories:          valueOrZero(health.Calories),
	}
}
