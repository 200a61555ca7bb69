package httpapi

import (
	"context"

	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/training"
)

// GetHome implements GET /home.
func (h *Handlers) GetHome(ctx context.Context, _ generated.GetHomeRequestObject) (generated.GetHomeResponseObject, error) {
	home, err := h.Training.GetHome(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetHome200JSONResponse{
		Today:       toDate(home.Today),
		State:       generated.HomeState(home.State),
		Xp:          home.XP,
		StreakWeeks: home.StreakWeeks,
		MasKmh:      omitZero(home.MasKmh),
		Plan:        mapOptional(home.Plan, toPlanOverview),
		Week: generated.HomeWeek{
			StartDate:    toDate(home.Week.StartDate),
			DoneCount:    home.Week.DoneCount,
			PlannedCount: home.Week.PlannedCount,
			Sessions:     mapSlice(home.Week.Sessions, toSession),
		},
		NextSession: mapOptional(home.NextSession, toSession),
		Pause:       mapOptional(home.Pause, toPlanPause),
		LockedMonth: mapOptional(home.LockedMonth, toMonthOutline),
		Prompts:     mapSlice(home.Prompts, toHomePrompt),
	}, nil
}

// GetCurrentPlan implements GET /plans/current.
func (h *Handlers) GetCurrentPlan(ctx context.Context, _ generated.GetCurrentPlanRequestObject) (generated.GetCurrentPlanResponseObject, error) {
	plan, err := h.Training.GetCurrentPlan(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetCurrentPlan200JSONResponse(toPlan(plan)), nil
}

// GetPlan implements GET /plans/{planId}.
func (h *Handlers) GetPlan(ctx context.Context, request generated.GetPlanRequestObject) (generated.GetPlanResponseObject, error) {
	plan, err := h.Training.GetPlan(ctx, getUserID(ctx), request.PlanID)
	if err != nil {
		return nil, err
	}
	return generated.GetPlan200JSONResponse(toPlan(plan)), nil
}

// StartWalkingPlan implements POST /plans/walking.
func (h *Handlers) StartWalkingPlan(ctx context.Context, _ generated.StartWalkingPlanRequestObject) (generated.StartWalkingPlanResponseObject, error) {
	plan, err := h.Training.StartWalkingPlan(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.StartWalkingPlan200JSONResponse(toPlan(plan)), nil
}

// RepeatFirstMonth implements POST /plans/repeat.
func (h *Handlers) RepeatFirstMonth(ctx context.Context, _ generated.RepeatFirstMonthRequestObject) (generated.RepeatFirstMonthResponseObject, error) {
	plan, err := h.Training.RepeatFirstMonth(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.RepeatFirstMonth200JSONResponse(toPlan(plan)), nil
}

// GetMonthReview implements GET /month-review.
func (h *Handlers) GetMonthReview(ctx context.Context, _ generated.GetMonthReviewRequestObject) (generated.GetMonthReviewResponseObject, error) {
	review, err := h.Training.GetMonthReview(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetMonthReview200JSONResponse{
		Plan:              toPlanOverview(review.Plan),
		DoneCount:         review.Plan.Outcome.DoneCount,
		PlannedCount:      review.Plan.Outcome.PlannedCount,
		CompletionPercent: review.Plan.Outcome.GetCompletionPercent(),
		RunSec:            review.RunSec,
		DistanceM:         review.DistanceM,
		LongestRunSec:     review.LongestRunSec,
		StartMasKmh:       omitZero(review.StartMasKmh),
		EndMasKmh:         omitZero(review.EndMasKmh),
		Weeks:             mapSlice(review.Weeks, toReviewWeek),
		Reasons:           mapSlice(review.Plan.Outcome.Reasons, toPlanReason),
		NextMonth:         toMonthOutline(review.NextMonth),
		IsLocked:          review.IsLocked,
	}, nil
}

// MarkMonthReviewSeen implements PUT /month-review/seen.
func (h *Handlers) MarkMonthReviewSeen(ctx context.Context, _ generated.MarkMonthReviewSeenRequestObject) (generated.MarkMonthReviewSeenResponseObject, error) {
	return generated.MarkMonthReviewSeen204Response{}, h.Training.MarkMonthReviewSeen(ctx, getUserID(ctx))
}

// GetSeasonOverview implements GET /season-overview.
func (h *Handlers) GetSeasonOverview(ctx context.Context, _ generated.GetSeasonOverviewRequestObject) (generated.GetSeasonOverviewResponseObject, error) {
	overview, err := h.Training.GetSeasonOverview(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetSeasonOverview200JSONResponse{
		Today:       toDate(overview.Today),
		MasKmh:      omitZero(overview.MasKmh),
		Weeks:       mapSlice(overview.Weeks, toTrainingWeek),
		Zones:       mapSlice(overview.Zones, toTrainingZone),
		Predictions: mapSlice(overview.Predictions, toRacePrediction),
		Assessment:  mapOptional(overview.Assessment, toTargetAssessment),
	}, nil
}

func toPlanOverview(plan training.Plan) generated.PlanOverview {
	return generated.PlanOverview{
		ID:            plan.ID,
		Goal:          generated.GoalType(plan.Goal),
		Level:         plan.Level,
		MonthIndex:    plan.MonthIndex,
		StartDate:     toDate(plan.StartDate),
		EndDate:       toDate(plan.EndDate),
		Status:        generated.PlanOverviewStatus(plan.Status),
		WeeklyRunSec:  plan.WeeklyRunSec,
		BasedOnTestID: plan.BasedOnTestID,
		Reasons:       mapSlice(plan.Reasons, toPlanReason),
	}
}

func toPlan(plan training.PlanView) generated.Plan {
	return generated.Plan{
		ID:             plan.ID,
		Goal:           generated.GoalType(plan.Goal),
		Level:          plan.Level,
		MonthIndex:     plan.MonthIndex,
		StartDate:      toDate(plan.StartDate),
		EndDate:        toDate(plan.EndDate),
		Status:         generated.PlanStatus(plan.Status),
		WeeklyRunSec:   plan.WeeklyRunSec,
		BasedOnTestID:  plan.BasedOnTestID,
		Reasons:        mapSlice(plan.Reasons, toPlanReason),
		Today:          toDate(plan.Today),
		DoneCount:      plan.DoneCount,
		PlannedCount:   plan.PlannedCount,
		PreviousPlanID: plan.PreviousPlanID,
		NextPlanID:     plan.NextPlanID,
		Sessions:       mapSlice(plan.Sessions, toSession),
	}
}

func toHomePrompt(prompt training.Prompt) generated.HomePrompt {
	return generated.HomePrompt{
		Kind:      generated.HomePromptKind(prompt.Kind),
		DayCount:  omitZero(prompt.DayCount),
		SessionID: prompt.SessionID,
	}
}

func toMonthOutline(outline training.MonthOutline) generated.MonthOutline {
	return generated.MonthOutline{
		MonthIndex:   outline.MonthIndex,
		WeeklyRunSec: outline.WeeklyRunSec,
		Weeks:        mapSlice(outline.Weeks[:], toOutlineWeek),
	}
}

func toOutlineWeek(week training.OutlineWeek) generated.OutlineWeek {
	return generated.OutlineWeek{
		Phase:          omitZero(generated.TrainingPhase(week.Phase)),
		RunSec:         week.RunSec,
		IsRecoveryWeek: week.IsRecoveryWeek,
		SessionTypes:   convertStrings[generated.SessionType](week.SessionTypes),
	}
}

func toReviewWeek(counts training.SessionCounts) generated.ReviewWeek {
	return generated.ReviewWeek{DoneCount: counts.DoneCount, PlannedCount: counts.PlannedCount}
}

func toTrainingWeek(week planner.SeasonWeek) generated.TrainingWeek {
	return generated.TrainingWeek{
		StartDate:      toDate(week.StartDate),
		Phase:          generated.TrainingPhase(week.Phase),
		RunSec:         week.RunSec,
		LongestRunSec:  week.LongestRunSec,
		IsRecoveryWeek: week.IsRecoveryWeek,
		HasRace:        week.HasRace,
	}
}
