ALTER TABLE review_states ADD COLUMN is_paused boolean NOT NULL DEFAULT false;
