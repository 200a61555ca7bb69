package testbed

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"stridehold/server/internal/httpapi/generated"
)

// Socket is an authenticated push connection.
type Socket struct {
	// invasions receives the arrival time of each invasion alert.
	invasions chan time.Time

	connection *websocket.Conn
}

type socketMessage struct {
	Type  string          `json:"type"`
	Alert generated.Alert `json:"alert"`
}

// OpenSocket connects as the holder of accessToken and waits until the server is ready to push.
func (s *Server) OpenSocket(ctx context.Context, accessToken string) (*Socket, error) {
	connection, _, err := websocket.DefaultDialer.DialContext(ctx, strings.Replace(s.URL, "http", "ws", 1)+"/push", nil)
	if err != nil {
		return nil, err
	}
	err = errors.Join(
		connection.WriteJSON(map[string]string{"type": "authenticate", "token": accessToken}),
		connection.ReadJSON(&socketMessage{}))
	if err != nil {
		return nil, errors.Join(err, connection.Close())
	}
	socket := &Socket{invasions: make(chan time.Time, 16), connection: connection}
	go socket.receiveMessages()
	return socket, nil
}

func (s *Socket) receiveMessages() {
	for {
		var message socketMessage
		if s.connection.ReadJSON(&message) != nil {
			return
		}
		if message.Alert.Kind == generated.AlertKindInvasion {
			s.invasions <- time.Now()
		}
	}
}

// WaitForInvasion returns when the next invasion alert arrived, or an error after 10 s.
func (s *Socket) WaitForInvasion() (time.Time, error) {
	select {
	case arrivedAt := <-s.invasions:
		return arrivedAt, nil
	case <-time.After(10 * time.Second):
		return time.Time{}, errors.New("no invasion alert arrived within 10 s")
	}
}

// Close drops the connection.
func (s *Socket) Close() {
	_ = s.connection.Close() // The server may have closed it first.
}
