CREATE TABLE `unverified_states` (
	`word_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `pending_changes` ADD `rejection_code` text;

-- reviewCursor covered both states and logs, which now have a cursor each.
INSERT INTO metadata SELECT 'logCursor', value FROM metadata WHERE key = 'reviewCursor';
