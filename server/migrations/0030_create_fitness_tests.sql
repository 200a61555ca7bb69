-- +goose Up
CREATE TABLE fitness_tests (
    id                   uuid PRIMARY KEY,
    user_id              uuid             NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    type                 text             NOT NULL CHECK (type IN ('5min', '6min')),
    -- 'running' until the runner saves or discards the result.
    status               text             NOT NULL CHECK (status IN ('running', 'completed', 'discarded')),
    invalid_reason       text             NOT NULL DEFAULT '',
    distance_m           integer          NOT NULL,
    mas_kmh              double precision NOT NULL,
    vo2max               double precision NOT NULL,
    avg_hr               integer,
    accurate_fix_percent integer          NOT NULL DEFAULT 100,
    taken_at             timestamptz      NOT NULL,
    local_date           date             NOT NULL
);

CREATE INDEX fitness_tests_user_index ON fitness_tests (user_id, taken_at DESC);

-- +goose Down
DROP TABLE fitness_tests;
