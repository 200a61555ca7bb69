package systemtest

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest/scenario"
)

// privateIDNames are the values that identify something only the runner, or a friend, may see.
var privateIDNames = []string{"testId", "planId", "sessionId", "workoutId", "postId", "commentId", "blockId"}

func TestOnlySignInAndPhotosArePublic(t *testing.T) {
	f := newFixture(t)
	for _, operation := range scenario.ListOperations() {
		if strings.HasPrefix(operation.Path, "/auth/") || operation.ID == "getPhoto" {
			continue
		}
		response := f.send("", f.encode(f.Runner.BuildExample(operation, nil)))

		assert.Equal(t, http.StatusUnauthorized, response.Status, operation.ID)
	}
}

func TestNoOperationFailsBeforeOnboarding(t *testing.T) {
	f := newFixture(t)
	for _, operation := range scenario.ListOperations() {
		newRunner := f.createRunner(accounttest.WithoutOnboarding())

		response := f.send(newRunner.AccessToken, f.encode(f.Runner.BuildExample(operation, nil)))

		assert.Less(t, response.Status, http.StatusInternalServerError, operation.ID)
	}
}

// sendRunnersExamplesAsOtherUser sends every private operation with the runner's ids, also where an
// upload would use a new id, and returns the successful responses by operation id.
func (f fixture) sendRunnersExamplesAsOtherUser() map[string]string {
	otherUser := f.createRunner(accounttest.WithPremium())
	overrides := scenario.Values{"userId": f.Runner.ID, "id": f.Runner.Values["commentId"]}
	for _, name := range privateIDNames {
		overrides[name] = f.Runner.Values[name]
	}
	responses := map[string]string{}
	for _, operation := range listOperationsEndingWithDeletion() {
		// A friend request is meant to change what its addressee sees.
		if operation.IsPublic || operation.ID == "addFriend" {
			continue
		}
		if response := f.send(otherUser.AccessToken, f.encode(f.Runner.BuildExample(operation, overrides))); response.Status == http.StatusOK {
			responses[operation.ID] = string(response.Body)
		}
	}
	return responses
}

func TestOtherUserReadsNothingPrivate(t *testing.T) {
	f := newFixture(t)
	secrets := []string{f.Runner.Email, f.Rival.ID.String()}
	for _, name := range privateIDNames {
		secrets = append(secrets, f.Runner.Values[name].(string))
	}

	for operationID, body := range f.sendRunnersExamplesAsOtherUser() {
		// A ranking and a search name runners, though never as the owner of a cell.
		if slices.Contains([]string{"getRanking", "searchRunners"}, operationID) {
			body = strings.ReplaceAll(body, f.Rival.ID.String(), "")
		}
		for _, secret := range secrets {
			assert.False(t, strings.Contains(body, secret), "%s reveals %s", operationID, secret)
		}
	}
}

func TestOtherUserChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.exportTables(f.Runner)

	f.sendRunnersExamplesAsOtherUser()

	assert.Equal(t, expected, f.exportTables(f.Runner))
}
