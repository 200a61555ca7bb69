package track

import (
	"bytes"
	"encoding/json"
	"flag"
	"math"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// vectorsPath holds one JSON test vector a line. The app's
// src/recording/track/liveTrack.test.js checks its implementation against it.
const vectorsPath = "testdata/vectors.jsonl"

var shouldUpdateVectors = flag.Bool("update", false, "rewrite "+vectorsPath+" from this implementation")

type testVector struct {
	Name      string    `json:"name"`
	DistanceM float64   `json:"expectedDistanceM"`
	Cells     []string  `json:"expectedCells"`
	PausesMs  [][2]int  `json:"pausesMs"`
	OffsetMs  []int     `json:"offsetMs"`
	Latitude  []float64 `json:"latitude"`
	Longitude []float64 `json:"longitude"`
	AccuracyM []float64 `json:"accuracyM"`
}

func newTestVector(name string, fixes Fixes, pausesMs ...[2]int) testVector {
	return testVector{
		Name: name, PausesMs: append([][2]int{}, pausesMs...),
		OffsetMs: fixes.OffsetMs, Latitude: fixes.Latitude, Longitude: fixes.Longitude, AccuracyM: fixes.AccuracyM,
	}
}

func (v testVector) measure() (distanceM float64, cells []string) {
	var pauses []Interval
	for _, pause := range v.PausesMs {
		pauses = append(pauses, Interval{pause[0], pause[1]})
	}
	track := Analyze(Fixes{v.OffsetMs, v.Latitude, v.Longitude, v.AccuracyM}, pauses)
	cells = []string{}
	for _, cell := range track.CapturedCells() {
		cells = append(cells, cell.String())
	}
	return math.Round(track.DistanceM()*1000) / 1000, cells
}

func buildVectors() []testVector {
	inaccurate := startTrack().runEast(120, 14).addNoise(5).build()
	inaccurate.AccuracyM[20], inaccurate.AccuracyM[21], inaccurate.AccuracyM[60] = 26, -1, 25
	inaccurate.Latitude[90], inaccurate.Longitude[90] = 0, 0

	irregular := startTrack()
	for _, elapsedMs := range []int{4000, 200, 800, 7000, 12_000, 31_000, 499, 501, 5000, 30_000, 2000, 90_000, 3000} {
		irregular.appendFix(elapsedMs, vector{2, 2}.scale(float64(elapsedMs)/1000))
	}

	return []testVector{
		newTestVector("clean laps", startTrack().runLaps(110, 15).build()),
		newTestVector("noisy corner", startTrack().runNorth(100, 12).runEast(100, 12).addNoise(1).build()),
		newTestVector("outliers", startTrack().runNorth(150, 15).addNoise(2).displaceEast(0, 0, 90).displaceEast(40, 42, 60).displaceEast(100, 150, 200).build()),
		newTestVector("stops", startTrack().standStill(40).runEast(40, 10).standStill(70).runNorth(40, 5).addNoise(3).build()),
		newTestVector("pause", startTrack().runNorth(60, 12).appendFix(20_000, vector{east: 80}).runEast(60, 12).addNoise(4).build(), [2]int{60_200, 79_500}),
		newTestVector("inaccurate fixes", inaccurate),
		newTestVector("irregular intervals", irregular.build()),
		newTestVector("vehicle", startTrack().runNorth(30, 12).runNorth(20, 110).runEast(30, 50).build()),
		newTestVector("antimeridian", newFixBuilder(Coordinate{-16.8, 179.998}).runEast(120, 15).addNoise(6).build()),
	}
}

func writeVectors(t *testing.T) {
	var content bytes.Buffer
	for _, vector := range buildVectors() {
		vector.DistanceM, vector.Cells = vector.measure()
		require.NoError(t, json.NewEncoder(&content).Encode(vector))
	}
	require.NoError(t, os.WriteFile(vectorsPath, content.Bytes(), 0o600))
}

func TestResultsMatchTheVectorsSharedWithTheApp(t *testing.T) {
	if *shouldUpdateVectors {
		writeVectors(t)
	}
	content, err := os.ReadFile(vectorsPath)
	require.NoError(t, err)

	for line := range bytes.Lines(content) {
		var vector testVector
		require.NoError(t, json.Unmarshal(line, &vector))
		t.Run(vector.Name, func(t *testing.T) {
			distanceM, cells := vector.measure()

			assert.InDelta(t, vector.DistanceM, distanceM, 0.002)
			assert.Equal(t, vector.Cells, cells)
		})
	}
}
