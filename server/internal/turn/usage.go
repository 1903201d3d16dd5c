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

func (tracker *usageTracker) replaceCandidates(matches []detection.Match, position time.Duration) {
	var candidates []candidate
	for _, match := range matches {
		current := candidate{match: match, firstPosition: position}
		for _, previous := range tracker.candidates {
			if previous.match.TermID == match.TermID {
				current.firstPosition = previous.firstPosition
			}
		}
		candidates = append(candidates, current)
	}
	tracker.candidates = candidates
}

// confirmCandidates confirms the candidates that appeared at or before position.
func (tracker *usageTracker) confirmCandidates(position time.Duration) {
	for _, current := range tracker.candidates {
		if current.firstPosition <= position {
			tracker.confirmMatches(current.match)
		}
	}
}

func (tracker *usageTracker) confirmMatches(matches ...detection.Match) {
	for _, match := range matches {
		if !tracker.usedTermIDs[match.TermID] {
			tracker.usedTermIDs[match.TermID] = true
			tracker.unreported = append(tracker.unreported, match)
		}
	}
}

func (tracker *usageTracker) takeUnreported() []detection.Match {
	matches := tracker.unreported
	tracker.unreported = nil
	return matches
}
