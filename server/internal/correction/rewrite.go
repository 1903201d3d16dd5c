package correction

import (
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
)

// rewrite is one compiled case of a rule.
type rewrite struct {
	rule        rule
	source      ruleCase
	pattern     pattern
	exceptions  []pattern
	replacement []fragment
}

// edit identifies a corrected mistake regardless of its offset, for comparing transcripts.
type edit struct {
	explanation, originalText, correctedText string
}

func applyFirstRewrite(rewrites []rewrite, input sentence) (text string, applied edit, found bool) {
	for index := range rewrites {
		for start := range input.tokens {
			if text, applied, found = rewrites[index].applyAt(input, start); found {
				return text, applied, true
			}
		}
	}
	return "", edit{}, false
}

// applyAt rewrites a match that begins at input.tokens[start]. A replacement that equals the
// matched words is not an edit, so an agreement rule can match right and wrong forms alike.
func (r *rewrite) applyAt(input sentence, start int) (text string, applied edit, found bool) {
	offsets := r.pattern.matchAt(input.tokens, start)
	if offsets == nil {
		return "", edit{}, false
	}
	spanStart, spanEnd := offsets[r.pattern.spanStart], offsets[r.pattern.spanEnd]
	span := input.tokens[spanStart:spanEnd]
	replacement, ok := renderReplacement(r.replacement, match{input, r.pattern, offsets})
	applied = edit{r.rule.Explanation, joinForms(span), lemma.Normalize(replacement)}
	overlaps := func(exception pattern) bool { return exception.overlapsSpan(input.tokens, spanStart, spanEnd) }
	if !ok || len(span) == 0 || applied.originalText == applied.correctedText || slices.ContainsFunc(r.exceptions, overlaps) {
		return "", edit{}, false
	}
	first, last := span[0], span[len(span)-1]
	// Token 0 is the start marker.
	if spanStart == 1 {
		replacement = copyCapitalization(first.text, replacement)
	}
	return input.text[:first.start] + replacement + input.text[last.end:], applied, true
}

func joinForms(tokens []token) string {
	forms := make([]string, len(tokens))
	for index, word := range tokens {
		forms[index] = word.form
	}
	return strings.Join(forms, " ")
}
