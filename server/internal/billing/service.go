// Package billing verifies store receipts and grants premium.
package billing

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
)

// The refusals that a ReceiptVerifier returns.
var (
	ErrInvalidReceipt   = apierror.New(http.StatusBadRequest, "invalid_receipt", "the store does not recognize the receipt")
	ErrStoreUnavailable = apierror.New(http.StatusServiceUnavailable, "store_unavailable", "the store cannot verify receipts now")
)

var errReceiptInUse = apierror.Conflict("receipt_in_use", "the purchase belongs to another account")

// Purchase is what the store says about a receipt.
type Purchase struct {
	// TransactionID is the store's original transaction id, which renewals keep.
	TransactionID string
	Plan          account.Premium
	// ExpiresAt is nil for a lifetime purchase.
	ExpiresAt *time.Time
}

// ReceiptVerifier asks the store about a receipt.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// UnavailableVerifier is the verifier of a deployment without a store integration.
type UnavailableVerifier struct{}

// VerifyReceipt accepts nothing.
func (UnavailableVerifier) VerifyReceipt(context.Context, string) (Purchase, error) {
	return Purchase{}, ErrStoreUnavailable
}

// Service implements the billing operations.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	verifier ReceiptVerifier
}

// NewService returns a service that trusts verifier.
func NewService(db *gorm.DB, clock clock.Clock, verifier ReceiptVerifier) *Service {
	return &Service{db: db, clock: clock, verifier: verifier}
}

// SubmitReceipt records the receipt's purchase and entitles the user to the longest-lasting of
// their purchases, so that an old receipt never shortens a subscription.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt string) (account.Entitlement, error) {
	purchase, err := s.verifier.VerifyReceipt(ctx, receipt)
	if err != nil {
		return account.Entitlement{}, err
	}
	now := s.clock.Now()
	var user account.User
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = account.FindUser(account.ForUpdate(tx), userID); err != nil {
			return err
		}
		if err := recordPurchase(tx, userID, purchase, now); err != nil {
			return err
		}
		if !extendsSubscription(purchase, user) {
			return nil
		}
		user.Premium, user.PremiumExpiresAt = purchase.Plan, purchase.ExpiresAt
		return tx.Select("premium", "premium_expires_at").Updates(&user).Error
	})
	return user.GetEntitlement(now), err
}

func recordPurchase(tx *gorm.DB, userID uuid.UUID, purchase Purchase, now time.Time) error {
	result := tx.Exec(`
		INSERT INTO purchases (transaction_id, user_id, plan, expires_at, verified_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (transaction_id) DO UPDATE
		SET plan = excluded.plan, expires_at = excluded.expires_at, verified_at = excluded.verified_at
		WHERE purchases.user_id = excluded.user_id`,
		purchase.TransactionID, userID, purchase.Plan, purchase.ExpiresAt, now)
	if result.Error == nil && result.RowsAffected == 0 {
		return errReceiptInUse
	}
	return result.Error
}

func extendsSubscription(purchase Purchase, user account.User) bool {
	if user.Premium == account.PremiumLifetime {
		return false
	}
	return purchase.Plan == account.PremiumLifetime || user.PremiumExpiresAt == nil || purchase.ExpiresAt.After(*user.PremiumExpiresAt)
}
