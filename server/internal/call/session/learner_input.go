package session

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/help/intent"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/term"
	"dilo.app/server/internal/turn"
	"dilo.app/server/internal/tutor"
)

// utterance is a learner turn. An empty Text means that the learner said nothing.
type utterance struct {
	turnID uuid.UUID
	tutor.Utterance
	isSpoken bool
	// isBiased reports that Text is the turn.Update.ExpectedPhrase.
	isBiased          bool
	keywordTranscript string
}

// startTurn does nothing in a typed call, which must not depend on the recognizer.
func (c *conversation) startTurn(ctx context.Context, input socket.Input) error {
	if c.InputMode != api.InputModeVoice {
		return nil
	}
	if c.turn.recognition == nil {
		c.turn.recognition = turn.New(c.buildTurnConfig())
	}
	update, err := c.turn.recognition.Resume(ctx, turn.Input{SampleRate: input.SampleRate, IsManual: input.IsManual})
	if err != nil {
		return c.reportRecognizerFailure(ctx, err)
	}
	c.turn.markListening()
	return c.publishUpdate(ctx, update)
}

func (c *conversation) buildTurnConfig() turn.Config {
	config := turn.Config{
		Recognizer: c.engines.Recognizer,
		Language:   c.Language,
		Level:      c.Level,
		Matcher:    c.words.matcher,
		Options:    turn.DefaultOptions(),
	}
	for _, hint := range c.lastReply.Help.Hints {
		config.ExpectedPhrases = append(config.ExpectedPhrases, hint.Text)
	}
	config.ExpectedPhrases = slices.Concat(config.ExpectedPhrases, c.lastReply.ExpectedPhrases, c.getIntentContext().ListSpokenRequests())
	for _, lang := range []language.Code{c.InterfaceLanguage, c.NativeLanguage} {
		if requests := intent.ListNativePhrases(lang); lang != c.Language && len(requests) > 0 {
			config.NativeLanguage, config.NativePhrases = lang, requests
		}
	}
	return config
}

// awaitTurn starts the silence timeouts of a manual turn before its microphone opens.
func (c *conversation) awaitTurn(input socket.Input) {
	if c.InputMode == api.InputModeVoice && !c.turn.isOpen() {
		c.turn.markAwaited(input.HasExtendedTimeout)
	}
}

// processAudio drops audio outside an open turn, where it can be the tutor's own voice.
func (c *conversation) processAudio(ctx context.Context, pcm []byte) error {
	if !c.turn.isListening() {
		return nil
	}
	update, err := c.turn.recognition.ProcessAudio(pcm)
	switch {
	case err != nil:
		return c.reportRecognizerFailure(ctx, err)
	case update.IsEnded:
		return c.replyToTurn(ctx, update, "")
	default:
		c.prefetchReply(ctx, update)
		return c.publishUpdate(ctx, update)
	}
}

func (c *conversation) pauseTurn(ctx context.Context) error {
	if !c.turn.isOpen() {
		return nil
	}
	c.turn.markClosed()
	c.idleSince = time.Now()
	if c.turn.recognition == nil {
		return nil
	}
	update, err := c.turn.recognition.Pause()
	if err != nil {
		return c.reportRecognizerFailure(ctx, err)
	}
	return c.publishUpdate(ctx, update)
}

// endTurn ignores an end_turn that was sent while silence was closing the turn. Its empty final
// transcript would make the app open the microphone during the tutor's reply.
func (c *conversation) endTurn(ctx context.Context) error {
	if c.turn.recognition == nil {
		return nil
	}
	return c.completeTurn(ctx, "")
}

// completeTurn ends the learner's turn with typedText appended to the speech so far.
func (c *conversation) completeTurn(ctx context.Context, typedText string) error {
	if c.turn.recognition == nil {
		return c.replyToTurn(ctx, turn.Update{}, typedText)
	}
	update, err := c.turn.recognition.Finish()
	if err != nil && typedText == "" && !update.HasSpeech {
		return c.reportRecognizerFailure(ctx, err)
	}
	if err != nil {
		c.logEngineFailure(ctx, "finish recognition", err)
	}
	return c.replyToTurn(ctx, update, typedText)
}

// reportRecognizerFailure closes the turn and lets the call continue by typing.
func (c *conversation) reportRecognizerFailure(ctx context.Context, err error) error {
	// The end of the call aborts the recognizer too, and the speech so far then belongs to the transcript.
	if ctx.Err() != nil {
		return ctx.Err()
	}
	c.logEngineFailure(ctx, "recognize speech", err)
	c.turn.discardAudio()
	c.idleSince = time.Now()
	c.SendEvent(api.SpeechUnavailableEvent{Type: api.SpeechUnavailableEventTypeSpeechUnavailable})
	return nil
}

func (c *conversation) publishUpdate(ctx context.Context, update turn.Update) error {
	c.turn.applyUpdate(update)
	if update.IsTranscriptChanged {
		c.sendTranscript(update.Transcript, false)
	}
	return c.publishUsedWords(ctx, update.Matches)
}

// replyToTurn answers the turn that consists of the speech of the ended update and typedText.
func (c *conversation) replyToTurn(ctx context.Context, update turn.Update, typedText string) error {
	c.turn.applyUpdate(update)
	update = c.replaceNativeRequest(update)
	learnerUtterance := buildUtterance(c.turn.id, update, typedText)
	request, isRequest := c.detectHelpRequest(learnerUtterance)
	matches := slices.DeleteFunc(slices.Concat(update.Matches, c.words.matcher.FindMatches(typedText)), func(match detection.Match) bool {
		// A match that the text of a request lacks is its misrecognized subject.
		isSubject := containsPhrase(request.Subject, match.Text) || containsPhrase(match.Text, request.Subject)
		return isRequest && (isSubject || !containsPhrase(learnerUtterance.Text, match.Text))
	})
	if err := c.publishUsedWords(ctx, matches); err != nil {
		return err
	}
	if err := c.saveLearnerTurn(ctx, learnerUtterance.Text); err != nil {
		return err
	}
	if !isRequest {
		if err := c.assessUtterance(ctx, learnerUtterance); err != nil {
			return err
		}
	}
	switch {
	case c.isPastTimeLimit():
		return c.runTutorTurn(ctx, tutorTurn{kind: tutor.KindWrapUp, answeredUtterance: learnerUtterance})
	case isRequest:
		return c.answerHelpRequest(ctx, request, learnerUtterance)
	case learnerUtterance.Text != "":
		return c.runTutorTurn(ctx, tutorTurn{kind: tutor.KindReply, answeredUtterance: learnerUtterance})
	case update.IsUnrecognized:
		return c.runTutorTurn(ctx, tutorTurn{kind: tutor.KindNotHeard})
	default:
		// An empty final transcript makes the app reopen the turn.
		c.sendTranscript("", true)
		c.idleSince = time.Now()
		return nil
	}
}

// replaceNativeRequest discards the target language's transcripts and matches if the turn is a request in the native language.
func (c *conversation) replaceNativeRequest(update turn.Update) turn.Update {
	var matchedTerms []string
	for _, match := range update.Matches {
		if word, found := c.words.findUnusedWord(match.TermID); found {
			matchedTerms = append(matchedTerms, term.ParseTerm(c.Language, word.Term).Alternatives[0].Text)
		}
	}
	if subject, found := c.getIntentContext().FindTerm(update.KeywordTranscript); found {
		matchedTerms = append(matchedTerms, subject)
	}
	text, found := c.getIntentContext().TranscribeNativeRequest(update.NativeTranscript, update.Transcript, matchedTerms...)
	if !found || update.ExpectedPhrase != "" {
		return update
	}
	return turn.Update{Transcript: text}
}

func buildUtterance(turnID uuid.UUID, update turn.Update, typedText string) utterance {
	spokenText := cmp.Or(update.ExpectedPhrase, update.Transcript)
	result := utterance{turnID: turnID, isSpoken: spokenText != "", isBiased: update.ExpectedPhrase != "", keywordTranscript: update.KeywordTranscript}
	result.Text = strings.TrimSpace(spokenText + " " + typedText)
	if typedText == "" {
		result.Alternatives = update.Alternatives
		if result.isBiased {
			result.Alternatives = slices.Insert(result.Alternatives, 0, spokenText)
		}
	}
	return result
}

// saveLearnerTurn closes the turn. Unless text is empty, it stores and then acknowledges it.
func (c *conversation) saveLearnerTurn(ctx context.Context, text string) error {
	c.turn.discardAudio()
	if text == "" {
		return nil
	}
	stored := call.Turn{CallTurn: api.CallTurn{ID: c.turn.id, Speaker: api.SpeakerUser, Text: text, At: database.Now()}}
	if err := c.Recorder.SaveTurn(ctx, stored); err != nil {
		return err
	}
	c.sendTranscript(text, true)
	c.turn = newLearnerTurn()
	return nil
}

func (c *conversation) sendTranscript(text string, isFinal bool) {
	c.SendEvent(api.TranscriptEvent{Type: api.TranscriptEventTypeTranscript, TurnID: c.turn.id, Text: text, IsFinal: isFinal})
}
