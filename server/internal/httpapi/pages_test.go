package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
)

func submitDeletionForm(server *apitest.Server, email, password string) *apitest.Response {
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	form := url.Values{"email": {email}, "password": {password}}
	return server.NewClient("").SendBytes(http.MethodPost, "/delete-account", header, []byte(form.Encode()))
}

func TestPagesShowTheSupportAddress(t *testing.T) {
	client := apitest.NewServer(t).NewClient("")

	for _, path := range []string{"/privacy", "/terms", "/delete-account"} {
		assert.Contains(t, string(client.Get(path).RequireStatus(http.StatusOK).Body), "mailto:support@example.com", path)
	}
}

func TestDeletionPageDeletesTheAccount(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	submitDeletionForm(server, runner.Email, accounttest.Password).RequireStatus(http.StatusOK)

	runner.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDeletionPageRefusesAWrongPassword(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	page := submitDeletionForm(server, runner.Email, "wrong password").RequireStatus(http.StatusBadRequest)

	assert.Contains(t, string(page.Body), "do not match an account")
	runner.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionPageEscapesTheAddress(t *testing.T) {
	page := submitDeletionForm(apitest.NewServer(t), `"><b>bold</b>`, "wrong password")

	assert.Contains(t, string(page.Body), `value="&#34;&gt;&lt;b&gt;bold&lt;/b&gt;"`)
}
