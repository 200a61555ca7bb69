package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/mail"
)

// DeleteAccount removes the signed-in user and every row that refers to them.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, password string) error {
	user, err := s.confirmPassword(ctx, userID, "password", password)
	if err != nil {
		return err
	}
	return s.deleteUser(ctx, user)
}

// DeleteAccountByCredentials is DeleteAccount for someone who no longer has the app.
func (s *Service) DeleteAccountByCredentials(ctx context.Context, email, password string) error {
	user, err := s.checkCredentials(ctx, email, password)
	if err != nil {
		return err
	}
	return s.deleteUser(ctx, user)
}

func (s *Service) deleteUser(ctx context.Context, user User) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := FindUser(ForUpdate(tx), user.ID); err != nil {
			return err
		}
		for _, runHook := range s.Hooks.BeforeDeletion {
			if err := runHook(tx, user.ID); err != nil {
				return err
			}
		}
		if err := tx.Delete(&emailCode{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		if err := mail.DeleteForRecipient(tx, user.Email); err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
}
