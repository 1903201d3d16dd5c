// Package httpapi serves the routes of api/openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/ratelimit"
)

// Handlers implements api.StrictServerInterface with one handler per area.
type Handlers struct {
	HealthHandler
	AccountHandler
	SyncHandler
	AudioHandler
	BillingHandler
	CallHandler
	ContentHandler
	LegalHandler
	LookupHandler
	SpeakingHandler
}

// RouterOptions holds the dependencies of the middleware.
type RouterOptions struct {
	Accounts *account.Service
	Limiter  *ratelimit.Limiter
	Logger   *slog.Logger
	// TrustedProxies lists the addresses whose X-Forwarded-For header is used. When empty, the header is ignored.
	TrustedProxies []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of all routes.
func NewRouter(handlers Handlers, options RouterOptions) (http.Handler, error) {
	contract, err := loadContract(options.Accounts)
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), gin.CustomRecoveryWithWriter(nil, writePanic))
	router.Use(limitRequestDuration, limitUserConcurrency(options.Accounts), contract.checkRequest)

	// The last strict middleware runs first.
	middlewares := []api.StrictMiddlewareFunc{copyContext, limitRequestRate(options.Limiter)}
	server := api.NewStrictHandlerWithOptions(&handlers, middlewares, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router, server, api.GinServerOptions{
		ErrorHandler: func(ctx *gin.Context, err error, _ int) { writeBindingError(ctx, err) },
	})
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	return compress(router), nil
}

// copyContext passes handlers a copy of the Gin context. Gin reuses the original for the next request, while
// goroutines of database/sql and net/http may still read it as a context.Context.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx *gin.Context, request any) (any, error) {
		return next(ctx.Copy(), request)
	}
}
