package systemtest

import (
	"context"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/apitest/scenario"
	"stridehold/server/internal/application"
	"stridehold/server/internal/billing"
)

// fixture is a server on which one runner has data in every feature.
type fixture struct {
	scenario.Participants
	server *apitest.Server
	t      *testing.T
}

type lifetimeStore struct{}

func (lifetimeStore) VerifyReceipt(context.Context, string) (billing.Purchase, error) {
	return billing.Purchase{TransactionID: "1", Plan: account.PremiumLifetime}, nil
}

func hideName(user *account.User) {
	user.ShowName = new(false)
}

func newFixture(t *testing.T) fixture {
	f := fixture{t: t}
	f.server = apitest.NewServer(t, func(options *application.Options) { options.ReceiptVerifier = lifetimeStore{} })
	f.Participants = scenario.Participants{
		Runner: f.createRunner(), Friend: f.createRunner(), Rival: f.createRunner(hideName),
		Clock: f.server.Clock, Latitude: 38.72, Longitude: -9.15,
	}
	require.NoError(t, f.Populate(t.Context()))
	require.NoError(t, f.Runner.Call(t.Context(), "submitReceipt", nil, nil))
	return f
}

func (f fixture) createRunner(options ...accounttest.Option) scenario.Runner {
	runners, err := scenario.CreateRunners(f.server.Application, f.server.URL, 1, options...)
	require.NoError(f.t, err)
	return runners[0]
}

func (f fixture) encode(example scenario.Example) scenario.Request {
	request, err := example.Encode()
	require.NoError(f.t, err)
	return request
}

// send also validates the response against the contract.
func (f fixture) send(accessToken string, request scenario.Request) *apitest.Response {
	return f.server.NewClient(accessToken).SendBytes(request.Method, request.Path, request.Header, request.Body)
}

// exportTables returns the runner's rows by table.
func (f fixture) exportTables(runner scenario.Runner) map[string][]json.RawMessage {
	type export struct{ Tables map[string][]json.RawMessage }
	return apitest.Decode[export](f.server.NewClient(runner.AccessToken).Get("/me/export")).Tables
}

func (f fixture) listTables() []string {
	tables, err := f.server.DB.Migrator().GetTables()
	require.NoError(f.t, err)
	return tables
}
