package application

import (
	"stridehold/server/internal/jobs"
	"stridehold/server/internal/season"
)

func (a *Application) wireSeason() {
	a.Season = season.NewService(a.DB, a.Clock)
	a.Jobs.Register(jobs.Job{Name: "freeze_seasons", Schedule: "* * * * *", Run: a.Season.FreezeEndedSeasons})
}
