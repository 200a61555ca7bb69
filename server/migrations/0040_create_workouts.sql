-- +goose Up
-- The length that a shared route omits at each end. It is fixed for each user, so that several
-- posts cannot be averaged to locate a home.
ALTER TABLE users ADD COLUMN route_trim_m integer NOT NULL DEFAULT 200 + floor(random() * 201);

CREATE TABLE workouts (
    id                    uuid PRIMARY KEY,
    user_id               uuid        NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    session_id            uuid,
    type                  text        NOT NULL,
    source                text        NOT NULL CHECK (source IN ('gps', 'treadmill', 'watch', 'none')),
    status                text        NOT NULL CHECK (status IN ('finished', 'invalid')),
    started_at            timestamptz NOT NULL,
    ended_at              timestamptz NOT NULL CHECK (ended_at >= started_at),
    local_date            date        NOT NULL,
    duration_sec          integer     NOT NULL,
    run_duration_sec      integer     NOT NULL DEFAULT 0,
    distance_m            integer     NOT NULL DEFAULT 0,
    strength_set_count    integer     NOT NULL DEFAULT 0,
    avg_hr                integer,
    max_hr                integer,
    steps                 integer,
    calories              integer,
    is_calories_estimated boolean     NOT NULL DEFAULT false,
    is_session_completed  boolean     NOT NULL DEFAULT false,
    xp_earned             integer     NOT NULL DEFAULT 0,
    points_earned         integer     NOT NULL DEFAULT 0,
    no_capture_reason     text        NOT NULL DEFAULT '',
    captured_count        integer     NOT NULL DEFAULT 0,
    retaken_count         integer     NOT NULL DEFAULT 0,
    refreshed_count       integer     NOT NULL DEFAULT 0,
    saved_count           integer     NOT NULL DEFAULT 0,
    superseded_count      integer     NOT NULL DEFAULT 0,
    -- Seconds in each pace zone, by the MAS at upload; all 0 without a test.
    recovery_zone_sec     integer     NOT NULL DEFAULT 0,
    easy_zone_sec         integer     NOT NULL DEFAULT 0,
    tempo_zone_sec        integer     NOT NULL DEFAULT 0,
    threshold_zone_sec    integer     NOT NULL DEFAULT 0,
    intervals_zone_sec    integer     NOT NULL DEFAULT 0,
    -- Minutes weighted from 1 (recovery) to 5 (intervals).
    training_load         integer     NOT NULL DEFAULT 0,
    best_1k_sec           integer,
    best_5k_sec           integer,
    best_10k_sec          integer,
    best_21k_sec          integer,
    best_42k_sec          integer,
    route                 text        NOT NULL DEFAULT '',
    -- The route without its ends, and the H3 indexes (JSON strings) that others may see.
    shared_route          text        NOT NULL DEFAULT '',
    shared_cells          jsonb       NOT NULL DEFAULT '[]',
    -- [{h3Index, outcome}] in the order of the route.
    cells                 jsonb       NOT NULL DEFAULT '[]',
    -- Splits, blocks and sets, with a format version.
    breakdown             jsonb       NOT NULL DEFAULT '{"version": 1}',
    effort                text        NOT NULL DEFAULT '',
    pain_area             text        NOT NULL DEFAULT '',
    is_pain_sharp         boolean     NOT NULL DEFAULT false,
    has_warning_symptoms  boolean     NOT NULL DEFAULT false
);

CREATE INDEX workouts_user_started_index ON workouts (user_id, started_at DESC, id DESC);
CREATE INDEX workouts_user_date_index ON workouts (user_id, local_date);
CREATE INDEX workouts_session_index ON workouts (session_id) WHERE session_id IS NOT NULL;

-- Raw fixes as parallel arrays. Coordinates are in millionths of a degree.
CREATE TABLE workout_tracks (
    workout_id             uuid PRIMARY KEY REFERENCES workouts (id) ON DELETE CASCADE,
    user_id                uuid      NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    offset_ms              integer[] COMPRESSION lz4 NOT NULL,
    latitude_microdegrees  integer[] COMPRESSION lz4 NOT NULL,
    longitude_microdegrees integer[] COMPRESSION lz4 NOT NULL,
    accuracy_dm            integer[] COMPRESSION lz4 NOT NULL,
    pause_start_offset_ms  integer[] NOT NULL,
    pause_end_offset_ms    integer[] NOT NULL
);

CREATE INDEX workout_tracks_user_index ON workout_tracks (user_id);

-- +goose Down
DROP TABLE workout_tracks;
DROP TABLE workouts;
ALTER TABLE users DROP COLUMN route_trim_m;
