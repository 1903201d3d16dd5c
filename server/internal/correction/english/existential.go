package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkExistential corrects "there is many people" and "there are a bank".
func checkExistential(verb *syntax.Word) *syntax.Fix {
	isStatement := (verb.Previous.Is("there") || verb.Previous.Is("here") && verb.Previous.StartsClause) &&
		!verb.Previous.Previous.Can(tag.Gerund, tag.Preposition)
	isAsked := verb.Next.Is("there") && verb.StartsClause
	if !verb.In("be") || !verb.Has(tag.Finite) || verb.Clitic != "" || !isStatement && !isAsked {
		return nil
	}
	first := verb.SkipForward(func(w *syntax.Word) bool { return w.In("mid_adverb", "degree") || w.Is("there", "enough") })
	head := findPhraseHead(first)
	if first.In("everyone") {
		return verb.Replace(conjugate(verb, &subject{tags: tag.Third | tag.Singular}))
	}
	if head != nil && head.Is("lot", "lots", "plenty") && head.Next.Is("of") {
		head = findPhraseHead(head.Next.Next)
	}
	// The last of two nouns can be the next subject: "there was no answer phones don't work here".
	if head == nil || head.Previous.Has(tag.Noun) && head.Next.Can(tag.Finite) && !head.Next.Has(tag.Preposition) ||
		head.In("time_noun", "partitive") && !head.Is("kinds", "types") {
		return nil
	}
	var isCertain bool
	switch getNumber(head) {
	case tag.Plural:
		isCertain = head.In("countable", "uncountable") || findPhraseStart(head).Next == head
	case tag.Singular:
		isOneThing := head.In("uncountable") || head.In("countable") && findPhraseStart(head) == first
		isDenied := first.Is("no") && first.Next == head && head.In("uncountable", "assessment")
		isCertain = (isOneThing && first.In("singular_quantity") || isDenied || head.In("strictly_uncountable")) &&
			!head.Next.Is("and", "or", ",")
	}
	if !isCertain {
		return nil
	}
	return verb.Replace(conjugate(verb, &subject{tags: tag.Third | getNumber(head)}))
}
