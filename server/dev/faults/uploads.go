//go:build unix

package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"stridehold/server/dev/testbed"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest/scenario"
)

const (
	uploaderCount   = 8
	uploadsPerUser  = 15
	uploadCount     = uploaderCount * uploadsPerUser
	uploadsPerFault = 25
	runDuration     = 10 * time.Minute
)

// sharedRun is the route of every runner, so that concurrent uploads take each other's cells.
var sharedRun = scenario.Run{Latitude: 38.72, Longitude: -9.15, Duration: runDuration}

func (e *environment) checkServerCrash(ctx context.Context) (string, error) {
	return e.uploadDuringFaults(ctx, e.server.URL, e.server.CrashAndRestart)
}

func (e *environment) checkDatabaseCrash(ctx context.Context) (string, error) {
	return e.uploadDuringFaults(ctx, e.server.URL, e.cluster.crashAndRestart)
}

func (e *environment) checkDroppedResponses(ctx context.Context) (string, error) {
	target, err := url.Parse(e.server.URL)
	if err != nil {
		return "", err
	}
	var answeredPaths sync.Map
	proxy := httputil.NewSingleHostReverseProxy(target)
	proxy.ModifyResponse = func(response *http.Response) error {
		if _, wasAnswered := answeredPaths.LoadOrStore(response.Request.URL.Path, true); !wasAnswered {
			return errors.New("first response dropped")
		}
		return nil
	}
	proxy.ErrorHandler = func(http.ResponseWriter, *http.Request, error) { panic(http.ErrAbortHandler) }
	proxyServer := httptest.NewServer(proxy)
	defer proxyServer.Close()
	return e.uploadDuringFaults(ctx, proxyServer.URL, func(context.Context) error { return nil })
}

// uploadDuringFaults calls injectFault after every uploadsPerFault acknowledgements, while the other
// runners' uploads are in flight. An acknowledged upload is never sent again.
func (e *environment) uploadDuringFaults(ctx context.Context, baseURL string, injectFault func(context.Context) error) (string, error) {
	runners, err := e.createRunners(uploaderCount)
	if err != nil {
		return "", err
	}
	var acknowledgedCount, attemptCount atomic.Int64
	var faultMutex sync.Mutex
	startedAt := time.Now()
	group, groupCtx := errgroup.WithContext(ctx)
	for _, runner := range runners {
		runner.BaseURL = baseURL
		group.Go(func() error {
			for index := range uploadsPerUser {
				values := sharedRun.BuildUploadValues()
				values["workoutId"] = uuid.New()
				values["endedAt"] = startedAt.Add(time.Duration(index-uploadsPerUser) * runDuration)
				err := testbed.Retry(groupCtx, func() error {
					attemptCount.Add(1)
					return runner.Call(groupCtx, "uploadWorkout", values, nil)
				})
				if err == nil && acknowledgedCount.Add(1)%uploadsPerFault == 0 {
					faultMutex.Lock()
					err = injectFault(groupCtx)
					faultMutex.Unlock()
				}
				if err != nil {
					return err
				}
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return "", err
	}
	return fmt.Sprintf("%d workouts stored once in %d attempts", uploadCount, attemptCount.Load()), e.checkUploadsCountedOnce(ctx)
}

func (e *environment) checkUploadsCountedOnce(ctx context.Context) error {
	return e.checkCounts(ctx, map[string]int{
		"SELECT count(*) FROM workouts":                            uploadCount,
		"SELECT count(*) FROM workout_tracks":                      uploadCount,
		"SELECT count(*) FROM xp_awards WHERE source = 'distance'": uploadCount,

		"SELECT (SELECT sum(xp) FROM users) - (SELECT sum(amount) FROM xp_awards)":                     0,
		"SELECT (SELECT sum(points) FROM ranking_entries) - (SELECT sum(points_earned) FROM workouts)": 0,
		"SELECT (SELECT count(*) FROM invasions) - (SELECT sum(retaken_count) FROM workouts)":          0,
	})
}

// checkDeletionDuringUploads has each of many runners take the same cells and delete their
// account while others are taking those cells back. No request may need a retry.
func (e *environment) checkDeletionDuringUploads(ctx context.Context) (string, error) {
	runners, err := e.createRunners(uploadCount)
	if err != nil {
		return "", err
	}
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(uploaderCount)
	for _, runner := range runners {
		group.Go(func() error {
			return errors.Join(
				runner.Call(groupCtx, "uploadWorkout", sharedRun.BuildUploadValues(), nil),
				runner.Call(groupCtx, "deleteAccount", scenario.Values{"password": accounttest.Password}, nil))
		})
	}
	if err := group.Wait(); err != nil {
		return "", err
	}
	return fmt.Sprintf("%d uploads and deletions without an error", uploadCount), e.checkCounts(ctx, map[string]int{
		"SELECT count(*) FROM users": 0,
		"SELECT count(*) FROM cells": 0,
	})
}
