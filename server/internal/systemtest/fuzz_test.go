package systemtest

import (
	"bytes"
	"encoding/json"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/apitest/scenario"
)

// FuzzFixes sends any bytes as the fixes of the two uploads that bypass schema validation.
func FuzzFixes(f *testing.F) {
	validFixes, err := json.Marshal(scenario.Run{Latitude: 38.72, Longitude: -9.15, Duration: 20 * time.Second}.BuildFixes())
	require.NoError(f, err)
	f.Add(validFixes)
	f.Add([]byte(`{"offsetMs":[0,30000],"latitude":[90,-90],"longitude":[180,-180],"accuracyM":[0,1e308]}`))
	f.Add([]byte(`{"offsetMs":[null,-1],"latitude":[200],"longitude":[],"accuracyM":null}`))

	server := apitest.NewServer(f)
	runners, err := scenario.CreateRunners(server.Application, server.URL, 1)
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, fixesJSON []byte) {
		server.Clock.Advance(time.Hour)
		for _, operationID := range []string{"uploadWorkout", "uploadTest"} {
			values := scenario.Run{Duration: time.Minute}.BuildUploadValues()
			values["fixes"] = "FIXES"
			request, err := runners[0].BuildExample(scenario.GetOperation(operationID), values).Encode()
			require.NoError(t, err)
			request.Body = bytes.Replace(request.Body, []byte(`"FIXES"`), fixesJSON, 1)

			_, err = runners[0].Send(t.Context(), request)

			if refusal, isRefusal := errors.AsType[*scenario.StatusError](err); isRefusal {
				require.Less(t, refusal.Status, http.StatusInternalServerError, operationID)
			} else {
				require.NoError(t, err, operationID)
			}
		}
	})
}
