-- Finalised trips and change log entries are immutable, whichever client or statement tries to change them.
-- The only exception is the cascade from a deleted user.

-- +goose Up
-- +goose StatementBegin
CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM users WHERE id = OLD.user_id) THEN
        RETURN OLD;
    END IF;
    RAISE restrict_violation USING MESSAGE = format('%s on %s rejected: the record is immutable', TG_OP, TG_TABLE_NAME);
END;
$$;
-- +goose StatementEnd

CREATE TRIGGER protect_finalised BEFORE UPDATE OR DELETE ON trips
    FOR EACH ROW WHEN (OLD.status = 'finalised') EXECUTE FUNCTION reject_change();
CREATE TRIGGER protect_entries BEFORE UPDATE OR DELETE ON change_log_entries
    FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER protect_table BEFORE TRUNCATE ON trips EXECUTE FUNCTION reject_change();
CREATE TRIGGER protect_table BEFORE TRUNCATE ON change_log_entries EXECUTE FUNCTION reject_change();

-- +goose Down
DROP FUNCTION reject_change CASCADE;
