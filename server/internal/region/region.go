// Package region holds the provinces and states in which runners are ranked.
package region

import (
	"strings"
	"time"

	"gorm.io/gorm"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/database"
	"stridehold/server/internal/usertext"
)

const (
	columns          = "id, name, country_code, country_name, time_zone, latitude, longitude"
	maxSearchResults = 20
)

// Region is a province or state. Its time zone and coordinates are those of its largest city.
type Region struct {
	ID          string
	Name        string
	CountryCode string
	CountryName string
	TimeZone    string
	Latitude    float64
	Longitude   float64
}

// Find returns the region with the given id.
func Find(tx *gorm.DB, id string) (Region, error) {
	return database.TakeRow[Region](tx.Select(columns).Where("id = ?", id), "region")
}

// Search returns the regions whose own, country or city names contain every word of query, ignoring
// case and diacritics. Matches at the start of a name come first, then the most populous.
func Search(tx *gorm.DB, query string) ([]Region, error) {
	words := strings.Fields(strings.ReplaceAll(usertext.EscapeLike(usertext.FoldDiacritics(query)), ",", " "))
	if len(words) == 0 {
		return nil, nil
	}
	patterns := make([]string, len(words))
	for index, word := range words {
		patterns[index] = "%" + word + "%"
	}
	var regions []Region
	err := tx.Raw(`
		SELECT `+columns+` FROM regions
		WHERE search_text LIKE ALL ($1::text[])
		ORDER BY ', ' || search_text LIKE $2 DESC, population DESC
		LIMIT $3`,
		patterns, "%, "+strings.Join(words, " ")+"%", maxSearchResults).Scan(&regions).Error
	return regions, err
}

// GetMonthBounds returns the start and the exclusive end of the region's calendar month that
// contains instant.
func (r Region) GetMonthBounds(instant time.Time) (start, end time.Time, err error) {
	location, err := clock.LoadLocation(r.TimeZone)
	if err != nil {
		return time.Time{}, time.Time{}, err
	}
	year, month, _ := instant.In(location).Date()
	return time.Date(year, month, 1, 0, 0, 0, 0, location), time.Date(year, month+1, 1, 0, 0, 0, 0, location), nil
}
