package tutor

import (
	"slices"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

const maxQuantity = 20

// itemGroup holds the mentions that describe one item: "two large lattes with oat milk".
type itemGroup struct {
	// head is nil for a pronoun ("the other with soy milk") and for details alone ("large, please").
	head      *slotMention
	isPronoun bool
	quantity  int
	details   []slotMention
}

// isRefinedBy reports a specific name directly after the group's general one: "a coffee americano".
func (g itemGroup) isRefinedBy(head slotMention) bool {
	return g.head != nil && g.head.End == head.Start && head.value.HasLabel(g.head.value.ID)
}

// fillItems applies the mentions of slot and of its detail slots.
func (a *analyzer) fillItems(slot *dialogue.Slot, mentions []slotMention) {
	previous := a.slots.variables[slot.Name]
	list := &itemList{items: slices.Clone(previous), isChanged: make([]bool, len(previous))}
	groups := a.groupMentions(mentions)
	substitutions := listSpans(a.cues.Substitution.FindAffirmed(a.input))
	for index, group := range groups {
		precedesItem := index+1 < len(groups) && groups[index+1].head != nil
		switch {
		case group.head != nil && (group.head.isNegated || (precedesItem && overlapsAny(group.head.Span, substitutions))):
			a.removeItem(list, *group.head)
		case group.head != nil:
			a.addItem(list, slot, group)
		case len(list.items) == 0:
			a.storeLooseDetails(group.details)
		case group.isPronoun:
			list.describeOneItem(group.details, index > 0 && groups[index-1].isPronoun)
		default:
			list.describeAllItems(group.details, a.listDiscussedItems(list))
		}
	}
	a.slots.variables[slot.Name] = list.items
	for index, item := range list.items {
		if list.isChanged[index] {
			a.slots.changes[slot.Name] = append(a.slots.changes[slot.Name], item)
		}
	}
	for _, mention := range mentions {
		if value, isKnown := mention.getDetailValue(); isKnown && mention.slot != slot {
			a.slots.variables[mention.slot.Name] = []dialogue.Item{{Value: value}}
			a.recordMention(mention)
		}
	}
}

// listDiscussedItems returns the indexes of the items that the tutor's last turn named.
func (a *analyzer) listDiscussedItems(list *itemList) (indexes []int) {
	for index, item := range list.items {
		name := pattern.NewInput(a.Language, item.Say.RenderFragment(nil).Text(a.Language), nil)
		if a.containsKeyword(a.renderLastLines(), a.listKeywords(name, name.GetSpan(), nil)) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// groupMentions gives a head the details that directly precede it, and those that follow it before the next item.
func (a *analyzer) groupMentions(mentions []slotMention) []itemGroup {
	pronouns := a.cues.ItemPronoun.FindAll(a.input)
	var groups []itemGroup
	previousEnd := 0
	for index := 0; index < len(mentions); index++ {
		first, headIndex := mentions[index], index
		for headIndex+1 < len(mentions) && mentions[headIndex].slot.Of != "" && mentions[headIndex+1].Start == mentions[headIndex].End &&
			!a.input.Tokens[mentions[headIndex].End].FollowsPunctuation {
			headIndex++
		}
		if head := mentions[headIndex]; head.slot.Of == "" {
			if last := len(groups) - 1; last >= 0 && groups[last].isRefinedBy(head) && !a.input.Tokens[head.Start].FollowsPunctuation {
				groups[last].head = &head
			} else {
				groups = append(groups, itemGroup{head: &head, quantity: a.findQuantity(first.Start), details: slices.Clone(mentions[index:headIndex])})
			}
			index, previousEnd = headIndex, head.End
			continue
		}
		isPronoun := slices.ContainsFunc(pronouns, func(match pattern.Match) bool { return match.Start >= previousEnd && match.End == first.Start })
		if isPronoun || len(groups) == 0 {
			groups = append(groups, itemGroup{isPronoun: isPronoun})
		}
		last := &groups[len(groups)-1]
		last.details, previousEnd = append(last.details, first), first.End
	}
	// Details before the first head describe it: "a large, very hot latte".
	if len(groups) > 1 && groups[0].head == nil && !groups[0].isPronoun && groups[1].head != nil && len(a.state.variables[groups[1].head.slot.Name]) == 0 {
		groups[1].details = slices.Concat(groups[0].details, groups[1].details)
		return groups[1:]
	}
	return groups
}

// findQuantity returns the number before start, also across "cups of" or in the cue quantity, or 0.
func (a *analyzer) findQuantity(start int) int {
	for _, container := range a.cues.Container.FindAll(a.input) {
		if container.End == start {
			start = container.Start
		}
	}
	if quantity, found := a.input.FindNumberBefore(start); found && quantity <= maxQuantity {
		return quantity
	}
	for _, match := range a.cues.Quantity.FindAll(a.input) {
		if match.End != start {
			continue
		}
		if len(match.Captures) == 0 {
			return 1
		}
		return match.Captures[0].Number
	}
	return 0
}

// removeItem takes only one from a quantity after "a" or "one".
func (a *analyzer) removeItem(list *itemList, mention slotMention) {
	index := list.findUnchanged(func(item dialogue.Item) bool { return item.HasLabel(mention.value.ID) })
	if index < 0 {
		return
	}
	a.slots.spans = append(a.slots.spans, mention.Span)
	if item := &list.items[index]; item.Quantity > 1 && mention.Start > 0 && a.input.Tokens[mention.Start-1].Is("a", "an", "one", "un", "una") {
		item.Quantity--
		list.isChanged[index], a.slots.isReplacement = true, true
		return
	}
	a.slots.removedItems = append(a.slots.removedItems, list.items[index])
	list.items, list.isChanged = slices.Delete(list.items, index, index+1), slices.Delete(list.isChanged, index, index+1)
}

// addItem refines the item that the head names again, replaces one after a change of mind, or appends a new one.
// A value that is a tag of another is its general name: "the coffee" can be the latte.
func (a *analyzer) addItem(list *itemList, slot *dialogue.Slot, group itemGroup) {
	value, precedingWords := group.head.value, pattern.Span{End: group.head.End}
	isAddition := a.hasCue(a.expandToClause(group.head.Span), a.cues.Addition) ||
		(a.input.Tokens[0].Is("and", "y") && len(a.questions) == 0)
	isReplacement := a.cues.Replacement.Matches(a.input) || (a.polarity == polarityNo && a.step.IfNo == nil && a.step.Slot != slot.Name)
	item := dialogue.Item{Value: value, Quantity: group.quantity, IsPlural: group.quantity == 0 && a.isPluralMention(*group.head)}
	index := list.findUnchanged(func(other dialogue.Item) bool { return other.HasLabel(value.ID) || value.HasLabel(other.ID) })
	lastIndex := len(list.items) - 1
	switch {
	case lastIndex < 0:
		item.Details = a.listLooseDetails(slot, value)
	case isAddition:
		index = -1
	case index >= 0:
		if item.Details = list.items[index].Details; list.items[index].HasLabel(value.ID) {
			item.Value = list.items[index].Value
		}
		if item.Quantity == 0 {
			item.Quantity = list.items[index].Quantity
		}
	case list.isChanged[lastIndex] && a.hasReplacementBefore(precedingWords):
		index = lastIndex
	case isReplacement && !slices.Contains(list.isChanged, true) && len(a.slots.removedItems) == 0 && !a.mentionsRemoval(slot):
		index, a.slots.isReplacement = lastIndex, true
	}
	if index < 0 {
		index = list.appendItem(item)
	}
	list.items[index] = item
	list.describeItem(index, group.details)
	a.recordMention(*group.head)
}

// isPluralMention reports that the learner used the plural of a word that the value has in the singular.
func (a *analyzer) isPluralMention(mention slotMention) bool {
	words := lemma.Tokenize(mention.value.Say.Text(a.Language))
	return slices.ContainsFunc(a.input.Tokens[mention.Start:mention.End], func(token pattern.Token) bool {
		return token.HasReading(func(reading lemma.Analysis) bool {
			return reading.PartOfSpeech == lemma.Noun && reading.Number == lemma.Plural && reading.Lemma != reading.Form && slices.Contains(words, reading.Lemma)
		})
	})
}

// hasReplacementBefore reports a change of mind between the last accepted value and the end of span: "a tea, no, a coffee".
func (a *analyzer) hasReplacementBefore(span pattern.Span) bool {
	if len(a.slots.spans) > 0 {
		span.Start = a.slots.spans[len(a.slots.spans)-1].End
	}
	return a.hasCue(span, a.cues.Replacement)
}

// mentionsRemoval reports that the turn names the item to replace: "a tea instead of the coffee".
func (a *analyzer) mentionsRemoval(slot *dialogue.Slot) bool {
	return slices.ContainsFunc(slot.FindValues(a.input, false), func(match pattern.Match) bool { return match.IsNegated })
}

// storeLooseDetails confirms details that precede any item. listLooseDetails gives them to the first item.
func (a *analyzer) storeLooseDetails(details []slotMention) {
	for _, mention := range details {
		if value, isKnown := mention.getDetailValue(); isKnown {
			a.slots.changes[mention.slot.Name] = append(a.slots.changes[mention.slot.Name], dialogue.Item{Value: value})
		}
	}
}

func (a *analyzer) listLooseDetails(head *dialogue.Slot, value *dialogue.Value) []dialogue.Detail {
	var details []dialogue.Detail
	for _, slot := range a.scene.Slots {
		for _, item := range a.state.variables[slot.Name] {
			if slot.Of == head.Name && slot.Describes(value) {
				details = append(details, dialogue.Detail{Value: item.Value, SlotName: slot.Name})
			}
		}
	}
	return details
}

// getDetailValue reports false for a negation that only rules a value out: "not large".
func (m slotMention) getDetailValue() (*dialogue.Value, bool) {
	if m.isNegated {
		return m.value.Negate()
	}
	return m.value, true
}

// isRival reports that other affirms a value of the same single-valued slot.
func (m slotMention) isRival(other slotMention) bool {
	return other.slot == m.slot && !m.slot.IsMany && !other.isNegated
}

// replacesDetail keeps a specific value when the learner only repeats its general name: "oat milk" after "milk".
func (m slotMention) replacesDetail(detail dialogue.Detail) bool {
	switch {
	case detail.SlotName != m.slot.Name:
		return false
	case detail.HasLabel(m.value.ID):
		return m.isNegated || detail.ID == m.value.ID
	default:
		return !m.isNegated && !m.slot.IsMany
	}
}
