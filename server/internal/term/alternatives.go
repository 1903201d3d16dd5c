package term

import (
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
)

// In a list of synonyms, the word counts of the shortest and the longest item are at most these.
const (
	maxShortestItemLength = 2
	maxLongestItemLength  = 4
)

var (
	sentencePattern = regexp.MustCompile(`[¿?¡!]|\.$`)
	contentPattern  = regexp.MustCompile(`[\p{L}\p{N}]`)
	choicePattern   = regexp.MustCompile(`[\p{L}\p{N}'-]+(?:/[\p{L}\p{N}'-]+)+`)
	wordPairPattern = regexp.MustCompile(`\p{L}+/\p{L}+`)
	// literalSlashPattern matches a slash that is part of a word: "24/7", "km/h".
	literalSlashPattern    = regexp.MustCompile(`(?i)\d/\d|(?:^|/)[b-hj-z](?:/|$)`)
	feminineEndingPattern  = regexp.MustCompile(`^(\p{L}*)(as?)$`)
	masculineEndingPattern = regexp.MustCompile(`(?i)[oe]s?$`)
	stressedEndingPattern  = regexp.MustCompile(`[áéíóú][ns]$`)
)

// slashClassifier reports whether the slash between left and right separates two words, and not two phrases.
type slashClassifier func(left, right string) bool

// listAlternatives expands the semicolons, commas, genders and slashes of text, which has no parentheticals.
func (n *notation) listAlternatives(text string, isWordChoice slashClassifier) []string {
	texts := strings.Split(text, ";")
	for _, expandText := range []func(string) []string{
		n.splitAtCommas,
		n.expandGenders,
		func(item string) []string { return splitAtSlashes(item, isWordChoice) },
		func(phrase string) []string { return expandMatches(phrase, choicePattern, splitWordChoice) },
	} {
		var expansions []string
		for _, current := range texts {
			if contentPattern.MatchString(current) {
				expansions = append(expansions, expandText(collapseSpaces(current))...)
			}
		}
		texts = limitExpansions(expansions)
	}
	return texts
}

// splitAtCommas splits a list of synonyms ("big, large"), but not a phrase ("yes, please", "easy come, easy go").
func (n *notation) splitAtCommas(text string) []string {
	items := strings.Split(text, ", ")
	hasOneFunction := areAll(items, func(item string) bool { return n.findFormulaGroup(item) == n.findFormulaGroup(items[0]) })
	if hasOneFunction && !sentencePattern.MatchString(text) && (areAll(items, n.isHeadword) || n.areShortSynonyms(items)) {
		return items
	}
	return []string{text}
}

// findFormulaGroup returns the index in Formulas of the group that has text, or -1.
func (n *notation) findFormulaGroup(text string) int {
	text = strings.ToLower(strings.TrimSpace(text))
	return slices.IndexFunc(n.Formulas, func(group []string) bool { return slices.Contains(group, text) })
}

// areShortSynonyms rejects a clause ("well, I think so") and the repeated word of a proverb ("no pain, no gain").
func (n *notation) areShortSynonyms(items []string) bool {
	var words []string
	var lengths []int
	for _, item := range items {
		itemWords := strings.Fields(strings.ToLower(item))
		words, lengths = append(words, itemWords...), append(lengths, len(itemWords))
	}
	shortestLength, hasRepeatedWord := slices.Min(lengths), len(removeDuplicates(words)) < len(words)
	return !slices.ContainsFunc(items, n.isClause) && slices.Max(lengths) <= maxLongestItemLength &&
		(shortestLength == 1 || (shortestLength <= maxShortestItemLength && !hasRepeatedWord))
}

// expandGenders returns the masculine and the feminine of a text such as "el/la compañero/a de clase".
func (n *notation) expandGenders(text string) []string {
	if len(n.FeminineArticles) == 0 {
		return []string{text}
	}
	selectGender := func(index int) string {
		return wordPairPattern.ReplaceAllStringFunc(text, func(pair string) string { return n.splitGenderPair(pair)[index] })
	}
	masculine, feminine := selectGender(0), selectGender(1)
	if masculine == feminine {
		return []string{text}
	}
	// The article of "el amigo/a" agrees with the next word.
	masculineWords, feminineWords := strings.Fields(masculine), strings.Fields(feminine)
	article, hasArticle := n.FeminineArticles[strings.ToLower(feminineWords[0])]
	if hasArticle && len(feminineWords) > 1 && feminineWords[1] != masculineWords[1] {
		feminineWords[0] = article
	}
	return []string{masculine, strings.Join(feminineWords, " ")}
}

// splitGenderPair returns both genders of "el/la", "alto/a" or "inglés/esa", and any other pair twice.
func (n *notation) splitGenderPair(pair string) [2]string {
	word, ending, _ := strings.Cut(pair, "/")
	if n.FeminineArticles[strings.ToLower(word)] == strings.ToLower(ending) {
		return [2]string{word, ending}
	}
	stem := masculineEndingPattern.ReplaceAllString(word, "")
	if stem == word {
		stem = stressedEndingPattern.ReplaceAllStringFunc(word, lemma.FoldAccents)
	}
	groups := feminineEndingPattern.FindStringSubmatch(strings.ToLower(ending))
	if groups == nil || !strings.HasSuffix(strings.ToLower(stem), groups[1]) || slices.Contains(n.Prepositions, word) {
		return [2]string{pair, pair}
	}
	return [2]string{word, stem + groups[2]}
}

// splitAtSlashes splits text into phrases. The slash of a word choice stays in its phrase.
func splitAtSlashes(text string, isWordChoice slashClassifier) []string {
	segments := slices.DeleteFunc(strings.Split(text, "/"), func(segment string) bool { return strings.TrimSpace(segment) == "" })
	var phrases []string
	isInChoice := false
	for index, segment := range segments {
		// A choice continues after a single word: "tener frío/calor/sed".
		isInChoice = index > 0 && ((isInChoice && !strings.Contains(segments[index-1], " ")) || isWordChoice(segments[index-1], segment))
		if isInChoice {
			phrases[len(phrases)-1] += "/" + strings.TrimSpace(segment)
		} else {
			phrases = append(phrases, strings.TrimSpace(segment))
		}
	}
	return phrases
}

// isWordChoice is the slashClassifier for the most probable reading.
func (n *notation) isWordChoice(left, right string) bool {
	leftWords, rightWords := strings.Fields(left), strings.Fields(right)
	previous, next := leftWords[len(leftWords)-1], rightWords[0]
	switch {
	case strings.HasSuffix(left, " ") || strings.HasPrefix(right, " "):
		return false
	case literalSlashPattern.MatchString(previous+"/"+next) || (n.isArticle(previous) && len(leftWords) == 1):
		return true // "open 24/7", "a/an apple"
	case n.isHeadword(right):
		return n.isHeadword(previous) && !n.isArticle(next) // "sacar/tomar fotos", not "el coche/el carro"
	case n.isFunctionWord(previous) || n.isFunctionWord(next):
		return n.isFunctionWord(previous) && n.isFunctionWord(next) // "get on/off", not "give up/quit"
	case n.infinitivePattern.MatchString(left) || (len(leftWords) == 2 && n.isArticle(leftWords[0])):
		return true // "tener frío/calor", "el coche/carro"
	case len(rightWords) == 1 && (n.isClause(left) || sentencePattern.MatchString(right)):
		return len(leftWords) > 1 // "I don't drink/smoke", "Tengo calor/frío."
	default:
		// "make/take a decision" and "take a bath/shower", not "car park/parking lot"
		return len(leftWords) != len(rightWords) && slices.ContainsFunc(slices.Concat(leftWords[1:], rightWords), n.isArticle)
	}
}

// canBeWordChoice also accepts one word beside a phrase, which is ambiguous: "mobile/cell phone", "cinema/movie theater".
func (n *notation) canBeWordChoice(left, right string) bool {
	return n.isWordChoice(left, right) || len(strings.Fields(left)) == 1 || len(strings.Fields(right)) == 1
}

func splitWordChoice(choice string) []string {
	if literalSlashPattern.MatchString(choice) {
		return []string{choice}
	}
	return strings.Split(choice, "/")
}
