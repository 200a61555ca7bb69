package badge

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/xp"
)

const (
	monthLayout = "2006-01"

	xpSource xp.Source = "badge"
)

// The names of the counters, as used in badges.criteria.
const (
	metricWorkouts         = "workouts"
	metricDistanceM        = "distanceM"
	metricLongestRunM      = "longestRunM"
	metricSessions         = "sessions"
	metricTests            = "tests"
	metricCapturedCells    = "capturedCells"
	metricMostCellsInRun   = "mostCellsInRun"
	metricRetakenCells     = "retakenCells"
	metricRefreshedCells   = "refreshedCells"
	metricStrengthSets     = "strengthSets"
	metricHybridWorkouts   = "hybridWorkouts"
	metricMobilityWorkouts = "mobilityWorkouts"
	metricLessons          = "lessons"
)

// maximumMetrics keep the highest value of one activity. All other counters are sums.
var maximumMetrics = []string{metricLongestRunM, metricMostCellsInRun}

// Activity is what one workout, test or lesson adds to a user's counters.
type Activity struct {
	WorkoutCount         int
	DistanceM            int
	NewCellCount         int
	RetakenCellCount     int
	RefreshedCellCount   int
	StrengthSetCount     int
	MobilityWorkoutCount int
	SessionCount         int
	TestCount            int
	LessonCount          int
	// ReplacedWorkoutCount and ReplacedDistanceM are already in the sums, from the watch imports that
	// this workout replaces.
	ReplacedWorkoutCount int
	ReplacedDistanceM    int
}

// listMetrics returns the activity's positive values and their names as parallel slices.
func (a Activity) listMetrics() (names []string, values []int) {
	capturedCellCount := a.NewCellCount + a.RetakenCellCount
	valuesByName := map[string]int{
		metricWorkouts:         a.WorkoutCount - a.ReplacedWorkoutCount,
		metricDistanceM:        a.DistanceM - a.ReplacedDistanceM,
		metricLongestRunM:      a.DistanceM,
		metricSessions:         a.SessionCount,
		metricTests:            a.TestCount,
		metricCapturedCells:    capturedCellCount,
		metricMostCellsInRun:   capturedCellCount,
		metricRetakenCells:     a.RetakenCellCount,
		metricRefreshedCells:   a.RefreshedCellCount,
		metricStrengthSets:     a.StrengthSetCount,
		metricMobilityWorkouts: a.MobilityWorkoutCount,
		metricLessons:          a.LessonCount,
	}
	if a.DistanceM > 0 && a.StrengthSetCount > 0 {
		valuesByName[metricHybridWorkouts] = a.WorkoutCount
	}
	for name, value := range valuesByName {
		if value > 0 {
			names = append(names, name)
			values = append(values, value)
		}
	}
	return names, values
}

type newAward struct {
	ID     uuid.UUID
	UserID uuid.UUID
	XP     int
}

// RecordActivity adds activity to the user's lifetime counters and to those of the local month of
// occurredAt, and awards the badges that it completes. It runs one statement, plus one for the XP
// of each new badge. The caller records each activity once.
func RecordActivity(tx *gorm.DB, user account.User, occurredAt time.Time, activity Activity) error {
	names, values := activity.listMetrics()
	if len(names) == 0 {
		return nil
	}
	localTime := occurredAt.In(user.Location())

	// The lock on the users row comes first, as in an upload, which rules out a deadlock with one.
	var awards []newAward
	err := tx.Raw(`
		WITH counter AS (
			INSERT INTO badge_counters AS stored (user_id, month, metric, value)
			SELECT locked_user.id, month, metric, value
			FROM (SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE) AS locked_user,
				unnest(ARRAY['', $2]) AS month,
				unnest($4::text[], $5::bigint[]) AS delta (metric, value)
			ON CONFLICT (user_id, month, metric) DO UPDATE SET value = CASE
				WHEN stored.metric = ANY ($6) THEN greatest(stored.value, excluded.value)
				ELSE stored.value + excluded.value END
			RETURNING month, metric, value
		), award AS (
			INSERT INTO badge_awards (user_id, badge_code, month, earned_at)
			SELECT $1, badges.code, counter.month, $7
			FROM counter
			JOIN badges ON badges.criteria ->> 'metric' = counter.metric
				AND (badges.criteria ->> 'target')::bigint <= counter.value
				AND CASE WHEN counter.month = '' THEN badges.month_of_year IS NULL ELSE badges.month_of_year = $3 END
			ON CONFLICT DO NOTHING
			RETURNING id, user_id, badge_code
		)
		SELECT award.id, award.user_id, badges.xp FROM award JOIN badges ON badges.code = award.badge_code`,
		user.ID, localTime.Format(monthLayout), int(localTime.Month()), names, values, maximumMetrics, occurredAt,
	).Scan(&awards).Error
	if err != nil {
		return err
	}
	return awardXP(tx, awards, occurredAt)
}

func awardXP(tx *gorm.DB, awards []newAward, awardedAt time.Time) error {
	for _, award := range awards {
		entry := xp.Entry{UserID: award.UserID, Source: xpSource, SourceID: award.ID.String(), Amount: award.XP, AwardedAt: awardedAt}
		if _, err := xp.Award(tx, entry); err != nil {
			return err
		}
	}
	return nil
}
