ALTER TABLE calls
    -- A Mission of api/openapi.yaml, as it was when the call was created.
    ADD COLUMN mission            jsonb,
    ADD COLUMN completed_goal_ids jsonb NOT NULL DEFAULT '[]',
    -- SuggestedWords of api/openapi.yaml.
    ADD COLUMN suggested_words    jsonb NOT NULL DEFAULT '[]',
    ADD COLUMN hint_count         integer NOT NULL DEFAULT 0;

-- Built-in words are not in the database. They cannot be edited, so the app finds them by ID.
UPDATE calls SET suggested_words = (
    SELECT coalesce(jsonb_agg(
        jsonb_build_object('id', words.id, 'term', words.term, 'translation', words.translation) ORDER BY position
    ), '[]')
    FROM jsonb_array_elements_text(calls.suggested_word_ids) WITH ORDINALITY AS suggested (id, position)
    JOIN words ON words.id = suggested.id::uuid AND words.user_id = calls.user_id
);

-- Corrections of api/openapi.yaml, the most important first.
ALTER TABLE call_turns RENAME COLUMN correction TO corrections;
UPDATE call_turns SET corrections = CASE WHEN jsonb_typeof(corrections) = 'object' THEN jsonb_build_array(corrections) END
WHERE corrections IS NOT NULL;

CREATE TABLE user_facts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind    text NOT NULL,
    -- A LocalizedText of api/openapi.yaml.
    value   jsonb NOT NULL,
    PRIMARY KEY (user_id, kind)
);
