-- +goose Up
CREATE TABLE regions (
    id text PRIMARY KEY,
    name text NOT NULL,
    country_code text NOT NULL,
    country_name text NOT NULL,
    time_zone text NOT NULL,
    latitude double precision NOT NULL,
    longitude double precision NOT NULL,
    population bigint NOT NULL,
    -- Lower-case names of the region, its country and its cities, without diacritics.
    search_text text NOT NULL
);

-- +goose Down
DROP TABLE regions;
