// Package testbed runs development servers as child processes on loopback, for the benchmark and
// the fault checks.
package testbed

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"time"

	"stridehold/server/dev/devapp"
	"stridehold/server/internal/apitest/scenario"
	"stridehold/server/internal/clock"
)

const (
	retryInterval = 50 * time.Millisecond
	retryTimeout  = time.Minute
)

// Server is one instance of dev/server. It keeps its port across restarts.
type Server struct {
	URL string

	binaryPath  string
	environment []string
	logOutput   io.Writer
	process     *exec.Cmd
}

// BuildServerBinary compiles dev/server into directory.
func BuildServerBinary(ctx context.Context, directory string) (binaryPath string, err error) {
	binaryPath = filepath.Join(directory, "server")
	return binaryPath, RunCommand(exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "stridehold/server/dev/server")) //nolint:gosec // The tool chooses the directory.
}

// RunCommand runs command and reports its output if it fails.
func RunCommand(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w: %s", filepath.Base(command.Path), err, output)
	}
	return nil
}

// StartServer starts an instance on a free port and waits until it is ready.
func StartServer(ctx context.Context, binaryPath, databaseURL string, smtpPort int, logOutput io.Writer) (*Server, error) {
	port, err := FindFreePort()
	if err != nil {
		return nil, err
	}
	server := &Server{
		URL:        "http://" + net.JoinHostPort(devapp.LoopbackHost, strconv.Itoa(port)),
		binaryPath: binaryPath,
		logOutput:  logOutput,
		environment: append(os.Environ(),
			"DATABASE_URL="+databaseURL, "API_PORT="+strconv.Itoa(port), "SMTP_PORT="+strconv.Itoa(smtpPort), "SEED_DEMO=false"),
	}
	return server, server.start(ctx)
}

func (s *Server) start(ctx context.Context) error {
	s.process = exec.Command(s.binaryPath) //nolint:gosec // BuildServerBinary returned the path.
	s.process.Env, s.process.Stderr = s.environment, s.logOutput
	if err := s.process.Start(); err != nil {
		return err
	}
	err := Retry(ctx, func() error {
		_, err := s.NewClient("").Send(ctx, scenario.Request{Method: http.MethodGet, Path: "/readyz"})
		return err
	})
	if err != nil {
		s.Kill()
	}
	return err
}

// Kill ends the process with SIGKILL, as a crash would.
func (s *Server) Kill() {
	// Both calls fail for a process that has been killed, which is the intended state.
	_ = s.process.Process.Kill()
	_ = s.process.Wait()
}

// CrashAndRestart kills the process and starts it again.
func (s *Server) CrashAndRestart(ctx context.Context) error {
	s.Kill()
	return s.start(ctx)
}

// GetProcessID returns the id of the running process.
func (s *Server) GetProcessID() int {
	return s.process.Process.Pid
}

// NewClient returns a client of this instance.
func (s *Server) NewClient(accessToken string) *scenario.Client {
	return &scenario.Client{BaseURL: s.URL, AccessToken: accessToken, Clock: clock.System{}}
}

// FindFreePort returns a loopback port that nothing listens on.
func FindFreePort() (int, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(devapp.LoopbackHost, "0"))
	if err != nil {
		return 0, err
	}
	return listener.Addr().(*net.TCPAddr).Port, listener.Close()
}

// Retry repeats attempt, for up to a minute, as the app does: after a network error or a 5xx.
func Retry(ctx context.Context, attempt func() error) error {
	ctx, cancel := context.WithTimeout(ctx, retryTimeout)
	defer cancel()
	for {
		err := attempt()
		refusal, isRefusal := errors.AsType[*scenario.StatusError](err)
		if err == nil || (isRefusal && refusal.Status < http.StatusInternalServerError) {
			return err
		}
		select {
		case <-ctx.Done():
			return errors.Join(ctx.Err(), err)
		case <-time.After(retryInterval):
		}
	}
}
