package application

import "stridehold/server/internal/lesson"

func (a *Application) wireLesson() {
	a.Lesson = lesson.NewService(a.DB, a.Clock, a.Log)
}
