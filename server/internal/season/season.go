// Package season ranks the runners of each region by calendar month.
package season

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/region"
)

const monthLayout = "2006-01"

var idNamespace = uuid.MustParse("6d0f3c0e-58a1-4c57-9a3e-2f4b7c1d9e60")

// Season is one calendar month in one region. Its row is created by the first points scored in it.
type Season struct {
	// ID derives from the region and Month, so a season has an id before it has a row.
	ID     uuid.UUID
	Region region.Region
	Month  string
	// StartsAt and the exclusive EndsAt are in the region's time zone.
	StartsAt time.Time
	EndsAt   time.Time
}

// CountDaysLeft returns the calendar days from now to the end of the season, today included.
func (s Season) CountDaysLeft(now time.Time) int {
	location := s.EndsAt.Location()
	return max(0, clock.CountDays(clock.ToLocalDate(now, location), clock.ToLocalDate(s.EndsAt, location)))
}

// findRegionSeason returns the season of regionID that contains instant.
func findRegionSeason(tx *gorm.DB, regionID string, instant time.Time) (Season, error) {
	seasonRegion, err := region.Find(tx, regionID)
	if err != nil {
		return Season{}, err
	}
	start, end, err := seasonRegion.GetMonthBounds(instant)
	if err != nil {
		return Season{}, err
	}
	month := instant.In(start.Location()).Format(monthLayout)
	return Season{
		ID:       uuid.NewSHA1(idNamespace, []byte(regionID+"/"+month)),
		Region:   seasonRegion,
		Month:    month,
		StartsAt: start,
		EndsAt:   end,
	}, nil
}

// findUserSeason returns the season in which user competes at instant.
func findUserSeason(tx *gorm.DB, user account.User, instant time.Time) (Season, error) {
	return findRegionSeason(tx, user.GetSeasonRegionID(instant), user.GetSeasonInstant(instant))
}
