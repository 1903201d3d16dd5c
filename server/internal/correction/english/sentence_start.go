package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// Speech has no punctuation, so a check that joins two words first rules out a sentence that starts between them.

// startsStatement reports whether a noun phrase and its own verb begin at first: "he was jealous the ship crashed".
func startsStatement(first *syntax.Word) bool {
	head := findPhraseHead(first)
	if head == nil {
		return false
	}
	verb := head.SkipForward(isMidAdverb)
	isVerb := verb.Has(tag.Finite) || verb.Can(tag.Finite) && verb.CanBeIn("stative") && !verb.Is("like") ||
		verb.Can(tag.Past) && !verb.Is("called", "named") && !verb.Next.Is("by")
	return isVerb && !verb.Next.In("subject")
}

// startsCommand covers "sit down", "tell me", "take this" and "don't go".
func startsCommand(verb *syntax.Word) bool {
	if verb.Is("don't") {
		return verb.Next.CanBeIn("activity", "event_verb") && !verb.Next.Is("work", "make", "do") || verb.Next.Is("worry", "be")
	}
	isVerb := verb.Can(tag.Infinitive) && !verb.Has(tag.Preposition) && !verb.CanBeIn("stative", "liking")
	return isVerb && (verb.Next.In("command_complement") && !verb.Next.Next.In("time_noun") || verb.Is("excuse"))
}

// canHaveObject reports whether a noun can instead be a verb with its object: "she is right call the police".
func canHaveObject(noun *syntax.Word) bool {
	object := noun.Next
	head := findPhraseHead(object)
	isPhrase := object.In("article", "possessive", "demonstrative") && !object.Is("that") && head != nil &&
		!head.In("time_noun", "partitive") && !startsStatement(object)
	isPronoun := object.Is("me") || object.Is("it") && !object.SkipForward(isMidAdverb).Can(tag.Finite)
	return noun.Can(tag.Infinitive) && (isPhrase || isPronoun)
}

// startsQuestion covers a question that follows without punctuation: "yes I have do you like it".
func startsQuestion(verb *syntax.Word) bool {
	return verb.In("do", "have") && verb.Next.In("subject") && !verb.Next.Is("it")
}

// startsSingularQuestion covers "I lost my keys does anyone know" and "my back aches is it serious".
func startsSingularQuestion(verb *syntax.Word) bool {
	next := verb.Next
	if verb.Is("does", "doesn't") {
		return (next.In("everyone", "first_name") || next.Is("it", "this", "that")) && next.Next.Can(tag.Infinitive)
	}
	return verb.Is("is", "isn't", "was") && (next.Is("it") && !next.EndsClause() ||
		next.Is("that") && next.Next.Has(tag.Adjective) && next.Next.EndsClause())
}
