package application

import "stridehold/server/internal/account"

func (a *Application) wireAccount() {
	a.Account = account.NewService(a.DB, a.Clock, a.limiter, a.AccountConfig)
}
