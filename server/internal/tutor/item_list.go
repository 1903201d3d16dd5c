package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
)

// itemList is the value of a slot with many items, while an utterance changes it.
type itemList struct {
	items []dialogue.Item
	// isChanged is parallel to items.
	isChanged []bool
}

func (l *itemList) appendItem(item dialogue.Item) (index int) {
	l.items, l.isChanged = append(l.items, item), append(l.isChanged, true)
	return len(l.items) - 1
}

func (l *itemList) findUnchanged(matches func(dialogue.Item) bool) int {
	for index, item := range l.items {
		if !l.isChanged[index] && matches(item) {
			return index
		}
	}
	return -1
}

func (l *itemList) describeItem(index int, mentions []slotMention) {
	item := &l.items[index]
	l.isChanged[index] = true
	for _, mention := range mentions {
		// A negation beside a value of the same slot is only a contrast: "oat milk, not whole milk".
		if mention.isNegated && !mention.slot.IsMany && slices.ContainsFunc(mentions, mention.isRival) {
			continue
		}
		value, isKnown := mention.getDetailValue()
		item.Details = slices.DeleteFunc(slices.Clone(item.Details), mention.replacesDetail)
		hasValue := !mention.slot.IsMany && hasDetail(*item, mention.slot)
		if isKnown && !hasValue && mention.slot.Describes(item.Value) {
			item.Details = append(item.Details, dialogue.Detail{Value: value, SlotName: mention.slot.Name})
		}
	}
}

// describeOneItem handles "one with oat milk" and "the other decaf". It takes one from a quantity,
// or the next item without these details, or adds another item like the last.
func (l *itemList) describeOneItem(details []slotMention, followsPronoun bool) {
	index := slices.IndexFunc(l.items, func(item dialogue.Item) bool { return item.Quantity > 1 })
	if index >= 0 {
		single := l.items[index]
		single.Quantity, l.items[index].Quantity, l.isChanged[index] = 1, single.Quantity-1, true
		l.items, l.isChanged = slices.Insert(l.items, index, single), slices.Insert(l.isChanged, index, true)
	} else if index = l.findUnchanged(func(item dialogue.Item) bool { return !hasDetail(item, details[0].slot) }); index < 0 {
		if index = len(l.items) - 1; l.isChanged[index] && (!followsPronoun || index == 0) {
			index = l.appendItem(dialogue.Item{Value: l.items[index].Value})
		}
	}
	l.describeItem(index, details)
}

// describeAllItems gives each detail to the items that lack its slot, or else to the last one that it fits.
// A single item of discussedIndexes takes it alone. Two values of one slot go to different items: "a small and a large".
func (l *itemList) describeAllItems(details []slotMention, discussedIndexes []int) {
	for position, mention := range details {
		var fitting, lacking []int
		for index, item := range l.items {
			if mention.slot.Describes(item.Value) {
				if fitting = append(fitting, index); !hasDetail(item, mention.slot) {
					lacking = append(lacking, index)
				}
			}
		}
		if len(discussedIndexes) == 1 && slices.Contains(lacking, discussedIndexes[0]) {
			lacking = discussedIndexes
		}
		hasRival := slices.ContainsFunc(details[position+1:], mention.isRival)
		if len(lacking) == 0 {
			lacking = fitting[max(0, len(fitting)-1):]
		} else if hasRival {
			lacking = lacking[:1]
		}
		for _, index := range lacking {
			l.describeItem(index, []slotMention{mention})
		}
	}
}

func hasDetail(item dialogue.Item, slot *dialogue.Slot) bool {
	return slices.ContainsFunc(item.Details, func(detail dialogue.Detail) bool { return detail.SlotName == slot.Name })
}
