package help

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

// maxPhraseLength is in words.
const maxPhraseLength = 6

// analyzedLine is a Line prepared for sense selection.
type analyzedLine struct {
	*Provider
	Learner
	Line
	pairedLang             language.Code
	words, translatedWords []lemma.Word
	cards                  senseIndex
}

// candidate is a sense that the words from start up to end can have.
type candidate struct {
	sense
	start, end int
	// rank is the index of a dictionary sense among those of the word as it is written.
	rank int
}

func (p *Provider) analyzeLine(learner Learner, line Line) analyzedLine {
	l := analyzedLine{Provider: p, Learner: learner, Line: line, pairedLang: getPairedLanguage(learner.Lang), cards: senseIndex{}}
	l.words, l.translatedWords = lemma.AnalyzeText(l.Lang, line.Text), lemma.AnalyzeText(l.pairedLang, line.Translation)
	for _, card := range learner.Cards {
		if card.Translation != "" {
			l.cards.addSense(l.Lang, card.Term, card.Translation, sourceCard)
		}
	}
	return l
}

// listCandidates returns the senses of the word at index, and of each phrase that contains it.
func (l analyzedLine) listCandidates(index int) (candidates []candidate) {
	clauseStart, clauseEnd := l.findClause(index)
	for start := max(clauseStart, index-maxPhraseLength+1); start <= index; start++ {
		words := l.words[start:min(clauseEnd, start+maxPhraseLength)]
		senses := slices.Concat(l.cards.findSenses(words), l.glossary[l.Lang].findSenses(words))
		for length := max(2, index-start+1); length <= len(words); length++ {
			senses = append(senses, l.lookUpPhrase(words[:length])...)
		}
		for _, current := range senses {
			if end := start + len(current.tokens); end > index {
				candidates = append(candidates, candidate{sense: current, start: start, end: end})
			}
		}
	}
	candidates = slices.DeleteFunc(candidates, l.lacksInfinitive)
	if l.isName(index) {
		return slices.DeleteFunc(append(candidates, l.lookUpWord(index)...), func(c candidate) bool { return c.translation == strings.ToLower(c.translation) })
	}
	// The dictionary has only the first half of a contraction, and rare senses of an article or a pronoun.
	word := l.words[index]
	isListed := func(c candidate) bool {
		return c.source == sourceGlossary && slices.Equal(c.tokens, []string{word.Form})
	}
	if (strings.Contains(word.Form, "'") || word.CanBe(lemma.Article, lemma.Pronoun)) && slices.ContainsFunc(candidates, isListed) {
		return slices.DeleteFunc(candidates, func(c candidate) bool { return len(c.tokens) == 1 && !isListed(c) })
	}
	return append(candidates, l.lookUpWord(index)...)
}

// findClause returns the run of words around index that no punctuation interrupts.
func (l analyzedLine) findClause(index int) (start, end int) {
	isJoined := func(next int) bool {
		return next > 0 && next < len(l.words) && !strings.ContainsAny(l.Text[l.words[next-1].End:l.words[next].Start], ".,;:!?…")
	}
	for start = index; isJoined(start); {
		start--
	}
	for end = index + 1; isJoined(end); {
		end++
	}
	return start, end
}

func (l analyzedLine) lookUpPhrase(words []lemma.Word) (senses []sense) {
	text := l.Text[words[0].Start:words[len(words)-1].End]
	// The dictionary would ignore a leading article or pronoun, and a trailing "something".
	if term.SplitArticle(l.Lang, text).Article != "" || reflexivePersons[words[0].Form] != "" || term.IsPlaceholder(l.Lang, words[len(words)-1].Text) {
		return nil
	}
	for _, current := range l.lookUpTerm(lemma.Normalize(text)) {
		if l.getPartOfSpeech(current) == lemma.Verb && !words[0].CanBe(lemma.Preposition) {
			if index := slices.IndexFunc(words[0].Readings, func(r lemma.Analysis) bool { return r.PartOfSpeech == lemma.Verb }); index >= 0 {
				current.term = formatHeadword(l.Lang, words[0].Readings[index]) + " " + strings.Join(current.tokens[1:], " ")
			}
		}
		senses = append(senses, current)
	}
	return senses
}

// lookUpWord returns the senses of each reading of the word at index.
func (l analyzedLine) lookUpWord(index int) (candidates []candidate) {
	word := l.words[index]
	var senses []sense
	var headwords []string
	for _, reading := range word.Readings {
		headword := formatHeadword(l.Lang, reading)
		if slices.Contains(headwords, headword) {
			continue
		}
		headwords = append(headwords, headword)
		senses = append(senses, l.lookUpTerm(headword)...)
		if l.Lang == language.Spanish && reading.PartOfSpeech == lemma.Verb {
			senses = append(senses, l.lookUpTerm(headword+"se")...)
		}
		if l.Lang == language.Spanish && reading.Tense == lemma.Participle {
			// A dictionary lists "equilibradas" as the adjective "equilibrado".
			senses = append(senses, l.lookUpTerm(strings.TrimRight(reading.Form, "aos")+"o")...)
		}
	}
	// A headword without an article also yields the senses of other parts of speech.
	senses = slices.DeleteFunc(senses, func(s sense) bool { return isVerb(l.Lang, s.term) != isVerb(l.pairedLang, s.translation) })
	writtenSenses := l.lookUpTerm(word.Form)
	// The form tables lack some readings, such as the adverb "aparte".
	for _, written := range writtenSenses {
		if !slices.ContainsFunc(senses, func(s sense) bool { return s.translation == written.translation }) {
			senses = append(senses, written)
		}
	}
	for _, current := range senses {
		rank := slices.IndexFunc(writtenSenses, func(written sense) bool { return written.translation == current.translation })
		if rank < 0 {
			rank = len(writtenSenses)
		}
		candidates = append(candidates, candidate{sense: current, start: index, end: index + 1, rank: rank})
	}
	return candidates
}

func (l analyzedLine) lookUpTerm(text string) (senses []sense) {
	for _, translation := range l.listTranslations(text, l.Lang, l.pairedLang) {
		senses = append(senses, sense{term: text, translation: translation, tokens: lemma.Tokenize(term.SplitArticle(l.Lang, text).Text)})
	}
	return senses
}

func (p *Provider) listTranslations(text string, lang, to language.Code) []string {
	entry, _ := p.dictionary.LookUp(text, lang, to)
	return entry.ListTranslations()
}

// formatHeadword returns a reading as a card shows it: an English verb with "to", and a Spanish noun with its article.
func formatHeadword(lang language.Code, reading lemma.Analysis) string {
	// The lemma of an American spelling is the British one.
	isBaseForm := reading.Tense == lemma.Infinitive || (reading.Tense == "" && reading.Number != lemma.Plural && reading.Degree == "")
	if lang == language.English && isBaseForm {
		reading.Lemma = reading.Form
	}
	switch {
	case lang == language.English && reading.PartOfSpeech == lemma.Verb:
		return "to " + reading.Lemma
	case lang == language.Spanish && reading.PartOfSpeech == lemma.Noun && reading.Gender == lemma.Feminine:
		// The lemma of "niñas" is "niño", and its headword is "niña".
		for _, form := range lemma.ListForms(lang, reading.Lemma) {
			if form.PartOfSpeech == lemma.Noun && form.Gender == lemma.Feminine && form.Number != lemma.Plural {
				return "la " + form.Form
			}
		}
		return "las " + reading.Form
	case lang == language.Spanish && reading.PartOfSpeech == lemma.Noun:
		return "el " + reading.Lemma
	case reading.PartOfSpeech == lemma.Noun, reading.PartOfSpeech == lemma.Verb, reading.PartOfSpeech == lemma.Adjective:
		return reading.Lemma
	default:
		return reading.Form
	}
}
