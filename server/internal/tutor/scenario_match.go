package tutor

import (
	"maps"
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// The score of each token that a phrase matches. A scene needs one of its own phrases or two related ones.
const (
	relatedScore       = 2
	topicScore         = 3
	sceneScore         = 5
	proposedTopicScore = 6
	// A role play is more specific than a scene with one related phrase: "buying a SIM card in a shop".
	rolePlayScore    = 10
	minScenarioScore = 3
)

// ScenarioMatch is what the built-in tutor plays for a custom scenario.
type ScenarioMatch struct {
	// Scenario is a scene, free talk for a topic or role play, or empty when nothing matches.
	Scenario  api.Scenario
	MissionID string
	Topic     Text
	// Situation is set for a role play, whose title is Topic.
	Situation Text
}

type scenarioCandidate struct {
	scene   *dialogue.Scene
	mission *dialogue.Mission
	topic   *dialogue.Topic
	score   float64
}

// MatchScenario matches the whole text of a custom scenario, in either language.
func (b *Builtin) MatchScenario(text string) ScenarioMatch {
	switch match := b.matchScenario(text); {
	case match.scene != nil && match.scene.IsUnlisted:
		return ScenarioMatch{Scenario: api.ScenarioFreeTalk, Topic: match.mission.Title, Situation: match.mission.Situation}
	case match.scene != nil:
		return ScenarioMatch{Scenario: api.Scenario(match.scene.Key), MissionID: formatMissionID(match.scene, match.mission)}
	case match.topic != nil:
		return ScenarioMatch{Scenario: api.ScenarioFreeTalk, Topic: match.topic.Name}
	default:
		return ScenarioMatch{}
	}
}

// parseScenario reads text in the language that knows more of its words.
func (b *Builtin) parseScenario(text string) *pattern.Input {
	english, spanish := b.script.NewInput(language.English, text), b.script.NewInput(language.Spanish, text)
	if countUnknownTokens(spanish) < countUnknownTokens(english) {
		return spanish
	}
	return english
}

// findScenarioValues returns the first value that the custom scenario names for each slot with IsFromScenario.
func (c *conversation) findScenarioValues() dialogue.Variables {
	variables, input := dialogue.Variables{}, c.parseScenario(c.CustomScenario)
	for _, slot := range c.scene.Slots {
		if matches := slot.FindValues(input, false); slot.IsFromScenario && len(matches) > 0 {
			variables[slot.Name] = []dialogue.Item{{Value: c.script.ResolveCapture(matches[0].Captures[0])}}
		}
	}
	return variables
}

func (b *Builtin) matchScenario(text string) scenarioCandidate {
	input := b.parseScenario(text)
	best := scenarioCandidate{score: minScenarioScore - 1}
	for _, scenario := range sceneOrder {
		scene, found := b.script.Scenes[string(scenario)]
		if !found || len(scene.Missions) == 0 || scene.NotAbout.Matches(input) {
			continue
		}
		score := scorePhrases(input, scene.About)*sceneScore + scorePhrases(input, scene.Related)*relatedScore
		if score > best.score {
			best = scenarioCandidate{scene: scene, score: score}
			best.mission = slices.MaxFunc(scene.Missions, func(a, b *dialogue.Mission) int {
				return len(a.About.FindAll(input)) - len(b.About.FindAll(input))
			})
		}
	}
	if b.script.Cues.ProposeTopic.Matches(input) {
		return b.selectTopic(input, proposedTopicScore, best)
	}
	for _, key := range slices.Sorted(maps.Keys(b.script.Scenes)) {
		scene := b.script.Scenes[key]
		if !scene.IsUnlisted || scene.NotAbout.Matches(input) {
			continue
		}
		for _, mission := range scene.Missions {
			if score := scorePhrases(input, mission.About) * rolePlayScore; score > best.score {
				best = scenarioCandidate{scene: scene, mission: mission, score: score}
			}
		}
	}
	// A chat about cars is no substitute for "arguing with a driver who hit my car".
	if b.script.Cues.Situation.Matches(input) {
		return best
	}
	return b.selectTopic(input, topicScore, best)
}

// selectTopic returns the topic of input that scores more than best, or else best.
func (b *Builtin) selectTopic(input *pattern.Input, weight float64, best scenarioCandidate) scenarioCandidate {
	for _, topic := range b.script.Topics {
		// A topic counts once, so that a scene's vocabulary does not outweigh the scene's name.
		if score := min(1, scorePhrases(input, topic.Match)) * weight; score > best.score && !topic.Unless.Matches(input) {
			best = scenarioCandidate{topic: topic, score: score}
		}
	}
	return best
}

// scorePhrases counts the separate matches. A later one counts slightly less, because a description
// names its setting first: "a hotel after a long flight".
func scorePhrases(input *pattern.Input, phrases dialogue.Phrases) (score float64) {
	const lossPerToken = 0.002
	end := 0
	for _, match := range phrases.FindAll(input) {
		if match.Start >= end {
			score += 1 - lossPerToken*float64(match.Start)
		}
		end = max(end, match.End)
	}
	return score
}
