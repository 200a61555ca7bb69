package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/mail"
	"stridehold/server/internal/usertext"
)

const (
	codeLifetime    = 15 * time.Minute
	maxCodeAttempts = 5
	resendCooldown  = time.Minute
	// signUpRetention is how long an unverified sign-up can still ask for a new code.
	signUpRetention = 7 * 24 * time.Hour

	purposeSignUp        = "sign_up"
	purposePasswordReset = "password_reset"
)

var errInvalidCode = apierror.New(http.StatusBadRequest, "invalid_code", "the code is wrong, used, expired or out of attempts")

type emailCode struct {
	ID           uuid.UUID
	Purpose      string
	Email        string
	PasswordHash string
	CodeHash     []byte
	AttemptCount int
	SentAt       time.Time
}

// sendCode stores pending with a new code and queues the message that composeMessage returns.
func (s *Service) sendCode(tx *gorm.DB, pending emailCode, composeMessage func(email, code string) mail.Message) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	pending.CodeHash = s.hashCode(pending.ID, code)
	pending.AttemptCount = 0
	pending.SentAt = s.clock.Now()
	if err := tx.Save(&pending).Error; err != nil {
		return err
	}
	return s.outbox.Enqueue(tx, composeMessage(pending.Email, code), codeLifetime)
}

// redeemCode runs apply, and deletes every code of the address, in one transaction if code is
// right. The attempt is committed first, so that concurrent guesses cannot exceed the limit.
func (s *Service) redeemCode(ctx context.Context, pending emailCode, code string, apply func(tx *gorm.DB) error) error {
	db := s.db.WithContext(ctx)
	attempt := db.Exec("UPDATE email_codes SET attempt_count = attempt_count + 1 WHERE id = ? AND attempt_count < ? AND sent_at > ?",
		pending.ID, maxCodeAttempts, s.clock.Now().Add(-codeLifetime))
	if attempt.Error != nil {
		return attempt.Error
	}
	digits := strings.ReplaceAll(usertext.FoldCase(code), " ", "")
	if attempt.RowsAffected == 0 || !hmac.Equal(pending.CodeHash, s.hashCode(pending.ID, digits)) {
		return errInvalidCode
	}
	return db.Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&emailCode{}, "email = ?", pending.Email)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return errInvalidCode
		}
		return apply(tx)
	})
}

// hashCode is keyed, because a plain hash of six digits is reversed by trying them all.
func (s *Service) hashCode(id uuid.UUID, code string) []byte {
	mac := hmac.New(sha256.New, s.config.TokenSecret)
	mac.Write([]byte("email code:" + id.String() + code))
	return mac.Sum(nil)
}

// DeleteExpired removes abandoned sign-ups and resets, and sessions that have gone unused.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Delete(&emailCode{}, "sent_at <= ?", s.clock.Now().Add(-signUpRetention)).Error; err != nil {
		return err
	}
	return db.Delete(&authSession{}, "expires_at <= ?", s.config.TokenClock.Now()).Error
}
