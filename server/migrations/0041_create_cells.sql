-- +goose Up
-- A cell is neutral when it has no row or last_active_at is 14 or more days ago.
CREATE TABLE cells (
    h3_index        bigint PRIMARY KEY,
    owner_id        uuid        NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    region_id       text        NOT NULL,
    captured_at     timestamptz NOT NULL,
    last_active_at  timestamptz NOT NULL,
    last_workout_id uuid        NOT NULL
);

CREATE INDEX cells_owner_index ON cells (owner_id, last_active_at);
CREATE INDEX cells_last_active_index ON cells (last_active_at);

CREATE TABLE invasions (
    id                bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    h3_index          bigint      NOT NULL,
    previous_owner_id uuid        NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    new_owner_id      uuid        REFERENCES users (id) ON DELETE SET NULL,
    invaded_at        timestamptz NOT NULL
);

CREATE INDEX invasions_previous_owner_index ON invasions (previous_owner_id, invaded_at);
CREATE INDEX invasions_new_owner_index ON invasions (new_owner_id);

CREATE TABLE faded_cells (
    user_id  uuid        NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    faded_at timestamptz NOT NULL,
    h3_index bigint      NOT NULL,
    PRIMARY KEY (user_id, faded_at, h3_index)
);

-- +goose Down
DROP TABLE faded_cells;
DROP TABLE invasions;
DROP TABLE cells;
