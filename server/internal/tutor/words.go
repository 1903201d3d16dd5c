package tutor

import (
	"regexp"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/term"
	"dilo.app/server/internal/tutor/dialogue"
)

// maxQuotedWordCount bounds the speech that a learner's own card can cause.
const maxQuotedWordCount = 30

// unspeakablePattern matches what a synthesizer would spell out or skip, such as markup and emoji.
var unspeakablePattern = regexp.MustCompile(`[^\pL\pM\pN ,.;:'’¿?¡!%-]+`)

// wordIndex finds the built-in words that have a term.
type wordIndex struct {
	catalog *content.Catalog
	entries map[wordKey][]content.Word
}

type wordKey struct {
	lang language.Code
	term string
}

func newWordIndex(catalog *content.Catalog) wordIndex {
	index := wordIndex{catalog: catalog, entries: map[wordKey][]content.Word{}}
	for _, collection := range catalog.ListCollections() {
		for _, word := range collection.Words {
			key := wordKey{lang: word.Lang, term: term.ParseTerm(word.Lang, word.Term).GetKey()}
			index.entries[key] = append(index.entries[key], word)
		}
	}
	return index
}

func (w wordIndex) findEntries(lang language.Code, text string) []content.Word {
	return w.entries[wordKey{lang: lang, term: term.ParseTerm(lang, text).GetKey()}]
}

// getTexts returns the example and definition of word. They are translated only for a built-in word.
func (w wordIndex) getTexts(lang language.Code, word Word) (example, definition dialogue.Line) {
	examples := map[language.Code]string{language.English: word.Example, language.Spanish: word.Example}
	definitions := map[language.Code]string{language.English: word.Definition, language.Spanish: word.Definition}
	otherLang := lang.OtherTarget()
	for _, entry := range w.findEntries(lang, word.Term) {
		for _, counterpart := range w.catalog.ListThemeWords(otherLang, entry.Theme) {
			if counterpart.Key == entry.Key && entry.Example == word.Example && entry.Definition == word.Definition {
				examples[otherLang], definitions[otherLang] = counterpart.Example, counterpart.Definition
			}
		}
	}
	return dialogue.NewLine(func(lang language.Code) string { return examples[lang] }),
		dialogue.NewLine(func(lang language.Code) string { return definitions[lang] })
}

// getFirstForm returns the part of a card's text that fits into a sentence: "el zumo" of "el zumo / el jugo".
func getFirstForm(lang language.Code, text string) string {
	return term.ParseTerm(lang, term.ParseTerm(lang, text).Alternatives[0].String()).SpokenText
}

// newQuotedItems returns the variable value that quotes text in both languages, or nil when text has no words.
func newQuotedItems(text string) []dialogue.Item {
	return quoteLine(dialogue.Line{English: text, Spanish: text})
}

func quoteLine(line dialogue.Line) []dialogue.Item {
	return dialogue.NewTextItems(dialogue.NewLine(func(lang language.Code) string {
		words := strings.Fields(unspeakablePattern.ReplaceAllString(line.Text(lang), " "))
		text := strings.Trim(strings.Join(words[:min(len(words), maxQuotedWordCount)], " "), " ,.;:-")
		if strings.Trim(text, " '’¿?¡!%") == "" {
			return ""
		}
		return `"` + text + `"`
	}))
}
