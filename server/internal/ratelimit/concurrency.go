package ratelimit

import (
	"context"
	"errors"
	"sync"

	"golang.org/x/sync/semaphore"
)

// ErrQueueFull means that a key has the maximum number of running and waiting requests.
var ErrQueueFull = errors.New("request queue is full")

// ConcurrencyLimiter gives each key a first-in, first-out queue on this instance. It is safe for concurrent use.
type ConcurrencyLimiter struct {
	maxRunningCount int64
	maxRequestCount int

	mutex  sync.Mutex
	queues map[string]*requestQueue
}

type requestQueue struct {
	slots *semaphore.Weighted
	// requestCount includes the running requests.
	requestCount int
}

// NewConcurrencyLimiter allows each key maxRequestCount requests, of which maxRunningCount run while the others wait.
func NewConcurrencyLimiter(maxRunningCount, maxRequestCount int) *ConcurrencyLimiter {
	return &ConcurrencyLimiter{maxRunningCount: int64(maxRunningCount), maxRequestCount: maxRequestCount, queues: map[string]*requestQueue{}}
}

// RunRequest calls handle once key has a free slot. It returns ErrQueueFull or the error of ctx if it did not.
func (l *ConcurrencyLimiter) RunRequest(ctx context.Context, key string, handle func()) error {
	queue, err := l.joinQueue(key)
	if err != nil {
		return err
	}
	defer l.leaveQueue(key)
	if err := queue.slots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer queue.slots.Release(1)
	handle()
	return nil
}

func (l *ConcurrencyLimiter) joinQueue(key string) (*requestQueue, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	queue, hasQueue := l.queues[key]
	if !hasQueue {
		queue = &requestQueue{slots: semaphore.NewWeighted(l.maxRunningCount)}
		l.queues[key] = queue
	}
	if queue.requestCount == l.maxRequestCount {
		return nil, ErrQueueFull
	}
	queue.requestCount++
	return queue, nil
}

func (l *ConcurrencyLimiter) leaveQueue(key string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	queue := l.queues[key]
	queue.requestCount--
	if queue.requestCount == 0 {
		delete(l.queues, key)
	}
}
