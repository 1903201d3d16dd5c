package main

import (
	"os"
	"regexp"
	"slices"
	"strings"
)

// dictdDigits holds the digits of the base-64 numbers in an index file.
const dictdDigits = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/"

var (
	headwordEndPattern = regexp.MustCompile(` [/<].*`)
	tagPattern         = regexp.MustCompile(`<([^>]+)>`)
	// senseNumberPattern matches "2. ", and the "I. 1. a. " of eng-pol.
	senseNumberPattern = regexp.MustCompile(`^ *(?:(?:\d+|[IVX]+|[a-z])\. +)+`)
	// annotationPattern matches labels and object placeholders.
	annotationPattern = regexp.MustCompile(`<[^>]*>|\[[^\]]*\]|\([^)]*\)|\b(?:sth|sb|etw|jd[mns]?)\./?`)
	// remainderPattern matches a further sense number, or the idioms after a full stop.
	remainderPattern   = regexp.MustCompile(`(?: \d+)?\.(?: .*|$)`)
	separatorPattern   = regexp.MustCompile(`[,;،]`)
	shortPhrasePattern = regexp.MustCompile(`^\pL[\pL\pM'’-]*(?: [\pL\pM'’-]+){0,2}$`)
	// spellingReplacer restores the spaces of eng-hin, splits the ligature of eng-nld, and removes Russian stress marks.
	spellingReplacer = strings.NewReplacer("~", " ", "ĳ", "ij", "\u0301", "")
)

// dictdEntry is one entry of a FreeDict dictionary in the dictd format.
type dictdEntry struct {
	headword, wordClass string
	senses              []dictdSense
	lineCount           int
}

// dictdSense is one line of translations.
type dictdSense struct {
	translations []string
	// glosses describe the sense in the language of the headword. Only WikDict's dictionaries have them.
	glosses []string
}

func (e dictdEntry) listTranslations() []string {
	var translations []string
	for _, sense := range e.senses {
		translations = append(translations, sense.translations...)
	}
	return translations
}

// readDictd returns the licence notice and the entries of the dictionary whose files start with pathPrefix.
func readDictd(pathPrefix string) (notice string, entries []dictdEntry, err error) {
	index, err := os.ReadFile(pathPrefix + ".index")
	if err != nil {
		return "", nil, err
	}
	data, err := readDictzip(pathPrefix + ".dict.dz")
	if err != nil {
		return "", nil, err
	}
	var texts []string
	isRead := map[int]bool{}
	for line := range strings.Lines(string(index)) {
		fields := strings.Split(strings.TrimSuffix(line, "\n"), "\t")
		offset, length := parseDictdNumber(fields[1]), parseDictdNumber(fields[2])
		text := string(data[offset : offset+length])
		if fields[0] == "00databaseinfo" {
			notice = text
		} else if !strings.HasPrefix(fields[0], "00database") && !isRead[offset] {
			isRead[offset] = true
			texts = append(texts, text)
		}
	}
	hasGlosses := strings.Contains(notice, "WikDict")
	for _, text := range texts {
		if entry := parseDictdEntry(text, hasGlosses); shortPhrasePattern.MatchString(entry.headword) {
			entries = append(entries, entry)
		}
	}
	return notice, entries, nil
}

func parseDictdNumber(text string) (number int) {
	for _, digit := range text {
		number = number*len(dictdDigits) + strings.IndexRune(dictdDigits, digit)
	}
	return number
}

// parseDictdEntry reads the translations from the line after the headword and from each numbered line.
// With hasGlosses, every second line is a gloss.
func parseDictdEntry(text string, hasGlosses bool) dictdEntry {
	lines := strings.FieldsFunc(text, func(character rune) bool { return character == '\n' })
	if len(lines) < 2 {
		return dictdEntry{}
	}
	entry := dictdEntry{headword: removeAnnotations(headwordEndPattern.ReplaceAllString(lines[0], "")), lineCount: len(lines)}
	if tags := tagPattern.FindAllStringSubmatch(lines[0], -1); len(tags) > 0 {
		// eng-por merges the classes of a word into one entry.
		if wordClass := classifyTags(tags[0][1]); wordClass == classifyTags(tags[len(tags)-1][1]) {
			entry.wordClass = wordClass
		}
	} else if groups := tagPattern.FindStringSubmatch(lines[1]); groups != nil {
		entry.wordClass = classifyTags(groups[1])
	}
	for index, line := range lines[1:] {
		if hasGlosses && index%2 == 1 {
			sense := &entry.senses[len(entry.senses)-1]
			sense.glosses = append(sense.glosses, line)
		} else if index == 0 || senseNumberPattern.MatchString(line) {
			entry.senses = append(entry.senses, dictdSense{translations: parseTranslations(line)})
		}
	}
	return entry
}

func parseTranslations(line string) []string {
	line = senseNumberPattern.ReplaceAllString(removeAnnotations(line), "")
	var translations []string
	for _, text := range separatorPattern.Split(remainderPattern.ReplaceAllString(line, ""), -1) {
		if text = strings.Trim(text, ". "); shortPhrasePattern.MatchString(text) && !strings.HasSuffix(text, "-") {
			translations = append(translations, text)
		}
	}
	return translations
}

func removeAnnotations(text string) string {
	return strings.Join(strings.Fields(spellingReplacer.Replace(annotationPattern.ReplaceAllString(text, ""))), " ")
}

// classifyTags returns the word class for grammatical tags such as "n, fem" or "VT".
func classifyTags(tags string) string {
	firstTag, _, _ := strings.Cut(strings.ToLower(tags), ",")
	switch {
	case strings.HasPrefix(firstTag, "v"):
		return "verb"
	case slices.Contains([]string{"n", "s", "m", "f", "masc", "fem", "neut", "pl"}, firstTag):
		return "noun"
	default:
		return "other"
	}
}
