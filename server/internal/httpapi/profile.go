package httpapi

import (
	"context"

	"stridehold/server/internal/account"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/region"
)

// GetMe implements GET /me.
func (h *Handlers) GetMe(ctx context.Context, _ generated.GetMeRequestObject) (generated.GetMeResponseObject, error) {
	profile, err := h.Account.GetProfile(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetMe200JSONResponse(toMe(profile)), nil
}

// UpdateMe implements PUT /me.
func (h *Handlers) UpdateMe(ctx context.Context, request generated.UpdateMeRequestObject) (generated.UpdateMeResponseObject, error) {
	profile, err := h.Account.UpdateProfile(ctx, getUserID(ctx), fromMeUpdate(*request.Body))
	if err != nil {
		return nil, err
	}
	return generated.UpdateMe200JSONResponse(toMe(profile)), nil
}

// UpdateAnamnesis implements PUT /me/anamnesis.
func (h *Handlers) UpdateAnamnesis(ctx context.Context, request generated.UpdateAnamnesisRequestObject) (generated.UpdateAnamnesisResponseObject, error) {
	profile, err := h.Account.UpdateAnamnesis(ctx, getUserID(ctx), fromAnamnesisInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return generated.UpdateAnamnesis200JSONResponse(toMe(profile)), nil
}

// SearchRegions implements GET /regions.
func (h *Handlers) SearchRegions(ctx context.Context, request generated.SearchRegionsRequestObject) (generated.SearchRegionsResponseObject, error) {
	regions, err := h.Account.SearchRegions(ctx, request.Params.Query)
	if err != nil {
		return nil, err
	}
	return generated.SearchRegions200JSONResponse{Items: mapSlice(regions, toRegion)}, nil
}

func toMe(profile account.Profile) generated.Me {
	entitlement := profile.GetEntitlement(profile.Now)
	me := generated.Me{
		ID:                      profile.ID,
		Email:                   profile.Email,
		IsOnboarded:             profile.OnboardedAt != nil,
		DisplayName:             omitZero(profile.DisplayName),
		BirthDate:               mapOptional(omitZero(profile.BirthDate), toDate),
		AgeYears:                omitZero(profile.AgeYears(profile.Now)),
		Sex:                     omitZero(generated.Sex(profile.Sex)),
		HeightCm:                omitZero(profile.HeightCm),
		WeightKg:                omitZero(profile.WeightKg),
		PhotoPath:               toPhotoPath(profile.PhotoID),
		ShowName:                profile.ShowName,
		Region:                  mapOptional(profile.Region, toRegion),
		TimeZone:                profile.TimeZone,
		Anamnesis:               mapOptional(profile.Anamnesis, toAnamnesis),
		AllowedGoals:            convertStrings[generated.GoalType](profile.ListAllowedGoals()),
		AllowedTargetDistances:  convertStrings[generated.TargetDistance](profile.ListAllowedTargetDistances(profile.Now)),
		AllowsWeightLossWording: profile.AllowsWeightLossWording(profile.Now),
		TrainingPreferences:     mapOptional(profile.TrainingPreferences, toTrainingPreferences),
		Units:                   generated.Units(profile.Units),
		Settings:                generated.UserSettings(profile.Settings),
		Xp:                      profile.XP,
		Premium:                 generated.PremiumPlan(entitlement.Premium),
		PremiumExpiresAt:        entitlement.ExpiresAt,
		CreatedAt:               profile.CreatedAt,
	}
	if profile.Goal != "" {
		me.Level = new(profile.Goal.Level())
		me.Goal = &generated.UserGoal{
			Type:           generated.GoalType(profile.Goal),
			TargetDistance: omitZero(generated.TargetDistance(profile.TargetDistance)),
			TargetTimeSec:  profile.TargetTimeSec,
			RaceDate:       mapOptional(profile.RaceDate, toDate),
		}
	}
	return me
}

func toRegion(source region.Region) generated.Region {
	return generated.Region{
		ID:          source.ID,
		Name:        source.Name,
		CountryCode: source.CountryCode,
		CountryName: source.CountryName,
		TimeZone:    source.TimeZone,
		Latitude:    source.Latitude,
		Longitude:   source.Longitude,
	}
}

func toAnamnesis(anamnesis account.Anamnesis) generated.Anamnesis {
	return generated.Anamnesis{
		Answers:            generated.ScreeningAnswers(anamnesis.Answers),
		Medications:        anamnesis.Medications,
		Injuries:           anamnesis.Injuries,
		InjuryAreas:        convertStrings[generated.InjuryArea](anamnesis.InjuryAreas),
		RestingHr:          anamnesis.RestingHr,
		IsPregnant:         anamnesis.IsPregnant,
		TakesBetaBlockers:  anamnesis.TakesBetaBlockers,
		HasMedicalApproval: anamnesis.HasMedicalApproval,
		ClearedToExercise:  anamnesis.IsClearedToExercise(),
		UpdatedAt:          anamnesis.UpdatedAt,
	}
}

func toTrainingPreferences(preferences account.TrainingPreferences) generated.TrainingPreferences {
	return generated.TrainingPreferences{
		WeeklyRunMinutes:  preferences.WeeklyRunMinutes,
		LongestRunMinutes: preferences.LongestRunMinutes,
		TrainingWeekdays:  preferences.TrainingWeekdays,
		LongRunWeekday:    preferences.LongRunWeekday,
		Equipment:         convertStrings[generated.Equipment](preferences.Equipment),
	}
}

func fromMeUpdate(update generated.MeUpdate) account.ProfileUpdate {
	return account.ProfileUpdate{
		DisplayName:         update.DisplayName,
		BirthDate:           mapOptional(update.BirthDate, fromDate),
		Sex:                 (*string)(update.Sex),
		HeightCm:            update.HeightCm,
		WeightKg:            update.WeightKg,
		ShowName:            update.ShowName,
		RegionID:            update.RegionID,
		TimeZone:            update.TimeZone,
		Goal:                mapOptional(update.Goal, fromUserGoal),
		TrainingPreferences: mapOptional(update.TrainingPreferences, fromTrainingPreferences),
		Units:               (*string)(update.Units),
		Settings:            account.SettingsUpdate(valueOrZero(update.Settings)),
		CompletesOnboarding: valueOrZero(update.IsOnboarded),
	}
}

func fromUserGoal(goal generated.UserGoal) account.GoalUpdate {
	return account.GoalUpdate{
		Type:           account.Goal(goal.Type),
		TargetDistance: string(valueOrZero(goal.TargetDistance)),
		TargetTimeSec:  goal.TargetTimeSec,
		RaceDate:       mapOptional(goal.RaceDate, fromDate),
	}
}

func fromTrainingPreferences(preferences generated.TrainingPreferences) account.TrainingPreferences {
	return account.TrainingPreferences{
		WeeklyRunMinutes:  preferences.WeeklyRunMinutes,
		LongestRunMinutes: preferences.LongestRunMinutes,
		TrainingWeekdays:  preferences.TrainingWeekdays,
		LongRunWeekday:    preferences.LongRunWeekday,
		Equipment:         convertStrings[string](preferences.Equipment),
	}
}

func fromAnamnesisInput(input generated.AnamnesisInput) account.Anamnesis {
	return account.Anamnesis{
		Answers:            account.ScreeningAnswers(input.Answers),
		Medications:        valueOrZero(input.Medications),
		Injuries:           valueOrZero(input.Injuries),
		InjuryAreas:        convertStrings[string](valueOrZero(input.InjuryAreas)),
		RestingHr:          input.RestingHr,
		IsPregnant:         valueOrZero(input.IsPregnant),
		TakesBetaBlockers:  valueOrZero(input.TakesBetaBlockers),
		HasMedicalApproval: valueOrZero(input.HasMedicalApproval),
	}
}
