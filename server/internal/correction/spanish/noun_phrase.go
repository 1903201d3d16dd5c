package spanish

import (
	"cmp"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isModifier reports whether w can stand in front of a noun, in its phrase.
func isModifier(w *syntax.Word) bool {
	return isDeterminer(w) || w.Has(tag.Numeral) || w.Has(tag.Adjective) && isPrenominal(w) && !w.Previous.Has(tag.Noun) ||
		w.Is("muy") && isDeterminer(w.Previous)
}

// findPhraseStart returns the first word of the noun's phrase, after any "al" or "del".
func findPhraseStart(noun *syntax.Word) *syntax.Word {
	return noun.SkipBack(func(w *syntax.Word) bool { return isModifier(w) && !w.Has(tag.Preposition) }).Next
}

// getGender returns no tag for a noun that can have either gender.
func getGender(noun *syntax.Word) tag.Set {
	gender := noun.Get(tag.Gender)
	if noun.In("two_genders") || gender == tag.Gender || noun.Can(tag.Adjective|tag.Gender&^gender) && !noun.In("usual_noun") {
		return 0
	}
	return gender
}

// getNumber returns both numbers for a noun such as "lunes" or "paraguas".
func getNumber(noun *syntax.Word) tag.Set {
	if noun.In("two_numbers") || noun.Has(tag.Plural) && noun.IsFormOf(noun.Form) && noun.Has(tag.Masculine) {
		return tag.Number
	}
	return noun.Get(tag.Number)
}

// listModifiers returns the words in front of a noun that must agree with it, the nearest first.
func listModifiers(noun *syntax.Word) []*syntax.Word {
	// In "la número uno", the article belongs to an omitted noun.
	isLabel := noun.Is("número") && (noun.Next.Has(tag.Numeral) || noun.Next.Is("uno")) ||
		noun.Next.Next.Is(noun.Form) && noun.Next.Is("a") || noun.Is("cabeza") && noun.Next.Next.Is("turco", "familia")
	isQuestionTag := noun.Is("verdad") && noun.Next.Has(tag.Boundary)
	if !noun.Has(tag.Noun) || isQuestionTag || noun.Can(tag.Infinitive) || noun.In("adverb") && !noun.Is("tarde") || isLabel {
		return nil
	}
	var modifiers []*syntax.Word
	for w := noun.Previous; isModifier(w) && !canStandAlone(w, noun); w = w.Previous {
		if !w.Has(tag.Numeral, tag.Adverb) {
			modifiers = append(modifiers, w)
		}
		followsTodo := w.In("article", "possessive", "demonstrative") && w.Previous.IsFormOf("todo")
		if w.In("phrase_opener") && !followsTodo || w.Has(tag.Preposition, tag.Numeral) {
			break
		}
	}
	return modifiers
}

// canStandAlone reports whether a modifier in front of noun can be an adverb or a pronoun instead.
func canStandAlone(w, noun *syntax.Word) bool {
	previous := w.Previous
	switch {
	case w.In("independent_modifier"), previous.Is("lo"), !w.In("phrase_opener") && !isDeterminer(w) && canStartPredicate(noun):
		return true
	case previous.Is("a") && previous.Previous.Is(w.Form), // "poco a poco"
		w.Next.Is(noun.Lookup("greeting")) && !w.In("article"): // "comí demasiado buenas noches"
		return true
	case w.In("adverbial_quantifier"): // "me gusta mucho música"
		isDegree := isCopula(previous) && (noun.Can(tag.Adjective) || noun.In("young")) // "es demasiado chica"
		isObject := previous.In("verb_with_object") || previous.Has(tag.Preposition, tag.Boundary) ||
			w.StartsClause && noun.In("collective")
		return !isObject || isDegree || previous.Is("como")
	case w.IsFormOf("todo"):
		return canTodoStandAlone(w, noun)
	case w.Is("un", "una") && previous.Is("y") && previous.Previous.Has(tag.Numeral): // "treinta y un años"
		return true
	case w.Is("mi"): // "para mi patatas"
		return !noun.In("person") && !noun.Is("vacaciones", "clases") &&
			(previous.Is("para") || previous.Is("a") && previous.StartsClause)
	case w.In("demonstrative") && previous.Is("que") && isComparisonWord(previous) && noun.Can(tag.Finite), // "más que aquella lamento"
		w.Has(tag.Adjective) && noun.In("exclamation", "month"): // "a los mayores perdón por"
		return true
	case w.Has(tag.Adjective):
		isComplement := previous.Has(tag.Verb, tag.Preposition) && !previous.Is("de")
		isAttached := previous.Is("muy") || isComplement && !w.Is("primero", "bueno")
		return !isModifier(previous) && (!isAttached || w.Has(tag.Gender))
	}
	canBeVerb := isLikelyVerb(noun) && !noun.In("usual_noun") // "este habla bien"
	return w.Can(tag.Pronoun) && canBeVerb && !previous.Has(tag.Verb, tag.Preposition)
}

func canTodoStandAlone(todo, noun *syntax.Word) bool {
	previous := todo.Previous
	switch {
	case previous.Is("sobre", "ante", "del") && todo.Is("todo"), todo.Next.In("indefinite"), todo.Next == noun,
		todo.Next.IsFormOf("cuánto"):
		return true
	case todo.Is("todos") && noun.Has(tag.Singular) && previous.Has(tag.Preposition, tag.Verb), // "dije a todos la verdad"
		!todo.StartsClause && !previous.StartsSentence() && canStartSubject(todo.Next): // "gracias por todo la cena estuvo bien"
		return true
	case noun.In("time_noun"):
		return false
	case previous.Has(tag.Preposition):
		return !todo.AgreesWith(noun.Get(tag.Number))
	}
	// Without punctuation, "todo" can end a sentence: "eso es todo la cuenta por favor".
	return todo.Is("todo") && previous.Has(tag.Verb) && (noun.Has(tag.Singular) || canStartSubject(todo.Next)) &&
		!noun.In("collective", "place")
}

// inflectModifier uses the table of paradigms, since the form table mixes "un" with "uno" and "mi" with "mío".
func inflectModifier(w *syntax.Word, changes tag.Set) string {
	forms := strings.Fields(w.Lookup("paradigm"))
	if len(forms) == 0 {
		return w.Inflect(changes)
	}
	return strings.ReplaceAll(selectForm(forms, getModifierTags(w).Override(changes)), "_", " ")
}

// selectForm takes the forms in the order "el la los las".
func selectForm(forms []string, target tag.Set) string {
	index := 0
	if !target.Has(tag.Masculine) {
		index++
	}
	if !target.Has(tag.Singular) {
		index += 2
	}
	return forms[index]
}

func getModifierTags(w *syntax.Word) tag.Set {
	if w.Is("al", "del", "todo") {
		return tag.Masculine | tag.Singular
	}
	return w.Get(tag.Gender | tag.Number)
}

// checkModifierGender corrects "un casa" and "todos los noches".
func checkModifierGender(noun *syntax.Word) *syntax.Fix {
	for _, modifier := range listModifiers(noun) {
		gender := getGender(noun)
		if noun.In("stressed_a") && modifier.Next == noun && modifier.In("masculine_before_stressed_a") {
			if !modifier.Is("la") {
				continue
			}
			gender = tag.Masculine
		}
		if !getModifierTags(modifier).AgreesWith(gender) {
			return modifier.Replace(inflectModifier(modifier, gender))
		}
	}
	return nil
}

// checkPartitiveGender corrects "uno de mis amigas" and "muchos de las casas".
func checkPartitiveGender(quantifier *syntax.Word) *syntax.Fix {
	if !quantifier.In("other_gender") || !quantifier.Next.Is("de") || quantifier.Previous.Has(tag.Noun, tag.Determiner) {
		return nil
	}
	first := quantifier.Next.Next
	noun := first.SkipForward(isModifier)
	gender := cmp.Or(getGender(noun), first.Get(tag.Gender)) & first.Get(tag.Gender)
	isPartitive := first.Is("los", "las") || first.Is("mis", "tus", "sus") && noun.Has(tag.Noun|tag.Plural)
	// A woman can be one of a mixed group: "ella es una de mis profesores".
	if !isPartitive || quantifier.AgreesWith(gender) || gender == tag.Masculine && noun.In("person") && !first.Is("los") {
		return nil
	}
	return quantifier.Replace(quantifier.Lookup("other_gender"))
}

// checkModifierNumber corrects "mi padres", "mis amigo" and "dos hermano".
func checkModifierNumber(noun *syntax.Word) *syntax.Fix {
	isQuantified := noun.Previous.Is("mucho", "mucha") && noun.In("person", "place") && !noun.Is("lugar", "sitio", "campo") &&
		noun.Has(tag.Noun|tag.Singular) && !noun.In("nationality") && !canStandAlone(noun.Previous, noun)
	if isCounted(noun) || isQuantified {
		return noun.Replace(noun.Inflect(tag.Plural))
	}
	for _, modifier := range listModifiers(noun) {
		number := getNumber(noun)
		canShareModifier := noun.Next.Is("y") && number == tag.Singular && !noun.In("person")
		if getModifierTags(modifier).AgreesWith(number) ||
			canShareModifier || modifier.Is("cada") && (modifier.Next != noun || noun.Is("vacaciones")) {
			continue
		}
		isSingularIntended := noun.In("mass_noun", "collective") || noun.Next.Has(tag.Finite|tag.Singular) || modifier.Next != noun ||
			modifier.Previous.Is("soy", "eres")
		if modifier.IsFormOf("ninguno", "cada") {
			return noun.Replace(noun.Inflect(tag.Singular))
		}
		if number == tag.Singular && !isSingularIntended {
			return noun.Replace(noun.Inflect(tag.Plural))
		}
		return modifier.Replace(inflectModifier(modifier, number))
	}
	return nil
}

// isCounted tells "tengo dos hermano" from a time or a label, as in "a las dos trabajo" and "mesa dos señor".
func isCounted(noun *syntax.Word) bool {
	if !noun.Previous.In("cardinal") || !noun.Has(tag.Noun) || getNumber(noun) != tag.Singular {
		return false
	}
	before := noun.Previous.Previous
	isObject := before.Has(tag.Verb, tag.Preposition) || before.Is("y") && noun.In("person", "pet", "time_noun")
	canBeAdjective := noun.Can(tag.Adjective) && !noun.In("person", "usual_noun")
	return isObject && !canBeAdjective && !isLikelyVerb(noun) && !noun.In("uncounted")
}
