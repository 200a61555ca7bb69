package httpapi

import (
	"context"

	"stridehold/server/internal/httpapi/generated"
)

// SubmitReceipt implements POST /billing/receipts.
func (h *Handlers) SubmitReceipt(ctx context.Context, request generated.SubmitReceiptRequestObject) (generated.SubmitReceiptResponseObject, error) {
	entitlement, err := h.Billing.SubmitReceipt(ctx, getUserID(ctx), request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return generated.SubmitReceipt200JSONResponse{
		Premium:          generated.PremiumPlan(entitlement.Premium),
		PremiumExpiresAt: entitlement.ExpiresAt,
	}, nil
}
