package syntax

import (
	"math/bits"
	"slices"
	"strings"

	"dilo.app/server/internal/correction/tag"
	"dilo.app/server/internal/lemma"
)

// Inflect returns the form of the word that has changes and keeps its other features, or "" when there is none.
func (w *Word) Inflect(changes tag.Set) string {
	for _, r := range slices.Concat(w.selected, w.possible) {
		if r.tags.Has(changes & tag.PartOfSpeech) {
			return w.findForm(r.lemma, r.tags.Override(changes))
		}
	}
	return ""
}

// InflectLemma returns the form of another lemma that has the word's features: "soy" and "tener" give "tengo".
func (w *Word) InflectLemma(otherLemma string) string {
	return w.findForm(otherLemma, w.selected[0].tags)
}

// findForm prefers the spelling closest to the word's, because the form table groups variants
// under one lemma ("favorite" and "favourite", "brothers" and "brethren").
func (w *Word) findForm(lemmaText string, target tag.Set) string {
	// The form table has no enclitic forms, so a word with one is never inflected.
	const exactCategories = tag.PartOfSpeech | tag.Tense | tag.Degree | tag.Enclitic
	var form string
	var bestScore []int
	for _, candidate := range lemma.ListForms(w.grammar.Lang, lemmaText) {
		tags := tag.FromAnalysis(candidate)
		if strings.ContainsAny(candidate.Form, "'ʼ") || (tags^target)&exactCategories != 0 || !tags.AgreesWith(target) {
			continue
		}
		differenceCount := bits.OnesCount64(uint64(tags ^ target))
		if score := []int{-differenceCount, countCommonPrefix(w.Form, candidate.Form)}; slices.Compare(score, bestScore) > 0 {
			form, bestScore = candidate.Form, score
		}
	}
	return form
}

func countCommonPrefix(first, second string) int {
	length := 0
	for length < min(len(first), len(second)) && first[length] == second[length] {
		length++
	}
	return length
}
