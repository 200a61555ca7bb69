package application_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/application"
)

// closeSignalingListener reports the start of a shutdown, which closes the listener first.
type closeSignalingListener struct {
	net.Listener
	closed chan struct{}
}

func (l closeSignalingListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestShutdownFinishesRequestsInProgress(t *testing.T) {
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := closeSignalingListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(response http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closed
		response.WriteHeader(http.StatusNoContent)
	})
	serveResult := make(chan error)
	go func() { serveResult <- application.ServeHTTP(ctx, listener, handler, slog.Default()) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}
