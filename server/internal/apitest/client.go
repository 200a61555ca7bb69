package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/httpapi/generated"
)

// Client sends requests to a Server. A body is any value that encodes as JSON, or nil.
type Client struct {
	AccessToken string

	baseURL string
	t       testing.TB
}

// Response is a response that conforms to the contract.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends a request with any method.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	if body == nil {
		return c.SendBytes(method, path, http.Header{}, nil)
	}
	bodyJSON, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.SendBytes(method, path, http.Header{"Content-Type": {"application/json"}}, bodyJSON)
}

// SendBytes sends body unchanged, with the given header.
func (c *Client) SendBytes(method, path string, header http.Header, body []byte) *Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header = header.Clone()
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, httpResponse.Body.Close())

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "%s %s violates the contract: %s", method, path, responseBody)
	return response
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with the expected status and code.
func (r *Response) RequireError(expectedStatus int, expectedCode string) generated.Error {
	r.t.Helper()
	var body generated.Error
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "response body: %s", r.Body)
	return body
}

// RequireFieldError fails the test unless the response rejects field for the expected reason.
func (r *Response) RequireFieldError(field, expectedReason string) {
	r.t.Helper()
	body := r.RequireError(http.StatusBadRequest, "validation_failed")
	require.NotNil(r.t, body.Fields)
	require.Equal(r.t, expectedReason, (*body.Fields)[field], "response body: %s", r.Body)
}

// Decode returns the JSON body of a response, failing the test unless its status is 2xx.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
