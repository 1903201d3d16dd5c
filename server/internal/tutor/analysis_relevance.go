package tutor

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// maxEllipticalAnswerLength is the token count up to which a clause without a verb can answer any open question.
const maxEllipticalAnswerLength = 5

// detectOffTopic reports that the pending step belongs to a topic, and that nothing relates the turn to either.
func (a *analyzer) detectOffTopic() bool {
	topic := a.findTopic(a.state.topic.id)
	if topic == nil || (topic.Opener != a.step && !slices.Contains(topic.Steps, a.step)) {
		return false
	}
	mentions := a.listStatedMentions()
	if slices.ContainsFunc(mentions, func(mention topicMention) bool { return mention.topic == topic }) {
		return false
	}
	keywords := a.summarizeQuestion(a.input, a.input.GetSpan()).keywords
	isAnswer := a.startsWithEllipticalAnswer() && !a.mismatchesAnswerType(keywords, mentions)
	return !isAnswer && !a.containsKeyword(a.step.Ask.ListLines(a.band), keywords)
}

// mismatchesAnswerType reports a fragment of another type than the step asks for. "How often...?" needs a quantity or time.
// "Which team...?" rejects keywords that all belong to otherTopics or the cue nonMember, and a yes-or-no question the former.
func (a *analyzer) mismatchesAnswerType(keywords []*pattern.Token, otherTopics []topicMention) bool {
	ask := pattern.NewInput(language.English, a.step.Ask.SelectLine(language.BandA, 0).English, nil)
	var spans []pattern.Span
	switch {
	case a.cues.QuantityQuestion.Matches(ask):
		return len(keywords) > 0 && len(a.cues.QuantityAnswer.FindAll(a.input)) == 0
	case a.cues.MemberQuestion.Matches(ask):
		spans = listSpans(a.cues.NonMember.FindAll(a.input))
	case a.polarity != "" || len(a.cues.PolarQuestion.FindWithin(ask, ask.GetLastSentence())) == 0:
		return false
	}
	for _, mention := range otherTopics {
		spans = append(spans, mention.Span)
	}
	isKeyword := func(token *pattern.Token) bool { return slices.Contains(keywords, token) }
	return len(spans) > 0 && !slices.ContainsFunc(a.listTokensOutside(spans), isKeyword)
}

// startsWithEllipticalAnswer reports a first clause that depends on the question: "I like ramen", "because it is quiet",
// or one that starts with a name.
func (a *analyzer) startsWithEllipticalAnswer() bool {
	start := slices.IndexFunc(a.input.Tokens, func(token pattern.Token) bool { return !token.IsFiller })
	if start < 0 {
		return false
	}
	if a.input.Tokens[start].IsUnknown() || slices.ContainsFunc(a.cues.Reason.FindAll(a.input), func(match pattern.Match) bool { return match.Start <= start }) {
		return true
	}
	clause := a.expandToClause(pattern.Span{Start: start, End: start + 1})
	for _, prefix := range a.cues.AnswerPrefix.FindWithin(a.input, clause) {
		if prefix.Start <= max(start, clause.Start) {
			clause.Start = max(clause.Start, prefix.End)
		}
	}
	return a.isEllipticalClause(clause)
}

func (a *analyzer) isEllipticalClause(clause pattern.Span) bool {
	return clause.Length() <= maxEllipticalAnswerLength && len(a.cues.FullClause.FindWithin(a.input, clause)) == 0
}

// containsKeyword reports whether one of lines has the lemma of one of keywords.
func (a *analyzer) containsKeyword(lines []dialogue.Line, keywords []*pattern.Token) bool {
	for _, line := range lines {
		for _, token := range pattern.NewInput(a.Language, line.Text(a.Language), nil).Tokens {
			if slices.ContainsFunc(keywords, token.SharesLemma) {
				return true
			}
		}
	}
	return false
}
