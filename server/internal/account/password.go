package account

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/ratelimit"
)

var (
	passwordChecksByEmail = ratelimit.Rule{Name: "password_checks_by_email", Limit: 10, Window: 15 * time.Minute}
	passwordChecksByUser  = ratelimit.Rule{Name: "password_checks_by_account", Limit: 10, Window: 15 * time.Minute}
	resetCooldownByEmail  = ratelimit.Rule{Name: "password_reset_cooldown", Limit: 1, Window: resendCooldown, IsUnscaled: true}
	resetRequestsByEmail  = ratelimit.Rule{Name: "password_resets_by_email", Limit: 10, Window: 24 * time.Hour}

	errInvalidCredentials = apierror.New(http.StatusBadRequest, "invalid_credentials", "the e-mail address or the password is wrong")
	errEmailNotVerified   = apierror.Forbidden("email_not_verified", "the e-mail address has not been verified")
)

// LogIn opens a session for the account with these credentials.
func (s *Service) LogIn(ctx context.Context, email, password string) (Tokens, error) {
	user, err := s.checkCredentials(ctx, email, password)
	if err != nil {
		return Tokens{}, err
	}
	return s.OpenSession(s.db.WithContext(ctx), user.ID)
}

func (s *Service) checkCredentials(ctx context.Context, email, password string) (User, error) {
	email, err := s.admitEmail(ctx, passwordChecksByEmail, email)
	if err != nil {
		return User{}, err
	}
	user, err := findUserByEmail(s.db.WithContext(ctx), email)
	if err != nil {
		return User{}, err
	}
	if user == nil {
		// An unknown address takes as long to refuse as a wrong password.
		matchesPassword(s.dummyPasswordHash, password)
	} else if matchesPassword(user.PasswordHash, password) {
		return *user, nil
	}

	signUp, err := s.findSignUp(ctx, email, password)
	if err != nil {
		return User{}, err
	}
	if signUp != nil {
		return User{}, errEmailNotVerified
	}
	return User{}, errInvalidCredentials
}

// confirmPassword returns the signed-in user if password is theirs, or an error on field.
func (s *Service) confirmPassword(ctx context.Context, userID uuid.UUID, field, password string) (User, error) {
	if err := s.limiter.Check(ctx, passwordChecksByUser, userID.String()); err != nil {
		return User{}, err
	}
	user, err := FindUser(s.db.WithContext(ctx), userID)
	if err == nil && !matchesPassword(user.PasswordHash, password) {
		return User{}, apierror.InvalidField(field, "incorrect")
	}
	return user, err
}

// ChangePassword replaces the caller's password and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, caller Principal, currentPassword, newPassword string) error {
	if _, err := s.confirmPassword(ctx, caller.UserID, "currentPassword", currentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return replacePassword(tx, caller, passwordHash)
	})
}

// RequestPasswordReset sends a code if the address has an account, and answers the same if not.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	email, err := s.admitEmail(ctx, resetCooldownByEmail, email)
	if err != nil {
		return err
	}
	if err := s.limiter.Check(ctx, resetRequestsByEmail, email); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := findUserByEmail(tx, email)
		if err != nil || user == nil {
			return err
		}
		// An account has one reset, keyed by the user's id, so a new code replaces the previous one.
		return s.sendCode(tx, emailCode{ID: user.ID, Purpose: purposePasswordReset, Email: email}, composePasswordResetMessage)
	})
}

// ConfirmPasswordReset replaces the password, revokes every session and opens a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, code, newPassword string) (Tokens, error) {
	email, err := s.admitEmail(ctx, verificationsByEmail, email)
	if err != nil {
		return Tokens{}, err
	}
	passwordHash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return Tokens{}, err
	}
	var reset emailCode
	err = s.db.WithContext(ctx).Take(&reset, "email = ? AND purpose = ?", email, purposePasswordReset).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Tokens{}, errInvalidCode
	}
	if err != nil {
		return Tokens{}, err
	}
	var tokens Tokens
	err = s.redeemCode(ctx, reset, code, func(tx *gorm.DB) (err error) {
		if err := replacePassword(tx, Principal{UserID: reset.ID}, passwordHash); err != nil {
			return err
		}
		tokens, err = s.OpenSession(tx, reset.ID)
		return err
	})
	return tokens, err
}

// replacePassword revokes every session of the user except the caller's.
func replacePassword(tx *gorm.DB, caller Principal, passwordHash string) error {
	if err := tx.Model(&User{ID: caller.UserID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	return tx.Delete(&authSession{}, "user_id = ? AND id <> ?", caller.UserID, caller.SessionID).Error
}
