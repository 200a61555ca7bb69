package application

import "stridehold/server/internal/progress"

func (a *Application) wireProgress() {
	a.Progress = progress.NewService(a.DB, a.Clock)
}
