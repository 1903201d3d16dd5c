-- The corrections that reviews can refer to, once for each time that the user made the mistake.
CREATE VIEW mistakes AS
SELECT calls.user_id, (mistake_id #>> '{}')::uuid AS id
FROM calls
JOIN call_turns ON call_turns.call_id = calls.id
CROSS JOIN jsonb_path_query(call_turns.corrections, '$[*].mistakeId') AS mistake_id;
