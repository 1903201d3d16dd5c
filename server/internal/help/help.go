// Package help explains the words of the tutor's lines, in the sense that they have there.
package help

import (
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup"
	"dilo.app/server/internal/term"
)

// Provider answers questions about words. It is safe for concurrent use.
type Provider struct {
	dictionary *lookup.Dictionary
	glossary   map[language.Code]senseIndex
	// builtinWords is indexed by the key of the term, and builtinTranslations by the key of a translation.
	builtinWords, builtinTranslations map[termKey][]*content.Word
}

type termKey struct {
	lang language.Code
	text string
}

// Learner is the person who asks.
type Learner struct {
	Lang, NativeLang language.Code
	// Cards are the learner's words that can be relevant. Their senses come before the dictionary's.
	Cards []Card
}

// Card is a word that the learner studies.
type Card struct {
	Term, Translation, Example string
}

// Line is a line of the tutor.
type Line struct {
	Text string
	// Translation selects among a word's senses when it is in the other target language. It can be empty.
	Translation string
}

// Contains reports whether the line has subject, ignoring case, accents and the subject's article.
func (l Line) Contains(lang language.Code, subject string) bool {
	return strings.Contains(" "+foldWords(l.Text)+" ", " "+newTermKey(lang, subject).text+" ")
}

// Meaning is one sense of a word or fixed phrase.
type Meaning struct {
	// Text is the word or phrase as it was used, and Term is its dictionary form.
	Text, Term string
	// Translation is in the learner's native language when it is known there. TranslationLang is its language.
	Translation     string
	TranslationLang language.Code
	// Example is a sentence with the word, or empty.
	Example string
}

// NewProvider loads the embedded glossary.
func NewProvider(catalog *content.Catalog, dictionary *lookup.Dictionary) (*Provider, error) {
	glossary, err := loadGlossary()
	if err != nil {
		return nil, err
	}
	p := &Provider{
		dictionary: dictionary, glossary: glossary,
		builtinWords: map[termKey][]*content.Word{}, builtinTranslations: map[termKey][]*content.Word{},
	}
	for _, collection := range catalog.ListCollections() {
		for index := range collection.Words {
			word := &collection.Words[index]
			key := newTermKey(word.Lang, word.Term)
			p.builtinWords[key] = append(p.builtinWords[key], word)
			for lang, translation := range word.Translations {
				key := newNativeKey(lang, translation)
				p.builtinTranslations[key] = append(p.builtinTranslations[key], word)
			}
		}
	}
	return p, nil
}

// FindMeaningAt returns the meaning of the word that contains the byte offset in line.Text.
func (p *Provider) FindMeaningAt(learner Learner, line Line, offset int) (Meaning, bool) {
	current := p.analyzeLine(learner, line)
	index := slices.IndexFunc(current.words, func(word lemma.Word) bool { return word.Start <= offset && offset < word.End })
	if index < 0 {
		return Meaning{}, false
	}
	best, found := current.selectSense(index)
	if !found {
		return Meaning{}, false
	}
	return current.buildMeaning(best), true
}

// FindMeaning answers "What does subject mean?" from the learner's cards, then from line, then from the dictionary.
func (p *Provider) FindMeaning(learner Learner, line Line, subject string) (Meaning, bool) {
	key := newTermKey(learner.Lang, subject)
	for _, card := range learner.Cards {
		if card.Translation != "" && hasVariant(card.Term, key) {
			return Meaning{Text: subject, Term: card.Term, Translation: card.Translation, TranslationLang: learner.NativeLang, Example: card.Example}, true
		}
	}
	if meaning, found := p.findMeaningInLine(learner, line, key); found {
		return meaning, true
	}
	meaning, found := p.findMeaningInLine(learner, Line{Text: subject}, key)
	meaning.Example = ""
	return meaning, found
}

// findMeaningInLine refuses the meaning of only a part of the subject.
func (p *Provider) findMeaningInLine(learner Learner, line Line, subject termKey) (Meaning, bool) {
	for _, token := range lemma.FindTokens(line.Text) {
		if strings.HasPrefix(foldWords(line.Text[token.Start:])+" ", subject.text+" ") {
			meaning, found := p.FindMeaningAt(learner, line, token.Start)
			return meaning, found && strings.Contains(foldWords(meaning.Text), subject.text)
		}
	}
	return Meaning{}, false
}

// FindTerm answers "How do you say subject?", where subject is in the native or the other target language.
func (p *Provider) FindTerm(learner Learner, subject string) (Meaning, bool) {
	pairedLang := getPairedLanguage(learner.Lang)
	key := newTermKey(learner.NativeLang, subject)
	meaning := Meaning{Text: subject, Translation: subject, TranslationLang: learner.NativeLang}
	for _, card := range learner.Cards {
		if hasVariant(card.Translation, key) {
			meaning.Term, meaning.Example = card.Term, card.Example
			return meaning, true
		}
	}
	for _, word := range p.builtinTranslations[newNativeKey(learner.NativeLang, subject)] {
		// The dictionary ranks the senses of the paired language, and lacks the other languages' headwords.
		if word.Lang == learner.Lang && learner.NativeLang != pairedLang {
			meaning.Term, meaning.Example = word.Term, word.Example
			return meaning, true
		}
	}
	reversed, found := p.FindMeaning(Learner{Lang: pairedLang, NativeLang: learner.Lang}, Line{}, subject)
	return Meaning{Text: subject, Term: reversed.Translation, Translation: reversed.Term, TranslationLang: pairedLang}, found
}

// FindExample returns a sentence with subject, other than the tutor's own where one is known, or "".
func (p *Provider) FindExample(learner Learner, line Line, subject string) string {
	meaning, _ := p.FindMeaning(learner, line, subject)
	if meaning.Example != "" && !strings.Contains(line.Text, meaning.Example) {
		return meaning.Example
	}
	// The dictionary's example belongs to its first sense.
	entry, _ := p.dictionary.LookUp(meaning.Term, learner.Lang, meaning.TranslationLang)
	isSameSense := entry.Translation == "" || hasVariant(meaning.Translation, newTermKey(meaning.TranslationLang, entry.Translation))
	if entry.Example != "" && (isSameSense || meaning.Example == "" && len(entry.OtherSenses) == 0) {
		return entry.Example
	}
	return meaning.Example
}

// FindDefinition returns the dictionary's definition in lang for the sense of meaning, or "".
func (p *Provider) FindDefinition(lang language.Code, meaning Meaning) string {
	entry, _ := p.dictionary.LookUp(meaning.Term, lang, meaning.TranslationLang)
	for _, current := range slices.Concat([]lookup.Sense{entry.Sense}, entry.OtherSenses) {
		if len(entry.OtherSenses) == 0 || hasVariant(meaning.Translation, newTermKey(meaning.TranslationLang, current.Translation)) {
			return current.Definition
		}
	}
	return ""
}

// newTermKey is equal for terms that differ only in case, accents, punctuation, notes or a leading article.
func newTermKey(lang language.Code, text string) termKey {
	text, _, _ = strings.Cut(text, " (")
	text, _, _ = strings.Cut(text, " / ")
	return termKey{lang: lang, text: foldWords(term.SplitArticle(lang, text).Text)}
}

// nativeArticlePattern matches by length, because package term knows only the target languages' articles.
var nativeArticlePattern = regexp.MustCompile(`^(\pL{1,3} |l['’])`)

func newNativeKey(lang language.Code, text string) termKey {
	return newTermKey(lang, nativeArticlePattern.ReplaceAllString(text, ""))
}

func hasVariant(text string, key termKey) bool {
	return slices.ContainsFunc(term.ParseTerm(key.lang, text).Variants, func(form term.Form) bool { return foldWords(form.Text) == key.text })
}

func foldWords(text string) string {
	return strings.ReplaceAll(lemma.FoldAccents(strings.Join(lemma.Tokenize(text), " ")), "'", "")
}

func getPairedLanguage(lang language.Code) language.Code {
	if lang == language.English {
		return language.Spanish
	}
	return language.English
}
