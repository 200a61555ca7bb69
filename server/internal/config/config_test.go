package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/config"
)

func buildEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://localhost/stridehold",
		"TOKEN_SECRET=abcdefghijklmnopqrstuvwxyz012345",
		"SMTP_HOST=smtp.example.com",
		"MAIL_FROM=hello@example.com",
		"SUPPORT_EMAIL=support@example.com",
	}, overrides...)
}

func TestDefaultsExposeNothing(t *testing.T) {
	parsed, err := config.Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", parsed.ListenAddress)
	assert.Equal(t, "127.0.0.1:9090", parsed.MetricsAddress)
	assert.Empty(t, parsed.TrustedProxies)
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for _, override := range []string{
		"DATABASE_URL=",
		"TOKEN_SECRET=",
		"TOKEN_SECRET=abcdefghijklmnopqrstuvwxyz01234",
		"TOKEN_SECRET=" + strings.Repeat("secret", 10),
		"BCRYPT_COST=4",
		"DATABASE_MAX_CONNECTIONS=1",
		"MAIL_FROM=Stridehold",
	} {
		name, _, _ := strings.Cut(override, "=")
		_, err := config.Parse(buildEnvironment(override))
		assert.ErrorContains(t, err, name, override)
	}
}
