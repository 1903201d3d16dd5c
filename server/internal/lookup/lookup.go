// Package lookup translates and defines terms from bundled data.
package lookup

import (
	"regexp"
	"slices"
	"strings"

	"github.com/maypok86/otter/v2"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
	"dilo.app/server/internal/term"
)

const (
	maxTranslationCount  = 5
	maxCachedResultCount = 5000
)

// leadingArticlePattern matches "to" and the definite articles of the languages in which the themes translate words.
var leadingArticlePattern = regexp.MustCompile(`^(?:(?:to|el|l[aeo]s?|der|die|das|il?|gli|[ao]s?) |l')`)

// Sense is one translation of a term, with the definition and the example that fit it. An unknown field is empty.
type Sense struct {
	Translation string
	Definition  string
	Example     string
	// isPhrase marks a translation whose article is part of it, as in "la semana pasada".
	isPhrase bool
}

// Result holds the likeliest sense of a term, and the senses of its other translations.
type Result struct {
	Sense
	OtherSenses []Sense
}

// ListTranslations returns the translations, best first.
func (r Result) ListTranslations() []string {
	if r.Translation == "" {
		return nil
	}
	translations := []string{r.Translation}
	for _, other := range r.OtherSenses {
		translations = append(translations, other.Translation)
	}
	return translations
}

// FormatTranslation returns the translation into lang for a native speaker, who needs no article to know a Spanish noun's gender.
func (s Sense) FormatTranslation(lang language.Code) string {
	if lang != language.Spanish || s.isPhrase {
		return s.Translation
	}
	return removeDefiniteArticle(s.Translation)
}

// removeDefiniteArticle keeps an indefinite article, which is part of a phrase ("un poco"), and a capitalized one,
// which is part of a name ("El Salvador").
func removeDefiniteArticle(translation string) string {
	if form := term.SplitArticle(language.Spanish, translation); !strings.HasPrefix(form.Article, "un") && form.String() == translation {
		return form.Text
	}
	return translation
}

// Dictionary searches the built-in content, the project's lexicon and third-party dictionaries.
// It is safe for concurrent use.
type Dictionary struct {
	lexicon lexicon
	sources sources
	// cache holds the most used results, because every call turn looks up the words of the tutor's line.
	cache *otter.Cache[cacheKey, cacheEntry]
}

type cacheKey struct {
	text     string
	lang, to language.Code
}

type cacheEntry struct {
	result Result
	found  bool
}

// Load indexes catalog and the embedded dictionary files.
func Load(catalog *content.Catalog) (*Dictionary, error) {
	index, err := loadLexicon(catalog)
	if err != nil {
		return nil, err
	}
	data, err := loadSources()
	if err != nil {
		return nil, err
	}
	cache := otter.Must(&otter.Options[cacheKey, cacheEntry]{MaximumSize: maxCachedResultCount})
	return &Dictionary{lexicon: index, sources: data, cache: cache}, nil
}

// LookUp returns the translations of text from lang into to, with a definition and an example in lang.
// It reports false when no source has the term. The caller must not modify the result's OtherSenses.
func (d *Dictionary) LookUp(text string, lang, to language.Code) (Result, bool) {
	// Without the copy, a key could retain the whole request of which text is a substring.
	key := cacheKey{text: strings.Clone(text), lang: lang, to: to}
	entry, isCached := d.cache.GetIfPresent(key)
	if !isCached {
		entry.result, entry.found = d.lookUpVariants(text, lang, to)
		d.cache.Set(key, entry)
	}
	return entry.result, entry.found
}

func (d *Dictionary) lookUpVariants(text string, lang, to language.Code) (Result, bool) {
	for _, variant := range term.ParseTerm(lang, text).Variants {
		if result, found := d.lookUpHeadword(parseHeadword(variant.String(), lang), lang, to); found {
			return result, true
		}
	}
	return Result{}, false
}

func (d *Dictionary) lookUpHeadword(query headword, lang, to language.Code) (Result, bool) {
	senses := searchAllForms(query, lang, d.findTranslatedSenses)
	if len(senses) == 0 {
		senses = searchAllForms(query, lang, d.findDefinedSenses)
	}
	if len(senses) == 0 {
		return newResult(d.sources.translateSenses(listUnpairedSenses(query), lang, to))
	}

	senses = removeDuplicates(senses, func(meaning sense) string { return meaning.text + "\t" + meaning.pairedText })
	senses = senses[:min(len(senses), maxTranslationCount)]
	d.sources.addDefinitions(senses, lang)
	if result, found := newResult(d.sources.translateSenses(senses, lang, to)); found {
		return result, true
	}
	// Without a translation to contradict, the likeliest definition is better than none.
	meaning := senses[0]
	if meaning.definition == "" && !isFunctionWord(meaning.text) {
		meaning = d.sources.findWordNetSenses(meaning.text, lang).findMainSense(meaning.partOfSpeech)
	}
	return Result{Sense: Sense{Definition: meaning.definition, Example: meaning.example}}, true
}

// searchAllForms returns the senses of query and of the base forms that it can inflect, best first.
func searchAllForms(query headword, lang language.Code, findSenses func(headword, language.Code) []sense) []sense {
	exactSenses, respelledSenses := partitionItems(findSenses(query, lang), query.matchesText)
	var baseFormSenses []sense
	for _, baseForm := range listBaseForms(query.text, lang) {
		senses, _ := partitionItems(findSenses(baseForm, lang), baseForm.matchesText)
		baseFormSenses = append(baseFormSenses, narrowSenses(senses, baseForm.matchesPartOfSpeech)...)
	}
	if lang == language.English {
		// Only English weights include the frequency of a part of speech.
		baseFormSenses = sortByWeight(baseFormSenses)
	}
	// The lexicon holds the common words, so "creo" is more likely "creer" than "crear".
	baseFormSenses = slices.Concat(partitionItems(baseFormSenses, func(meaning sense) bool { return meaning.isFromLexicon }))

	// "medico" lacks an accent of "médico", but the accent of "trabajó" shows that it is not "trabajo".
	isUnaccented := query.text == table.FormatKey(query.text)
	var senses []sense
	switch {
	case len(exactSenses)+len(baseFormSenses) == 0, isUnaccented && areMuchRarer(exactSenses, respelledSenses):
		senses = slices.Concat(respelledSenses, exactSenses, baseFormSenses)
	// "felt" is a form of "to feel" before it is a cloth.
	case lang == language.English && areMuchRarer(exactSenses, baseFormSenses):
		senses = slices.Concat(baseFormSenses, exactSenses)
	default:
		senses = slices.Concat(exactSenses, baseFormSenses)
	}
	if query.partOfSpeech == lemma.Verb {
		verbs, _ := partitionItems(senses, query.matchesPartOfSpeech)
		return verbs
	}
	return narrowSenses(senses, query.matchesPartOfSpeech)
}

func (d *Dictionary) findDefinedSenses(word headword, lang language.Code) []sense {
	return d.sources.findWordNetSenses(word.text, lang).listMainSenses()
}

// newResult omits a translation that differs from an earlier one only by its article or "to".
func newResult(translated []Sense) (Result, bool) {
	if len(translated) == 0 {
		return Result{}, false
	}
	translated = removeDuplicates(translated, func(s Sense) string {
		return normalizeText(leadingArticlePattern.ReplaceAllString(s.Translation, ""))
	})
	return Result{Sense: translated[0], OtherSenses: translated[1:min(len(translated), maxTranslationCount)]}, true
}

// removeDuplicates keeps the first item of each key.
func removeDuplicates[T any](items []T, getKey func(T) string) []T {
	isListed := map[string]bool{}
	distinctItems, _ := partitionItems(items, func(item T) bool {
		key := getKey(item)
		isFirst := !isListed[key]
		isListed[key] = true
		return isFirst
	})
	return distinctItems
}
