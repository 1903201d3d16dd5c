package intent

import (
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/term"
)

// minFollowingWordCount is the length of the shortest cue of a question that follows its subject: "what does".
const minFollowingWordCount = 2

// Span is a range of byte offsets.
type Span struct {
	Start, End int
}

// question is a match of a questionForm.
type question struct {
	kind        Kind
	isAmbiguous bool
	subject     Span
}

// AsksAboutWord reports whether text is certainly a question about some word.
func AsksAboutWord(text string) bool {
	return slices.ContainsFunc(findQuestions(foldText(text)), func(q question) bool { return !q.isAmbiguous })
}

// IsAskedAbout reports whether text asks about the words at occurrence, as "what does bill mean" does about "bill".
// While isComplete is false, the start of such a question counts as one.
func IsAskedAbout(lang language.Code, text string, occurrence Span, isComplete bool) bool {
	folded := foldText(text)
	containsOccurrence := func(subject Span) bool { return subject.Start <= occurrence.Start && occurrence.Start < subject.End }
	if !isComplete && slices.ContainsFunc(matchSubjects(grammar.unfinishedExpressions, folded), containsOccurrence) {
		return true
	}
	return slices.ContainsFunc(findQuestions(folded), func(q question) bool {
		// "What is the bill" and "what is the wifi password" use their words.
		form := term.SplitArticle(lang, text[q.subject.Start:q.subject.End])
		isWholeSubject := form.Article != "the" && strings.HasSuffix(text[occurrence.Start:occurrence.End], form.Text)
		return containsOccurrence(q.subject) && (isWholeSubject || !q.isAmbiguous)
	})
}

// HasQuestionCue reports whether text has a part of a question about a word.
func HasQuestionCue(text string) bool {
	return slices.Concat(grammar.QuestionOpenings, grammar.QuestionCues).occursIn(listFoldedWords(text))
}

// hasQuestionOpening reports whether text starts, after any fillers, as a question about a meaning does.
func hasQuestionOpening(text string) bool {
	words := listFoldedWords(text)
	for index := range words {
		if grammar.QuestionOpenings.measurePrefix(words[index:]) > 0 {
			return len(trimFillers(words[:index])) == 0
		}
	}
	return false
}

// trimFillers removes the fillers at the start of words.
func trimFillers(words []string) []string {
	for grammar.Fillers.measurePrefix(words) > 0 {
		words = words[grammar.Fillers.measurePrefix(words):]
	}
	return words
}

// MayAskAbout reports whether the unfinished transcript text can become a question about subject. A question can
// follow its subject, and a recognizer can drop its other words, so a subject that starts the turn is undecided until
// minFollowingWordCount words follow.
func MayAskAbout(lang language.Code, text, subject string) bool {
	joinWords := func(text string) string { return " " + strings.Join(listFoldedWords(text), " ") + " " }
	before, after, found := strings.Cut(joinWords(text), joinWords(subject))
	prefix := strings.Join(append(trimFillers(strings.Fields(before)), subject), " ")
	isFirst := term.SplitArticle(lang, prefix).Text == term.SplitArticle(lang, subject).Text
	followingWords := strings.Fields(after)
	mayPrecedeQuestion := len(followingWords) < minFollowingWordCount || grammar.TrailingQuestionCues.measurePrefix(followingWords) > 0
	mayStartQuestion := grammar.TrailingQuestionCues.measurePrefix(trimFillers(strings.Fields(before))) > 0
	return !found || HasQuestionCue(text) || mayStartQuestion || (isFirst && mayPrecedeQuestion)
}

func findQuestions(text foldedText) (questions []question) {
	for _, form := range grammar.Questions {
		for _, subject := range matchSubjects(form.expressions, text) {
			if index := slices.Index(text.spans, subject); form.IsAmbiguous && index >= 0 && grammar.Predicates.occursIn(text.words[index:index+1]) {
				continue
			}
			questions = append(questions, question{kind: form.Kind, isAmbiguous: form.IsAmbiguous, subject: subject})
		}
	}
	return questions
}

func matchSubjects(expressions []*regexp.Regexp, text foldedText) (subjects []Span) {
	for _, expression := range expressions {
		for _, offsets := range expression.FindAllStringSubmatchIndex(text.joined, -1) {
			start, end := strings.Count(text.joined[:offsets[2]], " ")-1, strings.Count(text.joined[:offsets[3]], " ")
			if subject, found := trimSubject(text, start, end); found {
				subjects = append(subjects, subject)
			}
		}
	}
	return subjects
}

// trimSubject removes "the word" and trailing fillers from the words between start and end. Speech has no
// punctuation to set them apart: "qué significa la palabra cuenta por favor".
func trimSubject(text foldedText, start, end int) (Span, bool) {
	if length := grammar.SubjectPrefixes.measurePrefix(text.words[start:end]); start+length < end {
		start += length
	}
	clauseEnd := end
	for text.words[clauseEnd] != pauseToken {
		clauseEnd++
	}
	// A filler can itself be the subject: "how do you say thank you".
	for index := start + max(1, grammar.Fillers.measurePrefix(text.words[start:end])); index < end; index++ {
		if rest := text.words[index:clauseEnd]; grammar.Fillers.countOtherWords(rest) == 0 || startsWithLanguageName(rest) {
			end = index
		}
	}
	subject := text.words[start:end]
	return Span{text.spans[start].Start, text.spans[end-1].End}, grammar.EmptySubjects.measurePrefix(subject) < len(subject)
}

func startsWithLanguageName(words []string) bool {
	return slices.Concat(grammar.LanguageNames[language.English], grammar.LanguageNames[language.Spanish]).measurePrefix(words) > 0
}
