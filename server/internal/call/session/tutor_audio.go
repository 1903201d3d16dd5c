package session

import (
	"context"
	_ "embed"
	"time"

	"dilo.app/server/api"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/tutor"
)

const synthesisTimeout = 5 * time.Second

// silentWAV is 50 ms of silence, 16-bit mono at 16 kHz.
//
//go:embed silence.wav
var silentWAV []byte

// speakReply sends the line, and then each sentence's audio as soon as it is synthesized. It returns the whole reply.
// HasAudio is true only when the first sentence succeeded, and then an event with IsLast always follows.
func (c *conversation) speakReply(ctx context.Context, reply tutor.Reply, isSlow bool) (tutor.Reply, error) {
	var wav []byte
	hasAudio := false
	if sentences := sentence.SplitText(reply.Text); len(sentences) > 0 {
		wav, hasAudio = c.synthesizeSentence(ctx, sentences[0])
	}
	// Without audio the phone speaks the text, so it needs all of it.
	if reply.Completion != nil && (!hasAudio || len(reply.Completion) > 0) {
		reply = <-reply.Completion
	}
	if err := c.publishLine(ctx, reply, api.TutorTextEvent{HasAudio: hasAudio, IsSlow: isSlow}); err != nil || !hasAudio {
		return reply, err
	}

	audio := api.TutorAudioEvent{Type: api.TutorAudioEventTypeTutorAudio, TurnID: c.lastTutorTurnID, WavBase64: wav}
	audio.IsLast = reply.Completion == nil && len(sentence.SplitText(reply.Text)) == 1
	c.SendEvent(audio)
	if reply.Completion != nil {
		reply = <-reply.Completion
		if err := c.Recorder.SaveText(ctx, audio.TurnID, reply.Text); err != nil {
			return reply, err
		}
		c.SendEvent(api.TutorTextUpdateEvent{Type: api.TutorTextUpdateEventTypeTutorTextUpdate, TurnID: audio.TurnID, Text: reply.Text})
	}
	c.sendLaterSentences(ctx, audio, sentence.SplitText(reply.Text))
	return reply, nil
}

// sendLaterSentences sends the audio of the sentences after that of audio, which was the last event.
func (c *conversation) sendLaterSentences(ctx context.Context, audio api.TutorAudioEvent, sentences []string) {
	for !audio.IsLast {
		audio.SentenceIndex++
		audio.WavBase64 = silentWAV
		hasAudio := false
		if audio.SentenceIndex < len(sentences) {
			audio.WavBase64, hasAudio = c.synthesizeSentence(ctx, sentences[audio.SentenceIndex])
		}
		audio.IsLast = !hasAudio || audio.SentenceIndex == len(sentences)-1
		c.SendEvent(audio)
	}
}

// synthesizeSentence returns silentWAV and false when the synthesizer fails.
func (c *conversation) synthesizeSentence(ctx context.Context, sentence string) (wav []byte, ok bool) {
	synthesisCtx, cancel := context.WithTimeout(ctx, synthesisTimeout)
	defer cancel()
	wav, err := c.engines.Synthesizer.Synthesize(synthesisCtx, c.Language, sentence)
	if err != nil {
		c.logEngineFailure(ctx, "synthesize sentence", err)
		return silentWAV, false
	}
	return wav, true
}
