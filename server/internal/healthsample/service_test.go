package healthsample_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

var today = types.Date{Time: time.Date(2027, time.January, 4, 0, 0, 0, 0, time.UTC)}

func postHeartRates(runner *apitest.Runner, samples ...generated.HeartRateSample) *apitest.Response {
	return runner.Post("/health-samples", generated.HealthSampleBatch{HeartRates: &samples})
}

func importTotals(runner *apitest.Runner, totals ...generated.DailyHealthTotal) {
	runner.Post("/health-samples", generated.HealthSampleBatch{DailyTotals: &totals}).RequireStatus(http.StatusNoContent)
}

func listDays(runner *apitest.Runner) []generated.HealthDay {
	return apitest.Decode[generated.HealthDayList](runner.Get("/health-samples/days")).Items
}

func buildHeartRates(sampleCount int) []generated.HeartRateSample {
	samples := make([]generated.HeartRateSample, sampleCount)
	for index := range samples {
		samples[index] = generated.HeartRateSample{
			At:     apitest.StartTime.Add(-time.Duration(index) * time.Minute),
			Bpm:    60 + index%100,
			Source: "Watch",
		}
	}
	return samples
}

func TestImportingTotalsTwiceDoesNotAddThem(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()
	total := generated.DailyHealthTotal{Date: today, Steps: new(5000), Calories: new(320)}

	importTotals(runner, total)
	importTotals(runner, total)

	assert.Equal(t, []generated.HealthDay{{Date: today, Steps: new(5000), Calories: new(320)}}, listDays(runner))
}

func TestLaterTotalReplacesOnlyTheValuesItHas(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()
	importTotals(runner, generated.DailyHealthTotal{Date: today, Steps: new(5000), Calories: new(320)})

	importTotals(runner, generated.DailyHealthTotal{Date: today, Steps: new(7200)})

	assert.Equal(t, []generated.HealthDay{{Date: today, Steps: new(7200), Calories: new(320)}}, listDays(runner))
}

func TestLastDuplicateOfABatchIsStored(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	postHeartRates(runner,
		generated.HeartRateSample{At: apitest.StartTime, Bpm: 90, Source: "Phone"},
		generated.HeartRateSample{At: apitest.StartTime, Bpm: 95, Source: "Watch"},
	).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []generated.HealthDay{{Date: today, MinHr: new(95), MaxHr: new(95)}}, listDays(runner))
}

func TestHeartRateIsGroupedByLocalDate(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner(accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	localMidnight := today.Add(-time.Hour)

	postHeartRates(runner,
		generated.HeartRateSample{At: localMidnight.Add(-time.Minute), Bpm: 70},
		generated.HeartRateSample{At: localMidnight, Bpm: 52},
		generated.HeartRateSample{At: apitest.StartTime, Bpm: 161},
	).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []generated.HealthDay{
		{Date: today, MinHr: new(52), MaxHr: new(161)},
		{Date: types.Date{Time: today.AddDate(0, 0, -1)}, MinHr: new(70), MaxHr: new(70)},
	}, listDays(runner))
}

func TestSummaryCoversSevenDates(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()
	oldestDate := types.Date{Time: today.AddDate(0, 0, -6)}

	importTotals(runner,
		generated.DailyHealthTotal{Date: oldestDate, Steps: new(600)},
		generated.DailyHealthTotal{Date: types.Date{Time: today.AddDate(0, 0, -7)}, Steps: new(700)},
	)

	assert.Equal(t, []generated.HealthDay{{Date: oldestDate, Steps: new(600)}}, listDays(runner))
}

func TestLargestBatchIsStoredOnce(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	postHeartRates(runner, buildHeartRates(5000)...).RequireStatus(http.StatusNoContent)
	postHeartRates(runner, buildHeartRates(5000)...).RequireStatus(http.StatusNoContent)

	var rowCount int64
	require.NoError(t, server.DB.Table("health_samples").Count(&rowCount).Error)
	assert.EqualValues(t, 5000, rowCount)
}

func TestBatchAboveTheLimitIsRefused(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	postHeartRates(runner, buildHeartRates(5001)...).RequireFieldError("heartRates", "too_many")
}

func TestEmptyBatchIsAccepted(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	runner.Post("/health-samples", generated.HealthSampleBatch{}).RequireStatus(http.StatusNoContent)
}

func TestDeletionRemovesOnlyTheCallersSamples(t *testing.T) {
	server := apitest.NewServer(t)
	runner, otherRunner := server.CreateRunner(), server.CreateRunner()
	importTotals(runner, generated.DailyHealthTotal{Date: today, Steps: new(5000)})
	importTotals(otherRunner, generated.DailyHealthTotal{Date: today, Steps: new(900)})

	runner.Delete("/health-samples").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listDays(runner))
	assert.Equal(t, []generated.HealthDay{{Date: today, Steps: new(900)}}, listDays(otherRunner))
}

func BenchmarkImportLargestBatch(b *testing.B) {
	server := apitest.NewServer(b)
	samples := buildHeartRates(5000)
	for b.Loop() {
		b.StopTimer()
		runner := server.CreateRunner()
		b.StartTimer()
		postHeartRates(runner, samples...).RequireStatus(http.StatusNoContent)
	}
}
