package progress

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Record is the fastest continuous effort over a distance within any valid run. The earliest run
// keeps a tied record.
type Record struct {
	Distance    string
	DistanceKm  float64
	DurationSec int
	LocalDate   time.Time
	WorkoutID   uuid.UUID
}

// Each branch reads the first entry of its partial index.
const recordsQuery = `
	WITH valid AS NOT MATERIALIZED (SELECT * FROM workouts WHERE user_id = $1 AND status = 'finished')
	(SELECT '1k' AS distance, 1.0::float8 AS distance_km, best_1k_sec AS duration_sec, local_date, id AS workout_id
		FROM valid WHERE best_1k_sec IS NOT NULL ORDER BY best_1k_sec, started_at LIMIT 1)
	UNION ALL (SELECT '5k', 5, best_5k_sec, local_date, id
		FROM valid WHERE best_5k_sec IS NOT NULL ORDER BY best_5k_sec, started_at LIMIT 1)
	UNION ALL (SELECT '10k', 10, best_10k_sec, local_date, id
		FROM valid WHERE best_10k_sec IS NOT NULL ORDER BY best_10k_sec, started_at LIMIT 1)
	UNION ALL (SELECT '21k', 21.0975, best_21k_sec, local_date, id
		FROM valid WHERE best_21k_sec IS NOT NULL ORDER BY best_21k_sec, started_at LIMIT 1)
	UNION ALL (SELECT '42k', 42.195, best_42k_sec, local_date, id
		FROM valid WHERE best_42k_sec IS NOT NULL ORDER BY best_42k_sec, started_at LIMIT 1)
	ORDER BY distance_km`

// CalculatePaceSecPerKm returns the record's mean pace.
func (r Record) CalculatePaceSecPerKm() float64 {
	return float64(r.DurationSec) / r.DistanceKm
}

func listRecords(db *gorm.DB, userID uuid.UUID) ([]Record, error) {
	var records []Record
	if err := db.Raw(recordsQuery, userID).Scan(&records).Error; err != nil {
		return nil, fmt.Errorf("list personal records: %w", err)
	}
	return records, nil
}
