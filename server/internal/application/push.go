package application

import "stridehold/server/internal/push"

func (a *Application) wirePush() {
	a.Push = push.NewService(a.DB, a.Clock)
}
