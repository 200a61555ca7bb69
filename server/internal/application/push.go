package application

import (
	"github.com/gin-gonic/gin"

	"stridehold/server/internal/alert"
	"stridehold/server/internal/httpapi"
	"stridehold/server/internal/push"
)

func (a *Application) wirePush() {
	a.Push = push.NewService(push.Options{
		DB:             a.DB,
		DatabaseURL:    a.DatabaseURL,
		Log:            a.Log,
		Accounts:       a.Account,
		Alerts:         alert.NewService(a.DB, a.Clock),
		EncodeAlert:    func(source alert.Alert) any { return httpapi.ToAlert(source) },
		AllowedOrigins: a.AllowedOrigins,
	})
	a.Router.GET("/push", gin.WrapH(a.Push))
	a.addWorker(a.Push.Run)
}
