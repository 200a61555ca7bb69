package apitest

import (
	"context"
	"sync"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/mail"
)

// Inbox is a mail.Sender that keeps what it is sent.
type Inbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (i *Inbox) Send(_ context.Context, message mail.Message) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	return nil
}

// TakeMail delivers the outbox and returns the messages sent since the previous call.
func (s *Server) TakeMail() []mail.Message {
	s.t.Helper()
	require.NoError(s.t, s.Outbox.DeliverDue(s.t.Context()))
	inbox := s.MailSender.(*Inbox)
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	messages := inbox.messages
	inbox.messages = nil
	return messages
}
