package training_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// performCalfRaises uploads a workout of three sets of standing calf raises.
func (r trainee) performCalfRaises(reps int) {
	set := jsonBody{"exerciseId": "standing-calf-raise", "reps": reps, "isDone": true}
	r.uploadWorkout(jsonBody{"source": "none", "sets": []jsonBody{set, set, set}}, 600)
}

func (r trainee) listRoutineExerciseIDs() []string {
	var ids []string
	for _, routine := range apitest.Decode[generated.RoutineList](r.Get("/routines")).Items {
		ids = append(ids, listStrengthIDs(routine.Blocks)...)
	}
	return ids
}

func TestSessionShowsTheLastResultOfAnExercise(t *testing.T) {
	runner := newTestedTrainee(t)

	runner.performCalfRaises(11)

	blocks := runner.getSessionOn("2027-01-12").Blocks
	calfRaise := listStrengthExercises(blocks)[slices.Index(listStrengthIDs(blocks), "standing-calf-raise")]
	assert.Equal(t, &[]int{11, 11, 11}, calfRaise.LastSetAmounts)
}

func TestTwoWorkoutsAtTheTopOfTheRangeAdvanceTheChain(t *testing.T) {
	runner := newTestedTrainee(t)

	runner.performCalfRaises(15)
	require.Contains(t, listStrengthIDs(runner.getSessionOn("2027-01-12").Blocks), "standing-calf-raise")

	runner.performCalfRaises(15)
	assert.Contains(t, listStrengthIDs(runner.getSessionOn("2027-01-12").Blocks), "single-leg-calf-raise")
}

func TestPainHoldsTheChain(t *testing.T) {
	runner := newTestedTrainee(t)
	runner.saveCheckIn(jsonBody{"painArea": "shoulder", "hasWarningSymptoms": false})

	runner.performCalfRaises(15)
	runner.performCalfRaises(15)

	assert.Contains(t, listStrengthIDs(runner.getSessionOn("2027-01-12").Blocks), "standing-calf-raise")
}

func TestRoutinesAvoidAPainfulArea(t *testing.T) {
	runner := newTrainee(t)
	require.Contains(t, runner.listRoutineExerciseIDs(), "squat")

	runner.saveCheckIn(jsonBody{"painArea": "knee", "hasWarningSymptoms": false})

	assert.NotContains(t, runner.listRoutineExerciseIDs(), "squat")
}

func TestAlternativesAvoidAnInjuredArea(t *testing.T) {
	runner := newTrainee(t, func(user *account.User) { user.Anamnesis.InjuryAreas = []string{"shoulder"} })

	alternatives := apitest.Decode[generated.PrescribedExerciseList](runner.Get("/exercises/plank/alternatives")).Items

	require.Len(t, alternatives, 1)
	assert.Equal(t, "dead-bug", alternatives[0].ExerciseID)
}

func TestUnknownExerciseHasNoAlternatives(t *testing.T) {
	newTrainee(t).Get("/exercises/unknown/alternatives").RequireError(http.StatusNotFound, "not_found")
}
