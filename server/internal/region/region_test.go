package region_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/database/databasetest"
	"stridehold/server/internal/region"
)

func TestSearchRanksTheIntendedRegionFirst(t *testing.T) {
	db := databasetest.New(t).DB
	for query, expectedID := range map[string]string{
		"lisb":             "pt-lisboa",
		"Lisbon, Portugal": "pt-lisboa",
		"  SÃO   paulo ":   "br-sao-paulo",
		"sao paulo":        "br-sao-paulo",
		"munich":           "de-bayern",
		"los angeles":      "us-california",
	} {
		regions, err := region.Search(db, query)
		require.NoError(t, err)
		require.NotEmpty(t, regions, query)
		assert.Equal(t, expectedID, regions[0].ID, query)
	}
}

func TestSearchTakesWildcardsLiterally(t *testing.T) {
	db := databasetest.New(t).DB
	for _, query := range []string{"%", "l_sboa", `\`, " "} {
		regions, err := region.Search(db, query)
		require.NoError(t, err)
		assert.Empty(t, regions, query)
	}
}

func TestEveryRegionHasAKnownTimeZone(t *testing.T) {
	var timeZones []string
	require.NoError(t, databasetest.New(t).DB.Raw("SELECT DISTINCT time_zone FROM regions").Scan(&timeZones).Error)

	require.NotEmpty(t, timeZones)
	for _, timeZone := range timeZones {
		_, err := clock.LoadLocation(timeZone)
		assert.NoError(t, err)
	}
}
