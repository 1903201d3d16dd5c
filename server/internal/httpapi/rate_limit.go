package httpapi

import (
	"fmt"
	"math"
	"net"
	"time"

	"github.com/gin-gonic/gin"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/ratelimit"
)

// rateLimit allows count requests per period for one operation and subject, which is a network, an email or a user.
type rateLimit struct {
	subject string
	count   int
	period  time.Duration
}

func listRateLimits(ctx *gin.Context, request any) []rateLimit {
	switch request := request.(type) {
	case api.SignUpRequestObject, api.ConfirmPasswordResetRequestObject:
		return []rateLimit{{getNetworkSubject(ctx), 20, time.Hour}}
	case api.SignInRequestObject:
		return []rateLimit{{getNetworkSubject(ctx), 20, time.Minute}, {getEmailSubject(request.Body.Email), 10, 10 * time.Minute}}
	case api.RequestPasswordResetRequestObject:
		return []rateLimit{{getNetworkSubject(ctx), 20, time.Hour}, {getEmailSubject(request.Body.Email), 5, 10 * time.Hour}}
	case api.GetAudioRequestObject:
		// Downloading a collection of 2,000 words takes 4,000 requests.
		return []rateLimit{{getCurrentUser(ctx).ID.String(), 10_000, time.Hour}}
	case api.GetSpeakingSupportRequestObject:
		return []rateLimit{{getCurrentUser(ctx).ID.String(), 1000, time.Hour}}
	case api.CreateCallRequestObject:
		return []rateLimit{{getCurrentUser(ctx).ID.String(), 30, time.Hour}}
	case api.SubmitPurchaseRequestObject:
		return []rateLimit{{getCurrentUser(ctx).ID.String(), 120, time.Hour}}
	default:
		return nil
	}
}

func limitRequestRate(limiter *ratelimit.Limiter) api.StrictMiddlewareFunc {
	return func(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
		return func(ctx *gin.Context, request any) (any, error) {
			for _, limit := range listRateLimits(ctx, request) {
				isAllowed, retryDelay := limiter.CountRequest(ctx.Request.Context(), operationID+" "+limit.subject, limit.count, limit.period)
				if !isAllowed {
					retrySeconds := int(math.Ceil(retryDelay.Seconds()))
					ctx.Header("Retry-After", fmt.Sprint(retrySeconds))
					return nil, apierror.New(api.ErrorCodeRateLimited, "too many requests, retry after %d s", retrySeconds)
				}
			}
			return next(ctx, request)
		}
	}
}

func getEmailSubject(email string) string {
	return "email " + account.NormalizeEmail(email)
}

// getNetworkSubject groups IPv6 addresses by their /64 prefix, which one client usually controls.
func getNetworkSubject(ctx *gin.Context) string {
	address := net.ParseIP(ctx.ClientIP())
	if address.To4() == nil {
		address = address.Mask(net.CIDRMask(64, 128))
	}
	return "network " + address.String()
}
