package session

import (
	"context"
	"fmt"

	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/turn"
	"dilo.app/server/internal/tutor"
)

// prefetchReply uses the silence after speech to put the first sentence of the likely reply into the synthesizer's
// cache. One prefetch runs at a time; the next audio frame retries one that was refused.
func (c *conversation) prefetchReply(ctx context.Context, update turn.Update) {
	if c.engines.Predictor == nil || !update.IsAfterSpeech || update.Transcript == c.turn.prefetchedTranscript {
		return
	}
	request := c.buildRequest(tutor.KindReply, tutor.Utterance{Text: update.Transcript})
	request.WordsToPrompt = c.words.listWordsToPrompt(tutor.KindReply)
	isStarted := c.prefetcher.TryGo(func() (err error) {
		// The HTTP recovery does not cover this goroutine, whose panic would stop the server.
		defer func() {
			if value := recover(); value != nil {
				err = fmt.Errorf("panic: %v", value)
			}
		}()
		reply, err := c.engines.Predictor.Respond(ctx, request)
		if sentences := sentence.SplitText(reply.Text); len(sentences) > 0 {
			c.synthesizeSentence(ctx, sentences[0])
		}
		return err
	})
	if isStarted {
		c.turn.prefetchedTranscript = update.Transcript
	}
}

func (c *conversation) waitForPrefetch(ctx context.Context) {
	if err := c.prefetcher.Wait(); err != nil {
		c.logEngineFailure(ctx, "predict reply", err)
	}
}
