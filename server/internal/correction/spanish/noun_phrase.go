package spanish

import (
	"cmp"
	"regexp"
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
	isLabel := noun.Is("número") && (noun.Next.Has(tag.Numeral) || noun.Next.Is("uno")) || noun.Next.Next.Is(noun.Form) && noun.Next.Is("a")
	isQuestionTag := noun.Is("verdad") && noun.Next.Has(tag.Boundary)
	if !noun.Has(tag.Noun) || isQuestionTag || noun.Can(tag.Infinitive) || noun.In("adverb") && !noun.Is("tarde") || isLabel {
		return nil
	}
	var modifiers []*syntax.Word
	for w := noun.Previous; isModifier(w) && !canStandAlone(w, noun); w = w.Previous {
		if !w.Has(tag.Numeral, tag.Adverb) {
			modifiers = append(modifiers, w)
		}
		if w.In("article", "possessive", "demonstrative") && !w.Previous.IsFormOf("todo") || w.Has(tag.Preposition, tag.Numeral) {
			break
		}
	}
	return modifiers
}

// canStandAlone reports whether a modifier in front of noun can be an adverb or a pronoun instead.
func canStandAlone(w, noun *syntax.Word) bool {
	previous := w.Previous
	switch {
	case w.Is("lo", "qué", "tanto", "medio", "cuarto"):
		return true
	case w.Is("mucho", "poco", "demasiado", "cuánto", "bastante"): // "me gusta mucho música"
		isDegree := isCopula(previous) && (noun.Can(tag.Adjective) || noun.In("young")) // "es demasiado chica"
		isObject := previous.In("verb_with_object") || previous.Has(tag.Preposition, tag.Boundary) || w.StartsClause && noun.In("collective")
		return !isObject || isDegree || previous.Is("como")
	case w.IsFormOf("todo"):
		return canTodoStandAlone(w, noun)
	case w.Is("un", "una") && previous.Is("y") && previous.Previous.Has(tag.Numeral): // "treinta y un años"
		return true
	case w.Is("mi"): // "para mi patatas"
		return !noun.In("person") && (previous.Is("para") || previous.Is("a") && previous.StartsClause)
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
	case previous.Is("sobre", "ante", "del"), todo.Next.In("indefinite"), todo.Next == noun:
		return true
	case todo.Is("todos") && noun.Has(tag.Singular): // "dije a todos la verdad"
		return true
	case noun.In("time_noun"):
		return false
	case previous.Has(tag.Preposition):
		return !todo.AgreesWith(noun.Get(tag.Number))
	}
	// Without punctuation, "todo" can end a sentence: "eso es todo la cuenta por favor".
	return todo.Is("todo") && previous.Has(tag.Verb) && noun.Has(tag.Singular) && !noun.In("collective", "place")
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
	if isCounted(noun) {
		return noun.Replace(noun.Inflect(tag.Plural))
	}
	for _, modifier := range listModifiers(noun) {
		number := getNumber(noun)
		canShareModifier := noun.Next.Is("y") && number == tag.Singular && !noun.In("person")
		if getModifierTags(modifier).AgreesWith(number) || modifier.Is("cada") || canShareModifier {
			continue
		}
		isSingularIntended := noun.In("mass_noun", "collective") || noun.Next.Has(tag.Finite|tag.Singular) || modifier.Next != noun
		if modifier.IsFormOf("ninguno") {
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
	isObject := noun.Previous.Previous.Has(tag.Verb, tag.Preposition)
	canBeAdjective := noun.Can(tag.Adjective) && !noun.In("person", "usual_noun")
	return isObject && !canBeAdjective && !isLikelyVerb(noun) && !noun.In("adverb", "vocative", "mass_noun") && !noun.Is("grado")
}

// checkShortForm corrects "un bueno libro" and "uno hermano".
func checkShortForm(w *syntax.Word) *syntax.Fix {
	noun := w.Next
	canBeModifier := noun.In("adverb") || noun.Can(tag.Adjective) && !noun.In("person")
	if !w.In("short_form") || !noun.Has(tag.Noun|tag.Singular) || canBeModifier {
		return nil
	}
	isObject := w.Previous.In("verb_with_object") && !isCopula(w.Previous) || w.Previous.Is("y", "con", "en")
	isDeterminerUse := w.Has(tag.Pronoun) && (isObject || noun.Is("día", "año", "mes")) && !noun.In("mass_noun")
	if isDeterminerUse || w.Has(tag.Adjective) && (isModifier(w.Previous) && !w.Previous.Is("lo") || w.Previous.Is("hace")) {
		return w.Replace(w.Lookup("short_form"))
	}
	return nil
}

// checkAdjectivePosition corrects "mi favorito color".
func checkAdjectivePosition(w *syntax.Word) *syntax.Fix {
	isMisplaced := w.In("postnominal") || w.Is("mayor", "menor") && w.Next.IsFormOf("hermano", "hijo")
	if !w.Has(tag.Adjective) || !isMisplaced || !w.Previous.In("indefinite", "possessive") || !w.Next.Has(tag.Noun) {
		return nil
	}
	return syntax.ReplaceRange(w, w.Next, w.Next.Form, w.Form)
}

var (
	iSoundPattern = regexp.MustCompile(`^h?[ií][^aeouáéóú]`)
	oSoundPattern = regexp.MustCompile(`^h?[oó].`)
)

// checkConjunctionSound corrects "español y inglés" and "siete o ocho".
func checkConjunctionSound(w *syntax.Word) *syntax.Fix {
	switch {
	case w.Previous.Has(tag.Boundary) || w.Next.Has(tag.Name) && !w.Next.In("region"):
		return nil
	case w.Is("y") && iSoundPattern.MatchString(w.Next.Form):
		return w.Replace("e")
	case w.Is("o") && oSoundPattern.MatchString(w.Next.Form):
		return w.Replace("u")
	}
	return nil
}
