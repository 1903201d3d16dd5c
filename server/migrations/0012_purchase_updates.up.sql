-- purchase_token and checked_at serve the periodic check of Google purchases. Only Apple sets grace_expires_at and
-- is_revoked: Google includes a grace period in expires_at.
ALTER TABLE purchases
    ADD COLUMN purchase_token   text        NOT NULL DEFAULT '',
    ADD COLUMN checked_at       timestamptz NOT NULL DEFAULT now(),
    ADD COLUMN is_revoked       boolean     NOT NULL DEFAULT false,
    ADD COLUMN grace_expires_at timestamptz;

ALTER TABLE purchases ADD COLUMN access_ends_at timestamptz
    GENERATED ALWAYS AS (CASE WHEN is_revoked THEN expires_at ELSE greatest(expires_at, grace_expires_at) END) STORED;

CREATE INDEX purchases_checked_at_index ON purchases (checked_at) WHERE purchase_token <> '';

CREATE OR REPLACE VIEW entitlements AS
SELECT DISTINCT ON (user_id)
    user_id,
    CASE
        WHEN access_ends_at <= statement_timestamp() THEN 'expired'
        WHEN is_trial AND expires_at > statement_timestamp() THEN 'trial'
        ELSE 'active'
    END AS status,
    product_id,
    access_ends_at AS expires_at
FROM purchases
WHERE user_id IS NOT NULL AND access_ends_at IS NOT NULL AND NOT is_replaced
ORDER BY user_id, access_ends_at DESC;
