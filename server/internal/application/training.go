package application

import "stridehold/server/internal/training"

func (a *Application) wireTraining() {
	a.Training = training.NewService(a.DB, a.Clock)
}
