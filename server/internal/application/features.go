package application

import (
	"github.com/gin-gonic/gin"

	"stridehold/server/internal/alert"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/billing"
	"stridehold/server/internal/exercise"
	"stridehold/server/internal/healthsample"
	"stridehold/server/internal/httpapi"
	"stridehold/server/internal/jobs"
	"stridehold/server/internal/lesson"
	"stridehold/server/internal/progress"
	"stridehold/server/internal/push"
	"stridehold/server/internal/season"
	"stridehold/server/internal/social"
	"stridehold/server/internal/territory"
	"stridehold/server/internal/training"
	"stridehold/server/internal/workout"
)

// wireFeatures creates the services that build on accounts, with their hooks and jobs.
func (a *Application) wireFeatures() {
	a.Alert = alert.NewService(a.DB, a.Clock)
	a.Badge = badge.NewService(a.DB, a.Clock)
	a.Billing = billing.NewService(a.DB, a.Clock, a.ReceiptVerifier)
	a.Exercise = exercise.NewService(a.DB, a.Log)
	a.HealthSample = healthsample.NewService(a.DB, a.Clock)
	a.Lesson = lesson.NewService(a.DB, a.Clock, a.Log)
	a.Progress = progress.NewService(a.DB, a.Clock)
	a.Season = season.NewService(a.DB, a.Clock)
	a.Social = social.NewService(a.DB, a.Clock)
	a.Territory = territory.NewService(a.DB, a.Clock)
	a.Training = training.NewService(a.DB, a.Clock)
	a.Workout = workout.NewService(a.DB, a.Clock)

	a.Account.Hooks.AfterProfileChange = training.ApplyProfileChange
	a.Account.Hooks.BeforeDeletion = append(a.Account.Hooks.BeforeDeletion, territory.ReleaseCells)

	a.Jobs.Register(jobs.Job{Name: "freeze_seasons", Schedule: "* * * * *", Run: a.Season.FreezeEndedSeasons})
	a.Jobs.Register(jobs.Job{Name: "roll_over_plans", Schedule: "*/15 * * * *", Run: a.Training.RollOverDuePlans})
	a.Jobs.Register(jobs.Job{Name: "decay_cells", Schedule: "*/5 * * * *", Run: a.Territory.DecayCells})
	a.Jobs.Register(jobs.Job{Name: "delete_expired_alerts", Schedule: "37 3 * * *", Run: a.Alert.DeleteExpired})
}

func (a *Application) wirePush() {
	service := push.NewService(push.Options{
		DB:             a.DB,
		DatabaseURL:    a.DatabaseURL,
		Log:            a.Log,
		Accounts:       a.Account,
		Alerts:         a.Alert,
		EncodeAlert:    func(source alert.Alert) any { return httpapi.ToAlert(source) },
		AllowedOrigins: a.AllowedOrigins,
	})
	a.Router.GET("/push", gin.WrapH(service))
	a.addWorker(service.Run)
}
