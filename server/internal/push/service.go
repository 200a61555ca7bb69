// Package push delivers alerts to running apps over WebSockets. Each instance reads the alerts
// table for its own sockets, so a user may be connected to any instance.
package push

import (
	"log/slog"
	"maps"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/alert"
)

// maxSocketsPerUser bounds the memory that one account can hold on an instance.
const maxSocketsPerUser = 10

// Options are the dependencies of a Service.
type Options struct {
	DB          *gorm.DB
	DatabaseURL string
	Log         *slog.Logger
	Accounts    *account.Service
	Alerts      *alert.Service
	// EncodeAlert returns the JSON representation that the contract gives an alert.
	EncodeAlert func(alert.Alert) any
	// AllowedOrigins lists the browser origins that may connect, besides the server's own.
	AllowedOrigins []string
}

// Service holds the sockets of one instance.
type Service struct {
	options  Options
	upgrader websocket.Upgrader
	// stopped is closed when Run returns.
	stopped chan struct{}

	mutex         sync.Mutex
	socketsByUser map[uuid.UUID][]*socket
}

// NewService returns a service that accepts sockets. It delivers alerts while Run is running.
func NewService(options Options) *Service {
	service := &Service{options: options, stopped: make(chan struct{}), socketsByUser: map[uuid.UUID][]*socket{}}
	service.upgrader.CheckOrigin = service.isOriginAllowed
	return service
}

// isOriginAllowed accepts React Native, which sends the server's own origin or none.
func (s *Service) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	ownOrigins := []string{"", "http://" + request.Host, "https://" + request.Host}
	return slices.Contains(ownOrigins, origin) || slices.Contains(s.options.AllowedOrigins, origin)
}

// register adds client, and evicts the user's oldest socket beyond maxSocketsPerUser.
func (s *Service) register(client *socket) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	sockets := append(s.socketsByUser[client.UserID], client)
	if len(sockets) > maxSocketsPerUser {
		sockets[0].requestClose(websocket.ClosePolicyViolation)
		sockets = sockets[1:]
	}
	s.socketsByUser[client.UserID] = sockets
}

func (s *Service) unregister(client *socket) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	sockets := slices.DeleteFunc(s.socketsByUser[client.UserID], func(other *socket) bool { return other == client })
	if len(sockets) == 0 {
		delete(s.socketsByUser, client.UserID)
		return
	}
	s.socketsByUser[client.UserID] = sockets
}

func (s *Service) listUserSockets(userID uuid.UUID) []*socket {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.socketsByUser[userID])
}

func (s *Service) listAllSockets() []*socket {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Concat(slices.Collect(maps.Values(s.socketsByUser))...)
}
