package lookup

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

var reflexivePronouns = []string{"me", "te", "se", "nos", "os"}

// headword is a normalized term, split from its leading article or "to".
type headword struct {
	prefix, text string
	// partOfSpeech is empty when it is not known.
	partOfSpeech lemma.PartOfSpeech
}

// parseHeadword parses one form of a term, which has no notation.
func parseHeadword(text string, lang language.Code) headword {
	form := term.SplitArticle(lang, normalizeText(text))
	word := headword{prefix: form.Article, text: form.Text}
	if form.IsInfinitive() {
		word.partOfSpeech = lemma.Verb
	} else if form.Article != "" {
		word.partOfSpeech = lemma.Noun
	}
	return word
}

func normalizeText(text string) string {
	return strings.Join(lemma.Tokenize(text), " ")
}

// listBaseForms returns the headwords of which text can be an inflection. Each differs from
// text in one word, so a phrase stays whole: "woke up" gives "wake up".
func listBaseForms(text string, lang language.Code) []headword {
	tokens := strings.Fields(text)
	baseForms := listPronominalVerbs(tokens, lang)
	for index, token := range tokens {
		for _, analysis := range analyzeToken(token, lang) {
			for _, baseToken := range listBaseTokens(analysis, lang) {
				baseText := strings.Join(slices.Concat(tokens[:index], []string{baseToken}, tokens[index+1:]), " ")
				baseForms = append(baseForms, headword{text: baseText, partOfSpeech: analysis.PartOfSpeech})
			}
		}
	}
	return slices.DeleteFunc(slices.Compact(baseForms), func(baseForm headword) bool { return baseForm.text == text })
}

// listBaseTokens returns the spellings under which a dictionary can list the lemma of analysis.
func listBaseTokens(analysis lemma.Analysis, lang language.Code) []string {
	switch {
	case analysis.PartOfSpeech == lemma.Noun && analysis.Gender == lemma.Feminine && strings.HasSuffix(analysis.Form, "as"):
		// The lemma of "niñas" is "niño", but its headword is "niña".
		return []string{strings.TrimSuffix(analysis.Form, "s"), analysis.Lemma}
	case analysis.PartOfSpeech == lemma.Verb && lang == language.Spanish:
		return []string{analysis.Lemma, analysis.Lemma + "se"}
	default:
		return []string{analysis.Lemma}
	}
}

// listPronominalVerbs returns the infinitives for a Spanish pronoun and verb: "me di cuenta" gives "darse cuenta".
func listPronominalVerbs(tokens []string, lang language.Code) []headword {
	if lang != language.Spanish || len(tokens) < 2 || !slices.Contains(reflexivePronouns, tokens[0]) {
		return nil
	}
	var verbs []headword
	for _, analysis := range analyzeToken(tokens[1], lang) {
		baseTokens := append([]string{analysis.Lemma + "se"}, tokens[2:]...)
		verbs = append(verbs, headword{text: strings.Join(baseTokens, " "), partOfSpeech: lemma.Verb})
	}
	return verbs
}

// analyzeToken tolerates a missing accent, and reads a token outside the form tables as a regular plural.
func analyzeToken(token string, lang language.Code) []lemma.Analysis {
	analyses := lemma.Analyze(lang, token)
	if analyses != nil {
		// A plural ("razones") is more common than the verb form with the same spelling.
		return slices.Concat(partitionItems(analyses, func(analysis lemma.Analysis) bool { return analysis.PartOfSpeech != lemma.Verb }))
	}
	for _, form := range lemma.RestoreAccents(lang, token) {
		analyses = append(analyses, lemma.Analyze(lang, form)...)
	}
	for _, suffix := range []string{"s", "es"} {
		if singular, found := strings.CutSuffix(token, suffix); found && singular != "" {
			analyses = append(analyses, lemma.Analysis{Lemma: singular, PartOfSpeech: lemma.Noun})
		}
	}
	return analyses
}
