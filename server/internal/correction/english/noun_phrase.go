package english

import (
	"cmp"
	"regexp"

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
		isPlural = first != noun && (noun.In("countable") || noun.Is("favorite", "favourite"))
	case !noun.In("countable") && !noun.Is("coffee", "beer", "tea", "pizza"):
	case first.Previous.Is("of") && partitive.Is("lot", "lots", "couple", "plenty"):
		isPlural = !first.Has(tag.Determiner) && noun.In("countable") && (!noun.In("also_mass") || noun.Is("country", "place"))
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
	if first.Is("all") && first.Next.In("possessive") {
		return noun.In("relation")
	}
	if first.Is("other", "different", "various") && first.Next == noun && first.Previous.Has(tag.Preposition, tag.Verb) && !first.Previous.In("be") {
		return noun.In("countable") && !noun.In("also_mass", "time_noun") && !noun.Is("question") || noun.Is("country", "place")
	}
	if first.Is("many", "several", "few", "these", "those", "both") {
		return noun.In("countable") && !first.Next.Is("a") && (!noun.CanBeIn("usual_verb") || noun.Is("book")) && !noun.Next.Is("is", "was")
	}
	number := noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) })
	isCount := number.In("cardinal") || countPattern.MatchString(number.Form)
	return isCount && !noun.Previous.In("time_determiner") && first.Has(tag.Numeral) && !first.Previous.Is("at") && !first.Previous.Has(tag.Noun, tag.Name)
}

var countPattern = regexp.MustCompile(`^([2-9]|[1-9][0-9]{1,2})$`)

// checkGenericPlural corrects "I like dog" and "I love action movie".
func checkGenericPlural(noun *syntax.Word) *syntax.Fix {
	if !isCountableSingular(noun) || noun.In("also_mass", "relation") || !noun.EndsPhrase() || noun.Next.Is("and", "or") && noun.Next.Next.Has(tag.Noun) {
		return nil
	}
	first := findPhraseStart(noun)
	verb := first.Previous
	isHabit := verb.Is("watching", "reading", "playing") || verb.Is("watch", "read", "play") && verb.FindBefore(2, func(w *syntax.Word) bool { return w.In("liking", "frequency") }) != nil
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

// checkMissingArticle corrects "I have question" and "it was great movie".
func checkMissingArticle(noun *syntax.Word) *syntax.Fix {
	if !isCountableSingular(noun) || noun.Next.Is("and", "or", ",") && noun.Next.Next.Has(tag.Noun, tag.Name, tag.Adjective) || noun.Next.Next.Is(noun.Form) {
		return nil
	}
	first := findPhraseStart(noun)
	if first.StartsClause {
		return checkSubjectArticle(first, noun)
	}
	if first.Has(tag.Determiner, tag.Numeral, tag.Name, tag.Comparative) || first.In("without_article") || noun.In("also_mass") && !(noun.Previous.In("opinion") && noun.In("described_countable")) || noun.Previous.Has(tag.Name) || noun.Previous.In("time_determiner") || !needsArticleAfter(first.SkipBack(isMidAdverb), first, noun) {
		return nil
	}
	if first.Has(tag.Superlative) || first.Is("same", "main", "most") || first.Previous.Is("to") || first.Previous.Previous.Is("where") {
		return first.InsertBefore("the")
	}
	return first.InsertBefore(chooseArticle(first))
}

// checkSubjectArticle corrects "movie was great".
func checkSubjectArticle(first, noun *syntax.Word) *syntax.Fix {
	isBare := first == noun || first.Next == noun && (first.Has(tag.Superlative) || first.Is("main"))
	if !isBare || noun.In("also_mass", "partitive") || !noun.Next.Is("is", "was") || first.Previous.In("question_word") || first.Previous.Is("that", "and", ",") {
		return nil
	}
	if !findComplement(noun.Next).Has(tag.Adjective) && first == noun {
		return nil
	}
	return first.InsertBefore("the")
}

// needsArticleAfter excludes the many phrases with a bare noun, such as "by car" and "what kind of book".
func needsArticleAfter(governor, first, noun *syntax.Word) bool {
	switch {
	case governor.In("be"):
		return !governor.Is("are", "were") && (first != noun || noun.In("job") || governor.Previous.Is("there", "where", "it", "this"))
	case governor.Is("like"):
		return findAuxiliary(governor).Is("would")
	case governor.Has(tag.Verb):
		return governor.In("takes_article") && !governor.Has(tag.Participle)
	case governor.Is("in", "at", "with", "for", "on", "such") && (noun.Previous.In("opinion") && !noun.In("also_mass") || first.Is("same")):
		return true
	case governor.Is("as"):
		return governor.Previous.IsFormOf("work") && noun.In("job")
	case governor.Is("in"):
		return governor.Previous.IsFormOf("live", "work", "stay") && noun.In("place")
	}
	return governor.Is("to") && governor.Previous.IsFormOf("go") && noun.In("place") && !noun.Can(tag.Verb)
}

// checkExtraArticle corrects "an advice" and "a new shoes".
func checkExtraArticle(article *syntax.Word) *syntax.Fix {
	if !article.Is("a", "an") {
		return nil
	}
	noun := article.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || w.In("degree") })
	if !isHead(noun) || noun.Next.Is("and", "or", ",") && !noun.Next.Next.In("subject") || noun.Next.Has(tag.Verb) && noun.Next.Can(tag.Noun) {
		return nil
	}
	if noun.In("strictly_uncountable") && article.Next == noun {
		return article.Replace("some")
	}
	if noun.In("strictly_uncountable") || getNumber(noun) == tag.Plural && noun.In("countable", "plural_only") && !noun.Is("people") {
		return syntax.ReplaceRange(article, noun, syntax.JoinRange(article.Next, noun))
	}
	return nil
}

var (
	vowelSoundPattern     = regexp.MustCompile(`^([aio][a-z]|e[a-tv-z]|u[mpgl]|un[^ia]|urg|hour|honest|honou?r)`)
	consonantSoundPattern = regexp.MustCompile(`^([b-df-gj-np-tv-wyz][a-z]*[aeiouy][a-z]*$|h(a|i|u|ot|ous|os|or|ol|om|ea)|uni[vfqto]|us[eu]|eu|onc?e)`)
)

func chooseArticle(next *syntax.Word) string {
	if vowelSoundPattern.MatchString(next.Form) && !consonantSoundPattern.MatchString(next.Form) {
		return "an"
	}
	return "a"
}

// checkArticleSound corrects "a apple" and "an university".
func checkArticleSound(article *syntax.Word) *syntax.Fix {
	next := article.Next
	if !article.Is("a", "an") || !article.Has(tag.Determiner) || !next.Has(tag.Noun, tag.Adjective) || article.Previous.Is("vitamin", "plan") {
		return nil
	}
	if article.Is("an") && (!consonantSoundPattern.MatchString(next.Form) || next.Is("historic", "historical")) {
		return nil
	}
	return article.Replace(chooseArticle(next))
}
