package correction

import (
	"cmp"
	"fmt"
	"math/bits"
	"slices"
	"strings"
	"unicode"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// Tags that describe a token and are not values of a lemma.Analysis field.
const (
	tagBoundary  = "boundary"
	tagSymbol    = "symbol"
	tagUnknown   = "unknown"
	tagInitial   = "initial"
	tagName      = "name"
	tagEnclitic  = "enclitic"
	tagAnyGender = "any_gender"
	tagAnyNumber = "any_number"
)

var (
	partOfSpeechTags = strings.Fields("noun verb modal adjective adverb article determiner pronoun preposition conjunction numeral interjection")
	tenseTags        = strings.Fields("infinitive gerund participle present past imperfect future conditional imperative present_subjunctive past_subjunctive")
	degreeTags       = strings.Fields("comparative superlative")
	genderTags       = strings.Fields("masculine feminine")
	numberTags       = strings.Fields("singular plural")
	personTags       = strings.Fields("first second third")
	tokenTags        = []string{tagBoundary, tagSymbol, tagUnknown, tagInitial, tagName, tagEnclitic, tagAnyGender, tagAnyNumber}

	tagBits = assignBits(slices.Concat(partOfSpeechTags, tenseTags, degreeTags, genderTags, numberTags, personTags, tokenTags))

	partOfSpeechMask = combineTags(partOfSpeechTags...)
	tokenMask        = combineTags(tokenTags...)
	// An inflected form equals its target in exactCategories, and can be unmarked in agreementCategories.
	exactCategories     = []tagSet{partOfSpeechMask, combineTags(tenseTags...), combineTags(degreeTags...)}
	agreementCategories = []tagSet{combineTags(genderTags...), combineTags(numberTags...), combineTags(personTags...)}
)

// unaccentedForms are missing from the lemma table, and an accent would turn them into other words.
var unaccentedForms = strings.Fields("cual cuales video videos chofer rio dona donas incomoda incomodo danos tení")

// tagSet has one bit for each tag.
type tagSet uint64

// reading is one grammatical interpretation of a token.
type reading struct {
	lemma.Analysis
	tags tagSet
}

func assignBits(names []string) map[string]tagSet {
	result := map[string]tagSet{}
	for index, name := range names {
		result[name] = 1 << index
	}
	return result
}

func combineTags(names ...string) tagSet {
	var tags tagSet
	for _, name := range names {
		tags |= tagBits[name]
	}
	return tags
}

// parseTags parses a dot-separated list such as "verb.past".
func parseTags(source string) (tagSet, error) {
	names := strings.Split(source, ".")
	for _, name := range names {
		if tagBits[name] == 0 {
			return 0, fmt.Errorf("unknown tag %q", name)
		}
	}
	return combineTags(names...), nil
}

func getTags(analysis lemma.Analysis) tagSet {
	tags := combineTags(
		string(analysis.PartOfSpeech), string(analysis.Tense), string(analysis.Degree), string(analysis.Person),
		cmp.Or(string(analysis.Gender), tagAnyGender), cmp.Or(string(analysis.Number), tagAnyNumber),
	)
	if analysis.HasEnclitic {
		tags |= tagBits[tagEnclitic]
	}
	return tags
}

func listReadings(code language.Code, form string, extraTags tagSet) []reading {
	if !strings.ContainsFunc(form, unicode.IsLetter) {
		return []reading{{tags: tagBits[string(lemma.Numeral)] | extraTags}}
	}
	var readings []reading
	for _, analysis := range lemma.Analyze(code, form) {
		readings = append(readings, reading{Analysis: analysis, tags: getTags(analysis) | extraTags})
	}
	if len(readings) == 0 {
		return []reading{{tags: tagBits[tagUnknown] | extraTags}}
	}
	return readings
}

// findAccentedForm returns the only known Spanish word that differs from an unknown form by one
// accent or tilde. Otherwise it returns form.
func findAccentedForm(form string) string {
	if lemma.Analyze(language.Spanish, form) != nil || slices.Contains(unaccentedForms, form) {
		return form
	}
	candidates := lemma.RestoreAccents(language.Spanish, form)
	if withTilde := strings.Replace(form, "n", "ñ", 1); lemma.Analyze(language.Spanish, withTilde) != nil {
		candidates = append(candidates, withTilde)
	}
	if len(candidates) != 1 {
		return form
	}
	return candidates[0]
}

// override returns tags with the value of each category that is marked in changes.
func (tags tagSet) override(changes tagSet) tagSet {
	for _, category := range slices.Concat(exactCategories, agreementCategories) {
		if changes&category != 0 {
			tags = tags&^category | changes&category
		}
	}
	return tags
}

func (tags tagSet) isCompatible(target tagSet) bool {
	differs := func(category tagSet) bool { return tags&category != target&category }
	conflicts := func(category tagSet) bool { return tags&category != 0 && target&category != 0 && differs(category) }
	return !slices.ContainsFunc(exactCategories, differs) && !slices.ContainsFunc(agreementCategories, conflicts)
}

// inflectWord returns the form of word's lemma that best fits target. The table groups variants under
// one lemma ("lawyer" and "attorney", "brothers" and "brethren"), so the closest spelling breaks ties.
func inflectWord(code language.Code, word lemma.Analysis, target tagSet) (form string, found bool) {
	var bestScore []int
	for _, candidate := range lemma.ListForms(code, word.Lemma) {
		tags := getTags(candidate)
		if isContraction := strings.ContainsAny(candidate.Form, "'ʼ"); isContraction || !tags.isCompatible(target) {
			continue
		}
		differenceCount := bits.OnesCount64(uint64((tags ^ target) &^ tokenMask))
		score := []int{-differenceCount, countCommonPrefix(word.Form, candidate.Form)}
		if slices.Compare(score, bestScore) >= 0 {
			form, bestScore = candidate.Form, score
		}
	}
	return form, bestScore != nil
}

func countCommonPrefix(first, second string) int {
	length := 0
	for length < min(len(first), len(second)) && first[length] == second[length] {
		length++
	}
	return length
}
