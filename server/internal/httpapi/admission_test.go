package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/application"
	"stridehold/server/internal/database"
	"stridehold/server/internal/httpapi"
	"stridehold/server/internal/httpapi/generated"
)

var (
	jsonHeader     = http.Header{"Content-Type": {"application/json"}}
	gzipJSONHeader = http.Header{"Content-Type": {"application/json"}, "Content-Encoding": {"gzip"}}
)

func compress(t *testing.T, data []byte) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(data)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

func TestGzipBodyIsDecompressed(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	response := runner.SendBytes(http.MethodPut, "/me", gzipJSONHeader, compress(t, []byte(`{"units":"imperial"}`)))

	assert.Equal(t, generated.UnitsImperial, apitest.Decode[generated.Me](response).Units)
}

func TestBodyLimitIs64KB(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()
	largestBody := "{" + strings.Repeat(" ", 64<<10-2) + "}"

	runner.SendBytes(http.MethodPut, "/me", jsonHeader, []byte(largestBody)).RequireStatus(http.StatusOK)
	runner.SendBytes(http.MethodPut, "/me", jsonHeader, []byte(largestBody+" ")).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestValidationErrorDoesNotQuoteThePassword(t *testing.T) {
	response := apitest.NewServer(t).NewClient("").Post("/auth/signup", generated.SignUpRequest{Email: "ana@example.com", Password: "hunter2"})

	response.RequireFieldError("password", "too_short")
	assert.NotContains(t, string(response.Body), "hunter2")
}

func TestValidationNamesNestedFields(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	runner.Put("/me", map[string]any{"goal": map[string]any{}}).RequireFieldError("goal.type", "required")
}

func TestForwardedAddressDoesNotEvadeTheRateLimit(t *testing.T) {
	client := apitest.NewServer(t, apitest.WithProductionRateLimits()).NewClient("")
	var response *apitest.Response

	for index := range 121 {
		header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {fmt.Sprintf("192.0.2.%d", index)}}
		response = client.SendBytes(http.MethodPost, "/auth/logout", header, []byte(`{"refreshToken":"unknown"}`))
	}

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestPanicRevealsNothing(t *testing.T) {
	server := apitest.NewServer(t)
	server.Router.GET("/panic", func(*gin.Context) { panic("internal detail") })

	response := server.NewClient("").Get("/panic")

	response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "internal detail")
}

func TestErrorAfterTheFirstByteFailsTheDownload(t *testing.T) {
	server := apitest.NewServer(t)
	server.Router.GET("/stream", func(c *gin.Context) {
		c.String(http.StatusOK, "first part")
		c.Writer.Flush()
		httpapi.AbortWithError(c, errors.New("the second part failed"))
	})
	response, err := http.Get(server.URL + "/stream")
	require.NoError(t, err)

	_, err = io.ReadAll(response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.NoError(t, response.Body.Close())
}

func TestRequestLogHoldsTheRouteButNoPersonalData(t *testing.T) {
	var output bytes.Buffer
	server := apitest.NewServer(t, func(options *application.Options) { options.Log = slog.New(slog.NewJSONHandler(&output, nil)) })
	runner := server.CreateRunner()
	request := httptest.NewRequest(http.MethodGet, "/regions?query=lisboa", nil)
	request.Header.Set("Authorization", "Bearer "+runner.AccessToken)
	recorder := httptest.NewRecorder()

	server.Router.ServeHTTP(recorder, request)

	assert.Contains(t, output.String(), fmt.Sprintf(`"request_id":%q,"route":"GET /regions","status":200`, recorder.Header().Get("X-Request-Id")))
	for _, personalValue := range []string{"lisboa", runner.AccessToken, runner.ID.String(), "192.0.2.1"} {
		assert.NotContains(t, output.String(), personalValue)
	}
}

func TestOnlyReadinessDependsOnTheDatabase(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewClient("")
	client.Get("/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(server.DB))

	client.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusOK)
}
