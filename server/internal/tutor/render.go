package tutor

import (
	"slices"
	"strings"
	"unicode/utf8"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// verbatimWording says a text that is not a template.
var verbatimWording = dialogue.NewWording(dialogue.Line{English: "{hint}", Spanish: "{hint}"})

// renderReply is the last stage of a turn. It words selected for the call's band, language and register.
func (c *conversation) renderReply(selected action) Reply {
	var lines []dialogue.Line
	for _, line := range selected.lines {
		if rendered := c.renderLine(line); !c.paraphrasesEarlierLine(rendered, lines) {
			lines = append(lines, c.removeRepeatedConsent(c.removeRepeatedFormula(rendered, lines), lines))
		}
	}
	joined := dialogue.JoinLines(lines...)
	text := dialogue.NewLine(func(lang language.Code) string { return removeRepeatedSentences(joined.Text(lang)) })
	reply := Reply{
		Text:            text.Text(c.Language),
		IsGoodbye:       selected.endsCall,
		PromptedTerm:    selected.promptedTerm,
		ExpectedPhrases: c.listExpectedPhrases(selected),
		Help:            Help{Language: c.Language.OtherTarget(), Translation: text.Translation(c.Language)},
	}
	for _, source := range selected.hints {
		line := c.renderLine(source)
		if line.IsEmpty() {
			continue
		}
		hint := api.Hint{Text: line.Text(c.Language)}
		if translation := line.Translation(c.Language); translation != hint.Text {
			hint.Translation = &translation
		}
		reply.Help.Hints = append(reply.Help.Hints, hint)
	}
	return reply
}

// paraphrasesEarlierLine reports a statement of which previous has said three keywords in four. Two rules can give the same information.
func (c *conversation) paraphrasesEarlierLine(line dialogue.Line, previous []dialogue.Line) bool {
	const minKeywordCount = 6
	input := pattern.NewInput(c.Language, line.Text(c.Language), nil)
	keywords := c.listKeywords(input, input.GetSpan(), nil)
	if len(previous) == 0 || len(keywords) < minKeywordCount || strings.ContainsAny(line.English, `?:"`) {
		return false
	}
	return len(c.listAbsentKeywords(previous, keywords))*4 <= len(keywords)
}

// removeRepeatedConsent drops the "Of course," that opens line, if previous has already consented.
func (c *conversation) removeRepeatedConsent(line dialogue.Line, previous []dialogue.Line) dialogue.Line {
	const maxPrefixWordCount = 3
	englishPrefix, _, hasEnglishComma := strings.Cut(line.English, ", ")
	spanishPrefix, _, hasSpanishComma := strings.Cut(line.Spanish, ", ")
	if len(previous) == 0 || !hasEnglishComma || !hasSpanishComma || len(strings.Fields(spanishPrefix)) > maxPrefixWordCount || strings.ContainsAny(spanishPrefix, "¡¿.") {
		return line
	}
	consent, prefix := c.script.Cues.Consent, pattern.NewInput(language.English, englishPrefix, nil)
	if !slices.Contains(listSpans(consent.FindAll(prefix)), prefix.GetSpan()) ||
		!consent.Matches(pattern.NewInput(language.English, dialogue.JoinLines(previous...).English, nil)) {
		return line
	}
	return dialogue.NewLine(func(lang language.Code) string {
		_, remainder, _ := strings.Cut(line.Text(lang), ", ")
		_, size := utf8.DecodeRuneInString(remainder)
		return strings.ToUpper(remainder[:size]) + remainder[size:]
	})
}

// removeRepeatedFormula drops the first sentence of line if it only apologizes or consents, and previous has done the same.
func (c *conversation) removeRepeatedFormula(line dialogue.Line, previous []dialogue.Line) dialogue.Line {
	sentences := sentence.SplitText(line.English)
	if len(previous) == 0 || len(sentences) == 0 || len(sentences) != len(sentence.SplitText(line.Spanish)) {
		return line
	}
	first := pattern.NewInput(language.English, sentences[0], nil)
	for _, formula := range []dialogue.Phrases{c.script.Cues.Apology, c.script.Cues.Consent} {
		if slices.Contains(listSpans(formula.FindAll(first)), first.GetSpan()) &&
			formula.Matches(pattern.NewInput(language.English, dialogue.JoinLines(previous...).English, nil)) {
			return dialogue.NewLine(func(lang language.Code) string { return strings.Join(sentence.SplitText(line.Text(lang))[1:], " ") })
		}
	}
	return line
}

// removeRepeatedSentences keeps one copy of a sentence that two reactions of a turn share.
func removeRepeatedSentences(text string) string {
	var sentences []string
	for _, next := range sentence.SplitText(text) {
		if !slices.Contains(sentences, next) {
			sentences = append(sentences, next)
		}
	}
	return strings.Join(sentences, " ")
}

func (c *conversation) renderLine(line selectedLine) dialogue.Line {
	return line.wording.SelectLine(c.band, line.variantIndex).SelectRegister(c.scene.IsFormal).Render(line.variables)
}

// listExpectedPhrases lists every value of the expected slots and of their details, so that both sides of a choice are equally likely.
func (c *conversation) listExpectedPhrases(selected action) []string {
	if selected.step == nil {
		return nil
	}
	var lines []dialogue.Line
	for _, hint := range selected.hints {
		lines = append(lines, c.renderLine(hint))
	}
	for _, goal := range selected.openGoals {
		lines = append(lines, goal.Hint.ListLines(c.band)...)
	}
	lines = append(lines, c.script.Responses.ShortAnswers.ListLines(c.band)...)
	names := append([]string{selected.step.Slot}, selected.step.Accepts...)
	for _, slot := range c.listSlots() {
		if slices.Contains(names, slot.Name) || (slot.Of != "" && slices.Contains(names, slot.Of)) {
			for _, value := range slot.ListValues() {
				lines = append(lines, value.Say.RenderFragment(nil))
				if negated, found := value.Negate(); found {
					lines = append(lines, negated.Say.RenderFragment(nil))
				}
			}
		}
	}
	var phrases []string
	for _, line := range lines {
		if phrase := strings.Join(lemma.Tokenize(line.Text(c.Language)), " "); phrase != "" && !slices.Contains(phrases, phrase) {
			phrases = append(phrases, phrase)
		}
	}
	return phrases
}
