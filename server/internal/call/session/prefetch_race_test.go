package session

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
)

// A prefetch shares Request.State with the reply that it predicts, and can still run when that reply starts.
func TestBuiltinTutorPredictsAndRespondsConcurrently(t *testing.T) {
	catalog, err := content.Load()
	require.NoError(t, err)
	builtin, err := tutor.NewBuiltin(catalog)
	require.NoError(t, err)
	words := []tutor.Word{{Term: "receipt"}, {Term: "tip"}}
	request := tutor.Request{
		Setup: tutor.Setup{Scenario: api.ScenarioCafe, Language: language.English, NativeLanguage: language.Spanish, Level: "A1"},
		Kind:  tutor.KindGreeting, SuggestedWords: words, WordsToPrompt: words,
	}
	for _, text := range []string{"", "a coffee with milk", "large and a croissant", "no a tea instead", "I have a dog", "how much is it", "by card", "bye"} {
		request.Utterance.Text = text
		var prediction tutor.Reply
		var prefetcher errgroup.Group
		prefetcher.Go(func() (err error) {
			prediction, err = builtin.Respond(t.Context(), request)
			return err
		})

		builtin.DetectProgress(request)
		reply, err := builtin.Respond(t.Context(), request)

		require.NoError(t, prefetcher.Wait())
		require.NoError(t, err)
		assert.Equal(t, reply.Text, prediction.Text, text)
		request.Kind, request.State = tutor.KindReply, reply.State
	}
}
