-- +goose Up
-- A pending sign-up or password reset. A sign-up becomes a users row only once it is verified.
CREATE TABLE email_codes (
    id uuid PRIMARY KEY,
    purpose text NOT NULL CHECK (purpose IN ('sign_up', 'password_reset')),
    email text NOT NULL,
    -- The password of the sign-up; empty for a reset.
    password_hash text NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    sent_at timestamptz NOT NULL
);
CREATE INDEX email_codes_email_index ON email_codes (email, sent_at DESC);

CREATE TABLE mail_outbox (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recipient text NOT NULL,
    -- The subject and body, encrypted because they hold a code.
    sealed_message bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE mail_outbox;
DROP TABLE email_codes;
