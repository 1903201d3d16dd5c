DELETE FROM password_resets;
ALTER TABLE password_resets DROP COLUMN reset_id, ADD PRIMARY KEY (user_id);

DROP TABLE revoked_sessions, deleted_users;
