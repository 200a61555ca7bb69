package application

import "stridehold/server/internal/social"

func (a *Application) wireSocial() {
	a.Social = social.NewService(a.DB, a.Clock)
}
