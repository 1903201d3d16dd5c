package main

import (
	"embed"
	"fmt"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

// additionFiles list common words that Apertium lacks or inflects wrongly. Each line has an Apertium
// part of speech, a model word, and the words that inflect like it: "vblex feed bleed".
//
//go:embed additions
var additionFiles embed.FS

// applyAdditions returns rows with each added word's own rows replaced by those derived from its model.
func applyAdditions(lang language.Code, rows []string) ([]string, error) {
	additions, err := additionFiles.ReadFile("additions/" + string(lang) + ".txt")
	if err != nil {
		return nil, err
	}
	for line := range strings.Lines(string(additions)) {
		fields := strings.Fields(line)
		partOfSpeech, model, words := fields[0], fields[1], fields[2:]
		var keptRows, derivedRows []string
		for _, row := range rows {
			columns := strings.Fields(row)
			form, lemma, tags := columns[0], columns[1], columns[2:]
			if tags[0] != partOfSpeech || !slices.Contains(words, lemma) {
				keptRows = append(keptRows, row)
			}
			if tags[0] == partOfSpeech && lemma == model {
				for _, word := range words {
					derivedRows = append(derivedRows, formatRow(deriveForm(word, model, form), word, tags))
				}
			}
		}
		if derivedRows == nil {
			return nil, fmt.Errorf("%s table has no model %q with tag %q", lang, model, partOfSpeech)
		}
		rows = append(keptRows, derivedRows...)
	}
	return rows, nil
}

// deriveForm replaces the prefix in which model differs from word: "bleed", "feed" and "fed" give "bled".
func deriveForm(word, model, modelForm string) string {
	for word != "" && model != "" && word[len(word)-1] == model[len(model)-1] {
		word, model = word[:len(word)-1], model[:len(model)-1]
	}
	return word + strings.TrimPrefix(modelForm, model)
}
