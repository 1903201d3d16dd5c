package term

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNoRuleAppliesToPlainText(t *testing.T) {
	wordPattern := regexp.MustCompile(`\pL+`)

	for lang, n := range notations {
		for _, rule := range n.rules {
			for _, word := range append(wordPattern.FindAllString(rule.pattern.String(), -1), "nm", "nf") {
				for _, text := range []string{word, "Sol " + word, word + " sol"} {
					assert.Equal(t, parseNotation(lang, text), ParseTerm(lang, text))
				}
			}
		}
	}
}
