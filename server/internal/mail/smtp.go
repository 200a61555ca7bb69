package mail

import (
	"context"
	"errors"
	"fmt"
	"net/textproto"
	"time"

	gomail "gopkg.in/mail.v2"
)

const sendTimeout = 15 * time.Second

// SMTPSender sends through one SMTP server. Port 465 uses implicit TLS; other ports need STARTTLS.
type SMTPSender struct {
	Host     string
	Port     int
	Username string
	Password string
	From     string
	// AllowsPlaintext skips TLS, for an inbox on the same machine.
	AllowsPlaintext bool
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	dialer := gomail.NewDialer(s.Host, s.Port, s.Username, s.Password)
	dialer.RetryFailure = false
	dialer.StartTLSPolicy = gomail.MandatoryStartTLS
	if s.AllowsPlaintext {
		dialer.StartTLSPolicy = gomail.NoStartTLS
	}

	email := gomail.NewMessage()
	email.SetAddressHeader("From", s.From, "Stridehold")
	email.SetAddressHeader("To", message.Recipient, "")
	email.SetHeader("Subject", message.Subject)
	email.SetBody("text/plain", message.Body)

	// The dialer takes no context, and waits for the server's greeting without a deadline.
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- dialer.DialAndSend(email) }()
	select {
	case <-ctx.Done():
		return ctx.Err()
	case err := <-result:
		return redactSendError(err)
	}
}

// redactSendError drops the text of a refusal, which usually quotes the recipient.
func redactSendError(err error) error {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return err
	}
	if reply, isReply := errors.AsType[*textproto.Error](sendError.Cause); isReply {
		return fmt.Errorf("SMTP server refused the message with code %d", reply.Code)
	}
	return fmt.Errorf("SMTP transfer failed with %T", sendError.Cause)
}
