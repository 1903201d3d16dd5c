package tutor

import (
	"slices"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/tutor/dialogue"
)

// intent is a learner's request about the conversation itself.
type intent int

const (
	intentNone intent = iota
	intentSlowDown
	intentNotUnderstood
	intentMeaning
	intentRepeat
	intentGoodbye
)

func (c *conversation) detectIntent(text string, input dialogue.Input) intent {
	intents, cues := c.script.Intents, c.script.Cues
	subject, asksMeaning := detection.FindMeaningQuestion(c.Language, text)
	// The subject of "What does that mean?" is the whole question.
	isSubjectPronoun := cues.Pronouns.MatchesWhole(dialogue.NewInput(c.Language, subject), nil, 0)
	switch {
	case asksMeaning && !isSubjectPronoun:
		return intentMeaning
	case c.usesPromptedWord(text):
		// The prompted word can itself be "goodbye" or "slowly".
		return intentNone
	case c.script.HasIntent(input, intents.SlowDown):
		return intentSlowDown
	case c.script.HasIntent(input, intents.NotUnderstood):
		return intentNotUnderstood
	case c.script.HasIntent(input, intents.Repeat):
		return intentRepeat
	case cues.Goodbye.MatchesSuffix(input), cues.Goodbye.MatchesWhole(input, cues.Fillers, 0):
		return intentGoodbye
	default:
		return intentNone
	}
}

func (c *conversation) usesPromptedWord(text string) bool {
	if c.current.word == nil {
		return false
	}
	_, isUsed := detection.FindTerm(c.Language, c.current.word.Term, text)
	return isUsed
}

func (c *conversation) handleIntent(turn learnerTurn) (result response, isHandled bool) {
	if c.isGoodbyeConfirmed(turn) {
		return c.endCall(dialogue.Line{}), true
	}
	switch turn.intent {
	case intentSlowDown:
		return c.repeatQuestion(c.selectLine(c.script.Responses.SlowDown, nil), c.findLastAnswer()), true
	case intentRepeat:
		return c.repeatQuestion(c.selectLine(c.script.Responses.Repeat, nil), c.findLastAnswer()), true
	case intentNotUnderstood:
		return c.clarifyQuestion(), true
	case intentMeaning:
		return c.explainMeaning(), true
	case intentGoodbye:
		return c.respondToGoodbye(turn.input), true
	default:
		return response{}, false
	}
}

func (c *conversation) repeatQuestion(prefixes ...dialogue.Line) response {
	return response{line: dialogue.JoinLines(append(prefixes, c.current.line)...), hint: c.current.hint}
}

// clarifyQuestion repeats the question with a sample answer once, and then skips it.
func (c *conversation) clarifyQuestion() response {
	var result response
	if c.notUnderstoodCount > 1 {
		result = c.askQuestion(c.selectLine(c.script.Responses.SkipQuestion, nil), c.findNextQuestion())
	} else {
		result = c.repeatQuestion(c.selectLine(c.script.Responses.NotUnderstood, nil))
		result.line = dialogue.JoinLines(result.line, c.suggestHint())
	}
	result.isSlow = true
	return result
}

func (c *conversation) suggestHint() dialogue.Line {
	return c.selectLine(c.script.Responses.Suggestion, dialogue.Values{"hint": {Say: c.current.hint}})
}

func (c *conversation) isGoodbyeConfirmed(turn learnerTurn) bool {
	if c.current.kind != questionKindGoodbyeCheck || turn.polarity == dialogue.PolarityNo {
		return false
	}
	return turn.intent == intentGoodbye || (turn.intent == intentNone && turn.polarity == dialogue.PolarityYes)
}

func (c *conversation) respondToGoodbye(input dialogue.Input) response {
	if c.isGoodbyeCertain(input) {
		return c.endCall(dialogue.Line{})
	}
	check := c.selectLeastAsked(c.listGoodbyeChecks())
	return response{line: check.line, hint: check.hint}
}

// isGoodbyeCertain requires a turn with no other content that is not vocabulary practice. A single
// recognized token can be a misrecognition, so the second alternative must then agree.
func (c *conversation) isGoodbyeCertain(input dialogue.Input) bool {
	cues := c.script.Cues
	isGoodbyeSuggested := slices.ContainsFunc(c.SuggestedWords, func(word Word) bool {
		return cues.Goodbye.MatchesAnywhere(dialogue.NewInput(c.Language, word.Term))
	})
	if isGoodbyeSuggested || !cues.Goodbye.MatchesWhole(input, cues.Fillers, 0) {
		return false
	}
	alternatives := c.Utterance.Alternatives
	return len(input.Tokens) > 1 || len(alternatives) < 2 ||
		cues.Goodbye.MatchesAnywhere(dialogue.NewInput(c.Language, alternatives[1]))
}
