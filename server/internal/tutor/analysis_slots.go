package tutor

import (
	"cmp"
	"slices"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// slotUpdate is the effect of an utterance on the slots.
type slotUpdate struct {
	// variables holds all slots and flags after the utterance, and changes only the items that it gave.
	variables, changes dialogue.Variables
	// newNames are the slots that received a value, and newSpans is parallel to it.
	newNames      []string
	newSpans      []pattern.Span
	removedItems  []dialogue.Item
	isReplacement bool
	// isEchoed reports a change that the tutor confirms.
	isEchoed bool
	spans    []pattern.Span
}

// mentionRank is the evidence that a mentioned value is meant for a slot.
type mentionRank int

const (
	rankNone mentionRank = iota
	rankVolunteered
	rankExpected
	rankCued
)

type slotMention struct {
	pattern.Span
	slot      *dialogue.Slot
	value     *dialogue.Value
	rank      mentionRank
	isNegated bool
}

// listSlots returns the scene's slots, and the shared ones that they do not hide.
func (c *conversation) listSlots() []*dialogue.Slot {
	slots := slices.Clone(c.scene.Slots)
	for _, shared := range c.script.Slots {
		if !slices.ContainsFunc(slots, func(slot *dialogue.Slot) bool { return slot.Name == shared.Name }) {
			slots = append(slots, shared)
		}
	}
	return slots
}

func (a *analyzer) fillSlots() {
	slots := a.listSlots()
	// A shared slot can take the same words as a scene's slot.
	mentions := slices.Concat(a.findMentions(slots[:len(a.scene.Slots)]), a.findMentions(slots[len(a.scene.Slots):]))
	if len(mentions) > 0 && mentions[0].isNegated && mentions[0].slot.Name != a.step.Slot && a.polarity == polarityNo {
		// "No sugar, please" does not answer another question with no.
		a.polarity = ""
	}
	for _, slot := range slots {
		own := slices.DeleteFunc(slices.Clone(mentions), func(m slotMention) bool { return m.slot != slot && m.slot.Of != slot.Name })
		switch {
		case len(own) == 0 || slot.Of != "":
		case slot.IsMany:
			a.fillItems(slot, own)
		default:
			a.fillSingleValue(slot, own)
		}
	}
	for _, slot := range slots {
		a.slots.isEchoed = a.slots.isEchoed || (len(a.slots.changes[slot.Name]) > 0 && !slot.Echo.IsEmpty())
	}
}

// fillSingleValue takes the first affirmed value, or a later one with which the learner corrects themselves.
func (a *analyzer) fillSingleValue(slot *dialogue.Slot, mentions []slotMention) {
	for index, mention := range mentions {
		current := a.slots.variables[slot.Name]
		if index > 0 && a.startsAside(mentions[index-1], mention) {
			return
		}
		if !mention.isNegated {
			items := []dialogue.Item{{Value: mention.value}}
			a.slots.variables[slot.Name], a.slots.changes[slot.Name] = items, items
			a.recordMention(mention)
		} else if len(current) > 0 && current[0].Say == mention.value.Say {
			a.slots.variables[slot.Name] = nil
		}
	}
}

// startsAside reports that next corrects nothing: "green with a yellow ribbon", "not red, because she wears red", "three, but maybe four".
func (a *analyzer) startsAside(previous, next slotMention) bool {
	between := pattern.Span{Start: previous.End, End: next.Start}
	if a.hasCue(between, a.cues.Replacement, a.cues.Want, a.cues.Request) {
		return false
	}
	return a.hasCue(between, a.cues.Reason, a.cues.Hedge) || (!previous.isNegated && !next.isNegated && between.Length() > 0 && !a.hasCue(between, a.cues.SelfCorrection))
}

func (a *analyzer) recordMention(mention slotMention) {
	a.slots.newNames, a.slots.newSpans = append(a.slots.newNames, mention.slot.Name), append(a.slots.newSpans, mention.Span)
	a.slots.spans = append(a.slots.spans, mention.Span)
}

// findMentions returns the values that fill slots, in order. Of overlapping ones, the longest wins, then the best ranked.
func (a *analyzer) findMentions(slots []*dialogue.Slot) []slotMention {
	var candidates []slotMention
	for _, slot := range slots {
		for _, match := range slot.FindValues(a.input, slot.Name == a.step.Slot) {
			mention := slotMention{Span: match.Span, slot: slot, value: a.script.ResolveCapture(match.Captures[0]), isNegated: match.IsNegated}
			mention.rank = a.rankMention(mention)
			// A cue that contains the negator affirms its value: "allergic to <allergen>".
			mention.isNegated = mention.isNegated && (mention.rank != rankCued || slot.Of != "")
			candidates = append(candidates, mention)
		}
	}
	slices.SortStableFunc(candidates, func(a, b slotMention) int { return cmp.Or(b.Length()-a.Length(), int(b.rank-a.rank)) })
	var mentions []slotMention
	var spans []pattern.Span
	for _, candidate := range candidates {
		// A slot that needs a cue and has none leaves its words to the other slots.
		if !overlapsAny(candidate.Span, spans) && (candidate.rank > rankNone || candidate.slot.Cue.IsEmpty()) {
			mentions, spans = append(mentions, candidate), append(spans, candidate.Span)
		}
	}
	slices.SortFunc(mentions, func(a, b slotMention) int { return a.Start - b.Start })
	mentions = a.removeQuestionSubjects(mentions)

	// An accepted value carries the other uncued values of its sentence in a task turn, and so does a first clause of values only.
	isTask, accepted := !a.isSmallTalk(a.step), slices.Clone(mentions)
	return slices.DeleteFunc(accepted, func(m slotMention) bool {
		sentence := a.expandToSentence(m.Span)
		first := mentions[slices.IndexFunc(mentions, func(other slotMention) bool { return other.Overlaps(sentence) })]
		isCarried := (isTask && a.isFragment(append(spans, pattern.Span{End: sentence.Start}, a.getTextAfterClause(first.Span)))) ||
			slices.ContainsFunc(mentions, func(other slotMention) bool {
				return other.Overlaps(sentence) && (other.rank == rankVolunteered || (isTask && other.rank > rankNone))
			})
		return m.rank == rankNone && (!isCarried || a.isInInquiry(m.Span))
	})
}

// removeQuestionSubjects drops the subject of a possible question that follows another value: "un café la tarta lleva nueces".
func (a *analyzer) removeQuestionSubjects(mentions []slotMention) (kept []slotMention) {
	for index, mention := range mentions {
		isSubject := slices.ContainsFunc(a.questions, func(q question) bool {
			return q.kind == questionPossible && q.Start < mention.Start && mention.End < q.opener.End
		})
		if index == 0 || !isSubject {
			kept = append(kept, mention)
		}
	}
	return kept
}

func (a *analyzer) getTextAfterClause(span pattern.Span) pattern.Span {
	return pattern.Span{Start: a.expandToClause(span).End, End: len(a.input.Tokens)}
}

func (a *analyzer) rankMention(mention slotMention) mentionRank {
	slot := mention.slot
	isExpected := slot.Name == a.step.Slot || slices.Contains(a.step.Accepts, slot.Name)
	if a.isInInquiry(mention.Span) && (!isExpected || !a.isProposal(mention.Span)) {
		return rankNone
	}
	// Neither "the small one talks a lot" nor "yesterday I ordered fries" changes an order.
	changesTask := !slot.Echo.IsEmpty() || (!slot.IsMany && slot.Fact == "" && len(a.state.variables[slot.Name]) > 0)
	if a.isSmallTalk(a.step) && !isExpected && changesTask && (!a.followsWish(mention.Span) || a.cues.Narration.Matches(a.input)) {
		return rankNone
	}
	rank := rankNone
	if slot.Cue.IsEmpty() && a.followsWish(mention.Span) {
		rank = rankVolunteered
	}
	for _, cue := range slot.Cue.FindAffirmed(a.input) {
		index := slices.IndexFunc(cue.Captures, func(capture pattern.Capture) bool { return capture.Name == slot.List })
		if index < 0 {
			rank = rankVolunteered
		} else if cue.Captures[index].Span == mention.Span {
			return rankCued
		}
	}
	if isExpected {
		return rankExpected
	}
	return rank
}

// followsWish reports a wish, request or change of mind before span. In small talk it must be
// adjacent, so that "I want to visit Colombia for its coffee" orders nothing.
func (a *analyzer) followsWish(span pattern.Span) bool {
	const maxTaskDistance = 5
	for _, phrases := range []dialogue.Phrases{a.cues.Want, a.cues.Request, a.cues.Replacement, a.cues.Addition, a.cues.Removal} {
		for _, cue := range phrases.FindAll(a.input) {
			if cue.Start > span.Start {
				continue
			}
			between := a.input.Tokens[min(cue.End, span.Start):span.Start]
			isAdjacent := !slices.ContainsFunc(between, func(token pattern.Token) bool {
				return token.CanBe(lemma.Preposition) && !token.CanBe(lemma.Article) || token.IsContentWord() && token.CanBe(lemma.Verb, lemma.Noun)
			})
			if len(between) <= maxTaskDistance && (isAdjacent || (!a.isSmallTalk(a.step) && cue.End > a.expandToSentence(span).Start)) {
				return true
			}
		}
	}
	return false
}

// isFragment reports that the statements of the turn have no verb or predicate outside spans.
func (a *analyzer) isFragment(spans []pattern.Span) bool {
	for _, q := range a.questions {
		if q.kind == questionInquiry {
			spans = append(slices.Clip(spans), q.Span)
		}
	}
	return !slices.ContainsFunc(a.listTokensOutside(spans), func(token *pattern.Token) bool {
		return token.Is("i", "we", "is", "es") ||
			(token.IsContentWord() && token.CanBe(lemma.Verb, lemma.Adjective) && !token.CanBe(lemma.Noun, lemma.Adverb, lemma.Numeral))
	})
}
