package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequests gives each request an ID and logs it once. The entry has the route pattern instead of the URL, and
// only the code of a client error, because query strings and validation messages can hold the user's text.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(ctx *gin.Context) {
		startTime := time.Now()
		requestID := uuid.NewString()
		ctx.Header("X-Request-Id", requestID)

		ctx.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", ctx.Request.Method),
			slog.String("route", ctx.FullPath()),
			slog.Int("status", ctx.Writer.Status()),
			slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
		}
		if _, isAuthenticated := ctx.Get(userKey); isAuthenticated {
			attributes = append(attributes, slog.String("userId", getCurrentUser(ctx).ID.String()))
		}
		if err := ctx.Errors.Last(); err != nil {
			attributes = append(attributes, slog.String("code", string(describeError(err).Code)))
			if ctx.Writer.Status() >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
		}
		logger.LogAttrs(ctx.Request.Context(), level, "request", attributes...)
	}
}
