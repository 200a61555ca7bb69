package devapp

import (
	"context"
	"regexp"
	"sync"
	"time"

	"stridehold/server/internal/account"
	"stridehold/server/internal/billing"
	"stridehold/server/internal/clock"
)

// fakeReceiptPattern matches the receipts of the app's billing stand-in.
var fakeReceiptPattern = regexp.MustCompile(`^dev:(monthly|annual|lifetime):([\w-]{1,64})$`)

// fakeReceiptVerifier dates a purchase from the first time it sees the receipt, so that restoring
// a subscription does not renew it.
type fakeReceiptVerifier struct {
	clock         clock.Clock
	purchaseTimes sync.Map
}

func (v *fakeReceiptVerifier) VerifyReceipt(_ context.Context, receipt string) (billing.Purchase, error) {
	match := fakeReceiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return billing.Purchase{}, billing.ErrInvalidReceipt
	}
	purchase := billing.Purchase{Plan: account.Premium(match[1]), TransactionID: match[2]}
	purchasedAt, _ := v.purchaseTimes.LoadOrStore(receipt, v.clock.Now())
	switch purchase.Plan {
	case account.PremiumMonthly:
		purchase.ExpiresAt = new(purchasedAt.(time.Time).AddDate(0, 1, 0))
	case account.PremiumAnnual:
		purchase.ExpiresAt = new(purchasedAt.(time.Time).AddDate(1, 0, 0))
	}
	return purchase, nil
}
