package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gin-gonic/gin"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/apierror"
)

// contract enforces the security requirements and the schemas of openapi.yaml.
type contract struct {
	routes   routers.Router
	accounts *account.Service
}

func loadContract(accounts *account.Service) (contract, error) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return contract{}, fmt.Errorf("load openapi.yaml: %w", err)
	}
	routes, err := gorillamux.NewRouter(specification)
	if err != nil {
		return contract{}, fmt.Errorf("read routes of openapi.yaml: %w", err)
	}
	return contract{routes: routes, accounts: accounts}, nil
}

// checkRequest authenticates before it validates, so only a signed-in user can make the server read a large body.
func (c contract) checkRequest(ctx *gin.Context) {
	route, pathParameters, err := c.routes.FindRoute(ctx.Request)
	if err != nil {
		writeError(ctx, apierror.New(api.ErrorCodeNotFound, "no route matches the method and path"))
		return
	}
	maxBodyBytes := int64(maxPublicBodyBytes)
	if requiresToken(route) {
		user, err := c.accounts.Authenticate(ctx.Request.Context(), getBearerToken(ctx))
		if err != nil {
			writeError(ctx, err)
			return
		}
		ctx.Set(userKey, user)
		maxBodyBytes = maxPrivateBodyBytes
	}
	if err := checkBodySize(ctx, maxBodyBytes); err != nil {
		writeError(ctx, err)
		return
	}
	if err := validateRequest(ctx.Request, route, pathParameters); err != nil {
		writeBindingError(ctx, err)
	}
}

func requiresToken(route *routers.Route) bool {
	if route.Operation.Security != nil {
		return len(*route.Operation.Security) > 0
	}
	return len(route.Spec.Security) > 0
}

func validateRequest(request *http.Request, route *routers.Route, pathParameters map[string]string) error {
	options := &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, KeepValidatedValue: true}
	// The default message repeats the submitted value, which can be a password or a whole batch.
	options.WithCustomSchemaErrorFunc(func(err *openapi3.SchemaError) string {
		return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
	})
	return openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request: request, Route: route, PathParams: pathParameters, Options: options,
	})
}

// writeBindingError answers a request whose parameters or body could not be read or validated.
func writeBindingError(ctx *gin.Context, err error) {
	writeError(ctx, convertBindingError(err))
}

func convertBindingError(err error) error {
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apierror.New(api.ErrorCodeRequestTooLarge, "request body exceeds %d bytes", sizeError.Limit)
	}
	return apierror.New(api.ErrorCodeInvalidRequest, "%.300s", err)
}
