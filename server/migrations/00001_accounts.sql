-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    created_at    timestamptz NOT NULL,
    premium_until timestamptz,
    revision      bigint NOT NULL DEFAULT 0
);

-- The only data that outlives an account. It tells the account's other devices to remove their copies.
CREATE TABLE deleted_users (
    id uuid PRIMARY KEY
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row per address, so that a new code replaces the previous one and keeps the count of failed attempts.
CREATE TABLE sign_in_challenges (
    email          text PRIMARY KEY,
    request_id     uuid UNIQUE,
    language       text,
    mail_pending   boolean NOT NULL DEFAULT false,
    code_hash      text,
    expires_at     timestamptz,
    failure_count  integer NOT NULL DEFAULT 0,
    last_failed_at timestamptz
);

CREATE TABLE rate_limits (
    scope          text NOT NULL,
    subject        text NOT NULL,
    request_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL,
    PRIMARY KEY (subject, scope)
);

-- +goose Down
DROP TABLE rate_limits, sign_in_challenges, sessions, deleted_users, users;
