DROP TABLE daily_stats, clamped_writes, review_logs, review_states, enrollments, words, collections;
