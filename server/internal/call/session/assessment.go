package session

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/correction"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor"
)

// assessUtterance publishes the goals, facts and corrections of a learner turn, whichever responder answers it.
func (c *conversation) assessUtterance(ctx context.Context, learnerUtterance utterance) error {
	if learnerUtterance.Text == "" {
		return nil
	}
	progress := c.detectProgress(learnerUtterance.Text)
	for _, goalID := range progress.GoalIDs {
		if err := c.Recorder.SaveCompletedGoal(ctx, goalID); err != nil {
			return err
		}
		c.completedGoalIDs = append(c.completedGoalIDs, goalID)
		c.SendEvent(api.GoalCompletedEvent{Type: api.GoalCompletedEventTypeGoalCompleted, GoalID: goalID})
	}
	listFacts := func(transcript string) []tutor.Fact { return c.detectProgress(transcript).Facts }
	for _, fact := range filterAgreed(progress.Facts, learnerUtterance, listFacts) {
		if err := c.Recorder.SaveFact(ctx, fact); err != nil {
			return err
		}
	}
	for _, found := range c.findCorrections(learnerUtterance) {
		err := c.publishCorrection(ctx, api.Correction{
			TurnID:        learnerUtterance.turnID,
			OriginalText:  found.OriginalText,
			CorrectedText: found.CorrectedText,
			Explanation:   cmp.Or(found.Explanations[c.NativeLanguage], found.Explanations[c.InterfaceLanguage], found.Explanations[c.Language]),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (c *conversation) detectProgress(text string) tutor.Progress {
	return c.engines.Progress.DetectProgress(c.buildRequest(tutor.KindReply, tutor.Utterance{Text: text}))
}

// filterAgreed keeps the findings that listFindings yields for every leading transcript. Any other is probably a
// recognition error.
func filterAgreed[Finding comparable](findings []Finding, learnerUtterance utterance, listFindings func(transcript string) []Finding) []Finding {
	for _, transcript := range learnerUtterance.Alternatives {
		if len(findings) > 0 && transcript != learnerUtterance.Text {
			others := listFindings(transcript)
			findings = slices.DeleteFunc(findings, func(finding Finding) bool { return !slices.Contains(others, finding) })
		}
	}
	return findings
}

func (c *conversation) findCorrections(learnerUtterance utterance) []correction.Correction {
	if learnerUtterance.isBiased {
		return nil
	}
	checkText := func(text string) []correction.Correction {
		return c.engines.Corrector.FindCorrections(correction.Turn{Lang: c.Language, Text: text, IsSpoken: learnerUtterance.isSpoken})
	}
	corrections := checkText(learnerUtterance.Text)
	agreedEdits := filterAgreed(listEdits(corrections), learnerUtterance, func(text string) []correction.Edit { return listEdits(checkText(text)) })
	return slices.DeleteFunc(corrections, func(found correction.Correction) bool {
		return slices.ContainsFunc(found.ClauseEdits, func(edit correction.Edit) bool { return !slices.Contains(agreedEdits, edit) })
	})
}

func listEdits(corrections []correction.Correction) (edits []correction.Edit) {
	for _, found := range corrections {
		edits = append(edits, found.ClauseEdits...)
	}
	return edits
}

// publishResponderCorrection takes a language model's correction for a turn in which the corrector found nothing.
// It must change words that every leading transcript has.
func (c *conversation) publishResponderCorrection(ctx context.Context, proposed api.Correction, learnerUtterance utterance) error {
	original, corrected := normalizePhrase(proposed.OriginalText), normalizePhrase(proposed.CorrectedText)
	lacksOriginal := func(transcript string) bool { return !containsPhrase(transcript, original) }
	isSupported := !learnerUtterance.isBiased && !lacksOriginal(learnerUtterance.Text) && !slices.ContainsFunc(learnerUtterance.Alternatives, lacksOriginal)
	if corrected == "" || original == corrected || !isSupported || c.correctedTurnIDs[learnerUtterance.turnID] {
		return nil
	}
	proposed.TurnID = learnerUtterance.turnID
	return c.publishCorrection(ctx, proposed)
}

// containsPhrase is false for an empty phrase.
func containsPhrase(text, phrase string) bool {
	return phrase != "" && strings.Contains(" "+normalizePhrase(text)+" ", " "+normalizePhrase(phrase)+" ")
}

// normalizePhrase removes case, punctuation and accents, which speech does not have.
func normalizePhrase(text string) string {
	return lemma.FoldAccents(strings.Join(lemma.Tokenize(text), " "))
}

func (c *conversation) publishCorrection(ctx context.Context, published api.Correction) error {
	published.MistakeID = new(call.DeriveMistakeID(c.Language, published))
	if err := c.Recorder.SaveCorrection(ctx, published); err != nil {
		return err
	}
	c.correctedTurnIDs[published.TurnID] = true
	c.SendEvent(api.CorrectionEvent{
		Type:          api.CorrectionEventTypeCorrection,
		TurnID:        published.TurnID,
		OriginalText:  published.OriginalText,
		CorrectedText: published.CorrectedText,
		Explanation:   published.Explanation,
		MistakeID:     published.MistakeID,
	})
	return nil
}
