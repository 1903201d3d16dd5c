// Package tutor decides what the tutor says in a call. The call session decides when.
package tutor

import (
	"context"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
)

// Responder produces one tutor turn. It keeps no state between requests, so one value serves all
// calls concurrently and one implementation can replace another for a single turn.
type Responder interface {
	Respond(ctx context.Context, request Request) (Reply, error)
}

// Text is a text in English and Spanish.
type Text = dialogue.Line

// TurnKind is the reason for a tutor turn.
type TurnKind string

// The kinds of tutor turn.
const (
	KindGreeting      TurnKind = "greeting"
	KindReply         TurnKind = "reply"
	KindSilencePrompt TurnKind = "silence_prompt"
	KindWrapUp        TurnKind = "wrap_up"
	KindRepeat        TurnKind = "repeat"
	KindSlower        TurnKind = "slower"
	// KindLost asks for a simpler wording and a sample answer.
	KindLost TurnKind = "lost"
	// KindExplanation says Request.Explanation.
	KindExplanation TurnKind = "explanation"
	// KindNotHeard follows speech for which the recognizer returned no words.
	KindNotHeard TurnKind = "not_heard"
)

// Setup holds the values that are constant during a call.
type Setup struct {
	Scenario api.Scenario
	// MissionID defaults to the scene's first mission, or to the one that matches CustomScenario.
	MissionID      string
	CustomScenario string
	Language       language.Code
	NativeLanguage language.Code
	Level          language.Level
	// Variation selects among equivalent lines. Consecutive values give different calls, so pass
	// the number of the user's earlier calls in Scenario.
	Variation int
	// IsFromMemory makes a word prompt name the word by its translation.
	IsFromMemory bool
	// Facts are remembered from earlier calls.
	Facts []Fact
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

// ExplanationKind is what the learner asked about a term.
type ExplanationKind string

// The kinds of explanation.
const (
	ExplanationMeaning     ExplanationKind = "meaning"
	ExplanationTranslation ExplanationKind = "translation"
	ExplanationExample     ExplanationKind = "example"
)

// Explanation is the help provider's answer. An empty Text means that it has none.
type Explanation struct {
	Kind ExplanationKind
	Term string
	Text string
}

// Request is the input of one tutor turn.
type Request struct {
	Setup
	Kind TurnKind
	// State is the zero value for the greeting, and then the last Reply.State.
	State          State
	SuggestedWords []Word
	// WordsToPrompt is empty unless a word prompt is due. It then holds the unused words, least prompted first.
	WordsToPrompt []Word
	// History holds all earlier turns in order. It excludes Utterance.
	History []Turn
	// Utterance is set for KindReply, and for a KindWrapUp that follows a learner turn.
	Utterance   Utterance
	Explanation Explanation
	// CompletedGoalIDs holds the goals that the session has recorded.
	CompletedGoalIDs []string
}

// Reply is one tutor turn.
type Reply struct {
	Text  string
	State State
	// IsGoodbye reports that the call ends after Text is played.
	IsGoodbye bool
	// PromptedTerm is the Term of the suggested word that Text elicits. When it is empty, a due prompt stays due.
	PromptedTerm string
	// ExpectedPhrases are likely next utterances, in lower case and without punctuation.
	ExpectedPhrases []string
	// Completion is nil unless Text is only the first sentences of a line that is still being generated. It then
	// delivers the whole Reply, whose Text starts with those sentences. It is buffered and need not be read.
	Completion <-chan Reply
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
