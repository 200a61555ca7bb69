// Package accounttest creates users for tests and development, skipping e-mail verification.
package accounttest

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/usertext"
)

// Password is the password of every created user.
const Password = "stridehold"

// Option changes a user before it is saved.
type Option func(*account.User)

var getPasswordHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// CreateUser saves an onboarded, cleared, free user who shows her name: born on 10 May 1990,
// 170 cm and 70 kg, in Lisbon, with the Fitness goal and 120 minutes of running a week.
func CreateUser(tx *gorm.DB, now time.Time, options ...Option) (account.User, error) {
	passwordHash, err := getPasswordHash()
	if err != nil {
		return account.User{}, err
	}
	suffix := uuid.NewString()[:8]
	user := account.NewUser("runner-"+suffix+"@example.com", string(passwordHash), now)
	user.DisplayName = "Runner " + suffix
	user.BirthDate = time.Date(1990, time.May, 10, 0, 0, 0, 0, time.UTC)
	user.Sex = "female"
	user.HeightCm = 170
	user.WeightKg = 70
	user.ShowName = new(true)
	user.RegionID = "pt-lisboa"
	user.TimeZone = "Europe/Lisbon"
	user.Goal = account.GoalFitness
	user.TrainingPreferences = &account.TrainingPreferences{
		WeeklyRunMinutes:  120,
		LongestRunMinutes: 45,
		TrainingWeekdays:  []int{2, 4, 7},
		LongRunWeekday:    7,
		Equipment:         []string{},
	}
	user.Anamnesis = &account.Anamnesis{InjuryAreas: []string{}, UpdatedAt: now}
	user.OnboardedAt = &now

	for _, applyOption := range options {
		applyOption(&user)
	}
	user.DisplayNameKey = usertext.FoldCase(user.DisplayName)
	return user, tx.Create(&user).Error
}

// WithName sets the display name.
func WithName(displayName string) Option {
	return func(user *account.User) { user.DisplayName = displayName }
}

// WithEmail sets the e-mail address.
func WithEmail(email string) Option {
	return func(user *account.User) { user.Email = email }
}

// WithRegion sets the region and the user's time zone.
func WithRegion(regionID, timeZone string) Option {
	return func(user *account.User) { user.RegionID, user.TimeZone = regionID, timeZone }
}

// WithAge makes the day of creation the user's birthday.
func WithAge(ageYears int) Option {
	return func(user *account.User) { user.BirthDate = user.ToLocalDate(user.CreatedAt).AddDate(-ageYears, 0, 0) }
}

// WithPremium gives the user a lifetime subscription.
func WithPremium() Option {
	return func(user *account.User) { user.Premium = account.PremiumLifetime }
}

// WithoutOnboarding leaves the profile empty, as it is right after verification.
func WithoutOnboarding() Option {
	return func(user *account.User) { *user = account.NewUser(user.Email, user.PasswordHash, user.CreatedAt) }
}
