package tutor

import (
	"cmp"
	"slices"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// maxFrameDistance is the number of tokens that can separate a frame from its topic.
const maxFrameDistance = 4

// frameMatch is a clause in which the learner relates to a topic: "I love" and "football".
type frameMatch struct {
	frame *dialogue.Frame
	topic *dialogue.Topic
}

type topicMention struct {
	pattern.Match
	topic *dialogue.Topic
}

// listTopics returns the scene's topics before the shared ones.
func (c *conversation) listTopics() []*dialogue.Topic {
	return slices.Concat(c.scene.Topics, c.script.Topics)
}

func (c *conversation) findTopic(id string) *dialogue.Topic {
	topics := c.listTopics()
	if index := slices.IndexFunc(topics, func(topic *dialogue.Topic) bool { return topic.ID == id }); index >= 0 {
		return topics[index]
	}
	return nil
}

func newTopicItems(topic *dialogue.Topic) []dialogue.Item {
	if topic == nil {
		return nil
	}
	return []dialogue.Item{{Value: &dialogue.Value{ID: topic.ID, Say: topic.Name}}}
}

// listTopicMentions orders the mentions by start, the longest first.
func (a *analyzer) listTopicMentions(within pattern.Span) []topicMention {
	var mentions []topicMention
	for _, topic := range a.listTopics() {
		for _, match := range topic.Match.FindWithin(a.input, within) {
			if len(topic.Unless.FindAll(a.input)) == 0 {
				mentions = append(mentions, topicMention{Match: match, topic: topic})
			}
		}
	}
	slices.SortStableFunc(mentions, func(a, b topicMention) int { return cmp.Or(a.Start-b.Start, b.End-a.End) })
	return mentions
}

func (a *analyzer) listStatedMentions() []topicMention {
	return slices.DeleteFunc(a.listTopicMentions(a.input.GetSpan()), func(mention topicMention) bool {
		return mention.IsNegated || a.isInInquiry(mention.Span)
	})
}

func (a *analyzer) findTopicWithin(span pattern.Span) *dialogue.Topic {
	if mentions := a.listTopicMentions(span); len(mentions) > 0 {
		return mentions[0].topic
	}
	return nil
}

// findFrame returns the first framed topic that the learner does not reject, or else a rejected one, or nil.
func (a *analyzer) findFrame() *frameMatch {
	var rejected *frameMatch
	for _, mention := range a.listTopicMentions(a.input.GetSpan()) {
		if a.isInQuestion(mention.Span) {
			continue
		}
		switch frame := a.findFrameOf(mention); {
		case frame == nil || !a.acceptsFrame(frame, mention.topic) || a.hasOtherObject(mention):
		case frame.RejectsTopic:
			rejected = cmp.Or(rejected, &frameMatch{frame: frame, topic: mention.topic})
		case !mention.IsNegated:
			return &frameMatch{frame: frame, topic: mention.topic}
		}
	}
	return rejected
}

// acceptsFrame limits a frame without Say to the topics that list it. In a formal task only a hobby counts,
// because "I want a room" or "I have a car" then belongs to the scene.
func (a *analyzer) acceptsFrame(frame *dialogue.Frame, topic *dialogue.Topic) bool {
	isHobby := frame.ShowsHobby && topic.IsHobby
	// In a detailed answer, "my desk is in my bedroom" is incidental to the subject of the question.
	if !isHobby && frame.Say.IsEmpty() && a.isDetailed && a.step.Otherwise != nil && a.step.Frame == "" && topic.ID != a.state.topic.id {
		return false
	}
	return !frame.Say.IsEmpty() || (topic.Frames[frame.ID] != nil && (isHobby || !a.isInFormalTask()))
}

// hasOtherObject reports a noun after mention that its topic does not know, and that can change its sense: "writing my thesis", "a shop of flowers".
func (a *analyzer) hasOtherObject(mention topicMention) bool {
	rest := pattern.Span{Start: mention.End, End: a.expandToClause(mention.Span).End}
	return slices.ContainsFunc(a.cues.Object.FindWithin(a.input, rest), func(object pattern.Match) bool {
		return object.Start == mention.End && !a.hasCue(object.Span, a.cues.GeneralWord, mention.topic.Match) && !a.isKnownAnswer(mention.topic, object.Span)
	})
}

func (a *analyzer) isKnownAnswer(topic *dialogue.Topic, span pattern.Span) bool {
	return slices.ContainsFunc(topic.Steps, func(step *dialogue.Step) bool {
		return slices.ContainsFunc(step.Replies, func(reply *dialogue.Rule) bool { return a.hasCue(span, reply.Match) })
	})
}

func (a *analyzer) isInFormalTask() bool {
	return a.isService() && !a.isSmallTalk(a.step)
}

// findFrameOf returns the nearest frame of mention. A bare topic takes the frame of the pending step.
func (a *analyzer) findFrameOf(mention topicMention) *dialogue.Frame {
	var nearest *dialogue.Frame
	var nearestMatch pattern.Match
	for _, frame := range a.script.Frames {
		for _, match := range frame.Match.FindAffirmed(a.input) {
			// Of two overlapping frames, the longer one is meant: "I would like" and not "I like".
			isNearer := match.Start >= nearestMatch.End || (match.Overlaps(nearestMatch.Span) && match.WordCount > nearestMatch.WordCount)
			if match.Start <= mention.Start && isNearer && a.areConnected(match.End, mention.Start) {
				nearest, nearestMatch = frame, match
			}
		}
	}
	for _, frame := range a.script.Frames {
		followsTopic := slices.ContainsFunc(frame.MatchAfter.FindAffirmed(a.input), func(match pattern.Match) bool {
			return match.Start == mention.End || match.Start == mention.End+1
		})
		if nearest == nil && (followsTopic || (frame.ID == a.step.Frame && a.isShortAnswer(mention))) {
			nearest = frame
		}
	}
	return nearest
}

// areConnected reports that the tokens from start to end are few, and introduce no other sentence or person.
func (a *analyzer) areConnected(start, end int) bool {
	if start >= end {
		return true
	}
	between := pattern.Span{Start: start, End: end}
	return between.Length() <= maxFrameDistance && !a.hasCue(between, a.cues.OtherPerson) &&
		!a.hasCue(between, a.cues.Subordinator) &&
		!slices.ContainsFunc(a.input.Tokens[start:end+1], func(token pattern.Token) bool { return token.StartsSentence })
}

func (a *analyzer) isShortAnswer(mention topicMention) bool {
	const maxOtherTokenCount = 5
	return a.areConnected(0, mention.Start) && len(a.listTokensOutside([]pattern.Span{mention.Span})) <= maxOtherTokenCount
}

func isUnambiguousNoun(token pattern.Token) bool {
	return token.IsContentWord() && (token.IsUnknown() || (token.CanBe(lemma.Noun) && !token.CanBe(lemma.Adjective, lemma.Numeral)))
}
