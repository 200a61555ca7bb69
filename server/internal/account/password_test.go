package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func requestReset(server *apitest.Server, email string) *apitest.Response {
	return server.NewClient("").Post("/auth/password-reset", generated.PasswordResetRequest{Email: email})
}

func confirmReset(server *apitest.Server, email, code, newPassword string) *apitest.Response {
	confirmation := generated.PasswordResetConfirmation{Email: email, Code: code, NewPassword: newPassword}
	return server.NewClient("").Post("/auth/password-reset/confirm", confirmation)
}

func changePassword(runner *apitest.Runner, currentPassword, newPassword string) *apitest.Response {
	return runner.Put("/me/password", generated.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestLogInRefusesAWrongPasswordLikeAnUnknownAddress(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	wrongPassword := postCredentials(server, "/auth/login", runner.Email, "wrong password")
	unknownAddress := postCredentials(server, "/auth/login", anaEmail, "wrong password")

	wrongPassword.RequireError(http.StatusBadRequest, "invalid_credentials")
	assert.Equal(t, wrongPassword.Body, unknownAddress.Body)
}

func TestLogInComparesBytesPastBcryptsLimit(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	longestPassword := strings.Repeat("a", 72)
	changePassword(runner, accounttest.Password, longestPassword).RequireStatus(http.StatusNoContent)

	postCredentials(server, "/auth/login", runner.Email, longestPassword+"b").RequireError(http.StatusBadRequest, "invalid_credentials")
}

func TestLogInAcceptsEitherEncodingOfAnAccent(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	changePassword(runner, accounttest.Password, "caf\u00e9 com leite").RequireStatus(http.StatusNoContent)

	postCredentials(server, "/auth/login", runner.Email, "cafe\u0301 com leite").RequireStatus(http.StatusOK)
}

func TestLogInLimitIsSharedByInstances(t *testing.T) {
	server := apitest.NewServer(t, apitest.WithProductionRateLimits())
	runner := server.CreateRunner()
	for range 10 {
		postCredentials(server, "/auth/login", runner.Email, "wrong password").RequireStatus(http.StatusBadRequest)
	}

	postCredentials(server.NewInstance(), "/auth/login", runner.Email, accounttest.Password).
		RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestChangePasswordRequiresTheCurrentPassword(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	changePassword(runner, "wrong password", anaPassword).RequireFieldError("currentPassword", "incorrect")
}

func TestChangePasswordRevokesOnlyOtherSessions(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	otherDevice := server.NewClient(logIn(server, runner).AccessToken)

	changePassword(runner, accounttest.Password, anaPassword).RequireStatus(http.StatusNoContent)

	runner.Get("/me").RequireStatus(http.StatusOK)
	otherDevice.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestResetReplacesThePassword(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	requestReset(server, runner.Email).RequireStatus(http.StatusNoContent)

	confirmReset(server, runner.Email, takeCode(t, server), anaPassword).RequireStatus(http.StatusOK)

	postCredentials(server, "/auth/login", runner.Email, anaPassword).RequireStatus(http.StatusOK)
	postCredentials(server, "/auth/login", runner.Email, accounttest.Password).RequireStatus(http.StatusBadRequest)
}

func TestResetRevokesEverySession(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	requestReset(server, runner.Email).RequireStatus(http.StatusNoContent)

	confirmReset(server, runner.Email, takeCode(t, server), anaPassword).RequireStatus(http.StatusOK)

	runner.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestNewResetCodeVoidsThePreviousOne(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	requestReset(server, runner.Email).RequireStatus(http.StatusNoContent)
	firstCode := takeCode(t, server)
	server.Clock.Advance(time.Minute)
	requestReset(server, runner.Email).RequireStatus(http.StatusNoContent)

	confirmReset(server, runner.Email, firstCode, anaPassword).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestResetAnswersTheSameForAnUnknownAddress(t *testing.T) {
	server := apitest.NewServer(t)

	for _, email := range []string{server.CreateRunner().Email, anaEmail} {
		requestReset(server, email).RequireStatus(http.StatusNoContent)
		requestReset(server, email).RequireError(http.StatusTooManyRequests, "rate_limited")
		confirmReset(server, email, "wrong", anaPassword).RequireError(http.StatusBadRequest, "invalid_code")
	}
}
