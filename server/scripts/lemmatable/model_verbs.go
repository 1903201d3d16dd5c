package main

import (
	"strings"

	"dilo.app/server/internal/language"
)

// modelVerb conjugates the verb prefix+suffix by replacing modelPrefix in the forms of modelPrefix+suffix.
type modelVerb struct {
	prefix, modelPrefix, suffix string
}

// modelVerbs lists the common irregular verbs that Apertium lacks or conjugates as regular ones.
var modelVerbs = map[language.Code][]modelVerb{
	language.English: {
		{"bl", "f", "eed"}, {"kn", "f", "eel"}, {"l", "d", "ie"}, {"mis", "", "take"}, {"over", "", "sleep"},
		{"over", "", "take"}, {"qu", "h", "it"}, {"r", "s", "ing"}, {"sp", "s", "it"}, {"st", "sw", "ing"},
	},
	language.Spanish: {{"a", "", "costar"}, {"alm", "f", "orzar"}, {"tr", "s", "onar"}},
}

// applyModelVerb returns rows with the verb's own rows replaced by those derived from its model.
func applyModelVerb(rows []string, verb modelVerb) []string {
	var result []string
	for _, row := range rows {
		fields := strings.Split(row, "\t")
		form, lemma, tags := fields[0], fields[1], fields[2]
		isVerb := strings.HasPrefix(tags, "vblex")
		if !isVerb || lemma != verb.prefix+verb.suffix {
			result = append(result, row)
		}
		if isVerb && lemma == verb.modelPrefix+verb.suffix {
			derivedForm := verb.prefix + strings.TrimPrefix(form, verb.modelPrefix)
			result = append(result, formatRow(derivedForm, verb.prefix+verb.suffix, strings.Fields(tags)))
		}
	}
	return result
}
