package help

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/term"
)

func (l analyzedLine) buildMeaning(c candidate) Meaning {
	meaning := Meaning{
		Text:    l.Text[l.words[c.start].Start:l.words[c.end-1].End],
		Term:    l.respellTerm(c.sense),
		Example: l.findSentence(c.start),
	}
	meaning.Translation, meaning.TranslationLang = l.translateSense(c.sense)
	return meaning
}

// respellTerm prefers the dictionary's own spelling, which has the right article and capitals: "el agua", "Monday".
func (l analyzedLine) respellTerm(s sense) string {
	if s.source != sourceDictionary {
		return s.term
	}
	form := term.SplitArticle(l.Lang, s.term)
	spellings := slices.DeleteFunc(l.listTranslations(s.translation, l.pairedLang, l.Lang), func(text string) bool {
		spelling := term.SplitArticle(l.Lang, text)
		tokens := lemma.Tokenize(spelling.Text)
		// A word is in its dictionary form already, and a phrase is not: "zumos de naranja".
		isSameTerm := slices.Equal(tokens, lemma.Tokenize(form.Text)) ||
			(len(tokens) > 1 && slices.EqualFunc(tokens, lemma.AnalyzeText(l.Lang, form.Text), isFormOf))
		return !isSameTerm || (form.Article != "" && spelling.Article == "")
	})
	if len(spellings) == 0 || slices.Contains(spellings, s.term) {
		return s.term
	}
	return spellings[0]
}

// translateSense prefers a native translation that both languages of the sense share, since that keeps the sense.
// Without one it falls back to the definition, and then to the other target language.
func (l analyzedLine) translateSense(s sense) (string, language.Code) {
	if s.source == sourceCard || l.NativeLang == l.pairedLang {
		return s.translation, l.NativeLang
	}
	direct, indirect := l.listTranslations(s.term, l.Lang, l.NativeLang), l.listTranslations(s.translation, l.pairedLang, l.NativeLang)
	shared := slices.DeleteFunc(slices.Clone(indirect), func(text string) bool { return !slices.Contains(direct, text) })
	if translations := slices.Concat(shared, indirect, direct); len(translations) > 0 && l.NativeLang != l.Lang {
		return translations[0], l.NativeLang
	}
	if entry, _ := l.dictionary.LookUp(s.term, l.Lang, l.pairedLang); entry.Definition != "" && entry.Translation == s.translation {
		return entry.Definition, l.Lang
	}
	return s.translation, l.pairedLang
}

// findSentence returns the sentence with the word at index. A quotation belongs to one sentence.
func (l analyzedLine) findSentence(index int) string {
	wordCount, text := 0, ""
	for _, part := range sentence.SplitText(l.Text) {
		wordCount, text = wordCount+len(lemma.FindTokens(part)), strings.TrimSpace(text+" "+part)
		if strings.Count(text, `"`)%2 == 1 {
			continue
		}
		if index < wordCount {
			return text
		}
		text = ""
	}
	return l.Text
}
