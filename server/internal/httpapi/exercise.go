package httpapi

import (
	"context"

	"stridehold/server/internal/exercise"
	"stridehold/server/internal/httpapi/generated"
)

// ListExercises implements GET /exercises.
func (h *Handlers) ListExercises(ctx context.Context, _ generated.ListExercisesRequestObject) (generated.ListExercisesResponseObject, error) {
	exercises, err := h.Exercise.ListExercises(ctx)
	if err != nil {
		return nil, err
	}
	return generated.ListExercises200JSONResponse{Items: mapSlice(exercises, toExercise)}, nil
}

func toExercise(row exercise.Exercise) generated.Exercise {
	return generated.Exercise{
		ID:            row.ID,
		Name:          row.Name,
		Pattern:       generated.ExercisePattern(row.Pattern),
		ChainStep:     row.ChainStep,
		ExcludedAreas: convertStrings[string](row.ExcludedAreas),
		Equipment:     row.Equipment,
		Dose: generated.ExerciseDose{
			SetCount:    row.SetCount,
			RepCount:    row.RepCount,
			DurationSec: row.DurationSec,
			IsPerSide:   row.IsPerSide,
		},
		Purpose:       row.Purpose,
		Cues:          row.Cues,
		CommonMistake: row.CommonMistake,
		Figure:        mapOptional(row.Figure, toFigure),
	}
}

func toFigure(figure exercise.Figure) generated.Figure {
	return generated.Figure{Start: toPose(figure.Start), End: toPose(figure.End)}
}

func toPose(pose exercise.Pose) generated.Pose {
	return generated.Pose{
		View:    generated.PoseView(pose.View),
		Head:    pose.Head,
		Spine:   pose.Spine,
		NearArm: pose.NearArm,
		FarArm:  pose.FarArm,
		NearLeg: pose.NearLeg,
		FarLeg:  pose.FarLeg,
		Props:   mapSlice(pose.Props, toFigureProp),
	}
}

func toFigureProp(prop exercise.Prop) generated.FigureProp {
	return generated.FigureProp{Kind: generated.FigurePropKind(prop.Kind), Points: prop.Points}
}
