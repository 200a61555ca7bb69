-- +goose Up
-- Editors write these rows directly (docs/content.md), so the constraints are their validation.
CREATE TABLE exercises (
    id             text PRIMARY KEY CHECK (id ~ '^[a-z0-9-]{1,80}$'),
    name           text    NOT NULL CHECK (length(btrim(name)) BETWEEN 1 AND 60),
    pattern        text    NOT NULL CHECK (pattern IN (
        'squat', 'lunge', 'hinge', 'hamstring', 'calf', 'hipAbduction', 'trunk', 'push', 'pull',
        'balance', 'jump', 'dynamic', 'static')),
    chain_step     integer NOT NULL CHECK (chain_step BETWEEN 1 AND 100),
    excluded_areas jsonb   NOT NULL CHECK (
        jsonb_typeof(excluded_areas) = 'array'
        AND excluded_areas <@ '["knee", "calf", "foot", "hip", "back", "shin", "shoulder"]'),
    equipment      jsonb   NOT NULL DEFAULT '[]' CHECK (
        jsonb_typeof(equipment) = 'array' AND equipment <@ '["band", "weight"]'),
    set_count      integer NOT NULL CHECK (set_count BETWEEN 1 AND 10),
    rep_count      integer CHECK (rep_count BETWEEN 1 AND 100),
    duration_sec   integer CHECK (duration_sec BETWEEN 5 AND 600),
    is_per_side    boolean NOT NULL DEFAULT false,
    purpose        text    NOT NULL,
    cues           jsonb   NOT NULL CHECK (
        jsonb_typeof(cues) = 'array' AND cues <> '[]'
        AND NOT jsonb_path_exists(cues, 'strict $[*] ? (@.type() != "string")', '{}', true)),
    common_mistake text    NOT NULL,
    figure         jsonb,
    CONSTRAINT exercises_rep_count_or_duration CHECK (num_nonnulls(rep_count, duration_sec) = 1),
    UNIQUE (pattern, chain_step) DEFERRABLE
);

-- +goose Down
DROP TABLE exercises;
