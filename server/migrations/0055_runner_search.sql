-- +goose Up
-- Lets a search for "ines" find "Inês".
CREATE FUNCTION remove_diacritics(name_key text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN regexp_replace(normalize(name_key, NFD), '[\u0300-\u036f]', '', 'g');

CREATE INDEX users_name_search_index ON users (remove_diacritics(display_name_key) COLLATE "C");

-- +goose Down
DROP INDEX users_name_search_index;
DROP FUNCTION remove_diacritics;
