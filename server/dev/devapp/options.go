// Package devapp configures the application with development stand-ins.
package devapp

import (
	"log/slog"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"stridehold/server/internal/account"
	"stridehold/server/internal/application"
	"stridehold/server/internal/clock"
	"stridehold/server/internal/mail"
)

// LoopbackHost is the only address that development tools listen on or send mail to.
const LoopbackHost = "127.0.0.1"

const rateLimitMultiplier = 10_000

// BuildOptions returns options with a fake store, a local inbox on smtpPort, fast password hashing
// and generous rate limits. Tokens follow the host's clock, whatever applicationClock says.
func BuildOptions(db *gorm.DB, databaseURL string, applicationClock clock.Clock, log *slog.Logger, smtpPort int) application.Options {
	return application.Options{
		DB:              db,
		DatabaseURL:     databaseURL,
		Clock:           applicationClock,
		Log:             log,
		MailSender:      mail.SMTPSender{Host: LoopbackHost, Port: smtpPort, From: "hello@stridehold.test", AllowsPlaintext: true},
		ReceiptVerifier: &fakeReceiptVerifier{clock: applicationClock},
		AccountConfig: account.Config{
			TokenSecret: []byte("token secret of the development server"),
			TokenClock:  clock.System{},
			BcryptCost:  bcrypt.MinCost,
		},
		SupportEmail:        "support@stridehold.test",
		RateLimitMultiplier: rateLimitMultiplier,
	}
}
