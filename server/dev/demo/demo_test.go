package demo_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"stridehold/server/dev/demo"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

func signIn(server *apitest.Server, email string) *apitest.Client {
	response := server.NewClient("").Post("/auth/login", map[string]string{"email": email, "password": accounttest.Password})
	return server.NewClient(apitest.Decode[struct{ AccessToken string }](response).AccessToken)
}

func TestSeed(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, demo.Seed(t.Context(), server.Application))

	for _, email := range []string{demo.FreeEmail, demo.PremiumEmail} {
		client := signIn(server, email)

		t.Run(email+" has a route that saves at-risk cells", func(t *testing.T) {
			keepAlive := apitest.Decode[generated.KeepAlive](client.Get("/territory/keep-alive"))
			require.Equal(t, generated.KeepAliveKindRun, keepAlive.Kind)
			require.Positive(t, keepAlive.AtRiskCount)
		})
		t.Run(email+" has an active plan", func(t *testing.T) {
			require.Equal(t, generated.HomeStateActive, apitest.Decode[generated.Home](client.Get("/home")).State)
		})
		t.Run(email+" has an unread invasion", func(t *testing.T) {
			require.Contains(t, string(client.Get("/alerts?isUnreadOnly=true").Body), `"invasion"`)
		})
		t.Run(email+" has a feed", func(t *testing.T) {
			require.NotEmpty(t, apitest.Decode[generated.PostList](client.Get("/feed")).Items)
		})
	}

	t.Run("the new runner has not onboarded", func(*testing.T) {
		signIn(server, demo.NewEmail).Get("/home").RequireError(http.StatusForbidden, "onboarding_required")
	})
	t.Run("every workout is valid and in the past", func(t *testing.T) {
		var count int64
		require.NoError(t, server.DB.Table("workouts").Where("status <> 'finished' OR ended_at > ?", server.Clock.Now()).Count(&count).Error)
		require.Zero(t, count)
	})
}

func TestRepeatedInvasionsEachTakeCells(t *testing.T) {
	server := apitest.NewServer(t)
	victim := server.CreateRunner()
	victim.UploadWorkout(server.BuildRunThrough(server.ListCellsInLine(apitest.Lisbon, 12)))
	server.Clock.Advance(time.Second)

	for range 2 {
		invasion, err := demo.Invade(t.Context(), server.Application, victim.ID)
		require.NoError(t, err)
		require.Positive(t, invasion.CellCounts.Retaken)
	}

	require.Len(t, apitest.Decode[generated.AlertPage](victim.Get("/alerts")).Items, 2)
}

func TestInvadingARunnerWithoutCellsIsRefused(t *testing.T) {
	server := apitest.NewServer(t)

	_, err := demo.Invade(t.Context(), server.Application, server.CreateRunner().ID)

	require.True(t, apierror.HasCode(err, "no_cells_to_invade"), "error: %v", err)
}
