package detection

import (
	_ "embed" // for go:embed
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

var (
	//go:embed data/homophones-en.txt
	englishHomophoneGroups string
	englishHomophones      = parseHomophones(englishHomophoneGroups)

	// spanishPhonemes maps each spelling of a sound to one letter, with the seseo and yeísmo of most speakers.
	spanishPhonemes = strings.NewReplacer(
		"ch", "ch", "hie", "ye", "h", "", "v", "b", "ll", "y", "z", "s",
		"ce", "se", "cé", "sé", "ci", "si", "cí", "sí", "ge", "je", "gé", "jé", "gi", "ji", "gí", "jí",
	)
	// diacriticWords have an accent that marks no difference in sound.
	diacriticWords = wordList{"té", "sí", "tú", "él", "mí", "sé", "dé", "más", "qué", "cómo", "dónde", "cuándo", "cuánto", "quién", "cuál"}

	functionPartsOfSpeech = []lemma.PartOfSpeech{
		lemma.Article, lemma.Determiner, lemma.Pronoun, lemma.Preposition, lemma.Conjunction, lemma.Modal, lemma.Numeral,
	}
)

func parseHomophones(groups string) map[string][]string {
	homophones := map[string][]string{}
	for line := range strings.Lines(groups) {
		words := strings.Fields(line)
		for _, word := range words {
			homophones[word] = append(homophones[word], words...)
		}
	}
	return homophones
}

// replaceHomophones returns the words of utterance, with an element in the position of each plausible homophone of it.
// A recognizer chooses between "knight" and "night" by frequency, not by sound.
func (g *grammar) replaceHomophones(elements pattern, utterance parsedUtterance) []lemma.Word {
	words := utterance.words
	for index, candidate := range utterance.words {
		elementIndex := slices.IndexFunc(elements, func(e element) bool { return g.areHomophones(e.Text, candidate.Text) })
		if elementIndex < 0 || slices.ContainsFunc(elements, func(e element) bool { return e.Text == candidate.Text }) {
			continue
		}
		// The other words of a phrase confirm the homophone.
		if replacement := elements[elementIndex]; len(elements) > 1 || g.fitsPosition(replacement, utterance, index) {
			replacement.Start, replacement.End = candidate.Start, candidate.End
			words = slices.Concat(words[:index], []lemma.Word{replacement.Word}, words[index+1:])
		}
	}
	return words
}

func (g *grammar) areHomophones(a, b string) bool {
	if g.lang == language.English {
		return slices.Contains(englishHomophones[a], b)
	}
	return transcribeSpanish(a) == transcribeSpanish(b)
}

func transcribeSpanish(word string) string {
	if diacriticWords.contains(word) {
		word = lemma.FoldAccents(word)
	}
	return spanishPhonemes.Replace(word)
}

// fitsPosition accepts e as the whole utterance, or where the previous word calls for its part of speech: "a knight".
func (g *grammar) fitsPosition(e element, utterance parsedUtterance, index int) bool {
	previous, candidate := lemma.GetWord(utterance.words, index-1), utterance.words[index]
	isLastWord := utterance.isComplete && index == len(utterance.words)-1
	canBe := func(partOfSpeech lemma.PartOfSpeech) bool {
		return e.partOfSpeech == partOfSpeech || (e.partOfSpeech == "" && (e.CanBe(partOfSpeech) || !e.IsKnown))
	}
	switch {
	case index == 0:
		return isLastWord
	case candidate.CanBe(functionPartsOfSpeech...) && !isLastWord:
		return false
	case previous.CanBe(lemma.Article) || possessives.contains(previous.Text) || previous.Is("some"):
		return canBe(lemma.Noun)
	case g.followsVerbCue(utterance.words, index) || previous.Is("to"):
		return canBe(lemma.Verb)
	default:
		return previous.Is("very", "too", "muy") && canBe(lemma.Adjective)
	}
}
