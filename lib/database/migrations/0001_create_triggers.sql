-- computed_cards defines the rows of cards. The triggers copy the affected rows after each write.
CREATE VIEW computed_cards AS
SELECT
  words.id AS word_id,
  words.collection_id,
  collections.lang,
  words.source != 'builtin'
    OR EXISTS (SELECT 1 FROM enrollments WHERE collection_id = words.collection_id AND is_enrolled)
    OR EXISTS (SELECT 1 FROM review_logs WHERE word_id = words.id AND mechanic = 'call') AS is_active,
  words.source,
  coalesce(review_states.stage, 'new') AS stage,
  CASE WHEN review_states.stage != 'new' THEN review_states.due_at END AS due_at,
  words.created_at
FROM words
JOIN collections ON collections.id = words.collection_id
LEFT JOIN review_states ON review_states.word_id = words.id
WHERE words.deleted_at IS NULL AND collections.deleted_at IS NULL;

CREATE TRIGGER word_inserted AFTER INSERT ON words BEGIN
  DELETE FROM cards WHERE word_id = new.id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE word_id = new.id;
END;

CREATE TRIGGER word_updated AFTER UPDATE ON words BEGIN
  DELETE FROM cards WHERE word_id = new.id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE word_id = new.id;
END;

CREATE TRIGGER word_deleted AFTER DELETE ON words BEGIN
  DELETE FROM cards WHERE word_id = old.id;
END;

CREATE TRIGGER collection_inserted AFTER INSERT ON collections BEGIN
  DELETE FROM cards WHERE collection_id = new.id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE collection_id = new.id;
END;

CREATE TRIGGER collection_updated AFTER UPDATE ON collections
WHEN new.lang != old.lang OR new.deleted_at IS NOT old.deleted_at BEGIN
  DELETE FROM cards WHERE collection_id = new.id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE collection_id = new.id;
END;

CREATE TRIGGER enrollment_inserted AFTER INSERT ON enrollments BEGIN
  DELETE FROM cards WHERE collection_id = new.collection_id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE collection_id = new.collection_id;
END;

CREATE TRIGGER enrollment_updated AFTER UPDATE ON enrollments BEGIN
  DELETE FROM cards WHERE collection_id = new.collection_id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE collection_id = new.collection_id;
END;

CREATE TRIGGER review_state_inserted AFTER INSERT ON review_states BEGIN
  DELETE FROM cards WHERE word_id = new.word_id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE word_id = new.word_id;
END;

CREATE TRIGGER review_state_updated AFTER UPDATE ON review_states
WHEN new.stage != old.stage OR new.due_at != old.due_at BEGIN
  DELETE FROM cards WHERE word_id = new.word_id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE word_id = new.word_id;
END;

CREATE TRIGGER call_review_inserted AFTER INSERT ON review_logs WHEN new.mechanic = 'call' BEGIN
  DELETE FROM cards WHERE word_id = new.word_id;
  INSERT INTO cards SELECT * FROM computed_cards WHERE word_id = new.word_id;
END;

-- daily_totals counts the review logs that are not deleted.
CREATE TRIGGER review_log_inserted AFTER INSERT ON review_logs BEGIN
  INSERT INTO daily_totals VALUES (new.local_date, new.deleted_at IS NULL)
  ON CONFLICT DO UPDATE SET review_count = review_count + excluded.review_count;
END;

CREATE TRIGGER review_log_updated AFTER UPDATE ON review_logs BEGIN
  UPDATE daily_totals SET review_count = review_count - (old.deleted_at IS NULL) WHERE local_date = old.local_date;
  INSERT INTO daily_totals VALUES (new.local_date, new.deleted_at IS NULL)
  ON CONFLICT DO UPDATE SET review_count = review_count + excluded.review_count;
END;
