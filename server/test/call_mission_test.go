package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
)

func listFacts(user apitest.User) []api.Fact {
	return apitest.Decode[api.FactList](user.Get("/me/facts"), http.StatusOK).Facts
}

func matchScenario(user apitest.User, text string) api.ScenarioMatch {
	return apitest.Decode[api.ScenarioMatch](user.Post("/scenes/match", api.ScenarioMatchRequest{CustomScenario: text}), http.StatusOK)
}

func TestCallPlaysTheRequestedMissionOfTheCatalog(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	mission := apitest.Decode[api.SceneCatalog](user.Get("/scenes"), http.StatusOK).Scenes[0].Missions[2]
	request := newCallRequest()
	request.MissionID = &mission.ID

	assert.Equal(t, &mission, apitest.Decode[api.Call](user.Post("/calls", request), http.StatusCreated).Mission)
}

func TestCallWithAMissionOfAnotherSceneIsRefused(t *testing.T) {
	t.Parallel()
	request := newCallRequest()
	request.Scenario, request.MissionID = api.ScenarioAirport, new("cafe.first_order")

	apitest.StartServer(t).CreateSubscriber().Post("/calls", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestCompletedGoalIsReported(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())

	c.SendText("Un café con leche, por favor.")

	assert.Equal(t, c.Mission.Goals[0].ID, c.readEvent(calltest.HasType("goal_completed")).GoalID)
}

func TestCompletedGoalIsStoredWithTheCall(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())

	c.completeTextTurn("Un café con leche, por favor.")

	assert.Equal(t, &[]string{c.Mission.Goals[0].ID}, c.endCall().CompletedGoalIds)
}

func TestDefaultMissionAdvancesOnlyAfterAllGoalsAreCompleted(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	startCall(t, user).completeTextTurn("Un café con leche.")
	second := startCall(t, user)
	for _, text := range []string{"Un café con leche.", "Para llevar.", "¿Cuánto es?"} {
		second.completeTextTurn(text)
	}

	assert.Equal(t, "cafe.first_order", second.Mission.ID)
	assert.Equal(t, "cafe.wrong_order", createCall(t, user).Mission.ID)
}

func TestCustomScenarioIsMatchedBeforeTheCall(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	for text, expected := range map[string]api.ScenarioMatchKind{
		"ordering a coffee in a café": api.ScenarioMatchKindScene,
		"hablar de música":            api.ScenarioMatchKindTopic,
		"xqzt vrrk":                   api.ScenarioMatchKindNone,
	} {
		assert.Equal(t, expected, matchScenario(user, text).Kind, text)
	}
}

func TestFactOfACallIsListedUntilItsKindIsErased(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	startCall(t, user).completeTextTurn("Un té, por favor.")
	startCall(t, user).completeTextTurn("Un capuchino, por favor.")
	expected := []api.Fact{{Kind: api.FactKindUsualOrder, Value: api.LocalizedText{En: "a cappuccino", Es: "un capuchino"}}}

	user.Delete("/me/facts?kind=pet").RequireStatus(http.StatusNoContent)
	require.Equal(t, expected, listFacts(user))
	user.Delete("/me/facts").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listFacts(user))
}

func TestFactsAreErasedWithTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateSubscriber()
	startCall(t, user).completeTextTurn("Un capuchino, por favor.")
	require.NotEmpty(t, listFacts(user))

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	var rowCount int64
	require.NoError(t, server.App.DB.Table("user_facts").Count(&rowCount).Error)
	assert.Zero(t, rowCount)
}

func TestTurnWaitsForAccountDeletionWithoutLockingItsCall(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	call := startCall(t, server.CreateSubscriber())
	deletion := server.App.DB.Begin()
	defer deletion.Rollback()
	require.NoError(t, deletion.Exec("SELECT FROM users FOR UPDATE").Error)

	call.SendText("Un capuchino, por favor.")

	require.Eventually(t, func() bool {
		return server.App.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
	}, 30*time.Second, 10*time.Millisecond)
	assert.NoError(t, deletion.Exec("SELECT FROM calls FOR UPDATE NOWAIT").Error)
}
