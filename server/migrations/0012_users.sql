-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,

    display_name text,
    -- display_name after usertext.FoldCase; "C" collation lets the index serve prefix searches.
    display_name_key text COLLATE "C" UNIQUE,
    birth_date date,
    sex text CHECK (sex IN ('female', 'male', 'other')),
    height_cm integer CHECK (height_cm BETWEEN 120 AND 230),
    weight_kg double precision CHECK (weight_kg BETWEEN 30 AND 250),
    photo_id uuid UNIQUE,
    show_name boolean,

    region_id text REFERENCES regions (id),
    -- After a change of region, seasons use previous_region_id until region_effective_at.
    previous_region_id text REFERENCES regions (id),
    region_effective_at timestamptz,
    time_zone text NOT NULL,

    goal text CHECK (goal IN ('health', 'fitness', 'performance')),
    target_distance text CHECK (target_distance IN ('5k', '10k', '21k', '42k')),
    target_time_sec integer,
    race_date date,
    training_preferences jsonb,
    anamnesis jsonb,
    units text NOT NULL CHECK (units IN ('metric', 'imperial')),
    settings jsonb NOT NULL,

    xp integer NOT NULL,
    premium text NOT NULL CHECK (premium IN ('none', 'monthly', 'annual', 'lifetime')),
    premium_expires_at timestamptz,
    onboarded_at timestamptz,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 85);

CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    refresh_token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX auth_sessions_user_id_index ON auth_sessions (user_id);

-- +goose Down
DROP TABLE auth_sessions;
DROP TABLE users;
