package mail_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stridehold/server/internal/clock/clocktest"
	"stridehold/server/internal/database/databasetest"
	"stridehold/server/internal/mail"
)

var message = mail.Message{Recipient: "ana@example.com", Subject: "Your code", Body: "482913"}

type fixture struct {
	db      *gorm.DB
	clock   *clocktest.Clock
	outbox  *mail.Outbox
	failure error
	sent    []mail.Message
}

func (f *fixture) Send(_ context.Context, message mail.Message) error {
	if f.failure == nil {
		f.sent = append(f.sent, message)
	}
	return f.failure
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{db: databasetest.New(t).DB, clock: clocktest.New(time.Unix(0, 0))}
	var err error
	f.outbox, err = mail.NewOutbox(f.db, f.clock, databasetest.NewLogger(t), f, []byte("secret"))
	require.NoError(t, err)
	return f
}

func (f *fixture) deliverAfter(t *testing.T, delay time.Duration) {
	f.clock.Advance(delay)
	require.NoError(t, f.outbox.DeliverDue(t.Context()))
}

func TestMessageIsSentOnceAfterAnOutage(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.outbox.Enqueue(f.db, message, time.Hour))
	f.failure = errors.New("connection refused")
	f.deliverAfter(t, 0)

	f.failure = nil
	f.deliverAfter(t, time.Minute)
	f.deliverAfter(t, time.Minute)

	assert.Equal(t, []mail.Message{message}, f.sent)
}

func TestRolledBackMessageIsNotSent(t *testing.T) {
	f := newFixture(t)
	tx := f.db.Begin()
	require.NoError(t, f.outbox.Enqueue(tx, message, time.Hour))
	require.NoError(t, tx.Rollback().Error)

	f.deliverAfter(t, 0)

	assert.Empty(t, f.sent)
}

func TestExpiredMessageIsNotSent(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.outbox.Enqueue(f.db, message, time.Hour))

	f.deliverAfter(t, time.Hour)

	assert.Empty(t, f.sent)
}

func TestQueuedBodyIsEncrypted(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.outbox.Enqueue(f.db, message, time.Hour))

	var stored []byte
	require.NoError(t, f.db.Raw("SELECT sealed_message FROM mail_outbox").Row().Scan(&stored))

	assert.NotContains(t, string(stored), message.Body)
}
