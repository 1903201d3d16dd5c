package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const (
	defaultConcurrency = 4
	bulkConcurrency    = 1
	// A task that is still running after shutdownTimeout returns to its queue.
	shutdownTimeout = 3 * time.Second
)

// Worker runs the tasks of both queues and submits the periodic ones.
type Worker struct {
	handlers      *asynq.ServeMux
	scheduler     *asynq.Scheduler
	defaultServer *asynq.Server
	bulkServer    *asynq.Server
}

// NewWorker returns a stopped Worker that checks empty queues every pollInterval.
func NewWorker(redisURL string, pollInterval time.Duration, logger *slog.Logger) (*Worker, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	asynqLogger := slogAdapter{logger}
	newServer := func(queue string, concurrency int) *asynq.Server {
		return asynq.NewServer(connection, asynq.Config{
			Queues:            map[string]int{queue: 1},
			Concurrency:       concurrency,
			TaskCheckInterval: pollInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger,
			LogLevel:          asynq.WarnLevel,
			ErrorHandler:      asynqLogger,
		})
	}
	return &Worker{
		handlers:      asynq.NewServeMux(),
		scheduler:     asynq.NewScheduler(connection, &asynq.SchedulerOpts{Logger: asynqLogger, LogLevel: asynq.WarnLevel}),
		defaultServer: newServer(defaultQueue, defaultConcurrency),
		bulkServer:    newServer(BulkQueue, bulkConcurrency),
	}, nil
}

// RegisterHandler makes worker call handle for each task of taskType. asynq retries a task whose handler fails.
func RegisterHandler[Payload any](worker *Worker, taskType string, handle func(context.Context, Payload) error) {
	worker.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
}

// ScheduleTask calls run every interval. Each instance has its own schedule, so run must be safe to repeat.
func (w *Worker) ScheduleTask(taskType string, interval time.Duration, run func(context.Context) error) error {
	w.handlers.HandleFunc(taskType, func(ctx context.Context, _ *asynq.Task) error { return run(ctx) })
	_, err := w.scheduler.Register("@every "+interval.String(), asynq.NewTask(taskType, nil), asynq.MaxRetry(0))
	return err
}

// Start begins processing. It succeeds while Redis is down, and processing begins when Redis is back.
func (w *Worker) Start() error {
	return errors.Join(w.defaultServer.Start(w.handlers), w.bulkServer.Start(w.handlers), w.scheduler.Start())
}

// Shutdown stops the schedule and waits for running tasks.
func (w *Worker) Shutdown() {
	var group sync.WaitGroup
	group.Go(w.scheduler.Shutdown)
	group.Go(w.defaultServer.Shutdown)
	group.Go(w.bulkServer.Shutdown)
	group.Wait()
}
