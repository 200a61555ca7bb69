package track

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestValidateNamesTheInvalidField(t *testing.T) {
	testCases := map[string]struct {
		mutate        func(*Fixes)
		expectedField string
	}{
		"unequal lengths":     {func(f *Fixes) { f.Latitude = f.Latitude[1:] }, "fixes"},
		"too many fixes":      {func(f *Fixes) { *f = startTrack().standStill(MaxFixCount).build() }, "fixes"},
		"offset beyond 24 h":  {func(f *Fixes) { f.OffsetMs[2] = MaxOffsetMs + 1 }, "fixes.offsetMs"},
		"latitude 200":        {func(f *Fixes) { f.Latitude[2] = 200 }, "fixes.latitude"},
		"latitude NaN":        {func(f *Fixes) { f.Latitude[2] = math.NaN() }, "fixes.latitude"},
		"longitude below 180": {func(f *Fixes) { f.Longitude[2] = -180.1 }, "fixes.longitude"},
		"infinite accuracy":   {func(f *Fixes) { f.AccuracyM[2] = math.Inf(1) }, "fixes.accuracyM"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixes := startTrack().runNorth(5, 12).build()
			testCase.mutate(&fixes)

			var validationError *ValidationError
			require.ErrorAs(t, fixes.Validate(), &validationError)
			assert.Equal(t, testCase.expectedField, validationError.Field)
		})
	}
}

func TestValidateAcceptsWhatReceiversProduce(t *testing.T) {
	fixes := Fixes{
		OffsetMs:  []int{-3000, 2000, 1000, 1000},
		Latitude:  []float64{0, 38, 38, 38},
		Longitude: []float64{0, -9, -9, -9},
		AccuracyM: []float64{5, -1, 3000, 0},
	}

	assert.NoError(t, fixes.Validate())
}

func TestValidatePausesRejectsMalformedIntervals(t *testing.T) {
	testCases := map[string][]Interval{
		"negative start":   {{-1, 10}},
		"end before start": {{10, 9}},
		"overlap":          {{0, 10}, {9, 20}},
		"beyond 24 h":      {{0, MaxOffsetMs + 1}},
		"too many":         make([]Interval, MaxPauseCount+1),
	}
	for name, pauses := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.ErrorContains(t, ValidatePauses(pauses), "pauses must")
		})
	}
}

func TestValidatePausesAcceptsAdjacentIntervals(t *testing.T) {
	assert.NoError(t, ValidatePauses([]Interval{{0, 10}, {10, 10}, {10, 20}}))
}
