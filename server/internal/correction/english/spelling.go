package english

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// An unknown word with fewer letters is too often a name.
const (
	minLengthForLetterError = 6
	minLengthForVowelError  = 7
	// minLengthForRareWord applies when words.yaml does not list the respelling: "revolut" is not "revolt".
	minLengthForRareWord = 9
)

const (
	vowels     = "aeiouy"
	consonants = "bcdfghjklmnpqrstvwxz"
)

// checkSplitWord corrects "super hero" and "don t".
func checkSplitWord(w *syntax.Word) *syntax.Fix {
	next := w.Next
	if !w.In("compound") || !next.Is(strings.Fields(w.Lookup("compound"))...) {
		return nil
	}
	switch {
	case next.Next.Has(tag.Numeral), // "on line two"
		next.Is("self") && next.Next.Has(tag.Noun), // "my self confidence"
		w.Is("may") && !opensSentence(w):
		return nil
	case next.Is("m", "s", "t", "ve"):
		return syntax.ReplaceRange(w, next, w.Form+"'"+next.Form)
	}
	return syntax.ReplaceRange(w, next, w.Form+next.Form)
}

// checkSpelling corrects "becuase" and "definately": an unknown word that one typical error separates from exactly one known word.
func checkSpelling(w *syntax.Word) *syntax.Fix {
	if len(w.Readings) > 0 || len(w.Form) < minLengthForLetterError || w.Written != w.Form || !isMisspelled(w) || canBeName(w) {
		return nil
	}
	candidates := filterKnownWords(listRespellings(w.Form))
	if len(candidates) != 1 || len(filterKnownWords(append(listConsonantInsertions(w.Form), candidates[0]))) != 1 {
		return nil
	}
	respelled := *w
	respelled.Respell(candidates[0])
	if len(w.Form) < minLengthForRareWord && !respelled.IsInLexicon() && !respelled.IsLemmaInLexicon() {
		return nil
	}
	return w.Replace(candidates[0])
}

// canBeName covers "called pepperr", "my friend harmonie" and a neighbour of another name.
func canBeName(w *syntax.Word) bool {
	previous := w.Previous
	isIntroduced := previous.Is("called", "named") || previous.Previous.Is("name") ||
		previous.In("person") && previous.Has(tag.Singular) && previous.Previous.In("possessive")
	isLink := func(word *syntax.Word) bool { return word.Is("and", "or", "de", "the") }
	return isIntroduced || isUnknownWord(w.SkipBack(isLink)) || isUnknownWord(w.SkipForward(isLink))
}

func isUnknownWord(w *syntax.Word) bool {
	return w.Has(tag.Name) && len(w.Readings) == 0 && w.Written == w.Form && !w.IsInLexicon()
}

// filterKnownWords returns the distinct forms that both SCOWL and the form table list.
func filterKnownWords(forms []string) []string {
	forms = slices.DeleteFunc(forms, func(form string) bool {
		return !lemma.IsEnglishSpelling(form) || len(lemma.Analyze(language.English, form)) == 0
	})
	slices.Sort(forms)
	return slices.Compact(forms)
}

// listConsonantInsertions finds the alternatives that make a respelling ambiguous: "stuying" is "staying" or "studying".
func listConsonantInsertions(form string) []string {
	var insertions []string
	for index := 1; index < len(form); index++ {
		for consonant := range strings.SplitSeq(consonants, "") {
			insertions = append(insertions, form[:index]+consonant+form[index:])
		}
	}
	return insertions
}

// isMisspelled excludes rare words, names, Spanish words, and words that another rule corrects.
func isMisspelled(w *syntax.Word) bool {
	isPlain := !strings.ContainsFunc(w.Form, func(letter rune) bool { return letter < 'a' || letter > 'z' })
	return isPlain && !w.IsInLexicon() && !lemma.IsEnglishSpelling(w.Form) && len(lemma.NewWord(language.Spanish, w.Token).Readings) == 0
}

// listRespellings doubles, undoubles or transposes letters, and replaces, deletes or inserts a vowel. It keeps the first letter.
func listRespellings(form string) []string {
	var respellings []string
	for index := 1; index < len(form); index++ {
		prefix, letter, suffix := form[:index], form[index:index+1], form[index+1:]
		respellings = append(respellings, prefix+letter+letter+suffix)
		if strings.HasSuffix(prefix, letter) {
			respellings = append(respellings, prefix+suffix)
		}
		if suffix == "" {
			break
		}
		respellings = append(respellings, prefix+suffix[:1]+letter+suffix[1:])
		if len(form) < minLengthForVowelError {
			continue
		}
		for vowel := range strings.SplitSeq(vowels, "") {
			respellings = append(respellings, prefix+vowel+letter+suffix)
			if strings.Contains(vowels, letter) {
				respellings = append(respellings, prefix+vowel+suffix, prefix+suffix)
			}
		}
	}
	return respellings
}
