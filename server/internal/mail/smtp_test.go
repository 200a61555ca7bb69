package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/mail"
	"stridehold/server/internal/mail/mailtest"
)

func startSMTPServer(t *testing.T) (*mailtest.Server, mail.SMTPSender) {
	server, err := mailtest.Listen(0)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return server, mail.SMTPSender{Host: "127.0.0.1", Port: server.Port, From: "hello@example.com", AllowsPlaintext: true}
}

func TestSenderDeliversOverSMTP(t *testing.T) {
	server, sender := startSMTPServer(t)

	require.NoError(t, sender.Send(t.Context(), message))

	received := <-server.Messages
	assert.Contains(t, received, "To: ana@example.com\n")
	assert.Contains(t, received, "\n\n482913")
}

func TestSenderRequiresTLSByDefault(t *testing.T) {
	_, sender := startSMTPServer(t)
	sender.AllowsPlaintext = false

	assert.ErrorContains(t, sender.Send(t.Context(), message), "does not support STARTTLS")
}

func TestRefusalOmitsTheRecipient(t *testing.T) {
	_, sender := startSMTPServer(t)

	err := sender.Send(t.Context(), mail.Message{Recipient: mailtest.RejectedRecipient})

	assert.EqualError(t, err, "SMTP server refused the message with code 550")
}
