package application

import (
	"stridehold/server/internal/jobs"
	"stridehold/server/internal/territory"
)

func (a *Application) wireTerritory() {
	a.Territory = territory.NewService(a.DB, a.Clock)
	a.Account.Hooks.BeforeDeletion = append(a.Account.Hooks.BeforeDeletion, territory.ReleaseCells)
	a.Jobs.Register(jobs.Job{Name: "decay_cells", Schedule: "*/5 * * * *", Run: a.Territory.DecayCells})
}
