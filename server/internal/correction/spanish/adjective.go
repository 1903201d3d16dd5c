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
	if !noun.Has(tag.Noun) || noun.In("adverbial_noun") || noun.Is("color", "palabra") && !adjective.IsFormOf("favorito") || adjective.Next.Is("mañana") && adjective.Is("pasado") {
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

// canDescribeAnotherWord covers "tarta de queso casera", "pan y queso frescos" and "llegué a casa cansado".
func canDescribeAnotherWord(adjective, noun *syntax.Word) bool {
	before := noun.SkipBack(func(w *syntax.Word) bool { return isModifier(w) && !w.Has(tag.Preposition) })
	if before.Has(tag.Preposition) && before.Next == noun && noun.Has(tag.Singular) && !isDeterminer(before) && !adjective.In("postnominal") {
		return true
	}
	if before.Is("y", "e", "o", "ni", ",") && adjective.Has(tag.Plural) || noun.Has(tag.Plural) && adjective.In("nationality") && adjective.Has(tag.Singular) {
		return true
	}
	// "Corta" is a verb in "este cuchillo corta bien".
	if before.Next.StartsClause && adjective.Previous == noun && adjective.Can(tag.Finite|tag.Third|noun.Get(tag.Number)) && !adjective.Next.Has(tag.Finite) {
		return true
	}
	// A measure comes before a comparison: "dos años mayor".
	if noun.Previous.Has(tag.Numeral) && (adjective.In("comparative") || adjective.Previous.In("comparative")) && !noun.In("person") {
		return true
	}
	if adjective.In("language") && before.Has(tag.Preposition) {
		return true
	}
	isObjectOrSubject := before.Next.StartsClause || before.IsFormOf("ser", "tener", "hay", "gustar", "encantar")
	if (adjective.Can(tag.Participle) && !adjective.In("usual_adjective") || adjective.In("state", "manner")) && (!isObjectOrSubject || adjective.Next.Has(tag.Preposition, tag.Verb)) {
		return true
	}
	for w := before; !w.Has(tag.Boundary, tag.Finite) && !w.In("clause_opener") || isCoordinator(w); w = w.Previous {
		if w.Has(tag.Noun, tag.Name, tag.Pronoun) && adjective.AgreesWith(w.Get(tag.Gender|tag.Number)) {
			return true
		}
	}
	return noun.In("time_noun") && isCopula(before) && !before.IsFormOf("ser")
}

// checkPredicateAgreement corrects "mi hermana es alto" and "son muy trabajador".
func checkPredicateAgreement(adjective *syntax.Word) *syntax.Fix {
	if !isInflectedAdjective(adjective) && !isPersonPredicate(adjective) {
		return nil
	}
	verb := skipAdjectivePhrase(adjective)
	if isMidAdverb(verb) {
		verb = verb.Previous
	}
	// In "es bueno comer", the subject follows.
	isLinked := isCopula(verb) || verb.IsFormOf("sentir", "poner", "quedar") && verb.Previous.Is("se", "nos") && (adjective.In("state", "mood") || adjective.Is("feliz"))
	verb = findFiniteVerb(verb)
	if !isLinked || !verb.Has(tag.Finite) || adjective.Next.Has(tag.Infinitive, tag.Noun, tag.Name) || adjective.Next.Is("que", "lo") && !adjective.Previous.Is("más") {
		return nil
	}
	target := verb.Get(tag.Number)
	if s := cmp.Or(findSubject(verb), findAntecedent(verb), findSharedSubject(verb, adjective)); s != nil && verb.AgreesWith(s.tags) {
		if s.tags&tag.Gender != tag.Gender && (s.isPerson() || !adjective.In("language") && (!adjective.In("colour") || !s.last.IsFormOf("favorito"))) {
			target |= s.tags & tag.Gender
		}
	} else if s == nil && isCoordinatedWithFeminine(adjective) {
		target |= tag.Feminine
	} else if target == tag.Singular && verb.Has(tag.Third) {
		return nil
	}
	if adjective.In("two_genders") || adjective.Is("ingeniero", "arquitecto", "abogado") {
		target &= tag.Number
	}
	if adjective.AgreesWith(target) || target.Has(tag.Plural) && adjective.In("colour", "language") && adjective.Next.Is("y", "e", ",", "o") {
		return nil
	}
	return adjective.Replace(adjective.Inflect(target))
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
	earlier := conjunction.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Finite, tag.Name, tag.Pronoun) && !w.In("person", "pet") })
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
	return isCoordinator(before) && isFeminine(before.Previous) || isCoordinator(adjective.Next) && isFeminine(adjective.Next.SkipForward(syntax.IsDegree))
}

func isPersonPredicate(w *syntax.Word) bool {
	return (w.In("job") || w.IsFormOf("amigo")) && w.EndsClause() && !isCoordinator(w.Next)
}

// checkMuyOrMucho corrects "estoy mucho cansado" and "tengo muy hambre".
func checkMuyOrMucho(w *syntax.Word) *syntax.Fix {
	next := w.Next
	if w.Is("mucho") && isCopula(w.Previous) && precedesAdjective(w) && !next.In("comparative") && !next.Is("superior", "inferior", "peores") {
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
