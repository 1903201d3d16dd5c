CREATE OR REPLACE VIEW entitlements AS
SELECT DISTINCT ON (user_id)
    user_id,
    CASE
        WHEN expires_at <= statement_timestamp() THEN 'expired'
        WHEN is_trial THEN 'trial'
        ELSE 'active'
    END AS status,
    product_id,
    expires_at
FROM purchases
WHERE user_id IS NOT NULL AND expires_at IS NOT NULL AND NOT is_replaced
ORDER BY user_id, expires_at DESC;

ALTER TABLE purchases
    DROP COLUMN access_ends_at,
    DROP COLUMN grace_expires_at,
    DROP COLUMN is_revoked,
    DROP COLUMN checked_at,
    DROP COLUMN purchase_token;
