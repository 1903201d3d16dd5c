ALTER TABLE users DROP COLUMN daily_new_word_count;
