package workout

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestMeasureZonesAssignsEachSegmentByItsShareOfMAS(t *testing.T) {
	// At a MAS of 12 km/h, a minute covers 200 m.
	var segments []Split
	for _, distanceM := range []float64{90, 130, 140, 165, 180, 210} {
		segments = append(segments, Split{DistanceM: distanceM, DurationSec: 60})
	}

	require.Equal(t, ZoneDurations{RecoverySec: 60, EasySec: 120, TempoSec: 60, ThresholdSec: 60, IntervalsSec: 60}, measureZones(segments, 12))
}

func TestMeasureZonesIsEmptyWithoutMAS(t *testing.T) {
	require.Zero(t, measureZones([]Split{{DistanceM: 1000, DurationSec: 300}}, 0))
}

func TestTrainingLoadWeighsTimeOutsideTheZonesAsEasy(t *testing.T) {
	require.Equal(t, 10*5+20*2, getTrainingLoad(ZoneDurations{IntervalsSec: 600}, 1800))
}
