//go:build unix

// Command faults crashes servers and a scratch PostgreSQL cluster of its own, on loopback, and
// checks that nothing is lost or counted twice. It ignores DATABASE_URL.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"gorm.io/gorm"

	"stridehold/server/dev/devapp"
	"stridehold/server/dev/testbed"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest/scenario"
	"stridehold/server/internal/application"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/database"
)

const checkTimeout = 3 * time.Minute

// environment is the state of one check: a new database with one server on it.
type environment struct {
	cluster     *cluster
	binaryPath  string
	databaseURL string
	smtpPort    int
	server      *testbed.Server
	db          *gorm.DB
	// app only creates users and tokens; it serves nothing.
	app *application.Application
}

var checks = []struct {
	name string
	run  func(*environment, context.Context) (summary string, err error)
}{
	{"server killed during uploads", (*environment).checkServerCrash},
	{"PostgreSQL crashed during uploads", (*environment).checkDatabaseCrash},
	{"responses dropped after commit", (*environment).checkDroppedResponses},
	{"accounts deleted during uploads", (*environment).checkDeletionDuringUploads},
	{"SMTP server down", (*environment).checkMailOutage},
	{"alerts across crashes", (*environment).checkAlertDelivery},
	{"jobs after 40 days", (*environment).checkJobCatchUp},
	{"backup and restore", (*environment).checkRestore},
}

func main() {
	nameFilter := flag.String("run", "", "run only the checks whose name contains this text")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runChecks(ctx, *nameFilter)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runChecks(ctx context.Context, nameFilter string) (err error) {
	scratchCluster, err := startCluster(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, scratchCluster.remove(ctx)) }()
	binaryPath, err := testbed.BuildServerBinary(ctx, scratchCluster.directory)
	if err != nil {
		return err
	}

	var failures []error
	for index, check := range checks {
		if !strings.Contains(check.name, nameFilter) {
			continue
		}
		e := &environment{cluster: scratchCluster, binaryPath: binaryPath, databaseURL: scratchCluster.getURL(fmt.Sprint("check_", index))}
		if summary, err := e.runCheck(ctx, check.run); err != nil {
			failures = append(failures, fmt.Errorf("FAIL  %s: %w", check.name, err))
		} else {
			fmt.Printf("ok    %s: %s\n", check.name, summary)
		}
	}
	return errors.Join(failures...)
}

func (e *environment) runCheck(ctx context.Context, check func(*environment, context.Context) (string, error)) (summary string, err error) {
	ctx, cancel := context.WithTimeout(ctx, checkTimeout)
	defer cancel()
	if e.smtpPort, err = testbed.FindFreePort(); err != nil {
		return "", err
	}
	if e.server, err = e.startServer(ctx, e.databaseURL); err != nil {
		return "", err
	}
	defer e.server.Kill()

	log := slog.New(slog.DiscardHandler)
	if e.db, err = database.Open(ctx, e.databaseURL, 2, log); err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, database.Close(e.db)) }()
	if e.app, err = application.New(devapp.BuildOptions(e.db, e.databaseURL, clock.System{}, log, e.smtpPort)); err != nil {
		return "", err
	}
	return check(e, ctx)
}

// startServer discards the server's log, which the injected faults fill with expected errors.
func (e *environment) startServer(ctx context.Context, databaseURL string) (*testbed.Server, error) {
	return testbed.StartServer(ctx, e.binaryPath, databaseURL, e.smtpPort, io.Discard)
}

func (e *environment) createRunners(count int) ([]scenario.Runner, error) {
	return scenario.CreateRunners(e.app, e.server.URL, count, accounttest.WithPremium())
}

// checkCounts runs each query, which counts something, and compares the result with its expected value.
func (e *environment) checkCounts(ctx context.Context, expectedByQuery map[string]int) error {
	var failures []error
	for query, expected := range expectedByQuery {
		var actual int
		// A connection that a crash broke fails once before the pool replaces it.
		if err := testbed.Retry(ctx, func() error { return e.db.WithContext(ctx).Raw(query).Scan(&actual).Error }); err != nil {
			return err
		}
		if actual != expected {
			failures = append(failures, fmt.Errorf("expected %d, got %d from: %s", expected, actual, query))
		}
	}
	return errors.Join(failures...)
}
