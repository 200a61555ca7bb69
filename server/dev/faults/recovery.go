//go:build unix

package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"stridehold/server/dev/devdb"
	"stridehold/server/dev/testbed"
	"stridehold/server/internal/apitest/scenario"
	"stridehold/server/internal/mail/mailtest"
)

func (e *environment) checkMailOutage(ctx context.Context) (summary string, err error) {
	if err := e.server.NewClient("").Call(ctx, "signUp", scenario.Values{"email": "ana@example.com"}, nil); err != nil {
		return "", err
	}
	if err := e.waitForCount(ctx, "SELECT count(*) FROM mail_outbox WHERE attempt_count > 0", 1); err != nil {
		return "", err
	}
	if err := e.server.CrashAndRestart(ctx); err != nil {
		return "", err
	}
	inbox, err := mailtest.Listen(e.smtpPort)
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, inbox.Close()) }()

	recoveredAt := time.Now()
	if err := e.waitForCount(ctx, "SELECT count(*) FROM mail_outbox", 0); err != nil {
		return "", err
	}
	if messageCount := len(inbox.Messages); messageCount != 1 {
		return "", fmt.Errorf("expected 1 message, got %d", messageCount)
	}
	return fmt.Sprintf("the code arrived once, %.0f s after SMTP returned", time.Since(recoveredAt).Seconds()), nil
}

func (e *environment) waitForCount(ctx context.Context, query string, expected int) error {
	return testbed.Retry(ctx, func() error { return e.checkCounts(ctx, map[string]int{query: expected}) })
}

// checkAlertDelivery lets three runners take the same cells in turn. The first loses them on an open
// socket just after PostgreSQL crashes; the second, just before the server does.
func (e *environment) checkAlertDelivery(ctx context.Context) (string, error) {
	runners, err := e.createRunners(3)
	if err != nil {
		return "", err
	}
	takeCells := func(runner scenario.Runner, endedAgo time.Duration) error {
		values := sharedRun.BuildUploadValues()
		values["endedAt"] = time.Now().Add(-endedAgo)
		return testbed.Retry(ctx, func() error { return runner.Call(ctx, "uploadWorkout", values, nil) })
	}

	firstSocket, err := e.server.OpenSocket(ctx, runners[0].AccessToken)
	if err != nil {
		return "", err
	}
	defer firstSocket.Close()
	if err := errors.Join(takeCells(runners[0], 2*time.Hour), e.cluster.crashAndRestart(ctx), takeCells(runners[1], time.Hour)); err != nil {
		return "", err
	}
	if _, err := firstSocket.WaitForInvasion(); err != nil {
		return "", fmt.Errorf("after the database crash: %w", err)
	}

	if err := errors.Join(takeCells(runners[2], 0), e.server.CrashAndRestart(ctx)); err != nil {
		return "", err
	}
	secondSocket, err := e.server.OpenSocket(ctx, runners[1].AccessToken)
	if err != nil {
		return "", err
	}
	defer secondSocket.Close()
	if _, err := secondSocket.WaitForInvasion(); err != nil {
		return "", fmt.Errorf("after the server crash: %w", err)
	}
	return "both alerts arrived", nil
}

// createActiveRunner returns a runner with a plan, cells and points.
func (e *environment) createActiveRunner(ctx context.Context) (scenario.Runner, error) {
	runners, err := e.createRunners(1)
	if err != nil {
		return scenario.Runner{}, err
	}
	return runners[0], errors.Join(
		runners[0].Call(ctx, "startWalkingPlan", nil, nil),
		runners[0].Call(ctx, "uploadWorkout", sharedRun.BuildUploadValues(), nil))
}

// checkJobCatchUp has two instances run their overdue jobs at the same time, twice.
func (e *environment) checkJobCatchUp(ctx context.Context) (string, error) {
	if _, err := e.createActiveRunner(ctx); err != nil {
		return "", err
	}
	secondServer, err := e.startServer(ctx, e.databaseURL)
	if err != nil {
		return "", err
	}
	defer secondServer.Kill()

	advanceClock := scenario.Request{
		Method: http.MethodPost, Path: "/dev/clock/advance", Body: fmt.Appendf(nil, `{"durationMs": %d}`, (40 * 24 * time.Hour).Milliseconds()),
	}
	runJobs := scenario.Request{Method: http.MethodPost, Path: "/dev/jobs/run"}
	for _, request := range []scenario.Request{advanceClock, runJobs, runJobs} {
		var group errgroup.Group
		for _, server := range []*testbed.Server{e.server, secondServer} {
			group.Go(func() error {
				_, err := server.NewClient("").Send(ctx, request)
				return err
			})
		}
		if err := group.Wait(); err != nil {
			return "", err
		}
	}
	return "one new plan month, one decay and one season badge", e.checkCounts(ctx, map[string]int{
		"SELECT count(*) FROM plans": 2,
		"SELECT count(*) FROM cells": 0,

		"SELECT count(*) FROM alerts WHERE kind = 'cellsFaded'":                                  1,
		"SELECT count(*) FROM badge_awards WHERE badge_code = 'season-top-10'":                   1,
		"SELECT (SELECT count(*) FROM faded_cells) - (SELECT sum(captured_count) FROM workouts)": 0,
	})
}

// checkRestore follows the commands in docs/deployment.md.
func (e *environment) checkRestore(ctx context.Context) (string, error) {
	runner, err := e.createActiveRunner(ctx)
	if err != nil {
		return "", err
	}
	restoredURL := e.cluster.getURL("restored")
	err = errors.Join(
		e.cluster.runProgram(ctx, "pg_dump", "--format=custom", "--file=stridehold.dump", e.databaseURL),
		devdb.RunAdminStatement(ctx, e.databaseURL, "CREATE DATABASE restored"),
		e.cluster.runProgram(ctx, "pg_restore", "--exit-on-error", "--no-owner", "--dbname="+restoredURL, "stridehold.dump"))
	if err != nil {
		return "", err
	}
	restoredServer, err := e.startServer(ctx, restoredURL)
	if err != nil {
		return "", err
	}
	defer restoredServer.Kill()

	var original, restored struct{ Tables json.RawMessage }
	err = errors.Join(
		runner.Call(ctx, "exportAccount", nil, &original),
		restoredServer.NewClient(runner.AccessToken).Call(ctx, "exportAccount", nil, &restored))
	if err == nil && !bytes.Equal(original.Tables, restored.Tables) {
		err = errors.New("the runner's export differs after the restore")
	}
	return fmt.Sprintf("the runner's %d KB export is identical", len(original.Tables)>>10), err
}
