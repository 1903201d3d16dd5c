package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isCertainSubject reports whether a noun phrase in front of the verb can be nothing but its subject.
func isCertainSubject(s *subject, verb *syntax.Word) bool {
	before := s.first.Previous
	switch {
	case s.head.In("time_noun") && (!s.first.Is("the", "my") || !verb.In("thing_verb")), s.head.In("partitive"),
		s.first.Has(tag.Numeral) && !s.first.Is("one") && (!s.isPerson() || !verb.Next.Has(tag.Gerund)): // "ten years is long"
		return false
	case before.Has(tag.Verb) && !before.IsFormOf("think", "hope", "guess", "believe"): // "I heard the baby cry"
		return false
	case verb.Is("see", "do", "have") && verb.Next.Is("you"): // "my pleasure see you tomorrow"
		return false
	case !s.isThirdSingular():
		return isCertainPluralSubject(s, verb)
	case s.head.In("first_name", "everyone"), s.first.Is("no") && s.head.Is("one"):
		return !canBeCommand(s, verb)
	case s.head.Has(tag.Pronoun):
		hasObject := verb.In("thing_verb") && (verb.Next.In("object") || s.head.Is("this") && verb.Next.In("possessive", "article"))
		return hasObject ||
			verb.In("linking_verb", "stative", "do") && (!verb.In("be") || isSubjectPosition(s.head) && !verb.Next.In("subject"))
	case s.first == s.head:
		return isCertainBareSubject(s, verb)
	case !s.first.In("possessive") && s.first.Clitic == "" && !s.first.In("singular_determiner"):
		return s.first.Has(tag.Adjective, tag.Noun) && s.head.In("uncountable", "also_mass") && !s.first.CanBeIn("usual_verb") &&
			isCertainBareSubject(s, verb)
	case verb.Can(tag.Participle) && !verb.Is("become", "come"), verb.In("be") && verb.Next.Is("you"):
		return false
	}
	return verb.In("conjugation") || !canBeCompound(s, verb)
}

func isCertainPluralSubject(s *subject, verb *syntax.Word) bool {
	isTitle := s.first.Has(tag.Name) && !s.first.In("first_name")
	hasSingularPredicate := verb.In("be") && (verb.Next.In("article", "possessive") || verb.Next.Is("what", "one"))
	isCompound := s.first.Has(tag.Noun) && !s.first.Can(tag.Gerund) && !s.first.CanBeIn("usual_verb") && s.head.In("usually_plural")
	switch {
	case isTitle, s.first.Is("every"), verb.Next.In("nominative"), !isCompound && !s.first.AgreesWith(getNumber(s.head)):
		return false
	case s.first.Is("what") || s.first.Previous.Is("what") ||
		s.head.Previous.Has(tag.Name) && s.head.Can(tag.Verb): // "what matters is"
		return false
	case s.isPerson():
		return true
	case hasSingularPredicate: // "chips is my favourite"
		return s.head.In("usually_plural")
	}
	return !verb.Can(tag.Noun) || !verb.Next.Has(tag.Boundary)
}

// isCertainBareSubject covers "music help me".
func isCertainBareSubject(s *subject, verb *syntax.Word) bool {
	noun, opener := s.head, s.first.Previous
	opensClause := opener.Has(tag.Boundary, tag.Conjunction) && !opener.In("relative") || isSubjectPosition(s.first) ||
		opener.Previous.Is("think")
	canBeVerb := noun.Can(tag.Verb) && noun == s.first && !noun.In("uncountable")
	if !opensClause || noun.In("person") || noun.Is("sir", "honey", "god") || canBeVerb || verb.In("do") && !verb.Next.In("stative") ||
		verb.Next.In("subject") && !verb.In("takes_two_objects") && !verb.Is("make", "help") {
		return false
	}
	hasComplement := verb.Next.Has(tag.Pronoun, tag.Participle, tag.Determiner, tag.Adjective, tag.Adverb) || !verb.Can(tag.Noun)
	return hasComplement && verb.In("conjugation", "thing_verb")
}

// canBeCommand covers "Tom come here" and "everyone have a seat".
func canBeCommand(s *subject, verb *syntax.Word) bool {
	isName := s.head.In("first_name")
	switch {
	case verb.Next.Is("to") && skipComplements(verb).Is("every"), s.head.Is("everything", "something"):
		return false
	case verb.Is("don't"):
		return !isName || !verb.Next.In("stative")
	case verb.In("be") && isName, s.head.Is("anyone", "anybody") && s.head.StartsSentence(): // "anyone know it"
		return true
	case s.first.Previous.In("before_statement"), !isName && !verb.In("command_verb"):
		return false
	}
	return !verb.In("be", "stative") && !verb.Is("say") || verb.Next.Is("a", "some", "fun", "you", "not") ||
		verb.Is("say") && verb.Next.Is("something", "hello", "hi")
}

// canBeCompound covers "the bus stop" and "the student work area".
func canBeCompound(s *subject, verb *syntax.Word) bool {
	next := verb.Next
	if next.Is("me", "us", "him", "them") {
		return false
	}
	if next.Has(tag.Boundary) || next.Is("not") || verb.In("uncountable") && next.Has(tag.Noun) || precedesFiniteVerb(verb) {
		return true
	}
	return !s.isPerson() && verb.Can(tag.Noun, tag.Adjective) && !verb.In("thing_verb")
}
