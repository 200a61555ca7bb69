package training

import (
	"fmt"
	"slices"
	"time"

	"stridehold/server/internal/clock"
)

const minStreakWorkoutCount = 2

func (s *state) loadStreakWeeks() (int, error) {
	var activeWeeks []time.Time
	err := s.db.Raw(`
		SELECT date_trunc('week', local_date::timestamp)::date AS week_start
		FROM workouts WHERE user_id = ? AND status = 'finished'
		GROUP BY week_start HAVING count(*) >= ? ORDER BY week_start DESC`,
		s.user.ID, minStreakWorkoutCount).Scan(&activeWeeks).Error
	if err != nil {
		return 0, fmt.Errorf("load active weeks: %w", err)
	}
	return countStreakWeeks(activeWeeks, s.pauses, clock.GetWeekStart(s.today)), nil
}

// countStreakWeeks counts consecutive activeWeeks (Mondays, latest first) back from currentWeek.
// The current week and a week with a paused day do not break the streak.
func countStreakWeeks(activeWeeks []time.Time, pauses []Pause, currentWeek time.Time) int {
	weekCount := 0
	for week := currentWeek; weekCount < len(activeWeeks); week = addDays(week, -daysPerWeek) {
		isPaused := slices.ContainsFunc(pauses, func(pause Pause) bool { return pause.overlaps(week, addDays(week, daysPerWeek-1)) })
		if !activeWeeks[weekCount].Before(week) {
			weekCount++
		} else if !isPaused && !week.Equal(currentWeek) {
			break
		}
	}
	return weekCount
}
