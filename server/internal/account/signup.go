package account

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/ratelimit"
)

// maxComparedSignUps bounds the bcrypt work of one request to the newest sign-ups of an address.
const maxComparedSignUps = 5

var (
	signUpRequestsByEmail = ratelimit.Rule{Name: "sign_up_requests_by_email", Limit: 10, Window: time.Hour}
	verificationsByEmail  = ratelimit.Rule{Name: "verifications_by_email", Limit: 20, Window: 15 * time.Minute}
)

// SignUp starts a sign-up and sends its code. An address can have several, each with its own
// password, so an unverified one reserves nothing. An address that has an account goes through the
// same steps but receives no code, so no answer reveals that the account exists.
func (s *Service) SignUp(ctx context.Context, email, password string) error {
	email, err := s.admitEmail(ctx, signUpRequestsByEmail, email)
	if err != nil {
		return err
	}
	passwordHash, err := s.hashPassword("password", password)
	if err != nil {
		return err
	}
	signUp, err := s.findSignUp(ctx, email, password)
	if err != nil {
		return err
	}
	if signUp == nil {
		signUp = &emailCode{ID: uuid.New(), Purpose: purposeSignUp, Email: email, PasswordHash: passwordHash}
	} else if s.getRemainingCooldown(*signUp) > 0 {
		return nil
	}
	return s.sendSignUpCode(ctx, *signUp)
}

// ResendVerificationCode replaces the code of the sign-up that has this password, if there is one.
func (s *Service) ResendVerificationCode(ctx context.Context, email, password string) error {
	email, err := s.admitEmail(ctx, signUpRequestsByEmail, email)
	if err != nil {
		return err
	}
	signUp, err := s.findSignUp(ctx, email, password)
	if err != nil || signUp == nil {
		return err
	}
	if remaining := s.getRemainingCooldown(*signUp); remaining > 0 {
		message := "a code can be sent once in " + resendCooldown.String()
		return &apierror.Error{Status: http.StatusTooManyRequests, Code: "rate_limited", Message: message, RetryAfter: remaining}
	}
	return s.sendSignUpCode(ctx, *signUp)
}

// VerifyEmail creates the account of the sign-up that has this password and code, and signs it in.
func (s *Service) VerifyEmail(ctx context.Context, email, password, code string) (Tokens, error) {
	email, err := s.admitEmail(ctx, verificationsByEmail, email)
	if err != nil {
		return Tokens{}, err
	}
	signUp, err := s.findSignUp(ctx, email, password)
	if err != nil {
		return Tokens{}, err
	}
	if signUp == nil {
		return Tokens{}, errInvalidCode
	}
	var tokens Tokens
	err = s.redeemCode(ctx, *signUp, code, func(tx *gorm.DB) (err error) {
		user := NewUser(email, signUp.PasswordHash, s.clock.Now())
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		tokens, err = s.OpenSession(tx, user.ID)
		return err
	})
	if database.IsUniqueViolation(err) {
		return Tokens{}, errInvalidCode
	}
	return tokens, err
}

// admitEmail normalizes email and counts one request against rule for it.
func (s *Service) admitEmail(ctx context.Context, rule ratelimit.Rule, email string) (string, error) {
	normalized, err := normalizeEmail(email)
	if err != nil {
		return "", err
	}
	return normalized, s.limiter.Check(ctx, rule, normalized)
}

// findSignUp returns nil when no pending sign-up of the address has this password.
func (s *Service) findSignUp(ctx context.Context, email, password string) (*emailCode, error) {
	var signUps []emailCode
	err := s.db.WithContext(ctx).Order("sent_at DESC").Limit(maxComparedSignUps).
		Find(&signUps, "email = ? AND purpose = ?", email, purposeSignUp).Error
	if err != nil {
		return nil, err
	}
	for _, signUp := range signUps {
		if matchesPassword(signUp.PasswordHash, password) {
			return &signUp, nil
		}
	}
	return nil, nil
}

func (s *Service) getRemainingCooldown(signUp emailCode) time.Duration {
	return signUp.SentAt.Add(resendCooldown).Sub(s.clock.Now())
}

func (s *Service) sendSignUpCode(ctx context.Context, signUp emailCode) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := findUserByEmail(tx, signUp.Email)
		if err != nil {
			return err
		}
		if user != nil {
			return s.sendCode(tx, signUp, composeExistingAccountMessage)
		}
		return s.sendCode(tx, signUp, composeVerificationMessage)
	})
}

// findUserByEmail returns nil when the address has no account.
func findUserByEmail(tx *gorm.DB, email string) (*User, error) {
	return database.FindRow[User](tx.Where("email = ?", email))
}
