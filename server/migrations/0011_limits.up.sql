-- What each user stores toward a quota. A resource is a synced table, counted in rows, or audio_bytes.
CREATE TABLE quota_usage (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    resource text NOT NULL,
    amount   bigint NOT NULL,
    PRIMARY KEY (user_id, resource)
);

INSERT INTO quota_usage
SELECT user_id, 'collections', count(*) FROM collections GROUP BY user_id
UNION ALL SELECT user_id, 'words', count(*) FROM words GROUP BY user_id
UNION ALL SELECT user_id, 'enrollments', count(*) FROM enrollments GROUP BY user_id
UNION ALL SELECT user_id, 'review_states', count(*) FROM review_states GROUP BY user_id
UNION ALL SELECT user_id, 'review_logs', count(*) FROM review_logs GROUP BY user_id
UNION ALL SELECT user_id, 'clamped_writes', count(*) FROM clamped_writes GROUP BY user_id;

-- The running streams of speaking exercises on all instances. expires_at releases those of an instance that was killed.
CREATE UNLOGGED TABLE speaking_streams (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
