package tutor_test

import (
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"dilo.app/server/dev/textcall"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/tutor"
	"dilo.app/server/internal/tutor/dialogue"
)

// testFile is a file of testdata/. docs/tutor.md describes it.
type testFile struct {
	Solutions     []solution
	Conversations []struct {
		textcall.Options `yaml:",inline"`
		Name             string
		Turns            []expectedTurn
	}
}

type solution struct {
	textcall.Options `yaml:",inline"`
	Turns            []string
}

// expectedTurn checks the greeting when Say is empty. A nil list is not checked.
type expectedTurn struct {
	Say            string
	Expect, Reject []string
	Goals, Ticks   []string
}

func loadTestFiles(t *testing.T) map[string]testFile {
	t.Helper()
	paths, err := filepath.Glob("testdata/*.yaml")
	require.NoError(t, err)
	files := map[string]testFile{}
	for _, path := range paths {
		data, err := os.ReadFile(path)
		require.NoError(t, err)
		decoder := yaml.NewDecoder(strings.NewReader(string(data)))
		decoder.KnownFields(true)
		var file testFile
		require.NoError(t, decoder.Decode(&file), path)
		files[strings.TrimSuffix(filepath.Base(path), ".yaml")] = file
	}
	return files
}

var loadBuiltin = sync.OnceValues(func() (*tutor.Builtin, error) {
	catalog, err := content.Load()
	if err != nil {
		return nil, err
	}
	return tutor.NewBuiltin(catalog)
})

func createBuiltin(tb testing.TB) *tutor.Builtin {
	tb.Helper()
	builtin, err := loadBuiltin()
	require.NoError(tb, err)
	return builtin
}

func loadScript(t *testing.T) *dialogue.Script {
	t.Helper()
	script, err := dialogue.Load()
	require.NoError(t, err)
	return script
}

func startCall(t *testing.T, options textcall.Options) *textcall.Call {
	t.Helper()
	call, err := textcall.Start(options)
	require.NoError(t, err)
	t.Cleanup(call.Close)
	t.Log("Luna: " + call.Last.Text)
	return call
}

func sayTurn(t *testing.T, call *textcall.Call, text string) textcall.Exchange {
	t.Helper()
	if text == "/hint" {
		require.NotEmpty(t, call.Last.Hints, "hints of %q", call.Last.Text)
		text = call.Last.Hints[0]
	}
	exchange, err := call.Say(text)
	require.NoError(t, err)
	t.Logf("> %s %v\nLuna: %s", text, exchange.GoalIDs, exchange.Text)
	return exchange
}

func TestConversations(t *testing.T) {
	t.Parallel()
	for fileName, file := range loadTestFiles(t) {
		for _, conversation := range file.Conversations {
			t.Run(fileName+"/"+conversation.Name, func(t *testing.T) {
				call := startCall(t, conversation.Options)
				for _, turn := range conversation.Turns {
					if turn.Say != "" {
						sayTurn(t, call, turn.Say)
					}
					assertExchange(t, turn, call.Last)
				}
			})
		}
	}
}

func assertExchange(t *testing.T, expected expectedTurn, actual textcall.Exchange) {
	t.Helper()
	for _, text := range expected.Expect {
		assert.Contains(t, strings.ToLower(actual.Text), strings.ToLower(text))
	}
	for _, text := range expected.Reject {
		assert.NotContains(t, strings.ToLower(actual.Text), strings.ToLower(text))
	}
	if expected.Goals != nil {
		assert.ElementsMatch(t, expected.Goals, actual.GoalIDs, "goals of %q", expected.Say)
	}
	if expected.Ticks != nil {
		assert.ElementsMatch(t, expected.Ticks, actual.UsedTerms, "ticks of %q", expected.Say)
	}
}
