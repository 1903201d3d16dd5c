package tutor

import (
	"cmp"
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/help/intent"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
	"dilo.app/server/internal/tutor/dialogue"
)

// askWordPrompt asks for a suggested word in place of nextStep, which can be nil, and reports whether it did.
func (s *selector) askWordPrompt(nextStep *dialogue.Step) bool {
	// After news or a change of subject, the conversation goes first.
	if s.state.areWordPromptsDeclined || s.analysis.news != nil || s.analysis.requests.changesSubject() {
		return false
	}
	if s.Scenario == api.ScenarioMyWords && !s.state.topic.isRequested && !s.hasNewTopic {
		if nextStep != nil && nextStep == s.previousStep && s.state.pending.term != "" {
			s.promptedTerm = s.state.pending.term
			return false
		}
		if s.teachNextWord() {
			return true
		}
	}
	words := slices.DeleteFunc(slices.Clone(s.WordsToPrompt), func(word Word) bool {
		return isUnspeakable(word) || (s.Scenario != api.ScenarioMyWords && s.lacksSubject(word) && s.findScenePrompt(word) == nil)
	})
	followsWordPrompt := s.state.pending.term != "" && s.Scenario != api.ScenarioMyWords
	if len(words) == 0 || followsWordPrompt || (nextStep != nil && nextStep.Kind == dialogue.StepPushback) {
		return false
	}
	isPreoccupied := len(s.analysis.troubleSpans) > 0 || s.analysis.isRepair
	if (s.hasNewTopic || isPreoccupied) && !s.state.isWordPromptPostponed {
		s.state.isWordPromptPostponed = true
		return false
	}
	s.state.isWordPromptPostponed = false
	for _, word := range words {
		if nextStep != nil && !s.IsFromMemory && s.state.steps[nextStep.ID].askCount == 0 && s.saysTerm(nextStep.Ask, word) {
			s.promptedTerm = word.Term
			return false
		}
	}
	for _, word := range words {
		if step := s.findScenePrompt(word); step != nil {
			s.promptWord(word, step)
			return true
		}
	}
	index := slices.IndexFunc(words, func(word Word) bool { return s.fitsScene(word) && !slices.Contains(s.state.promptedTerms, word.Term) })
	if index < 0 && s.findTaskStep() != nil {
		return false
	}
	invitations := s.script.Prompts.Invitations
	s.promptWord(words[max(0, index)], invitations[(s.Variation+len(s.state.promptedTerms))%len(invitations)])
	return true
}

func isUnspeakable(word Word) bool {
	return newQuotedItems(word.Term) == nil
}

func (c *conversation) listSpeakableWords() []Word {
	return slices.DeleteFunc(slices.Clone(c.SuggestedWords), isUnspeakable)
}

// lacksSubject reports a term that gives an invitation nothing to talk about: a function word, a goodbye or a request for help.
func (s *selector) lacksSubject(word Word) bool {
	text := getFirstForm(s.Language, word.Term)
	input := s.script.NewInput(s.Language, text)
	_, isHelpRequest := intent.Context{Lang: s.Language}.DetectRequest(text)
	isFunctionWord := len(input.Tokens) == 1 && input.Tokens[0].CanBe(lemma.Article, lemma.Pronoun, lemma.Preposition) &&
		!input.Tokens[0].CanBe(lemma.Adjective) && term.SplitArticle(s.Language, word.Term).Article == ""
	return isFunctionWord || isHelpRequest || s.script.Cues.Goodbye.Matches(input)
}

func (s *selector) saysTerm(wording dialogue.Wording, word Word) bool {
	_, found := detection.FindTerm(s.Language, word.Term, wording.SelectLine(s.band, s.Variation).Text(s.Language))
	return found
}

// findScenePrompt returns the unasked question that the data has for word, or nil.
func (s *selector) findScenePrompt(word Word) *dialogue.Step {
	for _, entry := range s.words.findEntries(s.Language, word.Term) {
		step := s.scene.WordPrompts[entry.Theme+"."+entry.Key]
		if step == nil && s.findTaskStep() == nil {
			step = s.script.WordPrompts[entry.Theme+"."+entry.Key]
		}
		if s.isUnasked(step) && (!s.IsFromMemory || !s.saysTerm(step.Ask, word) && !s.saysTerm(step.Lead, word)) {
			return step
		}
	}
	return nil
}

// fitsScene excludes a word that has a scene prompt, because that prompt's condition says when it fits.
func (s *selector) fitsScene(word Word) bool {
	return slices.ContainsFunc(s.words.findEntries(s.Language, word.Term), func(entry content.Word) bool {
		collection, _ := s.words.catalog.FindCollection(entry.CollectionID)
		return collection.Scene == s.scene.Key && (s.IsFromMemory || s.scene.WordPrompts[entry.Theme+"."+entry.Key] == nil)
	})
}

func (s *selector) promptWord(word Word, step *dialogue.Step) {
	s.setWordVariables(word)
	s.state.pending.id = ""
	s.state.steps[step.ID] = stepProgress{}
	s.askStep(step)
	s.state.pending.term, s.promptedTerm = word.Term, word.Term
	s.state.promptedTerms = append(s.state.promptedTerms, word.Term)
}

// teachNextWord reports false when no unused word is left.
func (s *selector) teachNextWord() bool {
	index := slices.IndexFunc(s.SuggestedWords, func(word Word) bool {
		return !word.IsUsed && !isUnspeakable(word) && !slices.Contains(s.state.promptedTerms, word.Term)
	})
	if index < 0 {
		if len(s.state.promptedTerms) > 0 && len(s.WordsToPrompt) == 0 {
			s.addLineOnce(s.responses.LessonEnd)
		}
		return false
	}
	s.teachWord(s.SuggestedWords[index])
	return true
}

// selectRequestedWord returns the suggested word that was prompted and used least often.
func (s *selector) selectRequestedWord() Word {
	countUses := func(word Word) int {
		count := len(slices.DeleteFunc(slices.Clone(s.state.promptedTerms), func(term string) bool { return term != word.Term }))
		if word.IsUsed {
			count++
		}
		return count
	}
	return slices.MinFunc(s.listSpeakableWords(), func(a, b Word) int { return countUses(a) - countUses(b) })
}

// teachWord introduces, explains and asks for word.
func (s *selector) teachWord(word Word) {
	s.setWordVariables(word)
	s.addLine(s.responses.LessonWord, nil)
	// In band A, a definition is often harder than its word.
	explanations := []dialogue.Wording{s.responses.Definition, s.responses.Example}
	if s.band == language.BandA {
		slices.Reverse(explanations)
	}
	lineCount := len(s.lines)
	for _, explanation := range explanations {
		if len(s.lines) == lineCount && !s.IsFromMemory {
			s.addLine(explanation, nil)
		}
	}
	lessons := s.script.Prompts.Lessons
	s.promptWord(word, cmp.Or(s.findScenePrompt(word), lessons[(s.Variation+len(s.state.promptedTerms))%len(lessons)]))
}

// setWordVariables names a word by its translation when the learner practices from memory.
func (s *selector) setWordVariables(word Word) {
	example, definition := s.words.getTexts(s.Language, word)
	variables := s.state.variables
	variables[dialogue.VariableTerm] = newQuotedItems(getFirstForm(s.Language, word.Term))
	variables[dialogue.VariableMeaning] = newQuotedItems(getFirstForm(s.NativeLanguage, word.Translation))
	variables[dialogue.VariableExample], variables[dialogue.VariableDefinition] = quoteLine(example), quoteLine(definition)
	if definition.IsEmpty() {
		variables[dialogue.VariableDefinition] = variables[dialogue.VariableMeaning]
	}
	if description := s.responses.HiddenTerm.SelectLine(s.band, 0).RenderFragment(variables); s.IsFromMemory && !description.IsEmpty() {
		variables[dialogue.VariableTerm] = dialogue.NewTextItems(description)
	}
}

// findExample returns the example of the suggested word with the given term, or an empty line.
func (s *selector) findExample(term string) (example dialogue.Line) {
	if index := slices.IndexFunc(s.SuggestedWords, func(word Word) bool { return word.Term == term }); index >= 0 {
		example, _ = s.words.getTexts(s.Language, s.SuggestedWords[index])
	}
	return example
}
