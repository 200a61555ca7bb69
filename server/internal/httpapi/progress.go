package httpapi

import (
	"context"

	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/progress"
)

// GetProgress implements GET /progress.
func (h *Handlers) GetProgress(ctx context.Context, request generated.GetProgressRequestObject) (generated.GetProgressResponseObject, error) {
	overview, err := h.Progress.GetOverview(ctx, getUserID(ctx), request.Params.WeekCount)
	if err != nil {
		return nil, err
	}
	return generated.GetProgress200JSONResponse{
		Tests:            mapSlice(overview.Tests, toProgressTest),
		Weeks:            mapSlice(overview.Weeks, toProgressWeek),
		Records:          mapSlice(overview.Records, toPersonalRecord),
		PlannedDistanceM: overview.PlannedDistanceM,
		HasWeightGoal:    overview.HasWeightGoal,
		HasInsights:      overview.HasInsights,
	}, nil
}

// GetProgressInsights implements GET /progress/insights.
func (h *Handlers) GetProgressInsights(ctx context.Context, request generated.GetProgressInsightsRequestObject) (generated.GetProgressInsightsResponseObject, error) {
	insights, err := h.Progress.GetInsights(ctx, getUserID(ctx), request.Params.WeekCount)
	if err != nil {
		return nil, err
	}
	return generated.GetProgressInsights200JSONResponse{
		Weeks:         mapSlice(insights.Weeks, toInsightWeek),
		ZoneDurations: toZoneDurations(insights.ZoneDurations),
		Predictions:   mapSlice(insights.Predictions, toRacePrediction),
	}, nil
}

func toProgressTest(test progress.Test) generated.ProgressTest {
	return generated.ProgressTest{TakenOn: toDate(test.LocalDate), MasKmh: test.MasKmh, Vo2Max: test.Vo2max}
}

func toProgressWeek(week progress.Week) generated.ProgressWeek {
	return generated.ProgressWeek{
		StartDate:    toDate(week.StartDate),
		DistanceM:    week.DistanceM,
		DurationSec:  week.DurationSec,
		WorkoutCount: week.WorkoutCount,
		Calories:     week.Calories,
		EasyRunHr:    week.EasyRunHr,
		WeightKg:     week.WeightKg,
		XpEarned:     week.XPEarned,
		TotalXp:      week.TotalXP,
	}
}

func toPersonalRecord(record progress.Record) generated.PersonalRecord {
	return generated.PersonalRecord{
		Distance:     generated.PersonalRecordDistance(record.Distance),
		DurationSec:  record.DurationSec,
		PaceSecPerKm: record.CalculatePaceSecPerKm(),
		AchievedOn:   toDate(record.LocalDate),
		WorkoutID:    record.WorkoutID,
	}
}

func toInsightWeek(week progress.InsightWeek) generated.InsightWeek {
	return generated.InsightWeek{
		StartDate:       toDate(week.StartDate),
		PlannedRunSec:   week.PlannedRunSec,
		RunSec:          week.RunSec,
		TrainingLoad:    week.TrainingLoad,
		HeldCellCount:   week.HeldCellCount,
		GainedCellCount: week.GainedCellCount,
		LostCellCount:   week.LostCellCount,
	}
}

func toZoneDurations(durations progress.ZoneDurations) generated.ZoneDurations {
	return generated.ZoneDurations{
		RecoverySec:  durations.RecoverySec,
		EasySec:      durations.EasySec,
		TempoSec:     durations.TempoSec,
		ThresholdSec: durations.ThresholdSec,
		IntervalsSec: durations.IntervalsSec,
	}
}
