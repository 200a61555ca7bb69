package exercise

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"stridehold/server/internal/planner"
	"stridehold/server/migrations/seed"
)

// Definition holds the columns that planning depends on. The JSON tags read the seed rows.
type Definition struct {
	ID            string          `json:"id"`
	Pattern       planner.Pattern `json:"pattern"`
	ChainStep     int             `json:"chain_step"`
	ExcludedAreas []planner.Area  `json:"excluded_areas" gorm:"serializer:json"`
	Equipment     []string        `json:"equipment" gorm:"serializer:json"`
	DurationSec   *int            `json:"duration_sec"`
	IsPerSide     bool            `json:"is_per_side"`
}

// LoadPlannerCatalogue returns every exercise in the database, ordered by pattern and chain step.
func LoadPlannerCatalogue(tx *gorm.DB) ([]planner.Exercise, error) {
	var definitions []Definition
	if err := tx.Model(&Exercise{}).Find(&definitions).Error; err != nil {
		return nil, fmt.Errorf("load exercise catalogue: %w", err)
	}
	return buildPlannerCatalogue(definitions), nil
}

// LoadSeedCatalogue returns what LoadPlannerCatalogue finds in a new database, without one.
func LoadSeedCatalogue() ([]planner.Exercise, error) {
	rows, err := seed.ReadRows("exercises")
	if err != nil {
		return nil, err
	}
	var definitions []Definition
	if err := json.Unmarshal(rows, &definitions); err != nil {
		return nil, fmt.Errorf("decode seed exercises: %w", err)
	}
	return buildPlannerCatalogue(definitions), nil
}

func buildPlannerCatalogue(definitions []Definition) []planner.Exercise {
	catalogue := make([]planner.Exercise, len(definitions))
	for index, definition := range definitions {
		catalogue[index] = planner.Exercise{
			ID:            definition.ID,
			Pattern:       definition.Pattern,
			ChainStep:     definition.ChainStep,
			ExcludedAreas: definition.ExcludedAreas,
			Equipment:     definition.Equipment,
			IsTimed:       definition.DurationSec != nil,
			IsPerSide:     definition.IsPerSide,
		}
	}
	slices.SortFunc(catalogue, func(first, second planner.Exercise) int {
		return cmp.Or(cmp.Compare(first.Pattern, second.Pattern), cmp.Compare(first.ChainStep, second.ChainStep))
	})
	return catalogue
}
