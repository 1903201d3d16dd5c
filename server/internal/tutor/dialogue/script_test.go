package dialogue

import (
	"reflect"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/correction"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
)

var targetLanguages = []language.Code{language.English, language.Spanish}

func loadScript(t *testing.T) *Script {
	t.Helper()
	script, err := Load()
	require.NoError(t, err)
	return script
}

// collectValues returns every value of type Target that is reachable from root.
func collectValues[Target any](root any) []Target {
	if target, isTarget := root.(Target); isTarget {
		return []Target{target}
	}
	var targets []Target
	switch value := reflect.Indirect(reflect.ValueOf(root)); value.Kind() {
	case reflect.Struct:
		for index := range value.NumField() {
			targets = append(targets, collectValues[Target](value.Field(index).Interface())...)
		}
	case reflect.Slice, reflect.Map:
		for _, element := range value.Seq2() {
			targets = append(targets, collectValues[Target](element.Interface())...)
		}
	}
	return targets
}

// visitTexts calls visit once for each language of each distinct line that is reachable from root.
func visitTexts(root any, visit func(lang language.Code, text string)) {
	isVisited := map[Line]bool{{}: true}
	for _, line := range collectValues[Line](root) {
		if !isVisited[line] {
			isVisited[line] = true
			visit(language.English, line.English)
			visit(language.Spanish, line.Spanish)
		}
	}
}

func TestEveryScenarioHasACompleteScene(t *testing.T) {
	scenes := loadScript(t).Scenes

	assert.Len(t, scenes, 6)
	for scenario, scene := range scenes {
		assert.True(t, scenario.Valid(), scenario)
		assert.NotEmpty(t, scene.Greetings, scenario)
		assert.NotEmpty(t, scene.Opening, scenario)
		assert.NotEmpty(t, scene.Farewells, scenario)
	}
}

func TestEveryQuestionHasAHintInItsBand(t *testing.T) {
	for _, step := range collectValues[Step](loadScript(t)) {
		assert.NotEmpty(t, step.Ask, step)
		for band, lines := range step.Ask {
			assert.NotEmpty(t, step.Hint[band], "band %s of %q", band, lines[0].English)
		}
	}
}

func TestOpeningStepsHaveTwoWordingsInEveryBand(t *testing.T) {
	for _, scene := range loadScript(t).Scenes {
		for _, step := range scene.Opening {
			for _, band := range allBands {
				assert.GreaterOrEqual(t, len(step.Ask[language.Band(band)]), 2, step.Ask)
			}
		}
	}
}

// The tutor finds its position in a call by searching the history for its questions.
func TestQuestionIsNotPartOfAnotherLine(t *testing.T) {
	script := loadScript(t)
	shared := []any{script.SmallTalk, script.Answers, script.Responses, script.Invitations, script.GoodbyeCheck}
	for _, scene := range script.Scenes {
		root := []any{scene, shared}
		var allTexts strings.Builder
		visitTexts(root, func(_ language.Code, text string) { allTexts.WriteString(text + "\n") })
		for _, step := range collectValues[Step](root) {
			visitTexts(step.Ask, func(_ language.Code, question string) {
				assert.Equal(t, 1, strings.Count(allTexts.String(), question), question)
			})
		}
	}
}

func TestLinesContainOnlyLettersAndPunctuation(t *testing.T) {
	speakablePattern := regexp.MustCompile(`^[\p{L} .,:?!¿¡'"-]*$`)
	visitTexts(loadScript(t), func(_ language.Code, text string) {
		assert.Regexp(t, speakablePattern, placeholderPattern.ReplaceAllString(text, ""))
	})
}

func TestSpanishPunctuationIsPaired(t *testing.T) {
	for _, line := range collectValues[Line](loadScript(t)) {
		assert.Equal(t, strings.Count(line.Spanish, "¿"), strings.Count(line.Spanish, "?"), line.Spanish)
		assert.Equal(t, strings.Count(line.Spanish, "¡"), strings.Count(line.Spanish, "!"), line.Spanish)
	}
}

// Playback starts when the first sentence is synthesized.
func TestFirstSentenceIsShort(t *testing.T) {
	const maxWordCount = 18
	sentencePattern := regexp.MustCompile(`^[^.?!]*`)
	visitTexts(loadScript(t), func(_ language.Code, text string) {
		assert.LessOrEqual(t, len(strings.Fields(sentencePattern.FindString(text))), maxWordCount, text)
	})
}

func TestPlaceholdersAreDefinedAndEqualInBothLanguages(t *testing.T) {
	script := loadScript(t)
	engineNames := []string{"word", "meaning", "hint", "topic", "definition", "example", "translation"}
	for _, line := range collectValues[Line](script) {
		names := line.ListPlaceholders()
		assert.ElementsMatch(t, names, Line{English: line.Spanish}.ListPlaceholders(), line.English)
		for _, name := range names {
			assert.True(t, script.Slots[name] != nil || slices.Contains(engineNames, name), line.English)
		}
	}
}

func TestQuestionsAndHintsOfScenesHaveNoPlaceholders(t *testing.T) {
	script := loadScript(t)
	for _, variants := range collectValues[Variants]([]any{script.Scenes, script.SmallTalk}) {
		visitTexts(variants, func(_ language.Code, text string) { assert.NotContains(t, text, "{") })
	}
}

func TestStepConditionsNameRememberedSlots(t *testing.T) {
	script := loadScript(t)
	for _, scene := range script.Scenes {
		for _, slot := range scene.Remember {
			assert.NotEmpty(t, script.Slots[slot], slot)
		}
		for _, step := range collectValues[Step](scene) {
			assert.Subset(t, scene.Remember, slices.Concat(step.SkipIf, strings.Fields(step.Replaces)))
		}
	}
}

func TestEveryThemeWordHasAPromptWhoseHintUsesIt(t *testing.T) {
	catalog, err := content.Load()
	require.NoError(t, err)
	for _, scene := range loadScript(t).Scenes {
		for _, lang := range targetLanguages {
			words := catalog.ListThemeWords(lang, scene.Theme)
			assert.Equal(t, len(words), len(scene.WordPrompts), scene.Theme)
			for _, word := range words {
				hints := scene.WordPrompts[word.Key].Hint[language.BandA]
				require.NotEmpty(t, hints, "theme %s has no prompt for key %s", scene.Theme, word.Key)
				_, isUsed := detection.FindTerm(lang, word.Term, hints[0].Text(lang))
				assert.True(t, isUsed, "%q does not use %q", hints[0].Text(lang), word.Term)
			}
		}
	}
}

func TestNoLineOrHintIsCorrected(t *testing.T) {
	checker, err := correction.NewChecker()
	require.NoError(t, err)
	visitTexts(loadScript(t), func(lang language.Code, text string) {
		if !placeholderPattern.MatchString(text) {
			result, found := checker.Check(lang, text, nil)
			assert.False(t, found, "%q is corrected to %q", text, result.CorrectedText)
		}
	})
}

func TestNoHintIsTakenForAnIntentOrAGoodbye(t *testing.T) {
	script := loadScript(t)
	intents := collectValues[Intent](script.Intents)
	for _, step := range collectValues[Step](script) {
		visitTexts(step.Hint, func(lang language.Code, text string) {
			input := NewInput(lang, text)
			assert.False(t, script.Cues.Goodbye.MatchesSuffix(input), text)
			for _, intent := range intents {
				assert.False(t, script.HasIntent(input, intent), text)
			}
		})
	}
}

func TestHintIsTakenForAQuestionOnlyWhenItAsksOne(t *testing.T) {
	script := loadScript(t)
	for scenario, scene := range script.Scenes {
		answers := slices.Concat(scene.Answers, script.Answers)
		for _, step := range collectValues[Step]([]any{scene, script.SmallTalk}) {
			visitTexts(step.Hint, func(lang language.Code, text string) {
				input := NewInput(lang, text)
				isAnswered := slices.ContainsFunc(answers, func(answer Answer) bool { return answer.Match.MatchesAnywhere(input) })
				if isAnswered || script.IsQuestion(input) {
					assert.Contains(t, text, "?", scenario)
				}
			})
		}
	}
}

func TestEveryExpressionIsSpokenByTheTutor(t *testing.T) {
	script := loadScript(t)
	var spokenParts []any
	for _, step := range collectValues[Step](script) {
		step.Hint = nil
		spokenParts = append(spokenParts, step)
	}
	unspokenTerms := map[language.Code][]detection.Term{}
	visitTexts(script.Expressions, func(lang language.Code, text string) {
		unspokenTerms[lang] = append(unspokenTerms[lang], detection.Term{ID: text, Text: text})
	})

	for lang, terms := range unspokenTerms {
		matcher := detection.NewMatcher(lang, terms)
		for _, line := range collectValues[Line](spokenParts) {
			for _, match := range matcher.FindMatches(line.Text(lang)) {
				terms = slices.DeleteFunc(slices.Clone(terms), func(term detection.Term) bool { return term.ID == match.TermID })
			}
		}
		assert.Empty(t, terms)
	}
}
