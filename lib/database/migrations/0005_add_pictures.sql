CREATE TABLE `sense_pictures` (
	`key` text PRIMARY KEY NOT NULL,
	`picture` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `collections` ADD `level` text;--> statement-breakpoint
ALTER TABLE `collections` ADD `picture` text;--> statement-breakpoint
ALTER TABLE `collections` ADD `hue` text;--> statement-breakpoint
ALTER TABLE `collections` ADD `scene` text;--> statement-breakpoint
ALTER TABLE `words` ADD `example_translation` text;--> statement-breakpoint
ALTER TABLE `words` ADD `picture` text;

-- The next sync downloads the content again. Until then, the stored themes keep a level and their scene.
DELETE FROM metadata WHERE key = 'builtinVersion';

UPDATE collections SET level = min_level;

UPDATE collections SET scene = theme WHERE is_builtin AND theme IN ('cafe', 'airport', 'interview', 'doctor');
