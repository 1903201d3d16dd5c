// Package ratelimit limits the rate and the concurrency of requests.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"maps"
	"sync"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"
)

const (
	// redisTimeout bounds the delay that a Redis outage adds to a request.
	redisTimeout    = 500 * time.Millisecond
	cleanupInterval = time.Minute
)

// Limiter counts requests in Redis, so that all instances share each limit. While Redis is down, it counts them in
// memory, so that each limit holds on each instance.
type Limiter struct {
	sharedCounters *redis_rate.Limiter
	multiplier     int
	logger         *slog.Logger

	mutex         sync.Mutex
	localCounters map[string]*rate.Limiter
	cleanup       rate.Sometimes
}

// NewLimiter returns a Limiter that multiplies the count of every limit by multiplier.
func NewLimiter(redisClient *redis.Client, multiplier int, logger *slog.Logger) *Limiter {
	return &Limiter{
		sharedCounters: redis_rate.NewLimiter(redisClient),
		multiplier:     multiplier,
		logger:         logger,
		localCounters:  map[string]*rate.Limiter{},
		cleanup:        rate.Sometimes{Interval: cleanupInterval},
	}
}

// CountRequest allows key a burst of count requests, then count requests per period.
func (l *Limiter) CountRequest(ctx context.Context, key string, count int, period time.Duration) (isAllowed bool, retryDelay time.Duration) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	// The hash keeps email and IP addresses out of Redis.
	hashedKey := fmt.Sprintf("%x", sha256.Sum256([]byte(key)))
	count *= l.multiplier
	result, err := l.sharedCounters.Allow(ctx, hashedKey, redis_rate.Limit{Rate: count, Burst: count, Period: period})
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit was applied on this instance only", "error", err)
		return l.countLocally(hashedKey, count, period)
	}
	return result.Allowed > 0, result.RetryAfter
}

func (l *Limiter) countLocally(key string, count int, period time.Duration) (isAllowed bool, retryDelay time.Duration) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	// A counter that has refilled equals a new one.
	l.cleanup.Do(func() {
		maps.DeleteFunc(l.localCounters, func(_ string, counter *rate.Limiter) bool { return counter.Tokens() >= float64(counter.Burst()) })
	})
	refillInterval := period / time.Duration(count)
	counter, hasCounter := l.localCounters[key]
	if !hasCounter {
		counter = rate.NewLimiter(rate.Every(refillInterval), count)
		l.localCounters[key] = counter
	}
	if counter.Allow() {
		return true, 0
	}
	return false, time.Duration((1 - counter.Tokens()) * float64(refillInterval))
}
