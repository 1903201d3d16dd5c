package speaking

import (
	"slices"
	"unicode/utf8"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/speech"
)

const (
	// minCoverage is the fraction of a sentence's words that must be recognized, in order.
	minCoverage = 2.0 / 3
	// sentenceWeight is the count of a sentence in the phrase list. A term or a common word is listed once.
	sentenceWeight = 5
	// minCompetingWordLength is in letters. Shorter words replace parts of a sentence that is said with an accent.
	minCompetingWordLength = 5
)

// expectation decides whether a transcript is what the learner had to say.
type expectation struct {
	lang language.Code
	// sentence is nil when only a term is expected.
	sentence *detection.Sentence
	// incorrectSentence is nil unless it sounds different from sentence.
	incorrectSentence *detection.Sentence
	matcher           *detection.Matcher
	isTermRequired    bool
}

type assessment struct {
	wordIndexes []int
	isAccepted  bool
	// isComplete reports that the last expected word was recognized.
	isComplete bool
}

func parseExpectation(source api.Expectation) (expectation, error) {
	if err := validateExpectation(source); err != nil {
		return expectation{}, err
	}
	lang := language.Code(source.Lang)
	e := expectation{lang: lang, matcher: detection.NewMatcher(lang, []detection.Term{{Text: source.Term}}), isTermRequired: true}
	if source.Sentence == "" {
		return e, nil
	}
	e.sentence = new(detection.NewSentence(lang, source.Sentence))
	// A transcript has no punctuation, without which the sentence itself can fail to count as a use of the term.
	e.isTermRequired = e.containsTerm(e.sentence.ListPhrases()[0])
	if source.IncorrectSentence != "" && e.sentence.AlignTranscript(source.IncorrectSentence).Distance > 0 {
		e.incorrectSentence = new(detection.NewSentence(lang, source.IncorrectSentence))
	}
	return e, nil
}

func validateExpectation(source api.Expectation) error {
	if !source.Lang.Valid() {
		return apierror.New(api.ErrorCodeInvalidRequest, "lang is not a target language")
	}
	if length := max(utf8.RuneCountInString(source.Sentence), utf8.RuneCountInString(source.IncorrectSentence)); length > api.MaxSentenceLength {
		return apierror.New(api.ErrorCodeInvalidRequest, "sentence has %d characters, maximum is %d", length, api.MaxSentenceLength)
	}
	if length := utf8.RuneCountInString(source.Term); length > api.MaxTermLength {
		return apierror.New(api.ErrorCodeInvalidRequest, "term has %d characters, maximum is %d", length, api.MaxTermLength)
	}
	if len(lemma.Tokenize(source.Sentence+source.Term)) == 0 {
		return apierror.New(api.ErrorCodeInvalidRequest, "neither sentence nor term has a word")
	}
	return nil
}

// listPhrases returns the ways to say what is expected.
func (e expectation) listPhrases() []string {
	if e.sentence == nil {
		return e.matcher.ListPhrases()
	}
	return e.sentence.ListPhrases()
}

// buildPhraseList gives the incorrect sentence the same weight, so that the recognizer does not correct the learner.
func (e expectation) buildPhraseList() []string {
	phrases := e.listPhrases()
	if e.sentence == nil {
		return speech.AddCompetingWords(e.lang, phrases)
	}
	if e.incorrectSentence != nil {
		phrases = append(phrases, e.incorrectSentence.ListPhrases()...)
	}
	competingWords := slices.DeleteFunc(speech.AddCompetingWords(e.lang, nil), func(word string) bool {
		return utf8.RuneCountInString(word) < minCompetingWordLength
	})
	return append(slices.Repeat(phrases, sentenceWeight), competingWords...)
}

func (e expectation) assessTranscript(transcript string) assessment {
	isTermSatisfied := !e.isTermRequired || e.containsTerm(transcript)
	if e.sentence == nil {
		return assessment{wordIndexes: []int{}, isAccepted: isTermSatisfied, isComplete: isTermSatisfied}
	}
	alignment := e.sentence.AlignTranscript(transcript)
	avoidsMistake := e.incorrectSentence == nil || alignment.Distance < e.incorrectSentence.AlignTranscript(transcript).Distance
	return assessment{
		wordIndexes: alignment.WordIndexes,
		isAccepted:  alignment.Coverage >= minCoverage && isTermSatisfied && avoidsMistake,
		isComplete:  alignment.HasLastWord,
	}
}

func (e expectation) containsTerm(transcript string) bool {
	return len(e.matcher.FindMatchesInAlternatives([]string{transcript}, true)) > 0
}
