package turn

import (
	"slices"
	"strings"
	"unicode/utf8"

	"dilo.app/server/internal/detection"
)

// minKeywordLength is in letters. A restricted vocabulary finds shorter words in unrelated speech.
const minKeywordLength = 5

func isShortKeyword(text string) bool {
	return utf8.RuneCountInString(text) < minKeywordLength
}

func listKeywords(matcher *detection.Matcher) []string {
	return slices.DeleteFunc(matcher.ListPhrases(), isShortKeyword)
}

// confirmKeywordMatches runs at the end of a turn, because only the whole transcript shows that the turn asks what a
// word means.
func (u *utterance) confirmKeywordMatches() {
	if _, asksMeaning := detection.FindMeaningQuestion(u.config.Language, u.transcript.joinText(0)); asksMeaning {
		return
	}
	for _, match := range u.config.Matcher.FindMatches(strings.Join(u.keywordSegments, " ")) {
		if !isShortKeyword(match.Text) {
			u.usage.confirmMatches(match)
		}
	}
}
