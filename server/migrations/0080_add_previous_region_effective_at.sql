-- +goose Up
-- When previous_region_id took effect, if it followed a change of region itself.
ALTER TABLE users ADD COLUMN previous_region_effective_at timestamptz;

-- +goose Down
ALTER TABLE users DROP COLUMN previous_region_effective_at;
