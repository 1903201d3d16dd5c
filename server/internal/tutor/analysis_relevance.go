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
	keywords := a.listKeywords(a.input, a.input.GetSpan(), nil)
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
	start := a.input.FindFirstWord()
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
	return clause.Length() <= maxEllipticalAnswerLength && !a.hasCue(clause, a.cues.FullClause)
}

// containsKeyword reports whether one of lines has the lemma of one of keywords.
func (c *conversation) containsKeyword(lines []dialogue.Line, keywords []*pattern.Token) bool {
	return len(c.listAbsentKeywords(lines, keywords)) < len(keywords)
}

// listAbsentKeywords returns the keywords whose lemma none of lines has.
func (c *conversation) listAbsentKeywords(lines []dialogue.Line, keywords []*pattern.Token) []*pattern.Token {
	absent := slices.Clone(keywords)
	for _, line := range lines {
		for _, token := range pattern.NewInput(c.Language, line.Text(c.Language), nil).Tokens {
			absent = slices.DeleteFunc(absent, token.SharesLemma)
		}
	}
	return absent
}

// listKeywords returns the content words of span that are outside ignored, without light words and question words.
func (c *conversation) listKeywords(input *pattern.Input, span pattern.Span, ignored []pattern.Span) (keywords []*pattern.Token) {
	cues := &c.script.Cues
	ignored = slices.Concat(ignored, listSpans(cues.LightWord.FindWithin(input, span)), listSpans(cues.Interrogative.FindWithin(input, span)))
	for index := span.Start; index < span.End; index++ {
		if token := &input.Tokens[index]; token.IsContentWord() && !overlapsAny(pattern.Span{Start: index, End: index + 1}, ignored) {
			keywords = append(keywords, token)
		}
	}
	return keywords
}

// listSpecificKeywords is listKeywords for the utterance, without the words that suit any subject.
func (a *analyzer) listSpecificKeywords(span pattern.Span, ignored []pattern.Span) []*pattern.Token {
	return a.listKeywords(a.input, span, slices.Concat(ignored, listSpans(a.cues.GeneralWord.FindAll(a.input))))
}

// missesSubject reports that the question at span is mostly about words that neither answer's pattern, its wording nor
// the situation explains: "how much are the crutches" for a rule that matches "how much" and gives the fee.
func (a *analyzer) missesSubject(answer *ruleMatch, span pattern.Span) bool {
	const maxUnexplainedCount = 2
	// The learner has just heard this answer, so a question with a new word is about something else.
	if hasWording(a.state.lastLines, answer.Say) && len(answer.captures) == 0 {
		return len(a.listUnexplainedKeywords(span, answer)) > 0
	}
	matchedCount := len(a.listSpecificKeywords(answer.span, nil))
	return a.countUnexplainedNouns(span, answer) > maxUnexplainedCount*matchedCount
}

func (a *analyzer) countUnexplainedNouns(span pattern.Span, matches ...*ruleMatch) int {
	return len(slices.DeleteFunc(a.listUnexplainedKeywords(span, matches...), func(keyword *pattern.Token) bool { return !isUnambiguousNoun(*keyword) }))
}

// listUnexplainedKeywords omits general words, those of the scene and the tutor's last turn, and those that matches find or say.
func (a *analyzer) listUnexplainedKeywords(span pattern.Span, matches ...*ruleMatch) []*pattern.Token {
	var explained []pattern.Span
	for _, phrases := range []dialogue.Phrases{a.cues.GeneralWord, a.scene.About, a.scene.Related} {
		explained = append(explained, listSpans(phrases.FindWithin(a.input, span))...)
	}
	if topic := a.findTopic(a.state.topic.id); topic != nil {
		explained = append(explained, listSpans(topic.Match.FindWithin(a.input, span))...)
	}
	for _, slot := range a.scene.Slots {
		explained = append(explained, listSpans(slot.FindValues(a.input, false))...)
	}
	lines := a.renderLastLines()
	for _, match := range matches {
		explained, lines = append(explained, match.span), append(lines, match.Say.ListLines(a.band)...)
	}
	return a.listAbsentKeywords(lines, a.listKeywords(a.input, span, explained))
}

func (a *analyzer) renderLastLines() (lines []dialogue.Line) {
	for _, line := range a.state.lastLines {
		lines = append(lines, a.renderLine(line))
	}
	return lines
}
