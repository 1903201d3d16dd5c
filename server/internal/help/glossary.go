package help

import (
	"embed"
	"fmt"
	"io/fs"
	"maps"
	"regexp"
	"slices"
	"strings"
	"sync"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
	"dilo.app/server/internal/tutor/dialogue"
)

//go:embed glossary/*.yaml
var glossaryFiles embed.FS

// regularEndings undo a plural or possessive, a Spanish feminine and a form of a verb in -ar.
var regularEndings = []struct {
	pattern    *regexp.Regexp
	baseEnding string
}{
	{regexp.MustCompile(`'?s$`), ""},
	{regexp.MustCompile(`es$`), ""},
	{regexp.MustCompile(`as?$`), "o"},
	{regexp.MustCompile(`(o|as?|amos|an|ando|ado|es?|é|ó|aste|aba|aría)$`), "ar"},
}

// sense is a term in dictionary form with one translation.
type sense struct {
	term, translation string
	// tokens are the words of term without its article, and without the "se" of a Spanish infinitive.
	tokens []string
	source senseSource
}

// senseSource ranks equally plausible senses, lowest first.
type senseSource int

const (
	// sourceDialogue can be a plural or a loose translation, so it ranks well below the dictionary.
	sourceDialogue   senseSource = -3
	sourceDictionary senseSource = 0
	sourceGlossary   senseSource = 1
	sourceCard       senseSource = 2
)

// senseIndex holds senses by their first token.
type senseIndex map[string][]sense

func (i senseIndex) addSense(lang language.Code, termText, translation string, source senseSource) {
	for _, form := range term.ParseTerm(lang, termText).Alternatives {
		tokens := lemma.Tokenize(form.Text)
		if len(tokens) == 0 {
			continue
		}
		if lang == language.Spanish && isPronominal(tokens[0]) {
			tokens[0] = strings.TrimSuffix(tokens[0], "se")
		}
		i[tokens[0]] = append(i[tokens[0]], sense{term: termText, translation: translation, tokens: tokens, source: source})
	}
}

// findSenses returns the senses whose term, in any inflection, is at the start of words.
func (i senseIndex) findSenses(words []lemma.Word) (senses []sense) {
	for _, key := range ListBaseForms(words[0]) {
		for _, current := range i[key] {
			if slices.EqualFunc(current.tokens, words[:min(len(words), len(current.tokens))], isFormOf) {
				senses = append(senses, current)
			}
		}
	}
	return senses
}

// ListBaseForms returns the spellings under which a card or a dictionary can list word.
func ListBaseForms(word lemma.Word) []string {
	forms := []string{word.Form}
	for _, reading := range word.Readings {
		if !slices.Contains(forms, reading.Lemma) {
			forms = append(forms, reading.Lemma)
		}
	}
	// The form tables lack rare words and the adjectives that are participles. Most inflect regularly.
	if word.Readings == nil || word.HasTense(lemma.Participle) {
		for _, ending := range regularEndings {
			if form := ending.pattern.ReplaceAllString(word.Form, ending.baseEnding); !slices.Contains(forms, form) {
				forms = append(forms, form)
			}
		}
	}
	return forms
}

func isFormOf(token string, word lemma.Word) bool {
	return slices.Contains(ListBaseForms(word), token)
}

func isPronominal(infinitive string) bool {
	return strings.HasSuffix(infinitive, "rse")
}

// loadGlossary reads the files of the form {language: {term: "translation; translation"}}, once per process.
var loadGlossary = sync.OnceValues(func() (map[language.Code]senseIndex, error) {
	glossary := map[language.Code]senseIndex{language.English: {}, language.Spanish: {}}
	paths, err := fs.Glob(glossaryFiles, "glossary/*.yaml")
	if err != nil {
		return nil, err
	}
	for _, path := range paths {
		data, err := glossaryFiles.ReadFile(path)
		if err != nil {
			return nil, err
		}
		var entries map[language.Code]map[string]string
		if err := yaml.Unmarshal(data, &entries); err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		for lang, translations := range entries {
			if glossary[lang] == nil {
				return nil, fmt.Errorf("%s has language %q, expected en or es", path, lang)
			}
			for _, termText := range slices.Sorted(maps.Keys(translations)) {
				for translation := range strings.SplitSeq(translations[termText], "; ") {
					glossary[lang].addSense(lang, termText, translation, sourceGlossary)
				}
			}
		}
	}
	return glossary, addDialogueValues(glossary)
})

// valuePatterns split a slot value such as "with caramel" or "una magdalena" into its article and its words.
var valuePatterns = map[language.Code]*regexp.Regexp{
	language.English: regexp.MustCompile(`^(?:with )?(an? |the )?([\pL -]+)$`),
	language.Spanish: regexp.MustCompile(`^(?:con )?(un |una |el |la |los |las )?([\pL -]+)$`),
}

// cardArticles maps the article of a value to the one that a card has.
var cardArticles = map[string]string{"un ": "el ", "el ": "el ", "una ": "la ", "la ": "la ", "los ": "los ", "las ": "las "}

// addDialogueValues adds each line of the dialogue that is one word, with its other language as the translation.
func addDialogueValues(glossary map[language.Code]senseIndex) error {
	script, err := dialogue.Load()
	if err != nil {
		return err
	}
	for _, line := range script.ListLines() {
		for lang, index := range glossary {
			value := valuePatterns[lang].FindStringSubmatch(line.Text(lang))
			translation := valuePatterns[getPairedLanguage(lang)].FindStringSubmatch(line.Translation(lang))
			if value != nil && translation != nil && !strings.Contains(value[2], " ") {
				index.addSense(lang, cardArticles[value[1]]+value[2], cardArticles[translation[1]]+translation[2], sourceDialogue)
			}
		}
	}
	return nil
}
