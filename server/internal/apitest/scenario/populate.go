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

// Participants are a runner and the people in their history. The three share Clock with the server.
type Participants struct {
	Runner Runner
	// Friend likes and comments on the runner's post. Rival takes the runner's cells and is blocked.
	Friend Runner
	Rival  Runner
	Clock  *clocktest.Clock
	// Latitude and Longitude are where they run.
	Latitude  float64
	Longitude float64
}

// Populate gives the runner data in every feature, and sets the runner's Values so that the
// example of each operation addresses that data.
func (p Participants) Populate(ctx context.Context) error {
	p.Runner.Values = p.buildInitialValues()
	for _, step := range []func(context.Context) error{p.startPlan, p.runAndLoseCells, p.createSocialData, p.useRemainingFeatures} {
		if err := step(ctx); err != nil {
			return fmt.Errorf("populate runner: %w", err)
		}
	}
	return nil
}

func (p Participants) buildRun(duration time.Duration) Run {
	return Run{Latitude: p.Latitude, Longitude: p.Longitude, Duration: duration}
}

func (p Participants) buildInitialValues() Values {
	return Values{
		"email": p.Runner.Email, "userId": p.Friend.ID.String(),
		"password": accounttest.Password, "currentPassword": accounttest.Password, "newPassword": accounttest.Password,
		"displayName": nil, "birthDate": "1990-05-10", "regionId": "pt-lisboa", "timeZone": "Europe/Lisbon",
		"heightCm": 170, "weightKg": 70, "showName": true,
		"weeklyRunMinutes": 120, "longestRunMinutes": 45, "trainingWeekdays": []any{2, 4, 7}, "longRunWeekday": 7,
		"updateMe.type": "fitness", "query": "runner", "searchRegions.query": "lisb", "weekCount": 12,
		"north": p.Latitude + viewportDegrees, "south": p.Latitude - viewportDegrees,
		"east": p.Longitude + viewportDegrees, "west": p.Longitude - viewportDegrees,
		"receipt": "dev:lifetime:" + p.Runner.ID.String(), "exerciseId": "squat", "hasSeenDoctor": true,

		"uploadTest.testId": NewID, "uploadTest.type": "6min", "uploadTest.fixes": p.buildRun(testDuration).BuildFixes(),
		"uploadWorkout.workoutId": NewID, "uploadWorkout.sessionId": nil,
		"uploadWorkout.fixes": p.buildRun(shortRunDuration).BuildFixes(), "elapsedMs": shortRunDuration.Milliseconds(),
		"pauses": []any{map[string]any{"startOffsetMs": 1000, "endOffsetMs": 2000}}, "endOffsetMs": shortRunDuration.Milliseconds(),
		"heartRate": map[string]any{"offsetMs": []any{60_000}, "bpm": []any{150}},
		"reps":      10, "holdSec": nil, "isDone": true,
		"createReport.subjectId": p.Rival.ID.String(), "blockRunner.userId": p.Rival.ID.String(), "blockRunner.commentId": nil,
	}
}

func (p Participants) startPlan(ctx context.Context) error {
	var test generated.FitnessTest
	if err := p.Runner.Call(ctx, "uploadTest", nil, &test); err != nil {
		return err
	}
	p.Runner.Values["testId"] = test.ID.String()
	if err := p.Runner.Call(ctx, "saveTest", Values{"isConfirmed": true}, nil); err != nil {
		return err
	}
	var plan generated.Plan
	if err := p.Runner.Call(ctx, "getCurrentPlan", nil, &plan); err != nil {
		return err
	}
	session := plan.Sessions[len(plan.Sessions)-1]
	p.Runner.Values["planId"] = plan.ID.String()
	p.Runner.Values["sessionId"] = session.ID.String()
	p.Runner.Values["moveSession.date"] = session.ScheduledDate.String()
	return nil
}

func (p Participants) runAndLoseCells(ctx context.Context) error {
	p.Clock.Advance(time.Hour)
	var workout generated.Workout
	values := p.buildRun(2 * shortRunDuration).BuildUploadValues()
	delete(values, "sets")
	delete(values, "health")
	if err := p.Runner.Call(ctx, "uploadWorkout", values, &workout); err != nil {
		return err
	}
	p.Runner.Values["workoutId"] = workout.ID.String()
	p.Runner.Values["subjectId"] = workout.ID.String()
	p.Runner.Values["h3Index"] = workout.Cells[len(workout.Cells)/2].H3Index

	p.Clock.Advance(time.Hour)
	return p.Rival.Call(ctx, "uploadWorkout", p.buildRun(shortRunDuration).BuildUploadValues(), nil)
}

func (p Participants) createSocialData(ctx context.Context) error {
	var post generated.Post
	if err := p.Runner.Call(ctx, "savePost", nil, &post); err != nil {
		return err
	}
	commentID := uuid.NewString()
	p.Runner.Values["postId"], p.Runner.Values["commentId"] = post.ID.String(), commentID
	aboutRunner := Values{"userId": p.Runner.ID, "postId": post.ID}
	return errors.Join(
		p.Runner.Call(ctx, "addFriend", nil, nil),
		p.Friend.Call(ctx, "addFriend", aboutRunner, nil),
		p.Friend.Call(ctx, "likePost", aboutRunner, nil),
		p.Friend.Call(ctx, "createComment", aboutRunner, nil),
		p.Runner.Call(ctx, "likePost", nil, nil),
		p.Runner.Call(ctx, "createComment", Values{"id": commentID}, nil),
		p.Runner.Call(ctx, "createReport", nil, nil),
		p.Runner.Call(ctx, "blockRunner", nil, nil),
	)
}

func (p Participants) useRemainingFeatures(ctx context.Context) error {
	var (
		me      generated.Me
		lessons generated.LessonList
		blocks  generated.UserBlockList
		alerts  generated.AlertPage
	)
	err := errors.Join(
		p.Runner.Call(ctx, "uploadPhoto", nil, &me),
		p.Runner.Call(ctx, "listLessons", nil, &lessons),
		p.Runner.Call(ctx, "listBlocks", nil, &blocks),
		p.Runner.Call(ctx, "listAlerts", nil, &alerts),
	)
	if err != nil {
		return err
	}
	p.Runner.Values["photoId"] = path.Base(*me.PhotoPath)
	p.Runner.Values["lessonId"] = lessons.Items[0].ID
	p.Runner.Values["blockId"] = blocks.Items[0].ID.String()
	p.Runner.Values["alertIds"] = []any{alerts.Items[0].ID.String()}
	return errors.Join(
		p.Runner.Call(ctx, "completeLesson", nil, nil),
		p.Runner.Call(ctx, "importHealthSamples", nil, nil),
		p.Runner.Call(ctx, "saveWeight", nil, nil),
		p.Runner.Call(ctx, "saveCheckIn", Values{"painArea": nil}, nil),
	)
}
