package tutor

import (
	"cmp"
	"context"
	"fmt"

	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/punctuation"
	"dilo.app/server/internal/tutor/dialogue"
)

// Builtin is the Responder that follows the script of package dialogue. Its replies are a pure
// function of the request.
type Builtin struct {
	script            *dialogue.Script
	words             wordIndex
	punctuationModels map[language.Code]*punctuation.Model
}

// conversation holds what is constant during a turn.
type conversation struct {
	Request
	*Builtin
	band  language.Band
	scene *dialogue.Scene
	// mission is nil in a scene without missions.
	mission *dialogue.Mission
	// customTopic is the topic that a custom scenario matched, or nil.
	customTopic *dialogue.Topic
}

// NewBuiltin loads the embedded dialogue.
func NewBuiltin(catalog *content.Catalog) (*Builtin, error) {
	script, err := dialogue.Load()
	if err != nil {
		return nil, err
	}
	b := &Builtin{script: script, words: newWordIndex(catalog), punctuationModels: map[language.Code]*punctuation.Model{}}
	for _, lang := range []language.Code{language.English, language.Spanish} {
		if b.punctuationModels[lang], err = punctuation.Load(lang); err != nil {
			return nil, err
		}
	}
	return b, nil
}

// Respond implements Responder.
func (b *Builtin) Respond(_ context.Context, request Request) (Reply, error) {
	c, err := b.newConversation(request)
	if err != nil {
		return Reply{}, err
	}
	state := c.getStartState()
	selected, state, err := c.selectAction(state, c.analyzeUtterance(state, request.Utterance.Text))
	if err != nil {
		return Reply{}, err
	}
	reply := c.renderReply(selected)
	reply.State = state
	return reply, nil
}

func (b *Builtin) newConversation(request Request) (*conversation, error) {
	c := &conversation{Request: request, Builtin: b, scene: b.script.Scenes[string(request.Scenario)]}
	c.band = cmp.Or(request.Level, "A1").Band()
	if request.Scenario == api.ScenarioCustom {
		match := b.matchScenario(request.CustomScenario)
		c.scene, c.mission, c.customTopic = match.scene, match.mission, match.topic
	}
	c.scene = cmp.Or(c.scene, b.script.Scenes[string(api.ScenarioFreeTalk)])
	if request.MissionID == "" {
		if c.mission == nil && len(c.scene.Missions) > 0 {
			c.mission = c.scene.Missions[0]
		}
		return c, nil
	}
	for _, mission := range c.scene.Missions {
		if formatMissionID(c.scene, mission) == request.MissionID {
			c.mission = mission
			return c, nil
		}
	}
	return nil, fmt.Errorf("scenario %q has no mission %q", request.Scenario, request.MissionID)
}

// getStartState returns Request.State, or the initial state in place of the zero value.
func (c *conversation) getStartState() State {
	if c.State.variables != nil {
		return c.State
	}
	state := State{variables: c.findScenarioValues(), steps: map[string]stepProgress{}, useCounts: map[string]int{}}
	for _, fact := range c.Facts {
		state.variables[dialogue.FactVariablePrefix+string(fact.Kind)] = dialogue.NewTextItems(fact.Value)
	}
	if c.mission != nil {
		c.mission.Set.Apply(state.variables, state.variables)
	}
	return state
}

// collectVariables returns the slots and flags of state, with the variables that the engine derives from it.
func (c *conversation) collectVariables(state State) dialogue.Variables {
	var doneNames []string
	for id, progress := range state.steps {
		if progress.isDone {
			doneNames = append(doneNames, c.script.FindStep(id).Name)
		}
	}
	var items []dialogue.Item
	for _, slot := range c.scene.Slots {
		items = append(items, state.variables[slot.Name]...)
	}
	variables := state.variables.Merge(dialogue.Variables{
		dialogue.VariableBand:  dialogue.NewLabelItems(string(c.band)),
		dialogue.VariableScene: dialogue.NewLabelItems(c.scene.Key),
		dialogue.VariableGoal:  dialogue.NewLabelItems(state.completedGoalIDs...),
		dialogue.VariableDone:  dialogue.NewLabelItems(doneNames...),
		dialogue.VariableFrame: dialogue.NewLabelItems(state.topic.frameID),
		dialogue.VariableTopic: newTopicItems(c.findTopic(state.topic.id)),
		dialogue.VariableTotal: dialogue.NewTotalItems(items),
	})
	if c.mission != nil {
		variables[dialogue.VariableMission] = dialogue.NewLabelItems(c.mission.ID)
	}
	step := c.getPendingStep(state)
	variables[dialogue.VariableStep] = dialogue.NewLabelItems(step.Name)
	if c.isSmallTalk(step) {
		variables[dialogue.VariableSmallTalk] = dialogue.NewLabelItems(dialogue.VariableSmallTalk)
	}
	return variables
}

// getPendingStep returns an empty step when none is pending, as with another responder.
func (c *conversation) getPendingStep(state State) *dialogue.Step {
	return cmp.Or(c.script.FindStep(state.pending.id), &dialogue.Step{})
}

// isSmallTalk excludes the shared prompts with which a scene continues its business.
func (c *conversation) isSmallTalk(step *dialogue.Step) bool {
	return step.Kind == dialogue.StepSmallTalk && step != c.script.Prompts.AnythingElse && step != c.script.Prompts.Clarification
}

func (c *conversation) isService() bool {
	return c.scene.IsFormal && c.mission != nil && !c.mission.IsSocial
}

// isInvitation reports a step such as "Do you have any questions?" or "Anything else?".
func (c *conversation) isInvitation(step *dialogue.Step) bool {
	return c.saysAny(step.Ask, c.script.Cues.QuestionInvitation)
}
