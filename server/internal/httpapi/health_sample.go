package httpapi

import (
	"context"

	"stridehold/server/internal/healthsample"
	"stridehold/server/internal/httpapi/generated"
)

// ImportHealthSamples implements POST /health-samples.
func (h *Handlers) ImportHealthSamples(ctx context.Context, request generated.ImportHealthSamplesRequestObject) (generated.ImportHealthSamplesResponseObject, error) {
	batch := healthsample.Batch{
		HeartRates:  mapSlice(valueOrZero(request.Body.HeartRates), fromHeartRateSample),
		DailyTotals: mapSlice(valueOrZero(request.Body.DailyTotals), fromDailyHealthTotal),
	}
	if err := h.HealthSample.ImportBatch(ctx, getUserID(ctx), batch); err != nil {
		return nil, err
	}
	return generated.ImportHealthSamples204Response{}, nil
}

// DeleteHealthSamples implements DELETE /health-samples.
func (h *Handlers) DeleteHealthSamples(ctx context.Context, _ generated.DeleteHealthSamplesRequestObject) (generated.DeleteHealthSamplesResponseObject, error) {
	if err := h.HealthSample.DeleteSamples(ctx, getUserID(ctx)); err != nil {
		return nil, err
	}
	return generated.DeleteHealthSamples204Response{}, nil
}

// ListHealthDays implements GET /health-samples/days.
func (h *Handlers) ListHealthDays(ctx context.Context, _ generated.ListHealthDaysRequestObject) (generated.ListHealthDaysResponseObject, error) {
	days, err := h.HealthSample.ListDays(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.ListHealthDays200JSONResponse{Items: mapSlice(days, toHealthDay)}, nil
}

func fromHeartRateSample(sample generated.HeartRateSample) healthsample.HeartRate {
	return healthsample.HeartRate{At: sample.At, BPM: sample.Bpm, Source: sample.Source}
}

func fromDailyHealthTotal(total generated.DailyHealthTotal) healthsample.DailyTotal {
	return healthsample.DailyTotal{Date: fromDate(total.Date), Steps: total.Steps, Calories: total.Calories}
}

func toHealthDay(day healthsample.Day) generated.HealthDay {
	return generated.HealthDay{
		Date:     toDate(day.Date),
		Steps:    day.Steps,
		Calories: day.Calories,
		MinHr:    day.MinHr,
		MaxHr:    day.MaxHr,
	}
}
