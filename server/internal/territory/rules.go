package territory

import (
	"bytes"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/account"
	"stridehold/server/internal/clock"
)

const (
	day = 24 * time.Hour

	// Lifetime is how long a cell stays owned after its last activity.
	Lifetime = 14 * day

	atRiskPeriod     = 3 * day
	recentLossPeriod = 7 * day

	capturePoints = 10
	retakePoints  = 15
	refreshPoints = 1
)

// Outcome is what a workout did to one cell.
type Outcome string

// The outcomes of passing through a cell.
const (
	// OutcomeCaptured means that the cell was neutral.
	OutcomeCaptured Outcome = "captured"
	// OutcomeRetaken means that the cell was a rival's.
	OutcomeRetaken Outcome = "retaken"
	// OutcomeRefreshed means that the runner already owned the cell.
	OutcomeRefreshed Outcome = "refreshed"
	// OutcomeSaved means that the runner owned the cell and it was at risk.
	OutcomeSaved Outcome = "saved"
	// OutcomeSuperseded means that a rival's later workout holds the cell.
	OutcomeSuperseded Outcome = "superseded"
)

// Points returns the season points that the outcome earns.
func (o Outcome) Points() int {
	switch o {
	case OutcomeCaptured:
		return capturePoints
	case OutcomeRetaken:
		return retakePoints
	default:
		return refreshPoints
	}
}

// ownedCell is a row of the cells table.
type ownedCell struct {
	H3Index       h3.Cell
	OwnerID       uuid.UUID
	CapturedAt    time.Time
	LastActiveAt  time.Time
	LastWorkoutID uuid.UUID
}

func (c ownedCell) expiresAt() time.Time {
	return c.LastActiveAt.Add(Lifetime)
}

func (c ownedCell) isExpired(now time.Time) bool {
	return !c.LastActiveAt.After(getExpiryCutoff(now))
}

func (c ownedCell) isAtRisk(now time.Time) bool {
	return !c.LastActiveAt.After(getAtRiskCutoff(now))
}

// isOlderThan orders activity by (end time, workout id), so ownership is independent of upload order.
func (c ownedCell) isOlderThan(run Run) bool {
	if c.LastActiveAt.Equal(run.EndedAt) {
		return bytes.Compare(c.LastWorkoutID[:], run.WorkoutID[:]) < 0
	}
	return c.LastActiveAt.Before(run.EndedAt)
}

// Expiry is when a cell becomes neutral, in a viewer's calendar.
type Expiry struct {
	Date time.Time
	// DaysLeft is 0 on Date.
	DaysLeft int
	IsAtRisk bool
}

func getExpiry(cell ownedCell, viewer account.User, now time.Time) Expiry {
	date := viewer.ToLocalDate(cell.expiresAt())
	return Expiry{
		Date:     date,
		DaysLeft: clock.CountDays(viewer.ToLocalDate(now), date),
		IsAtRisk: cell.isAtRisk(now),
	}
}

// getExpiryCutoff returns the latest last_active_at of a neutral cell.
func getExpiryCutoff(now time.Time) time.Time {
	return now.Add(-Lifetime)
}

// getAtRiskCutoff returns the latest last_active_at of an at-risk cell.
func getAtRiskCutoff(now time.Time) time.Time {
	return now.Add(atRiskPeriod - Lifetime)
}

// resolveOutcome scores run against the locked state of one cell. Expiry is evaluated at upload, so
// that the outcome does not depend on whether the decay job has run.
func resolveOutcome(cell ownedCell, run Run, now time.Time) Outcome {
	isOwnCell := cell.OwnerID == run.UserID
	switch {
	case cell.isExpired(now):
		return OutcomeCaptured
	case isOwnCell && cell.isAtRisk(run.EndedAt):
		return OutcomeSaved
	case isOwnCell:
		return OutcomeRefreshed
	case cell.isOlderThan(run):
		return OutcomeRetaken
	default:
		return OutcomeSuperseded
	}
}

// toInt64s converts cells for a bigint[] parameter.
func toInt64s(cells []h3.Cell) []int64 {
	indexes := make([]int64, len(cells))
	for position, cell := range cells {
		indexes[position] = int64(cell)
	}
	return indexes
}
