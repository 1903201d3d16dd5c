package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"dilo.app/server/api"
)

const userKey = "user"

// getCurrentUser returns the authenticated user of a route that requires a token.
func getCurrentUser(ctx context.Context) api.User {
	return ctx.Value(userKey).(api.User)
}

func getHTTPRequest(ctx context.Context) *http.Request {
	return ctx.Value(gin.ContextRequestKey).(*http.Request)
}

func getBearerToken(ctx context.Context) string {
	scheme, token, _ := strings.Cut(getHTTPRequest(ctx).Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
