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
		if err := ctx.Errors.Last(); err != nil && ctx.Writer.Status() != statusClientClosedRequest {
			// The code decides, because a failed call stream has already answered with status 101.
			code := describeError(err).Code
			attributes = append(attributes, slog.String("code", string(code)))
			if statusByErrorCode[code] >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
		}
		logger.LogAttrs(ctx.Request.Context(), level, "request", attributes...)
	}
}
