package dialogue

import (
	"cmp"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/pattern"
)

var (
	articlePattern = regexp.MustCompile(`^(an?|the|some|un|una|unos|unas|el|la|los|las) `)
	// prepositionPattern finds the start of a noun's complement, which follows it and is not inflected.
	prepositionPattern  = regexp.MustCompile(`(^| )(with|without|of|for|to|in|on|con|sin|de|del|para|en|a|al) `)
	definiteArticles    = map[string]string{"a": "the", "an": "the", "some": "the", "un": "el", "una": "la", "unos": "los", "unas": "las"}
	pluralArticles      = map[string]string{"a": "some", "an": "some", "un": "unos", "una": "unas"}
	conjunction         = Line{English: " and ", Spanish: " y "}
	negativeConjunction = Line{English: " or ", Spanish: " ni "}
)

// Value is an entry of a list. In YAML it is a mapping, or only the line of Say.
type Value struct {
	// ID defaults to the English text without its article, with "_" between words.
	ID  string `yaml:"id"`
	Say Line   `yaml:"say"`
	// Also adds phrases to the text of Say, and Match replaces it.
	Also  Phrases `yaml:"also"`
	Match Phrases `yaml:"match"`
	// Short holds phrases that count only when the pending step expects the slot.
	Short Phrases `yaml:"short"`
	// Plural is needed only where the regular plural is wrong.
	Plural Line     `yaml:"plural"`
	Tags   []string `yaml:"tags"`
	Price  float64  `yaml:"price"`
	// Number defaults to the first number that the phrase captured.
	Number int             `yaml:"number"`
	Texts  map[string]Line `yaml:"texts"`
}

// UnmarshalYAML uses the callback form, which keeps the decoder's check for unknown fields.
func (v *Value) UnmarshalYAML(unmarshal func(any) error) error {
	if unmarshal(new(string)) == nil {
		return unmarshal(&v.Say)
	}
	type fields Value
	return unmarshal((*fields)(v))
}

// HasLabel reports whether label is the value's ID or one of its tags.
func (v *Value) HasLabel(label string) bool {
	return v.ID == label || slices.Contains(v.Tags, label)
}

// Item is a value as the learner gave it, such as two large lattes with oat milk.
type Item struct {
	*Value
	// Quantity is 0 when none was given.
	Quantity int
	// IsPlural reports a plural without a quantity: "some cookies".
	IsPlural bool
	Details  []Detail
}

// Detail is the value of a slot that describes an Item.
type Detail struct {
	*Value
	SlotName string
}

// NewTextItems returns the variable value that is said as line.
func NewTextItems(line Line) []Item {
	if line.IsEmpty() {
		return nil
	}
	return []Item{{Value: &Value{Say: line}}}
}

// NewLabelItems returns the variable value for which each of the non-empty labels holds.
func NewLabelItems(labels ...string) []Item {
	var items []Item
	for _, label := range labels {
		if label != "" {
			items = append(items, Item{Value: &Value{ID: label}})
		}
	}
	return items
}

// Negate turns "with sugar" into "without sugar", labelled "none". Any other value has no negation.
func (v *Value) Negate() (*Value, bool) {
	english, hasWith := strings.CutPrefix(v.Say.English, "with ")
	spanish, hasCon := strings.CutPrefix(v.Say.Spanish, "con ")
	return &Value{ID: v.ID, Tags: []string{"none"}, Say: Line{English: "without " + english, Spanish: "sin " + spanish}}, hasWith && hasCon
}

// TrimArticle removes a leading article from text.
func TrimArticle(text string) string {
	return articlePattern.ReplaceAllString(text, "")
}

// DescribeItems returns items as one noun phrase.
func DescribeItems(items []Item) Line {
	return NewLine(func(lang language.Code) string { return formatItems(lang, items, "") })
}

// formatItems returns "" when an item lacks property.
func formatItems(lang language.Code, items []Item, property string) string {
	if property == "price" {
		return formatPrice(lang, sumPrices(items))
	}
	var texts []string
	for _, item := range items {
		text := item.formatProperty(lang, property)
		if text == "" {
			return ""
		}
		texts = append(texts, text)
	}
	return joinTexts(texts, conjunction.Text(lang))
}

func (i Item) formatProperty(lang language.Code, property string) string {
	text := i.Say.Text(lang)
	switch property {
	case "":
		return i.formatNounPhrase(lang)
	case "noun":
		return TrimArticle(text)
	case "the":
		if article, noun, _ := strings.Cut(text, " "); definiteArticles[article] != "" && (lang == language.English || article != "a") {
			return definiteArticles[article] + " " + noun
		}
		return text
	default:
		return i.Texts[property].Text(lang)
	}
}

func (i Item) formatNounPhrase(lang language.Code) string {
	text := i.Say.Text(lang)
	if i.Quantity <= 1 && !i.IsPlural && len(i.Details) == 0 {
		return text
	}
	noun := TrimArticle(text)
	determiner := strings.TrimSpace(strings.TrimSuffix(text, noun))
	isFeminine := determiner == "una" || determiner == "unas" || determiner == "la" || i.HasLabel("feminine")
	pluralNoun := cmp.Or(i.Plural.Text(lang), pluralizePhrase(lang, noun))
	if i.Quantity > 1 {
		determiner, noun = pattern.SpellNumber(lang, i.Quantity), pluralNoun
	} else if article, found := pluralArticles[determiner]; found && i.IsPlural {
		determiner, noun = article, pluralNoun
	}
	isPlural := i.Quantity > 1 || determiner == "unos" || determiner == "unas"

	adjectives, complements := i.splitDetails(lang)
	words := slices.Concat(adjectives, []string{noun}, complements)
	if lang == language.Spanish {
		for index, adjective := range adjectives {
			adjectives[index] = inflectAdjective(adjective, isFeminine, isPlural)
		}
		words = slices.Concat([]string{noun}, adjectives, complements)
	} else if len(adjectives) > 0 && (determiner == "a" || determiner == "an") {
		determiner = "a"
		if strings.ContainsAny(words[0][:1], "aeiou") {
			determiner = "an"
		}
	}
	return strings.TrimSpace(determiner + " " + joinWithoutRepetition(words))
}

// splitDetails merges the complements that share a preposition: "with oat milk and vanilla".
func (i Item) splitDetails(lang language.Code) (adjectives, complements []string) {
	var prepositions []string
	objects := map[string][]string{}
	for _, detail := range i.Details {
		text := detail.Say.Text(lang)
		if location := prepositionPattern.FindStringIndex(text); location == nil || location[0] > 0 {
			adjectives = append(adjectives, text)
			continue
		}
		preposition, object, _ := strings.Cut(text, " ")
		if objects[preposition] == nil {
			prepositions = append(prepositions, preposition)
		}
		objects[preposition] = append(objects[preposition], object)
	}
	for _, preposition := range prepositions {
		separator := conjunction
		if preposition == "without" || preposition == "sin" {
			separator = negativeConjunction
		}
		complements = append(complements, preposition+" "+joinTexts(objects[preposition], separator.Text(lang)))
	}
	return adjectives, complements
}

// joinWithoutRepetition drops the complement of the first part when a later part extends it,
// so that "café con leche" and "con leche de avena" give "café con leche de avena".
func joinWithoutRepetition(parts []string) string {
	first, rest := parts[0], " "+strings.Join(parts[1:], " ")
	if location := prepositionPattern.FindStringIndex(first); location != nil && strings.Contains(rest, first[location[0]:]) {
		first = first[:location[0]]
	}
	return strings.TrimSpace(first + rest)
}

func inflectAdjective(adjective string, isFeminine, isPlural bool) string {
	if stem, found := strings.CutSuffix(adjective, "o"); found && isFeminine {
		adjective = stem + "a"
	}
	if isPlural {
		return pluralizeWord(language.Spanish, adjective)
	}
	return adjective
}

// pluralizePhrase inflects the words before the first preposition: the last in English, and all in Spanish.
func pluralizePhrase(lang language.Code, phrase string) string {
	head, complement := phrase, ""
	if location := prepositionPattern.FindStringIndex(phrase); location != nil {
		head, complement = phrase[:location[0]], phrase[location[0]:]
	}
	words := strings.Fields(head)
	for index, word := range words {
		if lang == language.Spanish || index == len(words)-1 {
			words[index] = pluralizeWord(lang, word)
		}
	}
	return strings.Join(words, " ") + complement
}

var syllabicPluralPatterns = map[language.Code]*regexp.Regexp{
	language.English: regexp.MustCompile(`(ch|sh|ss|x)$`),
	language.Spanish: regexp.MustCompile(`[dlnr]$`),
}

func pluralizeWord(lang language.Code, word string) string {
	if syllabicPluralPatterns[lang].MatchString(word) {
		return lemma.FoldAccents(word) + "es"
	}
	return strings.TrimSuffix(word, "s") + "s"
}

func joinTexts(texts []string, lastSeparator string) string {
	if len(texts) < 2 {
		return strings.Join(texts, "")
	}
	return strings.Join(texts[:len(texts)-1], ", ") + lastSeparator + texts[len(texts)-1]
}

func sumPrices(items []Item) (total float64) {
	for _, item := range items {
		total += item.Price * float64(max(1, item.Quantity))
	}
	return total
}

// formatPrice returns "" for 0. It uses no symbol, so that every synthesizer reads it alike.
func formatPrice(lang language.Code, price float64) string {
	totalCents := int(math.Round(price * 100))
	euros, cents := totalCents/100, totalCents%100
	text := fmt.Sprintf("%d euros", euros)
	switch {
	case totalCents == 0:
		return ""
	case euros == 0:
		return fmt.Sprintf("%d %s", cents, Line{English: "cents", Spanish: "céntimos"}.Text(lang))
	case euros == 1:
		text = Line{English: "one euro", Spanish: "un euro"}.Text(lang)
	}
	if cents == 0 {
		return text
	}
	return fmt.Sprintf("%s%s%d", text, Line{English: " ", Spanish: " con "}.Text(lang), cents)
}
