DROP TABLE password_resets, users;
