package push

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/account"
	"stridehold/server/internal/alert"
	"stridehold/server/internal/database"
)

const (
	// pollInterval bounds the delay when a notification is lost or dropped.
	pollInterval = 2 * time.Second

	wakeBufferSize = 256
)

// Run delivers alerts and closes the sockets of revoked sessions until ctx ends. It then closes
// every socket.
func (s *Service) Run(ctx context.Context) {
	defer close(s.stopped)

	recipientIDs := make(chan uuid.UUID, wakeBufferSize)
	var listener sync.WaitGroup
	defer listener.Wait()
	listener.Go(func() {
		database.Listen(ctx, s.options.DatabaseURL, s.options.Log, func(_, payload string) {
			if recipientID, err := uuid.Parse(payload); err == nil {
				select {
				case recipientIDs <- recipientID:
				default:
				}
			}
		}, alert.NotifyChannel)
	})

	poll := time.NewTicker(pollInterval)
	defer poll.Stop()
	for {
		var sockets []*socket
		select {
		case <-ctx.Done():
			return
		case recipientID := <-recipientIDs:
			sockets = s.listUserSockets(recipientID)
		case <-poll.C:
			sockets = s.listAllSockets()
		}
		if err := s.dispatch(ctx, sockets); err != nil && ctx.Err() == nil {
			s.options.Log.Error("push dispatch failed", "error", err)
		}
	}
}

func (s *Service) dispatch(ctx context.Context, sockets []*socket) error {
	if len(sockets) == 0 {
		return nil
	}
	var userIDs, sessionIDs []uuid.UUID
	for _, client := range sockets {
		userIDs, sessionIDs = append(userIDs, client.UserID), append(sessionIDs, client.SessionID)
	}

	// Sessions are read after alerts, so an alert created after a revocation is never sent.
	alerts, err := s.options.Alerts.ListDeliverable(ctx, userIDs)
	if err != nil {
		return err
	}
	openSessionIDs, err := account.FilterOpenSessions(s.options.DB.WithContext(ctx), sessionIDs)
	if err != nil {
		return fmt.Errorf("check sessions: %w", err)
	}

	alertsByUser := map[uuid.UUID][]alert.Alert{}
	for _, deliverable := range alerts {
		alertsByUser[deliverable.UserID] = append(alertsByUser[deliverable.UserID], deliverable)
	}
	isSessionOpen := map[uuid.UUID]bool{}
	for _, sessionID := range openSessionIDs {
		isSessionOpen[sessionID] = true
	}
	for _, client := range sockets {
		if isSessionOpen[client.SessionID] {
			s.send(client, alertsByUser[client.UserID])
		} else {
			client.requestClose(CloseUnauthorized)
		}
	}
	return nil
}

// send queues the alerts that client has not received. It never blocks: what does not fit the
// buffer stays unsent until the next poll.
func (s *Service) send(client *socket, alerts []alert.Alert) {
	sentAlertIDs := map[uuid.UUID]bool{}
	for _, deliverable := range alerts {
		if client.sentAlertIDs[deliverable.ID] {
			sentAlertIDs[deliverable.ID] = true
			continue
		}
		select {
		case client.outgoing <- serverMessage{Type: "alert", Alert: s.options.EncodeAlert(deliverable)}:
			sentAlertIDs[deliverable.ID] = true
		default:
		}
	}
	client.sentAlertIDs = sentAlertIDs
}
