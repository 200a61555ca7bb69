package push_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/alert"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/push"
)

// readTimeout only ends a test that would otherwise hang.
const readTimeout = 30 * time.Second

type message struct {
	Type  string
	Alert generated.Alert
}

func dialSocket(t *testing.T, server *apitest.Server, header http.Header) (*websocket.Conn, error) {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/push", header)
	require.NoError(t, response.Body.Close())
	if err != nil {
		return nil, err
	}
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	return connection, connection.SetReadDeadline(time.Now().Add(readTimeout))
}

func sendToken(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	t.Helper()
	connection, err := dialSocket(t, server, nil)
	require.NoError(t, err)
	require.NoError(t, connection.WriteJSON(map[string]string{"type": "authenticate", "token": token}))
	return connection
}

func connectRunner(t *testing.T, server *apitest.Server, runner *apitest.Runner) *websocket.Conn {
	t.Helper()
	connection := sendToken(t, server, runner.AccessToken)
	require.Equal(t, "ready", readMessage(t, connection).Type)
	return connection
}

func readMessage(t *testing.T, connection *websocket.Conn) message {
	t.Helper()
	var received message
	require.NoError(t, connection.ReadJSON(&received))
	return received
}

func requireClosed(t *testing.T, connection *websocket.Conn, expectedCode int) {
	t.Helper()
	_, _, err := connection.ReadMessage()
	require.True(t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got %v", expectedCode, err)
}

func createSeasonResult(t *testing.T, server *apitest.Server, runner *apitest.Runner, rank int) {
	t.Helper()
	require.NoError(t, alert.Create(server.DB, alert.Event{UserID: runner.ID, Kind: alert.KindSeasonResult, Rank: rank}, server.Clock.Now()))
}

func TestInvasionReachesEveryDeviceOnASecondInstance(t *testing.T) {
	server := apitest.NewServer(t)
	secondInstance := server.NewInstance()
	secondInstance.StartWorkers()
	owner, cells := server.CreateRunner(), server.ListCellsInLine(apitest.Lisbon, 3)
	owner.UploadWorkout(server.BuildRunThrough(cells))
	phone, tablet := connectRunner(t, secondInstance, owner), connectRunner(t, secondInstance, owner)
	server.Clock.Advance(time.Hour)

	server.CreateRunner().UploadWorkout(server.BuildRunThrough(cells))

	listed := apitest.Decode[generated.AlertPage](owner.Get("/alerts")).Items[0]
	require.Equal(t, generated.AlertKindInvasion, listed.Kind)
	require.Equal(t, message{Type: "alert", Alert: listed}, readMessage(t, phone))
	require.Equal(t, message{Type: "alert", Alert: listed}, readMessage(t, tablet))
}

func TestPollDeliversAnAlertWhoseNotificationWasMissed(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	connection := connectRunner(t, server, runner)
	createSeasonResult(t, server, runner, 1)

	server.StartWorkers()

	require.Equal(t, 1, *readMessage(t, connection).Alert.Rank)
}

func TestSocketGetsEachOwnAlertOnceAndNoOthers(t *testing.T) {
	server := apitest.NewServer(t)
	server.StartWorkers()
	runner, other := server.CreateRunner(), server.CreateRunner()
	connection := connectRunner(t, server, runner)
	connectRunner(t, server, other)
	createSeasonResult(t, server, runner, 1)
	require.Equal(t, 1, *readMessage(t, connection).Alert.Rank)

	createSeasonResult(t, server, other, 2)
	createSeasonResult(t, server, runner, 3)

	require.Equal(t, 3, *readMessage(t, connection).Alert.Rank)
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	requireClosed(t, sendToken(t, apitest.NewServer(t), "not a token"), push.CloseUnauthorized)
}

func TestSignOutClosesTheSocket(t *testing.T) {
	server := apitest.NewServer(t)
	server.StartWorkers()
	runner := server.CreateRunner()
	tokens, err := server.Account.OpenSession(server.DB, runner.ID)
	require.NoError(t, err)
	runner.AccessToken = tokens.AccessToken
	connection := connectRunner(t, server, runner)

	require.NoError(t, server.Account.CloseSession(t.Context(), tokens.RefreshToken))

	requireClosed(t, connection, push.CloseUnauthorized)
}

func TestAccountDeletionClosesTheSocket(t *testing.T) {
	server := apitest.NewServer(t)
	server.StartWorkers()
	runner := server.CreateRunner()
	connection := connectRunner(t, server, runner)

	runner.Post("/me/deletion", map[string]string{"password": accounttest.Password}).RequireStatus(http.StatusNoContent)

	requireClosed(t, connection, push.CloseUnauthorized)
}

func TestEleventhSocketOfAUserEvictsTheOldest(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	oldest := connectRunner(t, server, runner)

	for range 10 {
		connectRunner(t, server, runner)
	}

	requireClosed(t, oldest, websocket.ClosePolicyViolation)
}

func TestForeignBrowserOriginIsRefused(t *testing.T) {
	_, err := dialSocket(t, apitest.NewServer(t), http.Header{"Origin": {"https://example.com"}})

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
}
