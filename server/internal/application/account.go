package application

import (
	"context"

	"stridehold/server/internal/account"
	"stridehold/server/internal/jobs"
	"stridehold/server/internal/mail"
)

func (a *Application) wireAccount() (err error) {
	a.Outbox, err = mail.NewOutbox(a.DB, a.Clock, a.Log, a.MailSender, a.AccountConfig.TokenSecret)
	if err != nil {
		return err
	}
	a.Account, err = account.NewService(a.DB, a.Clock, a.limiter, a.Outbox, a.AccountConfig)
	if err != nil {
		return err
	}
	a.addWorker(func(ctx context.Context) { a.Outbox.Run(ctx, a.DatabaseURL) })
	a.Jobs.Register(jobs.Job{Name: "delete_expired_mail", Schedule: "*/10 * * * *", Run: a.Outbox.DeleteExpired})
	a.Jobs.Register(jobs.Job{Name: "delete_expired_credentials", Schedule: "17 3 * * *", Run: a.Account.DeleteExpired})
	return nil
}
