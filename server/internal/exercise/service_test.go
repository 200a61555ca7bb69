package exercise_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

const seedExerciseCount = 48

func listExercisesByID(runner *apitest.Runner) map[string]generated.Exercise {
	exercisesByID := map[string]generated.Exercise{}
	for _, item := range apitest.Decode[generated.ExerciseList](runner.Get("/exercises")).Items {
		exercisesByID[item.ID] = item
	}
	return exercisesByID
}

func TestEverySeedExerciseHasCuesAMistakeAndTwoDifferentPoses(t *testing.T) {
	exercises := listExercisesByID(apitest.NewServer(t).CreateRunner())

	require.Len(t, exercises, seedExerciseCount)
	for id, item := range exercises {
		assert.GreaterOrEqual(t, len(item.Cues), 3, id)
		assert.NotEmpty(t, item.CommonMistake, id)
		require.NotNil(t, item.Figure, id)
		assert.NotEqual(t, item.Figure.Start, item.Figure.End, id)
	}
}

func TestExerciseThatAnEditorAddsIsListedAtOnce(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	listExercisesByID(runner)

	require.NoError(t, server.DB.Exec(`
		INSERT INTO exercises (id, name, pattern, chain_step, excluded_areas, set_count, duration_sec,
			purpose, cues, common_mistake)
		VALUES ('heel-to-toe-walk', 'Heel-to-toe walk', 'balance', 2, '["foot"]', 2, 30,
			'Trains balance.', '["Walk along a line."]', 'Looking down.')`).Error)

	added := listExercisesByID(runner)["heel-to-toe-walk"]
	assert.Equal(t, "Heel-to-toe walk", added.Name)
	assert.Equal(t, generated.ExerciseDose{SetCount: 2, DurationSec: new(30)}, added.Dose)
}

func TestMalformedFigureRemovesOnlyThatFigure(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	figures := map[string]string{
		"not an object":     `'[1, 2]'::jsonb`,
		"missing pose":      `figure - 'end'`,
		"missing joint":     `figure #- '{start,nearLeg,3}'`,
		"text coordinate":   `jsonb_set(figure, '{start,head,0}', '"left"')`,
		"empty point":       `jsonb_set(figure, '{start,head}', '[]')`,
		"huge coordinate":   `jsonb_set(figure, '{start,head,1}', '1e9')`,
		"unknown view":      `jsonb_set(figure, '{start,view}', '"above"')`,
		"unknown prop kind": `jsonb_set(figure, '{end,props,0,kind}', '"rope"')`,
	}
	for name, expression := range figures {
		t.Run(name, func(t *testing.T) {
			require.NoError(t, server.DB.Exec(`
				UPDATE exercises SET figure = (SELECT `+expression+` FROM exercises WHERE id = 'goblet-squat')
				WHERE id = 'squat'`).Error)

			exercises := listExercisesByID(runner)

			assert.Len(t, exercises, seedExerciseCount)
			assert.Nil(t, exercises["squat"].Figure)
			assert.NotNil(t, exercises["goblet-squat"].Figure)
		})
	}
}

func TestDatabaseRefusesRowsThatWouldMisleadThePlanner(t *testing.T) {
	server := apitest.NewServer(t)
	assignments := map[string]string{
		"misspelled injury area": `excluded_areas = '["knees"]'`,
		"area outside an array":  `excluded_areas = '"knee"'`,
		"unknown equipment":      `equipment = '["barbell"]'`,
		"unknown pattern":        `pattern = 'carry'`,
		"reps and a duration":    `duration_sec = 30`,
		"no cue":                 `cues = '[]'`,
		"cue that is not text":   `cues = '["Stand tall.", ["Sit."]]'`,
	}
	for name, assignment := range assignments {
		t.Run(name, func(t *testing.T) {
			err := server.DB.Exec("UPDATE exercises SET " + assignment + " WHERE id = 'squat'").Error

			assert.ErrorContains(t, err, "violates check constraint")
		})
	}
}
