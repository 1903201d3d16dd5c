package detection

import (
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

var (
	spanishInfinitive = regexp.MustCompile(`[aeií]r(?:[mts]e|n?os)?(?:l[aeo]s?)?$`)

	nominalPartsOfSpeech = []lemma.PartOfSpeech{lemma.Noun, lemma.Adjective}
	possessives          = wordList{"my", "your", "mi", "mis", "tu", "tus", "su", "sus"}
)

// compileTerm returns one pattern for each way to say a term.
func (g *grammar) compileTerm(source Term) []pattern {
	var patterns []pattern
	for _, variant := range term.ParseTerm(g.lang, source.Text).Variants {
		if variant.IsInfinitive() && g.isPrepositionalPhrase(variant, source.Translation) {
			variant = term.Form{Text: variant.String()}
		}
		for _, spelling := range slices.Compact([]string{variant.Text, strings.ReplaceAll(variant.Text, "-", "")}) {
			if elements := g.compileForm(term.Form{Article: variant.Article, Text: spelling}); len(elements) > 0 {
				patterns = append(patterns, elements)
			}
		}
	}
	return patterns
}

// isPrepositionalPhrase reports that the "to" of form marks no verb: "to the left", and "to go" as "para llevar".
func (g *grammar) isPrepositionalPhrase(form term.Form, translation string) bool {
	translationHead := lemma.GetWord(lemma.AnalyzeText(language.Spanish, translation), 0)
	return lemma.GetWord(g.parseWords(form.Text), 0).CanBe(lemma.Article) || translationHead.Is("para")
}

// compileForm joins the parts between the ellipses of form with open gaps.
func (g *grammar) compileForm(form term.Form) pattern {
	parts := strings.Split(form.Text, "...")
	elements := g.compilePhrase(term.Form{Article: form.Article, Text: parts[0]})
	for _, part := range parts[1:] {
		partElements := g.compileNominalPhrase(g.parseWords(part))
		if len(elements) > 0 && len(partElements) > 0 {
			partElements[0].gap = openGap
		}
		elements = append(elements, partElements...)
	}
	return elements
}

// compilePhrase takes the part of speech from the article of form, which need not be said.
func (g *grammar) compilePhrase(form term.Form) pattern {
	words := g.parseWords(form.Text)
	switch {
	case len(words) == 0:
		return nil
	case form.IsInfinitive():
		return g.compileVerbPhrase(form.Text)
	case form.Article != "" && len(words) == 1:
		return pattern{g.newElement(words[0], lemma.Noun)}
	case g.lang == language.Spanish && words[0].Is("no") && g.isInfinitive(lemma.GetWord(words, 1)):
		verbPhrase := g.compileVerbPhrase(form.Text[words[1].Start:])
		verbPhrase[0].gap = modifierGap
		return append(g.compileNominalPhrase(words[:1]), verbPhrase...)
	case form.Article != "" || !g.isInfinitive(words[0]):
		return g.compileNominalPhrase(words)
	case g.canBeNominal(words):
		head := g.newElement(words[0], lemma.Noun, lemma.Adjective, lemma.Verb)
		return append(pattern{head}, g.compileNominalPhrase(words[1:])...)
	default:
		return g.compileVerbPhrase(form.Text)
	}
}

// canBeNominal reports whether a term that starts with an infinitive may be no verb at all: "train station".
func (g *grammar) canBeNominal(words []lemma.Word) bool {
	return words[0].CanBe(nominalPartsOfSpeech...) && !slices.ContainsFunc(words[1:], func(w lemma.Word) bool {
		return !w.CanBe(nominalPartsOfSpeech...) || g.particles.contains(w.Text)
	})
}

func (g *grammar) compileNominalPhrase(words []lemma.Word) pattern {
	var elements pattern
	for _, termWord := range words {
		elements = append(elements, g.newElement(termWord, nominalPartsOfSpeech...))
	}
	return elements
}

// compileVerbPhrase replaces the inner articles, possessives and placeholders of text with gaps.
func (g *grammar) compileVerbPhrase(text string) pattern {
	words := g.parseWords(text)
	verb, isReflexive := words[0], g.isReflexiveInfinitive(words[0])
	if isReflexive {
		verb = g.analyzeToken(lemma.Token{Text: strings.TrimSuffix(verb.Text, "se")})
	}
	elements := pattern{g.newElement(verb, lemma.Verb)}
	elements[0].isReflexive = isReflexive

	gap := modifierGap
	for index, complement := range g.compileNominalPhrase(words[1:]) {
		// The offsets give the whole of "one's" for both words of its expansion.
		writtenText := text[complement.Start:complement.End]
		if term.IsPlaceholder(g.lang, writtenText) {
			gap = objectGap
		} else if !term.IsArticle(g.lang, writtenText) && !possessives.contains(complement.Text) {
			complement.gap, gap = gap, modifierGap
			if g.isBareIdiomNoun(words[index], complement.Word) {
				complement.gap = noGap
			}
			elements = append(elements, complement)
		}
	}
	return elements
}

func (g *grammar) isInfinitive(w lemma.Word) bool {
	if len(w.Readings) == 0 {
		return g.lang == language.Spanish && spanishInfinitive.MatchString(w.Text)
	}
	return w.CanBe(lemma.Verb) && w.HasTense(lemma.Infinitive)
}

func (g *grammar) isReflexiveInfinitive(w lemma.Word) bool {
	return g.lang == language.Spanish && strings.HasSuffix(w.Text, "rse") && g.isInfinitive(w)
}
