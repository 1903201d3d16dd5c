// Package jobs runs background tasks through asynq. Each task type belongs to the package that handles it.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

const (
	defaultQueue = "default"
	// BulkQueue is for long tasks. It has a worker of its own, so they never delay mail.
	BulkQueue = "bulk"

	// enqueueTimeout bounds the delay that a Redis outage adds to a request.
	enqueueTimeout = time.Second
)

var errQueueUnavailable = apierror.New(api.ErrorCodeServiceUnavailable, "task queue is unavailable")

// Queue submits tasks.
type Queue struct {
	client *asynq.Client
}

// NewQueue returns a Queue that shares the connections of redisClient.
func NewQueue(redisClient *redis.Client) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient)}
}

// Enqueue submits a task with payload encoded as JSON, even if the request of ctx has been canceled.
func (q *Queue) Enqueue(ctx context.Context, taskType string, payload any, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of %s: %w", taskType, err)
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskType, encoded), options...); err != nil {
		return fmt.Errorf("%w: enqueue %s: %w", errQueueUnavailable, taskType, err)
	}
	return nil
}
