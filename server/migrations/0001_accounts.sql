CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    notifications_enabled boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL
);

-- A verified e-mail address in lower case, or a phone number in E.164.
CREATE TABLE identifiers (
    id uuid PRIMARY KEY,
    identifier text NOT NULL CONSTRAINT identifiers_unique UNIQUE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    verified_at timestamptz NOT NULL
);
CREATE INDEX ON identifiers (user_id, verified_at, id);

-- The row outlives its code, because failure_count spans codes.
CREATE TABLE sign_in_codes (
    identifier text PRIMARY KEY,
    code_hmac bytea,
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    failure_count integer NOT NULL DEFAULT 0,
    failure_window_ends_at timestamptz NOT NULL
);

CREATE TABLE send_counters (
    key text PRIMARY KEY,
    send_count integer NOT NULL,
    next_send_at timestamptz NOT NULL,
    window_ends_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE device_tokens (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform text NOT NULL
);
CREATE INDEX ON device_tokens (user_id);
