package help

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

var (
	functionWordClasses = []lemma.PartOfSpeech{lemma.Article, lemma.Determiner, lemma.Pronoun, lemma.Preposition, lemma.Conjunction}
	reflexivePersons    = map[string]lemma.Person{
		"me": lemma.FirstPerson, "nos": lemma.FirstPerson, "te": lemma.SecondPerson, "os": lemma.SecondPerson, "se": lemma.ThirdPerson,
	}
	// prenominalAdjectives usually precede a Spanish noun, although the form tables also list them as nouns.
	prenominalAdjectives = strings.Fields("nuevo bueno malo primero último próximo mejor pequeño")
	// verbCues precede a verb far more often than a noun or an adjective.
	verbCues = map[language.Code][]string{
		language.English: strings.Fields("i you we they he she it will would can could should let's i'll we'll you'll don't didn't please to never"),
		language.Spanish: strings.Fields("yo tú él ella usted me te se nos os le les lo no he has ha hemos han"),
	}
)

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
	precedesObject := lang == language.English && (next.CanBe(lemma.Article) || next.Is("it", "me", "them", "us"))
	followsAdjective := (previous.HasLemma(prenominalAdjectives...) || (previous.CanBe(lemma.Adjective) && !previous.CanBe(lemma.Noun))) &&
		isDeterminer(lemma.GetWord(words, index-2))
	isNounPosition := (isDeterminer(previous) || followsAdjective) && !isVerbPosition
	isObjectPosition := previous.CanBe(lemma.Preposition) ||
		(previous.CanBe(lemma.Verb) && !word.CanBe(lemma.Adjective) && !word.HasTense(lemma.Gerund, lemma.Participle))
	switch {
	case isVerbPosition && partOfSpeech == lemma.Noun, isNounPosition && partOfSpeech == lemma.Verb:
		return -1
	case isVerbPosition && partOfSpeech == lemma.Verb, isNounPosition && partOfSpeech == lemma.Noun && !word.CanBe(lemma.Adjective):
		return 1
	case partOfSpeech == lemma.Verb && precedesObject:
		return 0.7
	case partOfSpeech == lemma.Noun && isObjectPosition:
		return 0.3
	case partOfSpeech == lemma.Noun && !isNounPosition:
		return -0.1
	default:
		return 0
	}
}

func isDeterminer(word lemma.Word) bool {
	return word.CanBe(lemma.Article, lemma.Determiner) && !word.Is("qué", "what", "that")
}

// needsInfinitive reports whether s is a construction such as "ir a + infinitivo" or "going to + infinitive".
func (s sense) needsInfinitive() bool {
	return strings.Contains(s.term, "+ infinitiv")
}

func (l analyzedLine) lacksInfinitive(c candidate) bool {
	_, clauseEnd := l.findClause(c.start)
	return c.needsInfinitive() && !lemma.GetWord(l.words[:clauseEnd], c.end).HasTense(lemma.Infinitive)
}

// isName reports whether the word at index is capitalized within its sentence, and is the same in the translated line.
func (l analyzedLine) isName(index int) bool {
	word := l.words[index]
	isSentenceStart := index == 0 || strings.ContainsAny(l.Text[l.words[index-1].End:word.Start], ".!?:…")
	return !isSentenceStart && word.Written != strings.ToLower(word.Written) &&
		slices.ContainsFunc(l.translatedWords, func(other lemma.Word) bool { return other.Written == word.Written })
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
