DELETE FROM review_logs WHERE mechanic IN ('known', 'pause', 'resume', 'reset');
ALTER TABLE review_states DROP COLUMN is_paused;
