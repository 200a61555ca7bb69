-- +goose Up
CREATE TABLE photos (
    user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    jpeg bytea NOT NULL
);

-- +goose Down
DROP TABLE photos;
