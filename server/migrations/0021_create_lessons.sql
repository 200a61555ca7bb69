-- +goose Up
-- Editors write these rows directly (docs/content.md), so the constraints are their validation.
CREATE TABLE lessons (
    id                  text PRIMARY KEY CHECK (id ~ '^[a-z0-9-]{1,80}$'),
    topic               text    NOT NULL CHECK (topic ~ '^[a-z0-9-]{1,40}$'),
    position            integer NOT NULL DEFAULT 1000,
    title               text    NOT NULL CHECK (length(btrim(title)) BETWEEN 1 AND 80),
    summary             text    NOT NULL DEFAULT '' CHECK (length(summary) <= 200),
    body                text    NOT NULL CHECK (length(btrim(body)) BETWEEN 1 AND 20000),
    drill               text    CHECK (length(drill) <= 4000),
    diagram_svg         text    CHECK (length(diagram_svg) <= 20000),
    diagram_description text,
    video_url           text,
    xp                  integer NOT NULL DEFAULT 20 CHECK (xp BETWEEN 0 AND 500),
    is_published        boolean NOT NULL DEFAULT true,
    -- About 1,000 characters a minute, rounded up.
    reading_minutes     integer GENERATED ALWAYS AS (
        (length(body) + coalesce(length(drill), 0) + 999) / 1000) STORED
);

CREATE TABLE lesson_completions (
    user_id      uuid        NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    lesson_id    text        NOT NULL REFERENCES lessons (id) ON DELETE CASCADE ON UPDATE CASCADE,
    completed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, lesson_id)
);

CREATE INDEX lesson_completions_lesson_index ON lesson_completions (lesson_id);

-- +goose Down
DROP TABLE lesson_completions;
DROP TABLE lessons;
