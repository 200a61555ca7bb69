package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/region"
	"stridehold/server/internal/usertext"
)

// Profile is a user as they see themselves at Now.
type Profile struct {
	User
	// Region is nil until the user has chosen one.
	Region *region.Region
	Now    time.Time
}

// GetProfile returns the user's profile.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (Profile, error) {
	return loadProfile(s.db.WithContext(ctx), userID, s.clock.Now())
}

// SearchRegions returns the regions that best match query.
func (s *Service) SearchRegions(ctx context.Context, query string) ([]region.Region, error) {
	return region.Search(s.db.WithContext(ctx), query)
}

// UpdateProfile applies the fields that update sets, or none of them if any is invalid.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (Profile, error) {
	profile, err := s.changeUser(ctx, userID, update.apply)
	if database.IsUniqueViolation(err) {
		return Profile{}, apierror.InvalidField("displayName", "taken")
	}
	return profile, err
}

// UpdateAnamnesis replaces the health history. A cardiac "yes" lowers the goal to Health.
func (s *Service) UpdateAnamnesis(ctx context.Context, userID uuid.UUID, anamnesis Anamnesis) (Profile, error) {
	return s.changeUser(ctx, userID, func(_ *gorm.DB, user *User, now time.Time) error {
		anamnesis.Medications = usertext.Normalize(anamnesis.Medications)
		anamnesis.Injuries = usertext.Normalize(anamnesis.Injuries)
		anamnesis.UpdatedAt = now
		if previous := user.Anamnesis; previous != nil && previous.HasMedicalApproval && anamnesis.addsRiskTo(*previous) {
			anamnesis.HasMedicalApproval = false
		}
		user.Anamnesis = &anamnesis
		if user.Goal != "" && !anamnesis.IsClearedToExercise() {
			user.setGoal(GoalUpdate{Type: GoalHealth})
		}
		return nil
	})
}

func (s *Service) changeUser(ctx context.Context, userID uuid.UUID, change func(tx *gorm.DB, user *User, now time.Time) error) (Profile, error) {
	now := s.clock.Now()
	var profile Profile
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := FindUser(ForUpdate(tx), userID)
		if err != nil {
			return err
		}
		current := previous
		if err := change(tx, &current, now); err != nil {
			return err
		}
		if err := saveProfile(tx, current); err != nil {
			return err
		}
		if current.OnboardedAt != nil && s.Hooks.AfterProfileChange != nil {
			if err := s.Hooks.AfterProfileChange(tx, previous, current, now); err != nil {
				return err
			}
		}
		profile, err = loadProfile(tx, userID, now)
		return err
	})
	return profile, err
}

func loadProfile(tx *gorm.DB, userID uuid.UUID, now time.Time) (Profile, error) {
	user, err := FindUser(tx, userID)
	if err != nil || user.RegionID == "" {
		return Profile{User: user, Now: now}, err
	}
	userRegion, err := region.Find(tx, user.RegionID)
	return Profile{User: user, Region: &userRegion, Now: now}, err
}

// saveProfile lists its columns, because GORM skips a struct's zero values and never writes NULL.
func saveProfile(tx *gorm.DB, user User) error {
	return tx.Table("users").Where("id = ?", user.ID).Updates(map[string]any{
		"display_name":                 nullIfZero(user.DisplayName),
		"display_name_key":             nullIfZero(user.DisplayNameKey),
		"birth_date":                   nullIfZero(user.BirthDate),
		"sex":                          nullIfZero(user.Sex),
		"height_cm":                    nullIfZero(user.HeightCm),
		"weight_kg":                    nullIfZero(user.WeightKg),
		"photo_id":                     user.PhotoID,
		"show_name":                    user.ShowName,
		"region_id":                    nullIfZero(user.RegionID),
		"previous_region_id":           user.PreviousRegionID,
		"region_effective_at":          user.RegionEffectiveAt,
		"previous_region_effective_at": user.PreviousRegionEffectiveAt,
		"time_zone":                    user.TimeZone,
		"goal":                         nullIfZero(user.Goal),
		"target_distance":              nullIfZero(user.TargetDistance),
		"target_time_sec":              user.TargetTimeSec,
		"race_date":                    user.RaceDate,
		"training_preferences":         user.TrainingPreferences,
		"anamnesis":                    user.Anamnesis,
		"units":                        user.Units,
		"settings":                     user.Settings,
		"onboarded_at":                 user.OnboardedAt,
	}).Error
}

func nullIfZero[Value comparable](value Value) any {
	var zero Value
	if value == zero {
		return nil
	}
	return value
}
