package httpapi

import (
	"context"

	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/training"
)

// GetTestEligibility implements GET /tests/eligibility.
func (h *Handlers) GetTestEligibility(ctx context.Context, _ generated.GetTestEligibilityRequestObject) (generated.GetTestEligibilityResponseObject, error) {
	eligibility, err := h.Training.GetTestEligibility(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetTestEligibility200JSONResponse{
		IsEligible:  eligibility.Reason == "",
		Reason:      omitZero(generated.TestEligibilityReason(eligibility.Reason)),
		AvailableOn: mapOptional(eligibility.AvailableOn, toDate),
		HasPlan:     eligibility.HasPlan,
		LastTest:    mapOptional(eligibility.LastTest, toTestSummary),
		OpenTestID:  eligibility.OpenTestID,
		WarmUp:      mapSlice(eligibility.WarmUp, toSessionBlock),
	}, nil
}

// UploadTest implements PUT /tests/{testId}.
func (h *Handlers) UploadTest(ctx context.Context, request generated.UploadTestRequestObject) (generated.UploadTestResponseObject, error) {
	test, err := h.Training.UploadTest(ctx, getUserID(ctx), training.TestUpload{
		ID:      request.TestID,
		Type:    training.TestType(request.Body.Type),
		EndedAt: request.Body.EndedAt,
		SentAt:  request.Body.SentAt,
		Fixes:   fromFixes(request.Body.Fixes),
		AvgHr:   request.Body.AvgHr,
	})
	if err != nil {
		return nil, toTrackAPIError(err)
	}
	return generated.UploadTest200JSONResponse(toFitnessTest(test)), nil
}

// GetTest implements GET /tests/{testId}.
func (h *Handlers) GetTest(ctx context.Context, request generated.GetTestRequestObject) (generated.GetTestResponseObject, error) {
	test, err := h.Training.GetTest(ctx, getUserID(ctx), request.TestID)
	if err != nil {
		return nil, err
	}
	return generated.GetTest200JSONResponse(toFitnessTest(test)), nil
}

// SaveTest implements POST /tests/{testId}/save.
func (h *Handlers) SaveTest(ctx context.Context, request generated.SaveTestRequestObject) (generated.SaveTestResponseObject, error) {
	test, err := h.Training.SaveTest(ctx, getUserID(ctx), request.TestID, valueOrZero(request.Body.IsConfirmed))
	if err != nil {
		return nil, err
	}
	return generated.SaveTest200JSONResponse(toFitnessTest(test)), nil
}

// DiscardTest implements POST /tests/{testId}/discard.
func (h *Handlers) DiscardTest(ctx context.Context, request generated.DiscardTestRequestObject) (generated.DiscardTestResponseObject, error) {
	test, err := h.Training.DiscardTest(ctx, getUserID(ctx), request.TestID)
	if err != nil {
		return nil, err
	}
	return generated.DiscardTest200JSONResponse(toFitnessTest(test)), nil
}

// AttachTestHeartRate implements PUT /tests/{testId}/heart-rate.
func (h *Handlers) AttachTestHeartRate(ctx context.Context, request generated.AttachTestHeartRateRequestObject) (generated.AttachTestHeartRateResponseObject, error) {
	test, err := h.Training.AttachTestHeartRate(ctx, getUserID(ctx), request.TestID, request.Body.AvgHr)
	if err != nil {
		return nil, err
	}
	return generated.AttachTestHeartRate200JSONResponse(toFitnessTest(test)), nil
}

func toFitnessTest(test training.TestView) generated.FitnessTest {
	zones := mapSlice(test.Zones, toTrainingZone)
	for index, previous := range test.PreviousZones[:min(len(test.PreviousZones), len(zones))] {
		zones[index].PreviousPace = new(toPaceRange(previous.Paces))
	}
	return generated.FitnessTest{
		ID:                   test.ID,
		Type:                 generated.TestType(test.Type),
		Status:               generated.FitnessTestStatus(test.Status),
		InvalidReason:        omitZero(generated.FitnessTestInvalidReason(test.InvalidReason)),
		TakenAt:              test.TakenAt,
		DistanceM:            test.DistanceM,
		MasKmh:               test.MasKmh,
		Vo2Max:               test.Vo2max,
		AvgHr:                test.AvgHr,
		AccurateFixPercent:   test.AccurateFixPercent,
		RequiresConfirmation: test.RequiresConfirmation,
		PreviousTest:         mapOptional(test.Previous, toTestSummary),
		Zones:                zones,
		Predictions:          mapSlice(test.Predictions, toRacePrediction),
		Assessment:           mapOptional(test.Assessment, toTargetAssessment),
	}
}

func toTestSummary(test training.FitnessTest) generated.TestSummary {
	return generated.TestSummary{ID: test.ID, Type: generated.TestType(test.Type), TakenOn: toDate(test.LocalDate), MasKmh: test.MasKmh}
}

func toTrainingZone(zone planner.Zone) generated.TrainingZone {
	return generated.TrainingZone{
		Effort:    generated.BlockEffort(zone.Effort),
		MinPctMas: zone.MinPctMas,
		MaxPctMas: zone.MaxPctMas,
		Pace:      toPaceRange(zone.Paces),
		HeartRate: omitZero(generated.HeartRateRange{MinBpm: zone.MinHr, MaxBpm: zone.MaxHr}),
	}
}

func toRacePrediction(prediction planner.Prediction) generated.RacePrediction {
	return generated.RacePrediction{
		Distance:  generated.TargetDistance(prediction.Distance),
		DistanceM: prediction.DistanceM,
		TimeSec:   prediction.TimeSec,
		FastSec:   prediction.FastSec,
		SlowSec:   prediction.SlowSec,
	}
}

func toTargetAssessment(assessment training.Assessment) generated.TargetAssessment {
	return generated.TargetAssessment{
		Distance:         generated.TargetDistance(assessment.Distance),
		TargetTimeSec:    omitZero(assessment.TargetTimeSec),
		RaceDate:         omitZero(toDate(assessment.RaceDate)),
		Verdict:          omitZero(generated.TargetAssessmentVerdict(assessment.Verdict)),
		CurrentSec:       assessment.CurrentSec,
		ProjectedSec:     assessment.ProjectedSec,
		IsDateTooNear:    assessment.IsDateTooNear,
		EarliestRaceDate: omitZero(toDate(assessment.EarliestRaceDate)),
	}
}
