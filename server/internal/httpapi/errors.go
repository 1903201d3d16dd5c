package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/database"
)

// statusClientClosedRequest keeps requests that the client canceled apart from server errors in the log.
const statusClientClosedRequest = 499

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:        http.StatusBadRequest,
	api.ErrorCodeInvalidEmail:          http.StatusBadRequest,
	api.ErrorCodePasswordTooShort:      http.StatusBadRequest,
	api.ErrorCodePasswordTooLong:       http.StatusBadRequest,
	api.ErrorCodeInvalidResetCode:      http.StatusBadRequest,
	api.ErrorCodeInvalidReceipt:        http.StatusBadRequest,
	api.ErrorCodeUnauthorized:          http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:    http.StatusUnauthorized,
	api.ErrorCodeSubscriptionRequired:  http.StatusPaymentRequired,
	api.ErrorCodeNotFound:              http.StatusNotFound,
	api.ErrorCodeTermNotFound:          http.StatusNotFound,
	api.ErrorCodeEmailTaken:            http.StatusConflict,
	api.ErrorCodePurchaseAlreadyLinked: http.StatusConflict,
	api.ErrorCodeCallFinished:          http.StatusConflict,
	api.ErrorCodeRequestTooLarge:       http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:           http.StatusTooManyRequests,
	api.ErrorCodeInternalError:         http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:    http.StatusServiceUnavailable,
	api.ErrorCodeStoreUnavailable:      http.StatusServiceUnavailable,
	api.ErrorCodeAudioUnavailable:      http.StatusServiceUnavailable,
	api.ErrorCodeSpeechUnavailable:     http.StatusServiceUnavailable,
	api.ErrorCodeCallCapacityReached:   http.StatusServiceUnavailable,
}

// describeError returns what a client may know about err.
func describeError(err error) api.ErrorBody {
	if apiError, isAPIError := errors.AsType[*apierror.Error](err); isAPIError {
		return api.ErrorBody{Code: apiError.Code, Message: apiError.Message, IsAccountDeleted: errors.Is(err, database.ErrUserDeleted)}
	}
	if database.IsUnavailable(err) {
		return api.ErrorBody{Code: api.ErrorCodeServiceUnavailable, Message: "a required service is unavailable"}
	}
	return api.ErrorBody{Code: api.ErrorCodeInternalError, Message: "internal server error"}
}

// writeError aborts the request with the response for err, and records err for the access log.
func writeError(ctx *gin.Context, err error) {
	_ = ctx.Error(err)
	switch {
	case ctx.Writer.Written():
		ctx.Abort()
	case errors.Is(err, context.Canceled) && ctx.Request.Context().Err() != nil:
		ctx.AbortWithStatus(statusClientClosedRequest)
	default:
		body := describeError(err)
		ctx.AbortWithStatusJSON(statusByErrorCode[body.Code], body)
	}
}

func writePanic(ctx *gin.Context, value any) {
	writeError(ctx, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}
