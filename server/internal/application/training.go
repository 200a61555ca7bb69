package application

import (
	"stridehold/server/internal/jobs"
	"stridehold/server/internal/training"
)

func (a *Application) wireTraining() {
	a.Training = training.NewService(a.DB, a.Clock)
	a.Account.Hooks.AfterProfileChange = training.ApplyProfileChange
	a.Jobs.Register(jobs.Job{Name: "roll_over_plans", Schedule: "*/15 * * * *", Run: a.Training.RollOverDuePlans})
}
