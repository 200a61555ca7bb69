package devdb_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/dev/devdb"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/database"
	"stridehold/server/internal/database/databasetest"
)

func openAndClose(t *testing.T, url string) error {
	db, err := devdb.Open(t.Context(), url, 2, databasetest.NewLogger(t))
	if err != nil {
		return err
	}
	return database.Close(db)
}

func TestOpenRefusesADatabaseWithOtherUsers(t *testing.T) {
	production := databasetest.New(t)
	_, err := accounttest.CreateUser(production.DB, time.Now())
	require.NoError(t, err)

	assert.ErrorContains(t, openAndClose(t, production.URL), "holds users that no development server created")
}

func TestOpenAcceptsADatabaseThatItOpenedWhileEmpty(t *testing.T) {
	development := databasetest.New(t)
	require.NoError(t, openAndClose(t, development.URL))
	_, err := accounttest.CreateUser(development.DB, time.Now())
	require.NoError(t, err)

	assert.NoError(t, openAndClose(t, development.URL))
}
