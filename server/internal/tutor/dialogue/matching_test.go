package dialogue

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

func TestFindMentions(t *testing.T) {
	tests := []struct {
		lang       language.Code
		slot, text string
		expected   []string
	}{
		{"en", "drink", "a green tea", []string{"a green tea"}},
		{"en", "drink", "tea instead of coffee", []string{"a tea"}},
		{"en", "drink", "I don't want a large coffee", nil},
		{"en", "drink", "No, tea.", []string{"a tea"}},
		{"en", "sugar", "without milk or sugar", []string{"no sugar"}},
		{"en", "sugar", "no milk but with sugar", []string{"with sugar"}},
		{"en", "sugar", "no milk with sugar", []string{"with sugar"}},
		{"en", "milk", "I'm allergic to milk", []string{"no milk"}},
		{"es", "drink", "¿Te puedo pedir un cafe con leche?", []string{"un café con leche"}},
		{"es", "drink", "no me gusta el café", nil},
		{"es", "drink", "no quiero café quiero té", []string{"un té"}},
		{"es", "sugar", "sin leche ni azúcar", []string{"sin azúcar"}},
		{"es", "symptom", "no tengo fiebre pero me duele la cabeza", []string{"dolor de cabeza"}},
	}
	script := loadScript(t)
	for _, test := range tests {
		t.Run(test.text, func(t *testing.T) {
			var actual []string
			for _, value := range script.FindMentions(test.slot, test.lang, test.text) {
				actual = append(actual, value.Say.Text(test.lang))
			}
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestDetectPolarity(t *testing.T) {
	tests := []struct {
		lang     language.Code
		text     string
		expected Polarity
	}{
		{"en", "well yes I do", PolarityYes},
		{"en", "No problem.", PolarityYes},
		{"en", "Of course not.", PolarityNo},
		{"en", "I don't know.", PolarityUnknown},
		{"en", "", PolarityUnknown},
		{"es", "si claro", PolarityYes},
		{"es", "Pues claro que no.", PolarityNo},
		{"es", "No lo sé.", PolarityUnknown},
	}
	script := loadScript(t)
	for _, test := range tests {
		assert.Equal(t, test.expected, script.DetectPolarity(NewInput(test.lang, test.text)), test.text)
	}
}

func TestMalformedStepIsRejectedWithItsLineNumber(t *testing.T) {
	for _, source := range []string{"\nask: Only English", "ask:\n  AC: Hello | Hola"} {
		assert.ErrorContains(t, yaml.Unmarshal([]byte(source), &Step{}), "line 2: expected")
	}
}
