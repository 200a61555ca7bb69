package account

import (
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/region"
	"stridehold/server/internal/usertext"
)

const (
	minNameCharacters = 3
	maxNameCharacters = 20
	// anonymousNameKey is what others see in place of a hidden name, so nobody can take it.
	anonymousNameKey = "a runner"

	minAgeYears       = 13
	maxAgeYears       = 120
	maxRaceYearsAhead = 2
)

// ProfileUpdate is a partial update: nil fields keep their values. Ranges and enumerations have
// been checked against the contract.
type ProfileUpdate struct {
	DisplayName         *string
	BirthDate           *time.Time
	Sex                 *string
	HeightCm            *int
	WeightKg            *float64
	ShowName            *bool
	RegionID            *string
	TimeZone            *string
	Goal                *GoalUpdate
	TrainingPreferences *TrainingPreferences
	Units               *string
	Settings            SettingsUpdate
	CompletesOnboarding bool
}

// GoalUpdate replaces the goal together with its race.
type GoalUpdate struct {
	Type           Goal
	TargetDistance string
	TargetTimeSec  *int
	RaceDate       *time.Time
}

// SettingsUpdate is a partial update of Settings.
type SettingsUpdate struct {
	HasDecayReminders    *bool
	HasInvasionAlerts    *bool
	HasSocialAlerts      *bool
	HasTrainingReminders *bool
	HasVoiceCues         *bool
}

func (update ProfileUpdate) apply(tx *gorm.DB, user *User, now time.Time) error {
	reasons := apierror.FieldReasons{}
	assignIfSet(&user.Sex, update.Sex)
	assignIfSet(&user.HeightCm, update.HeightCm)
	assignIfSet(&user.WeightKg, update.WeightKg)
	assignIfSet(&user.Units, update.Units)
	update.Settings.apply(&user.Settings)
	if update.ShowName != nil {
		user.ShowName = update.ShowName
	}
	if update.DisplayName != nil {
		applyDisplayName(user, *update.DisplayName, reasons)
	}
	if update.RegionID != nil {
		if err := applyRegion(tx, user, *update.RegionID, now, reasons); err != nil {
			return err
		}
	}
	if update.TimeZone != nil {
		applyTimeZone(user, *update.TimeZone, reasons)
	}
	if update.BirthDate != nil {
		applyBirthDate(user, *update.BirthDate, now, reasons)
	}
	if update.Goal != nil {
		applyGoal(user, *update.Goal, now, reasons)
	}
	if update.TrainingPreferences != nil {
		applyTrainingPreferences(user, *update.TrainingPreferences, reasons)
	}
	if update.CompletesOnboarding && user.OnboardedAt == nil && len(reasons) == 0 {
		completeOnboarding(user, now, reasons)
	}
	return reasons.ToError()
}

func (update SettingsUpdate) apply(settings *Settings) {
	assignIfSet(&settings.HasVoiceCues, update.HasVoiceCues)
	assignIfSet(&settings.HasTrainingReminders, update.HasTrainingReminders)
	assignIfSet(&settings.HasInvasionAlerts, update.HasInvasionAlerts)
	assignIfSet(&settings.HasDecayReminders, update.HasDecayReminders)
	assignIfSet(&settings.HasSocialAlerts, update.HasSocialAlerts)
}

func assignIfSet[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}

func applyDisplayName(user *User, displayName string, reasons apierror.FieldReasons) {
	// Direction overrides would reorder the text that the name is shown in.
	user.DisplayName = usertext.NormalizeLine(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, displayName))
	user.DisplayNameKey = usertext.FoldCase(user.DisplayName)

	characterCount := utf8.RuneCountInString(user.DisplayName)
	switch {
	case min(characterCount, utf8.RuneCountInString(user.DisplayNameKey)) < minNameCharacters:
		reasons["displayName"] = "too_short"
	case characterCount > maxNameCharacters:
		reasons["displayName"] = "too_long"
	case !strings.ContainsFunc(user.DisplayNameKey, isLetterOrDigit):
		reasons["displayName"] = "invalid"
	case user.DisplayNameKey == anonymousNameKey:
		reasons["displayName"] = "taken"
	}
}

func isLetterOrDigit(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

// applyRegion keeps an onboarded user in their current season until that season ends.
func applyRegion(tx *gorm.DB, user *User, regionID string, now time.Time, reasons apierror.FieldReasons) error {
	if regionID == user.RegionID {
		return nil
	}
	chosen, err := region.Find(tx, regionID)
	if apierror.HasCode(err, "not_found") {
		reasons["regionId"] = "not_found"
		return nil
	}
	if err != nil {
		return err
	}
	isChangePending := user.RegionEffectiveAt != nil && now.Before(*user.RegionEffectiveAt)
	if user.OnboardedAt != nil && !isChangePending {
		seasonRegion, err := region.Find(tx, user.RegionID)
		if err != nil {
			return err
		}
		_, seasonEnd, err := seasonRegion.GetMonthBounds(user.GetSeasonInstant(now))
		if err != nil {
			return err
		}
		user.PreviousRegionEffectiveAt = user.RegionEffectiveAt
		user.PreviousRegionID, user.RegionEffectiveAt = &seasonRegion.ID, new(seasonEnd.UTC())
	}
	user.RegionID, user.TimeZone = chosen.ID, chosen.TimeZone
	return nil
}

func applyTimeZone(user *User, timeZone string, reasons apierror.FieldReasons) {
	if _, err := clock.LoadLocation(timeZone); err != nil {
		reasons["timeZone"] = "invalid"
	}
	user.TimeZone = timeZone
}

func applyBirthDate(user *User, birthDate, now time.Time, reasons apierror.FieldReasons) {
	user.BirthDate = birthDate
	switch ageYears := user.AgeYears(now); {
	case birthDate.IsZero() || ageYears < 0 || ageYears > maxAgeYears:
		reasons["birthDate"] = "invalid"
	case ageYears < minAgeYears:
		reasons["birthDate"] = "too_young"
	}
}

func applyGoal(user *User, goal GoalUpdate, now time.Time, reasons apierror.FieldReasons) {
	previousRaceDate := user.RaceDate
	user.setGoal(goal)
	if !slices.Contains(user.ListAllowedGoals(), goal.Type) {
		reasons["goal.type"] = "requires_clearance"
	}
	if goal.Type != GoalPerformance {
		return
	}
	if goal.TargetDistance == "" {
		reasons["goal.targetDistance"] = "required"
	} else if !slices.Contains(user.ListAllowedTargetDistances(now), planner.Distance(goal.TargetDistance)) {
		reasons["goal.targetDistance"] = "age_restricted"
	}
	if goal.RaceDate == nil || (previousRaceDate != nil && previousRaceDate.Equal(*goal.RaceDate)) {
		return
	}
	if today := user.ToLocalDate(now); goal.RaceDate.Before(today) {
		reasons["goal.raceDate"] = "in_past"
	} else if goal.RaceDate.After(today.AddDate(maxRaceYearsAhead, 0, 0)) {
		reasons["goal.raceDate"] = "too_large"
	}
}

func (u *User) setGoal(goal GoalUpdate) {
	if goal.Type != GoalPerformance {
		goal = GoalUpdate{Type: goal.Type}
	}
	u.Goal, u.TargetDistance, u.TargetTimeSec, u.RaceDate = goal.Type, goal.TargetDistance, goal.TargetTimeSec, goal.RaceDate
}

func applyTrainingPreferences(user *User, preferences TrainingPreferences, reasons apierror.FieldReasons) {
	if !slices.Contains(preferences.TrainingWeekdays, preferences.LongRunWeekday) {
		reasons["trainingPreferences.longRunWeekday"] = "not_training_day"
	}
	slices.Sort(preferences.TrainingWeekdays)
	slices.Sort(preferences.Equipment)
	user.TrainingPreferences = &preferences
}

func completeOnboarding(user *User, now time.Time, reasons apierror.FieldReasons) {
	for field, isSet := range map[string]bool{
		"displayName":         user.DisplayName != "",
		"birthDate":           !user.BirthDate.IsZero(),
		"sex":                 user.Sex != "",
		"heightCm":            user.HeightCm != 0,
		"weightKg":            user.WeightKg != 0,
		"regionId":            user.RegionID != "",
		"showName":            user.ShowName != nil,
		"anamnesis":           user.Anamnesis != nil,
		"goal":                user.Goal != "",
		"trainingPreferences": user.TrainingPreferences != nil,
	} {
		reasons.Require(isSet, field, "required")
	}
	user.OnboardedAt = &now
}
