package application

import "stridehold/server/internal/workout"

func (a *Application) wireWorkout() {
	a.Workout = workout.NewService(a.DB, a.Clock)
}
