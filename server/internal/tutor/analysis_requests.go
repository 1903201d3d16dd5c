package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// conversationRequests are the learner's requests about the conversation itself. The session detects requests for help.
type conversationRequests struct {
	saysGoodbye      bool
	isGoodbyeCertain bool
	declinesWords    bool
	asksForWord      bool
	rejectsTopic     bool
	proposesTopic    bool
	// endsBusiness reports a closing "and that's all".
	endsBusiness bool
	// skipsStep reports that the turn does not answer the pending step, because it changes the subject.
	skipsStep bool
	// topic is the proposed topic, or nil when the script has none for it.
	topic *dialogue.Topic
}

func (r conversationRequests) changesSubject() bool {
	return r.declinesWords || r.asksForWord || r.rejectsTopic || r.proposesTopic
}

func (a *analyzer) detectRequests() conversationRequests {
	requests := conversationRequests{
		declinesWords: a.cues.DeclineWords.Matches(a.input),
		asksForWord:   a.mission == nil && a.cues.RequestWord.Matches(a.input) && len(a.listSpeakableWords()) > 0,
		endsBusiness:  a.cues.EndBusiness.Matches(a.input),
	}
	a.detectTopicChange(&requests)
	a.detectTopicProposal(&requests)
	// A single sentence with the prompted word is practice, whatever it says.
	if !a.usesTerm || a.hasSeveralSentences {
		requests.saysGoodbye, requests.isGoodbyeCertain = a.detectGoodbye()
	}
	return requests
}

// detectTopicChange takes a question after "let's change the subject", or any words after "let's move on", as the new subject.
func (a *analyzer) detectTopicChange(requests *conversationRequests) {
	for _, match := range a.cues.ChangeTopic.FindAffirmed(a.input) {
		requests.skipsStep = true
		requests.rejectsTopic = !slices.ContainsFunc(a.questions, func(q question) bool { return q.kind != questionPossible && q.Start >= match.End })
	}
	for _, match := range a.cues.MoveOn.FindAffirmed(a.input) {
		requests.skipsStep = true
		if len(a.listSpecificKeywords(pattern.Span{Start: match.End, End: len(a.input.Tokens)}, nil)) > 0 {
			a.claimedSpans = append(a.claimedSpans, match.Span)
		}
	}
}

func (a *analyzer) detectTopicProposal(requests *conversationRequests) {
	for _, proposal := range a.cues.ProposeTopic.FindAffirmed(a.input) {
		subject := pattern.Span{Start: proposal.End, End: len(a.input.Tokens)}
		topic := a.findTopicWithin(subject)
		// Neither "let's talk about something else" nor "what do you want to talk about?" has a subject.
		isChange := overlapsAny(proposal.Span, listSpans(a.cues.ChangeTopic.FindAffirmed(a.input)))
		isInquiry := topic == nil && a.isInInquiry(proposal.Span) && len(a.listSpecificKeywords(subject, nil)) == 0
		if isChange || isInquiry {
			continue
		}
		// In a scene, "I want to talk about the deposit" belongs to the role-play.
		isSceneSubject := a.mission != nil && (topic == nil || a.findLongestRule(a.scene.Answers, subject, nil) != nil)
		requests.topic, requests.proposesTopic = topic, !isSceneSubject && (topic != nil || !requests.rejectsTopic)
	}
}

// detectGoodbye is certain of a goodbye that ends the turn, of two different signs of leaving, and of one with thanks.
func (a *analyzer) detectGoodbye() (saysGoodbye, isCertain bool) {
	cues, signCount := []dialogue.Phrases{a.cues.Goodbye, a.cues.Leaving}, 0
	if len(a.listOpenGoals(a.state)) == 0 {
		cues = append(cues, a.cues.Parting)
	}
	exclusions := listSpans(a.cues.NotGoodbye.FindAll(a.input))
	for _, cue := range cues {
		spans := slices.DeleteFunc(listSpans(cue.FindAll(a.input)), func(span pattern.Span) bool {
			isInQuestion := a.isInQuestion(span) || a.getFinalToken(span).PrecedesQuestionMark
			return (isInQuestion && !a.hasCue(span, a.cues.Farewell)) || overlapsAny(span, slices.Concat(exclusions, a.claimedSpans))
		})
		for _, span := range spans {
			a.claimedSpans = append(a.claimedSpans, pattern.Span{Start: span.Start, End: a.expandToClause(span).End})
		}
		signCount += min(1, len(spans))
	}
	endsTurn := slices.ContainsFunc(a.cues.Goodbye.FindAll(a.input), func(match pattern.Match) bool {
		// After a verb of its clause, the phrase can be an adverbial: "trabajo hasta mañana".
		isOwnClause := !a.hasVerb(pattern.Span{Start: a.expandToClause(match.Span).Start, End: match.Start}) || a.hasCue(match.Span, a.cues.Farewell)
		return isOwnClause && len(a.listTokensOutside([]pattern.Span{{End: match.End}})) == 0
	})
	return signCount > 0, signCount > 1 || (signCount == 1 && (endsTurn || a.hasCue(a.input.GetSpan(), a.cues.Thanks)) && a.isGoodbyeCertain())
}

// isGoodbyeCertain is false for vocabulary practice. A single recognized token can be a
// misrecognition, so the second transcript must then agree.
func (a *analyzer) isGoodbyeCertain() bool {
	isGoodbye := func(text string) bool { return a.cues.Goodbye.Matches(a.script.NewInput(a.Language, text)) }
	if slices.ContainsFunc(a.SuggestedWords, func(word Word) bool { return isGoodbye(word.Term) }) {
		return false
	}
	alternatives := a.Utterance.Alternatives
	return len(a.input.Tokens) > 1 || len(alternatives) < 2 || isGoodbye(alternatives[1])
}

// matchLaterQuestions answers the questions after a proposal: "let's talk about plants, what can I grow in spring".
func (a *analyzer) matchLaterQuestions() {
	proposals := a.cues.ProposeTopic.FindAffirmed(a.input)
	if len(proposals) == 0 {
		return
	}
	if a.requests.topic != nil {
		a.state.topic = currentTopic{id: a.requests.topic.ID}
	}
	a.claimedSpans = append(a.claimedSpans, pattern.Span{End: proposals[len(proposals)-1].End + 1})
	a.matchDeferral(a.matchAnswers())
}
