package tutor

import (
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
)

// sceneOrder is the order of the mission catalogue.
var sceneOrder = []api.Scenario{
	api.ScenarioCafe, api.ScenarioAirport, api.ScenarioInterview, api.ScenarioDoctor, api.ScenarioHotel,
	api.ScenarioShop, api.ScenarioDirections, api.ScenarioRenting, api.ScenarioMeeting,
}

// Mission is a task in a scene.
type Mission struct {
	// ID is "<scenario>.<name>".
	ID        string
	Scenario  api.Scenario
	Title     Text
	Situation Text
	// Picture is a Fluent Emoji Flat name, or empty.
	Picture string
	Goals   []Goal
}

// Goal is something that the learner must say.
type Goal struct {
	// ID is unique in its mission.
	ID    string
	Title Text
	// Hint is an utterance that completes the goal.
	Hint Text
}

// FactKind names something that the tutor remembers between calls.
type FactKind string

// The kinds of fact.
const (
	FactJob        FactKind = "job"
	FactPet        FactKind = "pet"
	FactHobby      FactKind = "hobby"
	FactUsualOrder FactKind = "usual_order"
)

// Fact is a value of the dialogue data, never the learner's own text.
type Fact struct {
	Kind  FactKind
	Value Text
}

// Progress is what one utterance achieved.
type Progress struct {
	GoalIDs []string
	Facts   []Fact
}

// ListMissions returns the missions of all scenes.
func (b *Builtin) ListMissions() []Mission {
	var missions []Mission
	for _, scenario := range sceneOrder {
		if scene, found := b.script.Scenes[string(scenario)]; found {
			for _, mission := range scene.Missions {
				missions = append(missions, describeMission(scene, mission, language.BandA))
			}
		}
	}
	return missions
}

// FindMission returns the mission that a call with setup plays.
func (b *Builtin) FindMission(setup Setup) (Mission, bool) {
	c, err := b.newConversation(Request{Setup: setup})
	if err != nil || c.mission == nil || c.scene.IsUnlisted {
		return Mission{}, false
	}
	return describeMission(c.scene, c.mission, c.band), true
}

// DetectProgress returns the goals that request.Utterance adds to request.CompletedGoalIDs, and the
// facts that its text states. It does not depend on which Responder holds the call.
func (b *Builtin) DetectProgress(request Request) Progress {
	c, err := b.newConversation(request)
	if err != nil {
		return Progress{}
	}
	state := c.getStartState()
	state.completedGoalIDs = request.CompletedGoalIDs
	result := c.analyzeUtterance(state, request.Utterance.Text)
	progress := Progress{Facts: c.listFacts(result)}
	for _, match := range result.goals {
		progress.GoalIDs = append(progress.GoalIDs, match.goal.Name)
	}
	return progress
}

// listFacts omits a slot with several items, and one whose value the mission dictates.
func (c *conversation) listFacts(result analysis) []Fact {
	var facts []Fact
	for _, slot := range c.listSlots() {
		items := result.slots.variables[slot.Name]
		isDictated := c.mission != nil && slices.ContainsFunc(c.mission.Set, func(a dialogue.Assignment) bool { return a.Name == slot.Name })
		if slot.Fact != "" && len(result.slots.changes[slot.Name]) > 0 && len(items) == 1 && items[0].Quantity <= 1 && !isDictated {
			facts = append(facts, Fact{Kind: FactKind(slot.Fact), Value: dialogue.DescribeItems(items)})
		}
	}
	if frame := result.frame; frame != nil && frame.frame.ShowsHobby && frame.topic.IsHobby {
		facts = append(facts, Fact{Kind: FactHobby, Value: frame.topic.Name})
	}
	return facts
}

func (c *conversation) listOpenGoals(state State) []*dialogue.Goal {
	if c.mission == nil {
		return nil
	}
	return slices.DeleteFunc(slices.Clone(c.mission.Goals), func(goal *dialogue.Goal) bool { return state.isAnswered(&goal.Step) })
}

func formatMissionID(scene *dialogue.Scene, mission *dialogue.Mission) string {
	return scene.Key + "." + mission.ID
}

func describeMission(scene *dialogue.Scene, source *dialogue.Mission, band language.Band) Mission {
	mission := Mission{
		ID: formatMissionID(scene, source), Scenario: api.Scenario(scene.Key),
		Title: source.Title, Situation: source.Situation, Picture: source.Picture,
	}
	for _, goal := range source.Goals {
		mission.Goals = append(mission.Goals, Goal{ID: goal.Name, Title: goal.Title, Hint: goal.Hint.SelectLine(band, 0)})
	}
	return mission
}
