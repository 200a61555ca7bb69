package training

import (
	"time"

	"gorm.io/gorm"

	"stridehold/server/internal/account"
)

// AllowsUnplannedRun reports whether a run outside any session may be suggested to user: no plan
// is in force, no pause is open, and the screening does not limit the user to walking.
func AllowsUnplannedRun(tx *gorm.DB, user account.User, now time.Time) (bool, error) {
	current, err := loadState(tx, user, now)
	if err != nil {
		return false, err
	}
	homeState := current.getHomeState()
	return (homeState == HomeNoPlan || homeState == HomeLocked) && current.buildRunner().CanTakeTest(), nil
}
