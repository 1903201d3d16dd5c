package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
)

// matchTone replaces a small-talk comment that overlooks the learner's trouble: "yes, but it was terrible".
func (s *selector) matchTone(match *ruleMatch) *ruleMatch {
	result := s.analysis
	if len(result.troubleSpans) == 0 || !s.isComment(match) || overlapsAny(match.span, result.troubleSpans) || s.saysAny(match.Say, s.script.Cues.Sympathy) {
		return match
	}
	replacement := &ruleMatch{Outcome: dialogue.Outcome{Set: match.Set}, captures: match.captures}
	hasOwnReaction := slices.ContainsFunc(result.reactions, func(other *ruleMatch) bool { return overlapsAny(other.span, result.troubleSpans) })
	if len(s.lines) == 0 && !hasOwnReaction {
		replacement.Say, s.hasSympathy = s.selectSympathy(), true
		if result.fallback != nil && overlapsAny(result.fallback.span, result.troubleSpans) {
			replacement.Say, replacement.Then = result.fallback.Say, result.fallback.Then
		}
	}
	return replacement
}

func (s *selector) selectSympathy() dialogue.Wording {
	if s.analysis.isTroubleMinor {
		return s.responses.MinorSympathy
	}
	return s.responses.Sympathy
}

// allowForContrast replaces the comment on an answer that the learner went on to qualify: "yes, but I sold my car".
func (s *selector) allowForContrast(reply *ruleMatch) *ruleMatch {
	contrast := s.analysis.contrast
	ignoresContrast := contrast.Length() > 0 && !reply.span.Overlaps(contrast) && !s.saysAny(reply.Say, s.script.Cues.Sympathy)
	replacement := &ruleMatch{Outcome: dialogue.Outcome{Say: s.responses.Concession, Set: reply.Set}, captures: reply.captures}
	switch fallback := s.analysis.fallback; {
	case !ignoresContrast:
		return reply
	case s.previousStep.Kind == dialogue.StepTask && len(reply.Set) == 0 && s.saysAny(reply.Say, s.script.Cues.Delight):
		replacement.Then = reply.Then
	case !s.isSmallTalk(s.previousStep) || !s.isComment(reply) || reply.Topic != "":
		return reply
	case fallback != nil && fallback.span.Overlaps(contrast) && fallback.Then != nil:
		replacement.Say, replacement.Then = fallback.Say, fallback.Then
	}
	return replacement
}

// isComment reports a reaction that only keeps small talk going. The scene's own reactions and news carry information.
func (s *selector) isComment(match *ruleMatch) bool {
	isSceneReaction := !match.isShared && slices.Contains(s.analysis.reactions, match)
	isGoal := slices.Contains(s.analysis.listGoalMatches(), match)
	return s.previousStep.Kind == dialogue.StepSmallTalk && !match.Say.IsEmpty() && !match.EndsCall &&
		match != s.analysis.news && !isSceneReaction && !isGoal && !s.analysis.slots.isEchoed
}
