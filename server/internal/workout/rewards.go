package workout

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/season"
	"stridehold/server/internal/territory"
	"stridehold/server/internal/training"
	"stridehold/server/internal/xp"
)

const metersPerXP = 100

// grantRewards awards w's season points, XP and badges, less what the replaced imports have earned.
func (w *Workout) grantRewards(tx *gorm.DB, user account.User, completedSession *training.Session, imports []Workout, now time.Time) error {
	if err := w.addSeasonPoints(tx, user, now); err != nil {
		return fmt.Errorf("add season points: %w", err)
	}

	activity, distanceXP := w.describeActivity(), w.DistanceM/metersPerXP
	for _, replaced := range imports {
		activity.ReplacedWorkoutCount++
		activity.ReplacedDistanceM += replaced.DistanceM
		distanceXP -= replaced.DistanceM / metersPerXP
	}
	amount, err := xp.Award(tx, xp.Entry{UserID: user.ID, Source: xp.SourceDistance, SourceID: w.ID.String(), Amount: distanceXP, AwardedAt: w.EndedAt})
	if err != nil {
		return fmt.Errorf("award distance XP: %w", err)
	}
	w.XPEarned += amount
	if completedSession != nil {
		if amount, err = training.RewardSession(tx, user, completedSession.ID, w.EndedAt); err != nil {
			return err
		}
		w.XPEarned += amount
	}
	return badge.RecordActivity(tx, user, w.EndedAt, activity)
}

// addSeasonPoints leaves PointsEarned at 0 when the workout's season has already ended.
func (w *Workout) addSeasonPoints(tx *gorm.DB, user account.User, now time.Time) error {
	if len(w.Cells) == 0 {
		return nil
	}
	score := season.Score{CellCount: w.CellCounts.Captured + w.CellCounts.Retaken, EndedAt: w.EndedAt}
	for _, cell := range w.Cells {
		score.Points += cell.Outcome.Points()
	}
	isCounted, err := season.AddPoints(tx, user, score, now)
	if isCounted {
		w.PointsEarned = score.Points
	}
	return err
}

func (w Workout) describeActivity() badge.Activity {
	activity := badge.Activity{
		WorkoutCount:       1,
		DistanceM:          w.DistanceM,
		NewCellCount:       w.CellCounts.Captured,
		RetakenCellCount:   w.CellCounts.Retaken,
		RefreshedCellCount: w.CellCounts.Refreshed + w.CellCounts.Saved,
		StrengthSetCount:   w.StrengthSetCount,
	}
	hasMobility := slices.ContainsFunc(w.Breakdown.Blocks, func(block BlockResult) bool {
		return block.Kind == planner.KindMobility && block.Verdict != VerdictSkipped
	})
	if hasMobility {
		activity.MobilityWorkoutCount = 1
	}
	return activity
}

func countOutcomes(cells []territory.CellResult) CellCounts {
	counts := map[territory.Outcome]int{}
	for _, cell := range cells {
		counts[cell.Outcome]++
	}
	return CellCounts{
		Captured:   counts[territory.OutcomeCaptured],
		Retaken:    counts[territory.OutcomeRetaken],
		Refreshed:  counts[territory.OutcomeRefreshed],
		Saved:      counts[territory.OutcomeSaved],
		Superseded: counts[territory.OutcomeSuperseded],
	}
}
