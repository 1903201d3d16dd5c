package english

import (
	"regexp"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// findBarePhrase returns the first word of a singular noun's phrase when it has no article or possessive, or nil.
func findBarePhrase(noun *syntax.Word) *syntax.Word {
	isGerund := noun.Can(tag.Gerund) && noun.Next.In("object")
	if !isSingularHead(noun) || isGerund || noun.Previous.Has(tag.Name) {
		return nil
	}
	first := findPhraseStart(noun)
	isInventory := (first.Previous.In("have") || first.Previous.Previous.Is("there")) && !noun.In("relation")
	if isCoordinated(noun) && (!isInventory || !isSingularHead(noun.Next.Next)) {
		return nil
	}
	if first.Is("what") && first.Next.In("opinion") || first.Is("such") && first.Next.In("usual_adjective") {
		first = first.Next
	}
	if first.SkipBack(isMidAdverb).In("article") {
		return nil
	}
	hasDeterminer := first.Has(tag.Determiner, tag.Numeral, tag.Name, tag.Comparative) && !first.In("definite_modifier")
	isRepeated := noun.Next.Next.Is(noun.Form) || first.Previous.Previous.Is(noun.Form) // "door to door"
	isFavorite := first.Is("favorite", "favourite") && first.Previous.In("have")
	if hasDeterminer || isRepeated || first.In("without_article") && !isFavorite {
		return nil
	}
	return first
}

// isSetPhrase covers "by car", "in person" and "take place".
func isSetPhrase(noun *syntax.Word) bool {
	return noun.Previous.Is("by", "per", "via") || noun.Is(strings.Fields(noun.Previous.Lookup("bare_after"))...)
}

// needsDeterminer reports whether the singular noun cannot stand bare, given its adjectives.
func needsDeterminer(noun *syntax.Word) bool {
	adjective := noun.Previous
	isModified := adjective.Has(tag.Adjective) && !adjective.Can(tag.Determiner) && !adjective.In("institution_modifier") &&
		(!noun.Is("language") || !adjective.In("language"))
	return isAlwaysCountable(noun) || hasOpinion(noun) && noun.In("described_countable") || isModified && noun.In("modified_countable")
}

// takesObject reports whether the noun phrase after verb is certainly its object.
func takesObject(verb *syntax.Word) bool {
	isGerund := verb.Has(tag.Gerund) && verb.In("transitive_gerund") && !verb.Previous.Can(tag.Determiner)
	return verb.Has(tag.Verb) && !verb.In("naming_verb") && !verb.IsFormOf("go", "come", "arrive", "travel") && (isGerund || isPredicateVerb(verb) || verb.Is("have") && verb.StartsSentence())
}

// checkIndefiniteArticle corrects "I have question" and "it was great movie".
func checkIndefiniteArticle(noun *syntax.Word) *syntax.Fix {
	first := findBarePhrase(noun)
	if first == nil || first.In("definite_modifier") || first.Has(tag.Superlative) || noun.Previous.In("time_determiner") {
		return nil
	}
	isDegree := first.Is("way") // "way too early"
	canBeName := noun.In("name_head") && first != noun && (!noun.Previous.In("usual_adjective") || noun.Previous.In("colour"))
	if !needsDeterminer(noun) || isSetPhrase(noun) || isDegree || canBeName || !isIndefiniteInContext(first, noun) {
		return nil
	}
	return first.InsertBefore(chooseArticle(first))
}

func hasOpinion(noun *syntax.Word) bool {
	adjective := noun.Previous
	isGraded := adjective.Has(tag.Adjective) && adjective.Previous.Is("very", "really") ||
		adjective.In("usual_adjective") && noun.Is("day")
	return (adjective.In("opinion") || isGraded) && !adjective.Has(tag.Superlative) && !adjective.Is("little", "much")
}

// isIndefiniteInContext excludes the many phrases with a bare noun, such as "by car" and "what kind of book".
func isIndefiniteInContext(first, noun *syntax.Word) bool {
	governor := first.SkipBack(isMidAdverb)
	switch {
	case governor.In("be") && noun.Next.Has(tag.Finite) && !noun.Next.Next.In("subject"): // "I am glad school is over"
		return false
	case governor.Is("is") && canBeTitle(governor, noun), governor.StartsClause && governor.Is("be"), governor.Previous.Is("come"): // "come in young man"
		return false
	case governor.Is("are", "were"):
		return governor.Previous.Is("you") && (hasOpinion(noun) && noun.In("person") || noun.In("job") || noun.Is("robot"))
	case governor.Is("you") && governor.Previous.Is("are"):
		return governor.Previous.StartsClause && !governor.Previous.Previous.In("question_word") &&
			(noun.In("job") || noun.Is("robot"))
	case governor.In("be"):
		return !isInverted(governor) && !governor.Previous.Is("who") &&
			(first != noun || noun.In("job") || isClassified(governor) && !noun.Is("present"))
	case governor.Is("it", "there", "he", "she") && governor.Previous.Is("is", "was"):
		return isInverted(governor.Previous) && governor.Is("he", "she") == noun.In("person")
	case governor.In("object"):
		return governor.Previous.In("takes_two_objects") && !governor.Is("her", "it") && !noun.In("person")
	case governor.Is("like"):
		return findAuxiliary(governor).Is("would") || governor.Previous.In("linking_verb", "be")
	case governor.Has(tag.Verb):
		return takesObject(governor) && !canBeTitle(governor, noun)
	case governor.Is("as"):
		return noun.In("job") || noun.Is("child", "result", "hobby", "gift", "present", "souvenir", "example")
	case governor.Is("what"):
		return hasOpinion(noun) && noun.Next.Has(tag.Boundary)
	case noun.Is("time", "company") && noun.Previous.In("opinion") && governor.Is("in") || noun.Next.Is("to") && governor.Is("from"): // "in good time"
		return false
	case governor.Is("to"):
		isDestination := governor.Previous.In("motion") || governor.Previous.IsFormOf("belong", "invite") || governor.Previous.Is("been")
		return isDestination && (isPlace(noun) || noun.Is("movie", "game", "team", "group")) && !first.Can(tag.Infinitive)
	}
	// In other phrases, the noun is as likely to lack its plural or "the".
	isDescribed := noun.Previous.In("usual_adjective", "origin") || hasOpinion(noun) || noun.Is("trip", "tour", "headache", "interview")
	isOneThing := isPlace(noun) || isDescribed || governor.Previous.IsFormOf("look", "wait", "ask", "apply", "play", "search")
	return governor.Is("such") || governor.Is("in", "at", "with", "for", "on", "from", "into", "near", "about") && isOneThing
}

// isClassified tells "this film is thriller" from "my favorite animal is dog", which can lack "the" or the plural.
func isClassified(copula *syntax.Word) bool {
	if s := findSubject(copula); s != nil && s.head.Has(tag.Noun) {
		return s.first.Is("this", "that") && s.head.In("experience") || s.isPerson() && copula.Next.In("person")
	}
	return copula.Previous.Is("there", "it", "this", "that", "i", "he", "she", "here", "to", "today") || copula.Previous.In("region")
}

// canBeTitle covers "I watched Toy Story", which a transcript has in lower case.
func canBeTitle(verb, noun *syntax.Word) bool {
	isFavorite := verb.FindBefore(2, func(w *syntax.Word) bool { return w.Is("favorite", "favourite", "name", "title") }) != nil
	takesTitle := isFavorite || verb.In("liking") || verb.IsFormOf("watch", "see", "read", "play", "know", "recommend", "visit")
	isDescribed := noun.Previous.In("opinion", "genre", "origin") || noun.Is("movie", "film", "song", "novel")
	return takesTitle && noun.Previous.Has(tag.Noun, tag.Name, tag.Adjective) && !isDescribed &&
		!noun.Previous.Is("video", "computer", "tv", "new")
}

// checkPluralAfterArticle corrects "it is a good movies" and "one things".
func checkPluralAfterArticle(noun *syntax.Word) *syntax.Fix {
	if !noun.In("countable") || !isHead(noun) || getNumber(noun) != tag.Plural || noun.Is("ways") || isCoordinated(noun) {
		return nil
	}
	article := noun.SkipBack(func(w *syntax.Word) bool { return w.In("usual_adjective", "degree", "language", "genre") })
	isPredicate := article.SkipBack(isMidAdverb).Is("is", "was", "am") && !article.Previous.Previous.Is("there")
	isCounted := article.Is("one") && article.Previous.Has(tag.Verb, tag.Preposition) && !noun.Can(tag.Verb)
	isAdjacent := article.Next == noun && !article.Previous.Is("are", "were") || noun.In("time_noun") && hasOpinion(noun)
	if !isCounted && (!article.Is("a", "an") || !isPredicate && !isAdjacent) || !noun.EndsPhrase() {
		return nil
	}
	if noun.Is("people") {
		return noun.Replace("person")
	}
	return noun.Replace(noun.Inflect(tag.Singular))
}

// checkExtraArticle corrects "an advice", "a new shoes" and "it is a very good".
func checkExtraArticle(article *syntax.Word) *syntax.Fix {
	if !article.Is("a", "an") || article.Next.Is("half") {
		return nil
	}
	adjective := article.SkipForward(syntax.IsDegree)
	isAdjective := adjective.In("usual_adjective", "state") && (!adjective.Can(tag.Noun) || article.Next != adjective)
	lacksNoun := adjective.EndsSentence() || adjective.Next.Is("because", "for", "in", "today", "than", "when")
	if article.SkipBack(isMidAdverb).In("be") && isAdjective && lacksNoun {
		return syntax.ReplaceRange(article, article.Next, article.Next.Form)
	}
	noun := article.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || w.In("degree", "genre") })
	if !isHead(noun) || isCoordinated(noun) || noun.Next.Has(tag.Verb) && noun.Next.Can(tag.Noun) {
		return nil
	}
	isPlural := getNumber(noun) == tag.Plural && noun.In("countable", "plural_only") && !noun.Is("people", "ways") &&
		!noun.Next.Has(tag.Finite)
	switch {
	case noun.Next.Is("can"): // "a garbage can"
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
	if article.Is("an") && (!consonantSoundPattern.MatchString(next.Form) || next.Is("historic", "historical", "fbi", "mba")) {
		return nil
	}
	return article.Replace(chooseArticle(next))
}

func isPlace(noun *syntax.Word) bool {
	return noun.In("place") || noun.In("institution") && noun.Previous.Has(tag.Adjective, tag.Determiner)
}
