DROP VIEW entitlements;
DROP TABLE purchases;
