//go:build unix

package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"stridehold/server/dev/devapp"
	"stridehold/server/dev/testbed"
)

// cluster is a scratch PostgreSQL server in a temporary directory, which the checks may crash.
type cluster struct {
	binaryDirectory string
	directory       string
	port            int
	// owner runs the programs when this process is root, which PostgreSQL refuses.
	owner *syscall.Credential
}

func startCluster(ctx context.Context) (*cluster, error) {
	binaryDirectory, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return nil, fmt.Errorf("find PostgreSQL's programs with pg_config: %w", err)
	}
	c := &cluster{binaryDirectory: strings.TrimSpace(string(binaryDirectory))}
	if c.port, err = testbed.FindFreePort(); err != nil {
		return nil, err
	}
	if c.directory, err = os.MkdirTemp("", "stridehold-cluster-"); err != nil {
		return nil, err
	}
	if err := c.initialize(ctx); err != nil {
		return nil, errors.Join(err, os.RemoveAll(c.directory))
	}
	return c, nil
}

func (c *cluster) initialize(ctx context.Context) error {
	if os.Geteuid() == 0 {
		if err := c.assignToNobody(); err != nil {
			return err
		}
	}
	if err := c.runProgram(ctx, "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"); err != nil {
		return err
	}
	options := fmt.Sprintf("-h %s -p %d -c unix_socket_directories=", devapp.LoopbackHost, c.port)
	return c.runProgram(ctx, "pg_ctl", "start", "--log=postgres.log", "--options="+options)
}

func (c *cluster) assignToNobody() error {
	nobody, err := user.Lookup("nobody")
	if err != nil {
		return err
	}
	userID, userErr := strconv.ParseUint(nobody.Uid, 10, 32)
	groupID, groupErr := strconv.ParseUint(nobody.Gid, 10, 32)
	if err := errors.Join(userErr, groupErr); err != nil {
		return err
	}
	c.owner = &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
	return os.Chown(c.directory, int(c.owner.Uid), int(c.owner.Gid))
}

func (c *cluster) runProgram(ctx context.Context, name string, arguments ...string) error {
	command := exec.CommandContext(ctx, filepath.Join(c.binaryDirectory, name), arguments...) //nolint:gosec // The checks choose the program and its arguments.
	command.Dir = c.directory
	command.Env = append(os.Environ(), "PGDATA="+filepath.Join(c.directory, "data"))
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.owner}
	return testbed.RunCommand(command)
}

func (c *cluster) getURL(databaseName string) string {
	return fmt.Sprintf("postgres://postgres@%s:%d/%s", devapp.LoopbackHost, c.port, databaseName)
}

// crashAndRestart stops PostgreSQL without a checkpoint, so it recovers from its write-ahead log.
func (c *cluster) crashAndRestart(ctx context.Context) error {
	return c.runProgram(ctx, "pg_ctl", "restart", "--mode=immediate", "--log=postgres.log")
}

func (c *cluster) remove(ctx context.Context) error {
	return errors.Join(c.runProgram(context.WithoutCancel(ctx), "pg_ctl", "stop", "--mode=immediate"), os.RemoveAll(c.directory))
}
