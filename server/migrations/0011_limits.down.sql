DROP TABLE quota_usage, speaking_streams;
