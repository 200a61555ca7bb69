// Package progress summarizes a runner's history for charts. It only reads other features' tables,
// with a fixed number of statements that each scan no more than the requested weeks.
package progress

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
)

const daysPerWeek = 7

// Service implements the progress operations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// Overview holds the charts that every runner gets.
type Overview struct {
	Tests            []Test
	Weeks            []Week
	Records          []Record
	PlannedDistanceM int
	HasWeightGoal    bool
	HasInsights      bool
}

// Insights holds the premium charts.
type Insights struct {
	Weeks         []InsightWeek
	ZoneDurations ZoneDurations
	Predictions   []planner.Prediction
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetOverview summarizes the user's last weekCount weeks, the current one included.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID, weekCount int) (Overview, error) {
	now := s.clock.Now()
	db := s.db.WithContext(ctx)
	user, err := account.FindOnboardedUser(db, userID)
	if err != nil {
		return Overview{}, err
	}
	periods := listWeekPeriods(user, now, weekCount)
	overview := Overview{
		HasWeightGoal: user.Goal == account.GoalFitness && !user.IsMinor(now),
		HasInsights:   user.IsPremium(now),
	}
	if overview.Tests, err = listTests(db, userID, periods.StartDates[0]); err != nil {
		return Overview{}, err
	}
	if overview.Weeks, err = listWeeks(db, user, periods); err != nil {
		return Overview{}, err
	}
	if overview.Records, err = listRecords(db, userID); err != nil {
		return Overview{}, err
	}
	overview.PlannedDistanceM, err = estimatePlannedDistanceM(db, userID, periods.StartDates[weekCount-1])
	return overview, err
}

// GetInsights returns the premium charts of the user's last weekCount weeks, or a 403.
func (s *Service) GetInsights(ctx context.Context, userID uuid.UUID, weekCount int) (Insights, error) {
	now := s.clock.Now()
	db := s.db.WithContext(ctx)
	user, err := account.FindOnboardedUser(db, userID)
	if err != nil {
		return Insights{}, err
	}
	if !user.IsPremium(now) {
		return Insights{}, apierror.Forbidden("premium_required", "progress insights need a premium subscription")
	}
	var insights Insights
	if insights.Weeks, err = listInsightWeeks(db, userID, listWeekPeriods(user, now, weekCount), now); err != nil {
		return Insights{}, err
	}
	insights.ZoneDurations = sumZoneDurations(insights.Weeks)
	insights.Predictions, err = predictRaces(db, userID)
	return insights, err
}

func listWeekPeriods(user account.User, now time.Time, weekCount int) clock.Periods {
	firstDate := clock.GetWeekStart(user.ToLocalDate(now)).AddDate(0, 0, -daysPerWeek*(weekCount-1))
	return clock.ListPeriods(firstDate, daysPerWeek, weekCount, user.Location())
}
