package application

import "stridehold/server/internal/season"

func (a *Application) wireSeason() {
	a.Season = season.NewService(a.DB, a.Clock)
}
