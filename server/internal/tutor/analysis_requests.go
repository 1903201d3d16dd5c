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
	rejectsTopic     bool
	proposesTopic    bool
	// topic is the proposed topic, or nil when the script has none for it.
	topic *dialogue.Topic
}

func (r conversationRequests) changesSubject() bool {
	return r.declinesWords || r.rejectsTopic || r.proposesTopic
}

func (a *analyzer) detectRequests() conversationRequests {
	requests := conversationRequests{
		declinesWords: a.cues.DeclineWords.Matches(a.input),
		rejectsTopic:  a.cues.ChangeTopic.Matches(a.input),
	}
	if proposals := a.cues.ProposeTopic.FindAffirmed(a.input); len(proposals) > 0 {
		subject := pattern.Span{Start: proposals[len(proposals)-1].End, End: len(a.input.Tokens)}
		requests.topic = a.findTopicWithin(subject)
		// In a scene, "I want to talk about the deposit" belongs to the role-play.
		isSceneSubject := a.mission != nil && (requests.topic == nil || a.findLongestRule(a.scene.Answers, subject, nil) != nil)
		requests.proposesTopic = !isSceneSubject && (requests.topic != nil || !requests.rejectsTopic)
	}
	for _, match := range a.cues.Leaving.FindAffirmed(a.input) {
		if !a.usesTerm && !a.isInInquiry(match.Span) {
			requests.saysGoodbye = true
			a.claimedSpans = append(a.claimedSpans, pattern.Span{Start: match.Start, End: len(a.input.Tokens)})
		}
	}
	for _, match := range a.cues.Goodbye.FindAffirmed(a.input) {
		if !a.usesTerm && len(a.listTokensOutside([]pattern.Span{{End: match.End}})) == 0 && !a.isInInquiry(match.Span) {
			requests.saysGoodbye, requests.isGoodbyeCertain = true, a.isGoodbyeCertain()
			a.claimedSpans = append(a.claimedSpans, match.Span)
		}
	}
	return requests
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
