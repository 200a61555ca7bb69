package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyThePreviewMayCallFromABrowser(t *testing.T) {
	handler := allowOrigins([]string{"http://localhost:5173"}, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {}))
	for origin, expectedStatus := range map[string]int{
		"":                      http.StatusOK,
		"http://localhost:5173": http.StatusOK,
		"https://example.org":   http.StatusForbidden,
	} {
		request := httptest.NewRequest(http.MethodPost, "/dev/clock/reset", nil)
		request.Header.Set("Origin", origin)
		response := httptest.NewRecorder()

		handler.ServeHTTP(response, request)

		assert.Equal(t, expectedStatus, response.Code, origin)
	}
}
