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
	count *= l.multiplier
	result, err := l.sharedCounters.Allow(ctx, hashKey(key), redis_rate.Limit{Rate: count, Burst: count, Period: period})
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit was applied on this instance only", "error", err)
		return l.countLocally(hashKey(key), count, period)
	}
	return result.Allowed > 0, result.RetryAfter
}

// GetRetryDelay returns the time until CountRequest would allow a request, without counting one.
func (l *Limiter) GetRetryDelay(ctx context.Context, key string, count int, period time.Duration) time.Duration {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	count *= l.multiplier
	result, err := l.sharedCounters.AllowN(ctx, hashKey(key), redis_rate.Limit{Rate: count, Burst: count, Period: period}, 0)
	if err != nil {
		l.mutex.Lock()
		defer l.mutex.Unlock()
		return getRefillDelay(l.localCounters[hashKey(key)])
	}
	// ResetAfter is the time until the whole burst is available again.
	return max(0, result.ResetAfter-period+period/time.Duration(count))
}

func (l *Limiter) countLocally(key string, count int, period time.Duration) (isAllowed bool, retryDelay time.Duration) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	// A counter that has refilled equals a new one.
	l.cleanup.Do(func() {
		maps.DeleteFunc(l.localCounters, func(_ string, counter *rate.Limiter) bool { return counter.Tokens() >= float64(counter.Burst()) })
	})
	counter, hasCounter := l.localCounters[key]
	if !hasCounter {
		counter = rate.NewLimiter(rate.Every(period/time.Duration(count)), count)
		l.localCounters[key] = counter
	}
	if counter.Allow() {
		return true, 0
	}
	return false, getRefillDelay(counter)
}

// getRefillDelay returns the time until counter allows a request. A nil counter has counted none.
func getRefillDelay(counter *rate.Limiter) time.Duration {
	if counter == nil {
		return 0
	}
	return time.Duration(max(0, 1-counter.Tokens()) / float64(counter.Limit()) * float64(time.Second))
}

// hashKey keeps email and IP addresses out of Redis.
func hashKey(key string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(key)))
}
