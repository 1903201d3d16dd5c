package test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/test/apitest"
)

func formatLookupPath(term, lang, to string) string {
	return "/lookup?" + url.Values{"term": {term}, "lang": {lang}, "to": {to}}.Encode()
}

func TestLookupReturnsEveryFieldOfABuiltinWord(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	response := user.Get(formatLookupPath("boarding pass", "en", "es"))

	assert.JSONEq(t, `{
		"translation": "tarjeta de embarque",
		"otherTranslations": ["pase de abordar"],
		"definition": "the card that you show to get on a plane",
		"example": "I have my boarding pass on my phone.",
		"senses": [
			{"translation": "tarjeta de embarque", "definition": "the card that you show to get on a plane", "example": "I have my boarding pass on my phone."},
			{"translation": "pase de abordar", "definition": "the card that you show to get on a plane", "example": "I have my boarding pass on my phone."}
		],
		"hasDictionary": true,
		"audioUrl": "/audio?lang=en&text=boarding+pass"
	}`, string(response.Body))
}

func TestLookupLeavesUnknownFieldsNull(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	response := user.Get(formatLookupPath("serendipitous", "en", "es"))

	assert.JSONEq(t, `{
		"translation": null,
		"otherTranslations": [],
		"definition": "lucky in making unexpected and fortunate discoveries",
		"example": null,
		"senses": [],
		"hasDictionary": true,
		"audioUrl": "/audio?lang=en&text=serendipitous"
	}`, string(response.Body))
}

func TestLookupGivesTheEverydaySenseFirst(t *testing.T) {
	user := apitest.StartServer(t).CreateUser()

	for term, expected := range map[string]string{
		"queen": "reina", "tiger": "tigre", "can": "poder", "to hedge": "cubrirse", "last week": "la semana pasada",
	} {
		result := apitest.Decode[api.LookupResult](user.Get(formatLookupPath(term, "en", "es")), http.StatusOK)

		assert.Equal(t, &expected, result.Translation, term)
	}
}

func TestLookupReportsALanguageWithoutADictionary(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	result := apitest.Decode[api.LookupResult](user.Get(formatLookupPath("mosque", "en", "ko")), http.StatusOK)

	assert.False(t, result.HasDictionary)
	assert.NotNil(t, result.Definition)
}

func TestLookupAudioURLServesAudio(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	result := apitest.Decode[api.LookupResult](user.Get(formatLookupPath("¿Qué hora es?", "es", "en")), http.StatusOK)

	response := user.Get(result.AudioURL)

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "audio/wav", response.Header.Get("Content-Type"))
}

func TestLookupOfAnUnknownTermIsNotFound(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Get(formatLookupPath("zzxqy", "en", "es")).RequireError(http.StatusNotFound, api.ErrorCodeTermNotFound)
}

func TestLookupRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Get(formatLookupPath(strings.Repeat("a", 61), "en", "es")).RequireStatus(http.StatusBadRequest)
	user.Get(formatLookupPath("", "en", "es")).RequireStatus(http.StatusBadRequest)
	user.Get(formatLookupPath("lait", "fr", "es")).RequireStatus(http.StatusBadRequest)
}

// BenchmarkLookup reports the 95th percentile of GET /lookup, whose target is 10 ms.
// It looks up each distinct word of the built-in examples, so that the cache does not answer.
func BenchmarkLookup(b *testing.B) {
	user := apitest.StartServer(b).CreateUser()
	catalog, err := content.Load()
	require.NoError(b, err)
	var paths []string
	for _, collection := range catalog.ListCollections() {
		for _, word := range collection.Words {
			for _, token := range lemma.Tokenize(word.Example) {
				paths = append(paths, formatLookupPath(token, string(word.Lang), "fr"))
			}
		}
	}
	slices.Sort(paths)
	paths = slices.Compact(paths)

	var durations []time.Duration
	for b.Loop() {
		startTime := time.Now()
		response := user.Get(paths[len(durations)%len(paths)])
		durations = append(durations, time.Since(startTime))
		require.Contains(b, []int{http.StatusOK, http.StatusNotFound}, response.Status)
	}

	slices.Sort(durations)
	b.ReportMetric(durations[len(durations)*95/100].Seconds()*1000, "p95-ms")
}
