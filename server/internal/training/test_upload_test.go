package training_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func TestSixMinuteTestOf1500MetersGivesMas15(t *testing.T) {
	test := newTrainee(t).uploadTest(1500)

	assert.Equal(t, generated.FitnessTestStatusRunning, test.Status)
	assert.Equal(t, 1500, test.DistanceM)
	assert.InDelta(t, 15, test.MasKmh, 1e-9)
	assert.InDelta(t, 52.5, test.Vo2Max, 1e-9)
}

func TestFiveMinuteTestOf1000MetersGivesMas12(t *testing.T) {
	runner := newTrainee(t)

	test := apitest.Decode[generated.FitnessTest](runner.sendTest(runner.buildTestUpload("5min", 1000)))

	assert.InDelta(t, 12, test.MasKmh, 1e-9)
}

func TestResultHasThePacesOfEachZone(t *testing.T) {
	zones := newTrainee(t).uploadTest(1500).Zones

	require.Len(t, zones, 4)
	assert.InDelta(t, 400, zones[0].Pace.SlowSecPerKm, 0.5, "60 % of 15 km/h")
	assert.InDelta(t, 240, zones[3].Pace.SlowSecPerKm, 0.5, "100 % of 15 km/h")
}

func TestResultAssessesTheTargetTime(t *testing.T) {
	test := newTrainee(t, withRace("10k", 30*60, "2027-05-02")).uploadTest(1200)

	require.NotNil(t, test.Assessment)
	assert.Equal(t, generated.TargetAssessmentVerdictOutOfReach, *test.Assessment.Verdict)
	assert.Len(t, test.Predictions, 4)
}

func TestValidityFollowsTheMasLimits(t *testing.T) {
	runner := newTrainee(t)
	for distanceM, expected := range map[float64]*generated.FitnessTestInvalidReason{
		599:  new(generated.FitnessTestInvalidReasonTooSlow),
		600:  nil,
		2500: nil,
		2501: new(generated.FitnessTestInvalidReasonTooFast),
	} {
		assert.Equal(t, expected, runner.uploadTest(distanceM).InvalidReason, "%v m", distanceM)
	}
}

func TestPoorGpsDiscardsTheTest(t *testing.T) {
	runner := newTrainee(t)
	upload := runner.buildTestUpload("6min", 1500)
	for index := range 90 {
		upload.Fixes.AccuracyM[index] = 22
	}

	test := apitest.Decode[generated.FitnessTest](runner.sendTest(upload))

	assert.Equal(t, generated.FitnessTestStatusDiscarded, test.Status)
	assert.Equal(t, generated.FitnessTestInvalidReasonPoorGps, *test.InvalidReason)
	assert.Equal(t, 75, test.AccurateFixPercent)
}

func TestRepeatedUploadReturnsTheStoredTest(t *testing.T) {
	runner := newTrainee(t)
	first := runner.uploadTest(1500)

	second := runner.Put("/tests/"+first.ID.String(), runner.buildTestUpload("6min", 1000))

	assert.Equal(t, first, apitest.Decode[generated.FitnessTest](second))
}

func TestUploadCorrectsThePhoneClock(t *testing.T) {
	runner := newTrainee(t)
	upload := runner.buildTestUpload("6min", 1500)
	upload.SentAt = apitest.StartTime.Add(48 * time.Hour)
	upload.EndedAt = upload.SentAt.Add(-10 * time.Minute)

	test := apitest.Decode[generated.FitnessTest](runner.sendTest(upload))

	assert.Equal(t, apitest.StartTime.Add(-10*time.Minute), test.TakenAt)
}

func TestMalformedUploadNamesTheField(t *testing.T) {
	runner := newTrainee(t)
	for _, testCase := range []struct {
		field, reason string
		corrupt       func(*generated.TestUpload)
	}{
		{"type", "invalid", func(upload *generated.TestUpload) { upload.Type = "12min" }},
		{"endedAt", "required", func(upload *generated.TestUpload) { upload.EndedAt = time.Time{} }},
		{"avgHr", "out_of_range", func(upload *generated.TestUpload) { upload.AvgHr = new(400) }},
		{"fixes", "invalid", func(upload *generated.TestUpload) { upload.Fixes.Latitude = nil }},
		{"fixes.latitude", "invalid", func(upload *generated.TestUpload) { upload.Fixes.Latitude[3] = 200 }},
	} {
		upload := runner.buildTestUpload("6min", 1500)
		testCase.corrupt(&upload)
		runner.sendTest(upload).RequireFieldError(testCase.field, testCase.reason)
	}
}

func TestUnclearedRunnerCannotUploadATest(t *testing.T) {
	runner := newTrainee(t, withHeartCondition)

	runner.sendTest(runner.buildTestUpload("6min", 1500)).RequireError(http.StatusForbidden, "test_not_allowed")
}

func TestHeartRateCanBeAttachedAfterwards(t *testing.T) {
	runner := newTrainee(t)
	path := "/tests/" + runner.uploadTest(1500).ID.String() + "/heart-rate"

	test := apitest.Decode[generated.FitnessTest](runner.Put(path, jsonBody{"avgHr": 178}))

	assert.Equal(t, new(178), test.AvgHr)
}

func TestAnotherUsersTestIsNotFound(t *testing.T) {
	owner := newTrainee(t)
	path := "/tests/" + owner.uploadTest(1500).ID.String()
	other := owner.server.CreateRunner()

	other.Get(path).RequireError(http.StatusNotFound, "not_found")
	other.Put(path, owner.buildTestUpload("6min", 1000)).RequireError(http.StatusNotFound, "not_found")
	other.Put(path+"/heart-rate", jsonBody{"avgHr": 178}).RequireError(http.StatusNotFound, "not_found")
	other.Post(path+"/save", jsonBody{}).RequireError(http.StatusNotFound, "not_found")
	other.Post(path+"/discard", nil).RequireError(http.StatusNotFound, "not_found")
}
