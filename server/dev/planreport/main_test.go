package main

import (
	"bytes"
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func runReport(t *testing.T, path string) report {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, run([]string{path}, &output))
	var result report
	require.NoError(t, json.Unmarshal(output.Bytes(), &result))
	return result
}

func TestReportRaisesTheVolumeEachMonth(t *testing.T) {
	plans := runReport(t, "testdata/sedentary.json").Plans

	require.Len(t, plans, 6)
	assert.Equal(t, []int{5400, 5940, 6534}, []int{plans[0].WeeklyRunSec, plans[1].WeeklyRunSec, plans[2].WeeklyRunSec})
}

func TestReportSchedulesTheRaceOnItsDate(t *testing.T) {
	for path, expectedDate := range map[string]string{"testdata/shift-worker.json": "2027-04-18", "testdata/marathoner.json": "2027-05-30"} {
		var raceDates []string
		for _, plan := range runReport(t, path).Plans {
			for _, session := range plan.Sessions {
				if session.Type == "race" {
					raceDates = append(raceDates, session.ScheduledDate)
				}
			}
		}

		assert.Equal(t, []string{expectedDate}, raceDates)
	}
}

func TestIncompleteProfileNamesTheField(t *testing.T) {
	path := filepath.Join(t.TempDir(), "profile.json")
	require.NoError(t, os.WriteFile(path, []byte(`{"goal":"health","monthCount":1,"startDate":"2027-01-11","heightCm":170,"weightKg":70}`), 0o600))

	assert.ErrorContains(t, run([]string{path}, &bytes.Buffer{}), "trainingWeekdays")
}
