-- Built-in collections and words are embedded in the server and have no rows. Columns that can refer to them
-- therefore have no foreign key.

CREATE TABLE collections (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lang          text NOT NULL,
    title         text NOT NULL,
    theme         text NOT NULL,
    updated_at    timestamptz NOT NULL,
    deleted_at    timestamptz,
    change_number bigint NOT NULL
);
CREATE INDEX ON collections (user_id, change_number);

CREATE TABLE words (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
    term          text NOT NULL,
    translation   text NOT NULL,
    example       text,
    definition    text,
    source        text NOT NULL,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL,
    deleted_at    timestamptz,
    change_number bigint NOT NULL
);
CREATE INDEX ON words (user_id, change_number);
CREATE INDEX ON words (collection_id);

CREATE TABLE enrollments (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    collection_id uuid NOT NULL,
    is_enrolled   boolean NOT NULL,
    updated_at    timestamptz NOT NULL,
    change_number bigint NOT NULL,
    PRIMARY KEY (user_id, collection_id)
);

CREATE TABLE review_states (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    word_id       uuid NOT NULL,
    stage         text NOT NULL,
    ease          double precision NOT NULL,
    interval_days double precision NOT NULL,
    due_at        timestamptz NOT NULL,
    reps          integer NOT NULL,
    lapses        integer NOT NULL,
    updated_at    timestamptz NOT NULL,
    change_number bigint NOT NULL,
    PRIMARY KEY (user_id, word_id)
);
CREATE INDEX ON review_states (user_id, change_number);

CREATE TABLE review_logs (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    word_id       uuid NOT NULL,
    grade         smallint NOT NULL,
    mechanic      text NOT NULL,
    at            timestamptz NOT NULL,
    local_date    date NOT NULL,
    deleted_at    timestamptz,
    change_number bigint NOT NULL
);
CREATE INDEX ON review_logs (user_id, change_number);

-- Each future updatedAt that the server clamped, so that a replay of the write is recognized.
CREATE TABLE clamped_writes (
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    row_table            text NOT NULL,
    row_id               uuid NOT NULL,
    submitted_updated_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, row_table, row_id, submitted_updated_at)
);

CREATE TABLE daily_stats (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date         date NOT NULL,
    reviews      integer NOT NULL,
    new_learned  integer NOT NULL,
    call_minutes integer NOT NULL,
    PRIMARY KEY (user_id, date)
);
