ALTER TABLE calls ADD COLUMN is_from_memory boolean NOT NULL DEFAULT false;

-- A translation in a language that the learner does not read. It selects the senses of the line's words.
ALTER TABLE call_turns ADD COLUMN hidden_translation text;
