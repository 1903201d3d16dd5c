package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// canDescribeAnotherWord reports whether the adjective can belong to something other than the noun before it.
func canDescribeAnotherWord(adjective, noun *syntax.Word) bool {
	first := findPhraseStart(noun)
	if first.Previous.Is("con") && adjective.Previous == noun && describesBodyPart(adjective, noun) {
		return false
	}
	isComplement := !first.StartsClause && !first.Previous.Has(tag.Verb)
	canOpenSentence := adjective.Previous.Has(tag.Noun, tag.Adjective) && canStartSentence(adjective)
	return canOpenSentence || hasOtherReading(adjective, noun) || canDescribeList(adjective, noun) ||
		canDescribeOwner(adjective, noun) || canDescribeSubject(adjective, first) || agreesWithNextNoun(adjective) ||
		isComplement && agreesWithEarlierNoun(adjective, first.Previous)
}

// hasOtherReading reports whether the adjective can be a verb or a noun in this context.
func hasOtherReading(adjective, noun *syntax.Word) bool {
	first := findPhraseStart(noun)
	switch {
	case adjective.In("school_subject") && noun.In("school_subject"): // "estudio psicología español y arte"
		return true
	case adjective.In("language"): // "hablo con mi madre inglés", "perdona hablas francés"
		return first.Previous.Has(tag.Preposition) || isLikelyVerb(noun)
	}
	canBeVerb := adjective.Previous == noun && adjective.Can(tag.Finite|tag.Third|noun.Get(tag.Number))
	return canBeVerb && first.StartsClause && !adjective.Next.Has(tag.Finite) // "este cuchillo corta mal"
}

// canDescribeList covers "pan y queso frescos" and "los gobiernos español y francés".
func canDescribeList(adjective, noun *syntax.Word) bool {
	if adjective.Has(tag.Singular) {
		return noun.Has(tag.Plural) && adjective.In("nationality") && isCoordinated(adjective)
	}
	return isListSeparator(findPhraseStart(noun).Previous) && (adjective.Has(tag.Masculine) || noun.Has(tag.Feminine))
}

// canDescribeOwner reports whether the noun only gives a detail or a measure of whoever the adjective describes.
func canDescribeOwner(adjective, noun *syntax.Word) bool {
	before := findPhraseStart(noun).Previous
	switch {
	case describesBodyPart(adjective, noun):
		return false
	case noun.In("body_part") && isCoordinator(adjective.SkipBack(syntax.IsDegree)): // "tiene pelo negro y delgada"
		return true
	case noun.Previous.Has(tag.Numeral) && !noun.In("person") && (adjective.In("comparative") || adjective.Previous.In("comparative")):
		return true // "dos años mayor"
	case noun.In("time_noun") && before.IsFormOf("estar"): // "está todo el día sola"
		return true
	}
	isBareComplement := before.Has(tag.Preposition) && !isDeterminer(before) && before.Next == noun && noun.Has(tag.Singular)
	return isBareComplement && !adjective.In("postnominal") // "llegué a casa cansado"
}

func describesBodyPart(adjective, noun *syntax.Word) bool {
	return noun.In("body_part") && adjective.In("colour", "hair_adjective")
}

// agreesWithNextNoun covers "a mal tiempo buena cara".
func agreesWithNextNoun(adjective *syntax.Word) bool {
	noun := adjective.Next
	isBareNoun := noun.Has(tag.Noun) && !noun.In("time_noun", "adverb", "vocative")
	return isBareNoun && adjective.AgreesWith(noun.Get(tag.Gender|tag.Number))
}

// canDescribeSubject covers "estoy en la oficina ocupado". first starts the phrase of the noun before the adjective.
func canDescribeSubject(adjective, first *syntax.Word) bool {
	isPredicative := adjective.In("state", "manner") || adjective.Can(tag.Participle) && !adjective.In("usual_adjective")
	isSubject := first.StartsClause && !first.Previous.Is("que")
	isAttached := isSubject || first.Previous.In("describing_verb")
	return isPredicative && (!isAttached || adjective.Next.Has(tag.Preposition, tag.Verb))
}

// agreesWithEarlierNoun covers "una tarta de queso casera".
func agreesWithEarlierNoun(adjective, start *syntax.Word) bool {
	for w := start; !w.Has(tag.Boundary, tag.Finite) && !w.In("clause_opener"); w = w.Previous {
		if w.Has(tag.Noun, tag.Name, tag.Pronoun) && adjective.AgreesWith(w.Get(tag.Gender|tag.Number)) {
			return true
		}
	}
	return false
}
