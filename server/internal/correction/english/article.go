package english

import (
	"regexp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// findBarePhrase returns the first word of a singular noun's phrase when it has no article or possessive, or nil.
func findBarePhrase(noun *syntax.Word) *syntax.Word {
	isCoordinated := noun.Next.Is("and", "or", ",") && noun.Next.Next.Has(tag.Noun, tag.Name, tag.Adjective)
	isSingularHead := isHead(noun) && noun.Get(tag.Number) == tag.Singular || noun.Is("internet", "beginning") && !noun.Previous.Has(tag.Verb) && (noun.EndsClause() || noun.Next.Is("of"))
	if !isSingularHead || noun.Can(tag.Gerund) && noun.Next.In("object") || isCoordinated || noun.Next.Next.Is(noun.Form) || noun.Previous.Has(tag.Name) {
		return nil
	}
	first := findPhraseStart(noun)
	if first.Is("what") && first.Next.In("opinion") {
		first = first.Next
	}
	if first.Has(tag.Determiner, tag.Numeral, tag.Name, tag.Comparative) && !first.In("definite_modifier") || first.In("without_article") || first.Previous.Previous.Is(noun.Form) {
		return nil
	}
	return first
}

// checkDefiniteArticle corrects "I like main character", "movie was great" and "thanks for suggestion".
func checkDefiniteArticle(noun *syntax.Word) *syntax.Fix {
	first := findBarePhrase(noun)
	if noun.Is("one") && noun.Previous.In("definite_modifier") && !noun.Previous.Is("most") {
		first = noun.Previous
	} else if first == nil || !noun.In("countable", "definite_noun") || noun.In("time_noun") && !first.Is("same") && !first.Previous.Is("during") {
		return nil
	}
	governor := first.Previous
	isSubject := (governor.Has(tag.Boundary, tag.Interjection) || governor.Is("because", "but", "think")) && !governor.Is(",")
	isObject := governor.Has(tag.Preposition) || governor.Is("around") || governor.Has(tag.Verb) && !governor.Has(tag.Participle, tag.Gerund)
	isStrictlyCountable := first == noun && !noun.In("also_mass", "partitive")
	var isDefinite bool
	switch {
	case first.Is("most"):
		isDefinite = first.Next.Has(tag.Adjective) && (governor.In("be") || governor.Is("of"))
	case first.In("definite_modifier") || first.Has(tag.Superlative):
		isDefinite = (isSubject || isObject) && (!noun.In("also_mass") || first.Is("same", "main") || governor.In("be") && first.Has(tag.Superlative)) && !noun.Is("door", "thing", "name", "hand", "person", "trip") && !first.Next.Has(tag.Determiner)
	case isSubject:
		isDefinite = isStrictlyCountable && !noun.Is("bill") && !noun.Can(tag.Gerund) && (noun.Next.Is("is", "was") && findComplement(noun.Next).Has(tag.Adjective) || noun.In("definite_noun") && noun.Next.Has(tag.Finite))
	case noun.In("definite_noun") && first == noun:
		isDefinite = isObject && !governor.Is("as", "of") && !governor.In("be") || governor.Previous.Is("because", "beginning", "who")
	case governor.In("be"):
		isDefinite = isStrictlyCountable && governor.Previous.Is("where", "what", "how") && (noun.Next.Is("of", "about") || governor.Previous.Is("where"))
	case governor.Is("to"):
		isDefinite = isStrictlyCountable && governor.SkipBack(syntax.IsAdverb).IsFormOf("go") && noun.In("place") && (!noun.Can(tag.Verb) || noun.EndsClause())
	case governor.Is("in", "at", "on", "for"):
		isDefinite = isStrictlyCountable && !noun.In("bare_after_preposition", "person") && (noun.In("place") || governor.Previous.Is("thanks", "you")) || governor.Is("at") && noun.Is("office")
	}
	if !isDefinite {
		return nil
	}
	return first.InsertBefore("the")
}

// checkIndefiniteArticle corrects "I have question" and "it was great movie".
func checkIndefiniteArticle(noun *syntax.Word) *syntax.Fix {
	first := findBarePhrase(noun)
	isDescribed := noun.Previous.In("opinion") && !noun.Previous.Has(tag.Superlative)
	isCountable := noun.In("countable") && !noun.In("also_mass") || isDescribed && noun.In("described_countable")
	if first == nil || !isCountable || first.In("definite_modifier") || first.Has(tag.Superlative) || noun.Previous.In("time_determiner") {
		return nil
	}
	var isIndefinite bool
	switch governor := first.SkipBack(isMidAdverb); {
	case governor.In("be"):
		isIndefinite = !governor.Is("are", "were") && !isInverted(governor) && (first != noun || noun.In("job") || governor.Previous.Is("there", "it", "this"))
	case governor.Is("like"):
		isIndefinite = findAuxiliary(governor).Is("would") || governor.Previous.In("linking_verb")
	case governor.Has(tag.Verb):
		isIndefinite = governor.In("takes_article") && (!governor.Has(tag.Participle) || findAuxiliary(governor).In("have")) && !noun.Is("way") && !governor.Previous.Has(tag.Determiner)
	case governor.Is("as"):
		isIndefinite = governor.Previous.IsFormOf("work") && noun.In("job")
	case governor.Is("in") && governor.Previous.IsFormOf("live", "work", "stay"):
		isIndefinite = noun.In("place")
	default:
		isIndefinite = isDescribed && !noun.Is("time", "company") && (governor.Is("in", "at", "with", "for", "on", "such") || governor.Is("what") && noun.Next.Has(tag.Boundary))
	}
	if !isIndefinite {
		return nil
	}
	return first.InsertBefore(chooseArticle(first))
}

// checkExtraArticle corrects "an advice", "a new shoes" and "it is a very good".
func checkExtraArticle(article *syntax.Word) *syntax.Fix {
	if !article.Is("a", "an") {
		return nil
	}
	if adjective := article.SkipForward(syntax.IsDegree); article.Previous.In("be") && adjective.In("opinion", "state") && adjective.Next.Is("", ".", "!", "because") && (!adjective.Can(tag.Noun) || article.Next != adjective) {
		return syntax.ReplaceRange(article, article.Next, article.Next.Form)
	}
	noun := findPhraseHead(article)
	if noun == nil || !isHead(noun) || noun.Next.Is("and", "or", ",") && !noun.Next.Next.In("subject") || noun.Next.Has(tag.Verb) && noun.Next.Can(tag.Noun) {
		return nil
	}
	// A second noun can be a verb or another object: "give a child books".
	isSimple := noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || w.In("degree", "genre") }) == article
	switch {
	case noun.In("strictly_uncountable") && article.Next == noun && article.Previous.Has(tag.Verb, tag.Pronoun):
		return article.Replace("some")
	case isSimple && (noun.In("strictly_uncountable") || getNumber(noun) == tag.Plural && noun.In("countable", "plural_only") && !noun.Is("people", "ways")):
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
