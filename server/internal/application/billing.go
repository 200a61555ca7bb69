package application

import "stridehold/server/internal/billing"

func (a *Application) wireBilling() {
	a.Billing = billing.NewService(a.DB, a.Clock, a.ReceiptVerifier)
}
