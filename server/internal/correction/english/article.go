package english

import (
	"regexp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// findBarePhrase returns the first word of a singular noun's phrase when it has no article or possessive, or nil.
func findBarePhrase(noun *syntax.Word) *syntax.Word {
	isGerund := noun.Can(tag.Gerund) && noun.Next.In("object")
	if !isSingularHead(noun) || isGerund || isCoordinated(noun) || noun.Previous.Has(tag.Name) {
		return nil
	}
	first := findPhraseStart(noun)
	if first.Is("what") && first.Next.In("opinion") {
		first = first.Next
	}
	hasDeterminer := first.Has(tag.Determiner, tag.Numeral, tag.Name, tag.Comparative) && !first.In("definite_modifier")
	isRepeated := noun.Next.Next.Is(noun.Form) || first.Previous.Previous.Is(noun.Form) // "door to door"
	if hasDeterminer || isRepeated || first.In("without_article") {
		return nil
	}
	return first
}

// checkDefiniteArticle corrects "I like main character", "movie was great" and "thanks for suggestion".
func checkDefiniteArticle(noun *syntax.Word) *syntax.Fix {
	first := findBarePhrase(noun)
	switch {
	case noun.Is("one") && noun.Previous.Is("same", "main", "first", "last"):
		first = noun.Previous
	case first == nil || !noun.In("countable", "definite_noun"):
		return nil
	case noun.In("time_noun") && !first.Is("same") && !first.Previous.Is("during"): // "last week"
		return nil
	}
	if !hasDefiniteModifier(first, noun) && (first != noun || !isDefiniteInContext(noun)) {
		return nil
	}
	return first.InsertBefore("the")
}

func isSubjectPosition(first *syntax.Word) bool {
	before := first.Previous
	return before.Is("because", "but", "think") || before.Has(tag.Boundary, tag.Interjection) && !before.Is(",")
}

func isObjectPosition(first *syntax.Word) bool {
	before := first.Previous
	return before.Has(tag.Preposition) || before.Has(tag.Verb) && !before.Has(tag.Participle, tag.Gerund)
}

// hasDefiniteModifier covers "same", "main", "first", "last" and superlatives.
func hasDefiniteModifier(first, noun *syntax.Word) bool {
	switch {
	case first.Is("most"):
		return first.Next.Has(tag.Adjective) && (first.Previous.In("be") || first.Previous.Is("of"))
	case !first.In("definite_modifier") && !first.Has(tag.Superlative), first.Next.Has(tag.Determiner):
		return false
	case noun.Is("thing", "name", "person", "trip"): // "first thing tomorrow"
		return false
	case noun.In("also_mass") && !first.Is("same", "main"): // "first class"
		return first.Previous.In("be") && first.Has(tag.Superlative)
	}
	return isSubjectPosition(first) || isObjectPosition(first)
}

// isDefiniteInContext takes a noun without modifiers.
func isDefiniteInContext(noun *syntax.Word) bool {
	governor, next := noun.Previous, noun.Next
	switch {
	case noun.In("definite_noun") && isSubjectPosition(noun):
		return next.Has(tag.Finite)
	case noun.In("definite_noun"):
		isObject := isObjectPosition(noun) && !governor.Is("as", "of") && !governor.In("be")
		return isObject || governor.Previous.Is("because", "beginning", "who")
	case noun.In("also_mass", "partitive"):
		return governor.Is("at") && noun.Is("office")
	case isSubjectPosition(noun):
		canBeNameOrVerb := noun.Is("bill") || noun.Can(tag.Gerund)
		return !canBeNameOrVerb && next.Is("is", "was") && findComplement(next).Has(tag.Adjective)
	case governor.In("be"):
		return governor.Previous.Is("where") || governor.Previous.Is("what", "how") && next.Is("of", "about")
	case governor.Is("to"):
		isDestination := governor.SkipBack(syntax.IsAdverb).IsFormOf("go") && noun.In("place")
		return isDestination && (!noun.Can(tag.Verb) || noun.EndsClause())
	case governor.Is("in", "at", "on", "for") && !noun.In("bare_after_preposition", "person"):
		return noun.In("place") || governor.Previous.Is("thanks", "you")
	}
	return false
}

// checkIndefiniteArticle corrects "I have question" and "it was great movie".
func checkIndefiniteArticle(noun *syntax.Word) *syntax.Fix {
	first := findBarePhrase(noun)
	if first == nil || first.In("definite_modifier") || first.Has(tag.Superlative) || noun.Previous.In("time_determiner") {
		return nil
	}
	isCountable := noun.In("countable") && !noun.In("also_mass") || hasOpinion(noun) && noun.In("described_countable")
	isDegree := first.Is("way") // "way too early"
	if !isCountable || isDegree || !isIndefiniteInContext(first, noun) {
		return nil
	}
	return first.InsertBefore(chooseArticle(first))
}

func hasOpinion(noun *syntax.Word) bool {
	return noun.Previous.In("opinion") && !noun.Previous.Has(tag.Superlative)
}

// isIndefiniteInContext excludes the many phrases with a bare noun, such as "by car" and "what kind of book".
func isIndefiniteInContext(first, noun *syntax.Word) bool {
	governor := first.SkipBack(isMidAdverb)
	switch {
	case governor.Is("are", "were") || governor.In("be") && isInverted(governor):
		return false
	case governor.In("be"):
		return first != noun || noun.In("job") || governor.Previous.Is("there", "it", "this")
	case governor.Is("like"):
		return findAuxiliary(governor).Is("would") || governor.Previous.In("linking_verb")
	case governor.Has(tag.Verb):
		isModifier := governor.Previous.Can(tag.Determiner) && governor.Is("used") ||
			governor.Has(tag.Participle) && !findAuxiliary(governor).In("have")
		return governor.In("takes_article") && !isModifier
	case governor.Is("as"):
		return governor.Previous.IsFormOf("work") && noun.In("job")
	case governor.Is("in") && governor.Previous.IsFormOf("live", "work", "stay"):
		return noun.In("place")
	case !hasOpinion(noun) || noun.Is("time", "company"): // "in good time"
		return false
	}
	return governor.Is("in", "at", "with", "for", "on", "such") || governor.Is("what") && noun.Next.Has(tag.Boundary)
}

// checkExtraArticle corrects "an advice", "a new shoes" and "it is a very good".
func checkExtraArticle(article *syntax.Word) *syntax.Fix {
	if !article.Is("a", "an") {
		return nil
	}
	adjective := article.SkipForward(syntax.IsDegree)
	isAdjective := adjective.In("opinion", "state") && (!adjective.Can(tag.Noun) || article.Next != adjective)
	if article.Previous.In("be") && isAdjective && (adjective.EndsSentence() || adjective.Next.Is("because")) {
		return syntax.ReplaceRange(article, article.Next, article.Next.Form)
	}
	noun := article.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || w.In("degree", "genre") })
	if !isHead(noun) || isCoordinated(noun) || noun.Next.Has(tag.Verb) && noun.Next.Can(tag.Noun) {
		return nil
	}
	isPlural := getNumber(noun) == tag.Plural && noun.In("countable", "plural_only") && !noun.Is("people", "ways")
	switch {
	case noun.In("strictly_uncountable") && article.Next == noun && article.Previous.Has(tag.Verb, tag.Pronoun):
		return article.Replace("some")
	case noun.In("strictly_uncountable") || isPlural:
		return syntax.ReplaceRange(article, noun, syntax.JoinRange(article.Next, noun))
	}
	return nil
}

var (
	vowelSoundPattern     = regexp.MustCompile(`^([aio][a-z]|e[a-tv-z]|u[mpgl]|un[^ia]|urg|hour|honest|honou?r)`)
	consonantSoundPattern = regexp.MustCompile(
		`^([b-df-gj-np-tv-wyz][a-z]*[aeiouy][a-z]*$|h(a|i|u|ot|ous|os|or|ol|om|ea)|uni[vfqto]|us[eu]|eu|onc?e)`)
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
	isLetter := !article.Has(tag.Determiner) || article.Previous.Is("vitamin", "plan")
	if !article.Is("a", "an") || isLetter || !next.Has(tag.Noun, tag.Adjective) {
		return nil
	}
	if article.Is("an") && (!consonantSoundPattern.MatchString(next.Form) || next.Is("historic", "historical")) {
		return nil
	}
	return article.Replace(chooseArticle(next))
}
