package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkRepeatedSubject corrects "my sister she lives here" and "because the plot it's about time".
func checkRepeatedSubject(pronoun *syntax.Word) *syntax.Fix {
	verb := pronoun.Next
	if !pronoun.Is("it", "they", "he", "she") || !verb.Has(tag.Finite) || !pronoun.Previous.Has(tag.Noun) {
		return nil
	}
	s := findNominal(pronoun.Previous)
	isSameReferent := s.head.AgreesWith(pronoun.Get(tag.Number)) && (pronoun.Is("they") || s.isPerson() != pronoun.Is("it"))
	if !isSameReferent || !isTopic(s) || !verb.In("be", "have") && !s.isPerson() || precedesFiniteVerb(verb) {
		return nil
	}
	return syntax.ReplaceRange(pronoun.Previous, verb, pronoun.Previous.Form, verb.Form)
}

// isTopic excludes an adverbial, and a phrase that is likely to be an answer of its own: "the beach it is lovely".
func isTopic(s *subject) bool {
	if s.head.In("time_noun", "adverbial_noun", "partitive") || !s.first.In("possessive", "demonstrative") && !s.first.Is("the", "people") {
		return false
	}
	isFrequentTopic := s.head.In("experience", "relation") || s.head.Previous.In("favorite") || s.head.Is("city", "food")
	return s.first.Previous.Is("because", "if", "when") || isSubjectPosition(s.first) && isFrequentTopic
}
