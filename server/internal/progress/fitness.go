package progress

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/planner"
)

// Test is a saved fitness test.
type Test struct {
	LocalDate time.Time
	MasKmh    float64
	Vo2max    float64 `gorm:"column:vo2max"`
}

// listTests returns the tests since firstDate, oldest first, after the last one before that date.
func listTests(db *gorm.DB, userID uuid.UUID, firstDate time.Time) ([]Test, error) {
	var tests []Test
	err := db.Raw(`
		WITH saved AS NOT MATERIALIZED (
			SELECT taken_at, local_date, mas_kmh, vo2max FROM fitness_tests
			WHERE user_id = $1 AND status = 'completed'
		)
		(SELECT * FROM saved WHERE local_date < $2 ORDER BY local_date DESC, taken_at DESC LIMIT 1)
		UNION ALL
		SELECT * FROM saved WHERE local_date >= $2
		ORDER BY taken_at`, userID, firstDate).Scan(&tests).Error
	if err != nil {
		return nil, fmt.Errorf("list saved tests: %w", err)
	}
	return tests, nil
}

// predictRaces uses the latest test and the latest plan's volume. It returns nil without a test.
func predictRaces(db *gorm.DB, userID uuid.UUID) ([]planner.Prediction, error) {
	var fitness struct {
		MasKmh       float64
		WeeklyRunSec int
	}
	err := db.Raw(`
		SELECT mas_kmh,
			(SELECT weekly_run_sec FROM plans WHERE user_id = $1 ORDER BY start_date DESC LIMIT 1)
		FROM fitness_tests WHERE user_id = $1 AND status = 'completed'
		ORDER BY taken_at DESC LIMIT 1`, userID).Scan(&fitness).Error
	if err != nil {
		return nil, fmt.Errorf("find current fitness: %w", err)
	}
	if fitness.MasKmh == 0 {
		return nil, nil
	}
	return planner.PredictRaces(fitness.MasKmh, fitness.WeeklyRunSec), nil
}
