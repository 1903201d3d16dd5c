ALTER TABLE users ADD COLUMN daily_new_word_count smallint;
