package billing_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/application"
	"stridehold/server/internal/billing"
	"stridehold/server/internal/httpapi/generated"
)

var (
	firstMonthEnd  = apitest.StartTime.AddDate(0, 1, 0)
	secondMonthEnd = apitest.StartTime.AddDate(0, 2, 0)
)

type purchasesByReceipt map[string]billing.Purchase

func (purchases purchasesByReceipt) VerifyReceipt(_ context.Context, receipt string) (billing.Purchase, error) {
	purchase, isKnown := purchases[receipt]
	if !isKnown {
		return billing.Purchase{}, billing.ErrInvalidReceipt
	}
	return purchase, nil
}

func useFakeStore(options *application.Options) {
	options.ReceiptVerifier = purchasesByReceipt{
		"monthly":         {TransactionID: "1", Plan: account.PremiumMonthly, ExpiresAt: &firstMonthEnd},
		"monthly renewal": {TransactionID: "1", Plan: account.PremiumMonthly, ExpiresAt: &secondMonthEnd},
		"lifetime":        {TransactionID: "2", Plan: account.PremiumLifetime},
	}
}

func submitReceipts(runner *apitest.Runner, receipts ...string) (lastResponse *apitest.Response) {
	for _, receipt := range receipts {
		lastResponse = runner.Post("/billing/receipts", generated.Receipt{Receipt: receipt})
	}
	return lastResponse
}

func getPremium(runner *apitest.Runner) generated.PremiumPlan {
	return apitest.Decode[generated.Me](runner.Get("/me")).Premium
}

func TestProductionVerifierGrantsNothing(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	submitReceipts(runner, "dev:lifetime:1").RequireError(http.StatusServiceUnavailable, "store_unavailable")

	assert.Equal(t, generated.PremiumPlanNone, getPremium(runner))
}

func TestInvalidReceiptKeepsTheEntitlement(t *testing.T) {
	runner := apitest.NewServer(t, useFakeStore).CreateRunner(accounttest.WithPremium())

	submitReceipts(runner, "made up").RequireError(http.StatusBadRequest, "invalid_receipt")

	assert.Equal(t, generated.PremiumPlanLifetime, getPremium(runner))
}

func TestMonthlySubscriptionExpires(t *testing.T) {
	server := apitest.NewServer(t, useFakeStore)
	runner := server.CreateRunner()
	submitReceipts(runner, "monthly")

	server.Clock.Set(firstMonthEnd.Add(-time.Second))
	assert.Equal(t, generated.PremiumPlanMonthly, getPremium(runner))
	server.Clock.Set(firstMonthEnd)
	assert.Equal(t, generated.PremiumPlanNone, getPremium(runner))
}

func TestLifetimeOutlastsEveryOtherPurchase(t *testing.T) {
	server := apitest.NewServer(t, useFakeStore)
	runner := server.CreateRunner()
	submitReceipts(runner, "monthly", "lifetime", "monthly renewal")

	server.Clock.Set(apitest.StartTime.AddDate(50, 0, 0))

	assert.Equal(t, generated.PremiumPlanLifetime, getPremium(runner))
}

func TestOlderReceiptDoesNotUndoARenewal(t *testing.T) {
	runner := apitest.NewServer(t, useFakeStore).CreateRunner()

	entitlement := apitest.Decode[generated.Entitlement](submitReceipts(runner, "monthly", "monthly renewal", "monthly"))

	assert.Equal(t, secondMonthEnd, *entitlement.PremiumExpiresAt)
}

func TestReceiptServesOneAccount(t *testing.T) {
	server := apitest.NewServer(t, useFakeStore)
	buyer, other := server.CreateRunner(), server.CreateRunner()
	submitReceipts(buyer, "lifetime").RequireStatus(http.StatusOK)

	submitReceipts(other, "lifetime").RequireError(http.StatusConflict, "receipt_in_use")

	assert.Equal(t, generated.PremiumPlanNone, getPremium(other))
}
