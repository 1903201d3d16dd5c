package test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/faultproxy"
	"dilo.app/server/test/testdb"
)

func TestDatabaseOutageAnswersServiceUnavailable(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	testdb.SetAvailability(t, server.Config.DatabaseURL, false)

	for _, path := range []string{"/me", "/words", "/healthz"} {
		user.Get(path).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
}

func TestHungDatabaseAnswersServiceUnavailable(t *testing.T) {
	t.Parallel()
	var proxy *faultproxy.Proxy
	server := apitest.StartServer(t, func(options *app.Options) {
		var err error
		proxy, err = faultproxy.StartForDatabase(options.Config.DatabaseURL)
		require.NoError(t, err)
		options.Config.DatabaseURL = proxy.URL
	})
	defer proxy.Close()
	user, paths := server.CreateUser(), []string{"/words", "/healthz"}

	proxy.SetState(faultproxy.Hung)

	runInParallel(len(paths), func(index int) {
		user.Get(paths[index]).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	})
}

func TestServiceResumesAfterDatabaseOutage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	word := user.CreateWord()
	testdb.SetAvailability(t, server.Config.DatabaseURL, false)

	testdb.SetAvailability(t, server.Config.DatabaseURL, true)

	server.WaitUntil(func() bool { return server.Get("/healthz").Status == http.StatusOK })
	assert.Equal(t, []api.Word{word}, user.PullWords("").Words)
}

func TestSignInAndSyncWorkWithoutRedisAndStorage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	server.Redis.Close()
	server.Storage.Close()

	user := server.SignIn(email, apitest.Password)
	word := user.CreateWord()

	assert.Equal(t, []api.Word{word}, user.PullWords("").Words)
}

func TestPasswordResetResumesAfterRedisOutage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	server.Redis.SetError("LOADING Redis is loading the dataset in memory")
	requestPasswordReset(server, email).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	server.Redis.SetError("")

	assert.Len(t, receiveResetCode(server, email), 6)
}

func TestAudioIsServedDuringStorageOutage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Storage.Close()

	assert.Equal(t, "es:"+builtinAudioText, string(requestAudio(server.CreateUser(), builtinAudioText).Body))
}

func TestAudioOfDeletedAccountIsRemovedAfterStorageFailure(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	requestAudio(user, privateAudioText)
	require.Len(t, listAudioKeys(t, server), 1)
	var requestCount atomic.Int64
	failingStorage := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if requestCount.Add(1) == 1 {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		server.Storage.Config.Handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(failingStorage.Close)
	instance := apitest.StartInstance(t, server.Config, func(options *app.Options) { options.Config.Storage.Endpoint = failingStorage.URL })

	instance.WithToken(user.Token).Delete("/me").RequireStatus(http.StatusNoContent)

	server.WaitUntil(func() bool { return len(listAudioKeys(t, server)) == 0 })
}
