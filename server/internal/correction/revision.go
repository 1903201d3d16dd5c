package correction

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/lemma"
)

// maxPassCount ends the loop when two rules undo each other. A clause that needs more passes gets no correction.
const maxPassCount = 8

// span is a range of byte offsets in the text of the turn.
type span struct {
	start, end int
}

func (s span) overlaps(other span) bool {
	return s.start < other.end && other.start < s.end
}

// mistake is an applied edit, with the part of the turn that it replaced.
type mistake struct {
	Edit
	rule   *rule
	origin span
}

// revision is a turn with the fixes so far applied.
type revision struct {
	turn    Turn
	text    string
	clauses []clause
	// origins holds, for each byte of text, the part of the turn that it comes from.
	origins  []span
	mistakes []mistake
}

// reviseTurn makes one fix in each clause and then checks the changed ones again, because a fix can
// expose the next: "el casa es bonito" becomes "la casa es bonito" and then "la casa es bonita".
func (s *ruleSet) reviseTurn(turn Turn) *revision {
	r := &revision{turn: turn, text: turn.Text, origins: make([]span, len(turn.Text))}
	for offset := range r.origins {
		r.origins[offset] = span{offset, offset + 1}
	}
	unchecked := []span{{0, len(turn.Text)}}
	cache := syntax.AnalysisCache{}
	for pass := 0; len(unchecked) > 0; pass++ {
		r.clauses = splitClauses(s.grammar.ParseWithCache(r.text, cache))
		if pass == maxPassCount {
			r.dropMistakes(r.listClauses(unchecked))
			break
		}
		unchecked = r.fixClauses(s, r.listClauses(unchecked))
	}
	return r
}

// listClauses returns the clauses that overlap one of spans, and the ones after them, which can depend on them.
func (r *revision) listClauses(spans []span) []clause {
	var clauses []clause
	for index, c := range r.clauses {
		if origin := r.findOrigin(r.clauses[max(index-1, 0)][0], c[len(c)-1]); slices.ContainsFunc(spans, origin.overlaps) {
			clauses = append(clauses, c)
		}
	}
	return clauses
}

// fixClauses works from right to left, so that the offsets of the remaining words stay valid. It returns
// the whole span of each clause with a mistake, since a fix can divide the clause.
func (r *revision) fixClauses(rules *ruleSet, clauses []clause) (changed []span) {
	origins := make([]span, len(clauses))
	for index, c := range clauses {
		origins[index] = r.findOrigin(c[0], c[len(c)-1])
	}
	unchangedLength := len(r.text)
	for index, c := range slices.Backward(clauses) {
		matchedRule, fix := rules.findFix(c, r.turn.IsSpoken)
		if fix == nil {
			continue
		}
		changed = append(changed, origins[index])
		if fix.Last.End <= unchangedLength {
			unchangedLength = fix.First.Start
			r.applyFix(matchedRule, fix)
		}
	}
	return changed
}

func (r *revision) dropMistakes(clauses []clause) {
	for _, c := range clauses {
		origin := r.findOrigin(c[0], c[len(c)-1])
		r.mistakes = slices.DeleteFunc(r.mistakes, func(m mistake) bool { return m.origin.overlaps(origin) })
	}
}

func (r *revision) applyFix(matchedRule *rule, fix *syntax.Fix) {
	start, end := fix.First.Start, fix.Last.End
	origin := r.findOrigin(fix.First, fix.Last)
	// A second fix to the same words completes the first one.
	isFollowUp := slices.ContainsFunc(r.mistakes, func(m mistake) bool {
		return m.origin.start <= origin.start && origin.end <= m.origin.end
	})
	if !isFollowUp && (!r.turn.IsSpoken || isAudible(fix)) {
		edit := Edit{matchedRule.ID, lemma.Normalize(r.text[start:end]), lemma.Normalize(strings.TrimSpace(fix.Text))}
		r.mistakes = append(r.mistakes, mistake{Edit: edit, rule: matchedRule, origin: origin})
	}
	r.text = r.text[:start] + fix.Text + r.text[end:]
	r.origins = slices.Replace(r.origins, start, end, slices.Repeat([]span{origin}, len(fix.Text))...)
}

// findOrigin returns the part of the turn that the words from first to last come from.
func (r *revision) findOrigin(first, last *syntax.Word) span {
	return span{r.origins[first.Start].start, r.origins[last.End-1].end}
}

var soundReplacer = strings.NewReplacer(
	"you're", "your", "they're", "tere", "their", "tere", "than", "ten", "used to", "useto", "h", "", "'", "", " ", "",
)

// isAudible reports whether the fix changes how the words sound between their neighbours. Otherwise the
// recognizer chose the spelling: "its" and "it's", or "va ir" and "va a ir".
func isAudible(fix *syntax.Fix) bool {
	listSounds := func(text string) []rune {
		phrase := fix.First.Previous.Form + " " + lemma.Normalize(text) + " " + fix.Last.Next.Form
		return slices.Compact([]rune(soundReplacer.Replace(lemma.FoldAccents(phrase))))
	}
	return !slices.Equal(listSounds(syntax.JoinRange(fix.First, fix.Last)), listSounds(fix.Text))
}
