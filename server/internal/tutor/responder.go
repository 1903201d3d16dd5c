// Package tutor decides what the tutor says in a call. The call session decides when.
package tutor

import (
	"context"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
)

// Responder produces one tutor turn. It keeps no state between requests, so one value serves all
// calls concurrently and one implementation can replace another for a single turn.
type Responder interface {
	Respond(ctx context.Context, request Request) (Reply, error)
}

// TurnKind is the reason for a tutor turn.
type TurnKind string

// The kinds of tutor turn.
const (
	KindGreeting      TurnKind = "greeting"
	KindReply         TurnKind = "reply"
	KindSilencePrompt TurnKind = "silence_prompt"
	KindWrapUp        TurnKind = "wrap_up"
)

// Setup holds the values that are constant during a call.
type Setup struct {
	Scenario       api.Scenario
	CustomScenario string
	Language       language.Code
	NativeLanguage language.Code
	Level          language.Level
	// Variation selects among equivalent lines. Consecutive values give different calls, so pass
	// the number of the user's earlier calls in Scenario.
	Variation int
}

// Word is a suggested word.
type Word struct {
	Term        string
	Translation string
	// Example and Definition are in the target language and can be empty.
	Example    string
	Definition string
	// IsUsed reports whether the learner has used the word, in Request.Utterance or earlier.
	IsUsed bool
}

// Turn is a completed turn of the call.
type Turn struct {
	Speaker api.Speaker
	Text    string
}

// Utterance is the learner turn that the tutor answers.
type Utterance struct {
	Text string
	// Alternatives are the recognizer's leading transcripts of the whole turn, best first, starting
	// with Text. It is empty for a typed turn.
	Alternatives []string
}

// Request is the input of one tutor turn.
type Request struct {
	Setup
	Kind           TurnKind
	SuggestedWords []Word
	// History holds all earlier turns in order, tutor texts unchanged. It excludes Utterance.
	History []Turn
	// Utterance is set for KindReply, and for a KindWrapUp that follows a learner turn.
	Utterance Utterance
	// WordToPrompt is the suggested word to elicit in a KindReply turn, or nil.
	WordToPrompt *Word
}

// Reply is one tutor turn.
type Reply struct {
	Text string
	// IsSlow reports that the learner asked for slower speech.
	IsSlow bool
	// IsGoodbye reports that the call ends after Text is played.
	IsGoodbye bool
	// HasWordPrompt reports that Text elicits Request.WordToPrompt. It is false when the learner
	// asked for something else, such as a repetition; the prompt is then due on the next turn.
	HasWordPrompt bool
	// Help is the help that is available together with Text.
	Help Help
	// LoadHelp is nil when Help is complete. Otherwise it blocks until the remaining help is ready,
	// and is called at most once, without delaying the speech.
	LoadHelp func(ctx context.Context) (Help, error)
}

// Help is the part of a tutor turn that is displayed and not spoken. Any field can be empty.
type Help struct {
	// Language is the language of Translation, of the hint translations and of the explanation.
	Language    language.Code
	Translation string
	Hints       []api.Hint
	// Correction applies to Request.Utterance. The call session sets its TurnID.
	Correction *api.Correction
	// NewWords are candidates for the summary. The call session removes duplicates and words that
	// the learner already has.
	NewWords []api.NewWord
}
