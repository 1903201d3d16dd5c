package detection

import (
	_ "embed" // for go:embed
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

var (
	//go:embed data/idioms-en.tsv
	englishIdioms string
	//go:embed data/idioms-es.tsv
	spanishIdioms string

	// idiomsByWord holds each word's fixed phrases as one term.
	idiomsByWord = map[language.Code]map[string]string{
		language.English: parseIdioms(englishIdioms),
		language.Spanish: parseIdioms(spanishIdioms),
	}

	// infinitiveGovernors are the lemmas after which "to" starts an infinitive: "want to go", "ready to go".
	infinitiveGovernors = strings.Fields("want need have like love hate prefer plan hope try decide go get use ought suppose " +
		"able ready time place way how where when not me you him her us")
	// directionWords follow a verb of motion: "to go home".
	directionWords = strings.Fields("to home there back out away abroad into somewhere shopping")
)

func parseIdioms(table string) map[string]string {
	idioms := map[string]string{}
	for line := range strings.Lines(table) {
		word, phrases, _ := strings.Cut(line, "\t")
		idioms[word] = phrases
	}
	return idioms
}

// compileIdioms returns the idioms of a term's one-word patterns, except those that are the term itself: "give (up)".
func (g *grammar) compileIdioms(patterns []pattern) []pattern {
	var idioms []pattern
	for _, elements := range patterns {
		if phrases, found := idiomsByWord[g.lang][elements[0].Text]; found && len(elements) == 1 {
			idioms = append(idioms, g.compileTerm(Term{Text: phrases})...)
		}
	}
	return slices.DeleteFunc(idioms, func(idiom pattern) bool {
		return slices.ContainsFunc(patterns, func(elements pattern) bool { return elements.String() == idiom.String() })
	})
}

// isBareIdiomNoun reports whether an idiom has noun directly after previous, without an article. Such a noun takes no
// modifier: "me da la cuenta" is not "darse cuenta".
func (g *grammar) isBareIdiomNoun(previous, noun lemma.Word) bool {
	return !previous.CanBe(lemma.Article) && strings.Contains(idiomsByWord[g.lang][noun.Text], previous.Text+" "+noun.Text)
}

// isInIdiom reports whether a match of one of idioms includes words[index].
func (g *grammar) isInIdiom(idioms []pattern, words []lemma.Word, index int) bool {
	for _, idiom := range idioms {
		for start := range index + 1 {
			if end, found := g.matchPattern(idiom, words, start); found && end > index {
				return true
			}
		}
	}
	return false
}

// contradictsSyntax reports whether the neighbors of words[start:end] make it a name or another part of speech.
func (g *grammar) contradictsSyntax(elements pattern, words []lemma.Word, start, end int) bool {
	previous, candidate := lemma.GetWord(words, start-1), words[start]
	switch {
	case g.isAdverbialInfinitive(elements):
		return previous.HasLemma(infinitiveGovernors...) || previous.Is(infinitiveGovernors...) ||
			lemma.GetWord(words, end).Is(directionWords...)
	case len(elements) > 1:
		return false
	case g.followsNameCue(words, start):
		return candidate.CanBe(lemma.Noun) || !candidate.IsKnown // "my name is Bill", not "my name is difficult"
	case elements[0].partOfSpeech == lemma.Noun:
		return g.followsVerbCue(words, start) && candidate.CanBe(lemma.Verb) // "ella vino"
	case elements[0].partOfSpeech == lemma.Verb:
		return g.lang == language.English && isNounAfterDeterminer(previous, candidate) // "a book"
	default:
		return false
	}
}

// isAdverbialInfinitive reports whether elements are "to" and a verb as a fixed phrase: "a coffee to go".
func (g *grammar) isAdverbialInfinitive(elements pattern) bool {
	return len(elements) == 2 && elements[0].Is("to") && g.isInfinitive(elements[1].Word)
}

// followsVerbCue ignores a pronoun after a preposition, which is no subject: "para ella vino".
func (g *grammar) followsVerbCue(words []lemma.Word, index int) bool {
	return g.verbCues.contains(lemma.GetWord(words, index-1).Text) && !lemma.GetWord(words, index-2).CanBe(lemma.Preposition)
}

func (g *grammar) followsNameCue(words []lemma.Word, index int) bool {
	previousText := lemma.GetWord(words, index-1).Text
	return slices.Contains(g.nameCues, previousText) || slices.Contains(g.nameCues, lemma.GetWord(words, index-2).Text+" "+previousText)
}
