DROP TABLE user_facts;

UPDATE call_turns SET corrections = corrections -> 0 WHERE corrections IS NOT NULL;
ALTER TABLE call_turns RENAME COLUMN corrections TO correction;

ALTER TABLE calls DROP COLUMN mission, DROP COLUMN completed_goal_ids, DROP COLUMN suggested_words, DROP COLUMN hint_count;
