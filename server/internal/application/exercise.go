package application

import "stridehold/server/internal/exercise"

func (a *Application) wireExercise() {
	a.Exercise = exercise.NewService(a.DB, a.Log)
}
