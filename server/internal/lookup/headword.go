package lookup

import (
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

var (
	reflexivePronouns = strings.Fields("me te se nos os")
	// objectPronouns can stand between an English verb and its particle.
	objectPronouns = strings.Fields("me you him her it us them")
	particles      = strings.Fields("up down in out on off over away back around")
	// reflexiveSuffixPattern matches the attached pronoun of "levantándose" and "siéntate".
	reflexiveSuffixPattern = regexp.MustCompile(`[st]e$`)
	// derivedFormPattern captures the stem of a Spanish superlative or diminutive.
	derivedFormPattern = regexp.MustCompile(`^(\pL{3,}?)(?:[ií]sim|(?:e?c)?it)([oa])s?$`)
	// stemEndingPattern matches the spelling of "c" before "i", as in "riquísimo".
	stemEndingPattern = regexp.MustCompile(`qu$`)
)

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
// text in one word, so a phrase stays whole: "woke up" gives "wake up", and so does "woke me up".
func listBaseForms(text string, lang language.Code) []headword {
	tokens := strings.Fields(text)
	baseForms := listPronominalVerbs(tokens, lang)
	if lang == language.English && isSeparatedPhrasalVerb(tokens) {
		verb := tokens[0] + " " + tokens[2]
		baseForms = append(listBaseForms(verb, lang), headword{text: verb, partOfSpeech: lemma.Verb})
	}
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

func isSeparatedPhrasalVerb(tokens []string) bool {
	return len(tokens) == 3 && slices.Contains(objectPronouns, tokens[1]) && slices.Contains(particles, tokens[2])
}

// listBaseTokens returns the spellings under which a dictionary can list the lemma of analysis.
func listBaseTokens(analysis lemma.Analysis, lang language.Code) []string {
	switch {
	case analysis.PartOfSpeech == lemma.Noun && analysis.Gender == lemma.Feminine && strings.HasSuffix(analysis.Form, "as"):
		// The lemma of "niñas" is "niño", but its headword is "niña".
		return []string{strings.TrimSuffix(analysis.Form, "s"), analysis.Lemma}
	case analysis.HasEnclitic && reflexiveSuffixPattern.MatchString(analysis.Form):
		return []string{analysis.Lemma + "se", analysis.Lemma}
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

// analyzeToken tolerates a missing accent or tilde, and guesses the lemma of a token outside the form tables.
func analyzeToken(token string, lang language.Code) []lemma.Analysis {
	word := lemma.NewWord(lang, lemma.Token{Text: token})
	switch {
	case word.Clitic != "":
		// The readings of "I'm" are those of "I".
		return nil
	case word.IsKnown:
		// A plural ("razones") is more common than the verb form with the same spelling.
		return slices.Concat(partitionItems(word.Readings, func(analysis lemma.Analysis) bool { return analysis.PartOfSpeech != lemma.Verb }))
	default:
		return append(word.Readings, guessLemmas(token, lang)...)
	}
}

// guessLemmas reads token as a regular plural, and as a Spanish superlative or diminutive.
func guessLemmas(token string, lang language.Code) []lemma.Analysis {
	var analyses []lemma.Analysis
	for _, suffix := range []string{"s", "es"} {
		if singular, found := strings.CutSuffix(token, suffix); found && singular != "" {
			analyses = append(analyses, lemma.Analysis{Lemma: singular, PartOfSpeech: lemma.Noun})
		}
	}
	if groups := derivedFormPattern.FindStringSubmatch(token); groups != nil && lang == language.Spanish {
		stem := stemEndingPattern.ReplaceAllString(groups[1], "c")
		for _, ending := range []string{groups[2], "e", "o", ""} {
			analyses = append(analyses, lemma.Analysis{Lemma: stem + ending})
		}
	}
	return analyses
}
