package systemtest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"flag"
	"fmt"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/apitest/scenario"
	"stridehold/server/internal/application"
	"stridehold/server/internal/database"
	"stridehold/server/internal/database/databasetest"
	"stridehold/server/internal/httpapi/generated"
)

var releaseToRecord = flag.String("record-release", "", "write testdata/release-NAME.json.gz from the current code")

// storedDataReaders are the operations that return what a user stored, and not what is derived from it.
var storedDataReaders = []string{
	"getMe", "getTest", "getWorkout", "exportWorkoutGpx", "getPost", "listComments", "listFriends", "listBlocks",
	"listAlerts", "getCell",
}

// releaseSnapshot is a database that a release wrote, and what that release read from it. A
// snapshot of a shipped release is never edited.
type releaseSnapshot struct {
	SchemaVersion int64
	Now           time.Time
	Email         string
	RowsByTable   map[string]json.RawMessage
	// ResponsesByPath holds decoded JSON, or the text of another kind of body.
	ResponsesByPath map[string]any
	// OtherPaths must still succeed, but their responses may change.
	OtherPaths []string
}

func TestDataOfEveryReleaseStillOpens(t *testing.T) {
	if *releaseToRecord != "" {
		writeSnapshot(t, "testdata/release-"+*releaseToRecord+".json.gz", recordSnapshot(t))
	}
	paths, err := filepath.Glob("testdata/release-*.json.gz")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		snapshot := readSnapshot(t, path)

		client := logInToUpgradedServer(t, snapshot)

		for requestPath, expected := range snapshot.ResponsesByPath {
			assert.Equal(t, expected, keepRecordedFields(decodeResponse(client.Get(requestPath)), expected), "%s: %s", path, requestPath)
		}
		for _, requestPath := range snapshot.OtherPaths {
			client.Get(requestPath).RequireStatus(http.StatusOK)
		}
	}
}

func writeSnapshot(t *testing.T, path string, snapshot releaseSnapshot) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	require.NoError(t, json.NewEncoder(writer).Encode(snapshot))
	require.NoError(t, writer.Close())
	require.NoError(t, os.WriteFile(path, compressed.Bytes(), 0o600))
}

func readSnapshot(t *testing.T, path string) (snapshot releaseSnapshot) {
	compressed, err := os.ReadFile(filepath.Clean(path))
	require.NoError(t, err)
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	require.NoError(t, err)
	require.NoError(t, json.NewDecoder(reader).Decode(&snapshot))
	return snapshot
}

func logInToUpgradedServer(t *testing.T, snapshot releaseSnapshot) *apitest.Client {
	stored := databasetest.NewAtVersion(t, snapshot.SchemaVersion)
	insertRows(t, stored.DB, snapshot.RowsByTable)
	pool, err := stored.DB.DB()
	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), pool))

	server := apitest.NewServer(t, func(options *application.Options) { options.DB, options.DatabaseURL = stored.DB, stored.URL })
	server.Clock.Set(snapshot.Now)
	response := server.NewClient("").Post("/auth/login", generated.Credentials{Email: snapshot.Email, Password: accounttest.Password})
	return server.NewClient(apitest.Decode[generated.AuthTokens](response).AccessToken)
}

// insertRows uses one statement, since foreign keys are checked only at its end.
func insertRows(t *testing.T, db *gorm.DB, rowsByTable map[string]json.RawMessage) {
	var insertions []string
	var arguments []any
	for table, rowsJSON := range rowsByTable {
		var rows []map[string]json.RawMessage
		require.NoError(t, json.Unmarshal(rowsJSON, &rows))
		columns := `"` + strings.Join(slices.Collect(maps.Keys(rows[0])), `", "`) + `"`
		insertions = append(insertions, fmt.Sprintf(
			"inserted_%[1]s AS (INSERT INTO %[1]s (%[2]s) OVERRIDING SYSTEM VALUE SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?))",
			table, columns))
		arguments = append(arguments, string(rowsJSON))
	}
	require.NoError(t, db.Exec("WITH "+strings.Join(insertions, ", ")+" SELECT", arguments...).Error)
}

func decodeResponse(response *apitest.Response) any {
	if strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return apitest.Decode[any](response)
	}
	return string(response.Body)
}

// keepRecordedFields removes from actual the fields that a later release has added.
func keepRecordedFields(actual, recorded any) any {
	actualObject, _ := actual.(map[string]any)
	recordedObject, _ := recorded.(map[string]any)
	for name, value := range actualObject {
		if recordedValue, isRecorded := recordedObject[name]; isRecorded {
			keepRecordedFields(value, recordedValue)
		} else {
			delete(actualObject, name)
		}
	}
	actualArray, _ := actual.([]any)
	recordedArray, _ := recorded.([]any)
	for index := range min(len(actualArray), len(recordedArray)) {
		keepRecordedFields(actualArray[index], recordedArray[index])
	}
	return actual
}

func recordSnapshot(t *testing.T) releaseSnapshot {
	f := newFixture(t)
	snapshot := releaseSnapshot{
		Now: f.Clock.Now(), Email: f.Runner.Email, RowsByTable: map[string]json.RawMessage{}, ResponsesByPath: map[string]any{},
	}
	require.NoError(t, f.server.DB.Raw("SELECT max(version_id) FROM goose_db_version").Scan(&snapshot.SchemaVersion).Error)

	for _, operation := range scenario.ListOperations() {
		if _, isRefused := refusalsOfExamples[operation.ID]; isRefused || operation.Method != http.MethodGet {
			continue
		}
		request := f.encode(f.Runner.BuildExample(operation, nil))
		if slices.Contains(storedDataReaders, operation.ID) {
			snapshot.ResponsesByPath[request.Path] = decodeResponse(f.send(f.Runner.AccessToken, request))
		} else {
			snapshot.OtherPaths = append(snapshot.OtherPaths, request.Path)
		}
	}

	unusedDB := databasetest.New(t).DB
	for _, table := range f.listTables() {
		var migratedRowCount int64
		var rowsJSON []byte
		require.NoError(t, unusedDB.Table(table).Count(&migratedRowCount).Error)
		require.NoError(t, f.server.DB.Table(table+" AS stored").Select("json_agg(stored)").Row().Scan(&rowsJSON))
		if migratedRowCount == 0 && rowsJSON != nil {
			snapshot.RowsByTable[table] = rowsJSON
		}
	}
	return snapshot
}
