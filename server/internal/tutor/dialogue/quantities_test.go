package dialogue

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/pattern"
)

func TestSharedQuantities(t *testing.T) {
	script, err := Load()
	require.NoError(t, err)
	for _, test := range []struct {
		listName       string
		lang           language.Code
		text, expected string
	}{
		{"time", "en", "at half past seven", "at 7:30"},
		{"time", "en", "7:45 a.m.", "at 7:45 in the morning"},
		{"time", "en", "at seven thirty please", "at 7:30"},
		{"time", "es", "a las ocho menos cuarto", "a las 8 menos cuarto"},
		{"time", "es", "sobre la una de la tarde", "a la una de la tarde"},
		{"date", "en", "the 3rd of May", "on May 3"},
		{"date", "en", "on june twenty first", "on June 21"},
		{"date", "es", "para el quince de junio", "el 15 de junio"},
		{"date", "es", "mañana por la mañana", "mañana"},
		{"date", "es", "dentro de dos semanas", "dentro de 2 semanas"},
		{"duration", "en", "for 1 night", "one night"},
		{"duration", "es", "un par de dias", "unos días"},
		{"price", "en", "about $1,200", "1200 euros"},
		{"people", "es", "somos cuatro", "4 personas"},
	} {
		t.Run(test.text, func(t *testing.T) {
			var phrases []Phrases
			for _, value := range script.Lists[test.listName] {
				phrases = append(phrases, value.Match)
			}

			matches := script.NewInput(test.lang, test.text).FindClass(newClass(test.listName, phrases))

			require.NotEmpty(t, matches)
			capture := slices.MaxFunc(matches, func(a, b pattern.Match) int { return a.Length() - b.Length() }).Captures[0]
			line := script.Lists[test.listName][capture.MemberIndex].Say.RenderFragment(script.ResolveCaptures(capture.Captures))
			assert.Equal(t, test.expected, line.Text(test.lang))
		})
	}
}
