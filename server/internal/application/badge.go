package application

import "stridehold/server/internal/badge"

func (a *Application) wireBadge() {
	a.Badge = badge.NewService(a.DB, a.Clock)
}
