package turn

import (
	"time"

	"dilo.app/server/internal/detection"
)

// usageTracker decides when a match counts, and reports each term once.
type usageTracker struct {
	// candidates holds the matches of the current partial result.
	candidates  []candidate
	usedTermIDs map[string]bool
	unreported  []detection.Match
}

type candidate struct {
	match detection.Match
	// firstPosition is the audio time since which every partial result has had the term.
	firstPosition time.Duration
}

func (t *usageTracker) replaceCandidates(matches []detection.Match, position time.Duration) {
	var candidates []candidate
	for _, match := range matches {
		current := candidate{match: match, firstPosition: position}
		for _, previous := range t.candidates {
			if previous.match.TermID == match.TermID {
				current.firstPosition = previous.firstPosition
			}
		}
		candidates = append(candidates, current)
	}
	t.candidates = candidates
}

// confirmCandidates confirms the candidates that appeared at or before position.
func (t *usageTracker) confirmCandidates(position time.Duration) {
	for _, current := range t.candidates {
		if current.firstPosition <= position {
			t.confirmMatches(current.match)
		}
	}
}

func (t *usageTracker) confirmMatches(matches ...detection.Match) {
	for _, match := range matches {
		if !t.usedTermIDs[match.TermID] {
			t.usedTermIDs[match.TermID] = true
			t.unreported = append(t.unreported, match)
		}
	}
}

// takeUnreported leaves the matches for which isDeferred is true to a later call.
func (t *usageTracker) takeUnreported(isDeferred func(detection.Match) bool) (matches []detection.Match) {
	var deferred []detection.Match
	for _, match := range t.unreported {
		if isDeferred(match) {
			deferred = append(deferred, match)
		} else {
			matches = append(matches, match)
		}
	}
	t.unreported = deferred
	return matches
}
