package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func TestRefreshIssuesTokensForTheSameUser(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	n := server.CreateRunner(accounttest.WithoutOnboarding())
	server.CreateRunner(accounttest.WithoutOnboarding())
	for _, r := range []*apitest.Runner{runner, n} {
		u, err := account.FindUser(account.ForUpdate(server.DB), r.ID)
		require.NoError(t, err)
		require.Equal(t, r.User, u)
	}
	tokens, err := server.Account.OpenSession(server.DB, runner.ID)
	require.NoError(t, err)

	refreshed := apitest.Decode[generated.AuthTokens](server.NewClient("").Post("/auth/refresh", generated.RefreshTokenRequest{RefreshToken: tokens.RefreshToken}))
	require.Equal(t, runner.ID, refreshed.UserID)
	server.NewClient("").Post("/auth/logout", generated.RefreshTokenRequest{RefreshToken: tokens.RefreshToken}).RequireStatus(http.StatusNoContent)
	server.NewClient("").Post("/auth/refresh", map[string]any{}).RequireFieldError("refreshToken", "required")
	server.NewClient("").Post("/auth/refresh", generated.RefreshTokenRequest{RefreshToken: tokens.RefreshToken}).RequireError(401, "unauthorized")
	server.RunJobs()
	ids, err := account.FilterOpenSessions(server.DB, []uuid.UUID{uuid.New(), uuid.New()})
	require.NoError(t, err)
	require.Empty(t, ids)
	var all []uuid.UUID
	server.DB.Raw("select id from auth_sessions").Scan(&all)
	ids, err = account.FilterOpenSessions(server.DB, all)
	require.NoError(t, err)
	require.Len(t, ids, 3)
}
