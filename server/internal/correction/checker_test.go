package correction

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

func createChecker(t testing.TB) *Checker {
	t.Helper()
	checker, err := NewChecker()
	require.NoError(t, err)
	return checker
}

// createSpokenTurn gives text as a recognizer would: in lower case, without punctuation.
func createSpokenTurn(lang language.Code, text string) Turn {
	return Turn{Lang: lang, Text: strings.Join(lemma.Tokenize(text), " "), IsSpoken: true}
}

// listClauses returns each correction as "original → corrected".
func listClauses(checker *Checker, turn Turn) []string {
	var clauses []string
	for _, correction := range checker.FindCorrections(turn) {
		clauses = append(clauses, correction.OriginalText+" → "+correction.CorrectedText)
	}
	return clauses
}

func assertNotCorrected(t *testing.T, checker *Checker, lang language.Code, text string) {
	t.Helper()
	assert.Empty(t, listClauses(checker, Turn{Lang: lang, Text: text}))
}

func TestTypedSentenceIsCorrected(t *testing.T) {
	checker := createChecker(t)
	for _, testCase := range []struct {
		name           string
		lang           language.Code
		text, expected string
	}{
		{"fixes every mistake in the clause", language.English, "She have two brother.", "She has two brothers."},
		{"omits the other clauses", language.English, "Well, Ana, he don't know!", "he doesn't know"},
		{"omits the other sentences", language.English, "Hello. I am agree. Thank you.", "I agree."},
		{"accepts a curly apostrophe", language.English, "He don’t know.", "He doesn't know."},
		{"restores a missing apostrophe", language.English, "Im student", "I'm a student"},
		{"restores missing accents", language.Spanish, "Tambien soy cansado.", "También estoy cansado."},
		{"capitalizes after an opening mark", language.Spanish, "¿Eres cansada?", "¿Estás cansada?"},
		{"propagates agreement", language.Spanish, "El casa es bonito.", "La casa es bonita."},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			corrections := checker.FindCorrections(Turn{Lang: testCase.lang, Text: testCase.text})

			require.NotEmpty(t, corrections)
			assert.Equal(t, testCase.expected, corrections[0].CorrectedText)
		})
	}
}

func TestLongSpokenTurnGivesOneShortClauseForEachMistake(t *testing.T) {
	turn := createSpokenTurn(language.English, "I live in Lima, my sister work in a bank and I have two dog, they are very nice.")

	assert.Equal(t, []string{
		"my sister work in a bank → my sister works in a bank",
		"i have two dog → i have two dogs",
	}, listClauses(createChecker(t), turn))
}

func TestLongClauseIsCutAtWholePhrases(t *testing.T) {
	turn := createSpokenTurn(language.Spanish, "El próximo verano me quedaré en un hotel bonita con toda la familia de mi novia.")

	assert.Equal(t, []string{"en un hotel bonita → en un hotel bonito"}, listClauses(createChecker(t), turn))
}

func TestClauseDoesNotStartInsideItsSubject(t *testing.T) {
	turn := createSpokenTurn(language.Spanish, "Mi hermana mayor y yo siempre vamos a la parque.")

	assert.Equal(t, "vamos al parque", createChecker(t).FindCorrections(turn)[0].CorrectedText)
}

func TestExcerptOfSpokenTurn(t *testing.T) {
	checker := createChecker(t)
	for _, testCase := range []struct {
		name           string
		lang           language.Code
		text, expected string
	}{
		{"keeps an existential subject", language.English, "i like it there is many shops", "there are many shops"},
		{"omits part of a coordinated subject", language.Spanish, "es tarde ana y yo comemos un pizza", "comemos una pizza"},
		{"adds the verb to an edited subject", language.Spanish, "ella le gusta leer libros en casa", "a ella le gusta leer libros"},
		{"adds the verb in a subordinate clause", language.Spanish, "creo que ella le gusta leer", "creo que a ella le gusta leer"},
		{"keeps an edited verb's whole subject", language.English, "it was tiny and my mother and i was sad", "my mother and i were sad"},
		{"keeps two coordinated nouns", language.English, "it is big and my mom and my dad lives there", "my mom and my dad live there"},
		{"does not start inside a question phrase", language.English, "so how long have you know him", "have you known him"},
		{"omits a trailing filler", language.English, "i have two dog yeah", "i have two dogs"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			corrections := checker.FindCorrections(createSpokenTurn(testCase.lang, testCase.text))

			require.NotEmpty(t, corrections)
			assert.Equal(t, testCase.expected, corrections[0].CorrectedText)
		})
	}
}

func TestExcerptDoesNotStartInsideAContraction(t *testing.T) {
	turn := Turn{Lang: language.English, Text: "who's your favorite super hero"}

	assert.Equal(t, []string{"your favorite super hero → your favorite superhero"}, listClauses(createChecker(t), turn))
}

func TestExcerptThatIsStillMalformedIsNotShown(t *testing.T) {
	checker := createChecker(t)
	turn := createSpokenTurn(language.English, "he carry his a big bag")

	require.Equal(t, "he carries his a big bag", checker.CorrectText(turn))
	assert.Empty(t, listClauses(checker, turn))
}

func TestMostImportantCorrectionComesFirst(t *testing.T) {
	turn := createSpokenTurn(language.Spanish, "Hablo español y inglés pero hoy soy cansado.")

	assert.Equal(t, []string{
		"hoy soy cansado → hoy estoy cansado",
		"hablo español y inglés → hablo español e inglés",
	}, listClauses(createChecker(t), turn))
}

func TestTwoMistakesInAClauseHaveTheirOwnExplanations(t *testing.T) {
	corrections := createChecker(t).FindCorrections(Turn{Lang: language.English, Text: "She have two brother."})

	require.Len(t, corrections, 2)
	assert.NotEqual(t, corrections[0].Explanations, corrections[1].Explanations)
	assert.Equal(t, []Edit{corrections[0].Edit, corrections[1].Edit}, corrections[0].ClauseEdits)
}

func TestRepeatedMistakeInAClauseIsReportedOnce(t *testing.T) {
	turn := Turn{Lang: language.Spanish, Text: "Leo todos los noches."}

	assert.Equal(t, []string{"Leo todos los noches. → Leo todas las noches."}, listClauses(createChecker(t), turn))
}

func TestEditIsEqualInTranscriptsThatShareTheMistake(t *testing.T) {
	checker := createChecker(t)

	first := checker.FindCorrections(createSpokenTurn(language.English, "she work in a bank"))
	second := checker.FindCorrections(createSpokenTurn(language.English, "and she work in the tank"))

	assert.Equal(t, first[0].Edit, second[0].Edit)
}

func TestInaudibleMistakeIsCorrectedOnlyWhenTyped(t *testing.T) {
	checker := createChecker(t)
	for text, lang := range map[string]language.Code{
		"its a nice day": language.English, "your welcome": language.English, "their is a problem": language.English,
		"i travel alot": language.English, "she is taller then me": language.English, "ella va estudiar": language.Spanish,
	} {
		t.Run(text, func(t *testing.T) {
			assert.Len(t, listClauses(checker, Turn{Lang: lang, Text: text}), 1)
			assert.Empty(t, listClauses(checker, createSpokenTurn(lang, text)))
		})
	}
}

func TestMisspellingIsCorrectedOnlyWhenTyped(t *testing.T) {
	checker, text := createChecker(t), "it is difficoult"

	assert.Equal(t, "it is difficult", checker.CorrectText(Turn{Lang: language.English, Text: text}))
	assert.Equal(t, text, checker.CorrectText(createSpokenTurn(language.English, text)))
}

func TestFixedPhraseIsKeptWhenItsClauseIsCorrected(t *testing.T) {
	turn := Turn{Lang: language.English, Text: "they is on special offer"}

	assert.Equal(t, "they are on special offer", createChecker(t).CorrectText(turn))
}

func TestMissingAccentsAloneAreNotCorrected(t *testing.T) {
	assertNotCorrected(t, createChecker(t), language.Spanish, "el esta aqui y tu estas en el cafe")
}

func TestClauseWithTooManyMistakesIsNotShown(t *testing.T) {
	turn := Turn{Lang: language.Spanish, Text: "Soy cansado. Tengo un casa" + strings.Repeat(" y un casa", maxPassCount)}

	assert.Equal(t, []string{"Soy cansado. → Estoy cansado."}, listClauses(createChecker(t), turn))
}

func TestCorrectSpeechClipTranscriptsAreNotCorrected(t *testing.T) {
	// These transcripts have real mistakes: "he want", "one of the horse" and "el limón más ácida".
	ungrammaticalClips := map[string]bool{"en/so_008110247.flac": true, "en/so_096100001.flac": true, "es/cv_es_18356405.flac": true}
	directory := os.Getenv("SPEECH_CLIP_DIRECTORY")
	if directory == "" {
		t.Skip("SPEECH_CLIP_DIRECTORY is not set")
	}
	manifest, err := os.ReadFile(filepath.Join(directory, "manifest.tsv"))
	require.NoError(t, err)
	rows := strings.Split(strings.TrimSpace(string(manifest)), "\n")[1:]
	require.NotEmpty(t, rows)
	checker := createChecker(t)

	for _, row := range rows {
		columns := strings.Split(row, "\t")
		fileName, setName, transcript := columns[0], columns[1], columns[2]
		if !ungrammaticalClips[fileName] {
			assertNotCorrected(t, checker, language.Code(setName[:2]), transcript)
		}
	}
}

func TestBuiltinExamplesAreNotCorrected(t *testing.T) {
	catalog, err := content.Load()
	require.NoError(t, err)
	checker := createChecker(t)

	for _, collection := range catalog.ListCollections() {
		for _, word := range collection.Words {
			assertNotCorrected(t, checker, word.Lang, word.Example)
		}
	}
}

func FuzzCorrectionQuotesTheTurn(f *testing.F) {
	for _, text := range []string{"", " \n", "¿?", "🙂", "\xff", "I’m agree", "İ'm agree", "¿Yo gusto los perros?", "no no no no"} {
		f.Add(text)
	}
	checker := createChecker(f)
	f.Fuzz(func(t *testing.T, text string) {
		for lang := range checker.ruleSets {
			for _, correction := range checker.FindCorrections(Turn{Lang: lang, Text: text}) {
				assert.Contains(t, text, correction.OriginalText)
				assert.NotEqual(t, correction.OriginalText, correction.CorrectedText)
			}
		}
	})
}
