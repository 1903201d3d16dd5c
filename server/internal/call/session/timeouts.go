package session

import (
	"context"
	"time"

	"dilo.app/server/api"
	"dilo.app/server/internal/tutor"
)

const (
	// silencePromptTimeout and silenceEndTimeout count the time that a voice turn is open without speech.
	silencePromptTimeout = 20 * time.Second
	silenceEndTimeout    = 60 * time.Second
	// idleTimeout limits every wait on the learner outside an open voice turn.
	idleTimeout = 3 * time.Minute
	// speechTimeout limits an utterance in wall-clock time, for when its audio stops arriving.
	speechTimeout = 60 * time.Second
	// wrapUpGracePeriod lets playback or typing finish after the time limit.
	wrapUpGracePeriod = 20 * time.Second
	// lastAnswerTimeout lets the learner begin an answer in a turn that opens around the time limit.
	lastAnswerTimeout = 8 * time.Second
)

// timeout is the handler to run when no input arrives within delay.
type timeout struct {
	delay  time.Duration
	handle func(ctx context.Context) error
}

// getNextTimeout derives the earliest timeout from the current state, so that no timer needs resetting.
func (c *conversation) getNextTimeout() timeout {
	remainingTime := time.Until(c.timeLimit)
	if !c.turn.isOpen() {
		return selectEarlier(
			timeout{idleTimeout - time.Since(c.idleSince), c.endForSilence},
			timeout{remainingTime + wrapUpGracePeriod, c.wrapUpCall},
		)
	}
	openDuration := c.turn.getOpenDuration()
	if c.turn.hasSpeech {
		// The time limit does not interrupt an utterance; the reply to it is the wrap-up.
		return timeout{c.turn.speechOffset + speechTimeout - openDuration, c.endTurn}
	}
	silence := timeout{silencePromptTimeout - openDuration, c.sendSilencePrompt}
	if c.turn.hasSilencePrompt && c.turn.hasExtendedTimeout {
		silence = timeout{idleTimeout - openDuration, c.endForSilence}
	} else if c.turn.hasSilencePrompt {
		silence = timeout{silenceEndTimeout - openDuration, c.endForSilence}
	}
	return selectEarlier(silence, timeout{max(remainingTime, lastAnswerTimeout-openDuration), c.wrapUpCall})
}

func selectEarlier(first, second timeout) timeout {
	if first.delay < second.delay {
		return first
	}
	return second
}

func (c *conversation) isPastTimeLimit() bool {
	return !time.Now().Before(c.timeLimit)
}

// sendSilencePrompt closes the microphone for the prompt's playback, and keeps the silence so far.
func (c *conversation) sendSilencePrompt(ctx context.Context) error {
	c.turn.discardAudio()
	c.turn.hasSilencePrompt = true
	return c.runTutorTurn(ctx, tutorTurn{kind: tutor.KindSilencePrompt})
}

func (c *conversation) endForSilence(context.Context) error {
	c.endReason = api.EndReasonSilenceTimeout
	return nil
}

// wrapUpCall runs past the time limit, where the reply to any turn, even an empty one, is the wrap-up.
func (c *conversation) wrapUpCall(ctx context.Context) error {
	return c.completeTurn(ctx, "")
}
