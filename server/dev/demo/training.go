package demo

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/account"
	"stridehold/server/internal/planner"
	"stridehold/server/internal/track"
	"stridehold/server/internal/training"
	"stridehold/server/internal/workout"
)

const (
	attendanceRate     = 0.9
	testDurationSec    = 360
	retestGainKmh      = 0.3
	weeklyWeightLossKg = 0.25

	// A detour that is never repeated leaves cells that fade in two days.
	detourDaysAgo     = 12
	detourTime        = 13 * time.Hour
	detourDurationSec = 1260
	detourSpeedKmh    = 8.6
)

// train performs the runner's session of the current day, if there is one.
func (s *simulation) train(ctx context.Context, trainee *runner, date time.Time) error {
	home, err := s.app.Training.GetHome(ctx, trainee.user.ID)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(home.Week.Sessions, func(session training.SessionView) bool {
		return session.ScheduledDate.Equal(date) && session.Status == planner.StatusPlanned && !session.IsOptional
	})
	if index < 0 {
		return nil
	}
	session := home.Week.Sessions[index]
	if session.Type == planner.TypeTest {
		trainee.masKmh += retestGainKmh
		return s.takeTest(ctx, trainee)
	}
	isRecentForLogin := trainee.hasScenario() && s.today.Sub(date) < postingPeriod
	if s.random.Float64() > attendanceRate && !isRecentForLogin {
		return nil
	}

	upload := s.performSession(trainee, session, s.chooseLoop(trainee, session.EstimateDistanceM()))
	stored, err := s.app.Workout.Upload(ctx, trainee.user.ID, upload)
	if err != nil {
		return err
	}
	if isRecentForLogin {
		if _, err := s.app.Workout.SaveFeedback(ctx, trainee.user.ID, stored.ID, workout.Feedback{Effort: "aboutRight"}); err != nil {
			return err
		}
	}
	return s.shareWorkout(ctx, trainee, stored)
}

func (s *simulation) chooseLoop(owner *runner, distanceM int) track.Route {
	return buildLoop(owner.home, pickRandom(s.random, owner.directions), float64(distanceM), s.random)
}

func (s *simulation) takeTest(ctx context.Context, trainee *runner) error {
	performed := newRecording(track.Route{corner{}.toCoordinate(), corner{column: maxHalfPerimeter}.toCoordinate()})
	performed.advance(testDurationSec, trainee.masKmh)
	now := s.clock.Now()
	upload := training.TestUpload{ID: uuid.New(), Type: "6min", EndedAt: now, SentAt: now, Fixes: performed.fixes}
	if _, err := s.app.Training.UploadTest(ctx, trainee.user.ID, upload); err != nil {
		return err
	}
	_, err := s.app.Training.SaveTest(ctx, trainee.user.ID, upload.ID, true)
	return err
}

func (s *simulation) runDetour(ctx context.Context, trainee *runner) error {
	performed := newRecording(buildLoop(trainee.home, southEast, detourSpeedKmh/3.6*detourDurationSec, s.random))
	performed.advance(detourDurationSec, detourSpeedKmh)
	_, err := s.app.Workout.Upload(ctx, trainee.user.ID, performed.toUpload(s.clock.Now()))
	return err
}

// followUpWeekly completes a lesson, and logs the weight of a runner with the Fitness goal.
func (s *simulation) followUpWeekly(ctx context.Context, trainee *runner, date time.Time, weekIndex int) error {
	lessons, err := s.app.Lesson.ListLessons(ctx, trainee.user.ID)
	if err != nil {
		return err
	}
	if _, err := s.app.Lesson.CompleteLesson(ctx, trainee.user.ID, lessons[weekIndex/2].ID); err != nil {
		return err
	}
	if trainee.goal != account.GoalFitness {
		return nil
	}
	weightKg := trainee.weightKg - weeklyWeightLossKg*(float64(weekIndex)+2*s.random.Float64()-1)
	_, err = s.app.Training.SaveWeight(ctx, trainee.user.ID, date, math.Round(weightKg*10)/10)
	return err
}
