-- +goose Up
CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    workout_id uuid UNIQUE REFERENCES workouts (id) ON UPDATE CASCADE ON DELETE CASCADE,
    badge_award_id uuid UNIQUE REFERENCES badge_awards (id) ON DELETE CASCADE,
    text text NOT NULL,
    visibility text NOT NULL CHECK (visibility IN ('friends', 'public', 'private')),
    created_at timestamptz NOT NULL,
    CHECK (num_nonnulls(workout_id, badge_award_id) = 1)
);
CREATE INDEX posts_author_index ON posts (user_id, created_at DESC, id DESC) INCLUDE (visibility);

ALTER TABLE alerts ADD CONSTRAINT alerts_post_id_fkey
    FOREIGN KEY (post_id) REFERENCES posts (id) ON DELETE CASCADE;

CREATE TABLE likes (
    post_id uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_user_index ON likes (user_id);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX comments_post_index ON comments (post_id, sequence_number);
CREATE INDEX comments_user_index ON comments (user_id);

CREATE TABLE reports (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    -- The id of the reported user, post or comment. A report outlives a deleted post or comment.
    subject_id uuid NOT NULL,
    subject text NOT NULL CHECK (subject IN ('user', 'post', 'comment')),
    reported_user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    -- The display name or text at the time of the report.
    reported_text text NOT NULL,
    reason text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, subject, subject_id)
);
CREATE INDEX reports_reported_user_index ON reports (reported_user_id);

-- +goose Down
DROP TABLE reports;
DROP TABLE comments;
DROP TABLE likes;
ALTER TABLE alerts DROP CONSTRAINT alerts_post_id_fkey;
DROP TABLE posts;
