package push

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"stridehold/server/internal/account"
)

const (
	// CloseUnauthorized is the close code for a missing, invalid or revoked token.
	CloseUnauthorized = 4401

	authenticationTimeout = 5 * time.Second
	heartbeatInterval     = 25 * time.Second
	readTimeout           = 60 * time.Second
	writeTimeout          = 10 * time.Second
	maxClientMessageBytes = 4096
	sendBufferSize        = 32
)

type clientMessage struct {
	Type  string `json:"type"`
	Token string `json:"token"`
}

type serverMessage struct {
	Type  string `json:"type"`
	Alert any    `json:"alert,omitempty"`
}

// socket is one authenticated connection.
type socket struct {
	account.Principal
	outgoing chan serverMessage
	// closeCodes receives the code with which the writer closes the connection.
	closeCodes chan int
	// sentAlertIDs is accessed only by the dispatcher.
	sentAlertIDs map[uuid.UUID]bool
}

func (s *socket) requestClose(code int) {
	select {
	case s.closeCodes <- code:
	default:
	}
}

// ServeHTTP upgrades the request and serves the connection until either side closes it.
func (s *Service) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := s.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		// Upgrade has written the HTTP error.
		return
	}
	connection.SetReadLimit(maxClientMessageBytes)

	closeCode := s.serveConnection(request.Context(), connection)
	closeMessage := websocket.FormatCloseMessage(closeCode, "")
	err = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
	if err := errors.Join(err, connection.Close()); err != nil {
		s.options.Log.Debug("push socket closed without a handshake", "code", closeCode)
	}
}

// serveConnection returns the close code.
func (s *Service) serveConnection(ctx context.Context, connection *websocket.Conn) int {
	var message clientMessage
	err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout))
	if err != nil || connection.ReadJSON(&message) != nil || message.Type != "authenticate" {
		return CloseUnauthorized
	}
	principal, err := s.options.Accounts.Authenticate(ctx, message.Token)
	if errors.Is(err, account.ErrUnauthorized) {
		return CloseUnauthorized
	}
	if err != nil {
		s.options.Log.Error("push authentication failed", "error", err)
		return websocket.CloseTryAgainLater
	}

	client := &socket{
		Principal:  principal,
		outgoing:   make(chan serverMessage, sendBufferSize),
		closeCodes: make(chan int, 1),
	}
	client.outgoing <- serverMessage{Type: "ready"}
	s.register(client)
	defer s.unregister(client)

	go func() {
		readUntilClosed(connection)
		client.requestClose(websocket.CloseNormalClosure)
	}()
	return s.writeUntilClosed(connection, client)
}

// readUntilClosed processes control frames and discards data, until the peer closes the connection
// or stops answering pings.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

// writeUntilClosed is the connection's only writer. It returns the close code.
func (s *Service) writeUntilClosed(connection *websocket.Conn, client *socket) int {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		var err error
		select {
		case <-s.stopped:
			return websocket.CloseGoingAway
		case code := <-client.closeCodes:
			return code
		case message := <-client.outgoing:
			err = writeMessage(connection, message)
		case <-heartbeat.C:
			// JavaScript cannot observe pings, so clients detect a dead connection by this message.
			err = errors.Join(
				writeMessage(connection, serverMessage{Type: "heartbeat"}),
				connection.WriteMessage(websocket.PingMessage, nil))
		}
		if err != nil {
			return websocket.CloseGoingAway
		}
	}
}

func writeMessage(connection *websocket.Conn, message serverMessage) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(message)
}
