CREATE TABLE users (
    id                     uuid PRIMARY KEY,
    email                  text NOT NULL UNIQUE,
    password_hash          bytea NOT NULL,
    -- A session token is valid only while it carries this version.
    token_version          integer NOT NULL DEFAULT 0,
    target_lang            text NOT NULL,
    native_lang            text NOT NULL,
    interface_lang         text NOT NULL,
    level                  text NOT NULL,
    reminder_time          text,
    widget_collection_id   uuid,
    appearance             text NOT NULL,
    is_onboarded           boolean NOT NULL DEFAULT false,
    -- The first built-in collection that the user enrolled in.
    free_collection_id     uuid,
    trial_reminder_sent_at timestamptz,
    -- The highest change_number assigned to any of the user's rows.
    change_counter         bigint NOT NULL DEFAULT 0,
    -- The value of change_counter when daily_stats was last computed.
    stats_change_counter   bigint NOT NULL DEFAULT 0,
    created_at             timestamptz NOT NULL
);

CREATE TABLE password_resets (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
