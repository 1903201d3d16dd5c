package tutor

import (
	"slices"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// polarity is the value of the variable "answer".
type polarity string

const (
	polarityYes    polarity = "yes"
	polarityNo     polarity = "no"
	polarityUnsure polarity = "unsure"
)

// negateRuledOutValues applies a negation that follows its value: "el sábado no puedo".
func (a *analyzer) negateRuledOutValues() {
	for _, match := range a.cues.RuledOut.FindAll(a.input) {
		for _, capture := range match.Captures {
			for index := match.Start; index < capture.End; index++ {
				a.input.Tokens[index].IsNegated = true
			}
		}
	}
}

// affirmRepairs removes the negation from the words that correct a misunderstanding: "no digo que está rota".
func (a *analyzer) affirmRepairs() {
	for _, match := range a.cues.Repair.FindAll(a.input) {
		for index := match.End; index < len(a.input.Tokens) && a.input.Tokens[index].IsNegated && !a.input.Tokens[index].Is("no", "nunca", "sin"); index++ {
			a.input.Tokens[index].IsNegated = false
		}
	}
}

// detectPolarity reads the longest yes, no or "I don't know" that only fillers precede.
func (a *analyzer) detectPolarity() (result polarity, isBare bool) {
	firstIndex := a.input.FindFirstWord()
	exclusions := listSpans(slices.Concat(a.cues.NotAnswer.FindAll(a.input), a.cues.Repair.FindAll(a.input)))
	var best pattern.Match
	for _, candidate := range []struct {
		polarity polarity
		phrases  dialogue.Phrases
	}{{polarityUnsure, a.cues.Unsure}, {polarityYes, a.cues.Yes}, {polarityNo, a.cues.No}} {
		for _, match := range candidate.phrases.FindAll(a.input) {
			if overlapsAny(match.Span, exclusions) {
				continue
			}
			if (firstIndex < 0 || match.Start <= firstIndex) && (result == "" || match.Start < best.Start || (match.Start == best.Start && match.End > best.End)) {
				result, best = candidate.polarity, match
			}
		}
	}
	if result == "" && len(a.questions) == 0 && !a.state.pending.isStale && a.coversTurn(a.cues.WeakYes.FindAffirmed(a.input)) {
		return polarityYes, true
	}
	if result == polarityNo && a.negatesOtherSubject(best.End) {
		return "", false
	}
	return result, result != "" && a.coversTurn([]pattern.Match{best})
}

// negatesOtherSubject reports that the negated tokens from start have a noun (in small talk, any two keywords), and no word of the scene,
// topic or pending step: "I don't have a car" after "Do you want breakfast?". After "Anything else?", any specific word is another subject.
func (a *analyzer) negatesOtherSubject(start int) bool {
	scope := pattern.Span{Start: start, End: start}
	for scope.End < len(a.input.Tokens) && a.input.Tokens[scope.End].IsNegated {
		scope.End++
	}
	if a.isInvitation(a.step) {
		return len(a.listSpecificKeywords(scope, nil)) > 0
	}
	keywords := a.listKeywords(a.input, scope, nil)
	namesSubject := func(token *pattern.Token) bool {
		return (isUnambiguousNoun(*token) && !token.CanBe(lemma.Verb, lemma.Adverb)) || (a.isSmallTalk(a.step) && len(keywords) > 1)
	}
	namesScene := a.hasCue(scope, a.scene.About, a.scene.Related)
	if a.step.IfNo == nil || namesScene || !slices.ContainsFunc(keywords, namesSubject) {
		return false
	}
	if topic := a.findTopicWithin(scope); topic != nil && topic.ID == a.state.topic.id {
		return false
	}
	lines := slices.Concat(a.step.Ask.ListLines(a.band), a.step.Again.ListLines(a.band), a.step.Simple.ListLines(a.band), a.step.Hint.ListLines(a.band))
	return !a.containsKeyword(lines, keywords)
}
