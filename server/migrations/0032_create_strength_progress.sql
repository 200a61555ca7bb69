-- +goose Up
CREATE TABLE chain_positions (
    user_id           uuid    NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    pattern           text    NOT NULL,
    step              integer NOT NULL,
    top_session_count integer NOT NULL,
    PRIMARY KEY (user_id, pattern)
);

-- The latest result of each exercise.
CREATE TABLE exercise_results (
    user_id     uuid  NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    exercise_id text  NOT NULL,
    -- The repetitions or seconds of each finished set.
    set_amounts jsonb NOT NULL,
    PRIMARY KEY (user_id, exercise_id)
);

-- +goose Down
DROP TABLE exercise_results;
DROP TABLE chain_positions;
