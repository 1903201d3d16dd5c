package lookup

import (
	"embed"
	"fmt"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup/table"
	"dilo.app/server/internal/term"
)

//go:embed lexicon/*.tsv
var lexiconFiles embed.FS

// lexicon indexes the project's own senses by language and search key, best first.
type lexicon map[language.Code]map[string][]sense

func loadLexicon(catalog *content.Catalog) (lexicon, error) {
	index := lexicon{language.English: {}, language.Spanish: {}}
	if err := index.addFile("overrides"); err != nil {
		return nil, err
	}
	index.addCatalog(catalog)
	for _, name := range []string{"function_words", "phrases", "adjectives", "nouns", "verbs"} {
		if err := index.addFile(name); err != nil {
			return nil, err
		}
	}
	return index, nil
}

func (index lexicon) findSenses(text string, lang language.Code) []sense {
	return index[lang][table.FormatKey(text)]
}

func (index lexicon) addSense(meaning sense, lang language.Code) {
	meaning.isFromLexicon = true
	key := table.FormatKey(meaning.text)
	index[lang][key] = append(index[lang][key], meaning)
}

func (index lexicon) addCatalog(catalog *content.Catalog) {
	for _, collection := range catalog.ListCollections() {
		for _, word := range collection.Words {
			for _, alternative := range term.ParseTerm(word.Lang, word.Term).Alternatives {
				meaning := newSense(alternative.String(), word.Translations[pairedLanguages[word.Lang]], word.Lang)
				meaning.translations, meaning.definition, meaning.example = word.Translations, word.Definition, word.Example
				index.addSense(meaning, word.Lang)
			}
		}
	}
}

// addFile reads lines that hold English synonyms, a tab, and Spanish synonyms.
func (index lexicon) addFile(name string) error {
	data, err := lexiconFiles.ReadFile("lexicon/" + name + ".tsv")
	if err != nil {
		return fmt.Errorf("read lexicon %q: %w", name, err)
	}
	for line := range strings.Lines(string(data)) {
		line = strings.TrimSpace(line)
		if line == "" || strings.HasPrefix(line, "#") {
			continue
		}
		columns := strings.Split(line, "\t")
		if len(columns) != 2 {
			return fmt.Errorf("lexicon %q: line %q has %d columns, expected 2", name, line, len(columns))
		}
		index.addSynonyms(strings.Split(columns[0], "; "), strings.Split(columns[1], "; "))
	}
	return nil
}

func (index lexicon) addSynonyms(englishTerms, spanishTerms []string) {
	for _, english := range englishTerms {
		for _, spanish := range spanishTerms {
			index.addSense(newSense(english, spanish, language.English), language.English)
			index.addSense(newSense(spanish, english, language.Spanish), language.Spanish)
		}
	}
}
