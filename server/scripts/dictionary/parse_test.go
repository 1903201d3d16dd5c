package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup/table"
)

func createPair(english, spanish string) pair {
	return pair{term{text: english}, term{text: spanish}}
}

func TestWalkPathsSkipsCyclesAndShorterSections(t *testing.T) {
	text := "0\t1\ta\t@0@\t0.0\t\n1\t1\tx\tx\t0.0\t\n1\t2\t@_SPACE_@\tb\t0.0\t\n2\t0.0\n--\n0\t2\tz\tz\t0.0\t\n"
	var paths []string

	parseTransducer(text).walkPaths(func(input, output string) { paths = append(paths, input+":"+output) })

	assert.Equal(t, []string{"a :b"}, paths)
}

func TestSpanishUnitsAreFormattedAsCardTerms(t *testing.T) {
	for text, expected := range map[string]string{
		"casa<n><f>":               "la casa",
		"agua<n><f>":               "el agua",
		"arena<n><f>":              "la arena",
		"chico<n><f>":              "la chica",
		"autodestrucción<n>":       "la autodestrucción",
		"tijeras<n><f>":            "las tijeras",
		"dar# cuenta<vblex><pron>": "darse cuenta",
	} {
		unit, isValid := parseLexicalUnit(text)
		require.True(t, isValid, text)

		formatted := formatSpanishTerm(unit)

		assert.Equal(t, expected, formatted.prefix+formatted.text)
	}
}

func TestApertiumProperNamesAreSkipped(t *testing.T) {
	_, isValid := parseApertiumPair("John<np><ant>", "Juan<np><ant>")

	assert.False(t, isValid)
}

func TestFreeDictEntryGivesOnePairPerTranslation(t *testing.T) {
	pairs := parseFreeDict("Preamble\ncaja /kaxa/\n1. box, case\n2. till (shop)\n", language.Spanish)

	assert.Equal(t, []pair{createPair("box", "caja"), createPair("case", "caja")}, pairs)
}

func TestPhrasesWithoutSpacesAreRemoved(t *testing.T) {
	pairs := pairSet{}
	pairs.addPair(createPair("meal", "comida"), language.Spanish)
	pairs.addPair(createPair("middaymeal", "comida"), language.Spanish)

	removeMisspelledPairs(pairs, nil)

	assert.Equal(t, pairSet{createPair("meal", "comida"): {language.Spanish: true}}, pairs)
}

func TestPairWeighsMoreInTheDirectionThatListsIt(t *testing.T) {
	pairs := pairSet{}
	pairs.addPair(createPair("box", "caja"), language.English)

	assert.Equal(t, []table.Row{{Term: "box", Weight: forwardWeight, Fields: []string{"box", "caja"}}}, pairs.listRows("en"))
	assert.Equal(t, []table.Row{{Term: "caja", Weight: reverseWeight, Fields: []string{"caja", "box"}}}, pairs.listRows("es"))
}

func TestWordNetEntryOmitsProperNames(t *testing.T) {
	index := "china n 2 1 @ 2 2 00000001 00000002  \n"
	data := "00000001 15 n 01 China 0 000 | a country in Asia\n" +
		"00000002 06 n 01 china 0 000 | fine porcelain; \"a white cup\"; \"a china cup\"\n"

	entries := parseWordClass(wordClasses[0], index, data, map[string]uint64{"china%1 2": 4})

	require.Len(t, entries, 1)
	assert.Equal(t, []synset{{definition: "fine porcelain", example: "a china cup", tagCount: 4}}, entries[0].senses)
}

func TestDictdEntryGivesItsTranslationsWithoutAnnotations(t *testing.T) {
	entry := parseDictdEntry("play /plei/ <v>\n1. spielen <v> [sport], etw. aufführen\n   \"an example\"\n2. (Musik) abspielen\n", false)

	assert.Equal(t, []string{"spielen", "aufführen", "abspielen"}, entry.listTranslations())
}

func TestNumberedGlossIsNotATranslation(t *testing.T) {
	entry := parseDictdEntry("bank /bank/ <n>\n1. sofá\n1. een meubel\n2. banco 2.\n3. een instelling\n 3.\n4. een ondiepte\n", true)

	assert.Equal(t, []string{"sofá", "banco"}, entry.listTranslations())
}

func TestCEDICTPrefersTheFrequentWord(t *testing.T) {
	text := "女王 女王 [nu:3 wang2] /queen/\n后妃 后妃 [hou4 fei1] /queen/\n"

	weights := parseCEDICT(text, map[string]wordUsage{"女王": {500, "noun"}, "后妃": {20, "noun"}})

	assert.Greater(t, weights[nativePair{"queen", "女王", "noun"}], weights[nativePair{"queen", "后妃", "noun"}])
}
