package turn

import (
	"strings"
	"time"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/help/intent"
	"dilo.app/server/internal/speech"
)

// utterance combines the audio and the recognizer's results of one turn. Positions are in audio time.
type utterance struct {
	config       Config
	activity     *activityDetector
	transcript   transcript
	usage        usageTracker
	segment      segment
	blockedWords []string
	// keywordWords and nativeWords are those of each KeywordText and NativeText that followed speech.
	keywordWords, nativeWords []string
	nativePartial             string
	hasSpotterPartial         bool
	// hasVoice reports that the audio has had enough pitched sound to be speech, with or without words.
	hasVoice bool
	// isIncomplete reports that the last voiced segment ends in a function word or filler.
	isIncomplete bool

	position         time.Duration
	lastWordPosition time.Duration
	speechDuration   time.Duration
}

// segment is the state of the recognizer's current segment.
type segment struct {
	startPosition time.Duration
	hasVoice      bool
	maxWordCount  int
}

func newUtterance(config Config) *utterance {
	return &utterance{config: config, blockedWords: listUnexpectedProfanity(config), usage: usageTracker{usedTermIDs: map[string]bool{}}}
}

// restartAudio discards the noise floor and the silence measured before a pause.
func (u *utterance) restartAudio(sampleRate int) {
	u.activity = newActivityDetector(sampleRate)
	u.lastWordPosition = u.position
}

func (u *utterance) addSamples(samples []float64, duration time.Duration) {
	u.activity.addSamples(samples)
	u.position += duration
	u.hasVoice = u.hasVoice || u.activity.measureVoice() >= u.config.Options.MinUnrecognizedDuration
	if u.hasSpeech() {
		u.speechDuration += duration
	}
}

func (u *utterance) addResult(result speech.Result) {
	result.Alternatives = removeWords(result.Alternatives, u.blockedWords)
	text := u.filterNoise(result.Alternatives[0])
	switch {
	case result.IsFinal:
		u.transcript.partial = ""
		u.usage.replaceCandidates(nil, u.position)
		u.segment = segment{startPosition: u.position}
		if text != "" {
			u.transcript.segments = append(u.transcript.segments, result.Alternatives)
			u.confirmFinalMatches(false)
		}
	case text != u.transcript.partial:
		u.transcript.partial = text
		u.usage.replaceCandidates(u.config.Matcher.FindMatchesInAlternatives(u.transcript.listAlternatives(1), false), u.position)
	}
	u.usage.confirmCandidates(u.position - u.config.Options.PartialStability)
	if u.hasSpeech() || u.hasVoice {
		u.keywordWords = append(u.keywordWords, strings.Fields(result.KeywordText)...)
		u.nativeWords = append(u.nativeWords, strings.Fields(result.NativeText)...)
	}
	u.nativePartial, u.hasSpotterPartial = result.NativePartial, result.HasSpotterPartial
}

// filterNoise returns the text of the current segment, or "" when it is not speech, and records its progress.
func (u *utterance) filterNoise(text string) string {
	if text == "" {
		return ""
	}
	u.segment.hasVoice = u.segment.hasVoice || u.activity.hasRecentVoice(u.position-u.segment.startPosition)
	isSegmentSpeech := isSpeech(text, u.segment.hasVoice)
	if isSegmentSpeech || u.segment.hasVoice {
		u.isIncomplete = isIncomplete(u.config.Language, text)
	}
	if !isSegmentSpeech {
		return ""
	}
	if wordCount := len(strings.Fields(text)); wordCount > u.segment.maxWordCount {
		u.segment.maxWordCount, u.lastWordPosition = wordCount, u.position
	}
	return text
}

// confirmFinalMatches searches the whole turn, because a term or a question can span segments.
func (u *utterance) confirmFinalMatches(isComplete bool) {
	alternatives := u.transcript.listAlternatives(speech.MaxAlternatives)
	u.usage.confirmMatches(u.config.Matcher.FindMatchesInAlternatives(alternatives, isComplete)...)
}

// mayAskAbout reports whether the turn so far can still become a question about match, in either language.
func (u *utterance) mayAskAbout(match detection.Match) bool {
	return intent.MayAskAbout(u.config.Language, u.transcript.joinText(0), match.Text) ||
		intent.HasQuestionCue(strings.Join(u.nativeWords, " ")+" "+u.nativePartial)
}

func (u *utterance) hasSpeech() bool {
	return len(u.transcript.segments) > 0 || u.transcript.partial != ""
}

func (u *utterance) hasTrailingSilence(duration time.Duration) bool {
	return u.hasSpeech() && u.activity.measureSilence() >= duration
}

// isFullyTranscribed reports whether every recognizer has given its final result for all speech so far.
func (u *utterance) isFullyTranscribed() bool {
	return u.transcript.partial == "" && !u.hasSpotterPartial && u.hasTrailingSilence(u.config.Options.RecognizerLatency)
}

// isUnrecognized reports whether the learner has said more than a filler, and the recognizer found no words in it.
func (u *utterance) isUnrecognized() bool {
	return u.hasVoice && !u.hasSpeech() && !u.isIncomplete
}

func (u *utterance) isAtMaxDuration() bool {
	return u.hasSpeech() && u.speechDuration >= u.config.Options.MaxDuration
}

// isFollowedBySilence reports whether the learner has spoken and then stopped for the applicable timeout.
func (u *utterance) isFollowedBySilence() bool {
	options := u.config.Options
	if !u.hasSpeech() {
		return u.isUnrecognized() && u.activity.measureSilence() >= options.IncompleteUtteranceTimeout
	}
	timeout := options.SilenceTimeouts[u.config.Level.Band()]
	if u.isIncomplete {
		timeout = options.IncompleteUtteranceTimeout
	}
	sinceLastWord := u.position - u.lastWordPosition
	// New words prove speech that is too close to the noise floor to measure by its energy.
	silence := min(u.activity.measureSilence(), sinceLastWord+options.RecognizerLatency)
	return silence >= timeout || sinceLastWord >= options.UnchangedTranscriptTimeout
}
