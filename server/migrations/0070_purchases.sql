-- +goose Up
CREATE TABLE purchases (
    -- The store's original transaction id, which renewals keep.
    transaction_id text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    plan text NOT NULL CHECK (plan IN ('monthly', 'annual', 'lifetime')),
    expires_at timestamptz CHECK ((expires_at IS NULL) = (plan = 'lifetime')),
    verified_at timestamptz NOT NULL
);
CREATE INDEX purchases_user_id_index ON purchases (user_id);

-- +goose Down
DROP TABLE purchases;
