DROP TABLE call_used_words, call_turns, calls;
