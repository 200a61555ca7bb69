// Package mail sends e-mail through an outbox table, so that a message is queued exactly when its
// transaction commits and survives an SMTP outage.
package mail

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/json"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"stridehold/server/internal/clock"
	"stridehold/server/internal/database"
)

const (
	notifyChannel = "mail_queued"
	pollInterval  = 2 * time.Second
	// retryDelay exceeds sendTimeout, so a message being sent is not claimed by another instance.
	retryDelay = sendTimeout + 5*time.Second
)

// Message is a plain-text e-mail.
type Message struct {
	Recipient string `json:"recipient"`
	Subject   string `json:"subject"`
	Body      string `json:"body"`
}

// Sender hands a message to a mail server. Its errors must not contain the recipient.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Outbox queues messages and delivers each at least once.
type Outbox struct {
	db     *gorm.DB
	clock  clock.Clock
	log    *slog.Logger
	sender Sender
	cipher cipher.AEAD
}

// NewOutbox returns an outbox that encrypts queued messages with a key derived from secret.
func NewOutbox(db *gorm.DB, clock clock.Clock, log *slog.Logger, sender Sender, secret []byte) (*Outbox, error) {
	key, err := hkdf.Key(sha256.New, secret, nil, "mail outbox", 32)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	messageCipher, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, err
	}
	return &Outbox{db: db, clock: clock, log: log, sender: sender, cipher: messageCipher}, nil
}

// Enqueue queues message when tx commits. Delivery is retried until lifetime has passed.
func (o *Outbox) Enqueue(tx *gorm.DB, message Message, lifetime time.Duration) error {
	messageJSON, err := json.Marshal(message)
	if err != nil {
		return err
	}
	sealedMessage := o.cipher.Seal(nil, nil, messageJSON, nil) //nolint:gosec // NewGCMWithRandomNonce generates the nonce.
	now := o.clock.Now()
	err = tx.Exec("INSERT INTO mail_outbox (recipient, sealed_message, next_attempt_at, expires_at) VALUES ($1, $2, $3, $4)",
		message.Recipient, sealedMessage, now, now.Add(lifetime)).Error
	if err != nil {
		return err
	}
	return database.Notify(tx, notifyChannel, "")
}

// DeleteForRecipient drops the undelivered messages to an address.
func DeleteForRecipient(tx *gorm.DB, recipient string) error {
	return tx.Exec("DELETE FROM mail_outbox WHERE recipient = ?", recipient).Error
}

// DeleteExpired drops the messages whose lifetime has passed.
func (o *Outbox) DeleteExpired(ctx context.Context) error {
	return o.db.WithContext(ctx).Exec("DELETE FROM mail_outbox WHERE expires_at <= ?", o.clock.Now()).Error
}

// Run delivers messages as they are queued, until ctx ends.
func (o *Outbox) Run(ctx context.Context, databaseURL string) {
	database.Poll(ctx, databaseURL, o.log, notifyChannel, pollInterval, o.DeliverDue)
}

// DeliverDue tries each due message once. A failed send is logged and left for a retry.
func (o *Outbox) DeliverDue(ctx context.Context) error {
	db := o.db.WithContext(ctx)
	for {
		now := o.clock.Now()
		var claimed struct {
			ID            int64
			SealedMessage []byte
			AttemptCount  int
		}
		result := db.Raw(`
			UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = $2
			WHERE id = (
				SELECT id FROM mail_outbox WHERE next_attempt_at <= $1 AND expires_at > $1
				ORDER BY attempt_count, id LIMIT 1 FOR UPDATE SKIP LOCKED
			)
			RETURNING id, sealed_message, attempt_count`, now, now.Add(retryDelay)).Scan(&claimed)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := o.sendSealed(ctx, claimed.SealedMessage); err != nil {
			o.log.Warn("mail delivery failed", "message_id", claimed.ID, "attempt", claimed.AttemptCount, "error", err)
			continue
		}
		if err := db.Exec("DELETE FROM mail_outbox WHERE id = ?", claimed.ID).Error; err != nil {
			return err
		}
	}
}

func (o *Outbox) sendSealed(ctx context.Context, sealedMessage []byte) error {
	messageJSON, err := o.cipher.Open(nil, nil, sealedMessage, nil)
	if err != nil {
		return err
	}
	var message Message
	if err := json.Unmarshal(messageJSON, &message); err != nil {
		return err
	}
	return o.sender.Send(ctx, message)
}
