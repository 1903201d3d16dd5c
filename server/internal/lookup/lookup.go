// Package lookup translates and defines terms from bundled data.
package lookup

import (
	"slices"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup/table"
	"dilo.app/server/internal/term"
)

const maxTranslationCount = 5

// Result holds what is known about a term. An unknown field is empty.
type Result struct {
	Translation       string
	OtherTranslations []string
	Definition        string
	Example           string
}

// RemoveSpanishArticles adapts translations into lang for a native speaker, who knows the gender of a noun.
func (result Result) RemoveSpanishArticles(lang language.Code) Result {
	if lang != language.Spanish {
		return result
	}
	result.Translation = removeDefiniteArticles(result.Translation)
	result.OtherTranslations = slices.Clone(result.OtherTranslations)
	for index, translation := range result.OtherTranslations {
		result.OtherTranslations[index] = removeDefiniteArticles(translation)
	}
	return result
}

// removeDefiniteArticles keeps an indefinite article, which is part of a phrase ("un poco"), and a capitalized one,
// which is part of a name ("El Salvador").
func removeDefiniteArticles(translation string) string {
	alternatives := strings.Split(translation, " / ")
	for index, alternative := range alternatives {
		if form := term.SplitArticle(language.Spanish, alternative); !strings.HasPrefix(form.Article, "un") && form.String() == alternative {
			alternatives[index] = form.Text
		}
	}
	return strings.Join(alternatives, " / ")
}

// Dictionary searches the built-in content, then the project's lexicon, then third-party dictionaries.
// It is safe for concurrent use.
type Dictionary struct {
	lexicon lexicon
	sources sources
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
	return &Dictionary{lexicon: index, sources: data}, nil
}

// LookUp returns the translations of text from lang into to, with a definition and an example in lang.
// It reports false when it knows neither a translation nor a definition.
func (dictionary *Dictionary) LookUp(text string, lang, to language.Code) (Result, bool) {
	for _, variant := range term.ParseTerm(lang, text).Variants {
		if result, found := dictionary.lookUpHeadword(parseHeadword(variant.String(), lang), lang, to); found {
			return result, true
		}
	}
	return Result{}, false
}

func (dictionary *Dictionary) lookUpHeadword(query headword, lang, to language.Code) (Result, bool) {
	senses := searchAllForms(query, lang, dictionary.findTranslatedSenses)
	if len(senses) == 0 {
		senses = searchAllForms(query, lang, dictionary.findDefinedSenses)
	}
	if len(senses) == 0 {
		return Result{}, false
	}

	var result Result
	result.Definition, result.Example = dictionary.describeSense(senses[0], lang)
	// A translation of a later sense alone would contradict the definition.
	if senses[0].translations[to] != "" {
		translations := listTranslations(senses, to)
		result.Translation, result.OtherTranslations = translations[0], translations[1:]
	}
	return result, result.Translation != "" || result.Definition != ""
}

// searchAllForms returns the senses of query and of the base forms that it can inflect, best first.
func searchAllForms(query headword, lang language.Code, findSenses func(headword, language.Code) []sense) []sense {
	exactSenses, respelledSenses := partitionItems(findSenses(query, lang), query.matchesText)
	var baseFormSenses []sense
	for _, baseForm := range listBaseForms(query.text, lang) {
		senses, _ := partitionItems(findSenses(baseForm, lang), baseForm.matchesText)
		baseFormSenses = append(baseFormSenses, narrowSenses(senses, baseForm.matchesPartOfSpeech)...)
	}
	// The lexicon holds the common words, so "creo" is more likely "creer" than "crear".
	baseFormSenses = slices.Concat(partitionItems(baseFormSenses, func(meaning sense) bool { return meaning.isFromLexicon }))

	senses := slices.Concat(exactSenses, baseFormSenses)
	// "medico" lacks an accent of "médico", but the accent of "trabajó" shows that it is not "trabajo".
	isUnaccented := query.text == table.FormatKey(query.text)
	if len(exactSenses) == 0 && (isUnaccented || len(baseFormSenses) == 0) {
		senses = slices.Concat(respelledSenses, baseFormSenses)
	}
	return narrowSenses(senses, query.matchesPartOfSpeech)
}

func (dictionary *Dictionary) findTranslatedSenses(word headword, lang language.Code) []sense {
	// The prefix distinguishes "season" from "to season", and "el orden" from "la orden".
	lexiconSenses := slices.Concat(partitionItems(dictionary.lexicon.findSenses(word.text, lang), word.matchesPrefix))
	return append(lexiconSenses, dictionary.sources.findSenses(word.text, lang)...)
}

func (dictionary *Dictionary) findDefinedSenses(word headword, lang language.Code) []sense {
	return dictionary.sources.findDefinitions(word.text, lang)
}

// describeSense returns the sense's own texts, or else WordNet's for the same part of speech.
func (dictionary *Dictionary) describeSense(meaning sense, lang language.Code) (definition, example string) {
	if meaning.definition == "" {
		meaning = dictionary.sources.findDefinition(meaning.headword, lang)
	}
	return meaning.definition, meaning.example
}

// listTranslations omits a translation that differs from an earlier one only by its article or "to".
func listTranslations(senses []sense, to language.Code) []string {
	var translations []string
	isListed := map[string]bool{}
	for _, meaning := range senses {
		translation := meaning.translations[to]
		if text := parseHeadword(translation, to).text; text != "" && !isListed[text] {
			isListed[text] = true
			translations = append(translations, translation)
		}
	}
	return translations[:min(len(translations), maxTranslationCount)]
}
