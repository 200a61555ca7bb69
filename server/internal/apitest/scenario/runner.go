package scenario

import (
	"github.com/google/uuid"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/application"
)

// Runner is a signed-in user and their client.
type Runner struct {
	*Client
	ID    uuid.UUID
	Email string
}

// CreateRunners saves count users through app, and signs them in to the server at baseURL.
func CreateRunners(app *application.Application, baseURL string, count int, options ...accounttest.Option) ([]Runner, error) {
	runners := make([]Runner, count)
	for index := range runners {
		user, err := accounttest.CreateUser(app.DB, app.Clock.Now(), options...)
		if err != nil {
			return nil, err
		}
		tokens, err := app.Account.OpenSession(app.DB, user.ID)
		if err != nil {
			return nil, err
		}
		client := &Client{BaseURL: baseURL, AccessToken: tokens.AccessToken, Clock: app.Clock}
		runners[index] = Runner{Client: client, ID: user.ID, Email: user.Email}
	}
	return runners, nil
}
