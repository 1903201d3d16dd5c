CREATE TABLE calls (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    scenario           text NOT NULL,
    custom_scenario    text,
    lang               text NOT NULL,
    level              text NOT NULL,
    input_mode         text NOT NULL,
    length_minutes     integer NOT NULL,
    is_trial           boolean NOT NULL DEFAULT false,
    suggested_word_ids jsonb NOT NULL DEFAULT '[]',
    -- The tutor's candidates until the call is finished, then those that the learner does not have.
    new_words          jsonb NOT NULL DEFAULT '[]',
    status             text NOT NULL,
    end_reason         text,
    local_date         date NOT NULL,
    started_at         timestamptz NOT NULL,
    -- The last time at which an instance confirmed that it serves the call.
    heartbeat_at       timestamptz NOT NULL DEFAULT now(),
    -- ended_at and change_number are null until the call is finished.
    ended_at           timestamptz,
    duration_sec       integer NOT NULL DEFAULT 0,
    change_number      bigint
);
CREATE INDEX ON calls (user_id, change_number);
CREATE UNIQUE INDEX calls_one_unfinished_per_user ON calls (user_id) WHERE ended_at IS NULL;

CREATE TABLE call_turns (
    id              uuid PRIMARY KEY,
    call_id         uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    speaker         text NOT NULL,
    text            text NOT NULL,
    translation     text,
    -- A Correction of api/openapi.yaml.
    correction      jsonb,
    at              timestamptz NOT NULL
);
CREATE INDEX ON call_turns (call_id, sequence_number);

CREATE TABLE call_used_words (
    call_id       uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    word_id       uuid NOT NULL,
    review_log_id uuid NOT NULL,
    used_at       timestamptz NOT NULL,
    matched_text  text NOT NULL,
    PRIMARY KEY (call_id, word_id)
);
