ALTER TABLE `cards` ADD `level` text;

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
  words.created_at,
  words.level
FROM words
JOIN collections ON collections.id = words.collection_id
LEFT JOIN enrollments ON enrollments.collection_id = words.collection_id
LEFT JOIN review_states ON review_states.word_id = words.id
WHERE words.deleted_at IS NULL AND collections.deleted_at IS NULL;

UPDATE cards SET level = (SELECT level FROM words WHERE id = cards.word_id) WHERE source = 'builtin';
