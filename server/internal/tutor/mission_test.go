package tutor_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/dev/textcall"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
	"dilo.app/server/internal/tutor/dialogue"
)

const maxTurnCount = 12

var (
	languages = []string{"en", "es"}
	// levels has one level of each band.
	levels = []string{"A1", "B1", "C1"}
)

// runForEachMission runs test for every mission, language and band.
func runForEachMission(t *testing.T, test func(t *testing.T, mission tutor.Mission, options textcall.Options)) {
	t.Parallel()
	for _, mission := range createBuiltin(t).ListMissions() {
		for _, lang := range languages {
			for _, level := range levels {
				t.Run(mission.ID+"_"+lang+"_"+level, func(t *testing.T) {
					test(t, mission, textcall.Options{Mission: mission.ID, Language: lang, Level: level})
				})
			}
		}
	}
}

func createSetup(mission tutor.Mission, options textcall.Options) tutor.Setup {
	return tutor.Setup{Scenario: mission.Scenario, MissionID: mission.ID, Language: language.Code(options.Language), Level: language.Level(options.Level)}
}

func listGoalIDs(mission tutor.Mission) (ids []string) {
	for _, goal := range mission.Goals {
		ids = append(ids, goal.ID)
	}
	return ids
}

func TestReadingTheHintsCompletesEachMission(t *testing.T) {
	runForEachMission(t, func(t *testing.T, mission tutor.Mission, options textcall.Options) {
		call := startCall(t, options)

		var completedIDs []string
		for turnCount := 0; turnCount < maxTurnCount && len(completedIDs) < len(mission.Goals); turnCount++ {
			completedIDs = append(completedIDs, sayTurn(t, call, "/hint").GoalIDs...)
		}

		assert.ElementsMatch(t, listGoalIDs(mission), completedIDs)
	})
}

func TestOtherWordingsCompleteEachMission(t *testing.T) {
	var solutions []solution
	for _, file := range loadTestFiles(t) {
		solutions = append(solutions, file.Solutions...)
	}
	pushbackEndings := listPushbackEndings(t)
	runForEachMission(t, func(t *testing.T, mission tutor.Mission, options textcall.Options) {
		matching := slices.DeleteFunc(slices.Clone(solutions), func(s solution) bool { return s.Mission != mission.ID || s.Language != options.Language })
		require.NotEmpty(t, matching, "solutions in testdata/")
		for _, solution := range matching {
			call := startCall(t, options)

			var completedIDs []string
			for _, text := range solution.Turns {
				completedIDs = append(completedIDs, sayTurn(t, call, text).GoalIDs...)
				if slices.ContainsFunc(pushbackEndings, func(ending string) bool { return strings.HasSuffix(call.Last.Text, ending) }) {
					completedIDs = append(completedIDs, sayTurn(t, call, "/hint").GoalIDs...)
				}
			}

			assert.ElementsMatch(t, listGoalIDs(mission), completedIDs)
		}
	})
}

// listPushbackEndings returns the text of each pushback after its last placeholder.
func listPushbackEndings(t *testing.T) (endings []string) {
	const minLength = 10
	for _, step := range dialogue.ListSteps(loadScript(t)) {
		for _, line := range step.Ask.ListLines(language.BandC) {
			for _, text := range []string{line.English, line.Spanish} {
				if ending := text[strings.LastIndexAny(text, "}]")+1:]; step.Kind == dialogue.StepPushback {
					require.GreaterOrEqual(t, len(ending), minLength, "characters after the last placeholder of %q", text)
					endings = append(endings, ending)
				}
			}
		}
	}
	return endings
}

func TestGoalHintsCompleteTheirGoalsWithAnotherResponder(t *testing.T) {
	builtin := createBuiltin(t)
	runForEachMission(t, func(t *testing.T, listed tutor.Mission, options textcall.Options) {
		request := tutor.Request{Setup: createSetup(listed, options)}
		mission, _ := builtin.FindMission(request.Setup)

		for _, goal := range mission.Goals {
			request.Utterance.Text = goal.Hint.Text(request.Language)
			request.CompletedGoalIDs = append(request.CompletedGoalIDs, builtin.DetectProgress(request).GoalIDs...)

			assert.Contains(t, request.CompletedGoalIDs, goal.ID, request.Utterance.Text)
		}
	})
}

// A State is a value, so each turn is tried at each step of the mission without replaying the call.
func TestNonsenseAndRefusalsCompleteNoGoal(t *testing.T) {
	turnsByLanguage := map[string][]string{
		"en": {"asdf qwer zxcv", "purple monkey elephant", "no", "i don't know"},
		"es": {"asdf qwer zxcv", "mono elefante jirafa", "no", "no lo sé"},
	}
	builtin := createBuiltin(t)
	runForEachMission(t, func(t *testing.T, mission tutor.Mission, options textcall.Options) {
		request := tutor.Request{Setup: createSetup(mission, options), Kind: tutor.KindGreeting}
		for turnCount := 0; turnCount < maxTurnCount && len(request.CompletedGoalIDs) < len(mission.Goals); turnCount++ {
			reply := getReply(t, builtin, request)
			request.Kind, request.State = tutor.KindReply, reply.State
			for _, text := range turnsByLanguage[options.Language] {
				request.Utterance.Text = text
				assert.Empty(t, builtin.DetectProgress(request).GoalIDs, "%q after %q", text, reply.Text)
			}
			require.NotEmpty(t, reply.Help.Hints, "hints of %q", reply.Text)
			request.Utterance.Text = reply.Help.Hints[0].Text
			request.CompletedGoalIDs = append(request.CompletedGoalIDs, builtin.DetectProgress(request).GoalIDs...)
		}
	})
}

func TestUnknownMissionIsAnError(t *testing.T) {
	request := tutor.Request{Setup: tutor.Setup{Scenario: "cafe", MissionID: "hotel.check_in", Language: language.English}, Kind: tutor.KindGreeting}

	_, err := createBuiltin(t).Respond(t.Context(), request)

	assert.EqualError(t, err, `scenario "cafe" has no mission "hotel.check_in"`)
}
