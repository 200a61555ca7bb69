package workout_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func attachHealth(runner *apitest.Runner, workout generated.Workout, health generated.WorkoutHealth) generated.Workout {
	path := "/workouts/" + workout.ID.String()
	apitest.Decode[generated.Workout](runner.Put(path+"/health", health))
	return apitest.Decode[generated.Workout](runner.Get(path))
}

func TestCaloriesAreEstimatedWithoutHealthData(t *testing.T) {
	server := apitest.NewServer(t)

	workout := server.CreateRunner().UploadWorkout(server.BuildStraightRun(twoKilometers))

	require.Equal(t, 70*2, *workout.Calories)
	require.True(t, workout.IsCaloriesEstimated)
	require.Nil(t, workout.AvgHr)
}

func TestHealthTotalsReplaceTheEstimateAndAreNeverSummed(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	workout := runner.UploadWorkout(server.BuildStraightRun(twoKilometers))
	health := generated.WorkoutHealth{Steps: new(5000), Calories: new(320)}

	attachHealth(runner, workout, health)
	workout = attachHealth(runner, workout, health)

	require.Equal(t, 5000, *workout.Steps)
	require.Equal(t, 320, *workout.Calories)
	require.False(t, workout.IsCaloriesEstimated)
}

func TestZeroCaloriesFromTheStoreKeepTheEstimate(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	workout := runner.UploadWorkout(server.BuildStraightRun(twoKilometers))

	require.Equal(t, workout, attachHealth(runner, workout, generated.WorkoutHealth{Calories: new(0)}))
}

func TestMeanHeartRateIsWeightedByTimeAndIgnoresImplausibleSamples(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	workout := runner.UploadWorkout(server.BuildStraightRun(twoKilometers))

	workout = attachHealth(runner, workout, generated.WorkoutHealth{HeartRate: &generated.HeartRateSeries{
		OffsetMs: []int{-5000, 0, 30_000, 40_000, 700_000},
		Bpm:      []int{200, 140, 180, 0, 200},
	}})

	require.Equal(t, (140*30+180*10)/40, *workout.AvgHr)
	require.Equal(t, 180, *workout.MaxHr)
}
