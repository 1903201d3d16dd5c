package session

import (
	"context"
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/help/intent"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
	"dilo.app/server/internal/tutor"
)

func (c *conversation) getIntentContext() intent.Context {
	intentContext := intent.Context{Lang: c.Language, Scenario: c.Scene, TutorText: c.lastReply.Text}
	for _, word := range c.SuggestedWords {
		intentContext.Terms = append(intentContext.Terms, word.Term)
	}
	return intentContext
}

// detectHelpRequest ignores a request that the tutor has asked the learner to say, as a hint, word prompt or goal.
func (c *conversation) detectHelpRequest(learnerUtterance utterance) (intent.Request, bool) {
	text := learnerUtterance.Text
	request, found := c.getIntentContext().DetectRequest(text, learnerUtterance.Alternatives...)
	if !found && intent.HasQuestionCue(text) {
		// The keyword recognizer adds only a subject that text lacks, because it also drops the article of "what is the bill".
		request, found = c.getIntentContext().DetectTermQuestion(learnerUtterance.keywordTranscript)
		found = found && !containsPhrase(text, request.Subject)
	}
	isHint := func(hint api.Hint) bool { return slices.Equal(lemma.Tokenize(hint.Text), lemma.Tokenize(text)) }
	if !found || slices.ContainsFunc(c.lastReply.Help.Hints, isHint) {
		return intent.Request{}, false
	}
	if request.Subject != "" {
		return request, true
	}
	// Without its unfamiliar subject, which the first recognizer can drop, "qué significa pato" asks about the whole line.
	subject, hasSubject := c.getIntentContext().FindTerm(learnerUtterance.keywordTranscript)
	if request.Kind == intent.KindLost && hasSubject && !containsPhrase(text, subject) {
		return intent.Request{Kind: intent.KindMeaning, Subject: subject}, true
	}
	_, usesPromptedWord := detection.FindTerm(c.Language, c.lastReply.PromptedTerm, text)
	return request, !usesPromptedWord && len(c.detectProgress(text).GoalIDs) == 0
}

func (c *conversation) answerHelpRequest(ctx context.Context, request intent.Request, learnerUtterance utterance) error {
	answer := tutorTurn{answeredUtterance: learnerUtterance}
	switch request.Kind {
	case intent.KindRepeat:
		answer.kind = tutor.KindRepeat
	case intent.KindSlower:
		answer.kind, c.prefersSlowSpeech = tutor.KindSlower, true
	case intent.KindLost:
		answer.kind = tutor.KindLost
		if definition := c.defineExplainedWord(learnerUtterance.Text); definition.Text != "" {
			answer.kind, answer.explanation = tutor.KindExplanation, definition
		}
	default:
		explanation, err := c.explainQuestion(ctx, request, learnerUtterance)
		if err != nil {
			return err
		}
		answer.kind, answer.explanation = tutor.KindExplanation, explanation
	}
	return c.runTutorTurn(ctx, answer)
}

// defineExplainedWord answers "explain it in English" after an explanation. For other requests, Text is empty.
func (c *conversation) defineExplainedWord(requestText string) tutor.Explanation {
	if c.explainedMeaning.Term == "" || !c.getIntentContext().NamesCallLanguage(requestText) {
		return tutor.Explanation{}
	}
	return tutor.Explanation{
		Kind: tutor.ExplanationMeaning,
		Term: term.ParseTerm(c.Language, c.explainedMeaning.Term).SpokenText,
		Text: c.engines.Help.FindDefinition(c.Language, c.explainedMeaning),
	}
}

// explainQuestion replaces a subject that has no explanation by the suggested word in either transcript of the turn.
func (c *conversation) explainQuestion(ctx context.Context, request intent.Request, question utterance) (tutor.Explanation, error) {
	explanation, err := c.explainSubject(ctx, request)
	subject, found := c.getIntentContext().FindTerm(question.Text + ". " + question.keywordTranscript)
	if err != nil || explanation.Text != "" || !found || request.Kind == intent.KindTranslation {
		return explanation, err
	}
	return c.explainSubject(ctx, intent.Request{Kind: request.Kind, Subject: subject})
}

// explainSubject also offers the word in the summary, whatever its level, since the learner did not know it.
func (c *conversation) explainSubject(ctx context.Context, request intent.Request) (tutor.Explanation, error) {
	c.explainedMeaning = help.Meaning{}
	learner, provider := c.getLearner(), c.engines.Help
	ownCards, err := c.FindOwnCards(ctx, term.SplitArticle(c.Language, request.Subject).Text)
	if err != nil {
		return tutor.Explanation{}, err
	}
	learner.Cards = append(learner.Cards, ownCards...)
	if request.Kind == intent.KindExample {
		if example := provider.FindExample(learner, c.findLineWith(request.Subject), request.Subject); example != "" {
			return tutor.Explanation{Kind: tutor.ExplanationExample, Term: request.Subject, Text: example}, nil
		}
	}

	// Learners use either question for either direction, so the kind only decides when both have an answer.
	meaning, hasMeaning := provider.FindMeaning(learner, c.findLineWith(request.Subject), request.Subject)
	explanation := tutor.Explanation{Kind: tutor.ExplanationMeaning, Term: request.Subject}
	if translated, found := provider.FindTerm(learner, request.Subject); found && (request.Kind == intent.KindTranslation || !hasMeaning) {
		meaning, explanation.Kind, explanation.Text = translated, tutor.ExplanationTranslation, term.ParseTerm(c.Language, translated.Term).SpokenText
	} else if hasMeaning {
		explanation.Term, explanation.Text = meaning.Text, term.ParseTerm(meaning.TranslationLang, meaning.Translation).SpokenText
	} else {
		return explanation, nil
	}
	c.explainedMeaning = meaning
	return explanation, c.Recorder.SaveNewWords(ctx, []api.NewWord{convertMeaning(meaning)})
}

// findLineWith returns the tutor's latest line that contains subject, or an empty line.
func (c *conversation) findLineWith(subject string) help.Line {
	for _, line := range slices.Backward(c.tutorLines) {
		if line.Contains(c.Language, subject) {
			return line
		}
	}
	return help.Line{}
}

func (c *conversation) getLearner() help.Learner {
	learner := help.Learner{Lang: c.Language, NativeLang: c.NativeLanguage}
	for _, word := range c.SuggestedWords {
		learner.Cards = append(learner.Cards, help.Card{Term: word.Term, Translation: word.Translation, Example: word.Example})
	}
	return learner
}

// simplifyLine handles the "I'm lost" button.
func (c *conversation) simplifyLine(ctx context.Context) error {
	c.turn.discardAudio()
	c.turn = newLearnerTurn()
	if c.isPastTimeLimit() {
		return c.wrapUpCall(ctx)
	}
	return c.runTutorTurn(ctx, tutorTurn{kind: tutor.KindLost})
}

func (c *conversation) recordHintUse(ctx context.Context) error {
	if c.isHintUsed {
		return nil
	}
	c.isHintUsed = true
	return c.Recorder.SaveHintUse(ctx)
}

func convertMeaning(meaning help.Meaning) api.NewWord {
	return api.NewWord{Term: meaning.Term, Translation: meaning.Translation, Example: api.ConvertEmptyToNil(meaning.Example)}
}
