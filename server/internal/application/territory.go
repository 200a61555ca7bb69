package application

import "stridehold/server/internal/territory"

func (a *Application) wireTerritory() {
	a.Territory = territory.NewService(a.DB, a.Clock)
}
