-- +goose Up
-- Steps and calories are daily totals, stored at midnight UTC of their local date.
CREATE TABLE health_samples (
    user_id    uuid        NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    type       text        NOT NULL CHECK (type IN ('hr', 'steps', 'calories')),
    sampled_at timestamptz NOT NULL,
    value      integer     NOT NULL CHECK (value >= 0),
    source     text        NOT NULL,
    PRIMARY KEY (user_id, type, sampled_at)
);

-- +goose Down
DROP TABLE health_samples;
