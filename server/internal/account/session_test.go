package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/application"
	"stridehold/server/internal/httpapi/generated"
)

func expireTokensByTestClock(options *application.Options) {
	options.AccountConfig.TokenClock = options.Clock
}

func logIn(server *apitest.Server, runner *apitest.Runner) generated.AuthTokens {
	return apitest.Decode[generated.AuthTokens](postCredentials(server, "/auth/login", runner.Email, accounttest.Password))
}

func postRefreshToken(server *apitest.Server, path string, tokens generated.AuthTokens) *apitest.Response {
	return server.NewClient("").Post(path, generated.RefreshTokenRequest{RefreshToken: tokens.RefreshToken})
}

func TestAccessTokenExpiresAfterAnHour(t *testing.T) {
	server := apitest.NewServer(t, expireTokensByTestClock)
	runner := server.CreateRunner()

	server.Clock.Advance(time.Hour)

	runner.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshKeepsAnActiveUserSignedInForYears(t *testing.T) {
	server := apitest.NewServer(t, expireTokensByTestClock)
	tokens := logIn(server, server.CreateRunner())

	for range 3 {
		server.Clock.Advance(300 * 24 * time.Hour)
		server.RunJobs()
		tokens = apitest.Decode[generated.AuthTokens](postRefreshToken(server, "/auth/refresh", tokens))
	}

	server.NewClient(tokens.AccessToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfterAnIdleYear(t *testing.T) {
	server := apitest.NewServer(t, expireTokensByTestClock)
	tokens := logIn(server, server.CreateRunner())

	server.Clock.Advance(365 * 24 * time.Hour)

	postRefreshToken(server, "/auth/refresh", tokens).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestLogOutRevokesBothTokens(t *testing.T) {
	server := apitest.NewServer(t)
	tokens := logIn(server, server.CreateRunner())

	postRefreshToken(server, "/auth/logout", tokens).RequireStatus(http.StatusNoContent)

	server.NewClient(tokens.AccessToken).Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	postRefreshToken(server, "/auth/refresh", tokens).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestImproperlySignedTokensAreRefused(t *testing.T) {
	server := apitest.NewServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.CreateRunner().AccessToken, &claims)
	require.NoError(t, err)
	withoutExpiry := claims
	withoutExpiry.ExpiresAt = nil

	for name, testCase := range map[string]struct {
		token *jwt.Token
		key   any
	}{
		"another secret": {jwt.NewWithClaims(jwt.SigningMethodHS256, claims), []byte("another secret")},
		"no signature":   {jwt.NewWithClaims(jwt.SigningMethodNone, claims), jwt.UnsafeAllowNoneSignatureType},
		"no expiry":      {jwt.NewWithClaims(jwt.SigningMethodHS256, withoutExpiry), server.AccountConfig.TokenSecret},
	} {
		signed, err := testCase.token.SignedString(testCase.key)
		require.NoError(t, err)
		require.Equal(t, http.StatusUnauthorized, server.NewClient(signed).Get("/me").Status, name)
	}
}
