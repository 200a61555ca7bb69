// Package demo fills an empty development database with three months of invented runners in Lisbon.
// Everything goes through the real services, on a clock that moves from the past to the present.
package demo

import (
	"cmp"
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/application"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/clock/clocktest"
)

const (
	timeZone         = "Europe/Lisbon"
	dayCount         = 91
	maxFinishJitter  = 25 * time.Minute
	badgePostDaysAgo = 2
	// The closing invasion ends this long before the present.
	invasionAge = 20 * time.Minute
	// Alerts older than this are marked as read.
	maxUnreadAge = 24 * time.Hour
)

type runner struct {
	profile
	// user is zero until the runner joins.
	user account.User
}

func (r *runner) hasJoined() bool {
	return r.user.ID != uuid.Nil
}

func (r *runner) hasWatch() bool {
	return r.email != FreeEmail
}

type simulation struct {
	app      *application.Application
	clock    *clocktest.Clock
	random   *rand.Rand
	location *time.Location
	end      time.Time
	today    time.Time
	runners  []*runner
}

// event is something that happens at a local time of day.
type event struct {
	timeOfDay time.Duration
	perform   func() error
}

// Seed creates the demo city in one transaction, so an interrupted run leaves the database empty.
func Seed(ctx context.Context, app *application.Application) error {
	location, err := clock.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	end := app.Clock.Now()
	city := &simulation{
		clock:    clocktest.New(end),
		random:   rand.New(rand.NewPCG(1, 1)),
		location: location,
		end:      end,
		today:    clock.ToLocalDate(end, location),
	}
	for _, each := range profiles {
		city.runners = append(city.runners, &runner{profile: each})
	}

	return app.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		options := app.Options
		// Thousands of savepoints would slow every later statement, and any failure aborts the seed.
		options.DB = tx.Session(&gorm.Session{DisableNestedTransaction: true})
		options.Clock = city.clock
		if city.app, err = application.New(options); err != nil {
			return err
		}
		for daysAgo := dayCount; daysAgo >= 0; daysAgo-- {
			if err := city.simulateDay(ctx, daysAgo); err != nil {
				return fmt.Errorf("simulate %d days ago: %w", daysAgo, err)
			}
		}
		return city.finish(ctx)
	})
}

func (s *simulation) simulateDay(ctx context.Context, daysAgo int) error {
	date := s.today.AddDate(0, 0, -daysAgo)
	events := []event{{perform: func() error { return s.app.Jobs.RunAll(ctx) }}}
	for _, each := range s.runners {
		events = append(events, s.listEvents(ctx, each, date, daysAgo)...)
	}
	slices.SortStableFunc(events, func(first, second event) int { return cmp.Compare(first.timeOfDay, second.timeOfDay) })

	midnight := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, s.location).UTC()
	for _, next := range events {
		instant := midnight.Add(next.timeOfDay)
		if instant.After(s.end.Add(-invasionAge)) {
			return nil
		}
		s.clock.Set(instant)
		if err := next.perform(); err != nil {
			return err
		}
	}
	return nil
}

func (s *simulation) listEvents(ctx context.Context, actor *runner, date time.Time, daysAgo int) []event {
	finishTime := actor.finishTime + time.Duration(s.random.Int64N(int64(maxFinishJitter)))
	daysSinceJoining := actor.joinedDaysAgo - daysAgo
	isTrainingDay := slices.Contains(actor.trainingDayOffsets, (dayCount-daysAgo)%7)
	isLeftForTheUser := daysAgo == 0 && (actor.hasScenario() || actor.email == RivalEmail)

	var events []event
	addEvent := func(isDue bool, timeOfDay time.Duration, perform func() error) {
		if isDue && daysSinceJoining >= 0 {
			events = append(events, event{timeOfDay, perform})
		}
	}
	addEvent(daysSinceJoining == 0, finishTime, func() error { return s.join(ctx, actor) })
	addEvent(daysSinceJoining > 0 && isTrainingDay && !isLeftForTheUser, finishTime, func() error { return s.train(ctx, actor, date) })
	addEvent(daysSinceJoining%7 == 1, finishTime, func() error { return s.followUpWeekly(ctx, actor, date, daysSinceJoining/7) })
	addEvent(daysAgo == detourDaysAgo && actor.hasScenario(), detourTime, func() error { return s.runDetour(ctx, actor) })
	addEvent(daysAgo == badgePostDaysAgo && actor.email == RivalEmail, finishTime, func() error { return s.shareLatestBadge(ctx, actor) })
	return events
}

func (s *simulation) join(ctx context.Context, newcomer *runner) (err error) {
	if newcomer.user, err = accounttest.CreateUser(s.app.DB, s.clock.Now(), newcomer.toOption(s.today)); err != nil {
		return err
	}
	if err := s.takeTest(ctx, newcomer); err != nil {
		return err
	}
	return s.befriendGroup(ctx, newcomer)
}

// finish adds what greets the test logins, and marks as seen what they would have seen by now.
func (s *simulation) finish(ctx context.Context) error {
	s.clock.Set(s.end.Add(-invasionAge))
	requester := s.runners[slices.IndexFunc(s.runners, func(each *runner) bool { return each.name == requesterName })]
	for _, each := range s.runners {
		if !each.hasScenario() {
			continue
		}
		if _, err := s.app.Social.AddFriend(ctx, requester.user.ID, each.user.ID); err != nil {
			return err
		}
		if _, err := Invade(ctx, s.app, each.user.ID); err != nil {
			return err
		}
	}

	s.clock.Set(s.end)
	if err := s.app.Jobs.RunAll(ctx); err != nil {
		return err
	}
	db := s.app.DB
	if _, err := accounttest.CreateUser(db, s.end, accounttest.WithEmail(NewEmail), accounttest.WithoutOnboarding()); err != nil {
		return err
	}
	if err := db.Exec("UPDATE alerts SET is_read = true WHERE created_at < ?", s.end.Add(-maxUnreadAge)).Error; err != nil {
		return err
	}
	return db.Exec("UPDATE badge_awards SET is_seen = true").Error
}
