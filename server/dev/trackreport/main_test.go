package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func writeRecording(t *testing.T, content string) string {
	path := filepath.Join(t.TempDir(), "recording.json")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestReportHasOneLineForEachRecording(t *testing.T) {
	// 0.001° of latitude is 111 m; the second segment is inside the pause.
	run := writeRecording(t, `{"name": "run", "pauses": [{"startOffsetSec": 30.5, "endOffsetSec": 60}], "fixes": [
		{"offsetSec": 0.5, "latitude": 37.7762, "longitude": -122.4184, "accuracyM": null},
		{"offsetSec": 30.5, "latitude": 37.7772, "longitude": -122.4184, "accuracyM": 4},
		{"offsetSec": 60, "latitude": 37.7782, "longitude": -122.4184, "accuracyM": 4}]}`)
	treadmill := writeRecording(t, `{"name": "treadmill", "pauses": [], "fixes": []}`)
	var output strings.Builder

	require.NoError(t, writeReports(&output, []string{run, treadmill}))

	assert.Equal(t, `{"name":"run","distanceM":111,"isValid":true,"cellsCaptured":["8928308280fffff"]}
{"name":"treadmill","distanceM":0,"isValid":true,"cellsCaptured":[]}
`, output.String())
}

func TestInvalidRecordingIsReportedWithItsPath(t *testing.T) {
	path := writeRecording(t, `{"fixes": [{"offsetSec": 0, "latitude": 200, "longitude": 0}]}`)

	err := writeReports(&strings.Builder{}, []string{path})

	assert.EqualError(t, err, path+": fixes.latitude must be between -90 and 90 at index 0")
}
