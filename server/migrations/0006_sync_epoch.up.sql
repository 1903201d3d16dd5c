-- A dump holds the query of a materialized view and not its rows, so each restore draws a new epoch.
CREATE MATERIALIZED VIEW sync_epoch AS SELECT gen_random_uuid() AS epoch;

-- A SettingTimes of api/openapi.yaml.
ALTER TABLE users ADD COLUMN setting_times jsonb;
