package httpapi

import (
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/territory"
	"stridehold/server/internal/workout"
)

func toWorkoutOverview(source workout.Workout) generated.WorkoutOverview {
	return generated.WorkoutOverview{
		ID:             source.ID,
		Source:         generated.WorkoutSource(source.Source),
		Type:           source.Type,
		Status:         generated.WorkoutOverviewStatus(source.Status),
		SessionID:      source.SessionID,
		StartedAt:      source.StartedAt,
		EndedAt:        source.EndedAt,
		LocalDate:      toDate(source.LocalDate),
		DurationSec:    source.DurationSec,
		RunDurationSec: source.RunDurationSec,
		DistanceM:      source.DistanceM,
		SetCount:       source.StrengthSetCount,
		PaceSecPerKm:   omitZero(source.PaceSecPerKm()),
		AvgHr:          source.AvgHr,
		XpEarned:       source.XPEarned,
		CellCounts: generated.WorkoutCellCounts{
			Captured:   source.CellCounts.Captured,
			Retaken:    source.CellCounts.Retaken,
			Refreshed:  source.CellCounts.Refreshed,
			Saved:      source.CellCounts.Saved,
			Superseded: source.CellCounts.Superseded,
		},
		Route: omitZero(source.Route),
	}
}

func toWorkout(source workout.Workout) generated.Workout {
	overview := toWorkoutOverview(source)
	response := generated.Workout{
		ID:             overview.ID,
		Source:         overview.Source,
		Type:           overview.Type,
		Status:         generated.WorkoutStatus(overview.Status),
		SessionID:      overview.SessionID,
		StartedAt:      overview.StartedAt,
		EndedAt:        overview.EndedAt,
		LocalDate:      overview.LocalDate,
		DurationSec:    overview.DurationSec,
		RunDurationSec: overview.RunDurationSec,
		DistanceM:      overview.DistanceM,
		SetCount:       overview.SetCount,
		PaceSecPerKm:   overview.PaceSecPerKm,
		AvgHr:          overview.AvgHr,
		XpEarned:       overview.XpEarned,
		CellCounts:     overview.CellCounts,
		Route:          overview.Route,

		NoCaptureReason:     omitZero(generated.WorkoutNoCaptureReason(source.NoCaptureReason)),
		MaxHr:               source.MaxHr,
		Steps:               source.Steps,
		Calories:            source.Calories,
		IsCaloriesEstimated: source.IsCaloriesEstimated,
		IsSessionCompleted:  source.IsSessionCompleted,
		PointsEarned:        source.PointsEarned,
		Cells:               mapSlice(source.Cells, toWorkoutCell),
		KmSplits:            mapSlice(source.Breakdown.KmSplits, toWorkoutSplit),
		MileSplits:          mapSlice(source.Breakdown.MileSplits, toWorkoutSplit),
		Blocks:              mapSlice(source.Breakdown.Blocks, toWorkoutBlock),
		Sets:                mapSlice(source.Breakdown.Sets, toPerformedSet),
		Feedback: generated.WorkoutFeedback{
			Effort:             omitZero(generated.WorkoutFeedbackEffort(source.Feedback.Effort)),
			PainArea:           omitZero(generated.InjuryArea(source.Feedback.PainArea)),
			IsPainSharp:        omitZero(source.Feedback.IsPainSharp),
			HasWarningSymptoms: omitZero(source.Feedback.HasWarningSymptoms),
		},
	}
	if source.Status == workout.StatusInvalid {
		response.InvalidReason = new(generated.WorkoutInvalidReasonTooFast)
	}
	return response
}

func toWorkoutCell(cell territory.CellResult) generated.WorkoutCell {
	return generated.WorkoutCell{H3Index: cell.H3Index.String(), Outcome: generated.WorkoutCellOutcome(cell.Outcome)}
}

func toWorkoutSplit(split workout.Split) generated.WorkoutSplit {
	return generated.WorkoutSplit{DistanceM: split.DistanceM, DurationSec: split.DurationSec, PaceSecPerKm: split.PaceSecPerKm()}
}

func toWorkoutBlock(block workout.BlockResult) generated.WorkoutBlock {
	return generated.WorkoutBlock{
		Kind:                      generated.WorkoutBlockKind(block.Kind),
		Role:                      omitZero(block.Role),
		Zone:                      omitZero(block.Zone),
		PlannedDurationSec:        block.PlannedDurationSec,
		DurationSec:               block.DurationSec,
		DistanceM:                 omitZero(block.DistanceM),
		PaceSecPerKm:              omitZero(block.PaceSecPerKm),
		TargetFastestPaceSecPerKm: omitZero(block.FastestPaceSecPerKm),
		TargetSlowestPaceSecPerKm: omitZero(block.SlowestPaceSecPerKm),
		Verdict:                   omitZero(generated.WorkoutBlockVerdict(block.Verdict)),
	}
}

func toPerformedSet(set workout.Set) generated.PerformedSet {
	return generated.PerformedSet{
		ExerciseID: set.ExerciseID,
		Reps:       omitZero(set.Reps),
		HoldSec:    omitZero(set.HoldSec),
		Side:       omitZero(generated.PerformedSetSide(set.Side)),
		IsDone:     set.IsDone,
	}
}
