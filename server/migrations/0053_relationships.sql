-- +goose Up
CREATE TABLE friendships (
    requester_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    addressee_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('pending', 'accepted')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (requester_id, addressee_id),
    CHECK (requester_id <> addressee_id)
);
CREATE INDEX friendships_addressee_index ON friendships (addressee_id, requester_id);
CREATE UNIQUE INDEX friendships_pair_index
    ON friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));

CREATE TABLE blocks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    -- Blocking the author of an anonymous comment must not reveal them.
    is_anonymous boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, blocked_id),
    CHECK (user_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, user_id);

-- +goose Down
DROP TABLE blocks;
DROP TABLE friendships;
