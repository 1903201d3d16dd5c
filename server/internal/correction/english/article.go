package english

import (
	"regexp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPluralAfterArticle corrects "it is a good movies" and "one things".
func checkPluralAfterArticle(noun *syntax.Word) *syntax.Fix {
	if !noun.In("countable") || !isHead(noun) || getNumber(noun) != tag.Plural || noun.Is("ways") || isCoordinated(noun) {
		return nil
	}
	article := noun.SkipBack(func(w *syntax.Word) bool {
		return w.In("usual_adjective", "degree", "language", "genre")
	})
	isPredicate := (article.SkipBack(isMidAdverb).Is("is", "was", "am") || article.Previous.Is("as", "be") && noun.In("person")) &&
		!article.Previous.Previous.Is("there")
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
	lacksNoun := adjective.EndsSentence() || adjective.Next.In("after_predicate") ||
		adjective.Next.In("nominative")
	if article.SkipBack(isMidAdverb).In("be") && isAdjective && lacksNoun {
		return syntax.ReplaceRange(article, article.Next, article.Next.Form)
	}
	noun := article.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || w.In("degree", "genre") })
	if !isHead(noun) || isCoordinated(noun) || noun.Next.Has(tag.Verb) && noun.Next.Can(tag.Noun) || noun.Next.Is("can") {
		return nil
	}
	isPlural := getNumber(noun) == tag.Plural && noun.In("countable", "plural_only") && !noun.Is("people", "ways") &&
		!noun.Next.Has(tag.Finite)
	switch {
	case noun.Can(tag.Finite) && noun.Previous.Can(tag.Noun) && noun.Next.Is("out", "up", "down"): // "a nuclear war breaks out"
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
	if !article.Is("a", "an") || !article.Has(tag.Determiner) || !next.Has(tag.Noun, tag.Adjective) {
		return nil
	}
	if article.Is("an") && !consonantSoundPattern.MatchString(next.Form) {
		return nil
	}
	return article.Replace(chooseArticle(next))
}
