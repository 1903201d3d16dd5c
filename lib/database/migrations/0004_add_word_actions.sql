ALTER TABLE `review_states` ADD `is_paused` integer DEFAULT false NOT NULL;

-- A paused word is not active.
DROP VIEW computed_cards;

CREATE VIEW computed_cards AS
SELECT
  words.id AS word_id,
  words.collection_id,
  collections.lang,
  NOT coalesce(review_states.is_paused, false) AND (
    words.source != 'builtin'
    OR coalesce(enrollments.is_enrolled, false)
    OR EXISTS (
      SELECT 1 FROM review_logs
      WHERE word_id = words.id AND mechanic = 'call' AND at > coalesce(enrollments.updated_at, 0)
    )
  ) AS is_active,
  words.source,
  coalesce(review_states.stage, 'new') AS stage,
  CASE WHEN review_states.stage != 'new' THEN review_states.due_at END AS due_at,
  words.created_at
FROM words
JOIN collections ON collections.id = words.collection_id
LEFT JOIN enrollments ON enrollments.collection_id = words.collection_id
LEFT JOIN review_states ON review_states.word_id = words.id
WHERE words.deleted_at IS NULL AND collections.deleted_at IS NULL;

DROP TRIGGER review_state_updated;

CREATE TRIGGER review_state_updated AFTER UPDATE ON review_states
WHEN new.stage != old.stage OR new.due_at != old.due_at OR new.is_paused != old.is_paused BEGIN
  DELETE FROM cards WHERE word_id = new.word_id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE word_id = new.word_id;
END;

-- daily_totals does not count the actions on a word. The mechanic of a log never changes.
DROP TRIGGER review_log_inserted;

CREATE TRIGGER review_log_inserted AFTER INSERT ON review_logs
WHEN new.mechanic NOT IN ('known', 'pause', 'resume', 'reset') BEGIN
  INSERT INTO daily_totals VALUES (new.local_date, new.deleted_at IS NULL)
  ON CONFLICT DO UPDATE SET review_count = review_count + excluded.review_count;
END;

DROP TRIGGER review_log_updated;

CREATE TRIGGER review_log_updated AFTER UPDATE ON review_logs
WHEN new.mechanic NOT IN ('known', 'pause', 'resume', 'reset') BEGIN
  UPDATE daily_totals SET review_count = review_count - (old.deleted_at IS NULL) WHERE local_date = old.local_date;
  INSERT INTO daily_totals VALUES (new.local_date, new.deleted_at IS NULL)
  ON CONFLICT DO UPDATE SET review_count = review_count + excluded.review_count;
END;
