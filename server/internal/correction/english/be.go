package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// findBeSubject returns the subject of the "be" that governs verb, or nil.
func findBeSubject(verb *syntax.Word) *subject {
	auxiliary := findAuxiliary(verb)
	if auxiliary.Is("been") {
		auxiliary = findAuxiliary(auxiliary)
	} else if !auxiliary.In("be") {
		return nil
	}
	if isInverted(auxiliary) && auxiliary.Next.In("subject") {
		return findNominal(auxiliary.Next)
	}
	if auxiliary.Previous.Previous.Is("what", "who", "where") {
		// A command can follow without punctuation: "I know who she is take this".
		return nil
	}
	return findSubject(auxiliary)
}

// checkDoForBe corrects "I don't sure" and "do you interested in art".
func checkDoForBe(predicate *syntax.Word) *syntax.Fix {
	if !predicate.In("state") && !predicate.Is("happy", "busy", "able") || predicate.Can(tag.Infinitive) ||
		!predicate.EndsPhrase() {
		return nil
	}
	auxiliary := findGovernor(predicate)
	if auxiliary.Is("you") && auxiliary.Previous.Is("do") && isInverted(auxiliary.Previous) && !predicate.Is("good") {
		return auxiliary.Previous.Replace("are")
	}
	s := findSubject(auxiliary)
	switch {
	case s == nil || !s.isPerson() || predicate.Can(tag.Interjection) || predicate.Is("sorry", "good", "fine"):
	case auxiliary.Is("don't", "doesn't"):
		return auxiliary.Replace(s.selectForm("am not", "isn't", "aren't"))
	case auxiliary.Is("didn't") && !predicate.Is("married", "worried"):
		return auxiliary.Replace(s.selectForm("wasn't", "wasn't", "weren't"))
	}
	return nil
}

// checkContinuous corrects "she is cook now".
func checkContinuous(verb *syntax.Word) *syntax.Fix {
	canBePassive := verb.Can(tag.Participle) &&
		(!verb.Is("read") || verb.Previous.Clitic == "'s" || !verb.Next.Has(tag.Determiner, tag.Noun))
	isWeather := verb.Is("rain", "snow") && verb.Next.In("weather_adjunct")
	if !verb.Can(tag.Infinitive) || canBePassive || !verb.CanBeIn("activity", "pastime") && !isWeather || startsQuestion(verb) {
		return nil
	}
	if s := findBeSubject(verb); s == nil || s.isPerson() == isWeather || isWeather && !s.head.Is("it") {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
}

// checkPassive corrects "was wrote", "it is base on" and "I feel relax".
func checkPassive(verb *syntax.Word) *syntax.Fix {
	governor := findGovernor(verb)
	if verb.Can(tag.Participle) || !governor.Has(tag.Verb) || !governor.IsFormOf("be", "feel", "get") {
		return nil
	}
	s := findSubject(governor)
	followsBe := s != nil && governor.In("be")
	var isPassive bool
	switch {
	case verb.In("feeling_verb"):
		isPassive = verb.EndsPhrase() && (!verb.Can(tag.Noun) && (s != nil || !governor.Is("is")) || followsBe && s.isPerson())
	case verb.In("passive_preposition") && verb.Next.Is(verb.Lookup("passive_preposition")):
		isPassive = followsBe
	case verb.In("often_passive"):
		isAfterAuxiliary := governor.Is("been") || governor.Is("be") && findAuxiliary(governor).Has(tag.Modal) || governor.IsFormOf("get")
		isPatient := followsBe && (!s.isPerson() || governor.Has(tag.Past) && !verb.CanBeIn("activity", "stative"))
		isPassive = (isPatient || isAfterAuxiliary) && verb.EndsPhrase()
	case verb.Is("call", "name"):
		isPassive = followsBe && verb.Next.Has(tag.Name) && !s.isPerson()
	case verb.Next.Is("by"):
		isPassive = followsBe && verb.Can(tag.Past, tag.Infinitive) && !verb.Can(tag.Noun, tag.Adjective) && !verb.CanBeIn("motion")
	}
	if !isPassive {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Participle))
}
