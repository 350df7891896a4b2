-- Lets the most frequent write, a new trip, be one INSERT instead of a transaction of five round trips.
-- A trip that is inserted without a revision gets the user's next one, under the same lock as every other write.
-- If the user is deleted or the ID is already known, nothing is inserted.

-- +goose Up
-- +goose StatementBegin
CREATE FUNCTION assign_new_trip_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM users WHERE id = NEW.user_id FOR NO KEY UPDATE;
    -- This statement takes a new snapshot, so it sees what the previous holder of the lock has written.
    IF NOT FOUND OR EXISTS (SELECT FROM known_trips WHERE user_id = NEW.user_id AND id = NEW.id) THEN
        RETURN NULL;
    END IF;
    UPDATE users SET revision = revision + 1 WHERE id = NEW.user_id RETURNING revision INTO NEW.revision;
    RETURN NEW;
END;
$$;
-- +goose StatementEnd

CREATE TRIGGER assign_revision BEFORE INSERT ON trips
    FOR EACH ROW WHEN (NEW.revision IS NULL) EXECUTE FUNCTION assign_new_trip_revision();

-- +goose Down
DROP FUNCTION assign_new_trip_revision CASCADE;
