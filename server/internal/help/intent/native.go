package intent

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// nativePrefixWordCount is the start of a native request that identifies it when its end is misrecognized.
const nativePrefixWordCount = 3

// ListNativePhrases returns the requests, and their parts, that a recognizer of the learner's own language expects.
func ListNativePhrases(lang language.Code) []string {
	return slices.Concat(grammar.SpokenRequests[lang], grammar.NativePhrases[lang])
}

// TranscribeNativeRequest returns the text of a request that was spoken in the learner's own language. nativeText is
// the turn's transcript in that language, which garbles a subject. targetText is its transcript in the target language,
// and matchedTerms are the suggested words that any recognizer found.
func (c Context) TranscribeNativeRequest(nativeText, targetText string, matchedTerms ...string) (string, bool) {
	nativeWords, subjects := listFoldedWords(nativeText), matchedTerms
	if len(subjects) == 0 {
		subjects = slices.DeleteFunc(lemma.Tokenize(targetText), func(word string) bool { return !c.isIntroduced(word) })
	}
	request, _ := c.detectQuestion(nativeText)
	isQuestion := request.Kind == KindMeaning || grammar.NativeQuestionCues.occursIn(nativeWords)
	hasOpening := hasQuestionOpening(nativeText) && !grammar.AmbiguousNativeOpenings.occursIn(nativeWords)
	if len(subjects) > 0 && (isQuestion || hasOpening) {
		subject := slices.MaxFunc(subjects, func(a, b string) int { return len(a) - len(b) })
		return strings.Replace(grammar.SpokenQuestion[c.Lang.OtherTarget()], "SUBJECT", subject, 1), true
	}
	// Speech in the target language yields arbitrary native words, so the request must be the whole turn.
	for _, form := range grammar.Requests {
		if consistsOf(nativeWords, slices.Concat(form.Anywhere, form.Phrases), 0) {
			return nativeText, true
		}
	}
	if isQuestion {
		return grammar.SpokenLineQuestion[c.Lang.OtherTarget()], true
	}
	return c.completeNativeRequest(nativeWords)
}

func (c Context) completeNativeRequest(words []string) (string, bool) {
	if len(words) < nativePrefixWordCount {
		return "", false
	}
	for _, phrase := range ListNativePhrases(c.Lang.OtherTarget()) {
		phraseWords := listFoldedWords(phrase)
		if len(phraseWords) >= nativePrefixWordCount && slices.Equal(phraseWords[:nativePrefixWordCount], words[:nativePrefixWordCount]) {
			_, isRequest := c.detectLineRequest(phrase)
			return phrase, isRequest
		}
	}
	return "", false
}
