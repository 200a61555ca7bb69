// Package config reads and checks the production server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"slices"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes         = 32
	minSecretDistinctBytes = 12
	minBcryptCost          = 10
	maxBcryptCost          = 16
	// minConnections leaves room for requests while a job holds its lock and its own transaction.
	minConnections = 4
)

// Config is documented in docs/deployment.md.
type Config struct {
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	ListenAddress          string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress         string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	TokenSecret            string     `env:"TOKEN_SECRET,notEmpty"`
	BcryptCost             int        `env:"BCRYPT_COST" envDefault:"12"`
	SMTPHost               string     `env:"SMTP_HOST,notEmpty"`
	SMTPPort               int        `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername           string     `env:"SMTP_USERNAME"`
	SMTPPassword           string     `env:"SMTP_PASSWORD"`
	MailFrom               string     `env:"MAIL_FROM,notEmpty"`
	SupportEmail           string     `env:"SUPPORT_EMAIL,notEmpty"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Parse reads environment, a list of NAME=value entries, and reports every problem at once.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(
		checkSecret(config.TokenSecret),
		checkRange("BCRYPT_COST", config.BcryptCost, minBcryptCost, maxBcryptCost),
		checkRange("DATABASE_MAX_CONNECTIONS", config.DatabaseMaxConnections, minConnections, 1000),
		checkRange("SMTP_PORT", config.SMTPPort, 1, 65535),
		checkAddress("MAIL_FROM", config.MailFrom),
		checkAddress("SUPPORT_EMAIL", config.SupportEmail),
	)
}

func checkSecret(secret string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	if len(secret) < minSecretBytes || len(distinctBytes) < minSecretDistinctBytes {
		return fmt.Errorf("TOKEN_SECRET must be at least %d random characters; generate one with `openssl rand -base64 48`", minSecretBytes)
	}
	return nil
}

func checkRange(name string, value, minimum, maximum int) error {
	if value < minimum || value > maximum {
		return fmt.Errorf("%s must be from %d to %d, not %d", name, minimum, maximum, value)
	}
	return nil
}

func checkAddress(name, value string) error {
	if address, err := mail.ParseAddress(value); err != nil || address.Address != value {
		return fmt.Errorf("%s must be a bare e-mail address, not %q", name, value)
	}
	return nil
}
