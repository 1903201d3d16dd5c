package tutor

import (
	"cmp"
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

const (
	// maxAnswerCount keeps a reply short enough to listen to.
	maxAnswerCount = 2
	// maxPossibleQuestionLength separates "hay wifi" from an open answer such as "hay mucha gente en mi equipo".
	maxPossibleQuestionLength = 3
)

// matchAnswers gives each question that has no reaction yet an answer or an honest deferral.
func (a *analyzer) matchAnswers() {
	var unanswered []question
	for _, q := range a.questions {
		isStatement := (a.expectsStatement() && len(a.goals) == 0 && q.Length() > maxPossibleQuestionLength) || (q.opener.Length() == 0 && overlapsAny(q.Span, a.slots.spans))
		if overlapsAny(q.Span, a.claimedSpans) || (q.kind == questionPossible && isStatement) {
			continue
		}
		if answer := cmp.Or(a.findFrontedAnswer(q), a.findSpecificAnswer(q)); answer != nil {
			a.addAnswer(a.keepRole(answer, q), q.Span)
			a.matchConjunctAnswer(q, answer)
		} else if q.kind != questionPossible && !overlapsAny(q.Span, a.slots.spans) && !a.isRhetorical(q) {
			unanswered = append(unanswered, q)
		}
	}
	for _, q := range slices.Backward(unanswered) {
		if !a.isRestatement(q) {
			a.addAnswer(a.findFallbackAnswer(q), q.Span)
			return
		}
	}
}

func overlapsGoal(span pattern.Span, goals []goalMatch) bool {
	return slices.ContainsFunc(goals, func(match goalMatch) bool { return match.span.Overlaps(span) })
}

// isRestatement reports a question that adds no keyword to what the turn already got: "I need a pillow, could you send one".
func (a *analyzer) isRestatement(q question) bool {
	matches := slices.Clone(a.answers)
	if q.kind == questionRequest || overlapsGoal(q.Span, a.goals) {
		matches = append(matches, a.reactions...)
	}
	isHesitantValue := q.kind == questionMarkOnly && (a.requests.saysGoodbye || len(a.reactions) > 0)
	return isHesitantValue || (len(matches) > 0 && len(a.listUnexplainedKeywords(q.Span, append(matches, a.listGoalMatches()...)...)) == 0)
}

func (a analysis) listGoalMatches() (matches []*ruleMatch) {
	for _, goal := range a.goals {
		matches = append(matches, goal.ruleMatch)
	}
	return matches
}

// keepRole replaces an answer that describes the tutor as an AI during a mission, unless q asks whether she is one.
func (a *analyzer) keepRole(answer *ruleMatch, q question) *ruleMatch {
	if a.mission == nil || len(a.cues.IdentityQuestion.FindWithin(a.input, q.Span)) > 0 || a.isSceneAnswer(answer) {
		return answer
	}
	if a.saysAny(answer.Say, a.cues.OutOfRole) {
		return newSayMatch(a.script.Responses.InRoleAnswer)
	}
	return answer
}

func (c *conversation) isSceneAnswer(answer *ruleMatch) bool {
	return slices.ContainsFunc(slices.Concat(c.scene.Answers, c.scene.FallbackAnswers), func(rule *dialogue.Rule) bool { return &rule.Trigger == answer.trigger })
}

// expectsStatement reports an open question, whose answer can contain any keyword.
func (a *analyzer) expectsStatement() bool {
	return a.step.Otherwise != nil && a.step.Slot == "" && !a.step.Otherwise.OmitsPrompt || a.state.pending.term != ""
}

func (a *analyzer) addAnswer(answer *ruleMatch, span pattern.Span) {
	a.claimedSpans = append(a.claimedSpans, span)
	isRepeated := slices.ContainsFunc(a.answers, func(other *ruleMatch) bool { return other.Say.GetID() == answer.Say.GetID() })
	if len(a.answers) < maxAnswerCount && !isRepeated {
		a.answers = append(a.answers, answer)
	}
}

// isRhetorical reports a tag after a statement ("..., is that okay?") or a hesitant answer ("yes?").
func (a *analyzer) isRhetorical(q question) bool {
	for _, tag := range a.cues.TagQuestion.FindWithin(a.input, q.Span) {
		if tag.Start > 0 && (tag.Start == q.Start || q.kind == questionMarkOnly) && len(a.listTokensOutside([]pattern.Span{tag.Span})) > 0 {
			return true
		}
	}
	return q.kind == questionMarkOnly && a.polarity != "" && q.Start == 0 && q.Length() <= 2
}

func (a *analyzer) findSpecificAnswer(q question) *ruleMatch {
	if len(a.cues.ReturnQuestion.FindWithin(a.input, q.Span)) > 0 {
		if wording := a.selectOwnStatement(); !wording.IsEmpty() {
			return newSayMatch(wording)
		}
	}
	isOutsideSlots := func(_ *dialogue.Trigger, span pattern.Span) bool { return !overlapsAny(span, a.slots.spans) }
	for _, rules := range [][]*dialogue.Rule{a.scene.Answers, a.script.Answers} {
		if answer := a.findLongestRule(rules, q.Span, isOutsideSlots); answer != nil && (overlapsGoal(q.Span, a.goals) || !a.missesSubject(answer, q.Span)) {
			head := a.findHeadBefore(q.Span, answer.span)
			if headAnswer := a.findLongestRule(rules, head, isOutsideSlots); headAnswer != nil || a.hasOwnSubject(head) {
				return headAnswer
			}
			return answer
		}
	}
	// In small talk, "le gusta cocinar" tells more often than it asks.
	if q.kind == questionPossible && a.mission == nil {
		return nil
	}
	if answer := a.findOwnAnswer(q); answer != nil {
		return answer
	}
	return a.findTopicAnswer(q)
}

// selectOwnStatement answers "and you?", which refers to the learner's new topic if the turn does not answer the step.
func (a *analyzer) selectOwnStatement() dialogue.Wording {
	frame := a.findFrame()
	if frame == nil || frame.topic.Opinion.IsEmpty() {
		return a.step.Self
	}
	answersStep := a.stepReply != nil || a.polarity != "" || a.step.Kind != dialogue.StepSmallTalk || frame.topic.ID == a.state.topic.id
	if answersStep && !a.step.Self.IsEmpty() {
		return a.step.Self
	}
	a.hasTopicOpinion = true
	return frame.topic.Opinion
}

func (a *analyzer) findTopicAnswer(q question) *ruleMatch {
	favoriteCues := a.cues.FavoriteQuestion.FindWithin(a.input, q.Span)
	asksFavorite := len(favoriteCues) > 0
	if !asksFavorite && len(a.cues.OpinionQuestion.FindWithin(a.input, q.Span)) == 0 {
		return nil
	}
	topic := a.findTopicWithin(q.Span)
	namesSubject := slices.ContainsFunc(a.input.Tokens[q.Start:q.End], isUnambiguousNoun) && !slices.Contains(listSpans(favoriteCues), q.Span)
	if topic == nil && asksFavorite && !namesSubject {
		// "What is your favorite?" continues the current topic.
		topic = a.findTopic(a.state.topic.id)
	}
	// "Do you do breakfast?" asks a receptionist about the service.
	if topic == nil || (a.isInFormalTask() && !topic.IsHobby && len(a.cues.TasteQuestion.FindWithin(a.input, q.Span)) == 0) {
		return nil
	}
	answer := newSayMatch(topic.Opinion)
	if asksFavorite {
		answer.Say = topic.Favorite
	}
	if answer.Topic = topic.ID; answer.Say.IsEmpty() {
		return nil
	}
	return answer
}

func (a *analyzer) findFallbackAnswer(q question) *ruleMatch {
	// A practice sentence can be a question without being meant as one.
	if a.usesTerm && a.step.Hint.HasPlaceholder(a.band, dialogue.VariableTerm) {
		return newSayMatch(a.script.Responses.PracticeQuestion)
	}
	// The "do you have" of "what wines do you have" must not get a yes or no.
	isOpen := len(a.cues.Interrogative.FindWithin(a.input, q.Span)) > 0
	fitsQuestionType := func(_ *dialogue.Trigger, span pattern.Span) bool {
		first := &a.input.Tokens[span.Start]
		startsVerbGroup := first.Is("do", "have", "can", "te", "le") || (first.CanBe(lemma.Verb, lemma.Modal) && !first.CanBe(lemma.Noun))
		return !isOpen || span.Start <= q.Start || !startsVerbGroup
	}
	for _, rules := range [][]*dialogue.Rule{a.scene.FallbackAnswers, a.script.FallbackAnswers} {
		if answer := a.findLongestRule(rules, q.Span, fitsQuestionType); answer != nil {
			return answer
		}
	}
	a.hasUnknownQuestion = true
	return newSayMatch(a.script.Responses.UnknownQuestion)
}

// matchImplicitQuestion applies the scene's answers to a wish or a bare noun phrase: "I need the wifi", "the toilet, please".
func (a *analyzer) matchImplicitQuestion() {
	if a.expectsStatement() && len(a.goals) == 0 {
		return
	}
	var spans []pattern.Span
	for _, wish := range a.cues.Want.FindAffirmed(a.input) {
		spans = append(spans, a.expandToClause(wish.Span))
	}
	wishCount := len(spans)
	if a.step.Kind != dialogue.StepSmallTalk && a.step.Otherwise == nil && len(a.slots.spans) == 0 && a.isFragment(nil) && !a.hasKeywordException() {
		spans = append(spans, a.input.GetSpan())
	}
	for index, span := range spans {
		if overlapsAny(span, a.claimedSpans) || overlapsAny(span, a.slots.spans) {
			continue
		}
		if answer := a.findLongestRule(a.scene.Answers, span, nil); answer != nil && (index < wishCount || !a.isIncidentalMatch(answer, span)) {
			a.questions = append(a.questions, question{Span: span, kind: questionRequest})
			a.addAnswer(answer, span)
			a.hasAnsweredWish = true
		}
	}
}

// matchKeywordAnswer applies the scene's answers to a statement without a reaction, because an unpunctuated
// question can have the word order of a statement: "el vuelo sale a tiempo".
func (a *analyzer) matchKeywordAnswer() {
	if !a.scene.AnswersKeywords || a.isSmallTalk(a.step) || a.hasKeywordException() || a.expectsStatement() || a.hasSpecificReaction() {
		return
	}
	span := a.input.GetSpan()
	if answer := a.findLongestRule(a.scene.Answers, span, nil); answer != nil && !a.isIncidentalMatch(answer, span) {
		a.questions = append(a.questions, question{Span: span, kind: questionRequest})
		a.addAnswer(answer, span)
	}
}

// isIncidentalMatch reports that the statement at span tells a story, gives a reason, or has too many other keywords
// to be about the words that answer matches: "my brother sells internet cables".
func (a *analyzer) isIncidentalMatch(answer *ruleMatch, span pattern.Span) bool {
	const maxUnexplainedCount = 1
	isReason := len(a.cues.Reason.FindWithin(a.input, pattern.Span{End: answer.span.Start})) > 0
	return len(a.goals) == 0 &&
		(isReason || len(a.listUnexplainedKeywords(a.expandToSentence(answer.span), answer)) > maxUnexplainedCount || len(a.cues.Narration.FindWithin(a.input, span)) > 0)
}

func (a *analyzer) hasKeywordException() bool {
	return len(a.goals) == 0 && a.scene.KeywordExceptions.Matches(a.input)
}

// hasSpecificReaction ignores courtesies, and a reaction to yes or no that only waits for more.
func (a *analyzer) hasSpecificReaction() bool {
	outcome := getPolarityOutcome(a.step, a.polarity)
	return a.news != nil || a.stepReply != nil || a.frame != nil || len(a.answers) > 0 || len(a.slots.newNames) > 0 ||
		a.requests.saysGoodbye || (outcome != nil && !outcome.OmitsPrompt) ||
		slices.ContainsFunc(a.goals, func(match goalMatch) bool { return match.isSpoken() }) ||
		slices.ContainsFunc(a.reactions, func(match *ruleMatch) bool { return !match.isShared || !match.KeepsStep })
}

// findOwnAnswer returns the tutor's own answer to a question that one of her steps also asks, or nil.
// She then returns the question.
func (a *analyzer) findOwnAnswer(q question) *ruleMatch {
	if len(a.cues.FirstPerson.FindWithin(a.input, q.Span)) > 0 {
		return nil
	}
	steps, mentioned := []*dialogue.Step{a.step}, a.findTopicWithin(q.Span)
	for _, topic := range []*dialogue.Topic{a.findTopic(a.state.topic.id), mentioned} {
		if topic != nil {
			steps = slices.Concat(steps, []*dialogue.Step{topic.Opener}, topic.Steps)
		}
	}
	asked := a.summarizeQuestion(a.input, q.Span)
	for _, step := range slices.Concat(steps, a.scene.ListSelfAnsweredSteps()) {
		if step == nil || step.Self.IsEmpty() || len(asked.keywords) == 0 || !step.Self.CanRender(a.band, a.variables) {
			continue
		}
		for _, line := range slices.Compact([]dialogue.Line{step.Ask.SelectLine(language.BandA, 0), step.Ask.SelectLine(a.band, 0)}) {
			input := pattern.NewInput(a.Language, line.SelectRegister(a.scene.IsFormal).Text(a.Language), nil)
			own := a.summarizeQuestion(input, input.GetLastSentence())
			// For "do you watch movies", the topic's opinion is better than the answer to "... with subtitles".
			isNarrower := mentioned != nil && slices.Contains(mentioned.Steps, step) && len(own.keywords) > len(asked.keywords)
			if asked.resembles(own) && !isNarrower {
				answer := newSayMatch(step.Self)
				if step.Kind == dialogue.StepSmallTalk {
					answer.Then = dialogue.NewStepRef(step)
				}
				if mentioned != nil {
					answer.Topic = mentioned.ID
				}
				return answer
			}
		}
	}
	return nil
}

// questionSummary is what distinguishes a question from others.
type questionSummary struct {
	// interrogative is the question word. It is empty for a yes-or-no question.
	interrogative string
	keywords      []*pattern.Token
}

func (c *conversation) summarizeQuestion(input *pattern.Input, span pattern.Span) questionSummary {
	summary := questionSummary{keywords: c.listKeywords(input, span, nil)}
	if matches := c.script.Cues.Interrogative.FindWithin(input, span); len(matches) > 0 {
		summary.interrogative = c.script.ResolveCapture(matches[0].Captures[0]).ID
	}
	return summary
}

// resembles requires the same question word, and that other has every keyword of q and at most one more.
func (q questionSummary) resembles(other questionSummary) bool {
	return q.interrogative == other.interrogative && len(other.keywords) <= len(q.keywords)+min(1, len(q.keywords)-1) &&
		!slices.ContainsFunc(q.keywords, func(keyword *pattern.Token) bool { return !slices.ContainsFunc(other.keywords, keyword.SharesLemma) })
}
