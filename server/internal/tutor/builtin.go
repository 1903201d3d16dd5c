package tutor

import (
	"cmp"
	"context"
	"fmt"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/correction"
	"dilo.app/server/internal/lookup"
	"dilo.app/server/internal/tutor/dialogue"
)

// BuiltIn is the Responder that follows the script of package dialogue. Its replies are a pure
// function of the request.
type BuiltIn struct {
	script     *dialogue.Script
	catalog    *content.Catalog
	glossary   *glossary
	dictionary *lookup.Dictionary
	checker    *correction.Checker
}

// response is a tutor turn in both languages.
type response struct {
	line          dialogue.Line
	hint          dialogue.Line
	isSlow        bool
	isGoodbye     bool
	hasWordPrompt bool
	// theme is the content theme from which new words are taken.
	theme string
	// explainedWord is the word whose meaning line gives, or nil.
	explainedWord *Word
}

// NewBuiltIn loads the embedded dialogue and correction rules.
func NewBuiltIn(catalog *content.Catalog, dictionary *lookup.Dictionary) (*BuiltIn, error) {
	script, err := dialogue.Load()
	if err != nil {
		return nil, err
	}
	checker, err := correction.NewChecker()
	if err != nil {
		return nil, fmt.Errorf("create correction checker: %w", err)
	}
	return &BuiltIn{script: script, catalog: catalog, glossary: newGlossary(catalog), dictionary: dictionary, checker: checker}, nil
}

// Respond implements Responder.
func (tutor *BuiltIn) Respond(_ context.Context, request Request) (Reply, error) {
	c := tutor.restoreConversation(removeUnspeakableWords(request))
	var result response
	switch request.Kind {
	case KindGreeting:
		result = c.askQuestion(c.selectLine(c.scene.Greetings, nil), c.findNextQuestion())
	case KindReply:
		result = c.respondToUtterance()
	case KindSilencePrompt:
		result = c.respondToSilence()
	case KindWrapUp:
		result = c.endCall(c.selectLine(c.script.Responses.TimeLimit, nil))
	default:
		return Reply{}, fmt.Errorf("unknown turn kind %q", request.Kind)
	}
	return Reply{
		Text:          result.line.Text(request.Language),
		IsSlow:        result.isSlow || c.prefersSlowSpeech,
		IsGoodbye:     result.isGoodbye,
		HasWordPrompt: result.hasWordPrompt,
		Help:          c.buildHelp(result),
	}, nil
}

func (c *conversation) respondToUtterance() response {
	turn := c.applyLearnerTurn(c.Utterance.Text)
	if result, isHandled := c.handleIntent(turn); isHandled {
		return result
	}

	answer := c.selectAnswer(turn)
	reaction := c.selectReaction(turn)
	if reaction.IsEmpty() && answer.IsEmpty() {
		reaction = c.findUnspokenLine(c.current.step.Otherwise)
	}
	next := c.findNextQuestion()
	// A learner who only asked something has not answered the current question yet.
	if reaction.IsEmpty() && !answer.IsEmpty() && c.WordToPrompt == nil {
		if reworded, found := c.rewordCurrentQuestion(); found {
			next = reworded
		}
	}
	prefix := dialogue.JoinLines(reaction, answer)
	if prefix.IsEmpty() && next.step.Lead.IsEmpty() {
		prefix = c.selectUnspokenLine(c.script.Responses.Acknowledgement, nil)
	}
	return c.askQuestion(prefix, next)
}

func (c *conversation) respondToSilence() response {
	prompt := c.selectLine(c.script.Responses.Silence, nil)
	return response{line: dialogue.JoinLines(prompt, c.suggestHint()), hint: c.current.hint}
}

// askQuestion requires next to be the prompt for WordToPrompt when the request has one.
func (c *conversation) askQuestion(prefix dialogue.Line, next question) response {
	return response{
		line:          dialogue.JoinLines(prefix, next.step.Lead.Render(c.remembered), next.line),
		hint:          next.hint,
		theme:         cmp.Or(next.theme, c.scene.Theme),
		hasWordPrompt: c.WordToPrompt != nil,
	}
}

func (c *conversation) endCall(prefix dialogue.Line) response {
	return response{
		line:      dialogue.JoinLines(prefix, c.selectLine(c.scene.Farewells, c.remembered)),
		hint:      c.script.FarewellHint,
		isGoodbye: true,
	}
}
