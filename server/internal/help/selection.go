package help

import (
	"math"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/term"
)

// The weights of the evidence for a sense. A senseSource adds its own value.
const (
	// translationWeight applies in full when the sense's translation is at the same position of the translated line.
	translationWeight = 8
	// phraseWordWeight applies to each word after the first.
	phraseWordWeight = 3
	// listedPhraseWeight lets a phrase of the glossary or a card outweigh the literal translation of its words.
	listedPhraseWeight = 10
	syntaxWeight       = 2.5
	// rankWeight counts against each position in the dictionary's order.
	rankWeight = 0.4
)

var (
	reflexivePersons = map[string]lemma.Person{
		"me": lemma.FirstPerson, "nos": lemma.FirstPerson, "te": lemma.SecondPerson, "os": lemma.SecondPerson, "se": lemma.ThirdPerson,
	}
	// verbCues precede a verb far more often than a noun or an adjective.
	verbCues = map[language.Code][]string{
		language.English: strings.Fields("i you we they he she it will would can could should let's i'll we'll you'll don't didn't please to never"),
		language.Spanish: strings.Fields("yo tú él ella usted me te se nos os le les lo no he has ha hemos han"),
	}
)

// selectSense returns the best supported candidate for the word at index, and the earliest among equals.
func (l analyzedLine) selectSense(index int) (best candidate, found bool) {
	bestScore := math.Inf(-1)
	for _, current := range l.listCandidates(index) {
		if score := l.scoreCandidate(current) - rankWeight*float64(current.rank); score > bestScore {
			best, bestScore, found = current, score, true
		}
	}
	return best, found
}

func (l analyzedLine) scoreCandidate(c candidate) float64 {
	support := l.measureSupport(c)
	score := translationWeight*support + syntaxWeight*l.measureSyntacticFit(c) + float64(c.source)
	switch {
	case len(c.tokens) == 1:
		return score
	case c.source > sourceDictionary:
		score += listedPhraseWeight
	case support == 0 && l.Translation != "":
		// Adjacent words can spell a phrase by chance: "go on" in "go on vacation".
		return -translationWeight
	}
	return score + phraseWordWeight*float64(len(c.tokens)-1)
}

// measureSupport returns 0 unless the translated line has the candidate's translation, and otherwise about 1:
// less when their relative positions differ, and more when its part of speech fits there.
func (l analyzedLine) measureSupport(c candidate) (support float64) {
	for alternative := range strings.SplitSeq(c.translation, " / ") {
		text, _, _ := strings.Cut(alternative, " (")
		tokens := lemma.Tokenize(term.SplitArticle(l.pairedLang, text).Text)
		if len(tokens) > 0 && l.pairedLang == language.Spanish && isPronominal(tokens[0]) {
			tokens[0] = strings.TrimSuffix(tokens[0], "se")
		}
		for start := 0; len(tokens) > 0 && start+len(tokens) <= len(l.translatedWords); start++ {
			if slices.EqualFunc(tokens, l.translatedWords[start:start+len(tokens)], isFormOf) {
				distance := float64(l.words[c.start].Start)/float64(len(l.Text)) - float64(l.translatedWords[start].Start)/float64(len(l.Translation))
				fit := measurePositionFit(l.pairedLang, l.translatedWords, start, l.getPartOfSpeech(c.sense))
				support = max(support, 1-math.Abs(distance)/2+fit/4)
			}
		}
	}
	return support
}

// measureSyntacticFit is positive when the adjacent words favor the candidate, and negative when they speak against it.
func (l analyzedLine) measureSyntacticFit(c candidate) float64 {
	clauseStart, clauseEnd := l.findClause(c.start)
	clause, index, partOfSpeech := l.words[clauseStart:clauseEnd], c.start-clauseStart, l.getPartOfSpeech(c.sense)
	fit := measurePositionFit(l.Lang, clause, index, partOfSpeech)
	if partOfSpeech != lemma.Verb || !isPronominal(strings.Fields(c.term)[0]) {
		return fit
	}
	person, hasPronoun := reflexivePersons[lemma.GetWord(clause, index-1).Form]
	switch word := clause[index]; {
	case !hasPronoun && !word.HasReading(func(r lemma.Analysis) bool { return r.HasEnclitic }):
		return fit - 4
	// "Se" is as often impersonal: "se puede".
	case person != lemma.ThirdPerson && word.HasReading(func(r lemma.Analysis) bool { return hasPronoun && r.Person == person && r.Tense != lemma.Imperative }):
		return fit + 0.1
	default:
		return fit - 0.5
	}
}

// measurePositionFit returns from -1 to 1 for how well the word at index can have partOfSpeech.
func measurePositionFit(lang language.Code, words []lemma.Word, index int, partOfSpeech lemma.PartOfSpeech) float64 {
	previous, word, next := lemma.GetWord(words, index-1), words[index], lemma.GetWord(words, index+1)
	isVerbPosition := previous.Is(verbCues[lang]...) || previous.HasLemma("haber") || (word.CanBe(lemma.Modal) && next.CanBe(lemma.Pronoun))
	isNounPosition := previous.CanBe(lemma.Article, lemma.Determiner) && !previous.Is("qué", "what", "that") && !isVerbPosition
	isObjectPosition := previous.CanBe(lemma.Preposition) ||
		(previous.CanBe(lemma.Verb) && !word.CanBe(lemma.Adjective) && !word.HasTense(lemma.Gerund, lemma.Participle))
	switch {
	case isVerbPosition && partOfSpeech == lemma.Noun, isNounPosition && partOfSpeech == lemma.Verb:
		return -1
	case isVerbPosition && partOfSpeech == lemma.Verb, isNounPosition && partOfSpeech == lemma.Noun && !word.CanBe(lemma.Adjective):
		return 1
	case partOfSpeech == lemma.Noun && isObjectPosition:
		return 0.3
	case partOfSpeech == lemma.Noun && !isNounPosition:
		return -0.1
	default:
		return 0
	}
}

// getPartOfSpeech reads a verb from its English "to" and a noun from its Spanish article. Any other is empty.
func (l analyzedLine) getPartOfSpeech(s sense) lemma.PartOfSpeech {
	texts := map[language.Code]string{l.Lang: s.term, l.pairedLang: s.translation}
	switch {
	case isVerb(language.English, texts[language.English]):
		return lemma.Verb
	case term.SplitArticle(language.Spanish, texts[language.Spanish]).Article != "":
		return lemma.Noun
	default:
		return ""
	}
}

func isVerb(lang language.Code, text string) bool {
	form := term.SplitArticle(lang, text)
	words := lemma.AnalyzeText(lang, form.Text)
	if lang == language.English {
		return form.IsInfinitive() && (words[0].Readings == nil || words[0].CanBe(lemma.Verb))
	}
	return form.Article == "" && len(words) > 0 && (words[0].HasTense(lemma.Infinitive) || isPronominal(words[0].Text))
}

func (l analyzedLine) buildMeaning(c candidate) Meaning {
	meaning := Meaning{
		Text:    l.Text[l.words[c.start].Start:l.words[c.end-1].End],
		Term:    l.respellTerm(c.sense),
		Example: l.findSentence(c.start),
	}
	meaning.Translation, meaning.TranslationLang = l.translateSense(c.sense)
	return meaning
}

// respellTerm prefers the dictionary's own spelling, which has the right article and capitals: "el agua", "Monday".
func (l analyzedLine) respellTerm(s sense) string {
	if s.source != sourceDictionary {
		return s.term
	}
	form := term.SplitArticle(l.Lang, s.term)
	spellings := slices.DeleteFunc(l.listTranslations(s.translation, l.pairedLang, l.Lang), func(text string) bool {
		spelling := term.SplitArticle(l.Lang, text)
		tokens := lemma.Tokenize(spelling.Text)
		// A word is in its dictionary form already, and a phrase is not: "zumos de naranja".
		isSameTerm := slices.Equal(tokens, lemma.Tokenize(form.Text)) ||
			(len(tokens) > 1 && slices.EqualFunc(tokens, lemma.AnalyzeText(l.Lang, form.Text), isFormOf))
		return !isSameTerm || (form.Article != "" && spelling.Article == "")
	})
	if len(spellings) == 0 || slices.Contains(spellings, s.term) {
		return s.term
	}
	return spellings[0]
}

// translateSense prefers a native translation that both languages of the sense share, since that keeps the sense.
// Without one it falls back to the definition, and then to the other target language.
func (l analyzedLine) translateSense(s sense) (string, language.Code) {
	if s.source == sourceCard || l.NativeLang == l.pairedLang {
		return s.translation, l.NativeLang
	}
	direct, indirect := l.listTranslations(s.term, l.Lang, l.NativeLang), l.listTranslations(s.translation, l.pairedLang, l.NativeLang)
	shared := slices.DeleteFunc(slices.Clone(indirect), func(text string) bool { return !slices.Contains(direct, text) })
	if translations := slices.Concat(shared, indirect, direct); len(translations) > 0 && l.NativeLang != l.Lang {
		return translations[0], l.NativeLang
	}
	if entry, _ := l.dictionary.LookUp(s.term, l.Lang, l.pairedLang); entry.Definition != "" && entry.Translation == s.translation {
		return entry.Definition, l.Lang
	}
	return s.translation, l.pairedLang
}

func (l analyzedLine) findSentence(index int) string {
	wordCount := 0
	for _, text := range sentence.SplitText(l.Text) {
		if wordCount += len(lemma.FindTokens(text)); index < wordCount {
			return text
		}
	}
	return l.Text
}
