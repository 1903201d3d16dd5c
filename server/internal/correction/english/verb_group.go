package english

import (
	"cmp"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// hasSubject reports whether an auxiliary belongs to a main clause, so that the next verb belongs with it.
// It does not in "all I did was ask".
func hasSubject(auxiliary *syntax.Word) bool {
	if isInverted(auxiliary) && auxiliary.Next.In("subject") || findSubject(auxiliary) != nil && !isInRelativeClause(auxiliary) {
		return true
	}
	pronoun := auxiliary.Previous
	return pronoun.In("nominative") && !pronoun.Previous.In("relative") && !findComplement(auxiliary).In("be", "have")
}

// checkBaseForm corrects "didn't went", "can speaks", "can to swim" and "want to going".
func checkBaseForm(verb *syntax.Word) *syntax.Fix {
	auxiliary := findAuxiliary(verb)
	isExtraTo := verb.Is("to") && auxiliary.Has(tag.Modal) && verb.Next.Has(tag.Infinitive)
	if isExtraTo && hasSubject(auxiliary) && !isInRelativeClause(auxiliary) {
		return verb.Delete()
	}
	isInflected := verb.Has(tag.Verb) && (!verb.Can(tag.Infinitive) || verb.In("base_form") && auxiliary.In("do"))
	if !isInflected || verb.Is("used", "thanks") || verb.In("negative") || !requiresBaseForm(auxiliary, verb) {
		return nil
	}
	if verb.Can(tag.Participle) && verb.CanBeIn("emotion") && verb.EndsPhrase() { // "I didn't satisfied" lacks "be".
		return nil
	}
	return verb.Replace(cmp.Or(verb.Lookup("base_form"), verb.Inflect(tag.Infinitive)))
}

func requiresBaseForm(auxiliary, verb *syntax.Word) bool {
	switch {
	case auxiliary.Is("to"):
		governor := auxiliary.Previous
		canBePreposition := governor.Is("going", "important", "necessary") && !verb.Next.In("object", "article") ||
			isInRelativeClause(governor) && !governor.In("liking")
		return (takesInfinitive(governor) || governor.In("liking") || governor.Previous.IsFormOf("help")) &&
			!canBePreposition && !verb.In("be") && !startsQuestion(verb)
	case verb.Clitic != "", auxiliary.Clitic == "'d" && verb.Can(tag.Past): // "'d" can be "had" in "I'd forgot".
		return false
	case verb.In("be", "do", "have") && (verb.Next.In("subject") || verb.Next.Is("there", "that", "this")):
		// A short answer can come before a question: "yes I can is it far".
		return false
	case auxiliary.Is("let's"), auxiliary.Is("me", "us") && auxiliary.Previous.IsFormOf("let", "make"):
		return verb.CanBeIn("activity") && !verb.Can(tag.Adjective) && !verb.Has(tag.Present) || verb.Is("feels")
	case auxiliary.In("do") && !verb.In("be"):
		isSupport := auxiliary.In("negative") || auxiliary.Next.Is("not") || startsQuestion(auxiliary) ||
			auxiliary.Next.Is("it") && auxiliary.Is("does", "did") && isInverted(auxiliary)
		return isSupport && hasSubject(auxiliary)
	}
	return auxiliary.Has(tag.Modal) && hasSubject(auxiliary)
}

// checkPerfect corrects "has came" and "have never be".
func checkPerfect(verb *syntax.Word) *syntax.Fix {
	auxiliary := findAuxiliary(verb)
	// The form table can lack a regular participle beside an irregular one: "rotted" and "rotten".
	isParticiple := verb.Can(tag.Participle) || verb.Can(tag.Past) && strings.HasSuffix(verb.Form, "ed")
	if !auxiliary.IsFormOf("have") || isParticiple || !isPerfectVerb(auxiliary, verb) {
		return nil
	}
	if !hasSubject(auxiliary) && !auxiliary.Previous.Has(tag.Modal) && !auxiliary.Previous.In("nominative") &&
		!verb.Previous.Is("ever") {
		return nil
	}
	return verb.Replace(cmp.Or(verb.Lookup("participle"), verb.Inflect(tag.Verb|tag.Participle)))
}

// isPerfectVerb excludes the object of "have", as in "I have change".
func isPerfectVerb(auxiliary, verb *syntax.Word) bool {
	switch {
	case verb.In("be") && !verb.Is("be"), verb.In("negative"), verb.Is("thank"), startsQuestion(verb):
		return false
	case verb.Is("saw"), verb.Can(tag.Infinitive) && verb.Previous.Is("never", "ever", "already"):
		return true
	case verb.Can(tag.Verb | tag.Past):
		return !verb.Can(tag.Noun, tag.Adjective)
	case !verb.Can(tag.Infinitive) || verb.Can(tag.Preposition, tag.Determiner),
		auxiliary.Next == verb && auxiliary.Previous.In("subject") &&
			auxiliary.Previous.Previous.Has(tag.Noun): // "the only one we have take it"
		return false
	case !verb.Can(tag.Noun, tag.Adjective, tag.Adverb):
		return true
	}
	next := verb.Next
	hasObject := next.In("possessive", "article", "object") && !next.Is("you") && !precedesFiniteVerb(next)
	canBeObject := verb.CanBeIn("uncountable", "countable", "linking_verb", "stative") && !verb.Is("live", "watch") &&
		!auxiliary.In("negative")
	canModifyNoun := next.Has(tag.Noun) && !verb.In("plain_verb")
	return verb.CanBeIn("usual_verb") && (hasObject || !canBeObject && !canModifyNoun && !next.Has(tag.Boundary))
}

// isPredicateVerb excludes a form that modifies the next noun: "a used car", "my swimming lesson".
func isPredicateVerb(verb *syntax.Word) bool {
	auxiliary := findAuxiliary(verb)
	switch {
	case verb.Has(tag.Participle), verb.Can(tag.Participle) && verb.Previous.Can(tag.Determiner):
		return auxiliary.In("have")
	case verb.Can(tag.Participle) && auxiliary.Is("and") && auxiliary.Previous.Has(tag.Adjective) &&
		auxiliary.Previous.SkipBack(syntax.IsDegree).Is("a", "an"): // "a helpful and experienced secretary"
		return false
	case verb.Has(tag.Gerund):
		return auxiliary.In("be") && !auxiliary.Previous.Is("it", "this", "that")
	}
	s := findNominal(auxiliary)
	followsSubject := s != nil && (s.isPerson() || s.isPronoun() || s.first.StartsClause)
	return followsSubject || auxiliary.In("modal", "do") || auxiliary.Is("to", "let's", "and", "who", "which", "that")
}

// takesObject reports whether the noun phrase after verb is certainly its object.
func takesObject(verb *syntax.Word) bool {
	isGerund := verb.Has(tag.Gerund) && verb.In("transitive_gerund") && !verb.Previous.Can(tag.Determiner)
	return verb.Has(tag.Verb) && !verb.In("naming_verb") && !verb.IsFormOf("go", "come", "arrive", "travel") &&
		(isGerund || isPredicateVerb(verb) || verb.Is("have") && verb.StartsSentence())
}

// checkMissingHave corrects "I never seen it".
func checkMissingHave(verb *syntax.Word) *syntax.Fix {
	if !verb.In("only_participle") {
		return nil
	}
	s := findSubject(verb)
	if s == nil || !s.head.In("nominative") || s.first.Previous.Is("and") || verb.Next.Is("was") {
		return nil
	}
	// Without a sign of the perfect, the simple past is as likely.
	if !verb.Is("been") && !verb.Previous.In("mid_adverb") && !verb.Is("seen") || opensWithPastTime(s.first) ||
		endsWithPastTime(verb) {
		return nil
	}
	return s.head.InsertAfter(s.selectForm("have", "has", "have"))
}

func isCommand(verb *syntax.Word) bool {
	return verb.Can(tag.Infinitive) && (verb.StartsSentence() || verb.Previous.Is("please"))
}
