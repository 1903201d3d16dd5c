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

func (a slogAdapter) Debug(values ...any) { a.logger.Debug(fmt.Sprint(values...)) }
func (a slogAdapter) Info(values ...any)  { a.logger.Info(fmt.Sprint(values...)) }
func (a slogAdapter) Warn(values ...any)  { a.logger.Warn(fmt.Sprint(values...)) }
func (a slogAdapter) Error(values ...any) { a.logger.Error(fmt.Sprint(values...)) }
func (a slogAdapter) Fatal(values ...any) { panic(fmt.Sprint(values...)) }

func (a slogAdapter) HandleError(ctx context.Context, task *asynq.Task, err error) {
	a.logger.ErrorContext(ctx, "task failed", "taskType", task.Type(), "error", err)
}
