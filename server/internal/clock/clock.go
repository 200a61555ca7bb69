// Package clock provides the current time and calendar arithmetic in users' time zones.
package clock

import (
	"fmt"
	"path"
	"sync"
	"time"
	_ "time/tzdata" // Hosts without a zoneinfo database still resolve every region's zone.
)

// Clock is the source of the current time.
type Clock interface {
	Now() time.Time
}

// System is the host's clock.
type System struct{}

// Now returns the time in UTC, at PostgreSQL's microsecond precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

var locationsByName sync.Map

// LoadLocation returns the IANA time zone called name, parsing each zone once.
func LoadLocation(name string) (*time.Location, error) {
	if location, isCached := locationsByName.Load(name); isCached {
		return location.(*time.Location), nil
	}
	// The host's zone files also answer to spellings such as "Europe//Lisbon", each a new cache entry.
	if name == "Local" || name != path.Clean(name) {
		return nil, fmt.Errorf("%q is not an IANA time zone name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ToLocalDate returns the calendar date of instant in location, as midnight UTC. PostgreSQL date
// columns and the API's date fields use the same representation.
func ToLocalDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// CountDays returns the days from one date to another. Dates are midnight UTC, so daylight saving
// does not affect the result.
func CountDays(from, to time.Time) int {
	return int(to.Sub(from).Hours() / 24)
}

// GetWeekStart returns the Monday on or before date.
func GetWeekStart(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) + 6) % 7
	return date.AddDate(0, 0, -daysSinceMonday)
}
