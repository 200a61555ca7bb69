package exercise_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/database/databasetest"
	"stridehold/server/internal/exercise"
	"stridehold/server/internal/planner"
)

func loadSeedCatalogue(t *testing.T) []planner.Exercise {
	t.Helper()
	catalogue, err := exercise.LoadSeedCatalogue()
	require.NoError(t, err)
	return catalogue
}

func TestSeedCatalogueEqualsThatOfANewDatabase(t *testing.T) {
	stored, err := exercise.LoadPlannerCatalogue(databasetest.New(t).DB)

	require.NoError(t, err)
	assert.Equal(t, loadSeedCatalogue(t), stored)
}

func TestSeedChainsAreNumberedFromOneWithoutGaps(t *testing.T) {
	lengthsByPattern := map[planner.Pattern]int{}
	for _, row := range loadSeedCatalogue(t) {
		lengthsByPattern[row.Pattern]++
		assert.Equal(t, lengthsByPattern[row.Pattern], row.ChainStep, row.ID)
	}
	assert.Len(t, slices.Collect(maps.Keys(lengthsByPattern)), 13)
}

func TestCatalogueCarriesWhatPlanningNeeds(t *testing.T) {
	catalogue := loadSeedCatalogue(t)

	assert.Contains(t, catalogue, planner.Exercise{
		ID:            "goblet-squat",
		Pattern:       planner.PatternSquat,
		ChainStep:     3,
		ExcludedAreas: []planner.Area{"knee", "back", "shoulder"},
		Equipment:     []string{"weight"},
	})
	assert.Contains(t, catalogue, planner.Exercise{
		ID:            "side-plank",
		Pattern:       planner.PatternTrunk,
		ChainStep:     4,
		ExcludedAreas: []planner.Area{"shoulder"},
		Equipment:     []string{},
		IsTimed:       true,
		IsPerSide:     true,
	})
}
