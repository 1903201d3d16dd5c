package main

import (
	"cmp"
	"fmt"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

var (
	// unitPattern matches a lexical unit such as "wake# up<vblex>" or "casa<n><f>".
	// It excludes proper names, and pronouns and determiners, whose lemmas are artificial.
	unitPattern = regexp.MustCompile(`^(\pL[\pL #'-]+)<(n|vblex|adj|adv|preadv|pr|ij|cnjadv|cnjcoo|cnjsub)>(.*)$`)
	// stressedInitialAPattern matches the feminine nouns that take "el", such as "agua" and "águila".
	stressedInitialAPattern = regexp.MustCompile(`^h?(á.*|a[iu]?[^aeiouáéíóú]+[iu]?[ae])$`)
	// These exclude names, and the endings that have many exceptions, as in "el tema", "el planeta" and "el suicida".
	masculineNounPattern = regexp.MustCompile(`^\p{Ll}+(?:[^t]o|[^o]to|aje|or|[^i]ón|én|ín)$`)
	feminineNounPattern  = regexp.MustCompile(`^\p{Ll}+(?:[cs]ión|[dt]ad|tud|[^mtd]a)$`)
)

// lexicalUnit is one side of an entry in Apertium's bilingual dictionary.
type lexicalUnit struct {
	text, partOfSpeech, tags string
}

func readApertium(directory string) (pairSet, error) {
	pairs := pairSet{}
	for from, name := range directionNames {
		err := walkApertium(directory, name, func(input, output string) {
			if wordPair, isValid := parseApertiumPair(swapIfSpanish(from, input, output)); isValid {
				pairs.addPair(wordPair, from)
			}
		})
		if err != nil {
			return nil, err
		}
	}
	return pairs, nil
}

// walkApertium calls visit with both sides of each entry in one direction of a bilingual dictionary.
func walkApertium(directory, direction string, visit func(input, output string)) error {
	path := filepath.Join(directory, direction+".autobil.bin")
	text, err := exec.Command("lt-print", "--hfst", path).Output()
	if err != nil {
		return fmt.Errorf("run lt-print on %s: %w", path, err)
	}
	parseTransducer(string(text)).walkPaths(visit)
	return nil
}

func parseApertiumPair(englishText, spanishText string) (pair, bool) {
	english, isEnglishValid := parseLexicalUnit(englishText)
	spanish, isSpanishValid := parseLexicalUnit(spanishText)
	if !isEnglishValid || !isSpanishValid {
		return pair{}, false
	}
	return pair{formatEnglishTerm(english), formatSpanishTerm(spanish)}, true
}

func parseLexicalUnit(text string) (lexicalUnit, bool) {
	groups := unitPattern.FindStringSubmatch(text)
	if groups == nil || strings.Contains(groups[3], "<acr>") {
		return lexicalUnit{}, false
	}
	words := strings.Fields(strings.ReplaceAll(groups[1], "#", ""))
	return lexicalUnit{text: strings.Join(words, " "), partOfSpeech: groups[2], tags: groups[3]}, true
}

func formatEnglishTerm(unit lexicalUnit) term {
	if unit.partOfSpeech == "vblex" {
		return term{prefix: "to ", text: unit.text}
	}
	return term{text: unit.text}
}

func formatSpanishTerm(unit lexicalUnit) term {
	words := strings.Fields(unit.text)
	prefix := ""
	switch {
	case unit.partOfSpeech == "n":
		noun := inflectNoun(words[0], unit.tags)
		prefix, words[0] = chooseArticle(noun), noun.Form
	case strings.Contains(unit.tags, "<pron>") && !strings.HasSuffix(words[0], "se"):
		words[0] += "se"
	}
	return term{prefix: prefix, text: strings.Join(words, " ")}
}

// inflectNoun returns the form that tags select. Apertium writes "chica" as "chico<n><f>".
func inflectNoun(nounLemma, tags string) lemma.Analysis {
	noun := lemma.Analysis{Form: nounLemma}
	switch {
	case strings.Contains(tags, "<f>"):
		noun.Gender = lemma.Feminine
	case strings.Contains(tags, "<m>"), strings.Contains(tags, "<mf>"), strings.Contains(tags, "<GD>"):
		noun.Gender = lemma.Masculine
	}
	forms := slices.Concat(lemma.Analyze(language.Spanish, nounLemma), lemma.ListForms(language.Spanish, nounLemma))
	forms = slices.DeleteFunc(forms, func(form lemma.Analysis) bool { return form.PartOfSpeech != lemma.Noun || form.Gender == "" })
	for _, form := range forms {
		if form.Gender == noun.Gender {
			return form
		}
	}
	if len(forms) > 0 {
		return forms[0]
	}
	noun.Gender = cmp.Or(noun.Gender, guessGender(nounLemma))
	return noun
}

// guessGender returns "" unless the ending of the Spanish noun shows its gender.
func guessGender(noun string) lemma.Gender {
	switch {
	case masculineNounPattern.MatchString(noun):
		return lemma.Masculine
	case feminineNounPattern.MatchString(noun):
		return lemma.Feminine
	default:
		return ""
	}
}

// chooseArticle returns the definite article with its space, or "" when the gender is unknown.
func chooseArticle(noun lemma.Analysis) string {
	isFeminine := noun.Gender == lemma.Feminine
	switch {
	case noun.Gender == "":
		return ""
	case noun.Number == lemma.Plural && isFeminine:
		return "las "
	case noun.Number == lemma.Plural:
		return "los "
	case isFeminine && !stressedInitialAPattern.MatchString(noun.Form):
		return "la "
	default:
		return "el "
	}
}
