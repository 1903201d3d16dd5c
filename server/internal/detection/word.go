package detection

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// word is a token of a term or an utterance, with its readings.
type word struct {
	lemma.Token
	// isKnown reports that the form table has the token exactly as it is spelled.
	isKnown  bool
	analyses []lemma.Analysis
}

// parseWords expands contractions, so that "I'd like" and "I would like" are the same words.
func (g *grammar) parseWords(tokens []lemma.Token) []word {
	var words []word
	for _, token := range tokens {
		expansion := strings.Trim(g.contractions.Replace("^"+token.Text+"$"), "^$")
		for text := range strings.FieldsSeq(expansion) {
			words = append(words, g.analyzeToken(lemma.Token{Text: text, Start: token.Start, End: token.End}))
		}
	}
	return words
}

func (g *grammar) analyzeToken(token lemma.Token) word {
	// Accents are optional in English: "café", "cafe".
	if g.lang == language.English {
		token.Text = lemma.FoldAccents(token.Text)
	}
	analyses := lemma.Analyze(g.lang, token.Text)
	if analyses != nil {
		return word{Token: token, isKnown: true, analyses: analyses}
	}
	for _, form := range lemma.RestoreAccents(g.lang, token.Text) {
		analyses = append(analyses, lemma.Analyze(g.lang, form)...)
	}
	return word{Token: token, analyses: analyses}
}

// canBe reports whether the word has a reading in one of partsOfSpeech.
func (w word) canBe(partsOfSpeech ...lemma.PartOfSpeech) bool {
	return slices.ContainsFunc(w.analyses, func(analysis lemma.Analysis) bool {
		return slices.Contains(partsOfSpeech, analysis.PartOfSpeech)
	})
}

func (w word) hasTense(tense lemma.Tense) bool {
	return slices.ContainsFunc(w.analyses, func(analysis lemma.Analysis) bool { return analysis.Tense == tense })
}

func (w word) hasLemma(text string) bool {
	return slices.ContainsFunc(w.analyses, func(analysis lemma.Analysis) bool { return analysis.Lemma == text })
}

// hasSameSpelling ignores accents unless they distinguish two known words, as in "te" and "té".
func (w word) hasSameSpelling(other word) bool {
	if w.isKnown && other.isKnown {
		return w.Text == other.Text
	}
	return lemma.FoldAccents(w.Text) == lemma.FoldAccents(other.Text)
}

// addsEncliticTo reports whether the word is the given infinitive with a pronoun attached: "llevarlo".
func (w word) addsEncliticTo(infinitive word) bool {
	return w.hasTense(lemma.Infinitive) && w.hasLemma(infinitive.Text) && w.analyses[0].HasEnclitic
}

// getWord returns the empty word for an index outside words.
func getWord(words []word, index int) word {
	if index < 0 || index >= len(words) {
		return word{}
	}
	return words[index]
}
