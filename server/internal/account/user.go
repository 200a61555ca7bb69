// Package account owns sign-up, sessions, and the user's profile and health history.
package account

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/database"
)

const adultAgeYears = 18

// Premium is the subscription that a user last bought.
type Premium string

// The subscriptions.
const (
	PremiumNone     Premium = "none"
	PremiumMonthly  Premium = "monthly"
	PremiumAnnual   Premium = "annual"
	PremiumLifetime Premium = "lifetime"
)

// Settings are the app preferences that follow the user across devices.
type Settings struct {
	HasDecayReminders    bool `json:"hasDecayReminders"`
	HasInvasionAlerts    bool `json:"hasInvasionAlerts"`
	HasSocialAlerts      bool `json:"hasSocialAlerts"`
	HasTrainingReminders bool `json:"hasTrainingReminders"`
	HasVoiceCues         bool `json:"hasVoiceCues"`
}

// User is a verified account. Profile fields are zero (NULL in the table) until onboarding sets
// them; an onboarded user has all of them except the optional targets and the photo.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string

	DisplayName    string    `gorm:"default:null"`
	DisplayNameKey string    `gorm:"default:null"`
	BirthDate      time.Time `gorm:"default:null"`
	Sex            string    `gorm:"default:null"`
	HeightCm       int       `gorm:"default:null"`
	WeightKg       float64   `gorm:"default:null"`
	PhotoID        *uuid.UUID
	// ShowName is nil until the user chooses. Only true reveals the name on the map and in alerts.
	ShowName *bool
	RegionID string `gorm:"default:null"`
	// PreviousRegionID counts for seasons until RegionEffectiveAt; see GetSeasonRegionID.
	PreviousRegionID  *string
	RegionEffectiveAt *time.Time
	// PreviousRegionEffectiveAt is the RegionEffectiveAt of the change before; see GetSeasonInstant.
	PreviousRegionEffectiveAt *time.Time
	TimeZone                  string

	Goal                Goal   `gorm:"default:null"`
	TargetDistance      string `gorm:"default:null"`
	TargetTimeSec       *int
	RaceDate            *time.Time
	TrainingPreferences *TrainingPreferences `gorm:"serializer:json"`
	Anamnesis           *Anamnesis           `gorm:"serializer:json"`
	Units               string
	Settings            Settings `gorm:"serializer:json"`

	XP               int
	Premium          Premium
	PremiumExpiresAt *time.Time
	OnboardedAt      *time.Time
	CreatedAt        time.Time
}

// NewUser returns an unsaved user with default settings and an empty profile.
func NewUser(email, passwordHash string, now time.Time) User {
	return User{
		ID:           uuid.New(),
		Email:        email,
		PasswordHash: passwordHash,
		TimeZone:     "UTC",
		Units:        "metric",
		Settings: Settings{
			HasVoiceCues:         true,
			HasTrainingReminders: true,
			HasInvasionAlerts:    true,
			HasDecayReminders:    true,
			HasSocialAlerts:      true,
		},
		Premium:   PremiumNone,
		CreatedAt: now,
	}
}

// FindUser returns the user with the given id, or a 404.
func FindUser(tx *gorm.DB, id uuid.UUID) (User, error) {
	return database.TakeRow[User](tx.Where("id = ?", id), "user")
}

// FindOnboardedUser is FindUser with a 403 for a user who has not finished onboarding.
func FindOnboardedUser(tx *gorm.DB, id uuid.UUID) (User, error) {
	user, err := FindUser(tx, id)
	if err == nil && user.OnboardedAt == nil {
		return User{}, ErrOnboardingRequired
	}
	return user, err
}

// ErrOnboardingRequired refuses an operation that needs a complete profile.
var ErrOnboardingRequired = apierror.Forbidden("onboarding_required", "this operation needs a complete profile")

// ForUpdate makes the next read of a user serialize that user's writes until tx ends, as in
// FindUser(ForUpdate(tx), id). The lock does not block other users' foreign keys to the row.
func ForUpdate(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

// SetWeight stores the user's current weight.
func SetWeight(tx *gorm.DB, userID uuid.UUID, weightKg float64) error {
	return tx.Model(&User{ID: userID}).Update("weight_kg", weightKg).Error
}

// Location returns the user's time zone.
func (u User) Location() *time.Location {
	location, err := clock.LoadLocation(u.TimeZone)
	if err != nil {
		// TimeZone was valid when stored; only a zone since removed from tzdata gets here.
		return time.UTC
	}
	return location
}

// ToLocalDate returns the user's calendar date at instant, as midnight UTC.
func (u User) ToLocalDate(instant time.Time) time.Time {
	return clock.ToLocalDate(instant, u.Location())
}

// AgeYears returns the user's age in completed years, or 0 without a birth date.
func (u User) AgeYears(now time.Time) int {
	if u.BirthDate.IsZero() {
		return 0
	}
	today := u.ToLocalDate(now)
	ageYears := today.Year() - u.BirthDate.Year()
	if u.BirthDate.AddDate(ageYears, 0, 0).After(today) {
		ageYears--
	}
	return ageYears
}

// IsMinor reports whether the user is under 18 or of unknown age.
func (u User) IsMinor(now time.Time) bool {
	return u.AgeYears(now) < adultAgeYears
}

// IsPremium reports whether the user's subscription is active.
func (u User) IsPremium(now time.Time) bool {
	return u.Premium == PremiumLifetime || (u.PremiumExpiresAt != nil && now.Before(*u.PremiumExpiresAt))
}

// Entitlement is the subscription that is active now. ExpiresAt is nil for none and lifetime.
type Entitlement struct {
	Premium   Premium
	ExpiresAt *time.Time
}

// GetEntitlement returns the user's subscription, or none once it has expired.
func (u User) GetEntitlement(now time.Time) Entitlement {
	if !u.IsPremium(now) {
		return Entitlement{Premium: PremiumNone}
	}
	return Entitlement{Premium: u.Premium, ExpiresAt: u.PremiumExpiresAt}
}

// GetSeasonRegionID returns the region in which the user is ranked at instant. A change of region
// applies from the next season.
func (u User) GetSeasonRegionID(instant time.Time) string {
	if u.PreviousRegionID != nil && instant.Before(*u.RegionEffectiveAt) {
		return *u.PreviousRegionID
	}
	return u.RegionID
}

// GetSeasonInstant returns an instant within the season in which the user competes at instant.
// After a change to a region further west, the month that just ended is still running there. The
// user starts with the following month, so that they never enter two seasons of one month.
func (u User) GetSeasonInstant(instant time.Time) time.Time {
	// maxZoneDifference exceeds the difference between any two UTC offsets.
	const maxZoneDifference = 48 * time.Hour
	for _, effectiveAt := range []*time.Time{u.PreviousRegionEffectiveAt, u.RegionEffectiveAt} {
		if effectiveAt != nil && !instant.Before(*effectiveAt) && instant.Sub(*effectiveAt) < maxZoneDifference {
			return effectiveAt.Add(maxZoneDifference)
		}
	}
	return instant
}
