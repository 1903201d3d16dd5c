package spanish

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPredicateAgreement corrects "mi hermana es alto" and "son muy trabajador".
func checkPredicateAgreement(adjective *syntax.Word) *syntax.Fix {
	if adjective.In("demonstrative") {
		return checkDemonstrativeSubject(adjective)
	}
	if !isInflectedAdjective(adjective) && !isPersonPredicate(adjective) {
		return nil
	}
	verb, next := findLinkingVerb(adjective), adjective.Next
	// In "es bueno comer", the subject follows.
	precedesSubject := next.Has(tag.Infinitive, tag.Noun, tag.Name) || next.Is("que", "lo") && !adjective.Previous.Is("más")
	isInterjection := adjective.Is("bueno") && (adjective.Previous.Has(tag.Adjective) || adjective.Previous.Is("estamos"))
	if verb == nil || precedesSubject || isInterjection {
		return nil
	}
	target := getPredicateTags(verb, adjective)
	// In "los colores son rojo y azul", each one is singular.
	isListed := target.Has(tag.Plural) && isListItem(adjective) &&
		(isListSeparator(next) || isListItem(next) || adjective.FindBefore(2, isListItem) != nil)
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
	isFelt := adjective.In("feeling") && verb.In("reflexive_copula") && verb.Previous.Is("se", "nos")
	if finite := findFiniteVerb(verb); finite.Has(tag.Finite) && (isCopula(verb) || verb.IsFormOf("parecer") || isFelt) {
		return finite
	}
	return nil
}

// getPredicateTags returns the gender and number that the adjective certainly needs, if any.
func getPredicateTags(verb, adjective *syntax.Word) tag.Set {
	number := verb.Get(tag.Number)
	s := cmp.Or(findSubject(verb), findAntecedent(verb), findSharedSubject(verb, adjective))
	pronoun := findGroupStart(verb).Previous
	switch {
	case pronoun.In("neuter_subject") && pronoun.StartsClause && verb.Has(tag.Third|tag.Singular):
		return tag.Masculine | tag.Singular
	case s == nil && isCoordinatedWithFeminine(adjective):
		return number | tag.Feminine
	case s == nil || !verb.AgreesWith(s.tags):
		// With a plural adjective, "es" is likelier to be the mistake.
		if number == tag.Singular && verb.Has(tag.Third) {
			return 0
		}
		return number
	case adjective.In("two_genders", "masculine_for_women"): // "ella es médico"
		return number
	case !s.isPerson() && (adjective.In("language") || adjective.In("colour") && s.last.IsFormOf("favorito")):
		// The word is a noun in "mi especialización es inglés".
		return number
	case s.tags.Has(tag.Gender):
		return number
	}
	return number | s.tags&tag.Gender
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

func isListItem(w *syntax.Word) bool {
	return w.In("colour", "language") && w.Has(tag.Singular)
}

func isPersonPredicate(w *syntax.Word) bool {
	return w.In("role") && w.EndsClause() && !isCoordinator(w.Next)
}

// checkPredicateNounGender corrects "ella es un estudiante" and "mi madre es un buen cocinero".
func checkPredicateNounGender(noun *syntax.Word) *syntax.Fix {
	if !noun.Has(tag.Noun|tag.Singular|tag.Masculine) || !noun.In("role") || noun.In("two_genders") {
		return nil
	}
	first := findPhraseStart(noun)
	verb := findFiniteVerb(first.Previous)
	if first == noun || !first.Previous.IsFormOf("ser") || !verb.Has(tag.Finite) {
		return nil
	}
	s := findSubject(verb)
	isWoman := s != nil && s.isPerson() && s.tags&tag.Gender == tag.Feminine && !s.head.In("epicene")
	switch {
	case !isWoman:
		return nil
	case !noun.Has(tag.Feminine):
		return noun.Replace(noun.Inflect(tag.Feminine))
	case first.In("article"):
		return first.Replace(inflectModifier(first, tag.Feminine))
	}
	return nil
}

// checkDemonstrativeSubject corrects "este es mi hermana".
func checkDemonstrativeSubject(pronoun *syntax.Word) *syntax.Fix {
	verb := pronoun.Next
	noun := verb.Next.SkipForward(isModifier)
	if !pronoun.StartsClause || !verb.IsFormOf("ser") || !verb.Next.In("possessive") || !noun.Has(tag.Noun) {
		return nil
	}
	// A pronoun for a person keeps its gender in "este es mi pareja".
	target := getGender(noun) | verb.Get(tag.Number)&noun.Get(tag.Number)
	if pronoun.AgreesWith(target) || noun.In("epicene") {
		return nil
	}
	return pronoun.Replace(pronoun.Inflect(tag.Determiner | target))
}
