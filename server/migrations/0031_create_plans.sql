-- +goose Up
CREATE TABLE plans (
    id               uuid PRIMARY KEY,
    user_id          uuid    NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    goal             text    NOT NULL,
    level            integer NOT NULL CHECK (level BETWEEN 1 AND 3),
    month_index      integer NOT NULL CHECK (month_index >= 1),
    -- Anniversaries count from anchor_date, so that clamping to a short month does not drift.
    anchor_date      date    NOT NULL,
    start_date       date    NOT NULL,
    end_date         date    NOT NULL,
    -- The date on which the sessions were last generated.
    generated_on     date    NOT NULL,
    based_on_test_id uuid    REFERENCES fitness_tests (id) ON DELETE SET NULL,
    status           text    NOT NULL CHECK (status IN ('active', 'completed', 'superseded')),
    weekly_run_sec   integer NOT NULL,
    -- The version of the JSON columns of the plan and its sessions.
    format_version   integer NOT NULL DEFAULT 1,
    reasons          jsonb   NOT NULL,
    -- The completion and the next volume, fixed when the month ends.
    outcome          jsonb,
    is_review_seen   boolean NOT NULL DEFAULT false,
    UNIQUE (user_id, start_date)
);

CREATE UNIQUE INDEX plans_one_active_index ON plans (user_id) WHERE status = 'active';
CREATE INDEX plans_due_index ON plans (end_date) WHERE status = 'active';
CREATE INDEX plans_test_index ON plans (based_on_test_id);

CREATE TABLE sessions (
    id               uuid PRIMARY KEY,
    plan_id          uuid    NOT NULL REFERENCES plans (id) ON DELETE CASCADE,
    user_id          uuid    NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    -- The planner's date. scheduled_date differs after a move.
    original_date    date    NOT NULL,
    scheduled_date   date    NOT NULL,
    type             text    NOT NULL,
    format           text    NOT NULL,
    phase            text    NOT NULL,
    is_recovery_week boolean NOT NULL,
    is_optional      boolean NOT NULL,
    run_walk_stage   integer NOT NULL,
    blocks           jsonb   NOT NULL,
    lesson_topic     text    NOT NULL,
    reasons          jsonb   NOT NULL,
    status           text    NOT NULL CHECK (status IN ('planned', 'done', 'skipped')),
    -- The MAS that the paces derive from; 0 without a test. A retest leaves past sessions as they were.
    mas_kmh          double precision NOT NULL
);

CREATE INDEX sessions_user_date_index ON sessions (user_id, scheduled_date);
CREATE INDEX sessions_plan_index ON sessions (plan_id);

-- +goose Down
DROP TABLE sessions;
DROP TABLE plans;
