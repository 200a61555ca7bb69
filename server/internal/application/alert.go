package application

import "stridehold/server/internal/alert"

func (a *Application) wireAlert() {
	a.Alert = alert.NewService(a.DB, a.Clock)
}
