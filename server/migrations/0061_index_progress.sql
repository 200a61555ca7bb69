-- +goose Up
-- Each personal record is one index lookup, however many workouts the user has.
CREATE INDEX workouts_best_1k_index ON workouts (user_id, best_1k_sec, started_at)
    WHERE best_1k_sec IS NOT NULL AND status = 'finished';
CREATE INDEX workouts_best_5k_index ON workouts (user_id, best_5k_sec, started_at)
    WHERE best_5k_sec IS NOT NULL AND status = 'finished';
CREATE INDEX workouts_best_10k_index ON workouts (user_id, best_10k_sec, started_at)
    WHERE best_10k_sec IS NOT NULL AND status = 'finished';
CREATE INDEX workouts_best_21k_index ON workouts (user_id, best_21k_sec, started_at)
    WHERE best_21k_sec IS NOT NULL AND status = 'finished';
CREATE INDEX workouts_best_42k_index ON workouts (user_id, best_42k_sec, started_at)
    WHERE best_42k_sec IS NOT NULL AND status = 'finished';

CREATE INDEX fitness_tests_saved_index ON fitness_tests (user_id, local_date, taken_at)
    WHERE status = 'completed';

-- +goose Down
DROP INDEX fitness_tests_saved_index;
DROP INDEX workouts_best_1k_index, workouts_best_5k_index, workouts_best_10k_index,
    workouts_best_21k_index, workouts_best_42k_index;
