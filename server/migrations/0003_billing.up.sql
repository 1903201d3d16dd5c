-- The latest verified state of each store subscription. A row outlives its account, without user_id, so that
-- a new account can restore the subscription but cannot replay a receipt from before a refund.
CREATE TABLE purchases (
    store             text        NOT NULL,
    id                text        NOT NULL,
    user_id           uuid        REFERENCES users (id) ON DELETE SET NULL,
    product_id        text        NOT NULL DEFAULT '',
    is_trial          boolean     NOT NULL DEFAULT false,
    is_replaced       boolean     NOT NULL DEFAULT false,
    expires_at        timestamptz,
    period_started_at timestamptz NOT NULL DEFAULT '-infinity',
    reported_at       timestamptz NOT NULL DEFAULT '-infinity',
    PRIMARY KEY (store, id)
);

CREATE INDEX purchases_user_id_index ON purchases (user_id);

-- A user's entitlement is their purchase that expires last. A user with status "none" has no row.
CREATE VIEW entitlements AS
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
