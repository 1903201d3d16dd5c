package lookup

import (
	"embed"
	"fmt"
	"maps"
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
	if err := index.addFile("overrides", language.English); err != nil {
		return nil, err
	}
	index.addCatalog(catalog)
	for _, name := range []string{"function_words", "phrases", "adjectives", "nouns", "verbs"} {
		if err := index.addFile(name, language.English, language.Spanish); err != nil {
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
			index.addWord(word)
		}
	}
}

// addWord adds one sense for each pair of alternatives, so "juice" gives "el zumo" and "el jugo" as two translations.
func (index lexicon) addWord(word content.Word) {
	pairedLang := pairedLanguages[word.Lang]
	pairedAlternatives := term.ParseTerm(pairedLang, word.Translations[pairedLang]).Alternatives
	for _, alternative := range term.ParseTerm(word.Lang, word.Term).Alternatives {
		for _, translation := range pairedAlternatives {
			meaning := newSense(alternative.String(), translation.String(), word.Lang)
			meaning.translations = maps.Clone(word.Translations)
			meaning.translations[pairedLang] = translation.String()
			meaning.definition, meaning.example = word.Definition, word.Example
			index.addSense(meaning, word.Lang)
		}
	}
}

// addFile reads lines that hold English synonyms, a tab, and Spanish synonyms, and indexes their terms in langs.
func (index lexicon) addFile(name string, langs ...language.Code) error {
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
		synonyms := map[language.Code][]string{
			language.English: strings.Split(columns[0], "; "),
			language.Spanish: strings.Split(columns[1], "; "),
		}
		for _, lang := range langs {
			index.addSynonyms(synonyms[lang], synonyms[pairedLanguages[lang]], lang)
		}
	}
	return nil
}

func (index lexicon) addSynonyms(texts, translations []string, lang language.Code) {
	for _, text := range texts {
		for _, translation := range translations {
			index.addSense(newSense(text, translation, lang), lang)
		}
	}
}
