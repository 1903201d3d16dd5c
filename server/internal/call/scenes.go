package call

import (
	"context"
	"fmt"
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/tutor"
)

// ListScenes returns the scenes with their missions.
func (s *Service) ListScenes() api.SceneCatalog {
	scenes := []api.Scene{}
	for _, mission := range s.options.Tutor.ListMissions() {
		if len(scenes) == 0 || scenes[len(scenes)-1].Scenario != mission.Scenario {
			scenes = append(scenes, api.Scene{Scenario: mission.Scenario})
		}
		scene := &scenes[len(scenes)-1]
		scene.Missions = append(scene.Missions, convertMission(mission))
	}
	return api.SceneCatalog{Scenes: scenes, HasLanguageModel: s.options.HasLanguageModel}
}

// MatchScenario returns how the tutor would play a custom scenario.
func (s *Service) MatchScenario(customScenario string) (api.ScenarioMatch, error) {
	if customScenario = sentence.NormalizeWhitespace(customScenario); customScenario == "" {
		return api.ScenarioMatch{}, errMissingCustomScenario
	}
	match := s.options.Tutor.MatchScenario(customScenario)
	mission, hasMission := s.options.Tutor.FindMission(tutor.Setup{Scenario: match.Scenario, MissionID: match.MissionID})
	switch {
	case hasMission:
		return api.ScenarioMatch{Kind: api.ScenarioMatchKindScene, Mission: new(convertMission(mission))}, nil
	case match.Scenario != "" && match.Situation.IsEmpty():
		return api.ScenarioMatch{Kind: api.ScenarioMatchKindTopic, Topic: new(convertText(match.Topic))}, nil
	case s.options.HasLanguageModel:
		return api.ScenarioMatch{Kind: api.ScenarioMatchKindLanguageModel}, nil
	case match.Scenario != "":
		return api.ScenarioMatch{Kind: api.ScenarioMatchKindTopic, Topic: new(convertText(match.Topic)), Situation: new(convertText(match.Situation))}, nil
	default:
		return api.ScenarioMatch{Kind: api.ScenarioMatchKindNone}, nil
	}
}

// selectMission returns nil for a scenario without missions. missionID can be empty.
func (s *Service) selectMission(ctx context.Context, row callRow, missionID string) (*api.Mission, error) {
	setup := tutor.Setup{Scenario: row.Scenario, CustomScenario: getValueOrZero(row.CustomScenario), MissionID: missionID}
	if missionID == "" {
		var err error
		if setup.MissionID, err = s.findNextMissionID(ctx, row); err != nil {
			return nil, err
		}
	}
	if mission, found := s.options.Tutor.FindMission(setup); found {
		return new(convertMission(mission)), nil
	}
	if missionID != "" {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "missionId is not a mission of scenario %s", row.Scenario)
	}
	return nil, nil
}

// findNextMissionID returns the first mission of the scene among those that the user has completed least often.
func (s *Service) findNextMissionID(ctx context.Context, row callRow) (string, error) {
	missions := slices.DeleteFunc(s.options.Tutor.ListMissions(), func(mission tutor.Mission) bool { return mission.Scenario != row.Scenario })
	if len(missions) == 0 {
		return "", nil
	}
	var completedIDs []string
	err := s.options.DB.WithContext(ctx).Raw(`
		SELECT mission ->> 'id' FROM calls
		WHERE user_id = ? AND lang = ? AND jsonb_array_length(completed_goal_ids) = jsonb_array_length(mission -> 'goals')`,
		row.UserID, row.Lang).Scan(&completedIDs).Error
	if err != nil {
		return "", fmt.Errorf("list completed missions: %w", err)
	}
	completionCounts := map[string]int{}
	for _, id := range completedIDs {
		completionCounts[id]++
	}
	return slices.MinFunc(missions, func(a, b tutor.Mission) int { return completionCounts[a.ID] - completionCounts[b.ID] }).ID, nil
}

func convertMission(source tutor.Mission) api.Mission {
	mission := api.Mission{ID: source.ID, Scenario: source.Scenario, Title: convertText(source.Title), Situation: convertText(source.Situation)}
	mission.Picture = api.ConvertEmptyToNil(source.Picture)
	for _, goal := range source.Goals {
		mission.Goals = append(mission.Goals, api.Goal{ID: goal.ID, Title: convertText(goal.Title)})
	}
	return mission
}

func convertText(text tutor.Text) api.LocalizedText {
	return api.LocalizedText{En: text.English, Es: text.Spanish}
}
