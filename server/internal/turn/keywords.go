package turn

import (
	"slices"
	"strings"
	"unicode/utf8"

	"dilo.app/server/internal/help/intent"
	"dilo.app/server/internal/lemma"
)

const (
	// minKeywordLength is in letters. A restricted vocabulary finds shorter words in unrelated speech.
	minKeywordLength = 5
	// minPhraseWordCount keeps a one-word answer from replacing a similar word that the learner said.
	minPhraseWordCount = 2
)

func isShortKeyword(text string) bool {
	return utf8.RuneCountInString(text) < minKeywordLength
}

func listKeywords(config Config) []string {
	var keywords []string
	for _, phrase := range config.ExpectedPhrases {
		keywords = append(keywords, normalizePhrase(phrase))
	}
	return append(keywords, slices.DeleteFunc(config.Matcher.ListPhrases(), isShortKeyword)...)
}

func normalizePhrase(phrase string) string {
	return strings.Join(lemma.Tokenize(phrase), " ")
}

// confirmTurnMatches runs at the end of a turn, because only the whole transcript shows that the turn asks what a
// word means.
func (u *utterance) confirmTurnMatches() {
	u.confirmFinalMatches(true)
	keywordText, openText := strings.Join(u.keywordWords, " "), u.transcript.joinText(0)
	isExpected := u.findExpectedPhrase() != ""
	if !isExpected && intent.AsksAboutWord(openText) {
		return
	}
	for _, match := range u.config.Matcher.FindMatches(keywordText) {
		if isExpected || (u.hasSpeech() && !isShortKeyword(match.Text) && !isSubstituted(match.Text, keywordText, openText)) {
			u.usage.confirmMatches(match)
		}
	}
}

// findExpectedPhrase returns the second recognizer's transcript if it is exactly an expected phrase and improves on
// the first's. A transcript that is merely close to a phrase has lost whatever else the learner said.
func (u *utterance) findExpectedPhrase() string {
	text := strings.Join(u.keywordWords, " ")
	if !slices.ContainsFunc(u.config.ExpectedPhrases, func(phrase string) bool { return normalizePhrase(phrase) == text }) {
		return ""
	}
	// "What does receipt me" is a question whose last word was misrecognized.
	openText := u.transcript.joinText(0)
	if intent.AsksAboutWord(text) && intent.HasQuestionCue(openText) && !intent.AsksAboutWord(openText) {
		return text
	}
	if u.hasSpeech() && (len(u.keywordWords) < minPhraseWordCount || !u.isImprovement(text)) {
		return ""
	}
	return text
}

// isImprovement requires phrase to have a content word that the open transcript lacks, because a difference in endings
// or function words can be the learner's mistake. If the open transcript has most of phrase, the speaker is well
// understood and may have said another word, so one of its alternatives must have the missing word too.
func (u *utterance) isImprovement(phrase string) bool {
	words, openWords := lemma.AnalyzeText(u.config.Language, phrase), lemma.AnalyzeText(u.config.Language, u.transcript.joinText(0))
	missingWords := slices.DeleteFunc(slices.Clone(words), func(word lemma.Word) bool {
		return slices.ContainsFunc(openWords, func(other lemma.Word) bool {
			return other.Folded == word.Folded || word.HasReading(func(r lemma.Analysis) bool { return other.HasLemma(r.Lemma) })
		})
	})
	isWellUnderstood := len(missingWords) <= max(1, len(words)/4)
	alternativeWords := strings.Fields(strings.Join(slices.Concat(u.transcript.segments...), " "))
	return slices.ContainsFunc(missingWords, func(word lemma.Word) bool {
		isContentWord := !word.CanBe(lemma.Article, lemma.Determiner, lemma.Pronoun, lemma.Preposition)
		return isContentWord && (!isWellUnderstood || slices.Contains(alternativeWords, word.Text))
	})
}
