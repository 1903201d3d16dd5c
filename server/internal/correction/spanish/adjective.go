package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isInflectedAdjective excludes adjectives that also serve as adverbs or as nouns in apposition.
func isInflectedAdjective(w *syntax.Word) bool {
	isAdjectival := w.Has(tag.Adjective) || w.Has(tag.Participle) && !w.Can(tag.Finite) && !isPerfectParticiple(w)
	if !isAdjectival || w.In("invariable") || w.Can(tag.Gerund) || w.Next.Has(tag.Noun) && isPrenominal(w) {
		return false
	}
	// A compound colour is invariable: "ojos azul claro".
	if w.In("colour") && w.Next.Is("claro", "oscuro", "marino") || w.Previous.In("colour") && w.Is("oscuro") {
		return false
	}
	return !w.Can(tag.Noun) || w.In("usual_adjective", "state") || w.Previous.In("degree")
}

// isDegreeWord also covers the article of "un poco".
func isDegreeWord(w *syntax.Word) bool {
	return w.In("degree") || w.Is("un") && w.Next.Is("poco")
}

// skipAdjectivePhrase returns the word before "muy alto" or "alto y muy fuerte", given the last adjective.
func skipAdjectivePhrase(adjective *syntax.Word) *syntax.Word {
	return adjective.SkipBack(func(w *syntax.Word) bool {
		return isDegreeWord(w) || w.Has(tag.Adjective) && !w.In("invariable") ||
			(isCoordinator(w) || w.Is("ni", "pero")) && w.Previous.Has(tag.Adjective)
	})
}

// checkAdjectiveAgreement corrects "un hotel bonita".
func checkAdjectiveAgreement(adjective *syntax.Word) *syntax.Fix {
	if !isInflectedAdjective(adjective) {
		return nil
	}
	noun := skipAdjectivePhrase(adjective)
	// The adjective is a value in "de color roja", "la palabra bonito" and "dos idiomas inglés y chino".
	isValue := noun.In("naming_noun") && !adjective.In("preference") || noun.In("list_heading") && isListItem(adjective)
	isDayAfterTomorrow := adjective.Is("pasado") && adjective.Next.Is("mañana")
	if !noun.Has(tag.Noun) || noun.Can(tag.Infinitive) || noun.In("adverbial_noun") || isValue || isDayAfterTomorrow {
		return nil
	}
	if noun.Can(tag.Adjective) && !noun.In("person", "usual_noun") && !noun.Previous.In("possessive", "indefinite") {
		return nil
	}
	target := getGender(noun) | getNumber(noun)
	if adjective.AgreesWith(target) || canDescribeAnotherWord(adjective, noun) {
		return nil
	}
	if target.Has(tag.Number) {
		target &^= tag.Number
	}
	return adjective.Replace(adjective.Inflect(target))
}

// checkMuyOrMucho corrects "estoy mucho cansado" and "tengo muy hambre".
func checkMuyOrMucho(w *syntax.Word) *syntax.Fix {
	next := w.Next
	isAttributive := w.Previous.Has(tag.Noun) && w.Previous.Previous.In("indefinite") && !next.Can(tag.Noun, tag.Adverb)
	if w.Is("mucho") && (isCopula(w.Previous) || isAttributive) && precedesAdjective(w) && !next.In("comparative") {
		return w.Replace("muy")
	}
	if w.Is("mucha", "muchos", "muchas") && w.Previous.Has(tag.Noun) && w.EndsClause() && findPhraseStart(w.Previous) != w.Previous {
		return w.Replace("mucho")
	}
	isNoun := next.Can(tag.Noun) && (!next.Can(tag.Adjective, tag.Adverb, tag.Participle) || next.Is("frío") && next.EndsPhrase())
	if w.Is("muy") && w.Previous.IsFormOf("tener", "hacer", "hay", "haber") && isNoun {
		return w.Replace(selectForm([]string{"mucho", "mucha", "muchos", "muchas"}, next.Get(tag.Gender|tag.Number)))
	}
	return nil
}

// checkBien corrects "la comida es muy bien".
func checkBien(w *syntax.Word) *syntax.Fix {
	verb := w.SkipBack(syntax.IsDegree)
	if !w.Is("bien") || !w.EndsClause() || !verb.IsFormOf("ser") || !verb.Has(tag.Present, tag.Imperfect) {
		return nil
	}
	if s := findSubject(verb); s != nil && !s.isPerson() && s.tags&tag.Gender != 0 {
		return w.Replace(selectForm([]string{"bueno", "buena", "buenos", "buenas"}, s.tags))
	}
	return nil
}

// checkShortForm corrects "un bueno libro" and "uno hermano".
func checkShortForm(w *syntax.Word) *syntax.Fix {
	noun := w.Next
	canBeModifier := noun.In("adverb") || noun.Can(tag.Adjective) && !noun.In("person")
	if !w.In("short_form") || !noun.Has(tag.Noun|tag.Singular) || canBeModifier {
		return nil
	}
	isObject := w.Previous.In("verb_with_object") && !isCopula(w.Previous) || w.Previous.Is("y", "con", "en")
	isDeterminerUse := w.Has(tag.Pronoun) && (isObject || noun.Is("día", "año", "mes")) && !noun.In("mass_noun")
	if isDeterminerUse || w.Has(tag.Adjective) && (isModifier(w.Previous) && !w.Previous.Is("lo") || w.Previous.Is("hace")) {
		return w.Replace(w.Lookup("short_form"))
	}
	return nil
}

// checkAdjectivePosition corrects "mi favorito color".
func checkAdjectivePosition(w *syntax.Word) *syntax.Fix {
	isMisplaced := w.In("postnominal") || w.Is("mayor", "menor") && w.Next.IsFormOf("hermano", "hijo")
	if !w.Has(tag.Adjective) || !isMisplaced || !w.Previous.In("indefinite", "possessive") || !w.Next.Has(tag.Noun) {
		return nil
	}
	return syntax.ReplaceRange(w, w.Next, w.Next.Form, w.Form)
}
