package httpapi

import (
	"context"

	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/training"
)

// PausePlan implements POST /pauses.
func (h *Handlers) PausePlan(ctx context.Context, request generated.PausePlanRequestObject) (generated.PausePlanResponseObject, error) {
	pause, err := h.Training.PausePlan(ctx, getUserID(ctx), training.PauseReason(request.Body.Reason), mapOptional(request.Body.EndDate, fromDate))
	if err != nil {
		return nil, err
	}
	return generated.PausePlan200JSONResponse(toPlanPause(pause)), nil
}

// ResumePlan implements POST /pauses/current/end.
func (h *Handlers) ResumePlan(ctx context.Context, request generated.ResumePlanRequestObject) (generated.ResumePlanResponseObject, error) {
	return generated.ResumePlan204Response{}, h.Training.ResumePlan(ctx, getUserID(ctx), valueOrZero(request.Body.HasSeenDoctor))
}

// SaveCheckIn implements POST /check-ins.
func (h *Handlers) SaveCheckIn(ctx context.Context, request generated.SaveCheckInRequestObject) (generated.SaveCheckInResponseObject, error) {
	advice, err := h.Training.SaveCheckIn(ctx, getUserID(ctx), training.CheckIn{
		Energy:             string(valueOrZero(request.Body.Energy)),
		PainArea:           planner.Area(valueOrZero(request.Body.PainArea)),
		IsPainSharp:        valueOrZero(request.Body.IsPainSharp),
		HasWarningSymptoms: request.Body.HasWarningSymptoms,
	})
	if err != nil {
		return nil, err
	}
	return generated.SaveCheckIn200JSONResponse{Advice: generated.CheckInResultAdvice(advice)}, nil
}

// GetWeightLog implements GET /weights.
func (h *Handlers) GetWeightLog(ctx context.Context, _ generated.GetWeightLogRequestObject) (generated.GetWeightLogResponseObject, error) {
	log, err := h.Training.GetWeightLog(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetWeightLog200JSONResponse(toWeightLog(log)), nil
}

// SaveWeight implements PUT /weights/{date}.
func (h *Handlers) SaveWeight(ctx context.Context, request generated.SaveWeightRequestObject) (generated.SaveWeightResponseObject, error) {
	log, err := h.Training.SaveWeight(ctx, getUserID(ctx), fromDate(request.Date), request.Body.WeightKg)
	if err != nil {
		return nil, err
	}
	return generated.SaveWeight200JSONResponse(toWeightLog(log)), nil
}

// DeleteWeight implements DELETE /weights/{date}.
func (h *Handlers) DeleteWeight(ctx context.Context, request generated.DeleteWeightRequestObject) (generated.DeleteWeightResponseObject, error) {
	log, err := h.Training.DeleteWeight(ctx, getUserID(ctx), fromDate(request.Date))
	if err != nil {
		return nil, err
	}
	return generated.DeleteWeight200JSONResponse(toWeightLog(log)), nil
}

func toPlanPause(pause training.Pause) generated.PlanPause {
	return generated.PlanPause{
		Reason:    generated.PlanPauseReason(pause.Reason),
		StartDate: toDate(pause.StartDate),
		EndDate:   mapOptional(pause.EndDate, toDate),
	}
}

func toWeightLog(log training.WeightLog) generated.WeightLog {
	return generated.WeightLog{
		Today: toDate(log.Today),
		Entries: mapSlice(log.Entries, func(entry training.WeightEntry) generated.WeightEntry {
			return generated.WeightEntry{Date: toDate(entry.LocalDate), WeightKg: entry.WeightKg, TrendKg: entry.TrendKg}
		}),
		WeeklyChangeKg: log.WeeklyChangeKg,
		EnergyWeeks: mapSlice(log.EnergyWeeks, func(week training.EnergyWeek) generated.EnergyWeek {
			return generated.EnergyWeek{StartDate: toDate(week.StartDate), Calories: week.Calories}
		}),
		AllowsWeightLossWording: log.AllowsWeightLossWording,
	}
}
