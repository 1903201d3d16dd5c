package tutor

import (
	"slices"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

type questionKind int

const (
	// questionInquiry asks for information, so its words fill no slot: "do you have tea".
	questionInquiry questionKind = iota
	// questionRequest asks for an action: "can I have a tea".
	questionRequest
	// questionMarkOnly has the word order of a statement: "a tea?".
	questionMarkOnly
	// questionPossible is unpunctuated and can also be a statement: "hay wifi".
	questionPossible
)

type question struct {
	pattern.Span
	kind questionKind
	// opener holds the words that make it a question. It is empty when only the final mark does.
	opener pattern.Span
	// isComplete reports that the question ends with its opener: "how are you".
	isComplete bool
}

// findQuestions returns the questions in order. One reaches from its opener to the end of the sentence,
// or to the next question or statement, because speech has no punctuation.
func (a *analyzer) findQuestions() []question {
	var questions []question
	for _, opener := range slices.DeleteFunc(a.listOpeners(), a.opensStatement) {
		if last := len(questions) - 1; last >= 0 && opener.Start < questions[last].End {
			isMoreCertain := questions[last].kind == questionPossible && opener.kind != questionPossible
			if (!a.input.Tokens[opener.Start].StartsClause && !isMoreCertain) || opener.Start < questions[last].opener.End {
				continue
			}
			questions[last].End = opener.Start
		}
		if !opener.isComplete {
			opener.End = a.findQuestionEnd(opener.End)
		}
		opener.kind = a.resolveQuestionKind(opener)
		questions = append(questions, opener)
	}
	for _, span := range a.input.ListSentences() {
		if a.getFinalToken(span).PrecedesQuestionMark && !slices.ContainsFunc(questions, func(other question) bool { return other.Overlaps(span) }) {
			questions = append(questions, question{Span: span, kind: a.classifySentence(span)})
		}
	}
	slices.SortFunc(questions, func(a, b question) int { return a.Start - b.Start })
	// "^" in an answer's pattern must also match a question that follows other words without punctuation.
	for _, q := range questions {
		if q.kind == questionInquiry && q.Start > 0 && a.hasCue(q.opener, a.cues.OpenQuestion) {
			a.input.Tokens[q.Start].StartsClause = true
		}
	}
	return questions
}

// findFrontedAnswer returns the scene's answer about an unclaimed noun phrase before q, or nil: "la fianza cuánto es".
func (a *analyzer) findFrontedAnswer(q question) *ruleMatch {
	// A longer question has a subject of its own.
	const maxQuestionLength = 3
	if q.Start == 0 || q.isComplete || q.Length() > maxQuestionLength || a.input.Tokens[q.Start-1].IsFiller {
		return nil
	}
	phrase := pattern.Span{Start: a.expandToClause(pattern.Span{Start: q.Start - 1, End: q.Start}).Start, End: q.Start}
	if !a.isEllipticalClause(phrase) || overlapsAny(phrase, slices.Concat(a.claimedSpans, a.slots.spans)) {
		return nil
	}
	namesPhrase := func(_ *dialogue.Trigger, span pattern.Span) bool { return span.Overlaps(phrase) }
	return a.findLongestRule(a.scene.Answers, pattern.Span{Start: phrase.Start, End: q.End}, namesPhrase)
}

// classifySentence returns the kind of a question without an opener.
func (a *analyzer) classifySentence(span pattern.Span) questionKind {
	isWish := a.hasCue(span, a.cues.Want) && !a.hasCue(span, a.cues.SecondPerson)
	if a.hasVerb(span) && !isWish && !a.hasCue(span, a.cues.TagQuestion) {
		return questionInquiry
	}
	return questionMarkOnly
}

func (a *analyzer) hasVerb(span pattern.Span) bool {
	return a.hasCue(span, a.cues.FullClause) || slices.ContainsFunc(a.input.Tokens[span.Start:span.End], func(token pattern.Token) bool {
		return token.IsContentWord() && token.CanBe(lemma.Verb) && !token.CanBe(lemma.Noun, lemma.Adjective) && !token.HasTense(lemma.Infinitive)
	})
}

// opensStatement reports an opener that can also start a statement, in a sentence that ends with a period: "when I was ten."
// In a task, a possible question stays one, because it is answered only when a rule of the scene matches.
func (a *analyzer) opensStatement(opener question) bool {
	isDoubtful := opener.kind == questionPossible || a.isEmbedded(opener)
	return a.getFinalToken(opener.Span).PrecedesPeriod && !a.hasCue(opener.Span, a.cues.StatedQuestion) &&
		(a.isAmbiguous(opener) || (isDoubtful && a.isSmallTalk(a.step)))
}

// isEmbedded reports an opener inside a clause that does not address the tutor: "I finish what is urgent".
func (a *analyzer) isEmbedded(q question) bool {
	sentence := a.expandToSentence(q.opener)
	return q.kind == questionInquiry && !q.isComplete && !a.input.Tokens[q.Start].StartsClause && !a.hasCue(sentence, a.cues.SecondPerson, a.cues.StatedQuestion)
}

func (a *analyzer) isAmbiguous(q question) bool {
	return q.kind == questionInquiry && slices.Contains(listSpans(a.cues.AmbiguousOpener.FindAll(a.input)), q.opener)
}

// resolveQuestionKind weighs the opener of q against the final mark of its sentence and the setting.
func (a *analyzer) resolveQuestionKind(q question) questionKind {
	last := a.getFinalToken(q.Span)
	switch {
	case last.PrecedesQuestionMark && q.kind == questionPossible,
		q.kind == questionRequest && a.hasCue(q.Span, a.cues.IndirectQuestion):
		return questionInquiry
	case last.PrecedesQuestionMark, q.isComplete, a.hasCue(q.Span, a.cues.StatedQuestion):
		return q.kind
	case a.isAmbiguous(q), last.PrecedesPeriod && a.isEmbedded(q),
		(a.mission == nil || last.PrecedesPeriod) && overlapsAny(q.opener, listSpans(a.cues.RolePlayQuestion.FindAll(a.input))):
		return questionPossible
	default:
		return q.kind
	}
}

// listOpeners orders the openers by start. Of two with the same start, the more specific kind is first.
func (a *analyzer) listOpeners() []question {
	exclusions := listSpans(a.cues.NotQuestion.FindAll(a.input))
	var openers []question
	addOpeners := func(phrases dialogue.Phrases, kind questionKind, isComplete bool) {
		matches := phrases.FindAll(a.input)
		slices.SortStableFunc(matches, func(a, b pattern.Match) int { return b.End - a.End })
		for _, match := range matches {
			isMarked := a.input.Tokens[match.Start].StartsClause && a.input.Tokens[a.expandToClause(match.Span).End-1].PrecedesQuestionMark
			if isMarked || !overlapsAny(pattern.Span{Start: match.Start, End: match.Start + 1}, exclusions) {
				openers = append(openers, question{Span: match.Span, opener: match.Span, kind: kind, isComplete: isComplete})
			}
		}
	}
	addOpeners(a.cues.CompleteQuestion, questionInquiry, true)
	addOpeners(a.cues.ReturnQuestion, questionInquiry, true)
	addOpeners(a.cues.Request, questionRequest, false)
	// These have the word order of a statement, so the exclusions would reject them.
	for _, match := range a.cues.UninvertedQuestion.FindAffirmed(a.input) {
		openers = append(openers, question{Span: match.Span, opener: match.Span, kind: questionInquiry})
	}
	addOpeners(a.cues.StatedQuestion, questionInquiry, false)
	addOpeners(a.cues.OpenQuestion, questionInquiry, false)
	addOpeners(a.cues.Question, questionInquiry, false)
	addOpeners(a.cues.WeakQuestion, questionPossible, false)
	slices.SortStableFunc(openers, func(a, b question) int { return a.Start - b.Start })
	return openers
}

func (a *analyzer) findQuestionEnd(openerEnd int) int {
	statements, subordinators := a.cues.Statement.FindAll(a.input), a.cues.Subordinator.FindAll(a.input)
	for index := openerEnd; index < len(a.input.Tokens); index++ {
		startsStatement := index > openerEnd && slices.ContainsFunc(statements, func(match pattern.Match) bool { return match.Start == index }) &&
			!slices.ContainsFunc(subordinators, func(match pattern.Match) bool { return match.End == index })
		if a.input.Tokens[index].StartsSentence || startsStatement {
			return index
		}
	}
	return len(a.input.Tokens)
}

func (a *analyzer) isInQuestion(span pattern.Span) bool {
	return slices.ContainsFunc(a.questions, func(q question) bool { return q.kind != questionPossible && q.Overlaps(span) })
}

func (a *analyzer) isInInquiry(span pattern.Span) bool {
	return slices.ContainsFunc(a.questions, func(q question) bool { return q.kind == questionInquiry && q.Overlaps(span) })
}

// isProposal reports a question that no rule answers and that offers its value: "is Friday okay".
func (a *analyzer) isProposal(span pattern.Span) bool {
	return a.step.Kind != dialogue.StepSmallTalk && slices.ContainsFunc(a.questions, func(q question) bool {
		return q.Overlaps(span) && a.hasCue(q.Span, a.cues.Proposal) && a.findSpecificAnswer(q) == nil
	})
}
