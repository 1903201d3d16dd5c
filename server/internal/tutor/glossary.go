package tutor

import (
	"slices"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
)

// glossary indexes the built-in words by term, with their texts in both languages.
type glossary struct {
	entries map[glossaryKey][]glossaryEntry
}

type glossaryKey struct {
	lang language.Code
	term string
}

type glossaryEntry struct {
	content.Word
	example    dialogue.Line
	definition dialogue.Line
}

func newGlossary(catalog *content.Catalog) *glossary {
	g := &glossary{entries: map[glossaryKey][]glossaryEntry{}}
	for _, collection := range catalog.ListCollections() {
		if collection.Lang != language.English {
			continue
		}
		spanishWords := catalog.ListThemeWords(language.Spanish, collection.Theme)
		for _, english := range collection.Words {
			index := slices.IndexFunc(spanishWords, func(word content.Word) bool { return word.Key == english.Key })
			g.addEntries(english, spanishWords[index])
		}
	}
	return g
}

func (g *glossary) addEntries(english, spanish content.Word) {
	for _, word := range []content.Word{english, spanish} {
		key := glossaryKey{lang: word.Lang, term: normalizeTerm(word.Term)}
		g.entries[key] = append(g.entries[key], glossaryEntry{
			Word:       word,
			example:    dialogue.Line{English: english.Example, Spanish: spanish.Example},
			definition: dialogue.Line{English: english.Definition, Spanish: spanish.Definition},
		})
	}
}

func (g *glossary) findEntries(lang language.Code, term string) []glossaryEntry {
	return g.entries[glossaryKey{lang: lang, term: normalizeTerm(term)}]
}

// findSense returns the entry that shares its example or a translation with word. An equal term
// is not sufficient: a learner's own "tip" can mean advice.
func (g *glossary) findSense(lang language.Code, word Word) (glossaryEntry, bool) {
	for _, entry := range g.findEntries(lang, word.Term) {
		if entry.Example == word.Example {
			return entry, true
		}
		for _, translation := range entry.Translations {
			if normalizeTerm(translation) == normalizeTerm(word.Translation) {
				return entry, true
			}
		}
	}
	return glossaryEntry{}, false
}

func normalizeTerm(term string) string {
	return strings.TrimPrefix(dialogue.TrimArticle(strings.Join(lemma.Tokenize(term), " ")), "to ")
}
