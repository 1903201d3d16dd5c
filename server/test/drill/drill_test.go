//go:build drill

// Package drill kills the production binary, and stops and hangs each of its services.
//
//	go -C server test -tags drill -count 1 -v ./test/drill
package drill

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
	"dilo.app/server/test/deployment"
	"dilo.app/server/test/faultproxy"
	"dilo.app/server/test/testaudio"
)

const (
	recoveryTimeout = 30 * time.Second
	pollInterval    = 200 * time.Millisecond
	learnerText     = "Un café, por favor."
	logsPerBatch    = 2000
	batchCount      = 10
	maxGuessCount   = 200
)

// httpClient has the app's timeout, so a slower response fails the drill.
var httpClient = &http.Client{Timeout: 10 * time.Second, Transport: &http.Transport{DisableKeepAlives: true}}

// outages lists what must hold while a service is down, and after its checks have called restore.
var outages = []struct {
	serviceName  string
	variableName string
	startProxy   func(serviceURL string) (*faultproxy.Proxy, error)
	check        func(d drill, startOutage, restore func())
}{
	{"PostgreSQL", "DATABASE_URL", faultproxy.StartForDatabase, checkDatabaseOutage},
	{"Redis", "REDIS_URL", faultproxy.Start, checkRedisOutage},
	{"storage", "S3_ENDPOINT", faultproxy.Start, checkStorageOutage},
	{"recognizer", "VOSK_URL_ES", faultproxy.Start, checkRecognizerOutage},
}

// drill is one step, which has its own server process and user.
type drill struct {
	*testing.T
	*deployment.Deployment
	user apitest.User
}

func TestFaultDrill(t *testing.T) {
	target, err := deployment.Start()
	require.NoError(t, err)
	defer func() { assert.NoError(t, target.Close()) }()

	t.Run("kill in a call", func(t *testing.T) { checkKillInCall(startDrill(t, target)) })
	t.Run("kill in a sync", func(t *testing.T) { checkKillInSync(startDrill(t, target)) })
	for _, outage := range outages {
		proxy, err := outage.startProxy(target.Environment[outage.variableName])
		require.NoError(t, err)
		defer proxy.Close()
		target.Environment[outage.variableName] = proxy.URL
		restore := func() { proxy.SetState(faultproxy.Running) }

		for _, state := range []faultproxy.State{faultproxy.Stopped, faultproxy.Hung} {
			t.Run(outage.serviceName+" "+string(state), func(t *testing.T) {
				defer restore()
				outage.check(startDrill(t, target), func() { proxy.SetState(state) }, restore)
			})
		}
	}
}

func startDrill(t *testing.T, target *deployment.Deployment) drill {
	t.Cleanup(func() {
		if target.KillServer(); t.Failed() {
			t.Logf("end of server log:\n%s", target.ReadLogTail())
		}
	})
	require.NoError(t, target.StartServer())
	server := apitest.Server{Client: apitest.NewClient(t, target.URL, httpClient)}
	return drill{T: t, Deployment: target, user: server.CreateUser()}
}

func checkKillInCall(d drill) {
	callPath, stream := d.startCall()
	d.completeTypedTurn(stream)

	d.KillServer()
	require.NoError(d, d.StartServer())

	var call api.Call
	d.waitUntil(func() bool {
		call = apitest.Decode[api.Call](d.user.Get(callPath), http.StatusOK)
		return call.EndedAt != nil
	})
	assert.Equal(d, new(api.EndReasonServerError), call.EndReason)
	require.Len(d, call.Turns, 3)
	assert.Equal(d, learnerText, call.Turns[1].Text)
	d.requestVoiceCall().RequireStatus(http.StatusCreated)
}

func checkKillInSync(d drill) {
	wordID, batches := d.user.CreateWord().ID, make([]api.ReviewBatch, batchCount)
	for index := range batches {
		batches[index].States = []api.ReviewState{}
		for range logsPerBatch {
			batches[index].Logs = append(batches[index].Logs, apitest.BuildLog(wordID))
		}
	}
	startTime := time.Now()
	d.user.SyncReviews(batches[0])
	batchDuration := time.Since(startTime)
	acknowledgedCounts := make(chan int)
	go func() { acknowledgedCounts <- 1 + d.uploadUntilFailure(batches[1:]) }()

	time.Sleep(batchDuration * 3 / 2)
	d.KillServer()
	acknowledgedCount := <-acknowledgedCounts
	require.NoError(d, d.StartServer())

	require.Less(d, acknowledgedCount, batchCount, "the upload finished before the kill")
	// The interrupted batch is stored completely or not at all.
	assert.Contains(d, []int{acknowledgedCount * logsPerBatch, (acknowledgedCount + 1) * logsPerBatch}, d.countLogs())
	for _, batch := range batches[acknowledgedCount:] {
		d.user.SyncReviews(batch)
	}
	assert.Equal(d, batchCount*logsPerBatch, d.countLogs())
}

func checkDatabaseOutage(d drill, startOutage, restore func()) {
	storedWord := d.user.CreateWord()
	pendingWord := apitest.BuildWord(storedWord.CollectionID)

	startOutage()
	d.user.Put("/words", api.WordBatch{Words: []api.Word{pendingWord}}).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	d.user.Get("/healthz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	restore()
	d.waitUntil(func() bool { return d.user.Get("/healthz").Status == http.StatusOK })
	d.user.PushWords(pendingWord)
	assert.Equal(d, []api.Word{storedWord, pendingWord}, d.user.PullWords("").Words)
}

func checkRedisOutage(d drill, startOutage, restore func()) {
	signIn := func(password string) apitest.Response {
		return d.user.Post("/auth/sign-in", api.Credentials{Email: d.user.Email, Password: password})
	}
	requestReset := func() apitest.Response {
		return d.user.Post("/auth/password-reset", api.PasswordResetRequest{Email: d.user.Email})
	}

	startOutage()
	signIn(apitest.Password).RequireStatus(http.StatusOK)
	assert.Equal(d, []api.Word{d.user.CreateWord()}, d.user.PullWords("").Words)
	requestReset().RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	for guessCount := 0; signIn(uuid.NewString()).Status != http.StatusTooManyRequests; guessCount++ {
		require.Less(d, guessCount, maxGuessCount)
	}

	restore()
	d.waitUntil(func() bool { return requestReset().Status == http.StatusNoContent })
	d.waitUntil(func() bool { return len(d.Mails) > 0 && (<-d.Mails).Recipient == d.user.Email })
}

func checkStorageOutage(d drill, startOutage, restore func()) {
	const audioPath = "/audio?lang=es&text=una+frase+privada"
	countObjects := func() int {
		keys, err := d.Storage.ListKeys()
		require.NoError(d, err)
		return strings.Count(strings.Join(keys, " "), d.user.ID.String())
	}
	d.user.Get(audioPath).RequireStatus(http.StatusOK)
	require.Equal(d, 1, countObjects())

	startOutage()
	d.user.Get(audioPath).RequireStatus(http.StatusOK)
	d.user.Delete("/me").RequireStatus(http.StatusNoContent)

	restore()
	d.waitUntil(func() bool { return countObjects() == 0 })
}

func checkRecognizerOutage(d drill, startOutage, restore func()) {
	speech := testaudio.GenerateSpeech(time.Second, calltest.SampleRate)
	_, stream := d.startCall()
	stream.StartTurn()
	stream.SendAudio(speech)
	d.waitForEvent(stream, "transcript")

	startOutage()
	stream.SendAudio(speech)
	d.waitForEvent(stream, "speech_unavailable")
	d.completeTypedTurn(stream)
	d.requestVoiceCall().RequireError(http.StatusServiceUnavailable, api.ErrorCodeSpeechUnavailable)

	restore()
	stream.StartTurn()
	stream.SendAudio(speech)
	d.waitForEvent(stream, "transcript")
}

func (d drill) waitUntil(isDone func() bool) {
	d.Helper()
	require.Eventually(d, isDone, recoveryTimeout, pollInterval)
}

func (d drill) requestVoiceCall() apitest.Response {
	return d.user.Post("/calls", api.CallRequest{
		Scenario: api.ScenarioCafe, LengthMinutes: 3, InputMode: api.InputModeVoice, SuggestedWordIds: []uuid.UUID{},
	})
}

// startCall returns after the text of the greeting.
func (d drill) startCall() (callPath string, stream *calltest.Stream) {
	call := apitest.Decode[api.Call](d.requestVoiceCall(), http.StatusCreated)
	stream, err := calltest.Dial(&websocket.Dialer{}, d.URL, call.ID)
	require.NoError(d, err)
	d.Cleanup(stream.Close)
	stream.SendToken(d.user.Token)
	d.waitForEvent(stream, "tutor_text")
	return "/calls/" + call.ID.String(), stream
}

func (d drill) completeTypedTurn(stream *calltest.Stream) {
	stream.SendText(learnerText)
	d.waitForEvent(stream, "tutor_text")
}

func (d drill) waitForEvent(stream *calltest.Stream, eventType string) {
	d.Helper()
	_, err := stream.ReadUntil(calltest.HasType(eventType))
	require.NoError(d, err, "waiting for %s", eventType)
}

func (d drill) uploadUntilFailure(batches []api.ReviewBatch) (acknowledgedCount int) {
	for _, batch := range batches {
		response, err := httpClient.Do(d.user.NewRequest(http.MethodPost, "/reviews/sync", batch))
		if err != nil {
			break
		}
		response.Body.Close()
		assert.Equal(d, http.StatusOK, response.StatusCode)
		acknowledgedCount++
	}
	return acknowledgedCount
}

func (d drill) countLogs() (logCount int) {
	for page := (api.ReviewPage{HasMore: true}); page.HasMore; {
		page = d.user.PullReviews(page.Cursor)
		logCount += len(page.Logs)
	}
	return logCount
}
