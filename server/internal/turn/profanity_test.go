package turn_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestAnAlternativeWithoutProfanityIsPreferred(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSegment("go to the bitch", "go to the beach")

	assert.Equal(t, "go to the beach", current.lastUpdate.Transcript)
}

func TestProfanityIsRemovedFromAPartialTranscript(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSpeech("coffee with shit", time.Second)

	assert.Equal(t, "coffee with", current.lastUpdate.Transcript)
}

func TestExpectedProfanityIsKept(t *testing.T) {
	current := openFakeTurn(t, "A1", "That's bullshit.")

	current.sendSpeech("total bullshit", time.Second)

	assert.Equal(t, "total bullshit", current.lastUpdate.Transcript)
}
