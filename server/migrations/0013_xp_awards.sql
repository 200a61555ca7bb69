-- +goose Up
CREATE TABLE xp_awards (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    source text NOT NULL,
    source_id text NOT NULL,
    amount integer NOT NULL CHECK (amount > 0),
    awarded_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, source, source_id)
);
CREATE INDEX xp_awards_history_index ON xp_awards (user_id, awarded_at) INCLUDE (amount);

-- +goose Down
DROP TABLE xp_awards;
