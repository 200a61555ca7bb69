package demo

import (
	"slices"
	"time"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/clock"
)

// The test logins. Every demo user has the password accounttest.Password.
const (
	NewEmail     = "new@stridehold.test"
	FreeEmail    = "free@stridehold.test"
	PremiumEmail = "premium@stridehold.test"
	RivalEmail   = "rival@stridehold.test"
)

// profile describes an invented runner.
type profile struct {
	name, email, sex   string
	ageYears, heightCm int
	weightKg           float64
	goal               account.Goal
	targetDistance     string
	targetTimeSec      int
	masKmh             float64
	weeklyRunMinutes   int
	// trainingDayOffsets count from today's weekday, so the scenario holds on any day. The last one
	// is the long run.
	trainingDayOffsets []int
	joinedDaysAgo      int
	// finishTime is the local time of day at which workouts end.
	finishTime time.Duration
	home       corner
	// directions are the quadrants around home that the runner's loops use.
	directions  []corner
	isAnonymous bool
}

var (
	northEast, northWest = corner{1, 1}, corner{-1, 1}
	southEast, southWest = corner{1, -1}, corner{-1, -1}

	threeDays, fourDays = []int{0, 2, 4}, []int{0, 2, 3, 5}
	threeOtherDays      = []int{1, 3, 6}
)

// profiles are ordered by finishTime. No loop of another runner enters the blocks south of the free
// and premium runners' homes, where their at-risk cells lie.
var profiles = []profile{
	{
		name: "Rui Baptista", email: "rui@stridehold.test", sex: "male", ageYears: 41, heightCm: 178, weightKg: 71,
		goal: account.GoalPerformance, targetDistance: "21k", targetTimeSec: 5700, masKmh: 15.2, weeklyRunMinutes: 200,
		trainingDayOffsets: fourDays, joinedDaysAgo: 91, finishTime: 7 * time.Hour,
		home: corner{12, 8}, directions: []corner{northEast, southEast},
	},
	{
		name: "Beatriz", email: "beatriz@stridehold.test", sex: "female", ageYears: 29, heightCm: 166, weightKg: 63,
		goal: account.GoalFitness, masKmh: 11.6, weeklyRunMinutes: 110,
		trainingDayOffsets: threeOtherDays, joinedDaysAgo: 84, finishTime: 7*time.Hour + 30*time.Minute,
		home: corner{-8, 14}, directions: []corner{northWest, northEast},
	},
	{
		name: "Marta", email: PremiumEmail, sex: "female", ageYears: 34, heightCm: 168, weightKg: 61,
		goal: account.GoalPerformance, targetDistance: "10k", targetTimeSec: 3000, masKmh: 12.8, weeklyRunMinutes: 160,
		trainingDayOffsets: fourDays, joinedDaysAgo: 91, finishTime: 8 * time.Hour,
		home: corner{0, 0}, directions: []corner{northEast, northWest},
	},
	{
		name: "João Pedro", email: "joao@stridehold.test", sex: "male", ageYears: 52, heightCm: 174, weightKg: 88,
		goal: account.GoalHealth, masKmh: 9.2, weeklyRunMinutes: 20,
		trainingDayOffsets: threeOtherDays, joinedDaysAgo: 63, finishTime: 9 * time.Hour,
		home: corner{-14, -16}, directions: []corner{southWest, southEast},
	},
	{
		name: "Mei Lin", email: "mei@stridehold.test", sex: "female", ageYears: 37, heightCm: 160, weightKg: 58,
		goal: account.GoalFitness, masKmh: 12.1, weeklyRunMinutes: 120,
		trainingDayOffsets: threeDays, joinedDaysAgo: 56, finishTime: 13*time.Hour + 30*time.Minute,
		home: corner{10, -10}, directions: []corner{southEast, northEast}, isAnonymous: true,
	},
	{
		name: "Carolina de Oliveira", email: "carolina@stridehold.test", sex: "female", ageYears: 45, heightCm: 171, weightKg: 74,
		goal: account.GoalFitness, masKmh: 10.6, weeklyRunMinutes: 100,
		trainingDayOffsets: threeOtherDays, joinedDaysAgo: 77, finishTime: 17*time.Hour + 30*time.Minute,
		home: corner{0, -12}, directions: []corner{southEast, southWest},
	},
	{
		name: "Tomás", email: FreeEmail, sex: "male", ageYears: 31, heightCm: 180, weightKg: 84,
		goal: account.GoalFitness, masKmh: 11.4, weeklyRunMinutes: 120,
		trainingDayOffsets: threeDays, joinedDaysAgo: 20, finishTime: 18*time.Hour + 30*time.Minute,
		home: corner{-12, 0}, directions: []corner{northWest},
	},
	{
		name: "Inês", email: RivalEmail, sex: "female", ageYears: 28, heightCm: 172, weightKg: 59,
		goal: account.GoalPerformance, targetDistance: "5k", targetTimeSec: 1320, masKmh: 14.1, weeklyRunMinutes: 170,
		trainingDayOffsets: fourDays, joinedDaysAgo: 91, finishTime: 19 * time.Hour,
		home: corner{4, 8}, directions: []corner{northEast, northWest},
	},
	{
		name: "Kwame", email: "kwame@stridehold.test", sex: "male", ageYears: 26, heightCm: 184, weightKg: 76,
		goal: account.GoalPerformance, targetDistance: "10k", targetTimeSec: 2520, masKmh: 15.8, weeklyRunMinutes: 150,
		trainingDayOffsets: threeOtherDays, joinedDaysAgo: 49, finishTime: 19*time.Hour + 30*time.Minute,
		home: corner{-16, 9}, directions: []corner{northWest, northEast},
	},
	{
		name: "Sofia", email: "sofia@stridehold.test", sex: "female", ageYears: 24, heightCm: 163, weightKg: 66,
		goal: account.GoalFitness, masKmh: 10.9, weeklyRunMinutes: 90,
		trainingDayOffsets: threeDays, joinedDaysAgo: 42, finishTime: 20 * time.Hour,
		home: corner{8, 1}, directions: []corner{southEast},
	},
	{
		name: "Duarte", email: "duarte@stridehold.test", sex: "male", ageYears: 38, heightCm: 176, weightKg: 80,
		goal: account.GoalFitness, masKmh: 12.4, weeklyRunMinutes: 120,
		trainingDayOffsets: threeOtherDays, joinedDaysAgo: 70, finishTime: 20*time.Hour + 30*time.Minute,
		home: corner{-19, -3}, directions: []corner{southWest}, isAnonymous: true,
	},
}

// hasScenario reports whether the runner ends with at-risk cells and today's session still to do.
func (p profile) hasScenario() bool {
	return p.email == FreeEmail || p.email == PremiumEmail
}

// toOption describes the user as of today, the last day of the simulation.
func (p profile) toOption(today time.Time) accounttest.Option {
	return func(user *account.User) {
		user.DisplayName, user.Email, user.Sex = p.name, p.email, p.sex
		user.BirthDate = today.AddDate(-p.ageYears, -5, 0)
		user.HeightCm, user.WeightKg = p.heightCm, p.weightKg
		user.ShowName = new(!p.isAnonymous)
		if p.email != FreeEmail {
			user.Premium = account.PremiumLifetime
		}

		user.Goal = p.goal
		if p.goal == account.GoalPerformance {
			user.TargetDistance, user.TargetTimeSec = p.targetDistance, &p.targetTimeSec
			user.RaceDate = new(clock.GetWeekStart(today).AddDate(0, 0, 8*7+6))
		}
		var weekdays []int
		for _, offset := range p.trainingDayOffsets {
			weekdays = append(weekdays, (int(today.Weekday())+6+offset)%7+1)
		}
		user.TrainingPreferences = &account.TrainingPreferences{
			WeeklyRunMinutes:  p.weeklyRunMinutes,
			LongestRunMinutes: p.weeklyRunMinutes * 2 / 5,
			LongRunWeekday:    weekdays[len(weekdays)-1],
			TrainingWeekdays:  slices.Sorted(slices.Values(weekdays)),
			Equipment:         []string{"band"},
		}
	}
}
