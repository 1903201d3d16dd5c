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

// rateLimit allows count requests per period for one operation and subject, such as a network, an email or a user.
type rateLimit struct {
	subject string
	count   int
	period  time.Duration
}

// listRateLimits returns the limits in the order of counting. A refused request does not count toward the later
// limits, so one network cannot exhaust the limit of an email and lock its owner out.
func listRateLimits(ctx *gin.Context, request any) []rateLimit {
	switch request := request.(type) {
	case api.SignUpRequestObject, api.ConfirmPasswordResetRequestObject:
		return []rateLimit{{getNetworkSubject(ctx), 20, time.Hour}}
	case api.SignInRequestObject:
		network, email := getNetworkSubject(ctx), getEmailSubject(request.Body.Email)
		return []rateLimit{{network, 20, time.Minute}, {network + " " + email, 10, 10 * time.Minute}, {email, 50, 10 * time.Minute}}
	case api.RequestPasswordResetRequestObject:
		network, email := getNetworkSubject(ctx), getEmailSubject(request.Body.Email)
		return []rateLimit{{network, 20, time.Hour}, {network + " " + email, 5, 10 * time.Hour}, {email, 20, 10 * time.Hour}}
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
			limits := listRateLimits(ctx, request)
			for index, limit := range limits {
				isAllowed, retryDelay := limiter.CountRequest(ctx.Request.Context(), operationID+" "+limit.subject, limit.count, limit.period)
				if isAllowed {
					continue
				}
				// The retry has to pass the later limits too.
				for _, later := range limits[index+1:] {
					retryDelay = max(retryDelay, limiter.GetRetryDelay(ctx.Request.Context(), operationID+" "+later.subject, later.count, later.period))
				}
				retrySeconds := int(math.Ceil(retryDelay.Seconds()))
				ctx.Header("Retry-After", fmt.Sprint(retrySeconds))
				return nil, apierror.New(api.ErrorCodeRateLimited, "too many requests, retry after %d s", retrySeconds)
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
