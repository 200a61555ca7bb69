package systemtest

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// listTablesContaining returns the tables in which any row, as text, contains text.
func (f fixture) listTablesContaining(text string) []string {
	return slices.DeleteFunc(f.listTables(), func(table string) bool {
		var isFound bool
		query := fmt.Sprintf("SELECT EXISTS (SELECT FROM %s AS stored WHERE strpos(stored::text, ?) > 0)", pgx.Identifier{table}.Sanitize())
		require.NoError(f.t, f.server.DB.Raw(query, text).Scan(&isFound).Error)
		return !isFound
	})
}

func (f fixture) deleteRunner() {
	require.NoError(f.t, f.Runner.Call(f.t.Context(), "deleteAccount", nil, nil))
}

func TestDeletionLeavesNoTraceInAnyTable(t *testing.T) {
	f := newFixture(t)
	displayName := *apitest.Decode[generated.Me](f.server.NewClient(f.Runner.AccessToken).Get("/me")).DisplayName
	require.NoError(t, f.Runner.Call(t.Context(), "requestPasswordReset", nil, nil))
	require.NoError(t, f.Friend.Call(t.Context(), "createReport", map[string]any{"subjectId": f.Runner.ID}, nil))
	require.Greater(t, len(f.listTablesContaining(f.Runner.ID.String())), 20)

	f.deleteRunner()

	for _, trace := range []any{f.Runner.ID, f.Runner.Email, displayName, f.Runner.Values["workoutId"], f.Runner.Values["postId"]} {
		assert.Empty(t, f.listTablesContaining(fmt.Sprint(trace)), trace)
	}
}

func TestDeletionRequiresThePassword(t *testing.T) {
	client := apitest.NewServer(t).CreateRunner()

	client.Post("/me/deletion", generated.AccountDeletion{Password: "wrong password"}).RequireFieldError("password", "incorrect")
}

func TestDeletionRevokesTheToken(t *testing.T) {
	f := newFixture(t)

	f.deleteRunner()

	f.server.NewClient(f.Runner.AccessToken).Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeletionMakesCellsNeutral(t *testing.T) {
	f := newFixture(t)
	getOwnership := func() string {
		var cell struct{ Ownership string }
		require.NoError(t, f.Friend.Call(t.Context(), "getCell", map[string]any{"h3Index": f.Runner.Values["h3Index"]}, &cell))
		return cell.Ownership
	}
	require.Equal(t, "rival", getOwnership())

	f.deleteRunner()

	assert.Equal(t, "neutral", getOwnership())
}

// Deletion relies on these actions, and without an index each would scan its whole table.
func TestEveryReferenceToAUserIsDeletableAndIndexed(t *testing.T) {
	var violations []string

	require.NoError(t, apitest.NewServer(t).DB.Raw(`
		SELECT conname FROM pg_constraint
		WHERE confrelid = 'users'::regclass AND (
			confdeltype NOT IN ('c', 'n')
			OR NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])
		)`).Scan(&violations).Error)

	assert.Empty(t, violations)
}

func TestExportHoldsEveryTableThatMentionsTheRunner(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(40 * 24 * time.Hour)
	f.server.RunJobs()

	exported := f.exportTables(f.Runner)

	for _, table := range f.listTablesContaining(f.Runner.ID.String()) {
		assert.NotEmpty(t, exported[table], table)
	}
}

func TestExportHidesSecretsAndWhoTookACell(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec("DELETE FROM reports").Error, "the runner's report names the rival by choice")

	export := string(f.server.NewClient(f.Runner.AccessToken).Get("/me/export").RequireStatus(http.StatusOK).Body)

	for _, hidden := range []string{f.Rival.ID.String(), f.Friend.Email, "password_hash", "refresh_token_hash"} {
		assert.False(t, strings.Contains(export, hidden), hidden)
	}
}

func TestSixthExportInAnHourIsRefused(t *testing.T) {
	runner := apitest.NewServer(t, apitest.WithProductionRateLimits()).CreateRunner()
	for range 5 {
		runner.Get("/me/export").RequireStatus(http.StatusOK)
	}

	runner.Get("/me/export").RequireError(http.StatusTooManyRequests, "rate_limited")
}
