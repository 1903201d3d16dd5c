// Package ratelimit counts requests in Redis, so that all instances share each limit.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

// redisTimeout bounds the delay that a Redis outage adds to a request.
const redisTimeout = 500 * time.Millisecond

// Limiter applies limits to keys.
type Limiter struct {
	counters   *redis_rate.Limiter
	multiplier int
	logger     *slog.Logger
}

// NewLimiter returns a Limiter that multiplies the count of every limit by multiplier.
func NewLimiter(redisClient *redis.Client, multiplier int, logger *slog.Logger) *Limiter {
	return &Limiter{counters: redis_rate.NewLimiter(redisClient), multiplier: multiplier, logger: logger}
}

// CountRequest allows key a burst of count requests, then count requests per period.
// It allows every request while Redis is down, so that the outage does not stop users from signing in.
func (limiter *Limiter) CountRequest(ctx context.Context, key string, count int, period time.Duration) (isAllowed bool, retryDelay time.Duration) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	// The hash keeps email and IP addresses out of Redis.
	hashedKey := fmt.Sprintf("%x", sha256.Sum256([]byte(key)))
	count *= limiter.multiplier
	result, err := limiter.counters.Allow(ctx, hashedKey, redis_rate.Limit{Rate: count, Burst: count, Period: period})
	if err != nil {
		limiter.logger.WarnContext(ctx, "rate limit was not applied", "error", err)
		return true, 0
	}
	return result.Allowed > 0, result.RetryAfter
}
