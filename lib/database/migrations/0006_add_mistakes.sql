CREATE TABLE `mistakes` (
	`id` text PRIMARY KEY NOT NULL,
	`lang` text NOT NULL,
	`original_text` text NOT NULL,
	`corrected_text` text NOT NULL,
	`explanation` text NOT NULL,
	`made_at` integer NOT NULL
);
