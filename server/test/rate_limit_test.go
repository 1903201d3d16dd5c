package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/test/apitest"
)

// startRateLimitedServer has the production limits, and a stopped Redis clock so that they do not refill.
func startRateLimitedServer(t *testing.T, trustedProxies ...string) *apitest.Server {
	server := apitest.StartServer(t, func(options *app.Options) {
		options.Config.RateLimitMultiplier = 1
		options.Config.TrustedProxies = trustedProxies
	})
	server.Redis.SetTime(apitest.BaseTime)
	return server
}

const maxRateLimitAttempts = 40

func countAllowedRequests(sendRequest func(index int) apitest.Response) int {
	for index := range maxRateLimitAttempts {
		if sendRequest(index).Status == http.StatusTooManyRequests {
			return index
		}
	}
	return maxRateLimitAttempts
}

func buildUnknownCredentials() api.Credentials {
	return api.Credentials{Email: uuid.NewString() + "@dilo.test", Password: apitest.Password}
}

func postFromAddress(server *apitest.Server, address, path string, body any) apitest.Response {
	request := server.NewRequest(http.MethodPost, path, body)
	request.Header.Set("X-Forwarded-For", address)
	return server.Do(request)
}

func countForwardedSignIns(server *apitest.Server, addressFormat string) int {
	return countAllowedRequests(func(index int) apitest.Response {
		return postFromAddress(server, fmt.Sprintf(addressFormat, index), "/auth/sign-in", buildUnknownCredentials())
	})
}

func TestSignInLimitOfEmailIsSharedByInstancesAndSpellings(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t)
	instances := []*apitest.Server{server, apitest.StartInstance(t, server.Config)}

	assert.Equal(t, 10, countAllowedRequests(func(index int) apitest.Response {
		return instances[index%2].Post("/auth/sign-in", api.Credentials{Email: "Ana@dilo.test" + strings.Repeat(" ", index)})
	}))
}

func TestSignInIsLimitedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t)
	server.Redis.Close()

	assert.Equal(t, 10, countAllowedRequests(func(int) apitest.Response {
		return server.Post("/auth/sign-in", api.Credentials{Email: "ana@dilo.test", Password: uuid.NewString()})
	}))
}

func TestSignUpIsLimitedByAddress(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t)

	assert.Equal(t, 20, countAllowedRequests(func(int) apitest.Response { return server.Post("/auth/sign-up", buildUnknownCredentials()) }))
}

func TestCallCreationIsLimitedPerUser(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t)
	request := api.CallRequest{Scenario: api.ScenarioCafe, LengthMinutes: 5, InputMode: api.InputModeText, SuggestedWordIds: []uuid.UUID{}}

	for _, user := range []apitest.User{server.CreateSubscriber(), server.CreateSubscriber()} {
		assert.Equal(t, 30, countAllowedRequests(func(int) apitest.Response { return user.Post("/calls", request) }))
	}
}

func TestLimitedResetRequestSaysWhenToRetry(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t)
	for range 5 {
		requestPasswordReset(server, "ana@dilo.test").RequireStatus(http.StatusNoContent)
	}

	response := requestPasswordReset(server, "ana@dilo.test")

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "7200", response.Header.Get("Retry-After"))
}

func TestRetryAfterCoversEveryExhaustedLimit(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t)
	for range 20 {
		requestPasswordReset(server, "ana@dilo.test")
	}

	retryDelay, err := time.ParseDuration(requestPasswordReset(server, "ana@dilo.test").Header.Get("Retry-After") + "s")
	require.NoError(t, err)
	server.Redis.SetTime(apitest.BaseTime.Add(retryDelay))

	requestPasswordReset(server, "ana@dilo.test").RequireStatus(http.StatusNoContent)
}

func TestOwnerSignsInWhileAnotherAddressIsLimited(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t, "127.0.0.1")
	email := server.CreateUser().Email

	for range 60 {
		postFromAddress(server, "192.0.2.1", "/auth/sign-in", api.Credentials{Email: email, Password: "incorrect"})
	}

	server.Post("/auth/sign-in", api.Credentials{Email: email, Password: apitest.Password}).RequireStatus(http.StatusOK)
}

func TestOwnerRequestsResetWhileAnotherAddressIsLimited(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t, "127.0.0.1")

	for range maxRateLimitAttempts {
		postFromAddress(server, "192.0.2.1", "/auth/password-reset", api.PasswordResetRequest{Email: "ana@dilo.test"})
	}

	requestPasswordReset(server, "ana@dilo.test").RequireStatus(http.StatusNoContent)
}

func TestResetRequestsOfEmailAreLimitedAcrossAddresses(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t, "127.0.0.1")

	assert.Equal(t, 20, countAllowedRequests(func(index int) apitest.Response {
		return postFromAddress(server, fmt.Sprintf("192.0.2.%d", index), "/auth/password-reset", api.PasswordResetRequest{Email: "ana@dilo.test"})
	}))
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 20, countForwardedSignIns(startRateLimitedServer(t), "192.0.2.%d"))
}

func TestForwardedAddressOfTrustedProxyIsUsed(t *testing.T) {
	t.Parallel()
	assert.Equal(t, maxRateLimitAttempts, countForwardedSignIns(startRateLimitedServer(t, "127.0.0.1"), "192.0.2.%d"))
}

func TestAddressesOfOneIPv6NetworkShareLimit(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 20, countForwardedSignIns(startRateLimitedServer(t, "127.0.0.1"), "2001:db8::%d"))
}
