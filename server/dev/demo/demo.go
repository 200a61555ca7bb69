// Package demo fills an empty development database.
package demo

import (
	"context"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/application"
)

// Seed creates the demo runners.
func Seed(ctx context.Context, app *application.Application) error {
	_, err := accounttest.CreateUser(app.DB.WithContext(ctx), app.Clock.Now(), accounttest.WithEmail("ana@stridehold.test"), accounttest.WithName("Ana"))
	return err
}
