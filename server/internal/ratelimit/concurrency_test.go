package ratelimit

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// testWithRunningRequest runs check with a fake clock, while a request holds the only slot of "key" for a minute.
func testWithRunningRequest(t *testing.T, maxRequestCount int, check func(t *testing.T, limiter *ConcurrencyLimiter)) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewConcurrencyLimiter(1, maxRequestCount)
		go func() { assert.NoError(t, limiter.RunRequest(t.Context(), "key", func() { time.Sleep(time.Minute) })) }()
		synctest.Wait()
		check(t, limiter)
		time.Sleep(time.Hour)
	})
}

func TestRequestWaitsForAFreeSlot(t *testing.T) {
	testWithRunningRequest(t, 2, func(t *testing.T, limiter *ConcurrencyLimiter) {
		startTime := time.Now()

		assert.NoError(t, limiter.RunRequest(t.Context(), "key", func() {}))

		assert.Equal(t, time.Minute, time.Since(startTime))
	})
}

func TestFullQueueRefusesOnlyItsOwnKey(t *testing.T) {
	testWithRunningRequest(t, 1, func(t *testing.T, limiter *ConcurrencyLimiter) {
		assert.ErrorIs(t, limiter.RunRequest(t.Context(), "key", t.Fail), ErrQueueFull)
		assert.NoError(t, limiter.RunRequest(t.Context(), "other key", func() {}))
	})
}

func TestTimedOutRequestLeavesTheQueue(t *testing.T) {
	testWithRunningRequest(t, 2, func(t *testing.T, limiter *ConcurrencyLimiter) {
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		assert.ErrorIs(t, limiter.RunRequest(ctx, "key", t.Fail), context.DeadlineExceeded)

		time.Sleep(time.Minute)
		synctest.Wait()
		assert.Empty(t, limiter.queues)
	})
}
