package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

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

func countForwardedSignIns(server *apitest.Server, addressFormat string) int {
	return countAllowedRequests(func(index int) apitest.Response {
		request := server.NewRequest(http.MethodPost, "/auth/sign-in", buildUnknownCredentials())
		request.Header.Set("X-Forwarded-For", fmt.Sprintf(addressFormat, index))
		return server.Do(request)
	})
}

func TestSignInLimitOfEmailIsSharedByInstancesAndSpellings(t *testing.T) {
	server := startRateLimitedServer(t)
	instances := []*apitest.Server{server, apitest.StartInstance(t, server.Config)}

	assert.Equal(t, 10, countAllowedRequests(func(index int) apitest.Response {
		return instances[index%2].Post("/auth/sign-in", api.Credentials{Email: "Ana@dilo.test" + strings.Repeat(" ", index)})
	}))
}

func TestSignInIsLimitedWhileRedisIsDown(t *testing.T) {
	server := startRateLimitedServer(t)
	server.Redis.Close()

	assert.Equal(t, 10, countAllowedRequests(func(int) apitest.Response {
		return server.Post("/auth/sign-in", api.Credentials{Email: "ana@dilo.test", Password: uuid.NewString()})
	}))
}

func TestSignUpIsLimitedByAddress(t *testing.T) {
	server := startRateLimitedServer(t)

	assert.Equal(t, 20, countAllowedRequests(func(int) apitest.Response { return server.Post("/auth/sign-up", buildUnknownCredentials()) }))
}

func TestCallCreationIsLimitedPerUser(t *testing.T) {
	server := startRateLimitedServer(t)
	request := api.CallRequest{Scenario: api.ScenarioCafe, LengthMinutes: 5, InputMode: api.InputModeText, SuggestedWordIds: []uuid.UUID{}}

	for _, user := range []apitest.User{server.CreateSubscriber(), server.CreateSubscriber()} {
		assert.Equal(t, 30, countAllowedRequests(func(int) apitest.Response { return user.Post("/calls", request) }))
	}
}

func TestLimitedResetRequestSaysWhenToRetry(t *testing.T) {
	server := startRateLimitedServer(t)
	for range 5 {
		requestPasswordReset(server, "ana@dilo.test").RequireStatus(http.StatusNoContent)
	}

	response := requestPasswordReset(server, "ana@dilo.test")

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "7200", response.Header.Get("Retry-After"))
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	assert.Equal(t, 20, countForwardedSignIns(startRateLimitedServer(t), "192.0.2.%d"))
}

func TestForwardedAddressOfTrustedProxyIsUsed(t *testing.T) {
	assert.Equal(t, maxRateLimitAttempts, countForwardedSignIns(startRateLimitedServer(t, "127.0.0.1"), "192.0.2.%d"))
}

func TestAddressesOfOneIPv6NetworkShareLimit(t *testing.T) {
	assert.Equal(t, 20, countForwardedSignIns(startRateLimitedServer(t, "127.0.0.1"), "2001:db8::%d"))
}
