package detection

import (
	"cmp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

// parseWords standardizes the spelling of text, so that "I'd like 2" and "I would like two" are the same words.
func (g *grammar) parseWords(text string) []lemma.Word {
	var words []lemma.Word
	for _, token := range term.StandardizeTokens(g.lang, lemma.FindTokens(text)) {
		words = append(words, g.analyzeToken(token))
	}
	return words
}

func (g *grammar) analyzeToken(token lemma.Token) lemma.Word {
	token.Text = cmp.Or(g.fullForms[token.Text], token.Text)
	// Accents are optional in English: "café", "cafe".
	if g.lang == language.English {
		token.Text = lemma.FoldAccents(token.Text)
	}
	word := lemma.NewWord(g.lang, token)
	// A restored tilde makes another word: "cana", "caña".
	word.Readings = slices.DeleteFunc(slices.Clone(word.Readings), func(reading lemma.Analysis) bool {
		return strings.Count(reading.Form, "ñ") > strings.Count(word.Text, "ñ")
	})
	return word
}

// haveSameSpelling ignores accents unless they distinguish two known words, as in "te" and "té".
func haveSameSpelling(a, b lemma.Word) bool {
	if a.IsKnown && b.IsKnown {
		return a.Text == b.Text
	}
	return a.Folded == b.Folded
}

// addsEnclitic reports whether candidate is infinitive with a pronoun attached: "llevarlo".
func addsEnclitic(candidate, infinitive lemma.Word) bool {
	return candidate.HasTense(lemma.Infinitive) && candidate.HasLemma(infinitive.Text) && candidate.Readings[0].HasEnclitic
}
