package scenario

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"

	"stridehold/server/internal/clock"
)

// httpClient keeps a connection open for each of many concurrent callers.
var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

// Client calls a server as one user.
type Client struct {
	BaseURL     string
	AccessToken string
	// Clock dates requests, and must agree with the server's.
	Clock clock.Clock
	// Values apply to every example that the client builds.
	Values Values
}

// StatusError is a response outside 2xx.
type StatusError struct {
	Status int
	Body   string
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d: %s", e.Status, e.Body)
}

// BuildExample returns a request for operation. overrides replace the client's values.
func (c *Client) BuildExample(operation Operation, overrides Values) Example {
	values := Values{}
	maps.Copy(values, c.Values)
	for name, value := range overrides {
		values[operation.ID+"."+name] = value
	}
	return BuildExample(operation, values, c.Clock.Now())
}

// Call sends the example of an operation and decodes the response into result, unless that is nil.
func (c *Client) Call(ctx context.Context, operationID string, overrides Values, result any) error {
	request, err := c.BuildExample(GetOperation(operationID), overrides).Encode()
	if err != nil {
		return err
	}
	body, err := c.Send(ctx, request)
	if err != nil {
		return fmt.Errorf("%s: %w", operationID, err)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(body, result)
}

// Send returns the body of a 2xx response, or a *StatusError.
func (c *Client) Send(ctx context.Context, request Request) ([]byte, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.BaseURL+request.Path, bytes.NewReader(request.Body))
	if err != nil {
		return nil, err
	}
	maps.Copy(httpRequest.Header, request.Header)
	httpRequest.Header.Set("Authorization", "Bearer "+c.AccessToken)
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	body, err := io.ReadAll(response.Body)
	if err := errors.Join(err, response.Body.Close()); err != nil {
		return nil, err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, &StatusError{Status: response.StatusCode, Body: string(body)}
	}
	return body, nil
}
