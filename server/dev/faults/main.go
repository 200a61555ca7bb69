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

const drillTimeout = 3 * time.Minute

// drill is the environment of one check: a new database with one server on it.
type drill struct {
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
	run  func(*drill, context.Context) (summary string, err error)
}{
	{"server killed during uploads", (*drill).checkServerCrash},
	{"PostgreSQL crashed during uploads", (*drill).checkDatabaseCrash},
	{"responses dropped after commit", (*drill).checkDroppedResponses},
	{"accounts deleted during uploads", (*drill).checkDeletionDuringUploads},
	{"SMTP server down", (*drill).checkMailOutage},
	{"alerts across crashes", (*drill).checkAlertDelivery},
	{"jobs after 40 days", (*drill).checkJobCatchUp},
	{"backup and restore", (*drill).checkRestore},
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
		d := &drill{cluster: scratchCluster, binaryPath: binaryPath, databaseURL: scratchCluster.getURL(fmt.Sprint("drill_", index))}
		if summary, err := d.runCheck(ctx, check.run); err != nil {
			failures = append(failures, fmt.Errorf("FAIL  %s: %w", check.name, err))
		} else {
			fmt.Printf("ok    %s: %s\n", check.name, summary)
		}
	}
	return errors.Join(failures...)
}

func (d *drill) runCheck(ctx context.Context, check func(*drill, context.Context) (string, error)) (summary string, err error) {
	ctx, cancel := context.WithTimeout(ctx, drillTimeout)
	defer cancel()
	if d.smtpPort, err = testbed.FindFreePort(); err != nil {
		return "", err
	}
	if d.server, err = d.startServer(ctx, d.databaseURL); err != nil {
		return "", err
	}
	defer d.server.Kill()

	log := slog.New(slog.DiscardHandler)
	if d.db, err = database.Open(ctx, d.databaseURL, 2, log); err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, database.Close(d.db)) }()
	if d.app, err = application.New(devapp.BuildOptions(d.db, d.databaseURL, clock.System{}, log, d.smtpPort)); err != nil {
		return "", err
	}
	return check(d, ctx)
}

// startServer discards the server's log, which the injected faults fill with expected errors.
func (d *drill) startServer(ctx context.Context, databaseURL string) (*testbed.Server, error) {
	return testbed.StartServer(ctx, d.binaryPath, databaseURL, d.smtpPort, io.Discard)
}

func (d *drill) createRunners(count int) ([]scenario.Runner, error) {
	return scenario.CreateRunners(d.app, d.server.URL, count, accounttest.WithPremium())
}

// checkCounts runs each query, which counts something, and compares the result with its expected value.
func (d *drill) checkCounts(ctx context.Context, expectedByQuery map[string]int) error {
	var failures []error
	for query, expected := range expectedByQuery {
		var actual int
		// A connection that a crash broke fails once before the pool replaces it.
		if err := testbed.Retry(ctx, func() error { return d.db.WithContext(ctx).Raw(query).Scan(&actual).Error }); err != nil {
			return err
		}
		if actual != expected {
			failures = append(failures, fmt.Errorf("expected %d, got %d from: %s", expected, actual, query))
		}
	}
	return errors.Join(failures...)
}
