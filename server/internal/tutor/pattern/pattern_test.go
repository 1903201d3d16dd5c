package pattern_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/pattern"
)

func findMatches(t *testing.T, lang language.Code, source, text string) []pattern.Match {
	t.Helper()
	parsed, err := pattern.Parse(lang, source)
	require.NoError(t, err)
	input := pattern.NewInput(lang, text, pattern.NewSpeller([]*pattern.Pattern{parsed}))
	return input.FindAll(parsed, input.GetSpan())
}

func TestNotation(t *testing.T) {
	for _, test := range []struct {
		lang                       language.Code
		source, accepted, rejected string
	}{
		{"en", "the bill, pay now", "can I pay now", "pay the man now"},
		{"en", "the bill/check", "The check!", "check"},
		{"en", "(the bill/to pay) now", "to pay now", "the pay now"},
		{"en", "is [a bit] cold", "it's cold", "it is very cold"},
		{"es", "pedir+ té", "pedi te", "pedido de té"},
		{"en", "i ... bill", "I would like the bill", "I do not want the bill"},
		{"en", "^ card $", "Well, card please", "my card broke"},
		{"en", "wifi & password", "the password for the wifi", "the wifi"},
		{"en", "<number:1-12> pm", "at 7pm", "at 17 pm"},
		{"en", "don't know", "i do not know", "i do know"},
		{"es", "del mañana", "de el manana", "de la mañana"},
		{"en", "two tea", "2 teas", "3 teas"},
		{"en", "hi", "Hi!", "his"},
		{"en", "cappuccino, restaurant", "a capuchino", "restraint"},
		{"en", "i am <name>", "i am priya", "i am tired"},
	} {
		t.Run(test.source, func(t *testing.T) {
			assert.NotEmpty(t, findMatches(t, test.lang, test.source, test.accepted))
			assert.Empty(t, findMatches(t, test.lang, test.source, test.rejected))
		})
	}
}

func TestNegationScope(t *testing.T) {
	for _, test := range []struct {
		lang           language.Code
		text, expected string
	}{
		{"en", "i dont want coffee i want tea", "want coffee"},
		{"en", "no sugar to go", "sugar"},
		{"en", "without milk or sugar", "milk or sugar"},
		{"en", "no a tea please", ""},
		{"en", "tea instead of the coffee", "the coffee"},
		{"en", "this is not tea it is coffee", "tea"},
		{"en", "i no like fish", "like fish"},
		{"es", "no quiero cafe quiero te", "quiero cafe"},
		{"es", "no me siento bien me duele la cabeza", "me siento bien"},
		{"es", "sin azucar para llevar", "azucar"},
		{"es", "no para llevar", ""},
		{"es", "No, quiero un té", ""},
		{"es", "no gracias", ""},
	} {
		t.Run(test.text, func(t *testing.T) {
			var negated []string
			for _, token := range pattern.NewInput(test.lang, test.text, nil).Tokens {
				if token.IsNegated {
					negated = append(negated, token.Key)
				}
			}

			assert.Equal(t, test.expected, strings.Join(negated, " "))
		})
	}
}

func TestNumbers(t *testing.T) {
	for _, test := range []struct {
		lang     language.Code
		text     string
		expected []int
	}{
		{"en", "twenty five", []int{25}},
		{"en", "seven thirty", []int{7, 30}},
		{"en", "one thousand two hundred and five", []int{1205}},
		{"en", "four oh seven", []int{407}},
		{"en", "twenty and one", []int{20, 1}},
		{"en", "$1,200 at 7:30", []int{1200, 7, 30}},
		{"es", "treinta y cinco mil", []int{35000}},
		{"es", "mil doscientos cincuenta", []int{1250}},
		{"es", "las diez y cinco", []int{10, 5}},
	} {
		t.Run(test.text, func(t *testing.T) {
			var numbers []int
			for _, match := range findMatches(t, test.lang, "<number>", test.text) {
				numbers = append(numbers, match.Captures[0].Number)
			}

			assert.Equal(t, test.expected, numbers)
		})
	}
}

func TestMalformedPatternIsAnError(t *testing.T) {
	for source, expected := range map[string]string{
		"a,, b": "empty phrase", "(a/b": `missing ")"`, "a/": `nothing follows "/"`, "a)": `unexpected ")"`, "why?": `unexpected "?"`,
	} {
		_, err := pattern.Parse(language.English, source)

		assert.ErrorContains(t, err, expected)
	}
}
