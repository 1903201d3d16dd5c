package session

import (
	"time"

	"github.com/google/uuid"

	"dilo.app/server/internal/turn"
)

// learnerTurn is the learner's next turn. It lasts until it yields an utterance, so it spans pauses,
// the silence prompt and attempts in which nothing was recognized.
type learnerTurn struct {
	id uuid.UUID
	// recognition is nil until start_turn.
	recognition *turn.Turn
	transcript  string
	// prefetchedTranscript is the last transcript whose reply was prefetched.
	prefetchedTranscript string

	// openedAt is zero while the silence timeouts are stopped.
	openedAt time.Time
	// isAwaited reports that a manual turn is open and its microphone is not.
	isAwaited          bool
	hasExtendedTimeout bool
	// previousOpenDuration is the time that the turn was open before openedAt.
	previousOpenDuration time.Duration
	hasSpeech            bool
	// speechOffset is the open duration at which hasSpeech became true.
	speechOffset     time.Duration
	hasSilencePrompt bool
}

func newLearnerTurn() learnerTurn {
	return learnerTurn{id: uuid.New()}
}

func (t *learnerTurn) isOpen() bool {
	return !t.openedAt.IsZero()
}

func (t *learnerTurn) getOpenDuration() time.Duration {
	if !t.isOpen() {
		return t.previousOpenDuration
	}
	return t.previousOpenDuration + time.Since(t.openedAt)
}

func (t *learnerTurn) isListening() bool {
	return t.isOpen() && !t.isAwaited
}

func (t *learnerTurn) markAwaited(hasExtendedTimeout bool) {
	t.openedAt, t.isAwaited, t.hasExtendedTimeout = time.Now(), true, hasExtendedTimeout
}

// markListening restarts the timeouts of an awaited turn, so that no prompt interrupts a learner who has just tapped.
func (t *learnerTurn) markListening() {
	t.previousOpenDuration, t.openedAt = t.getOpenDuration(), time.Now()
	if t.isAwaited {
		t.previousOpenDuration, t.speechOffset, t.isAwaited = 0, 0, false
	}
}

func (t *learnerTurn) markClosed() {
	t.previousOpenDuration, t.openedAt = t.getOpenDuration(), time.Time{}
}

func (t *learnerTurn) applyUpdate(update turn.Update) {
	if update.HasSpeech && !t.hasSpeech {
		t.speechOffset = t.getOpenDuration()
	}
	t.hasSpeech, t.transcript = update.HasSpeech, update.Transcript
}

// discardAudio closes the microphone and releases the recognizer with its results.
func (t *learnerTurn) discardAudio() {
	t.markClosed()
	t.applyUpdate(turn.Update{})
	if t.recognition != nil {
		t.recognition.Close()
		t.recognition = nil
	}
}
