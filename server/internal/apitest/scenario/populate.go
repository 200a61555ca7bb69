package scenario

import (
	"context"
	"errors"
	"fmt"
	"path"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/clock/clocktest"
	"stridehold/server/internal/httpapi/generated"
)

const (
	testDuration     = 6 * time.Minute
	shortRunDuration = 10 * time.Minute
	viewportDegrees  = 0.05
)

// Cast is a runner and the people in their history. The three share Clock with the server.
type Cast struct {
	Runner Runner
	// Friend likes and comments on the runner's post. Rival takes the runner's cells and is blocked.
	Friend Runner
	Rival  Runner
	Clock  *clocktest.Clock
	// Latitude and Longitude are where they run.
	Latitude  float64
	Longitude float64
}

// Populate gives the cast's runner data in every feature, and sets the runner's Values so that the
// example of each operation addresses that data.
func (c Cast) Populate(ctx context.Context) error {
	c.Runner.Values = c.buildInitialValues()
	for _, step := range []func(context.Context) error{c.startPlan, c.runAndLoseCells, c.socialize, c.useRemainingFeatures} {
		if err := step(ctx); err != nil {
			return fmt.Errorf("populate runner: %w", err)
		}
	}
	return nil
}

func (c Cast) buildRun(duration time.Duration) Run {
	return Run{Latitude: c.Latitude, Longitude: c.Longitude, Duration: duration}
}

func (c Cast) buildInitialValues() Values {
	return Values{
		"email": c.Runner.Email, "userId": c.Friend.ID.String(),
		"password": accounttest.Password, "currentPassword": accounttest.Password, "newPassword": accounttest.Password,
		"displayName": nil, "birthDate": "1990-05-10", "regionId": "pt-lisboa", "timeZone": "Europe/Lisbon",
		"heightCm": 170, "weightKg": 70, "showName": true,
		"weeklyRunMinutes": 120, "longestRunMinutes": 45, "trainingWeekdays": []any{2, 4, 7}, "longRunWeekday": 7,
		"updateMe.type": "fitness", "query": "runner", "searchRegions.query": "lisb", "weekCount": 12,
		"north": c.Latitude + viewportDegrees, "south": c.Latitude - viewportDegrees,
		"east": c.Longitude + viewportDegrees, "west": c.Longitude - viewportDegrees,
		"receipt": "dev:lifetime:" + c.Runner.ID.String(), "exerciseId": "squat", "hasSeenDoctor": true,

		"uploadTest.testId": NewID, "uploadTest.type": "6min", "uploadTest.fixes": c.buildRun(testDuration).BuildFixes(),
		"uploadWorkout.workoutId": NewID, "uploadWorkout.sessionId": nil,
		"uploadWorkout.fixes": c.buildRun(shortRunDuration).BuildFixes(), "elapsedMs": shortRunDuration.Milliseconds(),
		"pauses": []any{map[string]any{"startOffsetMs": 1000, "endOffsetMs": 2000}}, "endOffsetMs": shortRunDuration.Milliseconds(),
		"heartRate": map[string]any{"offsetMs": []any{60_000}, "bpm": []any{150}},
		"reps":      10, "holdSec": nil, "isDone": true,
		"createReport.subjectId": c.Rival.ID.String(), "blockRunner.userId": c.Rival.ID.String(), "blockRunner.commentId": nil,
	}
}

func (c Cast) startPlan(ctx context.Context) error {
	var test generated.FitnessTest
	if err := c.Runner.Call(ctx, "uploadTest", nil, &test); err != nil {
		return err
	}
	c.Runner.Values["testId"] = test.ID.String()
	if err := c.Runner.Call(ctx, "saveTest", Values{"isConfirmed": true}, nil); err != nil {
		return err
	}
	var plan generated.Plan
	if err := c.Runner.Call(ctx, "getCurrentPlan", nil, &plan); err != nil {
		return err
	}
	session := plan.Sessions[len(plan.Sessions)-1]
	c.Runner.Values["planId"] = plan.ID.String()
	c.Runner.Values["sessionId"] = session.ID.String()
	c.Runner.Values["moveSession.date"] = session.ScheduledDate.String()
	return nil
}

func (c Cast) runAndLoseCells(ctx context.Context) error {
	c.Clock.Advance(time.Hour)
	var workout generated.Workout
	values := c.buildRun(2 * shortRunDuration).BuildUploadValues()
	delete(values, "sets")
	delete(values, "health")
	if err := c.Runner.Call(ctx, "uploadWorkout", values, &workout); err != nil {
		return err
	}
	c.Runner.Values["workoutId"] = workout.ID.String()
	c.Runner.Values["subjectId"] = workout.ID.String()
	c.Runner.Values["h3Index"] = workout.Cells[len(workout.Cells)/2].H3Index

	c.Clock.Advance(time.Hour)
	return c.Rival.Call(ctx, "uploadWorkout", c.buildRun(shortRunDuration).BuildUploadValues(), nil)
}

func (c Cast) socialize(ctx context.Context) error {
	var post generated.Post
	if err := c.Runner.Call(ctx, "savePost", nil, &post); err != nil {
		return err
	}
	commentID := uuid.NewString()
	c.Runner.Values["postId"], c.Runner.Values["commentId"] = post.ID.String(), commentID
	aboutRunner := Values{"userId": c.Runner.ID, "postId": post.ID}
	return errors.Join(
		c.Runner.Call(ctx, "addFriend", nil, nil),
		c.Friend.Call(ctx, "addFriend", aboutRunner, nil),
		c.Friend.Call(ctx, "likePost", aboutRunner, nil),
		c.Friend.Call(ctx, "createComment", aboutRunner, nil),
		c.Runner.Call(ctx, "likePost", nil, nil),
		c.Runner.Call(ctx, "createComment", Values{"id": commentID}, nil),
		c.Runner.Call(ctx, "createReport", nil, nil),
		c.Runner.Call(ctx, "blockRunner", nil, nil),
	)
}

func (c Cast) useRemainingFeatures(ctx context.Context) error {
	var (
		me      generated.Me
		lessons generated.LessonList
		blocks  generated.UserBlockList
		alerts  generated.AlertPage
	)
	err := errors.Join(
		c.Runner.Call(ctx, "uploadPhoto", nil, &me),
		c.Runner.Call(ctx, "listLessons", nil, &lessons),
		c.Runner.Call(ctx, "listBlocks", nil, &blocks),
		c.Runner.Call(ctx, "listAlerts", nil, &alerts),
	)
	if err != nil {
		return err
	}
	c.Runner.Values["photoId"] = path.Base(*me.PhotoPath)
	c.Runner.Values["lessonId"] = lessons.Items[0].ID
	c.Runner.Values["blockId"] = blocks.Items[0].ID.String()
	c.Runner.Values["alertIds"] = []any{alerts.Items[0].ID.String()}
	return errors.Join(
		c.Runner.Call(ctx, "completeLesson", nil, nil),
		c.Runner.Call(ctx, "importHealthSamples", nil, nil),
		c.Runner.Call(ctx, "saveWeight", nil, nil),
		c.Runner.Call(ctx, "saveCheckIn", Values{"painArea": nil}, nil),
	)
}
