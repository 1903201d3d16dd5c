CREATE TABLE `unverified_states` (
	`word_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `pending_changes` ADD `rejection_code` text;

-- reviewCursor covered both states and logs, which now have a cursor each.
INSERT INTO metadata SELECT 'logCursor', value FROM metadata WHERE key = 'reviewCursor';

-- The next sync pulls the stored calls again, with the fields that the API has gained.
UPDATE metadata SET value = '0' WHERE key = 'callCursor';
