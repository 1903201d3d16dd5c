package main

import (
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
)

var (
	consonantYPattern       = regexp.MustCompile(`[^aeiou]y$`)
	plainWordPattern        = regexp.MustCompile(`(?m)^[a-z]+$`)
	inflectionSuffixPattern = regexp.MustCompile(`(s|ed|ing|er|est)$`)
)

// listEnglishSpellings returns the sorted words and names of both word lists, in lower case.
func listEnglishSpellings(directory string) ([]string, error) {
	var spellings []string
	for _, name := range []string{"american-english-large", "british-english-large"} {
		content, err := os.ReadFile(filepath.Join(directory, name))
		if err != nil {
			return nil, err
		}
		spellings = append(spellings, plainWordPattern.FindAllString(lemma.FoldAccents(strings.ToLower(string(content))), -1)...)
	}
	slices.Sort(spellings)
	return slices.Compact(spellings), nil
}

// correctSpelling replaces the plurals such as "citys" that Apertium accepts.
func correctSpelling(form, lemma string) string {
	if form == lemma+"s" && consonantYPattern.MatchString(lemma) {
		return strings.TrimSuffix(lemma, "y") + "ies"
	}
	return form
}

// correctInflections respells forms such as "teachs" and "permited", and drops comparatives such as "moderner".
func correctInflections(rows, spellings []string) []string {
	isWord := func(form string) bool {
		_, found := slices.BinarySearch(spellings, form)
		return found
	}
	var correctedRows []string
	for _, row := range rows {
		columns := strings.Fields(row)
		form, lemma, tags := columns[0], columns[1], columns[2:]
		if plainWordPattern.MatchString(form) && !isWord(form) {
			candidates := listInflections(lemma, inflectionSuffixPattern.FindString(form))
			if index := slices.IndexFunc(candidates, isWord); index >= 0 {
				form = candidates[index]
			} else if slices.Contains(tags, "comp") || slices.Contains(tags, "sup") {
				continue
			}
		}
		correctedRows = append(correctedRows, formatRow(form, lemma, tags))
	}
	return correctedRows
}

// listInflections returns the regular ways to attach suffix to lemma.
func listInflections(lemma, suffix string) []string {
	stem, lastLetter := lemma[:len(lemma)-1], lemma[len(lemma)-1:]
	switch {
	case suffix == "":
		return nil
	case suffix == "s":
		return []string{lemma + "es"}
	case lastLetter == "e":
		return []string{stem + suffix, lemma + suffix}
	}
	return []string{lemma + suffix, lemma + lastLetter + suffix}
}
