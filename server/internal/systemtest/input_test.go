package systemtest

import (
	"bytes"
	"compress/gzip"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/apitest/scenario"
)

// refusalsOfExamples lists the operations whose example cannot succeed, with the status they answer.
var refusalsOfExamples = map[string]int{
	"verifyEmail":          http.StatusBadRequest,   // The code is in a mail.
	"confirmPasswordReset": http.StatusBadRequest,   // The code is in a mail.
	"refreshSession":       http.StatusUnauthorized, // The refresh token is made up.
	"getMonthReview":       http.StatusNotFound,     // No month has ended.
	"markMonthReviewSeen":  http.StatusNotFound,     // No month has ended.
	"discardTest":          http.StatusConflict,     // The test is saved.
}

// listOperationsEndingWithDeletion orders the operations so that the account outlives the others.
func listOperationsEndingWithDeletion() []scenario.Operation {
	others := slices.DeleteFunc(slices.Clone(scenario.ListOperations()), func(operation scenario.Operation) bool {
		return operation.ID == "deleteAccount"
	})
	return append(others, scenario.GetOperation("deleteAccount"))
}

func listOperationsWithBody() []scenario.Operation {
	return slices.DeleteFunc(slices.Clone(scenario.ListOperations()), func(operation scenario.Operation) bool { return !operation.HasBody })
}

// The other tests rely on this one: a change to a request that was invalid anyway proves nothing.
func TestEveryExampleIsAccepted(t *testing.T) {
	f := newFixture(t)
	for _, operation := range listOperationsEndingWithDeletion() {
		response := f.send(f.Runner.AccessToken, f.encode(f.Runner.BuildExample(operation, nil)))

		if expectedStatus, isRefused := refusalsOfExamples[operation.ID]; isRefused {
			assert.Equal(t, expectedStatus, response.Status, "%s: %s", operation.ID, response.Body)
		} else {
			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", operation.ID, response.Body)
		}
	}
}

func assertMutationHandled(t *testing.T, label string, change mutation, response *apitest.Response) {
	t.Helper()
	if response.Status >= http.StatusInternalServerError {
		t.Errorf("%s %s: status %d", label, change.description, response.Status)
	} else if change.violatesSchema && response.Status != http.StatusBadRequest && response.Status != http.StatusRequestEntityTooLarge {
		t.Errorf("%s %s: expected a refusal of the input, got status %d", label, change.description, response.Status)
	}
}

func TestEveryParameterSurvivesMutation(t *testing.T) {
	f := newFixture(t)
	for _, operation := range scenario.ListOperations() {
		for _, parameter := range operation.Parameters {
			for _, change := range listScalarMutations(parameter.Schema.Value) {
				example := f.Runner.BuildExample(operation, nil)
				example.Parameters[parameter.Name] = change.value

				assertMutationHandled(t, operation.ID+" "+parameter.Name, change, f.send(f.Runner.AccessToken, f.encode(example)))
			}
		}
	}
}

func TestEveryBodyFieldSurvivesMutation(t *testing.T) {
	f := newFixture(t)
	for _, operation := range listOperationsEndingWithDeletion() {
		if operation.BodySchema == nil {
			continue
		}
		for _, change := range listMutations(operation.BodySchema, f.Runner.BuildExample(operation, nil).Body) {
			// Each upload needs a new id and a later time, or the server returns the first one again.
			f.Clock.Advance(10 * time.Minute)
			example := f.Runner.BuildExample(operation, nil)
			example.Body = change.value

			assertMutationHandled(t, operation.ID, change, f.send(f.getTokenFor(operation), f.encode(example)))
		}
	}
}

// getTokenFor spares the runner's session from the operations that revoke it or change the password.
func (f fixture) getTokenFor(operation scenario.Operation) string {
	if operation.ID == "changePassword" || operation.ID == "deleteAccount" {
		return f.createRunner().AccessToken
	}
	return f.Runner.AccessToken
}

func TestEveryBodyRefusesMalformedSyntax(t *testing.T) {
	f := newFixture(t)
	for _, operation := range listOperationsWithBody() {
		request := f.encode(f.Runner.BuildExample(operation, nil))
		for _, body := range [][]byte{request.Body[:len(request.Body)/2], []byte("[]"), []byte("null"), bytes.Repeat([]byte("["), 50_000)} {
			request.Body = body

			assert.Equal(t, http.StatusBadRequest, f.send(f.Runner.AccessToken, request).Status, "%s %.20q", operation.ID, body)
		}
	}
}

func TestEveryBodyRefusesAGzipBomb(t *testing.T) {
	var bomb bytes.Buffer
	writer := gzip.NewWriter(&bomb)
	_, err := writer.Write(bytes.Repeat([]byte(" "), 32<<20))
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	f := newFixture(t)
	for _, operation := range listOperationsWithBody() {
		request := f.encode(f.Runner.BuildExample(operation, nil))
		request.Header.Set("Content-Encoding", "gzip")
		request.Body = bomb.Bytes()

		expectedStatus := http.StatusRequestEntityTooLarge
		if operation.BodySchema == nil {
			expectedStatus = http.StatusBadRequest // The multipart reader gives up at the first overlong line.
		}
		assert.Equal(t, expectedStatus, f.send(f.Runner.AccessToken, request).Status, operation.ID)
	}
}
