package lookup

import (
	"embed"
	"fmt"
	"maps"
	"slices"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup/table"
	"dilo.app/server/internal/term"
)

//go:embed lexicon/*.tsv
var lexiconFiles embed.FS

// lexicon indexes the project's own senses by language and search key.
type lexicon map[language.Code]map[string][]sense

// translationLists holds the translations in the lexicon files by language and term, in the order of the files.
type translationLists map[language.Code]map[string][]string

func loadLexicon(catalog *content.Catalog) (lexicon, error) {
	index := lexicon{language.English: {}, language.Spanish: {}}
	index.addCatalog(catalog)
	pairs := translationLists{language.English: {}, language.Spanish: {}}
	for _, name := range []string{"function_words", "phrases", "adjectives", "nouns", "verbs"} {
		if err := pairs.addFile(name); err != nil {
			return nil, err
		}
	}
	for lang, translationsByTerm := range pairs {
		for _, text := range slices.Sorted(maps.Keys(translationsByTerm)) {
			index.addTranslations(text, translationsByTerm[text], lang)
		}
	}
	return index, nil
}

func (l lexicon) findSenses(text string, lang language.Code) []sense {
	return l[lang][table.FormatKey(text)]
}

// addSense merges a repeated pair into the earlier sense, so a built-in word keeps its definition.
func (l lexicon) addSense(meaning sense, lang language.Code) {
	meaning.isFromLexicon = true
	key := table.FormatKey(meaning.text)
	senses := l[lang][key]
	if senseIndex := slices.IndexFunc(senses, meaning.isSamePair); senseIndex >= 0 && senses[senseIndex].partOfSpeech == meaning.partOfSpeech {
		senses[senseIndex].weight = max(senses[senseIndex].weight, meaning.weight)
		return
	}
	l[lang][key] = append(senses, meaning)
}

func (l lexicon) addCatalog(catalog *content.Catalog) {
	for _, collection := range catalog.ListCollections() {
		for _, word := range collection.Words {
			l.addWord(word, weighBuiltinWord(word, collection))
		}
	}
}

// addWord adds one sense for each pair of alternatives, so "juice" gives "el zumo" and "el jugo" as two translations.
func (l lexicon) addWord(word content.Word, weight int) {
	pairedLang := pairedLanguages[word.Lang]
	pairedAlternatives := term.ParseTerm(pairedLang, word.Translations[pairedLang]).Alternatives
	for alternativeIndex, alternative := range term.ParseTerm(word.Lang, word.Term).Alternatives {
		for _, translation := range pairedAlternatives {
			meaning := newSense(alternative.String(), translation.String(), word.Lang)
			meaning.translations, meaning.definition, meaning.example = word.Translations, word.Definition, word.Example
			meaning.weight = weight - min(alternativeIndex, 1)*laterSynonymPenalty
			l.addSense(meaning, word.Lang)
		}
	}
}

// addFile reads lines that hold English synonyms, a tab, and Spanish synonyms.
func (t translationLists) addFile(name string) error {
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
		for lang, pairedLang := range pairedLanguages {
			for _, text := range synonyms[lang] {
				t[lang][text] = append(t[lang][text], synonyms[pairedLang]...)
			}
		}
	}
	return nil
}

func (l lexicon) addTranslations(text string, translations []string, lang language.Code) {
	for translationIndex, translation := range translations {
		meaning := newSense(text, translation, lang)
		meaning.weight = lexiconWeight - translationIndex*laterSynonymPenalty
		if translationIndex == 0 && len(translations) > 1 {
			meaning.weight += preferenceWeight
		}
		l.addSense(meaning, lang)
	}
}
