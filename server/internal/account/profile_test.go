package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

type object = map[string]any

func updateMe(runner *apitest.Runner, update object) generated.Me {
	return apitest.Decode[generated.Me](runner.Put("/me", update))
}

func updateAnamnesis(runner *apitest.Runner, input generated.AnamnesisInput) generated.Me {
	return apitest.Decode[generated.Me](runner.Put("/me/anamnesis", input))
}

func buildPreferences(longRunWeekday int) object {
	return object{
		"weeklyRunMinutes": 0, "longestRunMinutes": 0, "trainingWeekdays": []int{6, 1, 3},
		"longRunWeekday": longRunWeekday, "equipment": []string{},
	}
}

func TestOnboardingResumesOnAnotherDevice(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner(accounttest.WithoutOnboarding())
	updateMe(runner, object{"displayName": "Inês", "birthDate": "1990-05-10", "sex": "female", "heightCm": 168, "weightKg": 72.5})
	updateMe(runner, object{"regionId": "de-berlin"})
	updateAnamnesis(runner, generated.AnamnesisInput{})
	runner.Client = server.NewClient(logIn(server, runner).AccessToken)

	me := updateMe(runner, object{
		"goal": object{"type": "health"}, "trainingPreferences": buildPreferences(6), "showName": false, "isOnboarded": true,
	})

	assert.True(t, me.IsOnboarded)
	assert.Equal(t, "Inês", *me.DisplayName)
	assert.Equal(t, 72.5, *me.WeightKg)
	assert.Equal(t, "1990-05-10", me.BirthDate.String())
	assert.Equal(t, "Europe/Berlin", me.TimeZone)
	assert.Equal(t, []int{1, 3, 6}, me.TrainingPreferences.TrainingWeekdays)
}

func TestOnboardingNamesEveryMissingField(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner(accounttest.WithoutOnboarding())

	refusal := runner.Put("/me", object{"displayName": "Inês", "isOnboarded": true}).RequireError(http.StatusBadRequest, "validation_failed")

	assert.Equal(t, map[string]string{
		"birthDate": "required", "sex": "required", "heightCm": "required", "weightKg": "required", "regionId": "required",
		"showName": "required", "anamnesis": "required", "goal": "required", "trainingPreferences": "required",
	}, *refusal.Fields)
}

func TestUpdateRejectsInvalidFields(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateRunner(accounttest.WithName("Inês"))
	runner := server.CreateRunner(accounttest.WithAge(16))
	for _, testCase := range []struct {
		update        object
		field, reason string
	}{
		{object{"displayName": " INE\u0302S "}, "displayName", "taken"},
		{object{"displayName": "In\u200bês"}, "displayName", "taken"},
		{object{"displayName": "A Runner"}, "displayName", "taken"},
		{object{"displayName": " Al "}, "displayName", "too_short"},
		{object{"displayName": "\u200b\u200b\u200b"}, "displayName", "too_short"},
		{object{"displayName": strings.Repeat("é", 21)}, "displayName", "too_long"},
		{object{"displayName": "..."}, "displayName", "invalid"},
		{object{"birthDate": "2014-01-05"}, "birthDate", "too_young"},
		{object{"birthDate": "2030-01-01"}, "birthDate", "invalid"},
		{object{"birthDate": "0001-01-01"}, "birthDate", "invalid"},
		{object{"weightKg": 29.9}, "weightKg", "too_small"},
		{object{"heightCm": 231}, "heightCm", "too_large"},
		{object{"regionId": "atlantis"}, "regionId", "not_found"},
		{object{"timeZone": "Local"}, "timeZone", "invalid"},
		{object{"goal": object{"type": "performance"}}, "goal.targetDistance", "required"},
		{object{"goal": object{"type": "performance", "targetDistance": "21k"}}, "goal.targetDistance", "age_restricted"},
		{object{"goal": object{"type": "performance", "targetDistance": "5k", "raceDate": "2027-01-03"}}, "goal.raceDate", "in_past"},
		{object{"trainingPreferences": buildPreferences(7)}, "trainingPreferences.longRunWeekday", "not_training_day"},
	} {
		runner.Put("/me", testCase.update).RequireFieldError(testCase.field, testCase.reason)
	}
}

func TestUpdateAcceptsBoundaryValues(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	me := updateMe(runner, object{"displayName": strings.Repeat("走", 20), "birthDate": "2014-01-04", "weightKg": 30, "heightCm": 230})

	assert.Equal(t, 13, *me.AgeYears)
}

func TestRejectedUpdateChangesNothing(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	runner.Put("/me", object{"units": "imperial", "displayName": "x"}).RequireStatus(http.StatusBadRequest)

	assert.Equal(t, generated.UnitsMetric, apitest.Decode[generated.Me](runner.Get("/me")).Units)
}

func TestUpdateCannotGrantPremiumOrXP(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	me := updateMe(runner, object{"premium": "lifetime", "xp": 1000})

	assert.Equal(t, generated.PremiumPlanNone, me.Premium)
	assert.Zero(t, me.Xp)
}

func TestSettingsUpdateKeepsOtherSettings(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	me := updateMe(runner, object{"settings": object{"hasVoiceCues": false}})

	assert.Equal(t, generated.UserSettings{
		HasTrainingReminders: true, HasInvasionAlerts: true, HasDecayReminders: true, HasSocialAlerts: true,
	}, me.Settings)
}

func TestCardiacAnswerRefusesHigherGoals(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner(accounttest.WithoutOnboarding())

	me := updateAnamnesis(runner, generated.AnamnesisInput{
		Answers: generated.ScreeningAnswers{HasDizziness: true}, HasMedicalApproval: new(true),
	})

	assert.Equal(t, []generated.GoalType{generated.GoalTypeHealth}, me.AllowedGoals)
	runner.Put("/me", object{"goal": object{"type": "fitness"}}).RequireFieldError("goal.type", "requires_clearance")
}

func TestLaterCardiacAnswerLowersTheGoalToHealth(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()
	updateMe(runner, object{"goal": object{"type": "performance", "targetDistance": "10k", "targetTimeSec": 3000}})

	me := updateAnamnesis(runner, generated.AnamnesisInput{Answers: generated.ScreeningAnswers{HasHeartCondition: true}})

	assert.Equal(t, generated.UserGoal{Type: generated.GoalTypeHealth}, *me.Goal)
}

func TestOnlyCardiacAnswersWithdrawClearance(t *testing.T) {
	for answers, isCleared := range map[account.ScreeningAnswers]bool{
		{}:                             true,
		{HasJointProblem: true}:        true,
		{HasOtherReason: true}:         true,
		{HasHeartCondition: true}:      false,
		{HasChestPainOnExertion: true}: false,
		{HasChestPainAtRest: true}:     false,
		{HasDizziness: true}:           false,
		{TakesHeartMedication: true}:   false,
	} {
		assert.Equal(t, isCleared, account.Anamnesis{Answers: answers}.IsClearedToExercise(), "%+v", answers)
	}
}

func TestNewCardiacAnswerClearsAnEarlierApproval(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()
	input := generated.AnamnesisInput{Answers: generated.ScreeningAnswers{TakesHeartMedication: true}, HasMedicalApproval: new(true)}
	require.True(t, updateAnamnesis(runner, input).Anamnesis.HasMedicalApproval)

	input.Answers.HasChestPainAtRest = true

	assert.False(t, updateAnamnesis(runner, input).Anamnesis.HasMedicalApproval)
}

func TestRegionChangeAppliesFromTheNextSeason(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner(accounttest.WithRegion("de-berlin", "Europe/Berlin"))
	updateMe(runner, object{"regionId": "br-sao-paulo"})
	updateMe(runner, object{"regionId": "us-new-york"})

	user, err := account.FindUser(server.DB, runner.ID)

	require.NoError(t, err)
	berlinMidnight := time.Date(2027, time.January, 31, 23, 0, 0, 0, time.UTC)
	assert.Equal(t, "de-berlin", user.GetSeasonRegionID(berlinMidnight.Add(-time.Second)))
	assert.Equal(t, "us-new-york", user.GetSeasonRegionID(berlinMidnight))
}

func TestAgeChangesAtLocalMidnight(t *testing.T) {
	user := account.User{BirthDate: time.Date(2009, time.February, 1, 0, 0, 0, 0, time.UTC), TimeZone: "Europe/Berlin"}
	berlinMidnight := time.Date(2027, time.January, 31, 23, 0, 0, 0, time.UTC)

	assert.True(t, user.IsMinor(berlinMidnight.Add(-time.Second)))
	assert.False(t, user.IsMinor(berlinMidnight))
}

func TestWeightLossWordingNeedsAnAdultOfHealthyWeight(t *testing.T) {
	server := apitest.NewServer(t)
	allowsWording := func(options ...accounttest.Option) bool {
		return apitest.Decode[generated.Me](server.CreateRunner(options...).Get("/me")).AllowsWeightLossWording
	}

	assert.True(t, allowsWording())
	assert.False(t, allowsWording(accounttest.WithAge(17)))
	assert.False(t, allowsWording(func(user *account.User) { user.WeightKg = 53 }), "BMI 18.3")
}
