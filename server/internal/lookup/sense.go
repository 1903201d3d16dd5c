package lookup

import (
	"cmp"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// pairedLanguages maps each target language to the other one.
var pairedLanguages = map[language.Code]language.Code{
	language.English: language.Spanish,
	language.Spanish: language.English,
}

// sense is one meaning of a headword. Its part of speech is a noun, a verb, or empty for any other.
type sense struct {
	headword
	translations map[language.Code]string
	definition   string
	example      string
	// weight ranks the senses from one third-party source, highest first.
	weight        int
	isFromLexicon bool
}

// newSense infers the part of speech from the form of the pair: a Spanish noun has an article, and an English verb has "to".
func newSense(term, translation string, lang language.Code) sense {
	translationLang := pairedLanguages[lang]
	word := parseHeadword(term, lang)
	word.partOfSpeech = cmp.Or(word.partOfSpeech, parseHeadword(translation, translationLang).partOfSpeech)
	return sense{headword: word, translations: map[language.Code]string{translationLang: translation}}
}

func (word headword) matchesText(meaning sense) bool {
	return word.text == meaning.text
}

func (word headword) matchesPrefix(meaning sense) bool {
	return word.prefix == meaning.prefix
}

func (word headword) matchesPartOfSpeech(meaning sense) bool {
	switch word.partOfSpeech {
	case "":
		return true
	case lemma.Noun, lemma.Verb:
		return meaning.partOfSpeech == word.partOfSpeech
	default:
		return meaning.partOfSpeech == ""
	}
}

// partitionItems splits items by isMatch and keeps their order.
func partitionItems[T any](items []T, isMatch func(T) bool) (matches, others []T) {
	for _, item := range items {
		if isMatch(item) {
			matches = append(matches, item)
		} else {
			others = append(others, item)
		}
	}
	return matches, others
}

// narrowSenses returns the senses that satisfy isPreferred, or all of them when none does.
func narrowSenses(senses []sense, isPreferred func(sense) bool) []sense {
	if matches, _ := partitionItems(senses, isPreferred); len(matches) > 0 {
		return matches
	}
	return senses
}
