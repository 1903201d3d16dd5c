ALTER TABLE users DROP COLUMN setting_times;
DROP MATERIALIZED VIEW sync_epoch;
