package dialogue

// maxIntentExtraTokens tolerates misrecognized words around the phrase of an intent, but not a
// whole sentence such as "I don't understand why people like football".
const maxIntentExtraTokens = 2

// Polarity is the yes or no with which a turn starts.
type Polarity int

// The polarities.
const (
	PolarityUnknown Polarity = iota
	PolarityYes
	PolarityNo
)

// HasIntent reports whether input expresses intent.
func (script *Script) HasIntent(input Input, intent Intent) bool {
	return intent.Phrases.MatchesWhole(input, script.Cues.Fillers, maxIntentExtraTokens) ||
		intent.Alone.MatchesWhole(input, script.Cues.Fillers, 0)
}

// DetectPolarity classifies input by its longest leading cue, so "of course not" is PolarityNo.
func (script *Script) DetectPolarity(input Input) Polarity {
	start := script.skipHesitations(input)
	yesLength, noLength := script.Cues.Yes.MatchAt(input, start), script.Cues.No.MatchAt(input, start)
	switch {
	case yesLength == noLength, script.HasIntent(input, script.Intents.Unsure),
		script.HasIntent(input, script.Intents.NotUnderstood):
		return PolarityUnknown
	case yesLength > noLength:
		return PolarityYes
	default:
		return PolarityNo
	}
}

// IsQuestion reports whether input starts like a question. Transcripts have no question marks.
func (script *Script) IsQuestion(input Input) bool {
	return script.Cues.Question.MatchAt(input, script.skipHesitations(input)) > 0
}

func (script *Script) skipHesitations(input Input) int {
	index := 0
	for {
		length := script.Cues.Hesitations.MatchAt(input, index)
		if length == 0 {
			return index
		}
		index += length
	}
}
