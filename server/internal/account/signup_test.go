package account_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

const (
	anaEmail    = "ana@example.com"
	anaPassword = "correct horse"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

func postCredentials(server *apitest.Server, path, email, password string) *apitest.Response {
	return server.NewClient("").Post(path, generated.Credentials{Email: email, Password: password})
}

func takeCode(t *testing.T, server *apitest.Server) string {
	t.Helper()
	messages := server.TakeMail()
	require.Len(t, messages, 1)
	return codePattern.FindString(messages[0].Body)
}

func signUpAna(t *testing.T, server *apitest.Server, password string) (code string) {
	t.Helper()
	postCredentials(server, "/auth/signup", anaEmail, password).RequireStatus(http.StatusNoContent)
	return takeCode(t, server)
}

func verifyAna(server *apitest.Server, password, code string) *apitest.Response {
	return server.NewClient("").Post("/auth/verify", generated.VerificationRequest{Email: anaEmail, Password: password, Code: code})
}

func TestVerificationSignsInToANewAccount(t *testing.T) {
	server := apitest.NewServer(t)
	code := signUpAna(t, server, anaPassword)

	tokens := apitest.Decode[generated.AuthTokens](verifyAna(server, anaPassword, code))

	me := apitest.Decode[generated.Me](server.NewClient(tokens.AccessToken).Get("/me"))
	assert.Equal(t, anaEmail, me.Email)
	assert.False(t, me.IsOnboarded)
}

func TestUnverifiedSignUpCannotLogIn(t *testing.T) {
	server := apitest.NewServer(t)
	signUpAna(t, server, anaPassword)

	postCredentials(server, "/auth/login", anaEmail, anaPassword).RequireError(http.StatusForbidden, "email_not_verified")
}

func TestVerificationIgnoresCaseAndWhiteSpace(t *testing.T) {
	server := apitest.NewServer(t)
	postCredentials(server, "/auth/signup", " Ana@Example.COM ", anaPassword).RequireStatus(http.StatusNoContent)
	code := takeCode(t, server)

	verifyAna(server, anaPassword, " "+code[:3]+" "+code[3:]+"\n").RequireStatus(http.StatusOK)
}

func TestSignUpRejectsInvalidCredentials(t *testing.T) {
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct{ email, password, field, reason string }{
		"address with a name":     {"Ana <ana@example.com>", anaPassword, "email", "invalid"},
		"address without a dot":   {"ana@example", anaPassword, "email", "invalid"},
		"two addresses":           {"ana@example.com\r\nBcc: eve@example.com", anaPassword, "email", "invalid"},
		"7 characters":            {anaEmail, "1234567", "password", "too_short"},
		"37 characters, 74 bytes": {anaEmail, strings.Repeat("é", 37), "password", "too_long"},
	} {
		t.Run(name, func(*testing.T) {
			postCredentials(server, "/auth/signup", testCase.email, testCase.password).RequireFieldError(testCase.field, testCase.reason)
		})
	}
}

func TestCodeIsSingleUse(t *testing.T) {
	server := apitest.NewServer(t)
	code := signUpAna(t, server, anaPassword)
	verifyAna(server, anaPassword, code).RequireStatus(http.StatusOK)

	verifyAna(server, anaPassword, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	server := apitest.NewServer(t)
	code := signUpAna(t, server, anaPassword)

	server.Clock.Advance(15 * time.Minute)

	verifyAna(server, anaPassword, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCodeIsVoidAfterFiveWrongAttempts(t *testing.T) {
	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		server := apitest.NewServer(t)
		code := signUpAna(t, server, anaPassword)
		for range wrongAttemptCount {
			verifyAna(server, anaPassword, "wrong").RequireError(http.StatusBadRequest, "invalid_code")
		}

		verifyAna(server, anaPassword, code).RequireStatus(expectedStatus)
	}
}

func TestCodeVerifiesOnlyItsOwnSignUp(t *testing.T) {
	server := apitest.NewServer(t)
	otherCode := signUpAna(t, server, "another password")
	anaCode := signUpAna(t, server, anaPassword)

	verifyAna(server, anaPassword, otherCode).RequireError(http.StatusBadRequest, "invalid_code")
	verifyAna(server, anaPassword, anaCode).RequireStatus(http.StatusOK)
	postCredentials(server, "/auth/login", anaEmail, "another password").RequireError(http.StatusBadRequest, "invalid_credentials")
}

func TestSignUpAnswersTheSameForAnExistingAccount(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateRunner(accounttest.WithEmail(anaEmail))

	assert.Empty(t, signUpAna(t, server, anaPassword), "the mail must hold no code")

	postCredentials(server, "/auth/login", anaEmail, anaPassword).RequireError(http.StatusForbidden, "email_not_verified")
	postCredentials(server, "/auth/login", anaEmail, accounttest.Password).RequireStatus(http.StatusOK)
}

func TestRepeatedSignUpSendsOneMail(t *testing.T) {
	server := apitest.NewServer(t)
	signUpAna(t, server, anaPassword)

	postCredentials(server, "/auth/signup", anaEmail, anaPassword).RequireStatus(http.StatusNoContent)

	assert.Empty(t, server.TakeMail())
}

func TestResendWaits60Seconds(t *testing.T) {
	server := apitest.NewServer(t)
	signUpAna(t, server, anaPassword)
	server.Clock.Advance(59 * time.Second)

	response := postCredentials(server, "/auth/resend", anaEmail, anaPassword)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

func TestResendReplacesAnExpiredCode(t *testing.T) {
	server := apitest.NewServer(t)
	signUpAna(t, server, anaPassword)
	server.Clock.Advance(time.Hour)

	postCredentials(server, "/auth/resend", anaEmail, anaPassword).RequireStatus(http.StatusNoContent)

	verifyAna(server, anaPassword, takeCode(t, server)).RequireStatus(http.StatusOK)
}

func TestResendWithoutASignUpSendsNothing(t *testing.T) {
	server := apitest.NewServer(t)

	postCredentials(server, "/auth/resend", anaEmail, anaPassword).RequireStatus(http.StatusNoContent)

	assert.Empty(t, server.TakeMail())
}

func TestAbandonedSignUpIsDeletedAfterAWeek(t *testing.T) {
	server := apitest.NewServer(t)
	signUpAna(t, server, anaPassword)

	server.Clock.Advance(7 * 24 * time.Hour)
	server.RunJobs()

	postCredentials(server, "/auth/login", anaEmail, anaPassword).RequireError(http.StatusBadRequest, "invalid_credentials")
}
