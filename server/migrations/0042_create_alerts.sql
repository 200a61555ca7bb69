-- +goose Up
CREATE TABLE alerts (
    id                uuid PRIMARY KEY,
    user_id           uuid        NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    actor_id          uuid REFERENCES users (id) ON DELETE CASCADE,
    kind              text        NOT NULL,
    h3_indexes        jsonb       NOT NULL DEFAULT '[]',
    post_id           uuid,
    season_month      text        NOT NULL DEFAULT '',
    rank              integer     NOT NULL DEFAULT 0,
    deduplication_key text,
    is_read           boolean     NOT NULL DEFAULT false,
    created_at        timestamptz NOT NULL,
    -- Database time, so that every instance selects the same rows for delivery.
    queued_at         timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX alerts_user_created_index ON alerts (user_id, created_at DESC, id DESC);
CREATE INDEX alerts_unread_index ON alerts (user_id, queued_at) WHERE NOT is_read;
CREATE INDEX alerts_actor_index ON alerts (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX alerts_post_index ON alerts (post_id) WHERE post_id IS NOT NULL;
CREATE UNIQUE INDEX alerts_deduplication_index ON alerts (user_id, deduplication_key)
    WHERE deduplication_key IS NOT NULL;

-- +goose Down
DROP TABLE alerts;
