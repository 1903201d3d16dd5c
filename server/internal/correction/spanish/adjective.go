package spanish

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isInflectedAdjective excludes adjectives that also serve as adverbs or as nouns in apposition.
func isInflectedAdjective(w *syntax.Word) bool {
	if !w.Has(tag.Adjective) || w.In("invariable") || w.Can(tag.Gerund) || w.Next.Has(tag.Noun) && isPrenominal(w) {
		return false
	}
	// A compound colour is invariable: "ojos azul claro".
	if w.In("colour") && w.Next.Is("claro", "oscuro", "marino") || w.Previous.In("colour") && w.Is("oscuro") {
		return false
	}
	return !w.Can(tag.Noun) || w.In("usual_adjective", "state") || w.Previous.In("degree")
}

// skipAdjectivePhrase returns the word before "muy alto" or "alto y muy fuerte", given the last adjective.
func skipAdjectivePhrase(adjective *syntax.Word) *syntax.Word {
	return adjective.SkipBack(func(w *syntax.Word) bool {
		return w.In("degree") || w.Is("un") && w.Next.Is("poco") || w.Has(tag.Adjective) && !w.In("invariable") ||
			(isCoordinator(w) || w.Is("ni", "pero")) && w.Previous.Has(tag.Adjective)
	})
}

// checkAdjectiveAgreement corrects "un hotel bonita".
func checkAdjectiveAgreement(adjective *syntax.Word) *syntax.Fix {
	if !isInflectedAdjective(adjective) {
		return nil
	}
	noun := skipAdjectivePhrase(adjective)
	isQuoted := noun.Is("color", "palabra") && !adjective.IsFormOf("favorito") // "de color roja", "la palabra bonito"
	isDayAfterTomorrow := adjective.Is("pasado") && adjective.Next.Is("mañana")
	if !noun.Has(tag.Noun) || noun.Can(tag.Infinitive) || noun.In("adverbial_noun") || isQuoted || isDayAfterTomorrow {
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

// canDescribeAnotherWord reports whether the adjective can belong to something other than the noun before it.
func canDescribeAnotherWord(adjective, noun *syntax.Word) bool {
	first := findPhraseStart(noun)
	before := first.Previous
	isBareComplement := before.Has(tag.Preposition) && !isDeterminer(before) && first == noun && noun.Has(tag.Singular)
	isCompared := adjective.In("comparative") || adjective.Previous.In("comparative")
	canBeVerb := adjective.Previous == noun && adjective.Can(tag.Finite|tag.Third|noun.Get(tag.Number))
	switch {
	case isBareComplement && !adjective.In("postnominal"), // "llegué a casa cansado"
		before.Is("y", "e", "o", "ni", ",") && adjective.Has(tag.Plural),                                                        // "pan y queso frescos"
		noun.Has(tag.Plural) && adjective.In("nationality") && adjective.Has(tag.Singular),                                      // "los gobiernos español y…"
		first.StartsClause && canBeVerb && !adjective.Next.Has(tag.Finite),                                                      // "este cuchillo corta bien"
		noun.Previous.Has(tag.Numeral) && isCompared && !noun.In("person"),                                                      // "dos años mayor"
		noun.In("school_subject") && adjective.In("school_subject"),                                                             // "estudio psicología español y arte"
		noun.In("body_part") && isCoordinator(adjective.SkipBack(syntax.IsDegree)) && !adjective.In("colour", "hair_adjective"), // "tiene pelo negro y delgada"
		adjective.In("language") && before.Has(tag.Preposition),                                                                 // "hablo con mi madre inglés"
		noun.In("time_noun") && before.IsFormOf("estar"):                                                                        // "está todo el día sola"
		return true
	}
	return canDescribeSubject(adjective, first) || agreesWithEarlierNoun(adjective, before)
}

// canDescribeSubject covers "estoy en la oficina ocupado". first starts the phrase of the noun before the adjective.
func canDescribeSubject(adjective, first *syntax.Word) bool {
	isPredicative := adjective.In("state", "manner") || adjective.Can(tag.Participle) && !adjective.In("usual_adjective")
	isSubject := first.StartsClause && !first.Previous.Is("que")
	isAttached := isSubject || first.Previous.IsFormOf("ser", "tener", "hay", "gustar", "encantar")
	return isPredicative && (!isAttached || adjective.Next.Has(tag.Preposition, tag.Verb))
}

// agreesWithEarlierNoun covers "una tarta de queso casera".
func agreesWithEarlierNoun(adjective, start *syntax.Word) bool {
	for w := start; !w.Has(tag.Boundary, tag.Finite) && !w.In("clause_opener"); w = w.Previous {
		if w.Has(tag.Noun, tag.Name, tag.Pronoun) && adjective.AgreesWith(w.Get(tag.Gender|tag.Number)) {
			return true
		}
	}
	return false
}

// checkPredicateAgreement corrects "mi hermana es alto" and "son muy trabajador".
func checkPredicateAgreement(adjective *syntax.Word) *syntax.Fix {
	if !isInflectedAdjective(adjective) && !isPersonPredicate(adjective) {
		return nil
	}
	verb, next := findLinkingVerb(adjective), adjective.Next
	// In "es bueno comer", the subject follows.
	precedesSubject := next.Has(tag.Infinitive, tag.Noun, tag.Name) || next.Is("que", "lo") && !adjective.Previous.Is("más")
	if verb == nil || precedesSubject {
		return nil
	}
	target := getPredicateTags(verb, adjective)
	// In "los colores son rojo y azul", each one is singular.
	isListed := target.Has(tag.Plural) && adjective.In("colour", "language") &&
		(next.Is("y", "e", ",", "o") || next.In("language") || adjective.FindBefore(2, isLanguage) != nil)
	if adjective.AgreesWith(target) || isListed {
		return nil
	}
	return adjective.Replace(adjective.Inflect(target))
}

// findLinkingVerb returns the conjugated verb that links the adjective to a subject, or nil.
func findLinkingVerb(adjective *syntax.Word) *syntax.Word {
	verb := skipAdjectivePhrase(adjective)
	if isMidAdverb(verb) {
		verb = verb.Previous
	}
	isFeeling := adjective.In("state", "mood") || adjective.Is("feliz")
	isFelt := isFeeling && verb.IsFormOf("sentir", "poner", "quedar") && verb.Previous.Is("se", "nos")
	if finite := findFiniteVerb(verb); finite.Has(tag.Finite) && (isCopula(verb) || isFelt) {
		return finite
	}
	return nil
}

// getPredicateTags returns the gender and number that the adjective certainly needs, if any.
func getPredicateTags(verb, adjective *syntax.Word) tag.Set {
	number := verb.Get(tag.Number)
	s := cmp.Or(findSubject(verb), findAntecedent(verb), findSharedSubject(verb, adjective))
	switch {
	case s == nil && isCoordinatedWithFeminine(adjective):
		return number | tag.Feminine
	case s == nil || !verb.AgreesWith(s.tags):
		// With a plural adjective, "es" is likelier to be the mistake.
		if number == tag.Singular && verb.Has(tag.Third) {
			return 0
		}
		return number
	case adjective.In("two_genders") || adjective.Is("ingeniero", "arquitecto", "abogado"): // "ella es médico"
		return number
	case !s.isPerson() && (adjective.In("language") || adjective.In("colour") && s.last.IsFormOf("favorito")):
		// The word is a noun in "mi especialización es inglés".
		return number
	case s.tags.Has(tag.Gender):
		return number
	}
	return number | s.tags&tag.Gender
}

// findFiniteVerb returns the conjugated verb of a group such as "van a ser" or "ha sido".
func findFiniteVerb(verb *syntax.Word) *syntax.Word {
	switch previous := verb.Previous; {
	case verb.Has(tag.Finite):
	case previous.Is("a") && previous.Previous.IsFormOf("ir"):
		return previous.Previous
	case previous.In("modal") || previous.IsFormOf("haber"):
		return previous
	}
	return verb
}

// findSharedSubject covers "mi madre es alta y es simpático", for an adjective that describes only people.
func findSharedSubject(verb, adjective *syntax.Word) *subject {
	conjunction := findGroupStart(verb).Previous
	if !conjunction.Is("y", "pero") || !adjective.In("state", "character") {
		return nil
	}
	earlier := conjunction.SkipBack(func(w *syntax.Word) bool {
		return !w.Has(tag.Finite, tag.Name, tag.Pronoun) && !w.In("person", "pet")
	})
	if s := findSubject(earlier); earlier.Has(tag.Finite) && s != nil && s.isPerson() {
		return s
	}
	return nil
}

// isCoordinatedWithFeminine covers "soy alta y delgado". Learners default to the masculine, so the feminine is the intended one.
func isCoordinatedWithFeminine(adjective *syntax.Word) bool {
	isFeminine := func(w *syntax.Word) bool {
		return isInflectedAdjective(w) && w.Get(tag.Gender) == tag.Feminine && w.EndsPhrase()
	}
	before := adjective.SkipBack(syntax.IsDegree)
	after := adjective.Next.SkipForward(syntax.IsDegree)
	return isCoordinator(before) && isFeminine(before.Previous) || isCoordinator(adjective.Next) && isFeminine(after)
}

func isLanguage(w *syntax.Word) bool {
	return w.In("language")
}

func isPersonPredicate(w *syntax.Word) bool {
	return (w.In("job") || w.IsFormOf("amigo")) && w.EndsClause() && !isCoordinator(w.Next)
}

// checkMuyOrMucho corrects "estoy mucho cansado" and "tengo muy hambre".
func checkMuyOrMucho(w *syntax.Word) *syntax.Fix {
	next := w.Next
	isComparative := next.In("comparative") || next.Is("superior", "inferior", "peores")
	if w.Is("mucho") && isCopula(w.Previous) && precedesAdjective(w) && !isComparative {
		return w.Replace("muy")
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
	if !w.Is("bien") || !w.EndsClause() || !verb.Is("es", "son", "era", "eran") {
		return nil
	}
	if s := findSubject(verb); s != nil && !s.isPerson() && s.tags&tag.Gender != 0 {
		return w.Replace(selectForm([]string{"bueno", "buena", "buenos", "buenas"}, s.tags))
	}
	return nil
}
