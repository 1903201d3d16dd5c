-- The sessions that were signed out, until their tokens have expired.
CREATE TABLE revoked_sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revoked_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON revoked_sessions (user_id);

-- Distinguishes a deleted user from one that is missing from a restored backup.
CREATE TABLE deleted_users (
    id uuid PRIMARY KEY
);

ALTER TABLE password_resets
    ADD COLUMN reset_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
    DROP CONSTRAINT password_resets_pkey,
    ADD PRIMARY KEY (user_id, reset_id);
