package test

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
	"dilo.app/server/test/apitest"
)

const (
	builtinAudioText = "la leche"
	privateAudioText = "mi frase privada 1/2"
)

type wordSynthesizerFunc func(context.Context, language.Code, string) ([]byte, error)

func (f wordSynthesizerFunc) Synthesize(ctx context.Context, lang language.Code, text string) ([]byte, error) {
	return f(ctx, lang, text)
}

func startServerWithWordSynthesizer(t *testing.T, synthesizer speech.Synthesizer) *apitest.Server {
	return apitest.StartServer(t, func(options *app.Options) { options.WordSynthesizer = synthesizer })
}

func requestAudio(user apitest.User, text string) apitest.Response {
	return user.Get("/audio?lang=es&text=" + url.QueryEscape(text))
}

func listAudioKeys(t *testing.T, server *apitest.Server) []string {
	keys, err := server.Storage.ListKeys()
	require.NoError(t, err)
	return keys
}

// encodeSilentWAV returns a WAV file whose format chunk is left blank.
func encodeSilentWAV(sampleByteCount int) []byte {
	encodeChunk := func(id string, content []byte) []byte {
		return append(binary.LittleEndian.AppendUint32([]byte(id), uint32(len(content))), content...)
	}
	format, samples := encodeChunk("fmt ", make([]byte, 16)), encodeChunk("data", make([]byte, sampleByteCount))
	return encodeChunk("RIFF", slices.Concat([]byte("WAVE"), format, samples))
}

func TestAudioIsSynthesizedOnceForConcurrentAndLaterRequests(t *testing.T) {
	synthesizer := &apitest.FakeSynthesizer{}
	user := startServerWithWordSynthesizer(t, synthesizer).CreateUser()
	runInParallel(5, func(int) { requestAudio(user, privateAudioText) })

	response := requestAudio(user, privateAudioText)

	assert.Equal(t, "audio/wav", response.Header.Get("Content-Type"))
	assert.Equal(t, "es:"+privateAudioText, string(response.Body))
	assert.EqualValues(t, 1, synthesizer.CallCount.Load())
}

func TestAudioSpellsOutTheNotationOfATerm(t *testing.T) {
	t.Parallel()
	user := startServerWithWordSynthesizer(t, &apitest.FakeSynthesizer{}).CreateUser()

	response := requestAudio(user, "cansado/a (adj.)")

	assert.Equal(t, "es:cansado, cansada", string(response.Body))
}

func TestUsersShareAudioOfBuiltinText(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	requestAudio(server.CreateUser(), builtinAudioText)
	requestAudio(server.CreateUser(), builtinAudioText)

	assert.Len(t, listAudioKeys(t, server), 1)
}

func TestSavingWordPreparesAudioOfTermAndTranslation(t *testing.T) {
	t.Parallel()
	synthesizer := &apitest.FakeSynthesizer{}
	server := startServerWithWordSynthesizer(t, synthesizer)
	user := server.CreateUser()

	word := user.CreateWord()

	server.WaitUntil(func() bool { return len(listAudioKeys(t, server)) == 2 })
	requestAudio(user, word.Term).RequireStatus(http.StatusOK)
	user.Get("/audio?lang=en&text=" + url.QueryEscape(word.Translation)).RequireStatus(http.StatusOK)
	assert.EqualValues(t, 2, synthesizer.CallCount.Load())
}

func TestSynthesisFailureAnswersAudioUnavailable(t *testing.T) {
	t.Parallel()
	server := startServerWithWordSynthesizer(t, wordSynthesizerFunc(func(context.Context, language.Code, string) ([]byte, error) {
		return nil, errors.New("program is not installed")
	}))

	requestAudio(server.CreateUser(), builtinAudioText).RequireError(http.StatusServiceUnavailable, api.ErrorCodeAudioUnavailable)
}

func TestAudioOfBlankTextIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	requestAudio(user, " \x01 ").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestControlCharactersDoNotReachTheSynthesizer(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	assert.Equal(t, "es:10S hola", string(requestAudio(user, "\x0110S\x00hola").Body))
}

func TestLongAudioIsTruncatedToAValidFile(t *testing.T) {
	t.Parallel()
	server := startServerWithWordSynthesizer(t, wordSynthesizerFunc(func(context.Context, language.Code, string) ([]byte, error) {
		return encodeSilentWAV(3 << 20), nil
	}))

	response := requestAudio(server.CreateUser(), strings.Repeat("7", 200))

	assert.True(t, bytes.Equal(encodeSilentWAV(1<<20), response.Body), "file has %d bytes", len(response.Body))
}

func TestAudioPastTheQuotaIsServedButNotStored(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	users := map[int]apitest.User{25 << 20: server.CreateUser(), 1 << 30: server.CreateSubscriber()}
	for maxByteCount, user := range users {
		setQuotaUsage(t, server, user, "audio_bytes", maxByteCount-1)
		requestAudio(user, privateAudioText)

		assert.Equal(t, "es:otra frase mía", string(requestAudio(user, "otra frase mía").Body))
	}

	assert.Len(t, listAudioKeys(t, server), len(users))
}

func TestAudioIsUploadedToABucketThatTheFirstWriteCreates(t *testing.T) {
	t.Parallel()
	var hasUpload atomic.Bool
	storage := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodPut {
			hasUpload.Store(true)
			return
		}
		http.Error(writer, "<Error><Code>NoSuchBucket</Code></Error>", http.StatusNotFound)
	}))
	t.Cleanup(storage.Close)
	user := apitest.StartServer(t, func(options *app.Options) { options.Config.Storage.Endpoint = storage.URL }).CreateUser()

	requestAudio(user, privateAudioText)

	assert.True(t, hasUpload.Load())
}
