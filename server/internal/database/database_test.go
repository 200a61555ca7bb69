package database_test

import (
	"bytes"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/database/databasetest"
)

func TestFailedQueriesAreLoggedWithoutTheirValues(t *testing.T) {
	var output bytes.Buffer
	db, err := database.Open(t.Context(), databasetest.New(t).URL, 1, slog.New(slog.NewTextHandler(&output, nil)))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	var result string
	require.Error(t, db.Raw("SELECT missing FROM users WHERE email = ?", "ana@example.com").Scan(&result).Error)
	require.Error(t, db.Exec("UPDATE users SET missing = ?", "ana@example.com").Error)

	assert.Contains(t, output.String(), "SELECT missing")
	assert.NotContains(t, output.String(), "ana@example.com")
}

func TestTimestampsAreReadInUTC(t *testing.T) {
	var instant time.Time

	require.NoError(t, databasetest.New(t).DB.Raw("SELECT '2027-01-04 10:00+01'::timestamptz").Row().Scan(&instant))

	assert.Equal(t, time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC), instant)
}

func TestCursorResumesAfterTheLastItem(t *testing.T) {
	page, err := database.NewPage([]int{7, 8, 9}, database.PageRequest{Limit: 2}, func(item int) int { return item })
	require.NoError(t, err)

	key, err := database.DecodeCursor[int](database.NewPageRequest(page.NextCursor, nil))

	require.NoError(t, err)
	assert.Equal(t, []int{7, 8}, page.Items)
	assert.Equal(t, 8, *key)
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	page, err := database.NewPage([]int{7, 8}, database.PageRequest{Limit: 2}, func(item int) int { return item })

	require.NoError(t, err)
	assert.Nil(t, page.NextCursor)
}

func TestMalformedCursorIsAFieldError(t *testing.T) {
	_, err := database.DecodeCursor[int](database.PageRequest{Cursor: "not a cursor"})

	assert.Equal(t, apierror.InvalidField("cursor", "invalid"), err)
}
