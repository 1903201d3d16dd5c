package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/ratelimit"
)

const (
	// requestTimeout lets the error reach the app within its own timeout of 10 s.
	requestTimeout = 8 * time.Second

	// maxRunningRequestCount bounds the database connections and the memory that one user can hold.
	maxRunningRequestCount    = 4
	maxConcurrentRequestCount = 100

	// An App Store notification, which nests three certificate chains, can exceed 16 KB.
	maxPublicBodyBytes = 64 << 10
	// A batch of 2,000 words fits with every field at its maximum length.
	maxPrivateBodyBytes = 8 << 20
	// The largest batch, of 2,000 review states and 2,000 logs, has 36,000 values.
	maxBodyValueCount = 50_000
)

var errTooManyValues = apierror.New(api.ErrorCodeRequestTooLarge, "request body exceeds %d JSON values", maxBodyValueCount)

// limitRequestDuration makes a request fail when a service stops answering. A WebSocket's session detaches its
// context, so only its setup is limited.
func limitRequestDuration(ctx *gin.Context) {
	requestContext, cancel := context.WithTimeout(ctx.Request.Context(), requestTimeout)
	defer cancel()
	ctx.Request = ctx.Request.WithContext(requestContext)
	ctx.Next()
}

// limitUserConcurrency queues each user's requests before they take a database connection or their body is read.
func limitUserConcurrency(accounts *account.Service) gin.HandlerFunc {
	limiter := ratelimit.NewConcurrencyLimiter(maxRunningRequestCount, maxConcurrentRequestCount)
	return func(ctx *gin.Context) {
		userID, err := accounts.ParseUserID(getBearerToken(ctx))
		if err != nil {
			return // checkRequest refuses the request if its route requires a token.
		}
		err = limiter.RunRequest(ctx.Request.Context(), userID, ctx.Next)
		if errors.Is(err, ratelimit.ErrQueueFull) {
			ctx.Header("Retry-After", "1")
			err = apierror.New(api.ErrorCodeRateLimited, "user has %d concurrent requests already", maxConcurrentRequestCount)
		}
		if err != nil {
			writeError(ctx, err)
		}
	}
}

// checkBodySize also limits the number of JSON values, because each takes far more memory decoded than encoded.
func checkBodySize(ctx *gin.Context, maxBytes int64) error {
	if ctx.Request.ContentLength > maxBytes {
		return convertBindingError(&http.MaxBytesError{Limit: maxBytes})
	}
	reader := http.MaxBytesReader(ctx.Writer, ctx.Request.Body, maxBytes)
	body, err := io.ReadAll(io.TeeReader(reader, &jsonValueCounter{}))
	if errors.Is(err, errTooManyValues) {
		// A client that is still sending would get a connection reset instead of the response.
		_, _ = io.Copy(io.Discard, reader)
		return err
	}
	if err != nil {
		return convertBindingError(err)
	}
	ctx.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// jsonValueCounter counts the members of all objects and arrays, and one for each that is empty, without decoding them.
type jsonValueCounter struct {
	valueCount int
	isInString bool
	isEscaped  bool
}

// Write returns errTooManyValues once the count exceeds maxBodyValueCount.
func (c *jsonValueCounter) Write(data []byte) (int, error) {
	for _, character := range data {
		switch {
		case c.isEscaped || character == '\\':
			c.isEscaped = !c.isEscaped
		case character == '"':
			c.isInString = !c.isInString
		case !c.isInString && (character == '{' || character == '[' || character == ','):
			c.valueCount++
		}
	}
	if c.valueCount > maxBodyValueCount {
		return 0, errTooManyValues
	}
	return len(data), nil
}
