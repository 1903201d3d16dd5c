package session

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/tutor"
	"dilo.app/server/test/testaudio"
)

const (
	sampleRate    = 16_000
	frameDuration = 100 * time.Millisecond
	frameSize     = 3200
)

var (
	milk  = call.SuggestedWord{ID: uuid.New(), Word: tutor.Word{Term: "la leche"}}
	sugar = call.SuggestedWord{ID: uuid.New(), Word: tutor.Word{Term: "el azúcar"}}
)

var loadHelpProvider = sync.OnceValues(func() (*help.Provider, error) {
	catalog, err := content.Load()
	if err != nil {
		return nil, err
	}
	dictionary, err := lookup.Load(catalog)
	if err != nil {
		return nil, err
	}
	return help.NewProvider(catalog, dictionary)
})

// testCall is a 5-minute Spanish voice call at level A1 with fake engines.
type testCall struct {
	setup        call.Setup
	recognizer   fakeRecognizer
	responder    fakeResponder
	predictor    fakeResponder
	progress     fakeProgress
	corrector    fakeCorrector
	helpProvider *help.Provider
	recorder     fakeRecorder
	synthesizer  synthesizerFunc

	ctx       context.Context
	cancel    context.CancelFunc
	inputs    chan socket.Input
	events    []any
	endReason api.EndReason
	err       error
	// resultMutex orders getEndReason before an end that a timer causes.
	resultMutex sync.Mutex
}

// runCallTest runs test with a fake clock. synctest fails it if a goroutine outlives the call.
func runCallTest(t *testing.T, test func(t *testing.T, c *testCall)) {
	helpProvider, err := loadHelpProvider()
	require.NoError(t, err)
	synctest.Test(t, func(t *testing.T) {
		c := &testCall{
			setup: call.Setup{
				Setup:             tutor.Setup{Language: language.Spanish, NativeLanguage: language.English, Level: "A1"},
				InterfaceLanguage: language.English,
				InputMode:         api.InputModeVoice,
				LengthMinutes:     5,
				SuggestedWords:    []call.SuggestedWord{milk, sugar},
			},
			responder:    fakeResponder{reply: tutor.Reply{Text: "Muy bien. ¿Algo más?"}},
			progress:     fakeProgress{},
			corrector:    fakeCorrector{},
			helpProvider: helpProvider,
			synthesizer:  func(_ context.Context, text string) ([]byte, error) { return []byte(text), nil },
			inputs:       make(chan socket.Input),
		}
		c.ctx, c.cancel = context.WithCancel(t.Context())
		test(t, c)
	})
}

func (c *testCall) startSession() {
	session := TutorSession{
		Recognizer: &c.recognizer, Synthesizer: c.synthesizer, Responder: &c.responder, Logger: slog.New(slog.DiscardHandler),
		Predictor: &c.predictor, Progress: c.progress, Corrector: c.corrector, Help: c.helpProvider,
	}
	sendEvent := func(event any) { c.events = append(c.events, event) }
	go func() {
		endReason, err := session.Run(c.ctx, call.ActiveCall{
			Setup: c.setup, Inputs: c.inputs, SendEvent: sendEvent, Recorder: &c.recorder,
			FindOwnCards: func(context.Context, string) ([]help.Card, error) { return nil, nil },
		})
		c.resultMutex.Lock()
		defer c.resultMutex.Unlock()
		c.endReason, c.err = endReason, err
	}()
	synctest.Wait()
}

func (c *testCall) getEndReason() api.EndReason {
	c.resultMutex.Lock()
	defer c.resultMutex.Unlock()
	return c.endReason
}

func (c *testCall) startSessionAndTurn() {
	c.startSession()
	c.startTurn()
}

func (c *testCall) cancelSession() {
	c.cancel()
	synctest.Wait()
}

func (c *testCall) sendInput(input socket.Input) {
	c.inputs <- input
	synctest.Wait()
}

func (c *testCall) startTurn() {
	c.sendInput(socket.Input{Type: socket.InputStartTurn, SampleRate: sampleRate})
}

func (c *testCall) pauseTurn() { c.sendInput(socket.Input{Type: socket.InputPauseTurn}) }

func (c *testCall) endTurn() { c.sendInput(socket.Input{Type: socket.InputEndTurn}) }

func (c *testCall) sendText(text string) {
	c.sendInput(socket.Input{Type: socket.InputTextTurn, Text: text})
}

// sendSpeech sends one second of audio that is recognized as text.
func (c *testCall) sendSpeech(text string) {
	c.recognizer.segmentText = text
	c.sendAudio(testaudio.GenerateSpeech(time.Second, sampleRate))
}

func (c *testCall) sendSilence(duration time.Duration) {
	c.sendAudio(testaudio.GenerateSilence(duration, sampleRate))
}

// sendAudio advances the clock by the duration of pcm.
func (c *testCall) sendAudio(pcm []byte) {
	for frame := range slices.Chunk(pcm, frameSize) {
		c.sendInput(socket.Input{Type: socket.InputAudio, PCM: frame})
		advanceClock(frameDuration)
	}
}

func advanceClock(duration time.Duration) {
	<-time.After(duration)
	synctest.Wait()
}

func listEvents[Event any](c *testCall) (events []Event) {
	for _, candidate := range c.events {
		if event, isMatch := candidate.(Event); isMatch {
			events = append(events, event)
		}
	}
	return events
}

func (c *testCall) listFinalTranscripts() (texts []string) {
	for _, event := range listEvents[api.TranscriptEvent](c) {
		if event.IsFinal {
			texts = append(texts, event.Text)
		}
	}
	return texts
}

func getLast[Element any](elements []Element) Element {
	return elements[len(elements)-1]
}
