package tutor

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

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
	return frame.topic.Opinion
}

// hasTopicOpinion reports that an answer gives the opinion of the frame's topic, which replaces the frame's reaction.
func (a analysis) hasTopicOpinion() bool {
	return a.frame != nil && slices.ContainsFunc(a.answers, func(answer *ruleMatch) bool {
		return !answer.Say.IsEmpty() && answer.Say.GetID() == a.frame.topic.Opinion.GetID()
	})
}

func (a *analyzer) findTopicAnswer(q question) *ruleMatch {
	favoriteCues := a.cues.FavoriteQuestion.FindWithin(a.input, q.Span)
	asksFavorite := len(favoriteCues) > 0
	if !asksFavorite && !a.hasCue(q.Span, a.cues.OpinionQuestion) {
		return nil
	}
	topic := a.findTopicWithin(q.Span)
	namesSubject := slices.ContainsFunc(a.input.Tokens[q.Start:q.End], isUnambiguousNoun) && !slices.Contains(listSpans(favoriteCues), q.Span)
	if topic == nil && asksFavorite && !namesSubject {
		// "What is your favorite?" continues the current topic.
		topic = a.findTopic(a.state.topic.id)
	}
	// "Do you do breakfast?" asks a receptionist about the service.
	if topic == nil || (a.isInFormalTask() && !topic.IsHobby && !a.hasCue(q.Span, a.cues.TasteQuestion)) {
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

// findOwnAnswer returns the tutor's own answer to a question that one of her steps also asks, or nil.
// She then returns the question.
func (a *analyzer) findOwnAnswer(q question) *ruleMatch {
	if a.hasCue(q.Span, a.cues.FirstPerson) {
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
