package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkEmotionAdjective corrects "I am interesting in art", "it makes me boring" and "the film was excited".
func checkEmotionAdjective(adjective *syntax.Word) *syntax.Fix {
	switch {
	case !adjective.CanBeIn("emotion"):
		return nil
	case adjective.Can(tag.Gerund) && describesPerson(adjective):
		return adjective.Replace(adjective.Inflect(tag.Verb | tag.Participle))
	case adjective.Is("interest", "excite", "amaze", "bore") && adjective.Next.In("experience") && isHead(adjective.Next),
		adjective.Is("interest") && adjective.Previous.Is("more", "most") && adjective.Previous.Previous.In("be", "article"),
		adjective.Can(tag.Participle) && describesCause(adjective):
		return adjective.Replace(adjective.Inflect(tag.Verb | tag.Gerund))
	}
	return nil
}

// describesPerson excludes a person who causes the feeling: "he is boring", "am I boring you".
func describesPerson(adjective *syntax.Word) bool {
	governor := findGovernor(adjective)
	if !adjective.EndsPhrase() {
		return false
	}
	if governor.Is("me", "us") {
		return governor.Previous.IsFormOf("make")
	}
	if governor.IsFormOf("feel") && governor.Previous.Is("me", "us") {
		return !adjective.Is("amazing")
	}
	s := findSubject(governor)
	isContinuous := adjective.Is("relaxing") && governor.In("be") && !adjective.Previous.Is("very", "so")
	if s == nil || !s.isPerson() || !governor.IsFormOf("be", "feel", "get") || isContinuous || adjective.Is("amazing") {
		return false
	}
	hasCause := adjective.Next.Is("in", "about", "with") && !adjective.Next.Next.Is("that", "a", "his", "her", "their")
	isOwnFeeling := s.head.Is("i", "we") && !s.head.Previous.In("reporting_verb") && !governor.Next.Is("not")
	return hasCause || isOwnFeeling || governor.IsFormOf("feel")
}

func describesCause(adjective *syntax.Word) bool {
	if adjective.Is("relaxed") {
		return false
	}
	governor := findGovernor(adjective)
	if governor.In("article") || governor.Is("most") {
		return adjective.Next.In("experience") && isHead(adjective.Next)
	}
	s := findSubject(governor)
	isCause := s != nil && (s.head.Is("it", "this", "that") || s.head.In("experience") && !s.head.Is("class", "party"))
	isComplete := adjective.EndsClause() || adjective.Next.Is("for", "to") && adjective.Next.Next.Is("me", "watch", "read")
	return isCause && governor.IsFormOf("be", "sound") && isComplete
}
