package dialogue

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

func TestEmbeddedScriptIsValid(t *testing.T) {
	_, err := Load()

	require.NoError(t, err)
}

// A learner can raise any shared rule or topic in a formal scene, so shared lines are checked too.
func TestFormalLinesNeverAddressTheLearnerInformally(t *testing.T) {
	script, err := Load()
	require.NoError(t, err)
	roots := []any{&script.Shared}
	for _, scene := range script.Scenes {
		if scene.IsFormal {
			roots = append(roots, scene)
		}
	}
	// The learner says the hints, the app shows the titles, and lessons are informal.
	exempt := map[Line]bool{}
	visitLines(&script.Prompts.Lessons, func(line Line) { exempt[line] = true })
	visitAll(script, func(step *Step) { visitLines(&step.Hint, func(line Line) { exempt[line] = true }) })
	visitAll(script, func(mission *Mission) { exempt[mission.Title], exempt[mission.Situation] = true, true })
	visitAll(script, func(goal *Goal) { exempt[goal.Title] = true })

	for _, root := range roots {
		visitLines(root, func(line Line) {
			for _, word := range lemma.AnalyzeText(language.Spanish, line.SelectRegister(true).Spanish) {
				if isInformalWord(word) && !exempt[line] {
					t.Errorf("%q is informal in %q", word.Text, line.Spanish)
				}
			}
		})
	}
}

func isInformalWord(word lemma.Word) bool {
	isOtherReading := func(reading lemma.Analysis) bool {
		return reading.PartOfSpeech != lemma.Verb || reading.Person != lemma.SecondPerson
	}
	return word.Is("tú", "tu", "tus", "te", "ti", "contigo", "tuyo", "tuya") ||
		(word.IsKnown && word.Written == word.Text && !word.Is("ganas") && !word.HasReading(isOtherReading))
}

func TestInvalidDataIsRejected(t *testing.T) {
	const scene = "greeting: Hi. | Hola.\nfarewell: Bye. | Adiós.\n"
	for data, expected := range map[string]string{
		"answer: []": "field answer not found",
		"answers: [{match: wifi, say: Yes. | Sí.}]":               `expected "English | Spanish"`,
		"answers: [{match: (a | b, say: Yes. | Sí.}]":             `missing ")"`,
		"answers: [{match: <missing> | b, say: Yes. | Sí.}]":      "unknown class or list <missing>",
		"answers: [{match: a | b, then: missing}]":                `unknown step "missing"`,
		"answers: [{match: a | b, if: missing}]":                  `unknown variable "missing"`,
		"answers: [{match: a | b, if: pet=missing}]":              `"missing" is not a value of "pet"`,
		"answers: [{match: a | b, set: pet=missing}]":             "unknown value in pet=missing",
		"answers: [{match: a | b, say: '{missing} | {missing}'}]": "unknown placeholder {missing}",
		"answers: [{match: a | b, say: {A: Yes. | Sí.}}]":         `band keys spell "A"`,
		"answers: [{match: a | b, say: 'Yes? | Sí?'}]":            "unpaired question or exclamation marks",
		"answers: [{say: Yes. | Sí.}]":                            `needs "match"`,
		"steps: {first: {ask: Hi. | Hola.}}":                      `needs "ask" and "hint"`,
		"missions: [{id: empty}]":                                 "has 0 goals, expected 3",
	} {
		t.Run(expected, func(t *testing.T) {
			files := fstest.MapFS{
				"data/shared/learner.yaml": {Data: []byte("slots: [{name: pet}]\nlists: {pet: [a dog | un perro]}")},
				"data/test/scene.yaml":     {Data: []byte(scene + data)},
			}

			_, err := loadScript(files)

			require.ErrorContains(t, err, expected)
		})
	}
}
