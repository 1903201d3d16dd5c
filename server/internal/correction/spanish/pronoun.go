package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPronounPosition corrects "ella ayuda me", "quiero te decir" and "para ayudar me".
func checkPronounPosition(verb *syntax.Word) *syntax.Fix {
	if clitic := verb.Next; verb.Has(tag.Finite) && hasSubjectPosition(verb) && !isClitic(verb.Previous) {
		lacksVerb := clitic.Is("me", "nos") && !clitic.Next.Can(tag.Verb, tag.Pronoun, tag.Name, tag.Noun, tag.Adjective|tag.Masculine|tag.Singular)
		endsSentence := clitic.In("clitic", "object_pronoun") && clitic.Next.Is(".") && verb.Has(tag.First)
		if lacksVerb || endsSentence {
			return syntax.ReplaceRange(verb, clitic, clitic.Form, verb.Form)
		}
	}
	if !verb.Has(tag.Infinitive) || verb.Has(tag.Enclitic) {
		return nil
	}
	before, after := verb.Previous, verb.Next
	isGoverned := before.Previous.In("modal", "infinitive_preposition") || isLikingVerb(before.Previous)
	if (before.In("dative") || before.In("object_pronoun") && !verb.Can(tag.Noun)) && isGoverned {
		return syntax.ReplaceRange(before, verb, verb.Form+before.Form)
	}
	if after.Is("me", "nos", "le", "les") && after.Next.Has(tag.Boundary, tag.Preposition, tag.Conjunction) {
		return syntax.ReplaceRange(verb, after, verb.Form+after.Form)
	}
	return nil
}

// checkStressedObject corrects "ella ayuda a mí" and "conocí ella": a stressed pronoun cannot be the only object.
func checkStressedObject(verb *syntax.Word) *syntax.Fix {
	pronoun := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("a") })
	if !verb.In("personal_object") || !isStressedObject(verb, pronoun) || verb.Has(tag.Enclitic) ||
		pronoun.Next.Is("y", "o", "mismo", "misma") {
		return nil
	}
	clitic := pronoun.Lookup("clitic_form")
	if verb.In("indirect_object") && pronoun.In("subject") {
		clitic = getDativePronoun(pronoun.Get(tag.Person | tag.Number))
	}
	hasClitic := verb.FindBefore(4, func(w *syntax.Word) bool { return isClitic(w) || w.Has(tag.Enclitic) }) != nil
	switch {
	case hasClitic:
		return nil
	case verb.Has(tag.Finite):
		return syntax.ReplaceRange(verb, pronoun, clitic, verb.Form)
	case verb.Has(tag.Infinitive):
		return syntax.ReplaceRange(verb, pronoun, verb.Form+clitic)
	}
	return nil
}

// isStressedObject excludes a subject after its verb, as in "llamó ella" and "al ver él".
func isStressedObject(verb, pronoun *syntax.Word) bool {
	if !pronoun.Is("tú", "él", "ella", "ellos", "ellas") {
		isUnaccented := pronoun.Is("mi") && !canFollowDeterminer(pronoun.Next)
		return (pronoun.Is("mí", "ti") || isUnaccented) && !pronoun.Next.Is("alrededor")
	}
	finite := findFiniteVerb(verb)
	hasOtherSubject := finite.Has(tag.Finite) && !finite.AgreesWith(pronoun.Get(tag.Person))
	startsClause := pronoun.SkipForward(func(w *syntax.Word) bool { return isClitic(w) || isMidAdverb(w) }).Has(tag.Finite)
	return pronoun.EndsPhrase() && (pronoun.Previous.Is("a") || hasOtherSubject) && !startsClause
}
