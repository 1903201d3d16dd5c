ALTER TABLE call_turns DROP COLUMN hidden_translation;
ALTER TABLE calls DROP COLUMN is_from_memory;
