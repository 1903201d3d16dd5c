CREATE TABLE `calls` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`is_trial` integer NOT NULL,
	`has_learner_input` integer NOT NULL,
	`used_word_ids` text NOT NULL,
	`details` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `calls_by_start` ON `calls` (`started_at`);--> statement-breakpoint
CREATE TABLE `cards` (
	`word_id` text PRIMARY KEY NOT NULL,
	`collection_id` text NOT NULL,
	`lang` text NOT NULL,
	`is_active` integer NOT NULL,
	`source` text NOT NULL,
	`stage` text NOT NULL,
	`due_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `cards_by_due_time` ON `cards` (`lang`,`is_active`,`due_at`);--> statement-breakpoint
CREATE INDEX `cards_by_stage` ON `cards` (`lang`,`is_active`,`stage`,`source`,`created_at`);--> statement-breakpoint
CREATE INDEX `cards_by_collection` ON `cards` (`collection_id`,`lang`,`is_active`,`due_at`,`stage`);--> statement-breakpoint
CREATE INDEX `cards_by_creation` ON `cards` (`created_at`,`word_id`,`source`);--> statement-breakpoint
CREATE TABLE `collections` (
	`id` text PRIMARY KEY NOT NULL,
	`lang` text NOT NULL,
	`title` text NOT NULL,
	`theme` text NOT NULL,
	`is_builtin` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`titles` text,
	`min_level` text,
	`max_level` text,
	`sort_index` integer
);
--> statement-breakpoint
CREATE TABLE `daily_totals` (
	`local_date` text PRIMARY KEY NOT NULL,
	`review_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `enrollments` (
	`collection_id` text PRIMARY KEY NOT NULL,
	`is_enrolled` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `metadata` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`version` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table_name` text NOT NULL,
	`row_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_changes_by_row` ON `pending_changes` (`row_id`,`table_name`);--> statement-breakpoint
CREATE TABLE `review_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`word_id` text NOT NULL,
	`grade` integer NOT NULL,
	`mechanic` text NOT NULL,
	`at` integer NOT NULL,
	`local_date` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `review_logs_by_word` ON `review_logs` (`word_id`,`deleted_at`,`local_date`);--> statement-breakpoint
CREATE INDEX `review_logs_by_date` ON `review_logs` (`local_date`);--> statement-breakpoint
CREATE INDEX `review_logs_from_calls` ON `review_logs` (`word_id`) WHERE mechanic = 'call';--> statement-breakpoint
CREATE TABLE `review_states` (
	`word_id` text PRIMARY KEY NOT NULL,
	`stage` text NOT NULL,
	`ease` real NOT NULL,
	`interval_days` real NOT NULL,
	`due_at` integer NOT NULL,
	`reps` integer NOT NULL,
	`lapses` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `words` (
	`id` text PRIMARY KEY NOT NULL,
	`collection_id` text NOT NULL,
	`term` text NOT NULL,
	`translation` text NOT NULL,
	`example` text,
	`definition` text,
	`source` text NOT NULL,
	`normalized_term` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`level` text,
	`translation_lang` text
);
--> statement-breakpoint
CREATE INDEX `words_by_collection` ON `words` (`collection_id`,`deleted_at`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `words_by_term` ON `words` (`normalized_term`,`collection_id`,`deleted_at`);