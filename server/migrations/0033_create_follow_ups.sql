-- +goose Up
-- Both dates are paused days. end_date is NULL while the pause is open.
CREATE TABLE plan_pauses (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    start_date date NOT NULL,
    end_date   date CHECK (end_date >= start_date),
    reason     text NOT NULL CHECK (reason IN ('illness', 'injury', 'travel', 'other', 'symptoms')),
    PRIMARY KEY (user_id, start_date)
);

CREATE TABLE check_ins (
    user_id              uuid    NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    local_date           date    NOT NULL,
    energy               text    NOT NULL,
    pain_area            text    NOT NULL,
    is_pain_sharp        boolean NOT NULL,
    has_warning_symptoms boolean NOT NULL,
    PRIMARY KEY (user_id, local_date)
);

CREATE TABLE weight_entries (
    user_id    uuid             NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    local_date date             NOT NULL,
    weight_kg  double precision NOT NULL CHECK (weight_kg BETWEEN 30 AND 250),
    PRIMARY KEY (user_id, local_date)
);

-- +goose Down
DROP TABLE weight_entries;
DROP TABLE check_ins;
DROP TABLE plan_pauses;
