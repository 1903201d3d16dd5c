// Package testspeech provides real Vosk and the synthetic speech clips to tests.
package testspeech

import (
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dilo.app/server/dev/envfile"
	"dilo.app/server/dev/standin/devspeech"
	"dilo.app/server/dev/standin/localvosk"
	"dilo.app/server/dev/standin/voskserver"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/testaudio"
)

var modelLoaders = map[language.Code]func() (*localvosk.Model, error){
	language.English: newModelLoader(language.English),
	language.Spanish: newModelLoader(language.Spanish),
}

func newModelLoader(lang language.Code) func() (*localvosk.Model, error) {
	return sync.OnceValues(func() (*localvosk.Model, error) { return devspeech.LoadVoskModel(lang) })
}

// LoadModel returns the Vosk model of lang. Without Vosk it skips the test, or fails it when CI=true.
func LoadModel(t testing.TB, lang language.Code) *localvosk.Model {
	t.Helper()
	if !devspeech.IsVoskConfigured() {
		SkipOutsideCI(t, "the Vosk models are not installed")
	}
	model, err := modelLoaders[lang]()
	require.NoError(t, err)
	return model
}

// StartVosk serves LoadModel's model until the test ends, and returns its ws:// URL.
func StartVosk(t testing.TB, lang language.Code) string {
	t.Helper()
	url, stop := devspeech.StartServer(voskserver.Handler(LoadModel(t, lang).NewDecoder))
	t.Cleanup(stop)
	return url
}

// SkipOutsideCI skips a test that lacks a speech engine. With CI=true it fails the test.
func SkipOutsideCI(t testing.TB, reason string) {
	t.Helper()
	if os.Getenv("CI") == "true" {
		t.Fatal(reason)
	}
	t.Skip(reason)
}

// ReadFixture returns the 16 kHz PCM of a clip in the repository's test/fixtures/speech.
func ReadFixture(t testing.TB, fileName string) []byte {
	t.Helper()
	pcm, err := testaudio.ReadClip(envfile.GetProjectPath("test/fixtures/speech/" + fileName))
	require.NoError(t, err)
	return pcm
}
