package ratelimit

import (
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// testWithoutRedis runs check with a fake clock and a Limiter whose Redis commands all fail.
func testWithoutRedis(t *testing.T, check func(t *testing.T, limiter *Limiter)) {
	redisClient := redis.NewClient(&redis.Options{Network: "unix", Addr: t.TempDir() + "/redis.sock"})
	require.NoError(t, redisClient.Close())
	synctest.Test(t, func(t *testing.T) { check(t, NewLimiter(redisClient, 1, slog.New(slog.DiscardHandler))) })
}

func TestLocalLimitEndsAfterItsRetryDelay(t *testing.T) {
	testWithoutRedis(t, func(t *testing.T, limiter *Limiter) {
		limiter.CountRequest(t.Context(), "key", 1, time.Minute)
		isAllowed, retryDelay := limiter.CountRequest(t.Context(), "key", 1, time.Minute)
		require.False(t, isAllowed)
		require.Equal(t, time.Minute, retryDelay)

		time.Sleep(retryDelay)

		isAllowed, _ = limiter.CountRequest(t.Context(), "key", 1, time.Minute)
		assert.True(t, isAllowed)
	})
}

func TestOnlyRefilledLocalCountersAreRemoved(t *testing.T) {
	testWithoutRedis(t, func(t *testing.T, limiter *Limiter) {
		limiter.CountRequest(t.Context(), "refilled", 1, time.Second)
		limiter.CountRequest(t.Context(), "exhausted", 1, time.Hour)

		time.Sleep(cleanupInterval)

		isAllowed, _ := limiter.CountRequest(t.Context(), "exhausted", 1, time.Hour)
		assert.False(t, isAllowed)
		assert.Len(t, limiter.localCounters, 1)
	})
}
