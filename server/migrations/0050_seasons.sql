-- +goose Up
CREATE TABLE seasons (
    id uuid PRIMARY KEY,
    region_id text NOT NULL REFERENCES regions (id),
    -- YYYY-MM in the region's time zone.
    month text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    frozen_at timestamptz,
    awarded_at timestamptz,
    UNIQUE (region_id, month)
);
CREATE INDEX seasons_unawarded_index ON seasons (ends_at) WHERE awarded_at IS NULL;

CREATE TABLE ranking_entries (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    month text NOT NULL,
    season_id uuid NOT NULL REFERENCES seasons (id),
    points integer NOT NULL CHECK (points > 0),
    cell_count integer NOT NULL,
    -- End of the workout that reached the current points. The earlier entry wins a tie.
    reached_at timestamptz NOT NULL,
    -- The last tie-breaker. Cursors carry it instead of the id of a possibly anonymous user.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    -- Set when the season is frozen.
    rank integer,
    PRIMARY KEY (user_id, month)
);
CREATE INDEX ranking_entries_order_index
    ON ranking_entries (season_id, points DESC, reached_at, sequence_number);

-- +goose Down
DROP TABLE ranking_entries;
DROP TABLE seasons;
