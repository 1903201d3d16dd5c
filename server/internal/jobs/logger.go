package jobs

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"
)

// slogAdapter implements asynq.Logger and asynq.ErrorHandler.
type slogAdapter struct {
	logger *slog.Logger
}

func (adapter slogAdapter) Debug(values ...any) { adapter.logger.Debug(fmt.Sprint(values...)) }
func (adapter slogAdapter) Info(values ...any)  { adapter.logger.Info(fmt.Sprint(values...)) }
func (adapter slogAdapter) Warn(values ...any)  { adapter.logger.Warn(fmt.Sprint(values...)) }
func (adapter slogAdapter) Error(values ...any) { adapter.logger.Error(fmt.Sprint(values...)) }
func (adapter slogAdapter) Fatal(values ...any) { panic(fmt.Sprint(values...)) }

func (adapter slogAdapter) HandleError(ctx context.Context, task *asynq.Task, err error) {
	adapter.logger.ErrorContext(ctx, "task failed", "taskType", task.Type(), "error", err)
}
