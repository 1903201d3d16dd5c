package english

import (
	"cmp"
	"regexp"
	"slices"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isHead reports whether w is the last noun of its phrase.
func isHead(w *syntax.Word) bool {
	return w.Has(tag.Noun) && !w.Next.Has(tag.Noun, tag.Name, tag.Gerund, tag.Numeral, tag.Adjective, tag.Participle) && !w.Next.Is("'", "’")
}

func isCountableSingular(w *syntax.Word) bool {
	return isHead(w) && w.In("countable") && w.Get(tag.Number) == tag.Singular
}

// checkMissingPlural corrects "two brother", "a lot of friend" and "one of my favorite".
func checkMissingPlural(noun *syntax.Word) *syntax.Fix {
	isAge := noun.Is("year") && noun.Next.Is("old") && noun.Next.EndsClause()
	if !isAge && (!isHead(noun) || noun.Get(tag.Number) != tag.Singular) || noun.Next.Is("and", "or", ",") && noun.Next.Next.Has(tag.Noun, tag.Name, tag.Adjective) && !noun.In("person") {
		return nil
	}
	first := findPhraseStart(noun)
	partitive := first.Previous.Previous
	var isPlural bool
	switch {
	case first.Previous.Is("of") && partitive.Is("one"):
		isPlural = first != noun && (noun.In("countable") && !noun.In("two_numbers") || noun.Is("favorite", "favourite"))
	case !noun.In("countable") && !noun.Is("coffee", "beer", "tea", "pizza"):
	case first.Previous.Is("of") && partitive.Is("lot", "lots", "couple", "plenty"):
		isPlural = !first.Has(tag.Determiner) && noun.In("countable") && (!noun.In("also_mass") || noun.Is("country", "place"))
	case first.StartsClause && noun.Next.Is("are", "were") && (!first.Has(tag.Determiner, tag.Numeral, tag.Name) || noun.Previous.Is("favorite", "favourite")):
		isPlural = !first.Previous.Is("and", ",") && !first.Previous.In("question_word") && getNumber(noun) != 0 && !noun.Next.Next.In("subject") && !noun.Next.Next.Is("there", "these", "those")
	case first == noun:
		isPlural = noun.In("job", "relation") && noun.Previous.Is("are", "were") && noun.Previous.Previous.Is("we", "they") && !noun.Next.Is("and")
	default:
		isPlural = hasPluralQuantifier(first, noun)
	}
	if !isPlural {
		return nil
	}
	return noun.Replace(cmp.Or(noun.Lookup("plural"), noun.Inflect(tag.Plural)))
}

// hasPluralQuantifier tells "have two brother" from a label or a time, as in "a two hour flight" and "the 10 train".
func hasPluralQuantifier(first, noun *syntax.Word) bool {
	if first.Is("a") && first.Next.Is("few") {
		first = first.Next
	}
	if first.Is("some", "more") && first.Previous.Has(tag.Verb, tag.Preposition) && !first.Previous.In("be") {
		return noun.In("usually_plural")
	}
	if first.Is("all") && first.Next.In("possessive") {
		return noun.In("relation")
	}
	if first.Is("other", "different", "various") && first.Next == noun && first.Previous.Has(tag.Preposition, tag.Verb) && !first.Previous.In("be") {
		return noun.In("countable") && !noun.In("also_mass", "time_noun") && !noun.Is("question") || noun.Is("country", "place")
	}
	if first.Is("many", "several", "few", "these", "those", "both") {
		return noun.In("countable") && !first.Next.Is("a") && (!noun.CanBeIn("usual_verb") || noun.Is("book")) && !noun.Next.Is("is", "was") && !noun.Next.In("object") && !(first.Is("both") && !noun.Next.Has(tag.Boundary, tag.Finite))
	}
	number := noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) })
	isCount := number.In("cardinal") || countPattern.MatchString(number.Form)
	return isCount && !noun.Previous.In("time_determiner") && first.Has(tag.Numeral) && !first.Previous.Is("at") && !first.Previous.Has(tag.Noun, tag.Name)
}

var countPattern = regexp.MustCompile(`^([2-9]|[1-9][0-9]{1,2})$`)

// checkGenericPlural corrects "I like dog" and "I love action movie".
func checkGenericPlural(noun *syntax.Word) *syntax.Fix {
	if !isCountableSingular(noun) || noun.In("also_mass", "relation", "definite_noun") || !noun.EndsPhrase() || noun.Next.Is("and", "or") && noun.Next.Next.Has(tag.Noun) {
		return nil
	}
	first := findPhraseStart(noun)
	verb := first.Previous
	isHabit := verb.Is("watching", "reading", "playing") || verb.Is("watch", "play") && verb.Previous.In("nominative") ||
		verb.Is("watch", "read", "play") && verb.FindBefore(2, func(w *syntax.Word) bool { return w.In("liking", "frequency") }) != nil
	isLiked := verb.Has(tag.Verb) && verb.In("liking") && !findAuxiliary(verb).Is("would")
	if first.Has(tag.Determiner, tag.Numeral, tag.Name) || !isLiked && !(isHabit && !verb.Previous.In("be")) {
		return nil
	}
	return noun.Replace(cmp.Or(noun.Lookup("plural"), noun.Inflect(tag.Plural)))
}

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
	case determiner.Is("these", "those"):
		if getNumber(noun) == tag.Singular && (noun.Next.Is("is", "was") || noun.In("strictly_uncountable")) {
			return determiner.Replace(determiner.Lookup("other_number"))
		}
	case getNumber(noun) == tag.Plural && noun.In("countable") && (!determiner.Is("that") || noun.Next.Has(tag.Boundary)) && !noun.Is("guys") && !noun.Next.Is("that", "ago"):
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
	} else if quantifier.Is("many") && noun.In("uncountable") && noun.Has(tag.Singular) && (!noun.Is("time", "work") || previous.In("have", "degree")) {
		expected = "much"
	}
	if expected != "" && (previous.Has(tag.Finite) || previous.In("object")) {
		expected = "a lot of"
	}
	return quantifier.Replace(expected)
}

// checkPrepositionBefore corrects "in the internet", from the table preposition_before.
func checkPrepositionBefore(noun *syntax.Word) *syntax.Fix {
	expected, mistaken := noun.LookupPreposition("preposition_before")
	preposition := noun.SkipBack(func(w *syntax.Word) bool { return w.In("article", "possessive") })
	if !slices.Contains(mistaken, preposition.Form) || !noun.EndsPhrase() || preposition.Previous.In("governs_preposition") {
		return nil
	}
	return preposition.Replace(expected)
}
