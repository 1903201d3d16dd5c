package session

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/tutor"
)

func TestTutorSpeaksFirst(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		assert.IsType(t, api.TutorTextEvent{}, c.events[0])
		assert.Equal(t, []tutor.TurnKind{tutor.KindGreeting}, c.responder.listKinds())
	})
}

func TestHistoryHoldsAllTurnsBeforeTheUtterance(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		c.sendText("hola")
		c.sendText("un café")

		tutorTurn := tutor.Turn{Speaker: api.SpeakerTutor, Text: c.responder.reply.Text}
		expected := []tutor.Turn{tutorTurn, {Speaker: api.SpeakerUser, Text: "hola"}, tutorTurn}
		assert.Equal(t, expected, getLast(c.responder.requests).History)
	})
}

func TestGoodbyeEndsTheCallAfterItsAudio(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()
		c.responder.reply = tutor.Reply{Text: "Hasta luego.", IsGoodbye: true}

		c.sendText("adiós")

		assert.Equal(t, api.EndReasonUserEnded, c.endReason)
		assert.Equal(t, "Hasta luego.", string(getLast(listEvents[api.TutorAudioEvent](c)).WavBase64))
	})
}

func TestResponderFailureFailsTheCall(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.responder.err = errUnavailable

		c.startSession()

		assert.ErrorIs(t, c.err, errUnavailable)
	})
}
