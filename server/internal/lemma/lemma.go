// Package lemma tokenizes English and Spanish text and maps between word forms and their lemmas.
package lemma

import (
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

// maxWordBytes exceeds the longest form in the tables, and bounds the work of RestoreAccents.
const maxWordBytes = 40

var (
	encliticPattern = regexp.MustCompile(`^(?:se|te|os)?(?:me|te|nos|os)?(?:l[aeo]s?)?$`)
	encliticTenses  = []Tense{Infinitive, Gerund, Imperative}
	accentedVowels  = map[rune]string{'a': "á", 'e': "é", 'i': "í", 'o': "ó", 'u': "úü"}
)

// Analyze returns every reading of a normalized token, or nil when the token or lang is unknown.
func Analyze(lang language.Code, token string) []Analysis {
	table, found := tables[lang]
	if !found || len(token) > maxWordBytes {
		return nil
	}
	analyses := table.byForm.findAnalyses(token)
	if analyses == nil && lang == language.Spanish {
		return analyzeEnclitic(table, token)
	}
	return analyses
}

// ListForms returns every inflection of a lemma, in all its parts of speech.
func ListForms(lang language.Code, lemma string) []Analysis {
	table, found := tables[lang]
	if !found {
		return nil
	}
	return table.byLemma.findAnalyses(lemma)
}

// RestoreAccents returns the known forms that differ from token by one added accent ("azucar" gives "azúcar").
func RestoreAccents(lang language.Code, token string) []string {
	if len(token) > maxWordBytes {
		return nil
	}
	var forms []string
	for offset, letter := range token {
		for _, accentedVowel := range accentedVowels[letter] {
			if form := token[:offset] + string(accentedVowel) + token[offset+1:]; Analyze(lang, form) != nil {
				forms = append(forms, form)
			}
		}
	}
	return forms
}

// analyzeEnclitic reads token as a Spanish verb followed by attached pronouns, as in "dámelo".
func analyzeEnclitic(table formTable, token string) []Analysis {
	var analyses []Analysis
	for offset := range token {
		if !encliticPattern.MatchString(token[offset:]) {
			continue
		}
		for _, verbForm := range listHostForms(token[:offset], token[offset:]) {
			for _, analysis := range table.byForm.findAnalyses(verbForm) {
				if slices.Contains(encliticTenses, analysis.Tense) {
					analysis.Form, analysis.HasEnclitic = token, true
					analyses = append(analyses, analysis)
				}
			}
		}
	}
	return analyses
}

// listHostForms undoes the spelling changes that pronouns cause: an added accent, and the lost s of "vámonos".
func listHostForms(stem, pronouns string) []string {
	if strings.HasSuffix(stem, "mo") && strings.HasPrefix(pronouns, "nos") {
		stem += "s"
	}
	return slices.Compact([]string{stem, FoldAccents(stem)})
}
