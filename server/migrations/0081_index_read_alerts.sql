-- +goose Up
CREATE INDEX alerts_read_index ON alerts (created_at) WHERE is_read;

-- +goose Down
DROP INDEX alerts_read_index;
