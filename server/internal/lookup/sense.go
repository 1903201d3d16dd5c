package lookup

import (
	"cmp"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

// pairedLanguages maps each target language to the other one.
var pairedLanguages = map[language.Code]language.Code{
	language.English: language.Spanish,
	language.Spanish: language.English,
}

// sense is one meaning of a headword. Its part of speech is a noun, a verb, or empty for any other.
type sense struct {
	headword
	// pairedTerm is the translation into the other target language, and pairedText its normalized text without the article or "to".
	pairedTerm, pairedText string
	// translations belongs to a built-in word, and is nil for any other sense.
	translations map[language.Code]string
	definition   string
	example      string
	// weight ranks the senses of one headword, highest first.
	weight        int
	isFromLexicon bool
}

// newSense infers the part of speech from the form of the pair: a Spanish noun has an article, and an English verb has "to".
func newSense(termText, translation string, lang language.Code) sense {
	pairedLang := pairedLanguages[lang]
	if pairedLang == language.English {
		translation = term.AmericanizeSpelling(translation)
	}
	word, pairedWord := parseHeadword(termText, lang), parseHeadword(translation, pairedLang)
	word.partOfSpeech = cmp.Or(word.partOfSpeech, pairedWord.partOfSpeech)
	return sense{headword: word, pairedTerm: translation, pairedText: pairedWord.text}
}

// isSamePair ignores a missing article, and distinguishes two different ones.
func (s sense) isSamePair(other sense) bool {
	return s.text == other.text && s.pairedText == other.pairedText && (s.prefix == other.prefix || s.prefix == "" || other.prefix == "")
}

func (s sense) describe(translation string) Sense {
	return Sense{Translation: translation, Definition: s.definition, Example: s.example, isPhrase: s.isEnglishPhrase()}
}

// isEnglishPhrase distinguishes "last week", "on Monday" and "the die is cast" from a compound noun such as "boarding pass".
func (s sense) isEnglishPhrase() bool {
	firstWord, _, hasSeveralWords := strings.Cut(strings.TrimSpace(s.prefix+" "+s.text), " ")
	if firstWord == "last" || firstWord == "next" {
		// "last name" is one noun in Spanish.
		return strings.Contains(s.pairedText, " ")
	}
	return hasSeveralWords && isFunctionWord(firstWord)
}

func (h headword) matchesText(meaning sense) bool {
	return h.text == meaning.text
}

func (h headword) matchesPartOfSpeech(meaning sense) bool {
	switch h.partOfSpeech {
	case "":
		return true
	case lemma.Noun, lemma.Verb:
		return meaning.partOfSpeech == h.partOfSpeech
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
