package tutor

import (
	"maps"
	"slices"
	"strings"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
)

// A call takes only part of a scene's episodes before small talk, so the next call has new ones.
const (
	complicationsPerCall  = 2
	topicsPerCall         = 5
	topicsPerComplication = 2
)

// maxQuotedTopicWords is the longest custom scenario that the tutor reads aloud.
const maxQuotedTopicWords = 10

// plan is the order of the steps in one call.
type plan struct {
	// steps holds questions that have no wording yet.
	steps            []question
	openingStepCount int
	smallTalkIndex   int
}

// selectScene maps a custom scenario to the scene with the most keywords in its text, if any.
func selectScene(script *dialogue.Script, setup Setup) *dialogue.Scene {
	selected := script.Scenes[setup.Scenario]
	if setup.Scenario != api.ScenarioCustom {
		return selected
	}
	maxKeywordCount := 0
	for _, scene := range listSortedValues(script.Scenes) {
		if count := countKeywords(scene.Keywords, setup.CustomScenario); count > maxKeywordCount {
			selected, maxKeywordCount = scene, count
		}
	}
	return selected
}

// countKeywords matches both languages, since learners often describe a scenario in their own.
func countKeywords(keywords dialogue.Phrases, text string) int {
	return keywords.CountMatches(dialogue.NewInput(language.English, text)) +
		keywords.CountMatches(dialogue.NewInput(language.Spanish, text))
}

func newTopicValue(customScenario string) dialogue.Value {
	if len(strings.Fields(customScenario)) > maxQuotedTopicWords {
		return dialogue.Value{}
	}
	return newQuotedValue(customScenario)
}

func buildPlan(script *dialogue.Script, scene *dialogue.Scene, setup Setup) plan {
	var result plan
	band := setup.Level.Band()
	result.appendEpisodes(band, dialogue.Episode{Steps: scene.Opening, AboutTutor: scene.AboutTutor})
	result.openingStepCount = len(result.steps)

	complications := rotateItems(scene.Complications, setup.Variation)
	complications = complications[:min(complicationsPerCall, len(complications))]
	topics := rotateItems(scene.Topics, setup.Variation)
	topicCount := min(topicsPerCall, len(topics))
	for index, topic := range topics[:topicCount] {
		if index%topicsPerComplication == 0 && len(complications) > 0 {
			result.appendEpisodes(band, complications[0])
			complications = complications[1:]
		}
		result.appendEpisodes(band, topic)
	}

	result.smallTalkIndex = len(result.steps)
	result.appendEpisodes(band, orderSmallTalk(script, setup)...)
	if !scene.SmallTalkLead.IsEmpty() {
		result.steps[result.smallTalkIndex].step.Lead = scene.SmallTalkLead
	}
	result.appendEpisodes(band, topics[topicCount:]...)
	return result
}

// orderSmallTalk puts the episodes that are closest to a custom scenario first.
func orderSmallTalk(script *dialogue.Script, setup Setup) []dialogue.Episode {
	var related, unrelated []dialogue.Episode
	for _, episode := range rotateItems(listSortedValues(script.SmallTalk), setup.Variation) {
		if countKeywords(episode.Keywords, setup.CustomScenario) > 0 {
			related = append(related, episode)
		} else {
			unrelated = append(unrelated, episode)
		}
	}
	return append(related, unrelated...)
}

func (p *plan) appendEpisodes(band language.Band, episodes ...dialogue.Episode) {
	for _, episode := range episodes {
		for _, step := range episode.Steps {
			if len(step.Ask[band]) > 0 {
				p.steps = append(p.steps, question{
					kind:       questionKindStep,
					step:       step,
					stepIndex:  len(p.steps),
					theme:      episode.Theme,
					aboutTutor: episode.AboutTutor,
				})
			}
		}
	}
}

func listSortedValues[Key ~string, Value any](items map[Key]Value) []Value {
	var values []Value
	for _, key := range slices.Sorted(maps.Keys(items)) {
		values = append(values, items[key])
	}
	return values
}
