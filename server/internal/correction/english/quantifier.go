package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkDeterminerNumber corrects "this apples", "these book is", "another countries" and "every days".
func checkDeterminerNumber(determiner *syntax.Word) *syntax.Fix {
	if !determiner.Has(tag.Determiner) || !determiner.In("other_number") && !determiner.Is("every", "each") {
		return nil
	}
	noun := findPhraseHead(determiner)
	if noun == nil || !isHead(noun) || noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) }) != determiner {
		return nil
	}
	switch {
	case determiner.Is("every", "each"):
		if getNumber(noun) == tag.Plural && noun.In("countable", "time_noun") && !noun.CanBeIn("usual_verb") {
			return noun.Replace(noun.Inflect(tag.Singular))
		}
	case isObjectPosition(determiner) && !determiner.StartsClause && !determiner.Previous.Is("of") && startsStatement(noun):
		// The determiner can be a pronoun that ends a sentence: "I can't use this cars are expensive".
	case determiner.Is("these", "those"):
		if getNumber(noun) == tag.Singular && (noun.Next.Is("is", "was") || noun.In("strictly_uncountable")) {
			return determiner.Replace(determiner.Lookup("other_number"))
		}
	case determiner.Previous.Is("one"), noun.Is("guys", "times", "matters") || noun.Next.Is("that", "ago"): // "I did this months ago"
	case getNumber(noun) == tag.Plural && noun.In("countable") && (!determiner.Is("that") || noun.Next.Has(tag.Boundary)):
		return determiner.Replace(determiner.Lookup("other_number"))
	}
	return nil
}

// checkMuchOrMany corrects "too much people" and "how many money".
func checkMuchOrMany(quantifier *syntax.Word) *syntax.Fix {
	noun, previous := quantifier.Next, quantifier.Previous
	if !quantifier.Is("much", "many") || !isHead(noun) || previous.Is("very", "as", "that") {
		return nil
	}
	// "Much" can be an adverb: "I know how much people pay".
	isAdverb := previous.Is("how", "so") && !noun.Next.In("do", "be") && !noun.Next.Has(tag.Boundary)
	var expected string
	if quantifier.Is("much") && getNumber(noun) == tag.Plural && !isAdverb {
		expected = "many"
	} else if quantifier.Is("many") && noun.In("uncountable") && !noun.Is("fruit") &&
		(!noun.Is("time", "work") || previous.In("have", "degree") || previous.IsFormOf("take", "spend")) {
		expected = "much"
	}
	if expected == "many" && previous.In("be") && previous.Previous.Is("there") && previous.Clitic == "" {
		return syntax.ReplaceRange(previous, quantifier, conjugate(previous, &subject{tags: tag.Third | tag.Plural}), expected)
	}
	if expected != "" && (previous.Has(tag.Finite) || previous.In("object")) {
		expected = "a lot of"
	}
	return quantifier.Replace(expected)
}

// checkMissingOf corrects "one my friends", "a lot things" and "this kind film".
func checkMissingOf(quantity *syntax.Word) *syntax.Fix {
	lacksOf := quantity.In("selects_from") && precedesGroup(quantity) || quantity.In("measure") && precedesMeasuredNoun(quantity)
	if !lacksOf || quantity.Next.In("time_determiner") {
		return nil
	}
	return quantity.InsertAfter("of")
}

// precedesGroup excludes a quantity that ends its own clause: "I have one my friends like".
func precedesGroup(quantity *syntax.Word) bool {
	first, isSubject := quantity.Next, isSubjectPosition(quantity)
	if !isSubject && !quantity.Previous.In("be") && !quantity.Previous.Has(tag.Preposition) {
		return false
	}
	head := findPhraseHead(first)
	if head == nil {
		return first.Is("us", "them") && !first.Next.Has(tag.Noun)
	}
	isDefinite := first.In("possessive") || first.Is("the", "these")
	return isDefinite && getNumber(head) == tag.Plural && (isSubject || !canPrecedeVerb(head))
}

// precedesMeasuredNoun excludes an adverb before the next subject: "it rains a lot people say".
func precedesMeasuredNoun(quantity *syntax.Word) bool {
	first := quantity.Next
	head := findPhraseHead(first)
	switch {
	case head == nil || first.Has(tag.Determiner, tag.Numeral, tag.Comparative) || first.Can(tag.Adverb) || head.Next.Is("me"):
		return false
	case quantity.IsFormOf("kind", "type"):
		return quantity.Previous.In("before_kind") && !head.In("person") && head.In("countable", "uncountable")
	case !quantity.Previous.Is("a") && !quantity.Has(tag.Plural), getNumber(head) != tag.Plural && !head.In("uncountable"):
		return false
	}
	start := findPhraseStart(quantity)
	return isSubjectPosition(start) || start.Previous.Has(tag.Verb, tag.Preposition) && !canPrecedeVerb(head)
}
