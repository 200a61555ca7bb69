package planner_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/planner"
)

func TestMasIsTheMeanSpeedOfTheTest(t *testing.T) {
	assert.InDelta(t, 15, planner.CalculateMas(1500, 360), 0)
	assert.InDelta(t, 12, planner.CalculateMas(1000, 300), 0)
}

func TestVo2maxIsThreeAndAHalfTimesMas(t *testing.T) {
	assert.InDelta(t, 52.5, planner.CalculateVo2max(15), 0)
}

func TestZonePacesFollowMas(t *testing.T) {
	runner := newFitnessRunner()
	runner.MasKmh = 15

	zones := planner.CalculateZones(runner)

	assert.InDelta(t, 400, zones[0].Paces.SlowSecPerKm, 0.01)
	assert.InDelta(t, 218.18, zones[3].Paces.FastSecPerKm, 0.01)
}

func TestZoneHeartRatesUseTheReserve(t *testing.T) {
	runner := newFitnessRunner()
	runner.AgeYears, runner.RestingHr = 40, 60

	zones := planner.CalculateZones(runner)

	assert.Equal(t, 132, zones[0].MinHr)
	assert.Equal(t, 180, zones[3].MaxHr)
}

func TestBetaBlockersRemoveHeartRates(t *testing.T) {
	runner := newFitnessRunner()
	runner.RestingHr, runner.TakesBetaBlockers = 60, true

	assert.Zero(t, planner.CalculateZones(runner)[0].MaxHr)
}

func TestBlockByFeelHasNoPace(t *testing.T) {
	_, ok := planner.CalculateBlockPaces(planner.Block{Kind: planner.KindRun, Effort: planner.EffortEasy}, 9)

	assert.False(t, ok)
}

func TestDistanceEstimateCountsRunBlocksOnly(t *testing.T) {
	blocks := []planner.Block{
		{Kind: planner.KindRun, DurationSec: 600, IntensityPctMas: 80},
		{Kind: planner.KindRun, DurationSec: 1500, DistanceM: 5000},
		{Kind: planner.KindStrength, DurationSec: 600},
	}

	assert.Equal(t, 7000, planner.EstimateDistanceM(blocks, 15))
}

func TestBeginnersTestWarmUpStartsWithAWalk(t *testing.T) {
	blocks := planner.BuildTestWarmUp(newBeginner(0), loadCatalogue())

	assert.Equal(t, planner.KindMobility, blocks[0].Kind)
	assert.Equal(t, planner.EffortWalk, blocks[1].Effort)
}
